- id: mai-khao-beach
  name: Mai Khao Beach
  name_th: หาดไม้ขาว
  aliases: [Maikhao]
  category: beach
  priority: 4
  description:
    en: >-
      Phuket's longest beach runs for about eleven kilometres of coarse, mostly empty sand. It is
      better for walking than swimming, because the bottom drops away steeply.
    th: >-
      หาดที่ยาวที่สุดของภูเก็ต ราวสิบเอ็ดกิโลเมตร ทรายหยาบและแทบไม่มีคน
      เหมาะเดินเล่นมากกว่าเล่นน้ำเพราะพื้นทะเลลาดชัน
  tip:
    en: It is part of Sirinat National Park, where alcohol is banned.
    th: หาดอยู่ในเขตอุทยานแห่งชาติสิรินาถ ห้ามดื่มเครื่องดื่มแอลกอฮอล์
  lat: 8.14556
  lng: 98.297178
  osm_id: relation/16031134
  visit_minutes: 120
  best_times: [morning, sunset, afternoon]
  monsoon_exposure: exposed
  photos:
    - file_name: mai-khao-beach-1.jpg
      author: Athichitra
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Sirinat_National_Park15.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/d/d0/Sirinat_National_Park15.jpg/1280px-Sirinat_National_Park15.jpg
    - file_name: mai-khao-beach-2.jpg
      author: The Cosmonaut
      licence: CC BY-SA 2.5 ca
      licence_url: https://creativecommons.org/licenses/by-sa/2.5/ca/
      source_page_url: https://commons.wikimedia.org/wiki/File:B-LPV_Phuket.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/8/85/B-LPV_Phuket.jpg/1280px-B-LPV_Phuket.jpg
    - file_name: mai-khao-beach-3.jpg
      author: shapurma
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Arrival_to_airport_Phuket_11_feb%272013_-_panoramio.jpg (geotagged 90 m from the spot)
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/7/71/Arrival_to_airport_Phuket_11_feb%272013_-_panoramio.jpg/1280px-Arrival_to_airport_Phuket_11_feb%272013_-_panoramio.jpg
    - file_name: mai-khao-beach-4.jpg
      author: The Cosmonaut
      licence: CC BY-SA 2.5 ca
      licence_url: https://creativecommons.org/licenses/by-sa/2.5/ca/
      source_page_url: https://commons.wikimedia.org/wiki/File:B-LPV_Phuket1.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/0/08/B-LPV_Phuket1.jpg/1280px-B-LPV_Phuket1.jpg
    - file_name: mai-khao-beach-5.jpg
      author: Sarawut Hassama
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:หาดทรายขาว_น้ำใส_คลื่นสวย.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/b/ba/%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%97%E0%B8%A3%E0%B8%B2%E0%B8%A2%E0%B8%82%E0%B8%B2%E0%B8%A7_%E0%B8%99%E0%B9%89%E0%B8%B3%E0%B9%83%E0%B8%AA_%E0%B8%84%E0%B8%A5%E0%B8%B7%E0%B9%88%E0%B8%99%E0%B8%AA%E0%B8%A7%E0%B8%A2.jpg/1280px-%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%97%E0%B8%A3%E0%B8%B2%E0%B8%A2%E0%B8%82%E0%B8%B2%E0%B8%A7_%E0%B8%99%E0%B9%89%E0%B8%B3%E0%B9%83%E0%B8%AA_%E0%B8%84%E0%B8%A5%E0%B8%B7%E0%B9%88%E0%B8%99%E0%B8%AA%E0%B8%A7%E0%B8%A2.jpg
    - file_name: mai-khao-beach-6.jpg
      author: Mikhail Deynekin
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Mai_Khao_Beach_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/5/50/Mai_Khao_Beach_-_panoramio.jpg/1280px-Mai_Khao_Beach_-_panoramio.jpg

- id: mai-khao-plane-spotting
  name: Mai Khao Plane Spotting
  name_th: จุดชมเครื่องบินหาดไม้ขาว
  aliases: [Airplane Viewpoint, Airport Beach]
  category: viewpoint
  scene: beach
  priority: 3
  description:
    en: >-
      The runway ends at the sand here, so landing jets pass low over the beach. They approach
      from the sea mainly in the dry season, when the wind is from the east.
    th: >-
      รันเวย์สิ้นสุดตรงชายหาด เครื่องบินจึงร่อนลงผ่านเหนือศีรษะ
      ส่วนใหญ่จะลงจากฝั่งทะเลในหน้าแล้งที่ลมพัดจากตะวันออก
  tip:
    en: Stay outside the marked zone, because jet blast is dangerous.
    th: อยู่นอกเขตหวงห้ามเสมอ แรงลมจากเครื่องยนต์อันตราย
  lat: 8.113648
  lng: 98.302209
  osm_id: node/4144223791
  visit_minutes: 60
  best_times: [morning, afternoon]

