- id: vegan-card
  en: I am vegan. I do not eat meat, fish, seafood, eggs or dairy. Please use no fish sauce, oyster sauce, shrimp paste, dried shrimp or meat stock
  th: '{I}เป็นวีแกน ไม่กินเนื้อสัตว์ ปลา อาหารทะเล ไข่ และนม กรุณาไม่ใส่น้ำปลา น้ำมันหอย กะปิ กุ้งแห้ง และน้ำซุปจากเนื้อสัตว์'
  romanised: '{I} pen wii-gɛɛn mâi gin nʉ́a-sàt plaa aa-hǎan thá-lee khài lɛ́ nom gà-rú-naa mâi sài nám-plaa nám-man-hɔ̌i gà-pì gûng hɛ̂ɛng lɛ́ nám-súp jàak nʉ́a-sàt'
  zh: 我是纯素食者，不吃肉、鱼、海鲜、蛋和奶制品。请不要放鱼露、蚝油、虾酱、虾米或肉汤
  ru: Я веган. Я не ем мясо, рыбу, морепродукты, яйца и молочное. Пожалуйста, без рыбного и устричного соуса, креветочной пасты, сушёных креветок и мясного бульона
  de: Ich lebe vegan. Ich esse kein Fleisch, keinen Fisch, keine Meeresfrüchte, Eier oder Milchprodukte. Bitte ohne Fischsauce, Austernsauce, Garnelenpaste, getrocknete Garnelen und Fleischbrühe
  rewordings: [Vegan card]
  replies: [can-do, cannot-do]
- id: i-am-vegan
  en: I am vegan
  th: '{I}เป็นวีแกน ไม่กินอะไรที่มาจากสัตว์'
  romanised: '{I} pen wii-gɛɛn mâi gin à-rai thîi maa jàak sàt'
  zh: 我是纯素食者
  ru: Я веган
  de: Ich lebe vegan
  rewordings: [I am a vegan]
- id: i-am-vegetarian
  en: I am vegetarian
  th: '{I}กินมังสวิรัติ'
  romanised: '{I} gin mang-sà-wí-rát'
  zh: 我吃素
  ru: Я вегетарианец
  de: Ich bin Vegetarier
  rewordings: [I am a vegetarian]
- id: vegetarian-food
  en: Do you have vegetarian food?
  th: มีอาหารมังสวิรัติไหม
  romanised: mii aa-hǎan mang-sà-wí-rát mái
  zh: 有素食吗？
  ru: У вас есть вегетарианские блюда?
  de: Haben Sie vegetarische Gerichte?
  rewordings: ['Do you have vegetarian options?', 'Do you have any vegetarian dishes?']
  replies: [we-have, we-do-not-have]
- id: vegan-food
  en: Do you have vegan food?
  th: มีอาหารเจหรือวีแกนไหม
  romanised: mii aa-hǎan jee rʉ̌ʉ wii-gɛɛn mái
  zh: 有纯素食吗？
  ru: У вас есть веганские блюда?
  de: Haben Sie vegane Gerichte?
  rewordings: ['Do you have vegan options?']
  replies: [we-have, we-do-not-have]
- id: halal
  en: Is this halal?
  th: อันนี้ฮาลาลไหม
  romanised: an-níi haa-laan mái
  zh: 这是清真的吗？
  ru: Это халяль?
  de: Ist das halal?
  rewordings: ['Is it halal?']
  replies: ['yes', 'no']
- id: no-pork
  en: I do not eat pork
  th: '{I}ไม่กินหมู'
  romanised: '{I} mâi gin mǔu'
  zh: 我不吃猪肉
  ru: Я не ем свинину
  de: Ich esse kein Schweinefleisch
- id: no-beef
  en: I do not eat beef
  th: '{I}ไม่กินเนื้อวัว'
  romanised: '{I} mâi gin nʉ́a wua'
  zh: 我不吃牛肉
  ru: Я не ем говядину
  de: Ich esse kein Rindfleisch
- id: no-meat
  en: I do not eat meat
  th: '{I}ไม่กินเนื้อสัตว์'
  romanised: '{I} mâi gin nʉ́a-sàt'
  zh: 我不吃肉
  ru: Я не ем мясо
  de: Ich esse kein Fleisch
