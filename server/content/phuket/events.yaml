# Markets

- id: sunday-walking-street
  title: { en: Sunday Walking Street, th: ถนนคนเดินหลาดใหญ่ }
  category: market
  details:
    en: Thalang Road closes to traffic for Lard Yai, and fills with local snacks, crafts and street musicians. Come at the start for room to move.
    th: ถนนถลางปิดการจราจรเพื่อจัดหลาดใหญ่ มีของกินพื้นเมือง งานฝีมือ และดนตรีเปิดหมวก มาช่วงตลาดเปิดจะเดินสบายกว่า
  venue: { place_id: sunday-walking-street, name: { en: Thalang Road, th: ถนนถลาง } }
  weekly: { days: [su] }
  start_time: '16:00'
  end_time: '22:00'
  price_thb: 0
  source_url: https://windowonphuket.com/sunday-walking-street-market/
  source_date: 2026-10-15

- id: naka-weekend-market
  title: { en: Naka Weekend Market, th: ตลาดนัดนาคา }
  category: market
  details:
    en: A big weekend market on the edge of town, with lanes of clothes and souvenirs and a large food section.
    th: ตลาดนัดสุดสัปดาห์ขนาดใหญ่ชานเมือง มีทั้งเสื้อผ้า ของฝาก และโซนอาหารกว้างขวาง
  venue: { place_id: naka-weekend-market, name: { en: Naka Market, th: ตลาดนาคา } }
  weekly: { days: [sa, su] }
  start_time: '16:00'
  end_time: '22:00'
  price_thb: 0
  source_url: https://www.phuketnakamarket.com/
  source_date: 2026-10-15

- id: chillva-market
  title: { en: Chillva Market, th: ชิลล์วา มาร์เก็ต }
  category: market
  details:
    en: Small shops in shipping containers, street food and a young local crowd. Closed on Sundays.
    th: ร้านเล็ก ๆ ในตู้คอนเทนเนอร์ อาหารริมทาง และแหล่งรวมวัยรุ่นภูเก็ต ปิดวันอาทิตย์
  venue: { place_id: chillva-market, name: { en: Phuket Town, th: ตัวเมืองภูเก็ต } }
  weekly: { days: [mo, tu, we, th, fr, sa] }
  start_time: '17:00'
  end_time: '23:00'
  price_thb: 0
  source_url: https://www.phuket101.net/chillva-market/
  source_date: 2026-10-15

- id: karon-temple-market
  title: { en: Karon Temple Market, th: ตลาดนัดวัดกะรน }
  category: market
  details:
    en: Food and souvenir stalls set up in the temple grounds twice a week. It is still a temple, so leave swimwear at the beach.
    th: แผงอาหารและของฝากในลานวัด เปิดสัปดาห์ละสองวัน อยู่ในเขตวัดจึงควรแต่งกายสุภาพ
  venue: { place_id: karon-temple-market, name: { en: Wat Karon, th: วัดกะรน } }
  weekly: { days: [tu, fr] }
  start_time: '16:00'
  end_time: '22:00'
  price_thb: 0
  source_url: https://www.phuket101.net/karon-temple-market/
  source_date: 2026-10

- id: kata-night-market
  title: { en: Kata Night Market, th: ตลาดกลางคืนกะตะ }
  category: market
  details:
    en: Grills, noodles, fruit shakes and beachwear, every day. It is liveliest after dark.
    th: ของย่าง ก๋วยเตี๋ยว น้ำผลไม้ปั่น และชุดชายหาด เปิดทุกวัน คึกคักที่สุดช่วงค่ำ
  venue: { place_id: kata-night-market, name: { en: 'Taina, Kata', th: ท้ายนา กะตะ } }
  weekly: { days: [mo, tu, we, th, fr, sa, su] }
  start_time: '12:00'
  end_time: '23:00'
  source_url: https://www.phuket101.net/kata-night-market/
  source_date: 2026-10-27

