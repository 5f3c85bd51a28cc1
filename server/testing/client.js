import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { completeRecipe } from '../../core/recipe/index.js';

export const PASSWORD = 'correct horse battery';

let made = 0;

/** A recipe whose settings no earlier one has. */
export const freshRecipe = (values) => ({
  ...completeRecipe({ name: `Look ${++made}`, wbMode: 'kelvin', wbKelvin: 2500 + made * 10, ...values }),
  tags: values?.tags ?? [],
});

/** A picture whose bytes no earlier one has. */
export const freshPicture = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).withExif({ IFD0: { Software: randomUUID() } });

export const freshChange = (data = { name: 'Dunes' }) => ({ kind: 'recipe', id: randomUUID(), baseRevision: 0, data });

function encode(body) {
  if (body === undefined || body instanceof FormData) return { body };
  if (Buffer.isBuffer(body)) return { body, type: 'image/jpeg' };
  return { body: JSON.stringify(body), type: 'application/json' };
}

/** Calls a server as one person would. `call` returns `{ status, headers, body }`; `ok` insists on success. */
export function clientOf(url, { token, account } = {}) {
  async function call(address, content) {
    const [, method, path] = address.match(/^(\w+) (.*)$/s);
    const { body, type } = encode(content);
    const headers = { ...(type && { 'content-type': type }), ...(token && { authorization: `Bearer ${token}` }) };
    const response = await fetch(url + path, { method, headers, body });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  }

  async function ok(address, content) {
    const { status, body } = await call(address, content);
    assert.ok(status < 300, `${address} answered ${status}: ${body.message}`);
    return body;
  }

  /** Insists on a refusal with this status that blames this field, and returns its message. */
  async function refused(status, field, address, content) {
    const response = await call(address, content);
    assert.deepEqual([response.status, response.body.field], [status, field], `${address}: ${response.body.message}`);
    return response.body.message;
  }

  const upload = async () => ok('POST /media', await freshPicture().jpeg().toBuffer());
  const submission = async (rest) => ({ recipe: freshRecipe(), photoUrls: [(await upload()).url], ...rest });
  const submit = async (rest) => ok('POST /recipes', await submission(rest));

  async function register(displayName = 'Test Creator') {
    const email = `${randomUUID()}@example.com`;
    return clientOf(url, await ok('POST /auth/register', { email, password: PASSWORD, displayName }));
  }

  const signIn = async (password = PASSWORD) =>
    clientOf(url, await ok('POST /auth/sign-in', { email: account.email, password }));

  /** Every item of a paged address. */
  async function readAll(path, cursor = '') {
    const page = await ok(`GET ${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    return page.cursor ? [...page.items, ...(await readAll(path, page.cursor))] : page.items;
  }

  return { readAll, token, account, call, ok, refused, upload, submission, submit, register, signIn };
}
