"""Guides, written in Markdown."""
