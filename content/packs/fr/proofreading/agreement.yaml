sets:
  # After a number these start a new phrase: au 3 rue Monge, deux taille M.
  uncounted: rue place route avenue quai chemin passage taille couleur numéro façon version madame midi @time-noun
  duration: jour semaine année nuit
  rarely-plural: >
    mère père mari femme famille lait eau viande confiture beurre sucre sel argent musique pain
    chocolat café thé vin fromage soupe travail monde
  period: jours matins soirs semaines années ans nuits journée semaine
  plural-only: des mes tes ses ces nos vos leurs quelques plusieurs

tables:
  contracted: au>à_la du>de_la
  before-vowel: ma>mon ta>ton sa>son ce>cet beau>bel nouveau>nouvel vieux>vieil
  subject-pronoun-class: il>ms elle>fs ils>mp elles>fp
  plural-determiner: le>les la>les mon>mes ma>mes ton>tes ta>tes sa>ses cette>ces notre>nos votre>vos

paradigms:
  determiner:
    columns: masculine feminine
    rows: [le la, un une, mon ma, ton ta, son sa, ce cette, quel quelle, aucun aucune]
  tout:
    columns: ms fs mp fp
    rows: [tout toute tous toutes]

rules:
  number-and-noun:
    pattern:
      - '@number [{noun: plural !uncounted}]'
      - '@number [{noun: duration}]'
    unless:
      - '({singular-noun}/{name}/{digits}/{month}/le/la/l''/du/au/un/une/mon/ma/ce/ligne/salle/chapitre/voie/°/#/-) @number'
      - ^ {capitalized !function-word !pack.text} @number
      - (les/des/sur/tous/nous/vous/et) @number ({verb-like}/personne)
      - '@number personne (ne/n'')'
      - pour cent
      - en {word} @number
    replacement: '{plural(noun)}'
    reason: 'After *{number}* the noun is plural: *{new}*, not *{old}*.'
    lesson: plurals
    wrong: J'ai deux chat. → J'ai deux chats. | J'ai 20 an. → J'ai 20 ans.
    right: >
      J'habite 12 rue Monge. |
      Un des deux travaille. |
      C'est le 14 juillet. |
      C'est cent pour cent chocolat. |
      J'en veux trois orange et deux rouges.

  possessive-before-vowel:
    pattern: '[ma/ta/sa] {noun: vowel-initial singular-noun}'
    replacement: '{before-vowel(old)}'
    reason: Before the vowel sound of *{noun}*, *{old}* becomes *{new}*.
    lesson: possessive-adjectives
    wrong: C'est ma amie. → C'est mon amie.
    right: C'est ma honte.

  masculine-before-vowel:
    pattern:
      - '[ce] {noun: vowel-initial masculine-noun}'
      - '(un/le/mon/ton/son/ce) [beau/nouveau] {noun: vowel-initial masculine-noun}'
    replacement: '{before-vowel(old)}'
    reason: Before the vowel sound of *{noun}*, *{old}* becomes *{new}*.
    lesson: demonstrative-adjectives
    wrong: J'aime ce hôtel. → J'aime cet hôtel.
    right: J'aime ce héros.

  determiner-and-noun:
    pattern:
      - '[un/une/cette/quel/quelle/aucun/aucune] {noun: gender !prenominal !ordinal}'
      - '[{determiner}] {noun: gender !prenominal !ordinal !verb-like !vowel-initial}'
      - '[mon/ma/ta/sa] {noun: gender !prenominal !ordinal !vowel-initial}'
      - '@noun-position [{determiner}] {noun: gender !prenominal !ordinal !vowel-initial !lexicon.present.infinitive}'
    unless:
      - (l'/quelqu'/la/les/le/un/du/numéro/chaque/au) (un/une/son/ton)
      - (en/aucun/aucune) ... (un/une) ({time-noun}/taille/couleur/façon/version/place/rue/{verb-like !pack.noun})
      - (suis/es/est/sommes/êtes/sont/était/serai/sera/être) la ({time-noun}/midi)
      - (suis/es/elle est/il est) {determiner} {person-noun}
      - (une/ma/ta/sa) ami
      - (sur/et/pour) ce {word} (à/,/!)
      - la numéro (@number/un/{digits})
      - (un/le) (tête à tête/bouche à/porte à porte/porte {word !function-word !adjective !finite-verb})
      - (j'/tu/il/elle/on) en {finite-verb} (un/une)
      # A choice between two articles.
      - ^ (c'est) {determiner} {noun} ou {determiner} {noun} ?
    replacement: '{determiner(old, gender(noun))}'
    reason: '*{noun}* is {gender(noun)}, so it takes *{new}*, not *{old}*.'
    lesson: noun-gender
    wrong: >
      J'ai un maison. → J'ai une maison. |
      Le table est là. → La table est là. |
      Mon mère dort. → Ma mère dort.
    right: >
      Il le porte. |
      C'est mon école. |
      Une livre de beurre. |
      Quelqu'un porte un sac. |
      Je prends la numéro deux. |
      Le bouche à oreille marche bien. |
      J'en prends une chocolat. |
      On dit un voiture ou une voiture ? |
      C'est un voiture ou une voiture ?

  contraction-and-noun:
    pattern: '[au/du] {noun: feminine-noun !vowel-initial}'
    unless: (tête à tête/bouche à/porte à porte)
    replacement: '{contracted(old)}'
    reason: '*{noun}* is feminine, so it takes *{new}*, not *{old}*.'
    lesson: aller-and-contractions
    wrong: Je vais au plage. → Je vais à la plage.
    right: Je vais au musée. | C'est du bouche à oreille.

  plural-after-determiner:
    pattern:
      - '{determiner: plural-only} [{noun: plural !prenominal !ordinal !time-noun}]'
      - '{determiner = les} [{noun: plural !prenominal !ordinal !time-noun !verb-like}]'
      - '@noun-position {determiner = les} [{noun: plural !prenominal !ordinal !time-noun !lexicon.present.infinitive}]'
      - '(tous/toutes) {determiner = les} [{noun: plural time-noun}]'
    unless:
      - '{plural} (et/ou/,) {plural}'
      # Here the determiner is the likelier error.
      - '{word} {rarely-plural}'
      - '@clause-start {word} {plural} (a/est/va)'
      - est {plural-only}
      - (je/tu/il/elle/on/ne) leurs
    replacement: '{plural(noun)}'
    reason: '*{determiner}* is plural, so the noun is plural too: *{new}*.'
    lesson: plurals
    wrong: J'aime les chat. → J'aime les chats. | Je mange des pomme. → Je mange des pommes.
    right: Je les porte. | Écrivez vos nom et prénom.

  determiner-before-plural:
    pattern: '[{plural-determiner}] {noun: plural-noun !verb-like !adjective}'
    unless: (le/un/du) ton
    replacement: '{plural-determiner(old)}'
    reason: '*{noun}* is plural, so it takes *{new}*, not *{old}*.'
    lesson: plurals
    wrong: Mon amis sont là. → Mes amis sont là.
    right: Mon fils aime le temps.

  adjective-before-noun:
    pattern: '(un/une/le/la/mon/ma/ta/sa/ce/cette/les/des/mes/^) [{adjective prenominal}] {noun: class noun !prenominal !ordinal !vowel-initial}'
    unless:
      - (un/le/mon/ce) {word} {feminine-noun}
      - (une/la/ma/ta/sa/cette) {word} {masculine-noun}
      - (un/une/le/la/mon/ma/ta/sa/ce/cette) {word} {plural-noun}
      - (les/des/mes) {word} {singular-noun}
      # Compounds typed without their hyphen.
      - grand (mère/mères/tante/rue/place/route)
      # Bon can mean "well".
      - ^ bon {noun} (ou/suivante/terminée/finie)
    replacement: '{adjective(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: C'est une petit maison. → C'est une petite maison. | Bon nuit ! → Bonne nuit !
    right: Le petit porte un sac. | La grand place est belle. | Bon question suivante.

  adjective-after-noun:
    pattern: '(^/@have/est/voudrais/veux/porte/aime) (un/une/le/la/l''/mon/ma/ton/ta/son/sa/les/des/mes/@number) {noun: class noun !time-noun !prenominal} (très) [{adjective}]'
    unless:
      - '{plural-noun} {adjective} (et/ou/,) {word}'
      - (vert/bleu/gris/noir/blanc/rouge/jaune) ({word !function-word !finite-verb}/et {adjective})
      - (bon/grand/petit/nouveau/nouvelle/grande/petite/gros/vieux/long/longue/cher/chère/beau/mauvais/jeune) {word !function-word !finite-verb}
      - (un/le) {feminine-noun}
      - (une/la) {masculine-noun}
      - '@color-list'
      - '{color} (souris/perle/{noun})'
      - (français/anglais/espagnol/allemand/italien) (français/anglais/espagnol/allemand/italien)
    replacement: '{adjective(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: J'ai une voiture vert. → J'ai une voiture verte.
    right: >
      J'ai une robe bleu clair. |
      C'est une voiture bon marché. |
      C'est une photo noir et blanc. |
      J'ai une robe noir et or. |
      J'ai une traduction français anglais. |
      J'ai une veste gris souris.

  adjective-after-verb:
    pattern:
      - '@clause-start (le/la/l''/mon/ma/ton/ta/son/sa/cette/cet/ce) {subject: class singular-noun !time-noun} (est/était/n''est pas) (@degree) [{adjective}] (@clause-end/et)'
      - '@clause-start (les/mes/tes/ses/ces/nos) {subject: class plural-noun} (sont/étaient) (@degree) [{adjective}] (@clause-end/et)'
      - '@clause-start {subject: subject-pronoun-class} (est/était/sont/étaient/n''est pas) (@degree) [{adjective}] (@clause-end/et)'
    unless:
      - (vert/bleu/gris/noir/blanc/rouge/jaune) et {adjective}
      - (il/elle) (sont/étaient)
      - (ils/elles) (est/était/n')
      - '{noun} , (les/mes/tes/ses/ces/nos)'
      - '@color-list'
      - (couleur est/couleurs sont) {color}
      - langue est (français/anglais/espagnol/allemand/italien)
    replacement: '{adjective(old, class(subject))}'
    reason: '*{subject}* is {class-name(class(subject))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Ma sœur est petit. → Ma sœur est petite. | Ils sont content. → Ils sont contents.
    right: >
      Je suis contente. |
      Vous êtes content. |
      Elle est bon public. |
      Elle est noir et rose. |
      Les couleurs sont bleu, blanc et rouge. |
      Ma couleur est bleu.

  tout-and-noun:
    pattern: '[{tout}] (les/la) {noun: class period}'
    unless:
      - (tous/toutes) la
      - '{finite-verb} tout (les/la)'
      - (de/du) tout
      - (malgré/après/avant/par-dessus) tout
      - '{word} tout la semaine (prochaine/dernière)'
      - (nous/vous/ils/on) ... tous les {period} (de/d'/{digits}/{adjective})
    replacement: '{tout(old, class(noun))}'
    reason: '*{noun}* is {class-name(class(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: tout
    wrong: Tout les jours, je cours. → Tous les jours, je cours.
    right: >
      Ils travaillent tous la nuit. |
      Malgré tout la journée était belle. |
      Je vais finir tout la semaine prochaine. |
      Nous aimons tous les nuits d'été.
