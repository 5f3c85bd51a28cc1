const ADDRESS = process.env.EXPO_PUBLIC_API_URL;

function clientOf(address) {
  process.env.EXPO_PUBLIC_API_URL = address;
  jest.resetModules();
  return require('./api');
}

afterEach(() => (process.env.EXPO_PUBLIC_API_URL = ADDRESS));

test('a phone with no server address says so, and asks nothing of the network', async () => {
  global.fetch = jest.fn();
  await expect(clientOf('').request('/recipes')).rejects.toThrow('has no server address');
  expect(fetch).not.toHaveBeenCalled();
});

test('a download that is shorter than announced fails, so that half a photo is never kept', async () => {
  const { request } = clientOf(ADDRESS);
  const headers = new Map([['content-length', '4']]);
  const answerWith = (length) =>
    (global.fetch = async () => ({ ok: true, status: 200, headers, arrayBuffer: async () => new ArrayBuffer(length) }));

  answerWith(3);
  await expect(request('/media/a', { bytes: true })).rejects.toMatchObject({ kind: 'unreachable' });
  answerWith(4);
  await expect(request('/media/a', { bytes: true })).resolves.toHaveLength(4);
});

test('a photo gets the time that a slow link needs, and no more', async () => {
  const { request } = clientOf(ADDRESS);
  jest.useFakeTimers();
  global.fetch = (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  const outcome = jest.fn();
  request('/media', { method: 'POST', body: new Uint8Array(1e6), contentType: 'image/jpeg' }).catch(outcome);
  await jest.advanceTimersByTimeAsync(100_000);
  expect(outcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(outcome).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  jest.useRealTimers();
});

test('a full disk is told in the server’s words, and any other fault of its own is not', async () => {
  const { request } = clientOf(ADDRESS);
  const answerWith = (status) =>
    (global.fetch = async () => ({ status, headers: new Map(), json: async () => ({ message: 'Its words.' }) }));

  answerWith(507);
  await expect(request('/sync')).rejects.toMatchObject({ kind: 'failed', message: 'Its words.' });
  answerWith(500);
  await expect(request('/sync')).rejects.toThrow('The server had a problem.');
});
