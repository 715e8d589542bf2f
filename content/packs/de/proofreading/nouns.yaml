capitalizedWords: capitalized-word

# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - (sagt man/heißt es/schreibt man/was bedeutet) ... $

sets:
  capitalized-word: '@gender @plural-noun @month sie ihnen ihr ihre ihren ihrem ihrer'
  month: januar februar märz april mai juni juli august september oktober november dezember
  # Nouns with two genders, and adjectives or verbs used as nouns.
  either-gender-noun: >
    see teil leiter band kiefer steuer tor gehalt schild moment joghurt virus laptop blog keks liter
    meter kilometer kunde erbe heide bauer flur hut mangel mark paprika cola e-mail mail ketchup
    deutsche bekannte angestellte verwandte erwachsene jugendliche fremde kranke alte kleine große
    liebe gute nächste erste zweite dritte letzte beste ferne weite nähe morgen mal paar
    bisschen dank laut gefallen glauben eins zwei drei vier fünf sechs sieben acht neun
    zehn elf zwölf null hundert tausend single ex foto
  # These add -n or -en outside the nominative, which the article rules do not supply.
  weak-noun:
    words: '@masculine-noun'
    matching: (e|ent|ant|ist|at|nachbar|herr|mensch|bär|held)$
    except: kaffee tee käse monat salat schnee rat staat
  # The lexicon keeps one gender a word and prefers the neuter, so only its other two are used.
  masculine-noun:
    - { words: '@pack.noun.m tag wagen regen laden', except: '@either-gender-noun' }
    - words: '@lexicon.noun.m'
      only: '@pack.text'
      matching: (?<!e|er|en)$
      except: '@either-gender-noun @pack.noun @month @lexicon.verb im'
  feminine-noun:
    - { words: '@pack.noun.f', except: '@either-gender-noun' }
    - words: '@lexicon.noun.f'
      only: '@pack.text'
      except: '@either-gender-noun @pack.noun @inflected-adjective @lexicon.verb'
  neuter-noun:
    words: >
      @pack.noun.n mädchen problem hotel restaurant kino theater museum glas bild spiel lied tier
      pferd hemd taxi flugzeug schiff dorf baby hobby ticket telefon konzert eis obst heft sofa
    except: '@either-gender-noun'
  inflected-adjective: { valuesOf: adjective-with-e }
  plural-noun: { valuesOf: plural }
  also-plural: { words: '@gender', only: '@lexicon.plural @plural-noun' }
  # Without a capital, these are more likely another part of speech.
  homograph:
    words: '@gender'
    only: '@lexicon.verb @pack.adjective @pack.adverb weg arm wert stolz schuld ernst fett recht'
  number-word: zwei drei vier fünf sechs sieben acht neun zehn elf zwölf zwanzig dreißig viele
  count-digits: { matching: '^([2-9]|[1-9]\d)$' }
  # Measures and portions stay singular after a number, so only these are counted.
  countable: >
    jahr monat woche stunde tag nacht kind bruder schwester sohn tochter freund hund katze buch auto
    apfel ei haus sprache frage stuhl tisch flasche fahrkarte frau stadt
  plain-adjective: >
    gut schön groß klein neu alt nett kalt warm heiß schnell lang kurz jung billig lecker schlecht rot
    blau grün schwarz interessant wichtig toll
  nominative-looking: ein eine einen kein keine keinen mein meine dein deine
  animate: frau mutter schwester tochter katze familie freundin lehrerin oma tante ärztin kollegin

tables:
  gender:
    - { words: '@masculine-noun', value: m }
    - { words: '@feminine-noun', value: f }
    - { words: '@neuter-noun', value: n }
  gender-name: m>masculine f>feminine n>neuter
  plural: '@pack.noun.plural'
  adjective-with-e: { words: '@pack.adjective @plain-adjective', rewrite: e?$>e }
  case: >
    mit>dat bei>dat von>dat zu>dat aus>dat nach>dat für>acc gegen>acc durch>acc ohne>acc habe>acc
    hast>acc haben>acc hat>acc brauche>acc brauchst>acc brauchen>acc möchte>acc möchten>acc suche>acc
    nehme>acc kaufe>acc sehe>acc esse>acc trinke>acc gibt>acc ist>nom war>nom
  case-name: nom>nominative acc>accusative dat>dative
  nominative-article: m>der f>die n>das
  adjective-ending: ein+m>er ein+n>es eine+f>e einen+m>en der+m>e die+f>e das+n>e den+m>en dem+m>en dem+n>en einem+m>en einem+n>en einer+f>en

