/** The result of an authorization code flow with PKCE. */
export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface AuthBrowser {
  /**
   * Opens `pageUrl` in the system browser with a new PKCE challenge and `extraParameters`.
   * Resolves with null when the user cancels, and rejects when the page reports an error.
   */
  authorize(
    pageUrl: string,
    extraParameters: Record<string, string>,
  ): Promise<AuthorizationGrant | null>;
}
