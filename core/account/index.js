// The rules that the app's forms and the server share. Each validator returns `{ [field]: message }`, empty when valid.
import { TEXTS } from '../recipe/fields.js';
import { searchWords } from '../recipe/search.js';

export const ANONYMOUS = 'Anonymous';
export const STARTER_MAKER = 'Camera Film Recipe';

/** Lengths in characters. */
export const ACCOUNT_LIMITS = {
  email: { max: 254 },
  password: { min: 10, max: 200 },
  displayName: { max: 40 },
  bio: { max: 280 },
  reason: { max: 500 },
};

const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
// Control characters, halves of a surrogate pair, and the marks that reverse the text after them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;
// Drawn as nothing, though some count as letters or symbols: a zero-width space, a Hangul filler, a blank Braille cell.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800\ufffc]/gu;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u;

const nameKey = (name) => searchWords(name.replace(INVISIBLE, '')).join('');
const isBlank = (text) => !VISIBLE.test(text.replace(INVISIBLE, ''));
const problemsOf = (messages) => Object.fromEntries(Object.entries(messages).filter(([, message]) => message));

function checkText(label, value, { max = Infinity, optional = false, multiline = false }) {
  if (typeof value !== 'string' || value.trim() === '') return optional ? null : `${label} is required.`;
  if (UNPRINTABLE.test(multiline ? value.replace(/[\r\n\t]/g, ' ') : value)) {
    return `${label} has a hidden character. Clear it and type it again.`;
  }
  if (!optional && isBlank(value)) return `${label} needs a character that can be seen.`;
  return [...value.trim()].length > max ? `${label} can have at most ${max} characters.` : null;
}

const checkEmail = (email) =>
  checkText('E-mail', email, ACCOUNT_LIMITS.email) ??
  (EMAIL.test(email.trim()) ? null : 'E-mail must look like name@example.com.');

function checkNewPassword(password) {
  const { min, max } = ACCOUNT_LIMITS.password;
  const { length } = [...(password ?? '')];
  if (length < min) return `Password must have at least ${min} characters.`;
  return length > max ? `Password can have at most ${max} characters.` : null;
}

const checkGivenPassword = (password) => (password ? null : 'Password is required.');

function checkDisplayName(name) {
  const problem = checkText('Display name', name, ACCOUNT_LIMITS.displayName);
  if (problem) return problem;
  if (nameKey(name) === '') return 'Display name needs a letter or a digit.';
  return [ANONYMOUS, STARTER_MAKER].map(nameKey).includes(nameKey(name))
    ? 'That name is reserved. Choose another.'
    : null;
}

const checkReason = (reason) => checkText('A reason', reason, { ...ACCOUNT_LIMITS.reason, multiline: true });

/** The form in which an address is stored and compared. */
export const normaliseEmail = (email) => email.trim().normalize('NFC').toLowerCase();

export const validateRegistration = ({ email, password, displayName }) =>
  problemsOf({
    email: checkEmail(email),
    password: checkNewPassword(password),
    displayName: checkDisplayName(displayName),
  });

export const validateSignIn = ({ email, password }) =>
  problemsOf({ email: checkEmail(email), password: checkGivenPassword(password) });

export const validatePasswordChange = ({ password, newPassword }) =>
  problemsOf({ password: checkGivenPassword(password), newPassword: checkNewPassword(newPassword) });

export const validateProfile = ({ displayName, bio }) =>
  problemsOf({
    displayName: checkDisplayName(displayName),
    bio: checkText('Bio', bio, { ...ACCOUNT_LIMITS.bio, optional: true, multiline: true }),
  });

/** A curator's reason for rejecting a recipe or taking it down. */
export const validateDecision = ({ reason }) => problemsOf({ reason: checkReason(reason) });

/** `contact` is an optional e-mail address for the curator's questions. */
export const validateRemovalRequest = ({ reason, contact }) =>
  problemsOf({ reason: checkReason(reason), contact: contact?.trim() ? checkEmail(contact) : null });

/** The words of a recipe that strangers will read. The server sets its maker. */
export const validatePublicWords = (recipe) =>
  problemsOf({
    ...Object.fromEntries(
      TEXTS.filter(({ id }) => id !== 'maker').map(({ id, label, optional }) => [
        id,
        checkText(label, recipe[id], { optional }),
      ]),
    ),
    tags: (recipe.tags ?? []).map((tag) => checkText('A tag', tag, {})).find(Boolean),
  });

/** An illustration, such as the demo camera's drawing, was not shot with its recipe and is never published as if it were. */
export const isSamplePhoto = (photo) => !photo?.illustration;

/** A recipe that names another maker cannot be published as one's own. */
export function validateCredit({ maker }, displayName) {
  if (!maker?.trim() || nameKey(maker) === nameKey(displayName)) return {};
  return {
    maker: `This recipe is credited to ${maker}, and you can publish only your own. If it is yours, set its maker to ${displayName}.`,
  };
}
