itinerary_dates_reversed: 结束日期不能早于开始日期。
itinerary_too_long: 行程最长 {max_count} 天。
itinerary_day_count_mismatch: 行程天数与日期不符。
itinerary_limit_reached: 最多可保留 {max_count} 个行程，请先删除一个。
itinerary_place_unknown: 有一站不在指南中。
itinerary_area_unknown: 该区域不在指南中。
