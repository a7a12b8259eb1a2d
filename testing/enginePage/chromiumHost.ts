// Hosts the engine page in Chromium the way react-native-webview does on Android. The protocol is webkit_host.py's.
import { createInterface } from 'node:readline';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from '@/scripts/chromiumOptions';

async function main() {
  const lines = createInterface({ input: process.stdin })[Symbol.asyncIterator]();
  const { html, baseUrl, setupScript } = JSON.parse((await lines.next()).value);
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  page.on('crash', () => process.exit());
  const session = await page.context().newCDPSession(page);
  session.on('Runtime.bindingCalled', ({ payload }) => process.stdout.write(`${payload}\n`));
  await session.send('Runtime.enable');
  await session.send('Runtime.addBinding', { name: 'postToApp' });
  await page.addInitScript(`window.ReactNativeWebView = { postMessage: (text) => postToApp(text) }; ${setupScript}`);
  await page.route(baseUrl, (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await page.goto(baseUrl);
  for await (const data of lines) {
    const expression = `void document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`;
    await session.send('Runtime.evaluate', { expression });
  }
  await browser.close();
}

void main();
