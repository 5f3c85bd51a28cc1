import { refusal } from './schemas.js';

const ACCESS_NOTES = { anyone: 'Needs no sign-in.', account: 'Needs sign-in.', curator: 'Needs the curator role.' };

/**
 * Declares one route, such as `'GET /recipes'`, for Fastify, the guards and OpenAPI at once.
 * `access` is anyone, account or curator. `limit` names a rate limit. With no `response` the answer is 204.
 */
export function route(app, address, { access, limit = 'requests', status = 200, response, handler, ...schema }) {
  if (!ACCESS_NOTES[access]) throw new Error(`${address} must say who may call it.`);
  const [method, url] = address.split(' ');
  const success = response
    ? { [status]: { description: 'Success', ...response } }
    : { 204: { type: 'null', description: 'Done' } };

  app.route({
    method,
    url,
    config: { access, limit },
    schema: {
      description: ACCESS_NOTES[access],
      security: access === 'anyone' ? [] : [{ bearer: [] }],
      response: { ...success, '4xx': refusal, '5xx': refusal },
      ...schema,
    },
    async handler(request, reply) {
      const result = await handler(request, reply);
      return response ? reply.code(status).send(result) : reply.code(204).send();
    },
  });
}
