- id: kata-beach
  name: Kata Beach
  name_th: หาดกะตะ
  aliases: [Kata Yai, Hat Kata]
  category: beach
  priority: 5
  description:
    en: >-
      A wide crescent of pale sand between two green headlands, facing the islet of Koh Pu. It is
      a gentle swimming beach in the dry season and becomes the island's favourite place to learn
      to surf when the monsoon swell arrives.
    th: >-
      หาดทรายขาวโค้งกว้างระหว่างแหลมเขียวสองฝั่ง หันหน้าสู่เกาะปู หน้าแล้งน้ำนิ่งเล่นสบาย
      พอถึงหน้ามรสุมจะกลายเป็นแหล่งหัดโต้คลื่นยอดนิยมของภูเก็ต
  tip:
    en: >-
      Food and board hire cluster at the south end. From May to October, stay out of the water
      under a red flag.
    th: ร้านอาหารและร้านเช่าบอร์ดอยู่ทางใต้ของหาด ช่วงพฤษภาคมถึงตุลาคม หากมีธงแดงห้ามลงน้ำ
  lat: 7.819389
  lng: 98.296026
  osm_id: relation/4235947
  visit_minutes: 180
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: kata-beach-2.jpg
      author: HutheMeow
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kata_beach_in_the_morning_(Sth).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/a/aa/Kata_beach_in_the_morning_%28Sth%29.jpg/1280px-Kata_beach_in_the_morning_%28Sth%29.jpg
    - file_name: kata-beach-1.jpg
      author: Jacek Lesniowski
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kata_Beach_November_2011_-_panoramio.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/7/72/Kata_Beach_November_2011_-_panoramio.jpg/1280px-Kata_Beach_November_2011_-_panoramio.jpg
    - file_name: kata-beach-3.jpg
      author: Radek Kucharski
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kata_Beach1.jpg
    - file_name: kata-beach-4.jpg
      author: HutheMeow
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kata_Beach_view.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/2/29/Kata_Beach_view.jpg/1280px-Kata_Beach_view.jpg
    - file_name: kata-beach-5.jpg
      author: edwin.11
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kata_Beach_(5730364074).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/3/30/Kata_Beach_%285730364074%29.jpg/1280px-Kata_Beach_%285730364074%29.jpg

- id: karon-viewpoint
  name: Karon Viewpoint
  name_th: จุดชมวิวสามอ่าว
  aliases: [Kata Viewpoint, Three Beaches Viewpoint, Sam Ao]
  category: viewpoint
  priority: 5
  description:
    en: >-
      From this pavilion on the hill road to Nai Harn, the bays of Kata Noi, Kata and Karon line
      up one behind another. It is the postcard view of the west coast, a few steps from the car
      park.
    th: >-
      ศาลาริมถนนสายภูเขาไปในหาน มองเห็นอ่าวกะตะน้อย กะตะ และกะรนเรียงซ้อนกันสามโค้ง
      เป็นภาพจำของชายฝั่งตะวันตก เดินจากที่จอดรถไม่กี่ก้าว
  tip:
    en: The view looks north, so the sea is bluest in the morning with the sun behind you.
    th: วิวหันไปทางเหนือ ช่วงเช้าไม่ย้อนแสงและทะเลสีสวยที่สุด
  lat: 7.797252
  lng: 98.302184
  osm_id: node/1562239992
  visit_minutes: 30
  best_times: [morning, afternoon, midday]
  photos:
    - file_name: karon-viewpoint-1.jpg
      author: shankar s. (Flickr)
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://www.flickr.com/photos/77742560@N06/49835496868
      image_url: https://live.staticflickr.com/65535/49835496868_99289ad652_k.jpg
    - file_name: karon-viewpoint-2.jpg
      author: Oberpepe
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Viewpoint.jpg
    - file_name: karon-viewpoint-3.jpg
      author: ADwarf
      licence: Public domain
      source_page_url: https://commons.wikimedia.org/wiki/File:Karon_View_Point_02.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/d/df/Karon_View_Point_02.jpg/1280px-Karon_View_Point_02.jpg
    - file_name: karon-viewpoint-4.jpg
      author: Frank Overzier
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Three_beaches.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/6/64/Three_beaches.jpg/1280px-Three_beaches.jpg
    - file_name: karon-viewpoint-5.jpg
      author: Bennypc
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Aerial.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/6/60/Phuket_Aerial.jpg/1280px-Phuket_Aerial.jpg

