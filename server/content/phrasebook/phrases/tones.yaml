- id: to-come
  en: To come
  th: มา
  romanised: maa
  zh: 来
  ru: Приходить
  de: Kommen
  is_bare: true
- id: horse
  en: Horse
  th: ม้า
  romanised: máa
  zh: 马
  ru: Лошадь
  de: Pferd
  is_bare: true
- id: dog
  en: Dog
  th: หมา
  romanised: mǎa
  zh: 狗
  ru: Собака
  de: Hund
  is_bare: true
- id: rice
  en: Rice
  th: ข้าว
  romanised: khâao
  zh: 米
  ru: Рис
  de: Reis
  is_bare: true
- id: news
  en: News
  th: ข่าว
  romanised: khàao
  zh: 新闻
  ru: Новости
  de: Nachrichten
  is_bare: true
- id: white
  en: White
  th: ขาว
  romanised: khǎao
  zh: 白色
  ru: Белый
  de: Weiß
  is_bare: true
- id: near
  en: Near
  th: ใกล้
  romanised: glâi
  zh: 近
  ru: Близко
  de: Nah
  is_bare: true
- id: far
  en: Far
  th: ไกล
  romanised: glai
  zh: 远
  ru: Далеко
  de: Weit
  is_bare: true
- id: tiger
  en: Tiger
  th: เสือ
  romanised: sʉ̌a
  zh: 老虎
  ru: Тигр
  de: Tiger
  is_bare: true
- id: shirt
  en: Shirt
  th: เสื้อ
  romanised: sʉ̂a
  zh: 衬衫
  ru: Рубашка
  de: Hemd
  is_bare: true
- id: mat
  en: Mat
  th: เสื่อ
  romanised: sʉ̀a
  zh: 席子
  ru: Циновка
  de: Matte
  is_bare: true
