import gc

# With Python's (700, 10, 10), a few lists of some hundred records bring on a full collection.
GENERATION_THRESHOLDS = (2000, 10, 100)


def tune_garbage_collector() -> None:
    """Make full collections, which stall every socket, rare and short. Call it after start-up."""
    gc.freeze()
    gc.set_threshold(*GENERATION_THRESHOLDS)
