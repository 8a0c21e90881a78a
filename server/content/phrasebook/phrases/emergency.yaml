- id: help
  en: Help!
  th: ช่วยด้วย
  romanised: chûai dûai
  zh: 救命！
  ru: Помогите!
  de: Hilfe!
  rewordings: [Help me, Please help me]
  is_bare: true
- id: ambulance
  en: Please call an ambulance
  th: ช่วยเรียกรถพยาบาลด้วย
  romanised: chûai rîak rót phá-yaa-baan dûai
  zh: 请叫救护车
  ru: Вызовите скорую помощь
  de: Bitte rufen Sie einen Krankenwagen
  rewordings: [Call an ambulance, I need an ambulance]
  replies: [help-coming]
- id: police
  en: Please call the police
  th: ช่วยเรียกตำรวจด้วย
  romanised: chûai rîak tam-rùat dûai
  zh: 请报警
  ru: Вызовите полицию
  de: Bitte rufen Sie die Polizei
  rewordings: [Call the police]
  replies: [help-coming]
- id: help-coming
  en: Help is on its way
  th: กำลังมีคนมาช่วย
  romanised: gam-lang mii khon maa chûai
  zh: 救援马上就到
  ru: Помощь уже едет
  de: Hilfe ist unterwegs
  is_reply: true
- id: to-hospital
  en: Please take me to a hospital
  th: ช่วยพาไปโรงพยาบาลด้วย
  romanised: chûai phaa pai roong-phá-yaa-baan dûai
  zh: 请送我去医院
  ru: Отвезите меня в больницу
  de: Bitte bringen Sie mich ins Krankenhaus
  rewordings: [Take me to the hospital, Take me to a hospital]
- id: emergency
  en: It is an emergency
  th: นี่เป็นเหตุฉุกเฉิน
  romanised: nîi pen hèet chùk-chə̌ən
  zh: 这是紧急情况
  ru: Это экстренный случай
  de: Es ist ein Notfall
  rewordings: [This is an emergency]
- id: accident
  en: There has been an accident
  th: เกิดอุบัติเหตุ
  romanised: gə̀ət ù-bàt-tì-hèet
  zh: 发生事故了
  ru: Произошёл несчастный случай
  de: Es gab einen Unfall
  rewordings: [There was an accident, I had an accident]
- id: fire
  en: There is a fire!
  th: ไฟไหม้
  romanised: fai mâi
  zh: 着火了！
  ru: Пожар!
  de: Es brennt!
  is_bare: true
- id: drowning
  en: Someone is drowning
  th: มีคนจมน้ำ
  romanised: mii khon jom náam
  zh: 有人溺水
  ru: Человек тонет
  de: Jemand ertrinkt
  is_bare: true
- id: injured
  en: Someone is injured
  th: มีคนบาดเจ็บ
  romanised: mii khon bàat-jèp
  zh: 有人受伤了
  ru: Человек ранен
  de: Jemand ist verletzt
  rewordings: [Someone is hurt]
- id: unconscious
  en: Someone is unconscious
  th: มีคนหมดสติ
  romanised: mii khon mòt sà-tì
  zh: 有人昏迷了
  ru: Человек без сознания
  de: Jemand ist bewusstlos
- id: cannot-breathe
  en: I cannot breathe
  th: หายใจไม่ออก
  romanised: hǎai-jai mâi ɔ̀ɔk
  zh: 我无法呼吸
  ru: Я не могу дышать
  de: Ich bekomme keine Luft
  is_bare: true
- id: chest-pain
  en: I have chest pain
  th: '{I}เจ็บหน้าอก'
  romanised: '{I} jèp nâa-òk'
  zh: 我胸口疼
  ru: У меня боль в груди
  de: Ich habe Brustschmerzen
  rewordings: [My chest hurts]
- id: allergic-reaction
  en: I am having a severe allergic reaction
  th: '{I}มีอาการแพ้อย่างรุนแรง'
  romanised: '{I} mii aa-gaan phɛ́ɛ yàang run-rɛɛng'
  zh: 我出现了严重过敏反应
  ru: У меня сильная аллергическая реакция
  de: Ich habe eine schwere allergische Reaktion
- id: dog-bite
  en: I was bitten by a dog
  th: '{I}โดนสุนัขกัด'
  romanised: '{I} doon sù-nák gàt'
  zh: 我被狗咬了
  ru: Меня укусила собака
  de: Ich wurde von einem Hund gebissen
  rewordings: [A dog bit me]
- id: monkey-bite
  en: I was bitten by a monkey
  th: '{I}โดนลิงกัด'
  romanised: '{I} doon ling gàt'
  zh: 我被猴子咬了
  ru: Меня укусила обезьяна
  de: Ich wurde von einem Affen gebissen
  rewordings: [A monkey bit me]
