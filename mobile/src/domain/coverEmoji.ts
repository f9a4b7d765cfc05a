/** Stands in for a `coverEmoji` of `null`. */
export const DEFAULT_COVER_EMOJI = '🧳';
