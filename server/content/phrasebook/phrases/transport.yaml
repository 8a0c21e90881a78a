- id: take-me-to
  en: Take me to {place}
  th: ช่วยพาไป{place}หน่อย
  romanised: chûai phaa pai {place} nɔ̀i
  zh: 请带我去{place}
  ru: 'Отвезите меня сюда: {place}'
  de: 'Bringen Sie mich hierhin: {place}'
  rewordings: ['Please take me to {place}', 'Take us to {place}', 'I want to go to {place}', 'Can you take me to {place}?']
  replies: [can-do, it-is-baht]
- id: how-much-to
  en: How much is it to {place}?
  th: ไป{place}เท่าไหร่
  romanised: pai {place} thâo-rài
  zh: 去{place}多少钱？
  ru: 'Сколько стоит доехать сюда: {place}?'
  de: 'Was kostet die Fahrt hierhin: {place}?'
  rewordings: ['How much to {place}?']
  replies: [it-is-baht]
- id: to-airport
  en: Take me to the airport
  th: ช่วยพาไปสนามบินหน่อย
  romanised: chûai phaa pai sà-nǎam-bin nɔ̀i
  zh: 请带我去机场
  ru: Отвезите меня в аэропорт
  de: Bringen Sie mich zum Flughafen
  rewordings: ['To the airport, please', Please take me to the airport, I want to go to the airport]
  replies: [can-do, it-is-baht]
- id: how-much-to-airport
  en: How much is it to the airport?
  th: ไปสนามบินเท่าไหร่
  romanised: pai sà-nǎam-bin thâo-rài
  zh: 去机场多少钱？
  ru: Сколько стоит до аэропорта?
  de: Was kostet es zum Flughafen?
  rewordings: ['How much to the airport?']
  replies: [it-is-baht]
- id: to-this-address
  en: Take me to this address
  th: ช่วยพาไปที่อยู่นี้หน่อย
  romanised: chûai phaa pai thîi-yùu níi nɔ̀i
  zh: 请带我去这个地址
  ru: Отвезите меня по этому адресу
  de: Bringen Sie mich zu dieser Adresse
  rewordings: [Please take me to this address]
  replies: [can-do, it-is-baht]
- id: to-hotel
  en: Take me back to the hotel
  th: ช่วยพากลับโรงแรมหน่อย
  romanised: chûai phaa glàp roong-rɛɛm nɔ̀i
  zh: 请带我回酒店
  ru: Отвезите меня обратно в отель
  de: Bringen Sie mich zurück zum Hotel
  rewordings: [Take me to my hotel, Take me to the hotel]
- id: where-going
  en: Where are you going?
  th: จะไปไหน
  romanised: jà pai nǎi
  zh: 你要去哪里？
  ru: Куда вы направляетесь?
  de: Wohin möchten Sie?
  replies: [to-airport, to-hotel, to-this-address]
  is_reply: true
- id: call-taxi
  en: Please call a taxi
  th: ช่วยเรียกแท็กซี่ให้หน่อย
  romanised: chûai rîak thɛ́k-sîi hâi nɔ̀i
  zh: 请帮我叫出租车
  ru: Вызовите такси, пожалуйста
  de: Bitte rufen Sie ein Taxi
  rewordings: ['Can you call a taxi?', 'Can you call me a taxi?', I need a taxi]
  replies: [can-do, one-moment]
- id: use-meter
  en: Please use the meter
  th: ช่วยเปิดมิเตอร์ด้วย
  romanised: chûai pə̀ət mí-tə̂ə dûai
  zh: 请打表
  ru: Включите счётчик, пожалуйста
  de: Bitte schalten Sie das Taxameter ein
  rewordings: [Turn on the meter, 'Can you use the meter?']
  replies: [can-do, cannot-do]
- id: stop-here
  en: Stop here, please
  th: จอดตรงนี้
  romanised: jɔ̀ɔt trong-níi
  zh: 请在这里停车
  ru: Остановите здесь, пожалуйста
  de: Bitte halten Sie hier
  rewordings: [Stop here, Please stop here, Let me out here]
