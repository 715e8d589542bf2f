version: 1
partner:
  variety: Latin American Spanish, as spoken in Mexico. Other standard varieties are not errors.
  politeness: Tú with friends and peers; usted with staff and strangers. Ustedes for any group.
  typicalErrors:
    - "Ser and estar: soy cansado → estoy cansado"
    - "Gender and number: la problema → el problema"
    - "Tener for age and sensations: soy 20 años → tengo 20 años"
    - "Gustar: yo gusto café → me gusta el café"
    - "Por and para: gracias para → gracias por"
    - "Preterite for events, imperfect for background: fueron las tres cuando llegaba → eran las tres cuando llegué"
    - "Subjunctive: quiero que vienes → quiero que vengas"
    - "Personal a: veo Ana → veo a Ana"
units:
  first-sentences:
    level: A1
    title: First sentences
    lessons: [ser-and-pronouns, noun-gender, plurals, adjective-agreement, negation-and-questions]
  being-and-having:
    level: A1
    title: Being and having
    lessons: [estar, ser-vs-estar, hay-and-numbers, tener, possessives]
  everyday-actions:
    level: A1
    title: Everyday actions
    lessons: [present-ar, present-er-ir, question-words, written-accents, telling-time]
  plans-and-likes:
    level: A1
    title: Plans and likes
    lessons: [ir-and-near-future, stem-changing-verbs, demonstratives, personal-a, gustar]
  daily-life:
    level: A2
    title: Daily life
    lessons: [irregular-yo-forms, saber-vs-conocer, reflexive-verbs, present-progressive, weather]
  describing-and-comparing:
    level: A2
    title: Describing and comparing
    lessons: [muy-vs-mucho, comparatives, superlatives, shortened-adjectives, adverbs]
  pronouns:
    level: A2
    title: Who does what to whom
    lessons: [direct-object-pronouns, indirect-object-pronouns, prepositional-pronouns, verbs-like-gustar, negative-words]
  what-happened:
    level: A2
    title: What happened
    lessons: [preterite-ar, preterite-er-ir, preterite-ser-ir, preterite-irregular-stems, preterite-vowel-changes]
  looking-back:
    level: A2
    title: Looking back
    lessons: [imperfect, preterite-vs-imperfect, hace-and-desde, present-perfect, irregular-participles]
  getting-things-done:
    level: A2
    title: Getting things done
    lessons: [obligation, por-vs-para, tu-commands, usted-commands, double-object-pronouns]
  looking-ahead:
    level: B1
    title: Looking ahead
    lessons: [future-tense, future-irregular-stems, real-conditions, conditional, future-of-probability]
  telling-stories:
    level: B1
    title: Telling stories
    lessons: [pluperfect, preterite-meaning-changes, infinitive-phrases, gerund-phrases, reported-speech]
  linking-ideas:
    level: B1
    title: Linking ideas
    lessons: [relative-clauses, neuter-lo, stressed-possessives, verbs-with-prepositions, pero-vs-sino]
  meeting-the-subjunctive:
    level: B1
    title: Meeting the subjunctive
    lessons: [present-subjunctive, irregular-subjunctive, subjunctive-wishes, subjunctive-emotions, subjunctive-doubt]
  advice-and-intentions:
    level: B1
    title: Advice and intentions
    lessons: [impersonal-expressions, negative-commands, nosotros-commands, subjunctive-purpose, subjunctive-time]
  se-and-states:
    level: B1
    title: “Se”, results and states
    lessons: [impersonal-se, accidental-se, reciprocal-verbs, estar-with-participles, adjectives-that-change-meaning]
  imagining:
    level: B2
    title: What if?
    lessons: [imperfect-subjunctive, unreal-conditions, conditional-perfect, past-unreal-conditions, como-si]
  moving-between-times:
    level: B2
    title: Moving between times
    lessons: [future-perfect, present-perfect-subjunctive, wishes-and-regrets, sequence-of-tenses, reported-requests]
  choosing-the-mood:
    level: B2
    title: Choosing the mood
    lessons: [subjunctive-relative-clauses, concession, conditional-conjunctions, whatever-and-whoever, cause-and-consequence]
  style-and-nuance:
    level: B2
    title: Style and nuance
    lessons: [passive-voice, verbs-of-becoming, formal-relatives, pronominal-verbs, emphasis-and-word-order]
scenarios:
  - introductions
  - cafe
  - asking-the-way
  - market
  - family-photos
  - bus-ticket
  - hotel-check-in
  - restaurant
  - pharmacy
  - clothes-shopping
  - weekend-plans
  - holiday-stories
  - renting-an-apartment
  - doctor
  - lost-luggage
  - cooking-class
  - job-interview
  - billing-complaint
  - tourism-debate
  - negotiating-a-deadline
