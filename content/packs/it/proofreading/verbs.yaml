sets:
  country: >
    italia francia spagna germania inghilterra america cina giappone svizzera grecia portogallo brasile
    canada australia europa toscana sicilia
  city: roma milano napoli firenze venezia torino bologna londra parigi
  core-verb:
    words: '@lexicon.present'
    matching: ^(parl|mangi|abit[ai]|lavor[ai]|studia|viv[ei]|prend|dorm|capis|sono$|sei$|è$|siamo|siete|ho$|hai?$|abbiamo|avete|hanno)
  time-plural: giorni sere mattine notti domeniche sabati volte

tables:
  avere: sono>ho sei>hai è>ha siamo>abbiamo siete>avete
  essere: ho>sono hai>sei lui>è lei>è abbiamo>siamo avete>siete hanno>sono
  participle-stem: >
    andato>andat venuto>venut arrivato>arrivat partito>partit uscito>uscit stato>stat nato>nat
    rimasto>rimast tornato>tornat entrato>entrat caduto>cadut diventato>diventat
  participle-ending: lui>o lei>a abbiamo>i hanno>i avete>i
  person: io>io tu>tu lui>lui lei>lui noi>noi voi>voi

rules:
  feeling-with-avere:
    pattern:
      - (^/io/tu/noi/lui/lei/,) (non) [sono/sei/siamo/siete] {noun = fame/sete/sonno/paura/fretta}
      - (lui/lei) [è] {noun = fame/sete/sonno/paura}
    replacement: '{avere(old)}'
    reason: '*{noun}* goes with *avere*: *{new} {noun}*.'
    lesson: avere
    wrong: Sono fame. → Ho fame.
    right: Non è fame, è noia.

  age-with-avere:
    pattern: ['^ (io/tu/lui/lei) [sono/sei/è] @number anni $']
    unless: (tu/lui/lei) sono
    replacement: '{avere(old)}'
    reason: 'Age is something you have in Italian: *{new}*, not *{old}*.'
    lesson: avere
    wrong: Io sono 20 anni. → Io ho 20 anni.
    right: Sono venti anni che vivo qui.

  essere-with-agreement:
    pattern:
      - '^ {subject = lui/lei} (non) [ha {participle: participle-stem}]'
      - '[{subject = abbiamo/avete/hanno} {participle: participle-stem}]'
    unless: (partito politico/stato civile)
    replacement: '{essere(subject)} {participle-stem(participle)}{participle-ending(subject)}'
    reason: '*{participle}* takes *essere* and agrees with the subject: *{new}*.'
    lesson: past-with-essere
    wrong: >
      Lei ha andato a Roma. → Lei è andata a Roma. |
      Abbiamo andato al mare. → Siamo andati al mare.
    right: Lei ha mangiato. | Non hanno partito politico.

  auxiliary-essere:
    pattern: '[ho/hai] {participle: participle-stem}'
    unless: (partito politico/stato civile)
    replacement: '{essere(old)}'
    reason: '*{participle}* forms its past with *essere*: *{new}*, not *{old}*.'
    lesson: past-with-essere
    wrong: Ho andato a casa. → Sono andato a casa.
    right: Ho camminato molto. | Non ho partito politico.

  liking-several-things:
    pattern: '(mi/ti/gli/le/ci/vi) [piace] (molto) (i/gli/le) {noun: class !singular-noun !time-plural}'
    replacement: piacciono
    reason: 'The verb agrees with *{noun}*, which is plural: *piacciono*.'
    lesson: piacere
    wrong: Mi piace i gatti. → Mi piacciono i gatti.
    right: Mi piace il gatto.

  in-with-country:
    pattern: '(^/vado/vai/va/andiamo/andare/andato/andata/vivo/vive/abito/abita/sono/stato/stata) [a] {place: word country}'
    unless: '{word country} {name}'
    replacement: in
    reason: 'Countries and regions take *in*: *in {place}*.'
    lesson: a-vs-in
    wrong: Vado a Italia. → Vado in Italia.
    right: Vado a Roma.

  a-with-city:
    pattern: '(vado/vai/andiamo/andare/vivo/abito) [in] {place: word city}'
    replacement: a
    reason: 'Cities take *a*: *a {place}*.'
    lesson: a-vs-in
    wrong: Abito in Roma. → Abito a Roma.
    right: Abito in Italia.

  verb-after-pronoun:
    pattern: '^ {pronoun: person} (non) [{verb: lexicon.present core-verb}]'
    unless:
      - (è/sono/fa) ... che
      - tu ... !
      - tu {word} (pure/e/che/,)
      - (lui/lei/tu/voi/noi) (non) (so/credo/penso)
      # These are also commands.
      - tu (parla/mangia/lavora/studia)
    replacement: '{lexicon.present(verb, person(pronoun))}'
    reason: With *{pronoun}* the verb is *{new}*, not *{old}*.
    lesson: present-are
    wrong: Io parla italiano. → Io parlo italiano.
    right: Io è da ieri che aspetto. | Lui credo sia qui. | Tu parla piano.
