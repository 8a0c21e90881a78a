- id: patong-beach
  name: Patong Beach
  name_th: หาดป่าตอง
  aliases: [Hat Patong, Pa Tong]
  category: beach
  priority: 5
  description:
    en: >-
      Phuket's busiest beach curves for nearly three kilometres in front of its biggest resort
      town. Come for water sports, people-watching and having everything across the road; the
      north end has the most space.
    th: >-
      หาดที่คึกคักที่สุดของภูเก็ต โค้งยาวเกือบสามกิโลเมตรหน้าเมืองท่องเที่ยว
      มีกีฬาทางน้ำและร้านค้าครบเพียงข้ามถนน ฝั่งเหนือคนน้อยกว่า
  tip:
    en: Swim inside the marked zones, clear of jet skis and parasail boats.
    th: เล่นน้ำในเขตที่กั้นไว้ ให้ห่างจากเจ็ตสกีและเรือลากร่ม
  lat: 7.896633
  lng: 98.295429
  osm_id: relation/14018589
  visit_minutes: 150
  best_times: [afternoon, sunset, morning]
  monsoon_exposure: exposed
  photos:
    - file_name: patong-beach-2.jpg
      author: Arnaud-Victor Monteux
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Patong_Beach_Phuket_November_2012.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/6/65/Patong_Beach_Phuket_November_2012.jpg/1280px-Patong_Beach_Phuket_November_2012.jpg
    - file_name: patong-beach-1.jpg
      author: Wolfgang Holzem
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Patong_Beach_(12).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/f/fe/Patong_Beach_%2812%29.jpg/1280px-Patong_Beach_%2812%29.jpg
    - file_name: patong-beach-3.jpg
      author: Ewong17
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Patong_Beach_in_Phuket.jpg
      image_url: https://thumb.wikimedia.org/wikipedia/commons/thumb/b/bd/Patong_Beach_in_Phuket.jpg/1920px-Patong_Beach_in_Phuket.jpg
    - file_name: patong-beach-4.jpg
      author: Vladyslav Dushenkovsky
      licence: Pexels License
      licence_url: https://www.pexels.com/license/
      source_page_url: https://www.pexels.com/photo/waves-crashing-to-the-shore-during-evening-4808233/
    - file_name: patong-beach-5.jpg
      author: Arnaud-Victor Monteux
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Long-tail_boats_on_Patong_Beach_Phuket.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/9/90/Long-tail_boats_on_Patong_Beach_Phuket.jpg/1280px-Long-tail_boats_on_Patong_Beach_Phuket.jpg
    - file_name: patong-beach-6.jpg
      author: Joachim Lutz
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:2022_10_25_Patong_(3).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/1/11/2022_10_25_Patong_%283%29.jpg/1280px-2022_10_25_Patong_%283%29.jpg
    - file_name: patong-beach-7.jpg
      author: Phuket@photographer.net
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Patong_beach_at_sunset,_Phuket_island,_Thailand.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/7/7d/Patong_beach_at_sunset%2C_Phuket_island%2C_Thailand.jpg/1280px-Patong_beach_at_sunset%2C_Phuket_island%2C_Thailand.jpg

