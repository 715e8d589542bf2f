title: Irregular verbs in the preterite
note: |
  The commonest verbs have a special stem in the preterite, much as English has "went" and "had".

  | Verb | Eu, ele | Nós, eles |
  |---|---|---|
  | *ser, ir* | *fui, foi* | *fomos, foram* |
  | *ter* | *tive, teve* | *tivemos, tiveram* |
  | *estar* | *estive, esteve* | *estivemos, estiveram* |
  | *fazer* | *fiz, fez* | *fizemos, fizeram* |
  | *poder* | *pude, pôde* | *pudemos, puderam* |
  | *querer* | *quis, quis* | *quisemos, quiseram* |
  | *dizer* | *disse, disse* | *dissemos, disseram* |
  | *ver* | *vi, viu* | *vimos, viram* |
  | *vir* | *vim, veio* | *viemos, vieram* |

  *Ser* and *ir* share all their forms, and what follows tells them apart: *foi bom* is "it was good", while *foi ao cinema* is "he went to the cinema".

  **Watch out:** in several verbs a single vowel separates "I" from "he": *fui* and *foi*, *tive* and *teve*, *fiz* and *fez*. Keep *vi* (I saw) apart from *vim* (I came), too.
vocabulary:
  - dizer = to say
  - ótimo = great
  - a reunião = the meeting
  - o jogo = the game, the match
  - a ideia = the idea
examples:
  - <Nós|we|subject> <fomos|went|verb> <à praia|to the beach|place> <no domingo|on Sunday|time>. = We went to the beach on Sunday.
  - <O que|what|question> <você|you|subject> <fez|did|verb> <ontem|yesterday|time>? = What did you do yesterday?
exercises:
  eu-fui:
    choice: Ontem eu ___ ao cinema. = Yesterday I went to the cinema.
    answer: fui
    wrong: foi | vou
    why: The past of *ir* has *u* for *eu* and *o* for *ele*.
  ela-teve:
    choice: Ela ___ uma ideia. = She had an idea.
    answer: teve
    wrong: tive | teu
    why: With *ela*, the stem of *ter* has an *e*; *tive* means "I had".
  eu-fiz:
    choice: Eu ___ um bolo. = I made a cake.
    answer: fiz
    wrong: fez | fazi
    why: The verb *fazer* has the short form *fiz* for *eu*.
  ele-veio:
    choice: Ele ___ de metrô. = He came by metro.
    answer: veio
    wrong: viu | vim
    why: The *ele* form of *vir* is *veio*; *viu* means "he saw".
  viram:
    gap: Vocês ___ o jogo? = Did you see the match? (ver)
    answer: viram
    why: In the preterite, *ver* takes the endings of an *-ir* verb.
  pude:
    gap: Eu não ___ ir à reunião. = I was not able to go to the meeting. (poder, preterite)
    answer: pude
    why: The past stem of *poder* has *u* in the *eu* form.
  estive:
    gap: Eu já ___ em Salvador. = I have been in Salvador before. (estar)
    answer: estive
    why: The verb *estar* follows the pattern of *tive*.
  said-nothing:
    order: She did not say anything.
    answer: Ela não disse nada.
    wrong: disseram
    why: The form *disse* serves for both *eu* and *ela*.
  friends-came:
    order: My friends came to the party.
    answer: Meus amigos vieram à festa.
    wrong: viram
    why: The extra *e* makes *vieram* "came" instead of "saw".
  trip-great:
    translate: The trip was great.
    answer: A viagem foi (ótima/excelente/muito boa/maravilhosa/incrível). | A viagem foi (muito legal/fantástica/demais).
    why: To sum up a finished event, use the preterite of *ser*.
  we-had-problem:
    translate: We had a problem. (it came up yesterday)
    answer: (Nós tivemos/Tivemos/A gente teve) um problema (/ontem).
    why: The past stem *tiv-* takes *-emos* with *nós*.
  saw-film:
    translate: I saw the film.
    answer: (Eu) (vi o/assisti ao/assisti o) filme.
    why: The *eu* form of *ver* is *vi*; with an *m* it would mean "I came".
