import gc

# With the default of 700, collections take a seventh of an ingest.
JOB_ALLOCATION_THRESHOLD = 50_000
# With the jobs' threshold, one collection pauses a worker's requests for up to 70 ms.
WORKER_ALLOCATION_THRESHOLD = 5000


def configure_garbage_collection(allocation_threshold: int = JOB_ALLOCATION_THRESHOLD) -> None:
    """Call this after the imports, whose objects no collection then scans."""
    gc.freeze()
    gc.set_threshold(allocation_threshold)
