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
