- id: bang-tao-beach
  name: Bang Tao Beach
  name_th: หาดบางเทา
  aliases: [Bangtao, Laguna Beach]
  category: beach
  priority: 4
  description:
    en: >-
      One of the island's longest beaches changes as you walk it: fishing boats and beach clubs in
      the south, the Laguna resorts in the middle, then casuarinas and open sand. The lagoons
      behind it are former tin mines.
    th: >-
      หาดยาวอันดับต้น ๆ ของเกาะ ทางใต้มีเรือประมงและบีชคลับ ช่วงกลางเป็นรีสอร์ตลากูน่า
      ทางเหนือเป็นทิวสนและหาดโล่ง ทะเลสาบด้านหลังคือขุมเหมืองเก่า
  tip:
    en: It is about six kilometres long, so tell your driver which part you want.
    th: หาดยาวราวหกกิโลเมตร ควรบอกคนขับให้ชัดว่าจะไปช่วงไหน
  lat: 8.008303
  lng: 98.29224
  osm_id: way/150298518
  visit_minutes: 180
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: bang-tao-beach-1.jpg
      author: Raita Futo from Tokyo, Japan
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Bang_Tao_Beach_(53667853591).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/9/90/Bang_Tao_Beach_%2853667853591%29.jpg/1280px-Bang_Tao_Beach_%2853667853591%29.jpg
    - file_name: bang-tao-beach-2.jpg
      author: Raita Futo
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Bang_Tao_Beach_(53668069638).jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/2/22/Bang_Tao_Beach_%2853668069638%29.jpg/1920px-Bang_Tao_Beach_%2853668069638%29.jpg

- id: catch-beach-club
  name: Catch Beach Club
  aliases: [Catch]
  category: beach_club
  priority: 4
  description:
    en: >-
      A polished beach club on the southern stretch of Bang Tao, with a pool, a restaurant and
      DJs. Days are for lounging, and the music rises towards sunset.
    th: >-
      บีชคลับหรูทางใต้ของหาดบางเทา มีสระ ร้านอาหาร และดีเจ กลางวันเหมาะนอนพัก
      พอใกล้ค่ำดนตรีจะคึกคักขึ้น
  tip:
    en: The price of a sala or cabana comes back as food and drink credit.
    th: ค่าศาลาหรือคาบาน่าใช้เป็นเครดิตอาหารและเครื่องดื่มได้
  lat: 7.988576
  lng: 98.28918
  phone: '+66 65 348 2017'
  website: https://www.catchbeachclub.com/
  osm_id: node/3014367766
  hours:
    value: Mo-Su 07:30-24:00
    source_url: https://www.catchbeachclub.com/
    source_date: '2026-10'
  visit_minutes: 240
  best_times: [afternoon, sunset, midday]

- id: layan-beach
  name: Layan Beach
  name_th: หาดลายัน
  category: beach
  priority: 3
  description:
    en: >-
      The quiet northern tip of Bang Tao Bay, where a shallow channel runs behind a wooded islet.
      Casuarinas give natural shade for a picnic.
    th: >-
      ปลายเหนืออันเงียบสงบของอ่าวบางเทา มีร่องน้ำตื้นไหลอ้อมเกาะเล็ก ทิวสนให้ร่มเงาเหมาะปิกนิก
  lat: 8.034629
  lng: 98.28433
  osm_id: way/150299345
  visit_minutes: 150
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: layan-beach-1.jpg
      author: Maleewan1wanpen2thai
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%A5%E0%B8%B2%E0%B8%A2%E0%B8%B1%E0%B8%99.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/9/9f/%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%A5%E0%B8%B2%E0%B8%A2%E0%B8%B1%E0%B8%99.jpg/1280px-%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%A5%E0%B8%B2%E0%B8%A2%E0%B8%B1%E0%B8%99.jpg

- id: fun-friday-avenue-market
  name: Fun Friday Avenue Market
  aliases: [Boat Avenue Market, Friday Night Market]
  category: market
  cuisines: [street_food, thai, international]
  priority: 3
  description:
    en: >-
      A weekly evening market at Boat Avenue, by the entrance to Laguna. Food stalls draw a mix of
      resort guests and families who live nearby.
    th: >-
      ตลาดนัดยามเย็นประจำสัปดาห์ที่โบ๊ทอเวนิว ใกล้ทางเข้าลากูน่า
      มีแผงอาหารที่ทั้งนักท่องเที่ยวและครอบครัวในย่านมาเดิน
  lat: 7.993154
  lng: 98.305469
  osm_id: node/4143868538
  hours:
    value: Fr 16:00-21:00
    source_url: https://www.openstreetmap.org/node/4143868538
    source_date: '2026-07-14'
  visit_minutes: 75
  best_times: [evening]

