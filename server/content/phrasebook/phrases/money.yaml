- id: pay-by-card
  en: Can I pay by card?
  th: จ่ายด้วยบัตรได้ไหม
  romanised: jàai dûai bàt dâai mái
  zh: 可以刷卡吗？
  ru: Можно оплатить картой?
  de: Kann ich mit Karte zahlen?
  rewordings: ['Do you take cards?', 'Do you accept credit cards?', 'Can I pay by credit card?', 'Can I pay with a card?']
  replies: [can-do, cash-only]
- id: pay-by-qr
  en: Can I pay by QR code?
  th: สแกนจ่ายได้ไหม
  romanised: sà-gɛɛn jàai dâai mái
  zh: 可以扫码付款吗？
  ru: Можно оплатить по QR-коду?
  de: Kann ich per QR-Code zahlen?
  replies: [can-do, cash-only]
- id: cash-only
  en: Cash only
  th: รับเฉพาะเงินสด
  romanised: ráp chà-phɔ́ ngən sòt
  zh: 只收现金
  ru: Только наличные
  de: Nur Barzahlung
  is_reply: true
- id: pay-cash
  en: I will pay cash
  th: จ่ายเงินสด
  romanised: jàai ngən sòt
  zh: 我付现金
  ru: Я заплачу наличными
  de: Ich zahle bar
  rewordings: [I will pay in cash]
- id: no-cash
  en: I have no cash
  th: '{I}ไม่มีเงินสด'
  romanised: '{I} mâi mii ngən sòt'
  zh: 我没有现金
  ru: У меня нет наличных
  de: Ich habe kein Bargeld
  rewordings: [I do not have cash, I do not have any cash]
- id: where-atm
  en: Where is an ATM?
  th: ตู้เอทีเอ็มอยู่ที่ไหน
  romanised: tûu ee-thii-em yùu thîi-nǎi
  zh: 取款机在哪里？
  ru: Где банкомат?
  de: Wo ist ein Geldautomat?
  rewordings: ['Where is the nearest ATM?', 'Where is the ATM?', 'Is there an ATM nearby?']
  replies: [over-there]
- id: where-exchange
  en: Where can I exchange money?
  th: แลกเงินได้ที่ไหน
  romanised: lɛ̂ɛk ngən dâai thîi-nǎi
  zh: 在哪里可以换钱？
  ru: Где можно обменять деньги?
  de: Wo kann ich Geld wechseln?
  rewordings: ['Where can I change money?']
  replies: [over-there]
- id: exchange-rate
  en: What is the exchange rate?
  th: อัตราแลกเปลี่ยนเท่าไหร่
  romanised: àt-traa lɛ̂ɛk-plìan thâo-rài
  zh: 汇率是多少？
  ru: Какой курс обмена?
  de: Wie ist der Wechselkurs?
- id: any-fee
  en: Is there a fee?
  th: มีค่าธรรมเนียมไหม
  romanised: mii khâa tham-niam mái
  zh: 有手续费吗？
  ru: Есть комиссия?
  de: Gibt es eine Gebühr?
  replies: [it-is-baht, it-is-free]
- id: entrance-fee
  en: How much is the entrance fee?
  th: ค่าเข้าเท่าไหร่
  romanised: khâa khâo thâo-rài
  zh: 门票多少钱？
  ru: Сколько стоит вход?
  de: Was kostet der Eintritt?
  rewordings: ['How much is entry?', 'How much is admission?']
  replies: [it-is-baht, it-is-free]
- id: it-is-free
  en: It is free of charge
  th: ฟรี
  romanised: frii
  zh: 免费
  ru: Это бесплатно
  de: Es ist kostenlos
  is_reply: true
- id: have-change
  en: Do you have change?
  th: มีเงินทอนไหม
  romanised: mii ngən thɔɔn mái
  zh: 有零钱找吗？
  ru: У вас есть сдача?
  de: Haben Sie Wechselgeld?
  replies: [we-have, we-do-not-have]
- id: keep-change
  en: Keep the change
  th: ไม่ต้องทอน
  romanised: mâi tɔ̂ng thɔɔn
  zh: 不用找了
  ru: Сдачи не надо
  de: Stimmt so
  replies: [thank-you]
- id: wrong-change
  en: The change is wrong
  th: ทอนเงินผิด
  romanised: thɔɔn ngən phìt
  zh: 找的钱不对
  ru: Сдача неправильная
  de: Das Wechselgeld stimmt nicht
- id: wrong-bill
  en: I think the bill is wrong
  th: '{I}คิดว่าบิลผิด'
  romanised: '{I} khít wâa bin phìt'
  zh: 我觉得账单有误
  ru: Кажется, в счёте ошибка
  de: Ich glaube, die Rechnung stimmt nicht
  rewordings: [The bill is wrong]
- id: receipt
  en: A receipt, please
  th: ขอใบเสร็จด้วย
  romanised: khɔ̌ɔ bai-sèt dûai
  zh: 请给我收据
  ru: Чек, пожалуйста
  de: Eine Quittung, bitte
  rewordings: ['Can I have a receipt?', 'Can I get a receipt?']
  replies: [here-you-are]
- id: already-paid
  en: I have already paid
  th: '{I}จ่ายแล้ว'
  romanised: '{I} jàai lɛ́ɛo'
  zh: 我已经付过了
  ru: Уже оплачено
  de: Ich habe schon bezahlt
  rewordings: [I already paid]
- id: refund
  en: I would like a refund
  th: ขอเงินคืน
  romanised: khɔ̌ɔ ngən khʉʉn
  zh: 我想退款
  ru: Я хочу вернуть деньги
  de: Ich möchte mein Geld zurück
  rewordings: [I want a refund, 'Can I get a refund?']
  replies: [can-do, cannot-do]
- id: atm-kept-card
  en: The ATM kept my card
  th: ตู้เอทีเอ็มยึดบัตร{I}
  romanised: tûu ee-thii-em yʉ́t bàt {I}
  zh: 取款机吞了我的卡
  ru: Банкомат не вернул мою карту
  de: Der Geldautomat hat meine Karte einbehalten
