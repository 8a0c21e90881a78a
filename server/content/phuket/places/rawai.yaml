- id: promthep-cape
  name: Promthep Cape
  name_th: แหลมพรหมเทพ
  aliases: [Laem Phromthep, Phromthep Cape, Prom Thep]
  category: viewpoint
  priority: 5
  description:
    en: >-
      The island's southern headland runs out to sea in a ridge of dry grass and sugar palms. It
      is Phuket's best-known sunset, with a lighthouse and a shrine of elephant figures at the
      top.
    th: >-
      แหลมทางใต้ของเกาะที่ทอดลงทะเลเป็นสันทุ่งหญ้าและต้นตาล จุดชมพระอาทิตย์ตกที่มีชื่อที่สุดของภูเก็ต
      ด้านบนมีประภาคารและศาลพระพรหมที่รายล้อมด้วยรูปช้าง
  tip:
    en: >-
      Come early to park. If you walk to the tip, wear proper shoes and start back before dark.
    th: ควรมาเร็วเพื่อหาที่จอด หากเดินลงปลายแหลมให้สวมรองเท้าที่เหมาะและกลับก่อนมืด
  lat: 7.761892
  lng: 98.305358
  osm_id: node/1597528224
  hours:
    value: '24/7'
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  entry_fee:
    foreigner_thb: 0
    thai_thb: 0
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  visit_minutes: 75
  best_times: [sunset]
  photos:
    - file_name: promthep-cape-1.jpg
      author: edwin.11
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Laem_Phromthep_in_Phuket_(5733622568).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/9/9e/Laem_Phromthep_in_Phuket_%285733622568%29.jpg/1280px-Laem_Phromthep_in_Phuket_%285733622568%29.jpg
    - file_name: promthep-cape-2.jpg
      author: Phuket@photographer.net
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Beautiful_Sunset_on_Promthep_Cape,_Phuket_island,_Thailand.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/5/53/Beautiful_Sunset_on_Promthep_Cape%2C_Phuket_island%2C_Thailand.jpg/1280px-Beautiful_Sunset_on_Promthep_Cape%2C_Phuket_island%2C_Thailand.jpg
    - file_name: promthep-cape-3.jpg
      author: Christophe95
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Promthep_Cape_Phuket.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/e/e1/Promthep_Cape_Phuket.jpg/1920px-Promthep_Cape_Phuket.jpg
    - file_name: promthep-cape-4.jpg
      author: ADwarf
      licence: Public domain
      source_page_url: https://commons.wikimedia.org/wiki/File:Promthep_Cape_03.jpg
    - file_name: promthep-cape-5.jpg
      author: Jeanvenotella
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Laem_Phromthep,_Phuket_03102016.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/a/a3/Laem_Phromthep%2C_Phuket_03102016.jpg/1280px-Laem_Phromthep%2C_Phuket_03102016.jpg

- id: rawai-seafood-market
  name: Rawai Seafood Market
  name_th: ตลาดทะเลสด หาดราไวย์
  aliases: [Sea Gypsy Market, Rawai Fish Market]
  category: market
  cuisines: [seafood, street_food]
  scene: seafood
  priority: 4
  description:
    en: >-
      Stalls beside the Urak Lawoi sea people's village sell fish, prawns and shellfish from tubs
      and ice. Choose your own, then carry it across the lane for a restaurant to cook.
    th: >-
      แผงอาหารทะเลข้างหมู่บ้านชาวเลอูรักลาโว้ย มีปลา กุ้ง และหอยสด
      เลือกซื้อแล้วนำไปให้ร้านฝั่งตรงข้ามปรุงได้เลย
  tip:
    en: Cooking is charged separately. Ask about both prices before you buy.
    th: ค่าปรุงคิดแยกต่างหาก ควรถามราคาทั้งสองอย่างก่อนซื้อ
  lat: 7.775721
  lng: 98.328799
  osm_id: node/1562225024
  hours:
    value: Mo-Su 11:00-21:00
    source_url: https://www.phuket101.net/rawai-seafood-market/
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://www.phuket101.net/rawai-seafood-market/
    source_date: '2026-10'
  visit_minutes: 90
  best_times: [midday, evening]
  photos:
    - file_name: rawai-seafood-market-1.jpg
      author: shankar s.
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://www.flickr.com/photos/77742560@N06/49835407598
      image_url: https://live.staticflickr.com/65535/49835407598_5cc9bdcf66_h.jpg

