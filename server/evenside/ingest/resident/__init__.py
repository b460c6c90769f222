"""Addresses and collection areas."""
