"""Members' public tips about trails."""
