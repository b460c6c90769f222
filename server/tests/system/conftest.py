import pytest

from dev.clock import FrozenClock
from dev.processes import ApiProcess, build_production_environment
from evenside.clock import get_system_time


@pytest.fixture
def clock():
    """The production entry runs on the system clock, so tokens must be issued on it too."""
    return FrozenClock(get_system_time())


@pytest.fixture
def start_api(app, settings, tmp_path):
    processes = []

    def start():
        log_path = tmp_path / f"api-{len(processes)}.log"
        processes.append(ApiProcess(build_production_environment(settings), log_path))
        return processes[-1]

    yield start
    for process in processes:
        process.kill()


@pytest.fixture
def api(start_api):
    return start_api()
