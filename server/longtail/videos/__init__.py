"""Creators' videos and live cams, which the app plays from their owners' sites."""