- id: no-alcohol
  en: I do not drink alcohol
  th: '{I}ไม่ดื่มแอลกอฮอล์'
  romanised: '{I} mâi dʉ̀ʉm ɛɛn-gɔɔ-hɔɔ'
  zh: 我不喝酒
  ru: Я не пью алкоголь
  de: Ich trinke keinen Alkohol
- id: allergic-to
  en: I am allergic to {allergen}
  th: '{I}แพ้{allergen}'
  romanised: '{I} phɛ́ɛ {allergen}'
  zh: 我对{allergen}过敏
  ru: 'У меня аллергия. Аллерген: {allergen}'
  de: Ich bin allergisch gegen {allergen}
  rewordings: ['I have an allergy to {allergen}']
  replies: [i-understand]
- id: child-allergic-to
  en: My child is allergic to {allergen}
  th: ลูก{I}แพ้{allergen}
  romanised: lûuk {I} phɛ́ɛ {allergen}
  zh: 我的孩子对{allergen}过敏
  ru: 'У моего ребёнка аллергия. Аллерген: {allergen}'
  de: Mein Kind ist allergisch gegen {allergen}
  rewordings: ['My son is allergic to {allergen}', 'My daughter is allergic to {allergen}']
  replies: [i-understand]
- id: contains
  en: Does this contain {allergen}?
  th: อันนี้มี{allergen}ไหม
  romanised: an-níi mii {allergen} mái
  zh: 这里面有{allergen}吗？
  ru: 'Есть ли в составе: {allergen}?'
  de: Enthält das {allergen}?
  rewordings: ['Is there {allergen} in this?', 'Are there {allergen} in this?', 'Does it contain {allergen}?', 'Does this have {allergen}?']
  replies: [it-contains, it-does-not-contain, ask-kitchen]
- id: without
  en: Without {allergen}, please
  th: ไม่ใส่{allergen}
  romanised: mâi sài {allergen}
  zh: 请不要放{allergen}
  ru: 'Пожалуйста, не добавляйте: {allergen}'
  de: Ohne {allergen}, bitte
  rewordings: ['No {allergen}, please', 'Without {allergen}']
  replies: [can-do, cannot-do]
- id: it-contains
  en: Yes, it contains that
  th: มีใส่อยู่
  romanised: mii sài yùu
  zh: 里面有
  ru: Да, это есть в составе
  de: Ja, das ist darin
  is_reply: true
- id: it-does-not-contain
  en: No, it does not contain that
  th: ไม่ได้ใส่
  romanised: mâi dâai sài
  zh: 里面没有
  ru: Нет, этого нет в составе
  de: Nein, das ist nicht darin
  is_reply: true
- id: ask-kitchen
  en: I will ask the kitchen
  th: เดี๋ยวถามในครัวให้
  romanised: dǐao thǎam nai khrua hâi
  zh: 我去问问厨房
  ru: Я спрошу на кухне
  de: Ich frage in der Küche nach
  is_reply: true
- id: severe-allergy
  en: My allergy is severe. Even a trace can kill me
  th: '{I}แพ้รุนแรงมาก แม้เพียงนิดเดียวก็อาจถึงชีวิต'
  romanised: '{I} phɛ́ɛ run-rɛɛng mâak mɛ́ɛ phiang nít diao gɔ̂ àat thʉ̌ng chii-wít'
  zh: 我过敏很严重，一点点都可能致命
  ru: У меня сильная аллергия. Даже следы смертельно опасны
  de: Meine Allergie ist schwer. Schon Spuren können tödlich sein
  replies: [i-understand, ask-kitchen]
- id: clean-pan
  en: Please use a clean pan and fresh oil
  th: กรุณาใช้กระทะสะอาดและน้ำมันใหม่
  romanised: gà-rú-naa chái grà-thá sà-àat lɛ́ nám-man mài
  zh: 请用干净的锅和新油
  ru: Используйте чистую сковороду и свежее масло
  de: Bitte eine saubere Pfanne und frisches Öl verwenden
  replies: [can-do, cannot-do]
