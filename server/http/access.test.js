import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ROLES, addressOf, registerRoles, routeTable } from '../testing/route-table.js';
import { startTestServer } from '../testing/servers.js';

const server = await startTestServer();
after(server.close);
const clients = await registerRoles(server);
const table = routeTable(clients);

test('the table and OpenAPI list the same routes, and agree on which need a token', async () => {
  const { paths } = await clients.stranger.ok('GET /openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => [`${method.toUpperCase()} ${path}`, security.length > 0]),
  );
  assert.deepEqual(new Map(described), new Map(table.map(({ route, statuses }) => [route, statuses[0] === 401])));
});

for (const row of table) {
  test(`${row.route}${row.of ? ` for ${row.of}` : ''}: ${ROLES.map((role, index) => `${role} ${row.statuses[index]}`).join(', ')}`, async () => {
    const statuses = [];
    let address = await addressOf(row);
    for (const role of ROLES) {
      const caller = row.endsSession && role !== 'stranger' ? await clients[role].signIn() : clients[role];
      const { status } = await caller.call(address, await row.body?.(caller));
      statuses.push(status);
      // The next role must not meet what this one has used up.
      if (status < 300 && !row.route.startsWith('GET')) address = await addressOf(row);
    }
    assert.deepEqual(statuses, row.statuses);
  });
}
