title: "Elision: dropping a vowel"
note: |
  French avoids a clash of two vowels. A few short words lose their last vowel when the next word begins with a vowel sound, and an apostrophe takes its place. This is called elision.

  | Word | Becomes | Example |
  |---|---|---|
  | *je* | *j'* | *j'aime* |
  | *le, la* | *l'* | *l'ami, l'école* |
  | *de* | *d'* | *d'Avignon* |
  | *ce* | *c'* | *c'est* |

  You will see the same with *ne*, *que*, *me*, *te* and *se*. Write no space after the apostrophe.

  The letter *h* is never pronounced, so most words in *h* count as starting with a vowel: *j'habite*, *l'hôtel*. A few block elision, such as *le héros*.

  Plural *les* keeps its letters, but its silent *s* is heard as "z" before a vowel: *les amis*. This link is called liaison.

  **Unlike English** contractions, elision is compulsory, even in formal writing.

  **Watch out:** *tu*, *elle* and *une* are written in full: *tu aimes*, *elle habite*, *une école*.
vocabulary:
  - aimer = to like, to love
  - habiter = to live
  - écouter = to listen to
  - arriver = to arrive
  - un ami = a friend
  - une école = a school
  - un hôtel = a hotel
  - une adresse = an address
  - un enfant = a child
  - la radio = the radio
examples:
  - <J'|I|subject><habite|live|verb> <à Paris|in Paris|place>. = I live in Paris.
  - <L'hôtel|the hotel|subject> <est|is|verb> <ici|here|place>. = The hotel is here.
  - <Elle|she|subject> <est|is|verb> <d'Avignon|from Avignon|place>. = She is from Avignon.
exercises:
  i-like:
    choice: ___ le film. = I like the film.
    answer: J'aime
    wrong: Je aime | J'aimes
    why: The verb *aime* starts with a vowel, so *je* must become *j'*.
  the-school:
    choice: Voici ___. = Here is the school.
    answer: l'école
    wrong: la école | le école
    why: Feminine *la* loses its vowel before the *é* of *école*.
  you-live:
    choice: ___ à Nice. = You live in Nice.
    answer: Tu habites
    wrong: Te habites | Tu'habites
    why: In standard writing, *tu* stays whole before a vowel sound.
  the-children:
    choice: ___ sont là. = The children are there.
    answer: Les enfants
    wrong: L'enfants | Le enfants
    why: Only singular *le* and *la* shorten. Plural *les* links with a "z" sound instead.
  from-arles:
    gap: Il est ___. = He is from Arles.
    answer: d'Arles
    why: The town begins with a vowel, so *de* becomes *d'*.
  the-hotel:
    gap: Nous cherchons ___. = We are looking for the hotel.
    answer: l'hôtel
    why: The *h* of *hôtel* is silent, so *le* meets a vowel sound.
  i-listen:
    gap: ___ la radio. = I am listening to the radio.
    answer: J'écoute
    why: An accented vowel causes elision like any other, so *je* joins *écoute*.
  she-likes-school:
    order: She likes the school.
    answer: Elle aime l'école.
    wrong: la | école
    why: The article shortens before *école*, but *elle* never shortens.
  looking-for-address:
    order: I am looking for the address.
    answer: Je cherche l'adresse.
    wrong: la | adresse
    why: Before the consonant of *cherche*, *je* stays whole. Before *adresse*, *la* does not.
  i-live-in-lyon:
    translate: I live in Lyon.
    answer: J'habite (à) Lyon. | Je vis à Lyon.
    why: You hear no *h* in *habite*, so *je* becomes *j'*.
  child-singing:
    translate: The child is singing.
    answer: L'enfant chante.
    why: The article joins *enfant* with an apostrophe and no space.
  from-avignon:
    translate: I am from Avignon.
    answer: Je (suis/viens) d'Avignon.
    why: Only *de* stands before a vowel here, so only *de* shortens.
