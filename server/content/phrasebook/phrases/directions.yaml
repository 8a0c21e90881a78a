- id: where-is
  en: Where is {place}?
  th: '{place}อยู่ที่ไหน'
  romanised: '{place} yùu thîi-nǎi'
  zh: '{place}在哪里？'
  ru: Где находится {place}?
  de: Wo ist {place}?
  replies: [go-straight, turn-left, turn-right, it-is-far]
- id: where-is-beach
  en: Where is the beach?
  th: ชายหาดอยู่ที่ไหน
  romanised: chaai-hàat yùu thîi-nǎi
  zh: 海滩在哪里？
  ru: Где пляж?
  de: Wo ist der Strand?
  rewordings: ['Which way is the beach?']
  replies: [go-straight, turn-left, turn-right]
- id: where-is-market
  en: Where is the market?
  th: ตลาดอยู่ที่ไหน
  romanised: tà-làat yùu thîi-nǎi
  zh: 市场在哪里？
  ru: Где рынок?
  de: Wo ist der Markt?
  replies: [go-straight, turn-left, turn-right]
- id: where-is-store
  en: Where is a convenience store?
  th: ร้านสะดวกซื้ออยู่ที่ไหน
  romanised: ráan sà-dùak sʉ́ʉ yùu thîi-nǎi
  zh: 便利店在哪里？
  ru: Где ближайший магазин?
  de: Wo ist ein Minimarkt?
  rewordings: ['Where is the nearest convenience store?']
  replies: [over-there]
- id: where-is-supermarket
  en: Where is the supermarket?
  th: ซูเปอร์มาร์เก็ตอยู่ที่ไหน
  romanised: suu-pə̂ə-maa-gét yùu thîi-nǎi
  zh: 超市在哪里？
  ru: Где супермаркет?
  de: Wo ist der Supermarkt?
  rewordings: ['Where is the nearest supermarket?']
  replies: [over-there]
- id: where-is-entrance
  en: Where is the entrance?
  th: ทางเข้าอยู่ที่ไหน
  romanised: thaang khâo yùu thîi-nǎi
  zh: 入口在哪里？
  ru: Где вход?
  de: Wo ist der Eingang?
  replies: [over-there]
- id: where-is-exit
  en: Where is the exit?
  th: ทางออกอยู่ที่ไหน
  romanised: thaang ɔ̀ɔk yùu thîi-nǎi
  zh: 出口在哪里？
  ru: Где выход?
  de: Wo ist der Ausgang?
  replies: [over-there]
- id: where-am-i
  en: Where am I?
  th: ที่นี่ที่ไหน
  romanised: thîi-nîi thîi-nǎi
  zh: 这是哪里？
  ru: Где я?
  de: Wo bin ich?
  rewordings: ['Where are we?']
- id: i-am-lost
  en: I am lost
  th: '{I}หลงทาง'
  romanised: '{I} lǒng thaang'
  zh: 我迷路了
  ru: Я не могу найти дорогу
  de: Ich habe mich verlaufen
  replies: [follow-me, where-going]
- id: show-on-map
  en: Can you show me on the map?
  th: ช่วยชี้ในแผนที่ให้หน่อยได้ไหม
  romanised: chûai chíi nai phɛ̌ɛn-thîi hâi nɔ̀i dâai mái
  zh: 可以在地图上指给我看吗？
  ru: Можете показать на карте?
  de: Können Sie es mir auf der Karte zeigen?
  rewordings: [Show me on the map]
  replies: [can-do]
- id: is-it-far
  en: Is it far?
  th: ไกลไหม
  romanised: glai mái
  zh: 远吗？
  ru: Это далеко?
  de: Ist es weit?
  rewordings: ['Is it far from here?']
  replies: [it-is-far, it-is-not-far, about-kilometres]
- id: can-i-walk
  en: Can I walk there?
  th: เดินไปได้ไหม
  romanised: dəən pai dâai mái
  zh: 可以走路去吗？
  ru: Туда можно дойти пешком?
  de: Kann ich dorthin laufen?
  rewordings: ['Can we walk there?']
  replies: [can-do, it-is-far]
- id: right-way
  en: Is this the right way?
  th: ทางนี้ถูกไหม
  romanised: thaang níi thùuk mái
  zh: 这条路对吗？
  ru: Это правильная дорога?
  de: Ist das der richtige Weg?
  replies: ['yes', 'no']
- id: it-is-far
  en: It is very far
  th: ไกลมาก
  romanised: glai mâak
  zh: 很远
  ru: Это очень далеко
  de: Es ist sehr weit
  is_reply: true
- id: it-is-not-far
  en: It is not far
  th: ไม่ไกล
  romanised: mâi glai
  zh: 不远
  ru: Это недалеко
  de: Es ist nicht weit
  is_reply: true
- id: about-kilometres
  en: About {number} kilometres
  th: ประมาณ {number} กิโลเมตร
  romanised: prà-maan {number} gì-loo-méet
  zh: 大约{number}公里
  ru: Примерно {number} км
  de: Etwa {number} Kilometer
  is_reply: true
- id: go-straight
  en: Go straight
  th: ตรงไป
  romanised: trong pai
  zh: 直走
  ru: Прямо
  de: Geradeaus
  rewordings: [Straight ahead, Go straight ahead, Straight on]
- id: turn-left
  en: Turn left
  th: เลี้ยวซ้าย
  romanised: líao sáai
  zh: 左转
  ru: Поверните налево
  de: Links abbiegen
- id: turn-right
  en: Turn right
  th: เลี้ยวขวา
  romanised: líao khwǎa
  zh: 右转
  ru: Поверните направо
  de: Rechts abbiegen
- id: turn-around
  en: Make a U-turn
  th: กลับรถ
  romanised: glàp rót
  zh: 掉头
  ru: Развернитесь
  de: Bitte wenden
- id: on-the-left
  en: It is on the left
  th: อยู่ทางซ้าย
  romanised: yùu thaang sáai
  zh: 在左边
  ru: Это слева
  de: Es ist links
  is_reply: true
- id: on-the-right
  en: It is on the right
  th: อยู่ทางขวา
  romanised: yùu thaang khwǎa
  zh: 在右边
  ru: Это справа
  de: Es ist rechts
  is_reply: true
- id: over-there
  en: It is over there
  th: อยู่ตรงนั้น
  romanised: yùu trong-nán
  zh: 在那边
  ru: Это вон там
  de: Es ist dort drüben
  is_reply: true
- id: upstairs
  en: It is upstairs
  th: อยู่ชั้นบน
  romanised: yùu chán bon
  zh: 在楼上
  ru: Это наверху
  de: Es ist oben
  is_reply: true
- id: follow-me
  en: Follow me
  th: ตามมาเลย
  romanised: taam maa ləəi
  zh: 跟我来
  ru: Идите за мной
  de: Folgen Sie mir
  is_reply: true
