"""Clocks that show another time than the host's."""

import multiprocessing
from datetime import UTC, datetime, timedelta


class FixedClock:
    """Shows `current_time` until a caller changes it."""

    def __init__(self, current_time: datetime) -> None:
        self.current_time = current_time

    def get_current_time(self) -> datetime:
        return self.current_time.astimezone(UTC)

    def advance_time(self, **duration: float) -> None:
        """`duration` holds the keyword arguments of `timedelta`."""
        self.current_time = self.get_current_time() + timedelta(**duration)


class OffsetClock:
    """Runs at normal speed from `start_time`. Child processes share its time."""

    def __init__(self, start_time: datetime) -> None:
        self._offset_seconds = multiprocessing.RawValue("d")
        self.set_time(start_time)

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self._offset_seconds.value)

    def set_time(self, time: datetime) -> None:
        self._offset_seconds.value = (time - datetime.now(UTC)).total_seconds()
