"""Delivers an .eml file to the development SMTP listener."""

import argparse
import sys

from dev.config import DEFAULT_LISTENER_PORT, FORWARD_DOMAIN
from dev.paths import resolve_argument_path
from dev.seed import SAMPLE_FORWARD_LOCAL_PART
from dev.smtp_client import ACCEPTED_REPLY, send_to_listener


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="npm run send:mail --", description=__doc__)
    parser.add_argument("mail_path", metavar="FILE.eml", type=resolve_argument_path)
    parser.add_argument(
        "--to",
        default=f"{SAMPLE_FORWARD_LOCAL_PART}@{FORWARD_DOMAIN}",
        help="a forwarding address (default: the sample family's, %(default)s)",
    )
    parser.add_argument(
        "--port",
        type=int,
        default=DEFAULT_LISTENER_PORT,
        help="the listener's port on 127.0.0.1 (default: %(default)s)",
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    try:
        content = arguments.mail_path.read_bytes()
    except OSError as error:
        sys.exit(f"Cannot read {arguments.mail_path}: {error.strerror}")
    try:
        reply = send_to_listener(arguments.port, [arguments.to], content)
    except ConnectionRefusedError:
        sys.exit(f"No SMTP listener is on port {arguments.port}. Start it with `npm run dev`.")
    if reply != ACCEPTED_REPLY:
        sys.exit(f"The listener refused the mail for {arguments.to}: {reply}")
    print(f"Delivered {arguments.mail_path.name} to {arguments.to}")


if __name__ == "__main__":
    main()
