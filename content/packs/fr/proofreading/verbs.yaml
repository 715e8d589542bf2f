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
  # Present forms that are not also nouns or participles.
  activity: >
    mange manges joue joues parle parles regarde regardes écoute écoutes travaille travailles étudie
    étudies achète achètes chante chantes habite habites fais prends viens sors dors apprends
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
    unless: (ans/an) (plus/moins/de/en/à/au/dans/chez/ici/trop/après/avant/son/ton/mon/votre)
    replacement: '{with-avoir(old)}'
    reason: 'Age is something you have in French: *{new}*, not *{old}*.'
    lesson: avoir
    wrong: Je suis 20 ans. → J'ai 20 ans.
    right: Je suis deux ans plus jeune. | Je suis deux ans à Paris puis je rentre.

  sensation-with-avoir:
    pattern: '[je suis/tu es/il est/elle est/nous sommes/vous êtes/ils sont/elles sont] (très) {sensation}'
    unless: s'il est besoin
    replacement: '{with-avoir(old)}'
    reason: '*{sensation}* goes with *avoir*: *{new} {sensation}*.'
    lesson: avoir
    wrong: Je suis faim. → J'ai faim.
    right: Il est froid. | S'il est besoin, je viens.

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
    unless: vais (pas) (habillé/déguisé/accompagné) (en/de)
    replacement: '{infinitive(old)}'
    reason: 'A verb after *{modal}* stays in the infinitive: *{new}*.'
    lesson: vouloir-pouvoir-devoir
    wrong: Je veux mangé. → Je veux manger.
    right: Je le veux grillé. | Je vais habillé en noir.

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
      - '@mention-predicate'
      # Inversion typed without its hyphen.
      - (ai/as/es/avais/aurais) (je/tu)
      - ^ (nous/vous) {word} (je/tu/vous)
      - ^ vous (souhaite/remercie/prie)
      - (mot/pronom) {person}
    replacement: '{lexicon.present(verb, person(pronoun))}'
    reason: With *{pronoun}* the verb is *{new}*, not *{old}*.
    lesson: er-verbs
    wrong: >
      Tu parle bien. → Tu parles bien. |
      Ils mange ici. → Ils mangent ici. |
      Je parler anglais. → Je parle anglais.
    right: >
      Il nous parle. |
      Tu suis un cours. |
      Vous parler est un plaisir. |
      Lui et elle sont là. |
      As tu fait ça ? |
      Tu est un pronom. |
      Vous est plus poli. |
      Vous souhaite une bonne journée. |
      Le mot je est court.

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

  infinitive-after-verb:
    pattern:
      - "(je/tu/il/elle/on/nous/vous/ne) {first: modal} (pas) [{verb: lemma activity}]"
      - "(j'/tu/il/elle/n') {first = aime/aimes/adore} (pas/bien/beaucoup/) [{verb: lemma activity}]"
    unless:
      - (si/s'/quand/que/qu'/comme/où) (je/j'/tu/il/elle/on/nous/vous) (ne/n'/) {word}
      - (adore/bien) (regarde/écoute) (ça) $
    replacement: '{lemma(old)}'
    reason: 'A verb after *{first}* stays in the infinitive: *{new}*.'
    lesson: vouloir-pouvoir-devoir
    wrong: J'aime joue au tennis. → J'aime jouer au tennis. | Je veux mange. → Je veux manger.
    right: Si tu veux mange. | Ce que j'aime coûte cher. | J'adore regarde ça.

  weather-with-faire:
    pattern: "^ (aujourd'hui (,)) [il est] {weather = chaud/froid} dehors"
    unless: dehors ... dedans
    replacement: il fait
    reason: 'Weather takes *faire*: *il fait {weather}*.'
    lesson: faire
    wrong: Il est froid dehors. → Il fait froid dehors.
    right: Le café est froid aujourd'hui. | Il est froid dehors et chaud dedans.

  je-m-appelle:
    pattern: "^ (bonjour/salut/) (,) [je m'appelle (est/suis)/je suis m'appelle/je m'(appele/apelle/appel/apele)] {word}"
    replacement: je m'appelle
    reason: "\"My name is\" is *je m'appelle*, followed by the name."
    lesson: reflexive-verbs
    wrong: Je m'appelle est Marie. → Je m'appelle Marie. | Je m'apelle Tom. → Je m'appelle Tom.
    right: Je m'appelle Estelle.

  object-without-preposition:
    pattern:
      - "(je/j'/tu/nous/vous) [{verb = cherche/cherches/cherchons/cherchez} pour] (un/une/mes/la/le) (hôtel/restaurant/appartement/travail/clés/gare/pharmacie)"
      - "(j'/tu/nous/vous) [{verb = attends/attendons/attendez} pour] (le/un/mon) (bus/train/taxi/métro)"
      - "[{verb = écoute/écoutes/écoutons/écoutez/écouter} à] (la/de la) musique"
    unless:
      - pour le travail
      - pour {word} {noun} (un/une/des)
    replacement: '{verb}'
    reason: '*{verb}* takes its object directly, with no preposition.'
    lesson: verbs-with-a-and-de
    wrong: J'attends pour le bus. → J'attends le bus.
    right: >
      J'attends pour payer. |
      Je cherche pour mon frère. |
      Je cherche pour le travail un ordinateur.

  playing-a-sport:
    pattern: '(je/tu/il/elle/on/nous/vous/ils/elles/aime/adore) [{verb = joue/joues/jouons/jouez/jouent/jouer} (le/du/)] {sport = tennis/football/foot/basket/golf/rugby/volley/hockey} (@clause-end/et/avec/le/tous)'
    replacement: '{verb} au'
    reason: 'A sport is played with *jouer à*: *{new} {sport}*.'
    lesson: aller-and-contractions
    wrong: Je joue tennis. → Je joue au tennis.
    right: Je joue du piano. | Il joue le tennis de sa vie.

  de-before-noun:
    pattern: "(@have/mange/bois) [beaucoup] {noun: plural-noun !verb-like !vowel-initial !time-noun !adjective} (@clause-end/et/ici/dans/à)"
    replacement: beaucoup de
    reason: '*Beaucoup* needs *de* before the noun *{noun}*.'
    lesson: partitive-articles
    wrong: J'ai beaucoup chats. → J'ai beaucoup de chats.
    right: Il a beaucoup marché. | Je mange beaucoup dimanche.

  participle-after-etre:
    pattern: "@clause-start {subject = elle/ils/elles} (est/sont/n'est pas/ne sont pas) [{masculine-participle}]"
    unless: [elle (ne) sont, "(ils/elles) (n') est"]
    replacement: '{old}{participle-ending(subject)}'
    reason: 'After *être* the participle agrees with *{subject}*: *{new}*.'
    lesson: passe-compose-etre
    wrong: Elle est allé au parc. → Elle est allée au parc.
    right: Il est allé au parc.

  chez-with-person:
    pattern: (vais/vas/va/allons/allez/vont/aller/allé/allée) [au] {noun = médecin/dentiste/coiffeur/docteur}
    unless:
      - (prix/argent/mérite/reconnaissance) va
      - (ce/cet/cette) {noun !person-noun} va
    replacement: chez le
    reason: 'Going to a person takes *chez*: *chez le {noun}*.'
    lesson: prepositions-of-place
    wrong: Je vais au médecin. → Je vais chez le médecin.
    right: Je parle au médecin. | Ce chapeau va au docteur.