- id: rawai-beach
  name: Rawai Beach
  name_th: หาดราไวย์
  category: beach
  priority: 3
  description:
    en: >-
      A working shore rather than a swimming beach, lined with longtail boats and casuarina trees.
      Come to eat by the water or to hire a boat to the nearby islands.
    th: >-
      หาดจอดเรือมากกว่าหาดเล่นน้ำ เรียงรายด้วยเรือหางยาวและทิวสน
      เหมาะมากินอาหารริมทะเลหรือเหมาเรือไปเกาะใกล้ ๆ
  tip:
    en: Longtails are priced per boat. Agree the return time before leaving.
    th: เรือหางยาวคิดราคาเหมาลำ ควรตกลงเวลากลับก่อนออกเรือ
  lat: 7.770281
  lng: 98.319306
  osm_id: relation/17281600
  visit_minutes: 60
  best_times: [morning, afternoon]
  monsoon_exposure: sheltered
  photos:
    - file_name: rawai-beach-2.jpg
      author: Wolfgang Holzem
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Rawai_beach_(3).jpg
    - file_name: rawai-beach-1.jpg
      author: ADwarf
      licence: Public domain
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_-_Rawai_Beach_11.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/c/ca/Phuket_-_Rawai_Beach_11.jpg/1280px-Phuket_-_Rawai_Beach_11.jpg
    - file_name: rawai-beach-3.jpg
      author: Wolfgang Holzem
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Rawai_beach_(20).jpg
    - file_name: rawai-beach-4.jpg
      author: Phuket@photographer.net
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Fishermen_and_people_collecting_shells_and_crabs_at_low_tide._Rawai_Beach,_Phuket,_Thailand._09-27-201_(48816874106).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/f/ff/Fishermen_and_people_collecting_shells_and_crabs_at_low_tide._Rawai_Beach%2C_Phuket%2C_Thailand._09-27-201_%2848816874106%29.jpg

- id: mook-manee
  name: Mook Manee
  name_th: มุขมณี ซีฟู้ด
  aliases: [Mukmanee]
  category: restaurant
  cuisines: [seafood, thai]
  scene: seafood
  priority: 3
  description:
    en: >-
      A seafood restaurant in the lane of Rawai's fish market, steps from the stalls. It is in the
      2026 Michelin Guide.
    th: ร้านอาหารทะเลในซอยตลาดปลาราไวย์ ห่างจากแผงของสดไม่กี่ก้าว อยู่ในมิชลิน ไกด์ ปี 2026
  lat: 7.775632
  lng: 98.328558
  phone: '+66 81 719 4880'
  osm_id: node/12535687802
  hours:
    value: Mo-Su 11:30-22:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/mook-manee
    source_date: '2026-10'
  price_level:
    value: 3
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/mook-manee
    source_date: '2026-10'
  visit_minutes: 75
  best_times: [midday, evening]

- id: hock-hoe-lee
  name: Hock Hoe Lee
  aliases: [Hockhoelee]
  category: cafe
  cuisines: [coffee]
  priority: 3
  description:
    en: >-
      Specialty coffee and a kitchen on the road between Chalong and Rawai. It is a sensible
      breakfast stop on the way to the southern beaches.
    th: >-
      ร้านกาแฟสเปเชียลตี้พร้อมครัวอาหาร ริมถนนระหว่างฉลองกับราไวย์ เหมาะแวะมื้อเช้าก่อนไปหาดทางใต้
  lat: 7.800227
  lng: 98.335482
  website: http://www.hockhoelee.com/
  osm_id: node/7024796785
  hours:
    value: Mo-Sa 07:45-16:45; Su 07:45-16:30
    source_url: http://www.hockhoelee.com/
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: http://www.hockhoelee.com/
    source_date: '2026-10'
  visit_minutes: 50
  best_times: [morning, midday]