paradigms:
  article:
    columns: nom+m nom+f nom+n acc+m acc+f acc+n dat+m dat+f dat+n
    rows:
      - der die das den die das dem der dem
      - dieser diese dieses diesen diese dieses diesem dieser diesem
    words: ein kein mein dein unser
    endings: ['- -e - -en -e - -em -er -em']

patterns:
  noun: '{noun: gender capitalized}/{noun: gender !homograph}'
  # A following noun may make a compound that was typed apart: ein Musik Festival.
  compound: '{gender} ({capitalized !pronoun}/{gender !homograph})'
  maybe-plural: (die/den/der/diese/diesen/keine/keinen/meine/meinen/deine/deinen/unsere/unseren) {also-plural}
  clause-end: $/,/und/aber/oder
  hour: '{number-word}/{count-digits}'
  filler: ({word !finite-verb !clause-word})

rules:
  dative-after-preposition:
    pattern: '{preposition = mit/bei/von/zu/aus/nach} [{article}] @noun'
    unless:
      - '@compound'
      - '@maybe-plural'
      - '{weak-noun}'
      - ({capitalized}/und) (nach/zu) (ein/eine/einen/kein/keine/keinen)
      - (meinung/ansicht/erfahrung/anschein/reihe/gefühl/und) (nach/zu)
      - (von/vom) ... aus
      - (ist/war) mit (der/die/das/ein)
      - (komm/kommst du/hör/hör mir) (mit/zu)
      - (,/und) {word} (der/die/das/dem/den) {gender} {word}
      - ein uhr
      - bis zu (ein/eine/einen)
      - (meiner/meinem/deiner/seiner/ihrer/unserer/allem) ({word}/{name}) nach
    replacement: '{article(old, case(preposition), gender(noun))}'
    reason: '*{preposition}* takes the {case-name(case(preposition))}, and *{noun}* is {gender-name(gender(noun))}: *{new}*, not *{old}*.'
    lesson: dative-prepositions
    wrong: Ich fahre mit der Bus. → Ich fahre mit dem Bus.
    right: >
      Die Frau, mit der Kaffee besser schmeckt. |
      Ich trinke ab und zu ein Bier. |
      Von ein Uhr bis zwei Uhr. |
      Es dauert bis zu eine Woche. |
      Allem Anschein nach das Problem. |
      Sagt man mit der Bus oder mit dem Bus?

  accusative-after-preposition:
    pattern: '{preposition = für/gegen/durch/ohne} [{article}] @noun'
    unless:
      - '@compound'
      - '@maybe-plural'
      - '{weak-noun}'
      - was ... für
      - und durch
      - ohne {article} {gender} {word}
      - (,/und) {word} (der/die/das/dem/den) {gender} {word}
      - ein uhr
    replacement: '{article(old, case(preposition), gender(noun))}'
    reason: '*{preposition}* takes the {case-name(case(preposition))}, and *{noun}* is {gender-name(gender(noun))}: *{new}*, not *{old}*.'
    lesson: accusative-prepositions
    wrong: Das ist für mein Bruder. → Das ist für meinen Bruder.
    right: Was für ein Tag! | Er ging, ohne dem Mann zu helfen. | Ich komme gegen ein Uhr.

  accusative-object:
    pattern: '(ich/du/wir/er/es) {verb: case !preposition-or-copula} (auch/noch/nur/) [{article nominative-looking}] @noun (@clause-end/bitte/mit/für)'
    unless:
      - '@compound'
      - '@maybe-plural'
      - '{weak-noun}'
      - es (hat/haben/möchte)
      - er gibt
      - (mein/meine) (freund/schatz/kind/sohn) $
    replacement: '{article(old, case(verb), gender(noun))}'
    reason: '*{noun}* is {gender-name(gender(noun))} and the object of *{verb}*, so it takes *{new}*.'
    lesson: haben-and-accusative
    wrong: Ich habe ein Hund. → Ich habe einen Hund. | Ich habe ein Katze. → Ich habe eine Katze.
    right: Ich habe ein Auto. | Ich habe keine Schlüssel.

  definite-article:
    pattern:
      - ^ [das/die] @noun (ist/war/hat/kostet/kommt/heißt/steht/liegt/$)
      - '^ [der] {noun: neuter-noun} (ist/war/hat/kostet/kommt/heißt/steht/liegt/$)'
      - '^ [der] {noun: feminine-noun !animate} ist (sehr) {plain-adjective} $'
      - wo ist [der/die/das] @noun $
    unless:
      - (die/der) {also-plural} (hat/$)
      # A dative of the person affected.
      - der {feminine-noun} ist (sehr) (kalt/warm/heiß/schlecht/wichtig)
    replacement: '{nominative-article(gender(noun))}'
    reason: '*{noun}* is {gender-name(gender(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: noun-gender
    wrong: Das Tisch ist groß. → Der Tisch ist groß. | Wo ist die Bahnhof? → Wo ist der Bahnhof?
    right: Ist das Kaffee? | Der Frau ist kalt. | Die Lehrer kommen. | Der Chefin ist kalt.

  indefinite-article:
    pattern: '(das/es/er/sie/hier) {verb = ist/war} [ein/eine/einen/kein/keine/mein/meine/dein/deine] @noun @clause-end'
    unless:
      - '@maybe-plural'
      - einen (tag/monat/abend/sommer/augenblick)
      - (eine/meine/deine/keine) {pack.noun.feminine}
      - es (ist/war) ein uhr
    replacement: '{article(old, case(verb), gender(noun))}'
    reason: '*{noun}* is {gender-name(gender(noun))}, so after *{verb}* it takes *{new}*, not *{old}*.'
    lesson: noun-gender
    wrong: Das ist mein Mutter. → Das ist meine Mutter.
    right: Das ist einen Versuch wert. | Es ist ein Uhr.

  feminine-subject:
    pattern: '^ [ein/mein/dein/kein/unser] {noun: feminine-noun}'
    unless:
      - '@compound'
      - ein uhr
    replacement: '{old}e'
    reason: '*{noun}* is feminine, so it takes *{new}*, not *{old}*.'
    lesson: possessives
    wrong: Mein Schwester wohnt hier. → Meine Schwester wohnt hier.
    right: Mein Bruder wohnt hier. | Ein Uhr ist zu spät.

  adjective-ending:
    pattern: '{article = ein/eine/einen/einem} [{plain-adjective}] @noun'
    unless:
      - '@compound'
      - '{gender} {word participle-shaped}'
      - (habe/hast/hat/haben/möchte/brauche/trinke/kaufe/suche/für/mit/in/gibt) ein {word} {masculine-noun}
      - (mit/in/von/bei/zu/aus) (ein/eine)
    replacement: '{old}{adjective-ending(article, gender(noun))}'
    reason: 'An adjective before a noun needs an ending: *{article} {new} {noun}*.'
    lesson: adjectives-after-ein
    wrong: Das ist ein gut Wein. → Das ist ein guter Wein.
    right: Das ist ein gut gekühlter Wein.

  number-and-noun:
    pattern: '({number: number-word}/{number: count-digits}) [{noun: countable capitalized}/{noun: countable !homograph}]'
    unless:
      - '@compound'
      - ({gender !homograph}/{name}/um/am/im/der/die/das/den/dem/bis/ab/halb/nummer/seit/vor/mit/nach/in/von/bei/zu/aus/an) ({number-word}/{count-digits})
      # The number is part of the subject.
      - (wir/ihr/alle) {number-word}
      - (fahren viele auto/viele auto fahren)
    replacement: '{plural(noun)}'
    reason: 'After *{number}* the noun is plural: *{new}*.'
    lesson: plurals
    wrong: >
      Ich habe zwei Kind. → Ich habe zwei Kinder. |
      Ich bin 20 Jahr alt. → Ich bin 20 Jahre alt.
    right: >
      Zwei Bier, bitte. |
      Es ist drei Uhr. |
      Hier fahren viele Auto. |
      Können wir zwei Auto fahren? |
      Wir arbeiten alle drei Tag und Nacht.
