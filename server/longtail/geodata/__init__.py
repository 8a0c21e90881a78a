"""What tiles and routing share: the projection and the basemap reader."""
