"""Offline packs: versioned archives of tiles, cover photos and the walking graph."""
