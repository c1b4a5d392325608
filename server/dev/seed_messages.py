"""The sample family's messages. Their dates count from the day on which they are seeded."""

import datetime as dt
from calendar import SATURDAY
from dataclasses import dataclass


@dataclass(frozen=True)
class School:
    name: str
    address: str


JUNIOR_SCHOOL = School("Oakfield Juniors", "office@oakfield.example.org")
INFANT_SCHOOL = School("Hillside Infants", "office@hillside.example.org")


@dataclass(frozen=True, kw_only=True)
class SampleMessage:
    """A mail from `sender`, or pasted text when it has no `subject`."""

    age_hours: int
    sender: School = JUNIOR_SCHOOL
    subject: str | None = None
    # Its fields are those of `format_text`. Each list of dates starts after today.
    template: str

    def format_text(self, today: dt.date) -> str:
        following_dates = [today + dt.timedelta(days=offset) for offset in range(1, 29)]
        return self.template.format(
            today=_format_date(today),
            weekday=f"{today:%A}",
            school_days=[_format_date(day) for day in following_dates if day.weekday() < SATURDAY],
            saturdays=[_format_date(day) for day in following_dates if day.weekday() == SATURDAY],
        )


def _format_date(date: dt.date) -> str:
    return f"{date:%A} {date.day} {date:%B}"


SAMPLE_MESSAGES = (
    SampleMessage(
        age_hours=200,
        subject="Year 4 swimming",
        template=(
            "Dear parents and carers,\n\n"
            "Year 4 swimming lessons are every {weekday} at 11am, starting on {today}. "
            "Please bring a swimming kit and towel.\n\nMr Adeyemi"
        ),
    ),
    SampleMessage(
        age_hours=170,
        subject="Year 4 class assembly",
        template=(
            "Dear parents and carers,\n\n"
            "The Year 4 class assembly is on {school_days[2]} at 2.30pm in the main hall.\n\n"
            "Mrs Hughes"
        ),
    ),
    SampleMessage(
        age_hours=145,
        subject="Year 4 trip to the Science Museum",
        template=(
            "Dear parents and carers,\n\n"
            "The Year 4 trip to the Science Museum is on {school_days[3]}. The cost is £12.50. "
            "Please pay and return the consent form by {today} at "
            "https://pay.example.org/oakfield/science-museum\n\n"
            "Children will need to bring a packed lunch.\n\nMrs Hughes"
        ),
    ),
    SampleMessage(
        age_hours=125,
        subject="Year 6 residential meeting",
        template=(
            "Dear parents and carers,\n\n"
            "The Year 6 residential meeting is on {school_days[5]} at 6pm in the main hall."
        ),
    ),
    SampleMessage(
        age_hours=100,
        sender=INFANT_SCHOOL,
        subject="Year 1 woodland walk",
        template=(
            "Dear parents and carers,\n\n"
            "The Year 1 woodland walk is on {today}, 9.30-11.30am, at Highbury Woods. "
            "We will be outdoors all morning. Please bring wellies and a waterproof coat.\n\n"
            "Miss Kaur"
        ),
    ),
    SampleMessage(
        age_hours=98,
        subject="Parents' evening",
        template=(
            "Dear parents and carers,\n\n"
            "Parents' evening for the whole school is on {school_days[9]}, 4-7pm. "
            "Please book your appointment by {school_days[6]} at "
            "https://bookings.example.org/oakfield"
        ),
    ),
    SampleMessage(
        age_hours=45,
        template=(
            "Hi! Leo is invited to Noah's birthday party on {saturdays[1]}, 2-4pm at Jump Zone 🎉 "
            "Please RSVP by {school_days[3]} x"
        ),
    ),
    SampleMessage(
        age_hours=20,
        sender=INFANT_SCHOOL,
        subject="Hillside newsletter",
        template=(
            "Dear families,\n\n"
            "School photos\nSchool photos for the whole school are on {school_days[1]}.\n\n"
            "INSET day\nSchool is closed to all pupils on {school_days[4]} for an INSET day.\n\n"
            "New library\nOur new library is now open at lunchtimes."
        ),
    ),
    SampleMessage(
        age_hours=16,
        subject="Year 4 class assembly: new date",
        template=(
            "Dear parents and carers,\n\n"
            "The Year 4 class assembly has moved from {school_days[2]} to {today}. "
            "Sorry for the short notice.\n\nMrs Hughes"
        ),
    ),
    # Names no school or year group, so it asks "Check child".
    SampleMessage(
        age_hours=2,
        template="Reminder: the PTA cake sale is on {school_days[2]} at 3.15pm!",
    ),
)
