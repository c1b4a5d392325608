"""What Forwarding help shows: the address, what has arrived at it, and the test mail."""
