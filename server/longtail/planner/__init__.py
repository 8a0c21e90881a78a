"""Turns a traveller's choices and the region's places into a day-by-day plan."""
