import { createHash, randomBytes, randomInt } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

// Crockford's base32: 6 groups of 4 characters of 5 bits are 120 bits.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_GROUP_COUNT = 6;
const CODE_GROUP_LENGTH = 4;

/** Tokens and recovery codes have at least 120 random bits, so they need no salt or slow hash. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** The nonce binds an Apple identity token to the session that requested it. */
export function deriveNonce(token: string): string {
  return hashSecret(`nonce:${token}`).toString('hex');
}

function generateCodeGroup(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_GROUP_LENGTH }, pickCharacter).join('');
}

export function generateRecoveryCode(): string {
  return Array.from({ length: CODE_GROUP_COUNT }, generateCodeGroup).join('-');
}

/** Ignores case, character width and separators, and reads O as 0 and I or L as 1. */
export function hashRecoveryCode(recoveryCode: string): Buffer {
  const normalizedCode = recoveryCode
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return hashSecret(normalizedCode);
}
