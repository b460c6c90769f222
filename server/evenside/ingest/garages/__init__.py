"""Garage zones and their vacancy counts."""
