- id: koh-phi-phi-don
  name: Koh Phi Phi Don
  name_th: เกาะพีพีดอน
  aliases: [Phi Phi Islands, Pi Pi, Pee Pee]
  category: island
  priority: 5
  description:
    en: >-
      Two bays curve back to back between limestone cliffs, with a car-free village on the sand
      between them. Climb to the viewpoint to see the shape that made Phi Phi famous.
    th: >-
      อ่าวคู่โค้งหันหลังชนกันระหว่างผาหินปูน มีหมู่บ้านปลอดรถยนต์บนสันทรายตรงกลาง
      ขึ้นจุดชมวิวจะเห็นภาพที่ทำให้พีพีโด่งดัง
  tip:
    en: Ferries leave from Rassada Pier. A night on the island avoids the midday rush.
    th: เรือเฟอร์รีออกจากท่าเรือรัษฎา หากค้างคืนจะเลี่ยงช่วงคนแน่นตอนกลางวันได้
  lat: 7.7378
  lng: 98.7707
  visit_minutes: 540
  best_times: [morning]
  is_boat_only: true
  photos:
    - file_name: koh-phi-phi-don-1.jpg
      author: Caitriana Nicholson
      licence: CC BY-SA 2.0
      licence_url: https://creativecommons.org/licenses/by-sa/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Koh_Phi_Phi_viewpoint_(4463466585).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/2/23/Koh_Phi_Phi_viewpoint_%284463466585%29.jpg/1280px-Koh_Phi_Phi_viewpoint_%284463466585%29.jpg

- id: james-bond-island
  name: James Bond Island
  name_th: เขาตะปู
  aliases: [Khao Phing Kan, Koh Tapu, Phang Nga Bay, เขาพิงกัน]
  category: island
  priority: 5
  description:
    en: >-
      A limestone needle stands offshore from the islet used in The Man with the Golden Gun. The
      stop is brief and busy; the real reward is the ride through Phang Nga Bay's hundreds of
      cliffs.
    th: >-
      แท่งหินปูนกลางน้ำหน้าเขาพิงกัน ฉากในภาพยนตร์เจมส์ บอนด์ จุดแวะค่อนข้างแน่น
      แต่เสน่ห์จริงคือการล่องเรือผ่านเขาหินปูนของอ่าวพังงา
  tip:
    en: The bay is sheltered, so trips often run when the open sea is too rough.
    th: อ่าวนี้หลบลม จึงมักออกเรือได้แม้วันที่ทะเลเปิดคลื่นแรง
  lat: 8.27538
  lng: 98.50056
  visit_minutes: 480
  best_times: [morning]
  is_boat_only: true
  photos:
    - file_name: james-bond-island-1.jpg
      author: Diego Delso
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Isla_Tapu,_Phuket,_Tailandia,_2013-08-20,_DD_36.JPG
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/e/e3/Isla_Tapu%2C_Phuket%2C_Tailandia%2C_2013-08-20%2C_DD_36.JPG/1280px-Isla_Tapu%2C_Phuket%2C_Tailandia%2C_2013-08-20%2C_DD_36.JPG

- id: coral-island-koh-hey
  name: Coral Island (Koh Hey)
  name_th: เกาะเฮ
  aliases: [Ko He, Koh Hae, Coral Island]
  category: island
  priority: 4
  description:
    en: >-
      The easiest island trip from Phuket, a short crossing from Chalong or Rawai. Two sandy
      beaches on the north shore have snorkelling close in and busy water sports.
    th: >-
      เกาะที่ไปง่ายที่สุดจากภูเก็ต นั่งเรือไม่นานจากฉลองหรือราไวย์
      หาดทรายสองแห่งทางเหนือดำน้ำตื้นได้ใกล้ฝั่งและมีกีฬาทางน้ำคึกคัก
  tip:
    en: Your own longtail from Rawai lets you arrive before the tour boats.
    th: เหมาเรือหางยาวจากราไวย์จะไปถึงก่อนเรือทัวร์
  lat: 7.7459
  lng: 98.37376
  visit_minutes: 360
  best_times: [morning]
  is_boat_only: true
  photos:
    - file_name: coral-island-koh-hey-1.jpg
      author: Kevin Poh
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Ko_Hae.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/4/4f/Ko_Hae.jpg/1280px-Ko_Hae.jpg
    - file_name: coral-island-koh-hey-2.jpg
      author: Andrzej Buryan (uploaded by Endrjuch)
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Koh_hae%2C_Thailand.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/c/c4/Koh_hae%2C_Thailand.jpg/1280px-Koh_hae%2C_Thailand.jpg
    - file_name: coral-island-koh-hey-3.jpg
      author: Phuket@photographer.net
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Yacht_-_Maiton_and_Coral_island.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/3/3e/Phuket_Yacht_-_Maiton_and_Coral_island.jpg/1280px-Phuket_Yacht_-_Maiton_and_Coral_island.jpg

