import { hasSameSettings, lookKey } from './diff.js';
import { SETTINGS, completeRecipe } from './fields.js';
import { hasValidSettings } from './validate.js';

/**
 * @typedef {object} Version
 * @property {string} savedAt When the recipe was last saved with these settings, as an ISO date.
 * @property {object} settings A value for each of `SETTINGS`.
 *
 * @typedef {object} History The earlier settings of one recipe.
 * @property {string} id The recipe's id.
 * @property {Version[]} versions Oldest first.
 */

/** Past this many, the oldest but the first make room, so that a history always fits in one sync request. */
export const MAX_VERSIONS = 200;

/** What a camera slot would hold of a recipe: no name, tags or other words. */
export function settingsOf(recipe) {
  const complete = completeRecipe(recipe);
  return Object.fromEntries(SETTINGS.map(({ id }) => [id, complete[id]]));
}

const isValidVersion = (version) =>
  typeof version?.savedAt === 'string' &&
  !Number.isNaN(Date.parse(version.savedAt)) &&
  hasValidSettings(version.settings ?? {});

export const isValidHistory = (history) => Array.isArray(history?.versions) && history.versions.every(isValidVersion);

const keyOf = ({ savedAt, settings }) => `${savedAt} ${lookKey(settings)}`;

/** Every version of either history, once. The result is the same in whichever order two devices meet. */
export function mergeHistories(a, b) {
  const byKey = new Map([...a.versions, ...b.versions].map((version) => [keyOf(version), version]));
  const versions = [...byKey.keys()].sort().map((key) => byKey.get(key));
  versions.splice(1, versions.length - MAX_VERSIONS);
  return { ...b, ...a, versions };
}

/** A recipe's history, which may not exist yet, with the settings of the `replaced` record added. */
export function withVersion(history, replaced) {
  const added = { id: replaced.id, versions: [{ savedAt: replaced.updatedAt, settings: settingsOf(replaced) }] };
  return mergeHistories(history ?? added, added);
}

/**
 * A recipe's earlier versions, newest first, each with the settings that came `next`.
 * Two devices may each have kept the same settings, under different dates: those count once.
 */
export function versionsOf(recipe, history) {
  const versions = [];
  let next = settingsOf(recipe);
  for (const version of [...(history?.versions ?? [])].reverse()) {
    if (hasSameSettings(version.settings, next)) continue;
    versions.push({ ...version, next });
    next = version.settings;
  }
  return versions;
}
