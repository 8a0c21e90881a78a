- id: nai-harn-beach
  name: Nai Harn Beach
  name_th: หาดในหาน
  aliases: [Naiharn, Nai Han]
  category: beach
  priority: 5
  description:
    en: >-
      A deep bay between green hills, backed by casuarinas, a lake and a monastery instead of a
      hotel strip. Yachts anchor off it in the dry season, when the water is at its clearest.
    th: >-
      อ่าวลึกระหว่างเขาเขียว ด้านหลังเป็นทิวสน บึงน้ำ และสำนักสงฆ์แทนแนวโรงแรม
      หน้าแล้งน้ำใสและมีเรือยอชต์มาทอดสมอ
  tip:
    en: >-
      Currents are dangerous in the monsoon, especially near the lagoon mouth at the south end.
    th: หน้ามรสุมกระแสน้ำอันตราย โดยเฉพาะใกล้ปากคลองทางใต้ของหาด
  lat: 7.775708
  lng: 98.305825
  osm_id: relation/6162518
  visit_minutes: 180
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: nai-harn-beach-7.jpg
      author: Tuderna
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Nai_Harn_beach_(%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B9%83%E0%B8%99%E0%B8%AB%E0%B8%B2%E0%B8%99)_-_panoramio.jpg
    - file_name: nai-harn-beach-1.jpg
      author: Wolfgang Holzem
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Nai_harn_beach_phuket_(63).jpg
    - file_name: nai-harn-beach-2.jpg
      author: Roma Neus
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_2014_february_-_panoramio_(31).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/9/91/Phuket_2014_february_-_panoramio_%2831%29.jpg/1280px-Phuket_2014_february_-_panoramio_%2831%29.jpg
    - file_name: nai-harn-beach-3.jpg
      author: ADwarf
      licence: Public domain
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_-_Nai_Harn_Beach_004.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/6/64/Phuket_-_Nai_Harn_Beach_004.jpg/1280px-Phuket_-_Nai_Harn_Beach_004.jpg
    - file_name: nai-harn-beach-4.jpg
      author: ADwarf
      licence: Public domain
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_-_Nai_Harn_Beach_008.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/3/32/Phuket_-_Nai_Harn_Beach_008.jpg/1280px-Phuket_-_Nai_Harn_Beach_008.jpg
    - file_name: nai-harn-beach-5.jpg
      author: Phuket@photographer.net
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Sunset_at_Nai_Harn_beach,_Phuket,_Thailand_05.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/e/e2/Sunset_at_Nai_Harn_beach%2C_Phuket%2C_Thailand_05.jpg
    - file_name: nai-harn-beach-6.jpg
      author: ADwarf
      licence: Public domain
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_-_Nai_Harn_Beach_021.jpg
    - file_name: nai-harn-beach-8.jpg
      author: Wolfgang Holzem
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Nai_harn_beach_phuket_(45).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/6/66/Nai_harn_beach_phuket_%2845%29.jpg/1280px-Nai_harn_beach_phuket_%2845%29.jpg
    - file_name: nai-harn-beach-9.jpg
      author: Phuket@photographer.net
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Sunset_with_yachts_and_catamarans_at_Nai_Harn_beach%2C_Phuket%2C_Thailand_%2833660463801%29.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/9/91/Sunset_with_yachts_and_catamarans_at_Nai_Harn_beach%2C_Phuket%2C_Thailand_%2833660463801%29.jpg/1280px-Sunset_with_yachts_and_catamarans_at_Nai_Harn_beach%2C_Phuket%2C_Thailand_%2833660463801%29.jpg

- id: ya-nui-beach
  name: Ya Nui Beach
  name_th: หาดยะนุ้ย
  aliases: [Yanui]
  category: beach
  priority: 4
  description:
    en: >-
      A tiny cove between Promthep Cape and the windmill, split by a rocky outcrop. In calm
      weather you can snorkel from the sand or paddle out towards the islet offshore.
    th: >-
      อ่าวเล็กระหว่างแหลมพรหมเทพกับกังหันลม มีโขดหินคั่นกลาง
      วันที่ทะเลสงบดำน้ำตื้นได้จากหาดหรือพายเรือไปทางเกาะด้านหน้า
  tip:
    en: Snorkel sets and paddleboards can be hired on the beach. Space runs out by midday.
    th: มีอุปกรณ์ดำน้ำตื้นและแพดเดิลบอร์ดให้เช่า ช่วงเที่ยงที่นั่งมักเต็ม
  lat: 7.767621
  lng: 98.306166
  osm_id: relation/5657696
  visit_minutes: 120
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: ya-nui-beach-1.jpg
      author: Christophe95
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Ya_Nui_beach.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/2/2c/Ya_Nui_beach.jpg/1280px-Ya_Nui_beach.jpg

