"""Work that would stall every request and live connection of a gevent worker."""

from collections.abc import Callable
from concurrent.futures import Executor
from functools import cache
from typing import TypeVar

from gevent import monkey
from gevent.threadpool import ThreadPoolExecutor

ResultT = TypeVar("ResultT")

# Also bounds the number of decoded images in a worker's memory.
MAX_THREAD_COUNT = 2


def run_blocking(function: Callable[[], ResultT]) -> ResultT:
    """Call `function`, which must release the GIL, on a native thread and wait for it."""
    if not monkey.is_module_patched("threading"):
        return function()
    return get_executor().submit(function).result()


@cache
def get_executor() -> Executor:
    executor: Executor = ThreadPoolExecutor(MAX_THREAD_COUNT)
    return executor
