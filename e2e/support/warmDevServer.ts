import { request } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Makes Metro transform every module, lazy ones included, before any real-time test starts. */
export default async function warmDevServer(): Promise<void> {
  const client = await request.newContext({
    baseURL: process.env.DEV_SERVER_URL,
    failOnStatusCode: true,
    timeout: BUNDLE_TIMEOUT_MS,
  });
  const html = await (await client.get('/')).text();
  const bundleUrl = /src="([^"]+\.bundle\?[^"]+)"/.exec(html)?.[1];
  if (!bundleUrl) throw new Error(`The dev server's page has no bundle script:\n${html}`);
  await client.get(bundleUrl.replace('lazy=true', 'lazy=false'));
  await client.get(bundleUrl);
  await client.dispose();
}
