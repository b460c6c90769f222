"""Clocks that tests control."""

from datetime import UTC, datetime, timedelta

from evenside.clock import get_system_time

# Monday 2027-01-11 14:14 in Madison: meters run, and alternate-side parking is in season.
TEST_START_TIME = datetime(2027, 1, 11, 20, 14, tzinfo=UTC)


class FrozenClock:
    def __init__(self, time: datetime = TEST_START_TIME) -> None:
        self.time = time

    def __call__(self) -> datetime:
        return self.time

    def advance(self, **duration: float) -> None:
        self.time += timedelta(**duration)


class OffsetClock:
    """Runs at the system's rate from the time that was last set."""

    def __init__(self) -> None:
        self.set_time(TEST_START_TIME)

    def __call__(self) -> datetime:
        return get_system_time() + self._offset

    def set_time(self, time: datetime) -> None:
        self._offset = time - get_system_time()
