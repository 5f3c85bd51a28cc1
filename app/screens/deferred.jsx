import * as screens from '.';

const COMPONENTS = new Map(Object.entries(screens));

/** A screen or pane that ./index.js exports, by name. On a phone they are all in the bundle. */
export const deferred = (name) => COMPONENTS.get(name);

/** The same for a small part, which shows nothing while a browser loads it. */
export const deferredPart = deferred;

/** Call once the records are loaded. */
export const startDeferred = screens.openCameras;
