"""What tiles and routing share: projection, the basemap reader, storage and process pools."""
