favourite_target_unknown: Das ist nicht mehr gelistet, daher konnten wir es nicht speichern.
favourite_limit_reached: Du kannst bis zu {max_count} Favoriten haben. Entferne einen, um einen neuen zu speichern.
