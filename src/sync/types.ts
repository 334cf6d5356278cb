import type { ApiClient } from '../api/apiClient';
import type { Stores } from '../store/stores';

export interface SyncDependencies {
  stores: Stores;
  client: ApiClient;
  appVersion: string;
  /** Called when a pull adds a story to the library. */
  onNewStory?(): void;
}

export interface CycleContext extends SyncDependencies {
  /** The account that was signed in when the cycle began. */
  uid: string;
}
