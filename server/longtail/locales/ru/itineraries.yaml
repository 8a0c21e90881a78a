itinerary_dates_reversed: Поездка не может закончиться раньше, чем начнётся.
itinerary_too_long: Поездка может длиться до {max_count} дней.
itinerary_day_count_mismatch: Дни поездки не совпадают с её датами.
itinerary_limit_reached: Лимит поездок — {max_count}. Удалите одну, чтобы создать новую.
itinerary_place_unknown: Одной из точек нет в путеводителе.
itinerary_area_unknown: Этого района нет в путеводителе.
