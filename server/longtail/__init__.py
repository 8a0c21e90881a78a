"""The Longtail server."""
