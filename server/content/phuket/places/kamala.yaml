- id: kamala-beach
  name: Kamala Beach
  name_th: หาดกมลา
  aliases: [Hat Kamala]
  category: beach
  priority: 4
  description:
    en: >-
      A relaxed bay with a village behind it and a footpath of simple restaurants along the sand.
      The north end has the best swimming and the beach clubs; the south is shallow and used by
      fishing boats.
    th: >-
      อ่าวสบาย ๆ ที่มีหมู่บ้านอยู่ด้านหลังและร้านอาหารเรียงตามทางเดินริมหาด
      ฝั่งเหนือเหมาะเล่นน้ำและมีบีชคลับ ฝั่งใต้น้ำตื้นและเป็นที่จอดเรือประมง
  tip:
    en: Kamala is largely Muslim, so cover up when you leave the sand for the village.
    th: กมลาเป็นชุมชนมุสลิมเป็นส่วนใหญ่ ควรแต่งกายสุภาพเมื่อเข้าหมู่บ้าน
  lat: 7.959
  lng: 98.283
  visit_minutes: 180
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: kamala-beach-1.jpg
      author: Gossipguy
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Tha%C3%AFlande_2010_248.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/d/dd/Tha%C3%AFlande_2010_248.jpg/1280px-Tha%C3%AFlande_2010_248.jpg
    - file_name: kamala-beach-2.jpg
      author: Tuderna
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kamala_beach_(%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%81%E0%B8%A1%E0%B8%A5%E0%B8%B2)_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/a/ae/Kamala_beach_%28%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%81%E0%B8%A1%E0%B8%A5%E0%B8%B2%29_-_panoramio.jpg/1280px-Kamala_beach_%28%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%81%E0%B8%A1%E0%B8%A5%E0%B8%B2%29_-_panoramio.jpg
    - file_name: kamala-beach-3.jpg
      author: Ryan Kartzke
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Long_Tail_Boats_Tied_up_for_Low_Tide_-_Drone_(27386088737).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/7/77/Long_Tail_Boats_Tied_up_for_Low_Tide_-_Drone_%2827386088737%29.jpg/1280px-Long_Tail_Boats_Tied_up_for_Low_Tide_-_Drone_%2827386088737%29.jpg
    - file_name: kamala-beach-4.jpg
      author: mohigan
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kammala,_Kathu_District,_Phuket,_Thailand_-_panoramio_(14).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/0/04/Kammala%2C_Kathu_District%2C_Phuket%2C_Thailand_-_panoramio_%2814%29.jpg/1280px-Kammala%2C_Kathu_District%2C_Phuket%2C_Thailand_-_panoramio_%2814%29.jpg

- id: cafe-del-mar-phuket
  name: Café del Mar Phuket
  name_th: คาเฟ่ เดล มาร์ ภูเก็ต
  aliases: [Cafe del Mar]
  category: beach_club
  priority: 4
  description:
    en: >-
      The Ibiza name's Phuket outpost has a pool and daybeds at the north end of Kamala Beach.
      Afternoons build into DJ sets as the sun goes down.
    th: >-
      บีชคลับชื่อดังจากอิบิซา มีสระและเดย์เบดทางเหนือของหาดกมลา ช่วงบ่ายจะค่อย ๆ
      คึกคักด้วยดีเจจนพระอาทิตย์ตก
  tip:
    en: Parties and guest DJs are ticketed, so check the calendar.
    th: วันที่มีปาร์ตี้หรือดีเจรับเชิญต้องซื้อบัตร ควรดูตารางงานก่อน
  lat: 7.962085
  lng: 98.284316
  website: https://phuket.cafedelmar.com/
  osm_id: node/11778320771
  visit_minutes: 240
  best_times: [afternoon, sunset]

- id: laem-singh-beach
  name: Laem Singh Beach
  name_th: หาดแหลมสิงห์
  aliases: [Laem Sing]
  category: beach
  priority: 3
  description:
    en: >-
      A palm-backed cove with big boulders, hidden below the road between Kamala and Surin. The
      old stairway is closed, which has left it much quieter than it once was.
    th: >-
      อ่าวเล็กที่มีทิวมะพร้าวและโขดหินใหญ่ ซ่อนอยู่ใต้ถนนระหว่างกมลากับสุรินทร์
      ทางลงเดิมปิดแล้วจึงเงียบกว่าเมื่อก่อนมาก
  tip:
    en: Arrive by boat, or walk 15 to 20 minutes over the rocks.
    th: ไปได้ทางเรือ หรือเดินเลาะโขดหินราว 15 ถึง 20 นาที
  lat: 7.968357
  lng: 98.27962
  osm_id: relation/14010438
  visit_minutes: 150
  best_times: [morning, afternoon]
  monsoon_exposure: exposed
  photos:
    - file_name: laem-singh-beach-1.jpg
      author: Roma Neus
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_2015_april_-_panoramio_(26).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/8/88/Phuket_2015_april_-_panoramio_%2826%29.jpg/1280px-Phuket_2015_april_-_panoramio_%2826%29.jpg
    - file_name: laem-singh-beach-2.jpg
      author: Tuderna
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Laem_Sing_beach_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/1/1b/Laem_Sing_beach_-_panoramio.jpg/1280px-Laem_Sing_beach_-_panoramio.jpg
    - file_name: laem-singh-beach-3.jpg
      author: Patcharapapats
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Sunset_at_Laem_Sing_Beach.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/e/e0/Sunset_at_Laem_Sing_Beach.jpg/1280px-Sunset_at_Laem_Sing_Beach.jpg

