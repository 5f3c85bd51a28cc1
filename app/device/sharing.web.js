export const HAS_SHARE_SHEET = false;

export const shareFile = async ({ uri, name }) =>
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();

export const shareText = null;
