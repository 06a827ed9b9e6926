"""Limits that test/vectors/limits.json keeps equal to the app's. Lengths are in code points."""

MAX_DECIMAL_PLACES = 6
# A binary64 float holds 15 decimal digits exactly, so a valid number survives JSON unchanged.
MAX_SIGNIFICANT_DIGITS = 15

# Applies to text values, notes, N/A reasons, deficiency descriptions and return comments.
MAX_TEXT_LENGTH = 2000
# Applies to names, sites, step labels and choice options.
MAX_NAME_LENGTH = 200
MAX_TAG_LENGTH = 60
MAX_UNIT_LENGTH = 20

MIN_CHOICES_PER_STEP = 2
MAX_CHOICES_PER_STEP = 50
MAX_STEPS_PER_VERSION = 200
MAX_PHOTOS_PER_RESPONSE = 10
# Counts only nodes that are not deleted, themselves or through an ancestor.
MAX_NODES_PER_PROJECT = 5000
# A root node has depth 1.
MAX_TREE_DEPTH = 10
MAX_PUSH_BATCH_SIZE = 500
