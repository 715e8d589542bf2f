title: Pronouns after prepositions
note: |
  After a preposition such as *para* (for), *sin* (without), *de* or *a*, Spanish uses the subject pronouns, with two exceptions: *yo* becomes *mí* and *tú* becomes *ti*. With *con*, those two fuse into single words.

  | Person | After para | After con |
  |---|---|---|
  | *yo* | *para mí* | *conmigo* |
  | *tú* | *para ti* | *contigo* |
  | *él, ella, usted* | *para ella* | *con ella* |
  | *nosotros* | *para nosotros* | *con nosotros* |
  | *ellos, ustedes* | *para ellos* | *con ellos* |

  Where English stresses a word with the voice, Spanish adds *a* and one of these pronouns: *A mí me gusta el té, ¿y a ti?* The short pronoun *me* must stay.

  *Entre*, "between", is unusual in keeping the subject forms: *entre tú y yo*.

  **Watch out:** *mí* has an accent to tell it from *mi*, "my". *Ti* has no twin, so it never takes one.
vocabulary:
  - para = for
  - sin = without
  - entre = between
  - conmigo = with me
  - contigo = with you
  - cerca de = near
  - detrás de = behind
  - también = also, too
examples:
  - <Este regalo|this present|subject> <es|is|verb> <para ti|for you|recipient>. = This present is for you.
  - ¿<Quieres bailar|do you want to dance|verb> <conmigo|with me|detail>? = Do you want to dance with me?
exercises:
  para-mi:
    choice: ¿El café es para ___? = Is the coffee for me?
    answer: mí
    wrong: yo | me
    why: After *para*, *yo* becomes *mí*.
  contigo:
    choice: Quiero hablar ___. = I want to talk with you. (to a friend)
    answer: contigo
    wrong: con ti | con tú
    why: The words *con* and *ti* fuse into *contigo*.
  sin-el:
    choice: No podemos salir sin ___. = We can't leave without him.
    answer: él
    wrong: lo | le
    why: After a preposition, "him" is the same as the subject pronoun.
  me-too:
    choice: Me gusta el té. ¿Y ___? = I like tea. And you?
    answer: a ti
    wrong: te | a tú
    why: The question is short for *¿a ti te gusta?*, so it keeps *a ti*.
  behind-you:
    gap: El baño está detrás de ___. = The bathroom is behind you. (to a friend)
    answer: ti
    why: After *de*, *tú* becomes *ti*, with no accent.
  between-us:
    gap: Esto es entre tú y ___. = This is between you and me.
    answer: yo
    why: The preposition *entre* keeps the subject pronouns.
  a-ella:
    gap: A ___ no le gusta el pescado. = She doesn't like fish.
    answer: ella
    why: Adding *a ella* makes clear who *le* refers to.
  live-near-us:
    order: They live near us.
    answer: Viven cerca de nosotros.
    wrong: nos
    why: After *de*, use the full pronoun *nosotros*.
  without-me:
    order: Are you going to eat without me?
    answer: ¿Vas a comer sin mí?
    wrong: yo
    why: The preposition *sin* takes *mí*; only *con* has a fused form.
  for-you:
    translate: It is for you. (to a friend)
    answer: Es para ti.
    why: A friend is *ti* after *para*.
  works-with-me:
    translate: Ana works with me.
    answer: Ana trabaja conmigo.
    why: The phrase "with me" is the single word *conmigo*.
  going-with-them:
    translate: I am going with them.
    answer: (/Yo) (voy/me voy/voy a ir) con (ellos/ellas).
    why: With "them", *con* stays separate and takes the subject form.
