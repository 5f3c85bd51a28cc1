import { createVirtualBody } from '../../core/camera/index.js';
import { readRecords, seedRecords } from './records.js';

/** Starts the app with a demo camera that is known only by cable, and with its `switches` set. */
export function seedCabledDemo(page, switches = {}, model = 'X-T50') {
  const body = createVirtualBody({ model });
  body.setSwitches(switches);
  const { firmware, serial } = body;
  return seedRecords(page, {
    camera: [{ id: 'demo', model, firmware, serial, demo: true, supported: true, pairing: null, slots: null }],
    demo: [{ id: model, saved: body.save() }],
  });
}

/** What the demo camera's own memory holds, whatever the app believes. */
export const demoSlots = async (page) => createVirtualBody((await readRecords(page, 'demo'))[0]).getSlots();
