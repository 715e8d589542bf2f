sets:
  feminine-country: >
    france espagne italie allemagne angleterre chine belgique suisse russie grèce inde australie
    turquie pologne irlande écosse suède norvège corée europe afrique asie amérique algérie tunisie
  masculine-country: canada japon portugal brésil mexique maroc sénégal royaume-uni vietnam pérou chili
  plural-country: états-unis pays-bas
  city: paris lyon marseille londres berlin madrid rome tokyo montréal bruxelles genève toulouse
  elided-follower: il ils elle elles on un une en y à avec ici aujourd' est-ce eux autres accord
  transitive: >
    ai as a avons avez ont avais avait mange manges mangeons mangez bois boit buvez prends prend
    achète
  known-word:
    words: '@noun @finite-verb @lexicon.present.infinitive @adjective'
    matching: ^[aâàeéèêiîoôuœh]
  infinitive-shaped: { matching: '(er|ir|re)$' }
  quantity: beaucoup trop assez combien

tables:
  elided: je>j' me>m' te>t' se>s' ne>n' le>l' la>l' de>d' que>qu' ce>c' si>s'
  stressed: je>moi tu>toi il>lui ils>eux
  contraction: à+le>au à+les>aux de+le>du de+les>des
  place-preposition:
    - { words: '@feminine-country', value: en }
    - { words: '@masculine-country', value: au }
    - { words: '@plural-country', value: aux }
    - { words: '@city', value: à }

rules:
  elision:
    pattern:
      - '[{first = je/me/te/se/ne/le/la/de} {next: vowel-initial known-word}]'
      - '[{first = je/me/te/se/ne} {next = en/y/a}]'
      - '[{first = de/que} {next: elided-follower}]'
      - '[{first = ce} {next = est/était}]'
      - '[{first = si} {next = il/ils}]'
    unless:
      - (de/le/la/que) (un/une) (à/et/ou/$/,/de/du/des)
      - (la/le) (une/un/aujourd'/ici/avec/en/à/au/aux/après/avant/aussi/alors/encore/ensemble/où/hier/il/elle/on/ils/elles/entre/ensuite)
      - ^ (te/me)
      - de (il/ils/on)
      - ^ {finite-verb} (le/la) {word !noun}
      - (sur/mot/pour) (ce/le/la/de/que/je) est
      - (le/la/de/que/je/ne/me/te/se) @mention-predicate
      - (conjugaison/participe/pluriel/singulier/féminin/masculin/contraire/sens) de
      - (laisse/laissez/fais/faites) (le/la) {infinitive-shaped !noun}
    replacement: '{elided(first)}{next}'
    reason: '*{first}* drops its vowel before the vowel sound of *{next}*: *{new}*.'
    lesson: elision
    wrong: >
      Je ai un chat. → J'ai un chat. |
      Ce est le hôtel. → C'est l'hôtel. |
      Si il pleut, je reste. → S'il pleut, je reste.
    right: >
      Le onze mai. |
      Le héros arrive. |
      Prends-le avec toi. |
      Si elle vient. |
      La une du journal. |
      Le est masculin. |
      Le contraire de avec est sans. |
      Alors laisse la entrer.

  contraction:
    pattern: '[{preposition = à/de} {article = le/les}] ({noun !lexicon.present.infinitive}/{name}/$)'
    unless:
      - le ({feminine-noun}/{word vowel-initial})
      - '{word} (à/de) (le/les) $'
      - (le/les) {verb-like infinitive-shaped !pack.noun}
    replacement: '{contraction(preposition, article)}'
    reason: '*{preposition}* and the article *{article}* join into *{new}*.'
    lesson: aller-and-contractions
    wrong: Je vais à le marché. → Je vais au marché. | Je parle de les films. → Je parle des films.
    right: J'essaie de le faire. | Je commence à le savoir.

  de-after-negation:
    pattern: "(ne/n') {transitive} (pas/jamais) [du/de la/des] {noun !vowel-initial} $"
    unless:
      # A question that expects "yes" keeps the article.
      - pas ... ?
    replacement: de
    reason: 'After a negation, *{old}* becomes *de*: *de {noun}*.'
    lesson: de-after-negation
    wrong: Je n'ai pas du pain. → Je n'ai pas de pain.
    right: >
      Ce n'est pas du pain. |
      Je ne bois pas du vin, mais du jus. |
      Je n'ai pas du tout faim. |
      Tu n'as pas du sucre ?

  de-after-quantity:
    pattern: '(@have/mange/bois) {quantity} [du/des/de la] {noun !vowel-initial} (@clause-end/et/ici)'
    unless:
      - en @have assez
      - trop de la chance
    replacement: de
    reason: 'A quantity takes plain *de*: *{quantity} de {noun}*.'
    lesson: partitive-articles
    wrong: J'ai beaucoup des livres. → J'ai beaucoup de livres.
    right: >
      Je parle beaucoup des films. |
      J'ai beaucoup des livres que tu aimes. |
      J'en ai assez de la pluie. |
      J'ai trop de la chance.

  preposition-with-place:
    pattern:
      - '(^/vais/vas/va/allons/allez/vont/aller/allé/allée/habite/habites/habitons/habitez/vis/vit/suis/voyage/travaille/né/née) [à/au/en] {place: word place-preposition}'
      - '(vais/allons/aller/allé/allée/habite/habitons/vis) [à la] {place: word feminine-country}'
    unless: ['{word place-preposition} ({name}/{digits}/info/inter/travail)', 'au {word city}']
    replacement: '{place-preposition(place)}'
    reason: '"In" or "to" with *{place}* is *{new}*, not *{old}*.'
    lesson: countries-and-cities
    wrong: Je vais à France. → Je vais en France. | J'habite en Paris. → J'habite à Paris.
    right: Je travaille à France Inter. | Je pense à la France.

  better:
    pattern: (est/sont/c'est) [plus {comparative = meilleur/meilleure/meilleurs/mieux}]
    unless: (ne/n') ... plus
    replacement: '{comparative}'
    reason: '*{comparative}* already means "better", so it takes no *plus*.'
    lesson: comparatives
    wrong: C'est plus meilleur. → C'est meilleur.
    right: Ce n'est plus mieux qu'avant.

  stressed-pronoun:
    pattern: '{preposition = avec/pour/chez/sans} [je/tu/il/ils] @clause-end'
    unless:
      - ({grammar-term}/dire/dit/écrit) ... (avec/pour/sans)
      - (je/tu/il/ils) ... ({grammar-term}/on (dit/met/écrit))
    replacement: '{stressed(old)}'
    reason: After *{preposition}*, *{old}* becomes *{new}*.
    lesson: stressed-pronouns
    wrong: Je viens avec tu. → Je viens avec toi.
    right: Je viens avec elle. | Comment on conjugue avec tu ? | Avec il, on met un t.
