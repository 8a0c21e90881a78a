record_deleted: 该内容已在其他设备上删除。
