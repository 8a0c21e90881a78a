itinerary_dates_reversed: วันสิ้นสุดต้องไม่อยู่ก่อนวันเริ่มทริป
itinerary_too_long: ทริปยาวได้ไม่เกิน {max_count} วัน
itinerary_day_count_mismatch: จำนวนวันของทริปไม่ตรงกับวันที่
itinerary_limit_reached: เก็บทริปได้ไม่เกิน {max_count} ทริป ลบทริปเดิมก่อนวางแผนใหม่
itinerary_place_unknown: มีจุดแวะที่ไม่อยู่ในคู่มือ
itinerary_area_unknown: ย่านนี้ไม่อยู่ในคู่มือ
