"""A solver for the team orienteering problem with time windows. It knows no travel domain."""
