- id: need-doctor
  en: I need a doctor
  th: '{I}ต้องการหมอ'
  romanised: '{I} tɔ̂ng-gaan mɔ̌ɔ'
  zh: 我需要看医生
  ru: Мне нужен врач
  de: Ich brauche einen Arzt
  rewordings: [I need to see a doctor]
  replies: [what-symptoms]
- id: need-dentist
  en: I need a dentist
  th: '{I}ต้องการหมอฟัน'
  romanised: '{I} tɔ̂ng-gaan mɔ̌ɔ fan'
  zh: 我需要看牙医
  ru: Мне нужен стоматолог
  de: Ich brauche einen Zahnarzt
- id: where-pharmacy
  en: Where is a pharmacy?
  th: ร้านขายยาอยู่ที่ไหน
  romanised: ráan khǎai yaa yùu thîi-nǎi
  zh: 药店在哪里？
  ru: Где аптека?
  de: Wo ist eine Apotheke?
  rewordings: ['Where is the nearest pharmacy?', 'Where is the pharmacy?', 'Is there a pharmacy nearby?']
  replies: [over-there]
- id: where-hospital
  en: Where is the hospital?
  th: โรงพยาบาลอยู่ที่ไหน
  romanised: roong-phá-yaa-baan yùu thîi-nǎi
  zh: 医院在哪里？
  ru: Где больница?
  de: Wo ist das Krankenhaus?
  rewordings: ['Where is the nearest hospital?']
- id: what-symptoms
  en: What are your symptoms?
  th: มีอาการอะไร
  romanised: mii aa-gaan à-rai
  zh: 你有什么症状？
  ru: Какие у вас симптомы?
  de: Welche Beschwerden haben Sie?
  replies: [fever, headache, stomach-ache, diarrhoea]
  is_reply: true
- id: where-hurt
  en: Where does it hurt?
  th: เจ็บตรงไหน
  romanised: jèp trong-nǎi
  zh: 哪里疼？
  ru: Где болит?
  de: Wo tut es weh?
  replies: [hurts-here]
  is_reply: true
- id: hurts-here
  en: It hurts here
  th: เจ็บตรงนี้
  romanised: jèp trong-níi
  zh: 这里疼
  ru: Болит здесь
  de: Es tut hier weh
- id: unwell
  en: I feel unwell
  th: '{I}ไม่สบาย'
  romanised: '{I} mâi sà-baai'
  zh: 我不舒服
  ru: Я плохо себя чувствую
  de: Ich fühle mich nicht wohl
  rewordings: [I am sick, I do not feel well, I am ill]
  replies: [what-symptoms]
- id: child-unwell
  en: My child is unwell
  th: ลูก{I}ไม่สบาย
  romanised: lûuk {I} mâi sà-baai
  zh: 我的孩子不舒服
  ru: Мой ребёнок заболел
  de: Mein Kind ist krank
  rewordings: [My child is sick]
  replies: [what-symptoms]
- id: fever
  en: I have a fever
  th: '{I}มีไข้'
  romanised: '{I} mii khâi'
  zh: 我发烧了
  ru: У меня температура
  de: Ich habe Fieber
- id: headache
  en: I have a headache
  th: '{I}ปวดหัว'
  romanised: '{I} pùat hǔa'
  zh: 我头疼
  ru: У меня болит голова
  de: Ich habe Kopfschmerzen
  rewordings: [My head hurts]
- id: stomach-ache
  en: I have a stomach ache
  th: '{I}ปวดท้อง'
  romanised: '{I} pùat thɔ́ɔng'
  zh: 我肚子疼
  ru: У меня болит живот
  de: Ich habe Bauchschmerzen
  rewordings: [My stomach hurts, I have a stomachache]
- id: diarrhoea
  en: I have diarrhoea
  th: '{I}ท้องเสีย'
  romanised: '{I} thɔ́ɔng sǐa'
  zh: 我拉肚子
  ru: У меня диарея
  de: Ich habe Durchfall
  rewordings: [I have diarrhea]
- id: vomiting
  en: I have been vomiting
  th: '{I}อาเจียน'
  romanised: '{I} aa-jian'
  zh: 我一直在呕吐
  ru: У меня рвота
  de: Ich muss mich übergeben
- id: sore-throat
  en: I have a sore throat
  th: '{I}เจ็บคอ'
  romanised: '{I} jèp khɔɔ'
  zh: 我喉咙痛
  ru: У меня болит горло
  de: Ich habe Halsschmerzen
- id: cough
  en: I have a cough
  th: '{I}ไอ'
  romanised: '{I} ai'
  zh: 我咳嗽
  ru: У меня кашель
  de: Ich habe Husten
- id: toothache
  en: I have a toothache
  th: '{I}ปวดฟัน'
  romanised: '{I} pùat fan'
  zh: 我牙疼
  ru: У меня болит зуб
  de: Ich habe Zahnschmerzen
- id: earache
  en: I have an earache
  th: '{I}ปวดหู'
  romanised: '{I} pùat hǔu'
  zh: 我耳朵疼
  ru: У меня болит ухо
  de: Ich habe Ohrenschmerzen
  rewordings: [My ear hurts]
- id: dizzy
  en: I feel dizzy
  th: '{I}เวียนหัว'
  romanised: '{I} wian hǔa'
  zh: 我头晕
  ru: У меня кружится голова
  de: Mir ist schwindlig
  rewordings: [I am dizzy]