- id: suay-cherngtalay
  name: Suay Cherngtalay
  name_th: สวย เชิงทะเล
  aliases: [Suay Restaurant]
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      Modern Thai cooking inland from Bang Tao, under a name that means beautiful. It is in the
      2026 Michelin Guide.
    th: ร้านอาหารไทยร่วมสมัยในเชิงทะเล ถัดจากหาดบางเทาเข้ามาด้านใน อยู่ในมิชลิน ไกด์ ปี 2026
  lat: 7.980101
  lng: 98.329441
  phone: '+66 93 339 1890'
  website: https://suayrestaurant.com/suay-cherngtalay
  osm_id: node/12535652201
  hours:
    value: Mo-Su 16:00-23:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/suay-cherngtalay
    source_date: '2026-10'
  price_level:
    value: 3
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/suay-cherngtalay
    source_date: '2026-10'
  visit_minutes: 105
  best_times: [evening]

- id: five-olives
  name: Five Olives
  aliases: ['5 Olives']
  category: restaurant
  cuisines: [international]
  priority: 3
  description:
    en: >-
      Pizza and Italian cooking near the Laguna resorts. It is one of the more affordable west
      coast entries in the 2026 Michelin Guide.
    th: ร้านพิซซ่าและอาหารอิตาเลียนใกล้ลากูน่า อยู่ในมิชลิน ไกด์ ปี 2026 ในราคาที่เข้าถึงง่าย
  lat: 7.999178
  lng: 98.30668
  website: https://fiveolives.co
  osm_id: node/11233043194
  hours:
    value: Mo-Su 11:00-23:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/five-olives
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/five-olives
    source_date: '2026-10'
  visit_minutes: 80
  best_times: [midday, evening]

- id: pru
  name: PRU
  name_th: พรุ
  aliases: [Pru Trisara]
  category: restaurant
  cuisines: [international]
  priority: 3
  description:
    en: >-
      A tasting-menu restaurant at the Trisara resort, built around Thai-grown ingredients and its
      own farm. It holds a Michelin star in the 2026 guide.
    th: >-
      ร้านเทสติ้งเมนูในรีสอร์ตตรีสรา เน้นวัตถุดิบในประเทศและจากฟาร์มของร้าน ได้รับหนึ่งดาวมิชลินในปี
      2026
  tip:
    en: The hours shown are seating times. Book well ahead.
    th: เวลาที่แสดงคือรอบเริ่มรับประทาน ควรจองล่วงหน้า
  lat: 8.03846
  lng: 98.276539
  phone: '+66 76 683 344'
  website: https://www.prurestaurant.com/
  osm_id: way/1071122538
  hours:
    value: Tu-Th 17:45-19:00; Fr,Sa 12:30-13:00,17:45-19:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/pru
    source_date: '2026-10'
  price_level:
    value: 4
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/pru
    source_date: '2026-10'
  visit_minutes: 180
  best_times: [evening]

- id: beans-coffee-roaster
  name: BEANS Coffee Roaster
  category: cafe
  cuisines: [coffee]
  priority: 3
  description:
    en: >-
      A roaster's cafe on the approach to Laguna. It is a good first stop before the beach or the
      drive north.
    th: คาเฟ่ของโรงคั่วกาแฟใกล้ทางเข้าลากูน่า เหมาะแวะก่อนลงหาดหรือขับรถขึ้นเหนือ
  tip:
    en: Its closing days are unconfirmed, so check before a special trip.
    th: ยังไม่ยืนยันวันหยุดของร้าน ควรสอบถามก่อนเดินทาง
  lat: 7.99676
  lng: 98.30294
  hours:
    value: '07:00-17:30'
    source_url: https://www.phuket101.net/beans-coffee-roaster-phuket/
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://www.phuket101.net/beans-coffee-roaster-phuket/
    source_date: '2026-10'
  visit_minutes: 40
  best_times: [morning, afternoon]

