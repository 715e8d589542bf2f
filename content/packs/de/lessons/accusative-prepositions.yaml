title: “Für”, “ohne” and the accusative
note: |
  You know that *mit* and *zu* always take the dative. Five other prepositions always take the **accusative**, whatever the sentence means.

  | Preposition | Meaning | Example |
  |---|---|---|
  | *für* | for | *für meinen Vater* |
  | *ohne* | without | *ohne dich* |
  | *durch* | through | *durch den Park* |
  | *gegen* | against, into | *gegen einen Baum* |
  | *um* | around | *um die Ecke* |

  As always in the accusative, only masculine articles change. Pronouns take their direct object forms: *für mich, für ihn, ohne uns*.

  **Unlike English**, *ohne* usually drops the word for "a": *ohne Auto* is "without a car". With clock times, *gegen* means "at about": *gegen acht Uhr*.

  **Watch out:** *mit* and *ohne* are opposites but take different cases: *mit dir*, but *ohne dich*. And although a present has a receiver, *für* still decides the case: *Das ist für dich*.
vocabulary:
  - für = for
  - ohne = without
  - durch = through
  - gegen = against, into
  - um = around
  - der Park = park
  - der See = lake
  - der Baum = tree
  - die Ecke = corner
  - das Geschenk = present
  - der Plan = plan
examples:
  - <Das Geschenk|the present|subject> <ist|is|verb> <für meinen Vater|for my father|complement>. = The present is for my father.
  - <Wir|we|subject> <gehen|walk|verb> <durch den Park|through the park|place>. = We are walking through the park.
exercises:
  for-you:
    choice: Die Blumen sind für ___. = The flowers are for you.
    answer: dich
    wrong: dir | du
    why: Your friend receives the flowers, but *für* always takes the accusative.
  around-lake:
    choice: Wir fahren um ___ See. = We are driving around the lake.
    answer: den
    wrong: dem | der
    why: After *um*, masculine *der See* becomes *den See*.
  into-tree:
    choice: Das Auto ist ___ einen Baum gefahren. = The car drove into a tree.
    answer: gegen
    wrong: für | zu
    why: Hitting something is *gegen*, literally "against".
  with-or-without:
    choice: Kommst du mit ihm oder ohne ___? = Are you coming with him or without him?
    answer: ihn
    wrong: ihm | er
    why: The case switches, because *mit* takes the dative and *ohne* the accusative.
  through-city:
    gap: Der Bus fährt durch ___ Stadt. = The bus goes through the city.
    answer: die
    why: After *durch* comes the accusative, where feminine *die* is unchanged.
  without-dog:
    gap: Anna fährt nicht ohne ___ Hund. = Anna won't go without her dog.
    answer: ihren
    why: Masculine *Hund* after *ohne* gives the possessive the ending *-en*.
  round-corner:
    gap: Der Bus kommt ___ die Ecke. = The bus is coming around the corner.
    answer: um
    why: Besides marking clock times, *um* means "around" a place.
  against-plan:
    order: We are against the plan.
    answer: Wir sind gegen den Plan.
    wrong: dem | der
    why: The preposition *gegen* takes the accusative even after *sein*.
  coffee-for-brother:
    order: The coffee is for my brother.
    answer: Der Kaffee ist für meinen Bruder. | Für meinen Bruder ist der Kaffee.
    wrong: meinem
    why: After *für*, a masculine possessive ends in *-en*.
  for-me:
    translate: Is the present for me?
    answer: Ist das Geschenk für mich?
    why: The pronoun after *für* is the accusative *mich*.
  without-us:
    translate: He is flying without us.
    answer: Er fliegt ohne uns.
    why: After *ohne*, *wir* takes its object form *uns*.
  walk-park:
    translate: I am walking through the park.
    answer: Ich (gehe/laufe/spaziere) durch den Park. | Ich (gehe/laufe/spaziere) gerade durch den Park. | Ich gehe durch den Park spazieren. | Ich gehe zu (Fuß/Fuss) durch den Park.
    why: Masculine *Park* takes *den* after *durch*.
