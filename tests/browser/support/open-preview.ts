import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import serveHandler from 'serve-handler';

import { launchChromium } from './launch-chromium';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../../dist/web');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const START_TIMEOUT_MS = 120_000;

async function startServer() {
  const server = createServer((request, response) =>
    serveHandler(request, response, {
      public: PREVIEW_DIRECTORY,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

function collectEvents(context) {
  const events = { errors: [], warnings: [], requestUrls: [] };
  context.on('weberror', (webError) => events.errors.push(webError.error().message));
  context.on('request', (request) => events.requestUrls.push(request.url()));
  context.on('console', (message) => {
    if (message.type() === 'error') events.errors.push(message.text());
    if (message.type() === 'warning') events.warnings.push(message.text());
  });
  return events;
}

/**
 * Opens the built preview as a fresh install. `query` holds the preview's URL parameters, such as
 * `{ sampleData: 1 }`. Other options go to Playwright's `newContext`. The caller must `close`.
 */
export async function openPreview({
  route = '/',
  query = {},
  viewport = PHONE_VIEWPORT,
  colorScheme = 'light',
  locale = 'en-GB',
  ...contextOptions
} = {}) {
  const [server, browser] = await Promise.all([startServer(), launchChromium()]);
  const origin = `http://127.0.0.1:${server.address().port}`;
  const context = await browser.newContext({ viewport, colorScheme, locale, ...contextOptions });
  const events = collectEvents(context);
  const page = await context.newPage();

  const waitUntilStarted = () =>
    page.waitForFunction(() => window.previewServices ?? window[0]?.previewServices, undefined, {
      timeout: START_TIMEOUT_MS,
    });

  async function navigate(nextRoute, nextQuery = {}) {
    await page.evaluate(() => (window.previewServices ?? window[0]?.previewServices)?.flush());
    await page.goto(`${origin}${nextRoute}?${new URLSearchParams(nextQuery)}`);
    await waitUntilStarted();
  }

  async function close() {
    await browser.close();
    server.close();
  }

  await navigate(route, query).catch(async (error) => {
    await close();
    throw new Error(`Preview did not start: errors=${events.errors}`, { cause: error });
  });

  return {
    ...events,
    page,
    origin,
    close,
    /** Restarts the app on its stored data. */
    restart: (nextRoute = '/', nextQuery = {}) => navigate(nextRoute, nextQuery),
    /** Changes failure states until the next restart. */
    setScenario: (scenario) =>
      page.evaluate((flags) => Object.assign(window.previewServices.scenario, flags), scenario),
    getActivity: () => page.evaluate(() => window.previewServices.activity),
  };
}
