version: 1
partner:
  variety: Brazilian Portuguese. Other standard varieties are not errors.
  politeness: Você with almost everyone; o senhor or a senhora for elders. Vocês for any group.
  typicalErrors:
    - "Ser and estar: sou com fome → estou com fome"
    - "Gender: dois casas → duas casas"
    - "Contractions: em o Brasil → no Brasil"
    - "Gostar de: gosto café → gosto de café"
    - "Ter for age: sou 20 anos → tenho 20 anos"
    - "Perfeito for events, imperfeito for background: foram três horas quando eu chegava → eram três horas quando eu cheguei"
    - "Future subjunctive: quando eu ter → quando eu tiver"
    - "Saber and conhecer: sei a Ana → conheço a Ana"
units:
  first-sentences:
    level: A1
    title: First sentences
    lessons: [ser-and-pronouns, noun-gender, plurals, adjective-agreement, negation-and-questions]
  being-and-having:
    level: A1
    title: Being and having
    lessons: [estar, contractions, ser-vs-estar, ter-and-numbers, possessives]
  everyday-actions:
    level: A1
    title: Everyday actions
    lessons: [present-ar, gostar-de, present-er-ir, question-words, a-gente]
  out-and-about:
    level: A1
    title: Out and about
    lessons: [querer-poder-fazer, demonstratives, ir-and-future, time-and-days, present-continuous]
  people-and-routines:
    level: A2
    title: People and routines
    lessons: [stem-changing-verbs, saber-vs-conhecer, reflexive-verbs, comparisons, negative-words]
  talking-about-the-past:
    level: A2
    title: Talking about the past
    lessons: [preterite-regular, preterite-irregular, imperfect, preterite-vs-imperfect]
  getting-things-done:
    level: A2
    title: Getting things done
    lessons: [ficar, object-pronouns, por-vs-para, imperative, ha-faz-desde]
  richer-sentences:
    level: B1
    title: Richer sentences
    lessons: [compound-perfect, pluperfect, conditional, relative-pronouns, passive-voice]
  wishes-and-possibilities:
    level: B1
    title: Wishes and possibilities
    lessons: [present-subjunctive, subjunctive-doubt, future-subjunctive, imperfect-subjunctive, unreal-conditions]
  reasoning-and-reporting:
    level: B2
    title: Reasoning and reporting
    lessons: [past-conditions, subjunctive-conjunctions, reported-speech]
  polished-portuguese:
    level: B2
    title: Polished Portuguese
    lessons: [personal-infinitive, formal-pronouns, whatever-clauses]
scenarios: [introductions, cafe, asking-the-way, street-market, guesthouse, pharmacy, weekend-chat, renting-a-flat, faulty-purchase, planning-a-trip, job-interview, residents-meeting]
