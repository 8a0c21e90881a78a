- id: pak-meng
  name: Pak Meng
  name_th: ปากเมง
  tagline: {en: A sample area}
  scene: beach
  lat: 7.5
  lng: 99.33
  boundary:
    - [[99.31, 7.47], [99.35, 7.47], [99.35, 7.53], [99.31, 7.53]]
