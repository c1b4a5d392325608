"""The replies of the SMTP listener. Senders retry after 4xx, and return the mail after 5xx."""

from enum import StrEnum

from gatepost.sources.intake import MAX_DAILY_SOURCE_COUNT


class SmtpReply(StrEnum):
    ACCEPTED = "250 2.0.0 OK"
    INTERNAL_ERROR = "451 4.3.0 Temporary failure, try again later"
    DAILY_LIMIT = f"452 4.2.2 This address takes at most {MAX_DAILY_SOURCE_COUNT} messages a day"
    TOO_MANY_RECIPIENTS = "452 4.5.3 Too many recipients"
    UNKNOWN_ADDRESS = "550 5.1.1 No such address"
    SUBSCRIPTION_EXPIRED = "550 5.2.1 The Gatepost subscription for this address has ended"
    RELAY_DENIED = "550 5.7.1 Relaying denied"
