title: The simple past for stories
note: |
  You know *war*, *hatte* and *konnte*. Every verb has such a simple past, and it is the normal tense of novels, fairy tales and news reports.

  | Person | Sagen | Gehen |
  |---|---|---|
  | *ich, er, sie, es* | *sagte* | *ging* |
  | *du* | *sagtest* | *gingst* |
  | *wir, sie, Sie* | *sagten* | *gingen* |
  | *ihr* | *sagtet* | *gingt* |

  Regular verbs add *-te*, or *-ete* after *t*, *d* and awkward groups of consonants: *wartete*, *öffnete*. Strong verbs change their vowel instead, often like their English relatives: *kam* (came), *sah* (saw), *trank* (drank), *gab* (gave), *fand* (found), *stand* (stood). Others are *fuhr* (drove), *blieb* (stayed), *schrieb* (wrote) and *nahm* (took). A few do both: *dachte* from *denken*, *brachte* from *bringen* and *wusste* from *wissen*.

  **Unlike English**, the choice between *ich ging* and *ich bin gegangen* is mostly one of style: the first is written, the second spoken. *Es gab*, "there was", is common in both.

  **Watch out:** strong verbs have no ending with *ich* or *er*: *er kam*.
tip: The fairy tales collected by the Brothers Grimm are told in this tense. Many open with *Es war einmal*, the German "Once upon a time".
vocabulary:
  - schreiben, schrieb = to write, wrote
  - es gab = there was, there were
  - plötzlich = suddenly
  - damals = back then
  - nichts = nothing
  - die Tür = door
  - der Wald = forest
  - der König = king
  - leben = to live
examples:
  - <Das Mädchen|the girl|subject> <ging|went|verb> <in den Wald|into the forest|place>. = The girl went into the forest.
  - <Er|he|subject> <öffnete|opened|verb> <die Tür|the door|object> <und|and|connector> <sah|saw|verb> <einen Hund|a dog|object>. = He opened the door and saw a dog.
exercises:
  train-came:
    choice: Der Zug ___ um acht Uhr. = The train came at eight o'clock.
    answer: kam
    wrong: kommte | kamt
    why: Strong *kommen* changes its vowel and has no ending in the *er* form.
  king-lived:
    choice: Der König ___ in einer großen Stadt. = The king lived in a big city.
    answer: lebte
    wrong: lebt | gelebt
    why: Regular *leben* adds *-te* to its stem.
  did-not-know:
    choice: Ich ___ nicht, wo er war. = I didn't know where he was.
    answer: wusste
    wrong: wisste | weißte
    why: The verb *wissen* both changes its vowel and adds *-te*.
  children-found:
    choice: Die Kinder ___ ein kleines Haus. = The children found a little house.
    answer: fanden
    wrong: findeten | fand
    why: The past stem *fand* adds *-en* for a plural subject.
  she-waited:
    gap: Anna ___ lange auf den Bus. = Anna waited a long time for the bus.
    answer: wartete
    why: The stem ends in *t*, so the past ending is *-ete*.
  there-were:
    gap: Damals ___ es keine Handys. = Back then there were no mobile phones.
    answer: gab
    why: The phrase *es gab* stays singular, whatever follows it.
  we-stayed:
    gap: Wir ___ drei Tage in Hamburg. = We stayed in Hamburg for three days. (bleiben)
    answer: blieben
    why: In the past, the *ei* of *bleiben* turns into *ie*.
  suddenly-stood:
    order: Suddenly the man stood up.
    answer: Plötzlich stand der Mann auf. | Der Mann stand plötzlich auf.
    wrong: steht
    why: A separable verb splits in the simple past just as in the present.
  wrote-letter:
    order: She wrote her mother a letter.
    answer: Sie schrieb ihrer Mutter einen Brief. | Ihrer Mutter schrieb sie einen Brief.
    wrong: schreibt
    why: The past of *schreiben* is *schrieb*, with no ending for "she".
  said-nothing:
    translate: He said nothing. (use the simple past)
    answer: Er sagte nichts.
    why: The verb *sagen* is regular, so its past is *sagte*.
  went-home:
    translate: We went home. (use the simple past)
    answer: Wir (gingen/fuhren) (nach Hause/nachhause/heim).
    why: The past stem of *gehen* is *ging*, and *wir* adds *-en*.
  saw-dog:
    translate: I saw a dog. (use the simple past)
    answer: Ich sah einen Hund.
    why: Strong *sehen* becomes *sah*, with no *-e* for *ich*.
