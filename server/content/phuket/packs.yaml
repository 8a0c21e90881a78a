# Offline packs with street-level tiles. `bbox` is [west, south, east, north].
- id: phuket-old-town
  name: { en: Old Town and Phuket Town, th: เมืองเก่าและตัวเมืองภูเก็ต }
  bbox: [98.364, 7.866, 98.407, 7.908]

- id: phuket-patong
  name: { en: Patong, th: ป่าตอง }
  bbox: [98.26, 7.87, 98.314, 7.919]

- id: phuket-kata-karon
  name: { en: 'Kata, Karon and the Big Buddha', th: กะตะ กะรน และพระใหญ่ }
  bbox: [98.283, 7.795, 98.34, 7.859]

- id: phuket-rawai-nai-harn
  name: { en: Rawai and Nai Harn, th: ราไวย์และในหาน }
  bbox: [98.283, 7.756, 98.34, 7.8]

- id: phuket-kamala-hills
  name: { en: Kamala hills and Bang Neow Dam, th: เทือกเขากมลาและบางเหนียวดำ }
  bbox: [98.293, 7.903, 98.37, 7.988]

- id: phuket-kathu-reservoirs
  name: { en: Bang Wad and Khlong Katha reservoirs, th: เขื่อนบางวาดและคลองกะทะ }
  bbox: [98.313, 7.849, 98.348, 7.899]

- id: phuket-thalang
  name: { en: Thalang, th: ถลาง }
  bbox: [98.329, 8.01, 98.365, 8.04]

- id: phuket-north
  name: { en: 'Mai Khao, Nai Yang and Sakhu', th: ไม้ขาว ในยาง และสาคู }
  bbox: [98.288, 8.065, 98.342, 8.164]
