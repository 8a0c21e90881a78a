- id: ao-yon-beach
  name: Ao Yon Beach
  name_th: หาดอ่าวยน
  aliases: [Ao Yon Bay]
  category: beach
  priority: 4
  description:
    en: >-
      A sheltered bay on Cape Panwa, with houses under the palms and yachts at anchor. It is one
      of the few Phuket beaches that usually stays calm through the monsoon.
    th: >-
      อ่าวหลบลมบนแหลมพันวา มีบ้านใต้ทิวมะพร้าวและเรือใบทอดสมอ
      เป็นหนึ่งในไม่กี่หาดที่มักสงบแม้ในหน้ามรสุม
  tip:
    en: Swimming is best around high tide.
    th: เล่นน้ำได้ดีที่สุดช่วงน้ำขึ้น
  lat: 7.81406
  lng: 98.396333
  osm_id: relation/16057231
  visit_minutes: 150
  best_times: [morning, afternoon]
  monsoon_exposure: sheltered
  photos:
    - file_name: ao-yon-beach-1.jpg
      author: Slleong
      licence: CC0
      licence_url: https://creativecommons.org/publicdomain/zero/1.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Ao_Yon_5.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/b/ba/Ao_Yon_5.jpg/1280px-Ao_Yon_5.jpg
    - file_name: ao-yon-beach-2.jpg
      author: Slleong
      licence: CC0
      licence_url: https://creativecommons.org/publicdomain/zero/1.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Ao_Yon_7.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/8/83/Ao_Yon_7.jpg/1280px-Ao_Yon_7.jpg

- id: khao-khad-viewpoint
  name: Khao Khad Viewpoint
  name_th: หอชมวิวเขาขาด
  aliases: [Khao Khad Views Tower, Kao Khad]
  category: viewpoint
  priority: 4
  description:
    en: >-
      A hilltop tower with a full circle of views: Chalong Bay and the Big Buddha one way, the
      town and eastern islands the other. It sees a fraction of the west coast's visitors.
    th: >-
      หอชมวิวบนยอดเขาที่มองได้รอบทิศ ด้านหนึ่งเป็นอ่าวฉลองและพระใหญ่
      อีกด้านเป็นตัวเมืองและหมู่เกาะตะวันออก คนน้อยกว่าฝั่งตะวันตกมาก
  lat: 7.834684
  lng: 98.38355
  osm_id: node/1957082023
  visit_minutes: 45
  best_times: [sunset, afternoon]
  photos:
    - file_name: khao-khad-viewpoint-1.jpg
      author: Slleong
      licence: CC0
      licence_url: https://creativecommons.org/publicdomain/zero/1.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kao_Khad_3.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/3/3f/Kao_Khad_3.jpg/1280px-Kao_Khad_3.jpg
    - file_name: khao-khad-viewpoint-2.jpg
      author: Rom870
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kao-Khad_Views_tower_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/d/d2/Kao-Khad_Views_tower_-_panoramio.jpg
    - file_name: khao-khad-viewpoint-3.jpg
      author: Slleong
      licence: CC0
      licence_url: https://creativecommons.org/publicdomain/zero/1.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kao_Khad_2.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/f/f9/Kao_Khad_2.jpg/1280px-Kao_Khad_2.jpg

- id: cape-panwa
  name: Cape Panwa
  name_th: แหลมพันวา
  aliases: [Laem Panwa]
  category: viewpoint
  priority: 3
  description:
    en: >-
      The island's southeastern tip has a quiet seafront and views to Koh Lon and Koh Hey. It is
      an unhurried place for a late afternoon walk.
    th: >-
      ปลายแหลมตะวันออกเฉียงใต้ของเกาะ มีทางเดินริมทะเลเงียบ ๆ และวิวเกาะโหลนกับเกาะเฮ
      เหมาะเดินเล่นยามเย็น
  lat: 7.805506
  lng: 98.405467
  osm_id: node/11118203326
  visit_minutes: 45
  best_times: [afternoon, sunset]
  photos:
    - file_name: cape-panwa-1.jpg
      author: Whym
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Cape_Panwa,_Phuket_sea_and_boat_2014.JPG
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/d/d6/Cape_Panwa%2C_Phuket_sea_and_boat_2014.JPG/1280px-Cape_Panwa%2C_Phuket_sea_and_boat_2014.JPG

- id: phuket-aquarium
  name: Phuket Aquarium
  name_th: สถานแสดงพันธุ์สัตว์น้ำภูเก็ต
  category: attraction
  scene: island
  priority: 3
  description:
    en: >-
      A small public aquarium run by the marine research centre at the end of Cape Panwa. Andaman
      reef fish and a walk-through tunnel make it a good rainy-day hour with children.
    th: >-
      อควาเรียมขนาดเล็กของศูนย์วิจัยทางทะเลที่ปลายแหลมพันวา มีปลาแนวปะการังอันดามันและอุโมงค์ใต้น้ำ
      เหมาะพาเด็กมาในวันฝนตก
  lat: 7.803481
  lng: 98.407934
  osm_id: way/481948258
  visit_minutes: 75
  best_times: [midday, afternoon]

