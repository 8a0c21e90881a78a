# Corrections to the directory, by OpenStreetMap id; `flask open-data import` applies them.
# Ids and names: © OpenStreetMap contributors, ODbL.

# Reported closed in October 2026, by phuket101.net/phuket-beach-clubs and in Vardan Karamyan's notes
# (github.com/VardanKaramyan/Phuket).
- { id: node/9439449923, drop: closed } # Beach Pig Bar
- { id: node/10873760905, drop: closed } # MAYA beach club
- { id: node/4129560670, drop: closed } # Aphrodite Cabaret Show
- { id: way/321024619, drop: closed } # Tiger Club
- { id: node/7109375809, drop: closed } # Tiger Nightclub

# Radar Hill's summit is reported to be a military site.
- { id: node/4200384408, drop: restricted } # Radar hill

# Adult venues.
- { id: node/9494952825, drop: adult } # Go go bar
- { id: way/1421368016, drop: adult } # PKT Sexy Nights Exclusive Club
- { id: way/961596267, drop: adult } # Suzy Wong
- { id: way/215776390, drop: adult } # Suzy Wong Harem
- { id: node/13038608308, drop: adult } # Blue Dolphin Men's Massage

# Animal shows, rides, bathing and feeding. Elements tagged tourism=zoo are left out already.
- { id: way/1073653462, drop: animal_show } # Bukit Elephant Park
- { id: node/4203697890, drop: animal_show } # Dolphins Bay Phuket
- { id: node/11007987481, drop: animal_show } # Elephant
- { id: way/1051992039, drop: animal_show } # Elephant Jungle Sanctuary Phuket
- { id: node/7103521086, drop: animal_show } # Elephant Village
- { id: node/10973826441, drop: animal_show } # Elephant bathing
- { id: node/10539010909, drop: animal_show } # Elephant centuary
- { id: node/6307537085, drop: animal_show } # Elephant riding
- { id: node/4737581625, drop: animal_show } # Elephant show
- { id: node/11015906192, drop: animal_show } # Elephant. Feed and interact 800.
- { id: node/4764269638, drop: animal_show } # Khok Chang Kata Safari
- { id: node/4547196689, drop: animal_show } # Monkey Seeing
- { id: node/5591471970, drop: animal_show } # Monkey feed point
- { id: node/11041935068, drop: animal_show } # Monkey feeding
- { id: node/7244110087, drop: animal_show } # Phuket Bird Park
- { id: way/1268307618, drop: animal_show } # Phuket FantaSea
- { id: way/1196094092, drop: animal_show } # Phuket Nature Elephant Reserve
- { id: way/307053043, drop: animal_show } # Phuket Snake Show
- { id: node/12912364301, drop: animal_show } # Phuket mountain elephant care
- { id: node/7140627086, drop: animal_show } # Mai Khao Elephant home
- { id: node/6178364385, drop: animal_show } # Green elephant sanctuary park

# A curated place or another entry under a different name.
- { id: node/4205169392, drop: duplicate } # Wat Chalong Temple
- { id: node/11445859246, drop: duplicate } # khao Rang
- { id: node/9649527717, drop: duplicate } # Georgian Restaurant in Phuket - Tbilisi
- { id: node/7007676885, drop: duplicate } # Street Cafe by Yami
- { id: relation/16862793, drop: duplicate } # สวนสาธารณะเขารัง
- { id: node/11009533996, drop: duplicate } # Nai Harn and Windmill viewpoint within yello
- { id: node/11015692905, drop: duplicate } # วงเวียนสุรินทร์ นริศร

