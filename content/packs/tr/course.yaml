version: 1
partner:
  variety: Standard Turkish, as spoken in Istanbul
  politeness: Siz with staff, strangers and elders; sen with friends.
  typicalErrors:
    - 'Vowel harmony: evlar → evler'
    - 'Definite object: bu kitap okudum → bu kitabı okudum'
    - 'Consonant change: kitapda → kitapta'
    - 'Verb last: istiyorum çay → çay istiyorum'
    - 'Possession: benim araba var → arabam var'
    - 'Questions: geliyorsun mu → geliyor musun'
    - 'The case that a verb takes: seni bakıyorum → sana bakıyorum'
    - 'Plural after numbers: iki kitaplar → iki kitap'
units:
  first-sentences:
    level: A1
    title: Sounds and first sentences
    lessons: [alphabet, plurals-and-harmony, to-be, degil, question-particle]
  where-and-how-many:
    level: A1
    title: Where and how many
    lessons: [locative, var-and-yok, numbers]
  mine-and-yours:
    level: A1
    title: Mine and yours
    lessons: [possessives, consonant-softening, having, genitive]
  first-verbs:
    level: A1
    title: First verbs
    lessons: [present-continuous, present-negatives-and-questions, word-order]
  out-and-about:
    level: A1
    title: Out and about
    lessons: [dative, ablative, accusative, imperative, past-tense]
  linking-nouns:
    level: A2
    title: Linking nouns
    lessons: [noun-compounds, ile-and-icin, verb-cases, place-words, comparatives]
  plans-and-habits:
    level: A2
    title: Plans, habits and duties
    lessons: [future, aorist, ability, necessity, suggestions]
  telling-your-day:
    level: A2
    title: Talking about your day
    lessons: [was-and-were, telling-time, before-and-after, de-and-ki]
  telling-stories:
    level: B1
    title: Telling stories
    lessons: [reported-past, used-to, ip-and-erek, when-and-while]
  longer-sentences:
    level: B1
    title: Verbs as nouns and adjectives
    lessons: [verbal-nouns, subject-participles, object-participles]
  conditions-and-causes:
    level: B1
    title: Conditions and getting things done
    lessons: [real-conditionals, passive, causative]
  reporting-and-reasoning:
    level: B2
    title: Reporting and reasoning
    lessons: [reported-speech, indirect-questions, reason-and-contrast]
  hindsight-and-intention:
    level: B2
    title: Hindsight and intention
    lessons: [past-perfect, unreal-conditionals, diye]
scenarios:
  - introductions
  - cafe
  - asking-the-way
  - market
  - hotel
  - bus-ticket
  - pharmacy
  - dinner-guest
  - flat-viewing
  - lost-property
  - job-interview
  - city-debate
