import { confirm } from './Confirm';

/** The question that every editor asks before unsaved work is lost. */
export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });
