level: A2
words:
  savoir:
    verb: savoir = to know (a fact), to know how to
    forms: { I: sais, we: savons, past participle: su }
    example: <Tu|you|subject> <sais nager|know how to swim|verb> ? = Can you swim?
    lesson: savoir-vs-connaitre
  connaitre:
    verb: connaître = to know (a person or place)
    forms: { I: connais, we: connaissons, past participle: connu }
    note: It takes a noun or pronoun. Before a clause or an infinitive, use *savoir*.
    example: <Vous|you|subject> <connaissez|know|verb> <ma femme|my wife|object> ? = Do you know my wife?
    lesson: savoir-vs-connaitre
  comprendre:
    verb: comprendre = to understand
    forms: { I: comprends, we: comprenons, past participle: compris }
    example: <Mes parents|my parents|subject> <comprennent|understand|verb> <l'espagnol|the Spanish|object>. = My parents understand Spanish.
    lesson: prendre-and-mettre
  apprendre:
    verb: apprendre = to learn
    forms: { I: apprends, we: apprenons, past participle: appris }
    example: <Mon fils|my son|subject> <apprend|learns|verb> <à lire|to read|object>. = My son is learning to read.
    lesson: prendre-and-mettre
  dire:
    verb: dire = to say, to tell
    forms: { I: dis, we: disons, past participle: dit }
    note: The *vous* form is irregular, *vous dites*.
    example: <Qu'est-ce que|what is it that|question> <le médecin|the doctor|subject> <a dit|has said|verb> ? = What did the doctor say?
    lesson: irregular-participles
  repondre:
    verb: répondre = to answer
    forms: { I: réponds, we: répondons, past participle: répondu }
    note: It needs *à* before the person or thing that you answer.
    example: <Il|he|subject> <ne|not|negation> <répond|answers|verb> <pas|not|negation> <à mes messages|to my messages|object>. = He isn't answering my messages.
    lesson: re-verbs
  attendre:
    verb: attendre = to wait, to wait for
    forms: { I: attends, we: attendons, past participle: attendu }
    note: It does not mean "to attend", which is *assister à*.
    example: <Nous|we|subject> <attendons|wait for|verb> <un ami|a friend|object>. = We're waiting for a friend.
    lesson: re-verbs
  entendre:
    verb: entendre = to hear
    forms: { I: entends, we: entendons, past participle: entendu }
    example: <Allô|hello|expression>, <tu|you|subject> <m'|me|object><entends|hear|verb> ? = Hello, can you hear me?
    lesson: direct-object-pronouns
  perdre:
    verb: perdre = to lose
    forms: { I: perds, we: perdons, past participle: perdu }
    example: <Je|I|subject> <perds|lose|verb> <toujours|always|time> <mes gants|my gloves|object>. = I'm always losing my gloves.
    lesson: re-verbs
  gagner:
    verb: gagner = to win, to earn
    forms: { I: gagne, we: gagnons, past participle: gagné }
    example: <Notre équipe|our team|subject> <a gagné|has won|verb> <le match|the match|object>. = Our team won the match.
    lesson: passe-compose-avoir
  finir:
    verb: finir = to finish
    forms: { I: finis, we: finissons, past participle: fini }
    example: <Vous|you|subject> <finissez|finish|verb> <à quelle heure|at what hour|question> ? = What time do you finish?
    lesson: ir-verbs
  commencer:
    verb: commencer = to begin
    forms: { I: commence, we: commençons, past participle: commencé }
    example: <Le film|the film|subject> <vient de|comes from|verb> <commencer|to begin|verb>. = The film has just started.
    lesson: recent-past
  appeler:
    verb: appeler = to call
    forms: { I: appelle, we: appelons, past participle: appelé }
    example: <J'|I|subject><appelle|call|verb> <ma mère|my mother|object> <le dimanche|the Sunday|time>. = I call my mother on Sundays.
    lesson: stem-changing-verbs
  envoyer:
    verb: envoyer = to send
    forms: { I: envoie, we: envoyons, past participle: envoyé }
    note: The future is irregular, *j'enverrai*.
    example: <Je|I|subject> <t'|to you|recipient><envoie|send|verb> <les photos|the photos|object> <ce soir|this evening|time>. = I'll send you the photos tonight.
    lesson: indirect-object-pronouns
  recevoir:
    verb: recevoir = to receive
    forms: { I: reçois, we: recevons, past participle: reçu }
    example: <Tu|you|subject> <as reçu|have received|verb> <mon colis|my parcel|object> ? = Did you get my parcel?
    lesson: irregular-participles
  offrir:
    verb: offrir = to give (as a present), to offer
    forms: { I: offre, we: offrons, past participle: offert }
    example: <Je|I|subject> <vous|to you|recipient> <offre|offer|verb> <un café|a coffee|object> ? = Can I get you a coffee?
    lesson: indirect-object-pronouns
  oublier:
    verb: oublier = to forget
    forms: { I: oublie, we: oublions, past participle: oublié }
    example: <J'|I|subject><ai oublié|have forgotten|verb> <mon mot de passe|my password|object>. = I've forgotten my password.
    lesson: passe-compose-avoir
  penser:
    verb: penser = to think
    forms: { I: pense, we: pensons, past participle: pensé }
    note: To have someone in mind is *penser à*, while *penser de* asks for an opinion.
    example: <Je|I|subject> <pense|think|verb> <souvent|often|time> <à eux|to them|object>. = I often think about them.
    lesson: stressed-pronouns
  croire:
    verb: croire = to believe, to think
    forms: { I: crois, we: croyons, past participle: cru }
    example: <Je|I|subject> <ne|not|negation> <te|you|object> <crois|believe|verb> <pas|not|negation> ! = I don't believe you!
    lesson: direct-object-pronouns
  rencontrer:
    verb: rencontrer = to meet
    forms: { I: rencontre, we: rencontrons, past participle: rencontré }
    example: <J'|I|subject><ai rencontré|met|verb> <Inès|Inès|object> <quand|when|connector> <j'|I|subject><étais|was|verb> <étudiant|student|complement>. = I met Inès when I was a student.
    lesson: passe-compose-vs-imparfait
  preter:
    verb: prêter = to lend
    forms: { I: prête, we: prêtons, past participle: prêté }
    example: <Tu|you|subject> <me|to me|recipient> <prêtes|lend|verb> <ton parapluie|your umbrella|object> ? = Will you lend me your umbrella?
    lesson: indirect-object-pronouns
  montrer:
    verb: montrer = to show
    forms: { I: montre, we: montrons, past participle: montré }
    example: <Elle|she|subject> <leur|to them|recipient> <montre|shows|verb> <la ville|the town|object>. = She's showing them the town.
    lesson: indirect-object-pronouns
  expliquer:
    verb: expliquer = to explain
    forms: { I: explique, we: expliquons, past participle: expliqué }
    example: <Je|I|subject> <vous|to you|recipient> <expliquerai|will explain|verb> <les règles|the rules|object>. = I'll explain the rules to you.
    lesson: simple-future
  apporter:
    verb: apporter = to bring
    forms: { I: apporte, we: apportons, past participle: apporté }
    note: Used for things. For bringing a person, use *amener*.
    example: <J'|I|subject><apporterai|will bring|verb> <le dessert|the dessert|object>. = I'll bring the dessert.
    lesson: simple-future
  laisser:
    verb: laisser = to leave (something), to let
    forms: { I: laisse, we: laissons, past participle: laissé }
    example: <Laissez|leave|verb> <la clé|the key|object> <à la réception|at the reception|place>. = Leave the key at reception.
    lesson: imperative
  vivre:
    verb: vivre = to live
    forms: { I: vis, we: vivons, past participle: vécu }
    example: <Ils|they|subject> <ont vécu|have lived|verb> <au Sénégal|in the Senegal|place> <pendant dix ans|for ten years|time>. = They lived in Senegal for ten years.
    lesson: depuis-pendant-il-y-a
  naitre:
    verb: naître = to be born
    forms: { he or she: naît, they: naissent, past participle: né }
    note: For "I was born", say *je suis né* or *je suis née*.
    example: <Ma fille|my daughter|subject> <est née|is born|verb> <en octobre|in October|time>. = My daughter was born in October.
    lesson: passe-compose-etre
  mourir:
    verb: mourir = to die
    forms: { I: meurs, we: mourons, past participle: mort }
    example: <Leur chien|their dog|subject> <est mort|is died|verb> <l'an dernier|the year last|time>. = Their dog died last year.
    lesson: passe-compose-etre
  grandir:
    verb: grandir = to grow, to grow up
    forms: { I: grandis, we: grandissons, past participle: grandi }
    example: <Tes enfants|your children|subject> <grandissent|grow|verb> <vite|fast|detail> ! = Your children are growing up fast!
    lesson: ir-verbs
  courir:
    verb: courir = to run
    forms: { I: cours, we: courons, past participle: couru }
    example: <Elle|she|subject> <court|runs|verb> <plus vite|more fast|detail> <que lui|than him|detail>. = She runs faster than he does.
    lesson: comparatives
  se-promener:
    verb: se promener = to go for a walk
    forms: { I: me promène, we: nous promenons, past participle: promené }
    example: <Nous|we|subject> <nous sommes promenés|walked ourselves|verb> <au bord du lac|at the edge of the lake|place>. = We went for a walk by the lake.
    lesson: reflexive-past
  changer:
    verb: changer = to change
    forms: { I: change, we: changeons, past participle: changé }
    note: To swap one thing for another is *changer de*, with no article.
    example: <Nous|we|subject> <changeons|change|verb> <de train|of train|object> <à Dijon|at Dijon|place>. = We change trains at Dijon.
    lesson: stem-changing-verbs
