// The RAW file in hand and what the camera has made of it. The store holds only handles: the bytes stay in files.
import { create } from 'zustand';
import { isActive } from '../../core/camera';
import { checkRaw } from '../../core/camera/links/usb';
import { createDemoRaw } from '../../core/camera/virtual/usb';
import { foldText } from '../../core/recipe/model';
import { newId } from '../data/ids';
import { createSink, pickFile } from '../device/scratchFiles';
import { cameraManager, useLastJob } from './cameraManager';

export const useRaw = create(() => ({ source: null }));

const RENDER_PAGES = {
  rawPreview: { title: 'RAW preview', page: 'RawPreview' },
  bracket: { title: 'Virtual bracket', page: 'Bracket' },
};

/**
 * The last job of a `kind`, rawPreview or bracket, with its `results`.
 * A result is `{ id, recipe, file, notes, rawName, demo }`, or has a `problem` in place of its file.
 */
export const useRenderJob = (kind) => useLastJob((job) => job.kind === kind);

export const isRendering = (job) => Boolean(job) && isActive(job);

const DEMO_RAW = { ...createDemoRaw(), demo: true };

/** The demo camera needs no RAF from the user, and its stand-in never goes to a real one. */
export const sourceFor = (source, camera) =>
  source && (camera?.demo || !source.demo) ? source : camera?.demo ? DEMO_RAW : null;

const pathSafe = (text) =>
  foldText(text)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');

const newSink = (name) => createSink(newId(), name);

const currentId = () => cameraManager.current()?.id;

async function takeSource(file) {
  await checkRaw(file).catch((error) => (file.discard(), Promise.reject(error)));
  useRaw.getState().source?.discard();
  useRaw.setState({ source: file });
}

export async function pickRawFromFiles() {
  const file = await pickFile();
  if (file) await takeSource(file);
}

export const listCard = (options) => cameraManager.listRaws(currentId(), options);

/** A temporary file, or null. */
export async function cardThumbnail(raw, signal) {
  const bytes = await cameraManager.readThumbnail(currentId(), raw, { signal });
  if (!bytes) return null;
  const sink = newSink('thumbnail.jpg');
  sink.write(bytes);
  return sink.finish();
}

export async function copyRawFromCard(raw, onProgress) {
  const sink = newSink('card.raf');
  const request = { kind: 'copyRaw', title: raw.name, page: 'RawPreview', raw, sink, onProgress };
  const { demo } = await cameraManager.perform(request).catch((error) => {
    sink.finish().discard();
    throw error;
  });
  await takeSource({ ...sink.finish(), name: raw.name, demo });
}

export function clearRenders(kind) {
  const ended = Object.values(cameraManager.getState().jobs).filter((job) => job.kind === kind && !isActive(job));
  for (const { id, results } of ended) {
    cameraManager.dismissJob(id);
    for (const { file } of results) file?.discard();
  }
}

/** Resolves when the job has ended. Failures end up in it. */
export function startRendering(kind, source, recipes, { fullSize }) {
  clearRenders(kind);
  const stem = pathSafe(source.name.replace(/\.raf$/i, ''));
  return cameraManager.startJob({
    ...{ kind, source, recipes, fullSize, ...RENDER_PAGES[kind] },
    createSink: (recipe) => newSink(`${[stem, pathSafe(recipe.name)].filter(Boolean).join('-') || 'render'}.jpg`),
    describeResult: ({ demo }) => ({ id: newId(), rawName: source.name, demo }),
  }).finished;
}

/** The render in hand is finished first, and kept. A job that is still waiting its turn ends at once. */
export function cancelRendering({ id, kind, state }) {
  cameraManager.cancelJob(id);
  if (state === 'queued') clearRenders(kind);
}
