import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { FakeServices } from './fakeServices';

type Device = { services: FakeServices };
type Responder = (config: InternalAxiosRequestConfig) => unknown;

function formatRequest({ method = '', url }: InternalAxiosRequestConfig) {
  return `${method.toUpperCase()} ${url}`;
}

/** Starts a log of the device's requests. `listRoutes` gives entries such as "GET /trips". */
export function recordRequests({ services }: Device) {
  const { mock } = services.serverTransport.httpAdapter.mockClear();
  const listConfigs = () => mock.calls.map(([config]) => config);
  return { listConfigs, listRoutes: () => listConfigs().map(formatRequest) };
}

/** Lets `respond` answer the requests that match `route`. Returns a function that ends this. */
export function interceptRequests({ services }: Device, route: RegExp, respond: Responder) {
  const { httpAdapter } = services.serverTransport;
  const forwardRequest = httpAdapter.getMockImplementation();
  httpAdapter.mockImplementation(async config =>
    route.test(formatRequest(config)) ? respond(config) : forwardRequest(config),
  );
  return () => void httpAdapter.mockImplementation(forwardRequest);
}

/** Runs `action` once, after the server has handled a request and before its response arrives. */
export function runDuringRequest(device: Device, route: RegExp, action: () => unknown) {
  const endInterception = interceptRequests(device, route, async config => {
    endInterception();
    const response = await device.services.server.httpAdapter(config);
    await action();
    return response;
  });
}

export function failWithTimeout(): never {
  throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
}

export function respondWithHtml(status: number): Responder {
  return () => ({ status, headers: { 'content-type': 'text/html' }, data: '<h1>Wi-Fi</h1>' });
}

export function respondWithJson(status: number, body: object, headers = {}): Responder {
  return () => ({
    status,
    headers: { 'content-type': 'application/json', ...headers },
    data: JSON.stringify(body),
  });
}

export function expireAccessTokens({ services }: Device) {
  services.server.accounts.accessTokens.clear();
}

export function expireAllTokens(device: Device) {
  expireAccessTokens(device);
  device.services.server.accounts.refreshTokens.clear();
}
