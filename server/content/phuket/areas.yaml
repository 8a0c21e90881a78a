# Areas in the order that Explore shows them. A boundary is a list of rings of [lng, lat].
# Neighbours share their vertices: when you move one, move it in every area that lists it.

- id: old-town
  name: Old Town
  name_th: เมืองเก่า
  aliases: [Phuket Old Town, Mueang Kao, Talat Yai, ย่านเมืองเก่า]
  tagline:
    en: Cafes, heritage
    th: คาเฟ่ ตึกเก่า
  scene: old_town
  lat: 7.8848
  lng: 98.389
  boundary:
    - [
        [98.3815, 7.8785], [98.39, 7.8785], [98.39001, 7.8785], [98.3955, 7.8785],
        [98.3955, 7.889], [98.3815, 7.889],
      ]

- id: kata
  name: Kata
  name_th: กะตะ
  aliases: [Kata Yai, Kata Noi, Gata]
  tagline:
    en: Surf, families
    th: โต้คลื่น ครอบครัว
  scene: beach
  lat: 7.8206
  lng: 98.2995
  boundary:
    - [
        [98.28, 7.8288], [98.308, 7.8288], [98.318, 7.82], [98.315, 7.806],
        [98.312, 7.795], [98.277, 7.795], [98.284, 7.812],
      ]

- id: patong
  name: Patong
  name_th: ป่าตอง
  aliases: [Pa Tong, Pathong, Kalim]
  tagline:
    en: Nightlife, shops
    th: ราตรี ช้อปปิง
  scene: bar
  lat: 7.8935
  lng: 98.298
  boundary:
    - [
        [98.268, 7.912], [98.283, 7.926], [98.315, 7.935], [98.318, 7.9],
        [98.318, 7.87], [98.285, 7.872], [98.262, 7.866], [98.25, 7.885],
        [98.255, 7.902],
      ]

- id: rawai
  name: Rawai
  name_th: ราไวย์
  aliases: [Rawaii, Ravai, Sai Yuan]
  tagline:
    en: Seafood, boats
    th: ซีฟู้ด เรือหางยาว
  scene: seafood
  lat: 7.7765
  lng: 98.3255
  boundary:
    - [
        [98.29, 7.765], [98.312, 7.765], [98.312, 7.795], [98.315, 7.806],
        [98.35, 7.806], [98.347, 7.77], [98.34, 7.747], [98.295, 7.747],
      ]

- id: karon
  name: Karon
  name_th: กะรน
  aliases: [Karon Noi, Garon]
  tagline:
    en: Long, wide sand
    th: หาดยาว ทรายกว้าง
  scene: viewpoint
  lat: 7.8465
  lng: 98.2955
  boundary:
    - [
        [98.262, 7.866], [98.285, 7.872], [98.318, 7.87], [98.31, 7.845],
        [98.308, 7.8288], [98.28, 7.8288], [98.278, 7.85],
      ]

- id: kamala
  name: Kamala
  name_th: กมลา
  aliases: [Kammala, Kamara]
  tagline:
    en: Village, sunsets
    th: หมู่บ้าน ชมตะวัน
  scene: hotel
  lat: 7.951
  lng: 98.2835
  boundary:
    - [
        [98.262, 7.972], [98.295, 7.972], [98.315, 7.972], [98.315, 7.935],
        [98.283, 7.926], [98.268, 7.912], [98.25, 7.918], [98.248, 7.955],
      ]

- id: bang-tao
  name: Bang Tao
  name_th: บางเทา
  aliases: [Bangtao, Bang Thao, Laguna, Layan, Cherngtalay, Choeng Thale]
  tagline:
    en: Beach clubs
    th: บีชคลับ รีสอร์ต
  scene: pool
  lat: 7.994
  lng: 98.304
  boundary:
    - [
        [98.26, 8.04], [98.3, 8.04], [98.312, 8.03], [98.332, 7.995],
        [98.332, 7.97], [98.315, 7.972], [98.295, 7.972], [98.286, 7.986],
        [98.275, 8.0], [98.277, 8.022],
      ]

