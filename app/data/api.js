// The client of the app's own backend. The web app is served by it, so there the address may be empty.
import { Platform } from 'react-native';

const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');
const TIMEOUT_MS = 15_000;
// A photo gets the time that it needs at this rate besides, or on a slow link it would start again for ever.
const SLOWEST_BYTES_PER_MS = 10;
// A busy server and a full disk, whose messages are written to be shown.
const EXPLAINED_FAILURES = [503, 507];

const NO_SERVER = 'This build of the app has no server address, so Discover, accounts and place search are off.';

const MESSAGES = {
  unreachable: 'The server cannot be reached. Check your connection.',
  timeout: 'The server took more than 15 seconds to answer.',
  unauthorized: 'Sign in to continue.',
  forbidden: 'This account may not do that.',
  missing: 'The server no longer has this.',
  refused: 'The server refused the request.',
  failed: 'The server had a problem. Try again later.',
};

class ApiError extends Error {
  constructor(kind, { message, field, status, retryAfter } = {}) {
    super(message ?? MESSAGES[kind]);
    Object.assign(this, { kind, field, status, retryAfter });
  }
}

const kindOf = (status) =>
  ({ 401: 'unauthorized', 403: 'forbidden', 404: 'missing' })[status] ?? (status < 500 ? 'refused' : 'failed');

let session = { token: () => null, onRefusal: () => {} };

/** Tells the client whose token to send, and whom to tell when the server answers 401 or 403 to it. */
export function connectSession(next) {
  session = next;
}

/** Makes a path from the server, such as a photo's, into a full address. */
export const serverUrl = (path) => `${SERVER_URL}${path}`;

function withQuery(path, query = {}) {
  const text = new URLSearchParams(Object.entries(query).filter(([, value]) => value)).toString();
  return text ? `${path}?${text}` : path;
}

const announcedLength = (response) => Number(response.headers.get('content-length'));

// On Android, a body that was cut off resolves as if it were whole.
async function wholeBody(response) {
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (bytes.length < announcedLength(response)) throw new Error('The answer was cut off.');
  return bytes;
}

/** Its `signal` aborts after 15 s. `restart(byteCount)` counts them anew, with the time for that many bytes. */
function createDeadline() {
  const controller = new AbortController();
  let timer;
  const clear = () => clearTimeout(timer);
  function restart(byteCount = 0) {
    clear();
    timer = setTimeout(() => controller.abort(), TIMEOUT_MS + byteCount / SLOWEST_BYTES_PER_MS);
  }
  return { signal: controller.signal, restart, clear };
}

async function exchange(path, { method = 'GET', query, body, contentType, bytes }, token, deadline) {
  deadline.restart(body?.byteLength);
  const isJson = body !== undefined && !contentType;
  const type = isJson ? 'application/json' : contentType;
  const response = await fetch(serverUrl(withQuery(path, query)), {
    method,
    signal: deadline.signal,
    body: isJson ? JSON.stringify(body) : body,
    headers: { ...(type && { 'content-type': type }), ...(token && { authorization: `Bearer ${token}` }) },
  });
  const { status } = response;
  if (!response.ok) {
    const isExplained = status < 500 || EXPLAINED_FAILURES.includes(status);
    const { message, field } = isExplained ? await response.json().catch(() => ({})) : {};
    const retryAfter = Number(response.headers.get('retry-after')) || undefined;
    throw new ApiError(kindOf(status), { message, field, status, retryAfter });
  }
  if (!bytes) return status === 204 ? null : response.json();
  deadline.restart(announcedLength(response));
  return wholeBody(response);
}

/**
 * Resolves to the JSON answer, or with `bytes: true` to a Uint8Array. Rejects only with an ApiError.
 * Long work passes the `token` that it began with, so that it never goes on under another account.
 */
export async function request(path, options = {}) {
  if (!SERVER_URL && Platform.OS !== 'web') throw new ApiError('unreachable', { message: NO_SERVER });
  const token = options.token ?? session.token();
  const deadline = createDeadline();
  try {
    return await exchange(path, options, token, deadline);
  } catch (error) {
    if (!(error instanceof ApiError)) throw new ApiError(deadline.signal.aborted ? 'timeout' : 'unreachable');
    if (token && [401, 403].includes(error.status)) session.onRefusal(error, token);
    throw error;
  } finally {
    deadline.clear();
  }
}
