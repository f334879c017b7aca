import { fileURLToPath } from 'node:url';
import { afterAll, beforeEach } from 'vitest';
import { startApiProcess, startWorkerProcess } from '../../../bench/support/processes.js';
import { createDatabase } from '../../../src/database/database.js';
import { migrateDatabase } from '../../../src/database/migrate.js';
import { createLogger } from '../../../src/logger.js';
import { startCluster } from './cluster.js';
import { startHttpStandIn, startSmtpStandIn } from './standIns.js';

const ENTRY_PATH = fileURLToPath(new URL('entryPoint.mjs', import.meta.url));

/** Two API processes and two workers on a private cluster, for one test file. Each test starts with all four. */
export async function startDeployment() {
  const logger = createLogger('silent');
  const cluster = await startCluster();
  const { databaseUrl } = cluster;
  const database = createDatabase(databaseUrl, logger);
  const deployment = {
    cluster,
    database,
    apis: [],
    workers: [],
    faultyGateway: await startHttpStandIn(),
    healthyGateway: await startHttpStandIn(),
    store: await startHttpStandIn(),
    smtpServer: await startSmtpStandIn(),
    startMissingProcesses,
  };
  const settings = {
    FAULTY_GATEWAY_URL: deployment.faultyGateway.url,
    HEALTHY_GATEWAY_URL: deployment.healthyGateway.url,
    STORE_URL: deployment.store.url,
    SMTP_URL: deployment.smtpServer.url,
  };

  async function startMissingProcesses() {
    const fillSlots = (processes, startProcess, role: string) =>
      [0, 1].map(async index => {
        if (processes[index]?.isRunning()) return;
        processes[index] = await startProcess(databaseUrl, { nodeArguments: [ENTRY_PATH, role], settings });
      });
    await Promise.all([
      ...fillSlots(deployment.apis, startApiProcess, 'api'),
      ...fillSlots(deployment.workers, startWorkerProcess, 'worker'),
    ]);
  }

  beforeEach(async () => {
    await migrateDatabase(databaseUrl, logger);
    await database.query('delete from users; delete from matches');
    for (const standIn of [deployment.faultyGateway, deployment.healthyGateway, deployment.store]) {
      Object.assign(standIn, { mode: 'healthy', requestBodies: [], acceptedBodies: [] });
    }
    await startMissingProcesses();
  });
  afterAll(async () => {
    await Promise.all([...deployment.apis, ...deployment.workers].map(child => child.stop('SIGKILL')));
    await database.end();
    await cluster.remove();
  });
  return deployment;
}
