/** Something that whoever runs the server has to put right. The command prints the message alone. */
export class SetupError extends Error {}

/** The server lacks the room for a request that is sound. The client gets a 503, and the log gets the message. */
export class Overloaded extends Error {}

/** A request that is turned down. The client gets `{ message, field }` with this status. */
export class Refusal extends Error {
  constructor(statusCode, message, field) {
    super(message);
    Object.assign(this, { statusCode, field });
  }
}

/** Refuses with the first of a validator's `{ [field]: message }` problems, if there is one. */
export function refuseProblems(problems, prefix = '') {
  const [field, message] = Object.entries(problems)[0] ?? [];
  if (field) throw new Refusal(400, message, prefix + field);
}
