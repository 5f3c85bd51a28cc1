// react-native-view-shot draws with html2canvas too, but only at the screen's density: too coarse for a QR on a desktop.
const WIDTH = 1080;

export async function snapshot(view) {
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view, { scale: WIDTH / view.offsetWidth, useCORS: true, logging: false });
  return canvas.toDataURL('image/jpeg', 0.92);
}