- id: amp-listening-bar
  name: AMP Listening Bar
  aliases: [Analogue Me Phuket]
  category: bar
  priority: 3
  description:
    en: >-
      A listening bar in Bang Tao village, where the music is the point rather than the
      background. It is a calmer night than the beach clubs.
    th: ลิสเซนนิ่งบาร์ในบ้านบางเทา ที่ให้ความสำคัญกับการฟังเพลงเป็นหลัก บรรยากาศสงบกว่าบีชคลับ
  lat: 7.98647
  lng: 98.29837
  website: https://www.instagram.com/amplisteningbar/
  hours:
    value: Mo,We-Su 15:00-01:00
    source_url: https://www.facebook.com/p/Analogue-Me-Phuket-Listening-Bar-61554712974283/
    source_date: '2026-10'
  minimum_age:
    value: 20
    source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
    source_date: '2026-05-29'
  visit_minutes: 90
  best_times: [evening]

- id: 360-bar
  name: '360 Bar'
  category: bar
  scene: viewpoint
  priority: 3
  description:
    en: >-
      A hilltop bar behind Layan, with a view over forest to the sea. Come for the last hour of
      light.
    th: บาร์บนยอดเนินหลังหาดลายัน มองผ่านผืนป่าไปถึงทะเล เหมาะมาช่วงแสงสุดท้ายของวัน
  lat: 8.023067
  lng: 98.301474
  phone: '+66 76 317 600'
  website: https://www.pavilionshotels.com/phuket/360-bar
  osm_id: node/5525035226
  hours:
    value: Mo-Su 17:00-22:00
    source_url: https://www.openstreetmap.org/node/5525035226
    source_date: '2026-07-14'
  minimum_age:
    value: 20
    source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
    source_date: '2026-05-29'
  visit_minutes: 75
  best_times: [sunset, evening]

- id: renew-sauna-and-ice-bath
  name: Renew Sauna & Ice Bath
  category: spa
  priority: 3
  description:
    en: >-
      A hot-and-cold circuit in Cherngtalay, with a sauna, steam room, cold plunge, hot tub and
      outdoor pool. One day ticket covers all of it.
    th: >-
      ที่แช่ร้อนสลับเย็นในเชิงทะเล มีซาวน่า ห้องอบไอน้ำ บ่อน้ำเย็น อ่างน้ำร้อน และสระกลางแจ้ง
      ใช้ได้ทั้งหมดด้วยบัตรรายวัน
  lat: 7.9926
  lng: 98.3082
  website: https://renewthailand.com/
  hours:
    value: Mo-Su 10:00-23:00
    source_url: https://renewthailand.com/
    source_date: '2026-10'
  minimum_age:
    value: 16
    source_url: https://renewthailand.com/pricing/
    source_date: '2026-10-15'
  visit_minutes: 120
  best_times: [afternoon, evening]

- id: banyan-tree-phuket
  name: Banyan Tree Phuket
  category: hotel
  priority: 3
  description:
    en: >-
      Walled pool villas around a lagoon at the north end of Laguna. It was the brand's first
      resort, built on reclaimed tin-mining land.
    th: >-
      พูลวิลล่าส่วนตัวรอบทะเลสาบทางเหนือของลากูน่า เป็นรีสอร์ตแห่งแรกของเครือ
      สร้างบนพื้นที่เหมืองแร่เก่าที่ฟื้นฟูแล้ว
  lat: 8.013023
  lng: 98.295826
  website: https://www.banyantree.com/thailand/phuket
  osm_id: way/613472532
  visit_minutes: 60
  best_times: [afternoon]

- id: banyan-tree-spa
  name: Banyan Tree Spa
  name_th: บันยันทรี สปา ภูเก็ต
  category: spa
  priority: 3
  description:
    en: >-
      The spa of the Banyan Tree resort, among Laguna's lagoons. It is a place for a long, booked
      treatment rather than a quick walk-in massage.
    th: >-
      สปาของรีสอร์ตบันยันทรี ท่ามกลางทะเลสาบลากูน่า เหมาะจองทรีตเมนต์ยาว ๆ มากกว่าแวะนวดสั้น ๆ
  lat: 8.009886
  lng: 98.293956
  website: https://www.banyantree.com/thailand/phuket/spa
  osm_id: way/611776234
  hours:
    value: Mo-Su 10:00-19:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2025-08-15'
  visit_minutes: 120
  best_times: [afternoon, morning]

