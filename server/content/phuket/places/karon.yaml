- id: karon-beach
  name: Karon Beach
  name_th: หาดกะรน
  aliases: [Hat Karon]
  category: beach
  priority: 5
  description:
    en: >-
      Three kilometres of open, golden sand that squeaks underfoot. There is room to spread out
      even in high season, and nothing blocks the sunset.
    th: >-
      หาดทรายสีทองยาวสามกิโลเมตร เม็ดทรายละเอียดจนมีเสียงเวลาเดิน มีที่ว่างแม้ในไฮซีซัน
      และชมพระอาทิตย์ตกได้เต็มตา
  tip:
    en: >-
      Rip currents are strong here from May to October. Swim only between the lifeguards' flags.
    th: ช่วงพฤษภาคมถึงตุลาคมมีกระแสน้ำย้อนกลับแรง ควรเล่นน้ำเฉพาะเขตธงของไลฟ์การ์ด
  lat: 7.843959
  lng: 98.293425
  osm_id: way/134394729
  visit_minutes: 150
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
  photos:
    - file_name: karon-beach-1.jpg
      author: Gossipguy
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Tha%C3%AFlande_2010_259.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/c/c0/Tha%C3%AFlande_2010_259.jpg/1280px-Tha%C3%AFlande_2010_259.jpg
    - file_name: karon-beach-2.jpg
      author: Айрат Хайруллин
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket,_Karon_Beach,_Sea_surf_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/b/b3/Phuket%2C_Karon_Beach%2C_Sea_surf_-_panoramio.jpg/1280px-Phuket%2C_Karon_Beach%2C_Sea_surf_-_panoramio.jpg
    - file_name: karon-beach-3.jpg
      author: กสิณธร ราชโอรส
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Karon_Beach,Phuket_(21).jpg
    - file_name: karon-beach-4.jpg
      author: HutheMeow
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Karon_beach_7.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/b/b6/Karon_beach_7.jpg/1280px-Karon_beach_7.jpg
    - file_name: karon-beach-5.jpg
      author: Mikhail Deynekin
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Karon_Beach_Sunset_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/5/57/Karon_Beach_Sunset_-_panoramio.jpg/1280px-Karon_Beach_Sunset_-_panoramio.jpg
    - file_name: karon-beach-6.jpg
      author: กสิณธร ราชโอรส
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Karon_Beach,Phuket_(1).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/9/90/Karon_Beach%2CPhuket_%281%29.jpg/1280px-Karon_Beach%2CPhuket_%281%29.jpg

- id: karon-temple
  name: Karon Temple
  name_th: วัดสุวรรณคีรีเขต
  aliases: [Wat Karon, Wat Suwan Khiri Khet]
  category: temple
  priority: 3
  description:
    en: >-
      Two long serpents wrap the ordination hall of Karon's village temple. It is a ten-minute
      walk inland from the beach roundabout.
    th: วัดประจำหมู่บ้านกะรน มีพญานาคคู่โอบรอบอุโบสถ เดินจากวงเวียนริมหาดราวสิบนาที
  lat: 7.847921
  lng: 98.298452
  osm_id: way/473613108
  visit_minutes: 25
  best_times: [morning, afternoon]
  dress_code: cover_up
  photos:
    - file_name: karon-temple-1.jpg
      author: Telgaa
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Karon_Tempel_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/d/d1/Karon_Tempel_-_panoramio.jpg/1280px-Karon_Tempel_-_panoramio.jpg

- id: karon-temple-market
  name: Karon Temple Market
  name_th: ตลาดนัดวัดกะรน
  category: market
  cuisines: [street_food, thai]
  priority: 3
  description:
    en: >-
      Twice a week, stalls of skewers, noodles, sweets and clothes set up at Karon's temple. It is
      small enough to see in one slow lap.
    th: >-
      สัปดาห์ละสองครั้ง ที่วัดกะรนจะมีแผงของปิ้งย่าง ก๋วยเตี๋ยว ขนม และเสื้อผ้า ตลาดไม่ใหญ่
      เดินรอบเดียวก็ทั่ว
  lat: 7.848016
  lng: 98.297806
  osm_id: node/4628471097
  hours:
    value: Tu,Fr 16:00-22:00
    source_url: https://www.phuket101.net/karon-temple-market/
    source_date: '2026-10'
  entry_fee:
    foreigner_thb: 0
    thai_thb: 0
    source_url: https://www.phuket101.net/karon-temple-market/
    source_date: '2026-10'
  visit_minutes: 75
  best_times: [evening]

- id: the-pad-thai-shop
  name: The Pad Thai Shop
  aliases: [Padthai Shop]
  category: restaurant
  cuisines: [street_food, thai]
  priority: 3
  description:
    en: >-
      A plain roadside canteen on the back road between Karon and Kata. People come for fried
      noodles at local prices, not for the setting.
    th: >-
      ร้านริมทางเรียบง่ายบนถนนสายในระหว่างกะรนกับกะตะ คนมาเพราะผัดไทยราคาท้องถิ่นมากกว่าบรรยากาศ
  lat: 7.831553
  lng: 98.300068
  osm_id: node/4172708889
  hours:
    value: Mo-Sa 08:00-17:00
    source_url: https://www.phuket101.net/the-pad-thai-shop/
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://www.phuket101.net/the-pad-thai-shop/
    source_date: '2026-10'
  visit_minutes: 35
  best_times: [midday]

