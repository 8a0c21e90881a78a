- id: big-buddha
  name: Big Buddha
  name_th: พระใหญ่
  aliases: [Phra Yai, Ming Mongkol Buddha, พระพุทธมิ่งมงคลเอกนาคคีรี]
  category: temple
  priority: 5
  description:
    en: >-
      A 45-metre seated Buddha clad in white marble crowns the Nakkerd Hills, with Chalong Bay
      spread out below. It reopened in March 2026 after a landslide, with access limited to the
      statue, main stairs, temple area and terraces.
    th: >-
      พระพุทธรูปหินอ่อนสีขาวสูง 45 เมตรบนยอดเขานาคเกิด มองเห็นอ่าวฉลองเบื้องล่าง กลับมาเปิดเมื่อมีนาคม
      2026 หลังเหตุดินถล่ม เข้าชมได้เฉพาะองค์พระ บันไดหลัก บริเวณวัด และลานชมวิว
  tip:
    en: Last entry is half an hour before closing, so it is not a sunset stop.
    th: ปิดรับผู้เข้าชมก่อนเวลาปิดครึ่งชั่วโมง จึงไม่เหมาะมารอชมพระอาทิตย์ตก
  lat: 7.82773
  lng: 98.312811
  osm_id: way/242673270
  hours:
    value: Mo-Su 09:00-18:00
    source_url: https://www.phuket101.net/phuket-big-buddha/
    source_date: '2026-10-15'
  entry_fee:
    foreigner_thb: 0
    thai_thb: 0
    source_url: https://www.phuket101.net/phuket-big-buddha/
    source_date: '2026-10-15'
  visit_minutes: 75
  best_times: [morning, afternoon]
  dress_code: cover_up
  photos:
    - file_name: big-buddha-1.jpg
      author: Subhrajyoti07
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:The_Big_Buddha,_Phuket.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/5/56/The_Big_Buddha%2C_Phuket.jpg/1280px-The_Big_Buddha%2C_Phuket.jpg
    - file_name: big-buddha-2.jpg
      author: Daniel P
      licence: Pexels License
      licence_url: https://www.pexels.com/license/
      source_page_url: https://www.pexels.com/photo/big-buddha-statue-in-phuket-25932175/
    - file_name: big-buddha-3.jpg
      author: CEphoto, Uwe Aranas
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Thailand_Big-Buddha-of-Phuket-05.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/9/9a/Phuket_Thailand_Big-Buddha-of-Phuket-05.jpg/1280px-Phuket_Thailand_Big-Buddha-of-Phuket-05.jpg
    - file_name: big-buddha-4.jpg
      author: Mussi Katz
      licence: CC0
      licence_url: https://creativecommons.org/publicdomain/zero/1.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Big_Buddha_-_Phuket.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/5/50/Big_Buddha_-_Phuket.jpg/1280px-Big_Buddha_-_Phuket.jpg

