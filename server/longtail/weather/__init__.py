"""An area's weather, assembled from cached feeds and the editors' dive report."""
