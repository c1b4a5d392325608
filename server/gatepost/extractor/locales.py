"""Regional conventions, derived from the family's time zone."""

from importlib.resources import files

from msgspec import Struct

_CURRENCIES = {"GB": "GBP", "US": "USD", "CA": "CAD", "AU": "AUD", "NZ": "NZD"}
_DOLLAR_COUNTRIES = ("US", "CA", "AU", "NZ")
# zone.tab omits aliases such as "US/Eastern" and "Australia/Canberra".
_COUNTRIES_BY_ZONE_PREFIX = {"US": "US", "Canada": "CA", "Australia": "AU"}


class Locale(Struct, frozen=True):
    country_code: str

    @property
    def is_month_first(self) -> bool:
        return self.country_code == "US"

    @property
    def is_north_american(self) -> bool:
        return self.country_code in ("US", "CA")

    @property
    def default_currency(self) -> str:
        return _CURRENCIES.get(self.country_code, "EUR")

    @property
    def dollar_currency(self) -> str:
        return self.default_currency if self.country_code in _DOLLAR_COUNTRIES else "USD"


def _load_countries_by_zone() -> dict[str, str]:
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {row[2]: row[0] for row in rows}


# Loaded on import, because each extraction runs in a new forked process.
_COUNTRIES_BY_ZONE = _load_countries_by_zone()


def get_locale(time_zone: str) -> Locale:
    default_country = _COUNTRIES_BY_ZONE_PREFIX.get(time_zone.partition("/")[0], "GB")
    return Locale(_COUNTRIES_BY_ZONE.get(time_zone, default_country))