- id: malin-plaza-night-market
  title: { en: Malin Plaza Night Market, th: ตลาดกลางคืนมาลินพลาซ่า }
  category: market
  details:
    en: Seafood and street food at the south end of Patong. Listings disagree on the hours; another gives 11:00 to 23:00.
    th: อาหารทะเลและอาหารริมทางทางใต้ของป่าตอง แหล่งข้อมูลระบุเวลาไม่ตรงกัน อีกแห่งระบุ 11:00 ถึง 23:00 น.
  venue: { place_id: malin-plaza-night-market, name: { en: Malin Plaza, th: มาลินพลาซ่า } }
  weekly: { days: [mo, tu, we, th, fr, sa, su] }
  start_time: '14:00'
  end_time: '24:00'
  source_url: https://www.phuket101.net/malin-plaza-night-market/
  source_date: 2026-10-27

- id: fun-friday-avenue-market
  title: { en: Fun Friday Avenue Market, th: ตลาดฟันฟรายเดย์ อเวนิว }
  category: market
  details:
    en: Bang Tao’s Friday evening market, among the shops of Boat Avenue. We have found no published hours.
    th: ตลาดเย็นวันศุกร์ของย่านบางเทา ที่โบ๊ทอเวนิว ยังไม่พบเวลาเปิดปิดที่ประกาศไว้
  venue: { place_id: fun-friday-avenue-market, name: { en: Boat Avenue, th: โบ๊ทอเวนิว } }
  weekly: { days: [fr] }
  source_url: https://www.phuket101.net/bang-tao-beach/
  source_date: 2026-07-27

# Weekly parties. Where the organiser names no end, last_date is our own cut-off: the end of the
# sixth month after source_date. Extend it after checking the source again.

- id: sunset-connections
  title: { en: Sunset Connections }
  category: party
  scene: viewpoint
  details:
    en: A Friday sunset party on the hillside. Ages 20 and over, and reply ahead to get in. The venue is also a cannabis lounge.
    th: ปาร์ตี้ชมพระอาทิตย์ตกบนเนินเขาทุกวันศุกร์ อายุ 20 ปีขึ้นไป ต้องลงชื่อล่วงหน้า สถานที่นี้เป็นเลานจ์กัญชาด้วย
  venue: { name: { en: LEVITATE Viewpoint }, lat: 7.92066, lng: 98.28022 }
  weekly: { days: [fr], last_date: 2027-04-30 }
  start_time: '16:00'
  end_time: '23:45'
  price_thb: 0
  source_url: https://megatix.in.th/events/levitate-sunset-connections
  source_date: 2026-10-16

- id: fira-pool-parties
  title: { en: GAIA and AURA pool parties, th: พูลปาร์ตี้ GAIA และ AURA }
  category: party
  scene: pool
  details:
    en: Daytime pool parties twice a week in Kata. The venue has listed them for January 2027.
    th: พูลปาร์ตี้ช่วงกลางวันที่กะตะ สัปดาห์ละสองวัน ทางร้านประกาศไว้สำหรับเดือนมกราคม 2570
  venue: { place_id: fira-beach-club }
  weekly: { days: [we, sa], last_date: 2027-01-31 }
  start_time: '12:00'
  end_time: '21:00'
  price_thb: 500
  source_url: https://firaphuket.com/
  source_date: 2026-10-19

- id: shelter-club-nights
  title: { en: Shelter club nights, th: คลับไนต์ที่ Shelter }
  category: party
  details:
    en: Late club nights on Bangla Road, for ages 20 and over. They do not run every weekend, so check the line-up first.
    th: คลับไนต์รอบดึกบนถนนบางลา อายุ 20 ปีขึ้นไป ไม่ได้จัดทุกสุดสัปดาห์ ควรตรวจสอบก่อนไป
  venue: { name: { en: Shelter Phuket }, lat: 7.89346, lng: 98.29747 }
  weekly: { days: [fr, sa], last_date: 2027-04-30 }
  start_time: '23:30'
  end_time: '04:00'
  price_thb: 500
  source_url: https://www.illuzionphuket.com/shelter/
  source_date: 2026-10

- id: open-doors-tuesday
  title: { en: Open Doors Tuesday }
  category: party
  details:
    en: A free Tuesday evening get-together. The end time comes from an April 2026 listing.
    th: งานพบปะเย็นวันอังคาร เข้าฟรี เวลาเลิกอ้างอิงจากประกาศเดือนเมษายน 2569
  venue: { name: { en: Enthusiast Place }, lat: 7.97912, lng: 98.32658 }
  weekly: { days: [tu], last_date: 2027-04-30 }
  start_time: '19:00'
  end_time: '23:00'
  price_thb: 0
  source_url: https://enthusiast.place
  source_date: 2026-10-16

