"""The feeds that make curb zones, and the join between them."""
