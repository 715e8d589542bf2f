# Word classes shared by the French rules.

# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - « ... »
  - (on dit/dit-on/on écrit/écrit-on/correct de dire/que veut dire) ... $
  - différence entre ... ?

sets:
  function-word: >
    à a au aux avant avec après bien bon car ce ces cet chez comme comment contre dans de dedans dehors
    demain depuis derrière des dessous dessus devant du elle en ensemble entre est et été hier ici il
    je la le les leur lui ma maintenant mais mal me même mes mieux moi moins mon ne ni non nous on ou où
    oui par pas pendant personne peu plus pour quand que qui quoi rien sa sans se ses si soit son sous
    sur ta te toi ton tout toute trop tu un une vers vous y merci pardon salut bonjour bonsoir
    @number-word neuf
  number-word: >
    deux trois quatre cinq six sept huit dix onze douze treize quatorze quinze seize dix-sept dix-huit
    dix-neuf vingt vingt-deux vingt-trois vingt-quatre vingt-cinq vingt-six vingt-sept vingt-huit
    vingt-neuf trente trente-cinq quarante cinquante soixante cent mille
  # Four digits are usually a year.
  count-digits: { matching: '^([2-9]|[1-9]\d\d?)$' }
  digits: { matching: '^\d' }
  month: janvier février mars avril mai juin juillet août septembre octobre novembre décembre
  time-noun: >
    lundi mardi mercredi jeudi vendredi samedi dimanche matin soir nuit jour journée semaine année
    soirée hiver printemps fois
  # Both genders occur, for different people, meanings or varieties.
  either-gender-noun: >
    enfant élève collègue professeur prof médecin témoin chef bébé propriétaire bénévole ministre juge
    livre tour poste mode manche mémoire voile somme moule poêle page vase mousse physique politique
    critique guide garde aide manœuvre espace œuvre pendule solde crème crêpe greffe après-midi job
    amour orgue délice gens hymne mannequin marin écrivain agent soldat pompier officier trompette
    vapeur merci chose personne orange rose marron cerise paille boum radio geste période enseigne
    ordonnance faune mort cartouche coche finale ombre platine pupille réclame champagne bourgogne
    chèvre cachemire tennis basket sandwich gang trampoline vidéo fin parent ado
  masculine-noun:
    - words: '@lexicon.noun.m'
      matching: ..(ment|age|eau|isme|oir|ail|eil|ège|ème|et)$
      except: '@either-gender-noun @function-word @prenominal sauvage sage otage également dément'
    - words: >
        @pack.noun.m arbre bus parc lycée musée village fleuve monde groupe verbe exercice exemple
        texte article programme système rêve sport football piano concert disque dictionnaire
        crayon cahier papier mur sol toit salon frigo four lac ciel nuage feu cheval animal oiseau lapin
        camion taxi métro bateau croissant citron jus dessert menu yaourt oncle cousin euro dollar
        numéro pull chapeau costume théâtre centre supermarché week-end kilo kilomètre mètre
      except: '@either-gender-noun @function-word'
  feminine-noun:
    - words: '@lexicon.noun.f'
      matching: ..(tion|sion|ité|ette|ance|ence|ture|erie|ade|aison|esse|logie)$
      except: '@either-gender-noun @function-word malade camarade nomade'
    - words: >
        @pack.noun.f amie tante cousine copine question idée lettre phrase leçon classe université
        télévision guitare banane pizza tasse tarte baguette orange jupe veste montre lampe boîte
        vache lune terre rivière île route moto soirée matinée bouche oreille voix faute liste
      except: '@either-gender-noun @function-word'
  singular-noun: >
    @masculine-noun @feminine-noun enfant élève collègue professeur livre personne chose orange parent
    page médecin bébé
  plural-noun: { valuesOf: plural, except: '@singular-noun' }
  noun: '@singular-noun @plural-noun'
  # Nouns that are also a verb form: il la porte.
  verb-like: { words: '@noun', only: '@lexicon.verb' }
  # Nouns whose article tells the sex of the person meant.
  person-noun:
    - '@pack.noun.feminine ami amie cousin cousine copain copine étudiant voisin client patron citoyen homme femme garçon fille'
    - { valuesOf: pack.noun.feminine }
  ordinal: { matching: ième$ }
  vowel-initial:
    matching: ^(?!(onz|oui|oua|ulul|uhl|ou$|et$|[aeiou]$|[aeiou]-))([aâàeéèêiîoôuœ]|h(abit|abill|omme|ôtel|ôpital|eure|istoire|iver|uile|erbe|ésit|onn[eê]|oraire|ôte|umeur|umain|orloge|ier$))
  finite-verb: >
    @lexicon.verb.je @lexicon.verb.tu @lexicon.verb.il @lexicon.verb.nous @lexicon.verb.vous
    @lexicon.verb.ils
  prenominal: >
    petit petite grand grande bon bonne beau belle nouveau nouvelle vieux vieille joli jolie jeune gros
    grosse mauvais mauvaise premier première dernier dernière autre extrême suprême pareil secret
    discret complet net violet muet cadet inquiet concret
  color: vert bleu gris noir blanc rouge jaune rose orange marron violet beige or argent
  # In a sentence with one of these, a word may be mentioned rather than used.
  grammar-term: >
    mot verbe pronom article forme terminaison conjugaison conjugue conjuguer participe pluriel singulier
    masculin féminin contraire sens formel informel

