- id: catch-pool-sala
  title: { en: Pool sala, th: ศาลาริมสระ }
  category: beach_club
  venue: { place_id: catch-beach-club }
  price_thb: 6000
  guest_count: 2
  inclusions:
    - { en: A sala by the pool, th: ศาลาริมสระ }
    - { en: '฿6,000 of food and drink', th: 'เครดิตอาหารและเครื่องดื่ม 6,000 บาท' }
  hours: Mo-Su 11:00-18:00
  booking_url: https://www.catchbeachclub.com/
  source_url: https://www.catchbeachclub.com/
  source_date: 2026-10-19

- id: renew-day-ticket
  title: { en: Day ticket, th: บัตรรายวัน }
  category: spa
  venue: { place_id: renew-sauna-and-ice-bath }
  price_thb: 465
  inclusions:
    - { en: Sauna, th: ซาวน่า }
    - { en: Steam room, th: ห้องอบไอน้ำ }
    - { en: Cold plunge, th: บ่อน้ำเย็น }
    - { en: Hot tub, th: อ่างน้ำร้อน }
    - { en: Outdoor pool, th: สระกลางแจ้ง }
  note: { en: Ages 16 and over., th: อายุ 16 ปีขึ้นไป }
  hours: Mo-Su 10:00-23:00
  booking_url: https://renewthailand.com/pricing/
  source_url: https://renewthailand.com/pricing/
  source_date: 2026-10-15

- id: kaif-day-pass
  title: { en: Day pass, th: บัตรรายวัน }
  category: pool
  venue: { place_id: kaif-sauna-and-spa }
  price_thb: 590
  inclusions:
    - { en: Swimming pool, th: สระว่ายน้ำ }
    - { en: Gym, th: ฟิตเนส }
    - { en: Steam room, th: ห้องอบไอน้ำ }
    - { en: Russian sauna, th: ซาวน่าแบบรัสเซีย }
    - { en: Ice barrel, th: ถังแช่น้ำแข็ง }
    - { en: Towels, th: ผ้าเช็ดตัว }
  note: { en: The map position is approximate., th: ตำแหน่งบนแผนที่เป็นค่าโดยประมาณ }
  hours: Mo-Su 07:00-21:00
  booking_url: https://kaif-phuket.com
  source_url: https://kaif-phuket.com
  source_date: 2026-07-02

- id: surf-house-flowrider
  title: { en: Shared FlowRider hour, th: โฟลว์ไรเดอร์รอบรวม 1 ชั่วโมง }
  category: water_park
  venue: { place_id: phuket-surf-house }
  price_thb: 1280
  inclusions:
    - { en: Instructor, th: ผู้ฝึกสอน }
    - { en: Practice board, th: กระดานฝึก }
  hours: Mo-Su 09:30-24:00
  booking_url: https://phuketsurfhouse.com/pricing/
  source_url: https://phuketsurfhouse.com/pricing/
  source_date: 2026-10-19

- id: zima-daytime
  title: { en: 'Daytime entry, 3 hours', th: รอบกลางวัน 3 ชั่วโมง }
  category: spa
  venue: { place_id: zima-spa-and-wellness }
  price_thb: 650
  inclusions: &zima-inclusions
    - { en: Banya, th: บันยา }
    - { en: Hammam, th: ฮัมมัม }
    - { en: Onsen, th: ออนเซ็น }
    - { en: Ice plunge, th: บ่อน้ำแข็ง }
    - { en: Pool, th: สระว่ายน้ำ }
  note: { en: Children pay ฿250. Treatments cost extra., th: เด็ก 250 บาท ทรีตเมนต์คิดราคาเพิ่ม }
  hours: Tu-Su 09:00-16:00
  booking_url: https://zima.spa/price
  source_url: https://zima.spa/price
  source_date: 2026-10-19

- id: zima-evening
  title: { en: 'Evening entry, 3 hours', th: รอบเย็น 3 ชั่วโมง }
  category: spa
  venue: { place_id: zima-spa-and-wellness }
  price_thb: 1000
  inclusions: *zima-inclusions
  note: { en: Treatments cost extra., th: ทรีตเมนต์คิดราคาเพิ่ม }
  hours: Tu-Su 16:00-23:00
  booking_url: https://zima.spa/price
  source_url: https://zima.spa/price
  source_date: 2026-10-19

- id: fira-pool-party
  title: { en: Pool party entry, th: บัตรเข้าพูลปาร์ตี้ }
  category: pool
  venue: { place_id: fira-beach-club }
  price_thb: 500
  price_valid_until: 2027-01-31
  inclusions:
    - { en: Entry to the GAIA or AURA party, th: เข้างาน GAIA หรือ AURA }
  hours: We,Sa 12:00-21:00
  booking_url: https://firaphuket.com/events/
  source_url: https://firaphuket.com/events/
  source_date: 2026-10-19

- id: catch-cabana
  title: { en: Cabana, th: คาบานา }
  category: beach_club
  venue: { place_id: catch-beach-club }
  price_thb: 8000
  guest_count: 3
  inclusions:
    - { en: A cabana, th: คาบานา }
    - { en: '฿8,000 of food and drink', th: 'เครดิตอาหารและเครื่องดื่ม 8,000 บาท' }
  hours: Mo-Su 11:00-18:00
  booking_url: https://www.catchbeachclub.com/
  source_url: https://www.catchbeachclub.com/
  source_date: 2026-10-19

