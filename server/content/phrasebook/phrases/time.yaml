- id: what-time
  en: What time is it?
  th: ตอนนี้กี่โมง
  romanised: tɔɔn-níi gìi moong
  zh: 现在几点？
  ru: Который час?
  de: Wie spät ist es?
  rewordings: ['What is the time?']
- id: what-time-open
  en: What time do you open?
  th: เปิดกี่โมง
  romanised: pə̀ət gìi moong
  zh: 几点开门？
  ru: Во сколько вы открываетесь?
  de: Wann öffnen Sie?
  rewordings: ['What time does it open?', 'When does it open?', 'When do you open?']
- id: what-time-close
  en: What time do you close?
  th: ปิดกี่โมง
  romanised: pìt gìi moong
  zh: 几点关门？
  ru: Во сколько вы закрываетесь?
  de: Wann schließen Sie?
  rewordings: ['What time does it close?', 'When does it close?', 'When do you close?']
- id: open-today
  en: Are you open today?
  th: วันนี้เปิดไหม
  romanised: wan-níi pə̀ət mái
  zh: 今天营业吗？
  ru: Вы сегодня работаете?
  de: Haben Sie heute geöffnet?
  rewordings: ['Is it open today?']
  replies: [we-are-open, we-are-closed]
- id: open-tomorrow
  en: Are you open tomorrow?
  th: พรุ่งนี้เปิดไหม
  romanised: phrûng-níi pə̀ət mái
  zh: 明天营业吗？
  ru: Вы завтра работаете?
  de: Haben Sie morgen geöffnet?
  rewordings: ['Is it open tomorrow?']
- id: we-are-open
  en: We are open
  th: เปิดอยู่
  romanised: pə̀ət yùu
  zh: 正在营业
  ru: Мы открыты
  de: Wir haben geöffnet
  is_reply: true
- id: we-are-closed
  en: We are closed
  th: ปิดแล้ว
  romanised: pìt lɛ́ɛo
  zh: 已经关门了
  ru: Мы закрыты
  de: Wir haben geschlossen
  is_reply: true
- id: how-long
  en: How long does it take?
  th: ใช้เวลานานเท่าไหร่
  romanised: chái wee-laa naan thâo-rài
  zh: 需要多长时间？
  ru: Сколько времени это займёт?
  de: Wie lange dauert es?
  rewordings: ['How long will it take?']
  replies: [about-minutes, about-hours]
- id: how-long-wait
  en: How long is the wait?
  th: ต้องรอนานเท่าไหร่
  romanised: tɔ̂ng rɔɔ naan thâo-rài
  zh: 要等多久？
  ru: Сколько нужно ждать?
  de: Wie lange muss man warten?
  rewordings: ['How long do I have to wait?']
  replies: [about-minutes]
- id: about-minutes
  en: About {number} minutes
  th: ประมาณ {number} นาที
  romanised: prà-maan {number} naa-thii
  zh: 大约{number}分钟
  ru: Примерно {number} мин
  de: Etwa {number} Minuten
  is_reply: true
- id: about-hours
  en: About {number} hr
  th: ประมาณ {number} ชั่วโมง
  romanised: prà-maan {number} chûa-moong
  zh: 大约{number}小时
  ru: Примерно {number} ч
  de: Etwa {number} Std.
  rewordings: ['About {number} hours', 'About {number} hour']
  is_reply: true
- id: what-time-start
  en: What time does it start?
  th: เริ่มกี่โมง
  romanised: rə̂əm gìi moong
  zh: 几点开始？
  ru: Во сколько начало?
  de: Wann fängt es an?
  rewordings: ['When does it start?']
- id: when-ready
  en: When will it be ready?
  th: จะเสร็จเมื่อไหร่
  romanised: jà sèt mʉ̂a-rài
  zh: 什么时候能好？
  ru: Когда будет готово?
  de: Wann ist es fertig?
  replies: [today, tomorrow, about-hours]
