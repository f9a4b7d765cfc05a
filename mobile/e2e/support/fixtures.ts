import {
  type BrowserContext,
  type ConsoleMessage,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

/** Chromium logs every refused or offline request, which tests cause on purpose. */
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

/** Chromium's software renderer warns about its own speed. */
const GPU_MESSAGE = /GPU stall due to ReadPixels/;

function isAppProblem(message: ConsoleMessage) {
  return (
    ['error', 'warning'].includes(message.type()) &&
    ![NETWORK_MESSAGE, GPU_MESSAGE].some(pattern => pattern.test(message.text()))
  );
}

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', webError => errors.push(String(webError.error().stack)));
  context.on('console', message => {
    if (isAppProblem(message)) {
      errors.push(message.text());
    }
  });
}

interface Fixtures {
  /** Fails the test if any of its devices logs an error or a warning. */
  consoleErrors: string[];
  /** Opens a page with its own storage, as another phone would have. */
  openDevice: () => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  openDevice: async ({ browser, consoleErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, consoleErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
