title: The pronoun “y”
note: |
  *Y* stands for a place that has already been mentioned, introduced by *à*, *en*, *dans*, *sur* or *chez*. It also replaces *à* plus a thing, after verbs such as *penser à*.

  | Full phrase | With y |
  |---|---|
  | *Je vais à Paris.* | *J'y vais.* |
  | *Il n'est pas dans le jardin.* | *Il n'y est pas.* |
  | *J'ai pensé à ton projet.* | *J'y ai pensé.* |
  | *Je veux aller en Corse.* | *Je veux y aller.* |

  Like other object pronouns, it goes before the conjugated verb, or before the infinitive that it belongs to. It counts as a vowel, so write *j'y* and *n'y*.

  **Unlike English**, French does not let "go" stand without a destination. "Are you going?" is *Tu y vas ?*, and "Let's go" is *On y va*.

  **Watch out:** *y* is for places and things. For a person, say *Je pense à elle* or *Je lui réponds*.
vocabulary:
  - y = there, to it, about it
  - penser à = to think about
  - participer à = to take part in
  - s'intéresser à = to be interested in
  - retourner = to go back
  - un projet = a plan, a project
  - une réunion = a meeting
  - le bureau = the office
  - la piscine = the swimming pool
  - la politique = politics
examples:
  - <J'|I|subject><y|there|place> <vais|go|verb> <demain|tomorrow|time>. = I am going there tomorrow.
  - <Nous|we|subject> <y|about it|object> <avons pensé|have thought|verb>. = We have thought about it.
exercises:
  pool:
    choice: La piscine ? Nous ___ allons le samedi. = The pool? We go there on Saturdays.
    answer: y
    wrong: là | la
    why: The pronoun replaces *à la piscine*. The adverb *là* cannot stand in this position.
  answered-letter:
    choice: Sa lettre ? Je vais ___ répondre. = His letter? I am going to answer it.
    answer: y
    wrong: la | le
    why: The verb is *répondre à*, and a letter is a thing.
  phone-sister:
    choice: Ma sœur ? Je ___ souvent. = My sister? I often phone her.
    answer: lui téléphone
    wrong: y téléphone | téléphone y
    why: The phrase *à ma sœur* names a person, so it becomes *lui*.
  went-there:
    choice: Au Maroc ? Elle ___ en mai. = To Morocco? She went there in May.
    answer: y est allée
    wrong: est y allée | est allée y
    why: In the passé composé, *y* goes before the helper.
  politics:
    gap: La politique ? Il ___ intéresse beaucoup. = Politics? He is very interested in it.
    answer: s'y
    why: The verb is *s'intéresser à*, and *se* shortens before *y*.
  meeting:
    gap: La réunion ? Vous pouvez ___ participer. = The meeting? You can take part in it.
    answer: y
    why: The phrase *à la réunion* becomes *y*, just before the infinitive.
  not-at-office:
    gap: Au bureau ? Elle ___ est pas. = At the office? She isn't there.
    answer: n'y
    why: The pronoun *y* is a vowel sound, so *ne* shortens.
  go-back:
    order: We want to go back there.
    answer: Nous voulons y retourner.
    wrong: à
    why: The pronoun belongs to *retourner*, so it comes between the verbs.
  never-been:
    order: I have never been there.
    answer: Je n'y suis jamais allé. | Jamais je n'y suis allé.
    wrong: pas
    why: The order is *ne*, *y*, the helper, and then *jamais*.
  works-there:
    translate: She works there. (use y)
    answer: Elle y travaille.
    why: English puts "there" last, but *y* precedes the verb.
  think-about-it:
    translate: I often think about it. (use y)
    answer: J'y (pense/réfléchis) souvent. | Souvent, j'y (pense/réfléchis).
    why: The verb is *penser à*, so "about it" is *y*.
  must-go:
    translate: I have to go. (use aller)
    answer: Je dois (y/m'en) aller. | Il faut que (j'y/je m'en) aille.
    why: The verb *aller* needs a destination, and *y* supplies one.
