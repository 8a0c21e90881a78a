"""Import of curated content from YAML files."""
