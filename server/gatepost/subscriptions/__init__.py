"""The owner's subscription, which covers the family."""
