// A browser has no keychain; its storage is at least private to the app's origin.
export const readSecret = async (name) => localStorage.getItem(`secret:${name}`);
export const writeSecret = async (name, value) => localStorage.setItem(`secret:${name}`, value);
export const deleteSecret = async (name) => localStorage.removeItem(`secret:${name}`);

/** Calls `listener` when another tab changes the secret. */
export const watchSecret = (name, listener) =>
  addEventListener('storage', ({ key }) => key === `secret:${name}` && listener());