# Remarks, prices and advertisements in place of a name, and things that are no destination.
- { id: node/11015970676, drop: junk } # The Phuket Best Friend - Phi Phi excursion a
- { id: node/4272094489, drop: junk } # 2 artwork
- { id: node/10300088659, drop: junk } # Amazing villa
- { id: node/12381152591, drop: junk } # Arch
- { id: node/12378163828, drop: junk } # Arch
- { id: node/12381152587, drop: junk } # Arch
- { id: node/12387623587, drop: junk } # Arch
- { id: node/11406432552, drop: junk } # Asphalt roller
- { id: node/7855941385, drop: junk } # Blackrock path
- { id: node/11031806190, drop: junk } # Cheburashka
- { id: node/11483161452, drop: junk } # Crab
- { id: node/11218053579, drop: junk } # Dolphin
- { id: node/11715785908, drop: junk } # Fire show in a Tann restaurant after sunset,
- { id: node/11911255127, drop: junk } # Fish
- { id: node/11405055138, drop: junk } # Grader
- { id: node/7158622585, drop: junk } # Little dam
- { id: node/7142748886, drop: junk } # PHUKET
- { id: node/6259542085, drop: junk } # Phi Phi speed boat
- { id: node/4219176696, drop: junk } # Phuket Marathon
- { id: node/11096550285, drop: junk } # Rabbit
- { id: node/11027106319, drop: junk } # Tuna head
- { id: node/6119440689, drop: junk } # boat to phi phi
- { id: node/11251410265, drop: junk } # openwork ball
- { id: node/4841588825, drop: junk } # stash
- { id: node/4208422193, drop: junk } # tattoo
- { id: node/4421419202, drop: junk } # ภูเก็ตเรดดี้มิก
- { id: node/8568999117, drop: junk } # Guinness 200b.
- { id: node/4339655789, drop: junk } # Good Thai food. Fried dough balls with sweet
- { id: node/11519310169, drop: junk } # pad thai 70 bath very tasty
- { id: way/1115258210, drop: junk } # 333
- { id: node/11819367755, drop: junk } # 180m
- { id: node/4329367190, drop: junk } # Awesome, cheap Thai food!
- { id: node/6968512685, drop: junk } # Best Tom Yum soup ever!
- { id: node/5248192123, drop: junk } # Cheap local food
- { id: node/11402737615, drop: junk } # Ice Coffee 20thb
- { id: node/4621599300, drop: junk } # Pho - Very good food
- { id: node/6124516788, drop: junk } # very chip fruit market
- { id: node/6263648973, drop: junk } # Хороший массаж!
- { id: node/13457366501, drop: junk } # 300 THB TAXI 2 WAY NUI BEACH
- { id: node/10561450409, drop: junk } # Best view on Patong
- { id: node/10692792305, drop: junk } # Clean Patong beach
- { id: node/7090078485, drop: junk } # amazing viewpoint spot! try to find it )
- { id: node/7090078685, drop: junk } # another amazing spot! Near previous)
- { id: node/6992138385, drop: junk } # quiet scenic view
- { id: node/11464688069, drop: junk } # Viewpoint at 2nd floor of carpark
- { id: node/4753376627, drop: junk } # View point
- { id: node/11505875669, drop: junk } # CannabisFarm
- { id: node/11505875769, drop: junk } # CannabisFarm
- { id: node/14274289843, drop: junk } # Phuket Batik Master Class
- { id: node/14274289845, drop: junk } # Phuket Batik Master Class
- { id: node/14274289844, drop: junk } # Phuket Batik Master Class

# Names and categories.
- { id: way/221045568, name: Viset Tourist Fruit Market }
- { id: node/7071034955, name: Self-Service Laundry }
- { id: node/6505365486, name: Massage by the Blind }
- { id: node/6505365585, name: Massage by the Blind }
- { id: node/7092318085, name: Tom Mai Spa }
- { id: node/11195284537, name: Coffee Relax }
- { id: way/1046190869, name: Weed Point, category: shop }
- { id: node/2407518762, name: Tiger Muay Thai }
- { id: way/388939012, name: Go-Kart Track, category: activity }
- { id: node/2506866223, name: Laem Yamu }
- { id: node/4779401621, category: nature } # Ton Ao Yon Waterfall
- { id: node/4628526494, category: activity } # Cable Jungle Adventure Park
- { id: node/8364518017, category: transport } # Palai Pier
- { id: node/4205168991, name: Ao Makham Pier, category: transport }
- { id: node/12535592601, category: nature } # Mai Khao Marine Turtle Foundation
- { id: way/1195543712, category: attraction } # Soi Dog Foundation
