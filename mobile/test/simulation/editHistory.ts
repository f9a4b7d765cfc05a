import type { Block } from '../../src/domain/records';

interface Operation {
  blockId: string;
  clientIndex: number;
  /** The unique text that the edit wrote; `null` for a deletion. */
  text: string | null;
  /** The text that the user saw when editing or deleting; `null` for a new block. */
  parentText: string | null;
}

/** The payload field that simulated edits write, by kind. */
const TEXT_FIELDS = { text: 'body', checklist: 'title', image: 'caption' };

export function getBlockText(block: Block): string {
  return block.payload[TEXT_FIELDS[block.kind]];
}

export function setBlockText(block: Block, text: string) {
  return { ...block, payload: { ...block.payload, [TEXT_FIELDS[block.kind]]: text } } as Block;
}

/** What each user wrote and saw. It ignores timestamps and version vectors, which it checks. */
export class EditHistory {
  readonly operations: Operation[] = [];

  createText() {
    return `Edit ${this.operations.length}`;
  }

  /** Lists the edits that no user edited or deleted after seeing them. */
  listLatestEdits() {
    const seenTexts = new Set(this.operations.map(operation => operation.parentText));
    return this.operations.filter(({ text }) => text !== null && !seenTexts.has(text));
  }

  /** Whether some operation on the block neither precedes nor follows `version`. */
  hasConcurrentOperation(version: Block) {
    const text = getBlockText(version);
    const ancestry = this.listAncestry(text);
    return this.operations.some(
      other =>
        other.blockId === version.id &&
        !ancestry.includes(other.text) &&
        !this.listAncestry(other.parentText).includes(text),
    );
  }

  /** Lists `text` and the texts that it descends from. */
  private listAncestry(text: string | null): (string | null)[] {
    if (text === null) {
      return [];
    }
    const operation = this.operations.find(other => other.text === text);
    return [text, ...this.listAncestry(operation?.parentText ?? null)];
  }
}