- id: freedom-beach
  name: Freedom Beach
  name_th: หาดฟรีดอม
  category: beach
  priority: 4
  description:
    en: >-
      Very white sand and clear water below a jungle slope, with no road to it. You arrive by
      longtail from Patong or down a steep footpath, which keeps the crowds smaller.
    th: >-
      หาดทรายขาวน้ำใสใต้ผืนป่า ไม่มีถนนเข้าถึง ต้องนั่งเรือหางยาวจากป่าตองหรือเดินลงทางชัน
      คนจึงไม่แน่น
  tip:
    en: Boats run mainly from December to May. Carry water for the climb back if you walk.
    th: เรือวิ่งเป็นหลักช่วงธันวาคมถึงพฤษภาคม หากเดินควรพกน้ำไว้สำหรับขาขึ้น
  lat: 7.874828
  lng: 98.275559
  osm_id: way/260282418
  visit_minutes: 180
  best_times: [morning, midday]
  monsoon_exposure: exposed
  photos:
    - file_name: freedom-beach-1.jpg
      author: Joachim Lutz
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:20221108_Freedom_Beach_auf_Phuket_(1).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/3/38/20221108_Freedom_Beach_auf_Phuket_%281%29.jpg
    - file_name: freedom-beach-2.jpg
      author: Joachim Lutz
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:20221108_Freedom_Beach_auf_Phuket_(2).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/b/b2/20221108_Freedom_Beach_auf_Phuket_%282%29.jpg/1280px-20221108_Freedom_Beach_auf_Phuket_%282%29.jpg
    - file_name: freedom-beach-3.jpg
      author: Bob Phillips
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Freedom_beach_-_Karon,_Phuket,_Thailand_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/4/44/Freedom_beach_-_Karon%2C_Phuket%2C_Thailand_-_panoramio.jpg

- id: bangla-road
  name: Bangla Road
  name_th: ซอยบางลา
  aliases: [Soi Bangla, Bangla Walking Street]
  category: nightlife
  priority: 4
  description:
    en: >-
      After dark this short street closes to traffic and becomes a corridor of neon, open-fronted
      bars, live bands and clubs. It is loud, brash and not a place for children.
    th: >-
      ถนนสายสั้นที่ปิดการจราจรยามค่ำ เต็มไปด้วยแสงนีออน บาร์ ดนตรีสด และคลับ เสียงดังคึกคัก
      ไม่เหมาะกับเด็ก
  tip:
    en: Ask the price before ordering, and walk past touts offering free shows.
    th: ถามราคาก่อนสั่ง และอย่าตามคนที่ชวนดูโชว์ฟรี
  lat: 7.893664
  lng: 98.296578
  osm_id: way/30760367
  minimum_age:
    value: 20
    source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
    source_date: '2026-05-29'
  visit_minutes: 120
  best_times: [evening]
  photos:
    - file_name: bangla-road-2.jpg
      author: Karelj
      licence: Public domain
      source_page_url: https://commons.wikimedia.org/wiki/File:Bangla_Road_Patong_Thajsko_2018_4.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/b/b3/Bangla_Road_Patong_Thajsko_2018_4.jpg
    - file_name: bangla-road-1.jpg
      author: Ben Reeves from Phuket, Thailand
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Bars_at_Bangla_Road,_Patong,_Thailand.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/4/43/Bars_at_Bangla_Road%2C_Patong%2C_Thailand.jpg/1280px-Bars_at_Bangla_Road%2C_Patong%2C_Thailand.jpg
    - file_name: bangla-road-3.jpg
      author: Karelj
      licence: Public domain
      source_page_url: https://commons.wikimedia.org/wiki/File:Bangla_Road_Patong_Thajsko_2018_1.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/e/e5/Bangla_Road_Patong_Thajsko_2018_1.jpg/1280px-Bangla_Road_Patong_Thajsko_2018_1.jpg
    - file_name: bangla-road-4.jpg
      author: Karelj
      licence: Public domain
      source_page_url: https://commons.wikimedia.org/wiki/File:Bangla_Road_Patong_Thajsko_2018_5.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/2/2c/Bangla_Road_Patong_Thajsko_2018_5.jpg/1280px-Bangla_Road_Patong_Thajsko_2018_5.jpg
    - file_name: bangla-road-5.jpg
      author: Karelj
      licence: Public domain
      source_page_url: https://commons.wikimedia.org/wiki/File:Bangla_Road_Patong_Thajsko_2018_6.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/6/61/Bangla_Road_Patong_Thajsko_2018_6.jpg/1280px-Bangla_Road_Patong_Thajsko_2018_6.jpg

