import { isBusy, isDiskFull } from '../database/faults.js';
import { Overloaded } from '../errors.js';

const RETRY_SECONDS = 5;

function describeInvalid({ validation: [problem], validationContext }) {
  const { instancePath, params, message } = problem;
  const path = [...instancePath.split('/').slice(1), params.missingProperty].filter(Boolean);
  const field = path.join('.') || validationContext;
  if (params.missingProperty) return { message: `${field} is required.`, field };
  if (params.allowedValues) return { message: `${field} must be one of: ${params.allowedValues.join(', ')}.`, field };
  if (params.pattern) return { message: `${field} is not in the expected form.`, field };
  return { message: `${field} ${message}.`, field };
}

/** Answers every failure as `{ message, field? }`. The details of the server's own faults go only to its log. */
export function answerFailure(error, request, reply) {
  if (error.validation) return reply.code(400).send(describeInvalid(error));
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const field = error.field ?? (error.code?.startsWith('FST_ERR_CTP_') ? 'body' : undefined);
    return reply.code(error.statusCode).send({ message: error.message, field });
  }
  request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  if (isDiskFull(error)) {
    return reply.code(507).send({ message: "The server's disk is full, so it cannot save that now. Try again later." });
  }
  if (error instanceof Overloaded || isBusy(error)) {
    reply.header('retry-after', RETRY_SECONDS);
    return reply.code(503).send({ message: 'The server is too busy to do that now. Try again in a moment.' });
  }
  return reply.code(500).send({ message: 'The server failed to do that. Try again in a moment.' });
}
