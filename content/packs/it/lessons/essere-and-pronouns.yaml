title: Saying who you are with “essere”
note: |
  To say who or what someone is, Italian uses *essere*, "to be".

  | Person | Essere | English |
  |---|---|---|
  | *io* | *sono* | I am |
  | *tu* | *sei* | you are (a friend) |
  | *lui, lei, Lei* | *è* | he is, she is, you are (polite) |
  | *noi* | *siamo* | we are |
  | *voi* | *siete* | you all are |
  | *loro* | *sono* | they are |

  **Unlike English**, Italian usually leaves the pronoun out, because the verb shows the person. *Sono Anna* is a whole sentence, and *è* alone also means "it is". To name your home town, add *di*: *Sono di Roma*.

  Add the pronoun for contrast, or when *sono* could mean either "I am" or "they are". For "you", choose *tu* with a friend, *Lei* with a stranger and *voi* with any group.

  **Watch out:** the accent matters. *È* means "is", while *e* means "and". Polite *Lei* is used to men and women alike, and takes the same form as "she".
tip: Say *ciao* only to people you call *tu*. Greet staff and strangers with *buongiorno*, or *buonasera* from late afternoon, and leave with *arrivederci*.
vocabulary:
  - di = of, from
  - e = and
  - qui = here
  - amici = friends
  - Roma = Rome
  - Milano = Milan
  - Napoli = Naples
examples:
  - <Io|I|subject> <sono|am|verb> <Anna|Anna|complement>. = I am Anna.
  - <Siamo|we are|verb> <di Roma|of Rome|place>. = We are from Rome.
exercises:
  io-sono:
    choice: Io ___ Marco. = I am Marco.
    answer: sono
    wrong: sei | è
    why: With *io*, the form of *essere* is *sono*.
  lui-is:
    choice: Lui ___ di Napoli. = He is from Naples.
    answer: è
    wrong: sei | sono
    why: One other person takes *è*, written with an accent.
  polite-lei:
    choice: Lei ___ di Roma. = You are from Rome. (polite)
    answer: è
    wrong: sei | siete
    why: Polite *Lei* means "you" but takes the same form as "she".
  who-is-siete:
    choice: ___ siete amici. = You are friends.
    answer: Voi
    wrong: Tu | Noi
    why: The form *siete* goes with *voi*, "you" for two or more people.
  tu-sei:
    gap: Tu ___ di Milano. = You are from Milan.
    answer: sei
    why: Friendly *tu* has its own form, *sei*.
  loro-sono:
    gap: Loro ___ qui. = They are here.
    answer: sono
    why: The pronoun *loro* shares the form *sono* with *io*.
  luca-and-i:
    gap: Io e Luca ___ amici. = Luca and I are friends.
    answer: siamo
    why: Someone plus *io* makes "we", so the verb is *siamo*.
  anna-from-milan:
    order: Anna is from Milan.
    answer: Anna è di Milano.
    wrong: sei
    why: The subject comes first, then *è*, then *di* and the town.
  they-friends:
    order: They are friends.
    answer: Loro sono amici. | Sono amici.
    wrong: siete
    why: A group that you talk about is *loro*, which takes *sono*.
  i-from-rome:
    translate: I am from Rome.
    answer: (/Io) sono di Roma. | (/Io) vengo da Roma.
    why: A home town follows *sono di*, and *io* can be left out.
  we-here:
    translate: We are here.
    answer: (/Noi) siamo (qui/qua).
    why: The form *siamo* already means "we are".
  you-from-naples:
    translate: You are from Naples. (to a friend)
    answer: (/Tu) sei di Napoli. | (/Tu) vieni da Napoli.
    why: A friend is *tu*, which takes *sei*.
