export const WAYS_TO_CREATE = [
  { route: 'RecipeEditor', label: 'Scratch', detail: 'Dial in every setting', icon: 'options-outline' },
  { route: 'FromJpeg', label: 'From JPEG', detail: 'Read a photo from your camera', icon: 'image-outline' },
  { route: 'Scan', label: 'Scan', detail: 'A page, a screenshot or text', icon: 'scan-outline' },
  { route: 'PasteCode', label: 'Paste code', detail: 'One that was shared with you', icon: 'clipboard-outline' },
];

export const IMPORT = {
  route: 'Import',
  label: 'Import',
  detail: 'A whole collection from files',
  icon: 'documents-outline',
};
