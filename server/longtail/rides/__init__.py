"""Members' recorded rides, which only their owner can read."""
