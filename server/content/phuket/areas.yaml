- id: kata
  name: Kata
  name_th: กะตะ
  tagline: { en: 'Surf, families', th: โต้คลื่น ครอบครัว }
  scene: beach
  lat: 7.8206
  lng: 98.2985
  boundary:
    - [[98.28, 7.8], [98.315, 7.8], [98.315, 7.828], [98.28, 7.828]]
