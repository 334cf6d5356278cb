import type { components } from './generated/schema';

/** The server's request and reply bodies, by name. */
export type ApiSchemas = components['schemas'];
