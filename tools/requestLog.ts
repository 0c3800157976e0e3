import type { BrowserContext, Page } from '@playwright/test';

/** The returned array receives the URL of each later request and WebSocket of `context`. */
export function recordRequestUrls(context: BrowserContext): string[] {
  const urls: string[] = [];
  const recordSockets = (page: Page) => page.on('websocket', (socket) => urls.push(socket.url()));
  context.on('request', (request) => urls.push(request.url()));
  context.on('page', recordSockets);
  context.pages().forEach(recordSockets);
  return urls;
}

export function listExternalUrls(urls: string[], appUrl: string): string[] {
  // `blob:` and `data:` URLs have no host.
  const ownHosts = ['', new URL(appUrl).host];
  return urls.filter((url) => !ownHosts.includes(new URL(url).host));
}
