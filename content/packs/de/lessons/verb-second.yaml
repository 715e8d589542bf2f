title: The verb comes second
note: |
  In a German statement the conjugated verb is always the **second element**. The first position is free: it can hold the subject, a time, a place or even the object. When something else takes it, the subject moves behind the verb.

  | First | Verb | The rest |
  |---|---|---|
  | *Ich* | *arbeite* | *heute in Bonn.* |
  | *Heute* | *arbeite* | *ich in Bonn.* |
  | *Um acht Uhr* | *beginnt* | *der Film.* |
  | *Den Film* | *kenne* | *ich.* |

  An element can be several words long. *Um acht Uhr* answers one question, "when?", so it counts as one.

  Germans often begin with the time to set the scene. When time and place both follow the verb, time normally comes first: *Ich arbeite heute in Bonn*. English prefers the opposite order.

  **Watch out:** English says "Today I work", with two elements before the verb. German cannot, and a comma does not help. Say *Heute arbeite ich*.
vocabulary:
  - heute = today
  - morgen = tomorrow
  - jetzt = now
  - dann = then
  - leider = unfortunately
  - kochen = to cook
  - zu Hause = at home
examples:
  - <Heute|today|time> <koche|cook|verb> <ich|I|subject>. = Today I am cooking.
  - <Am Montag|on Monday|time> <arbeitet|works|verb> <Anna|Anna|subject> <zu Hause|at home|place>. = On Monday Anna is working at home.
  - <Den Film|the film|object> <kenne|know|verb> <ich|I|subject> <nicht|not|negation>. = I don't know that film.
exercises:
  today-tennis:
    choice: Heute ___ Tennis. = Today I am playing tennis.
    answer: spiele ich
    wrong: ich spiele | ich spielen
    why: With *heute* in first position, the verb must come next.
  tomorrow-coming:
    choice: Tomorrow my brother is coming.
    answer: Morgen kommt mein Bruder.
    wrong: Morgen mein Bruder kommt. | Mein Bruder morgen kommt.
    why: Only one element may stand before *kommt*.
  long-first-element:
    choice: At seven o'clock we eat.
    answer: Um sieben Uhr essen wir.
    wrong: Um sieben Uhr wir essen. | Um essen sieben Uhr wir.
    why: The three words *um sieben Uhr* form one element, and the verb follows them.
  subject-first:
    choice: Paul ___ in Berlin. = Paul now lives in Berlin.
    answer: wohnt jetzt
    wrong: jetzt wohnt | jetzt wohnen
    why: Paul fills the first position, so *jetzt* has to wait until after the verb.
  then-we-drink:
    gap: Dann ___ Kaffee. = Then we drink coffee. (two words)
    answer: trinken wir
    why: The word *dann* takes first position and pushes *wir* behind the verb.
  unfortunately-i-have:
    gap: Leider ___ keine Zeit. = Unfortunately I have no time. (two words)
    answer: habe ich | hab ich
    why: Even a comment such as *leider* counts as the first element.
  sunday-he-is:
    gap: Am Sonntag ___ zu Hause. = On Sunday he is at home. (two words)
    answer: ist er
    why: After the time phrase comes the verb, and only then the subject.
  friday-visit:
    order: On Friday we are visiting Anna. (begin with the day)
    answer: Am Freitag besuchen wir Anna.
    why: The day is first, *besuchen* second and the subject third.
  now-reading:
    order: Now he is reading a book. (begin with "now")
    answer: Jetzt liest er ein Buch.
    why: The subject *er* sits right behind the verb, before the object.
  today-tired:
    translate: Today I am tired. (begin with "today")
    answer: Heute bin ich müde.
    why: Starting with *heute* turns *ich bin* into *bin ich*.
  tomorrow-cooking:
    translate: Tomorrow we are cooking. (begin with "tomorrow")
    answer: Morgen kochen wir.
    why: The verb keeps second position, between *morgen* and *wir*.
  now-need-coffee:
    translate: Now I need a coffee. (begin with "now")
    answer: Jetzt (brauche/brauch) ich einen Kaffee. | Nun brauche ich einen Kaffee.
    why: The order is time, verb, subject, and then the accusative object.
