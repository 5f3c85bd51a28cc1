import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTROLS } from './index.js';
import { createUsbRig, settingWrites } from './testing/rig.js';

const tethered = (switches, model) => createUsbRig({ model, switches: { usbMode: 'tether', ...switches } });

test('each control offers what the camera lists, and is read back', async () => {
  const { link } = tethered();
  const wanted = { iso: -2, aperture: 280, compensation: -667, drive: 12 };
  for (const [name, value] of Object.entries(wanted)) await link.setControl(name, value);
  const controls = await link.readControls();
  const shown = CONTROLS.map(({ name, format }) => format(controls[name].value));
  assert.deepEqual(shown, ['Auto 2', 'f/2.8', '−0.7 EV', 'Film simulation bracket']);
});

test('a value that is not listed is never sent, and one that a dial overrides is reported', async () => {
  const { link, port } = tethered({ dialsSet: true });
  await assert.rejects(link.setControl('iso', 7), { kind: 'controlRefused' });
  assert.deepEqual(settingWrites(port), []);
  await assert.rejects(link.setControl('aperture', 800), /did not take Aperture f\/8/);
});

test('exposure needs the tether mode, which the X100VI lacks', async () => {
  await assert.rejects(createUsbRig().link.setControl('iso', 400), /USB TETHER SHOOTING/);
  await assert.rejects(createUsbRig({ model: 'X100VI' }).link.setControl('iso', 400), /no tether mode/);
});

test('the camera gets its buttons back whether or not it found focus', async () => {
  const { link, body, socket } = tethered();
  await link.pressShutter();
  assert.deepEqual([body.shotCount, socket.state.hostHasPriority], [1, false]);
  body.setSwitches({ noFocus: true });
  await assert.rejects(link.pressShutter(), { kind: 'noFocus' });
  assert.deepEqual([body.shotCount, socket.state.hostHasPriority], [1, false]);
});
