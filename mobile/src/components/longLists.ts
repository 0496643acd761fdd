/** FlashList's `overrideProps`. Left alone it fills its first screen two rows at a time, laying out after each. */
export const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 30 };
