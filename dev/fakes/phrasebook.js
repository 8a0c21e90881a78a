function buildPhrase(id, [en, th, zh, ru, de], romanised, overrides) {
  return {
    id,
    topic: 'basics',
    texts: {en, th, zh, ru, de},
    romanised,
    rewordings: [],
    replyIds: [],
    isReply: false,
    isExpanded: false,
    particle: 'statement',
    ...overrides,
  };
}

/** The fake API's phrasebook. */
export const PHRASEBOOK = {
  phrases: [
    buildPhrase(
      'hello',
      ['Hello', 'สวัสดี', '你好', 'Здравствуйте', 'Hallo'],
      'sà-wàt-dii',
      {rewordings: ['Hi']},
    ),
    buildPhrase(
      'thank-you',
      ['Thank you', 'ขอบคุณ', '谢谢', 'Спасибо', 'Danke'],
      'khòp-khun',
    ),
    buildPhrase(
      'how-much',
      [
        'How much is this?',
        'อันนี้เท่าไหร่',
        '这个多少钱？',
        'Сколько это стоит?',
        'Was kostet das?',
      ],
      'an níi thâo-rài',
      {topic: 'shopping', particle: 'question', replyIds: ['it-is-baht']},
    ),
    buildPhrase(
      'it-is-baht',
      [
        'It is {number} baht',
        '{number} บาท',
        '{number}泰铢',
        '{number} бат',
        'Das kostet {number} Baht',
      ],
      '{number} bàat',
      {topic: 'shopping', isReply: true},
    ),
    buildPhrase(
      'allergic-to-peanuts',
      [
        'I am allergic to peanuts',
        '{I}แพ้ถั่วลิสง',
        '我对花生过敏',
        'У меня аллергия на арахис',
        'Ich bin allergisch gegen Erdnüsse',
      ],
      '{I} pháe thùa-lí-sǒng',
      {topic: 'diet', isExpanded: true},
    ),
  ],
  lessons: [
    {
      id: 'first-words',
      title: {en: 'First words', th: 'คำแรก'},
      summary: {en: 'Greet and thank people.', th: 'ทักทายและขอบคุณ'},
      note: null,
      phrases: [
        {phraseId: 'hello', audioUrl: 'https://example.com/hello.mp3'},
        {phraseId: 'thank-you', audioUrl: null},
      ],
    },
  ],
};
