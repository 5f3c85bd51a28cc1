import rateLimit from '@fastify/rate-limit';
import { notSignedIn } from '../accounts/sessions.js';
import { Refusal } from '../errors.js';

const MINUTE = 60_000;

// For each client address. The routes that name one limit share its allowance.
const RATE_LIMITS = {
  requests: { max: 1200, timeWindow: MINUTE },
  photos: { max: 6000, timeWindow: MINUTE },
  passwords: { max: 20, timeWindow: 5 * MINUTE },
  places: { max: 240, timeWindow: MINUTE },
  uploads: { max: 120, timeWindow: MINUTE },
  submissions: { max: 30, timeWindow: 10 * MINUTE },
  exports: { max: 10, timeWindow: 10 * MINUTE },
};

async function limitRates(app) {
  await app.register(rateLimit, { global: false });
  const checks = new Map(Object.entries(RATE_LIMITS).map(([name, limit]) => [name, app.createRateLimit(limit)]));
  app.addHook('onRequest', async (request, reply) => {
    const { isExceeded, ttlInSeconds } = (await checks.get(request.routeOptions.config.limit)?.(request)) ?? {};
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw new Refusal(429, `Too many requests. Try again in ${ttlInSeconds} seconds.`);
  });
}

/** Enforces each route's `limit` and `access`, before any of the request's body is read. */
export async function guardRoutes(app, { sessions, rateLimits }) {
  if (rateLimits) await limitRates(app);
  app.decorateRequest('account', null);
  app.addHook('onRequest', async (request, reply) => {
    const { access = 'anyone' } = request.routeOptions.config;
    if (access === 'anyone') return;
    reply.header('cache-control', 'no-store');
    request.account = await sessions.identify(request);
    if (!request.account) throw notSignedIn();
    if (access === 'curator' && !request.account.mayCurate) throw new Refusal(403, 'Only a curator can do that.');
  });
}
