import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';

/** Returns a displayable URI for a block's `localUri`, once that file is on this device. */
export function useImageUri(localUri: string | null): string | undefined {
  return useStore(useRuntime().imageStore.state, ({ uris }) =>
    localUri === null ? undefined : uris[localUri],
  );
}
