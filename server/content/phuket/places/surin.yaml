- id: surin-beach
  name: Surin Beach
  name_th: หาดสุรินทร์
  aliases: [Hat Surin]
  category: beach
  priority: 4
  description:
    en: >-
      Pale sand and very clear water between rocky points, with a line of palms where beach clubs
      once stood. The bottom shelves quickly, so monsoon waves break hard on the shore.
    th: >-
      หาดทรายขาวน้ำใสระหว่างแหลมหิน มีทิวมะพร้าวแทนที่บีชคลับในอดีต พื้นทะเลลาดชัน
      หน้ามรสุมคลื่นจึงซัดฝั่งแรง
  tip:
    en: >-
      Vendors and massage are not allowed on the sand. Bring a mat in case there are no sunbeds.
    th: ไม่อนุญาตให้ขายของหรือนวดบนหาด ควรนำเสื่อมาเผื่อไม่มีเตียงให้เช่า
  lat: 7.976044
  lng: 98.278356
  osm_id: relation/14010442
  visit_minutes: 180
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: surin-beach-1.jpg
      author: Jpatokal
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Surin_Beach.JPG
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/f/f6/Surin_Beach.JPG/1280px-Surin_Beach.JPG
    - file_name: surin-beach-2.jpg
      author: Maleewan1wanpen2thai
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:%E0%B8%A1%E0%B8%B4%E0%B8%95%E0%B8%A3%E0%B8%A0%E0%B8%B2%E0%B8%9E%E0%B8%97%E0%B8%B5%E0%B9%88%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%AA%E0%B8%B8%E0%B8%A3%E0%B8%B4%E0%B8%99%E0%B8%97%E0%B8%A3%E0%B9%8C.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/8/81/%E0%B8%A1%E0%B8%B4%E0%B8%95%E0%B8%A3%E0%B8%A0%E0%B8%B2%E0%B8%9E%E0%B8%97%E0%B8%B5%E0%B9%88%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%AA%E0%B8%B8%E0%B8%A3%E0%B8%B4%E0%B8%99%E0%B8%97%E0%B8%A3%E0%B9%8C.jpg/1280px-%E0%B8%A1%E0%B8%B4%E0%B8%95%E0%B8%A3%E0%B8%A0%E0%B8%B2%E0%B8%9E%E0%B8%97%E0%B8%B5%E0%B9%88%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%AA%E0%B8%B8%E0%B8%A3%E0%B8%B4%E0%B8%99%E0%B8%97%E0%B8%A3%E0%B9%8C.jpg
    - file_name: surin-beach-3.jpg
      author: '::::=UT=::::'
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Sunset@Surin_Beach,_Phuket_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/7/78/Sunset%40Surin_Beach%2C_Phuket_-_panoramio.jpg/1280px-Sunset%40Surin_Beach%2C_Phuket_-_panoramio.jpg

- id: wagyu-steakhouse
  name: Wagyu Steakhouse
  category: restaurant
  cuisines: [international]
  priority: 3
  description:
    en: >-
      A steakhouse a few minutes' walk behind Surin Beach. It is in the 2026 Michelin Guide and
      priced for a special dinner.
    th: >-
      ร้านสเต๊กหลังหาดสุรินทร์ เดินเพียงไม่กี่นาที อยู่ในมิชลิน ไกด์ ปี 2026 เหมาะกับมื้อพิเศษ
  lat: 7.97668
  lng: 98.28177
  hours:
    value: Mo-Su 17:30-24:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/wagyu-steakhouse
    source_date: '2026-10'
  price_level:
    value: 4
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/wagyu-steakhouse
    source_date: '2026-10'
  visit_minutes: 105
  best_times: [evening]

- id: amanpuri
  name: Amanpuri
  aliases: [Aman]
  category: hotel
  priority: 3
  description:
    en: >-
      The first Aman resort, a set of Thai-roofed pavilions in a coconut grove above Pansea Beach.
      It received three Michelin Keys in 2024.
    th: >-
      รีสอร์ตแห่งแรกของเครืออมัน เป็นเรือนหลังคาทรงไทยในสวนมะพร้าวเหนือหาดแพนซี
      ได้รับสามกุญแจมิชลินในปี 2024
  lat: 7.986207
  lng: 98.272823
  website: https://www.aman.com/resorts/amanpuri
  visit_minutes: 60
  best_times: [afternoon]

- id: pansea-beach
  name: Pansea Beach
  name_th: หาดแพนซี
  category: beach
  priority: 2
  description:
    en: >-
      A small, palm-fringed cove north of Surin, shared by two luxury resorts. The sand is public,
      but the easy ways down go through the hotels.
    th: >-
      อ่าวเล็กร่มมะพร้าวทางเหนือของหาดสุรินทร์ มีรีสอร์ตหรูสองแห่ง ตัวหาดเป็นที่สาธารณะ
      แต่ทางลงที่สะดวกต้องผ่านโรงแรม
  lat: 7.981957
  lng: 98.276828
  osm_id: relation/14010439
  visit_minutes: 120
  best_times: [morning, afternoon]
  monsoon_exposure: exposed

- id: surin-beach-viewpoint
  name: Surin Beach Viewpoint
  category: viewpoint
  priority: 2
  description:
    en: >-
      A lookout on the point at the north end of Surin Beach. It gives the full sweep of the bay
      and an open western horizon.
    th: จุดชมวิวบนแหลมทางเหนือของหาดสุรินทร์ เห็นโค้งอ่าวทั้งหมดและขอบฟ้าด้านตะวันตก
  lat: 7.979625
  lng: 98.277017
  osm_id: node/11040097148
  visit_minutes: 20
  best_times: [sunset, afternoon]

- id: la-pasta
  name: La Pasta
  category: restaurant
  cuisines: [international]
  priority: 2
  description:
    en: >-
      An Italian restaurant on the headland between Surin and Bang Tao. It is handy for the
      apartments and villas on that hill.
    th: ร้านอาหารอิตาเลียนบนแหลมระหว่างสุรินทร์กับบางเทา สะดวกสำหรับผู้ที่พักบนเนินย่านนี้
  lat: 7.983874
  lng: 98.282017
  phone: '+66 62 904 0547'
  osm_id: node/11802842269
  hours:
    value: Mo-Sa,Su 10:00-23:00
    source_url: https://www.openstreetmap.org/node/11802842269
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [midday, evening]

- id: the-surin
  name: The Surin
  category: hotel
  priority: 2
  description:
    en: >-
      Cottages linked by wooden walkways on the slope behind Pansea Beach. Staying here is the
      simplest way to that cove.
    th: คอตเทจเชื่อมด้วยทางเดินไม้บนเนินหลังหาดแพนซี ผู้เข้าพักเดินลงหาดได้โดยตรง
  lat: 7.981016
  lng: 98.277992
  osm_id: node/12066933553
  visit_minutes: 60
  best_times: [afternoon]