- id: kata-noi-beach
  name: Kata Noi Beach
  name_th: หาดกะตะน้อย
  aliases: [Katanoi, Little Kata]
  category: beach
  priority: 4
  description:
    en: >-
      Kata's smaller neighbour lies over the headland, at the end of a road that goes no further.
      With no through traffic and steep green hills behind, it stays calmer than the main beach.
    th: >-
      หาดเล็กถัดจากกะตะเพียงข้ามแหลม อยู่สุดถนนจึงไม่มีรถวิ่งผ่าน ด้านหลังเป็นภูเขาเขียว
      บรรยากาศสงบกว่าหาดใหญ่
  tip:
    en: >-
      A resort fronts most of the bay, but the sand is public. Use the steps at the north end.
    th: แม้รีสอร์ตจะกินพื้นที่เกือบตลอดอ่าว แต่หาดเป็นที่สาธารณะ ลงได้ทางบันไดด้านเหนือ
  lat: 7.806297
  lng: 98.298676
  osm_id: relation/4235946
  visit_minutes: 150
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: kata-noi-beach-1.jpg
      author: Telgaa
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kata_noi_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/6/64/Kata_noi_-_panoramio.jpg/1280px-Kata_noi_-_panoramio.jpg
    - file_name: kata-noi-beach-2.jpg
      author: Tuderna
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kata_Noi_beach_(%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%81%E0%B8%B0%E0%B8%95%E0%B8%B0%E0%B8%99%E0%B9%89%E0%B8%AD%E0%B8%A2)_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/9/98/Kata_Noi_beach_%28%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%81%E0%B8%B0%E0%B8%95%E0%B8%B0%E0%B8%99%E0%B9%89%E0%B8%AD%E0%B8%A2%29_-_panoramio.jpg/1280px-Kata_Noi_beach_%28%E0%B8%AB%E0%B8%B2%E0%B8%94%E0%B8%81%E0%B8%B0%E0%B8%95%E0%B8%B0%E0%B8%99%E0%B9%89%E0%B8%AD%E0%B8%A2%29_-_panoramio.jpg
    - file_name: kata-noi-beach-3.jpg
      author: Jacek Lesniowski
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kata_Noi_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/4/40/Kata_Noi_-_panoramio.jpg/1280px-Kata_Noi_-_panoramio.jpg

- id: mom-tris-kitchen
  name: Mom Tri's Kitchen
  aliases: [Mom Tri, Villa Royale]
  category: restaurant
  cuisines: [thai, international]
  priority: 4
  description:
    en: >-
      Terraces on the headland above Kata Noi, in the gardens of Villa Royale. The menu runs both
      Thai and European, and the sea view makes it Kata's choice for an occasion.
    th: >-
      ร้านบนระเบียงริมผาเหนือหาดกะตะน้อย ในสวนของวิลล่า รอยัล เสิร์ฟทั้งอาหารไทยและยุโรป
      วิวทะเลเหมาะกับมื้อพิเศษ
  tip:
    en: Its closing days are unconfirmed, so check before a special trip.
    th: ยังไม่ยืนยันวันหยุดของร้าน ควรสอบถามก่อนเดินทาง
  lat: 7.809924
  lng: 98.297184
  website: https://www.villaroyalephuket.com/gourmet-experience/
  osm_id: node/4677084899
  hours:
    value: '11:30-22:30'
    source_url: https://www.phuket101.net/mom-tris-kitchen-at-mom-tris-villa-royale/
    source_date: '2026-10'
  price_level:
    value: 4
    source_url: https://www.phuket101.net/mom-tris-kitchen-at-mom-tris-villa-royale/
    source_date: '2026-10'
  visit_minutes: 120
  best_times: [evening, sunset, midday]

