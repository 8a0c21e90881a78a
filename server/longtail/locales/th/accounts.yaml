invalid_email: โปรดตรวจสอบอีเมล
invalid_code: กรอกรหัส 6 หลักจากอีเมล
invalid_displayName: กรอกชื่อไม่เกิน 50 ตัวอักษร
invalid_homeCountry: โปรดเลือกประเทศจากรายการ
sign_in_code_rejected: รหัสไม่ถูกต้องหรือหมดอายุแล้ว โปรดตรวจสอบหรือขอรหัสใหม่
mail_unavailable: ส่งอีเมลไม่สำเร็จ โปรดลองอีกครั้ง
sign_in_mail_subject: "{code} คือรหัส Longtail ของคุณ"
sign_in_mail_body: |
  กรอกรหัสนี้ในแอป Longtail เพื่อเข้าสู่ระบบ

  {code}

  รหัสใช้ได้ครั้งเดียวภายใน {lifetime_minutes} นาที หากคุณไม่ได้ขอรหัสนี้ ไม่ต้องดำเนินการใด ๆ
default_display_name: นักเดินทาง
