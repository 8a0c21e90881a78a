favourite_target_unknown: That is no longer listed, so we couldn’t save it.
favourite_limit_reached: You can keep up to {max_count} favourites. Remove one to save another.