- id: tann-terrace
  name: Tann Terrace
  category: restaurant
  priority: 3
  description:
    en: >-
      A terrace restaurant at the southern tip of Karon Beach. It faces west, so time an early
      dinner for the sunset.
    th: ร้านอาหารบนระเบียงสุดหาดกะรนฝั่งใต้ หันไปทางตะวันตก เหมาะกับมื้อเย็นช่วงพระอาทิตย์ตก
  lat: 7.830084
  lng: 98.294893
  phone: '+66 94 156 4546'
  website: https://tannterracephuket.com
  osm_id: node/10203385717
  hours:
    value: Mo-Su 10:00-21:00
    source_url: https://www.openstreetmap.org/node/10203385717
    source_date: '2026-07-14'
  visit_minutes: 90
  best_times: [sunset, midday, evening]

- id: karon-bazaar
  name: Karon Bazaar
  category: shop
  scene: night_market
  priority: 2
  description:
    en: >-
      A cluster of market stalls on the beach road in central Karon. It is handy for beachwear and
      small souvenirs on the way back from the sand.
    th: >-
      แหล่งรวมแผงค้าริมถนนเลียบหาดกลางกะรน แวะซื้อชุดชายหาดและของที่ระลึกได้ระหว่างทางกลับที่พัก
  lat: 7.844875
  lng: 98.294129
  osm_id: node/13919822637
  hours:
    value: Mo-Su 10:00-23:00
    source_url: https://www.openstreetmap.org/node/13919822637
    source_date: '2026-07-14'
  visit_minutes: 45
  best_times: [afternoon, evening]

- id: the-charms-restaurant-karon
  name: The Charm's Restaurant
  category: restaurant
  cuisines: [halal]
  priority: 2
  description:
    en: >-
      A halal restaurant on the inland side of south Karon. It is within walking distance of
      hotels in both Karon and north Kata.
    th: ร้านอาหารฮาลาลด้านในของกะรนฝั่งใต้ เดินมาได้จากที่พักทั้งในกะรนและกะตะฝั่งเหนือ
  lat: 7.831842
  lng: 98.299121
  osm_id: node/6161629086
  hours:
    value: Sa-Th 09:00-23:00
    source_url: https://www.openstreetmap.org/node/6161629086
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [midday, evening]

- id: ciao-pizza
  name: Ciao Pizza
  category: restaurant
  cuisines: [international]
  priority: 2
  description:
    en: >-
      Pizza and Italian dishes on Karon's beach road. It is an easy choice with children, just
      across from the sand.
    th: ร้านพิซซ่าและอาหารอิตาเลียนริมถนนเลียบหาดกะรน ข้ามถนนจากหาดก็ถึง เหมาะกับครอบครัว
  lat: 7.837073
  lng: 98.295218
  phone: '+66 63 062 6811'
  website: https://pizzagrillphuket.com
  osm_id: node/11875846255
  hours:
    value: Mo-Su 11:00-23:00
    source_url: https://www.openstreetmap.org/node/11875846255
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [midday, evening]

- id: sunny-breakfast-cafe
  name: Sunny Breakfast Café
  category: cafe
  cuisines: [coffee, international]
  priority: 2
  description:
    en: >-
      A daytime breakfast cafe in the lanes of south Karon. It is close to the start of the
      footpath up to the Big Buddha.
    th: คาเฟ่อาหารเช้าในซอยทางใต้ของกะรน อยู่ใกล้จุดเริ่มทางเดินขึ้นพระใหญ่
  lat: 7.834234
  lng: 98.298705
  osm_id: node/12280367494
  hours:
    value: Mo-Sa 08:30-16:30
    source_url: https://www.openstreetmap.org/node/12280367494
    source_date: '2026-07-14'
  visit_minutes: 45
  best_times: [morning]

- id: walu-bowls-karon
  name: Walu Bowls Karon
  category: cafe
  cuisines: [international]
  priority: 2
  description:
    en: >-
      Breakfast bowls a block from the sand in north Karon. It suits a light meal after a morning
      swim.
    th: ร้านอาหารเช้าแบบโบวล์ใกล้หาดกะรนฝั่งเหนือ เหมาะกับมื้อเบา ๆ หลังว่ายน้ำ
  lat: 7.846669
  lng: 98.293831
  website: https://www.walubowls.com
  osm_id: node/9870429818
  hours:
    value: Mo-Su 09:00-18:00
    source_url: https://www.openstreetmap.org/node/9870429818
    source_date: '2026-07-14'
  visit_minutes: 40
  best_times: [morning, midday]

- id: coffee-talk
  name: Coffee Talk
  category: cafe
  cuisines: [coffee]
  priority: 2
  description:
    en: >-
      A coffee stop on the southern half of Karon's beach road. It breaks up the long, shadeless
      walk along the seafront.
    th: ร้านกาแฟริมถนนเลียบหาดกะรนช่วงใต้ เหมาะแวะหลบแดดระหว่างเดินเลียบทะเล
  lat: 7.837018
  lng: 98.295175
  phone: '+66 63 062 6811'
  osm_id: node/13909525591
  hours:
    value: Mo-Su 09:00-21:00
    source_url: https://www.openstreetmap.org/node/13909525591
    source_date: '2026-07-14'
  visit_minutes: 30
  best_times: [morning, afternoon]

- id: centara-villas-phuket
  name: Centara Villas Phuket
  category: hotel
  priority: 2
  description:
    en: >-
      Villas stepped down a wooded hillside beyond the north end of Karon Beach. The sea views
      come with plenty of stairs.
    th: วิลล่าลดหลั่นตามไหล่เขาร่มรื่นทางเหนือของหาดกะรน ได้วิวทะเลแต่ต้องขึ้นลงบันไดพอสมควร
  lat: 7.859816
  lng: 98.28724
  osm_id: way/477631636
  visit_minutes: 60
  best_times: [afternoon]
  photos:
    - file_name: centara-villas-phuket-1.jpg
      author: Phong Phat G
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Centara_Villas_Phuket_Hotel_-_panoramio.jpg
