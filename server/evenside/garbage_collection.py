import gc

# With the default of 700, collections take a seventh of an ingest and pause large responses.
ALLOCATION_THRESHOLD = 50_000


def configure_garbage_collection() -> None:
    """Call this once per process, after the imports, whose objects no collection then scans."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
