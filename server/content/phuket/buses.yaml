- id: smart-bus-1
  title: { en: Smart Bus Route 1, th: สมาร์ทบัส สาย 1 }
  summary: { en: 'Airport, west coast beaches, Rawai', th: สนามบิน หาดฝั่งตะวันตก ราไวย์ }
  operator: Phuket Smart Bus
  min_fare_thb: 100
  max_fare_thb: 100
  payment_methods: [cash, qr, card]
  passes:
    - { day_count: 1, price_thb: 299 }
    - { day_count: 3, price_thb: 499 }
    - { day_count: 7, price_thb: 799 }
    - { day_count: 10, price_thb: 1000 }
    - { day_count: 30, price_thb: 1990 }
  note:
    en: Towards the airport, extra buses start at Kata Palm at 05:20, 06:20, 07:45, 08:45 and 09:45.
    th: มีรถเสริมไปสนามบินออกจากกะตะปาล์ม เวลา 05:20, 06:20, 07:45, 08:45 และ 09:45 น.
  directions:
    - title: { en: To Rawai, th: ไปราไวย์ }
      departures: >-
        08:15 09:00 09:30 10:00 10:30 11:00 11:30 12:00 12:30 13:00 13:30 14:00 14:30 15:00 15:30
        16:00 16:30 17:00 17:30 18:00 18:30 19:00 19:30 20:00 20:30 21:00 21:30 22:00 22:40 23:30
      stops:
        - &airport { en: Phuket Airport, th: สนามบินภูเก็ต }
        - &thalang-health { en: Thalang Public Health Office, th: สาธารณสุขอำเภอถลาง }
        - &baan-khian { en: Baan Khian, th: บ้านเคียน }
        - &cherngtalay-school { en: Cherngtalay School, th: โรงเรียนเชิงทะเล }
        - &lotus-cherngtalay { en: Lotus’s Cherngtalay, th: โลตัส เชิงทะเล }
        - { en: Surin Beach, th: หาดสุรินทร์, minutes: 45 }
        - { en: Kubor Kamala, th: กุโบร์กมลา, minutes: 50 }
        - &fantasea { en: Phuket FantaSea, th: ภูเก็ตแฟนตาซี }
        - &big-c-kamala { en: Big C Kamala, th: บิ๊กซี กมลา }
        - { en: Patong electricity office, th: การไฟฟ้าป่าตอง, minutes: 90 }
        - { en: Karon Circle, th: วงเวียนกะรน, minutes: 102 }
        - { en: Kata Night Plaza, th: กะตะไนท์พลาซ่า, minutes: 112 }
        - { en: Kata Palm, th: กะตะปาล์ม }
        - &sai-yuan { en: Sai Yuan, th: ไสยวน }
        - { en: Rawai Beach, th: หาดราไวย์, minutes: 140 }
    - title: &to-airport { en: To the airport, th: ไปสนามบิน }
      departures: >-
        06:45 07:45 08:45 09:45 10:20 10:45 11:20 11:45 12:20 12:45 13:20 13:45 14:20 14:45 15:20
        15:45 16:20 16:45 17:20 17:45 18:20 18:40 19:30
      stops:
        - { en: Rawai Beach, th: หาดราไวย์ }
        - *sai-yuan
        - { en: Kata Palm, th: กะตะปาล์ม, minutes: 27 }
        - { en: Kata Night Plaza, th: กะตะไนท์พลาซ่า, minutes: 32 }
        - { en: Karon Circle, th: วงเวียนกะรน, minutes: 37 }
        - { en: 'Bangla police box, Patong', th: ป้อมตำรวจบางลา ป่าตอง, minutes: 60 }
        - *big-c-kamala
        - *fantasea
        - { en: Kubor Kamala, th: กุโบร์กมลา, minutes: 82 }
        - { en: Surin Beach, th: หาดสุรินทร์, minutes: 87 }
        - *lotus-cherngtalay
        - *cherngtalay-school
        - *baan-khian
        - *thalang-health
        - { en: Phuket Airport, th: สนามบินภูเก็ต, minutes: 152 }
  source_url: https://phuketsmartbus.com/timetable/
  source_date: 2026-12-31

