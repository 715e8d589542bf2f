tables:
  # Only words whose unaccented spelling is no other Italian word.
  accented:
    - >
      perche>perché perchè>perché poiche>poiché benche>benché finche>finché piu>più gia>già cosi>così
      puo>può cioe>cioè caffe>caffè caffé>caffè lunedi>lunedì martedi>martedì mercoledi>mercoledì
      giovedi>giovedì venerdi>venerdì andro>andrò andra>andrà avro>avrò avra>avrà potro>potrò
      verra>verrà ventitre>ventitré giu>giù cio>ciò citta>città
    - inverseOf: unaccented-noun
      except: '@lexicon.verb @lexicon.participle @lexicon.feminine-form @lexicon.noun.f @lexicon.noun.m @pack.text unita trinita'
  unaccented-noun:
    words: '@lexicon.noun.f'
    matching: (...ità|ltà|rtà|.ietà|^età)$
    rewrite: à$>a

rules:
  missing-accent:
    pattern: '[{accented}]'
    unless: '{capitalized} {name}'
    replacement: '{accented(old)}'
    reason: 'The stressed last vowel is written this way: *{new}*, not *{old}*.'
    lesson: essere-and-pronouns
    wrong: La citta è piu bella. → La città è più bella.
    right: Il papa e la meta. | Perche' no? | Capita spesso.

  accent-on-e:
    pattern:
      - (c'/dov'/com'/cos') [e]
      - ^ (lui/lei/questo/questa) [e] (molto) {quality} $
      - non [e] (un/una/molto/vero/facile/possibile)
    replacement: è
    reason: '*È* with an accent means "is"; *e* means "and".'
    lesson: essere-and-pronouns
    wrong: Dov'e il bagno? → Dov'è il bagno?
    right: Lui e una ragazza parlano.
