sets:
  pronoun: ich du er sie es wir ihr ihnen man
  preposition-or-copula: mit bei von zu aus nach für gegen durch ohne ist war
  participle-shaped: { matching: 'ende[mnrs]?$' }
  finite-verb:
    words: '@lexicon.present möchte möchtest möchten war warst waren hatte hattest hatten'
    except: meine meinen
  clause-word: und oder aber dass weil als wie wenn sei wäre wären zu für
  du-shaped: { matching: st$ }
  opening-adverb: heute morgen gestern jetzt dann danach manchmal leider vielleicht deshalb später oft
  motion-participle: >
    gegangen gekommen geblieben gewesen geworden gestorben aufgestanden angekommen eingeschlafen gereist
  predicate: '@plain-adjective @pack.adjective müde krank hungrig glücklich hier da zeit hunger durst'
  # Valid as a subjunctive in reported speech: er habe, er komme.
  subjunctive-shaped: { matching: e$ }

tables:
  sein: habe>bin hast>bist hat>ist haben>sind habt>seid
  haben: { inverseOf: sein }
  stem-change: >
    fahrt>fährt fahrst>fährst esst>isst lest>liest sprecht>spricht sprechst>sprichst seht>sieht
    sehst>siehst schlaft>schläft schlafst>schläfst nehmt>nimmt nehmst>nimmst gebt>gibt gebst>gibst
    helft>hilft helfst>hilfst

rules:
  verb-second:
    pattern: '^ {adverb: opening-adverb} [{subject: pronoun} {verb: finite-verb}]'
    unless: [ihr, ihnen]
    replacement: '{verb} {subject}'
    reason: 'The verb comes second, straight after *{adverb}*: *{adverb} {new}*.'
    lesson: verb-second
    wrong: Heute ich gehe ins Kino. → Heute gehe ich ins Kino.
    right: Heute gehe ich. | Heute ich, morgen du.

  verb-last:
    pattern: '{conjunction = dass/weil/obwohl/ob/wenn} {pronoun} [{verb = bin/bist/ist/sind/war/habe/hast/hat/haben} ({degree = sehr/nicht/so/zu/keine/keinen}) {predicate}] ($/,)'
    replacement: '{degree} {predicate} {verb}'
    reason: After *{conjunction}* the verb *{verb}* goes to the end.
    lesson: weil-and-dass
    wrong: Ich glaube, dass ich bin müde. → Ich glaube, dass ich müde bin.
    right: Ich bleibe, weil ich müde bin.

  separable-verb:
    pattern: '^ (ich/du/er/wir) [{verb: lexicon.separable-stem} ({detail = früh/spät/jetzt/heute/morgen/gern/dich/um @hour (uhr)})] $'
    replacement: '{lexicon.separable-stem(verb)} {detail} {lexicon.separable-prefix(verb)}'
    reason: 'The prefix *{lexicon.separable-prefix(verb)}* splits off and goes to the end: *{new}*.'
    lesson: separable-verbs
    wrong: Ich aufstehe. → Ich stehe auf. | Ich aufstehe um 7 Uhr. → Ich stehe um 7 Uhr auf.
    right: Es ist kalt, wenn ich aufstehe.

  perfect-with-sein:
    pattern: '[{sein}] @filler @filler @filler @filler @filler {participle: motion-participle} ($/,)'
    unless: [zu haben, '(er/sie/es/man/{name}/{gender}) habe', habe (er/man)]
    replacement: '{sein(old)}'
    reason: '*{participle}* forms its perfect with *sein*: *{new}*, not *{old}*.'
    lesson: perfect-with-sein
    wrong: Ich habe ins Kino gegangen. → Ich bin ins Kino gegangen.
    right: Ich habe gegessen und bin gegangen. | Er hat gesagt er ist gegangen.

  age-with-sein:
    pattern: '^ (ich/du/er/sie) [{sein}] ({number-word}/{count-digits}) jahre alt'
    replacement: '{sein(old)}'
    reason: 'Age takes *sein* in German: *{new}*, not *{old}*.'
    lesson: sein-and-pronouns
    wrong: Ich habe 20 Jahre alt. → Ich bin 20 Jahre alt.
    right: Ich habe 20 Jahre gearbeitet.

  hunger-with-haben:
    pattern: '^ (ich/du/wir) [{haben}] {noun = hunger/durst/angst}'
    unless: '{haben} ... (gewohnt/gewöhnt)'
    replacement: '{haben(old)}'
    reason: '*{noun}* is a noun that goes with *haben*: *{new} {noun}*.'
    lesson: haben-and-accusative
    wrong: Ich bin Hunger. → Ich habe Hunger.
    right: Ich bin hungrig. | Ich bin Hunger gewohnt.

  stem-change:
    pattern: '^ {subject = du/er/man} [{stem-change}]'
    unless: du {word !du-shaped}
    replacement: '{stem-change(old)}'
    reason: 'With *{subject}* this verb changes its vowel: *{new}*.'
    lesson: stem-changing-verbs
    wrong: Du sprechst gut. → Du sprichst gut.
    right: Ihr sprecht gut.

  verb-after-pronoun:
    pattern:
      - '^ {subject = ich} [{verb: lexicon.present !lexicon.present.ich}]'
      - '^ {subject = du} [{verb: lexicon.present !lexicon.present.du}]'
      - '^ {subject = er} [{verb: lexicon.present !lexicon.present.er !subjunctive-shaped}]'
      - '^ {subject = wir} [{verb: lexicon.present !lexicon.present.wir}]'
    unless:
      - du ... ?
      - du (liebe/meine)
      - '{lexicon.present capitalized}'
      # The pronoun is mentioned, or calls for attention.
      - ist (ein/der/) (pronomen/plural/singular/wort/informell/formell)
      - du (tut mir leid/kann sein/geht klar/macht nichts $/danke/sagen ist)
    replacement: '{lexicon.present(verb, subject)}'
    reason: With *{subject}* the verb is *{new}*, not *{old}*.
    lesson: present-tense
    wrong: Ich wohnen in Berlin. → Ich wohne in Berlin. | Du hat Zeit. → Du hast Zeit.
    right: >
      Du liebe Zeit! |
      Er habe keine Zeit. |
      Du ist informell. |
      Du tut mir leid. |
      Du sagen ist hier normal.
