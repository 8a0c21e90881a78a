- id: kata-beach
  name: Kata Beach
  name_th: หาดกะตะ
  category: beach
  priority: 5
  description:
    en: A wide crescent of pale sand between two green headlands, facing the islet of Koh Pu.
    th: หาดทรายขาวโค้งกว้างระหว่างแหลมเขียวชอุ่มสองฝั่ง หันหน้าสู่เกาะปู
  lat: 7.8205
  lng: 98.2975
  visit_minutes: 180
  best_times: [morning, afternoon, sunset]
  monsoon_exposure: exposed
