version: 1
partner:
  variety: Standard Italian, as spoken in Italy.
  politeness: Lei with staff and strangers; tu with friends. Voi for any group.
  typicalErrors:
    - "Gender and agreement: le case bello → le case belle"
    - "Articles: il studente → lo studente"
    - "Auxiliary: lei ha andato → lei è andata"
    - "Avere for age and sensations: sono fame → ho fame"
    - "Piacere: mi piace i gatti → mi piacciono i gatti"
    - "Prepositions: a Italia → in Italia"
    - "Passato prossimo for events, imperfetto for background: mentre ho dormito, è arrivato Luca → mentre dormivo, è arrivato Luca"
    - "Possessives: mio libro → il mio libro"
units:
  first-sentences:
    level: A1
    title: First sentences
    lessons: [essere-and-pronouns, noun-gender, definite-articles, plurals, adjective-agreement]
  being-and-having:
    level: A1
    title: Being and having
    lessons: [negation-and-questions, avere, there-is-and-numbers, possessives, demonstratives]
  everyday-actions:
    level: A1
    title: Everyday actions
    lessons: [present-are, present-ere-ire, irregular-verbs, question-words, a-vs-in]
  out-and-about:
    level: A1
    title: Out and about
    lessons: [articulated-prepositions, telling-time, modal-verbs, quantities, piacere]
  daily-life:
    level: A2
    title: Daily life
    lessons: [reflexive-verbs, present-progressive, comparatives, da-with-present]
  what-happened:
    level: A2
    title: What happened
    lessons: [past-with-avere, past-with-essere, imperfetto, passato-vs-imperfetto]
  pronouns:
    level: A2
    title: Small words before the verb
    lessons: [direct-object-pronouns, indirect-object-pronouns, ci-and-ne]
  getting-things-done:
    level: A2
    title: Refusing, asking and planning
    lessons: [negative-words, imperative, future-tense]
  asking-nicely:
    level: B1
    title: Asking nicely
    lessons: [conditional, formal-imperative, combined-pronouns, impersonal-si]
  telling-stories:
    level: B1
    title: Telling stories
    lessons: [relative-pronouns, participle-agreement, trapassato-prossimo]
  opinions-and-wishes:
    level: B1
    title: Opinions and wishes
    lessons: [present-subjunctive, subjunctive-vs-infinitive, subjunctive-conjunctions]
  what-if:
    level: B2
    title: What if
    lessons: [imperfect-subjunctive, unreal-conditions, past-conditions]
  news-and-history:
    level: B2
    title: News and history
    lessons: [passive-voice, reported-speech, passato-remoto]
scenarios:
  - introductions
  - cafe
  - asking-the-way
  - market
  - train-ticket
  - trattoria
  - pharmacy
  - weekend-chat
  - hotel-problem
  - renting-a-flat
  - job-interview
  - tourism-debate
