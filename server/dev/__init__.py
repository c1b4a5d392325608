"""Development entry points and stand-ins. Production code imports nothing from here."""
