import helmet from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";
// Pictures from the device's own storage, the scanner and the share card have addresses of these kinds.
const LOCAL = [SELF, 'blob:', 'data:'];

const POLICY = {
  defaultSrc: [SELF],
  // The text recogniser is WebAssembly, in a worker that starts from a blob.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF, 'blob:'],
  // React Native for Web and Tamagui write their style sheets as they run.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: LOCAL,
  fontSrc: LOCAL,
  mediaSrc: LOCAL,
  connectSrc: LOCAL,
  objectSrc: [NONE],
  baseUri: [SELF],
  formAction: [SELF],
  frameAncestors: [NONE],
};

export const protectPages = (app) =>
  app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    xFrameOptions: { action: 'deny' },
    // A web app on another origin shows this server's public photos.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // That is for the proxy that speaks HTTPS to decide.
    strictTransportSecurity: false,
  });