- id: smart-bus-2
  title: { en: Smart Bus Route 2, th: สมาร์ทบัส สาย 2 }
  summary: { en: 'Phuket Town, Kathu, Patong', th: ตัวเมือง กะทู้ ป่าตอง }
  operator: Phuket Smart Bus
  min_fare_thb: 50
  max_fare_thb: 50
  payment_methods: [cash, qr]
  passes:
    - { day_count: 1, price_thb: 159 }
    - { day_count: 3, price_thb: 299 }
    - { day_count: 7, price_thb: 499 }
    - { day_count: 10, price_thb: 699 }
    - { day_count: 30, price_thb: 1590 }
  directions:
    - title: { en: To Patong, th: ไปป่าตอง }
      departures: >-
        06:00 07:00 08:00 09:00 10:00 11:00 12:00 13:00 14:00 15:00 15:30 16:00 16:30 17:00 17:30
        18:00 19:00 20:00
      stops:
        - &terminal { en: Bus Terminal 1, th: สถานีขนส่ง 1 }
        - &sanamchai { en: Sanamchai, th: สนามชัย }
        - &satree { en: Satree Phuket School, th: โรงเรียนสตรีภูเก็ต }
        - &wittayalai { en: Phuket Wittayalai School, th: โรงเรียนภูเก็ตวิทยาลัย }
        - &vachira { en: Vachira Phuket Hospital, th: โรงพยาบาลวชิระภูเก็ต }
        - &bangkok-hospital { en: Bangkok Hospital Phuket, th: โรงพยาบาลกรุงเทพภูเก็ต }
        - &chillva { en: Chillva Market, th: ชิลล์วา มาร์เก็ต }
        - &lotus-samkong { en: Lotus’s Samkong, th: โลตัส สามกอง }
        - &andamanda { en: Andamanda water park, th: สวนน้ำอันดามันดา }
        - &kathu-market { en: Kathu fresh market, th: ตลาดสดกะทู้ }
        - &ptt-kathu { en: PTT Kathu, th: ปตท. กะทู้ }
        - &si-ko { en: Si Ko, th: สี่กอ }
        - &kathu-police { en: Kathu police station, th: สถานีตำรวจกะทู้ }
        - &makro-nanai { en: Makro Nanai, th: แม็คโคร นาใน }
        - &malin { en: Malin Plaza, th: มาลินพลาซ่า }
        - { en: Patong Beach, th: หาดป่าตอง, minutes: 60 }
    - title: &to-town { en: To Phuket Town, th: ไปตัวเมือง }
      departures: >-
        06:00 07:00 08:00 09:00 10:00 11:00 12:00 13:00 14:00 14:30 15:00 16:00 16:30 17:00 17:30
        18:00 19:00 20:00 21:00
      stops:
        - { en: Patong Beach, th: หาดป่าตอง }
        - *malin
        - *makro-nanai
        - *kathu-police
        - *si-ko
        - *ptt-kathu
        - *kathu-market
        - *andamanda
        - *lotus-samkong
        - *chillva
        - *bangkok-hospital
        - *vachira
        - *wittayalai
        - *satree
        - *sanamchai
        - { en: Bus Terminal 1, th: สถานีขนส่ง 1, minutes: 70 }
  source_url: https://phuketsmartbus.com/timetable/
  source_date: 2026-12-31

