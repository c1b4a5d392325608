"""The family's shared list of forms, payments and things to bring."""
