// The camera on the cable. A real one wins over the demo camera, which counts only while it is the current camera.
import { create } from 'zustand';
import { CameraError } from '../../core/camera';
import { createLock } from '../../core/lock';
import { createUsbLink } from '../../core/camera/links/usb';
import { createVirtualUsb } from '../../core/camera/virtual/usb';
import { NO_USB_REASON, usbPort } from '../device/usbPort';
import { currentCamera, useCameras } from './cameras';
import { demoBody } from './demo';
import { watchPreferences } from './preferences';
import { transferLog } from './transferLog';

/** `camera` is the link's, with its USB `mode`, for as long as it stays plugged in. */
export const useUsb = create(() => ({ camera: null, connecting: false, error: null }));

const inTurn = createLock();
const links = new Map();
const demoPorts = new Map();
let active = null;

/** The link to `useUsb().camera`, or null. */
export const usbLink = () => active;

function linkOn(port) {
  if (!links.has(port)) {
    links.set(port, createUsbLink({ port, log: transferLog }));
    port.watch(lookForCamera);
  }
  return links.get(port);
}

function demoPort() {
  const { demo, model } = currentCamera() ?? {};
  if (!demo) return null;
  return demoPorts.get(model) ?? demoPorts.set(model, createVirtualUsb(demoBody(model))).get(model);
}

async function attachedLink() {
  for (const port of [usbPort, demoPort()].filter(Boolean)) {
    const link = linkOn(port);
    if (await port.isAttached()) return link;
  }
  return null;
}

function show(link, rest) {
  active = link;
  useUsb.setState({ camera: link?.camera ?? null, connecting: false, error: null, ...rest });
}

function lookForCamera() {
  return inTurn(async () => {
    try {
      const link = await attachedLink();
      if (link && !link.camera) {
        show(null, { connecting: true });
        await link.connect();
      }
      show(link);
    } catch (error) {
      show(null, { error: error.message });
    }
  });
}

/** Asks for access and looks again. Call it from a tap, since a browser shows its chooser only then. */
export async function connectUsb() {
  try {
    if (!usbPort) throw new Error(NO_USB_REASON);
    await usbPort.requestAccess();
  } catch (error) {
    return useUsb.setState({ error: error.message });
  }
  await lookForCamera();
  const { camera, error } = useUsb.getState();
  if (!camera && !error) useUsb.setState({ error: new CameraError('noCable').message });
}

export function watchUsb() {
  let watched = demoPort();
  function followCurrentCamera() {
    if (watched === demoPort()) return;
    watched = demoPort();
    lookForCamera();
  }
  useCameras.subscribe(followCurrentCamera);
  watchPreferences(followCurrentCamera);
  lookForCamera();
}
