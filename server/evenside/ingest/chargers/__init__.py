"""EV charging stations."""
