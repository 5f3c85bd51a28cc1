export { default as ArchiveScreen } from './ArchiveScreen';
export { default as PasteCodeScreen } from './PasteCodeScreen';
export { default as ShareScreen } from './ShareScreen';
