"""Sign-in by one-time code, sessions and profiles."""
