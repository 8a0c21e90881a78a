"""Members' favourites."""
