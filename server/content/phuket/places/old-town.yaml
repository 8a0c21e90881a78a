- id: phuket-old-town
  name: Phuket Old Town
  name_th: ย่านเมืองเก่าภูเก็ต
  aliases: [Old Phuket Town, Sino-Portuguese]
  category: attraction
  priority: 5
  description:
    en: >-
      Tin money and Hokkien settlers built this grid of pastel shophouses and mansions about a
      century ago. Thalang, Dibuk, Krabi and Phang Nga roads now mix old family businesses with
      cafes, shrines and murals, all within an easy walk.
    th: >-
      ย่านตึกแถวสีพาสเทลและคฤหาสน์ที่ชาวจีนฮกเกี้ยนสร้างขึ้นในยุคเหมืองแร่ราวร้อยปีก่อน ถนนถลาง ดีบุก
      กระบี่ และพังงา มีทั้งร้านเก่าแก่ คาเฟ่ ศาลเจ้า และสตรีทอาร์ต เดินถึงกันได้หมด
  tip:
    en: Start early, before the heat and the parked cars fill the streets.
    th: มาแต่เช้าจะได้เดินก่อนแดดแรงและก่อนรถจอดเต็มถนน
  lat: 7.884777
  lng: 98.389221
  osm_id: node/4395955589
  visit_minutes: 150
  best_times: [morning, afternoon, evening]
  photos:
    - file_name: phuket-old-town-3.jpg
      author: Pranshi
      licence: Pexels License
      licence_url: https://www.pexels.com/license/
      source_page_url: https://www.pexels.com/photo/yellow-colonial-building-in-phuket-old-town-30847919/
    - file_name: phuket-old-town-1.jpg
      author: Supanut Arunoprayote
      licence: CC BY 4.0
      licence_url: https://creativecommons.org/licenses/by/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Sino-Portugese_Buildings_in_Phuket_Town_(II).jpg
    - file_name: phuket-old-town-2.jpg
      author: Ryomaandres
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Old_Town_1.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/9/9b/Phuket_Old_Town_1.jpg/1920px-Phuket_Old_Town_1.jpg
    - file_name: phuket-old-town-4.jpg
      author: CEphoto, Uwe Aranas
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Town_Thailand-Houses-in-Thalang-Road-05.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/a/a7/Phuket_Town_Thailand-Houses-in-Thalang-Road-05.jpg/1280px-Phuket_Town_Thailand-Houses-in-Thalang-Road-05.jpg
    - file_name: phuket-old-town-5.jpg
      author: Slleong
      licence: CC0
      licence_url: https://creativecommons.org/publicdomain/zero/1.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phangnga_Road_2.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/7/73/Phangnga_Road_2.jpg/1280px-Phangnga_Road_2.jpg

- id: sunday-walking-street
  name: Sunday Walking Street
  name_th: หลาดใหญ่
  aliases: [Lard Yai, Lad Yai, Sunday Market]
  category: market
  cuisines: [street_food, thai]
  priority: 5
  description:
    en: >-
      Once a week Thalang Road closes to traffic and fills with food stalls, crafts and buskers
      beneath the lit shophouses. It is the easiest place to try many Phuket snacks in one
      evening.
    th: >-
      สัปดาห์ละครั้ง ถนนถลางจะปิดการจราจรและเต็มไปด้วยร้านอาหาร งานฝีมือ และดนตรีเปิดหมวก
      เป็นที่ที่ชิมของกินพื้นเมืองได้หลายอย่างในคืนเดียว
  tip:
    en: Arrive near the start and bring small notes. After dark the crowd moves at a shuffle.
    th: ควรมาตั้งแต่ตลาดเริ่มและเตรียมแบงก์ย่อย หลังค่ำคนแน่นมาก
  lat: 7.884769
  lng: 98.389115
  osm_id: way/1354861346
  hours:
    value: Su 16:00-22:00
    source_url: https://windowonphuket.com/sunday-walking-street-market/
    source_date: '2026-10-15'
  entry_fee:
    foreigner_thb: 0
    thai_thb: 0
    source_url: https://windowonphuket.com/sunday-walking-street-market/
    source_date: '2026-10-15'
  visit_minutes: 120
  best_times: [evening]
  photos:
    - file_name: sunday-walking-street-1.jpg
      author: Christophe95
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Weekend_Market.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/3/3f/Phuket_Weekend_Market.jpg/1280px-Phuket_Weekend_Market.jpg