- id: baba-nest
  name: Baba Nest
  category: bar
  scene: viewpoint
  priority: 3
  description:
    en: >-
      A rooftop deck ringed by an infinity pool at the top of the Sri Panwa resort. You sit on
      floor cushions with sea and islands on nearly every side.
    th: >-
      ดาดฟ้าล้อมด้วยสระอินฟินิตี้บนจุดสูงสุดของศรีพันวา นั่งบนเบาะชมทะเลและหมู่เกาะได้เกือบรอบทิศ
  tip:
    en: Booking is required, and there is a high minimum spend per person.
    th: ต้องจองล่วงหน้า และมียอดใช้จ่ายขั้นต่ำต่อคนค่อนข้างสูง
  lat: 7.801217
  lng: 98.411353
  phone: '+66 76 371 000'
  website: https://www.babaphuket.com/baba-nest-best-exclusive-rooftop-bar/
  osm_id: node/5225590925
  hours:
    value: Mo-Su 17:00-20:00
    source_url: https://www.babaphuket.com/baba-nest-best-exclusive-rooftop-bar/
    source_date: '2026-10'
  minimum_age:
    value: 20
    source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
    source_date: '2026-05-29'
  visit_minutes: 120
  best_times: [sunset]
  photos:
    - file_name: baba-nest-1.jpg
      author: Sri panwa Hotel
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Baba_Nest.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/b/b8/Baba_Nest.jpg/1280px-Baba_Nest.jpg

- id: baba-soul-food
  name: Baba Soul Food
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      The Thai restaurant of the Sri Panwa resort, high on the cape. It cooks home-style dishes in
      a polished setting.
    th: ห้องอาหารไทยของศรีพันวาบนแหลมสูง เสิร์ฟกับข้าวรสบ้าน ๆ ในบรรยากาศหรู
  tip:
    en: Its closing days are unconfirmed, so check before a special trip.
    th: ยังไม่ยืนยันวันหยุดของร้าน ควรสอบถามก่อนเดินทาง
  lat: 7.804928
  lng: 98.408573
  website: http://www.babaphuket.com/baba-soul-food-thai-cuisine/
  osm_id: node/11617026917
  hours:
    value: '12:00-22:00'
    source_url: https://www.phuket101.net/baba-soul-food/
    source_date: '2026-10'
  price_level:
    value: 3
    source_url: https://www.phuket101.net/baba-soul-food/
    source_date: '2026-10'
  visit_minutes: 90
  best_times: [evening, midday]

- id: panwa-house
  name: Panwa House
  category: restaurant
  cuisines: [thai, seafood]
  scene: old_town
  priority: 3
  description:
    en: >-
      Thai food and seafood in a Sino-Portuguese style house on the beach of the Cape Panwa Hotel.
      The veranda and palms make it one of the cape's prettiest dinners.
    th: >-
      อาหารไทยและอาหารทะเลในบ้านสไตล์ชิโนโปรตุกีส ริมหาดของโรงแรมเคปพันวา
      ระเบียงและทิวมะพร้าวทำให้มื้อค่ำน่าประทับใจ
  lat: 7.805796
  lng: 98.410113
  website: https://capepanwa.com/panwahouse/
  osm_id: node/5382471637
  hours:
    value: Tu-Su 18:30-23:00
    source_url: https://www.openstreetmap.org/node/5382471637
    source_date: '2026-07-14'
  visit_minutes: 105
  best_times: [evening]

- id: sri-panwa
  name: Sri Panwa
  name_th: ศรีพันวา
  category: hotel
  priority: 3
  description:
    en: >-
      Pool villas scattered through the forest on the very tip of Cape Panwa. The estate is steep,
      and the reward is a wide view of the southern islands.
    th: พูลวิลล่ากระจายตัวในป่าบนปลายแหลมพันวา พื้นที่ลาดชันแต่ได้วิวหมู่เกาะทางใต้กว้างไกล
  lat: 7.802075
  lng: 98.410855
  website: https://www.sripanwa.com/
  osm_id: node/9737184165
  visit_minutes: 60
  best_times: [afternoon]
  photos:
    - file_name: sri-panwa-1.jpg
      author: David Hieb (Unsplash)
      licence: CC0
      licence_url: https://creativecommons.org/publicdomain/zero/1.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Sri_Panwa_Phuket,_Vichit,_Thailand_(Unsplash).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/f/fd/Sri_Panwa_Phuket%2C_Vichit%2C_Thailand_%28Unsplash%29.jpg/1280px-Sri_Panwa_Phuket%2C_Vichit%2C_Thailand_%28Unsplash%29.jpg

- id: cool-spa
  name: Cool Spa
  name_th: คูล สปา บาย ศรีพันวา
  category: spa
  priority: 2
  description:
    en: >-
      The spa of the Sri Panwa resort, on the wooded tip of the cape. An afternoon treatment leads
      neatly into sunset at Baba Nest.
    th: >-
      สปาของศรีพันวาบนปลายแหลมอันร่มรื่น ทำทรีตเมนต์ช่วงบ่ายแล้วไปชมพระอาทิตย์ตกที่บาบาเนสต์ต่อได้
  lat: 7.802872
  lng: 98.409802
  website: https://www.coolspaphuket.com/th/luxury-cool-spa-phuket/
  hours:
    value: Mo-Su 10:00-19:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2025-08-15'
  visit_minutes: 120
  best_times: [afternoon]
