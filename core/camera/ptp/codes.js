export const FUJIFILM_VENDOR_ID = 0x04cb;

export const OPERATION = {
  getDeviceInfo: 0x1001,
  openSession: 0x1002,
  closeSession: 0x1003,
  getStorageIds: 0x1004,
  getObjectHandles: 0x1007,
  getObjectInfo: 0x1008,
  getObject: 0x1009,
  getThumb: 0x100a,
  deleteObject: 0x100b,
  sendObjectInfo: 0x100c,
  sendObject: 0x100d,
  initiateCapture: 0x100e,
  describeProperty: 0x1014,
  getProperty: 0x1015,
  setProperty: 0x1016,
  sendRawInfo: 0x900c,
  sendRaw: 0x900d,
};

export const RESPONSE = {
  ok: 0x2001,
  noSuchProperty: 0x200a,
  accessDenied: 0x200f,
  malformedUpload: 0x2015,
  busy: 0x2019,
  sessionAlreadyOpen: 0x201e,
};

export const FORMAT = { jpeg: 0x3801, settings: 0x5000, rawUpload: 0xf802 };

export const ALL_STORAGE = 0xffffffff;