- id: sail-away-boat-party
  title: { en: Sail Away x Pukka Up Boat Party, th: ปาร์ตี้บนเรือ Sail Away x Pukka Up }
  category: party
  scene: island
  details:
    en: A Saturday party cruise for ages 20 and over. Check in at the pier at 15:00. Tickets carry a 3.5% fee.
    th: ล่องเรือปาร์ตี้ทุกวันเสาร์ อายุ 20 ปีขึ้นไป เช็กอินที่ท่าเรือเวลา 15:00 น. บัตรมีค่าธรรมเนียม 3.5%
  venue: { name: { en: Visit Panwa Pier, th: ท่าเรือวิสิษฐ์พันวา }, lat: 7.82974, lng: 98.40554 }
  weekly: { days: [sa], first_date: 2026-12-05, last_date: 2027-04-24 }
  start_time: '16:00'
  end_time: '20:00'
  price_thb: 2500
  source_url: https://megatix.in.th/events/sailaway-foam-boat-party-phuket
  source_date: 2026-10

# Announced dates

- id: marco-carola-2027
  title: { en: Marco Carola }
  category: party
  scene: pool
  details:
    en: The Italian DJ plays from afternoon to night at Kamala’s beach club. The price is the lowest tier that was on sale.
    th: ดีเจชาวอิตาลีเปิดเพลงตั้งแต่บ่ายถึงค่ำที่บีชคลับหาดกมลา ราคาที่แสดงคือบัตรราคาต่ำสุดที่เปิดขายในขณะนั้น
  venue: { place_id: cafe-del-mar-phuket }
  dates: [2027-01-13]
  start_time: '14:00'
  end_time: '22:30'
  price_thb: 3000
  source_url: https://phuket.cafedelmar.com/events/marco-carola-jan2027
  source_date: 2026-10-19

- id: daft-funk-live-2027
  title: { en: Daft Funk Live }
  category: party
  details:
    en: A Daft Punk tribute show by the beach. The price is the lowest tier that was on sale.
    th: โชว์ทริบิวต์วง Daft Punk ริมหาด ราคาที่แสดงคือบัตรราคาต่ำสุดที่เปิดขายในขณะนั้น
  venue: { name: { en: Banana Beach Club by Sollis 2.0 }, lat: 8.04243, lng: 98.27709 }
  dates: [2027-01-14]
  start_time: '17:00'
  end_time: '03:00'
  price_thb: 1400
  source_url: https://megatix.in.th/events/daft-funk-live-in-phuket-14-january-thu-thailand-premier-tour-2027-tribute-show
  source_date: 2026-10-19

- id: o-beach-barra-cuda-2027
  title: { en: O Beach Ibiza x Barra Cuda }
  category: party
  scene: pool
  details:
    en: The Ibiza day club visits Patong on four dates. Ages 20 and over. Entry rises to ฿1,500 after 14:00.
    th: เดย์คลับจากอิบิซามาจัดที่ป่าตองสี่วัน อายุ 20 ปีขึ้นไป หลัง 14:00 น. ค่าเข้า 1,500 บาท
  venue: { name: { en: Barra Cuda Beach Club }, lat: 7.89769, lng: 98.29621 }
  dates: [2027-01-13, 2027-01-15, 2027-01-20, 2027-01-27]
  start_time: '12:00'
  end_time: '24:00'
  price_thb: 1000
  source_url: https://megatix.in.th/events/o-beach-ibiza-x-barra-cuda-phuket
  source_date: 2026-10-16

- id: circoloco-thailand-2027
  title: { en: Circoloco Thailand }
  category: festival
  scene: bar
  details:
    en: House and techno at Natai Beach. The venue is over the bridge in Phang Nga province, so arrange your ride home.
    th: เทศกาลดนตรีเฮาส์และเทคโนที่หาดนาใต้ จังหวัดพังงา ควรจัดรถขากลับไว้ล่วงหน้า
  venue: { name: { en: Baba Beach Club Natai }, lat: 8.2503, lng: 98.28177 }
  dates: [2027-01-16, 2027-01-23]
  start_time: '15:00'
  end_time: '03:00'
  source_url: https://dice.fm/event/mxyodw-circoloco-thailand-2027-9th-jan-baba-beach-club-natai-khok-kloi-tickets
  source_date: 2026-10-16

