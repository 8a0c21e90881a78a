- id: table-for
  en: A table for {number}, please
  th: ขอโต๊ะสำหรับ {number} คน
  romanised: khɔ̌ɔ tó sǎm-ràp {number} khon
  zh: 请给我们{number}人的桌子
  ru: Столик на {number} чел., пожалуйста
  de: Einen Tisch für {number}, bitte
  rewordings: ['Table for {number}', 'A table for {number}']
  replies: [follow-me, we-are-full]
- id: table-for-two
  en: A table for two, please
  th: ขอโต๊ะสำหรับสองคน
  romanised: khɔ̌ɔ tó sǎm-ràp sɔ̌ɔng khon
  zh: 请给我们两人的桌子
  ru: Столик на двоих, пожалуйста
  de: Einen Tisch für zwei, bitte
  rewordings: [Table for two, A table for two]
  replies: [follow-me, we-are-full]
- id: how-many-people
  en: How many people?
  th: กี่ท่าน
  romanised: gìi thân
  zh: 几位？
  ru: Сколько человек?
  de: Wie viele Personen?
  replies: [people]
  is_reply: true
- id: people
  en: '{number} people'
  th: '{number} คน'
  romanised: '{number} khon'
  zh: '{number}个人'
  ru: '{number} чел.'
  de: '{number} Personen'
- id: menu
  en: The menu, please
  th: ขอเมนูหน่อย
  romanised: khɔ̌ɔ mee-nuu nɔ̀i
  zh: 请给我菜单
  ru: Меню, пожалуйста
  de: Die Speisekarte, bitte
  rewordings: ['Can I have the menu?', 'Can I see the menu?', 'Menu, please']
  replies: [here-you-are]
- id: english-menu
  en: Do you have an English menu?
  th: มีเมนูภาษาอังกฤษไหม
  romanised: mii mee-nuu phaa-sǎa ang-grìt mái
  zh: 有英文菜单吗？
  ru: У вас есть меню на английском?
  de: Haben Sie eine englische Speisekarte?
  rewordings: ['Do you have a menu in English?']
  replies: [we-have, we-do-not-have]
- id: recommend
  en: What do you recommend?
  th: มีอะไรแนะนำไหม
  romanised: mii à-rai nɛ́-nam mái
  zh: 有什么推荐的吗？
  ru: Что вы посоветуете?
  de: Was empfehlen Sie?
  rewordings: ['What would you recommend?']
- id: ready-to-order
  en: I would like to order
  th: ขอสั่งอาหารหน่อย
  romanised: khɔ̌ɔ sàng aa-hǎan nɔ̀i
  zh: 我要点菜
  ru: Я хочу сделать заказ
  de: Ich möchte bestellen
  rewordings: [We are ready to order, I am ready to order, 'Can I order?']
  replies: [what-would-you-like]
- id: what-would-you-like
  en: What would you like?
  th: รับอะไรดี
  romanised: ráp à-rai dii
  zh: 您要点什么？
  ru: Что вы хотите?
  de: Was möchten Sie?
  replies: [this-one]
  is_reply: true
- id: would-like
  en: I would like {dish}
  th: ขอ{dish}
  romanised: khɔ̌ɔ {dish}
  zh: 我要{dish}
  ru: 'Мне, пожалуйста: {dish}'
  de: Ich möchte {dish}
  rewordings: ['{dish}, please', 'I want {dish}', 'Can I have {dish}?', 'I will have {dish}']
  replies: [can-do, sold-out]
- id: do-you-have
  en: Do you have {dish}?
  th: มี{dish}ไหม
  romanised: mii {dish} mái
  zh: 有{dish}吗？
  ru: У вас есть {dish}?
  de: Haben Sie {dish}?
  rewordings: ['Is there {dish}?']
  replies: [we-have, we-do-not-have, sold-out]
- id: this-one
  en: This one, please
  th: เอาอันนี้
  romanised: ao an-níi
  zh: 我要这个
  ru: Вот это, пожалуйста
  de: Das hier, bitte
  rewordings: [I will take this one, I want this one, I will take it]
- id: one-more
  en: One more, please
  th: ขออีกหนึ่ง
  romanised: khɔ̌ɔ ìik nʉ̀ng
  zh: 请再来一份
  ru: Ещё один, пожалуйста
  de: Noch eins, bitte
  rewordings: ['Another one, please']
- id: sold-out
  en: It is sold out
  th: หมดแล้ว
  romanised: mòt lɛ́ɛo
  zh: 卖完了
  ru: Закончилось
  de: Es ist ausverkauft
  is_reply: true
