- id: hello
  en: Hello
  th: สวัสดี
  romanised: sà-wàt-dii
  zh: 你好
  ru: Здравствуйте
  de: Hallo
  rewordings: [Hi, Hi there, Hello there, Good morning, Good afternoon, Good evening]
  replies: [how-are-you, welcome]
- id: goodbye
  en: Goodbye
  th: ลาก่อน
  romanised: laa-gɔ̀ɔn
  zh: 再见
  ru: До свидания
  de: Auf Wiedersehen
  rewordings: [Bye, Bye bye]
  replies: [see-you]
- id: thank-you
  en: Thank you
  th: ขอบคุณ
  romanised: khɔ̀ɔp-khun
  zh: 谢谢
  ru: Спасибо
  de: Danke
  rewordings: [Thanks]
  replies: [no-problem]
- id: thank-you-very-much
  en: Thank you very much
  th: ขอบคุณมาก
  romanised: khɔ̀ɔp-khun mâak
  zh: 非常感谢
  ru: Большое спасибо
  de: Vielen Dank
  rewordings: [Thanks a lot, Thank you so much, Many thanks]
  replies: [no-problem]
- id: no-thank-you
  en: No, thank you
  th: ไม่เอา ขอบคุณ
  romanised: mâi ao khɔ̀ɔp-khun
  zh: 不用了，谢谢
  ru: Нет, спасибо
  de: Nein, danke
  rewordings: [No thanks]
- id: sorry
  en: Sorry
  th: ขอโทษ
  romanised: khɔ̌ɔ-thôot
  zh: 对不起
  ru: Извините
  de: Entschuldigung
  rewordings: [I am sorry, Excuse me]
  replies: [no-problem]
- id: no-problem
  en: No problem
  th: ไม่เป็นไร
  romanised: mâi pen rai
  zh: 没关系
  ru: Ничего страшного
  de: Kein Problem
  rewordings: [Never mind, You are welcome, No worries, It does not matter]
- id: 'yes'
  en: 'Yes'
  th: ใช่
  romanised: châi
  zh: 是的
  ru: Да
  de: Ja
  rewordings: [Yes it is, That is right]
- id: 'no'
  en: 'No'
  th: ไม่ใช่
  romanised: mâi châi
  zh: 不是
  ru: Нет
  de: Nein
  rewordings: [No it is not]
- id: okay
  en: Okay
  th: ตกลง
  romanised: tòk-long
  zh: 好的
  ru: Хорошо
  de: In Ordnung
  rewordings: [OK, All right, Agreed]
- id: maybe
  en: Maybe
  th: อาจจะ
  romanised: àat-jà
  zh: 也许
  ru: Может быть
  de: Vielleicht
  rewordings: [Perhaps]
- id: can-do
  en: Yes, that is possible
  th: ได้
  romanised: dâai
  zh: 可以
  ru: Да, можно
  de: Ja, das geht
  is_reply: true
- id: cannot-do
  en: No, that is not possible
  th: ไม่ได้
  romanised: mâi dâai
  zh: 不可以
  ru: Нет, нельзя
  de: Nein, das geht nicht
  is_reply: true
- id: we-have
  en: Yes, we have it
  th: มี
  romanised: mii
  zh: 有
  ru: Да, есть
  de: Ja, haben wir
  is_reply: true
- id: we-do-not-have
  en: No, we do not have it
  th: ไม่มี
  romanised: mâi mii
  zh: 没有
  ru: Нет, этого нет
  de: Nein, haben wir nicht
  is_reply: true
- id: welcome
  en: Welcome
  th: ยินดีต้อนรับ
  romanised: yin-dii tɔ̂ɔn-ráp
  zh: 欢迎
  ru: Добро пожаловать
  de: Willkommen
  is_reply: true
- id: one-moment
  en: One moment, please
  th: รอสักครู่
  romanised: rɔɔ sàk-khrûu
  zh: 请稍等
  ru: Одну минуту
  de: Einen Moment, bitte
  rewordings: [Just a moment, Wait a moment, Please wait, Wait a minute]