- id: dnb-allstars-thailand-2027
  title: { en: DnB Allstars Thailand }
  category: festival
  scene: bar
  details:
    en: Three days of drum and bass for ages 20 and over. Friday starts later, at 16:00. The price is for a three-day ticket.
    th: เทศกาลดรัมแอนด์เบสสามวัน อายุ 20 ปีขึ้นไป วันศุกร์เริ่ม 16:00 น. ราคาที่แสดงเป็นบัตรสามวัน
  venue: { name: { en: Azulea }, lat: 7.84009, lng: 98.36708 }
  dates: [2027-01-22]
  day_count: 3
  start_time: '14:00'
  end_time: '23:00'
  price_thb: 10900
  source_url: https://dnballstars-thailand.com/
  source_date: 2026-10-19

- id: zamna-phuket-2027
  title: { en: Zamna Phuket }
  category: festival
  scene: jungle_trail
  details:
    en: A two-day electronic music festival. Despite its name, the site is in Phang Nga province, north of the bridge.
    th: เทศกาลดนตรีอิเล็กทรอนิกส์สองวัน แม้ใช้ชื่อภูเก็ต แต่สถานที่จัดอยู่ในจังหวัดพังงา
  venue:
    name: { en: 'Yeden Gardens, Khok Kloi', th: Yeden Gardens โคกกลอย }
    lat: 8.26232
    lng: 98.28181
  dates: [2027-01-29]
  day_count: 2
  start_time: '16:00'
  price_thb: 3200
  source_url: https://www.ticketmelon.com/zamna/phuket
  source_date: 2026-10

- id: laguna-phuket-marathon-2027
  title: { en: Laguna Phuket Marathon, th: ลากูน่า ภูเก็ต มาราธอน }
  category: sport
  details:
    en: The full marathon starts before dawn to beat the heat. The date comes from a race calendar and the venue from earlier years, so confirm both with the organiser.
    th: ระยะฟูลมาราธอนปล่อยตัวก่อนรุ่งสางเพื่อเลี่ยงอากาศร้อน วันที่อ้างอิงจากปฏิทินงานวิ่ง ส่วนสถานที่อ้างอิงจากปีก่อน ๆ ควรยืนยันกับผู้จัด
  venue: { name: { en: Laguna Phuket, th: ลากูน่า ภูเก็ต }, area_id: bang-tao }
  dates: [2027-06-13]
  start_time: '03:00'
  source_url: https://phuketmarathon.com/race-information/
  source_date: 2026-10-26

# Dates calculated from the calendar

- id: chinese-new-year
  title: { en: Chinese New Year, th: ตรุษจีน }
  category: festival
  details:
    en: Phuket’s Hokkien families visit the shrines, and Old Town hangs out red lanterns. Some family-run shops close for a few days.
    th: ชาวไทยเชื้อสายฮกเกี้ยนไปไหว้ศาลเจ้า ย่านเมืองเก่าประดับโคมแดง ร้านของครอบครัวบางแห่งหยุดหลายวัน
  dates: [2027-02-06]
  is_date_calculated: true
  source_url: https://github.com/vacanza/holidays
  source_date: 2027-01-02

- id: makha-bucha
  title: { en: Makha Bucha, th: วันมาฆบูชา }
  category: religious_day
  details:
    en: A Buddhist holy day that recalls a gathering of 1,250 disciples. People circle the temples with candles in the evening.
    th: วันสำคัญทางพุทธศาสนา รำลึกถึงการประชุมของพระสาวก 1,250 รูป ช่วงค่ำมีการเวียนเทียนตามวัด
  dates: [2027-02-21]
  is_date_calculated: true
  has_alcohol_ban: true
  source_url: https://github.com/vacanza/holidays
  source_date: 2027-01-02

