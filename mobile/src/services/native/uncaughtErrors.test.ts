import { subscribeToUncaughtErrors } from './uncaughtErrors';

describe('subscribeToUncaughtErrors', () => {
  it('lets the listener finish before the default handler runs', async () => {
    const recordedErrors = [];
    const countAtDefaultHandler = new Promise(resolve =>
      ErrorUtils.setGlobalHandler(() => resolve(recordedErrors.length)),
    );
    const unsubscribe = subscribeToUncaughtErrors(async error => {
      recordedErrors.push(await Promise.resolve(error));
    });

    ErrorUtils.getGlobalHandler()(new Error('Failure'), true);
    unsubscribe();

    expect(await countAtDefaultHandler).toBe(1);
  });
});
