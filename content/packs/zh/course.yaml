version: 1
partner:
  variety: Putonghua, as spoken in mainland China, in simplified characters, with readings in Hanyu Pinyin with tone marks
  politeness: 你 with friends and peers; 您 for elders and customers.
  typicalErrors:
    - "是 with adjectives: 我是忙 → 我很忙"
    - "Measure words: 三书 → 三本书"
    - "Two: 二个人 → 两个人"
    - "Negation: 不有 → 没有"
    - "Time and place first: 我去明天 → 我明天去"
    - "了 as a past tense: 昨天没去了 → 昨天没去"
    - "Extra 吗: 你是谁吗 → 你是谁"
    - "Comparison: 比我很高 → 比我高"
units:
  sounds-and-characters:
    level: A1
    title: Sounds and characters
    lessons: [pinyin-and-tones, pinyin-sounds, reading-characters, tone-changes]
  first-sentences:
    level: A1
    title: First sentences
    lessons: [shi-and-pronouns, adjectives-with-hen, verbs-and-bu, questions-with-ma, question-words]
  having-and-counting:
    level: A1
    title: Having and counting
    lessons: [possession-with-de, you-and-meiyou, numbers, measure-words, er-and-liang]
  everyday-life:
    level: A1
    title: Everyday life
    lessons: [time-before-verb, place-with-zai, ye-and-dou, xiang-and-yao, hui-neng-keyi, completed-le]
  time-without-tenses:
    level: A2
    title: Time without tenses
    lessons: [past-negation-with-mei, change-of-state-le, experience-with-guo, progressive-zai, shi-de]
  describing-and-comparing:
    level: A2
    title: Describing and comparing
    lessons: [comparing-with-bi, same-and-not-as, yidianr-and-youdianr, manner-with-de]
  making-plans:
    level: A2
    title: Making plans
    lessons: [choice-questions, requests-and-suggestions, gei-gen-dui, cong-dao-li, because-and-although]
  after-the-verb:
    level: B1
    title: What follows the verb
    lessons: [result-complements, direction-complements, potential-complements, duration, states-with-zhe]
  longer-sentences:
    level: B1
    title: Longer sentences
    lessons: [relative-clauses, ba-sentences, passive-with-bei, jiu-and-cai, conditions-with-ruguo]
  emphasis:
    level: B2
    title: Adding emphasis
    lessons: [even-with-lian, question-words-as-indefinites, rhetorical-questions]
  making-a-case:
    level: B2
    title: Making a case
    lessons: [zhiyao-and-zhiyou, wulun-and-jishi, written-register]
scenarios:
  - introductions
  - cafe
  - asking-the-way
  - fruit-market
  - restaurant
  - train-ticket
  - hotel
  - doctor
  - renting-a-flat
  - lost-property
  - job-interview
  - supplier-negotiation
