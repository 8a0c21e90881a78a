- id: visas-and-arrival
  title: { en: Visas and arrival, th: วีซ่าและการเข้าเมือง }
  summary: { en: How long you can stay and the form to file first, th: พำนักได้นานเท่าไร และต้องกรอกอะไรก่อนมา }
  topic: arrival
  scene: island
  sources:
    - title: { en: Digital arrival card, th: บัตรขาเข้าดิจิทัล }
      source_url: https://realting.com/news/thailand-changes-entry-conditions
      source_date: 2025-05
    - title: { en: Proposed entry fee, th: ข้อเสนอค่าธรรมเนียมเข้าประเทศ }
      source_url: https://www.khaosodenglish.com/politics/2026/10/09/thailand-moves-ahead-with-450-baht-tourist-entry-fee-eyes-film-incentives/
      source_date: 2026-10-09

- id: airport
  title: { en: From the airport, th: เดินทางจากสนามบิน }
  summary: { en: 'Buses, taxis, SIM cards and cash', th: รถบัส แท็กซี่ ซิม และเงินสด }
  topic: arrival
  scene: viewpoint
  sources:
    - &smart-bus
      title: { en: Smart Bus fares, th: ค่าโดยสารสมาร์ทบัส }
      source_url: https://phuketsmartbus.com/timetable/
      source_date: 2026-12-31
    - title: { en: Airport transfers, th: รถรับส่งสนามบิน }
      source_url: https://www.phuket101.net/phuket-airport-transfers/
      source_date: 2026-10-15
    - title: { en: Tourist SIM plans, th: แพ็กเกจซิมนักท่องเที่ยว }
      source_url: https://www.ais.th/en/consumers/package/international/tourist-plan
      source_date: 2026-10-15
    - &atm-fees
      title: { en: ATM fees, th: ค่าธรรมเนียมเอทีเอ็ม }
      source_url: https://www.kasikornbank.com/th/rate/fee/feePDF/servicingfees-th-25082026.pdf
      source_date: 2026-08-25

- id: getting-around
  title: { en: Getting around, th: การเดินทางบนเกาะ }
  summary: { en: What each ride costs and when it makes sense, th: ค่ารถแต่ละแบบ และควรเลือกแบบไหน }
  topic: transport
  scene: old_town
  sources:
    - *smart-bus
    - &taxi-fares
      title: { en: Taxi and tuk-tuk fares, th: ค่าแท็กซี่และตุ๊กตุ๊ก }
      source_url: https://www.evephuket.com/blog/phuket-taxi-prices-2026/
      source_date: 2026-10-15
    - title: { en: Longtail boat hire, th: ค่าเช่าเรือหางยาว }
      source_url: https://www.phuket101.net/islands-near-phuket/
      source_date: 2026-10-19

- id: scooters
  title: { en: Renting a scooter, th: เช่ามอเตอร์ไซค์ }
  summary: { en: 'Licence, helmet, insurance and hills', th: ใบขับขี่ หมวกกันน็อก ประกัน และทางเขา }
  topic: transport
  scene: jungle_trail
  sources:
    - title: { en: Licence rules, th: กฎเรื่องใบขับขี่ }
      source_url: https://phuket-go.com
      source_date: 2024-04
    - title: { en: Helmet fines, th: ค่าปรับไม่สวมหมวกนิรภัย }
      source_url: https://bangkokpost.com/thailand/general/3035491
      source_date: 2025-05
    - &scooter-prices
      title: { en: Scooter hire prices, th: ค่าเช่ามอเตอร์ไซค์ }
      source_url: https://github.com/kamas31/ride-phuket/blob/abbff0f851938fa47393060bfc22dc0dc960b8ee/app/faq/page.tsx
      source_date: 2026-07-27

