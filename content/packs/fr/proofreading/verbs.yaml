sets:
  # Participles that never take avoir.
  etre-participle: >
    allé allée allés allées venu venue venus venues arrivé arrivée arrivés arrivées parti partis resté
    restée restés né née nés devenu devenue revenu revenue
  sensation: faim soif sommeil peur raison tort besoin
  object-pronoun: me te
  subjunctive-trigger: faut veux veut voudrais souhaite
  masculine-participle: allé venu arrivé parti resté né devenu revenu
  # Forms of être and aller: changing one can change the elision before it.
  suppletive: être suis es est sommes êtes sont aller vais vas va allons allez vont
  modal: veux veut peux peut dois doit voulons voulez pouvons pouvez voudrais vais
  er-infinitive:
    words: '@lexicon.present.infinitive'
    matching: er$
    except: déjeuner dîner goûter aller arriver rester tomber entrer rentrer monter retourner

tables:
  person: je>je j'>je tu>tu il>il elle>il on>il nous>nous vous>vous ils>ils elles>ils
  with-avoir: je_suis>j'ai tu_es>tu_as il_est>il_a elle_est>elle_a nous_sommes>nous_avons vous_êtes>vous_avez ils_sont>ils_ont elles_sont>elles_ont
  with-etre: { inverseOf: with-avoir }
  participle-ending: elle>e nous>s ils>s elles>es
  etre: elle>est nous>sommes ils>sont elles>sont
  infinitive: { inverseOf: er-participle }
  er-participle: { pairs: '@lexicon.participle', only: '@er-infinitive aller', matching: er$ }
  lemma: suis>être @lexicon.lemma
  irregular-participle: >
    prendu>pris metté>mis mettu>mis faisé>fait comprendu>compris apprendu>appris ouvri>ouvert
    offri>offert écrivé>écrit buvé>bu boiré>bu voulé>voulu pouvé>pu lisé>lu voyé>vu recevu>reçu
  irregular-present: faisez>faites disez>dites faisent>font allent>vont prendent>prennent voulent>veulent pouvent>peuvent venent>viennent prendons>prenons prendez>prenez