- id: trisara
  name: Trisara
  category: hotel
  priority: 3
  description:
    en: >-
      Sea-facing pool villas on a forested slope above a small bay, north of Layan. The restaurant
      PRU is on the grounds.
    th: พูลวิลล่าวิวทะเลบนไหล่เขาเหนืออ่าวเล็กทางเหนือของลายัน เป็นที่ตั้งของร้านอาหารพรุ
  lat: 8.035009
  lng: 98.277294
  website: https://trisara.com/
  osm_id: node/12061833569
  visit_minutes: 60
  best_times: [afternoon]

- id: bang-tao-night-market
  name: Bang Tao Night Market
  category: market
  cuisines: [street_food, thai]
  priority: 2
  description:
    en: >-
      A neighbourhood market on the main road through Bang Tao village. It is more about take-home
      dinners than souvenirs.
    th: ตลาดนัดชุมชนริมถนนสายหลักของบ้านบางเทา เน้นกับข้าวและของกินมากกว่าของที่ระลึก
  lat: 7.986576
  lng: 98.29921
  osm_id: node/4143877738
  hours:
    value: Mo 14:00-22:00; Th 14:00-22:00
    source_url: https://www.openstreetmap.org/node/4143877738
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [evening]

- id: porto-de-phuket
  name: Porto de Phuket
  name_th: ปอร์โต เดอ ภูเก็ต
  category: shop
  priority: 2
  description:
    en: >-
      An open-air shopping centre in Cherngtalay, with a food hall, restaurants and boutiques. It
      is where villa guests stock the kitchen.
    th: >-
      ศูนย์การค้าแบบเปิดโล่งในเชิงทะเล มีฟู้ดฮอลล์ ร้านอาหาร และร้านเสื้อผ้า
      เป็นแหล่งซื้อของเข้าครัวของคนพักวิลล่า
  lat: 7.991587
  lng: 98.305381
  osm_id: node/10298212709
  visit_minutes: 75
  best_times: [afternoon, evening]

- id: wat-cherngtalay
  name: Wat Cherngtalay
  name_th: วัดเชิงทะเล
  aliases: [Wat Choeng Thale]
  category: temple
  priority: 2
  description:
    en: >-
      The Buddhist temple of Cherngtalay, the old market town behind Bang Tao. It shows the
      everyday life of the district, minutes from the resorts.
    th: >-
      วัดประจำเชิงทะเล ชุมชนตลาดเก่าหลังหาดบางเทา ได้เห็นวิถีชาวบ้านห่างจากรีสอร์ตเพียงไม่กี่นาที
  lat: 7.989115
  lng: 98.312126
  osm_id: node/1496579705
  visit_minutes: 20
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: tbilisi
  name: Tbilisi
  aliases: [Tbilisi Georgian Restaurant]
  category: restaurant
  cuisines: [international]
  priority: 2
  description:
    en: >-
      A Georgian restaurant at Boat Avenue, named after that country's capital. It is a change of
      pace in the most international dining quarter of the island.
    th: >-
      ร้านอาหารจอร์เจียที่โบ๊ทอเวนิว ตั้งชื่อตามเมืองหลวงของประเทศ
      เหมาะเปลี่ยนรสชาติในย่านร้านอาหารนานาชาติ
  lat: 7.994628
  lng: 98.304279
  phone: '+66 98 018 9906'
  website: https://georgian-restaurant-phuket.com/
  osm_id: node/9642158668
  visit_minutes: 75
  best_times: [midday, evening]

- id: prodepran
  name: Prodepran
  category: restaurant
  cuisines: [thai]
  priority: 2
  description:
    en: >-
      A Thai restaurant and bar among the international kitchens around Boat Avenue. Its name
      means favourite.
    th: ร้านอาหารไทยและบาร์ ท่ามกลางร้านอาหารนานาชาติรอบโบ๊ทอเวนิว ใกล้ทางเข้าลากูน่า
  lat: 7.994521
  lng: 98.304163
  phone: '+66 92 646 2829'
  website: https://prodepran.com
  osm_id: way/1235346582
  hours:
    value: Mo-Sa 11:00-21:00
    source_url: https://www.openstreetmap.org/way/1235346582
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [midday, evening]