- id: kata-night-market
  name: Kata Night Market
  aliases: [Taina Market]
  category: market
  cuisines: [street_food, thai, seafood]
  priority: 3
  description:
    en: >-
      Rows of grills, fruit shakes and beachwear stalls in the Taina quarter at the north end of
      Kata. It suits a group that cannot agree on dinner, since everyone can buy from a different
      stall.
    th: >-
      ตลาดย่านท้ายนาทางเหนือของกะตะ มีทั้งของปิ้งย่าง น้ำผลไม้ปั่น และเสื้อผ้าชายหาด
      เหมาะกับกลุ่มที่อยากกินคนละอย่าง
  lat: 7.8276
  lng: 98.29956
  hours:
    value: Mo-Su 12:00-23:00
    source_url: https://www.phuket101.net/kata-night-market/
    source_date: '2026-10-27'
  visit_minutes: 60
  best_times: [evening]

- id: dino-park-mini-golf
  name: Dino Park Mini Golf
  aliases: [Dinopark, Dino Bar, minigolf]
  category: activity
  priority: 3
  description:
    en: >-
      A mini golf course that winds past model dinosaurs and an artificial volcano on the headland
      between Kata and Karon. It is an easy evening out with children once the heat has gone.
    th: >-
      สนามมินิกอล์ฟที่ลัดเลาะผ่านหุ่นไดโนเสาร์และภูเขาไฟจำลอง บนเนินระหว่างกะตะกับกะรน
      เหมาะพาเด็กมาเล่นช่วงแดดร่ม
  lat: 7.828247
  lng: 98.295648
  osm_id: node/3891153450
  visit_minutes: 75
  best_times: [evening, afternoon]

- id: red-chair
  name: Red Chair
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      A casual Thai kitchen on the back road of Kata, about a kilometre from the sand. The walk
      inland takes you away from the resort strip for an everyday Thai lunch or dinner.
    th: >-
      ร้านอาหารไทยเรียบง่ายบนถนนด้านในของกะตะ ห่างหาดราวหนึ่งกิโลเมตร เหมาะกับมื้อสบาย ๆ
      นอกย่านรีสอร์ต
  lat: 7.816478
  lng: 98.307278
  osm_id: node/4516621989
  hours:
    value: Mo-Su 11:00-21:00
    source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/places.json
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/places.json
    source_date: '2026-10'
  visit_minutes: 60
  best_times: [midday, evening]

- id: kata-on-fire
  name: Kata On Fire
  aliases: [Kata On Fire Bar and Grill]
  category: restaurant
  cuisines: [seafood, thai]
  scene: seafood
  priority: 3
  description:
    en: >-
      A bar and grill serving barbecue, seafood and Thai dishes in south Kata. It is a few streets
      back from the surf end of the beach.
    th: >-
      บาร์และร้านปิ้งย่างทางใต้ของกะตะ มีทั้งบาร์บีคิว อาหารทะเล และอาหารไทย
      อยู่ถัดจากหาดฝั่งโต้คลื่นเข้ามาไม่ไกล
  lat: 7.815918
  lng: 98.303191
  phone: '+66 93 584 2334'
  website: https://www.facebook.com/Kataonfirebarandgrill/
  osm_id: way/650751751
  hours:
    value: Mo-Su 09:00-23:30
    source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/places.json
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/places.json
    source_date: '2026-10'
  visit_minutes: 75
  best_times: [evening, midday]

- id: baan-khao-soi
  name: Baan Khao Soi
  aliases: [Ban Khao Soy]
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      This small kitchen is named for khao soi, the northern curry noodle soup topped with crisp
      noodles. It is a change from southern seafood, close to Kata's fresh market.
    th: >-
      ร้านเล็กที่ตั้งชื่อตามข้าวซอย เมนูเส้นในน้ำแกงโรยหมี่กรอบของภาคเหนือ เหมาะเปลี่ยนรสจากอาหารทะเล
      อยู่ใกล้ตลาดสดกะตะ
  lat: 7.82479
  lng: 98.30104
  website: https://baan-khao-soi.com/
  hours:
    value: Mo-Sa 11:00-20:00
    source_url: https://www.phuket101.net/baan-khao-soi/
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://www.phuket101.net/baan-khao-soi/
    source_date: '2026-10'
  visit_minutes: 45
  best_times: [midday]