tables:
  gender:
    - { words: '@masculine-noun', value: masculine }
    - { words: '@feminine-noun', value: feminine }
  plural:
    - { pairs: '@pack.noun.plural cheval>chevaux animal>animaux feu>feux', matching: '[^sxz]$' }
    - { words: '@singular-noun', matching: '(?<!ail|[sxz])$', rewrite: 'eau$>eaux $>s' }
  class:
    - { words: '@masculine-noun', only: '@plural', value: ms }
    - { words: '@feminine-noun', only: '@plural', value: fs }
    - { valuesOf: masculine-plural, value: mp }
    - { valuesOf: feminine-plural, value: fp }
    - il>ms elle>fs ils>mp elles>fp
  masculine-plural: { pairs: '@plural', only: '@masculine-noun' }
  feminine-plural: { pairs: '@plural', only: '@feminine-noun' }
  class-name: ms>masculine_singular fs>feminine_singular mp>masculine_plural fp>feminine_plural

paradigms:
  adjective:
    columns: ms fs mp fp
    rows:
      - beau belle beaux belles
      - nouveau nouvelle nouveaux nouvelles
      - vieux vieille vieux vieilles
      - bon bonne bons bonnes
      - blanc blanche blancs blanches
      - long longue longs longues
      - gros grosse gros grosses
      - gentil gentille gentils gentilles
      - cher chère chers chères
      - italien italienne italiens italiennes
      - sportif sportive sportifs sportives
    words: >
      petit grand joli mauvais content fatigué intelligent intéressant important amusant vert noir bleu
      gris chaud froid lourd américain français anglais espagnol allemand préféré occupé marié fermé
      ouvert prêt heureux délicieux sérieux dangereux rouge jaune jeune facile difficile triste malade
    endings: [-eux -euse -eux -euses, -e -e -es -es, -s -se -s -ses, '- -e -s -es']

patterns:
  number: '{number: number-word}/{number: count-digits}'
  clause-start: ^/,/;/:/mais/parce que/parce qu'/car
  clause-end: $/,/;/mais/parce/car
  degree: très/trop/assez/si/vraiment/un peu
  have: ai/as/a/avons/avez/ont/avais/avait
  # After these words, le, la and les cannot be pronouns before a verb.
  noun-position: ^/dans/sur/sous/avec/chez/est/sont/@have/aime/aimes/adore/déteste/préfère/voici/voilà
  mention-predicate: est (un/une/le/la/plus/) {grammar-term}/est plus poli
  # Adjectives that name a mixed colour are invariable.
  color-list: '{color} (et/,) {color}'
