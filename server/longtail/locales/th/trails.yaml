trail_unknown: ไม่มีเส้นทางนี้ในคู่มือ
ride_too_short: สั้นเกินกว่าจะบันทึก
ride_points_missing: กิจกรรมนี้ไม่มีข้อมูลเส้นทาง จึงสำรองข้อมูลไม่ได้
ride_limit_reached: สำรองกิจกรรมได้ไม่เกิน {max_count} รายการ โปรดลบบางรายการก่อน
tip_limit_reached: แบ่งปันคำแนะนำได้ไม่เกิน {max_count} รายการ โปรดลบบางรายการก่อน
gpx_too_large: ไฟล์ใหญ่เกินไป ขนาดสูงสุดคือ {max_megabytes} MB
gpx_too_many_points: ไฟล์มีจุดมากเกินไป จำนวนสูงสุดคือ {max_count} จุด
gpx_unreadable: เราอ่านไฟล์นี้เป็น GPX ไม่ได้ โปรดส่งออกเป็น GPX อีกครั้ง
gpx_without_route: ไฟล์นี้ไม่มีเส้นทางให้ติดตาม มีเพียงจุดเดี่ยวหรือไม่มีข้อมูลเลย
gpx_invalid_position: ไฟล์นี้มีตำแหน่งหรือเวลาที่เป็นไปไม่ได้
