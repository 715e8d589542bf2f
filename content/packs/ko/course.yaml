version: 1
partner:
  variety: Standard Korean, as spoken in Seoul, with Revised Romanization as the reading aid
  politeness: The polite 해요체 style, with sentences that end in 요. The honorific 시 is for other people, never for oneself.
  typicalErrors:
    - "Topic and subject: 누구는 왔어요 → 누가 왔어요"
    - "Particle shape after a consonant or vowel: 책를 → 책을"
    - "에 and 에서: 집에 공부해요 → 집에서 공부해요"
    - "Liking: 커피를 좋아요 → 커피를 좋아해요"
    - "Dropping 요 with strangers, or honorific 시 for oneself: 얼마야 → 얼마예요; 저는 가세요 → 저는 가요"
    - "Number systems: 삼 시 → 세 시"
    - "Irregular stems: 덥어요 → 더워요"
    - "Negation of noun + 하다 verbs: 안 공부해요 → 공부 안 해요"
units:
  hangul:
    level: A1
    title: Reading Hangul
    lessons: [hangul-vowels, hangul-consonants, hangul-strong-consonants, hangul-compound-vowels, hangul-final-consonants]
  first-sentences:
    level: A1
    title: First sentences
    lessons: [copula, topic-particle, existence, negative-copula, question-words]
  everyday-actions:
    level: A1
    title: Everyday actions
    lessons: [polite-present, object-particle, place-particles, negation, liking]
  out-and-about:
    level: A1
    title: Out and about
    lessons: [sino-korean-numbers, native-numbers, telling-time, polite-requests, past-tense]
  wishes-and-plans:
    level: A2
    title: Wishes and plans
    lessons: [wanting, future-tense, suggestions, ability]
  changing-stems:
    level: A2
    title: Stems that change
    lessons: [b-irregular, eu-and-reu-stems, d-and-l-stems]
  joining-sentences:
    level: A2
    title: Joining sentences
    lessons: [and-but, reasons, conditionals]
  among-people:
    level: A2
    title: Getting along with people
    lessons: [progressive, favours, must-and-may, honorifics]
  describing:
    level: B1
    title: Describing in detail
    lessons: [comparisons, noun-modifiers, verbs-as-nouns]
  telling-your-story:
    level: B1
    title: Telling your story
    lessons: [time-clauses, experience, purpose, change]
  natural-conversation:
    level: B1
    title: Sounding natural
    lessons: [background, guessing, casual-speech]
  writing-and-reporting:
    level: B2
    title: Writing and reporting
    lessons: [plain-style, reported-speech, recollection]
  cause-and-consequence:
    level: B2
    title: Cause and consequence
    lessons: [passives, causatives, counterfactuals]
scenarios:
  - introductions
  - cafe
  - asking-the-way
  - market
  - barbecue-restaurant
  - pharmacy
  - weekend-plans
  - renting-a-room
  - lost-property
  - chuseok-visit
  - job-interview
  - noise-complaint
