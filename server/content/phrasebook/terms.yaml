dish:
  - id: pad-thai
    en: pad thai
    th: ผัดไทย
    romanised: phàt thai
    zh: 泰式炒河粉
    ru: пад-тай
    de: Pad Thai
    rewordings: [a pad thai]
  - id: fried-rice
    en: fried rice
    th: ข้าวผัด
    romanised: khâao phàt
    zh: 炒饭
    ru: жареный рис
    de: gebratenen Reis
  - id: chicken-fried-rice
    en: chicken fried rice
    th: ข้าวผัดไก่
    romanised: khâao phàt gài
    zh: 鸡肉炒饭
    ru: жареный рис с курицей
    de: gebratenen Reis mit Hähnchen
  - id: steamed-rice
    en: steamed rice
    th: ข้าวสวย
    romanised: khâao sǔai
    zh: 米饭
    ru: варёный рис
    de: gedämpften Reis
    rewordings: [plain rice, rice]
  - id: tom-yum
    en: tom yum with prawns
    th: ต้มยำกุ้ง
    romanised: tôm yam gûng
    zh: 冬阴功汤
    ru: том-ям с креветками
    de: Tom Yum mit Garnelen
    rewordings: [tom yum goong]
  - id: tom-kha
    en: coconut chicken soup
    th: ต้มข่าไก่
    romanised: tôm khàa gài
    zh: 椰汁鸡汤
    ru: кокосовый суп с курицей
    de: Kokossuppe mit Hähnchen
    rewordings: [tom kha gai]
  - id: green-curry
    en: green curry
    th: แกงเขียวหวาน
    romanised: gɛɛng khǐao-wǎan
    zh: 绿咖喱
    ru: зелёное карри
    de: grünes Curry
    rewordings: [a green curry, the green curry]
  - id: massaman
    en: massaman curry
    th: แกงมัสมั่น
    romanised: gɛɛng mát-sà-màn
    zh: 玛莎曼咖喱
    ru: карри массаман
    de: Massaman-Curry
  - id: papaya-salad
    en: papaya salad
    th: ส้มตำ
    romanised: sôm-tam
    zh: 青木瓜沙拉
    ru: салат из папайи
    de: Papayasalat
    rewordings: [som tam, a papaya salad]
  - id: basil-stir-fry
    en: holy basil stir-fry
    th: ผัดกะเพรา
    romanised: phàt gà-phrao
    zh: 打抛
    ru: жаркое с базиликом
    de: Pfannengericht mit Thai-Basilikum
    rewordings: [pad kra pao]
  - id: noodle-soup
    en: noodle soup
    th: ก๋วยเตี๋ยว
    romanised: gǔai-tǐao
    zh: 汤粉
    ru: суп с лапшой
    de: Nudelsuppe
  - id: hokkien-noodles
    en: Hokkien noodles
    th: หมี่ฮกเกี้ยน
    romanised: mìi hók-gîan
    zh: 福建面
    ru: лапша хоккиен
    de: Hokkien-Nudeln
  - id: moo-hong
    en: Phuket pork stew
    th: หมูฮ้อง
    romanised: mǔu hɔ́ɔng
    zh: 普吉红烧肉
    ru: тушёная свинина по-пхукетски
    de: Schweinefleischeintopf nach Phuket-Art
    rewordings: [moo hong]
  - id: grilled-fish
    en: grilled fish
    th: ปลาเผา
    romanised: plaa phǎo
    zh: 烤鱼
    ru: рыба на гриле
    de: gegrillten Fisch
  - id: grilled-chicken
    en: grilled chicken
    th: ไก่ย่าง
    romanised: gài yâang
    zh: 烤鸡
    ru: курица на гриле
    de: gegrilltes Hähnchen
  - id: vegetables
    en: stir-fried vegetables
    th: ผัดผักรวม
    romanised: phàt phàk ruam
    zh: 炒什锦蔬菜
    ru: жареные овощи
    de: gebratenes Gemüse
  - id: omelette
    en: an omelette
    th: ไข่เจียว
    romanised: khài jiao
    zh: 煎蛋饼
    ru: омлет
    de: ein Omelett
  - id: spring-rolls
    en: spring rolls
    th: ปอเปี๊ยะทอด
    romanised: pɔɔ-pía thɔ̂ɔt
    zh: 春卷
    ru: спринг-роллы
    de: Frühlingsrollen
  - id: mango-sticky-rice
    en: mango sticky rice
    th: ข้าวเหนียวมะม่วง
    romanised: khâao nǐao má-mûang
    zh: 芒果糯米饭
    ru: клейкий рис с манго
    de: Klebreis mit Mango
  - id: water
    en: water
    th: น้ำเปล่า
    romanised: náam plàao
    zh: 饮用水
    ru: вода
    de: Wasser
    rewordings: [some water, drinking water]
  - id: water-bottle
    en: a bottle of water
    th: น้ำเปล่าหนึ่งขวด
    romanised: náam plàao nʉ̀ng khùat
    zh: 一瓶水
    ru: бутылка воды
    de: eine Flasche Wasser
  - id: beer
    en: beer
    th: เบียร์
    romanised: bia
    zh: 啤酒
    ru: пиво
    de: Bier
    rewordings: [a beer]
  - id: coffee
    en: coffee
    th: กาแฟ
    romanised: gaa-fɛɛ
    zh: 咖啡
    ru: кофе
    de: Kaffee
    rewordings: [a coffee]
  - id: iced-coffee
    en: iced coffee
    th: กาแฟเย็น
    romanised: gaa-fɛɛ yen
    zh: 冰咖啡
    ru: холодный кофе
    de: geeisten Kaffee
    rewordings: [an iced coffee]
  - id: thai-tea
    en: Thai iced tea
    th: ชาเย็น
    romanised: chaa yen
    zh: 泰式奶茶
    ru: тайский холодный чай
    de: Thai-Eistee
    rewordings: [a Thai iced tea]
  - id: coconut
    en: a fresh coconut
    th: มะพร้าวสด
    romanised: má-phráao sòt
    zh: 新鲜椰子
    ru: свежий кокос
    de: eine frische Kokosnuss
    rewordings: [a coconut]
  - id: mango-smoothie
    en: a mango smoothie
    th: มะม่วงปั่น
    romanised: má-mûang pàn
    zh: 芒果冰沙
    ru: смузи из манго
    de: einen Mango-Smoothie
    rewordings: [a mango shake]