rules:
  age-with-avoir:
    pattern: "[je suis/tu es/il est/elle est/nous sommes/vous êtes/ils sont/elles sont] (@number/neuf) (ans/an)"
    unless: (ans/an) (plus/moins/de/en/trop/après/avant/son/ton/mon/votre)
    replacement: '{with-avoir(old)}'
    reason: 'Age is something you have in French: *{new}*, not *{old}*.'
    lesson: avoir
    wrong: Je suis 20 ans. → J'ai 20 ans.
    right: Je suis deux ans plus jeune.

  sensation-with-avoir:
    pattern: '[je suis/tu es/il est/elle est/nous sommes/vous êtes/ils sont/elles sont] (très) {sensation}'
    replacement: '{with-avoir(old)}'
    reason: '*{sensation}* goes with *avoir*: *{new} {sensation}*.'
    lesson: avoir
    wrong: Je suis faim. → J'ai faim.
    right: Il est froid.

  auxiliary-etre:
    pattern: "[j'ai/tu as/il a/vous avez] (déjà) {participle: etre-participle}"
    unless: parti (pris/le/la/un/une/mon/ma/l')
    replacement: '{with-etre(old)}'
    reason: '*{participle}* forms its past with *être*: *{new} {participle}*.'
    lesson: passe-compose-etre
    wrong: J'ai allé au parc. → Je suis allé au parc.
    right: J'ai sorti le chien. | J'ai passé une heure ici.

  auxiliary-etre-with-agreement:
    pattern: '@clause-start {subject: participle-ending} [(a/avons/ont) {participle: etre-participle masculine-participle}]'
    unless: parti (pris/le/la/un/une/mon/ma/l')
    replacement: '{etre(subject)} {participle}{participle-ending(subject)}'
    reason: '*{participle}* takes *être* and agrees with *{subject}*: *{subject} {new}*.'
    lesson: passe-compose-etre
    wrong: Elle a allé au parc. → Elle est allée au parc.
    right: Elle a monté la valise.

  participle-after-avoir:
    pattern: "(j'ai/tu as/il a/elle a/on a/nous avons/vous avez/ils ont/elles ont/n'ai pas) [{er-infinitive}]"
    unless: '{word !function-word} elle a'
    replacement: '{er-participle(old)}'
    reason: After *avoir*, use the participle *{new}*, not the infinitive *{old}*.
    lesson: passe-compose-avoir
    wrong: J'ai manger une pomme. → J'ai mangé une pomme.
    right: J'ai à manger.

  infinitive-after-modal:
    pattern: '(je/tu/il/elle/on/nous/vous/ne) {modal} (pas) [{infinitive}]'
    replacement: '{infinitive(old)}'
    reason: 'A verb after *{modal}* stays in the infinitive: *{new}*.'
    lesson: vouloir-pouvoir-devoir
    wrong: Je veux mangé. → Je veux manger.
    right: Je le veux grillé.

  avoir-with-je:
    pattern: "[(je/j') (a/as/avoir)]"
    replacement: j'ai
    reason: "\"I have\" is *j'ai*, not *{old}*."
    lesson: avoir
    wrong: Je a un chat. → J'ai un chat.
    right: Il a un chat.

  verb-after-pronoun:
    pattern:
      - '{pronoun = je} (ne) [{verb: lexicon.present !lexicon.verb.je !vowel-initial !function-word}]'
      - '{pronoun = j''} [{verb: lexicon.present !lexicon.verb.je !suppletive}]'
      - '{pronoun = je} [{verb = es/est/êtes/être}]'
      - '{pronoun = tu} (ne) [{verb: lexicon.present !lexicon.verb.tu}]'
      - '@clause-start {pronoun = il/elle/on} (ne) [{verb: lexicon.present !lexicon.verb.il !lexicon.verb.ils}]'
      - '@clause-start {pronoun = ils/elles} (ne) [{verb: lexicon.present !lexicon.verb.ils}]'
      - '^ {pronoun = nous} [{verb: lexicon.present !lexicon.verb.nous !lexicon.present.infinitive}]'
      - '^ {pronoun = vous} [{verb: lexicon.present !lexicon.verb.vous !lexicon.present.infinitive}]'
    unless:
      - (nous/vous) (reste/restent/manque/manquent/vient/attend/attendent/faut)
      - (elle/elles) {lexicon.present.infinitive}
      - ne {suppletive}
      - '{finite-verb} tu {lexicon.present.infinitive}'
      - (est/sont/suis) tu
      - '{word} , (elle/elles) ({lexicon.verb.nous}/{lexicon.verb.vous})'
    replacement: '{lexicon.present(verb, person(pronoun))}'
    reason: With *{pronoun}* the verb is *{new}*, not *{old}*.
    lesson: er-verbs
    wrong: >
      Tu parle bien. → Tu parles bien. |
      Ils mange ici. → Ils mangent ici. |
      Je parler anglais. → Je parle anglais.
    right: Il nous parle. | Tu suis un cours. | Vous parler est un plaisir. | Lui et elle sont là.

  subjunctive-after-wish:
    pattern: "{trigger: subjunctive-trigger} (que/qu') {pronoun: person} [{verb: lemma !lexicon.subjunctive}]"
    unless: ["(ne/n') ... {subjunctive-trigger}", tu suis, je vais]
    replacement: '{lexicon.subjunctive(lemma(verb), person(pronoun))}'
    reason: 'After *{trigger} que* the verb is subjunctive: *{new}*, not *{old}*.'
    lesson: subjunctive-wishes
    wrong: >
      Il faut que tu viens. → Il faut que tu viennes. |
      Il faut que je suis là. → Il faut que je sois là.
    right: Il faut que tu parles. | Je pense que tu viens.

  subjunctive-of-aller:
    pattern: '{trigger: subjunctive-trigger} que [je vais]'
    replacement: j'aille
    reason: "After *{trigger} que* the verb is subjunctive: *j'aille*, not *je vais*."
    lesson: irregular-subjunctive
    wrong: Il faut que je vais. → Il faut que j'aille.
    right: Je crois que je vais partir.

  pronoun-before-verb:
    pattern: '(je/il/elle/on/tu/nous) [{verb: finite-verb !vowel-initial !modal} {pronoun: object-pronoun}] @clause-end'
    unless: ['(me/te) . .', '(a/va/vas) (me/te)']
    replacement: '{pronoun} {verb}'
    reason: 'The pronoun *{pronoun}* goes before the verb: *{new}*.'
    lesson: direct-object-pronouns
    wrong: Je vois te. → Je te vois.
    right: Je veux te voir.

  je-t-aime:
    pattern: "[(j'/je) {verb = aime/adore/attends/écoute/aide/appelle} te] @clause-end"
    replacement: je t'{verb}
    reason: 'The pronoun *te* goes before the verb: *{new}*.'
    lesson: direct-object-pronouns
    wrong: J'aime te. → Je t'aime.
    right: J'aime te voir.

  irregular-participle:
    pattern: '@have (pas) [{irregular-participle}]'
    replacement: '{irregular-participle(old)}'
    reason: 'This participle is irregular: *{new}*, not *{old}*.'
    lesson: irregular-participles
    wrong: J'ai prendu le train. → J'ai pris le train.
    right: J'ai vendu mon vélo.

  irregular-present:
    pattern: (nous/vous/ils/elles) (ne) [{irregular-present}]
    replacement: '{irregular-present(old)}'
    reason: 'This form is irregular: *{new}*, not *{old}*.'
    lesson: faire
    wrong: Vous faisez du sport. → Vous faites du sport.
    right: Nous faisons du sport.
