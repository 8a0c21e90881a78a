- id: zero
  en: Zero
  th: ศูนย์
  romanised: sǔun
  zh: 零
  ru: Ноль
  de: 'Null'
  is_bare: true
- id: one
  en: One
  th: หนึ่ง
  romanised: nʉ̀ng
  zh: 一
  ru: Один
  de: Eins
  is_bare: true
- id: two
  en: Two
  th: สอง
  romanised: sɔ̌ɔng
  zh: 二
  ru: Два
  de: Zwei
  is_bare: true
- id: three
  en: Three
  th: สาม
  romanised: sǎam
  zh: 三
  ru: Три
  de: Drei
  is_bare: true
- id: four
  en: Four
  th: สี่
  romanised: sìi
  zh: 四
  ru: Четыре
  de: Vier
  is_bare: true
- id: five
  en: Five
  th: ห้า
  romanised: hâa
  zh: 五
  ru: Пять
  de: Fünf
  is_bare: true
- id: six
  en: Six
  th: หก
  romanised: hòk
  zh: 六
  ru: Шесть
  de: Sechs
  is_bare: true
- id: seven
  en: Seven
  th: เจ็ด
  romanised: jèt
  zh: 七
  ru: Семь
  de: Sieben
  is_bare: true
- id: eight
  en: Eight
  th: แปด
  romanised: pɛ̀ɛt
  zh: 八
  ru: Восемь
  de: Acht
  is_bare: true
- id: nine
  en: Nine
  th: เก้า
  romanised: gâao
  zh: 九
  ru: Девять
  de: Neun
  is_bare: true
- id: ten
  en: Ten
  th: สิบ
  romanised: sìp
  zh: 十
  ru: Десять
  de: Zehn
  is_bare: true
- id: eleven
  en: Eleven
  th: สิบเอ็ด
  romanised: sìp-èt
  zh: 十一
  ru: Одиннадцать
  de: Elf
  is_bare: true
- id: twelve
  en: Twelve
  th: สิบสอง
  romanised: sìp-sɔ̌ɔng
  zh: 十二
  ru: Двенадцать
  de: Zwölf
  is_bare: true
- id: twenty
  en: Twenty
  th: ยี่สิบ
  romanised: yîi-sìp
  zh: 二十
  ru: Двадцать
  de: Zwanzig
  is_bare: true
- id: twenty-one
  en: Twenty-one
  th: ยี่สิบเอ็ด
  romanised: yîi-sìp-èt
  zh: 二十一
  ru: Двадцать один
  de: Einundzwanzig
  is_bare: true
- id: thirty
  en: Thirty
  th: สามสิบ
  romanised: sǎam-sìp
  zh: 三十
  ru: Тридцать
  de: Dreißig
  is_bare: true
- id: fifty
  en: Fifty
  th: ห้าสิบ
  romanised: hâa-sìp
  zh: 五十
  ru: Пятьдесят
  de: Fünfzig
  is_bare: true
- id: one-hundred
  en: One hundred
  th: หนึ่งร้อย
  romanised: nʉ̀ng rɔ́ɔi
  zh: 一百
  ru: Сто
  de: Hundert
  rewordings: [A hundred]
  is_bare: true
- id: five-hundred
  en: Five hundred
  th: ห้าร้อย
  romanised: hâa rɔ́ɔi
  zh: 五百
  ru: Пятьсот
  de: Fünfhundert
  is_bare: true
- id: one-thousand
  en: One thousand
  th: หนึ่งพัน
  romanised: nʉ̀ng phan
  zh: 一千
  ru: Тысяча
  de: Tausend
  rewordings: [A thousand]
  is_bare: true
- id: half
  en: Half
  th: ครึ่ง
  romanised: khrʉ̂ng
  zh: 一半
  ru: Половина
  de: Die Hälfte
  is_bare: true
