- id: water-word
  en: Water
  th: น้ำ
  romanised: náam
  zh: 水
  ru: Вода
  de: Wasser
  is_bare: true
- id: beach
  en: Beach
  th: ชายหาด
  romanised: chaai-hàat
  zh: 海滩
  ru: Пляж
  de: Strand
  is_bare: true
- id: sea
  en: Sea
  th: ทะเล
  romanised: thá-lee
  zh: 海
  ru: Море
  de: Meer
  is_bare: true
- id: island
  en: Island
  th: เกาะ
  romanised: gɔ̀
  zh: 岛
  ru: Остров
  de: Insel
  is_bare: true
- id: temple
  en: Temple
  th: วัด
  romanised: wát
  zh: 寺庙
  ru: Храм
  de: Tempel
  is_bare: true
- id: market
  en: Market
  th: ตลาด
  romanised: tà-làat
  zh: 市场
  ru: Рынок
  de: Markt
  is_bare: true
- id: hotel
  en: Hotel
  th: โรงแรม
  romanised: roong-rɛɛm
  zh: 酒店
  ru: Отель
  de: Hotel
  is_bare: true
- id: airport
  en: Airport
  th: สนามบิน
  romanised: sà-nǎam-bin
  zh: 机场
  ru: Аэропорт
  de: Flughafen
  is_bare: true
- id: restaurant
  en: Restaurant
  th: ร้านอาหาร
  romanised: ráan aa-hǎan
  zh: 餐厅
  ru: Ресторан
  de: Restaurant
  is_bare: true
- id: hospital
  en: Hospital
  th: โรงพยาบาล
  romanised: roong-phá-yaa-baan
  zh: 医院
  ru: Больница
  de: Krankenhaus
  is_bare: true
- id: toilet
  en: Toilet
  th: ห้องน้ำ
  romanised: hɔ̂ng-náam
  zh: 洗手间
  ru: Туалет
  de: Toilette
  rewordings: [Restroom]
  is_bare: true
- id: boat
  en: Boat
  th: เรือ
  romanised: rʉa
  zh: 船
  ru: Лодка
  de: Boot
  is_bare: true
- id: waterfall
  en: Waterfall
  th: น้ำตก
  romanised: nám-tòk
  zh: 瀑布
  ru: Водопад
  de: Wasserfall
  is_bare: true
- id: chicken
  en: Chicken
  th: ไก่
  romanised: gài
  zh: 鸡肉
  ru: Курица
  de: Hähnchen
  is_bare: true
- id: pork
  en: Pork
  th: เนื้อหมู
  romanised: nʉ́a mǔu
  zh: 猪肉
  ru: Свинина
  de: Schweinefleisch
  is_bare: true
- id: vegetables
  en: Vegetables
  th: ผัก
  romanised: phàk
  zh: 蔬菜
  ru: Овощи
  de: Gemüse
  is_bare: true
- id: fruit
  en: Fruit
  th: ผลไม้
  romanised: phǒn-lá-máai
  zh: 水果
  ru: Фрукты
  de: Obst
  is_bare: true
