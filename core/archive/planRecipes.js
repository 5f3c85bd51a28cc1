// The recipes of an import's `plan`, with their photos, versions, tags and notes.
import { dequal } from 'dequal/lite';
import { FIELD, MAX_PHOTOS, MAX_TAGS } from '../recipe/fields.js';
import { KINDS, photoPath, recipeKey } from '../records/index.js';

/** Brings what the device lacks of a photo: its record, its file or both. Returns whether a recipe can list it. */
function addPhoto(plan, id, recipeId) {
  if (!plan.database.collections.photo.isReadable(id)) return false;
  const path = photoPath(id);
  const stored = plan.get('photo', id);
  if (stored?.localUri && plan.hasFile(path)) return true;
  const given = plan.records.photo.get(id);
  const hasFile = Boolean(given) && plan.wantFile(path);
  // Release 0.1.0 exported only the address of a photo that it had not downloaded.
  const isOnServer = !stored && given?.remoteUrl && !given.localUri;
  if (!hasFile && !isOnServer) return Boolean(stored);
  const added = { ...given, recipeId, remoteUrl: hasFile ? null : given.remoteUrl };
  plan.put('photo', { ...(stored ?? added), localUri: hasFile ? path : null });
  plan.count('photo');
  return true;
}

function completePhotos(plan, recipe, given) {
  const photoIds = [...recipe.photoIds];
  for (const id of given.photoIds) {
    const gainsBefore = plan.gains;
    const isNew = !photoIds.includes(id) && !plan.repeatedPhotos.has(`${recipe.id}/${id}`);
    if (!isNew) {
      if (photoIds.includes(id)) addPhoto(plan, id, recipe.id);
      if (plan.gains === gainsBefore) plan.summary.duplicates++;
    } else if (photoIds.length >= MAX_PHOTOS) {
      plan.leaveOut('photo', recipe.name, 'noRoom');
    } else if (addPhoto(plan, id, recipe.id)) {
      photoIds.push(id);
      // A photo that was taken off the recipe is still stored until the sweep.
      if (plan.gains === gainsBefore && !plan.changes.has(`photo/${id}`)) plan.count('photo');
    } else {
      plan.leaveOut('photo', recipe.name, 'unreadable');
    }
  }
  return photoIds;
}

function completeTags(plan, { name, tags }, given) {
  const held = new Set(tags.map((tag) => tag.toLowerCase()));
  const missing = given.tags.filter((tag) => !held.has(tag.toLowerCase()));
  const added = missing.slice(0, Math.max(0, MAX_TAGS - tags.length));
  if (added.length < missing.length) plan.leaveOut('tag', name, 'noRoom');
  plan.count('tag', added.length);
  return [...tags, ...added];
}

/** The lines of the notes that the recipe lacks go after its own. So does a source link, where it has another. */
function completeAnnotations(plan, { name, notes, sourceUrl }, given) {
  const changes = {};
  const lines = (given.notes ?? '').split('\n');
  if (given.sourceUrl && !sourceUrl) {
    changes.sourceUrl = given.sourceUrl;
    plan.count('link');
  } else if (given.sourceUrl && given.sourceUrl !== sourceUrl) {
    lines.push(given.sourceUrl);
  }
  const missing = lines
    .filter((line) => line.trim() === '' || !notes?.includes(line.trim()))
    .join('\n')
    .trim();
  if (!missing) return changes;
  const joined = notes ? `${notes}\n\n${missing}` : missing;
  if ([...joined].length > FIELD.notes.maxLength) {
    plan.leaveOut('note', name, 'noRoom');
    return changes;
  }
  plan.count('note');
  return { ...changes, notes: joined };
}

function addVersions(plan, recipe, given) {
  const theirs = plan.records.history.get(given.id);
  if (!theirs) return;
  if (!plan.database.collections.history.isReadable(recipe.id))
    return plan.leaveOut('history', recipe.name, 'unreadable');
  const ours = plan.get('history', recipe.id) ?? { id: recipe.id, versions: [] };
  const merged = KINDS.history.union(ours, theirs);
  const added = merged.versions.length - ours.versions.length;
  if (added > 0) plan.put('history', merged);
  plan.count('version', Math.max(0, added));
}

function complete(plan, recipe, given) {
  const photoIds = completePhotos(plan, recipe, given);
  addVersions(plan, recipe, given);
  return { ...recipe, photoIds, tags: completeTags(plan, recipe, given), ...completeAnnotations(plan, recipe, given) };
}

export function completeTwin(plan, twin, given) {
  const gainsBefore = plan.gains;
  const completed = complete(plan, twin, given);
  if (!dequal(completed, twin)) plan.put('recipe', { ...completed, updatedAt: plan.database.now() });
  if (plan.gains > gainsBefore) plan.summary.completedNames.push(twin.name);
  else plan.summary.duplicates++;
  return twin.id;
}

/** The given recipe with no photos yet; or, when Recently deleted holds it, that one with all that it had. */
function startRecipe(plan, given) {
  const { deletedAt, ...deleted } = plan.get('deletedRecipe', given.id) ?? {};
  const canKeepId = plan.isFree('recipe', given.id);
  if (canKeepId && deletedAt && recipeKey(deleted) === recipeKey(given)) return deleted;
  // A shared recipe lives on under its id in its sender's account, which may be this one.
  const id = canKeepId && !deletedAt && !plan.isShared ? given.id : plan.database.newId();
  return { ...given, id, photoIds: [] };
}

export function addRecipe(plan, given) {
  const recipe = complete(plan, startRecipe(plan, given), given);
  plan.put('recipe', recipe);
  plan.count('recipe');
  plan.summary.addedNames.push(recipe.name);
  return recipe.id;
}
