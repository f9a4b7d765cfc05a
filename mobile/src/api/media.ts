import type { ApiClient, Schemas } from './apiClient';

/** The timeout covers the whole transfer, and 10 MB on a slow connection exceeds the default. */
const IMAGE_TIMEOUT_MS = 120_000;

/** Resolves to the image's `remotePath`, which is equal for equal bytes within one trip. */
export async function uploadImage(
  client: ApiClient,
  block: { id: string; tripId: string },
  bytes: ArrayBuffer,
): Promise<string> {
  const { remotePath } = await client.sendRequest<Schemas['UploadResponse']>({
    method: 'PUT',
    url: `/trips/${block.tripId}/media/${block.id}`,
    headers: { 'Content-Type': 'image/jpeg' },
    data: bytes,
    timeout: IMAGE_TIMEOUT_MS,
  });
  return remotePath;
}

export function downloadImage(client: ApiClient, remotePath: string): Promise<ArrayBuffer> {
  return client.sendRequest({
    url: remotePath,
    responseType: 'arraybuffer',
    timeout: IMAGE_TIMEOUT_MS,
  });
}