- id: snake-bite
  en: I was bitten by a snake
  th: '{I}โดนงูกัด'
  romanised: '{I} doon nguu gàt'
  zh: 我被蛇咬了
  ru: Меня укусила змея
  de: Ich wurde von einer Schlange gebissen
  rewordings: [A snake bit me]
- id: jellyfish-sting
  en: I was stung by a jellyfish
  th: '{I}โดนแมงกะพรุน'
  romanised: '{I} doon mɛɛng-gà-phrun'
  zh: 我被水母蜇了
  ru: Меня ужалила медуза
  de: Eine Qualle hat mich verbrannt
  rewordings: [I got stung by a jellyfish]
- id: child-missing
  en: My child is missing
  th: ลูก{I}หาย
  romanised: lûuk {I} hǎai
  zh: 我的孩子不见了
  ru: Мой ребёнок пропал
  de: Mein Kind ist verschwunden
  rewordings: [I cannot find my child]
- id: lost-passport
  en: I have lost my passport
  th: '{I}ทำพาสปอร์ตหาย'
  romanised: '{I} tham pháat-sà-pɔ̀ɔt hǎai'
  zh: 我的护照丢了
  ru: У меня пропал паспорт
  de: Ich habe meinen Pass verloren
  rewordings: [I lost my passport]
- id: lost-phone
  en: I have lost my phone
  th: '{I}ทำโทรศัพท์หาย'
  romanised: '{I} tham thoo-rá-sàp hǎai'
  zh: 我的手机丢了
  ru: У меня пропал телефон
  de: Ich habe mein Handy verloren
  rewordings: [I lost my phone]
- id: lost-wallet
  en: I have lost my wallet
  th: '{I}ทำกระเป๋าสตางค์หาย'
  romanised: '{I} tham grà-pǎo sà-taang hǎai'
  zh: 我的钱包丢了
  ru: У меня пропал кошелёк
  de: Ich habe meine Geldbörse verloren
  rewordings: [I lost my wallet]
- id: bag-stolen
  en: My bag was stolen
  th: กระเป๋า{I}ถูกขโมย
  romanised: grà-pǎo {I} thùuk khà-mooi
  zh: 我的包被偷了
  ru: У меня украли сумку
  de: Meine Tasche wurde gestohlen
  rewordings: [Someone stole my bag]
- id: where-police
  en: Where is the police station?
  th: สถานีตำรวจอยู่ที่ไหน
  romanised: sà-thǎa-nii tam-rùat yùu thîi-nǎi
  zh: 警察局在哪里？
  ru: Где полицейский участок?
  de: Wo ist die Polizeiwache?
  rewordings: ['Where is the nearest police station?']
- id: embassy
  en: I want to contact my embassy
  th: '{I}ต้องการติดต่อสถานทูต'
  romanised: '{I} tɔ̂ng-gaan tìt-tɔ̀ɔ sà-thǎan-thûut'
  zh: 我要联系大使馆
  ru: Я хочу связаться с посольством
  de: Ich möchte meine Botschaft kontaktieren
- id: interpreter
  en: I need an interpreter
  th: '{I}ต้องการล่าม'
  romanised: '{I} tɔ̂ng-gaan lâam'
  zh: 我需要翻译
  ru: Мне нужен переводчик
  de: Ich brauche einen Dolmetscher
- id: use-phone
  en: May I use your phone?
  th: ขอใช้โทรศัพท์ได้ไหม
  romanised: khɔ̌ɔ chái thoo-rá-sàp dâai mái
  zh: 可以借用你的电话吗？
  ru: Можно воспользоваться вашим телефоном?
  de: Darf ich Ihr Telefon benutzen?
  rewordings: ['Can I use your phone?']
  replies: [can-do]
- id: leave-me-alone
  en: Leave me alone
  th: อย่ามายุ่ง
  romanised: yàa maa yûng
  zh: 别烦我
  ru: Оставьте меня в покое
  de: Lassen Sie mich in Ruhe
  is_bare: true
- id: careful
  en: Be careful!
  th: ระวัง
  romanised: rá-wang
  zh: 小心！
  ru: Осторожно!
  de: Vorsicht!
  rewordings: [Watch out, Look out]
  is_bare: true
- id: are-you-okay
  en: Are you all right?
  th: เป็นอะไรไหม
  romanised: pen à-rai mái
  zh: 你没事吧？
  ru: Вы в порядке?
  de: Ist alles in Ordnung?
  rewordings: ['Are you okay?', 'Are you OK?']
  replies: [i-am-fine, need-doctor]
