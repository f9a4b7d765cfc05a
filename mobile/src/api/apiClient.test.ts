import { createFakeServices } from '../../test/fakeServices';
import {
  failWithTimeout,
  interceptRequests,
  recordRequests,
  respondWithHtml,
  respondWithJson,
} from '../../test/serverFaults';
import { createApiClient } from './apiClient';
import { describeError } from './apiError';
import { listServerTrips } from './trips';

function captureError(respond) {
  const services = createFakeServices();
  interceptRequests({ services }, /./, respond);
  return listServerTrips(createApiClient(services)).catch(error => error);
}

describe('createApiClient', () => {
  it('gives a request 10 seconds', async () => {
    const services = createFakeServices();
    const requests = recordRequests({ services });

    await listServerTrips(createApiClient(services)).catch(() => {});

    expect(requests.listConfigs()).toMatchObject([{ timeout: 10_000 }]);
  });

  it('reports a missing connection', async () => {
    const services = createFakeServices();
    services.network.setConnected(false);

    const error = await listServerTrips(createApiClient(services)).catch(reason => reason);

    expect(error.kind).toBe('unreachable');
    expect(describeError(error)).toContain('Check your connection');
  });

  it('reports a timeout', async () => {
    const error = await captureError(failWithTimeout);

    expect(error.kind).toBe('timeout');
    expect(describeError(error)).toBe('The server took too long to answer. Try again.');
  });

  it("reports the API's code, detail and Retry-After", async () => {
    const body = { code: 'throttled', detail: 'Too many attempts.' };

    const error = await captureError(respondWithJson(429, body, { 'retry-after': '30' }));

    expect(error).toMatchObject({ kind: 'api', code: 'throttled', retryAfterMs: 30_000 });
    expect(describeError(error)).toBe('Too many attempts.');
  });

  it.each([200, 401, 404, 502])('treats an HTML page with status %i as foreign', async status => {
    expect(await captureError(respondWithHtml(status))).toMatchObject({
      kind: 'foreign',
      code: undefined,
    });
  });

  it("treats a gateway's own JSON error as foreign", async () => {
    const error = await captureError(respondWithJson(404, { message: 'No route' }));

    expect(error.kind).toBe('foreign');
  });
});

describe('describeError', () => {
  it('hides the message of an unexpected error', () => {
    expect(describeError(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
  });
});
