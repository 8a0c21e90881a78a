"""Provinces and their areas."""
