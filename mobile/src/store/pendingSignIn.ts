import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { StoreApi } from 'zustand/vanilla';

import type { Timestamp } from '../domain/timestamps';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { loadPersistedStore } from './persistedStore';

const CODE_LIFETIME_MINUTES = 10;

/** A sign-in that waits for its emailed code. */
export interface PendingSignIn {
  email: string;
  codeSentAt: Timestamp;
  /** The invite that the user is signing in for. */
  inviteCode?: string;
}

interface PendingSignInState {
  pendingSignIn: PendingSignIn | null;
}

export type PendingSignInStore = StoreApi<PendingSignInState>;

/** Drops a stored sign-in whose code has expired by `now`. */
export async function loadPendingSignInStore(
  storage: KeyValueStorage,
  now: Date,
): Promise<PendingSignInStore> {
  const store = await loadPersistedStore<PendingSignInState>(storage, 'pendingSignIn', {
    pendingSignIn: null,
  });
  const { pendingSignIn } = store.getState();
  if (
    pendingSignIn &&
    differenceInMinutes(now, pendingSignIn.codeSentAt) >= CODE_LIFETIME_MINUTES
  ) {
    store.setState({ pendingSignIn: null });
  }
  return store;
}