- id: wat-chalong
  name: Wat Chalong
  name_th: วัดฉลอง
  aliases: [Chalong Temple, Wat Chaithararam, วัดไชยธาราราม]
  category: temple
  priority: 5
  description:
    en: >-
      Phuket's most revered temple honours Luang Pho Chaem, the abbot who rallied villagers during
      a miners' uprising in 1876. Climb the tall chedi, which holds a relic of the Buddha, for a
      view over the gilded roofs.
    th: >-
      วัดที่ชาวภูเก็ตเคารพที่สุด มีรูปหล่อหลวงพ่อแช่มผู้เป็นขวัญกำลังใจของชาวบ้านในเหตุการณ์อั้งยี่
      ขึ้นพระมหาธาตุเจดีย์ที่ประดิษฐานพระบรมสารีริกธาตุเพื่อชมวิวรอบวัดได้
  tip:
    en: >-
      Shoes come off at each hall. The sudden bangs are firecrackers, lit in thanks for answered
      prayers.
    th: ถอดรองเท้าก่อนเข้าอาคาร เสียงดังที่ได้ยินคือประทัดแก้บน
  lat: 7.846252
  lng: 98.337097
  osm_id: way/242673271
  hours:
    value: Mo-Su 07:00-17:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  entry_fee:
    foreigner_thb: 0
    thai_thb: 0
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  visit_minutes: 60
  best_times: [morning, afternoon]
  dress_code: cover_up
  photos:
    - file_name: wat-chalong-1.jpg
      author: CEphoto, Uwe Aranas
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Thailand_Wat-Chalong-01.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/1/16/Phuket_Thailand_Wat-Chalong-01.jpg/1280px-Phuket_Thailand_Wat-Chalong-01.jpg
    - file_name: wat-chalong-2.jpg
      author: Namfon Sasimaporn
      licence: Pexels License
      licence_url: https://www.pexels.com/license/
      source_page_url: https://www.pexels.com/photo/wat-chalong-temple-in-phuket-thailand-19578324/
    - file_name: wat-chalong-3.jpg
      author: 'Edwin Lee (derivative work: MrPanyGoff)'
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Grand_Pagoda_-_Wat_Chalong.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/4/44/Grand_Pagoda_-_Wat_Chalong.jpg/1280px-Grand_Pagoda_-_Wat_Chalong.jpg
    - file_name: wat-chalong-4.jpg
      author: Christophe95
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Wat_Chalong_(Phuket).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/0/0b/Wat_Chalong_%28Phuket%29.jpg/1280px-Wat_Chalong_%28Phuket%29.jpg
    - file_name: wat-chalong-5.jpg
      author: CEphoto, Uwe Aranas
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Thailand_Wat-Chalong-03.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/1/10/Phuket_Thailand_Wat-Chalong-03.jpg/3840px-Phuket_Thailand_Wat-Chalong-03.jpg

- id: mor-mu-dong
  name: Mor Mu Dong
  name_th: หมอมูดง
  aliases: [Mor Mudong, Mo Mu Dong]
  category: restaurant
  cuisines: [seafood, thai]
  scene: seafood
  priority: 4
  description:
    en: >-
      Southern Thai seafood served in thatched huts beside the mangroves, down a back lane east of
      Chalong. Stuffed mackerel is the dish it is known for, and it holds a 2026 Michelin Bib
      Gourmand.
    th: >-
      อาหารใต้และอาหารทะเลในซุ้มมุงจากริมป่าชายเลน ทางตะวันออกของฉลอง ขึ้นชื่อเรื่องปลาทูยัดไส้
      ได้รับบิบ กูร์มองด์ ปี 2026
  tip:
    en: It closes on the 15th of each month.
    th: ร้านหยุดทุกวันที่ 15 ของเดือน
  lat: 7.843137
  lng: 98.371993
  phone: '+66 88 766 1634'
  osm_id: node/4179814015
  hours:
    value: Mo-Su 10:00-21:00; Jan 15,Feb 15,Mar 15,Apr 15,May 15,Jun 15,Jul 15,Aug 15,Sep 15,Oct 15,Nov 15,Dec 15 off
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/mor-mu-dong
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/mor-mu-dong
    source_date: '2026-10'
  visit_minutes: 90
  best_times: [midday, evening]

- id: kan-eang-at-pier
  name: Kan Eang@Pier
  name_th: ร้านกันเอง
  aliases: [Kan Eang, Kaneang]
  category: restaurant
  cuisines: [seafood, thai]
  scene: seafood
  priority: 3
  description:
    en: >-
      A long-established seafood restaurant stretched along the waterfront beside Chalong Pier.
      Tables under the trees look out at the boats, which makes it the natural dinner after an
      island trip.
    th: >-
      ร้านอาหารทะเลเก่าแก่ริมน้ำข้างท่าเรืออ่าวฉลอง โต๊ะใต้ร่มไม้มองเห็นเรือในอ่าว
      เหมาะกับมื้อเย็นหลังกลับจากเกาะ
  lat: 7.819901
  lng: 98.344417
  website: https://kaneang.com/
  osm_id: node/1319826677
  hours:
    value: Mo-Su 10:00-23:00
    source_url: https://www.phuket101.net/kan-eang-pier/
    source_date: '2026-10'
  price_level:
    value: 3
    source_url: https://www.phuket101.net/kan-eang-pier/
    source_date: '2026-10'
  visit_minutes: 90
  best_times: [evening, midday]

