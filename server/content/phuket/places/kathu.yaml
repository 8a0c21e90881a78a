- id: andamanda-phuket
  name: Andamanda Phuket
  name_th: อันดามันดา ภูเก็ต
  aliases: [Andamanda Water Park]
  category: activity
  scene: pool
  priority: 4
  description:
    en: >-
      A big water park themed on Thai legend, with slides, a wave pool, a lazy river and
      children's zones. It fills most of a day and is a good substitute when red flags close the
      sea.
    th: >-
      สวนน้ำขนาดใหญ่ในธีมตำนานไทย มีสไลเดอร์ สระคลื่น สายน้ำวน และโซนเด็ก เล่นได้เกือบทั้งวัน
      เหมาะกับวันที่ทะเลติดธงแดง
  lat: 7.902557
  lng: 98.363262
  website: https://www.andamandaphuket.com/
  osm_id: way/1032851977
  visit_minutes: 300
  best_times: [midday, morning]

- id: kathu-waterfall
  name: Kathu Waterfall
  name_th: น้ำตกกะทู้
  category: nature
  scene: waterfall
  priority: 3
  description:
    en: >-
      A series of small cascades and pools, reached by steps through the forest north of Kathu. It
      runs well in the rainy months and shrinks to a trickle in the dry ones.
    th: >-
      น้ำตกเล็กหลายชั้น เดินขึ้นบันไดผ่านป่าทางเหนือของกะทู้ หน้าฝนน้ำมาก
      ส่วนหน้าแล้งเหลือเพียงสายน้ำบาง ๆ
  lat: 7.929015
  lng: 98.327551
  visit_minutes: 60
  best_times: [morning]
  photos:
    - file_name: kathu-waterfall-1.jpg
      author: Nicolas Voitot
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Kathu_Waterfall_(60083096).jpeg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/4/4e/Kathu_Waterfall_%2860083096%29.jpeg/1280px-Kathu_Waterfall_%2860083096%29.jpeg

- id: phuket-mining-museum
  name: Phuket Mining Museum
  name_th: พิพิธภัณฑ์เหมืองแร่ภูเก็ต
  aliases: [Tin Mining Museum, Kathu Mining Museum]
  category: museum
  priority: 3
  description:
    en: >-
      Life-size scenes of mine workings and a miners' street explain the industry that made Phuket
      rich. The courtyard building stands on an old mine in the Kathu hills.
    th: >-
      ฉากจำลองเหมืองและย่านการค้าขนาดเท่าจริง เล่าเรื่องอุตสาหกรรมที่สร้างความมั่งคั่งให้ภูเก็ต
      อาคารตั้งอยู่บนพื้นที่เหมืองเก่าในกะทู้
  lat: 7.933267
  lng: 98.349483
  phone: '+66 76 510 115'
  website: https://www.museumthailand.com/en/museum/Phuket-Mining-Museum_2
  osm_id: way/1044722332
  hours:
    value: Mo-Sa 09:00-16:00; Su 10:00-16:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2026-02-05'
  entry_fee:
    foreigner_thb: 100
    thai_thb: 50
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2026-02-05'
  visit_minutes: 75
  best_times: [midday, afternoon]

- id: kathu-shrine
  name: Kathu Shrine
  name_th: ศาลเจ้ากะทู้
  aliases: [Lai Thu Tao Bo Keng]
  category: temple
  priority: 3
  description:
    en: >-
      Phuket's Vegetarian Festival is said to have begun here, when a visiting opera troupe fell
      ill and recovered after fasting. The shrine is still the heart of the old mining village.
    th: >-
      เล่ากันว่าประเพณีถือศีลกินผักเริ่มขึ้นที่นี่ เมื่อคณะงิ้วล้มป่วยและหายดีหลังกินเจ
      ศาลเจ้ายังเป็นศูนย์รวมใจของชุมชนเหมืองเก่า
  lat: 7.916428
  lng: 98.345082
  osm_id: way/570817600
  hours:
    value: '09:00-16:00'
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2026-02-05'
  entry_fee:
    foreigner_thb: 0
    thai_thb: 0
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2026-02-05'
  visit_minutes: 25
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: flying-hanuman
  name: Flying Hanuman
  name_th: ฟลายอิ้ง หนุมาน
  aliases: [zipline]
  category: activity
  priority: 3
  description:
    en: >-
      A zipline course through the forest canopy near Kathu Waterfall. Guides take small groups
      from platform to platform on routes of different lengths.
    th: เส้นทางซิปไลน์เหนือเรือนยอดไม้ใกล้น้ำตกกะทู้ มีไกด์พาไปทีละฐาน เลือกความยาวเส้นทางได้
  lat: 7.924714
  lng: 98.322692
  website: https://flyinghanuman.com
  osm_id: way/1189789892
  hours:
    value: Mo-Su 08:00-17:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2025-08-15'
  visit_minutes: 180
  best_times: [morning, afternoon]

