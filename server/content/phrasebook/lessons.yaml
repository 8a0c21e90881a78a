- id: greetings
  title: {en: Hello and thank you, th: ทักทายและขอบคุณ}
  summary: {en: The words you will use every day, th: คำที่ได้ใช้ทุกวัน}
  note: {en: 'End a sentence with khráp if you are a man, or khâ if you are a woman, to be polite.', th: ลงท้ายด้วย ครับ หรือ ค่ะ เพื่อความสุภาพ}
  phrase_ids: [hello, thank-you, sorry, no-problem, 'yes', 'no', goodbye]
- id: tones
  title: {en: The five tones, th: วรรณยุกต์ห้าเสียง}
  summary: {en: 'One syllable, different meanings', th: พยางค์เดียวกัน ความหมายต่างกัน}
  note: {en: 'Pitch changes a word: a is level, à low, â falling, á high and ǎ rising. A doubled vowel is long.', th: ระดับเสียงเปลี่ยนความหมาย a คือเสียงสามัญ à เอก â โท á ตรี และ ǎ จัตวา}
  phrase_ids: [to-come, horse, dog, rice, news, white, near, far]
- id: numbers
  title: {en: One to ten, th: หนึ่งถึงสิบ}
  summary: {en: Count anything, th: นับเลขพื้นฐาน}
  phrase_ids: [one, two, three, four, five, six, seven, eight, nine, ten]
- id: prices
  title: {en: Bigger numbers, th: ตัวเลขที่มากขึ้น}
  summary: {en: Understand a price, th: ฟังราคาให้เข้าใจ}
  note: {en: 'Numbers stack: three-ten is 30. The exceptions are yîi-sìp for 20, and èt for a final 1.', th: เลขเรียงต่อกัน เช่น สามสิบ ยกเว้น ยี่สิบ และ เอ็ด}
  phrase_ids: [eleven, twelve, twenty, twenty-one, thirty, fifty, one-hundred, one-thousand]
- id: meeting
  title: {en: Meeting people, th: ทำความรู้จัก}
  summary: {en: Start a conversation, th: เริ่มบทสนทนา}
  note: {en: Mái at the end turns a statement into a question., th: เติม ไหม ท้ายประโยคเพื่อถาม}
  phrase_ids: [how-are-you, i-am-fine, your-name, nice-to-meet, where-from, on-holiday, see-you]
- id: understanding
  title: {en: When you are stuck, th: เมื่อฟังไม่เข้าใจ}
  summary: {en: Keep a conversation going, th: คุยต่อให้รู้เรื่อง}
  note: {en: 'Mâi, with a falling tone, goes before a word to say not.', th: ใส่ ไม่ หน้าคำเพื่อปฏิเสธ}
  phrase_ids: [i-understand, i-do-not-understand, speak-english, speak-slowly, say-again, write-it-down]
- id: ordering
  title: {en: Ordering food, th: สั่งอาหาร}
  summary: {en: From the menu to the bill, th: ตั้งแต่ขอเมนูจนเช็กบิล}
  note: {en: Khɔ̌ɔ means may I have. Put it before anything you want., th: ใช้ ขอ นำหน้าสิ่งที่ต้องการ}
  phrase_ids: [menu, this-one, is-it-spicy, not-spicy, no-ice, delicious, bill]
- id: market
  title: {en: At the market, th: เดินตลาด}
  summary: {en: 'Ask, bargain and buy', th: ถามราคา ต่อรอง และซื้อ}
  phrase_ids: [how-much, too-expensive, discount, just-looking, taste, no-bag]
- id: taxi
  title: {en: In a taxi, th: นั่งแท็กซี่}
  summary: {en: Guide your driver, th: บอกทางคนขับ}
  phrase_ids: [to-airport, use-meter, go-straight, turn-left, turn-right, slow-down, stop-here]
- id: finding
  title: {en: Finding your way, th: ถามทาง}
  summary: {en: Ask where things are, th: ถามว่าอะไรอยู่ที่ไหน}
  note: {en: Name a thing and add yùu thîi-nǎi to ask where it is., th: พูดชื่อสิ่งที่หา แล้วตามด้วย อยู่ที่ไหน}
  phrase_ids: [where-is-toilet, where-is-beach, is-it-far, on-the-left, on-the-right, over-there]
- id: days
  title: {en: Days and times, th: วันและเวลา}
  summary: {en: Make a plan, th: นัดหมาย}
  note: {en: Thai verbs have no tenses. A time word does that job., th: กริยาไทยไม่ผันตามกาล ใช้คำบอกเวลาแทน}
  phrase_ids: [today, tomorrow, yesterday, now, what-time, what-time-open, what-time-close]
- id: help
  title: {en: Getting help, th: ขอความช่วยเหลือ}
  summary: {en: For when it matters, th: สำหรับยามจำเป็น}
  phrase_ids: [help, ambulance, police, need-doctor, hurts-here, i-am-lost, careful]
