import { request } from '@playwright/test';

import { getDevBundleUrl } from './devServer';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Makes Metro transform every module, lazy ones included, before any real-time test starts. */
export default async function warmDevServer(): Promise<void> {
  const client = await request.newContext({
    baseURL: process.env.DEV_SERVER_URL,
    failOnStatusCode: true,
    timeout: BUNDLE_TIMEOUT_MS,
  });
  const bundleUrl = (await getDevBundleUrl(client)).href;
  await client.get(bundleUrl.replace('lazy=true', 'lazy=false'));
  await client.get(bundleUrl);
  await client.dispose();
}