- id: airport-bus-8411
  title: { en: Airport Bus 8411, th: แอร์พอร์ตบัส สาย 8411 }
  summary: { en: 'Airport, Central, Phuket Town', th: สนามบิน เซ็นทรัล ตัวเมือง }
  operator: Phuket Mahanakorn
  min_fare_thb: 30
  max_fare_thb: 100
  payment_methods: [cash, qr]
  directions:
    - title: *to-town
      departures: >-
        06:30 08:30 09:30 10:30 11:30 12:30 13:30 14:30 15:30 16:00 17:00 18:00 19:00 19:45 20:30
        21:15 22:00 22:30
      stops:
        - *airport
        - &thalang { en: Thalang, th: ถลาง }
        - &heroines { en: Heroines Monument, th: อนุสาวรีย์ท้าวเทพกระษัตรี }
        - &boat-lagoon { en: Boat Lagoon, th: โบ๊ทลากูน }
        - &bypass { en: Bypass Road, th: ถนนบายพาส }
        - &central { en: Central Phuket, th: เซ็นทรัล ภูเก็ต }
        - &surakul { en: Surakul Stadium, th: สนามกีฬาสุระกุล }
        - &rang-hill { en: Rang Hill, th: เขารัง }
        - { en: Phuket Town, th: ตัวเมืองภูเก็ต }
        - { en: Bus Terminal 1, th: สถานีขนส่ง 1, minutes: 75 }
    - title: *to-airport
      departures: >-
        05:00 06:00 07:00 08:00 09:00 10:00 11:00 12:00 13:00 14:00 15:00 15:45 16:15 17:00 17:45
        18:30 19:15 20:00
      stops:
        - *terminal
        - { en: Phuket Merlin Hotel, th: โรงแรมภูเก็ตเมอร์ลิน }
        - *rang-hill
        - *surakul
        - *central
        - *bypass
        - { en: Koh Kaew, th: เกาะแก้ว }
        - &robinson { en: Robinson Thalang, th: โรบินสัน ถลาง }
        - *thalang
        - { en: Nai Yang, th: ในยาง }
        - *airport
  source_url: https://www.airportbusphuket.com/time-table/
  source_date: 2026-12-31

- id: airport-express-8581
  title: { en: Airport Express 8581, th: แอร์พอร์ตเอ็กซ์เพรส สาย 8581 }
  summary: { en: 'Airport, Patong, Karon, Kata', th: สนามบิน ป่าตอง กะรน กะตะ }
  operator: O.S. Tour
  min_fare_thb: 100
  max_fare_thb: 120
  payment_methods: [cash, qr]
  note:
    en: The fare and the times towards the airport are unconfirmed.
    th: ค่าโดยสารและเวลารถขาไปสนามบินยังไม่ได้รับการยืนยัน
  directions:
    - title: { en: To Kata, th: ไปกะตะ }
      departures: >-
        08:30 08:45 09:15 09:45 10:15 10:45 11:15 11:45 12:15 12:45 13:15 13:45 14:15 14:45 15:15
        15:45 16:15 16:45 17:15 17:45 18:15 18:45 19:15 19:45 20:15 20:45 21:15 21:45 22:15
      stops:
        - *airport
        - &muang-mai { en: Muang Mai, th: เมืองใหม่ }
        - *baan-khian
        - &baan-pon { en: Baan Pon, th: บ้านพอน }
        - *heroines
        - *boat-lagoon
        - &lotus { en: Lotus’s, th: โลตัส }
        - &kathu { en: Kathu, th: กะทู้ }
        - &patong { en: Patong, th: ป่าตอง }
        - &karon { en: Karon, th: กะรน }
        - &kata { en: Kata, th: กะตะ }
    - title: *to-airport
      departures: >-
        06:00 07:00 08:00 09:00 10:00 11:00 12:00 13:00 14:00 15:00 16:00 17:00 18:00 19:00 20:00
      stops:
        - *kata
        - *karon
        - *patong
        - *kathu
        - *lotus
        - *boat-lagoon
        - *heroines
        - *baan-pon
        - *baan-khian
        - *muang-mai
        - *airport
  source_url: https://www.facebook.com/Phuketbusexpress/posts/pfbid02S35bxhqTJ2ZTgt9BZm2MLdDQy2dwzUCadjmrJLiYD7FHvwF7DgnUnoJwYVbfAHgPl
  source_date: 2026-12-31

