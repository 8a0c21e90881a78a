"""Road and path graphs: directions by car, and the walking graph that phones download."""
