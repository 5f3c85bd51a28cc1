import { FIELDS } from '../../core/recipe/fields.js';

export const text = { type: 'string' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };
export const time = { type: 'string', format: 'date-time' };
export const anyObject = { type: 'object', additionalProperties: true };
export const orNull = (schema) => ({ ...schema, nullable: true });
export const listOf = (items, rest) => ({ type: 'array', items, ...rest });
export const described = (schema, description) => ({ ...schema, description });

/** An object that must have the `required` properties and may have the `optional` ones. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
});

export const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
export const uuid = { type: 'string', pattern: `^${UUID_PATTERN}$` };
export const idParams = object({ id: uuid });
export const cursorParam = described({ ...text, maxLength: 4000 }, 'The `cursor` of the page before');
export const pageOf = (item) => object({ items: listOf(item), cursor: described(orNull(text), 'Null at the end') });

const FIELD_SCHEMAS = {
  text: ({ maxLength }) => ({ ...text, maxLength }),
  choice: ({ options }) => ({ ...text, enum: options.map((option) => option.value) }),
  number: ({ min, max, step, nullable }) => ({
    type: 'number',
    minimum: min,
    maximum: max,
    multipleOf: step,
    nullable: Boolean(nullable),
  }),
};

const recipe = object({
  ...Object.fromEntries(FIELDS.map((field) => [field.id, FIELD_SCHEMAS[field.kind](field)])),
  tags: listOf(text),
});

export const photoProperties = { url: text, thumbUrl: text, width: integer, height: integer };

// Responses are written through their schemas, so a column that is not named here cannot leak.
export const entryProperties = {
  id: uuid,
  recipe,
  photos: listOf(
    object({
      ...photoProperties,
      illustration: boolean,
      credit: orNull(object({ photographer: text, licence: text })),
    }),
  ),
  creatorId: described(orNull(text), 'Null for anonymous and starter recipes'),
  anonymous: boolean,
  status: { ...text, enum: ['starter', 'verified', 'pending', 'rejected', 'takenDown', 'withdrawn'] },
  rejectReason: described(orNull(text), 'Why it was rejected or taken down'),
  publishedAt: orNull(time),
};
export const entry = object(entryProperties);
export const ownEntry = object({ ...entryProperties, requestId: text, submittedAt: time });

export const refusal = described(
  object({ message: text }, { field: described(text, 'The input at fault, as a dotted path') }),
  'Refused',
);
