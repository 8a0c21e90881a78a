invalid_origin: We couldn’t read the starting point.
invalid_destination: We couldn’t read the destination.
walking_graph_unavailable: Walking routes aren’t available here yet.
