import type { Stores } from '../src/store/stores';

export function seedFullUnlock(_stores: Stores): void {}
