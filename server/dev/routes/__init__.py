"""Routes under /dev."""
