// The RAW file in hand and what the camera has made of it. The store holds only handles: the bytes stay in files.
import { create } from 'zustand';
import { CameraError } from '../../core/camera';
import { checkRaw, runBracket } from '../../core/camera/links/usb';
import { createDemoRaw } from '../../core/camera/virtual/usb';
import { foldText } from '../../core/recipe';
import { newId } from '../data/ids';
import { whileAwake } from '../device/keepAwake';
import { createSink, pickFile } from '../device/scratchFiles';
import { inTurn } from './jobs';
import { usbLink } from './usb';

/**
 * `rawPreview` and `bracket` are jobs, or null: `{ state, step, progress, error, recipes, results }`.
 * A result is `{ id, recipe, file, notes, rawName, demo }`, or has a `problem` in place of its file.
 */
export const useRaw = create(() => ({ source: null, rawPreview: null, bracket: null }));

export const isRendering = (job) => job?.state === 'queued' || job?.state === 'running';

const DEMO_RAW = { ...createDemoRaw(), demo: true };
const controllers = {};

/** The demo camera needs no RAF from the user, and its stand-in never goes to a real one. */
export const sourceFor = (source, camera) =>
  source && (camera?.demo || !source.demo) ? source : camera?.demo ? DEMO_RAW : null;

const pathSafe = (text) =>
  foldText(text)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');

const newSink = (name) => createSink(newId(), name);

function requireLink() {
  if (!usbLink()) throw new CameraError('noCable');
  return usbLink();
}

async function takeSource(file) {
  await checkRaw(file).catch((error) => (file.discard(), Promise.reject(error)));
  useRaw.getState().source?.discard();
  useRaw.setState({ source: file });
}

export async function pickRawFromFiles() {
  const file = await pickFile();
  if (file) await takeSource(file);
}

export const listCard = async (options) => requireLink().listRaws(options);

/** A temporary file, or null. */
export async function cardThumbnail(raw, signal) {
  const bytes = await requireLink().readThumbnail(raw, { signal });
  if (!bytes) return null;
  const sink = newSink('thumbnail.jpg');
  sink.write(bytes);
  return sink.finish();
}

export async function copyRawFromCard(raw, onProgress) {
  const link = requireLink();
  const { demo } = await link.connect();
  const sink = newSink('card.raf');
  await whileAwake(() => link.copyRaw(raw, { sink, onProgress })).catch((error) => {
    sink.finish().discard();
    throw error;
  });
  await takeSource({ ...sink.finish(), name: raw.name, demo });
}

export function clearRenders(kind) {
  const results = useRaw.getState()[kind]?.results ?? [];
  useRaw.setState({ [kind]: null });
  for (const { file } of results) file?.discard();
}

/** `kind` is rawPreview or bracket. Failures end up in the job. */
export async function startRendering(kind, source, recipes, { fullSize }) {
  clearRenders(kind);
  const { signal } = (controllers[kind] = new AbortController());
  function update(change) {
    const isCurrent = controllers[kind]?.signal === signal;
    if (isCurrent) useRaw.setState((state) => ({ [kind]: { ...state[kind], ...change(state[kind]) } }));
  }
  update(() => ({ state: 'queued', step: null, progress: 0, error: null, recipes, results: [] }));

  async function render() {
    const link = requireLink();
    const { demo } = await link.connect({ signal });
    const stem = pathSafe(source.name.replace(/\.raf$/i, ''));
    await runBracket(link, source, recipes, {
      signal,
      fullSize,
      createSink: (recipe) => newSink(`${[stem, pathSafe(recipe.name)].filter(Boolean).join('-') || 'render'}.jpg`),
      onProgress: ({ step, fraction }) =>
        update(({ results }) => ({
          state: 'running',
          step,
          progress: step === 'uploading' ? fraction : results.length / recipes.length,
        })),
      onResult: (result) =>
        update(({ results }) => ({ results: [...results, { ...result, id: newId(), rawName: source.name, demo }] })),
    });
  }

  try {
    await whileAwake(() => inTurn(render));
    update(() => ({ state: 'done', progress: 1 }));
  } catch (error) {
    update(() => (error.kind === 'cancelled' ? { state: 'cancelled' } : { state: 'failed', error: error.message }));
  }
}

/** The render in hand is finished first, and kept. A job that is still waiting its turn ends at once. */
export function cancelRendering(kind) {
  controllers[kind].abort();
  if (useRaw.getState()[kind].state !== 'queued') return;
  controllers[kind] = null;
  clearRenders(kind);
}
