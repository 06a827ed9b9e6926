"""The development organisation. `python -m plenum_dev.sample_data` loads it once."""