- id: windmill-viewpoint
  name: Windmill Viewpoint
  name_th: จุดชมวิวกังหันลม
  category: viewpoint
  priority: 4
  description:
    en: >-
      A grassy hilltop beside a wind turbine, looking down on Ya Nui and across to Promthep Cape.
      It has the same sunset as the cape with fewer coaches.
    th: >-
      เนินหญ้าข้างกังหันลม มองลงไปเห็นหาดยะนุ้ยและแหลมพรหมเทพ
      ชมพระอาทิตย์ตกได้เหมือนที่แหลมแต่รถทัวร์น้อยกว่า
  lat: 7.769654
  lng: 98.306283
  osm_id: node/2513821648
  visit_minutes: 40
  best_times: [sunset, afternoon]
  photos:
    - file_name: windmill-viewpoint-1.jpg
      author: shankar s. (Flickr)
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://www.flickr.com/photos/77742560@N06/49835492633
      image_url: https://live.staticflickr.com/65535/49835492633_38940771ac_k.jpg
    - file_name: windmill-viewpoint-2.jpg
      author: Christophe95
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Panorama_from_Windmill_Viewpoint.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/3/39/Panorama_from_Windmill_Viewpoint.jpg/1280px-Panorama_from_Windmill_Viewpoint.jpg
    - file_name: windmill-viewpoint-3.jpg
      author: Christophe95
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Ko_Man_from_Windmill_Viewpoint.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/a/ac/Ko_Man_from_Windmill_Viewpoint.jpg/1280px-Ko_Man_from_Windmill_Viewpoint.jpg

- id: black-rock-viewpoint
  name: Black Rock Viewpoint
  name_th: ผาหินดำ
  aliases: [Pha Hin Dam]
  category: viewpoint
  priority: 4
  description:
    en: >-
      A dark slab of rock high in the hills, with Nai Harn bay and the southern capes spread
      below. Reaching it takes a walk on steep dirt tracks.
    th: >-
      ลานหินสีดำบนเขาสูง มองเห็นอ่าวในหานและแหลมทางใต้เบื้องล่าง ต้องเดินขึ้นตามทางดินที่ค่อนข้างชัน
  tip:
    en: There is no railing. Carry water and be down before dusk, which is very short here.
    th: ไม่มีราวกั้น ควรพกน้ำและลงก่อนพลบค่ำเพราะฟ้ามืดเร็ว
  lat: 7.782986
  lng: 98.297581
  osm_id: node/6265010759
  visit_minutes: 120
  best_times: [morning, afternoon]
  photos:
    - file_name: black-rock-viewpoint-1.jpg
      author: Phuket@photographer.net
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Panorama_of_Southern_Phuket_-_Nai_Harn,_Ya_Nui,_Ao_Sane_beach_and_Promthep_Cape._October_2019_(48868685346).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/6/65/Panorama_of_Southern_Phuket_-_Nai_Harn%2C_Ya_Nui%2C_Ao_Sane_beach_and_Promthep_Cape._October_2019_%2848868685346%29.jpg/1280px-Panorama_of_Southern_Phuket_-_Nai_Harn%2C_Ya_Nui%2C_Ao_Sane_beach_and_Promthep_Cape._October_2019_%2848868685346%29.jpg

- id: ao-sane-beach
  name: Ao Sane Beach
  name_th: อ่าวเสน
  aliases: [Ao Sen]
  category: beach
  priority: 3
  description:
    en: >-
      A string of small, stony coves past the end of Nai Harn, better for snorkelling than for
      lying on sand. The access road passes through The Nai Harn hotel.
    th: >-
      อ่าวเล็กปนหินถัดจากหาดในหาน เหมาะดำน้ำตื้นมากกว่านอนอาบแดด ทางเข้าต้องผ่านโรงแรมเดอะในหาน
  lat: 7.77793
  lng: 98.297333
  osm_id: relation/10632198
  visit_minutes: 120
  best_times: [morning, afternoon]
  monsoon_exposure: exposed

