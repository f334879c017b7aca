import type { BrowserContext } from '@playwright/test';

/** Cuts the browser's network. The preview's own files still load, as an installed app's do. */
export async function enableAirplaneMode(context: BrowserContext) {
  await context.route(`${process.env.PREVIEW_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
}

/** Refuses connections to the server while the network stays up. Returns the function that ends the outage. */
export async function startServerOutage(context: BrowserContext) {
  const apiUrlPattern = `${process.env.API_URL}/**`;
  await context.route(apiUrlPattern, route => route.abort('connectionrefused'));
  return () => context.unroute(apiUrlPattern);
}
