"""What members see of each other: public profiles, and the base of everything they post."""
