/**
 * A chapter takes 4 to 8 s at 50 tokens a second. The longest catalog book has 53 chapters, so 16
 * requests in flight finish it in four rounds and leave time for regeneration.
 */
export const DEFAULT_MODEL_CONCURRENCY = 16
