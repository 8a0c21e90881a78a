invalid_origin: Не удалось прочитать начальную точку.
invalid_destination: Не удалось прочитать конечную точку.
walking_graph_unavailable: Пешие маршруты здесь пока недоступны.