- id: nai-harn
  name: Nai Harn
  name_th: ในหาน
  aliases: [Naiharn, Nai Han, Naihan]
  tagline:
    en: Coves, lookouts
    th: อ่าวเล็ก จุดชมวิว
  scene: island
  lat: 7.7785
  lng: 98.3065
  boundary:
    - [
        [98.277, 7.795], [98.312, 7.795], [98.312, 7.765], [98.29, 7.765],
        [98.277, 7.772],
      ]

- id: chalong
  name: Chalong
  name_th: ฉลอง
  aliases: [Ao Chalong, Chalong Bay, Chalon]
  tagline:
    en: Temples, piers
    th: วัด ท่าเรือ
  scene: temple
  lat: 7.8225
  lng: 98.3405
  boundary:
    - [
        [98.35, 7.806], [98.315, 7.806], [98.318, 7.82], [98.308, 7.8288],
        [98.31, 7.845], [98.318, 7.87], [98.355, 7.868], [98.375, 7.855],
        [98.374, 7.83], [98.37, 7.815],
      ]

- id: surin
  name: Surin
  name_th: สุรินทร์
  aliases: [Pansea, Hat Surin]
  tagline:
    en: Clear water
    th: น้ำใส เงียบสงบ
  scene: beach
  lat: 7.9775
  lng: 98.2805
  boundary:
    - [
        [98.262, 7.972], [98.295, 7.972], [98.286, 7.986], [98.275, 8.0],
        [98.26, 7.993],
      ]

- id: phuket-town
  name: Phuket Town
  name_th: ตัวเมืองภูเก็ต
  aliases: [Phuket City, Mueang Phuket, Koh Sirey, Ko Sire, Rassada, Samkong]
  tagline:
    en: Markets, noodles
    th: ตลาด ของกิน
  scene: night_market
  lat: 7.8905
  lng: 98.3735
  # A ring cannot have a hole, so this one wraps Old Town through a 1 m gap at lng 98.39.
  boundary:
    - [
        [98.355, 7.868], [98.358, 7.885], [98.365, 7.9], [98.365, 7.925],
        [98.455, 7.925], [98.455, 7.88], [98.445, 7.856], [98.425, 7.85],
        [98.39001, 7.853], [98.39001, 7.8785], [98.3955, 7.8785], [98.3955, 7.889],
        [98.3815, 7.889], [98.3815, 7.8785], [98.39, 7.8785], [98.39, 7.853],
        [98.375, 7.855],
      ]

- id: panwa
  name: Cape Panwa
  name_th: แหลมพันวา
  aliases: [Panwa, Phanwa, Laem Panwa, Ao Yon]
  tagline:
    en: Calm bays
    th: อ่าวสงบ
  scene: viewpoint
  lat: 7.8075
  lng: 98.4055
  boundary:
    - [
        [98.37, 7.815], [98.374, 7.83], [98.375, 7.855], [98.39, 7.853],
        [98.39001, 7.853], [98.425, 7.85], [98.432, 7.825], [98.42, 7.79],
        [98.385, 7.799],
      ]

- id: kathu
  name: Kathu
  name_th: กะทู้
  aliases: [Katu, Kathoo, Krathu]
  tagline:
    en: Hills, ziplines
    th: ภูเขา ซิปไลน์
  scene: waterfall
  lat: 7.911
  lng: 98.334
  boundary:
    - [
        [98.318, 7.87], [98.318, 7.9], [98.315, 7.935], [98.315, 7.972],
        [98.332, 7.97], [98.365, 7.95], [98.365, 7.925], [98.365, 7.9],
        [98.358, 7.885], [98.355, 7.868],
      ]

