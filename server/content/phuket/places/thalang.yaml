- id: wat-phra-thong
  name: Wat Phra Thong
  name_th: วัดพระทอง
  aliases: [Wat Phra Phut, Golden Buddha Temple, วัดพระผุด]
  category: temple
  priority: 4
  description:
    en: >-
      Only the head and shoulders of this golden Buddha rise from the temple floor. Legend says
      that everyone who tried to dig it out, Burmese invaders included, came to grief.
    th: >-
      พระพุทธรูปสีทองที่โผล่พ้นพื้นเพียงครึ่งองค์ ตำนานเล่าว่าผู้ที่พยายามขุด รวมถึงทัพพม่า
      ล้วนมีอันเป็นไป
  lat: 8.034
  lng: 98.3377
  hours:
    value: Mo-Su 08:00-16:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  entry_fee:
    foreigner_thb: 0
    thai_thb: 0
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-10-16'
  visit_minutes: 40
  best_times: [morning, afternoon]
  dress_code: cover_up
  photos:
    - file_name: wat-phra-thong-1.jpg
      author: กสิณธร ราชโอรส
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:(2024)_%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%9E%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%AD%E0%B8%87_%E0%B8%AD.%E0%B8%96%E0%B8%A5%E0%B8%B2%E0%B8%87_%E0%B8%88.%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95_(12).jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/4/4c/%282024%29_%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%9E%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%AD%E0%B8%87_%E0%B8%AD.%E0%B8%96%E0%B8%A5%E0%B8%B2%E0%B8%87_%E0%B8%88.%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95_%2812%29.jpg/1280px-%282024%29_%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%9E%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%AD%E0%B8%87_%E0%B8%AD.%E0%B8%96%E0%B8%A5%E0%B8%B2%E0%B8%87_%E0%B8%88.%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95_%2812%29.jpg
    - file_name: wat-phra-thong-2.jpg
      author: กสิณธร ราชโอรส
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:%282024%29_%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%9E%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%AD%E0%B8%87_%E0%B8%AD.%E0%B8%96%E0%B8%A5%E0%B8%B2%E0%B8%87_%E0%B8%88.%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95_%282%29.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/2/20/%282024%29_%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%9E%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%AD%E0%B8%87_%E0%B8%AD.%E0%B8%96%E0%B8%A5%E0%B8%B2%E0%B8%87_%E0%B8%88.%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95_%282%29.jpg/1280px-%282024%29_%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%9E%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%AD%E0%B8%87_%E0%B8%AD.%E0%B8%96%E0%B8%A5%E0%B8%B2%E0%B8%87_%E0%B8%88.%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95_%282%29.jpg
    - file_name: wat-phra-thong-3.jpg
      author: กสิณธร ราชโอรส
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:%282024%29_%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%9E%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%AD%E0%B8%87_%E0%B8%AD.%E0%B8%96%E0%B8%A5%E0%B8%B2%E0%B8%87_%E0%B8%88.%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95_%283%29.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/e/ea/%282024%29_%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%9E%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%AD%E0%B8%87_%E0%B8%AD.%E0%B8%96%E0%B8%A5%E0%B8%B2%E0%B8%87_%E0%B8%88.%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95_%283%29.jpg/1280px-%282024%29_%E0%B8%A7%E0%B8%B1%E0%B8%94%E0%B8%9E%E0%B8%A3%E0%B8%B0%E0%B8%97%E0%B8%AD%E0%B8%87_%E0%B8%AD.%E0%B8%96%E0%B8%A5%E0%B8%B2%E0%B8%87_%E0%B8%88.%E0%B8%A0%E0%B8%B9%E0%B9%80%E0%B8%81%E0%B9%87%E0%B8%95_%283%29.jpg

- id: wat-phra-nang-sang
  name: Wat Phra Nang Sang
  name_th: วัดพระนางสร้าง
  category: temple
  priority: 3
  description:
    en: >-
      One of the island's oldest temples stands near the Thalang crossroads. It is linked with the
      defence of Thalang in 1785 and mixes Thai and Chinese imagery.
    th: >-
      วัดเก่าแก่แห่งหนึ่งของเกาะ ใกล้สี่แยกถลาง เกี่ยวข้องกับศึกถลาง พ.ศ. 2328 และมีศิลปะไทยผสมจีน
  lat: 8.026635
  lng: 98.332532
  osm_id: node/4575295522
  visit_minutes: 35
  best_times: [morning, afternoon]
  dress_code: cover_up
  photos:
    - file_name: wat-phra-nang-sang-1.jpg
      author: Shane WP Wongperk
      licence: CC BY-SA 4.0
      licence_url: https://creativecommons.org/licenses/by-sa/4.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Shane_-_Wat_Pranangsang_2.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/b/b4/Shane_-_Wat_Pranangsang_2.jpg/1280px-Shane_-_Wat_Pranangsang_2.jpg