- id: is-it-spicy
  en: Is it spicy?
  th: เผ็ดไหม
  romanised: phèt mái
  zh: 辣吗？
  ru: Это острое?
  de: Ist es scharf?
  rewordings: ['Is this spicy?']
  replies: [very-spicy, not-spicy-reply]
- id: very-spicy
  en: It is very spicy
  th: เผ็ดมาก
  romanised: phèt mâak
  zh: 很辣
  ru: Это очень острое
  de: Es ist sehr scharf
- id: not-spicy-reply
  en: It is not spicy
  th: ไม่เผ็ด
  romanised: mâi phèt
  zh: 不辣
  ru: Это не острое
  de: Es ist nicht scharf
  is_reply: true
- id: not-spicy
  en: Not spicy, please
  th: ขอไม่เผ็ด
  romanised: khɔ̌ɔ mâi phèt
  zh: 请不要辣
  ru: Не острое, пожалуйста
  de: Nicht scharf, bitte
  rewordings: ['Can you make it not spicy?', Not spicy]
  replies: [can-do, cannot-do]
- id: little-spicy
  en: A little spicy, please
  th: ขอเผ็ดนิดหน่อย
  romanised: khɔ̌ɔ phèt nít-nɔ̀i
  zh: 请做微辣
  ru: Немного острое, пожалуйста
  de: Ein bisschen scharf, bitte
  rewordings: [A little spicy]
  replies: [can-do]
- id: extra-spicy
  en: Very spicy, please
  th: ขอเผ็ดมาก
  romanised: khɔ̌ɔ phèt mâak
  zh: 请做很辣
  ru: Очень острое, пожалуйста
  de: Sehr scharf, bitte
  rewordings: [Make it very spicy]
  replies: [can-do]
- id: no-chilli
  en: No chilli, please
  th: ไม่ใส่พริก
  romanised: mâi sài phrík
  zh: 请不要放辣椒
  ru: Без перца чили, пожалуйста
  de: Ohne Chili, bitte
  rewordings: ['No chili, please', No chilli, No chili]
  replies: [can-do, cannot-do]
- id: no-coriander
  en: No coriander, please
  th: ไม่ใส่ผักชี
  romanised: mâi sài phàk-chii
  zh: 请不要放香菜
  ru: Без кинзы, пожалуйста
  de: Ohne Koriander, bitte
  rewordings: ['No cilantro, please', No coriander, No cilantro]
  replies: [can-do]
- id: no-sugar
  en: No sugar, please
  th: ไม่ใส่น้ำตาล
  romanised: mâi sài nám-taan
  zh: 请不要放糖
  ru: Без сахара, пожалуйста
  de: Ohne Zucker, bitte
  rewordings: [No sugar, Without sugar]
  replies: [can-do]
- id: less-sweet
  en: Less sweet, please
  th: หวานน้อย
  romanised: wǎan nɔ́ɔi
  zh: 请少糖
  ru: Менее сладко, пожалуйста
  de: Weniger süß, bitte
  rewordings: ['Less sugar, please']
  replies: [can-do]
- id: no-ice
  en: No ice, please
  th: ไม่ใส่น้ำแข็ง
  romanised: mâi sài nám-khɛ̌ng
  zh: 请不要加冰
  ru: Без льда, пожалуйста
  de: Ohne Eis, bitte
  rewordings: [No ice, Without ice]
  replies: [can-do]
- id: with-ice
  en: With ice, please
  th: ใส่น้ำแข็งด้วย
  romanised: sài nám-khɛ̌ng dûai
  zh: 请加冰
  ru: Со льдом, пожалуйста
  de: Mit Eis, bitte
  rewordings: [With ice]
- id: no-msg
  en: No MSG, please
  th: ไม่ใส่ผงชูรส
  romanised: mâi sài phǒng-chuu-rót
  zh: 请不要放味精
  ru: Без глутамата, пожалуйста
  de: Ohne Glutamat, bitte
  rewordings: [No MSG]
  replies: [can-do, cannot-do]
- id: here-or-takeaway
  en: Eat here or take away?
  th: ทานที่นี่หรือกลับบ้าน
  romanised: thaan thîi-nîi rʉ̌ʉ glàp bâan
  zh: 在这里吃还是打包？
  ru: Здесь или с собой?
  de: Zum Hieressen oder zum Mitnehmen?
  replies: [eat-here, take-away]
  is_reply: true
- id: eat-here
  en: To eat here
  th: ทานที่นี่
  romanised: thaan thîi-nîi
  zh: 在这里吃
  ru: Буду есть здесь
  de: Zum Hieressen
  rewordings: [For here]
