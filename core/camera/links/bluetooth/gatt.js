// The parts of Fujifilm's GATT table that the app uses. docs/cameras.md names the sources.
const standard = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;

// The firmware of July 2025 gave three services new UUIDs. The secure one comes first.
export const SERVICES = {
  pairing: ['123d8f06-62a1-4935-9322-833c531ee225', '91f1de68-dff6-466e-8b65-ff13b0f16fb8'],
  info: ['a9d2b304-e8d6-4902-8336-352b772d7597', '117c4142-edd4-4c77-8696-dd18eebb770a'],
  startup: ['804daa8e-ffeb-4ab3-8e75-6edd7303208d', '731893f9-744e-4899-b7e3-174106ff2b82'],
  state: ['4c0020fe-f3b6-40de-acc9-77d129067b14'],
  settings: ['4e941240-d01d-46b9-a5ea-67636806830b'],
  control: ['6514eb81-4e8f-458d-aa2a-e691336cdfac'],
  file: ['af854c2e-b214-458e-97e2-912c4ecf2cb8'],
  access: [standard('1800')],
  device: [standard('180a')],
};

export const COMPANY_ID = 0x04d8;

// `writable` is the allow-list. The control service also holds power-off and firmware-update requests, which are left
// out on purpose: nothing in the app can name them.
const readable = (service, uuid) => ({ services: SERVICES[service], uuid, writable: false });
const writable = (service, uuid) => ({ services: SERVICES[service], uuid, writable: true });

export const CHARACTERISTICS = {
  TOKEN: writable('pairing', 'aba356eb-9633-4e60-b73f-f52516dbd671'),
  CLIENT_ID: writable('pairing', 'f557d96b-8284-4667-8793-b971c1deca2a'),
  CLIENT_NAME: writable('pairing', '85b9163e-62d1-49ff-a6f5-054b4630d4a1'),
  BODY_SERIAL: readable('info', '27870478-94a9-4345-849b-efa3bf37887f'),
  POWER_STATE: readable('startup', 'f90f7d3a-3b64-45c6-ab21-933900184837'),
  CONNECT_WHILE_OFF: writable('startup', '7170fd5a-56d9-4c19-b043-7a7047d8e1a0'),
  WIFI_STATE: readable('state', 'a68e3f66-0fcc-4395-8d4c-aa980b5877fa'),
  PHOTO_QUEUE_STATE: readable('state', 'bd17ba04-b76b-4892-a545-b73ba1f74dae'),
  TIME_REQUEST: readable('state', 'f9150137-5d40-4801-a8dc-f7fc5b01da50'),
  LOCATION_REQUEST: readable('state', 'ad06c7b7-f41a-46f4-a29a-712055319122'),
  BACKUP_STATE: readable('state', '11438c83-cfb0-4511-841b-759e0d2321c8'),
  RESTORE_STATE: readable('state', '4b3a413c-230f-42bc-b3ed-b1db2eadee82'),
  BUSY_REASON: readable('state', '1587b102-0b6d-4b63-9226-66fcc6d17387'),
  CAMERA_NAME: readable('settings', 'bf6dc9cf-3606-4ec9-a4c8-d77576e93ea4'),
  WIFI_PASSWORD: readable('settings', 'e809256a-915c-4967-92e8-53b7d4cad213'),
  WIFI_ACCESS: writable('settings', '98934b2c-756c-4632-aa2f-dcba1bfec824'),
  LOG_SETTING: readable('settings', '75823784-fbb7-4b71-abae-cd9a34072e3c'),
  LOCATION_SYNC: writable('settings', 'aab609c4-94dd-4d89-bc60-665d5090b828'),
  WIFI_LAUNCH: writable('control', '600655e6-3637-42f1-8fb2-44efc5c63b13'),
  SHUTTER: writable('control', '7fcf49c6-4ff0-4777-a03d-1a79166af7a8'),
  BACKUP_REQUEST: writable('control', 'f14e7a88-6f57-4872-a69b-b47ef3295c9b'),
  RESTORE_REQUEST: writable('control', 'f1897eb9-a9aa-40f0-8ce6-2fa7915bc459'),
  CHUNK_SIZE: writable('file', '7f3400fe-17e7-4b80-8a0e-81b0343c1b49'),
  FILE_INDEX: writable('file', '051dd980-df9d-4472-a2e1-35811dd24ee1'),
  FILE_INFO: writable('file', 'c922ac69-9480-4348-8f4b-9ee29bc30d1d'),
  FILE_DATA: writable('file', 'ac0c799a-fa6c-4df5-bbc5-bb95cce7e6ea'),
  FILE_RESULT: writable('file', '68052e8a-fb91-404f-8847-0eb4be24308c'),
  FILE_PROGRESS: readable('file', '2e27ed9f-5506-41cd-ba48-dac06669ad95'),
  DEVICE_NAME: readable('access', standard('2a00')),
  MODEL_CODE: readable('device', standard('2a24')),
  FIRMWARE: readable('device', standard('2a26')),
};
