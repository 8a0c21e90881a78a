- id: phuket
  name: Phuket
  name_th: ภูเก็ต
  status: live
  tagline: { en: 'The whole island, Mai Khao to Rawai', th: ทั่วทั้งเกาะ ตั้งแต่ไม้ขาวถึงราไวย์ }
  scene: beach
  time_zone: Asia/Bangkok
  lat: 7.8804
  lng: 98.3923
  # Wider than the island, so that a portrait phone showing all of it is filled with tiles.
  bbox: [98.0, 7.4, 98.7, 8.5]

- id: krabi
  name: Krabi
  name_th: กระบี่
  status: coming_soon
  tagline: { en: Limestone cliffs and island beaches, th: ผาหินปูนและชายหาดบนเกาะ }
  scene: island
  time_zone: Asia/Bangkok
  lat: 8.06
  lng: 98.92

- id: phang-nga
  name: Phang Nga
  name_th: พังงา
  status: coming_soon
  tagline: { en: 'Sea caves, rainforest and Khao Lak', th: ถ้ำทะเล ป่าฝน และเขาหลัก }
  scene: waterfall
  time_zone: Asia/Bangkok
  lat: 8.45
  lng: 98.53

- id: chiang-mai
  name: Chiang Mai
  name_th: เชียงใหม่
  status: coming_soon
  tagline: { en: Temples and mountains of the north, th: วัดและขุนเขาแห่งภาคเหนือ }
  scene: temple
  time_zone: Asia/Bangkok
  lat: 18.79
  lng: 98.99
