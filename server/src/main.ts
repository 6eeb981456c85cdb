import { once } from 'node:events';

import { parseConfig } from './config';
import { generateRandomCode } from './secrets';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await startServer({ config, generateCode: generateRandomCode });
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.close();
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