- id: songkran
  title: { en: Songkran, th: สงกรานต์ }
  category: festival
  scene: beach
  details:
    en: Thai New Year, with temple visits in the morning and water fights in the streets. Keep your phone in a dry bag, and stay off scooters if you can.
    th: ปีใหม่ไทย ทำบุญตอนเช้าและเล่นน้ำตามถนน ควรใส่โทรศัพท์ในซองกันน้ำ และเลี่ยงการขี่มอเตอร์ไซค์หากทำได้
  dates: [2027-04-13]
  day_count: 3
  is_date_calculated: true
  source_url: https://github.com/vacanza/holidays
  source_date: 2027-01-02

- id: visakha-bucha
  title: { en: Visakha Bucha, th: วันวิสาขบูชา }
  category: religious_day
  details:
    en: The holiest Buddhist day marks the Buddha’s birth, enlightenment and passing, with candlelit processions at the temples.
    th: วันคล้ายวันประสูติ ตรัสรู้ และปรินิพพานของพระพุทธเจ้า มีการเวียนเทียนตามวัด
  dates: [2027-05-20]
  is_date_calculated: true
  has_alcohol_ban: true
  source_url: https://github.com/vacanza/holidays
  source_date: 2027-01-02

- id: asalha-bucha
  title: { en: Asalha Bucha, th: วันอาสาฬหบูชา }
  category: religious_day
  details:
    en: The day of the Buddha’s first sermon. Buddhist Lent follows, so alcohol is off sale for two days running.
    th: วันที่พระพุทธเจ้าแสดงปฐมเทศนา วันถัดไปเป็นวันเข้าพรรษา จึงงดขายเครื่องดื่มแอลกอฮอล์สองวันติดกัน
  dates: [2027-07-18]
  is_date_calculated: true
  has_alcohol_ban: true
  source_url: https://github.com/vacanza/holidays
  source_date: 2027-01-02

- id: start-of-buddhist-lent
  title: { en: Start of Buddhist Lent, th: วันเข้าพรรษา }
  category: religious_day
  details:
    en: Monks begin three months of retreat for the rains, and people bring large candles and robes to the temples.
    th: พระสงฆ์เริ่มจำพรรษาสามเดือน ชาวพุทธถวายเทียนพรรษาและผ้าอาบน้ำฝน
  dates: [2027-07-19]
  is_date_calculated: true
  has_alcohol_ban: true
  source_url: https://github.com/vacanza/holidays
  source_date: 2027-01-02

- id: vegetarian-festival
  title: { en: Phuket Vegetarian Festival, th: ประเพณีถือศีลกินผัก }
  category: festival
  scene: temple
  details:
    en: Nine days of meat-free food, white clothes and firecrackers around the Chinese shrines. The processions include ritual piercing, which is hard for some to watch.
    th: เก้าวันแห่งการกินผัก นุ่งขาว และเสียงประทัดรอบศาลเจ้า ขบวนแห่พระมีม้าทรงใช้ของแหลมแทงร่างกาย อาจไม่เหมาะกับผู้ชมบางคน
  dates: [2027-09-30]
  day_count: 9
  is_date_calculated: true
  source_url: https://github.com/vacanza/holidays
  source_date: 2027-01-02

- id: end-of-buddhist-lent
  title: { en: End of Buddhist Lent, th: วันออกพรรษา }
  category: religious_day
  details:
    en: The rains retreat ends with offerings at the temples. This date comes from the Lao calendar, and Thailand’s may differ.
    th: สิ้นสุดการจำพรรษา มีการทำบุญตักบาตรตามวัด วันที่นี้คำนวณจากปฏิทินลาว ซึ่งอาจต่างจากของไทย
  dates: [2027-10-15]
  is_date_calculated: true
  has_alcohol_ban: true
  source_url: https://github.com/vacanza/holidays
  source_date: 2027-01-02

- id: loy-krathong
  title: { en: Loy Krathong, th: ลอยกระทง }
  category: festival
  scene: night_market
  details:
    en: On the full moon, people float small candlelit baskets on lakes and lagoons. Choose one made of leaves, and keep it out of the sea.
    th: คืนวันเพ็ญเดือนสิบสอง ผู้คนลอยกระทงตามสระและบึง ควรเลือกกระทงใบตองและไม่ลอยลงทะเล
  dates: [2027-11-13]
  is_date_calculated: true
  source_url: https://github.com/vacanza/holidays
  source_date: 2027-01-02
