export { default as ArchiveScreen } from './ArchiveScreen';
export { default as OpenLinkScreen } from './OpenLinkScreen';
export { default as PasteCodeScreen } from './PasteCodeScreen';
export { default as ShareScreen } from './ShareScreen';
