- id: nai-yang-beach
  name: Nai Yang Beach
  name_th: หาดในยาง
  aliases: [Naiyang]
  category: beach
  priority: 4
  description:
    en: >-
      A shady, reef-sheltered curve of sand just south of the airport, part of it inside Sirinat
      National Park. Thai families picnic under the casuarinas, and it is a fine last swim before
      a flight.
    th: >-
      หาดโค้งร่มรื่นที่มีแนวปะการังกันคลื่น อยู่ทางใต้ของสนามบิน บางส่วนอยู่ในอุทยานแห่งชาติสิรินาถ
      ครอบครัวนิยมมาปิกนิกใต้ทิวสน
  tip:
    en: Alcohol is banned inside the national park.
    th: ห้ามดื่มเครื่องดื่มแอลกอฮอล์ในเขตอุทยานแห่งชาติ
  lat: 8.090351
  lng: 98.29773
  osm_id: way/1020477061
  visit_minutes: 150
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: nai-yang-beach-1.jpg
      author: Andy Mitchell from Glasgow, UK
      licence: CC BY-SA 2.0
      licence_url: https://creativecommons.org/licenses/by-sa/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Nai_Yang_Beach,_Phuket_(4448621322).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/a/af/Nai_Yang_Beach%2C_Phuket_%284448621322%29.jpg/1280px-Nai_Yang_Beach%2C_Phuket_%284448621322%29.jpg
    - file_name: nai-yang-beach-2.jpg
      author: WalkOnWater93
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Nai_Yang_Beach.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/7/72/Nai_Yang_Beach.jpg/1280px-Nai_Yang_Beach.jpg
    - file_name: nai-yang-beach-3.jpg
      author: Andy Mitchell from Glasgow, UK
      licence: CC BY-SA 2.0
      licence_url: https://creativecommons.org/licenses/by-sa/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Nai_Yang_Beach,_Phuket_(4448497354).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/b/b3/Nai_Yang_Beach%2C_Phuket_%284448497354%29.jpg/1280px-Nai_Yang_Beach%2C_Phuket_%284448497354%29.jpg

- id: nai-thon-beach
  name: Nai Thon Beach
  name_th: หาดในทอน
  aliases: [Naithon, Nai Ton]
  category: beach
  priority: 4
  description:
    en: >-
      A kilometre of soft sand between forested headlands, with a single row of hotels and
      restaurants across the road. The winding drive keeps it peaceful even in high season.
    th: >-
      หาดทรายนุ่มยาวราวหนึ่งกิโลเมตรระหว่างแหลมป่า มีโรงแรมและร้านอาหารเพียงแถวเดียว
      ถนนคดเคี้ยวทำให้ยังสงบแม้ในไฮซีซัน
  lat: 8.057862
  lng: 98.277611
  osm_id: way/53166566
  visit_minutes: 180
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: nai-thon-beach-1.jpg
      author: '::::=UT=:::: (Panoramio)'
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B9%83%E0%B8%99%E0%B8%97%E0%B8%AD%E0%B8%99_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/d/da/%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B9%83%E0%B8%99%E0%B8%97%E0%B8%AD%E0%B8%99_-_panoramio.jpg/1280px-%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B9%83%E0%B8%99%E0%B8%97%E0%B8%AD%E0%B8%99_-_panoramio.jpg
    - file_name: nai-thon-beach-2.jpg
      author: '::::=UT=:::: (Panoramio)'
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Naiton_beach_-_panoramio.jpg (sunset, geotagged on the beach)
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/2/21/Naiton_beach_-_panoramio.jpg/1280px-Naiton_beach_-_panoramio.jpg
    - file_name: nai-thon-beach-3.jpg
      author: Veseye7118
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Naithon-beach-wooden-bridge.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/0/00/Naithon-beach-wooden-bridge.jpg

