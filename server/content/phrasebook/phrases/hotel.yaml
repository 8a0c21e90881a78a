- id: have-reservation
  en: I have a reservation
  th: '{I}จองไว้แล้ว'
  romanised: '{I} jɔɔng wái lɛ́ɛo'
  zh: 我有预订
  ru: У меня есть бронь
  de: Ich habe eine Reservierung
  rewordings: [I have a booking, We have a reservation]
  replies: [your-name, see-passport]
- id: room-available
  en: Do you have a room available?
  th: มีห้องว่างไหม
  romanised: mii hɔ̂ng wâang mái
  zh: 有空房吗？
  ru: У вас есть свободный номер?
  de: Haben Sie ein Zimmer frei?
  rewordings: ['Do you have a room?', 'Do you have any rooms available?']
  replies: [we-have, we-are-full]
- id: we-are-full
  en: We are full
  th: เต็มแล้ว
  romanised: tem lɛ́ɛo
  zh: 已经满了
  ru: Мест нет
  de: Wir sind ausgebucht
  is_reply: true
- id: price-per-night
  en: How much is it per night?
  th: คืนละเท่าไหร่
  romanised: khʉʉn lá thâo-rài
  zh: 一晚多少钱？
  ru: Сколько стоит за ночь?
  de: Was kostet es pro Nacht?
  rewordings: ['How much per night?']
  replies: [it-is-baht]
- id: see-passport
  en: May I see your passport?
  th: ขอดูพาสปอร์ตหน่อย
  romanised: khɔ̌ɔ duu pháat-sà-pɔ̀ɔt nɔ̀i
  zh: 可以看一下您的护照吗？
  ru: Можно ваш паспорт?
  de: Darf ich Ihren Pass sehen?
  replies: [here-you-are]
  is_reply: true
- id: see-room
  en: May I see the room?
  th: ขอดูห้องได้ไหม
  romanised: khɔ̌ɔ duu hɔ̂ng dâai mái
  zh: 可以看看房间吗？
  ru: Можно посмотреть номер?
  de: Darf ich das Zimmer sehen?
  rewordings: ['Can I see the room?']
  replies: [can-do]
- id: check-in
  en: I would like to check in
  th: ขอเช็กอิน
  romanised: khɔ̌ɔ chék-in
  zh: 我要办理入住
  ru: Я хочу заселиться
  de: Ich möchte einchecken
  rewordings: [I want to check in]
  replies: [see-passport]
- id: check-out
  en: I would like to check out
  th: ขอเช็กเอาต์
  romanised: khɔ̌ɔ chék-áo
  zh: 我要退房
  ru: Я хочу выселиться
  de: Ich möchte auschecken
  rewordings: [I want to check out]
  replies: [one-moment]
- id: check-out-time
  en: What time is check-out?
  th: เช็กเอาต์กี่โมง
  romanised: chék-áo gìi moong
  zh: 几点退房？
  ru: Во сколько выезд?
  de: Wann ist der Check-out?
  rewordings: ['What time is checkout?', 'When is checkout?']
- id: late-check-out
  en: Can I check out late?
  th: ขอเช็กเอาต์สายได้ไหม
  romanised: khɔ̌ɔ chék-áo sǎai dâai mái
  zh: 可以延迟退房吗？
  ru: Можно выехать позже?
  de: Kann ich später auschecken?
  rewordings: ['Can I have a late checkout?']
  replies: [can-do, cannot-do]
- id: one-more-night
  en: I would like to stay one more night
  th: ขอพักต่ออีกหนึ่งคืน
  romanised: khɔ̌ɔ phák tɔ̀ɔ ìik nʉ̀ng khʉʉn
  zh: 我想再住一晚
  ru: Я хочу остаться ещё на одну ночь
  de: Ich möchte eine Nacht länger bleiben
  rewordings: ['Can I stay one more night?']
  replies: [can-do, we-are-full]
- id: breakfast-included
  en: Is breakfast included?
  th: รวมอาหารเช้าไหม
  romanised: ruam aa-hǎan cháao mái
  zh: 含早餐吗？
  ru: Завтрак включён?
  de: Ist das Frühstück inbegriffen?
  replies: [it-is-included, not-included]
- id: it-is-included
  en: It is included
  th: รวมแล้ว
  romanised: ruam lɛ́ɛo
  zh: 已包含
  ru: Это включено
  de: Es ist inbegriffen
  is_reply: true
- id: not-included
  en: It is not included
  th: ไม่รวม
  romanised: mâi ruam
  zh: 不包含
  ru: Это не включено
  de: Es ist nicht inbegriffen
  is_reply: true
- id: breakfast-time
  en: What time is breakfast?
  th: อาหารเช้ากี่โมง
  romanised: aa-hǎan cháao gìi moong
  zh: 早餐几点？
  ru: Во сколько завтрак?
  de: Wann gibt es Frühstück?
  rewordings: ['When is breakfast?']
- id: wifi-password
  en: What is the Wi-Fi password?
  th: รหัสไวไฟคืออะไร
  romanised: rá-hàt wai-fai khʉʉ à-rai
  zh: 无线网密码是什么？
  ru: Какой пароль от Wi-Fi?
  de: Wie lautet das WLAN-Passwort?
  rewordings: ['What is the wifi password?']
