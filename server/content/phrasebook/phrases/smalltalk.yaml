- id: how-are-you
  en: How are you?
  th: สบายดีไหม
  romanised: sà-baai dii mái
  zh: 你好吗？
  ru: Как дела?
  de: Wie geht es Ihnen?
  rewordings: ['How are you doing?']
  replies: [i-am-fine]
- id: i-am-fine
  en: I am fine
  th: สบายดี
  romanised: sà-baai dii
  zh: 我很好
  ru: У меня всё хорошо
  de: Mir geht es gut
  rewordings: [I am well, I am good]
- id: and-you
  en: And you?
  th: แล้วคุณล่ะ
  romanised: lɛ́ɛo khun lâ
  zh: 你呢？
  ru: А вы?
  de: Und Sie?
  rewordings: ['What about you?']
- id: your-name
  en: What is your name?
  th: คุณชื่ออะไร
  romanised: khun chʉ̂ʉ à-rai
  zh: 你叫什么名字？
  ru: Как вас зовут?
  de: Wie heißen Sie?
- id: nice-to-meet
  en: Nice to meet you
  th: ยินดีที่ได้รู้จัก
  romanised: yin-dii thîi dâai rúu-jàk
  zh: 很高兴认识你
  ru: Приятно познакомиться
  de: Freut mich, Sie kennenzulernen
  rewordings: [Pleased to meet you]
- id: where-from
  en: Where are you from?
  th: คุณมาจากไหน
  romanised: khun maa jàak nǎi
  zh: 你从哪里来？
  ru: Откуда вы?
  de: Woher kommen Sie?
  rewordings: ['Where do you come from?']
  replies: [from-england, from-america, from-germany, from-russia, from-china, from-australia]
- id: from-england
  en: I am from England
  th: '{I}มาจากอังกฤษ'
  romanised: '{I} maa jàak ang-grìt'
  zh: 我来自英格兰
  ru: Я из Англии
  de: Ich komme aus England
  rewordings: [I come from England]
- id: from-america
  en: I am from the United States
  th: '{I}มาจากอเมริกา'
  romanised: '{I} maa jàak à-mee-rí-gaa'
  zh: 我来自美国
  ru: Я из США
  de: Ich komme aus den USA
  rewordings: [I am from America, I am from the USA]
- id: from-germany
  en: I am from Germany
  th: '{I}มาจากเยอรมนี'
  romanised: '{I} maa jàak yəə-rá-má-nii'
  zh: 我来自德国
  ru: Я из Германии
  de: Ich komme aus Deutschland
  rewordings: [I come from Germany]
- id: from-russia
  en: I am from Russia
  th: '{I}มาจากรัสเซีย'
  romanised: '{I} maa jàak rát-sia'
  zh: 我来自俄罗斯
  ru: Я из России
  de: Ich komme aus Russland
  rewordings: [I come from Russia]
- id: from-china
  en: I am from China
  th: '{I}มาจากจีน'
  romanised: '{I} maa jàak jiin'
  zh: 我来自中国
  ru: Я из Китая
  de: Ich komme aus China
  rewordings: [I come from China]
- id: from-australia
  en: I am from Australia
  th: '{I}มาจากออสเตรเลีย'
  romanised: '{I} maa jàak ɔ́ɔt-sà-tree-lia'
  zh: 我来自澳大利亚
  ru: Я из Австралии
  de: Ich komme aus Australien
  rewordings: [I come from Australia]
- id: from-india
  en: I am from India
  th: '{I}มาจากอินเดีย'
  romanised: '{I} maa jàak in-dia'
  zh: 我来自印度
  ru: Я из Индии
  de: Ich komme aus Indien
  rewordings: [I come from India]
- id: from-france
  en: I am from France
  th: '{I}มาจากฝรั่งเศส'
  romanised: '{I} maa jàak fà-ràng-sèet'
  zh: 我来自法国
  ru: Я из Франции
  de: Ich komme aus Frankreich
  rewordings: [I come from France]
- id: on-holiday
  en: I am on holiday
  th: '{I}มาเที่ยว'
  romanised: '{I} maa thîao'
  zh: 我是来度假的
  ru: Я в отпуске
  de: Ich bin im Urlaub
  rewordings: [I am on vacation, I am here on holiday]
- id: live-in-phuket
  en: I live in Phuket
  th: '{I}อาศัยอยู่ที่ภูเก็ต'
  romanised: '{I} aa-sǎi yùu thîi phuu-gèt'
  zh: 我住在普吉岛
  ru: Я живу на Пхукете
  de: Ich wohne auf Phuket
- id: first-time
  en: This is my first time in Thailand
  th: '{I}มาเมืองไทยครั้งแรก'
  romanised: '{I} maa mʉang thai khráng rɛ̂ɛk'
  zh: 这是我第一次来泰国
  ru: Я впервые в Таиланде
  de: Ich bin zum ersten Mal in Thailand
  rewordings: [It is my first time in Thailand]
- id: love-thailand
  en: I love Thailand
  th: '{I}รักเมืองไทย'
  romanised: '{I} rák mʉang thai'
  zh: 我爱泰国
  ru: Я люблю Таиланд
  de: Ich liebe Thailand
- id: how-long-staying
  en: How many days are you staying?
  th: จะอยู่กี่วัน
  romanised: jà yùu gìi wan
  zh: 你要待几天？
  ru: На сколько дней вы приехали?
  de: Wie viele Tage bleiben Sie?
  replies: [staying-days]
  is_reply: true
