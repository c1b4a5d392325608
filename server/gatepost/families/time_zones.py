"""The IANA time zones that a family can choose."""

import functools
import importlib.resources
import zoneinfo


@functools.cache
def _index_time_zones() -> dict[str, str]:
    # "localtime" is the host's own zone, which differs between hosts.
    return {name.lower(): name for name in zoneinfo.available_timezones() - {"localtime"}}


def find_time_zone(name: str) -> str | None:
    """Return the IANA spelling of `name`, which may differ in case or use spaces."""
    return _index_time_zones().get(name.lower().replace(" ", "_"))


@functools.cache
def list_time_zones() -> list[str]:
    """Return UTC and each country's zones, without aliases such as "Asia/Calcutta"."""
    table = importlib.resources.files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8")
    # Columns: country code, coordinates, zone name, comment.
    rows = [line.split("\t") for line in table.splitlines() if not line.startswith("#")]
    return sorted(["UTC", *(row[2] for row in rows)])