- id: pure-vegan-heaven
  name: Pure Vegan Heaven
  category: restaurant
  cuisines: [vegan, vegetarian]
  priority: 3
  description:
    en: >-
      A vegan restaurant by Soi Ta-iad, Chalong's street of Muay Thai camps and gyms. It is a
      short ride from Wat Chalong.
    th: ร้านอาหารวีแกนแถวซอยตาเอียด ย่านค่ายมวยและยิมของฉลอง ไม่ไกลจากวัดฉลอง
  lat: 7.854049
  lng: 98.344685
  osm_id: node/4571120089
  hours:
    value: Mo-Sa 09:00-22:00
    source_url: https://www.openstreetmap.org/node/4571120089
    source_date: '2026-07-14'
  visit_minutes: 50
  best_times: [midday, evening]

- id: chalong-bay-viewpoint
  name: Chalong Bay Viewpoint
  category: viewpoint
  priority: 2
  description:
    en: >-
      A stop on the road up to the Big Buddha, facing east over Chalong. The bay below is dotted
      with moored boats, with Koh Lon behind them.
    th: >-
      จุดแวะริมถนนขึ้นพระใหญ่ หันไปทางตะวันออก เห็นเรือจอดเต็มอ่าวฉลองโดยมีเกาะโหลนเป็นฉากหลัง
  lat: 7.831638
  lng: 98.31748
  osm_id: node/7099245286
  visit_minutes: 15
  best_times: [morning, afternoon]
  photos:
    - file_name: chalong-bay-1.jpg
      author: Christophe95
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Chalong_Pier.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/4/48/Chalong_Pier.jpg/1280px-Chalong_Pier.jpg
    - file_name: chalong-bay-2.jpg
      author: Vano111ru
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Chalong_Bay.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/c/ca/Chalong_Bay.jpg/1280px-Chalong_Bay.jpg

- id: dd-fusion-food
  name: DD Fusion Food
  category: restaurant
  cuisines: [international, thai]
  priority: 2
  description:
    en: >-
      Italian and Thai dishes share the menu at this homestay restaurant. It is just south of
      Chalong Circle, near the pier.
    th: ร้านอาหารของโฮมสเตย์ที่มีทั้งเมนูอิตาเลียนและไทย อยู่ทางใต้ของห้าแยกฉลอง ใกล้ท่าเรือ
  lat: 7.817165
  lng: 98.338494
  osm_id: node/8292119653
  hours:
    value: Tu-Su 11:30-14:30,18:00-22:00
    source_url: https://www.openstreetmap.org/node/8292119653
    source_date: '2026-07-14'
  visit_minutes: 75
  best_times: [midday, evening]

- id: chao-doi
  name: Chao Doi
  category: cafe
  cuisines: [coffee]
  priority: 2
  description:
    en: >-
      A roadside coffee shop on the way from Chalong Circle to Kata. It is a convenient first stop
      before the hill.
    th: ร้านกาแฟริมทางจากห้าแยกฉลองไปกะตะ แวะได้สะดวกก่อนขึ้นเขา
  lat: 7.823863
  lng: 98.33241
  phone: '+66 95 423 4182'
  website: http://www.chaodoicoffee.com
  osm_id: way/710389453
  hours:
    value: Mo-Su 07:00-18:00
    source_url: https://www.openstreetmap.org/way/710389453
    source_date: '2026-07-14'
  visit_minutes: 25
  best_times: [morning]

- id: chalong-pier
  name: Chalong Pier
  name_th: ท่าเรืออ่าวฉลอง
  aliases: [Ao Chalong Pier]
  category: transport
  priority: 1
  description:
    en: >-
      A very long jetty into the island's main yacht anchorage. Dive boats and day trips to Koh
      Hey and Racha leave from here.
    th: >-
      สะพานท่าเรือยาวกลางอ่าวจอดเรือยอชต์หลักของเกาะ เป็นจุดออกเรือดำน้ำและทัวร์เกาะเฮกับเกาะราชา
  lat: 7.81939
  lng: 98.350993
  osm_id: node/270986823
  visit_minutes: 30
  best_times: [morning]
  photos:
    - file_name: chalong-pier-1.jpg
      author: JULIANISME
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Chalong_Pier_03.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/6/66/Phuket_Chalong_Pier_03.jpg/1280px-Phuket_Chalong_Pier_03.jpg
    - file_name: chalong-pier-2.jpg
      author: JULIANISME
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Chalong_Pier_01.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/c/c3/Phuket_Chalong_Pier_01.jpg/1280px-Phuket_Chalong_Pier_01.jpg