- id: thalang-road
  name: Thalang Road
  name_th: ถนนถลาง
  aliases: [Thanon Thalang, Talang Road]
  category: attraction
  priority: 4
  description:
    en: >-
      The old town's main street has its most complete run of shophouses, linked by arched
      walkways. Fabric merchants and herbalists still trade between the cafes, and the overhead
      cables have been buried.
    th: >-
      ถนนสายหลักของเมืองเก่า มีตึกแถวเรียงต่อกันสมบูรณ์ที่สุดพร้อมทางเดินซุ้มโค้ง
      ร้านผ้าและร้านยาจีนยังเปิดอยู่ท่ามกลางคาเฟ่ และไม่มีสายไฟบังตา
  lat: 7.884767
  lng: 98.389139
  osm_id: way/235838574
  visit_minutes: 60
  best_times: [morning, afternoon]
  photos:
    - file_name: thalang-road-1.jpg
      author: Christophe95
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Thalang_Road,_Old_Phuket_Town.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/3/31/Thalang_Road%2C_Old_Phuket_Town.jpg/1280px-Thalang_Road%2C_Old_Phuket_Town.jpg
    - file_name: thalang-road-2.jpg
      author: Slleong
      licence: CC0
      licence_url: https://creativecommons.org/publicdomain/zero/1.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Thalang_Road_2.jpg
    - file_name: thalang-road-3.jpg
      author: Slleong
      licence: CC0
      licence_url: https://creativecommons.org/publicdomain/zero/1.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Thalang_Road_3.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/0/00/Thalang_Road_3.jpg/1280px-Thalang_Road_3.jpg

- id: soi-romanee
  name: Soi Romanee
  name_th: ซอยรมณีย์
  aliases: [Soi Rommanee, Romanee Lane]
  category: attraction
  priority: 4
  description:
    en: >-
      A short lane of pink, yellow and blue shophouses between Thalang and Dibuk roads. Once the
      miners' pleasure quarter, it is now the most photographed corner of town.
    th: >-
      ซอยสั้น ๆ ที่มีตึกแถวสีชมพู เหลือง และฟ้า เชื่อมถนนถลางกับถนนดีบุก
      อดีตย่านบันเทิงของชาวเหมืองที่กลายเป็นมุมถ่ายรูปยอดนิยม
  lat: 7.8852
  lng: 98.3892
  visit_minutes: 20
  best_times: [morning, afternoon]
  photos:
    - file_name: soi-rommanee-1.jpg
      author: Christophe95
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Soi_Rommanee,_Phuket_Town.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/8/87/Soi_Rommanee%2C_Phuket_Town.jpg/1280px-Soi_Rommanee%2C_Phuket_Town.jpg

- id: thai-hua-museum
  name: Thai Hua Museum
  name_th: พิพิธภัณฑ์ภูเก็ตไทยหัว
  aliases: [Thaihua, Thai Hua School]
  category: museum
  priority: 4
  description:
    en: >-
      A former Chinese school on Krabi Road tells how Hokkien migrants came for tin and shaped the
      island's food, dress and festivals. The building, with its pediment and inner courtyard, is
      an exhibit in itself.
    th: >-
      อดีตโรงเรียนจีนบนถนนกระบี่ เล่าเรื่องชาวฮกเกี้ยนที่อพยพมาทำเหมืองและหล่อหลอมอาหาร การแต่งกาย
      และประเพณีของภูเก็ต ตัวอาคารก็งดงามน่าชม
  tip:
    en: See it before you walk the old town, and the streets will make more sense.
    th: แวะชมก่อนเดินเมืองเก่า จะเข้าใจเรื่องราวของย่านมากขึ้น
  lat: 7.885603
  lng: 98.386868
  osm_id: way/1020885012
  hours:
    value: Mo-Su 09:00-17:00
    source_url: https://www.openstreetmap.org/way/1020885012
    source_date: '2026-07-14'
  entry_fee:
    foreigner_thb: 200
    thai_thb: 50
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  visit_minutes: 60
  best_times: [midday, afternoon]
  photos:
    - file_name: thai-hua-museum-1.jpg
      author: Supanut Arunoprayote
      licence: CC BY 4.0
      licence_url: https://creativecommons.org/licenses/by/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Thai_Hua_School_(I).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/2/28/Phuket_Thai_Hua_School_%28I%29.jpg/1920px-Phuket_Thai_Hua_School_%28I%29.jpg

