"""Photos that members attach to reviews and messages."""
