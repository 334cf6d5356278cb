import type { SyncEngine } from '../sync/syncEngine';
import { createRequiredContext } from './createRequiredContext';

export const [SyncEngineProvider, useSyncEngine] = createRequiredContext<SyncEngine>('SyncEngine');