- id: koh-racha-yai
  name: Koh Racha Yai
  name_th: เกาะราชาใหญ่
  aliases: [Raya Island, Racha Island]
  category: island
  priority: 4
  description:
    en: >-
      White sand and some of the clearest water within a day trip of Phuket. Its sheltered bays
      are a favourite for snorkelling and first dives.
    th: >-
      หาดทรายขาวและน้ำใสที่สุดแห่งหนึ่งที่ไปกลับจากภูเก็ตได้ในวันเดียว
      อ่าวหลบลมเหมาะดำน้ำตื้นและหัดดำน้ำลึก
  tip:
    en: The crossing is open sea and can be rough in the monsoon.
    th: เส้นทางเป็นทะเลเปิด หน้ามรสุมคลื่นอาจแรง
  lat: 7.60779
  lng: 98.36715
  visit_minutes: 480
  best_times: [morning]
  is_boat_only: true
  photos:
    - file_name: koh-racha-yai-1.jpg
      author: ELPHUKET
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Racha_Yai_Island.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/f/f2/Racha_Yai_Island.jpg/1280px-Racha_Yai_Island.jpg
    - file_name: koh-racha-yai-2.jpg
      author: Roma Neus
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Racha_2015_december_-_panoramio_(3).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/a/a9/Racha_2015_december_-_panoramio_%283%29.jpg/1280px-Racha_2015_december_-_panoramio_%283%29.jpg
    - file_name: koh-racha-yai-3.jpg
      author: Kaylorensen
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Ko_Racha_Yai_Adas%C4%B1.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/d/d9/Ko_Racha_Yai_Adas%C4%B1.jpg/1280px-Ko_Racha_Yai_Adas%C4%B1.jpg
    - file_name: koh-racha-yai-4.jpg
      author: Nicolas Vollmer
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Tha%C3%AFlande_-_Phuket_-_Raya_Island_%2813144513714%29.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/1/19/Tha%C3%AFlande_-_Phuket_-_Raya_Island_%2813144513714%29.jpg/1280px-Tha%C3%AFlande_-_Phuket_-_Raya_Island_%2813144513714%29.jpg
    - file_name: koh-racha-yai-5.jpg
      author: Nicolas Vollmer
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Tha%C3%AFlande_-_Phuket_-_Raya_Island_%2813445948294%29.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/6/64/Tha%C3%AFlande_-_Phuket_-_Raya_Island_%2813445948294%29.jpg/1280px-Tha%C3%AFlande_-_Phuket_-_Raya_Island_%2813445948294%29.jpg

- id: koh-yao-noi
  name: Koh Yao Noi
  name_th: เกาะยาวน้อย
  aliases: [Ko Yao Noi]
  category: island
  priority: 4
  description:
    en: >-
      A Muslim island of rice fields, rubber trees and fishing villages in the middle of Phang Nga
      Bay. Its east coast looks out on a skyline of limestone towers.
    th: >-
      เกาะชุมชนมุสลิมกลางอ่าวพังงา มีทุ่งนา สวนยาง และหมู่บ้านประมง
      ฝั่งตะวันออกมองเห็นแนวเขาหินปูนกลางทะเล
  tip:
    en: Boats leave from Bang Rong Pier. Dress modestly away from the beach.
    th: ขึ้นเรือที่ท่าเรือบางโรง และควรแต่งกายสุภาพเมื่อออกจากหาด
  lat: 8.13333
  lng: 98.60972
  visit_minutes: 480
  best_times: [morning]
  is_boat_only: true
  photos:
    - file_name: koh-yao-noi-1.jpg
      author: Vyacheslav Argenberg
      licence: CC BY 4.0
      licence_url: https://creativecommons.org/licenses/by/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Koh_Yao_Noi,_Limestone_formations_in_Phang_Nga_Bay,_Thailand.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/b/b6/Koh_Yao_Noi%2C_Limestone_formations_in_Phang_Nga_Bay%2C_Thailand.jpg/1280px-Koh_Yao_Noi%2C_Limestone_formations_in_Phang_Nga_Bay%2C_Thailand.jpg

