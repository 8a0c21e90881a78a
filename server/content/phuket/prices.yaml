- id: curry-and-rice
  title: { en: Curry and rice, th: ข้าวแกง }
  category: food
  low_thb: 40
  high_thb: 50
  detail: { en: A plate at Kaset Market, th: ต่อจาน ที่ตลาดเกษตร }
  source_url: https://www.phuket101.net/phuket-city-public-market-2-kaset-market/
  source_date: 2026-02

- id: noodle-soup
  title: { en: Noodle soup, th: ก๋วยเตี๋ยว }
  category: food
  low_thb: 60
  high_thb: 80
  detail: { en: A bowl at one shop in Town, th: ต่อชาม ที่ร้านหนึ่งในตัวเมือง }
  source_url: https://danielfooddiary.com/2026/08/06/shrimpnoodleaokae/
  source_date: 2026-08

- id: pad-thai
  title: { en: Pad thai or a stir-fry, th: ผัดไทยหรืออาหารผัด }
  category: food
  low_thb: 80
  high_thb: 120
  detail: { en: A plate at Banzaan Market, th: ต่อจาน ที่ตลาดบันซ้าน }
  source_url: https://phuketexpatguide.com/blog/food-restaurants-patong-phuket/
  source_date: 2026-07

- id: night-market-dish
  title: { en: Night market dish, th: อาหารตลาดนัดกลางคืน }
  category: food
  low_thb: 60
  high_thb: 150
  detail: { en: One dish in Kata, th: ต่อจาน ที่กะตะ }
  source_url: https://www.phuket101.net/kata-night-market/
  source_date: 2026-08

- id: restaurant-dish
  title: { en: Dish at a local restaurant, th: อาหารในร้านท้องถิ่น }
  category: food
  low_thb: 130
  high_thb: 200
  detail: { en: One Thai dish at Chuan Chim, th: ต่อจาน ที่ร้านชวนชิม }
  source_url: https://danielfooddiary.com/2026/07/04/chuanchim/
  source_date: 2026-07

- id: seafood-meal
  title: { en: Seafood meal, th: มื้ออาหารทะเล }
  category: food
  low_thb: 300
  high_thb: 400
  detail: { en: Per person at Salaloy in Rawai, th: ต่อคน ที่ร้านศาลาลอย ราไวย์ }
  source_url: https://www.phuket101.net/salaloy-seafood/
  source_date: 2026-07

- id: seafood-cooking
  title: { en: Having market seafood cooked, th: ค่าปรุงอาหารทะเลจากตลาด }
  category: food
  low_thb: 50
  high_thb: 100
  detail: { en: Per dish in Rawai, th: ต่อจาน ที่ราไวย์ }
  source_url: https://www.phuket101.net/rawai-seafood-market/
  source_date: 2026-09

- id: toastie
  title: { en: 7-Eleven toastie, th: แซนด์วิชอบร้อนเซเว่น }
  category: food
  low_thb: 30
  high_thb: 45
  detail: { en: 'Each, across Thailand', th: ต่อชิ้น ราคาทั่วประเทศ }
  source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/food.json
  source_date: 2026-10-27

- id: fast-food
  title: { en: Fast-food meal, th: ชุดฟาสต์ฟู้ด }
  category: food
  low_thb: 150
  high_thb: 250
  detail: { en: 'One meal, across Thailand', th: ต่อชุด ราคาทั่วประเทศ }
  source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/food.json
  source_date: 2026-10-27

- id: burger
  title: { en: Craft burger, th: คราฟต์เบอร์เกอร์ }
  category: food
  low_thb: 250
  high_thb: 600
  detail: { en: 'Each, across Thailand', th: ต่อชิ้น ราคาทั่วประเทศ }
  source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/food.json
  source_date: 2026-10-27

- id: iced-coffee
  title: { en: Iced coffee from a stall, th: กาแฟเย็นรถเข็น }
  category: drink
  low_thb: 40
  high_thb: 60
  detail: { en: 'A cup, across Thailand', th: ต่อแก้ว ราคาทั่วประเทศ }
  source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/food.json
  source_date: 2026-10-27

- id: cafe-coffee
  title: { en: Coffee at a speciality cafe, th: กาแฟในคาเฟ่ }
  category: drink
  low_thb: 80
  high_thb: 130
  detail: { en: 'A cup, across Thailand', th: ต่อแก้ว ราคาทั่วประเทศ }
  source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/food.json
  source_date: 2026-10-27

- id: beer
  title: { en: Beer, th: เบียร์ }
  category: drink
  low_thb: 100
  high_thb: 180
  detail: { en: One on Bangla Road, th: ต่อที่ ที่ซอยบางลา }
  source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/places.json
  source_date: 2026-10-15

- id: cocktail
  title: { en: Cocktail, th: ค็อกเทล }
  category: drink
  low_thb: 200
  high_thb: 350
  detail: { en: One on Bangla Road, th: ต่อแก้ว ที่ซอยบางลา }
  source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/places.json
  source_date: 2026-10-15

