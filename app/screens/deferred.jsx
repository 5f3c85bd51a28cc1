import * as screens from '.';

/** A component that ./index.js exports, by name. On a phone they are all in the bundle. */
export const deferred = (name) => new Map(Object.entries(screens)).get(name);

export function preloadScreens() {}