- id: the-boathouse-restaurant
  name: The Boathouse Restaurant
  aliases: [Boat House]
  category: restaurant
  cuisines: [international, thai]
  priority: 3
  description:
    en: >-
      The dining room of the Boathouse hotel opens straight onto the south end of Kata Beach. It
      is a long-standing address for a slower dinner with wine, facing the sunset.
    th: >-
      ห้องอาหารของโรงแรมโบ๊ทเฮ้าส์ ติดหาดกะตะฝั่งใต้ เป็นร้านเก่าแก่สำหรับมื้อค่ำพร้อมไวน์
      หันหน้ารับพระอาทิตย์ตก
  lat: 7.814509
  lng: 98.299161
  phone: '+66 76 330 015'
  osm_id: node/9680140018
  hours:
    value: Mo-Su 07:00-23:00
    source_url: https://www.openstreetmap.org/node/9680140018
    source_date: '2026-07-14'
  visit_minutes: 105
  best_times: [evening, sunset, midday]

- id: street-cafe
  name: Street Cafe
  category: cafe
  cuisines: [coffee]
  priority: 3
  description:
    en: >-
      A coffee shop among the lanes of north Kata. It is well placed for a cup on the walk between
      Kata and Karon beaches.
    th: ร้านกาแฟในย่านกะตะฝั่งเหนือ เหมาะแวะพักระหว่างเดินจากหาดกะตะไปหาดกะรน
  lat: 7.826428
  lng: 98.297462
  osm_id: node/7294448787
  hours:
    value: Mo,Tu,Th-Su 09:00-20:00; We 09:00-14:00
    source_url: https://www.thewaytocoffee.com/best-cafes-phuket/
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://www.thewaytocoffee.com/best-cafes-phuket/
    source_date: '2026-10'
  visit_minutes: 40
  best_times: [morning, afternoon]

- id: ska-bar
  name: Ska Bar
  category: bar
  priority: 3
  description:
    en: >-
      A reggae bar built into the rocks under a big tree at the south end of Kata Beach. You can
      walk in with sandy feet and watch the sun go down over the bay.
    th: >-
      บาร์เร็กเก้บนโขดหินใต้ต้นไม้ใหญ่ สุดหาดกะตะฝั่งใต้ เดินจากหาดขึ้นมานั่งชมพระอาทิตย์ตกได้เลย
  lat: 7.813827
  lng: 98.298282
  osm_id: node/4556443391
  hours:
    value: Mo-Su 10:00-22:00
    source_url: https://www.openstreetmap.org/node/4556443391
    source_date: '2026-07-14'
  minimum_age:
    value: 20
    source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
    source_date: '2026-05-29'
  visit_minutes: 75
  best_times: [sunset, evening]

- id: tree-bay-clubhouse
  name: Tree Bay Clubhouse
  category: bar
  scene: viewpoint
  priority: 3
  description:
    en: >-
      A sunset bar high on the hillside south of Kata Noi, just below Karon Viewpoint. Come for a
      cocktail with the open Andaman Sea in front of you.
    th: >-
      บาร์ชมพระอาทิตย์ตกบนไหล่เขาทางใต้ของกะตะน้อย ถัดลงมาจากจุดชมวิวสามอ่าว
      จิบค็อกเทลพร้อมวิวทะเลอันดามัน
  tip:
    en: Tax and service are added to the menu prices.
    th: ราคาในเมนูยังไม่รวมภาษีและค่าบริการ
  lat: 7.79842
  lng: 98.299106
  website: https://tree-bay.com/
  osm_id: node/11768571469
  hours:
    value: Mo-Su 12:00-23:00
    source_url: https://tree-bay.com/
    source_date: '2026-10'
  minimum_age:
    value: 20
    source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
    source_date: '2026-05-29'
  visit_minutes: 90
  best_times: [sunset, evening]

