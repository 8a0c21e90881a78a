record_deleted: That was deleted on another device.
