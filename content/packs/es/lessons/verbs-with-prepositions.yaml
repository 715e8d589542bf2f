title: Verbs and their prepositions
note: |
  Many verbs come with a fixed preposition, and it is often not the one that English would suggest. Learn the pair as a single word.

  | Preposition | Verbs | English |
  |---|---|---|
  | *en* | *pensar en, confiar en* | think about, trust |
  | *con* | *soñar con, casarse con, contar con* | dream of, marry, count on |
  | *de* | *depender de, acordarse de, enamorarse de, tratar de* | depend on, remember, fall in love with, try to |
  | *a* | *aprender a, ayudar a, acostumbrarse a* | learn to, help to, get used to |

  A verb that follows any preposition is an **infinitive**, never a gerund: *Sueño con viajar*, "I dream of travelling".

  In a question, the preposition moves to the front along with the question word: *¿En qué piensas?*, "What are you thinking about?"

  **Watch out:** the mismatch also runs the other way. *Buscar*, *esperar* and *pedir* need no word for "for", and *mirar* needs none for "at".
vocabulary:
  - pensar en = to think about (e to ie)
  - confiar en = to trust
  - soñar con = to dream of (o to ue)
  - casarse con = to marry
  - contar con = to count on (o to ue)
  - depender de = to depend on
  - acordarse de = to remember (o to ue)
  - enamorarse de = to fall in love with
  - tratar de = to try to
  - acostumbrarse a = to get used to
examples:
  - <Siempre|always|time> <pienso|I think|verb> <en mi familia|in my family|object>. = I always think about my family.
  - <Ana|Ana|subject> <se casó|married herself|verb> <con un chileno|with a Chilean|object>. = Ana married a Chilean.
exercises:
  depends:
    choice: Depende ___ la hora. = It depends on the time.
    answer: de
    wrong: en | sobre
    why: In Spanish things depend "of" something.
  dreamed:
    choice: Anoche soñé ___ mi abuela. = Last night I dreamed about my grandmother.
    answer: con
    wrong: de | a
    why: The verb *soñar* takes *con*, literally "dream with".
  learning-drive:
    choice: Estoy aprendiendo ___ manejar. = I am learning to drive.
    answer: a
    wrong: de | en
    why: The verb *aprender* links to an infinitive with *a*.
  used-to-living:
    choice: Me acostumbré a ___ sin carro. = I got used to living without a car.
    answer: vivir
    wrong: viviendo | vivo
    why: After a preposition the verb is always an infinitive.
  fell-in-love:
    gap: Luis se enamoró ___ su vecina. = Luis fell in love with his neighbour.
    answer: de
    why: The verb *enamorarse* takes *de*, not *con*.
  trust:
    gap: Confío ___ mis amigos. = I trust my friends.
    answer: en
    why: You place your trust "in" someone, so *confiar* needs *en*.
  try-arrive:
    gap: Trataré ___ llegar temprano. = I will try to arrive early.
    answer: de
    why: The verb *tratar* means "try" only with *de*.
  what-thinking:
    order: What are you thinking about?
    answer: ¿En qué estás pensando?
    wrong: con
    why: The *en* of *pensar en* opens the question.
  remember-name:
    order: I don't remember his name.
    answer: No me acuerdo de su nombre. | De su nombre no me acuerdo.
    wrong: en
    why: The verb *acordarse* needs both its pronoun and *de*.
  count-on-me:
    translate: You can count on me. (to a friend)
    answer: (/Tú) puedes contar conmigo.
    why: The verb *contar* takes *con*, which fuses with *mí*.
  married-luis:
    translate: She married Luis.
    answer: (Ella) se casó con Luis.
    why: In Spanish you marry "with" someone, and the verb is reflexive.
  think-about-you:
    translate: I think about you. (to a friend)
    answer: (/Yo) pienso en ti. | Te pienso.
    why: Having someone on your mind is *pensar en*, followed by *ti*.
