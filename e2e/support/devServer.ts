import type { APIRequestContext } from '@playwright/test';

/** Returns the URL, with Metro's options, from which the dev page loads its bundle. */
export async function getDevBundleUrl(client: APIRequestContext): Promise<URL> {
  const response = await client.get('/');
  const html = await response.text();
  const bundlePath = /src="([^"]+\.bundle\?[^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The dev server's page has no bundle script:\n${html}`);
  return new URL(bundlePath, response.url());
}
