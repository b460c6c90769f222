from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(send_request, request_count=20):
    """Call send_request(index) from `request_count` threads at once and return the results."""
    barrier = Barrier(request_count)

    def wait_and_send(index):
        barrier.wait()
        return send_request(index)

    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(wait_and_send, range(request_count)))