- id: sunset-cocktail
  title: { en: Cocktail at a sunset bar, th: ค็อกเทลในบาร์ชมวิว }
  category: drink
  low_thb: 350
  high_thb: 480
  detail: { en: 'One at Tree Bay, before 7% VAT and 10% service', th: ต่อแก้ว ที่ Tree Bay ไม่รวมภาษี 7% และค่าบริการ 10% }
  source_url: https://treebay.bookmai.com/en/menu
  source_date: 2026-10-19

- id: ride-airport-patong
  title: { en: Airport to Patong by app, th: เรียกรถจากสนามบินไปป่าตอง }
  category: transport
  low_thb: 600
  high_thb: 950
  detail: { en: A Grab or Bolt car; one survey found ฿450–600, th: ต่อคัน Grab หรือ Bolt ผลสำรวจหนึ่งพบราคา 450–600 บาท }
  source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/essentials.json
  source_date: 2026-10-15

- id: ride-patong-kata
  title: { en: Patong to Kata by app, th: เรียกรถจากป่าตองไปกะตะ }
  category: transport
  low_thb: 250
  high_thb: 500
  detail: { en: A Grab or Bolt car, th: ต่อคัน Grab หรือ Bolt }
  source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/essentials.json
  source_date: 2026-10-15

- id: ride-patong-old-town
  title: { en: Patong to Old Town by app, th: เรียกรถจากป่าตองไปเมืองเก่า }
  category: transport
  low_thb: 400
  high_thb: 550
  detail: { en: A Grab or Bolt car, th: ต่อคัน Grab หรือ Bolt }
  source_url: https://github.com/VardanKaramyan/Phuket/blob/d58d636558195809d794233d698d7c74e696e4f9/data/essentials.json
  source_date: 2026-10-15

- id: airport-taxi
  title: { en: Airport taxi to Patong, th: แท็กซี่สนามบินไปป่าตอง }
  category: transport
  low_thb: 800
  high_thb: 800
  detail: { en: Approximate fixed fare per car, th: ราคาเหมาต่อคันโดยประมาณ }
  source_url: https://www.phuket101.net/phuket-airport-transfers/
  source_date: 2026-10-15

- id: tuk-tuk
  title: { en: Tuk-tuk or street taxi, th: ตุ๊กตุ๊กหรือแท็กซี่ }
  category: transport
  low_thb: 500
  high_thb: 600
  detail: { en: 'Per vehicle, Patong to Kata', th: ต่อคัน จากป่าตองไปกะตะ }
  source_url: https://www.evephuket.com/blog/phuket-taxi-prices-2026/
  source_date: 2026-10-15

- id: songthaew
  title: { en: Songthaew, th: รถสองแถว }
  category: transport
  low_thb: 30
  high_thb: 50
  detail: { en: 'Per person, Town to a beach', th: ต่อคน จากตัวเมืองไปชายหาด }
  source_url: https://www.phuket101.net/phuket-blue-bus/
  source_date: 2026-10-15

- id: smart-bus
  title: { en: Smart Bus, th: สมาร์ทบัส }
  category: transport
  low_thb: 100
  high_thb: 100
  detail: { en: 'Per person, airport to the west coast', th: ต่อคน จากสนามบินไปหาดฝั่งตะวันตก }
  source_url: https://www.phuketsmartbus.com/payment
  source_date: 2026-10-15

- id: small-scooter
  title: { en: Small scooter, th: มอเตอร์ไซค์เล็ก }
  category: transport
  low_thb: 180
  high_thb: 250
  detail: { en: Starting price for a day’s hire, th: ค่าเช่าเริ่มต้นต่อวัน }
  source_url: https://github.com/kamas31/ride-phuket/blob/abbff0f851938fa47393060bfc22dc0dc960b8ee/app/faq/page.tsx
  source_date: 2026-07-27

- id: large-scooter
  title: { en: Large scooter, th: มอเตอร์ไซค์ใหญ่ }
  category: transport
  low_thb: 300
  high_thb: 450
  detail: { en: A day’s hire of a PCX or NMAX, th: ค่าเช่า PCX หรือ NMAX ต่อวัน }
  source_url: https://github.com/kamas31/ride-phuket/blob/abbff0f851938fa47393060bfc22dc0dc960b8ee/app/faq/page.tsx
  source_date: 2026-07-27

- id: monthly-scooter
  title: { en: Scooter by the month, th: มอเตอร์ไซค์รายเดือน }
  category: transport
  low_thb: 4000
  high_thb: 6000
  detail: { en: A month’s hire, th: ค่าเช่าต่อเดือน }
  source_url: https://github.com/kamas31/ride-phuket/blob/abbff0f851938fa47393060bfc22dc0dc960b8ee/app/faq/page.tsx
  source_date: 2026-07-27

- id: longtail-coral-island
  title: { en: Longtail to Coral Island, th: เรือหางยาวไปเกาะเฮ }
  category: boat
  low_thb: 1500
  high_thb: 2000
  detail: { en: 'The whole boat, return from Rawai', th: เหมาลำไปกลับจากราไวย์ }
  source_url: https://www.phuket101.net/islands-near-phuket/
  source_date: 2026-10-19