- id: tri-trang-beach
  name: Tri Trang Beach
  name_th: หาดไตรตรัง
  aliases: [Tritrang]
  category: beach
  priority: 3
  description:
    en: >-
      A north-facing cove just around the headland from Patong, looking back across the bay. The
      water is shallow over rock and coral, so swimming depends on a high tide.
    th: >-
      อ่าวเล็กหันไปทางเหนือ ถัดจากป่าตองเพียงอ้อมแหลม น้ำตื้นและมีหินปะการัง จึงควรเล่นน้ำตอนน้ำขึ้น
  lat: 7.886494
  lng: 98.277265
  osm_id: way/188637338
  visit_minutes: 120
  best_times: [morning, afternoon]
  monsoon_exposure: exposed
  photos:
    - file_name: tri-trang-beach-1.jpg
      author: Roma Neus
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Patong_2015_april_-_panoramio_(13).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/9/92/Patong_2015_april_-_panoramio_%2813%29.jpg/1280px-Patong_2015_april_-_panoramio_%2813%29.jpg
    - file_name: tri-trang-beach-2.jpg
      author: Roma Neus
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Patong_2015_april_-_panoramio_%2818%29.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/5/59/Patong_2015_april_-_panoramio_%2818%29.jpg/1280px-Patong_2015_april_-_panoramio_%2818%29.jpg
    - file_name: tri-trang-beach-3.jpg
      author: Eustaquio Santimano
      licence: CC BY 2.0
      licence_url: https://creativecommons.org/licenses/by/2.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Tri_Trang_Beach%2C_Phuket.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/e/ec/Tri_Trang_Beach%2C_Phuket.jpg/1280px-Tri_Trang_Beach%2C_Phuket.jpg

- id: paradise-beach
  name: Paradise Beach
  name_th: หาดพาราไดซ์
  category: beach
  priority: 3
  description:
    en: >-
      A small cove near the tip of the headland south of Patong, framed by boulders and palms. The
      land behind it is run as a commercial beach venue.
    th: >-
      อ่าวเล็กใกล้ปลายแหลมทางใต้ของป่าตอง ล้อมด้วยโขดหินและทิวมะพร้าว พื้นที่ด้านหลังหาดมีเอกชนดูแล
  tip:
    en: Ask about charges at the entrance before you walk down.
    th: สอบถามค่าบริการที่ทางเข้าก่อนเดินลงหาด
  lat: 7.891083
  lng: 98.265222
  osm_id: way/135015785
  visit_minutes: 150
  best_times: [morning, afternoon]
  monsoon_exposure: exposed

- id: illuzion-phuket
  name: Illuzion Phuket
  aliases: [Illusion]
  category: nightlife
  priority: 3
  description:
    en: >-
      A very large nightclub on Bangla Road, with a full stage and a calendar of visiting DJs. It
      fills late, after the bars outside.
    th: ไนต์คลับขนาดใหญ่บนซอยบางลา มีเวทีเต็มรูปแบบและดีเจรับเชิญหมุนเวียน คนจะเริ่มแน่นช่วงดึก
  lat: 7.893692
  lng: 98.297803
  website: https://www.illuzionphuket.com/
  osm_id: way/961872200
  hours:
    value: Mo-Su 21:00-04:00
    source_url: https://www.illuzionphuket.com/events/
    source_date: '2026-10'
  minimum_age:
    value: 20
    source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
    source_date: '2026-05-29'
  visit_minutes: 180
  best_times: [evening]