- id: slow-down
  en: Please drive more slowly
  th: ช่วยขับช้าลงหน่อย
  romanised: chûai khàp cháa long nɔ̀i
  zh: 请开慢一点
  ru: Езжайте медленнее, пожалуйста
  de: Bitte fahren Sie langsamer
  rewordings: [Drive slowly, Please drive slowly]
- id: wait-here
  en: Please wait here
  th: ช่วยรอตรงนี้
  romanised: chûai rɔɔ trong-níi
  zh: 请在这里等
  ru: Подождите здесь, пожалуйста
  de: Bitte warten Sie hier
  rewordings: [Wait here, 'Can you wait here?']
  replies: [can-do, cannot-do]
- id: pick-up-later
  en: Can you pick me up later?
  th: กลับมารับทีหลังได้ไหม
  romanised: glàp maa ráp thii-lǎng dâai mái
  zh: 你可以晚点来接我吗？
  ru: Вы можете забрать меня позже?
  de: Können Sie mich später abholen?
  rewordings: ['Can you pick us up later?']
  replies: [can-do, cannot-do]
- id: turn-on-air
  en: Please turn on the air conditioning
  th: ช่วยเปิดแอร์หน่อย
  romanised: chûai pə̀ət ɛɛ nɔ̀i
  zh: 请开空调
  ru: Включите кондиционер, пожалуйста
  de: Bitte schalten Sie die Klimaanlage ein
  rewordings: ['Can you turn on the air conditioning?']
- id: turn-off-air
  en: Please turn off the air conditioning
  th: ช่วยปิดแอร์หน่อย
  romanised: chûai pìt ɛɛ nɔ̀i
  zh: 请关空调
  ru: Выключите кондиционер, пожалуйста
  de: Bitte schalten Sie die Klimaanlage aus
  rewordings: ['Can you turn off the air conditioning?']
- id: open-boot
  en: Please open the boot
  th: ช่วยเปิดท้ายรถหน่อย
  romanised: chûai pə̀ət tháai rót nɔ̀i
  zh: 请打开后备箱
  ru: Откройте багажник, пожалуйста
  de: Bitte öffnen Sie den Kofferraum
  rewordings: [Please open the trunk]
- id: child-seat
  en: Do you have a child seat?
  th: มีคาร์ซีทสำหรับเด็กไหม
  romanised: mii khaa-sìit sǎm-ràp dèk mái
  zh: 有儿童座椅吗？
  ru: У вас есть детское кресло?
  de: Haben Sie einen Kindersitz?
  replies: [we-have, we-do-not-have]
- id: where-bus-stop
  en: Where is the bus stop?
  th: ป้ายรถเมล์อยู่ที่ไหน
  romanised: pâai rót-mee yùu thîi-nǎi
  zh: 公交车站在哪里？
  ru: Где автобусная остановка?
  de: Wo ist die Bushaltestelle?
  rewordings: ['Where is the nearest bus stop?']
  replies: [over-there]
- id: next-bus
  en: When is the next bus?
  th: รถเมล์คันต่อไปมากี่โมง
  romanised: rót-mee khan tɔ̀ɔ-pai maa gìi moong
  zh: 下一班公交车几点来？
  ru: Когда следующий автобус?
  de: Wann kommt der nächste Bus?
  rewordings: ['What time is the next bus?']
  replies: [about-minutes]
- id: last-bus
  en: When is the last bus?
  th: รถเมล์เที่ยวสุดท้ายกี่โมง
  romanised: rót-mee thîao sùt-tháai gìi moong
  zh: 末班车几点？
  ru: Когда последний автобус?
  de: Wann fährt der letzte Bus?
  rewordings: ['What time is the last bus?']
- id: bus-to-airport
  en: Does this bus go to the airport?
  th: รถคันนี้ไปสนามบินไหม
  romanised: rót khan níi pai sà-nǎam-bin mái
  zh: 这辆车去机场吗？
  ru: Этот автобус идёт в аэропорт?
  de: Fährt dieser Bus zum Flughafen?
  replies: ['yes', 'no']