- id: what-to-eat
  title: { en: What to eat in Phuket, th: มาภูเก็ตกินอะไรดี }
  summary: { en: The island’s own dishes and where to try them, th: อาหารพื้นเมืองและร้านที่ควรไปลอง }
  topic: food
  scene: seafood
  sources:
    - title: { en: Night market prices, th: ราคาอาหารตลาดกลางคืน }
      source_url: https://www.phuket101.net/kata-night-market/
      source_date: 2026-08
    - title: { en: Seafood cooking fees, th: ค่าปรุงอาหารทะเล }
      source_url: https://www.phuket101.net/rawai-seafood-market/
      source_date: 2026-09

- id: vegetarian-food
  title: { en: Vegetarian and vegan food, th: อาหารเจและมังสวิรัติ }
  summary: { en: The words and signs that keep fish sauce out, th: สั่งอย่างไรและสังเกตป้ายไหนให้ไม่มีน้ำปลา }
  topic: food
  scene: thai_food

- id: temples-and-etiquette
  title: { en: Temples and etiquette, th: เข้าวัดและมารยาท }
  summary: { en: 'What to wear, how to greet and what to avoid', th: แต่งกาย ทักทาย และสิ่งที่ไม่ควรทำ }
  topic: culture
  scene: temple
  sources:
    - title: { en: Big Buddha hours, th: เวลาเปิดพระใหญ่ }
      source_url: https://www.phuket101.net/phuket-big-buddha/
      source_date: 2026-10-15
    - title: { en: Alcohol rules, th: กฎเรื่องเครื่องดื่มแอลกอฮอล์ }
      source_url: https://www.tatnews.org/2026/05/alcohol-sales-and-consumption-rules-updated-in-thailand-what-tourists-need-to-know/
      source_date: 2026-05-29

- id: sea-safety
  title: { en: Sea safety, th: ความปลอดภัยทางทะเล }
  summary: { en: 'Rip currents, flags and boat trips', th: กระแสน้ำย้อนกลับ ธงเตือน และการลงเรือ }
  topic: safety
  scene: beach
  sources:
    - title: { en: Similan season, th: ฤดูเปิดหมู่เกาะสิมิลัน }
      source_url: https://www.tisland.travel/en/blog/similany-otkryvayutsya-15-oktyabrya-2026
      source_date: 2026-10-15

- id: scams
  title: { en: Scams and costly mistakes, th: กลโกงและเรื่องที่อาจเสียเงินฟรี }
  summary: { en: The usual tricks and laws that surprise visitors, th: กลโกงที่พบบ่อยและกฎหมายที่หลายคนไม่รู้ }
  topic: safety
  scene: night_market
  sources:
    - *taxi-fares
    - title: { en: Alcohol in national parks, th: แอลกอฮอล์ในอุทยานแห่งชาติ }
      source_url: https://www.thephuketnews.com/phuket-park-chief-warns-of-alcohol-ban-in-sirinat-96158.php
      source_date: 2026-10-15

- id: health
  title: { en: Staying healthy, th: ดูแลสุขภาพ }
  summary: { en: 'Heat, mosquitoes, bites and finding a doctor', th: อากาศร้อน ยุง สัตว์กัด และการพบแพทย์ }
  topic: safety
  scene: spa

- id: where-to-stay
  title: { en: Where to stay, th: พักย่านไหนดี }
  summary: { en: Pick the area first and the hotel second, th: เลือกย่านก่อน แล้วค่อยเลือกโรงแรม }
  topic: living
  scene: hotel

- id: living-and-working
  title: { en: Living and working here, th: ใช้ชีวิตและทำงานที่ภูเก็ต }
  summary: { en: 'Long stays, renting and everyday costs', th: อยู่ระยะยาว เช่าบ้าน และค่าใช้จ่ายประจำวัน }
  topic: living
  scene: cafe
  sources:
    - *scooter-prices
    - *atm-fees
    - title: { en: Monthly SIM plan, th: แพ็กเกจซิมรายเดือน }
      source_url: https://www.true.th/en/prepaid/sim/tourist
      source_date: 2026-10-15