- id: i-understand
  en: I understand
  th: เข้าใจแล้ว
  romanised: khâo-jai lɛ́ɛo
  zh: 我明白了
  ru: Я понимаю
  de: Ich verstehe
  rewordings: [Understood, I see]
- id: i-do-not-understand
  en: I do not understand
  th: ไม่เข้าใจ
  romanised: mâi khâo-jai
  zh: 我不明白
  ru: Я не понимаю
  de: Ich verstehe nicht
- id: i-do-not-know
  en: I do not know
  th: ไม่ทราบ
  romanised: mâi sâap
  zh: 我不知道
  ru: Я не знаю
  de: Ich weiß nicht
- id: do-you-understand
  en: Do you understand?
  th: เข้าใจไหม
  romanised: khâo-jai mái
  zh: 你明白吗？
  ru: Вы понимаете?
  de: Verstehen Sie?
  replies: [i-understand, i-do-not-understand]
- id: speak-english
  en: Do you speak English?
  th: พูดภาษาอังกฤษได้ไหม
  romanised: phûut phaa-sǎa ang-grìt dâai mái
  zh: 你会说英语吗？
  ru: Вы говорите по-английски?
  de: Sprechen Sie Englisch?
  rewordings: ['Can you speak English?']
  replies: [yes-a-little, no-english]
- id: yes-a-little
  en: Yes, a little
  th: ได้นิดหน่อย
  romanised: dâai nít-nɔ̀i
  zh: 会一点
  ru: Да, немного
  de: Ja, ein bisschen
  is_reply: true
- id: no-english
  en: I do not speak English
  th: พูดภาษาอังกฤษไม่ได้
  romanised: phûut phaa-sǎa ang-grìt mâi dâai
  zh: 我不会说英语
  ru: Я не говорю по-английски
  de: Ich spreche kein Englisch
  rewordings: [I cannot speak English]
- id: no-thai
  en: I do not speak Thai
  th: '{I}พูดภาษาไทยไม่ได้'
  romanised: '{I} phûut phaa-sǎa thai mâi dâai'
  zh: 我不会说泰语
  ru: Я не говорю по-тайски
  de: Ich spreche kein Thai
  rewordings: [I cannot speak Thai]
- id: little-thai
  en: I speak a little Thai
  th: '{I}พูดภาษาไทยได้นิดหน่อย'
  romanised: '{I} phûut phaa-sǎa thai dâai nít-nɔ̀i'
  zh: 我会说一点泰语
  ru: Я немного говорю по-тайски
  de: Ich spreche ein bisschen Thai
- id: speak-slowly
  en: Please speak slowly
  th: ช่วยพูดช้า ๆ หน่อย
  romanised: chûai phûut cháa cháa nɔ̀i
  zh: 请说慢一点
  ru: Говорите медленнее, пожалуйста
  de: Bitte sprechen Sie langsam
  rewordings: [Speak slowly, 'Can you speak more slowly?', 'Could you speak slower?']
- id: say-again
  en: Please say that again
  th: ช่วยพูดอีกครั้ง
  romanised: chûai phûut ìik khráng
  zh: 请再说一遍
  ru: Повторите, пожалуйста
  de: Bitte wiederholen Sie das
  rewordings: ['Can you repeat that?', 'Could you repeat that?', Say that again]
- id: write-it-down
  en: Please write it down
  th: ช่วยเขียนให้หน่อย
  romanised: chûai khǐan hâi nɔ̀i
  zh: 请写下来
  ru: Напишите, пожалуйста
  de: Bitte schreiben Sie es auf
  rewordings: ['Can you write it down?', Write it down]
- id: say-in-thai
  en: How do you say this in Thai?
  th: อันนี้ภาษาไทยเรียกว่าอะไร
  romanised: an-níi phaa-sǎa thai rîak wâa à-rai
  zh: 这个用泰语怎么说？
  ru: Как это будет по-тайски?
  de: Wie heißt das auf Thai?
  rewordings: ['What is this called in Thai?']
- id: what-does-it-mean
  en: What does it mean?
  th: แปลว่าอะไร
  romanised: plɛɛ wâa à-rai
  zh: 这是什么意思？
  ru: Что это значит?
  de: Was bedeutet das?
  rewordings: ['What does that mean?', 'What does this mean?']
