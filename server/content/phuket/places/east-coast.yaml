- id: bang-pae-waterfall
  name: Bang Pae Waterfall
  name_th: น้ำตกบางแป
  aliases: [Bangpae]
  category: nature
  scene: waterfall
  priority: 4
  description:
    en: >-
      Phuket's largest waterfall is a short forest walk into the east side of Khao Phra Thaeo. It
      is small by mainland standards, with rock pools that fill in the rains.
    th: >-
      น้ำตกใหญ่ที่สุดของภูเก็ต เดินป่าระยะสั้นจากฝั่งตะวันออกของเขาพระแทว มีแอ่งน้ำให้แช่ในหน้าฝน
  tip:
    en: The rocks are slippery, and the reserve charges an entry fee.
    th: โขดหินลื่น และมีค่าธรรมเนียมเข้าพื้นที่
  lat: 8.038229
  lng: 98.390411
  osm_id: node/2434607516
  hours:
    value: '08:00-18:00'
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  visit_minutes: 75
  best_times: [morning, afternoon]
  photos:
    - file_name: bang-pae-waterfall-1.jpg
      author: Jeff Gunn
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://www.flickr.com/photos/25483059@N08/6472331561
      image_url: https://live.staticflickr.com/7014/6472331561_7d65cb6a01_h.jpg

- id: kruvit-raft
  name: Kruvit Raft
  name_th: แพครูวิทย์
  aliases: [Kru Vit, Khru Wit, floating restaurant]
  category: restaurant
  cuisines: [seafood, thai]
  scene: seafood
  priority: 4
  description:
    en: >-
      A floating seafood restaurant among the fish pens off Laem Hin. The short longtail ride is
      part of the meal, and it is in the 2026 Michelin Guide.
    th: >-
      ร้านอาหารทะเลบนแพกลางกระชังปลานอกฝั่งแหลมหิน ต้องนั่งเรือหางยาวไปไม่กี่นาที อยู่ในมิชลิน ไกด์ ปี
      2026
  tip:
    en: Boats leave from Laem Hin Pier. Tell the boatman the restaurant's name.
    th: ขึ้นเรือที่ท่าเรือแหลมหิน และบอกชื่อร้านกับคนเรือ
  lat: 7.936203
  lng: 98.413429
  phone: '+66 86 687 0892'
  osm_id: node/10228661117
  hours:
    value: Mo-Su 10:00-22:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/kruvit-raft-ban-laem-hin
    source_date: '2026-10'
  price_level:
    value: 3
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/kruvit-raft-ban-laem-hin
    source_date: '2026-10'
  visit_minutes: 105
  best_times: [midday, evening]
  is_boat_only: true

- id: gibbon-rehabilitation-project
  name: Gibbon Rehabilitation Project
  name_th: โครงการคืนชะนีสู่ป่า
  category: nature
  priority: 3
  description:
    en: >-
      This project prepares gibbons rescued from the pet and photo trade for life back in the
      forest. Visits are learning sessions, with no handling of the animals.
    th: >-
      โครงการฟื้นฟูชะนีที่ช่วยมาจากการเลี้ยงและการถ่ายรูปกับนักท่องเที่ยว เพื่อปล่อยคืนป่า
      การเข้าชมเป็นรอบให้ความรู้ ไม่มีการสัมผัสสัตว์
  tip:
    en: Book a paid session first. It stays closed on days without bookings.
    th: ต้องจองรอบและชำระค่าเข้าชมล่วงหน้า วันที่ไม่มีผู้จองจะปิด
  lat: 8.041229
  lng: 98.393096
  website: https://www.gibbonproject.org/
  osm_id: node/2421008074
  visit_minutes: 75
  best_times: [morning, midday]

- id: mee-sapam-khun-yai-chian
  name: Mee Sapam Khun Yai Chian
  name_th: หมี่สะปำคุณยายเจียร
  aliases: [Mee Sapam]
  category: restaurant
  cuisines: [street_food, thai]
  priority: 3
  description:
    en: >-
      Hokkien-style fried noodles in Sapam, the village that gave this version its name. The shop
      is in the 2026 Michelin Guide.
    th: หมี่ผัดฮกเกี้ยนแห่งบ้านสะปำ ถิ่นกำเนิดของชื่อหมี่สะปำ ร้านอยู่ในมิชลิน ไกด์ ปี 2026
  lat: 7.947459
  lng: 98.391871
  phone: '+66 76 377 595'
  website: https://www.meesapam.com/
  osm_id: node/12535647301
  hours:
    value: Mo-Su 08:00-17:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/meesapam-khun-yai-chian
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/meesapam-khun-yai-chian
    source_date: '2026-10'
  visit_minutes: 40
  best_times: [midday]