- id: hanuman-world
  name: Hanuman World
  name_th: หนุมานเวิลด์
  aliases: [zipline, skywalk]
  category: activity
  priority: 3
  description:
    en: >-
      Ziplines and a treetop walkway on a forested hill close to town. The walkway lets those who
      do not want to fly come along too.
    th: ซิปไลน์และทางเดินลอยฟ้าบนเขาใกล้ตัวเมือง คนที่ไม่อยากโหนสลิงก็เดินชมป่าไปด้วยกันได้
  lat: 7.87673
  lng: 98.3511
  osm_id: node/6235137685
  hours:
    value: Mo-Su 08:00-18:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2025-08-15'
  visit_minutes: 180
  best_times: [morning, afternoon]

- id: phuket-wake-park
  name: Phuket Wake Park
  aliases: [wakeboard, cable ski]
  category: activity
  scene: pool
  priority: 3
  description:
    en: >-
      A cable tows wakeboarders around a lake below the Kathu hills. The water is flat in any
      season, which helps beginners.
    th: เคเบิลลากเวกบอร์ดรอบทะเลสาบเชิงเขากะทู้ น้ำนิ่งทุกฤดู จึงเหมาะกับมือใหม่
  lat: 7.927378
  lng: 98.3299
  phone: '+66 72 602 527'
  website: https://phuketwakepark.com/
  osm_id: node/5922076385
  hours:
    value: Mo-Su 09:00-18:00
    source_url: https://www.openstreetmap.org/node/5922076385
    source_date: '2026-07-14'
  visit_minutes: 120
  best_times: [morning, afternoon]

- id: kaif-sauna-and-spa
  name: KAIF Sauna & Spa
  category: spa
  scene: pool
  priority: 3
  description:
    en: >-
      A sports and bathing club in Kathu with a swimming pool, gym, steam room, Russian sauna and
      ice barrel. A day pass covers them all, with towels.
    th: >-
      คลับกีฬาและซาวน่าในกะทู้ มีสระว่ายน้ำ ยิม ห้องอบไอน้ำ ซาวน่ารัสเซีย และถังน้ำแข็ง
      บัตรรายวันใช้ได้ทั้งหมดพร้อมผ้าเช็ดตัว
  tip:
    en: The pin is approximate, so check the venue's own directions.
    th: หมุดเป็นตำแหน่งโดยประมาณ ควรดูเส้นทางจากเว็บไซต์ของร้าน
  lat: 7.9138
  lng: 98.351
  website: https://kaif-phuket.com
  hours:
    value: Mo-Su 07:00-21:00
    source_url: https://github.com/IvanMitska/Kaif-Phuket/blob/9f1fb039339216edfc5cb63974011a238618cd9a/src/components/home/PricingSection.jsx
    source_date: '2026-07-02'
  visit_minutes: 180
  best_times: [afternoon, morning]

- id: khrua-ohm
  name: Khrua Ohm
  name_th: ครัวโอมภูเก็ต
  aliases: [Krua Ohm]
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      Southern Thai cooking in residential Kathu, halfway between town and Patong. It is in the
      2026 Michelin Guide.
    th: >-
      ร้านอาหารใต้ในย่านที่อยู่อาศัยของกะทู้ กึ่งกลางระหว่างตัวเมืองกับป่าตอง อยู่ในมิชลิน ไกด์ ปี
      2026
  lat: 7.907178
  lng: 98.349522
  phone: '+66 64 062 2239'
  osm_id: node/12535641101
  hours:
    value: Mo,We-Su 11:00-19:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/khrua-ohm
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/khrua-ohm
    source_date: '2026-10'
  visit_minutes: 60
  best_times: [midday]

- id: three-monkeys
  name: Three Monkeys
  aliases: ['3 Monkeys']
  category: restaurant
  cuisines: [thai, international]
  scene: jungle_trail
  priority: 3
  description:
    en: >-
      A restaurant on wooden decks in the forest at Hanuman World. Thai and international dishes
      come with a treetop outlook, and you need not zipline to eat here.
    th: >-
      ร้านอาหารบนระเบียงไม้กลางป่าในหนุมานเวิลด์ มีอาหารไทยและนานาชาติพร้อมวิวยอดไม้
      ไม่ต้องเล่นซิปไลน์ก็มากินได้
  lat: 7.876283
  lng: 98.351628
  phone: '+66 98 010 8838'
  website: https://threemonkeysphuket.com/
  osm_id: node/6216287885
  hours:
    value: Mo-Su 10:00-21:00
    source_url: https://www.openstreetmap.org/node/6216287885
    source_date: '2026-07-14'
  visit_minutes: 80
  best_times: [midday, evening]