- id: in-a-hurry
  en: I am in a hurry
  th: '{I}รีบ'
  romanised: '{I} rîip'
  zh: 我赶时间
  ru: Я тороплюсь
  de: Ich habe es eilig
- id: no-hurry
  en: There is no hurry
  th: ไม่ต้องรีบ
  romanised: mâi tɔ̂ng rîip
  zh: 不用着急
  ru: Не торопитесь
  de: Es eilt nicht
  rewordings: [Take your time, No rush]
- id: will-be-late
  en: I will be late
  th: '{I}จะไปสาย'
  romanised: '{I} jà pai sǎai'
  zh: 我会迟到
  ru: Я опоздаю
  de: Ich werde mich verspäten
  rewordings: [I am running late]
- id: back-soon
  en: I will be right back
  th: เดี๋ยวมา
  romanised: dǐao maa
  zh: 我马上回来
  ru: Я скоро вернусь
  de: Ich bin gleich zurück
- id: today
  en: Today
  th: วันนี้
  romanised: wan-níi
  zh: 今天
  ru: Сегодня
  de: Heute
  is_bare: true
- id: tomorrow
  en: Tomorrow
  th: พรุ่งนี้
  romanised: phrûng-níi
  zh: 明天
  ru: Завтра
  de: Morgen
  is_bare: true
- id: yesterday
  en: Yesterday
  th: เมื่อวาน
  romanised: mʉ̂a-waan
  zh: 昨天
  ru: Вчера
  de: Gestern
  is_bare: true
- id: now
  en: Now
  th: ตอนนี้
  romanised: tɔɔn-níi
  zh: 现在
  ru: Сейчас
  de: Jetzt
  rewordings: [Right now]
  is_bare: true
- id: tonight
  en: Tonight
  th: คืนนี้
  romanised: khʉʉn-níi
  zh: 今晚
  ru: Сегодня вечером
  de: Heute Abend
  is_bare: true
- id: in-the-morning
  en: In the morning
  th: ตอนเช้า
  romanised: tɔɔn cháao
  zh: 早上
  ru: Утром
  de: Am Morgen
  is_bare: true
- id: in-the-afternoon
  en: In the afternoon
  th: ตอนบ่าย
  romanised: tɔɔn bàai
  zh: 下午
  ru: Днём
  de: Am Nachmittag
  is_bare: true
- id: in-the-evening
  en: In the evening
  th: ตอนเย็น
  romanised: tɔɔn yen
  zh: 傍晚
  ru: Вечером
  de: Am Abend
  is_bare: true
- id: monday
  en: Monday
  th: วันจันทร์
  romanised: wan jan
  zh: 星期一
  ru: Понедельник
  de: Montag
  is_bare: true
- id: tuesday
  en: Tuesday
  th: วันอังคาร
  romanised: wan ang-khaan
  zh: 星期二
  ru: Вторник
  de: Dienstag
  is_bare: true
- id: wednesday
  en: Wednesday
  th: วันพุธ
  romanised: wan phút
  zh: 星期三
  ru: Среда
  de: Mittwoch
  is_bare: true
- id: thursday
  en: Thursday
  th: วันพฤหัสบดี
  romanised: wan phá-rʉ́-hàt-sà-bɔɔ-dii
  zh: 星期四
  ru: Четверг
  de: Donnerstag
  is_bare: true
- id: friday
  en: Friday
  th: วันศุกร์
  romanised: wan sùk
  zh: 星期五
  ru: Пятница
  de: Freitag
  is_bare: true
- id: saturday
  en: Saturday
  th: วันเสาร์
  romanised: wan sǎo
  zh: 星期六
  ru: Суббота
  de: Samstag
  is_bare: true
- id: sunday
  en: Sunday
  th: วันอาทิตย์
  romanised: wan aa-thít
  zh: 星期日
  ru: Воскресенье
  de: Sonntag
  is_bare: true