- id: take-away
  en: To take away, please
  th: ใส่ห่อกลับบ้าน
  romanised: sài hɔ̀ɔ glàp bâan
  zh: 请打包
  ru: С собой, пожалуйста
  de: Zum Mitnehmen, bitte
  rewordings: ['Takeaway, please', 'To go, please', 'Can I get this to go?']
- id: anything-else
  en: Anything else?
  th: รับอะไรเพิ่มไหม
  romanised: ráp à-rai phə̂əm mái
  zh: 还要别的吗？
  ru: Что-нибудь ещё?
  de: Sonst noch etwas?
  replies: [that-is-all]
  is_reply: true
- id: that-is-all
  en: That is all
  th: แค่นี้
  romanised: khɛ̂ɛ níi
  zh: 就这些
  ru: Это всё
  de: Das ist alles
- id: did-not-order
  en: I did not order this
  th: '{I}ไม่ได้สั่งอันนี้'
  romanised: '{I} mâi dâai sàng an-níi'
  zh: 我没点这个
  ru: Этого не было в моём заказе
  de: Das habe ich nicht bestellt
  replies: [sorry]
- id: food-not-come
  en: My food has not arrived yet
  th: อาหารยังไม่มาเลย
  romanised: aa-hǎan yang mâi maa ləəi
  zh: 我的菜还没上
  ru: Мой заказ ещё не принесли
  de: Mein Essen ist noch nicht da
  replies: [one-moment]
- id: cutlery
  en: A spoon and fork, please
  th: ขอช้อนส้อมหน่อย
  romanised: khɔ̌ɔ chɔ́ɔn sɔ̂m nɔ̀i
  zh: 请给我勺子和叉子
  ru: Ложку и вилку, пожалуйста
  de: Löffel und Gabel, bitte
- id: chopsticks
  en: Chopsticks, please
  th: ขอตะเกียบหน่อย
  romanised: khɔ̌ɔ tà-gìap nɔ̀i
  zh: 请给我筷子
  ru: Палочки, пожалуйста
  de: Stäbchen, bitte
- id: napkins
  en: Napkins, please
  th: ขอทิชชู่หน่อย
  romanised: khɔ̌ɔ thít-chûu nɔ̀i
  zh: 请给我纸巾
  ru: Салфетки, пожалуйста
  de: Servietten, bitte
  rewordings: ['Can I have some napkins?']
- id: high-chair
  en: Do you have a high chair?
  th: มีเก้าอี้เด็กไหม
  romanised: mii gâo-îi dèk mái
  zh: 有儿童餐椅吗？
  ru: У вас есть детский стульчик?
  de: Haben Sie einen Hochstuhl?
  replies: [we-have, we-do-not-have]
- id: hungry
  en: I am hungry
  th: '{I}หิวข้าว'
  romanised: '{I} hǐu khâao'
  zh: 我饿了
  ru: Я хочу есть
  de: Ich habe Hunger
- id: thirsty
  en: I am thirsty
  th: '{I}หิวน้ำ'
  romanised: '{I} hǐu náam'
  zh: 我渴了
  ru: Я хочу пить
  de: Ich habe Durst
- id: full
  en: I am full
  th: อิ่มแล้ว
  romanised: ìm lɛ́ɛo
  zh: 我吃饱了
  ru: Спасибо, мне достаточно
  de: Ich bin satt
- id: delicious
  en: It is delicious
  th: อร่อยมาก
  romanised: à-rɔ̀i mâak
  zh: 很好吃
  ru: Очень вкусно
  de: Es ist köstlich
  rewordings: [Delicious, It was delicious, The food is delicious, That was delicious]
  replies: [thank-you]
- id: cheers
  en: Cheers!
  th: ชนแก้ว
  romanised: chon gɛ̂ɛo
  zh: 干杯！
  ru: За здоровье!
  de: Prost!
  is_bare: true
- id: bill
  en: The bill, please
  th: เช็กบิลด้วย
  romanised: chék bin dûai
  zh: 请结账
  ru: Счёт, пожалуйста
  de: Die Rechnung, bitte
  rewordings: ['The check, please', 'Can I have the bill?', 'Can we have the bill?', 'Check, please', 'Bill, please']
  replies: [it-is-baht]
- id: pay-separately
  en: Can we pay separately?
  th: แยกจ่ายได้ไหม
  romanised: yɛ̂ɛk jàai dâai mái
  zh: 可以分开付吗？
  ru: Можно заплатить раздельно?
  de: Können wir getrennt zahlen?
  rewordings: ['Can we split the bill?']
  replies: [can-do, cannot-do]
