# The English titles are the creators' own.

- id: mark-wiens-street-food
  title:
    en: Thai Street Food - BEST $5 MEALS in Phuket, Thailand!!
    th: สตรีทฟู้ดภูเก็ต มื้ออร่อยในงบ 5 ดอลลาร์
  creator: Mark Wiens
  topic: food
  scene: thai_food
  url: https://www.youtube.com/watch?v=F2PTz6If3sY

- id: beaches-kata-to-rawai
  title:
    en: 'The Best Beaches in Phuket: Kata to Rawai - Phuket Thailand'
    th: หาดเด่นของภูเก็ต จากกะตะถึงราไวย์
  creator: The Phuket Collie
  topic: beaches
  scene: beach
  url: https://www.youtube.com/watch?v=LNWr7nwgTC4

- id: old-town-worth-visiting
  title:
    en: 'Is Phuket Old Town Worth Visiting? (Spoiler: Yes)'
    th: เมืองเก่าภูเก็ตน่าไปไหม
  creator: Lee and Lucy Travel
  topic: areas
  scene: old_town
  url: https://www.youtube.com/watch?v=jxP-kh0NXR8

- id: sunday-night-market
  title:
    en: Phuket Old Town Sunday Night Market - So much FOOD!
    th: ตะลุยกินถนนคนเดินวันอาทิตย์ย่านเมืองเก่า
  creator: Robert Eklund
  topic: food
  scene: night_market
  url: https://www.youtube.com/watch?v=t_olVBpAfUw

- id: smart-bus-to-the-airport
  title:
    en: How to Take Phuket Smart Bus to Airport & Save 1000 Baht
    th: วิธีนั่งภูเก็ตสมาร์ทบัสไปสนามบิน
  creator: Ahmed Dawn
  topic: transport
  scene: viewpoint
  url: https://www.youtube.com/watch?v=Jf3sjhgfMLc

- id: where-to-stay
  title:
    en: Where to stay in Phuket to ACTUALLY have a good time!
    th: พักย่านไหนในภูเก็ตถึงจะสนุก
  creator: Bangkok Jack
  topic: areas
  scene: hotel
  url: https://www.youtube.com/watch?v=F_KnbtgjNlg

- id: phuket-surfing
  title:
    en: The TRUTH About Phuket Surfing (Watch Before You Visit)
    th: เรื่องที่ควรรู้ก่อนมาโต้คลื่นที่ภูเก็ต
  creator: Salty Sessions
  topic: activities
  scene: island
  url: https://www.youtube.com/watch?v=c7TY91_qeQ0

- id: best-street-food
  title:
    en: Phuket's Best Street Food [Best Restaurant Hotspots in Thailand]
    th: สตรีทฟู้ดเด็ดของภูเก็ต
  creator: Eating With Emilio
  topic: food
  scene: seafood
  url: https://www.youtube.com/watch?v=sdq_cS9TNNg

- id: surin-beach
  title:
    en: Exploring Surin Beach Phuket Thailand - Is It Worth Visiting
    th: สำรวจหาดสุรินทร์ น่าไปไหม
  creator: TravelingFrogman
  topic: beaches
  scene: beach
  url: https://www.youtube.com/watch?v=qsmhRR9_L-Q

- id: patong-day-to-night
  title:
    en: Day to Night in PATONG | Phuket, Thailand
    th: ป่าตองตั้งแต่เช้าจรดค่ำ
  creator: Jon & Lucy Travels
  topic: areas
  scene: bar
  url: https://www.youtube.com/watch?v=mbhkbQgtVQU

- id: overlooked-rawai
  title:
    en: Phuket's Most Overlooked Paradise? It's Rawai Beach
    th: ราไวย์ มุมสวยที่หลายคนมองข้าม
  creator: Midlife Travel Tales
  topic: areas
  scene: island
  url: https://www.youtube.com/watch?v=rPRcoxu_D6M

- id: beginner-muay-thai
  title:
    en: Beginner Muay Thai Class at Tiger Muay Thai Phuket Thailand
    th: คลาสมวยไทยสำหรับมือใหม่ที่ไทเกอร์มวยไทย
  creator: Bodyshot
  topic: activities
  scene: jungle_trail
  url: https://www.youtube.com/watch?v=AjUgdFJb-J8
