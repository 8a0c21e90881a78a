"""Members' reviews, and the cache of outside reviews."""
