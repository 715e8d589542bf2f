version: 1
partner:
  variety: French as spoken in France
  politeness: Vous with staff and strangers; tu with friends.
  typicalErrors:
    - "Gender and agreement: un maison → une maison"
    - "Avoir for age: je suis 20 ans → j'ai 20 ans"
    - "The auxiliary in the past: j'ai allé → je suis allé"
    - "Passé composé for events, imparfait for background: quand j'ai été petit → quand j'étais petit"
    - "De after a negation: je n'ai pas du pain → je n'ai pas de pain"
    - "Pronoun position: je vois te → je te vois"
    - "Prepositions with places: à France → en France; à le → au"
    - "The subjunctive: il faut que je vais → il faut que j'aille"
units:
  first-sentences:
    level: A1
    title: First sentences
    lessons: [etre-and-pronouns, written-accents, noun-gender, plurals]
  doing-and-having:
    level: A1
    title: Doing and having
    lessons: [er-verbs, elision, numbers, avoir, negation]
  asking-and-describing:
    level: A1
    title: Asking and describing
    lessons:
      - yes-no-questions
      - question-words
      - adjective-agreement
      - adjective-position
      - possessive-adjectives
  food-and-requests:
    level: A1
    title: Food and requests
    lessons: [partitive-articles, de-after-negation, vouloir-pouvoir-devoir]
  going-places:
    level: A1
    title: Going places
    lessons: [aller-and-contractions, countries-and-cities, near-future]
  verb-families:
    level: A2
    title: Verb families
    lessons: [faire, ir-verbs, re-verbs, prendre-and-mettre, stem-changing-verbs]
  daily-life:
    level: A2
    title: Daily life
    lessons:
      - telling-time
      - days-and-dates
      - reflexive-verbs
      - prepositions-of-place
      - imperative
      - negative-words
  choosing-and-comparing:
    level: A2
    title: Choosing and comparing
    lessons:
      - demonstrative-adjectives
      - inversion-questions
      - cest-vs-il-est
      - comparatives
      - superlatives
  people-you-know:
    level: A2
    title: People you know
    lessons:
      - savoir-vs-connaitre
      - direct-object-pronouns
      - indirect-object-pronouns
      - stressed-pronouns
      - qui-and-que
  what-happened:
    level: A2
    title: What happened
    lessons:
      - recent-past
      - passe-compose-avoir
      - irregular-participles
      - passe-compose-etre
      - reflexive-past
  memories-and-plans:
    level: A2
    title: Memories and plans
    lessons: [imparfait, passe-compose-vs-imparfait, depuis-pendant-il-y-a, simple-future]
  avoiding-repetition:
    level: B1
    title: Avoiding repetition
    lessons:
      - pronoun-y
      - pronoun-en
      - double-pronouns
      - imperative-with-pronouns
      - demonstrative-pronouns
      - possessive-pronouns
  around-the-verb:
    level: B1
    title: Around the verb
    lessons: [adverbs, tout, verbs-with-a-and-de, manquer-and-plaire, ne-que-ni-aucun]
  telling-a-story:
    level: B1
    title: Telling a story
    lessons: [pluperfect, participle-agreement, avant-de-and-apres, gerund, passive-voice]
  what-if:
    level: B1
    title: What if?
    lessons: [si-with-present, conditional, si-with-imparfait]
  longer-sentences:
    level: B1
    title: Longer sentences
    lessons: [relative-ou, relative-dont, ce-qui-ce-que, reported-speech, expressing-cause]
  the-subjunctive:
    level: B1
    title: The subjunctive
    lessons:
      - subjunctive-forms
      - irregular-subjunctive
      - subjunctive-wishes
      - subjunctive-emotions
      - subjunctive-doubt
      - expressing-purpose
  compound-tenses:
    level: B2
    title: Looking back and ahead
    lessons:
      - verbs-with-both-auxiliaries
      - reflexive-agreement
      - future-perfect
      - past-conditional
      - si-with-pluperfect
      - sequence-of-tenses
  shades-of-meaning:
    level: B2
    title: Shades of meaning
    lessons:
      - past-subjunctive
      - time-conjunctions
      - concession
      - conditions-without-si
      - subjunctive-in-relative-clauses
  precision-and-emphasis:
    level: B2
    title: Precision and emphasis
    lessons: [lequel, cleft-sentences, causative-faire, indefinites, expressing-consequence]
  written-and-spoken-style:
    level: B2
    title: Written and spoken style
    lessons: [present-participle, argument-connectors, passe-simple, spoken-french]
scenarios:
  - introductions
  - cafe
  - asking-the-way
  - bakery
  - market
  - hotel-check-in
  - train-ticket
  - restaurant
  - pharmacy
  - clothes-shop
  - weekend-plans
  - last-holiday
  - flat-viewing
  - doctor
  - lost-property
  - returning-a-purchase
  - job-interview
  - noisy-neighbour
  - car-free-debate
  - after-the-film