- id: tell-me-arrive
  en: Please tell me when we arrive
  th: ถึงแล้วช่วยบอกด้วย
  romanised: thʉ̌ng lɛ́ɛo chûai bɔ̀ɔk dûai
  zh: 到了请告诉我
  ru: Скажите, когда приедем
  de: Bitte sagen Sie mir, wenn wir da sind
  replies: [can-do]
- id: we-have-arrived
  en: We have arrived
  th: ถึงแล้ว
  romanised: thʉ̌ng lɛ́ɛo
  zh: 到了
  ru: Мы приехали
  de: Wir sind da
  is_reply: true
- id: where-tickets
  en: Where can I buy a ticket?
  th: ซื้อตั๋วได้ที่ไหน
  romanised: sʉ́ʉ tǔa dâai thîi-nǎi
  zh: 在哪里买票？
  ru: Где купить билет?
  de: Wo kann ich ein Ticket kaufen?
  rewordings: ['Where can I buy tickets?', 'Where do I buy tickets?']
  replies: [over-there]
- id: tickets
  en: '{number} tickets, please'
  th: ขอตั๋ว {number} ใบ
  romanised: khɔ̌ɔ tǔa {number} bai
  zh: 请给我{number}张票
  ru: 'Билеты, пожалуйста: {number} шт.'
  de: '{number} Tickets, bitte'
  rewordings: ['I would like {number} tickets']
  replies: [it-is-baht]
- id: ticket-price
  en: How much is a ticket?
  th: ตั๋วราคาเท่าไหร่
  romanised: tǔa raa-khaa thâo-rài
  zh: 票多少钱？
  ru: Сколько стоит билет?
  de: Was kostet ein Ticket?
  rewordings: ['How much is the ticket?']
  replies: [it-is-baht]
- id: one-way
  en: One way
  th: เที่ยวเดียว
  romanised: thîao diao
  zh: 单程
  ru: В одну сторону
  de: Einfache Fahrt
- id: return-trip
  en: Return trip
  th: ไปกลับ
  romanised: pai glàp
  zh: 往返
  ru: Туда и обратно
  de: Hin und zurück
  rewordings: [Round trip]
- id: where-pier
  en: Where is the pier?
  th: ท่าเรืออยู่ที่ไหน
  romanised: thâa-rʉa yùu thîi-nǎi
  zh: 码头在哪里？
  ru: Где пирс?
  de: Wo ist der Pier?
  replies: [over-there]
- id: boat-leaves
  en: What time does the boat leave?
  th: เรือออกกี่โมง
  romanised: rʉa ɔ̀ɔk gìi moong
  zh: 船几点开？
  ru: Во сколько отправляется лодка?
  de: Wann fährt das Boot ab?
  rewordings: ['When does the boat leave?', 'When does the ferry leave?', 'What time does the ferry leave?']
- id: boat-returns
  en: What time does the boat come back?
  th: เรือกลับกี่โมง
  romanised: rʉa glàp gìi moong
  zh: 船几点回来？
  ru: Во сколько лодка возвращается?
  de: Wann kommt das Boot zurück?
- id: rent-scooter
  en: I would like to rent a scooter
  th: อยากเช่ามอเตอร์ไซค์
  romanised: yàak châo mɔɔ-təə-sai
  zh: 我想租摩托车
  ru: Я хочу арендовать скутер
  de: Ich möchte einen Roller mieten
  rewordings: [I want to rent a scooter, I want to rent a motorbike, 'Can I rent a scooter?']
  replies: [how-many-days, see-licence]
- id: rent-car
  en: I would like to rent a car
  th: อยากเช่ารถยนต์
  romanised: yàak châo rót-yon
  zh: 我想租车
  ru: Я хочу арендовать машину
  de: Ich möchte ein Auto mieten
  rewordings: [I want to rent a car]
  replies: [how-many-days, see-licence]
- id: how-many-days
  en: For how many days?
  th: กี่วัน
  romanised: gìi wan
  zh: 几天？
  ru: На сколько дней?
  de: Für wie viele Tage?
  replies: [days]
  is_reply: true
