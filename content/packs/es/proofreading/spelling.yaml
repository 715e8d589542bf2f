sets:
  # Right, although the dictionary lacks them.
  unlisted-word: cojones
  # Diminutives, superlatives and verbs with a pronoun are formed freely.
  free-formation:
    words: '@lexicon.misspelled'
    matching: (it[oa]s?|[aeir](me|te|se|nos|l[aeo]s?))$
    except: famila

tables:
  misspelled:
    - pairs: '@lexicon.misspelled'
      except: >
        @unlisted-word @free-formation @valid-spelling @lexicon.foreign @lexicon.name @lexicon.accented
        @stem-change @irregular-yo @irregular-preterite @preterite-spelling @irregular-future
        @irregular-participle
    - >
      proque>porque porqe>porque fuemos>fuimos tambein>también interestante>interesante
      interestantes>interesantes psychología>psicología psychologia>psicología mui>muy viente>veinte
      carerra>carrera univerisdad>universidad
    - { inverseOf: plural-without-e, except: '@lexicon.foreign @lexicon.common' }
  plural-without-e: { words: '@plural-noun', rewrite: '(dad|ar|dor|ion)es$>$1s' }
  # A misspelling of one of these is not a name, even with a capital.
  opening-word:
    words: >
      cuando también entonces nosotros siempre después aunque porque durante mientras primero muchas
      muchos algunas algunos todavía quiero pienso tenemos fuimos nuestro nuestra además
    rewrite: $>
  # English spellings, which are errors only where the sentence needs the Spanish word.
  english-adjective: >
    professional>profesional impossible>imposible possible>posible responsible>responsable
    special>especial different>diferente important>importante intelligent>inteligente
    excellent>excelente incredible>increíble traditional>tradicional international>internacional
    independent>independiente elegant>elegante
  rare-homograph: cuidad>ciudad cuidades>ciudades
  word-division: >
    aveces>a_veces sinembargo>sin_embargo porfavor>por_favor derepente>de_repente
    amenudo>a_menudo porsupuesto>por_supuesto apesar>a_pesar porejemplo>por_ejemplo poreso>por_eso
    almenos>al_menos denada>de_nada deacuerdo>de_acuerdo porfin>por_fin

rules:
  misspelling:
    pattern:
      - '[{misspelled !capitalized}]'
      - ^ [{misspelled adverb-in-mente}]
    unless:
      - (llamo/llama/llamas/apellido/dice/significa/palabra) {misspelled}
      - '{english-word} {misspelled}/{misspelled} {english-word}'
      - '" {misspelled} "'
    replacement: '{misspelled(old)}'
    reason: 'Check the spelling: the word is *{new}*, not *{old}*.'
    lesson: written-accents
    skipsUpperCase: true
    wrong: >
      Es una classe differente. → Es una clase diferente. |
      Voy a la bibloteca. → Voy a la biblioteca. |
      El govierno ayuda. → El gobierno ayuda.
    right: Vanessa come pizza con mozzarella. | Tengo un gatito. | Uso mucho el software.

  misspelled-first-word:
    pattern: ^ [{misspelled}]
    replacement: '{opening-word(misspelled(old))}'
    reason: 'Check the spelling: the word is *{new}*, not *{old}*.'
    lesson: written-accents
    wrong: Quando llueve, leo. → Cuando llueve, leo.
    right: Bella canta.

  english-adjective:
    pattern: (muy/más/tan/{adjective} y/(un/una) {singular-noun}/^ (no) es) [{english-adjective}] (@adjective-end/{infinitive})
    unless: '{english-adjective} en (inglés/español)'
    replacement: '{english-adjective(old)}'
    reason: In Spanish this word is written *{new}*, not *{old}*.
    lesson: written-accents
    wrong: Es muy responsible. → Es muy responsable.
    right: ¿Cómo se dice responsible? | ¿Qué es special?

  ciudad:
    pattern: (la/una/mi/su/esta/las/muchas/otra/otras) [{rare-homograph}]
    replacement: '{rare-homograph(old)}'
    reason: 'Check the order of the vowels: the word is *{new}*, not *{old}*.'
    lesson: written-accents
    wrong: Vivo en la cuidad. → Vivo en la ciudad.
    right: Cuidad la casa.

  word-division:
    pattern: '[{word-division}]'
    replacement: '{word-division(old)}'
    reason: '*{new}* is written as two words.'
    lesson: adverbs
    wrong: Aveces corro. → A veces corro.
    right: A veces corro.
