title: Liking and needing with “de”
note: |
  *Gostar*, "to like", is a regular *-ar* verb with one special demand: it needs *de* before whatever you like.

  | What follows | Example | English |
  |---|---|---|
  | a thing in general | *Gosto de café.* | I like coffee. |
  | a particular thing | *Gosto do hotel.* | I like the hotel. |
  | an action | *Gosto de dançar.* | I like dancing. |
  | a person | *Gosto dela.* | I like her. |

  As always, *de* merges with a word for "the", and with *ele* and *ela*. **Unlike English**, an action after it is always an infinitive, never an "-ing" form. For "a lot", put *muito* right after the verb: *Gosto muito de samba*.

  *Precisar*, "to need", takes *de* before a noun too: *Preciso de ajuda*. Before a verb, Brazilians usually leave it out: *Preciso trabalhar*.

  **Watch out:** forgetting *de* is the classic slip. *Gostar* needs it before any noun, pronoun or infinitive, but drops it when nothing follows, as in the short answer *Gosto*.
vocabulary:
  - gostar de = to like
  - precisar de = to need
  - dançar = to dance
  - viajar = to travel
  - a música = the music
  - o futebol = football
  - o chocolate = the chocolate
  - a ajuda = the help
examples:
  - <Eu|I|subject> <gosto|like|verb> <de café|of coffee|object>. = I like coffee.
  - <Ela|she|subject> <gosta|likes|verb> <muito|a lot|detail> <da cidade|of the city|object>. = She likes the city a lot.
  - <Nós|we|subject> <precisamos|need|verb> <de ajuda|of help|object>. = We need help.
exercises:
  like-chocolate:
    choice: Eu ___ chocolate. = I like chocolate.
    answer: gosto de
    wrong: gosto | gosta de
    why: The verb agrees with *eu* and needs *de* before the thing liked.
  like-dancing:
    choice: Ela gosta ___. = She likes dancing.
    answer: de dançar
    wrong: dançar | do dançar
    why: An action also needs *de*, followed by the infinitive with no article.
  like-the-house:
    choice: Nós gostamos ___ casa nova. = We like the new house.
    answer: da
    wrong: a | de a
    why: This is one particular house, so *de* merges with *a*.
  like-him:
    choice: Meus pais gostam ___. = My parents like him.
    answer: dele
    wrong: ele | do ele
    why: The *de* of *gostar* merges with *ele*.
  they-like:
    gap: Eles ___ de futebol. = They like football.
    answer: gostam
    why: The verb agrees with the people who do the liking, *eles*.
  need-map:
    gap: Preciso ___ um mapa. = I need a map.
    answer: de
    why: Before a noun, *precisar* takes *de*.
  like-rio:
    gap: Você gosta ___ Rio? = Do you like Rio?
    answer: do
    why: The city is *o Rio*, so the verb's *de* becomes *do*.
  not-like-cooking:
    order: He does not like cooking.
    answer: Ele não gosta de cozinhar.
    wrong: gosto
    why: Put *não* before *gosta*, then *de* and the infinitive.
  need-the-key:
    order: My sister needs the key.
    answer: Minha irmã precisa da chave.
    wrong: de
    why: The *de* of *precisar* merges with the article of *a chave*.
  i-like-music:
    translate: I like Brazilian music.
    answer: (Eu) gosto (de/da) música brasileira.
    why: Even a general liking needs *de*, and the adjective follows *música*.
  we-like-travel:
    translate: We like travelling.
    answer: (Nós gostamos/Gostamos/A gente gosta) de viajar.
    why: English "travelling" becomes *de* plus the infinitive.
  i-need-help:
    translate: I need help.
    answer: (Eu) (preciso/estou precisando) de ajuda. | (Eu) preciso de uma ajuda.
    why: The word *ajuda* is a noun, so *preciso* takes *de*.
