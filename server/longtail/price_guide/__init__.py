"""Everyday prices, as sourced ranges."""