- id: jui-tui-shrine
  name: Jui Tui Shrine
  name_th: ศาลเจ้าจุ้ยตุ่ย
  aliases: [Chui Tui, Juitui]
  category: temple
  priority: 4
  description:
    en: >-
      Red pillars, dragons and incense smoke mark one of the island's most important Taoist
      shrines. It is a centre of the Vegetarian Festival, when the surrounding streets fill with
      worshippers in white.
    th: >-
      ศาลเจ้าสำคัญของภูเก็ต โดดเด่นด้วยเสาแดง มังกร และควันธูป
      เป็นศูนย์กลางแห่งหนึ่งของประเพณีถือศีลกินผัก ซึ่งถนนรอบ ๆ จะเต็มไปด้วยผู้คนชุดขาว
  lat: 7.883184
  lng: 98.383384
  osm_id: node/12270302073
  hours:
    value: Mo-Su 08:00-17:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  visit_minutes: 30
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: one-chun
  name: One Chun
  name_th: วันจันทร์ บ้านอาหารไทย
  aliases: [Wan Chan, Onechun]
  category: restaurant
  cuisines: [thai]
  priority: 4
  description:
    en: >-
      Southern Thai family cooking in a shophouse filled with old clocks and radios. Crab curry
      and moo hong, Phuket's braised pork belly, are the classic order, and it holds a 2026
      Michelin Bib Gourmand.
    th: >-
      อาหารใต้สูตรครอบครัวในตึกเก่าที่แต่งด้วยนาฬิกาและวิทยุโบราณ เมนูขึ้นชื่อคือแกงปูและหมูฮ้อง
      ได้รับบิบ กูร์มองด์ ปี 2026
  tip:
    en: Dishes are made for sharing, and there is often a queue at dinner.
    th: อาหารเหมาะสั่งมาแบ่งกัน มื้อเย็นมักต้องรอคิว
  lat: 7.885781
  lng: 98.390687
  phone: '+66 76 355 909'
  osm_id: node/5334944621
  hours:
    value: Mo,We-Su 10:00-22:00; Tu 10:00-21:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/one-chun
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/one-chun
    source_date: '2026-10'
  visit_minutes: 75
  best_times: [midday, evening]
  photos:
    - file_name: one-chun-1.jpg
      author: Vano111ru
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:One_Chun.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/2/28/One_Chun.jpg/1280px-One_Chun.jpg

- id: raya-restaurant
  name: Raya Restaurant
  name_th: ระย้า
  aliases: [Raya House]
  category: restaurant
  cuisines: [thai]
  priority: 4
  description:
    en: >-
      Phuket home cooking in an old two-storey house with tiled floors and tall shutters. It is
      best known for crab curry served with rice vermicelli.
    th: >-
      อาหารพื้นเมืองภูเก็ตในบ้านเก่าสองชั้น พื้นกระเบื้องลายและหน้าต่างบานสูง
      ขึ้นชื่อเรื่องแกงเนื้อปูกินกับเส้นหมี่
  lat: 7.885929
  lng: 98.390905
  website: https://www.rayarestaurant.net/
  osm_id: node/4149451590
  hours:
    value: Mo-Su 10:00-22:00
    source_url: https://www.phuket101.net/raya-house/
    source_date: '2026-10'
  price_level:
    value: 3
    source_url: https://www.phuket101.net/raya-house/
    source_date: '2026-10'
  visit_minutes: 75
  best_times: [midday, evening]

- id: blue-elephant
  name: Blue Elephant
  aliases: [Phra Pitak Chinpracha Mansion]
  category: restaurant
  cuisines: [thai]
  scene: old_town
  priority: 4
  description:
    en: >-
      Formal Thai dining in a mustard-yellow mansion behind a broad lawn on Krabi Road. The house
      is among the grandest of the tin era, and it also hosts a cooking school.
    th: >-
      ร้านอาหารไทยในคฤหาสน์สีเหลืองหลังสนามหญ้ากว้างบนถนนกระบี่
      เป็นบ้านที่โอ่อ่าที่สุดหลังหนึ่งของยุคเหมืองแร่ และมีโรงเรียนสอนทำอาหารด้วย
  lat: 7.886068
  lng: 98.38459
  phone: '+66 76 354 355'
  website: https://www.blueelephant.com/phuket/
  osm_id: node/4728587890
  hours:
    value: Mo-Su 11:30-22:00
    source_url: https://www.openstreetmap.org/node/4728587890
    source_date: '2026-07-14'
  visit_minutes: 120
  best_times: [evening, midday]
  photos:
    - file_name: blue-elephant-1.jpg
      author: Sharon Hahn Darlin
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Blue_Elephant,_Phuket,_Thailand_-_02.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/9/9f/Blue_Elephant%2C_Phuket%2C_Thailand_-_02.jpg/1280px-Blue_Elephant%2C_Phuket%2C_Thailand_-_02.jpg
    - file_name: blue-elephant-cooking-school-1.jpg
      author: Sharon Hahn Darlin
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Blue_Elephant,_Phuket,_Thailand_-_01.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/1/14/Blue_Elephant%2C_Phuket%2C_Thailand_-_01.jpg/1280px-Blue_Elephant%2C_Phuket%2C_Thailand_-_01.jpg

