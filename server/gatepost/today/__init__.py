"""What a day needs, computed live."""
