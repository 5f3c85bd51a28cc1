import { request } from './api';

/** Resolves to the photo's private address. The server knows bytes that it has seen, so a retry adds nothing. */
export const uploadPicture = async (bytes, token) =>
  (await request('/media', { method: 'POST', body: bytes, contentType: 'image/jpeg', token })).url;

/** Whether the same request may succeed later. */
export const isPassing = ({ kind, status }) =>
  ['unreachable', 'timeout', 'failed', 'unauthorized'].includes(kind) || status === 429;
