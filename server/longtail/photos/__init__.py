"""Credited photos of places."""
