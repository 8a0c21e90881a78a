# The browser tests' second province, which is appended to the shipped regions.
- id: trang
  name: Trang
  name_th: ตรัง
  status: live
  tagline: {en: A sample province}
  scene: island
  time_zone: Asia/Bangkok
  lat: 7.5
  lng: 99.33
  bbox: [99.3, 7.45, 99.36, 7.55]
