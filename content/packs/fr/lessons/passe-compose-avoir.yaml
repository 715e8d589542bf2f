title: The “passé composé” with “avoir”
note: |
  The passé composé is the everyday tense for things that happened. It has two parts: the present of *avoir* and a past participle.

  | Infinitive | Participle | Example |
  |---|---|---|
  | *parler* | *parlé* | *j'ai parlé* |
  | *finir* | *fini* | *tu as fini* |
  | *attendre* | *attendu* | *nous avons attendu* |

  Only *avoir* changes with the subject: *elle a parlé*, *ils ont parlé*.

  **Unlike English**, French uses this one tense for "I spoke", "I have spoken" and "I did speak". Never leave out *avoir*, even where English has a single word.

  The negative surrounds *avoir*: *Je n'ai pas fini*, *Il n'a rien mangé*. Short adverbs such as *bien* and *déjà* also come before the participle: *J'ai bien dormi*. Object pronouns go before *avoir*: *Je lui ai parlé*.

  **Watch out:** *parler* and *parlé* sound the same. After a form of *avoir*, write *-é*.
vocabulary:
  - hier = yesterday
  - hier soir = yesterday evening
  - déjà = already
  - la semaine dernière = last week
  - le match = the match
examples:
  - <Hier|yesterday|time>, <nous|we|subject> <avons visité|have visited|verb> <le château|the castle|object>. = Yesterday we visited the castle.
  - <Je|I|subject> <n'|not|negation><ai|have|verb> <pas|not|negation> <fini|finished|verb>. = I haven't finished.
exercises:
  watched-film:
    choice: J'ai ___ un film hier soir. = I watched a film last night.
    answer: regardé
    wrong: regarder | regarde
    why: After *ai*, an *-er* verb takes its participle in *-é*.
  they-won:
    choice: Ils ___ gagné le match. = They won the match.
    answer: ont
    wrong: sont | a
    why: The helper is *avoir*, and *ils* takes *ont*.
  she-sold:
    choice: Elle a ___ sa voiture. = She sold her car.
    answer: vendu
    wrong: vendé | vendue
    why: Verbs like *vendre* take *-u*, which does not agree with the subject.
  not-answered:
    choice: Il ___. = He didn't answer.
    answer: n'a pas répondu
    wrong: n'a répondu pas | ne répondu pas
    why: The negative surrounds *a*, and the participle comes last.
  you-chose:
    gap: Vous avez ___ ? = Have you chosen? (choisir)
    answer: choisi
    why: A regular *-ir* verb drops its *r* to form the participle.
  we-waited:
    gap: Nous ___ une heure. = We waited for an hour. (attendre)
    answer: avons attendu | avons attendu pendant
    why: English has one word, but French needs *avons* and the participle.
  you-bought:
    gap: Tu as ___ du pain ? = Did you buy any bread? (acheter)
    answer: acheté
    why: The ending *-é* is sounded, so the stem has no grave accent.
  already-eaten:
    order: We have already eaten.
    answer: Nous avons déjà mangé.
    wrong: manger
    why: The short adverb *déjà* goes between *avons* and the participle.
  spoke-to-him:
    order: She spoke to him.
    answer: Elle lui a parlé.
    wrong: est
    why: The object pronoun comes before the helper *a*.
  lost-keys:
    translate: I have lost my keys.
    answer: J'ai perdu mes (clés/clefs).
    why: Like *attendre*, *perdre* has a participle in *-u*.
  worked-yesterday:
    translate: He worked yesterday.
    answer: Il a travaillé hier. | Hier, il a travaillé.
    why: A finished action needs both *a* and *travaillé*.
  not-sleep:
    translate: I didn't sleep.
    answer: Je n'ai pas dormi.
    why: The word *pas* comes between *ai* and the participle *dormi*.
