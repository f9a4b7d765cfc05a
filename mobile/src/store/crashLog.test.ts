import { createFakeServices } from '../../test/fakeServices';
import { CrashLog } from './crashLog';

describe('CrashLog', () => {
  it('keeps the 20 newest entries, newest first', async () => {
    const crashLog = new CrashLog(createFakeServices());
    const messages = Array.from({ length: 21 }, (_, index) => `Failure ${index}`);

    await Promise.all(messages.map(crashLog.recordError));

    expect((await crashLog.listEntries()).map(entry => entry.message)).toEqual(
      messages.slice(1).reverse(),
    );
  });

  it('does not reject when the log cannot be written', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await expect(new CrashLog(services).recordError(new Error('Failure'))).resolves.toBeUndefined();
  });
});
