- id: khao-rang-viewpoint
  name: Khao Rang Viewpoint
  name_th: จุดชมวิวเขารัง
  aliases: [Rang Hill, Khao Rang Hill]
  category: viewpoint
  priority: 4
  description:
    en: >-
      A wooded hill park with a terrace that juts out over the rooftops of Phuket Town. The view
      reaches Chalong Bay and the Big Buddha, and locals come up for the evening air.
    th: >-
      สวนบนเขากลางเมือง มีระเบียงยื่นออกไปเหนือหลังคาบ้านเรือน มองเห็นถึงอ่าวฉลองและพระใหญ่
      ชาวเมืองนิยมขึ้นมารับลมเย็น
  tip:
    en: Wild macaques live here. Keep food out of sight and do not feed them.
    th: มีลิงป่าอาศัยอยู่ ควรเก็บอาหารให้มิดชิดและไม่ให้อาหารลิง
  lat: 7.892383
  lng: 98.380192
  osm_id: node/2835558850
  visit_minutes: 45
  best_times: [afternoon, morning, evening]
  photos:
    - file_name: khao-rang-viewpoint-1.jpg
      author: Christophe95
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Rang_Hill_Viewpoint.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/e/ec/Rang_Hill_Viewpoint.jpg/1280px-Rang_Hill_Viewpoint.jpg
    - file_name: khao-rang-viewpoint-2.jpg
      author: Christophe95
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Phuket_Town_from_Rang_Hill.jpg
    - file_name: khao-rang-viewpoint-3.jpg
      author: Oleg Bor
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:View_of_Phuket_city_from_Khao_Rang_hill.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/d/d3/View_of_Phuket_city_from_Khao_Rang_hill.jpg

- id: naka-weekend-market
  name: Naka Weekend Market
  name_th: ตลาดนัดนาคา
  aliases: [Naka Market, Chao Fa Market, Talad Tai Rot]
  category: market
  cuisines: [street_food, thai]
  priority: 4
  description:
    en: >-
      The island's big weekend market sprawls beside Wat Naka, with covered aisles of clothes and
      a long open-air food section. It is noisier and less polished than the old town's walking
      street.
    th: >-
      ตลาดนัดสุดสัปดาห์ขนาดใหญ่ข้างวัดนาคา มีโซนเสื้อผ้าในร่มและโซนอาหารกลางแจ้งยาวเหยียด
      คึกคักและเป็นกันเอง
  tip:
    en: The covered aisles hold the heat, so eat first and shop later.
    th: โซนในร่มค่อนข้างร้อน แนะนำให้กินก่อนแล้วค่อยเดินซื้อของ
  lat: 7.880452
  lng: 98.366272
  osm_id: way/232288841
  hours:
    value: Sa,Su 16:00-22:00
    source_url: https://www.phuketnakamarket.com/
    source_date: '2026-10-15'
  entry_fee:
    foreigner_thb: 0
    thai_thb: 0
    source_url: https://www.phuketnakamarket.com/
    source_date: '2026-10-15'
  visit_minutes: 120
  best_times: [evening]

- id: chillva-market
  name: Chillva Market
  name_th: ตลาดชิลล์วา
  aliases: [Chilva, Chill Va]
  category: market
  cuisines: [street_food, thai]
  priority: 4
  description:
    en: >-
      A night market built from painted shipping containers, where Phuket's students come to snack
      and shop. Expect small fashion labels and food trends more than souvenirs.
    th: >-
      ตลาดกลางคืนจากตู้คอนเทนเนอร์สีสด แหล่งกินเที่ยวของวัยรุ่นภูเก็ต
      เน้นเสื้อผ้าร้านเล็กและของกินตามกระแสมากกว่าของที่ระลึก
  lat: 7.907339
  lng: 98.373406
  phone: '+66 99 152 1919'
  website: https://facebook.com/Chillvamarket
  osm_id: way/593275772
  hours:
    value: Mo-Sa 17:00-23:00
    source_url: https://www.phuket101.net/chillva-market/
    source_date: '2026-10-15'
  entry_fee:
    foreigner_thb: 0
    thai_thb: 0
    source_url: https://www.phuket101.net/chillva-market/
    source_date: '2026-10-15'
  visit_minutes: 90
  best_times: [evening]
  photos:
    - file_name: chillva-market-1.jpg
      author: JULIANISME
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Chillva_Market_Stage.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/4/42/Chillva_Market_Stage.jpg/1280px-Chillva_Market_Stage.jpg