- id: bangla-boxing-stadium
  name: Bangla Boxing Stadium
  name_th: สนามมวยบางลา
  aliases: [Muay Thai, Thai boxing]
  category: activity
  scene: bar
  priority: 3
  description:
    en: >-
      A Muay Thai ring behind Jungceylon, where an evening's card runs through several bouts. Each
      opens with the wai khru, the fighters' dance of respect for their teachers.
    th: สนามมวยไทยหลังจังซีลอน แต่ละคืนมีชกหลายคู่ และเริ่มด้วยการรำไหว้ครูตามประเพณี
  lat: 7.891563
  lng: 98.301187
  visit_minutes: 180
  best_times: [evening]
  photos:
    - file_name: bangla-boxing-stadium-1.jpg
      author: Karelj
      licence: CC BY 4.0
      licence_url: https://creativecommons.org/licenses/by/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Bangla_Boxing_Stadium_Patong_Thajsko_2018_2.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/0/0c/Bangla_Boxing_Stadium_Patong_Thajsko_2018_2.jpg/1280px-Bangla_Boxing_Stadium_Patong_Thajsko_2018_2.jpg
    - file_name: bangla-boxing-stadium-2.jpg
      author: Jacek Lesniowski
      licence: CC BY-SA 3.0
      licence_url: https://creativecommons.org/licenses/by-sa/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Bangla_Boxing_Stadium_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/b/b8/Bangla_Boxing_Stadium_-_panoramio.jpg/1280px-Bangla_Boxing_Stadium_-_panoramio.jpg

- id: phuket-surf-house
  name: Phuket Surf House
  aliases: [Surf House Patong, FlowRider]
  category: activity
  scene: pool
  priority: 3
  description:
    en: >-
      A FlowRider wave machine on Patong's beach road, so there is surf whatever the sea is doing.
      Shared sessions come with an instructor and a board.
    th: >-
      เครื่องสร้างคลื่นโฟลว์ไรเดอร์ริมถนนเลียบหาดป่าตอง เล่นได้ไม่ว่าทะเลจะเป็นอย่างไร
      แต่ละรอบมีครูฝึกและบอร์ดให้
  lat: 7.89571
  lng: 98.29648
  website: https://phuketsurfhouse.com/
  hours:
    value: Mo-Su 09:30-24:00
    source_url: https://phuketsurfhouse.com/pricing/
    source_date: '2026-10-19'
  visit_minutes: 75
  best_times: [afternoon, evening]

- id: yona-beach-club
  name: Yona Beach Club
  aliases: [Yona floating beach club]
  category: beach_club
  priority: 3
  description:
    en: >-
      A floating beach club with a pool, moored offshore and reached by shuttle boat. The pin
      marks its high-season check-in at Patong pier.
    th: >-
      บีชคลับลอยน้ำพร้อมสระว่ายน้ำ จอดอยู่กลางทะเลและมีเรือรับส่ง
      หมุดบนแผนที่คือจุดเช็กอินช่วงไฮซีซันที่ท่าเรือป่าตอง
  tip:
    en: >-
      Check-in moves with the season and has used Royal Phuket Marina, so confirm the pier when
      you book.
    th: จุดเช็กอินเปลี่ยนตามฤดูกาล บางช่วงใช้รอยัล ภูเก็ต มารีน่า ควรยืนยันท่าเรือตอนจอง
  lat: 7.886
  lng: 98.28895
  website: https://yonabeach.com/
  hours:
    value: Mo,We,Fr,Su 14:00-21:30; Tu,Th,Sa 09:30-21:30
    source_url: https://www.phuket101.net/yona-floating-beach-club/
    source_date: '2026-10'
  minimum_age:
    value: 20
    source_url: https://chillpainai.com/public/en/products/YONABeachClubPhuket-mkp
    source_date: '2026-10-19'
  visit_minutes: 300
  best_times: [afternoon, sunset]
  is_boat_only: true

- id: banzaan-fresh-market
  name: Banzaan Fresh Market
  name_th: ตลาดสดบันซ้าน
  aliases: [Bansaan, Banzan]
  category: market
  cuisines: [street_food, seafood, thai]
  scene: night_market
  priority: 3
  description:
    en: >-
      Patong's covered market sells fish, shellfish and tropical fruit behind Jungceylon. In the
      evening, street food stalls set up outside.
    th: ตลาดสดของป่าตองหลังจังซีลอน ขายอาหารทะเลและผลไม้ ช่วงเย็นมีแผงสตรีทฟู้ดตั้งด้านหน้า
  lat: 7.891169
  lng: 98.301733
  osm_id: way/557157422
  hours:
    value: Mo-Su 06:00-24:00
    source_url: https://www.phuket101.net/banzaan-market/
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://www.phuket101.net/banzaan-market/
    source_date: '2026-10'
  visit_minutes: 60
  best_times: [evening, morning, midday]

