// The virtual camera's own GATT table and adverts, written out apart from the link's.
const STATE = '4c0020fe-f3b6-40de-acc9-77d129067b14';
const SETTINGS = '4e941240-d01d-46b9-a5ea-67636806830b';
const CONTROL = '6514eb81-4e8f-458d-aa2a-e691336cdfac';
const FILE = 'af854c2e-b214-458e-97e2-912c4ecf2cb8';
const GENERATIONS = {
  secure: {
    pairing: '123d8f06-62a1-4935-9322-833c531ee225',
    info: 'a9d2b304-e8d6-4902-8336-352b772d7597',
    startup: '804daa8e-ffeb-4ab3-8e75-6edd7303208d',
  },
  legacy: {
    pairing: '91f1de68-dff6-466e-8b65-ff13b0f16fb8',
    info: '117c4142-edd4-4c77-8696-dd18eebb770a',
    startup: '731893f9-744e-4899-b7e3-174106ff2b82',
  },
};

export const TOKEN = [0x5a, 0x17, 0xc3, 0x08];
export const CLIENT_ID = [0x2d, 0x03, 0x00];
const OLDER_APP_TOKEN = [0x91, 0x44, 0x0e, 0x6b];
const SERIAL = [0x44, 0x45, 0x4d, 0x4f, 0x31];

/** `[name, service, uuid, access]`, where access has R for read, W for write and N for notify or indicate. */
export function tableOf(body) {
  const { pairing, info, startup } = GENERATIONS[body.pairing];
  return [
    ['TOKEN', pairing, 'aba356eb-9633-4e60-b73f-f52516dbd671', 'W'],
    body.pairing === 'secure' && ['CLIENT_ID', pairing, 'f557d96b-8284-4667-8793-b971c1deca2a', 'RW'],
    ['CLIENT_NAME', pairing, '85b9163e-62d1-49ff-a6f5-054b4630d4a1', 'W'],
    ['BODY_SERIAL', info, '27870478-94a9-4345-849b-efa3bf37887f', 'R'],
    hasStandby(body) && ['POWER_STATE', startup, 'f90f7d3a-3b64-45c6-ab21-933900184837', 'RN'],
    hasStandby(body) && ['CONNECT_WHILE_OFF', startup, '7170fd5a-56d9-4c19-b043-7a7047d8e1a0', 'RWN'],
    ['WIFI_STATE', STATE, 'a68e3f66-0fcc-4395-8d4c-aa980b5877fa', 'RN'],
    ['PHOTO_QUEUE_STATE', STATE, 'bd17ba04-b76b-4892-a545-b73ba1f74dae', 'RN'],
    ['TIME_REQUEST', STATE, 'f9150137-5d40-4801-a8dc-f7fc5b01da50', 'RN'],
    ['LOCATION_REQUEST', STATE, 'ad06c7b7-f41a-46f4-a29a-712055319122', 'RN'],
    ['BACKUP_STATE', STATE, '11438c83-cfb0-4511-841b-759e0d2321c8', 'RN'],
    ['RESTORE_STATE', STATE, '4b3a413c-230f-42bc-b3ed-b1db2eadee82', 'RN'],
    ['BUSY_REASON', STATE, '1587b102-0b6d-4b63-9226-66fcc6d17387', 'R'],
    ['CAMERA_NAME', SETTINGS, 'bf6dc9cf-3606-4ec9-a4c8-d77576e93ea4', 'RN'],
    body.pairing === 'secure' && ['WIFI_PASSWORD', SETTINGS, 'e809256a-915c-4967-92e8-53b7d4cad213', 'R'],
    body.pairing === 'secure' && ['WIFI_ACCESS', SETTINGS, '98934b2c-756c-4632-aa2f-dcba1bfec824', 'W'],
    ['LOG_SETTING', SETTINGS, '75823784-fbb7-4b71-abae-cd9a34072e3c', 'RN'],
    ['LOCATION_SYNC', SETTINGS, 'aab609c4-94dd-4d89-bc60-665d5090b828', 'RWN'],
    ['WIFI_LAUNCH', CONTROL, '600655e6-3637-42f1-8fb2-44efc5c63b13', 'W'],
    ['SHUTTER', CONTROL, '7fcf49c6-4ff0-4777-a03d-1a79166af7a8', 'W'],
    ['BACKUP_REQUEST', CONTROL, 'f14e7a88-6f57-4872-a69b-b47ef3295c9b', 'W'],
    ['RESTORE_REQUEST', CONTROL, 'f1897eb9-a9aa-40f0-8ce6-2fa7915bc459', 'W'],
    ['CHUNK_SIZE', FILE, '7f3400fe-17e7-4b80-8a0e-81b0343c1b49', 'W'],
    ['FILE_INDEX', FILE, '051dd980-df9d-4472-a2e1-35811dd24ee1', 'W'],
    ['FILE_INFO', FILE, 'c922ac69-9480-4348-8f4b-9ee29bc30d1d', 'RW'],
    ['FILE_DATA', FILE, 'ac0c799a-fa6c-4df5-bbc5-bb95cce7e6ea', 'RW'],
    ['FILE_RESULT', FILE, '68052e8a-fb91-404f-8847-0eb4be24308c', 'W'],
    ['FILE_PROGRESS', FILE, '2e27ed9f-5506-41cd-ba48-dac06669ad95', 'N'],
    ['DEVICE_NAME', '00001800-0000-1000-8000-00805f9b34fb', '00002a00-0000-1000-8000-00805f9b34fb', 'R'],
    ['FIRMWARE', '0000180a-0000-1000-8000-00805f9b34fb', '00002a26-0000-1000-8000-00805f9b34fb', 'R'],
  ].filter(Boolean);
}

const hasStandby = (body) => body.model !== 'X-T3';

export const isReachable = (body) =>
  body.switches.power === 'on' ||
  (body.switches.power === 'standby' && body.switches.connectWhileOff && hasStandby(body));

/** While it is on, the virtual camera is always willing to register a phone. */
export function advertsOf(body) {
  const { info, startup } = GENERATIONS[body.pairing];
  const advert = (name, service, data) => ({
    name,
    rssi: -48,
    serviceUuids: [service],
    manufacturerData: Uint8Array.of(0xd8, 0x04, ...data),
  });
  const awake = body.switches.power === 'on';
  if (body.pairing === 'secure')
    return [
      awake ? advert(body.model, info, [1, ...SERIAL]) : advert(`${body.model}-1A2B`, startup, [1, ...SERIAL, 0]),
    ];
  const name = `1A2B${body.model}-1A2B`;
  if (!awake) return [advert(name, startup, [2, ...TOKEN, 0])];
  return [advert(name, FILE, [2, ...TOKEN]), advert(name, info, [2, ...OLDER_APP_TOKEN])];
}