- id: what-is-this
  en: What is this?
  th: นี่คืออะไร
  romanised: nîi khʉʉ à-rai
  zh: 这是什么？
  ru: Что это?
  de: Was ist das?
- id: can-you-help
  en: Can you help me?
  th: ช่วยหน่อยได้ไหม
  romanised: chûai nɔ̀i dâai mái
  zh: 你能帮我吗？
  ru: Вы можете мне помочь?
  de: Können Sie mir helfen?
  rewordings: ['Could you help me?', 'Can you help?']
  replies: [can-do, cannot-do]
- id: where-is-toilet
  en: Where is the toilet?
  th: ห้องน้ำอยู่ที่ไหน
  romanised: hɔ̂ng-náam yùu thîi-nǎi
  zh: 洗手间在哪里？
  ru: Где туалет?
  de: Wo ist die Toilette?
  rewordings: ['Where is the bathroom?', 'Where is the restroom?', 'Where are the toilets?']
  replies: [over-there, on-the-left, on-the-right]
- id: take-photo
  en: May I take a photo?
  th: ถ่ายรูปได้ไหม
  romanised: thàai rûup dâai mái
  zh: 可以拍照吗？
  ru: Можно сфотографировать?
  de: Darf ich fotografieren?
  rewordings: ['Can I take a photo?', 'Can I take a picture?', 'Can I take photos?']
  replies: [can-do, cannot-do]
- id: take-our-photo
  en: Could you take a photo for me?
  th: ช่วยถ่ายรูปให้หน่อยได้ไหม
  romanised: chûai thàai rûup hâi nɔ̀i dâai mái
  zh: 可以帮我拍张照吗？
  ru: Вы можете меня сфотографировать?
  de: Könnten Sie ein Foto für mich machen?
  rewordings: ['Can you take a photo of us?', 'Can you take a photo of me?', 'Can you take a picture of us?']
  replies: [can-do]
- id: may-i-enter
  en: May I come in?
  th: เข้าไปได้ไหม
  romanised: khâo pai dâai mái
  zh: 我可以进去吗？
  ru: Можно войти?
  de: Darf ich hereinkommen?
  rewordings: ['Can I come in?', 'Can I go in?']
  replies: [can-do, cannot-do]
- id: may-i-sit
  en: May I sit here?
  th: นั่งตรงนี้ได้ไหม
  romanised: nâng trong-níi dâai mái
  zh: 我可以坐这里吗？
  ru: Можно здесь сесть?
  de: Darf ich hier sitzen?
  rewordings: ['Can I sit here?', 'Can we sit here?']
  replies: [can-do, cannot-do]
- id: may-i-smoke
  en: May I smoke here?
  th: สูบบุหรี่ตรงนี้ได้ไหม
  romanised: sùup bù-rìi trong-níi dâai mái
  zh: 这里可以吸烟吗？
  ru: Здесь можно курить?
  de: Darf ich hier rauchen?
  rewordings: ['Can I smoke here?']
  replies: [can-do, cannot-do]
- id: remove-shoes-question
  en: Do I need to take off my shoes?
  th: ต้องถอดรองเท้าไหม
  romanised: tɔ̂ng thɔ̀ɔt rɔɔng-tháao mái
  zh: 需要脱鞋吗？
  ru: Нужно снимать обувь?
  de: Muss ich die Schuhe ausziehen?
  rewordings: ['Should I take off my shoes?']
  replies: [remove-shoes, no-need]
- id: remove-shoes
  en: Please take off your shoes
  th: กรุณาถอดรองเท้า
  romanised: gà-rú-naa thɔ̀ɔt rɔɔng-tháao
  zh: 请脱鞋
  ru: Снимите обувь, пожалуйста
  de: Bitte ziehen Sie die Schuhe aus
  is_reply: true
- id: no-need
  en: There is no need
  th: ไม่ต้อง
  romanised: mâi tɔ̂ng
  zh: 不需要
  ru: Не нужно
  de: Das ist nicht nötig
  is_reply: true