- id: wat-khao-rang
  name: Wat Khao Rang
  name_th: วัดเขารังสามัคคีธรรม
  category: temple
  priority: 3
  description:
    en: >-
      A large golden seated Buddha looks out from the slope of Rang Hill, above a stairway guarded
      by serpents. It pairs naturally with the viewpoint higher up.
    th: >-
      พระพุทธรูปสีทององค์ใหญ่ประดิษฐานบนไหล่เขารัง มีบันไดนาคทอดขึ้นไป แวะคู่กับจุดชมวิวด้านบนได้พอดี
  lat: 7.893846
  lng: 98.381691
  osm_id: node/4325646889
  visit_minutes: 30
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: tunk-ka-cafe
  name: Tunk-Ka Cafe
  name_th: ทุ่งคากาแฟ
  aliases: [Tung Ka, Thungkha]
  category: restaurant
  cuisines: [thai]
  scene: viewpoint
  priority: 3
  description:
    en: >-
      A Thai restaurant on terraces among the trees at the top of Rang Hill. The town shows
      through the branches, and it is cooler than the streets below.
    th: >-
      ร้านอาหารไทยบนระเบียงกลางแมกไม้ยอดเขารัง มองเห็นตัวเมืองผ่านทิวไม้ อากาศเย็นกว่าด้านล่าง
  lat: 7.89304
  lng: 98.380125
  osm_id: node/5334918923
  hours:
    value: Mo-Su 11:00-22:00
    source_url: https://www.openstreetmap.org/node/5334918923
    source_date: '2026-07-14'
  visit_minutes: 75
  best_times: [midday, evening]

- id: central-phuket
  name: Central Phuket
  name_th: เซ็นทรัล ภูเก็ต
  aliases: [Central Floresta, Central Festival]
  category: shop
  priority: 3
  description:
    en: >-
      The island's largest mall has two halves, Festival and Floresta, joined by a bridge over the
      road. Food halls and a cinema make it the usual answer to a wet afternoon.
    th: >-
      ศูนย์การค้าใหญ่ที่สุดของเกาะ แบ่งเป็นฝั่งเฟสติวัลและฟลอเรสต้า เชื่อมด้วยสะพานข้ามถนน
      มีศูนย์อาหารและโรงภาพยนตร์ เหมาะกับวันฝนตก
  lat: 7.889837
  lng: 98.366389
  osm_id: way/388937428
  visit_minutes: 120
  best_times: [midday, afternoon, evening]

- id: koh-sirey-temple
  name: Koh Sirey Temple
  name_th: วัดบ้านเกาะสิเหร่
  aliases: [Wat Koh Sirey, Wat Ko Sire, Koh Siray]
  category: temple
  priority: 3
  description:
    en: >-
      A reclining Buddha lies in this hilltop temple on Koh Sirey, an island joined to town by a
      short bridge. The terrace looks over the fishing port and the eastern sea.
    th: >-
      วัดบนยอดเขาของเกาะสิเหร่ซึ่งเชื่อมกับตัวเมืองด้วยสะพานสั้น ๆ มีพระนอนองค์ใหญ่
      และมองเห็นท่าเรือประมงกับทะเลฝั่งตะวันออก
  lat: 7.880179
  lng: 98.426299
  osm_id: way/1548196924
  visit_minutes: 45
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: krua-kao-kuk
  name: Krua Kao Kuk
  name_th: ร้านครัวเก๋ากึ๊ก
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      Southern Thai cooking in a residential part of town, just west of the old quarter. It holds
      a 2026 Michelin Bib Gourmand.
    th: ร้านอาหารใต้ในย่านที่อยู่อาศัยทางตะวันตกของเมืองเก่า ได้รับบิบ กูร์มองด์ ปี 2026
  lat: 7.880559
  lng: 98.380339
  phone: '+66 87 569 7574'
  osm_id: node/12535635001
  hours:
    value: Mo-Su 11:30-20:30
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/krua-kao-kuk
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/krua-kao-kuk
    source_date: '2026-10'
  visit_minutes: 60
  best_times: [midday, evening]

- id: o-tao-bang-niao
  name: O Tao Bang Niao
  name_th: โอวต้าว บางเหนียว
  aliases: [Oh Tao]
  category: restaurant
  cuisines: [street_food, seafood, thai]
  priority: 3
  description:
    en: >-
      The place to try o tao, Phuket's griddle-fried mix of small oysters, taro and egg. This
      simple shop in Bang Niao is in the 2026 Michelin Guide.
    th: >-
      ร้านโอวต้าวย่านบางเหนียว เมนูพื้นเมืองที่ผัดหอยติบกับเผือกและไข่บนกระทะแบน อยู่ในมิชลิน ไกด์ ปี
      2026
  lat: 7.876519
  lng: 98.393622
  phone: '+66 91 515 4949'
  osm_id: node/12397725001
  hours:
    value: Mo-Su 16:00-23:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/o-tao-bang-niao
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/o-tao-bang-niao
    source_date: '2026-10'
  visit_minutes: 35
  best_times: [evening]