- id: days
  en: '{number} days'
  th: '{number} วัน'
  romanised: '{number} wan'
  zh: '{number}天'
  ru: '{number} дн.'
  de: '{number} Tage'
  rewordings: ['For {number} days']
- id: price-per-day
  en: How much is it per day?
  th: วันละเท่าไหร่
  romanised: wan lá thâo-rài
  zh: 一天多少钱？
  ru: Сколько стоит в день?
  de: Was kostet es pro Tag?
  rewordings: ['How much per day?']
  replies: [it-is-baht]
- id: insurance-included
  en: Is insurance included?
  th: รวมประกันไหม
  romanised: ruam prà-gan mái
  zh: 含保险吗？
  ru: Страховка включена?
  de: Ist die Versicherung inbegriffen?
  rewordings: ['Does it include insurance?']
  replies: [it-is-included, not-included]
- id: need-helmet
  en: I need a helmet
  th: ขอหมวกกันน็อกด้วย
  romanised: khɔ̌ɔ mùak gan-nɔ́k dûai
  zh: 我需要头盔
  ru: Мне нужен шлем
  de: Ich brauche einen Helm
  rewordings: ['Can I have a helmet?']
- id: deposit-not-passport
  en: Can I leave a cash deposit instead of my passport?
  th: วางเงินมัดจำแทนพาสปอร์ตได้ไหม
  romanised: waang ngən mát-jam thɛɛn pháat-sà-pɔ̀ɔt dâai mái
  zh: 可以交押金代替护照吗？
  ru: Можно оставить денежный залог вместо паспорта?
  de: Kann ich statt meines Passes eine Kaution hinterlegen?
  replies: [can-do, cannot-do]
- id: see-licence
  en: May I see your driving licence?
  th: ขอดูใบขับขี่หน่อย
  romanised: khɔ̌ɔ duu bai-khàp-khìi nɔ̀i
  zh: 可以看一下您的驾照吗？
  ru: Можно ваши водительские права?
  de: Darf ich Ihren Führerschein sehen?
  replies: [here-you-are]
  is_reply: true
- id: here-you-are
  en: Here you are
  th: นี่
  romanised: nîi
  zh: 给你
  ru: Вот, пожалуйста
  de: Bitte schön
  rewordings: [Here it is, Here you go]
- id: scratch-was-there
  en: This scratch was already there
  th: รอยนี้มีอยู่ก่อนแล้ว
  romanised: rɔɔi níi mii yùu gɔ̀ɔn lɛ́ɛo
  zh: 这道划痕本来就有
  ru: Эта царапина уже была
  de: Dieser Kratzer war schon da
- id: where-petrol
  en: Where is a petrol station?
  th: ปั๊มน้ำมันอยู่ที่ไหน
  romanised: pám nám-man yùu thîi-nǎi
  zh: 加油站在哪里？
  ru: Где заправка?
  de: Wo ist eine Tankstelle?
  rewordings: ['Where is the nearest gas station?', 'Where is the nearest petrol station?', 'Where is the gas station?']
  replies: [go-straight]
- id: fill-up
  en: Fill it up, please
  th: เต็มถัง
  romanised: tem thǎng
  zh: 请加满
  ru: Полный бак, пожалуйста
  de: Volltanken, bitte
  rewordings: ['Full tank, please']
- id: flat-tyre
  en: I have a flat tyre
  th: ยางแบน
  romanised: yaang bɛɛn
  zh: 轮胎没气了
  ru: У меня спустило колесо
  de: Ich habe einen Platten
  rewordings: [I have a flat tire]
- id: will-not-start
  en: The engine will not start
  th: รถสตาร์ทไม่ติด
  romanised: rót sà-táat mâi tìt
  zh: 车发动不了
  ru: Двигатель не заводится
  de: Der Motor springt nicht an
  rewordings: [My scooter will not start, My car will not start]
- id: park-here
  en: Can I park here?
  th: จอดรถตรงนี้ได้ไหม
  romanised: jɔ̀ɔt rót trong-níi dâai mái
  zh: 可以在这里停车吗？
  ru: Здесь можно припарковаться?
  de: Kann ich hier parken?
  replies: [can-do, cannot-do]