- id: nai-yang
  name: Nai Yang
  name_th: ในยาง
  aliases: [Naiyang, Nai Thon, Naithon, Sakhu]
  tagline:
    en: Shade, airport
    th: ร่มสน สนามบิน
  scene: thai_food
  lat: 8.089
  lng: 98.3
  boundary:
    - [
        [98.288, 8.1125], [98.335, 8.1125], [98.325, 8.07], [98.3, 8.04],
        [98.26, 8.04], [98.259, 8.082], [98.285, 8.096],
      ]

- id: mai-khao
  name: Mai Khao
  name_th: ไม้ขาว
  aliases: [Maikhao, Mai Kao, Maikao]
  tagline:
    en: Empty sand
    th: หาดยาว เงียบสงบ
  scene: beach
  lat: 8.146
  lng: 98.302
  boundary:
    - [
        [98.288, 8.1125], [98.272, 8.199], [98.283, 8.2012], [98.298, 8.2028],
        [98.315, 8.192], [98.335, 8.176], [98.35, 8.17], [98.362, 8.13],
        [98.335, 8.1125],
      ]

- id: thalang
  name: Thalang
  name_th: ถลาง
  aliases: [Talang, Thep Krasattri, Si Sunthon]
  tagline:
    en: History, forest
    th: ประวัติศาสตร์ ป่า
  scene: jungle_trail
  lat: 8.032
  lng: 98.333
  boundary:
    - [
        [98.335, 8.1125], [98.362, 8.13], [98.385, 8.118], [98.378, 8.06],
        [98.378, 7.975], [98.365, 7.95], [98.332, 7.97], [98.332, 7.995],
        [98.312, 8.03], [98.3, 8.04], [98.325, 8.07],
      ]

- id: east-coast
  name: East Coast
  name_th: ฝั่งตะวันออก
  aliases: [Koh Kaew, Ko Kaeo, Pa Khlok, Paklok, Ao Po, Yamu]
  tagline:
    en: Marinas, mangroves
    th: มารีนา ป่าชายเลน
  scene: seafood
  lat: 7.9625
  lng: 98.385
  boundary:
    - [
        [98.365, 7.925], [98.365, 7.95], [98.378, 7.975], [98.378, 8.06],
        [98.385, 8.118], [98.43, 8.112], [98.455, 8.098], [98.48, 8.065],
        [98.48, 8.03], [98.44, 8.01], [98.44, 7.985], [98.462, 7.962],
        [98.455, 7.925],
      ]

- id: islands
  name: Islands
  name_th: หมู่เกาะ
  aliases: [Koh Hey, Racha, Phi Phi, Koh Yao, Phang Nga Bay, Similan]
  tagline:
    en: Boat day trips
    th: เที่ยวเกาะ
  scene: island
  lat: 7.7425
  lng: 98.3745
  boundary:
    # Koh Hey
    - [[98.352, 7.728], [98.394, 7.728], [98.394, 7.754], [98.352, 7.754]]
    # Koh Lon
    - [[98.353, 7.772], [98.395, 7.772], [98.395, 7.796], [98.353, 7.796]]
    # Koh Racha Yai
    - [[98.345, 7.575], [98.395, 7.575], [98.395, 7.625], [98.345, 7.625]]
    # Koh Khai
    - [[98.505, 7.88], [98.56, 7.88], [98.56, 7.92], [98.505, 7.92]]
    # Koh Yao Yai and Koh Yao Noi
    - [[98.52, 7.925], [98.65, 7.925], [98.65, 8.195], [98.52, 8.195]]
    # Phi Phi
    - [[98.74, 7.66], [98.8, 7.66], [98.8, 7.795], [98.74, 7.795]]
    # Phang Nga Bay
    - [[98.485, 8.2], [98.53, 8.2], [98.53, 8.342], [98.485, 8.342]]
    # Similan Islands
    - [[97.61, 8.46], [97.69, 8.46], [97.69, 8.69], [97.61, 8.69]]
