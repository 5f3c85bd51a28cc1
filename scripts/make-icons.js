// Draws the app’s icons and the splash mark from assets/images/mark.svg.
import sharp from 'sharp';

const mark = () => sharp('assets/images/mark.svg').resize(1024);

// Android masks the outer third of an adaptive icon, so only the full icon is cropped closer.
await mark().toFile('assets/images/mark.png');
await sharp(await mark().extract({ left: 112, top: 102, width: 800, height: 800 }).toBuffer())
  .resize(1024)
  .flatten({ background: '#000000' })
  .toFile('assets/images/icon.png');

for (const size of [192, 512]) await sharp('assets/images/icon.png').resize(size).toFile(`public/icons/${size}.png`);
await sharp('assets/images/mark.png')
  .resize(512)
  .flatten({ background: '#000000' })
  .toFile('public/icons/maskable.png');
