// The one table of what is stored. docs/architecture.md says how to add a kind, a field or a migration.
import { isValidPlan } from '../light/plan.js';
import { isValidHistory, mergeHistories } from '../recipe/versions.js';
import { clockOfRevision } from '../sync/clocks.js';
import { contentKey, recipeKey } from './identity.js';
import { isImportableBackup, isImportablePalette, isImportablePhoto, isImportableRecipe } from './importable.js';
import { mergeLines, mergePositions, mergeSets } from './mergeLists.js';
import {
  hasFileNameId,
  hasValidVersions,
  isValidBackup,
  isValidPalette,
  isValidPhoto,
  isValidRecipe,
} from './validity.js';

/**
 * @typedef {object} Kind
 * @property {string} noun Names one record in messages.
 * @property {(record: object) => boolean} isValid The shape that the app needs to open it. Never tightened without a migration.
 * @property {((record: object) => object)[]} migrations The first turns format 1 into format 2, and so on.
 * @property {boolean} lazy Not read at start-up: `loadOne(id)` or `load()` reads it.
 * @property {boolean} synced
 * @property {boolean} exported
 * @property {(record: object) => boolean} isImportable What a valid record must also meet when it comes in anyone's file.
 * @property {object} [importedWith] Fields that an import overwrites.
 * @property {(record: object) => string} identityOf Equal for two records when one is a duplicate of the other.
 * @property {boolean} personal It belongs to an account, and is put away while another is signed in.
 * @property {(record: object) => string} [recipeIdOf] The recipe that it is a part of. Its account is that recipe's.
 * @property {boolean} attached It exists only for the records that refer to it: the sweep removes it, and nothing else does.
 * @property {Object<string, string>} references The kind that each field's id, or list of ids, points at.
 * @property {{ folder: string, pathsOf: (record: object) => string[] }} [files] The sweep deletes the folder's other files.
 * @property {string} [nameField] Its name in messages, which a conflict copy extends.
 * @property {Object<string, Function>} mergeFields `(base, ours, theirs)` for each field that merges in parts.
 * @property {(a: object, b: object) => object} [union] Merges two versions that can never clash.
 */

const DEFAULTS = {
  isValid: () => true,
  migrations: [],
  lazy: false,
  synced: false,
  exported: false,
  isImportable: () => true,
  identityOf: ({ id }) => id,
  personal: false,
  attached: false,
  references: {},
  mergeFields: {},
};

const SHARED = { synced: true, exported: true, personal: true };

