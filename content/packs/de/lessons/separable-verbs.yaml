title: Separable verbs
note: |
  Many verbs consist of a stressed prefix and a base verb, much like English "get up". They are one word in the dictionary, but they split in a sentence. The base verb takes its usual position and the prefix goes to the **very end**.

  | Infinitive | Meaning | In a sentence |
  |---|---|---|
  | *aufstehen* | get up | *Ich stehe früh auf.* |
  | *anrufen* | phone | *Er ruft dich an.* |
  | *einkaufen* | shop | *Wir kaufen heute ein.* |
  | *mitkommen* | come along | *Kommst du mit?* |
  | *anfangen* | start | *Wann fängt der Film an?* |
  | *fernsehen* | watch TV | *Sie sieht fern.* |

  A base verb that changes its vowel still does so: *fängt an, sieht fern*.

  **Unlike English**, even times and places come before the prefix: *Ich stehe am Montag um sechs Uhr auf*.

  **Watch out:** the unstressed prefixes *be-, ver-, er-* and *ent-* never separate: *Ich besuche dich*, *Ich verstehe das*.
tip: Do your shopping, your *Einkäufe*, by Saturday evening. Almost all German supermarkets close on Sundays, apart from those in big railway stations and airports.
vocabulary:
  - aufstehen = to get up
  - anrufen = to phone
  - einkaufen = to shop
  - mitkommen = to come along
  - ankommen = to arrive
  - anfangen = to start
  - fernsehen = to watch TV
  - früh = early
  - der Zug = train
examples:
  - <Ich|I|subject> <stehe|stand|verb> <um sieben Uhr|at seven o'clock|time> <auf|up|verb>. = I get up at seven o'clock.
  - <Morgen|tomorrow|time> <rufe|call|verb> <ich|I|subject> <meine Mutter|my mother|object> <an|up|verb>. = Tomorrow I'll phone my mother.
exercises:
  get-up-early:
    choice: I get up early.
    answer: Ich stehe früh auf.
    wrong: Ich aufstehe früh. | Ich stehe auf früh.
    why: The verb splits, and *auf* goes after everything else.
  phone-prefix:
    choice: Paul ruft seinen Vater ___. = Paul is phoning his father.
    answer: an
    wrong: auf | ein
    why: English says "call up", but the German verb for phoning is *anrufen*.
  watches-tv:
    choice: Anna ___ fern. = Anna is watching TV.
    answer: sieht
    wrong: seht | fernsieht
    why: The prefix is already at the end, and *sehen* changes its vowel as usual.
  inseparable:
    choice: We are visiting Anna.
    answer: Wir besuchen Anna.
    wrong: Wir suchen Anna be. | Wir Anna besuchen.
    why: The unstressed prefix *be-* stays attached in second position.
  shopping-prefix:
    gap: Wir kaufen am Freitag ___. = We do the shopping on Friday.
    answer: ein
    why: The prefix of *einkaufen* turns "buy" into "do the shopping".
  film-starts:
    gap: Der Film ___ um acht Uhr an. = The film starts at eight o'clock. (anfangen)
    answer: fängt
    why: The base verb stands second and takes an umlaut in the *er* form.
  you-get-up:
    gap: Wann ___ du auf? = When do you get up?
    answer: stehst
    why: Only the base verb *stehen* takes the *du* ending.
  call-tomorrow:
    order: I'll phone you tomorrow.
    answer: Ich rufe dich morgen an. | Morgen rufe ich dich an. | Dich rufe ich morgen an.
    why: The prefix *an* comes last, after both the object and the time.
  train-arrive:
    order: When does the train arrive?
    answer: Wann kommt der Zug an?
    wrong: ankommt
    why: The verb splits in questions too, with the subject between its parts.
  coming-along:
    translate: Are you coming along? (to one friend)
    answer: Kommst du mit?
    why: The base verb opens the question and *mit* closes it.
  he-gets-up:
    translate: He gets up at six o'clock.
    answer: Er steht um (sechs/6) (Uhr) auf. | Um (sechs/6) (Uhr) steht er auf.
    why: Unlike English "up", *auf* comes after the time.
  we-watch-tv:
    translate: We are watching TV.
    answer: Wir (sehen/schauen) fern. | Wir sehen gerade fern. | Wir (schauen/gucken) Fernsehen.
    why: The verb *fernsehen* splits into *sehen* and *fern*, and it needs no noun.