- id: sarasin-bridge
  name: Sarasin Bridge
  name_th: สะพานสารสิน
  aliases: [Saphan Sarasin]
  category: viewpoint
  priority: 3
  description:
    en: >-
      The first bridge between Phuket and the mainland is now a footbridge with a lookout over the
      channel. Anglers line the rails, and Thais know it from a tragic love story.
    th: >-
      สะพานแห่งแรกที่เชื่อมภูเก็ตกับแผ่นดินใหญ่ ปัจจุบันเป็นทางเดินพร้อมหอชมวิวช่องปากพระ มีคนมาตกปลา
      และเป็นที่รู้จักจากตำนานรักสะพานสารสิน
  lat: 8.202053
  lng: 98.298197
  osm_id: node/5411585221
  hours:
    value: '24/7'
    source_url: https://www.openstreetmap.org/node/5411585221
    source_date: '2026-07-14'
  visit_minutes: 30
  best_times: [sunset, morning]

- id: baan-ar-jor
  name: Baan Ar-Jor
  name_th: บ้านอาจ้อ
  aliases: [Ban Ar Jor]
  category: museum
  priority: 3
  description:
    en: >-
      A tin-mining family's country mansion, restored by their descendants as a house museum. It
      offers old town architecture in the rural far north.
    th: >-
      คฤหาสน์ของครอบครัวนายเหมืองที่ลูกหลานบูรณะเป็นพิพิธภัณฑ์บ้าน
      ได้ชมสถาปัตยกรรมแบบเมืองเก่าท่ามกลางชนบททางเหนือ
  lat: 8.156605
  lng: 98.305164
  phone: '+66 62 459 8889'
  website: https://baanarjor.com/
  osm_id: node/12396108401
  visit_minutes: 45
  best_times: [midday, afternoon]

- id: toh-daeng
  name: Toh Daeng
  name_th: โต๊ะแดง บ้านอาจ้อ
  aliases: [Toh Daeng at Baan Ar Jor, Red Table]
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      Phuket Hokkien family dishes in the grounds of Baan Ar-Jor. The name means red table, and a
      meal pairs well with a look around the house.
    th: อาหารฮกเกี้ยนภูเก็ตสูตรครอบครัวในบริเวณบ้านอาจ้อ กินแล้วเดินชมบ้านต่อได้พอดี
  tip:
    en: The kitchen takes last orders well before closing.
    th: ครัวปิดรับออร์เดอร์ก่อนเวลาปิดร้านพอสมควร
  lat: 8.156651
  lng: 98.305133
  phone: '+66 62 459 8889'
  website: https://tohdaengphuket.com/
  osm_id: way/1195543697
  hours:
    value: Mo-Su 10:00-22:00
    source_url: https://tohdaengphuket.com/
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://tohdaengphuket.com/
    source_date: '2026-10'
  visit_minutes: 75
  best_times: [midday, evening]

- id: soi-dog-foundation
  name: Soi Dog Foundation
  name_th: มูลนิธิเพื่อสุนัขในซอย
  category: attraction
  scene: jungle_trail
  priority: 3
  description:
    en: >-
      A charity shelter and hospital for street dogs and cats. Visitors can learn about its rescue
      and sterilisation work and meet animals waiting for homes.
    th: >-
      ศูนย์พักพิงและโรงพยาบาลการกุศลสำหรับสุนัขและแมวจรจัด ผู้มาเยือนได้เรียนรู้งานช่วยเหลือและทำหมัน
      พร้อมพบสัตว์ที่รอบ้านใหม่
  lat: 8.128292
  lng: 98.313099
  website: https://www.soidog.org
  osm_id: way/1195543712
  hours:
    value: Mo-Fr 09:00-16:00
    source_url: https://www.openstreetmap.org/way/1195543712
    source_date: '2026-07-14'
  visit_minutes: 90
  best_times: [morning, afternoon]
  photos:
    - file_name: soi-dog-foundation-2.jpg
      author: Brian Johnson & Dane Kantner
      licence: CC BY-SA 2.0
      licence_url: https://creativecommons.org/licenses/by-sa/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Soi_Dog_Foundation_%2838880428354%29.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/1/1d/Soi_Dog_Foundation_%2838880428354%29.jpg/1280px-Soi_Dog_Foundation_%2838880428354%29.jpg

