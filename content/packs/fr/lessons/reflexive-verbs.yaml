title: Reflexive verbs for daily routines
note: |
  Many things that you do to yourself need an extra pronoun in French. *Je lave la voiture* is "I wash the car", while *Je me lave* is "I wash". Dictionaries list these reflexive verbs with *se*: *se laver*.

  | Singular | Plural |
  |---|---|
  | *je me lave* | *nous nous lavons* |
  | *tu te laves* | *vous vous lavez* |
  | *il, elle, on se lave* | *ils, elles se lavent* |

  *Me*, *te* and *se* shorten before a vowel sound: *Je m'habille*, *Il s'appelle Paul*. *Se lever*, "to get up", takes an accent like *acheter*: *je me lève*.

  The pronoun stays next to its verb, inside a negative: *Je ne me couche pas tard*. With parts of the body, use the article instead of "my": *Je me brosse les dents*.

  **Watch out:** the pronoun matches the subject even before an infinitive. "I am going to rest" is *Je vais me reposer*.
vocabulary:
  - se laver = to wash
  - se lever = to get up
  - se réveiller = to wake up
  - s'habiller = to get dressed
  - se coucher = to go to bed
  - se reposer = to rest
  - s'appeler = to be called
  - se brosser les dents = to brush one's teeth
  - la main = the hand
examples:
  - <Je|I|subject> <me lève|raise myself|verb> <à sept heures|at seven hours|time>. = I get up at seven.
  - <Nous|we|subject> <allons|are going|verb> <nous reposer|to rest ourselves|verb>. = We are going to rest.
exercises:
  you-wake:
    choice: Tu ___ réveilles tôt. = You wake up early.
    answer: te
    wrong: se | me
    why: The reflexive pronoun that matches *tu* is *te*.
  they-go-to-bed:
    choice: Les enfants ___ couchent à huit heures. = The children go to bed at eight.
    answer: se
    wrong: ses | nous
    why: The pronoun *se* serves for the plural as well as the singular.
  going-to-wash:
    choice: Je vais ___ laver. = I am going to have a wash.
    answer: me
    wrong: se | moi
    why: Even before an infinitive, the pronoun matches *je*.
  not-rest:
    choice: Elle ___ pas. = She doesn't rest.
    answer: ne se repose
    wrong: se ne repose | ne repose se
    why: The pronoun stays next to the verb, so *ne* comes before both.
  we-get-up:
    gap: Nous ___ levons tard le dimanche. = We get up late on Sundays.
    answer: nous
    why: The word appears twice, first as the subject and then as the reflexive pronoun.
  he-dresses:
    gap: Il ___ vite. = He gets dressed quickly. (s'habiller)
    answer: s'habille
    why: The *h* is silent, so *se* shortens to *s'*.
  wash-hands:
    gap: Je me lave ___ mains. = I am washing my hands.
    answer: les
    why: The pronoun *me* already shows whose hands they are, so the article is enough.
  must-rest:
    order: You must rest.
    answer: Tu dois te reposer.
    wrong: se
    why: The pronoun matches *tu* and stands before the verb it belongs to, *reposer*.
  brushes-teeth:
    order: She is brushing her teeth.
    answer: Elle se brosse les dents.
    wrong: sa
    why: French says "she brushes herself the teeth".
  get-up-early:
    translate: I get up early.
    answer: Je me lève (tôt/de bonne heure).
    why: Getting up is reflexive, and the silent ending gives *lève* its accent.
  called-marie:
    translate: She is called Marie.
    answer: Elle s'appelle Marie. | Elle se (nomme/prénomme) Marie.
    why: She "calls herself" Marie, with *se* shortened before the vowel.
  bed-late:
    translate: We go to bed late.
    answer: (Nous nous couchons/On se couche/Nous allons au lit/On va au lit) tard.
    why: The subject *nous* takes the pronoun *nous*, while *on* takes *se*.