- id: andamanda-adult
  title: { en: Adult ticket, th: บัตรผู้ใหญ่ }
  category: water_park
  venue: { place_id: andamanda-phuket }
  price_thb: 1450
  is_agent_price: true
  inclusions:
    - { en: Water slides, th: สไลเดอร์ }
    - { en: Wave pool, th: สระคลื่น }
    - { en: Lazy river, th: สายน้ำวน }
    - { en: Children’s zones, th: โซนเด็ก }
  note:
    en: This is the lowest agent price, without a transfer; others ask ฿1,600 to ฿1,800. The park’s own price may differ.
    th: เป็นราคาตัวแทนที่ต่ำที่สุด ไม่รวมรถรับส่ง รายอื่นขาย 1,600 ถึง 1,800 บาท ราคาหน้าสวนน้ำอาจต่างออกไป
  booking_url: https://www.andamandaphuket.com/
  source_url: https://github.com/Purks1337/phuket-tours/tree/0ad44e7e16522b2bcef30d5ac8b7be5fe876b443/src/content/excursions
  source_date: 2026-05

- id: sabai-traveller-set
  title: { en: 'Traveller Set, 2 hours', th: แพ็กเกจนักเดินทาง 2 ชั่วโมง }
  category: spa
  venue: { place_id: sabai-massage-and-spa }
  price_thb: 800
  inclusions:
    - { en: Thai massage, th: นวดไทย }
    - { en: Foot massage, th: นวดเท้า }
  note:
    en: At the airport branch. Book direct a day ahead for a free ride to the terminal.
    th: สาขาสนามบิน จองตรงล่วงหน้าหนึ่งวันมีรถส่งสนามบินฟรี
  hours: Mo-Su 10:30-23:30
  booking_url: https://sabaimassage-phuket.com/
  source_url: https://sabaimassage-phuket.com/
  source_date: 2026-10-16

- id: royal-wellness-starter
  title: { en: 'Recovery Starter, 1 hour', th: Recovery Starter 1 ชั่วโมง }
  category: spa
  venue: { place_id: royal-wellness-spa }
  price_thb: 1200
  inclusions:
    - { en: Herbal compress, th: ประคบสมุนไพร }
    - { en: Neck and shoulder massage, th: นวดคอและบ่า }
  note: &royal-wellness-note
    en: A promotional price. The spa is on floor 3 of the Royal Phuket City Hotel.
    th: ราคาโปรโมชัน สปาอยู่ชั้น 3 โรงแรมรอยัลภูเก็ตซิตี้
  hours: Mo-Su 10:00-23:00
  booking_url: https://www.royalwellnessspaphuket.com
  source_url: &royal-wellness-source https://github.com/lovedesignwork/royalphuketcity-hotel/blob/1f077230776e7063d9d422811083a9f604f2ab19/src/lib/spa-treatments.ts
  source_date: 2026-09-05

- id: royal-wellness-double
  title: { en: 'Double Recovery, 90 minutes', th: Double Recovery 90 นาที }
  category: spa
  venue: { place_id: royal-wellness-spa }
  price_thb: 3000
  guest_count: 2
  inclusions:
    - { en: Herbal compress, th: ประคบสมุนไพร }
    - { en: 'Neck, shoulder and back massage', th: นวดคอ บ่า และหลัง }
    - { en: Oil finish, th: ปิดท้ายด้วยนวดน้ำมัน }
  note: *royal-wellness-note
  hours: Mo-Su 10:00-23:00
  booking_url: https://www.royalwellnessspaphuket.com
  source_url: *royal-wellness-source
  source_date: 2026-09-05

- id: cafe-del-mar-sunday
  title: { en: Zoo del Mar Sunday party, th: ปาร์ตี้วันอาทิตย์ Zoo del Mar }
  category: beach_club
  venue: { place_id: cafe-del-mar-phuket }
  price_thb: 500
  inclusions:
    - { en: Entry, th: ค่าเข้างาน }
    - { en: One drink, th: เครื่องดื่มหนึ่งแก้ว }
  note:
    en: From an October 2026 listing. Dates in 2027 are unconfirmed.
    th: ข้อมูลจากประกาศเดือนตุลาคม 2569 ยังไม่ยืนยันวันจัดในปี 2570
  hours: Su 13:00-19:00
  booking_url: https://phuket.cafedelmar.com/events
  source_url: https://phuket.cafedelmar.com/events
  source_date: 2026-10-16

- id: yona-general-pass
  title: { en: General pass, th: บัตรทั่วไป }
  category: beach_club
  venue: { place_id: yona-beach-club }
  price_thb: 4000
  is_agent_price: true
  price_valid_until: 2026-12-31
  inclusions:
    - { en: Shuttle boat, th: เรือรับส่ง }
    - { en: Food and drink credit, th: เครดิตอาหารและเครื่องดื่ม }
  note:
    en: Ages 20 and over. Check in at Patong pier until 4 April 2027.
    th: อายุ 20 ปีขึ้นไป เช็กอินที่ท่าเรือป่าตองจนถึง 4 เมษายน 2570
  hours: Mo-Su 14:00-21:30
  booking_url: https://yonabeach.com/
  source_url: https://chillpainai.com/public/en/products/YONABeachClubPhuket-mkp
  source_date: 2026-10-19
