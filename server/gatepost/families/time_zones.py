"""The IANA time zones that a family can choose."""

import functools
import zoneinfo

REGIONS = frozenset(
    {
        "Africa",
        "America",
        "Antarctica",
        "Asia",
        "Atlantic",
        "Australia",
        "Europe",
        "Indian",
        "Pacific",
    }
)


@functools.cache
def _index_time_zones() -> dict[str, str]:
    # "localtime" is the host's own zone, which differs between hosts.
    return {name.lower(): name for name in zoneinfo.available_timezones() - {"localtime"}}


def find_time_zone(name: str) -> str | None:
    """Return the IANA spelling of `name`, which may differ in case or use spaces."""
    return _index_time_zones().get(name.lower().replace(" ", "_"))


def list_time_zones() -> list[str]:
    """Return UTC and the zones named after a place, without aliases such as "EST5EDT"."""
    names = _index_time_zones().values()
    return sorted(name for name in names if name == "UTC" or name.partition("/")[0] in REGIONS)
