"""Delivery of events from PostgreSQL to connected phones."""
