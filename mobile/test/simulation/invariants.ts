import type { Block } from '../../src/domain/records';
import { type EditHistory, getBlockText } from './editHistory';
import type { SimulatedClient } from './simulatedClient';

/** Asserts the promises of sync, once every message has been delivered. */
export async function assertInvariants(clients: SimulatedClient[], history: EditHistory) {
  const [expectedRecords, ...otherRecords] = await Promise.all(clients.map(readRecords));
  otherRecords.forEach(records => expect(records).toEqual(expectedRecords));

  for (const client of clients) {
    const { queue, failures, conflicts } = client.getDocument().sync;
    expect({
      queue,
      failures,
      lostEdits: listLostEdits(client, history),
      falseConflicts: conflicts.filter(version => !history.hasConcurrentOperation(version)),
      errors: await client.runtime.crashLog.listEntries(),
    }).toEqual({ queue: [], failures: {}, lostEdits: [], falseConflicts: [], errors: [] });
  }
}

/** Lists the client's edits that are neither in the trip nor offered back to it. */
function listLostEdits(client: SimulatedClient, history: EditHistory) {
  const { blocks, sync } = client.getDocument();
  const texts = new Set<string | null>([...blocks, ...sync.conflicts].map(getBlockText));
  return history
    .listLatestEdits()
    .filter(edit => edit.clientIndex === client.index && !texts.has(edit.text));
}

/** Returns the client's records by ID, with each image's bytes in place of its file name. */
async function readRecords(client: SimulatedClient) {
  const { trip, days, blocks, tombstones } = client.getDocument();
  const inlinedBlocks = await Promise.all(blocks.map(block => inlineImage(client, block)));
  const records = [trip, ...days, ...inlinedBlocks, ...tombstones];
  return Object.fromEntries(records.map(record => [record.id, record]));
}

async function inlineImage({ runtime }: SimulatedClient, block: Block) {
  if (block.kind !== 'image') {
    return block;
  }
  const { localUri, ...payload } = block.payload;
  const bytes = await runtime.imageStore.readBytes(localUri ?? '');
  return { ...block, payload: { ...payload, base64: Buffer.from(bytes).toString('base64') } };
}
