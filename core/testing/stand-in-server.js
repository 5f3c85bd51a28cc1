import { completeRecipe } from '../recipe/index.js';

const ID = '5f0c9a3e-7b1d-4c2a-8e6f-0a1b2c3d4e5f';
const TIME = '2027-01-01T00:00:00.000Z';
const UPLOAD = { url: `/media/${ID}`, thumbUrl: `/media/${ID}/thumb`, width: 60, height: 40 };
const ACCOUNT = {
  id: ID,
  displayName: 'Test Curator',
  bio: '',
  avatarUrl: null,
  email: 'curator@example.com',
  anonymousDefault: false,
  curator: true,
};

const entry = (status, rest) => ({
  id: ID,
  recipe: { ...completeRecipe({ name: 'Fixed Look', maker: ACCOUNT.displayName }), tags: ['fixed'] },
  photos: [{ ...UPLOAD, illustration: false, credit: null }],
  creatorId: ID,
  anonymous: false,
  status,
  rejectReason: ['rejected', 'takenDown'].includes(status) ? 'Fixed reason' : null,
  publishedAt: ['pending', 'rejected'].includes(status) ? null : TIME,
  ...rest,
});

const OWN_ENTRY = entry('pending', { requestId: ID, submittedAt: TIME });

const OPEN = {
  'GET /recipes': [200, { items: [entry('verified')], cursor: null }],
  'GET /recipes/:id': [200, entry('verified')],
  'GET /tags': [200, { items: ['fixed'] }],
  'POST /auth/sign-in': [200, { token: 'fixed-token', account: ACCOUNT }],
};

const SIGNED_IN = {
  'POST /auth/refresh': OPEN['POST /auth/sign-in'],
  'PUT /creators/me': [200, ACCOUNT],
  'GET /creators/me/recipes': [200, { items: [OWN_ENTRY] }],
  'POST /media': [201, UPLOAD],
  'POST /recipes': [201, OWN_ENTRY],
  'GET /curator/queue': [200, { items: [entry('pending', { submittedAt: TIME, removalRequests: [] })], cursor: null }],
  'POST /curator/:id/approve': [200, entry('verified')],
  'POST /curator/:id/reject': [200, entry('rejected')],
  'POST /curator/:id/takedown': [200, entry('takenDown')],
  'POST /sync': [200, { accepted: [], conflicts: [], records: [], cursor: 0, more: false }],
};

const wait = (delayMs, signal) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('Aborted'));
    });
  });

/** The backend with fixed answers, as a `fetch`. Set `delayMs`, `isDown`, or `refuseWith` to a status. */
export function createStandInServer() {
  const standIn = { delayMs: 0, isDown: false, refuseWith: null, calls: [] };

  function answer(route, { authorization }) {
    if (standIn.refuseWith) return [standIn.refuseWith, { message: 'The stand-in refuses.' }];
    if (SIGNED_IN[route]) return authorization ? SIGNED_IN[route] : [401, { message: 'Sign in to continue.' }];
    return OPEN[route] ?? [404, { message: 'There is no such route.' }];
  }

  standIn.fetch = async (url, { method = 'GET', headers = {}, signal } = {}) => {
    const route = `${method} ${new URL(url).pathname.replace(/[0-9a-f-]{36}/, ':id')}`;
    standIn.calls.push(route);
    if (standIn.delayMs > 0) await wait(standIn.delayMs, signal);
    if (standIn.isDown) throw new TypeError('Network request failed');
    const [status, body] = answer(route, headers);
    return { ok: status < 300, status, headers: new Headers(), json: async () => JSON.parse(JSON.stringify(body)) };
  };
  return standIn;
}
