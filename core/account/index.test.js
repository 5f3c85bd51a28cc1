import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  normaliseEmail,
  validateCredit,
  validateProfile,
  validatePublicWords,
  validateRegistration,
  validateRemovalRequest,
} from './index.js';

const GOOD = { email: 'name@example.com', password: '0123456789', displayName: 'Name' };
const faultsWith = (change) => Object.keys(validateRegistration({ ...GOOD, ...change }));

test('an empty registration names each field', () => {
  assert.deepEqual(Object.keys(validateRegistration({})), ['email', 'password', 'displayName']);
});

test('addresses are taken as people type them', () => {
  for (const email of [' Name@Example.com ', "o'name+x@mail.example.com", 'ü@bücher.example']) {
    assert.deepEqual(faultsWith({ email }), [], email);
  }
  for (const email of [
    'name',
    'name@example',
    'a b@example.com',
    'a@@example.com',
    'a@example..com',
    'a\0@example.com',
  ]) {
    assert.deepEqual(faultsWith({ email }), ['email'], email);
  }
  assert.equal(normaliseEmail(' Name@Example.com '), 'name@example.com');
});

test('lengths count characters, and hold at their limits', () => {
  assert.deepEqual(faultsWith({ password: '012345678' }), ['password']);
  assert.deepEqual(faultsWith({ password: 'x'.repeat(201) }), ['password']);
  assert.deepEqual(validateProfile({ displayName: '𠮷'.repeat(40), bio: `a\n${'📷'.repeat(278)}` }), {});
  assert.deepEqual(Object.keys(validateProfile({ displayName: 'x'.repeat(41), bio: 'x'.repeat(281) })), [
    'displayName',
    'bio',
  ]);
});

test('a display name cannot pass for the app, for nobody or for another text', () => {
  for (const displayName of [
    'anonymous',
    ' Anónymous. ',
    'Camera  film-recipe',
    '...',
    'a\nb',
    'a\u202eb',
    'a\ud800',
    '\u3164',
    '\u115f\u1160',
    '\u0301',
    'Anony\u3164mous',
  ]) {
    assert.deepEqual(faultsWith({ displayName }), ['displayName'], displayName);
  }
});

test('a published name or tag must show something, and cannot turn the text around it', () => {
  for (const text of ['\u202egpj.exe', 'a\u2067b', '\u200b\u200d', '\u3164', '\u2800 \u2800', '\ufe0f', '\u0301']) {
    assert.deepEqual(Object.keys(validatePublicWords({ name: text, tags: ['fine', text] })), ['name', 'tags'], text);
  }
  assert.deepEqual(Object.keys(validatePublicWords({ name: 'Dusk', isoAdvice: '\u202e0046' })), ['isoAdvice']);
  for (const name of ['غروب', 'می\u200cخواهم', '👩\u200d🎨', '☀\ufe0f', '…', '400']) {
    assert.deepEqual(validatePublicWords({ name, tags: [name] }), {}, name);
  }
});

test('a removal request needs a reason, and a contact only if it is an address', () => {
  assert.deepEqual(validateRemovalRequest({ reason: 'My photo.', contact: ' ' }), {});
  assert.deepEqual(Object.keys(validateRemovalRequest({ reason: ' ', contact: 'x' })), ['reason', 'contact']);
});

test("a maker is one's own when it is empty or spells the display name", () => {
  for (const maker of [undefined, ' ', 'CAFE  nord']) assert.deepEqual(validateCredit({ maker }, 'Café Nord'), {});
  assert.match(validateCredit({ maker: 'Other' }, 'Café Nord').maker, /credited to Other/);
});
