"""Exchange rates from the baht."""
