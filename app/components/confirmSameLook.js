import { confirm } from './Confirm';

/** Resolves to true when there is no `twin` in Mine, or the user wants both. */
export const confirmSameLook = async (twin) =>
  !twin ||
  confirm({
    title: 'This recipe is already in Mine',
    message: `“${twin.name}” has exactly the same settings.`,
    action: 'Save anyway',
  });
