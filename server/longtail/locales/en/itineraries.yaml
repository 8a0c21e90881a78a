itinerary_dates_reversed: The trip can’t end before it starts.
itinerary_too_long: A trip can last up to {max_count} days.
itinerary_day_count_mismatch: The days of this trip don’t match its dates.
itinerary_limit_reached: You can keep up to {max_count} trips. Delete one to plan another.
itinerary_place_unknown: One of the stops isn’t in the guide.
itinerary_area_unknown: That area isn’t in the guide.
