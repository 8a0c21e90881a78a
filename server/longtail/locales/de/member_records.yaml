record_deleted: Das wurde auf einem anderen Gerät gelöscht.