- id: banana-beach
  name: Banana Beach
  name_th: หาดกล้วย
  aliases: [Banana Rock Beach, Hat Kluai]
  category: beach
  priority: 4
  description:
    en: >-
      A small cove hidden below the coast road between Layan and Nai Thon. A short, steep path
      leads down to clear water and rocks worth snorkelling in the dry season.
    th: >-
      อ่าวเล็กที่ซ่อนอยู่ใต้ถนนเลียบทะเลระหว่างลายันกับในทอน เดินลงทางชันสั้น ๆ
      จะพบน้ำใสและแนวหินที่ดำน้ำตื้นได้ในหน้าแล้ง
  tip:
    en: Parking is on the verge, and the path is slippery after rain.
    th: ต้องจอดรถริมถนน และทางเดินลื่นหลังฝนตก
  lat: 8.041914
  lng: 98.276425
  osm_id: way/479662723
  visit_minutes: 150
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: banana-beach-1.jpg
      author: Anton Zelenov
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Banana_beach_Phuket_2017_-_05.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/8/82/Banana_beach_Phuket_2017_-_05.jpg/1280px-Banana_beach_Phuket_2017_-_05.jpg
    - file_name: banana-beach-2.jpg
      author: Anton Zelenov
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Banana_beach_Phuket_2017_-_01.jpg
    - file_name: banana-beach-3.jpg
      author: Anton Zelenov (User:Nino Verde)
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Banana_beach_Phuket_2017_-_02.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/0/0f/Banana_beach_Phuket_2017_-_02.jpg/1280px-Banana_beach_Phuket_2017_-_02.jpg

- id: sirinat-national-park
  name: Sirinat National Park
  name_th: อุทยานแห่งชาติสิรินาถ
  aliases: [Sirinath, Nai Yang National Park]
  category: nature
  scene: beach
  priority: 3
  description:
    en: >-
      The park protects the northwest coast's beaches, casuarina forest and offshore reef. From
      the Nai Yang entrance you can walk north under the trees towards the end of the runway.
    th: >-
      อุทยานที่ดูแลชายหาด ป่าสน และแนวปะการังฝั่งตะวันตกเฉียงเหนือ
      จากทางเข้าในยางเดินใต้ร่มไม้ไปทางหัวรันเวย์ได้
  tip:
    en: Alcohol is banned throughout the park, and there are fines.
    th: ห้ามเครื่องดื่มแอลกอฮอล์ทั่วทั้งอุทยาน ฝ่าฝืนมีโทษปรับ
  lat: 8.102356
  lng: 98.300154
  osm_id: node/7158063593
  hours:
    value: Mo-Su 09:00-17:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  entry_fee:
    foreigner_thb: 200
    thai_thb: 40
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  visit_minutes: 90
  best_times: [morning, afternoon]
  photos:
    - file_name: sirinat-national-park-1.jpg
      author: Athichitra
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Sirinat_National_Park05.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/e/e9/Sirinat_National_Park05.jpg/3840px-Sirinat_National_Park05.jpg

- id: lertrod-kitchen
  name: Lertrod Kitchen
  name_th: ครัวเลิศรส ภูเก็ต
  aliases: [Lert Rod]
  category: restaurant
  cuisines: [thai, seafood]
  priority: 3
  description:
    en: >-
      Thai dishes and seafood on the road just south of the airport. It is in the 2026 Michelin
      Guide, and close enough for a proper meal before check-in.
    th: >-
      ร้านอาหารไทยและอาหารทะเลทางใต้ของสนามบิน อยู่ในมิชลิน ไกด์ ปี 2026 แวะกินก่อนเช็กอินได้สบาย
  lat: 8.100265
  lng: 98.307344
  phone: '+66 90 323 2321'
  osm_id: node/12535880701
  hours:
    value: Mo-Su 10:00-22:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/lertrod
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/lertrod
    source_date: '2026-10'
  visit_minutes: 60
  best_times: [midday, evening]

- id: sabai-massage-and-spa
  name: Sabai Massage & Spa
  category: spa
  priority: 3
  description:
    en: >-
      A massage shop near the airport that caters to people between checkout and a flight. Its
      traveller set combines Thai and foot massage.
    th: >-
      ร้านนวดใกล้สนามบินสำหรับคนที่เช็กเอาต์แล้วและรอขึ้นเครื่อง
      มีแพ็กเกจนักเดินทางที่รวมนวดไทยกับนวดเท้า
  tip:
    en: Book direct a day ahead to get a lift to the airport.
    th: จองตรงล่วงหน้าหนึ่งวันมีรถไปส่งสนามบิน
  lat: 8.09704
  lng: 98.30607
  website: https://sabaimassage-phuket.com/
  hours:
    value: Mo-Su 10:30-23:30
    source_url: https://sabaimassage-phuket.com/
    source_date: '2026-10'
  visit_minutes: 120
  best_times: [afternoon, evening]

