import { fitRecipe } from '../../profiles/fit.js';
import { completeRecipe, validateRecipe } from '../../../recipe/model.js';
import { throwIfCancelled } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { collectRender, prepareRender, render, uploadRaw } from './conversion.js';
import { asSource } from '../../ptp/bulk.js';

/** `fitRecipe` for this camera, or a `blocked` error. */
export function fitLook({ body }, recipe, unwritable) {
  const [fault] = Object.values(validateRecipe({ ...completeRecipe(recipe), name: 'Look' }));
  const fit = fault ? { blocked: fault } : fitRecipe(body, recipe, unwritable);
  if (fit.blocked) throw new CameraError('blocked', { reason: fit.blocked });
  return fit;
}

/** A link's `renderRaw`. A file is uploaded once for as long as the session lasts. */
export function createRenderer({ attachment, profile, clock }) {
  let loaded = null;

  return async function renderRaw(session, file, recipe, { signal, sink, fullSize = true, onProgress }) {
    const plugIn = attachment.sincePluggedIn();
    if (plugIn.renderPending) throw new CameraError('renderHung');
    // A simulation that the body lacks would come out as Provia. What slots lack, a conversion may still have.
    const look = { ...completeRecipe(recipe), ...fitLook(profile(), recipe).recipe };

    if (loaded?.session !== session || loaded.file !== file) {
      loaded = null;
      const onFraction = (fraction) => onProgress?.({ step: 'uploading', fraction });
      onFraction(0);
      loaded = { session, file, asShot: await uploadRaw(session, asSource(file), onFraction) };
    }
    onProgress?.({ step: 'rendering', fraction: 0 });
    const { notes, earlier } = await prepareRender(session, loaded.asShot, look);
    throwIfCancelled(signal);

    // Until its picture appears, a second trigger could lock the camera up, or pass this render off as the next one's.
    plugIn.renderPending = true;
    const handle = await render(session, clock, { earlier, fullSize });
    plugIn.renderPending = false;
    return { ...(await collectRender(session, handle, sink)), notes };
  };
}
