"""Production implementations of the interfaces in `gatepost.services`."""
