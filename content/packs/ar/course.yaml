version: 1
partner:
  variety: Modern Standard Arabic. Everyday speech is dialect, so say so when it comes up and do not call a dialect word an error. Omitted short vowels and unwritten case endings are not errors.
  politeness: Singular "you" matched to gender (أنتَ, أنتِ), with من فضلك (min faḍlak to a man, min faḍlik to a woman). Never guess the learner's gender.
  typicalErrors:
    - "Gender agreement: سيارة كبير → سيارة كبيرة"
    - "Article on the adjective, when 'the big house' is meant: البيت كبير → البيت الكبير (البيت كبير is correct for 'the house is big')"
    - "Iḍāfa: الباب البيت → باب البيت"
    - "Non-human plurals: كتب كثيرون → كتب كثيرة"
    - "No 'be' in the present: أنا أكون طالب → أنا طالب"
    - "Verb person: هي يكتب → هي تكتب"
    - "Numbers 3 to 10: ثلاثة كتاب → ثلاثة كتب"
    - "Negating the past: لم ذهبت → لم أذهب"
units:
  the-script:
    level: A1
    title: The Arabic script
    lessons: [first-letters, long-vowels, letter-families, deep-sounds, hamza-and-signs]
  sentences-without-verbs:
    level: A1
    title: Sentences without verbs
    lessons: [pronouns, gender, definite-article, adjectives, this-and-that]
  where-and-whose:
    level: A1
    title: Where and whose
    lessons: [prepositions, questions, possessives, idafa, having]
  doing-and-counting:
    level: A1
    title: Doing and counting
    lessons: [present-singular, objects, plurals, non-human-plurals, numbers-to-ten]
  everyday-life:
    level: A2
    title: Everyday life
    lessons: [present-plural, laysa, object-pronouns, dual, telling-time]
  what-happened:
    level: A2
    title: Saying what happened
    lessons: [past-singular, past-plural, verb-first, kana]
  plans-and-choices:
    level: A2
    title: Plans, requests and choices
    lessons: [subjunctive, future, negation-with-lam, imperative, comparatives]
  longer-sentences:
    level: B1
    title: Cases and longer sentences
    lessons: [cases, inna-and-anna, relative-clauses, numbers-above-ten, real-conditions]
  roots-and-patterns:
    level: B1
    title: Roots and patterns
    lessons: [hollow-verbs, defective-verbs, verb-forms, verbal-nouns, participles]
  news-and-argument:
    level: B2
    title: News and argument
    lessons: [passive, unreal-conditions, exceptions]
  written-style:
    level: B2
    title: A polished style
    lessons: [circumstantial-hal, absolute-object, diptotes]
scenarios: [introductions, cafe, asking-the-way, market, hotel, train-ticket, weekend-plans, doctor, renting-a-flat, lost-luggage, job-interview, dialect-debate]