- id: seasick
  en: I am seasick
  th: '{I}เมาเรือ'
  romanised: '{I} mao rʉa'
  zh: 我晕船
  ru: Меня укачало
  de: Ich bin seekrank
  rewordings: [I feel seasick]
- id: sunburn
  en: I have sunburn
  th: ผิว{I}ไหม้แดด
  romanised: phǐu {I} mâi dɛ̀ɛt
  zh: 我晒伤了
  ru: У меня солнечный ожог
  de: Ich habe einen Sonnenbrand
  rewordings: [I have a sunburn, I am sunburnt]
- id: rash
  en: I have a rash
  th: '{I}มีผื่น'
  romanised: '{I} mii phʉ̀ʉn'
  zh: 我起疹子了
  ru: У меня сыпь
  de: Ich habe einen Ausschlag
- id: diabetes
  en: I have diabetes
  th: '{I}เป็นเบาหวาน'
  romanised: '{I} pen bao-wǎan'
  zh: 我有糖尿病
  ru: У меня диабет
  de: Ich habe Diabetes
  rewordings: [I am diabetic]
- id: asthma
  en: I have asthma
  th: '{I}เป็นโรคหอบหืด'
  romanised: '{I} pen rôok hɔ̀ɔp-hʉ̀ʉt'
  zh: 我有哮喘
  ru: У меня астма
  de: Ich habe Asthma
- id: heart-condition
  en: I have a heart condition
  th: '{I}เป็นโรคหัวใจ'
  romanised: '{I} pen rôok hǔa-jai'
  zh: 我有心脏病
  ru: У меня больное сердце
  de: Ich bin herzkrank
- id: pregnant
  en: I am pregnant
  th: '{I}ตั้งครรภ์'
  romanised: '{I} tâng-khan'
  zh: 我怀孕了
  ru: Я беременна
  de: Ich bin schwanger
- id: drug-allergy-question
  en: Are you allergic to any medicine?
  th: แพ้ยาอะไรไหม
  romanised: phɛ́ɛ yaa à-rai mái
  zh: 你对药物过敏吗？
  ru: У вас есть аллергия на лекарства?
  de: Sind Sie gegen Medikamente allergisch?
  replies: [penicillin, no-drug-allergy]
  is_reply: true
- id: penicillin
  en: I am allergic to penicillin
  th: '{I}แพ้ยาเพนิซิลลิน'
  romanised: '{I} phɛ́ɛ yaa phee-ní-sin-lin'
  zh: 我对青霉素过敏
  ru: У меня аллергия на пенициллин
  de: Ich bin allergisch gegen Penicillin
- id: no-drug-allergy
  en: I am not allergic to any medicine
  th: '{I}ไม่แพ้ยา'
  romanised: '{I} mâi phɛ́ɛ yaa'
  zh: 我没有药物过敏
  ru: У меня нет аллергии на лекарства
  de: Ich habe keine Medikamentenallergie
- id: painkillers
  en: Do you have painkillers?
  th: มียาแก้ปวดไหม
  romanised: mii yaa gɛ̂ɛ pùat mái
  zh: 有止痛药吗？
  ru: У вас есть обезболивающее?
  de: Haben Sie Schmerzmittel?
  replies: [we-have, we-do-not-have]
- id: plasters
  en: Do you have plasters?
  th: มีพลาสเตอร์ไหม
  romanised: mii phláat-sà-tə̂ə mái
  zh: 有创可贴吗？
  ru: У вас есть пластырь?
  de: Haben Sie Pflaster?
  rewordings: ['Do you have band-aids?']
  replies: [we-have, we-do-not-have]
- id: how-take
  en: How do I take this medicine?
  th: ยานี้กินอย่างไร
  romanised: yaa níi gin yàang-rai
  zh: 这个药怎么吃？
  ru: Как принимать это лекарство?
  de: Wie nehme ich dieses Medikament ein?
  replies: [times-a-day, after-meals, before-meals]
- id: times-a-day
  en: '{number} times a day'
  th: วันละ {number} ครั้ง
  romanised: wan lá {number} khráng
  zh: 每天{number}次
  ru: '{number} раз(а) в день'
  de: '{number} Mal am Tag'
  is_reply: true
- id: after-meals
  en: After meals
  th: หลังอาหาร
  romanised: lǎng aa-hǎan
  zh: 饭后
  ru: После еды
  de: Nach dem Essen
  is_reply: true
- id: before-meals
  en: Before meals
  th: ก่อนอาหาร
  romanised: gɔ̀ɔn aa-hǎan
  zh: 饭前
  ru: До еды
  de: Vor dem Essen
  is_reply: true
- id: have-insurance
  en: I have travel insurance
  th: '{I}มีประกันการเดินทาง'
  romanised: '{I} mii prà-gan gaan dəən-thaang'
  zh: 我有旅行保险
  ru: У меня есть туристическая страховка
  de: Ich habe eine Reiseversicherung
- id: wheelchair
  en: Is it accessible by wheelchair?
  th: รถเข็นวีลแชร์เข้าได้ไหม
  romanised: rót-khěn wiin-chɛɛ khâo dâai mái
  zh: 轮椅可以进吗？
  ru: Туда можно на инвалидной коляске?
  de: Ist es mit dem Rollstuhl zugänglich?
  rewordings: ['Is it wheelchair accessible?']
  replies: [can-do, cannot-do]