- id: baan-teelanka
  name: Baan Teelanka
  name_th: บ้านตีลังกา
  aliases: [Upside Down House]
  category: attraction
  priority: 2
  description:
    en: >-
      A full-size house built on its roof beside the bypass road, with the furniture fixed
      overhead. It is made for silly photographs with children.
    th: >-
      บ้านขนาดจริงที่สร้างกลับหัวริมถนนบายพาส เฟอร์นิเจอร์ติดอยู่เหนือศีรษะ เหมาะพาเด็กมาถ่ายรูปสนุก ๆ
  lat: 7.93844
  lng: 98.379625
  osm_id: node/4178887521
  hours:
    value: Mo-Su 10:00-18:00
    source_url: https://www.openstreetmap.org/node/4178887521
    source_date: '2026-07-14'
  entry_fee:
    foreigner_thb: 250
    thai_thb: 200
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  visit_minutes: 75
  best_times: [midday, afternoon]

- id: royal-phuket-marina
  name: Royal Phuket Marina
  name_th: รอยัล ภูเก็ต มารีน่า
  aliases: [RPM]
  category: attraction
  scene: island
  priority: 2
  description:
    en: >-
      A marina at Koh Kaew with a boardwalk of restaurants facing the yachts. Many speedboat trips
      to Phang Nga Bay and Phi Phi check in here.
    th: >-
      มารีนาที่เกาะแก้ว มีทางเดินริมน้ำและร้านอาหารหันสู่เรือยอชต์
      เป็นจุดเช็กอินของทัวร์สปีดโบ๊ตไปอ่าวพังงาและพีพีหลายราย
  lat: 7.963278
  lng: 98.386804
  osm_id: node/717838423
  visit_minutes: 60
  best_times: [afternoon, evening]

- id: peang-prai-restaurant
  name: Peang-Prai Restaurant
  category: restaurant
  scene: jungle_trail
  priority: 2
  description:
    en: >-
      A restaurant at the forest edge, by the entrance to Bang Pae Waterfall. It is the closest
      lunch after the falls or the gibbon project.
    th: >-
      ร้านอาหารชายป่าตรงทางเข้าน้ำตกบางแป ใกล้ที่สุดสำหรับมื้อกลางวันหลังเที่ยวน้ำตกหรือโครงการชะนี
  lat: 8.041454
  lng: 98.395381
  phone: '+66 88 768 1497'
  osm_id: node/4173551699
  hours:
    value: Mo-Su 10:00-20:00
    source_url: https://www.openstreetmap.org/node/4173551699
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [midday]

- id: booktree-library-and-cafe
  name: Booktree Library & Café
  category: cafe
  cuisines: [coffee]
  priority: 2
  description:
    en: >-
      A library and cafe in rural Pa Khlok, with coffee, tea and cake. It is a slow stop on the
      road to Bang Pae or Ao Po.
    th: ห้องสมุดและคาเฟ่ในชนบทป่าคลอก มีกาแฟ ชา และเค้ก เหมาะนั่งพักระหว่างทางไปบางแปหรืออ่าวปอ
  lat: 8.025938
  lng: 98.40212
  phone: '+66 81 539 3900'
  website: https://m.facebook.com/Booktree-Library-Caf%C3%A9-211800802752246/?ref=page_internal&mt_nav=0
  osm_id: node/8353796917
  hours:
    value: Fr-We 08:00-18:00
    source_url: https://www.openstreetmap.org/node/8353796917
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [morning, afternoon]

