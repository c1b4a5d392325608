"""Patterns for the names of months and weekdays."""

_MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec"
_WEEKDAY_PREFIXES = "mon tue wed thu fri sat sun"

MONTH = (
    r"(?:jan(?:uary)?|feb(?:r?uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
WEEKDAY = (
    r"(?:mon(?:day)?|tue(?:s(?:day)?)?|wed(?:nesday|ensday|s)?|thu(?:r(?:s(?:day)?)?)?"
    r"|fri(?:day|d)?|sat(?:urday)?|sun(?:day)?)"
)


def parse_month(name: str) -> int:
    """Return 1 to 12 for a `name` that matches `MONTH`."""
    return _MONTH_PREFIXES.split().index(name[:3]) + 1


def parse_weekday(name: str) -> int:
    """Return 0 (Monday) to 6 for a `name` that matches `WEEKDAY`."""
    return _WEEKDAY_PREFIXES.split().index(name[:3])
