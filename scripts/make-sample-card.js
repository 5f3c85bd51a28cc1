// Draws the card that the self-check reads.
import sharp from 'sharp';
import { SAMPLE_CARD } from '../core/scan/sampleCard.js';

const FONT_FILE = 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
const { width, height, lines } = SAMPLE_CARD;

const text = { text: lines.join('\n'), font: 'Inter 44', fontfile: FONT_FILE, dpi: 72, spacing: 36, rgba: true };
await sharp({ create: { width, height, channels: 3, background: 'white' } })
  .composite([{ input: { text } }])
  .png({ palette: true, colours: 16 })
  .toFile('assets/images/sample-card.png');