- id: have-wifi
  en: Do you have Wi-Fi?
  th: มีไวไฟไหม
  romanised: mii wai-fai mái
  zh: 有无线网吗？
  ru: У вас есть Wi-Fi?
  de: Haben Sie WLAN?
  rewordings: ['Do you have wifi?', 'Is there wifi?']
  replies: [we-have, we-do-not-have]
- id: leave-luggage
  en: Can I leave my luggage here?
  th: ฝากกระเป๋าไว้ที่นี่ได้ไหม
  romanised: fàak grà-pǎo wái thîi-nîi dâai mái
  zh: 可以把行李寄存在这里吗？
  ru: Можно оставить здесь багаж?
  de: Kann ich mein Gepäck hier lassen?
  rewordings: ['Can I leave my bags here?', 'Can we leave our bags here?']
  replies: [can-do, cannot-do]
- id: room-number
  en: My room number is {number}
  th: '{I}อยู่ห้อง {number}'
  romanised: '{I} yùu hɔ̂ng {number}'
  zh: 我的房间号是{number}
  ru: Номер моей комнаты {number}
  de: Meine Zimmernummer ist {number}
  rewordings: ['I am in room {number}']
- id: lost-key
  en: I have lost my key
  th: '{I}ทำกุญแจหาย'
  romanised: '{I} tham gun-jɛɛ hǎai'
  zh: 我的钥匙丢了
  ru: У меня потерялся ключ
  de: Ich habe meinen Schlüssel verloren
  rewordings: [I lost my key, I lost my room key]
- id: air-broken
  en: The air conditioning is not working
  th: แอร์เสีย
  romanised: ɛɛ sǐa
  zh: 空调坏了
  ru: Кондиционер не работает
  de: Die Klimaanlage funktioniert nicht
  rewordings: [The air conditioning does not work, The air conditioner is broken]
  replies: [send-someone]
- id: no-hot-water
  en: There is no hot water
  th: ไม่มีน้ำอุ่น
  romanised: mâi mii náam ùn
  zh: 没有热水
  ru: Нет горячей воды
  de: Es gibt kein warmes Wasser
  replies: [send-someone]
- id: toilet-blocked
  en: The toilet is blocked
  th: ชักโครกตัน
  romanised: chák-khrôok tan
  zh: 马桶堵了
  ru: Унитаз засорился
  de: Die Toilette ist verstopft
  rewordings: [The toilet is clogged]
  replies: [send-someone]
- id: power-out
  en: The power is out
  th: ไฟดับ
  romanised: fai dàp
  zh: 停电了
  ru: Нет электричества
  de: Der Strom ist ausgefallen
  rewordings: [There is no electricity]
  replies: [send-someone]
- id: room-noisy
  en: The room is too noisy
  th: ห้องเสียงดังเกินไป
  romanised: hɔ̂ng sǐang dang gəən pai
  zh: 房间太吵了
  ru: В номере слишком шумно
  de: Das Zimmer ist zu laut
  rewordings: [My room is too noisy]
- id: send-someone
  en: I will send someone to look
  th: เดี๋ยวให้คนไปดู
  romanised: dǐao hâi khon pai duu
  zh: 我派人去看看
  ru: Я пришлю кого-нибудь посмотреть
  de: Ich schicke jemanden vorbei
  is_reply: true
- id: change-room
  en: Can I change rooms?
  th: ขอเปลี่ยนห้องได้ไหม
  romanised: khɔ̌ɔ plìan hɔ̂ng dâai mái
  zh: 可以换房间吗？
  ru: Можно поменять номер?
  de: Kann ich das Zimmer wechseln?
  rewordings: ['Can I change my room?']
  replies: [can-do, cannot-do]
- id: clean-room
  en: Please clean the room
  th: ช่วยทำความสะอาดห้องด้วย
  romanised: chûai tham khwaam-sà-àat hɔ̂ng dûai
  zh: 请打扫房间
  ru: Уберите номер, пожалуйста
  de: Bitte reinigen Sie das Zimmer
  rewordings: [Please clean my room]
- id: more-towels
  en: More towels, please
  th: ขอผ้าเช็ดตัวเพิ่ม
  romanised: khɔ̌ɔ phâa-chét-tua phə̂əm
  zh: 请多给几条毛巾
  ru: Ещё полотенца, пожалуйста
  de: Mehr Handtücher, bitte
  rewordings: ['Can I have more towels?', I need more towels]
- id: toilet-paper
  en: Toilet paper, please
  th: ขอกระดาษชำระ
  romanised: khɔ̌ɔ grà-dàat cham-rá
  zh: 请给我卫生纸
  ru: Туалетную бумагу, пожалуйста
  de: Toilettenpapier, bitte
  rewordings: [I need toilet paper]
- id: laundry
  en: Do you have a laundry service?
  th: มีบริการซักผ้าไหม
  romanised: mii bɔɔ-rí-gaan sák phâa mái
  zh: 有洗衣服务吗？
  ru: У вас есть прачечная?
  de: Haben Sie einen Wäscheservice?
  rewordings: ['Do you do laundry?']
  replies: [we-have, we-do-not-have]
- id: charge-phone
  en: Can I charge my phone here?
  th: ขอชาร์จโทรศัพท์ที่นี่ได้ไหม
  romanised: khɔ̌ɔ cháat thoo-rá-sàp thîi-nîi dâai mái
  zh: 可以在这里给手机充电吗？
  ru: Можно здесь зарядить телефон?
  de: Kann ich hier mein Handy laden?
  rewordings: ['Can I charge my phone?']
  replies: [can-do, cannot-do]
