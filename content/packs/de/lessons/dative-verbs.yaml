title: Verbs that take the dative
note: |
  A few everyday verbs put their only object in the dative. English gives no clue, so learn them as a group.

  | Verb | Example | English |
  |---|---|---|
  | *helfen* | *Er hilft mir.* | He helps me. |
  | *danken* | *Ich danke dir.* | I thank you. |
  | *antworten* | *Sie antwortet ihm.* | She answers him. |
  | *gehören* | *Das gehört uns.* | That belongs to us. |
  | *gefallen* | *Die Stadt gefällt mir.* | I like the city. |
  | *schmecken* | *Die Suppe schmeckt mir.* | I like the soup. |

  **Unlike English** "like", *gefallen* works like "please": the thing is the subject and the person is dative. Use it for how something looks or sounds, and *schmecken* for how it tastes. The verb agrees with the thing: *Die Schuhe gefallen mir*.

  The dative also marks the person who feels something: *Mir ist kalt*, "I am cold", and *Wie geht es dir?*

  **Watch out:** "I'm fine" is *Mir geht es gut*. *Ich bin gut* claims that you are good at something.
vocabulary:
  - helfen = to help
  - danken = to thank
  - antworten = to answer
  - gehören = to belong to
  - gefallen = to please
  - schmecken = to taste (good)
  - die Suppe = soup
  - der Schuh = shoe
  - kalt = cold
examples:
  - <Kannst|can|verb> <du|you|subject> <mir|to me|recipient> <helfen|help|verb>? = Can you help me?
  - <Die Schuhe|the shoes|subject> <gefallen|please|verb> <meiner Schwester|to my sister|recipient>. = My sister likes the shoes.
exercises:
  help-brother:
    choice: Ich helfe ___ Bruder. = I am helping my brother.
    answer: meinem
    wrong: meinen | mein
    why: The object of *helfen* is dative, so the masculine ending is *-em*.
  like-shoes:
    choice: Die Schuhe ___ mir. = I like the shoes.
    answer: gefallen
    wrong: gefällt | gefalle
    why: The shoes are the subject, so the verb is plural.
  feel-cold:
    choice: I feel cold.
    answer: Mir ist kalt.
    wrong: Mich ist kalt. | Mir bin kalt.
    why: German says that it is cold to you, with dative *mir* and the verb *ist*.
  thank-you:
    choice: Wir danken ___, Frau Weber. = We thank you, Ms Weber.
    answer: Ihnen
    wrong: Sie | Ihr
    why: The verb *danken* takes the dative, which for *Sie* is *Ihnen*.
  how-is-he:
    gap: Wie geht es ___? = How is he?
    answer: ihm
    why: The subject is *es*, and the person it goes well or badly for is dative.
  belongs-teacher:
    gap: Das Fahrrad gehört ___ Lehrerin. = The bicycle belongs to the teacher.
    answer: der
    why: The owner after *gehören* is dative, so *die* becomes *der*.
  soup-tastes:
    gap: Schmeckt ___ die Suppe? = Do you like the soup? (to one friend)
    answer: dir
    why: The soup is the subject, and it tastes good to your friend.
  not-answer:
    order: Why don't you answer me?
    answer: Warum antwortest du mir nicht? | Warum antwortest du nicht mir?
    wrong: mich
    why: The person who gets the answer is dative.
  like-city:
    order: My father likes the city.
    answer: Die Stadt gefällt meinem Vater. | Meinem Vater gefällt die Stadt.
    wrong: mein
    why: The city does the pleasing, and the father is dative wherever he stands.
  can-you-help:
    translate: Can you help me? (polite)
    answer: (Können/Könnten) Sie mir helfen? | (Können/Könnten) Sie mir bitte helfen? | (Können/Könnten) Sie mir helfen, bitte?
    why: The verb *helfen* needs *mir*, even when it follows a modal.
  belongs-to-him:
    translate: The book belongs to him.
    answer: Das Buch gehört ihm. | Ihm gehört das Buch.
    why: The dative *ihm* already contains the "to".
  like-flat:
    translate: I like the flat. (use gefallen)
    answer: Die Wohnung gefällt mir. | Mir gefällt die Wohnung.
    why: The flat becomes the subject and English "I" becomes *mir*.
