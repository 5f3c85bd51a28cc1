export const pageOrigin = () => location.origin;

/** What follows the "#" of the page's address. A browser sends it to no server. */
export const readFragment = () => location.hash.slice(1);

export function watchFragment(onChange) {
  addEventListener('hashchange', onChange);
  return () => removeEventListener('hashchange', onChange);
}
