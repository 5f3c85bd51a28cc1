import { createHash } from 'node:crypto';
import { saveRecipes } from '../../records/index.js';
import { createDevice } from '../../records/testing/device.js';
import { claimRecords, openLibrary, synchronise } from '../index.js';

const KINDS_BY_STATUS = { 401: 'unauthorized', 403: 'forbidden', 404: 'missing' };

export const unreachable = () => Object.assign(new Error('The server cannot be reached.'), { kind: 'unreachable' });

/** The app's `request`, over a client of server/testing/client.js. */
export const requestOf =
  (client) =>
  async (path, { method = 'GET', body } = {}) => {
    const { status, headers, body: answer } = await client.call(`${method} ${path}`, body);
    if (status < 300) return answer;
    const kind = KINDS_BY_STATUS[status] ?? (status < 500 ? 'refused' : 'failed');
    const retryAfter = Number(headers.get('retry-after')) || undefined;
    throw Object.assign(new Error(answer.message), { kind, status, field: answer.field, retryAfter });
  };

/** One tab of a device, with what the app's stores do. */
export async function openTab(device = createDevice()) {
  const database = await device.open();
  const { collections } = database;
  const save = async (values, options) => (await saveRecipes(database, [{ values, ...options }]))[0];
  return {
    device,
    database,
    collections,
    save,
    edit: (id, changes, options) => save({ ...collections.recipe.get(id), ...changes }, { id, ...options }),
    names: () =>
      collections.recipe
        .all()
        .map(({ name }) => name)
        .sort(),
    hasFiles: (id) => collections.recipe.get(id).photoIds.map((photoId) => device.files.has(`photos/${photoId}.jpg`)),
    signIn: (client) => openLibrary(database, client.account.id, requestOf(client)),
    signOut: (client) => claimRecords(database, client.account.id),
    /** `intercept(path, options, request)` stands between the device and the server. */
    sync: (client, { intercept = (path, options, request) => request(path, options), ...options } = {}) =>
      synchronise({
        database,
        accountId: client.account.id,
        request: (path, details) => intercept(path, details, requestOf(client)),
        wait: async () => {},
        sha256: async (text) => createHash('sha256').update(text).digest('hex'),
        ...options,
      }),
  };
}