- id: provincial-bus-8580
  title: { en: Provincial Bus 8580, th: รถ อบจ. สาย 8580 }
  summary: { en: 'Airport, Bypass Road, Chalong, Rawai', th: สนามบิน บายพาส ฉลอง ราไวย์ }
  operator: Phuket Provincial Administrative Organization
  min_fare_thb: 40
  max_fare_thb: 120
  payment_methods: [qr]
  directions:
    - title: { en: To Rawai, th: ไปราไวย์ }
      departures: >-
        05:45 06:45 07:45 08:45 09:15 10:15 11:15 11:45 12:15 12:45 13:45 14:45 15:15 16:15 17:15
        18:15
      stops:
        - *airport
        - { en: Sugar Marina Hotel, th: โรงแรมชูการ์มารีน่า }
        - { en: Opposite Thalang Technical College, th: ตรงข้ามวิทยาลัยเทคนิคถลาง }
        - { en: Muang Mai highway police box, th: ป้อมตำรวจทางหลวงเมืองใหม่ }
        - { en: Agricultural Research Centre, th: ศูนย์วิจัยและพัฒนาการเกษตร }
        - { en: Opposite Thalang Public Health Office, th: ตรงข้ามสาธารณสุขอำเภอถลาง }
        - { en: Thalang District Office, th: ที่ว่าการอำเภอถลาง }
        - { en: Opposite Wat Phra Nang Sang, th: ตรงข้ามวัดพระนางสร้าง }
        - { en: Lotus’s Thalang, th: โลตัส ถลาง }
        - { en: Mae Som Pong Market, th: ตลาดแม่สมปอง }
        - { en: Thalang electricity office, th: การไฟฟ้าถลาง }
        - *heroines
        - { en: 'Supalai Lake Ville, Koh Kaew', th: ศุภาลัย เลควิลล์ เกาะแก้ว }
        - { en: Muslim Wittaya School, th: โรงเรียนมุสลิมวิทยา }
        - { en: Premium Outlet, th: พรีเมียมเอาท์เล็ท }
        - { en: IKEA, th: อิเกีย }
        - { en: 'Krungsri Bank, Bypass Road', th: ธนาคารกรุงศรี บายพาส }
        - { en: Opposite Big C Phuket, th: ตรงข้ามบิ๊กซี ภูเก็ต }
        - { en: Baan & Beyond, th: บ้านแอนด์บียอนด์ }
        - { en: Kajonkiat Pattana School, th: โรงเรียนขจรเกียรติพัฒนา }
        - { en: Wat Chalong, th: วัดฉลอง }
        - { en: Opposite PPAO Mueang Phuket School, th: ตรงข้ามโรงเรียน อบจ.เมืองภูเก็ต }
        - { en: Opposite Soi Sai Yuan, th: ตรงข้ามซอยไสยวน }
        - { en: Opposite the Seashell Museum, th: ตรงข้ามพิพิธภัณฑ์เปลือกหอย }
        - &ban-rawai { en: Ban Rawai, th: บ้านราไวย์ }
    - title: *to-airport
      departures: >-
        06:15 07:15 08:15 08:45 09:15 09:45 10:45 11:45 12:15 13:15 14:15 14:45 15:15 15:45 16:45
        17:45
      stops:
        - *ban-rawai
        - { en: Seashell Museum, th: พิพิธภัณฑ์เปลือกหอย }
        - { en: Soi Sai Yuan, th: ซอยไสยวน }
        - { en: Ban Bang Khonthi Mosque, th: มัสยิดบ้านบางคณฑี }
        - { en: PPAO Mueang Phuket School, th: โรงเรียน อบจ.เมืองภูเก็ต }
        - { en: Opposite Wat Chalong, th: ตรงข้ามวัดฉลอง }
        - { en: Ban Nakok, th: บ้านนากก }
        - { en: Khwang Road, th: ถนนขวาง }
        - { en: Dibuk Hospital, th: โรงพยาบาลดีบุก }
        - *central
        - { en: Big C Phuket, th: บิ๊กซี ภูเก็ต }
        - { en: Wat Samkong, th: วัดสามกอง }
        - { en: Gems Gallery, th: เจมส์แกลเลอรี }
        - { en: Pornthip Shop, th: ร้านพรทิพย์ }
        - { en: Opposite IKEA, th: ตรงข้ามอิเกีย }
        - { en: Opposite Muslim Wittaya School, th: ตรงข้ามโรงเรียนมุสลิมวิทยา }
        - { en: Lard Ploen Jai Market, th: หลาดเพลินใจ }
        - *robinson
        - { en: Thai Watsadu, th: ไทวัสดุ }
        - { en: Sinsuk Thani Village, th: หมู่บ้านสินสุขธานี }
        - { en: Ban Lipon School, th: โรงเรียนบ้านลิพอน }
        - { en: Makro Thalang, th: แม็คโคร ถลาง }
        - { en: Wat Phra Nang Sang, th: วัดพระนางสร้าง }
        - *thalang-health
        - { en: Mueang Thalang School, th: โรงเรียนเมืองถลาง }
        - { en: Opposite Muang Mai highway police box, th: ตรงข้ามป้อมตำรวจทางหลวงเมืองใหม่ }
        - { en: Thalang Technical College, th: วิทยาลัยเทคนิคถลาง }
        - *airport
  source_url: https://smartbus.phuketpao.go.th/
  source_date: 2026-12-31