- id: fira-beach-club
  name: Fira Beach Club
  category: beach_club
  priority: 3
  description:
    en: >-
      Despite the name, this pool club is on the hill above Kata Noi rather than on the sand. It
      hosts regular daytime pool parties.
    th: >-
      แม้ชื่อจะเป็นบีชคลับ แต่ที่นี่เป็นคลับริมสระบนเนินเหนือกะตะน้อย ไม่ได้ติดหาด
      มีปาร์ตี้ริมสระช่วงกลางวันเป็นประจำ
  tip:
    en: Party days are ticketed, so check the calendar first.
    th: วันที่มีปาร์ตี้ต้องซื้อบัตร ควรดูตารางงานก่อนไป
  lat: 7.81072
  lng: 98.30203
  website: https://firaphuket.com/
  hours:
    value: Mo-Su 11:00-21:00
    source_url: https://firaphuket.com/
    source_date: '2026-10'
  visit_minutes: 180
  best_times: [afternoon, sunset]

- id: katathani-phuket-beach-resort
  name: Katathani Phuket Beach Resort
  name_th: โรงแรมกะตะธานี ภูเก็ต บีช รีสอร์ท
  aliases: [Kata Thani]
  category: hotel
  priority: 3
  description:
    en: >-
      A large resort that runs along most of Kata Noi Beach, with gardens and pools between the
      rooms and the sand. It suits people who want to reach the sea without crossing a road.
    th: >-
      รีสอร์ตใหญ่ทอดยาวเกือบตลอดหาดกะตะน้อย มีสวนและสระคั่นระหว่างห้องพักกับหาด
      ลงทะเลได้โดยไม่ต้องข้ามถนน
  lat: 7.807499
  lng: 98.299549
  osm_id: node/12059497559
  visit_minutes: 60
  best_times: [afternoon]
  photos:
    - file_name: katathani-beach-resort-1.jpg
      author: yuichiro anazawa
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Good_maintained_beautiful_courtyard_of_Katathani_Beach_Resort_Phuket_-_panoramio.jpg

- id: oasis-turquoise-cove-spa
  name: Oasis Turquoise Cove Spa
  name_th: โอเอซิส เทอร์ควอยซ์ โคฟ สปา
  aliases: [Oasis Spa Kata]
  category: spa
  priority: 3
  description:
    en: >-
      A day spa of the Oasis group, on the hill behind Kata. It is away from the street noise, so
      plan on a ride rather than a walk.
    th: เดย์สปาในเครือโอเอซิส บนเนินเขาหลังกะตะ ห่างจากเสียงถนน ควรนั่งรถไปมากกว่าเดิน
  lat: 7.816257
  lng: 98.313944
  website: https://oasisspa.net/en/destination/phuket/Turquoise_Cove_Spa/
  hours:
    value: Mo-Su 10:00-24:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2026-01-26'
  visit_minutes: 120
  best_times: [afternoon, evening]

- id: wat-kata
  name: Wat Kata
  name_th: วัดกิตติสังฆาราม
  aliases: [Wat Kitti Sangkharam, Kata Temple]
  category: temple
  priority: 2
  description:
    en: >-
      Kata's own Buddhist temple stands inland, where the road starts its climb towards Chalong.
      It serves the neighbourhood rather than tour groups, and makes a quiet walk away from the
      beach.
    th: >-
      วัดประจำชุมชนกะตะ อยู่ด้านในตรงทางขึ้นเขาไปฉลอง เป็นวัดของชาวบ้านมากกว่าจุดแวะของทัวร์
      จึงเงียบสงบ
  lat: 7.822082
  lng: 98.306104
  osm_id: way/483020943
  visit_minutes: 30
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: couple-cafe
  name: Couple Café
  category: cafe
  cuisines: [coffee]
  priority: 2
  description:
    en: >-
      A daytime coffee shop in the Taina quarter, beside Kata's night market. It is handy for the
      guesthouses on this inland side.
    th: ร้านกาแฟช่วงกลางวันในย่านท้ายนา ติดตลาดกลางคืนกะตะ สะดวกสำหรับคนที่พักฝั่งด้านใน
  lat: 7.827503
  lng: 98.29902
  osm_id: node/10731925054
  hours:
    value: Mo-Su 08:00-17:00
    source_url: https://www.openstreetmap.org/node/10731925054
    source_date: '2026-07-14'
  visit_minutes: 40
  best_times: [morning, afternoon]

