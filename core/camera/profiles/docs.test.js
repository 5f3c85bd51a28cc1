import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { formatValue } from '../../recipe/index.js';
import { BODIES, SIMULATION_ORDER } from './bodies.js';

const page = readFileSync(new URL('../../../docs/cameras.md', import.meta.url), 'utf8');

function rowsUnder(heading) {
  const [table] = page.split(`## ${heading}\n`)[1].match(/^\|.*(\n\|.*)+/m);
  return table
    .split('\n')
    .slice(2)
    .map((line) =>
      line
        .slice(1, -1)
        .split('|')
        .map((cell) => cell.trim()),
    );
}

const capital = (word) => word[0].toUpperCase() + word.slice(1);
const evidence = ({ status, note }) => `**${capital(status)}.** ${note}`;
const yesNo = (has) => (has ? 'Yes' : 'No');

test('docs/cameras.md gives each body’s links as the table does', () => {
  const row = (body) => [
    body.model,
    `${body.slotCount}`,
    evidence(body.bluetooth),
    evidence(body.usb),
    capital(body.tether),
    evidence(body.wifi),
  ];
  assert.deepEqual(rowsUnder('Writing slots'), BODIES.map(row));
});

test('docs/cameras.md gives each body’s settings as the table does', () => {
  const row = (body) => [
    body.model,
    formatValue('baseSim', SIMULATION_ORDER[body.lastSimulation - 1]) +
      (body.realaFrom ? `, from ${body.realaFrom}.00` : ''),
    ...[!body.firstGeneration, body.halfSteps, body.autoPriorities, body.filmDial].map(yesNo),
  ];
  assert.deepEqual(rowsUnder('What each body can hold'), BODIES.map(row));
});
