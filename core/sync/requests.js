// Failures are the API client's: `{ kind, status, message, field, retryAfter }`.
const MAX_WAITS = 3;
const LONGEST_WAIT_SECONDS = 90;

/** Whether the next request would fail too, whatever it asked for. */
export const isLinkDown = ({ kind, status }) => ['unreachable', 'unauthorized'].includes(kind) || status === 429;

/** Whether the same request may succeed later. */
export const isRetryable = (error) => isLinkDown(error) || ['timeout', 'failed'].includes(error.kind);

/** A `request` that waits as long as a busy server asks, and then goes on. */
export const pace = (request, wait) =>
  async function pacedRequest(path, options) {
    for (let waits = 0; ; waits++) {
      try {
        return await request(path, options);
      } catch (error) {
        if (waits === MAX_WAITS || !(error.retryAfter <= LONGEST_WAIT_SECONDS)) throw error;
        await wait(error.retryAfter * 1000);
      }
    }
  };

/** Resolves to the picture's private address. The server knows bytes that it has seen, so a retry adds nothing. */
export const uploadPicture = async (request, bytes) =>
  (await request('/media', { method: 'POST', body: bytes, contentType: 'image/jpeg' })).url;