- id: laem-singh-viewpoint
  name: Laem Singh Viewpoint
  name_th: จุดชมวิวแหลมสิงห์
  category: viewpoint
  priority: 3
  description:
    en: >-
      A roadside gap in the trees that looks straight down on Laem Singh's turquoise cove. It is a
      quick stop on a bend, so park with care.
    th: >-
      จุดแวะริมถนนที่มองลงไปเห็นน้ำสีฟ้าของหาดแหลมสิงห์ อยู่บนทางโค้งจึงควรจอดรถอย่างระมัดระวัง
  lat: 7.970056
  lng: 98.279389
  osm_id: node/3983421103
  visit_minutes: 15
  best_times: [sunset, afternoon]

- id: jaras
  name: Jaras
  aliases: [Jaras InterContinental]
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      Refined Thai cooking at the InterContinental resort, at the north end of Kamala Beach. It is
      in the 2026 Michelin Guide.
    th: อาหารไทยประณีตในรีสอร์ตอินเตอร์คอนติเนนตัล ทางเหนือของหาดกมลา อยู่ในมิชลิน ไกด์ ปี 2026
  lat: 7.962188
  lng: 98.283717
  phone: '+66 76 629 999'
  website: https://phuket.intercontinental.com/dining/jaras
  osm_id: node/12535707101
  hours:
    value: Mo-Su 12:00-21:30
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/jaras
    source_date: '2026-10'
  price_level:
    value: 3
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/jaras
    source_date: '2026-10'
  visit_minutes: 105
  best_times: [evening, midday]

- id: shimmer
  name: Shimmer
  category: restaurant
  cuisines: [seafood, thai, international]
  scene: seafood
  priority: 3
  description:
    en: >-
      Thai, seafood and international dishes right on the sand in north Kamala. It works equally
      for a long lunch or a sunset table.
    th: >-
      ร้านติดหาดกมลาฝั่งเหนือ มีอาหารไทย อาหารทะเล และอาหารนานาชาติ
      เหมาะทั้งมื้อกลางวันและช่วงพระอาทิตย์ตก
  lat: 7.962429
  lng: 98.283523
  phone: '+66 65 348 9835'
  website: https://www.shimmerphuket.com/
  osm_id: node/6990291786
  hours:
    value: Mo-Su 07:30-24:00
    source_url: https://www.openstreetmap.org/node/6990291786
    source_date: '2026-07-14'
  visit_minutes: 90
  best_times: [midday, sunset, evening]

- id: sync-coffee
  name: Sync Coffee Bar & Roastery
  category: cafe
  cuisines: [coffee]
  priority: 3
  description:
    en: >-
      A coffee bar and roastery a short walk from the south end of Kamala Beach. Come here when
      the coffee matters more than the view.
    th: ร้านกาแฟและโรงคั่วใกล้หาดกมลาฝั่งใต้ เหมาะกับคนที่ให้ความสำคัญกับรสกาแฟมากกว่าวิว
  tip:
    en: Its closing days are unconfirmed, so check before a special trip.
    th: ยังไม่ยืนยันวันหยุดของร้าน ควรสอบถามก่อนเดินทาง
  lat: 7.950115
  lng: 98.280722
  website: https://instagram.com/sync_coffee
  osm_id: node/7887232286
  hours:
    value: '08:00-18:00'
    source_url: https://www.thewaytocoffee.com/best-cafes-phuket/
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://www.thewaytocoffee.com/best-cafes-phuket/
    source_date: '2026-10'
  visit_minutes: 40
  best_times: [morning, afternoon]

