import { runCommand } from './commands/runCommand.js';
import { parseConfig, serverConfigSchema } from './config.js';
import { runWorkerProcess } from './processes.js';
import { createServices } from './services.js';

await runCommand(() => runWorkerProcess(createServices(parseConfig(serverConfigSchema, process.env))));
