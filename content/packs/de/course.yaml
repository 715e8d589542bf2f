version: 1
partner:
  variety: Standard German, as spoken in Germany. Austrian and Swiss standard forms are also correct.
  politeness: Sie with staff, officials and adult strangers; du with friends, family and children.
  typicalErrors:
    - "Gender: das Tisch → der Tisch"
    - "Object case: ich habe ein Hund → ich habe einen Hund"
    - "Verb second: heute ich gehe → heute gehe ich"
    - "Verb last: dass ich bin müde → dass ich müde bin"
    - "Case after prepositions: mit der Bus → mit dem Bus"
    - "Adjective endings: ein gut Wein → ein guter Wein"
    - "Separable verbs: ich aufstehe → ich stehe auf"
    - "Auxiliary in the perfect: ich habe gegangen → ich bin gegangen"
units:
  first-sentences:
    level: A1
    title: First sentences
    lessons: [sein-and-pronouns, noun-gender, present-tense, questions, plurals]
  people-and-things:
    level: A1
    title: People and things
    lessons: [haben-and-accusative, nicht-and-kein, possessives, stem-changing-verbs, accusative-pronouns]
  your-day:
    level: A1
    title: Your day
    lessons: [numbers-and-time, verb-second, separable-verbs, modal-verbs, likes-and-wishes]
  out-and-about:
    level: A1
    title: Out and about
    lessons: [imperative, dative-prepositions, joining-sentences, perfect-with-haben, perfect-with-sein]
  cases-at-work:
    level: A2
    title: The cases at work
    lessons: [dative-objects, dative-verbs, accusative-prepositions, two-way-prepositions, reflexive-verbs]
  what-happened-and-why:
    level: A2
    title: What happened and why
    lessons: [participles-with-prefixes, war-hatte-konnte, weil-and-dass, wenn-and-als, indirect-questions]
  describing-and-choosing:
    level: A2
    title: Describing and choosing
    lessons: [adjectives-after-der, adjectives-after-ein, comparison, polite-requests]
  longer-sentences:
    level: B1
    title: Longer sentences
    lessons: [zu-infinitives, verbs-with-prepositions, relative-clauses, genitive, obwohl-and-trotzdem]
  stories-and-possibilities:
    level: B1
    title: Stories and possibilities
    lessons: [simple-past, past-perfect, future-with-werden, unreal-conditions, passive]
  shades-of-meaning:
    level: B2
    title: Shades of meaning
    lessons: [past-conditions, modal-particles, two-part-connectors]
  news-and-formal-german:
    level: B2
    title: News and formal German
    lessons: [reported-speech, passive-alternatives, participle-adjectives]
scenarios:
  - introductions
  - cafe
  - asking-the-way
  - bakery
  - train-ticket
  - doctor
  - weekend-plans
  - flat-viewing
  - registering-an-address
  - faulty-purchase
  - job-interview
  - car-free-debate
