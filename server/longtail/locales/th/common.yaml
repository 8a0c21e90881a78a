malformed_request: ไม่สามารถอ่านคำขอได้ โปรดอัปเดตแอปแล้วลองอีกครั้ง
unauthorized: โปรดเข้าสู่ระบบเพื่อดำเนินการต่อ
forbidden: คุณไม่มีสิทธิ์เข้าถึงรายการนี้
not_found: ไม่พบรายการนี้
method_not_allowed: ไม่สามารถทำรายการนี้ได้
request_too_large: ข้อมูลมีขนาดใหญ่เกินไป
validation_failed: โปรดตรวจสอบข้อมูลอีกครั้ง
rate_limited: ลองหลายครั้งเกินไป โปรดรอสักครู่แล้วลองใหม่
server_error: ระบบขัดข้อง โปรดลองอีกครั้ง
service_unavailable: Longtail ไม่พร้อมให้บริการชั่วคราว โปรดลองอีกครั้งในภายหลัง
image_unreadable: เปิดรูปนี้ไม่ได้ โปรดเลือกรูปแบบ JPEG, PNG หรือ WebP
image_too_large: รูปมีขนาดใหญ่เกินไป ต้องไม่เกิน {max_megabytes} MB และ {max_megapixels} ล้านพิกเซล
