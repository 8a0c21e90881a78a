- id: how-much
  en: How much is this?
  th: อันนี้เท่าไหร่
  romanised: an-níi thâo-rài
  zh: 这个多少钱？
  ru: Сколько это стоит?
  de: Was kostet das?
  rewordings: ['How much?', 'How much is it?', 'How much does it cost?', 'How much does this cost?', 'What is the price?']
  replies: [it-is-baht]
- id: it-is-baht
  en: It is {number} baht
  th: '{number} บาท'
  romanised: '{number} bàat'
  zh: '{number}泰铢'
  ru: '{number} бат'
  de: Es kostet {number} Baht
  rewordings: ['{number} baht']
  replies: [okay, too-expensive, discount]
- id: per-kilo
  en: How much is it per kilo?
  th: กิโลละเท่าไหร่
  romanised: gì-loo lá thâo-rài
  zh: 一公斤多少钱？
  ru: Сколько стоит килограмм?
  de: Was kostet das Kilo?
  rewordings: ['How much per kilo?']
  replies: [it-is-baht]
- id: total
  en: How much is it altogether?
  th: ทั้งหมดเท่าไหร่
  romanised: tháng-mòt thâo-rài
  zh: 一共多少钱？
  ru: Сколько всего?
  de: Wie viel macht das zusammen?
  rewordings: ['What is the total?', 'How much in total?']
  replies: [it-is-baht]
- id: too-expensive
  en: That is too expensive
  th: แพงเกินไป
  romanised: phɛɛng gəən pai
  zh: 太贵了
  ru: Это слишком дорого
  de: Das ist zu teuer
  rewordings: [Too expensive, It is too expensive]
  replies: [best-price]
- id: discount
  en: Can you give me a discount?
  th: ลดหน่อยได้ไหม
  romanised: lót nɔ̀i dâai mái
  zh: 可以便宜一点吗？
  ru: Можно скидку?
  de: Können Sie mir einen Rabatt geben?
  rewordings: ['Can you lower the price?', 'Can you make it cheaper?']
  replies: [it-is-baht, best-price]
- id: offer-baht
  en: Would you take {number} baht?
  th: '{number} บาทได้ไหม'
  romanised: '{number} bàat dâai mái'
  zh: '{number}泰铢可以吗？'
  ru: Отдадите за {number} бат?
  de: Gehen {number} Baht?
  rewordings: ['How about {number} baht?']
  replies: [can-do, cannot-do]
- id: best-price
  en: That is my best price
  th: ลดไม่ได้แล้ว
  romanised: lót mâi dâai lɛ́ɛo
  zh: 这是最低价了
  ru: Это последняя цена
  de: Das ist mein letzter Preis
  is_reply: true
- id: just-looking
  en: I am just looking
  th: ขอดูก่อน
  romanised: khɔ̌ɔ duu gɔ̀ɔn
  zh: 我只是看看
  ru: Я просто смотрю
  de: Ich schaue nur
  rewordings: [Just looking]
- id: think-about-it
  en: I will think about it
  th: ขอคิดดูก่อน
  romanised: khɔ̌ɔ khít duu gɔ̀ɔn
  zh: 我考虑一下
  ru: Я подумаю
  de: Ich überlege es mir
- id: try-on
  en: Can I try it on?
  th: ลองใส่ได้ไหม
  romanised: lɔɔng sài dâai mái
  zh: 可以试穿吗？
  ru: Можно примерить?
  de: Kann ich es anprobieren?
  rewordings: ['Can I try this on?']
  replies: [can-do, cannot-do]
- id: taste
  en: Can I taste it?
  th: ชิมได้ไหม
  romanised: chim dâai mái
  zh: 可以尝一下吗？
  ru: Можно попробовать?
  de: Darf ich probieren?
  replies: [can-do, cannot-do]
- id: bigger
  en: Do you have a bigger size?
  th: มีไซซ์ใหญ่กว่านี้ไหม
  romanised: mii sái yài gwàa níi mái
  zh: 有大一点的吗？
  ru: Есть размер побольше?
  de: Haben Sie eine Nummer größer?
  rewordings: ['Do you have a larger size?']
  replies: [we-have, we-do-not-have]
- id: smaller
  en: Do you have a smaller size?
  th: มีไซซ์เล็กกว่านี้ไหม
  romanised: mii sái lék gwàa níi mái
  zh: 有小一点的吗？
  ru: Есть размер поменьше?
  de: Haben Sie eine Nummer kleiner?
  replies: [we-have, we-do-not-have]
