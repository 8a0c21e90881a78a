invalid_origin: 无法读取起点。
invalid_destination: 无法读取终点。
walking_graph_unavailable: 这里暂不提供步行路线。
