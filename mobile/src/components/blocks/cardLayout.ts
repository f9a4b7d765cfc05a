import { MIN_TOUCH_SIZE } from '../../theme';

export const CARD_BOTTOM_PADDING = 14;

const TOP_OVERLAP = 8;

/** Extends a card's text into the padding around it, so that one line is a full touch target. */
export const textTargetStyle = {
  minHeight: MIN_TOUCH_SIZE,
  marginTop: -TOP_OVERLAP,
  paddingTop: TOP_OVERLAP,
  marginBottom: -CARD_BOTTOM_PADDING,
  paddingBottom: CARD_BOTTOM_PADDING,
} as const;
