import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until `work()` settles, since a phone that locks suspends the app. A refusal stops nothing. */
export async function whileAwake(work) {
  const tag = `work-${(holds += 1)}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => {});
  try {
    return await work();
  } finally {
    held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }
}
