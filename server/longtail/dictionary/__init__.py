"""The dictionary and the example sentences, imported from open data."""
