import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { startTestServer } from '../testing/servers.js';

const webRoot = await mkdtemp(join(tmpdir(), 'recipe-web-'));
await mkdir(join(webRoot, '_expo'));
await writeFile(join(webRoot, 'index.html'), 'the app');
await writeFile(join(webRoot, '_expo/app.js'), 'plain');
await writeFile(join(webRoot, '_expo/app.js.gz'), gzipSync('packed'));

const server = await startTestServer({
  webRoot,
  rateLimits: true,
  corsOrigins: ['https://app.example'],
  trustedProxies: [],
});
after(() => server.close().then(() => rm(webRoot, { recursive: true })));

async function get(path, headers, header) {
  const response = await fetch(server.url + path, { headers });
  return [response.status, await response.text(), response.headers.get(header)];
}

test('a page address opens the web app, and a missing file does not', async () => {
  for (const path of ['/', '/recipe/abc?x=1']) {
    assert.deepEqual(await get(path, { accept: 'text/html' }, 'cache-control'), [200, 'the app', 'no-cache']);
  }
  await server.stranger.refused(404, undefined, 'GET /_expo/gone.js');
});

test('pages run only their own scripts, cannot be framed and send no referrer', async () => {
  for (const path of ['/', '/recipe/abc', '/tags']) {
    const { headers } = await fetch(server.url + path, { headers: { accept: 'text/html' } });
    const policy = headers.get('content-security-policy').split(';');
    assert.ok(policy.includes("script-src 'self' 'wasm-unsafe-eval'") && policy.includes("frame-ancestors 'none'"));
    assert.deepEqual(
      ['x-frame-options', 'referrer-policy', 'x-content-type-options'].map((name) => headers.get(name)),
      ['DENY', 'no-referrer', 'nosniff'],
    );
  }
});

test('bundles are sent compressed to those who take that, and cached for good', async () => {
  const forGood = 'public, max-age=31536000, immutable';
  assert.deepEqual(await get('/_expo/app.js', { 'accept-encoding': 'gzip' }, 'cache-control'), [
    200,
    'packed',
    forGood,
  ]);
  assert.deepEqual(await get('/_expo/app.js', { 'accept-encoding': 'identity' }, 'cache-control'), [
    200,
    'plain',
    forGood,
  ]);
});

test('only loopback and the listed origins may call from a browser', async () => {
  const allowed = async (origin) => (await get('/tags', { origin }, 'access-control-allow-origin'))[2] === origin;
  const origins = [
    'http://localhost:8081',
    'https://app.example',
    'https://other.example',
    'http://localhost.other.example',
  ];
  assert.deepEqual(await Promise.all(origins.map(allowed)), [true, true, false, false]);
});

test('the routes that take a password share one allowance, which leaves the others open', async () => {
  const { stranger } = server;
  for (let count = 0; count < 20; count++) await stranger.refused(400, 'email', 'POST /auth/sign-in', {});
  const { status, headers, body } = await stranger.call('POST /auth/register', {});
  assert.deepEqual(
    [status, body.message],
    [429, `Too many requests. Try again in ${headers.get('retry-after')} seconds.`],
  );
  const forwarded = await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'x-forwarded-for': '192.0.2.1' },
  });
  assert.equal(forwarded.status, 429);
  await stranger.ok('GET /recipes');
});
