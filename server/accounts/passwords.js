import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// 32 MB a hash. The cost is stored with each hash, so it can be raised without breaking older ones.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

// Keyboards differ in how they compose accents.
const derive = (password, salt, { N, r, p }) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, { N, r, p, maxmem: 256 * N * r });

const format = (salt, key) => ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
const NO_ACCOUNT = format('none', Buffer.alloc(KEY_BYTES));

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url');
  return format(salt, await derive(password, salt, COST));
}

/** Takes as long with no hash as with one, so that the time does not show whether an account exists. */
export async function passwordMatches(password, hash = NO_ACCOUNT) {
  const [, N, r, p, salt, key] = hash.split('$');
  const given = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(given, Buffer.from(key, 'base64url'));
}
