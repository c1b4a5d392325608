"""Amounts of money as parents read them."""

CURRENCY_SYMBOLS = {"GBP": "£", "EUR": "€", "USD": "$", "CAD": "$", "AUD": "$", "NZD": "$"}


def format_money(amount_minor: int, currency: str | None) -> str:
    """Return "£8" or "£8.50". A currency with no known symbol is written as its code."""
    major, minor = divmod(amount_minor, 100)
    number = f"{major:,}.{minor:02}" if minor else f"{major:,}"
    return f"{CURRENCY_SYMBOLS.get(currency, f'{currency} ')}{number}" if currency else number