- id: laem-krating
  name: Laem Krating
  name_th: แหลมกระทิง
  aliases: [Krating Cape, Cape Krathing]
  category: viewpoint
  priority: 3
  description:
    en: >-
      A wild cape of grass and pointed boulders west of Ao Sane. The only way there is a rough
      coastal path with some scrambling.
    th: >-
      แหลมทุ่งหญ้าและโขดหินทรงแหลมทางตะวันตกของอ่าวเสน ต้องเดินเลียบชายฝั่งและปีนหินเป็นบางช่วง
  tip:
    en: >-
      Walkers caught by darkness have needed rescue here. Return in daylight and carry a torch.
    th: เคยมีนักเดินป่าติดค้างหลังมืดจนต้องกู้ภัย ควรกลับขณะยังสว่างและพกไฟฉาย
  lat: 7.776861
  lng: 98.289973
  osm_id: relation/17292261
  visit_minutes: 150
  best_times: [afternoon, morning]
  photos:
    - file_name: laem-krating-viewpoint-1.jpg
      author: นายอชิระ
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:%E0%B9%81%E0%B8%AB%E0%B8%A5%E0%B8%A1%E0%B8%81%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%B4%E0%B8%87_%E0%B8%88%E0%B8%B1%E0%B8%87%E0%B8%AB%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/7/78/%E0%B9%81%E0%B8%AB%E0%B8%A5%E0%B8%A1%E0%B8%81%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%B4%E0%B8%87_%E0%B8%88%E0%B8%B1%E0%B8%87%E0%B8%AB%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95.jpg/1280px-%E0%B9%81%E0%B8%AB%E0%B8%A5%E0%B8%A1%E0%B8%81%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%B4%E0%B8%87_%E0%B8%88%E0%B8%B1%E0%B8%87%E0%B8%AB%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95.jpg

- id: rock-salt
  name: Rock Salt
  category: restaurant
  cuisines: [international]
  priority: 3
  description:
    en: >-
      Mediterranean food on a terrace over the rocks at the north end of Nai Harn Beach. It
      belongs to The Nai Harn hotel and looks along the whole bay.
    th: >-
      อาหารเมดิเตอร์เรเนียนบนระเบียงเหนือโขดหินทางเหนือของหาดในหาน เป็นร้านของโรงแรมเดอะในหาน
      มองเห็นทั้งอ่าว
  lat: 7.778424
  lng: 98.303728
  osm_id: node/6151672386
  hours:
    value: Mo-Su 07:00-10:00,12:30-22:00
    source_url: https://www.phuket101.net/nai-harn-beach-restaurants/
    source_date: '2026-10'
  price_level:
    value: 3
    source_url: https://www.phuket101.net/nai-harn-beach-restaurants/
    source_date: '2026-10'
  visit_minutes: 90
  best_times: [midday, sunset, evening]

- id: the-nai-harn
  name: The Nai Harn
  category: hotel
  priority: 3
  description:
    en: >-
      White terraces step up the hillside at the north end of Nai Harn Beach. The rooms look over
      the bay towards Promthep Cape.
    th: โรงแรมสีขาวลดหลั่นบนไหล่เขาทางเหนือของหาดในหาน ห้องพักมองเห็นอ่าวไปจนถึงแหลมพรหมเทพ
  lat: 7.778562
  lng: 98.302596
  website: https://www.thenaiharn.com/
  osm_id: node/5176188479
  visit_minutes: 60
  best_times: [afternoon]

- id: wat-nai-harn
  name: Wat Nai Harn
  name_th: วัดในหาน
  category: temple
  priority: 2
  description:
    en: >-
      A quiet monastery between Nai Harn's beach and its lake. Its grounds are one reason the bay
      has so few buildings.
    th: >-
      วัดเงียบสงบระหว่างหาดกับบึงในหาน พื้นที่ของวัดเป็นเหตุผลหนึ่งที่อ่าวนี้มีสิ่งปลูกสร้างน้อย
  lat: 7.776683
  lng: 98.306812
  osm_id: way/242421255
  visit_minutes: 20
  best_times: [morning]
  dress_code: cover_up
