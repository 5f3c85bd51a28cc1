import { ACCOUNT_LIMITS } from '../../../core/account';

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false };

export const EMAIL = { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false };
export const CURRENT_PASSWORD = { ...SECRET, autoComplete: 'current-password' };
export const NEW_PASSWORD = {
  ...SECRET,
  autoComplete: 'new-password',
  hint: `At least ${ACCOUNT_LIMITS.password.min} characters.`,
};
