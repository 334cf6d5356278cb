import { createHash, createHmac } from 'node:crypto';

export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

export function computeHmac(key: string, value: string): string {
  return createHmac('sha256', key).update(value).digest('hex');
}