- id: malin-plaza-night-market
  name: Malin Plaza Night Market
  aliases: [Malin Plaza]
  category: market
  cuisines: [street_food, seafood, thai]
  priority: 3
  description:
    en: >-
      A food-first night market at the south end of Patong, with grilled seafood, noodles and
      fruit shakes. Shared tables make it an easy casual dinner.
    th: >-
      ตลาดกลางคืนทางใต้ของป่าตองที่เน้นของกิน มีอาหารทะเลเผา ก๋วยเตี๋ยว และน้ำปั่น พร้อมโต๊ะนั่งรวม
  lat: 7.882217
  lng: 98.292679
  osm_id: way/562157775
  hours:
    value: Mo-Su 14:00-24:00
    source_url: https://www.phuket101.net/malin-plaza-night-market/
    source_date: '2026-10-27'
  visit_minutes: 75
  best_times: [evening]
  photos:
    - file_name: malin-plaza-night-market-1.jpg
      author: JULIANISME
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Malin_Night_Market.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/b/ba/Phuket_Malin_Night_Market.jpg/1280px-Phuket_Malin_Night_Market.jpg

- id: jungceylon
  name: Jungceylon
  name_th: จังซีลอน
  aliases: [Jung Ceylon, Junkceylon]
  category: shop
  priority: 3
  description:
    en: >-
      Patong's main mall takes its name from the one that old sea charts gave Phuket. It has a
      supermarket, a cinema and plenty of air conditioning, near the inland end of Bangla Road.
    th: >-
      ศูนย์การค้าหลักของป่าตอง ตั้งชื่อตามชื่อภูเก็ตในแผนที่เดินเรือโบราณ
      มีซูเปอร์มาร์เก็ตและโรงภาพยนตร์ อยู่ใกล้ปากซอยบางลา
  lat: 7.890357
  lng: 98.299817
  osm_id: relation/8869853
  visit_minutes: 90
  best_times: [midday, afternoon, evening]

- id: kaab-gluay
  name: Kaab Gluay
  name_th: ร้านอาหาร กาบกล้วย
  aliases: [Kab Kluay]
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      Southern Thai cooking on the inland side of Patong, near the temple. It is far enough from
      the beach strip to feel like a local dinner.
    th: ร้านอาหารใต้ด้านในของป่าตอง ใกล้วัด ห่างจากย่านชายหาดพอให้ได้บรรยากาศแบบคนท้องถิ่น
  lat: 7.902689
  lng: 98.308298
  osm_id: node/4607797792
  hours:
    value: Mo-Su 11:00-23:30
    source_url: https://www.phuket101.net/kaab-gluay-restaurant/
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://www.phuket101.net/kaab-gluay-restaurant/
    source_date: '2026-10'
  visit_minutes: 70
  best_times: [midday, evening]

- id: no-9-restaurant
  name: No.9 Restaurant
  aliases: [Number 9, No 9]
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      An inexpensive Thai restaurant at the north end of Patong. It is a short walk from where the
      beach road bends towards Kalim.
    th: ร้านอาหารไทยราคาย่อมเยาทางเหนือของป่าตอง เดินไม่ไกลจากโค้งถนนเลียบหาดไปกะหลิม
  tip:
    en: Its closing days are unconfirmed, so check before a special trip.
    th: ยังไม่ยืนยันวันหยุดของร้าน ควรสอบถามก่อนเดินทาง
  lat: 7.905857
  lng: 98.298244
  website: https://no9restaurant.shop/
  osm_id: node/7007804485
  hours:
    value: '11:00-22:00'
    source_url: https://www.phuket101.net/no-9-restaurant-in-patong-beach-phuket/
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://www.phuket101.net/no-9-restaurant-in-patong-beach-phuket/
    source_date: '2026-10'
  visit_minutes: 60
  best_times: [midday, evening]