- id: go-benz
  name: Go Benz
  name_th: โกเบนซ์ ข้าวต้มแห้ง
  aliases: [Ko Benz, Gobenz]
  category: restaurant
  cuisines: [street_food, thai]
  priority: 4
  description:
    en: >-
      A street-corner institution for peppery pork rice soup, which can also be ordered dry with
      the broth on the side. It holds a 2026 Michelin Bib Gourmand and feeds the town late into
      the night.
    th: >-
      ร้านข้าวต้มหมูหัวมุมถนนที่คนภูเก็ตรู้จักดี เมนูเด่นคือข้าวต้มแห้งกับน้ำซุปหอมพริกไทย ได้รับบิบ
      กูร์มองด์ ปี 2026 และขายถึงดึก
  tip:
    en: Expect a queue. Say so when you order if you do not want offal.
    th: มักมีคิว หากไม่กินเครื่องในให้แจ้งตอนสั่ง
  lat: 7.884709
  lng: 98.382476
  phone: '+66 84 060 7799'
  osm_id: node/701603366
  hours:
    value: Tu-Su 17:00-01:30
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/go-benz
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/go-benz
    source_date: '2026-10'
  visit_minutes: 45
  best_times: [evening]

- id: baan-chinpracha
  name: Baan Chinpracha
  name_th: บ้านชินประชา
  aliases: [Chinpracha House, Ban Chinnapracha]
  category: museum
  priority: 3
  description:
    en: >-
      A tin-mining family's mansion from the early 1900s, arranged around a courtyard open to the
      sky. Patterned floor tiles, old furniture and family portraits show how the wealthy Baba
      households lived.
    th: >-
      คฤหาสน์ของตระกูลนายเหมืองอายุกว่าร้อยปี มีลานเปิดโล่งกลางบ้าน กระเบื้องลวดลาย เครื่องเรือนเก่า
      และภาพครอบครัวสะท้อนวิถีชีวิตชาวบาบ๋า
  lat: 7.885778
  lng: 98.38394
  osm_id: node/6253270085
  hours:
    value: Mo-Su 09:00-16:30
    source_url: https://www.openstreetmap.org/node/6253270085
    source_date: '2026-07-14'
  entry_fee:
    foreigner_thb: 150
    thai_thb: 100
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  visit_minutes: 45
  best_times: [morning, afternoon]

- id: museum-phuket
  name: Museum Phuket
  name_th: มิวเซียมภูเก็ต
  aliases: [Peranakannitat, Clock Tower, Chartered Bank]
  category: museum
  priority: 3
  description:
    en: >-
      The old bank and the clock-towered police station face each other across Phang Nga Road.
      Together they hold compact displays on the town's growth and its Peranakan culture.
    th: >-
      อาคารธนาคารเก่าและสถานีตำรวจที่มีหอนาฬิกาตั้งอยู่ตรงข้ามกันบนถนนพังงา
      ภายในจัดแสดงเรื่องการเติบโตของเมืองและวัฒนธรรมเพอรานากัน
  tip:
    en: It closes on Mondays, and sources disagree about its Sunday hours.
    th: ปิดวันจันทร์ ส่วนเวลาเปิดวันอาทิตย์ควรสอบถามก่อน
  lat: 7.883481
  lng: 98.39075
  osm_id: way/1233476540
  visit_minutes: 45
  best_times: [midday, afternoon]

- id: shrine-of-the-serene-light
  name: Shrine of the Serene Light
  name_th: ศาลเจ้าแสงธรรม
  aliases: [Sang Tham Shrine, Saeng Tham]
  category: temple
  priority: 3
  description:
    en: >-
      A small Hokkien family shrine set back from Phang Nga Road. Look up at the ceramic figures
      on the roof, then at the line drawings covering the walls inside.
    th: >-
      ศาลเจ้าประจำตระกูลของชาวฮกเกี้ยน ซ่อนตัวอยู่ด้านในถนนพังงา หลังคาประดับตุ๊กตากระเบื้อง
      ผนังภายในมีภาพลายเส้นงดงาม
  lat: 7.88384
  lng: 98.387721
  osm_id: node/6174607589
  hours:
    value: Mo-Su 08:30-17:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-15'
  visit_minutes: 20
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: the-charm-dining-gallery
  name: The Charm Dining Gallery
  name_th: เดอะฌาร์ม
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      Southern Thai and Peranakan dishes at the quieter west end of Dibuk Road. It holds a 2026
      Michelin Bib Gourmand, the guide's mark for good value.
    th: >-
      อาหารใต้และอาหารเพอรานากัน บนถนนดีบุกฝั่งตะวันตกที่เงียบกว่า ได้รับบิบ กูร์มองด์ ปี 2026
      สำหรับร้านอร่อยคุ้มค่า
  lat: 7.886372
  lng: 98.386179
  phone: '+66 76 530 199'
  osm_id: node/10203391219
  hours:
    value: Mo,Tu,Th-Su 11:00-21:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/the-charm
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/the-charm
    source_date: '2026-10'
  visit_minutes: 75
  best_times: [midday, evening]

