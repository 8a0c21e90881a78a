- id: kata-beach
  title: { en: Kata Beach, th: หาดกะตะ }
  area_id: kata
  provider: SSS Phuket
  page_url: https://www.sssphuket.com/kata-beach-live-cam/
  source_url: https://www.sssphuket.com/kata-beach-live-cam/
  source_date: 2026-12-21

- id: kata-surf
  title: { en: Kata surf, th: คลื่นหาดกะตะ }
  area_id: kata
  scene: viewpoint
  provider: Freedom Board Sports
  page_url: https://www.freedomboardsports.com/pages/webcams
  source_url: https://www.freedomboardsports.com/pages/webcams
  source_date: 2026-12-21

- id: patong-tower
  title: { en: Patong Beach, th: หาดป่าตอง }
  area_id: patong
  scene: island
  provider: Phuket 101
  page_url: https://www.phuket101.net/phuket-webcams/
  is_embedding_forbidden: true
  source_url: https://www.phuket101.net/phuket-webcams/
  source_date: 2026-12-21

- id: bangla-road
  title: { en: Bangla Road junction, th: แยกถนนบางลา }
  area_id: patong
  scene: night_market
  provider: WorldCams
  page_url: https://worldcams.tv/thailand/patong/phuket-patong
  source_url: https://worldcams.tv/thailand/patong/phuket-patong
  source_date: 2026-12-21

- id: patong-promenade
  title: { en: Patong promenade, th: ทางเดินริมหาดป่าตอง }
  area_id: patong
  provider: SkylineWebcams
  page_url: https://www.skylinewebcams.com/en/webcam/thailand/kathu-district/phuket.html
  source_url: https://www.skylinewebcams.com/en/webcam/thailand/kathu-district/phuket.html
  source_date: 2026-12-21

- id: sainamyen-road
  title: { en: Sainamyen Road, th: ถนนไสน้ำเย็น }
  area_id: patong
  scene: old_town
  provider: SkylineWebcams
  page_url: https://www.skylinewebcams.com/en/webcam/thailand/kathu-district/phuket/sainamyen-road.html
  source_url: https://www.skylinewebcams.com/en/webcam/thailand/kathu-district/phuket/sainamyen-road.html
  source_date: 2026-12-21

- id: patong-bay
  title: { en: Patong Bay, th: อ่าวป่าตอง }
  area_id: patong
  scene: viewpoint
  provider: Webcamtaxi
  page_url: https://www.webcamtaxi.com/en/thailand/phuket/patong-bay-cam.html
  source_url: https://www.webcamtaxi.com/en/thailand/phuket/patong-bay-cam.html
  source_date: 2026-10-12

- id: karon-beach
  title: { en: Karon Beach, th: หาดกะรน }
  area_id: karon
  provider: Windy
  page_url: https://www.windy.com/-Webcams-Phuket-Karon-Beach/webcams/1245318606
  embed_url: https://webcams.windy.com/webcams/public/embed/player/1245318606/day
  source_url: https://www.windy.com/-Webcams-Phuket-Karon-Beach/webcams/1245318606
  source_date: 2026-12-21

- id: karon-south
  title: { en: 'Karon Beach, south end', th: หาดกะรนฝั่งใต้ }
  area_id: karon
  scene: pool
  provider: Marina Phuket Resort
  page_url: https://www.marinaphuket.com/live
  source_url: https://www.marinaphuket.com/live
  source_date: 2026-10-12

- id: cape-panwa
  title: { en: Cape Panwa bay, th: อ่าวแหลมพันวา }
  area_id: panwa
  scene: island
  provider: NĀMA Freediving
  page_url: https://www.namafreediving.com/live-webcam
  source_url: https://www.namafreediving.com/live-webcam
  source_date: 2026-10-12