- id: acqua
  name: Acqua
  category: restaurant
  cuisines: [international]
  priority: 3
  description:
    en: >-
      Italian fine dining on the coast road at Kalim, north of Patong's noise. It is in the 2026
      Michelin Guide.
    th: >-
      ร้านอิตาเลียนไฟน์ไดนิ่งริมถนนเลียบทะเลกะหลิม พ้นจากความจอแจของป่าตอง อยู่ในมิชลิน ไกด์ ปี 2026
  lat: 7.916619
  lng: 98.291105
  website: https://acquarestaurantphuket.com
  osm_id: node/792876614
  hours:
    value: Mo-Su 17:30-23:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/acqua
    source_date: '2026-10'
  price_level:
    value: 4
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/acqua
    source_date: '2026-10'
  visit_minutes: 120
  best_times: [evening]

- id: larome-by-the-sea
  name: L'Arôme by the Sea
  category: restaurant
  cuisines: [international]
  priority: 3
  description:
    en: >-
      French fine dining above the Kalim shore, looking across Patong Bay. It is in the 2026
      Michelin Guide.
    th: ร้านฝรั่งเศสไฟน์ไดนิ่งเหนือชายฝั่งกะหลิม มองเห็นอ่าวป่าตอง อยู่ในมิชลิน ไกด์ ปี 2026
  lat: 7.915187
  lng: 98.292495
  phone: '+66 65 239 2111'
  website: https://en.laromegroup.com/laromebythesea
  osm_id: way/1072322650
  hours:
    value: Mo-Su 16:00-23:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/l-arome-by-the-sea
    source_date: '2026-10'
  price_level:
    value: 4
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/l-arome-by-the-sea
    source_date: '2026-10'
  visit_minutes: 150
  best_times: [evening, sunset]

- id: ta-khai
  name: Ta Khai
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      The southern Thai restaurant of the Rosewood resort, on the headland beyond Tri Trang. Its
      name means fishing net, and it is in the 2026 Michelin Guide.
    th: ห้องอาหารใต้ของโรสวูด ภูเก็ต บนแหลมถัดจากหาดไตรตรัง อยู่ในมิชลิน ไกด์ ปี 2026
  lat: 7.886438
  lng: 98.271482
  phone: '+66 76 356 888'
  osm_id: node/10692768605
  hours:
    value: Mo-Su 18:00-22:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/ta-khai
    source_date: '2026-10'
  price_level:
    value: 3
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/ta-khai
    source_date: '2026-10'
  visit_minutes: 105
  best_times: [evening]

- id: lets-relax-spa-patong
  name: Let's Relax Spa Patong
  aliases: [Lets Relax]
  category: spa
  priority: 3
  description:
    en: >-
      The Patong branch of a Thai day spa chain, near Banzaan market. It is a more structured
      alternative to the walk-in massage shops.
    th: สาขาป่าตองของเดย์สปาสัญชาติไทย อยู่ใกล้ตลาดบันซ้าน เป็นอีกทางเลือกนอกจากร้านนวดริมถนน
  lat: 7.89248
  lng: 98.301682
  phone: '+66 76 366 800'
  website: https://www.letsrelaxspa.com
  osm_id: node/5297164223
  hours:
    value: Mo-Su,PH 10:00-00:00
    source_url: https://www.openstreetmap.org/node/5297164223
    source_date: '2026-07-14'
  visit_minutes: 90
  best_times: [afternoon, evening]

- id: rosewood-phuket
  name: Rosewood Phuket
  category: hotel
  priority: 3
  description:
    en: >-
      A secluded luxury resort on the headland south of Patong, a short drive from town but out of
      earshot. It received two Michelin Keys in 2024.
    th: >-
      รีสอร์ตหรูบนแหลมทางใต้ของป่าตอง ใกล้เมืองแต่เงียบเป็นส่วนตัว ได้รับสองกุญแจมิชลินในปี 2024
  lat: 7.884613
  lng: 98.273993
  website: https://www.rosewoodhotels.com/en/phuket
  osm_id: way/234197274
  visit_minutes: 60
  best_times: [afternoon]

