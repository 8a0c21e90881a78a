invalid_origin: อ่านตำแหน่งจุดเริ่มต้นไม่ได้
invalid_destination: อ่านตำแหน่งจุดหมายไม่ได้
walking_graph_unavailable: ยังไม่มีเส้นทางเดินในพื้นที่นี้