- id: splash-jungle-water-park
  name: Splash Jungle Water Park
  name_th: สแปลช จังเกิล
  category: activity
  scene: pool
  priority: 3
  description:
    en: >-
      A resort water park just north of the airport, with slides, a wave pool and a lazy river.
      Its modest size suits younger children.
    th: >-
      สวนน้ำในรีสอร์ตทางเหนือของสนามบิน มีสไลเดอร์ สระคลื่น และสายน้ำวน ขนาดกำลังดีสำหรับเด็กเล็ก
  lat: 8.117287
  lng: 98.306364
  osm_id: way/243013089
  hours:
    value: Mo-Su 10:00-18:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  entry_fee:
    foreigner_thb: 1299
    thai_thb: 699
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  visit_minutes: 240
  best_times: [midday, afternoon]

- id: sai-kaew-beach
  name: Sai Kaew Beach
  name_th: หาดทรายแก้ว
  category: beach
  priority: 2
  description:
    en: >-
      The last stretch of sand before the bridge to the mainland, lined with casuarinas and
      roadside pavilions. It is a place to stretch your legs and watch the surf.
    th: หาดสุดท้ายก่อนข้ามสะพานไปแผ่นดินใหญ่ มีทิวสนและศาลาริมทาง เหมาะแวะยืดเส้นและชมคลื่น
  lat: 8.195227
  lng: 98.284858
  osm_id: way/813509962
  visit_minutes: 60
  best_times: [sunset, afternoon]
  monsoon_exposure: exposed
  photos:
    - file_name: sai-kaew-beach-1.jpg
      author: Roma Neus
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_2015,_april_-_panoramio_(24).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/5/57/Phuket_2015%2C_april_-_panoramio_%2824%29.jpg/1280px-Phuket_2015%2C_april_-_panoramio_%2824%29.jpg
    - file_name: sai-kaew-beach-2.jpg
      author: Roma Neus
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_2015_december_-_panoramio_%2825%29.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/c/c6/Phuket_2015_december_-_panoramio_%2825%29.jpg/1280px-Phuket_2015_december_-_panoramio_%2825%29.jpg
    - file_name: sai-kaew-beach-3.jpg
      author: Roma Neus
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_2014_December_-_panoramio_%2814%29.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/4/4f/Phuket_2014_December_-_panoramio_%2814%29.jpg/1280px-Phuket_2014_December_-_panoramio_%2814%29.jpg

- id: lay-maikhao-seafood
  name: Lay Maikhao Seafood
  category: restaurant
  cuisines: [seafood, thai]
  scene: seafood
  priority: 2
  description:
    en: >-
      Fish and Thai dishes in Mai Khao village. It is an alternative to resort dining on a coast
      with few independent restaurants.
    th: ร้านปลาและอาหารไทยในหมู่บ้านไม้ขาว เป็นทางเลือกนอกรีสอร์ตในย่านที่มีร้านอาหารไม่มาก
  lat: 8.146526
  lng: 98.301321
  phone: '+66 87 627 4758'
  osm_id: node/6388370486
  hours:
    value: Mo-Su 10:00-00:00
    source_url: https://www.openstreetmap.org/node/6388370486
    source_date: '2026-07-14'
  visit_minutes: 70
  best_times: [midday, evening]

- id: apple-tree-cafe
  name: Apple Tree Cafe
  category: cafe
  cuisines: [coffee, international]
  priority: 2
  description:
    en: >-
      Breakfast, cake and coffee on the back road through Mai Khao. It is close to the Soi Dog
      shelter.
    th: ร้านอาหารเช้า เค้ก และกาแฟบนถนนสายในของไม้ขาว อยู่ใกล้มูลนิธิเพื่อสุนัขในซอย
  lat: 8.133001
  lng: 98.307249
  phone: '+66 81 539 7171'
  website: https://www.facebook.com/appletreecafephuket
  osm_id: node/10255273309
  hours:
    value: Su-Sa 09:00-20:00
    source_url: https://www.openstreetmap.org/node/10255273309
    source_date: '2026-07-14'
  visit_minutes: 45
  best_times: [morning, midday]

- id: jw-marriott-phuket
  name: JW Marriott Phuket
  aliases: [JW Marriott Resort and Spa]
  category: hotel
  priority: 2
  description:
    en: >-
      A large garden resort on the northern part of Mai Khao Beach. It is far from the towns,
      which suits families who plan to stay put.
    th: >-
      รีสอร์ตใหญ่ในสวนริมหาดไม้ขาวตอนเหนือ ห่างจากตัวเมือง เหมาะกับครอบครัวที่ตั้งใจพักผ่อนในรีสอร์ต
  lat: 8.166153
  lng: 98.295203
  osm_id: node/7674335159
  visit_minutes: 60
  best_times: [afternoon]