- id: chuan-chim
  name: Chuan Chim
  name_th: ชวนชิม
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      An inexpensive Thai kitchen on the east side of the old town, whose name means "come and
      taste". It holds a 2026 Michelin Bib Gourmand.
    th: ร้านอาหารไทยราคาย่อมเยาทางตะวันออกของเมืองเก่า ได้รับบิบ กูร์มองด์ ปี 2026
  lat: 7.88283
  lng: 98.3928
  hours:
    value: Mo-Sa 12:00-20:30
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/chuan-chim
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/chuan-chim
    source_date: '2026-10'
  visit_minutes: 50
  best_times: [midday, evening]

- id: royd
  name: Royd
  aliases: [Restaurant Royd, Roi]
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      Southern Thai flavours reworked as fine dining, under a name taken from the dialect word for
      delicious. It is in the 2026 Michelin Guide and deserves a whole evening.
    th: >-
      อาหารใต้ในรูปแบบไฟน์ไดนิ่ง ชื่อร้านมาจากคำว่าหรอย อยู่ในมิชลิน ไกด์ ปี 2026
      ควรเผื่อเวลาไว้ทั้งค่ำ
  lat: 7.886389
  lng: 98.386059
  phone: '+66 65 554 2494'
  website: https://www.restaurantroyd.com/
  osm_id: node/12535626001
  hours:
    value: Mo,Th,Fr 17:00-23:00; Sa,Su 12:00-14:00,17:00-23:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/royd
    source_date: '2026-10'
  price_level:
    value: 4
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/royd
    source_date: '2026-10'
  visit_minutes: 150
  best_times: [evening]

- id: surf-and-turf-by-soul-kitchen
  name: Surf & Turf by Soul Kitchen
  category: restaurant
  cuisines: [international]
  priority: 3
  description:
    en: >-
      European cooking on Phang Nga Road, for the night when you want a break from chilli. It
      holds a 2026 Michelin Bib Gourmand.
    th: ร้านอาหารยุโรปบนถนนพังงา สำหรับคืนที่อยากพักจากรสเผ็ด ได้รับบิบ กูร์มองด์ ปี 2026
  lat: 7.88365
  lng: 98.390543
  phone: '+66 97 217 7434'
  osm_id: node/6144934531
  hours:
    value: Mo-Fr 17:00-22:00; Sa 12:00-14:30,17:30-22:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/surf-turf-by-soul-kitchen
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/surf-turf-by-soul-kitchen
    source_date: '2026-10'
  visit_minutes: 90
  best_times: [evening]

- id: tu-kab-khao
  name: Tu Kab Khao
  name_th: ตู้กับข้าว
  aliases: [Tu Kap Khao]
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      Phuket and southern Thai dishes in a restored building on Phang Nga Road. The name means the
      food cupboard of an old Thai kitchen.
    th: >-
      อาหารพื้นเมืองภูเก็ตและอาหารใต้ในอาคารเก่าที่บูรณะใหม่บนถนนพังงา
      เหมาะกับมื้อครอบครัวระหว่างเที่ยวเมืองเก่า
  lat: 7.883686
  lng: 98.388202
  phone: '+66 76 608 888'
  osm_id: node/6269054185
  hours:
    value: Mo-Su 11:00-21:00
    source_url: https://www.openstreetmap.org/node/6269054185
    source_date: '2026-07-14'
  visit_minutes: 75
  best_times: [midday, evening]