- id: go-vegan-cafe
  name: Go Vegan Cafe
  category: cafe
  cuisines: [vegan, vegetarian]
  priority: 3
  description:
    en: >-
      A plant-based cafe in Sai Yuan, the inland neighbourhood of gyms and long-stay visitors. It
      serves full meals as well as drinks.
    th: คาเฟ่วีแกนในใสยวน ย่านยิมและผู้พักระยะยาว มีทั้งอาหารจานหลักและเครื่องดื่ม
  lat: 7.791693
  lng: 98.318547
  osm_id: node/9122968217
  hours:
    value: Mo-Su 09:00-21:00
    source_url: https://www.openstreetmap.org/node/9122968217
    source_date: '2026-07-14'
  visit_minutes: 50
  best_times: [midday, morning, evening]

- id: zima-spa-and-wellness
  name: ZIMA Spa & Wellness
  category: spa
  priority: 3
  description:
    en: >-
      A bathhouse between Rawai and Nai Harn with a Russian banya, hammam, onsen, ice plunge and
      pool. Entry covers the baths, and treatments are extra.
    th: >-
      โรงอาบน้ำระหว่างราไวย์กับในหาน มีบันยารัสเซีย ฮัมมัม ออนเซ็น บ่อน้ำแข็ง และสระว่ายน้ำ
      ทรีตเมนต์คิดแยกจากค่าเข้า
  lat: 7.78052
  lng: 98.31756
  website: https://zima.spa/
  hours:
    value: Tu-Su 09:00-23:00
    source_url: https://zima.spa/
    source_date: '2026-10'
  visit_minutes: 180
  best_times: [afternoon, evening]

- id: laem-ka-beach
  name: Laem Ka Beach
  name_th: หาดแหลมกา
  category: beach
  priority: 2
  description:
    en: >-
      A pocket of sand and boulders on the east side of Rawai, facing the southern islands. It
      gets the morning sun and is sheltered from the monsoon swell.
    th: หาดเล็กสลับโขดหินทางตะวันออกของราไวย์ หันสู่หมู่เกาะทางใต้ ได้แดดเช้าและพ้นคลื่นมรสุม
  lat: 7.776936
  lng: 98.336086
  osm_id: way/448589467
  visit_minutes: 90
  best_times: [morning]
  monsoon_exposure: sheltered

- id: phuket-seashell-museum
  name: Phuket Seashell Museum
  name_th: พิพิธภัณฑ์เปลือกหอย
  category: museum
  scene: island
  priority: 2
  description:
    en: >-
      A private collection of shells and marine fossils on the main road into Rawai. It is an
      old-fashioned, indoor stop for a rainy hour.
    th: >-
      พิพิธภัณฑ์เอกชนที่รวบรวมเปลือกหอยและฟอสซิลทะเล ริมถนนสายหลักเข้าราไวย์ เหมาะแวะในวันฝนตก
  lat: 7.782906
  lng: 98.328513
  osm_id: way/474798185
  visit_minutes: 45
  best_times: [midday, afternoon]

- id: phuket-art-village
  name: Phuket Art Village
  category: attraction
  priority: 2
  description:
    en: >-
      A cluster of artists' studios and small galleries down a lane in Sai Yuan. What is open
      depends on who is working that day.
    th: >-
      กลุ่มสตูดิโอและแกลเลอรีเล็ก ๆ ของศิลปินในซอยย่านใสยวน แต่ละวันเปิดไม่เหมือนกัน
      ขึ้นกับว่าศิลปินคนไหนอยู่
  lat: 7.788186
  lng: 98.315796
  osm_id: node/5261634422
  visit_minutes: 45
  best_times: [midday, afternoon]

- id: all-vegan
  name: All Vegan
  category: restaurant
  cuisines: [vegan, vegetarian]
  priority: 2
  description:
    en: >-
      A vegan restaurant on Soi Samakkhi in the north of Rawai. As the name says, nothing on the
      menu needs checking.
    th: ร้านอาหารวีแกนในซอยสามัคคีทางเหนือของราไวย์ สั่งได้ทุกเมนูโดยไม่ต้องถามส่วนผสม
  lat: 7.798605
  lng: 98.321638
  phone: '+66 61 834 9389'
  osm_id: way/1235115744
  hours:
    value: Mo-Su 08:30-21:00; Jan 02,Jan 17,Feb 02,Feb 17,Mar 02,Mar 17,Apr 02,Apr 17,May 02,May 17,Jun 02,Jun 17,Jul 02,Jul 17,Aug 02,Aug 17,Sep 02,Sep 17,Oct 02,Oct 17,Nov 02,Nov 17,Dec 02,Dec 17 off
    source_url: https://www.openstreetmap.org/way/1235115744
    source_date: '2026-07-14'
  visit_minutes: 50
  best_times: [midday, evening]

