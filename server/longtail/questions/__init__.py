"""Questions, answers and upvotes."""