allergen:
  - id: peanuts
    en: peanuts
    th: ถั่วลิสง
    romanised: thùa-lí-sǒng
    zh: 花生
    ru: арахис
    de: Erdnüsse
  - id: nuts
    en: nuts
    th: ถั่วและถั่วเปลือกแข็ง
    romanised: thùa lɛ́ thùa plʉ̀ak khɛ̌ng
    zh: 坚果
    ru: орехи
    de: Nüsse
  - id: cashews
    en: cashews
    th: เม็ดมะม่วงหิมพานต์
    romanised: mét má-mûang him-má-phaan
    zh: 腰果
    ru: кешью
    de: Cashewkerne
    rewordings: [cashew nuts]
  - id: seafood
    en: seafood
    th: อาหารทะเล
    romanised: aa-hǎan thá-lee
    zh: 海鲜
    ru: морепродукты
    de: Meeresfrüchte
  - id: shellfish
    en: shellfish
    th: สัตว์น้ำมีเปลือก (กุ้ง ปู หอย)
    romanised: sàt náam mii plʉ̀ak (gûng puu hɔ̌i)
    zh: 虾蟹贝类
    ru: ракообразные и моллюски
    de: Schalentiere
  - id: shrimp
    en: shrimp
    th: กุ้ง
    romanised: gûng
    zh: 虾
    ru: креветки
    de: Garnelen
    rewordings: [prawns]
  - id: fish
    en: fish
    th: ปลา
    romanised: plaa
    zh: 鱼
    ru: рыба
    de: Fisch
  - id: fish-sauce
    en: fish sauce
    th: น้ำปลา
    romanised: nám-plaa
    zh: 鱼露
    ru: рыбный соус
    de: Fischsauce
  - id: shrimp-paste
    en: shrimp paste
    th: กะปิ
    romanised: gà-pì
    zh: 虾酱
    ru: креветочная паста
    de: Garnelenpaste
  - id: oyster-sauce
    en: oyster sauce
    th: น้ำมันหอย
    romanised: nám-man-hɔ̌i
    zh: 蚝油
    ru: устричный соус
    de: Austernsauce
  - id: eggs
    en: eggs
    th: ไข่
    romanised: khài
    zh: 鸡蛋
    ru: яйца
    de: Eier
    rewordings: [egg]
  - id: milk
    en: milk
    th: นมวัว
    romanised: nom wua
    zh: 牛奶
    ru: молоко
    de: Milch
  - id: dairy
    en: dairy
    th: นมและผลิตภัณฑ์จากนม
    romanised: nom lɛ́ phà-lìt-tà-phan jàak nom
    zh: 奶制品
    ru: молочные продукты
    de: Milchprodukte
  - id: gluten
    en: gluten
    th: กลูเตน
    romanised: gluu-ten
    zh: 麸质
    ru: глютен
    de: Gluten
  - id: wheat
    en: wheat
    th: แป้งสาลี
    romanised: pɛ̂ɛng sǎa-lii
    zh: 小麦
    ru: пшеница
    de: Weizen
  - id: soy
    en: soy
    th: ถั่วเหลือง
    romanised: thùa lʉ̌ang
    zh: 大豆
    ru: соя
    de: Soja
    rewordings: [soya]
  - id: sesame
    en: sesame
    th: งา
    romanised: ngaa
    zh: 芝麻
    ru: кунжут
    de: Sesam
