import { buildApp } from './app.js';
import { registerShutdown } from './processes.js';
import type { Services } from './services.js';

/** Has a module of its own so that the worker does not load the routes. */
export async function runApiProcess(
  services: Services,
  address: { host: string; port: number },
): Promise<void> {
  const app = await buildApp(services);
  registerShutdown(services, () => app.close());
  await app.listen(address);
}
