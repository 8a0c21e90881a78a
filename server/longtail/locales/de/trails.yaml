trail_unknown: Dieser Trail steht nicht im Reiseführer.
ride_too_short: Zu kurz zum Speichern
ride_points_missing: Diese Tour hat keinen Track, daher konnten wir sie nicht sichern.
ride_limit_reached: Du kannst {max_count} Touren sichern. Lösche eine, um Platz zu schaffen.
tip_limit_reached: Du kannst bis zu {max_count} Tipps teilen. Lösche einen, um einen neuen hinzuzufügen.
gpx_too_large: Die Datei ist zu groß. Die Grenze liegt bei {max_megabytes} MB.
gpx_too_many_points: Die Datei hat zu viele Punkte. Die Grenze liegt bei {max_count}.
gpx_unreadable: Das ist keine GPX-Datei, die wir lesen können. Exportiere sie erneut als GPX.
gpx_without_route: Die Datei enthält weder Track noch Route, nur einzelne Punkte oder gar nichts.
gpx_invalid_position: Die Datei enthält eine unmögliche Position oder Zeit.
