// The production build, except that its push and store clients call the loopback stand-ins.
import { runApiProcess } from '../../../dist/apiProcess.js';
import { createPlayStoreClient } from '../../../dist/billing/playStoreClient.js';
import { parseConfig, serverConfigSchema } from '../../../dist/config.js';
import { runWorkerProcess } from '../../../dist/processes.js';
import { createChannelRouter } from '../../../dist/push/channelRouter.js';
import { addCircuitBreaker } from '../../../dist/push/circuitBreaker.js';
import { createFcmChannel } from '../../../dist/push/fcmChannel.js';
import { createServices } from '../../../dist/services.js';

const config = parseConfig(serverConfigSchema, process.env);
const services = createServices(config);
const { clock } = services;
const getAccessToken = async () => 'access-token';

function createChannel(origin) {
  return addCircuitBreaker(
    createFcmChannel({ origin, projectId: 'pitchwire', getAccessToken, clock }),
    clock,
  );
}

services.pushSender = createChannelRouter(
  new Map([
    ['faulty', createChannel(process.env.FAULTY_GATEWAY_URL)],
    ['healthy', createChannel(process.env.HEALTHY_GATEWAY_URL)],
  ]),
);
services.storeClients = {
  google: createPlayStoreClient({
    origin: process.env.STORE_URL,
    packageName: config.APPLICATION_ID,
    getAccessToken,
  }),
};

if (process.argv[2] === 'worker') await runWorkerProcess(services);
else await runApiProcess(services, { host: config.HOST, port: config.PORT });
