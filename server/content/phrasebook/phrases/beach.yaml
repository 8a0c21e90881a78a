- id: safe-to-swim
  en: Is it safe to swim here?
  th: ว่ายน้ำตรงนี้ปลอดภัยไหม
  romanised: wâai-náam trong-níi plɔ̀ɔt-phai mái
  zh: 在这里游泳安全吗？
  ru: Здесь безопасно плавать?
  de: Ist es sicher, hier zu schwimmen?
  rewordings: ['Is it safe to swim?']
  replies: [it-is-safe, do-not-swim, strong-current]
- id: it-is-safe
  en: It is safe
  th: ปลอดภัย
  romanised: plɔ̀ɔt-phai
  zh: 安全
  ru: Это безопасно
  de: Es ist sicher
  is_reply: true
- id: do-not-swim
  en: Do not go in the water
  th: ห้ามลงน้ำ
  romanised: hâam long náam
  zh: 禁止下水
  ru: Не заходите в воду
  de: Nicht ins Wasser gehen
  is_reply: true
- id: strong-current
  en: The current is strong
  th: กระแสน้ำแรง
  romanised: grà-sɛ̌ɛ náam rɛɛng
  zh: 水流很急
  ru: Сильное течение
  de: Die Strömung ist stark
  is_reply: true
- id: jellyfish
  en: Are there jellyfish?
  th: มีแมงกะพรุนไหม
  romanised: mii mɛɛng-gà-phrun mái
  zh: 有水母吗？
  ru: Здесь есть медузы?
  de: Gibt es Quallen?
  rewordings: ['Are there any jellyfish?', 'Are there jellyfish here?']
- id: lifeguard
  en: Is there a lifeguard?
  th: มีไลฟ์การ์ดไหม
  romanised: mii lái-gáat mái
  zh: 有救生员吗？
  ru: Здесь есть спасатель?
  de: Gibt es einen Rettungsschwimmer?
- id: is-it-deep
  en: Is the water deep?
  th: น้ำลึกไหม
  romanised: náam lʉ́k mái
  zh: 水深吗？
  ru: Здесь глубоко?
  de: Ist das Wasser tief?
- id: big-waves
  en: Are the waves big today?
  th: วันนี้คลื่นแรงไหม
  romanised: wan-níi khlʉ̂ʉn rɛɛng mái
  zh: 今天浪大吗？
  ru: Сегодня большие волны?
  de: Sind die Wellen heute hoch?
  rewordings: ['Is the sea rough today?']
- id: cannot-swim
  en: I cannot swim
  th: '{I}ว่ายน้ำไม่เป็น'
  romanised: '{I} wâai-náam mâi pen'
  zh: 我不会游泳
  ru: Я не умею плавать
  de: Ich kann nicht schwimmen
- id: life-jacket
  en: A life jacket, please
  th: ขอเสื้อชูชีพด้วย
  romanised: khɔ̌ɔ sʉ̂a chuu-chîip dûai
  zh: 请给我救生衣
  ru: Спасательный жилет, пожалуйста
  de: Eine Schwimmweste, bitte
  rewordings: [I need a life jacket, 'Can I have a life jacket?']
- id: child-life-jacket
  en: Do you have a life jacket for a child?
  th: มีเสื้อชูชีพสำหรับเด็กไหม
  romanised: mii sʉ̂a chuu-chîip sǎm-ràp dèk mái
  zh: 有儿童救生衣吗？
  ru: У вас есть детский спасательный жилет?
  de: Haben Sie eine Schwimmweste für Kinder?
  replies: [we-have, we-do-not-have]
- id: sunbed
  en: How much is a sunbed?
  th: เตียงชายหาดราคาเท่าไหร่
  romanised: tiang chaai-hàat raa-khaa thâo-rài
  zh: 沙滩椅多少钱？
  ru: Сколько стоит шезлонг?
  de: Was kostet eine Liege?
  rewordings: ['How much is a beach chair?']
  replies: [it-is-baht]
- id: rent-umbrella
  en: Can I rent an umbrella?
  th: เช่าร่มได้ไหม
  romanised: châo rôm dâai mái
  zh: 可以租遮阳伞吗？
  ru: Можно взять зонт напрокат?
  de: Kann ich einen Schirm mieten?
  replies: [can-do, it-is-baht]
- id: rent-snorkel
  en: Can I rent a snorkel and mask?
  th: เช่าหน้ากากดำน้ำได้ไหม
  romanised: châo nâa-gàak dam-náam dâai mái
  zh: 可以租浮潜装备吗？
  ru: Можно взять маску с трубкой напрокат?
  de: Kann ich Schnorchel und Maske mieten?
  rewordings: ['Can I rent snorkel gear?']
  replies: [can-do, it-is-baht]
- id: rent-surfboard
  en: Can I rent a surfboard?
  th: เช่ากระดานโต้คลื่นได้ไหม
  romanised: châo grà-daan tôo-khlʉ̂ʉn dâai mái
  zh: 可以租冲浪板吗？
  ru: Можно взять доску для сёрфинга напрокат?
  de: Kann ich ein Surfbrett mieten?
  replies: [can-do, it-is-baht]
- id: hire-longtail
  en: How much is it to hire a longtail boat?
  th: เหมาเรือหางยาวเท่าไหร่
  romanised: mǎo rʉa hǎang yaao thâo-rài
  zh: 包长尾船多少钱？
  ru: Сколько стоит нанять длиннохвостую лодку?
  de: Was kostet es, ein Longtailboot zu mieten?
  replies: [it-is-baht]
- id: per-hour
  en: How much is it per hour?
  th: ชั่วโมงละเท่าไหร่
  romanised: chûa-moong lá thâo-rài
  zh: 一小时多少钱？
  ru: Сколько стоит в час?
  de: Was kostet es pro Stunde?
  rewordings: ['How much per hour?']
  replies: [it-is-baht]
- id: shower
  en: Where can I take a shower?
  th: อาบน้ำได้ที่ไหน
  romanised: àap-náam dâai thîi-nǎi
  zh: 在哪里可以冲澡？
  ru: Где можно принять душ?
  de: Wo kann ich duschen?
  rewordings: ['Where is the shower?']
  replies: [over-there]
- id: watch-things
  en: Could you watch my things?
  th: ช่วยดูของให้หน่อยได้ไหม
  romanised: chûai duu khɔ̌ɔng hâi nɔ̀i dâai mái
  zh: 可以帮我看一下东西吗？
  ru: Присмотрите за моими вещами?
  de: Könnten Sie auf meine Sachen aufpassen?
  rewordings: ['Can you watch my things?']
  replies: [can-do]
