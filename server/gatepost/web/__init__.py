"""What every route shares: access control, the transaction, errors and schema fields."""
