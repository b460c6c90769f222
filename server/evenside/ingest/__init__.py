"""Feed ingest: fetch, parse, stage, publish."""
