import type { TripDocument } from './tripDocument';

/** Lists the image files that the trip's blocks and stored conflict versions refer to. */
export function listImageFileNames({ blocks, sync }: TripDocument): string[] {
  return [...blocks, ...sync.conflicts]
    .filter(block => block.kind === 'image')
    .flatMap(block => block.payload.localUri ?? []);
}
