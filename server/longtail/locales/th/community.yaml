photo_unknown: ไม่ได้รับรูปนี้ โปรดเพิ่มอีกครั้ง
review_target_unknown: รายการนี้ไม่มีอยู่แล้ว จึงรีวิวไม่ได้
duplicate_review: คุณรีวิวสถานที่นี้แล้ว
duplicate_trail_review: คุณรีวิวเส้นทางนี้แล้ว
review_limit_reached: เขียนรีวิวได้สูงสุด {max_count} รายการ
invalid_rating: เลือก 1 ถึง 5 ดาว
invalid_photoIds: เพิ่มรูปได้สูงสุด 6 รูป
invalid_tags: เลือกได้สูงสุด 3 หัวข้อ
answer_limit_reached: คำถามนี้มีคำตอบครบ {max_count} รายการแล้ว
own_answer_vote: โหวตคำตอบของตัวเองไม่ได้
friendship_with_self: นี่คือโปรไฟล์ของคุณเอง
friend_request_refused: ส่งคำขอถึงสมาชิกคนนี้ไม่ได้
friendship_limit_reached: มีเพื่อน คำขอ และการบล็อกรวมกันได้สูงสุด {max_count} รายการ
not_friends: ส่งข้อความได้เฉพาะถึงเพื่อน
not_in_chat: คุณไม่ได้อยู่ในแชตนี้
meetup_full: แชตนี้มีสมาชิกครบ {max_count} คนแล้ว
message_empty: พิมพ์ข้อความ หรือเพิ่มรูปหรือสถานที่
shared_place_unknown: สถานที่นี้ไม่มีอยู่แล้ว
own_content_report: คุณแก้ไขหรือลบโพสต์ของตัวเองได้
