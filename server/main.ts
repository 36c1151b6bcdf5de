import { readConfig } from './config';
import { createServer } from './create-server';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const app = await createServer(config);
  const address = await app.listen({ host: config.host, port: config.port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  console.log(`Najik's backend is ready at ${address}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
