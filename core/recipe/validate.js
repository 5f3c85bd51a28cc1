import { FIELD, MAX_PHOTOS, MAX_TAGS, MAX_TAG_LENGTH, SETTINGS, applies } from './fields.js';
import { formatValue } from './format.js';

const CONTROL_CHARACTER = /\p{Cc}/u;
const CONTROL_CHARACTER_BESIDES_SPACING = /[^\P{Cc}\n\t]/u;
// "https://example.com/harbour"
const WEB_ADDRESS = /^https?:\/\/[^\s/?#]+([/?#]\S*)?$/i;

export const isWebAddress = (text) => WEB_ADDRESS.test(text);

const characterCount = (text) => [...text].length;

const CHECKS = {
  choice: ({ label, options }, value) =>
    options.some((option) => option.value === value) ? null : `${label} must be one of the listed choices.`,

  number({ id, label, min, max, step }, value) {
    if (!Number.isFinite(value)) return `${label} must be a number.`;
    if (value < min || value > max) return `${label} must be from ${formatValue(id, min)} to ${formatValue(id, max)}.`;
    if (Number.isInteger(value / step)) return null;
    return step === 1 ? `${label} must be a whole number.` : `${label} goes in steps of ${step}.`;
  },

  text({ label, maxLength, optional, multiline, link }, value) {
    const forbidden = multiline ? CONTROL_CHARACTER_BESIDES_SPACING : CONTROL_CHARACTER;
    if (typeof value !== 'string' || forbidden.test(value))
      return `${label} must be ${multiline ? 'plain' : 'one line of'} text.`;
    if (link && value !== '' && !isWebAddress(value)) return `${label} must start with http:// or https://.`;
    if (!optional && value.trim() === '') return `${label} is required.`;
    return characterCount(value) > maxLength ? `${label} can have at most ${maxLength} characters.` : null;
  },
};

function checkField(field, recipe) {
  const value = recipe[field.id];
  const used = applies(field.id, recipe);
  if (value === null || value === undefined) return used && !field.optional ? `${field.label} is required.` : null;
  if (field.nullable && !used) return `${field.label} applies only to ${field.nullable}.`;
  return CHECKS[field.kind](field, value);
}

function checkTags(tags) {
  if (!Array.isArray(tags)) return 'Tags must be a list.';
  if (tags.length > MAX_TAGS) return `A recipe can have at most ${MAX_TAGS} tags.`;
  return tags.map((tag) => CHECKS.text({ label: 'A tag', maxLength: MAX_TAG_LENGTH }, tag)).find(Boolean);
}

function checkPhotos(photoIds) {
  if (!Array.isArray(photoIds)) return 'Photos must be a list.';
  return photoIds.length > MAX_PHOTOS ? `A recipe can have at most ${MAX_PHOTOS} photos.` : null;
}

/** Whether every camera setting is valid. It builds no messages, so it suits thousands of stored versions. */
export const hasValidSettings = (values) => SETTINGS.every((field) => !checkField(field, values));

/** `{ [field]: message }`, empty when the recipe is valid. */
export function validateRecipe(recipe) {
  const messages = [
    ...Object.values(FIELD).map((field) => [field.id, checkField(field, recipe ?? {})]),
    ['tags', checkTags(recipe?.tags ?? [])],
    ['photoIds', checkPhotos(recipe?.photoIds ?? [])],
  ];
  return Object.fromEntries(messages.filter(([, message]) => message));
}
