import { createHmac } from 'node:crypto';
import type { Config } from './config.js';

/** A keyed hash of `value`. `purpose` keeps the hashes of one value for different uses unrelated. */
export function createSignature(config: Config, purpose: string, value: string): string {
  return createHmac('sha256', config.SIGNING_SECRET).update(`${purpose}\n${value}`).digest('base64url');
}
