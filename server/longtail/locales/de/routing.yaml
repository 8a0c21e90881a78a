invalid_origin: Wir konnten den Startpunkt nicht lesen.
invalid_destination: Wir konnten das Ziel nicht lesen.
walking_graph_unavailable: Fußwege sind hier noch nicht verfügbar.