- id: kopitiam-by-wilai
  name: Kopitiam by Wilai
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      A shophouse on Thalang Road kept in the style of a Hokkien coffee shop, with old photographs
      on the walls. It is an easy introduction to local noodles and Baba dishes.
    th: >-
      ร้านในตึกแถวถนนถลาง ตกแต่งแบบร้านกาแฟฮกเกี้ยนพร้อมภาพถ่ายเก่า เหมาะเริ่มชิมหมี่และอาหารบาบ๋า
  lat: 7.884777
  lng: 98.388084
  phone: '+66 83 606 9776'
  osm_id: node/4205170189
  hours:
    value: Mo-Sa 11:00-22:00
    source_url: https://www.openstreetmap.org/node/4205170189
    source_date: '2026-07-14'
  visit_minutes: 50
  best_times: [midday, evening]

- id: a-pong-mae-sunee
  name: A Pong Mae Sunee
  name_th: อาโป้งแม่สุณี
  aliases: [Apong]
  category: cafe
  cuisines: [street_food]
  scene: thai_food
  priority: 3
  description:
    en: >-
      A stall that makes one thing: a pong, a thin coconut pancake with crisp edges, rolled while
      warm. It holds a 2026 Michelin Bib Gourmand.
    th: >-
      แผงเล็กที่ขายอาโป้งอย่างเดียว แป้งบางหอมกะทิ ขอบกรอบ ม้วนตอนร้อน ๆ ได้รับบิบ กูร์มองด์ ปี 2026
  tip:
    en: >-
      It packs up when sold out. Its closing days are unconfirmed, so check before a special trip.
    th: ขายหมดแล้วปิดเลย ยังไม่ยืนยันวันหยุดของร้าน ควรสอบถามก่อนเดินทาง
  lat: 7.885813
  lng: 98.387383
  phone: '+66 86 743 7557'
  osm_id: node/4149517190
  hours:
    value: '09:00-14:00'
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/a-pong-mae-sunee
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/a-pong-mae-sunee
    source_date: '2026-10'
  visit_minutes: 15
  best_times: [morning, midday]

- id: mee-ton-poe
  name: Mee Ton Poe
  name_th: หมี่ต้นโพธิ์
  aliases: [Mee Ton Poh, Mi Ton Pho]
  category: restaurant
  cuisines: [street_food, thai]
  priority: 3
  description:
    en: >-
      A long-running noodle shop by the clock tower roundabout. Order Hokkien mee, thick yellow
      noodles fried in gravy, which is the town's everyday lunch.
    th: >-
      ร้านหมี่เก่าแก่ข้างวงเวียนหอนาฬิกา เมนูหลักคือหมี่ผัดฮกเกี้ยนเส้นเหลืองน้ำขลุกขลิก
      มื้อกลางวันประจำของชาวเมือง
  lat: 7.880006
  lng: 98.392089
  osm_id: node/2424927390
  hours:
    value: Mo-Su 09:30-18:30
    source_url: https://www.phuket101.net/mee-ton-poe-hokkien-noodles-phuket/
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://www.phuket101.net/mee-ton-poe-hokkien-noodles-phuket/
    source_date: '2026-10'
  visit_minutes: 40
  best_times: [midday]

- id: lock-tien
  name: Lock Tien
  aliases: [Lok Tien, Loktien]
  category: restaurant
  cuisines: [street_food, thai]
  priority: 3
  description:
    en: >-
      A food court where separate stalls each cook a Phuket speciality, such as Hokkien noodles or
      fresh spring rolls. It lets you taste several at one table.
    th: >-
      ศูนย์อาหารพื้นเมืองที่แต่ละร้านขายเมนูถนัดของตน เช่น หมี่ฮกเกี้ยนและปอเปี๊ยะสด
      ชิมได้หลายอย่างในโต๊ะเดียว
  tip:
    en: Listings give two different addresses, so confirm the location before you go.
    th: แหล่งข้อมูลระบุที่ตั้งไม่ตรงกัน ควรตรวจสอบก่อนเดินทาง
  lat: 7.88118
  lng: 98.38644
  phone: '+66 87 387 3803'
  osm_id: node/1415685604
  visit_minutes: 40
  best_times: [midday]

- id: the-vegan-table
  name: The Vegan Table
  category: restaurant
  cuisines: [vegan, vegetarian]
  priority: 3
  description:
    en: >-
      A fully plant-based restaurant just south of the old town's main streets. You can order
      without asking about fish sauce or shrimp paste.
    th: >-
      ร้านอาหารวีแกนทางใต้ของถนนสายหลักในเมืองเก่า สั่งได้สบายใจโดยไม่ต้องถามเรื่องน้ำปลาหรือกะปิ
  tip:
    en: Its closing days are unconfirmed, so check before a special trip.
    th: ยังไม่ยืนยันวันหยุดของร้าน ควรสอบถามก่อนเดินทาง
  lat: 7.882879
  lng: 98.39047
  phone: '+66 94 834 4066'
  osm_id: node/6137061586
  hours:
    value: '12:00-22:00'
    source_url: https://www.openstreetmap.org/node/6137061586
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [midday, evening]

