import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { AppServices } from '../services/appServices';
import { ApiError } from './apiError';
import type { components } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;
const API_CONTENT_TYPE = /^(application\/json|image\/jpeg)/;

/** The request and response bodies of the OpenAPI document, by name. */
export type Schemas = components['schemas'];

export interface ApiClient {
  /** Resolves to the response body. Rejects with an ApiError. */
  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
}

const errorBodySchema: z.ZodType<Schemas['Error']> = z.object({
  code: z.string(),
  detail: z.string(),
  fields: z.record(z.string(), z.array(z.string())).optional(),
});

/** Creates a client that sends no credentials. `Session.getClient` adds them. */
export function createApiClient({
  apiUrl,
  serverTransport,
}: Pick<AppServices, 'apiUrl' | 'serverTransport'>): ApiClient {
  const http = axios.create({
    adapter: serverTransport.httpAdapter,
    baseURL: apiUrl,
    // Another member supplies `remotePath`, which must not direct a token to another host.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  return {
    async sendRequest(config) {
      const response = await http.request(config).catch((error: AxiosError) => {
        const kind = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
        throw new ApiError(kind, error.message);
      });
      if (!isApiSuccess(response)) {
        throw createResponseError(response);
      }
      return response.data;
    },
  };
}

/** A Wi-Fi login page also answers 200, but with HTML. */
function isApiSuccess({ status, headers }: AxiosResponse): boolean {
  return status === 204 || (status < 300 && API_CONTENT_TYPE.test(String(headers['content-type'])));
}

function createResponseError({ status, headers, data }: AxiosResponse): ApiError {
  const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
  const body = parseErrorBody(data);
  return body
    ? new ApiError('api', `Status ${status} with code ${body.code}`, { ...body, retryAfterMs })
    : new ApiError('foreign', `Status ${status} without an API body`, { retryAfterMs });
}

function parseErrorBody(data: unknown): Schemas['Error'] | null {
  try {
    // A refused image download delivers its JSON body as bytes.
    const body = data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    return errorBodySchema.parse(body);
  } catch {
    return null;
  }
}
