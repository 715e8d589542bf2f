title: "This and that: “ce”, “cette”, “ces”"
note: |
  To point something out, put a form of *ce* before the noun. Like an article, it agrees in gender and number.

  | Noun | Form | Example |
  |---|---|---|
  | Masculine | *ce* | *ce pull* |
  | Masculine, before a vowel sound | *cet* | *cet hôtel* |
  | Feminine | *cette* | *cette robe* |
  | Plural | *ces* | *ces chaussures* |

  **Unlike English**, French does not normally separate "this" from "that". *Ce pull* can mean either. When you need the contrast, attach *-ci* to the nearer noun and *-là* to the farther one: *ce pull-ci ou ce pull-là ?*

  The same words make time phrases: *ce matin*, *cet été*, *cette semaine*. "Tonight" is *ce soir* until bedtime, and *cette nuit* after it.

  **Watch out:** *cet* and *cette* sound identical, but *cet* is masculine. A feminine noun takes *cette* even before a vowel: *cette école*. And *ces* sounds like *ses*, "his" or "her".
vocabulary:
  - un pull = a jumper
  - une robe = a dress
  - une chemise = a shirt
  - un homme = a man
  - une femme = a woman
  - la semaine = the week
  - une année = a year
  - le quartier = the neighbourhood
  - calme = quiet
  - trop = too
examples:
  - <Cette robe|this dress|subject> <est|is|verb> <trop chère|too expensive|complement>. = This dress is too expensive.
  - <Nous|we|subject> <allons|go|verb> <en Italie|to Italy|place> <cet été|this summer|time>. = We are going to Italy this summer.
exercises:
  this-jumper:
    choice: J'aime ___ pull. = I like this jumper.
    answer: ce
    wrong: cet | cette
    why: The noun *pull* is masculine and begins with a consonant.
  that-man:
    choice: Qui est ___ homme ? = Who is that man?
    answer: cet
    wrong: ce | cette
    why: Masculine *homme* begins with a vowel sound, so *ce* gains a *t*.
  these-flowers:
    choice: ___ fleurs sont belles. = These flowers are beautiful.
    answer: Ces
    wrong: Cettes | Ses
    why: There is a single plural, *ces*, for both genders.
  this-year:
    choice: Je ne voyage pas ___ année. = I am not travelling this year.
    answer: cette
    wrong: cet | ce
    why: The noun *année* is feminine, so it takes *cette* despite its vowel.
  this-flat:
    gap: ___ appartement est grand. = This flat is big.
    answer: Cet
    why: A masculine noun starting with a vowel takes *cet*.
  that-woman:
    gap: ___ femme est médecin. = That woman is a doctor.
    answer: Cette
    why: Feminine *cette* means "that" as well as "this".
  those-shoes:
    gap: Je voudrais ___ chaussures. = I would like those shoes.
    answer: ces
    why: Both "these" and "those" are *ces*.
  this-or-that-shirt:
    order: Do you prefer this shirt or that shirt?
    answer: Tu préfères cette chemise-ci ou cette chemise-là ?
    wrong: cet
    why: To contrast two shirts, *-ci* marks the nearer and *-là* the farther.
  quiet-neighbourhood:
    order: This neighbourhood is very quiet.
    answer: Ce quartier est très calme.
    wrong: cet
    why: Masculine *quartier* starts with a consonant, so plain *ce* is right.
  hotel-expensive:
    translate: This hotel is expensive.
    answer: Cet (hôtel/hôtel-ci) (est/coûte) cher.
    why: The silent *h* of masculine *hôtel* calls for *cet*.
  working-this-week:
    translate: I am working this week.
    answer: Je travaille cette semaine. | Cette semaine, je travaille.
    why: The time phrase agrees with feminine *semaine*.
  apples-good:
    translate: These apples are good.
    answer: Ces (pommes/pommes-ci) sont bonnes.
    why: The word *ces* hides the gender, but *bonnes* must still be feminine.
