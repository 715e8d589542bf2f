version: 1
partner:
  variety: Standard Modern Greek, as spoken in Greece, written in the monotonic system with stress marks
  politeness: Εσείς with strangers, staff and older people; εσύ with friends and peers.
  typicalErrors:
    - 'Gender agreement: καλός μέρα → καλή μέρα'
    - 'Object case: θέλω ένας καφές → θέλω έναν καφέ'
    - 'Article with names: Μαρία μένει εδώ → η Μαρία μένει εδώ'
    - 'No infinitive: θέλω πάω → θέλω να πάω'
    - 'Aspect: θα γράψω for one complete action, θα γράφω for a repeated or ongoing one'
    - 'Liking: μου αρέσει τα βιβλία → μου αρέσουν τα βιβλία'
    - 'Negation after να: να δεν πας → να μην πας'
    - 'Stress marks: πότε means when, ποτέ means never'
units:
  alphabet:
    level: A1
    title: Reading Greek
    lessons: [familiar-letters, new-letters, letter-pairs, stress-marks]
  people-and-things:
    level: A1
    title: People and things
    lessons: [to-be, noun-gender, article-with-names, adjective-agreement, possessives]
  first-verbs:
    level: A1
    title: Doing and asking
    lessons: [present-tense, negation-and-questions, accusative, se-and-apo, question-words]
  out-and-about:
    level: A1
    title: Out and about
    lessons: [plurals, numbers, verbs-in-ao, short-verbs, liking, na-after-verbs]
  cases-and-pronouns:
    level: A2
    title: Owning, giving and comparing
    lessons: [genitive, object-pronouns, indirect-pronouns, comparatives]
  plans-and-requests:
    level: A2
    title: Routines, plans and requests
    lessons: [verbs-in-mai, simple-future, future-aspect, na-aspect, negation-with-min, imperative]
  the-past:
    level: A2
    title: Talking about the past
    lessons: [simple-past, irregular-past, imperfect, past-aspect]
  more-tenses:
    level: B1
    title: Passive forms and perfect tenses
    lessons: [passive-past, passive-future, present-perfect, past-perfect]
  longer-sentences:
    level: B1
    title: Longer sentences
    lessons:
      - relative-clauses
      - time-clauses
      - real-conditions
      - unreal-conditions
      - reported-speech
      - double-pronouns
  making-a-case:
    level: B2
    title: Making a case
    lessons: [past-conditionals, concession, topic-and-doubling]
  written-greek:
    level: B2
    title: Polished Greek
    lessons: [gerund, passive-participles, formal-relatives]
scenarios:
  - introductions
  - cafe
  - asking-the-way
  - street-market
  - taverna
  - ferry-tickets
  - pharmacy
  - hotel-problem
  - renting-a-flat
  - holiday-stories
  - job-interview
  - tourism-debate