- id: sweeteye-coffee
  name: Sweeteye Coffee
  aliases: [Sweet Eye]
  category: cafe
  cuisines: [coffee]
  priority: 2
  description:
    en: >-
      A coffee stop just behind the quieter north end of Kata Beach. The sand is a couple of
      minutes away on foot.
    th: ร้านกาแฟหลังหาดกะตะฝั่งเหนือซึ่งคนไม่พลุกพล่าน เดินเพียงไม่กี่นาทีก็ถึงหาด
  lat: 7.824019
  lng: 98.294967
  osm_id: node/8552637017
  hours:
    value: Tu-Su 08:00-17:00
    source_url: https://www.openstreetmap.org/node/8552637017
    source_date: '2026-07-14'
  visit_minutes: 30
  best_times: [morning, afternoon]

- id: grifterz-lounge
  name: Grifterz Lounge
  category: cafe
  cuisines: [coffee]
  priority: 2
  description:
    en: >-
      Coffee, pancakes and desserts near the junction where Kata meets Karon. It works for a sweet
      breakfast or a break from the afternoon sun.
    th: >-
      ร้านกาแฟ แพนเค้ก และของหวาน ใกล้แยกรอยต่อกะตะกับกะรน เหมาะทั้งมื้อเช้าและแวะหลบแดดยามบ่าย
  lat: 7.826571
  lng: 98.296429
  phone: '+66 94 528 0730'
  website: https://grifterz.com/
  osm_id: way/259437952
  hours:
    value: '08:00-20:00'
    source_url: https://www.openstreetmap.org/way/259437952
    source_date: '2026-07-14'
  visit_minutes: 45
  best_times: [morning, afternoon]

- id: dolci-and-delizie-da-giuliano
  name: Dolci & Delizie da Giuliano
  category: cafe
  cuisines: [coffee, international]
  priority: 2
  description:
    en: >-
      A cafe with an Italian name and a counter of cakes and sandwiches. It is on the inland side
      of Kata, on the way to the temple.
    th: คาเฟ่ชื่ออิตาเลียนที่มีเค้ก แซนด์วิช และกาแฟ อยู่ด้านในของกะตะ ระหว่างทางไปวัด
  lat: 7.822642
  lng: 98.303273
  osm_id: node/7058315687
  hours:
    value: Mo-Su 09:00-16:00
    source_url: https://www.openstreetmap.org/node/7058315687
    source_date: '2026-07-14'
  visit_minutes: 40
  best_times: [morning, midday]

- id: maybelles-coffee-garden
  name: Maybelle's Coffee Garden
  category: cafe
  cuisines: [coffee, international]
  priority: 2
  description:
    en: >-
      A breakfast cafe on the hill between Kata and Chalong, with bagels, burgers and cake
      alongside the coffee. It fits neatly before a drive up to the Big Buddha.
    th: >-
      คาเฟ่อาหารเช้าบนเนินระหว่างกะตะกับฉลอง มีเบเกิล เบอร์เกอร์ และเค้ก
      เหมาะแวะก่อนขับรถขึ้นไปไหว้พระใหญ่
  lat: 7.818227
  lng: 98.314695
  phone: '+66 80 236 8849'
  osm_id: node/9123963618
  hours:
    value: Tu-Su 09:00-18:00
    source_url: https://www.openstreetmap.org/node/9123963618
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [morning, midday]