- id: thalang-national-museum
  name: Thalang National Museum
  name_th: พิพิธภัณฑสถานแห่งชาติ ถลาง
  category: museum
  priority: 3
  description:
    en: >-
      The island's history from early Indian Ocean trade to the battle of Thalang and the tin
      years. Its prize is an ancient stone statue of Vishnu found in Phang Nga.
    th: >-
      เล่าประวัติภูเก็ตตั้งแต่การค้าทางทะเลยุคโบราณ ศึกถลาง จนถึงยุคเหมืองแร่
      ชิ้นเด่นคือเทวรูปพระวิษณุศิลาที่พบในพังงา
  lat: 7.980927
  lng: 98.36694
  website: https://www.finearts.go.th/talangmuseum
  osm_id: node/2504525674
  hours:
    value: We-Su 09:00-16:00
    source_url: https://www.openstreetmap.org/node/2504525674
    source_date: '2026-07-14'
  visit_minutes: 60
  best_times: [midday, afternoon]
  photos:
    - file_name: thalang-national-museum-1.jpg
      author: Roma Neus
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Thalang_National_Museum_2010_-_panoramio.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/d/d8/Thalang_National_Museum_2010_-_panoramio.jpg/1280px-Thalang_National_Museum_2010_-_panoramio.jpg

- id: ton-sai-waterfall
  name: Ton Sai Waterfall
  name_th: น้ำตกโตนไทร
  aliases: [Khao Phra Thaeo, Tonsai]
  category: nature
  scene: waterfall
  priority: 3
  description:
    en: >-
      A modest fall on the west side of Khao Phra Thaeo, the island's last large tract of
      rainforest. The tall trees and short trails are the real reason to come.
    th: >-
      น้ำตกเล็กทางตะวันตกของเขาพระแทว ป่าดิบชื้นผืนใหญ่ผืนสุดท้ายของเกาะ
      เสน่ห์อยู่ที่ไม้ใหญ่และทางเดินป่าสั้น ๆ
  tip:
    en: There is little water in the dry season. The reserve charges an entry fee.
    th: หน้าแล้งน้ำน้อย และมีค่าธรรมเนียมเข้าพื้นที่
  lat: 8.028184
  lng: 98.365334
  osm_id: node/1036882374
  hours:
    value: Mo-Su 09:00-16:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-03-06'
  visit_minutes: 75
  best_times: [morning]

- id: krua-praya
  name: Krua Praya
  name_th: ครัวพระยา
  category: restaurant
  cuisines: [thai]
  priority: 3
  description:
    en: >-
      Phuket and southern Thai dishes at Tha Rua, just off the airport road. It holds a 2026
      Michelin Bib Gourmand.
    th: อาหารพื้นเมืองภูเก็ตและอาหารใต้ย่านท่าเรือ ใกล้ถนนไปสนามบิน ได้รับบิบ กูร์มองด์ ปี 2026
  lat: 7.97481
  lng: 98.37046
  hours:
    value: Mo,We-Su 11:00-22:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/krua-praya-phuket
    source_date: '2026-10'
  price_level:
    value: 2
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/krua-praya-phuket
    source_date: '2026-10'
  visit_minutes: 70
  best_times: [midday, evening]

- id: jampa
  name: Jampa
  category: restaurant
  cuisines: [international]
  priority: 3
  description:
    en: >-
      European-style cooking over a wood fire, with local produce, in the countryside behind
      Layan. It is in the 2026 Michelin Guide.
    th: >-
      อาหารสไตล์ยุโรปปรุงด้วยเตาฟืนจากวัตถุดิบท้องถิ่น ในชนบทหลังหาดลายัน อยู่ในมิชลิน ไกด์ ปี 2026
  lat: 8.039421
  lng: 98.317313
  phone: '+66 76 342 122'
  website: https://jamparestaurant.com
  osm_id: way/1247156190
  hours:
    value: Mo,Th-Su 12:00-22:00
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/jampa
    source_date: '2026-10'
  price_level:
    value: 3
    source_url: https://guide.michelin.com/th/en/phuket-region/phuket/restaurant/jampa
    source_date: '2026-10'
  visit_minutes: 120
  best_times: [midday, evening]