- id: rustic-and-blue-by-the-sea
  name: Rustic and Blue by the Sea
  category: restaurant
  cuisines: [international]
  priority: 2
  description:
    en: >-
      A restaurant at the quiet western end of Rawai's seafront. It is on the way to Promthep
      Cape, before or after the sunset.
    th: >-
      ร้านอาหารสุดหาดราไวย์ฝั่งตะวันตกที่เงียบสงบ อยู่ระหว่างทางไปแหลมพรหมเทพ
      แวะได้ทั้งก่อนและหลังชมพระอาทิตย์ตก
  lat: 7.766551
  lng: 98.316944
  phone: '+66 61 210 8548'
  website: https://rusticandblue.com/
  osm_id: node/9129416117
  hours:
    value: Mo-Su 08:30-21:30
    source_url: https://www.openstreetmap.org/node/9129416117
    source_date: '2026-07-14'
  visit_minutes: 75
  best_times: [midday, evening]

- id: german-bakery
  name: German Bakery
  category: cafe
  cuisines: [international, thai]
  priority: 2
  description:
    en: >-
      A bakery cafe in Sai Yuan serving German and Thai food. It suits early risers who want bread
      for breakfast.
    th: ร้านเบเกอรี่ย่านใสยวน มีทั้งอาหารเยอรมันและอาหารไทย เหมาะกับคนตื่นเช้าที่อยากกินขนมปัง
  lat: 7.787503
  lng: 98.317201
  osm_id: node/5380294021
  hours:
    value: Mo-Su 06:00-17:00
    source_url: https://www.openstreetmap.org/node/5380294021
    source_date: '2026-07-14'
  visit_minutes: 45
  best_times: [morning]

- id: coconut-bar
  name: Coconut Bar
  category: bar
  priority: 2
  description:
    en: A live music bar on Rawai's seafront road. It is an easy stroll after a seafood dinner.
    th: บาร์ดนตรีสดริมถนนเลียบหาดราไวย์ เดินมานั่งต่อหลังมื้ออาหารทะเลได้
  lat: 7.771053
  lng: 98.319395
  phone: '+66 97 343 3339'
  osm_id: way/1068015701
  hours:
    value: '15:00-01:00'
    source_url: https://www.openstreetmap.org/way/1068015701
    source_date: '2026-07-14'
  minimum_age:
    value: 20
    source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
    source_date: '2026-05-29'
  visit_minutes: 90
  best_times: [evening]

- id: rawai-pier
  name: Rawai Pier
  name_th: ท่าเรือราไวย์
  category: transport
  priority: 1
  description:
    en: >-
      A long concrete jetty beside the seafood market. Boats for Koh Bon and Koh Hey wait along
      the shore nearby.
    th: สะพานท่าเรือยาวข้างตลาดอาหารทะเล มีเรือไปเกาะบอนและเกาะเฮจอดรออยู่ใกล้ ๆ
  lat: 7.772195
  lng: 98.328656
  osm_id: node/1562225016
  visit_minutes: 20
  best_times: [morning]
  photos:
    - file_name: rawai-pier-1.jpg
      author: ADwarf
      licence: Public domain
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_-_Rawai_Beach_02.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/c/c2/Phuket_-_Rawai_Beach_02.jpg/1280px-Phuket_-_Rawai_Beach_02.jpg
    - file_name: rawai-pier-2.jpg
      author: ADwarf
      licence: CC0
      licence_url: https://creativecommons.org/publicdomain/zero/1.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_-_Rawai_Beach_21.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/3/3e/Phuket_-_Rawai_Beach_21.jpg/1280px-Phuket_-_Rawai_Beach_21.jpg