- id: maya-bay
  name: Maya Bay
  name_th: อ่าวมาหยา
  aliases: [Phi Phi Leh, The Beach]
  category: island
  priority: 4
  description:
    en: >-
      Cliffs almost enclose this white beach on Phi Phi Leh, known from the film The Beach. Boats
      land at the back of the island and swimming is not allowed, to let the reef recover.
    th: >-
      หาดทรายขาวบนเกาะพีพีเลที่มีหน้าผาโอบเกือบรอบ โด่งดังจากภาพยนตร์ เดอะบีช
      เรือเทียบท่าด้านหลังเกาะและห้ามลงเล่นน้ำเพื่อให้ปะการังฟื้นตัว
  tip:
    en: >-
      In 2026 it closed for August and September. Check this year's dates, and whether your tour
      includes the park fee.
    th: >-
      ปี 2026 ปิดช่วงสิงหาคมถึงกันยายน ควรตรวจสอบวันปิดของปีนี้ และถามว่าทัวร์รวมค่าอุทยานหรือไม่
  lat: 7.67695
  lng: 98.766
  season:
    months: [10, 11, 12, 1, 2, 3, 4, 5, 6, 7]
    source_url: https://www.tisland.travel/en/blog/maya-bay-otkryvaetsya-1-oktyabrya-2026
    source_date: '2026-10-15'
  visit_minutes: 540
  best_times: [morning]
  is_boat_only: true
  photos:
    - file_name: maya-bay-1.jpg
      author: Nnthurber
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Maya_Bay_enclosed_limestone_cliffs_and_turquoise_water_Ko_Phi_Phi_Le.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/e/ea/Maya_Bay_enclosed_limestone_cliffs_and_turquoise_water_Ko_Phi_Phi_Le.jpg/1280px-Maya_Bay_enclosed_limestone_cliffs_and_turquoise_water_Ko_Phi_Phi_Le.jpg

- id: phang-nga-bay-kayaking
  name: Phang Nga Bay Kayaking
  name_th: พายแคนูอ่าวพังงา
  aliases: [sea canoe, Koh Hong, Koh Panak]
  category: activity
  scene: island
  priority: 4
  description:
    en: >-
      Guides paddle you through low sea caves into hongs, lagoons walled in by cliffs and open to
      the sky. The tide decides which caves can be entered on the day.
    th: >-
      ไกด์พายเรือลอดถ้ำเข้าสู่ห้อง หรือลากูนที่มีหน้าผาล้อมรอบและเปิดสู่ท้องฟ้า
      จะเข้าถ้ำไหนได้ขึ้นกับระดับน้ำในวันนั้น
  lat: 8.22444
  lng: 98.50056
  visit_minutes: 540
  best_times: [morning, midday]
  is_boat_only: true
  photos:
    - file_name: phang-nga-bay-kayaking-1.jpg
      author: Weldon Kennedy
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Thailand_2016_(349_of_422)_(32243505271).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/7/79/Thailand_2016_%28349_of_422%29_%2832243505271%29.jpg/1280px-Thailand_2016_%28349_of_422%29_%2832243505271%29.jpg

