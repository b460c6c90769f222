"""Test logins and their data."""
