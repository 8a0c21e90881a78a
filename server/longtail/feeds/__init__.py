"""Addresses that editors register, and the last good value fetched from each."""