// A kind comes after those that it points at, apart from attached ones.
const TABLE = {
  recipe: {
    ...SHARED,
    isValid: isValidRecipe,
    isImportable: isImportableRecipe,
    identityOf: recipeKey,
    nameField: 'name',
    references: { photoIds: 'photo', id: 'history' },
    mergeFields: {
      tags: mergeSets,
      photoIds: mergeSets,
      favourite: (base, ours, theirs) => (base === undefined ? ours || theirs : ours === base ? theirs : ours),
    },
  },
  palette: {
    ...SHARED,
    isValid: isValidPalette,
    isImportable: isImportablePalette,
    identityOf: contentKey,
    nameField: 'name',
    references: { slots: 'recipe' },
    mergeFields: { slots: mergePositions },
  },
  plan: {
    ...SHARED,
    noun: 'shoot plan',
    isValid: isValidPlan,
    identityOf: contentKey,
    nameField: 'title',
    references: { paletteId: 'palette', recipeIds: 'recipe' },
    mergeFields: { shots: mergeLines, gear: mergeLines, recipeIds: mergeSets },
  },
  history: {
    ...SHARED,
    noun: 'version history',
    isValid: hasValidVersions,
    isImportable: isValidHistory,
    lazy: true,
    attached: true,
    recipeIdOf: ({ id }) => id,
    union: mergeHistories,
  },
  photo: {
    ...SHARED,
    isValid: isValidPhoto,
    isImportable: isImportablePhoto,
    attached: true,
    recipeIdOf: ({ recipeId }) => recipeId,
    files: { folder: 'photos', pathsOf: ({ id }) => [`photos/${id}.jpg`] },
  },
  deletedRecipe: {
    noun: 'deleted recipe',
    personal: true,
    isValid: (recipe) => isValidRecipe(recipe) && Number.isFinite(Date.parse(recipe.deletedAt)),
    recipeIdOf: ({ id }) => id,
    references: { photoIds: 'photo', id: 'history' },
  },

  // Never synced: a settings file holds the serial number and the Wi-Fi password.
  backup: {
    noun: 'camera backup',
    exported: true,
    isValid: isValidBackup,
    isImportable: isImportableBackup,
    // One that was saved before a send on another phone must not become this phone's "undo".
    importedWith: { purpose: 'manual' },
    files: { folder: 'backups', pathsOf: ({ path }) => [path] },
  },
  camera: { isValid: ({ model, slots }) => typeof model === 'string' && (slots === null || Array.isArray(slots)) },
  journal: { noun: 'transfer', isValid: ({ request, targets }) => Boolean(request) && Array.isArray(targets) },
  keptSend: {
    noun: 'kept send',
    isValid: ({ cameraId, request }) => typeof cameraId === 'string' && Object.keys(request.recipes).length > 0,
  },
  layout: { noun: 'camera layout', isValid: ({ layout }) => typeof layout.model === 'string' },
  demo: { noun: 'demo camera' },
  render: {
    noun: 'kept picture',
    isValid: hasFileNameId,
    files: { folder: 'renders', pathsOf: ({ id }) => [`renders/${id}.jpg`] },
  },

  preference: {},
  receipt: {
    isValid: ({ expiresAt, onDevice }) => Number.isFinite(Date.parse(expiresAt)) && typeof onDevice === 'boolean',
  },
  discover: { noun: 'Discover page', isValid: ({ recipes }) => Array.isArray(recipes) },
  submission: { references: { photoIds: 'photo' } },
  mark: {
    noun: 'sync mark',
    lazy: true,
    isValid: ({ sent, clock }) => Array.isArray(sent) && typeof clock === 'object',
    migrations: [
      // Format 1 had a hash of the last synced copy, and no clock.
      ({ print, ...mark }) => ({
        ...mark,
        ...(print ? { hash: print } : { base: null }),
        clock: mark.revision > 0 ? clockOfRevision(mark.revision) : {},
        sent: [],
      }),
    ],
  },
  syncPlace: { noun: 'sync position', isValid: ({ cursor }) => Number.isInteger(cursor) },
};

/** @type {Object<string, Kind>} */
export const KINDS = Object.fromEntries(
  Object.entries(TABLE).map(([kind, rules]) => [kind, { ...DEFAULTS, noun: kind, ...rules }]),
);

/** The names of the kinds that have a property, in the table's order: `kindsThatAre('synced')`. */
export const kindsThatAre = (property) => Object.keys(KINDS).filter((kind) => KINDS[kind][property]);

/** Safe for anything, such as a record from a stranger's file. */
export function isValidRecord(kind, record) {
  try {
    return typeof record.id === 'string' && Boolean(KINDS[kind].isValid(record));
  } catch {
    return false;
  }
}

/** The ids of one kind that a record points at. */
export function referencesOf(kind, record, targetKind) {
  const { references } = KINDS[kind];
  let ids = [];
  for (const field in references) if (references[field] === targetKind) ids = ids.concat(record[field]);
  return ids.filter(Boolean);
}

/** "“Quay”", "A photo of “Quay”" or "A palette". An attached record, or a part such as a tag, has its recipe's name. */
export function describeRecord({ kind, name }) {
  const { noun, attached } = KINDS[kind] ?? { noun: kind, attached: true };
  if (!name) return `A ${noun}`;
  return attached ? `A ${noun} of “${name}”` : `“${name}”`;
}
