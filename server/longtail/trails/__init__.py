"""Curated routes for hiking, running and riding."""
