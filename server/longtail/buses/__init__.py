"""Bus lines and their timetables."""
