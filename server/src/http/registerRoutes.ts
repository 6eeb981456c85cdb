import type { Config } from '../config';
import type { Database } from '../database/database';
import { createRepositories } from '../database/repositories';
import type { Mailer } from '../mail/mailer';
import { createKeyedHash } from '../secrets';
import { createAccountService } from '../services/accountService';
import { type CodeGenerator, createCodeSignInService } from '../services/codeSignInService';
import { createPasskeyEnrolmentService } from '../services/passkeyEnrolmentService';
import { createPasskeySignInService } from '../services/passkeySignInService';
import { registerAccountRoutes } from './accountRoutes';
import { registerAssetRoutes } from './assetRoutes';
import { registerCodeSignInRoutes } from './codeSignInRoutes';
import { registerHealthRoute } from './healthRoute';
import type { HttpServer } from './httpServer';
import { registerPasskeyEnrolmentRoutes } from './passkeyEnrolmentRoutes';
import { registerPasskeyPageRoute } from './passkeyPageRoute';
import { registerPasskeySignInRoutes } from './passkeySignInRoutes';

interface RouteDependencies {
  config: Config;
  database: Database;
  mailer: Mailer;
  generateCode: CodeGenerator;
}

/** Builds the services and registers every route on `server`. */
export function registerRoutes(
  server: HttpServer,
  { config, database, mailer, generateCode }: RouteDependencies,
): void {
  const publicUrl = new URL(config.PUBLIC_URL);
  const repositories = createRepositories(database, createKeyedHash(config.HASH_SECRET));
  const accounts = createAccountService(repositories);
  const passkeySignIn = createPasskeySignInService(repositories, publicUrl);
  const passkeyEnrolment = createPasskeyEnrolmentService(repositories, publicUrl);
  const codeSignIn = createCodeSignInService(repositories, {
    mailer,
    generateCode,
    maxCodesPerHour: config.CODES_PER_EMAIL_PER_HOUR,
  });

  registerHealthRoute(server, database);
  registerAccountRoutes(server, accounts);
  registerCodeSignInRoutes(server, codeSignIn, accounts);
  registerPasskeySignInRoutes(server, passkeySignIn, accounts, config.REDIRECT_URIS);
  registerPasskeyEnrolmentRoutes(server, passkeyEnrolment, accounts);
  registerPasskeyPageRoute(server, passkeyEnrolment, config.REDIRECT_URIS);
  registerAssetRoutes(server);
}
