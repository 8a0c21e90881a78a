"""The directory: uncurated places from OpenStreetMap."""