- id: longtail-freedom-beach
  title: { en: Longtail to Freedom Beach, th: เรือหางยาวไปหาดฟรีดอม }
  category: boat
  low_thb: 1000
  high_thb: 1500
  detail: { en: 'The whole boat, return from Patong', th: เหมาลำไปกลับจากป่าตอง }
  source_url: https://www.phuket101.net/freedom-beach/
  source_date: 2026-10

- id: phi-phi-tour
  title: { en: Phi Phi day by speedboat, th: ทัวร์สปีดโบ๊ตเกาะพีพี }
  category: boat
  low_thb: 1900
  high_thb: 3500
  detail: { en: 'Per person, with pickup and lunch', th: ต่อคน รวมรถรับและอาหารกลางวัน }
  source_url: https://amazingcanoeing.com/boat-tours/
  source_date: 2026-10

- id: sunbed
  title: { en: Sunbed, th: เตียงชายหาด }
  category: beach
  low_thb: 200
  high_thb: 200
  detail: { en: Approximate hire at Kata, th: ค่าเช่าโดยประมาณที่กะตะ }
  source_url: https://novotel.accor.com/a/en/great-escape-magazine/travel/kata-beach-thailand.html
  source_date: 2026-07-27

- id: snorkel
  title: { en: Mask and snorkel, th: อุปกรณ์ดำน้ำตื้น }
  category: beach
  low_thb: 100
  high_thb: 100
  detail: { en: Hire of a set at Ya Nui, th: ค่าเช่าต่อชุดที่หาดยะนุ้ย }
  source_url: https://www.phuket101.net/ya-nui-beach/
  source_date: 2026-05

- id: paddleboard
  title: { en: Paddleboard, th: แพดเดิลบอร์ด }
  category: beach
  low_thb: 300
  high_thb: 300
  detail: { en: An hour at Ya Nui, th: ต่อชั่วโมง ที่หาดยะนุ้ย }
  source_url: https://www.phuket101.net/ya-nui-beach/
  source_date: 2026-05

- id: beach-massage
  title: { en: Massage on the beach, th: นวดริมหาด }
  category: wellness
  low_thb: 300
  high_thb: 300
  detail: { en: 'Approximate, for an hour at Nai Harn', th: ต่อชั่วโมงโดยประมาณ ที่หาดในหาน }
  source_url: https://www.phuket101.net/nai-harn-beach/
  source_date: 2026-10

- id: shop-massage
  title: { en: Thai or oil massage, th: นวดไทยหรือนวดน้ำมัน }
  category: wellness
  low_thb: 400
  high_thb: 500
  detail: { en: Starting price for an hour at one shop, th: ราคาเริ่มต้นต่อชั่วโมงของร้านหนึ่ง }
  source_url: https://sabaimassage-phuket.com/
  source_date: 2026-10-16

- id: short-sim
  title: { en: 'Tourist SIM, 8 to 15 days', th: ซิมนักท่องเที่ยว 8–15 วัน }
  category: service
  low_thb: 499
  high_thb: 699
  detail: { en: An AIS plan, th: แพ็กเกจของ AIS }
  source_url: https://www.ais.th/en/consumers/package/international/tourist-plan
  source_date: 2026-10-15

- id: monthly-sim
  title: { en: 'Tourist SIM, 30 days', th: ซิมนักท่องเที่ยว 30 วัน }
  category: service
  low_thb: 1199
  high_thb: 1199
  detail: { en: A True plan, th: แพ็กเกจของ True }
  source_url: https://www.true.th/en/prepaid/sim/tourist
  source_date: 2026-10-15

- id: atm-fee
  title: { en: ATM fee for a foreign card, th: ค่าธรรมเนียม ATM บัตรต่างประเทศ }
  category: service
  low_thb: 250
  high_thb: 350
  detail: { en: 'Per withdrawal at Kasikorn; Visa costs less than Mastercard', th: ต่อครั้งที่กสิกรไทย Visa ถูกกว่า Mastercard }
  source_url: https://www.kasikornbank.com/th/rate/fee/feePDF/servicingfees-th-25082026.pdf
  source_date: 2026-08-25

- id: laundry
  title: { en: Laundry, th: ซักผ้า }
  category: service
  low_thb: 40
  high_thb: 60
  detail: { en: 'Per kilo, across Thailand', th: ต่อกิโลกรัม ราคาทั่วประเทศ }
  source_url: https://github.com/MarvinNL046/go2thailand.com/blob/109efacf27a79c9f32529cd5858a0f05b3c9ad29/content/blog/en/thailand-itinerary-first-timers.md
  source_date: 2026-09-14

- id: luggage-storage
  title: { en: Left luggage, th: ฝากกระเป๋า }
  category: service
  low_thb: 150
  high_thb: 150
  detail: { en: One bag for 24 hours at the airport, th: ต่อใบ 24 ชั่วโมง ที่สนามบิน }
  source_url: https://www.airportels.asia/luggage-storage/phuket-luggage-storage-thailand/
  source_date: 2026-10
