"""Operator commands of the Flask CLI."""
