- id: pak-meng-beach
  name: Pak Meng Beach
  name_th: หาดปากเมง
  category: beach
  lat: 7.49
  lng: 99.33
  description: {en: A sample beach.}
  priority: 5
  visit_minutes: 90
  best_times: [morning, afternoon]
