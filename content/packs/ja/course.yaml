version: 1
partner:
  variety: Standard Japanese, as spoken in Tokyo
  politeness: Polite です and ます forms. Address people by name plus さん, never as あなた. Plain forms are for family and close friends.
  typicalErrors:
    - "は and が: だれは来ますか → だれが来ますか"
    - "に and で: 店に食べます → 店で食べます"
    - "いる for people and animals: 猫があります → 猫がいます"
    - "が with 好き: 猫を好きです → 猫が好きです"
    - "Past of い adjectives: 高いでした → 高かったです"
    - "Te-form: 飲みて → 飲んで"
    - "Counters: 学生が二ついます → 学生が二人います"
    - "Plain forms or あなた with strangers: あなたは行く？ → 田中さんは行きますか"
units:
  kana:
    level: A1
    title: Reading kana
    lessons: [hiragana-first-rows, hiragana-last-rows, hiragana-sound-changes, katakana]
  first-sentences:
    level: A1
    title: First sentences
    lessons: [wa-and-desu, questions-and-negatives, linking-nouns-with-no, kore-sore-are]
  everyday-actions:
    level: A1
    title: Everyday actions
    lessons: [masu-and-o, ni-vs-de, telling-time, polite-past]
  describing:
    level: A1
    title: Describing your world
    lessons: [aru-and-iru, adjectives, adjective-tenses, likes-with-ga]
  out-and-about:
    level: A1
    title: Out and about
    lessons: [wa-vs-ga, counters, invitations, te-form]
  wishes-and-routines:
    level: A2
    title: Wishes, routines and rules
    lessons: [wanting, te-iru, permission, linking-with-te]
  plain-forms:
    level: A2
    title: The plain forms
    lessons: [dictionary-form, nai-form, ta-form, plain-vs-polite, quoting]
  longer-sentences:
    level: A2
    title: Longer sentences
    lessons: [reasons, comparisons, obligation, giving-and-receiving, relative-clauses]
  shades-of-the-verb:
    level: B1
    title: Ability, plans and favours
    lessons: [potential, volitional, explaining-with-n-desu, transitive-and-intransitive, favours]
  conditions-and-viewpoints:
    level: B1
    title: Conditions and viewpoints
    lessons: [tara, ba-and-nara, appearance-and-hearsay, purpose, passive]
  japanese-at-work:
    level: B2
    title: Japanese at work
    lessons: [causative, honorific-speech, humble-speech]
  making-a-case:
    level: B2
    title: Making a case
    lessons: [hazu-and-beki, wake, concession]
scenarios: [introductions, cafe, asking-the-way, convenience-store, train-tickets, ryokan, weekend-plans, clinic, lost-property, flat-hunting, job-interview, moving-a-deadline]
