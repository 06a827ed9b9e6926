// test/vectors/limits.json keeps these equal to the server's. Lengths are in Unicode code points.

export const MAX_DECIMAL_PLACES = 6;
/** A binary64 float holds 15 decimal digits exactly, so a valid number survives JSON unchanged. */
export const MAX_SIGNIFICANT_DIGITS = 15;

/** Applies to text values, notes, N/A reasons, deficiency descriptions and return comments. */
export const MAX_TEXT_LENGTH = 2000;
/** Applies to names, sites, step labels and choice options. */
export const MAX_NAME_LENGTH = 200;
export const MAX_TAG_LENGTH = 60;
export const MAX_UNIT_LENGTH = 20;

export const MIN_CHOICES_PER_STEP = 2;
export const MAX_CHOICES_PER_STEP = 50;
export const MAX_STEPS_PER_VERSION = 200;
export const MAX_PHOTOS_PER_RESPONSE = 10;
/** Counts only nodes that are not deleted, themselves or through an ancestor. */
export const MAX_NODES_PER_PROJECT = 5000;
/** A root node has depth 1. */
export const MAX_TREE_DEPTH = 10;
export const MAX_PUSH_BATCH_SIZE = 500;