- id: vanilla-sky-bar
  name: Vanilla Sky Bar
  category: bar
  priority: 3
  description:
    en: >-
      A bar high on the headland at the south end of Kamala Bay. The open sea view is the reason
      to arrive before sunset.
    th: บาร์บนแหลมสูงทางใต้ของอ่าวกมลา วิวทะเลเปิดกว้าง ควรมาถึงก่อนพระอาทิตย์ตก
  lat: 7.949446
  lng: 98.273728
  osm_id: node/7844983965
  hours:
    value: '17:00-23:59'
    source_url: https://www.openstreetmap.org/node/7844983965
    source_date: '2026-07-14'
  minimum_age:
    value: 20
    source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
    source_date: '2026-05-29'
  visit_minutes: 90
  best_times: [sunset, evening]

- id: keemala
  name: Keemala
  category: hotel
  priority: 3
  description:
    en: >-
      Pool villas shaped like nests, tents and tree houses, in the forest above Kamala. It
      received three Michelin Keys in 2024, and it is a hillside retreat rather than a beach
      hotel.
    th: >-
      พูลวิลล่ารูปทรงรังนก เต็นท์ และบ้านต้นไม้ กลางป่าเหนือกมลา ได้รับสามกุญแจมิชลินในปี 2024
      เป็นที่พักบนเขา ไม่ติดหาด
  lat: 7.94319
  lng: 98.278877
  website: https://www.keemala.com/
  osm_id: node/10651040106
  visit_minutes: 60
  best_times: [afternoon]

- id: kamala-night-market
  name: Kamala Night Market
  category: market
  cuisines: [street_food, thai]
  priority: 2
  description:
    en: >-
      A night market by Kamala's main road, on several evenings a week. It is the informal
      alternative to the beachfront restaurants.
    th: ตลาดกลางคืนริมถนนสายหลักของกมลา เปิดหลายวันต่อสัปดาห์ เป็นทางเลือกง่าย ๆ แทนร้านริมหาด
  lat: 7.954293
  lng: 98.285961
  osm_id: way/1272827532
  hours:
    value: Mo,Tu,Th,Fr 15:30-23:00
    source_url: https://www.openstreetmap.org/way/1272827532
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [evening]

- id: wat-baan-kamala
  name: Wat Baan Kamala
  name_th: วัดบ้านกมลา
  aliases: [Kamala Temple]
  category: temple
  priority: 2
  description:
    en: >-
      A small temple just behind the south end of the beach. It was badly damaged in the 2004
      tsunami and later restored.
    th: วัดเล็กหลังหาดกมลาฝั่งใต้ เคยเสียหายหนักจากสึนามิปี 2004 และได้รับการบูรณะแล้ว
  lat: 7.948779
  lng: 98.278019
  osm_id: way/1303773271
  visit_minutes: 20
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: kokosnuss
  name: Kokosnuss
  category: restaurant
  cuisines: [international, thai]
  priority: 2
  description:
    en: German and Thai food in the lanes of Kamala village. The name is German for coconut.
    th: ร้านอาหารเยอรมันและไทยในหมู่บ้านกมลา ชื่อร้านแปลว่ามะพร้าวในภาษาเยอรมัน
  lat: 7.949167
  lng: 98.28129
  phone: '+66 81 538 5285'
  website: https://www.phuketkokosnuss.com/
  osm_id: node/5716492922
  hours:
    value: Mo-Th,Su 11:00-23:00; Sa 17:00-23:00
    source_url: https://www.openstreetmap.org/node/5716492922
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [midday, evening]

- id: kamala-halal-food
  name: Kamala Halal Food
  category: restaurant
  cuisines: [halal]
  priority: 2
  description:
    en: >-
      A halal kitchen in the residential part of Kamala, inland from the main road. This is the
      side of the village where its Muslim families live.
    th: ร้านอาหารฮาลาลในย่านที่อยู่อาศัยของกมลา ถัดจากถนนใหญ่เข้ามาในชุมชนมุสลิม
  lat: 7.949123
  lng: 98.289308
  osm_id: node/12898924601
  visit_minutes: 40
  best_times: [midday, evening]

- id: fruit-fusion-kamala
  name: Fruit Fusion Kamala
  category: cafe
  cuisines: [international, vegetarian]
  priority: 2
  description:
    en: >-
      A breakfast cafe with vegetarian options, close to the sand in south Kamala. It is a light
      start before a beach day.
    th: คาเฟ่อาหารเช้าที่มีเมนูมังสวิรัติ ใกล้หาดกมลาฝั่งใต้ เหมาะกับมื้อเบา ๆ ก่อนลงทะเล
  lat: 7.949885
  lng: 98.279681
  osm_id: node/7115926085
  hours:
    value: Mo-Su 08:30-20:30
    source_url: https://www.openstreetmap.org/node/7115926085
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://www.openstreetmap.org/node/7115926085
    source_date: '2026-10'
  visit_minutes: 45
  best_times: [morning, midday]
