"""The Evenside server."""
