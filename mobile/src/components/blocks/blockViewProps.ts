import type { BlockKind } from '../../domain/payloads';
import type { BlockOfKind } from '../../domain/records';

/** The props of the content of a block's card. */
export interface BlockViewProps<Kind extends BlockKind = BlockKind> {
  block: BlockOfKind<Kind>;
  onEdit: () => void;
  /** Opens the block's menu. A nested pressable takes the touch, so each one needs this. */
  onLongPress: () => void;
}
