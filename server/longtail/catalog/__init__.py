"""Pre-serialised snapshots of each region's public content."""