- id: similan-islands
  name: Similan Islands
  name_th: หมู่เกาะสิมิลัน
  aliases: [Similans, Koh Similan]
  category: island
  priority: 4
  description:
    en: >-
      Granite boulders, powdery sand and exceptionally clear water far out in the Andaman Sea.
      From Phuket it is a very long day, with a drive to Phang Nga before the speedboat.
    th: >-
      หมู่เกาะหินแกรนิต ทรายละเอียด และน้ำใสมากกลางทะเลอันดามัน จากภูเก็ตใช้เวลาทั้งวัน
      ต้องนั่งรถไปพังงาก่อนต่อสปีดโบ๊ต
  tip:
    en: The park opens in mid-October and closes in mid-May.
    th: อุทยานเปิดกลางเดือนตุลาคมและปิดกลางเดือนพฤษภาคม
  lat: 8.66548
  lng: 97.64784
  season:
    months: [10, 11, 12, 1, 2, 3, 4, 5]
    source_url: https://www.tisland.travel/en/blog/similany-otkryvayutsya-15-oktyabrya-2026
    source_date: '2026-10-15'
  visit_minutes: 720
  best_times: [morning]
  is_boat_only: true
  photos:
    - file_name: similan-islands-1.jpg
      author: KOSIN SUKHUM
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Mu_Ko_Similan_National_Park_Phang_Nga.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/1/1e/Mu_Ko_Similan_National_Park_Phang_Nga.jpg/1280px-Mu_Ko_Similan_National_Park_Phang_Nga.jpg

- id: koh-khai-nok
  name: Koh Khai Nok
  name_th: เกาะไข่นอก
  aliases: [Khai Islands, Egg Island]
  category: island
  priority: 3
  description:
    en: >-
      A speck of white sand and rock east of Phuket, with fish in waist-deep water. The short
      crossing makes it a half-day trip, and a crowded one.
    th: >-
      เกาะจิ๋วที่มีทรายขาวและโขดหินทางตะวันออกของภูเก็ต เห็นปลาได้ในน้ำตื้น เที่ยวครึ่งวันได้
      แต่คนค่อนข้างมาก
  lat: 7.89139
  lng: 98.51528
  visit_minutes: 300
  best_times: [morning, afternoon]
  is_boat_only: true
  photos:
    - file_name: koh-khai-nok-1.jpg
      author: Diego Delso
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Isla_Khai_Nok,_Tailandia,_2013-08-19,_DD_05.JPG
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/e/e2/Isla_Khai_Nok%2C_Tailandia%2C_2013-08-19%2C_DD_05.JPG/1280px-Isla_Khai_Nok%2C_Tailandia%2C_2013-08-19%2C_DD_05.JPG

- id: koh-yao-yai
  name: Koh Yao Yai
  name_th: เกาะยาวใหญ่
  aliases: [Ko Yao Yai]
  category: island
  priority: 3
  description:
    en: >-
      The larger and emptier of the two Yao islands, with coconut groves and the long sand spit of
      Laem Haad. Distances are long, so arrange transport from the pier.
    th: >-
      เกาะที่ใหญ่และเงียบกว่าในสองเกาะยาว มีสวนมะพร้าวและสันทรายแหลมหาด แต่ละจุดอยู่ห่างกัน
      ควรหารถจากท่าเรือ
  lat: 8.0823
  lng: 98.59864
  visit_minutes: 480
  best_times: [morning]
  is_boat_only: true
  photos:
    - file_name: koh-yao-yai-1.jpg
      author: Tom Ek
      licence: CC BY-SA 2.0
      licence_url: https://creativecommons.org/licenses/by-sa/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Koh_Yao_Yai_palms_(32706989645).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/f/fc/Koh_Yao_Yai_palms_%2832706989645%29.jpg/1280px-Koh_Yao_Yai_palms_%2832706989645%29.jpg

- id: koh-panyee
  name: Koh Panyee
  name_th: เกาะปันหยี
  aliases: [Ko Panyi, floating village]
  category: island
  priority: 3
  description:
    en: >-
      A Muslim fishing village on stilts beneath a sheer rock, with a golden-domed mosque and a
      floating football pitch. Most Phang Nga Bay tours stop here for lunch.
    th: >-
      หมู่บ้านประมงมุสลิมกลางน้ำใต้ผาหินสูง มีมัสยิดโดมทองและสนามฟุตบอลลอยน้ำ
      ทัวร์อ่าวพังงาส่วนใหญ่แวะกินมื้อกลางวันที่นี่
  lat: 8.3362
  lng: 98.5035
  visit_minutes: 480
  best_times: [morning]
  dress_code: cover_up
  is_boat_only: true
  photos:
    - file_name: koh-panyee-1.jpg
      author: Glen MacLarty
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Koh_Panyi_Village.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/2/28/Koh_Panyi_Village.jpg/1280px-Koh_Panyi_Village.jpg