- id: campus-coffee-roasters
  name: Campus Coffee Roasters
  category: cafe
  cuisines: [coffee]
  priority: 3
  description:
    en: >-
      A specialty coffee bar on Krabi Road that roasts its own beans. It is a few steps from the
      Thai Hua Museum.
    th: ร้านกาแฟสเปเชียลตี้บนถนนกระบี่ที่คั่วเมล็ดเอง อยู่ใกล้พิพิธภัณฑ์ภูเก็ตไทยหัว
  lat: 7.884934
  lng: 98.387353
  website: https://www.instagram.com/campuscoffeeroasters/
  osm_id: node/6187099688
  hours:
    value: Mo-Su 08:00-18:00
    source_url: https://www.thewaytocoffee.com/best-cafes-phuket/
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://www.thewaytocoffee.com/best-cafes-phuket/
    source_date: '2026-10'
  visit_minutes: 40
  best_times: [morning, afternoon]

- id: dou-brew-coffee-and-craft
  name: Dou Brew Coffee & Craft
  category: cafe
  cuisines: [coffee]
  priority: 3
  description:
    en: >-
      A coffee shop among the painted shophouses of Soi Romanee. Sit down here once you have taken
      your pictures of the lane.
    th: ร้านกาแฟท่ามกลางตึกแถวสีสดของซอยรมณีย์ เหมาะนั่งพักหลังเดินถ่ายรูป
  lat: 7.885361
  lng: 98.389125
  osm_id: node/8273046717
  hours:
    value: Mo-Fr 08:00-18:00; Sa,Su 08:00-19:00
    source_url: https://www.phuket101.net/dou-brew-coffee-craft/
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://www.phuket101.net/dou-brew-coffee-craft/
    source_date: '2026-10'
  visit_minutes: 40
  best_times: [morning, afternoon]

- id: torrys-ice-cream
  name: Torry's Ice Cream
  aliases: [Torrys]
  category: cafe
  priority: 3
  description:
    en: >-
      An ice cream parlour in a pink shophouse on Soi Romanee. Its best ideas pair scoops with
      traditional Phuket sweets.
    th: ร้านไอศกรีมในตึกแถวสีชมพูซอยรมณีย์ จุดเด่นคือการจับคู่ไอศกรีมกับขนมพื้นเมืองภูเก็ต
  lat: 7.885459
  lng: 98.389245
  website: https://www.torrysicecream.com/
  osm_id: node/4692924289
  hours:
    value: Mo-Su 10:00-18:00
    source_url: https://danielfooddiary.com/2026/07/25/torrysicecream/
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://danielfooddiary.com/2026/07/25/torrysicecream/
    source_date: '2026-10'
  visit_minutes: 30
  best_times: [afternoon, midday]

- id: bebop-live-music-bar
  name: Bebop Live Music Bar
  category: bar
  priority: 3
  description:
    en: >-
      A live music bar in the middle of the old town. It is for listening over a drink after
      dinner, a long way in spirit from Patong's clubs.
    th: บาร์ดนตรีสดกลางเมืองเก่า เหมาะนั่งฟังเพลงหลังมื้อค่ำ บรรยากาศต่างจากคลับในป่าตอง
  lat: 7.88388
  lng: 98.3875
  website: https://www.facebook.com/714269582045888/
  hours:
    value: Mo-Fr 18:00-24:00; Sa,Su 15:00-24:00
    source_url: https://www.phuket101.net/best-live-music-bars-in-phuket/
    source_date: '2026-10'
  minimum_age:
    value: 20
    source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
    source_date: '2026-05-29'
  visit_minutes: 90
  best_times: [evening]

- id: the-memory-at-on-on-hotel
  name: The Memory at On On Hotel
  name_th: โรงแรมออนออน
  aliases: [On On Hotel]
  category: hotel
  scene: old_town
  priority: 3
  description:
    en: >-
      Phuket's oldest hotel has taken guests on Phang Nga Road since the 1920s and stood in for a
      Bangkok hostel in the film The Beach. It has since been restored around its inner courtyard.
    th: >-
      โรงแรมเก่าแก่ที่สุดของภูเก็ตบนถนนพังงา เคยเป็นฉากในภาพยนตร์เรื่อง เดอะบีช
      ปัจจุบันบูรณะใหม่โดยคงลานกลางอาคารไว้
  lat: 7.883808
  lng: 98.388544
  website: https://www.thememoryhotel.com/
  osm_id: node/11627936853
  visit_minutes: 30
  best_times: [afternoon]
  photos:
    - file_name: the-memory-at-on-on-hotel-1.jpg
      author: Sharon Hahn Darlin
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kasikorn_Bank_%26_The_Memory_at_On_On_Hotel._Phuket,_Thailand.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/3/39/Kasikorn_Bank_%26_The_Memory_at_On_On_Hotel._Phuket%2C_Thailand.jpg/1280px-Kasikorn_Bank_%26_The_Memory_at_On_On_Hotel._Phuket%2C_Thailand.jpg

