import { api } from '../../api/client';

const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {unknown} part A value from the platform's `createUploadPart`.
 * @param {{ signal: AbortSignal, onProgress: (fraction: number) => void }} options
 * @returns {Promise<import('../../api/schema').components['schemas']['Photo']>}
 */
export async function createUpload(part, { signal, onProgress }) {
  const body = new FormData();
  body.append('file', part);
  const response = await api.post('/uploads', body, {
    // Without this header, axios labels a React Native FormData body as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}