- id: staying-days
  en: I am staying for {number} days
  th: '{I}จะอยู่ {number} วัน'
  romanised: '{I} jà yùu {number} wan'
  zh: 我要待{number}天
  ru: Я пробуду здесь {number} дн.
  de: Ich bleibe {number} Tage
- id: how-old
  en: How old are you?
  th: คุณอายุเท่าไหร่
  romanised: khun aa-yú thâo-rài
  zh: 你多大了？
  ru: Сколько вам лет?
  de: Wie alt sind Sie?
  replies: [years-old]
- id: years-old
  en: I am {number} years old
  th: '{I}อายุ {number} ปี'
  romanised: '{I} aa-yú {number} pii'
  zh: 我{number}岁
  ru: 'Мой возраст: {number}'
  de: Ich bin {number} Jahre alt
- id: with-family
  en: I am here with my family
  th: '{I}มากับครอบครัว'
  romanised: '{I} maa gàp khrɔ̂ɔp-khrua'
  zh: 我和家人一起来的
  ru: Я здесь с семьёй
  de: Ich bin mit meiner Familie hier
- id: alone
  en: I am travelling alone
  th: '{I}มาคนเดียว'
  romanised: '{I} maa khon diao'
  zh: 我一个人旅行
  ru: Я путешествую в одиночку
  de: Ich reise allein
  rewordings: [I am traveling alone]
- id: my-friend
  en: This is my friend
  th: นี่เพื่อน{I}
  romanised: nîi phʉ̂an {I}
  zh: 这是我的朋友
  ru: Это мой друг
  de: Das ist mein Freund
- id: very-beautiful
  en: It is very beautiful
  th: สวยมาก
  romanised: sǔai mâak
  zh: 非常漂亮
  ru: Очень красиво
  de: Es ist sehr schön
  rewordings: [Very beautiful, So beautiful]
- id: very-good
  en: Very good
  th: ดีมาก
  romanised: dii mâak
  zh: 很好
  ru: Очень хорошо
  de: Sehr gut
  rewordings: [Great, Excellent]
- id: great-fun
  en: It is great fun
  th: สนุกมาก
  romanised: sà-nùk mâak
  zh: 很好玩
  ru: Очень весело
  de: Es macht viel Spaß
- id: i-like-it
  en: I like it
  th: '{I}ชอบ'
  romanised: '{I} chɔ̂ɔp'
  zh: 我喜欢
  ru: Мне нравится
  de: Es gefällt mir
- id: i-do-not-like-it
  en: I do not like it
  th: '{I}ไม่ชอบ'
  romanised: '{I} mâi chɔ̂ɔp'
  zh: 我不喜欢
  ru: Мне не нравится
  de: Es gefällt mir nicht
- id: you-are-kind
  en: You are very kind
  th: คุณใจดีมาก
  romanised: khun jai-dii mâak
  zh: 你真好
  ru: Вы очень добры
  de: Sie sind sehr freundlich
- id: hot-today
  en: It is very hot today
  th: วันนี้ร้อนมาก
  romanised: wan-níi rɔ́ɔn mâak
  zh: 今天很热
  ru: Сегодня очень жарко
  de: Heute ist es sehr heiß
- id: will-it-rain
  en: Will it rain today?
  th: วันนี้ฝนจะตกไหม
  romanised: wan-níi fǒn jà tòk mái
  zh: 今天会下雨吗？
  ru: Сегодня будет дождь?
  de: Wird es heute regnen?
  rewordings: ['Is it going to rain today?']
  replies: [maybe, i-do-not-know]
- id: i-am-tired
  en: I am tired
  th: '{I}เหนื่อย'
  romanised: '{I} nʉ̀ai'
  zh: 我累了
  ru: Я чувствую усталость
  de: Ich bin müde
- id: see-you
  en: See you again
  th: แล้วเจอกันใหม่
  romanised: lɛ́ɛo jəə gan mài
  zh: 下次见
  ru: До встречи
  de: Bis bald
  rewordings: [See you, See you later]
- id: see-you-tomorrow
  en: See you tomorrow
  th: เจอกันพรุ่งนี้
  romanised: jəə gan phrûng-níi
  zh: 明天见
  ru: До завтра
  de: Bis morgen
- id: good-night
  en: Good night
  th: ราตรีสวัสดิ์
  romanised: raa-trii sà-wàt
  zh: 晚安
  ru: Спокойной ночи
  de: Gute Nacht
- id: good-luck
  en: Good luck
  th: โชคดี
  romanised: chôok dii
  zh: 祝你好运
  ru: Удачи
  de: Viel Glück
- id: happy-birthday
  en: Happy birthday
  th: สุขสันต์วันเกิด
  romanised: sùk-sǎn wan-gə̀ət
  zh: 生日快乐
  ru: С днём рождения
  de: Alles Gute zum Geburtstag
- id: happy-new-year
  en: Happy New Year
  th: สวัสดีปีใหม่
  romanised: sà-wàt-dii pii mài
  zh: 新年快乐
  ru: С Новым годом
  de: Frohes neues Jahr
- id: safe-trip
  en: Have a safe trip
  th: เดินทางปลอดภัย
  romanised: dəən-thaang plɔ̀ɔt-phai
  zh: 一路平安
  ru: Счастливого пути
  de: Gute Reise