- id: royal-wellness-spa
  name: Royal Wellness Spa
  category: spa
  priority: 3
  description:
    en: >-
      The spa on the third floor of the Royal Phuket City Hotel. Its packages combine herbal
      compresses with neck and shoulder massage, welcome after a day on foot.
    th: >-
      สปาบนชั้น 3 ของโรงแรมรอยัลภูเก็ตซิตี้ มีแพ็กเกจประคบสมุนไพรพร้อมนวดคอบ่า
      เหมาะหลังเดินเที่ยวทั้งวัน
  lat: 7.882943
  lng: 98.394902
  website: https://www.royalwellnessspaphuket.com
  hours:
    value: Mo-Su 10:00-23:00
    source_url: https://github.com/lovedesignwork/royalphuketcity-hotel/blob/1f077230776e7063d9d422811083a9f604f2ab19/src/lib/spa-treatments.ts
    source_date: '2027-01-02'
  visit_minutes: 90
  best_times: [afternoon, evening]

- id: wat-mongkol-nimit
  name: Wat Mongkol Nimit
  name_th: วัดมงคลนิมิตร
  aliases: [Wat Klang]
  category: temple
  priority: 2
  description:
    en: >-
      A Thai Buddhist temple in the middle of a largely Chinese quarter, facing the north end of
      Soi Romanee. Its grounds are a calm pause on an old town walk.
    th: วัดไทยกลางย่านชาวจีน อยู่ตรงปลายซอยรมณีย์ด้านเหนือ ลานวัดสงบ เหมาะพักระหว่างเดินชมเมือง
  lat: 7.886335
  lng: 98.389094
  osm_id: node/702197108
  visit_minutes: 25
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: vegan-station
  name: Vegan Station
  category: restaurant
  cuisines: [vegan, vegetarian]
  priority: 2
  description:
    en: >-
      Chinese-style vegan food a few doors from Jui Tui Shrine. This corner of town is the home of
      Phuket's meat-free festival cooking.
    th: >-
      อาหารวีแกนสไตล์จีน ห่างจากศาลเจ้าจุ้ยตุ่ยไม่กี่ก้าว ในย่านที่เป็นศูนย์กลางของอาหารเจภูเก็ต
  lat: 7.883603
  lng: 98.383754
  osm_id: node/13335364901
  hours:
    value: Mo-Su 09:00-20:00
    source_url: https://www.openstreetmap.org/node/13335364901
    source_date: '2026-07-14'
  visit_minutes: 45
  best_times: [midday, evening]

- id: royal-phuket-city-hotel
  name: Royal Phuket City Hotel
  name_th: โรงแรมรอยัลภูเก็ตซิตี้
  category: hotel
  priority: 2
  description:
    en: >-
      A large city hotel at the east end of Phang Nga Road, with a spa in the building. The
      shophouse streets are a short walk away.
    th: โรงแรมใหญ่ในเมืองทางตะวันออกของถนนพังงา มีสปาในอาคาร เดินไปย่านตึกเก่าได้ไม่ไกล
  lat: 7.882943
  lng: 98.394902
  website: https://royalphuketcity.com
  visit_minutes: 30
  best_times: [afternoon]

- id: methee-cashew
  name: Methee Cashew
  name_th: ร้านเมธี ภูเก็ต
  aliases: [Methee Cashew Nut]
  category: shop
  priority: 2
  description:
    en: >-
      A shop devoted to cashews, a long-established Phuket crop. It is a practical stop for gifts
      that survive a suitcase.
    th: ร้านเม็ดมะม่วงหิมพานต์ ของฝากคู่เมืองภูเก็ต ซื้อติดกระเป๋ากลับบ้านได้สะดวก
  lat: 7.88162
  lng: 98.395471
  phone: '+66 76 219 622'
  osm_id: node/5301588221
  hours:
    value: Mo-Su 09:00-17:30
    source_url: https://www.openstreetmap.org/node/5301588221
    source_date: '2026-07-14'
  visit_minutes: 25
  best_times: [midday, afternoon]
