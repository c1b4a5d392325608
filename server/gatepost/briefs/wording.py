"""Lists, dates and times as a person writes them."""

import datetime as dt
from collections.abc import Sequence

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
NUMBER_WORDS = ("no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
RELATIVE_DAY_NAMES = {-1: "yesterday", 0: "today", 1: "tomorrow"}


def join_words(words: Sequence[str]) -> str:
    """Return "a", "a and b" or "a, b and c"."""
    if len(words) < 2:
        return "".join(words)
    # "bring lunch and coat, and wear boots" needs its comma.
    conjunction = ", and " if any(" and " in word for word in words) else " and "
    return f"{', '.join(words[:-1])}{conjunction}{words[-1]}"


def join_first_words(words: Sequence[str], max_count: int) -> str:
    """Return "a, b and three more" when there are over `max_count` words."""
    if len(words) <= max_count:
        return join_words(words)
    return join_words([*words[:max_count], f"{format_number(len(words) - max_count)} more"])


def format_number(number: int) -> str:
    """Digits that start a sentence would run on from a time or date that ends the one before."""
    return NUMBER_WORDS[number] if number < len(NUMBER_WORDS) else str(number)


def format_count(count: int, noun: str) -> str:
    return f"{format_number(count)} {noun}{'' if count == 1 else 's'}"


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def lowercase_first(text: str) -> str:
    """Leave an abbreviation such as "RSVP" or "PE" as it is."""
    return text[0].lower() + text[1:] if text[1:2].islower() else text


def format_short_date(date: dt.date) -> str:
    """Return "12 Jun"."""
    return f"{date.day} {date:%b}"


def format_long_date(date: dt.date) -> str:
    """Return "Saturday 12 June"."""
    return f"{date:%A} {date.day} {date:%B}"


def format_day(date: dt.date, today: dt.date) -> str:
    """Return "tomorrow", "Friday" within six days, or else "Sat 12 Jun"."""
    day_count = (date - today).days
    if day_count in RELATIVE_DAY_NAMES:
        return RELATIVE_DAY_NAMES[day_count]
    weekday_name = WEEKDAY_NAMES[date.weekday()]
    return weekday_name if 0 < day_count < 7 else f"{weekday_name[:3]} {format_short_date(date)}"


def format_day_adverb(date: dt.date, today: dt.date) -> str:
    """Return "tomorrow" or "on Friday"."""
    day = format_day(date, today)
    return day if (date - today).days in RELATIVE_DAY_NAMES else f"on {day}"


def format_weekdays(weekdays: Sequence[str]) -> str:
    """Return "Tuesdays and Thursdays" for ["tue", "thu"]."""
    return join_words([f"{name}s" for name in WEEKDAY_NAMES if name[:3].lower() in weekdays])


def format_time(time: dt.time) -> str:
    """Return "9am" or "3:30pm"."""
    minutes = f":{time.minute:02}" if time.minute else ""
    return f"{time.hour % 12 or 12}{minutes}{'am' if time.hour < 12 else 'pm'}"
