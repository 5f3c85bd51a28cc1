/** A phone has no web address of its own. */
export const pageOrigin = () => null;

/** Only the web app is opened by a link with a fragment. */
export const readFragment = () => '';
export const watchFragment = () => () => {};
