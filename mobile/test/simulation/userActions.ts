import {
  addBlock,
  deleteBlock,
  restoreBlockAsCopy,
  setBlockContent,
} from '../../src/domain/edits/blockEdits';
import {
  moveBlocks,
  reorderBlocks,
  setBlockPinned,
} from '../../src/domain/edits/blockPositionEdits';
import { setItemsDone } from '../../src/domain/edits/checklistEdits';
import { addDay, deleteDay } from '../../src/domain/edits/dayEdits';
import type { TripEdit } from '../../src/domain/edits/edit';
import { setTripDetails } from '../../src/domain/edits/tripEdits';
import { listBlocks } from '../../src/domain/ordering';
import type { Block } from '../../src/domain/records';
import { removeConflict } from '../../src/domain/syncState';
import { findBlock } from '../../src/domain/tripDocument';
import { buildBlock, TRIP_ID } from '../builders';
import { buildJpegBytes } from '../sharedTrips';
import { type EditHistory, getBlockText, setBlockText } from './editHistory';
import { pickItem } from './schedules';
import type { SimulatedClient } from './simulatedClient';

interface ActionContext {
  client: SimulatedClient;
  history: EditHistory;
  choice: number;
}

function pickBlock({ client, choice }: ActionContext) {
  return pickItem(client.getDocument().blocks, choice);
}

function pickDayId({ client, choice }: ActionContext) {
  const dayIds = [null, ...client.getDocument().days.map(day => day.id)];
  // The low digit of `choice` selects the block.
  return pickItem(dayIds, Math.floor(choice / 10)) ?? null;
}

/** Applies the edit that `createEdit` builds for a unique text, and records it. */
function writeText(
  { client, history }: ActionContext,
  parent: Block | null,
  createEdit: (text: string) => TripEdit,
) {
  const text = history.createText();
  const { blocks = [] } = client.editTrip(createEdit(text));
  const parentText = parent && getBlockText(parent);
  history.operations.push({ blockId: blocks[0].id, clientIndex: client.index, text, parentText });
}

/** Applies `edit` and records each block that it deletes. */
function applyDeletion({ client, history }: ActionContext, edit: TripEdit) {
  const { blocks } = client.getDocument();
  client.editTrip(edit);
  for (const block of blocks.filter(({ id }) => !findBlock(client.getDocument(), id))) {
    const parentText = getBlockText(block);
    history.operations.push({
      blockId: block.id,
      clientIndex: client.index,
      text: null,
      parentText,
    });
  }
}

function openEditor(context: ActionContext) {
  context.client.openedBlock = pickBlock(context);
}

function saveEditor(context: ActionContext) {
  const { client } = context;
  const opened = client.openedBlock;
  client.openedBlock = undefined;
  if (opened && findBlock(client.getDocument(), opened.id)) {
    writeText(context, opened, text => setBlockContent(opened, setBlockText(opened, text)));
  }
}

export const USER_ACTIONS = {
  openEditor,
  saveEditor,

  editBlock(context) {
    openEditor(context);
    saveEditor(context);
  },

  addText(context) {
    writeText(context, null, body =>
      addBlock(pickDayId(context), { kind: 'text', payload: { body } }),
    );
  },

  async addImage(context) {
    const { services, runtime } = context.client;
    const localUri = `${services.createId()}.jpg`;
    await runtime.imageStore.writeBytes(localUri, buildJpegBytes(localUri));
    writeText(context, null, caption =>
      addBlock(pickDayId(context), buildBlock('image', { payload: { localUri, caption } })),
    );
  },

  toggleItem({ client, choice }) {
    const checklist = client.getDocument().blocks.find(block => block.kind === 'checklist');
    const item = checklist && pickItem(checklist.payload.items, choice);
    if (item) {
      client.editTrip(setItemsDone(checklist.id, [item.id], !item.done));
    }
  },

  reorderDay(context) {
    const dayId = pickDayId(context);
    const blockIds = listBlocks(context.client.getDocument(), dayId).map(block => block.id);
    context.client.editTrip(reorderBlocks(dayId, blockIds.reverse()));
  },

  moveBlock(context) {
    context.client.editTrip(moveBlocks([pickBlock(context)?.id ?? ''], pickDayId(context)));
  },

  togglePin(context) {
    const block = pickBlock(context);
    context.client.editTrip(setBlockPinned(block?.id ?? '', !block?.pinned));
  },

  deleteBlock(context) {
    applyDeletion(context, deleteBlock(pickBlock(context)?.id ?? ''));
  },

  addDay({ client }) {
    client.editTrip(addDay());
  },

  deleteDay(context) {
    const blockAction = context.choice % 2 === 0 ? 'moveToTripInfo' : 'delete';
    applyDeletion(context, deleteDay(pickDayId(context) ?? '', blockAction));
  },

  renameTrip({ client, choice }) {
    client.editTrip(setTripDetails({ title: `Trip ${choice}` }));
  },

  restoreConflict(context) {
    const { client, choice } = context;
    const version = pickItem(client.getDocument().sync.conflicts, choice);
    if (version) {
      writeText(context, version, text => restoreBlockAsCopy(setBlockText(version, text)));
      client.runtime.tripStore.updateDocument(TRIP_ID, document =>
        removeConflict(document, version),
      );
    }
  },
} satisfies Record<string, (context: ActionContext) => unknown>;
