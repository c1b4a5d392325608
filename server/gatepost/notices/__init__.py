"""Short in-app notices, for everyone or for one family."""
