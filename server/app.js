import cors from '@fastify/cors';
import Fastify from 'fastify';
import { answerFailure } from './http/failures.js';
import { webApp } from './http/web-app.js';
import { libraryRoutes } from './library/routes.js';
import { mediaRoutes } from './media/routes.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export async function buildApp({ db, files, settings }) {
  const app = Fastify({ logger: { level: 'error' }, ajv: { customOptions: { coerceTypes: false } } });
  app.setErrorHandler(answerFailure);
  await app.register(cors, { origin: [LOOPBACK_ORIGIN, ...settings.corsOrigins], methods: 'GET,HEAD,POST,PUT,DELETE' });
  for (const routes of [libraryRoutes, mediaRoutes]) app.register(routes, { db, files });
  await app.register(webApp, { webRoot: settings.webRoot });
  return app;
}