- id: dragon-line
  title: { en: Dragon Line, th: สายมังกร }
  summary: { en: A free loop of Old Town, th: รถฟรีวนรอบเมืองเก่า }
  operator: Phuket Smart Bus
  min_fare_thb: 0
  max_fare_thb: 0
  note: { en: The order of the stops is approximate., th: ลำดับป้ายเป็นข้อมูลโดยประมาณ }
  directions:
    - title: { en: Old Town loop, th: วนรอบเมืองเก่า }
      frequency: { first_time: '07:00', last_time: '19:00', headway_minutes: 30 }
      stops:
        - { en: PKCD car park, th: ลานจอดรถ PKCD }
        - { en: Limelight, th: ไลม์ไลท์ }
        - { en: Old Town intersection, th: แยกเมืองเก่า }
        - { en: Government Savings Bank, th: ธนาคารออมสิน }
        - *terminal
        - { en: Royal Phuket City Hotel, th: โรงแรมรอยัลภูเก็ตซิตี้ }
        - { en: Pearl Hotel, th: โรงแรมเพิร์ล }
        - { en: McDonald’s, th: แมคโดนัลด์ }
        - { en: Surin Circle clock tower, th: หอนาฬิกาวงเวียนสุรินทร์ }
        - { en: Municipal car park, th: ที่จอดรถเทศบาล }
        - { en: Krungsri Bank, th: ธนาคารกรุงศรี }
        - { en: Suriyadet Circle, th: วงเวียนสุริยเดช }
        - { en: Downtown Market, th: ตลาดดาวน์ทาวน์ }
        - { en: Thai Hua Museum, th: พิพิธภัณฑ์ภูเก็ตไทยหัว }
        - { en: Dibuk Road, th: ถนนดีบุก }
        - { en: Wat Mongkol Nimit, th: วัดมงคลนิมิตร }
  source_url: https://www.facebook.com/photo/?fbid=2090090832384910
  source_date: 2026-12-31

- id: blue-songthaews
  title: { en: Blue songthaews, th: รถโพถ้องสีฟ้า }
  summary: { en: Phuket Town to the beaches, th: จากตัวเมืองไปชายหาด }
  min_fare_thb: 30
  max_fare_thb: 50
  note:
    en: Several routes leave from here, each with its beach painted on the side. Fares and times are approximate.
    th: มีหลายสายออกจากที่นี่ ดูชื่อหาดที่ข้างรถ ค่าโดยสารและเวลาเป็นข้อมูลโดยประมาณ
  directions:
    - title: { en: To the beaches, th: ไปชายหาด }
      frequency: { first_time: '06:00', last_time: '18:00', headway_minutes: 30 }
      stops:
        - { en: Ranong Road, th: ถนนระนอง }
  source_url: https://www.phuket101.net/phuket-blue-bus/
  source_date: 2026-10-15
