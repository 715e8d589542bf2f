title: Likes and wishes with “gern” and “mögen”
note: |
  English uses "like" for three ideas that German keeps apart.

  | Idea | German | Example |
  |---|---|---|
  | like doing | verb + *gern* | *Ich koche gern.* |
  | like a thing or person | *mögen* | *Ich mag Hunde.* |
  | would like | *möchte* | *Ich möchte einen Tee.* |

  The word *gern*, or *gerne*, is an adverb meaning "gladly". Conjugate the activity and put *gern* after it, usually before the object: *Er spielt gern Tennis*. The opposite is *nicht gern*.

  The verb *mögen* behaves like a modal: *ich mag, du magst, er mag, wir mögen, ihr mögt, sie mögen*.

  For a polite wish, use *ich möchte, du möchtest, er möchte, wir möchten, ihr möchtet, sie möchten*. It takes a noun, or an infinitive at the end: *Ich möchte jetzt bezahlen*.

  **Watch out:** telling a waiter *Ich mag Kaffee* only reports your taste, and *Ich will Kaffee* sounds demanding. Order with *Ich möchte*.
tip: When you are offered something, a bare *danke* is usually understood as "no, thanks". To accept, say *ja, gern* or *ja, bitte*.
vocabulary:
  - gern = gladly
  - mögen = to like
  - ich möchte = I would like
  - tanzen = to dance
  - die Musik = music
  - das Wasser = water
  - der Käse = cheese
  - bitte = please
examples:
  - <Ich|I|subject> <höre|listen to|verb> <gern|gladly|detail> <Musik|music|object>. = I like listening to music.
  - <Paul|Paul|subject> <mag|likes|verb> <Katzen|cats|object>. = Paul likes cats.
  - <Wir|we|subject> <möchten|would like|verb> <jetzt|now|time> <essen|to eat|verb>. = We would like to eat now.
exercises:
  like-dancing:
    choice: I like dancing.
    answer: Ich tanze gern.
    wrong: Ich gern tanze. | Ich möchte tanzen.
    why: The activity is the verb in second position, and *gern* follows it.
  order-water:
    choice: Ich ___ ein Wasser, bitte. = I would like a water, please.
    answer: möchte
    wrong: möchtest | gern
    why: An order is a polite wish, and its *ich* form ends in *-e*.
  son-likes:
    choice: Mein Sohn ___ Käse. = My son likes cheese.
    answer: mag
    wrong: mögt | magt | möchte
    why: Liking a thing is *mögen*, whose *er* form has an *a* and no ending.
  she-would-like:
    choice: Anna ___ mitkommen. = Anna would like to come along.
    answer: möchte
    wrong: möchtet | möchten
    why: As with the modals, the "she" form is the same as the *ich* form.
  cook-gladly:
    gap: Wir kochen ___. = We like cooking.
    answer: gern | gerne
    why: The sentence already has its verb, so an adverb adds the liking.
  du-magst:
    gap: ___ du Musik? = Do you like music? (mögen)
    answer: Magst
    why: The singular stem is *mag-*, and *du* adds *-st*.
  polite-offer:
    gap: Was ___ Sie trinken? = What would you like to drink?
    answer: möchten
    why: A polite offer uses *möchte*, with *-n* for *Sie*.
  not-like-cooking:
    order: My father doesn't like cooking.
    answer: Mein Vater kocht nicht gern.
    wrong: mag
    why: Disliking an activity is the verb plus *nicht gern*.
  like-to-pay:
    order: We would like to pay now.
    answer: Wir möchten jetzt bezahlen. | Jetzt möchten wir bezahlen.
    wrong: mögen
    why: Like a modal, *möchten* sends the infinitive to the end.
  like-reading:
    translate: He likes reading. (use gern)
    answer: Er liest (gern/gerne).
    why: Conjugate *lesen* for *er*, with its vowel change, and add *gern*.
  would-like-coffee:
    translate: I would like a coffee.
    answer: Ich (möchte/möchte gern/möchte gerne/hätte gern/hätte gerne) einen Kaffee. | Ich möchte (gern/gerne/) einen Kaffee haben.
    why: What you would like is a direct object, so masculine *Kaffee* takes *einen*.
  i-like-you:
    translate: I like you. (to one friend)
    answer: Ich mag dich. | Ich (mag/habe/hab) dich (gern/gerne). | Du gefällst mir.
    why: Liking a person is *mögen* with the accusative.
