"""Parsers of the alert feeds."""
