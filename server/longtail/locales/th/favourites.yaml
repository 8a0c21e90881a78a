favourite_target_unknown: รายการนี้ไม่มีอยู่แล้ว จึงบันทึกไม่ได้
favourite_limit_reached: บันทึกรายการโปรดได้สูงสุด {max_count} รายการ โปรดลบบางรายการก่อน
