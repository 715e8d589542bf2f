sets:
  # Accent errors so frequent that they outweigh a name or an abbreviation with the same spelling.
  frequent-error: tres etre ete ecole francais deja voila apres
  english-lookalike:
    words: '@lexicon.accented'
    only: '@lexicon.foreign'
    except: '@frequent-error'
  # Given names whose unaccented spelling is also that of an accented word.
  name-lookalike: aime aimee rene renee desire desiree andre ange celeste emile irene helene remi noel

tables:
  accented: { pairs: '@lexicon.accented', except: '@lexicon.name @name-lookalike' }
  # The 1990 reform allows è in place of é before a silent e: évènement, préfèrerais.
  # A final é is more often a wrongly formed participle than a wrong accent.
  misaccented:
    pairs: '@lexicon.misaccented'
    matching: ^(?!.*è[^aeiou]+e..)..+[^é]$
    except: '@lexicon.foreign @lexicon.name'
  present-accent: >
    prefere>préfère preferes>préfères achete>achète achetes>achètes espere>espère etudie>étudie
    etudies>étudies ecoute>écoute ecoutes>écoutes deteste>déteste dejeune>déjeune repete>répète

rules:
  missing-accent:
    pattern: '[{accented !english-lookalike}]'
    unless: ['{capitalized} {name}', '(appelle/appelles/appelez) {word}']
    # Capitals are often written without accents in French.
    skipsUpperCase: true
    replacement: '{accented(old)}'
    reason: '*{new}* needs its written marks: there is no word *{old}*.'
    lesson: written-accents
    wrong: Je parle tres bien francais. → Je parle très bien français.
    right: Il mange ou il dort. | Helene aime le coeur de Paris.

  missing-accent-on-lookalike:
    pattern: (le/la/l'/un/une/mon/ma/ton/ta/sa/les/des/mes/du/au/quel) [{english-lookalike}]
    unless: the {word !function-word !pack.text}
    skipsUpperCase: true
    replacement: '{accented(old)}'
    reason: In French this word is written *{new}*, not *{old}*.
    lesson: written-accents
    wrong: Ma mere veut un cafe. → Ma mère veut un café.
    right: Comment dit-on cinema ?

  wrong-accent:
    pattern: '[{misaccented}]'
    unless: '{capitalized} {name}'
    skipsUpperCase: true
    replacement: '{misaccented(old)}'
    reason: 'Check the accents: the word is *{new}*, not *{old}*.'
    lesson: written-accents
    wrong: C'est trés bien. → C'est très bien. | J'ai déja fini. → J'ai déjà fini.
    right: Je préfèrerais cet évènement. | Il connait la boite.

  accent-on-present-tense:
    pattern: (je/j'/tu/il/elle/on) (ne/n'/) [{present-accent}]
    skipsUpperCase: true
    replacement: '{present-accent(old)}'
    reason: This verb form is written *{new}*, not *{old}*.
    lesson: written-accents
    wrong: Je prefere le thé. → Je préfère le thé.
    right: Je préfère le thé.

  cedilla-on-ca:
    pattern:
      - "[ca] (va/fait/coûte/marche/dépend/me/te/ne/m'/c')"
      - (comme/pour/est/aime/adore/avec) [ca]
    skipsUpperCase: true
    replacement: ça
    reason: '*Ça* needs its cedilla to keep the s sound.'
    lesson: written-accents
    wrong: Comment ca va ? → Comment ça va ?
    right: Le CA va voter.

  preposition-a:
    pattern:
      - (vais/vas/allons/allez/vont/habite/habites/habitons/habitez/habitent/suis/sommes/êtes/aller/il va/elle va/on va) [a] (la/l'/{name}/pied/vélo/côté)
      - jusqu' [a]
    unless: (qui/où/que/qu'/l'/dont) ... a
    skipsUpperCase: true
    replacement: à
    reason: '*À* with an accent means "to" or "at"; *a* means "has".'
    lesson: written-accents
    wrong: J'habite a Paris. → J'habite à Paris.
    right: La ville où j'habite a la plus belle plage. | Il a la clé.

  question-word-ou:
    pattern:
      - ^ [ou] (est/sont/se trouve) (le/la/l'/les/mon/ma/mes/ton/ta)
      - ^ [ou] (habites-tu/habitez-vous/vas-tu/allez-vous/es-tu) $
    skipsUpperCase: true
    replacement: où
    reason: '*Où* with an accent means "where"; *ou* means "or".'
    lesson: question-words
    wrong: Ou est la gare ? → Où est la gare ?
    right: Ou est-ce trop cher ?
