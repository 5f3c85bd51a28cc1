import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { freshPicture } from '../testing/client.js';
import { addressOf, registerRoles, routeTable } from '../testing/route-table.js';
import { startTestServer } from '../testing/servers.js';

const server = await startTestServer();
after(server.close);
const clients = await registerRoles(server);
const { owner, curator } = clients;
const { paths } = await owner.ok('GET /openapi.json');

// One row for each route, called by someone whom it lets in.
const rows = routeTable(clients).filter(
  (row, index, all) => all.findIndex(({ route }) => route === row.route) === index,
);
const callerOf = ({ route }) => (route.includes('/curator/') ? curator : owner);

const ODD_TEXTS = ['', ' ', '\0', 'a\ud800', "';--\\", 'x'.repeat(3000), '-1', '1e999'];
const ODD_VALUES = [undefined, null, true, -1, 0.3, 2 ** 53, [], [null], {}, { toString: 1 }, ...ODD_TEXTS];

/** `[dotted path, copy of the value with that part replaced]` for each part of a value. */
const replacements = (value, odd) =>
  Object.entries(value).flatMap(([key, inner]) => {
    const withPart = (part) => Object.assign(structuredClone(value), { [key]: part });
    const deeper = inner instanceof Object ? replacements(inner, odd) : [];
    return [[key, withPart(odd)], ...deeper.map(([path, part]) => [`${key}.${path}`, withPart(part)])];
  });

/** An odd value may be acceptable. If it is not, the refusal must blame its field, or a part or the whole of it. */
function assertHandled({ status, body }, field, what) {
  const report = `${what} answered ${status} ${JSON.stringify(body).slice(0, 200)}`;
  assert.ok(status < 500, report);
  if (status >= 400) assert.ok(body.message && (field.startsWith(body.field) || body.field?.startsWith(field)), report);
}

for (const row of rows) {
  const caller = callerOf(row);
  const [method, path] = row.route.split(' ');
  const { parameters = [], requestBody } = paths[path][method.toLowerCase()];

  if (parameters.length > 0) {
    test(`${row.route} names a bad parameter`, async () => {
      const body = await row.body?.(caller);
      for (const { name, in: place } of parameters) {
        const texts = ODD_TEXTS.map((text) => encodeURIComponent(text.toWellFormed()));
        const addresses =
          place === 'path'
            ? await Promise.all(
                [...texts, randomUUID()].filter((id) => id && id.length < 100).map((id) => addressOf(row, id)),
              )
            : [...texts, '%E0%A4', `a&${name}=b`].map((text) => `${row.route}?${name}=${text}`);
        for (const address of addresses) assertHandled(await caller.call(address, body), name, address.slice(0, 80));
      }
    });
  }

  if (requestBody?.content['application/json']) {
    test(`${row.route} names a bad field`, async () => {
      const address = await addressOf(row);
      for (const body of [undefined, null, [], 'text', 1]) await caller.refused(400, 'body', address, body);
      for (const odd of ODD_VALUES) {
        let cases = replacements(await row.body(caller), odd);
        for (let index = 0; index < cases.length; index++) {
          const [field, body] = cases[index];
          // Each would cost a hash, and wrong passwords have their own tests.
          if (/password$/i.test(field) && typeof odd === 'string' && odd !== '\0') continue;
          const response = await caller.call(address, body);
          assertHandled(response, field, `${field} = ${JSON.stringify(odd)?.slice(0, 20)}`);
          if (response.body.status !== 'pending') continue;
          // A submission that was accepted would turn the later ones into its retries.
          await caller.ok(`DELETE /recipes/${response.body.id}`);
          cases = replacements(await row.body(caller), odd);
        }
      }
    });
  }
}

async function send(path, type, body) {
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': type };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  return [response.status, (await response.json()).field];
}

test('a body that cannot be read is refused', async () => {
  assert.deepEqual(await send('/sync', 'application/json', '{"since":'), [400, 'body']);
  assert.deepEqual(await send('/sync', 'application/json', '{"__proto__":{}}'), [400, 'body']);
  assert.deepEqual(await send('/sync', 'application/xml', '<a/>'), [415, 'body']);
  assert.deepEqual(await send('/media', 'application/json', '{}'), [400, 'file']);
  assert.deepEqual(await send('/media', 'multipart/form-data', 'no boundary'), [400, 'file']);
  assert.deepEqual(await send('/media', 'multipart/form-data; boundary=b', '--b--\r\n'), [400, 'file']);
  assert.deepEqual(await send('/media', 'image/jpeg', 'not a photo'), [415, 'file']);
  assert.equal((await owner.call('GET /recipes/%E0%A4')).status, 400);
});

test('an upload is the same photo as a body or a form, and is refused past 25 MB', async () => {
  const formOf = (bytes) => {
    const form = new FormData();
    form.append('file', new Blob([bytes]), '../photo.jpg');
    return form;
  };
  const bytes = await freshPicture().jpeg().toBuffer();
  const [first, ...rest] = await Promise.all(
    [bytes, bytes, formOf(bytes)].map((body) => owner.ok('POST /media', body)),
  );
  assert.deepEqual(rest, [first, first]);
  assert.notEqual((await curator.ok('POST /media', bytes)).url, first.url);
  assert.equal((await owner.call(`GET ${first.url}`)).headers.get('cache-control'), 'no-store');
  assert.match(await owner.refused(413, 'file', 'POST /media', formOf(Buffer.alloc(26 << 20))), /25 MB/);
});