- id: wat-sri-sunthon
  name: Wat Sri Sunthon
  name_th: วัดศรีสุนทร
  aliases: [Wat Lipon]
  category: temple
  priority: 2
  description:
    en: >-
      A long golden reclining Buddha lies on the roof of a hall at this temple. It is beside the
      airport road, just north of the Heroines Monument.
    th: >-
      วัดที่มีพระนอนสีทององค์ยาวบนดาดฟ้าอาคาร อยู่ริมถนนไปสนามบิน ทางเหนือของอนุสาวรีย์ท้าวเทพกระษัตรี
  lat: 7.989963
  lng: 98.35484
  osm_id: node/5424020124
  hours:
    value: Mo-Su 08:00-17:00
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-03-06'
  visit_minutes: 25
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: heroines-monument
  name: Heroines Monument
  name_th: อนุสาวรีย์ท้าวเทพกระษัตรีและท้าวศรีสุนทร
  aliases: [Thao Thep Kasattri, Two Heroines]
  category: attraction
  scene: temple
  priority: 2
  description:
    en: >-
      The statues honour the sisters Chan and Muk, who led Thalang's defence against a Burmese
      siege in 1785. Islanders still leave garlands when they arrive or depart.
    th: >-
      อนุสาวรีย์ของสองพี่น้อง คุณหญิงจันและคุณมุก ผู้นำชาวถลางต้านทัพพม่าใน พ.ศ. 2328
      ชาวภูเก็ตยังมาถวายพวงมาลัยเสมอ
  tip:
    en: It stands in a busy roundabout, so view it from the roadside.
    th: อนุสาวรีย์อยู่กลางวงเวียนที่รถมาก ควรชมจากริมถนน
  lat: 7.980987
  lng: 98.363922
  osm_id: node/2420388160
  hours:
    value: '24/7'
    source_url: https://datacatalog.tat.or.th/dataset/tourist-attraction
    source_date: '2024-03-14'
  visit_minutes: 15
  best_times: [morning, afternoon]
  photos:
    - file_name: heroines-monument-1.jpg
      author: Sry85
      licence: CC BY 3.0
      licence_url: https://creativecommons.org/licenses/by/3.0/
      source_page_url: https://commons.wikimedia.org/wiki/File:Thao_Thep_Kasattri_and_Thao_Sri_Sunthon.jpg
      image_url: https://upload.wikimedia.org/wikipedia/commons/thumb/0/03/Thao_Thep_Kasattri_and_Thao_Sri_Sunthon.jpg/1280px-Thao_Thep_Kasattri_and_Thao_Sri_Sunthon.jpg

- id: tha-rua-shrine
  name: Tha Rua Shrine
  name_th: ศาลเจ้าท่าเรือ
  category: temple
  priority: 2
  description:
    en: >-
      A large, richly carved Chinese shrine on the main road south of the Heroines Monument. Its
      chief deity is a god of medicine.
    th: >-
      ศาลเจ้าจีนขนาดใหญ่ที่แกะสลักวิจิตร ริมถนนสายหลักทางใต้ของอนุสาวรีย์
      องค์ประธานเป็นเทพแห่งการรักษาโรค
  lat: 7.976036
  lng: 98.369152
  osm_id: way/233691221
  visit_minutes: 20
  best_times: [morning, afternoon]
  dress_code: cover_up

- id: harvest-eatery-and-cafe
  name: Harvest Eatery & Cafe
  category: cafe
  cuisines: [coffee]
  priority: 2
  description:
    en: >-
      A daytime cafe on the north side of Thalang town. It makes a convenient pause after Wat Phra
      Thong.
    th: คาเฟ่ช่วงกลางวันทางเหนือของตัวอำเภอถลาง เหมาะแวะพักหลังไหว้พระที่วัดพระทอง
  lat: 8.043536
  lng: 98.335916
  phone: '+66 95 138 2418'
  osm_id: node/13580164601
  hours:
    value: Mo-Su 08:30-18:30
    source_url: https://www.openstreetmap.org/node/13580164601
    source_date: '2026-07-14'
  visit_minutes: 50
  best_times: [morning, midday]
