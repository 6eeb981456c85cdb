/** Reports never contain a reading or an e-mail address. */
export interface CrashReporter {
  /** `context` is a constant that names the failed operation, such as "database.write". */
  reportError(error: unknown, context: string): void;
  logDroppedFrame(reasonCode: string, byteLength: number): void;
  /** Deletes undelivered reports and the reporter's anonymous id. */
  clearStoredData(): Promise<void>;
}
