"""The mails that answer a sign-up or a request for a sign-in code."""

from gatepost.accounts.codes import CODE_LIFETIME_MINUTES
from gatepost.mail.builder import MailContent, MailLink

SIGN_UP_INTRODUCTION = "Enter this code in Gatepost to finish creating your account."
SIGN_IN_INTRODUCTION = "Enter this code in Gatepost to sign in."
PASSWORD_RESET_INTRODUCTION = (
    "You have a Gatepost account with this address. Entering this code replaces its password "
    "with the one you just chose, and signs out your other devices."
)
UNREQUESTED_FOOTER = "If you didn’t ask for this, ignore it. Nothing has changed."

NO_ACCOUNT_MAIL = MailContent(
    subject="No Gatepost account uses this address",
    heading="No account with this address",
    paragraphs=[
        "Someone asked to sign in to Gatepost with this address, but it has no account.",
        "Try another address of yours, or choose Create account in the app.",
    ],
    footer=UNREQUESTED_FOOTER,
)


def compose_code_mail(
    code: str, *, has_account: bool, is_sign_up: bool, sets_password: bool
) -> MailContent:
    """Only this mail, never the HTTP response, tells whether the address has an account."""
    if has_account:
        introduction = PASSWORD_RESET_INTRODUCTION if sets_password else SIGN_IN_INTRODUCTION
    elif is_sign_up:
        introduction = SIGN_UP_INTRODUCTION
    else:
        return NO_ACCOUNT_MAIL
    return MailContent(
        subject=f"{code} is your Gatepost code",
        heading="Your code",
        paragraphs=[
            introduction,
            f"It works for {CODE_LIFETIME_MINUTES} minutes, on the phone that asked for it. "
            "Never give it to anyone.",
        ],
        code=code,
        link=MailLink("Open Gatepost", f"gatepost://sign-in?code={code}"),
        footer=UNREQUESTED_FOOTER,
    )
