import gc

# With the default of 700, collections take a seventh of an ingest. With 50,000, one collection
# pauses a worker's requests for up to 70 ms.
ALLOCATION_THRESHOLD = 5000


def configure_garbage_collection() -> None:
    """Call this once per process, after the imports, whose objects no collection then scans."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
