import sharp from 'sharp';

/** A plain JPEG, as a file for a picker. */
export const jpegFile = async (background, { width = 3000, height = 2000 } = {}) => ({
  name: `${background}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer(),
});

/** Presses `button` and answers the file picker that it opens. */
export async function pickFiles(page, button, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}
