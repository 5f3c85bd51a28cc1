import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { authRoutes } from './accounts/auth-routes.js';
import { creatorRoutes } from './accounts/creator-routes.js';
import { curationRoutes } from './curation/routes.js';
import { answerFailure } from './http/failures.js';
import { guardRoutes } from './http/guards.js';
import { protectPages } from './http/headers.js';
import { route } from './http/route.js';
import { anyObject } from './http/schemas.js';
import { webApp } from './http/web-app.js';
import { libraryRoutes } from './library/routes.js';
import { mediaRoutes } from './media/routes.js';
import { placeRoutes } from './places/routes.js';
import { publishingRoutes } from './publishing/routes.js';
import { VERSION } from './settings.js';
import { syncRoutes } from './sync/routes.js';

const RESOURCES = [
  libraryRoutes,
  publishingRoutes,
  mediaRoutes,
  authRoutes,
  creatorRoutes,
  curationRoutes,
  syncRoutes,
  placeRoutes,
];
// Expo's development server is on another port of the same machine.
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** `services` is `{ db, sessions, media }`. */
export async function buildApp(services, { corsOrigins, rateLimits, trustedProxies, webRoot }) {
  const app = Fastify({
    logger: { level: 'error', stream: process.stderr },
    bodyLimit: 4 * 1024 * 1024,
    requestTimeout: 120_000,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: answerFailure,
    // Coercion would read `"anonymous": null` as false.
    ajv: { customOptions: { coerceTypes: false } },
  });
  app.setErrorHandler(answerFailure);
  // Many clients send a JSON content type with every request, with a body or not.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  await protectPages(app);
  await app.register(cors, {
    origin: [LOOPBACK_ORIGIN, ...corsOrigins],
    methods: 'GET,HEAD,POST,PUT,DELETE',
    exposedHeaders: 'retry-after',
    maxAge: 3600,
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Camera Film Recipe', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
  });
  await guardRoutes(app, { sessions: services.sessions, rateLimits });

  for (const resource of RESOURCES) app.register(resource, services);
  route(app, 'GET /openapi.json', {
    summary: 'This description',
    access: 'anyone',
    response: anyObject,
    handler: () => app.swagger(),
  });
  await app.register(webApp, { webRoot });
  return app;
}