- id: ao-po-pier
  name: Ao Po Pier
  name_th: ท่าเรืออ่าวปอ
  aliases: [Ao Por]
  category: transport
  priority: 1
  description:
    en: >-
      The public pier on the northeast coast. Cruises and sea canoe trips into Phang Nga Bay leave
      from here.
    th: ท่าเรือสาธารณะฝั่งตะวันออกเฉียงเหนือ จุดออกเรือเที่ยวและทัวร์พายแคนูอ่าวพังงา
  lat: 8.05932
  lng: 98.436261
  osm_id: node/701552280
  visit_minutes: 30
  best_times: [morning]
  photos:
    - file_name: ao-po-pier-1.jpg
      author: edwin.11
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Ao_Po,_Phuket_(5729992145).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/3/3e/Ao_Po%2C_Phuket_%285729992145%29.jpg/1280px-Ao_Po%2C_Phuket_%285729992145%29.jpg
    - file_name: ao-po-pier-2.jpg
      author: Diego Delso
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Muelle_de_Ao_Por,_Phuket,_Tailandia,_2013-08-20,_DD_01.JPG
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/e/e1/Muelle_de_Ao_Por%2C_Phuket%2C_Tailandia%2C_2013-08-20%2C_DD_01.JPG/1280px-Muelle_de_Ao_Por%2C_Phuket%2C_Tailandia%2C_2013-08-20%2C_DD_01.JPG

- id: ao-po-grand-marina
  name: Ao Po Grand Marina
  aliases: [Ao Por Marina]
  category: transport
  priority: 1
  description:
    en: >-
      A deep-water marina at the mouth of Phang Nga Bay, used by yacht charters. It is separate
      from Ao Po Pier, so check which one your ticket names.
    th: >-
      มารีนาน้ำลึกปากอ่าวพังงาสำหรับเรือยอชต์เช่าเหมาลำ เป็นคนละแห่งกับท่าเรืออ่าวปอ ควรตรวจชื่อบนตั๋ว
  lat: 8.069056
  lng: 98.44471
  osm_id: node/2505243405
  visit_minutes: 30
  best_times: [morning]
  photos:
    - file_name: ao-po-grand-marina-1.jpg
      author: Phuket@photographer.net
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Yachts_and_superyachts_at_Ao_Po_marina_%2831677403871%29.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/3/3e/Yachts_and_superyachts_at_Ao_Po_marina_%2831677403871%29.jpg/1280px-Yachts_and_superyachts_at_Ao_Po_marina_%2831677403871%29.jpg

- id: bang-rong-pier
  name: Bang Rong Pier
  name_th: ท่าเรือบางโรง
  aliases: [Koh Yao ferry]
  category: transport
  priority: 1
  description:
    en: >-
      A village pier on a mangrove creek. It is the usual departure point for boats to Koh Yao Noi
      and Koh Yao Yai.
    th: ท่าเรือชุมชนในคลองป่าชายเลน เป็นจุดขึ้นเรือหลักไปเกาะยาวน้อยและเกาะยาวใหญ่
  lat: 8.049666
  lng: 98.415997
  osm_id: node/485657809
  visit_minutes: 30
  best_times: [morning]
  photos:
    - file_name: bang-rong-pier-1.jpg
      author: Tuderna
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Ban_Bang_Rong_harbour_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/0/0d/Ban_Bang_Rong_harbour_-_panoramio.jpg/1280px-Ban_Bang_Rong_harbour_-_panoramio.jpg

- id: laem-hin-pier
  name: Laem Hin Pier
  name_th: ท่าเรือแหลมหิน
  category: transport
  priority: 1
  description:
    en: >-
      A small pier north of town. Longtails cross from here to Koh Maphrao and the floating
      seafood restaurants.
    th: ท่าเรือเล็กทางเหนือของตัวเมือง มีเรือหางยาวไปเกาะมะพร้าวและร้านอาหารกระชัง
  lat: 7.936634
  lng: 98.409991
  osm_id: node/2505166441
  visit_minutes: 15
  best_times: [midday]
  photos:
    - file_name: laem-hin-pier-1.jpg
      author: Mozhar
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Unnamed_Road,_Koh_Keaw,_Amphoe_Mueang_Phuket,_Chang_Wat_Phuket_83000,_Thailand_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/e/e8/Unnamed_Road%2C_Koh_Keaw%2C_Amphoe_Mueang_Phuket%2C_Chang_Wat_Phuket_83000%2C_Thailand_-_panoramio.jpg/1280px-Unnamed_Road%2C_Koh_Keaw%2C_Amphoe_Mueang_Phuket%2C_Chang_Wat_Phuket_83000%2C_Thailand_-_panoramio.jpg
