// An owner at a virtual camera's menu, and a link that only moves files, for trying many set-ups quickly.
import { applies } from '../../recipe/index.js';

/** Sets what the menu offers, top to bottom, and leaves what it greys out. */
export function setInMenu(body, slot, values) {
  const after = { ...body.getSlot(slot), ...values };
  body.setSlot(slot, Object.fromEntries(Object.entries(values).filter(([id]) => applies(id, after))));
}

/** `slip(request)` may return the `{ slot, values }` that are set in place of those asked for. */
export function createMenuOwner(body, slip = () => null) {
  const requests = [];
  const readings = [];
  return {
    requests,
    readings,
    countChanges: () => requests.reduce((count, { values }) => count + Object.keys(values).length, 0),
    async set(slot, values, details) {
      const request = { slot, values, ...details };
      requests.push(request);
      const done = { ...request, ...slip(request) };
      if (done.values) setInMenu(body, done.slot, done.values);
    },
    async read(slot, fieldIds, details) {
      readings.push({ fieldIds, ...details });
      const held = body.getSlot(slot);
      return Object.fromEntries(fieldIds.map((id) => [id, held[id]]));
    },
  };
}

/** `uploads` lists `{ before, file }`: what the camera held, and what it was then sent. */
export function createFileLink(body) {
  const uploads = [];
  return {
    uploads,
    connect: async () => ({ model: body.model, firmware: body.firmware }),
    backup: async () => ({ file: body.getFile() }),
    async uploadFile(file) {
      uploads.push({ before: body.getFile(), file });
      body.setFile(file);
    },
  };
}
