import { nextTurn } from '../../core/nextTurn';
import { findShareCodeInPixels } from '../../core/recipe';
import { NOT_A_PICTURE, readingSize } from '../../core/scan/limits';
import { TESSERACT_PARAMETERS, readWithTesseract } from '../../core/scan/tesseract';

/** The browser has one model, of 3 MB. */
export const SCRIPTS = [{ value: 'Latin', label: 'Latin' }];

// Filled by scripts/copy-recogniser.js.
const FOLDER = '/ocr';

let starting = null;
let reportProgress = null;

const addScript = (src) =>
  new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror })),
  );

async function startWorker() {
  await addScript(`${FOLDER}/tesseract.min.js`);
  // A model that fails to download reaches only `errorHandler`, and the promise never settles.
  const worker = await new Promise((resolve, reject) => {
    window.Tesseract.createWorker('eng', undefined, {
      workerPath: `${FOLDER}/worker.min.js`,
      corePath: FOLDER,
      langPath: FOLDER,
      workerBlobURL: false,
      cacheMethod: 'none',
      errorHandler: reject,
      logger: ({ status, progress }) => status === 'recognizing text' && reportProgress?.(progress),
    }).then(resolve, reject);
  });
  await worker.setParameters(TESSERACT_PARAMETERS);
  return worker;
}

/** Fetches and starts the engine on first use. After a failure, the next call tries again. */
export function loadRecogniser() {
  starting ??= startWorker().catch((cause) => {
    starting = null;
    throw new Error('The text reader could not be loaded. Check the connection and try again, or paste the text.', {
      cause,
    });
  });
  return starting;
}

async function openImage(uri) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode().catch((cause) => {
    throw new Error(NOT_A_PICTURE, { cause });
  });
  return image;
}

function pixelsOf(image, size) {
  const context = Object.assign(document.createElement('canvas'), size).getContext('2d', { willReadFrequently: true });
  // Grey behind a transparent picture shows both black and white lettering.
  context.fillStyle = 'gray';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  return context.getImageData(0, 0, size.width, size.height);
}

export async function recognisePicture({ uri }, { onProgress }) {
  const [worker, image] = await Promise.all([loadRecogniser(), openImage(uri)]);
  const source = { width: image.naturalWidth, height: image.naturalHeight, decode: (size) => pixelsOf(image, size) };
  reportProgress = onProgress;
  // The search for a QR code runs on this thread while the worker reads.
  const [{ size, ...text }, shareCode] = await Promise.all([
    readWithTesseract(source, worker),
    nextTurn().then(() => findShareCodeInPixels(source.decode(readingSize(source)))),
  ]).catch((cause) => {
    throw new Error('Text recognition failed in this browser. Try again, or paste the text.', { cause });
  });
  return { picture: { uri, ...size }, ...text, shareCode };
}
