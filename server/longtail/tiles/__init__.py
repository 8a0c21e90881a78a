"""Raster map tiles in our own cartography."""