- id: kalim-beach
  name: Kalim Beach
  name_th: หาดกะหลิม
  category: beach
  priority: 2
  description:
    en: >-
      The rocky northern continuation of Patong Bay is better for looking than swimming. Surfers
      ride its reef in the monsoon, and people line the sea wall at sunset.
    th: >-
      หาดหินทางเหนือของอ่าวป่าตอง เหมาะชมวิวมากกว่าเล่นน้ำ หน้ามรสุมมีนักโต้คลื่น
      ยามเย็นผู้คนมานั่งชมพระอาทิตย์ตกริมเขื่อน
  lat: 7.910464
  lng: 98.295525
  osm_id: way/188637523
  visit_minutes: 45
  best_times: [sunset]
  monsoon_exposure: exposed

- id: wat-patong
  name: Wat Patong
  name_th: วัดสุวรรณคีรีวงก์
  aliases: [Wat Suwan Khiri Wong]
  category: temple
  priority: 2
  description:
    en: >-
      Patong's Buddhist temple stands at the foot of the hill road from Kathu. It is a reminder of
      the village that was here before the hotels.
    th: วัดประจำป่าตอง ตั้งอยู่เชิงเขาทางไปกะทู้ ชวนให้นึกถึงหมู่บ้านเดิมก่อนยุคโรงแรม
  lat: 7.902246
  lng: 98.310538
  osm_id: way/498132462
  visit_minutes: 25
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: pan-yaah
  name: Pan Yaah
  category: restaurant
  cuisines: [seafood, thai]
  scene: seafood
  priority: 2
  description:
    en: >-
      Seafood and local dishes on the coast road that climbs from Kalim towards Kamala. It makes a
      good lunch stop on a drive up the west coast.
    th: >-
      ร้านอาหารทะเลและอาหารพื้นบ้านริมถนนจากกะหลิมไปกมลา
      เหมาะแวะมื้อกลางวันระหว่างขับรถเลียบฝั่งตะวันตก
  lat: 7.916761
  lng: 98.288326
  phone: '+66 80 282 2895'
  osm_id: node/5463034922
  hours:
    value: Tu-Su 11:00-23:00
    source_url: https://www.openstreetmap.org/node/5463034922
    source_date: '2026-07-14'
  visit_minutes: 75
  best_times: [midday, evening]

- id: burger-town-patong
  name: Burger Town Patong
  category: restaurant
  cuisines: [halal, international]
  priority: 2
  description:
    en: >-
      Halal burgers and chicken in north Patong. It is close to the Nurul Islam mosque, among
      several other halal kitchens.
    th: >-
      ร้านเบอร์เกอร์และไก่ฮาลาลทางเหนือของป่าตอง ใกล้มัสยิดนูรุลอิสลาม ในย่านที่มีร้านฮาลาลหลายร้าน
  lat: 7.903771
  lng: 98.304096
  phone: '+66 80 346 1170'
  website: https://www.facebook.com/burgertownpatong
  osm_id: node/13388220087
  hours:
    value: Mo-Su 14:00-00:00
    source_url: https://www.openstreetmap.org/node/13388220087
    source_date: '2026-07-14'
  visit_minutes: 40
  best_times: [evening]

- id: lub-d-phuket-patong
  name: Lub d Phuket Patong
  aliases: [Lubd]
  category: hotel
  priority: 2
  description:
    en: >-
      A sociable hostel with both dormitories and private rooms in central Patong. The beach and
      Bangla Road are both within walking distance.
    th: โฮสเทลกลางป่าตองที่มีทั้งห้องรวมและห้องส่วนตัว เดินไปหาดและซอยบางลาได้
  lat: 7.897958
  lng: 98.298484
  website: https://lubd.com/destination/phuket-patong/
  osm_id: node/10561426809
  visit_minutes: 30
  best_times: [afternoon]