- id: the-slate
  name: The Slate
  aliases: [Indigo Pearl]
  category: hotel
  priority: 3
  description:
    en: >-
      A resort behind Nai Yang Beach whose dark, industrial design draws on Phuket's tin mines.
      The airport is only minutes away.
    th: >-
      รีสอร์ตหลังหาดในยาง ออกแบบแนวอินดัสเทรียลโดยได้แรงบันดาลใจจากเหมืองดีบุก ห่างสนามบินไม่กี่นาที
  lat: 8.086224
  lng: 98.298055
  website: https://www.theslatephuket.com/
  osm_id: way/48458223
  visit_minutes: 60
  best_times: [afternoon]

- id: mr-kobi
  name: Mr. Köbi
  category: restaurant
  cuisines: [thai]
  priority: 2
  description:
    en: >-
      A casual spot for Thai food on Nai Yang's beach strip. You can come straight from the sand.
    th: ร้านอาหารไทยเป็นกันเองในย่านริมหาดในยาง เดินขึ้นจากหาดมานั่งได้เลย
  lat: 8.088281
  lng: 98.297195
  osm_id: node/12357893601
  hours:
    value: Mo-Su 10:00-22:00
    source_url: https://www.openstreetmap.org/node/12357893601
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [midday, evening]

- id: inthanin-naithon
  name: Inthanin Naithon
  category: restaurant
  cuisines: [seafood]
  scene: seafood
  priority: 2
  description:
    en: >-
      A seafood restaurant and bar on Nai Thon's beach road. It is one of a short row of places
      facing the sand.
    th: ร้านอาหารทะเลและบาร์บนถนนเลียบหาดในทอน เป็นหนึ่งในไม่กี่ร้านที่หันหน้าสู่หาด
  lat: 8.055722
  lng: 98.278265
  phone: '+66 90 298 9161'
  osm_id: node/13340287601
  hours:
    value: Mo-Su 09:00-21:00
    source_url: https://www.openstreetmap.org/node/13340287601
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [midday, evening]

- id: la-koff
  name: La Koff
  category: cafe
  cuisines: [coffee]
  priority: 2
  description:
    en: >-
      A daytime cafe in the guesthouse lanes south of the airport. It is a calmer place to wait
      than the terminal.
    th: คาเฟ่ช่วงกลางวันในย่านที่พักทางใต้ของสนามบิน นั่งรอเวลาได้สงบกว่าในอาคารผู้โดยสาร
  lat: 8.101152
  lng: 98.308515
  phone: '+66 92 799 6166'
  osm_id: node/11416029677
  hours:
    value: '09:00-17:00'
    source_url: https://www.openstreetmap.org/node/11416029677
    source_date: '2026-07-14'
  visit_minutes: 35
  best_times: [morning, afternoon]

- id: phuket-international-airport
  name: Phuket International Airport
  name_th: ท่าอากาศยานภูเก็ต
  aliases: [HKT, airport, สนามบินภูเก็ต]
  category: transport
  scene: viewpoint
  priority: 1
  description:
    en: >-
      The island's airport is in the far northwest, with separate domestic and international
      terminals. Buses run from here to Phuket Town and down the west coast.
    th: >-
      สนามบินอยู่ทางตะวันตกเฉียงเหนือของเกาะ แยกอาคารในประเทศและระหว่างประเทศ
      มีรถโดยสารเข้าเมืองและไปหาดฝั่งตะวันตก
  tip:
    en: Allow generous time from the southern beaches, as the main road often jams.
    th: หากมาจากหาดทางใต้ควรเผื่อเวลามาก เพราะถนนสายหลักรถติดบ่อย
  lat: 8.1074
  lng: 98.3057
  visit_minutes: 120
  best_times: [midday]
  photos:
    - file_name: phuket-international-airport-1.jpg
      author: MNXANL
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:201701_International_Terminal_of_HKT.jpg
