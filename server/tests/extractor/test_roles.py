import pytest

from tests.extractor.extraction import read_statement


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The disco is on 12 March.", ["event"]),
        ("Please pay no later than 12 March.", ["deadline"]),
        ("The club runs until 12 March.", ["end"]),
        ("The reserve date is 12 March.", ["fallback"]),
        ("We are keeping 12 March in reserve.", ["fallback"]),
        ("If the weather is kind, sports day will be on 12 March.", ["event"]),
        ("The balance is payable on 12 March.", ["deadline"]),
        ("Lessons won't start until 12 March.", ["event"]),
        ("Camp: 12 March 18:30 - 14 March 12:30", ["event", "end"]),
        ("Tickets go on sale on 12 March.", ["notice"]),
        ("We visited the farm on 12 February.", ["past"]),
        ("The disco has moved from 12 March to 19 March.", ["previous", "event"]),
    ],
)
def test_cue_suggests_a_date_role(text, expected):
    assert [mention.cued_role for mention in read_statement(text).dates] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The cost is £8.", "cost"),
        ("A deposit of £50 is needed.", "deposit"),
        ("It is £4 per session.", "rate"),
        ("The fair raised £800.", "other"),
        ("We are still £190 short.", "other"),
        ("They may bring £3 spending money.", "other"),
    ],
)
def test_cue_suggests_an_amount_role(text, expected):
    assert [amount.role for amount in read_statement(text).amounts] == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Please return the consent form.", {"form"}),
        ("Don't forget to bring a coat.", {"bring"}),
        ("There is no need to book.", set()),
        ("If you can help, please sign up.", set()),
    ],
)
def test_request_is_found_unless_negated_or_conditional(text, expected):
    assert read_statement(text).request_types == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The disco is cancelled.", "cancelled"),
        ("Ref's had a look and the game is off.", "cancelled"),
        ("The visit won't be able to take place.", "cancelled"),
        ("It may snow, so the disco is cancelled.", "cancelled"),
        ("Rather than cancel, we will meet online.", "scheduled"),
        ("The disco has been postponed.", "postponed"),
        ("If it rains the fair will be cancelled.", "scheduled"),
    ],
)
def test_cue_suggests_a_status(text, expected):
    assert read_statement(text).change.status == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Year 4 are going to the zoo.", {"Year 4"}),
        ("Maya is invited.", {"Maya"}),
        ("Well done to Year 6.", set()),
        ("We will walk to St Leo's church.", set()),
        ("Years 3-5, except Year 4, are invited.", {"Year 3", "Year 5"}),
    ],
)
def test_audience_holds_only_those_who_are_addressed(text, expected):
    assert read_statement(text).audience.labels == expected
