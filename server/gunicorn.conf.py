"""Read by gunicorn when it starts in this directory."""

# Each open app holds one connection for its socket, so the default of 1,000 is too low.
worker_connections = 10_000
