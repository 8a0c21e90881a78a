itinerary_dates_reversed: Die Reise kann nicht vor ihrem Beginn enden.
itinerary_too_long: Eine Reise dauert höchstens {max_count} Tage.
itinerary_day_count_mismatch: Die Tage dieser Reise passen nicht zu ihren Daten.
itinerary_limit_reached: Du kannst bis zu {max_count} Reisen haben. Lösche eine, um eine neue zu planen.
itinerary_place_unknown: Einer der Stopps steht nicht im Reiseführer.
itinerary_area_unknown: Diese Gegend steht nicht im Reiseführer.
