version: 1
partner:
  variety: Everyday standard Hindi as spoken in India, written in Devanagari, with common Urdu and English loanwords. Readings follow ISO 15919 without the silent a, with plain e and o and a tilde on nasal vowels (maĩ kamre mẽ hū̃). Both standard spellings are correct where there are two (हूँ and हूं, गए and गये).
  politeness: आप with plural verbs by default; तुम only between close friends and to children; never तू. Verbs show gender, so never guess the learner's.
  typicalErrors:
    - "Gender: मेरा किताब → मेरी किताब"
    - "Ergative: मैं चाय पी → मैंने चाय पी"
    - "Oblique: कमरा में → कमरे में"
    - "Experiencer: मैं चाय पसंद है → मुझे चाय पसंद है"
    - "Respect: आप कैसा है → आप कैसे हैं"
    - "Verb last: मैं हूँ छात्र → मैं छात्र हूँ"
    - "Having: मुझे कार है → मेरे पास कार है"
    - "One's own: मैं मेरा काम करता हूँ → मैं अपना काम करता हूँ"
units:
  devanagari:
    level: A1
    title: Reading Devanagari
    lessons: [first-consonants, vowels, aspirates-and-retroflexes, conjuncts-and-nasals]
  first-sentences:
    level: A1
    title: First sentences
    lessons: [hona-and-word-order, levels-of-you, questions-and-negation, noun-gender]
  people-and-things:
    level: A1
    title: People and things
    lessons: [plurals, adjectives, possessives, numbers-and-prices]
  places-and-owners:
    level: A1
    title: Places and owners
    lessons: [postpositions, oblique-case, ka-ki-ke, having]
  daily-life:
    level: A1
    title: Daily life
    lessons: [habitual-present, present-continuous, requests, likes-and-needs]
  postpositions-at-work:
    level: A2
    title: Who, whose and to whom
    lessons: [ko-with-objects, apna, compound-postpositions, comparisons, feelings-and-skills]
  the-past:
    level: A2
    title: Talking about the past
    lessons: [was-and-used-to, simple-past, ergative-ne, perfect-tenses]
  plans-and-duties:
    level: A2
    title: Plans and duties
    lessons: [telling-time, future, infinitives, ability, obligation]
  joining-ideas:
    level: B1
    title: Joining ideas
    lessons: [subjunctive, real-conditions, relative-clauses, sequence-with-kar, reported-speech]
  verbs-in-pairs:
    level: B1
    title: Verbs in combination
    lessons: [compound-verbs, noun-verb-pairs, chukna-and-pana, beginning-and-letting, vala]
  changing-the-focus:
    level: B2
    title: Changing the focus
    lessons: [passive, causatives, participles]
  shades-of-meaning:
    level: B2
    title: Shades of meaning
    lessons: [counterfactuals, presumptive, emphatic-particles]
scenarios:
  - introductions
  - cafe
  - asking-the-way
  - fruit-market
  - auto-rickshaw
  - train-ticket
  - at-the-doctor
  - dinner-guest
  - renting-a-flat
  - lost-bag
  - job-interview
  - pollution-debate