- id: other-colour
  en: Do you have another colour?
  th: มีสีอื่นไหม
  romanised: mii sǐi ʉ̀ʉn mái
  zh: 有别的颜色吗？
  ru: Есть другой цвет?
  de: Haben Sie eine andere Farbe?
  rewordings: ['Do you have another color?']
  replies: [we-have, we-do-not-have]
- id: cheaper
  en: Do you have anything cheaper?
  th: มีที่ถูกกว่านี้ไหม
  romanised: mii thîi thùuk gwàa níi mái
  zh: 有便宜一点的吗？
  ru: Есть что-нибудь дешевле?
  de: Haben Sie etwas Günstigeres?
  replies: [we-have, we-do-not-have]
- id: no-bag
  en: I do not need a bag
  th: ไม่เอาถุง
  romanised: mâi ao thǔng
  zh: 不用袋子
  ru: Пакет не нужен
  de: Ich brauche keine Tüte
  rewordings: ['No bag, please', No plastic bag]
- id: bag
  en: A bag, please
  th: ขอถุงด้วย
  romanised: khɔ̌ɔ thǔng dûai
  zh: 请给我一个袋子
  ru: Пакет, пожалуйста
  de: Eine Tüte, bitte
  rewordings: ['Can I have a bag?']
- id: exchange-item
  en: Can I exchange this?
  th: ขอเปลี่ยนอันนี้ได้ไหม
  romanised: khɔ̌ɔ plìan an-níi dâai mái
  zh: 这个可以换吗？
  ru: Можно это обменять?
  de: Kann ich das umtauschen?
  replies: [can-do, cannot-do]
- id: it-is-broken
  en: This is broken
  th: อันนี้เสีย
  romanised: an-níi sǐa
  zh: 这个坏了
  ru: Это сломано
  de: Das ist kaputt
  rewordings: [It is broken, It does not work]
- id: sim-card
  en: I would like to buy a SIM card
  th: อยากซื้อซิมการ์ด
  romanised: yàak sʉ́ʉ sim-gáat
  zh: 我想买电话卡
  ru: Я хочу купить сим-карту
  de: Ich möchte eine SIM-Karte kaufen
  rewordings: [I need a SIM card, I want to buy a SIM card]
  replies: [see-passport]
- id: sunscreen
  en: Do you have sunscreen?
  th: มีครีมกันแดดไหม
  romanised: mii khriim gan dɛ̀ɛt mái
  zh: 有防晒霜吗？
  ru: У вас есть солнцезащитный крем?
  de: Haben Sie Sonnencreme?
  rewordings: ['Do you sell sunscreen?']
  replies: [we-have, we-do-not-have]
- id: repellent
  en: Do you have mosquito repellent?
  th: มียากันยุงไหม
  romanised: mii yaa gan yung mái
  zh: 有驱蚊液吗？
  ru: У вас есть средство от комаров?
  de: Haben Sie Mückenschutz?
  rewordings: ['Do you sell mosquito repellent?']
  replies: [we-have, we-do-not-have]
- id: nappies
  en: Do you have nappies?
  th: มีผ้าอ้อมเด็กไหม
  romanised: mii phâa-ɔ̂ɔm dèk mái
  zh: 有纸尿裤吗？
  ru: У вас есть подгузники?
  de: Haben Sie Windeln?
  rewordings: ['Do you have diapers?']
  replies: [we-have, we-do-not-have]
- id: thai-massage
  en: I would like a Thai massage
  th: อยากนวดแผนไทย
  romanised: yàak nûat phɛ̌ɛn thai
  zh: 我想做泰式按摩
  ru: Я хочу тайский массаж
  de: Ich möchte eine Thai-Massage
  rewordings: [I want a Thai massage]
- id: foot-massage
  en: I would like a foot massage
  th: อยากนวดเท้า
  romanised: yàak nûat tháao
  zh: 我想做足部按摩
  ru: Я хочу массаж стоп
  de: Ich möchte eine Fußmassage
  rewordings: [I want a foot massage]
- id: softer
  en: More gently, please
  th: เบา ๆ หน่อย
  romanised: bao bao nɔ̀i
  zh: 请轻一点
  ru: Полегче, пожалуйста
  de: Sanfter, bitte
  rewordings: ['Softer, please']
- id: stronger
  en: Stronger, please
  th: หนักกว่านี้หน่อย
  romanised: nàk gwàa níi nɔ̀i
  zh: 请重一点
  ru: Посильнее, пожалуйста
  de: Fester, bitte
  rewordings: ['More pressure, please']