- id: pathongko-mae-pranee
  name: Pathongko Mae Pranee
  name_th: ปาท่องโก๋แม่ปราณี
  aliases: [Patongo]
  category: cafe
  cuisines: [street_food]
  scene: thai_food
  priority: 3
  description:
    en: >-
      A breakfast stop near Wat Naka for pathongko, the fried dough sticks that Thais eat with
      coffee or soy milk. It holds a 2026 Michelin Bib Gourmand.
    th: ร้านปาท่องโก๋มื้อเช้าใกล้วัดนาคา กินคู่กาแฟหรือน้ำเต้าหู้ ได้รับบิบ กูร์มองด์ ปี 2026
  lat: 7.88098
  lng: 98.3674
  hours:
    value: Mo-Su 06:00-10:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/pathongko-mae-pranee
    source_date: '2026-10'
  price_level:
    value: 1
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/pathongko-mae-pranee
    source_date: '2026-10'
  visit_minutes: 20
  best_times: [morning]

- id: saphan-hin-park
  name: Saphan Hin Park
  name_th: สะพานหิน
  aliases: [Sapan Hin]
  category: nature
  scene: viewpoint
  priority: 2
  description:
    en: >-
      The town's seafront park, with a monument to the tin dredges that once worked this bay.
      People come to run, play sport and eat by the water; the shore is mud rather than sand.
    th: >-
      สวนสาธารณะริมทะเลของชาวเมือง มีอนุสาวรีย์รำลึกถึงเรือขุดแร่ดีบุก ผู้คนมาวิ่ง เล่นกีฬา
      และนั่งกินริมน้ำ ชายฝั่งเป็นเลน ไม่เหมาะเล่นน้ำ
  lat: 7.868483
  lng: 98.396001
  osm_id: node/11020595696
  visit_minutes: 60
  best_times: [morning, afternoon, evening]

- id: bang-neow-shrine
  name: Bang Neow Shrine
  name_th: ศาลเจ้าบางเหนียว
  aliases: [Bang Niao Shrine]
  category: temple
  priority: 2
  description:
    en: >-
      One of the town's principal Chinese shrines, on the road to Saphan Hin. It is quiet for most
      of the year and packed during the Vegetarian Festival.
    th: >-
      ศาลเจ้าหลักแห่งหนึ่งของเมือง บนถนนไปสะพานหิน ปกติเงียบสงบ แต่คึกคักมากในช่วงถือศีลกินผัก
  lat: 7.876587
  lng: 98.394375
  osm_id: way/484206108
  visit_minutes: 20
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: huamoom-halal-food
  name: Huamoom Halal Food
  aliases: [Hua Mum]
  category: restaurant
  cuisines: [halal]
  priority: 2
  description:
    en: >-
      A neighbourhood halal eatery in Samkong, north of Rang Hill. It is a short ride from Chillva
      Market.
    th: ร้านอาหารฮาลาลในย่านสามกอง ทางเหนือของเขารัง ไม่ไกลจากตลาดชิลล์วา
  lat: 7.901165
  lng: 98.378454
  osm_id: node/9444195565
  hours:
    value: Mo-Sa 09:00-23:00
    source_url: https://www.openstreetmap.org/node/9444195565
    source_date: '2026-07-14'
  visit_minutes: 45
  best_times: [midday, evening]

- id: zimplex
  name: Zimplex
  aliases: [Zimplex Mixology Laboratory]
  category: bar
  priority: 2
  description:
    en: >-
      A cocktail bar that calls itself a mixology laboratory. It is just east of the old town,
      close enough to follow dinner there.
    th: >-
      บาร์ค็อกเทลที่เรียกตัวเองว่าห้องทดลองเครื่องดื่ม อยู่ทางตะวันออกของเมืองเก่า
      ไปต่อหลังมื้อค่ำได้สะดวก
  lat: 7.882704
  lng: 98.398204
  osm_id: node/11617026894
  hours:
    value: Tu-Su 19:00-23:00
    source_url: https://www.openstreetmap.org/node/11617026894
    source_date: '2026-07-14'
  minimum_age:
    value: 20
    source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
    source_date: '2026-05-29'
  visit_minutes: 75
  best_times: [evening]

- id: rassada-pier
  name: Rassada Pier
  name_th: ท่าเรือรัษฎา
  aliases: [Ratsada Pier, Phi Phi ferry]
  category: transport
  priority: 1
  description:
    en: >-
      Phuket's main ferry terminal, east of town. Scheduled boats leave from here for Phi Phi,
      with onward links to Krabi and Koh Lanta.
    th: >-
      ท่าเรือโดยสารหลักของภูเก็ต อยู่ทางตะวันออกของตัวเมือง มีเรือไปเกาะพีพี
      และต่อไปกระบี่กับเกาะลันตา
  lat: 7.87287
  lng: 98.414784
  osm_id: node/260742667
  visit_minutes: 30
  best_times: [morning]
