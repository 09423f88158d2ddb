import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

const LIFETIME_SECONDS = 5 * 60;

const segment = (value) => base64urlnopad.encode(utf8ToBytes(JSON.stringify(value)));

/** A short-lived token for an `id:secret` credential. */
export function signToken(credential, nowMs) {
  const [kid, secret] = credential.split(':');
  const iat = Math.floor(nowMs / 1000);
  const claims = { iat, exp: iat + LIFETIME_SECONDS, aud: '/admin/' };
  const unsigned = `${segment({ alg: 'HS256', typ: 'JWT', kid })}.${segment(claims)}`;
  return `${unsigned}.${base64urlnopad.encode(hmac(sha256, hexToBytes(secret), utf8ToBytes(unsigned)))}`;
}
