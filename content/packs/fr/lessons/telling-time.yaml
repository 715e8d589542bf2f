title: Telling the time
note: |
  Ask the time with *Quelle heure est-il ?* The answer begins with *il est*, then the number and *heures*.

  | Time | French |
  |---|---|
  | 1:00 | *une heure* |
  | 3:10 | *trois heures dix* |
  | 3:15 | *trois heures et quart* |
  | 3:30 | *trois heures et demie* |
  | 3:45 | *quatre heures moins le quart* |
  | 3:50 | *quatre heures moins dix* |

  Noon is *midi* and midnight is *minuit*, both without *heures*.

  To say when something happens, use *à*: *Le film commence à huit heures*. The matching question is *À quelle heure ?*

  For a.m. and p.m., add *du matin*, *de l'après-midi* or *du soir*. Timetables and appointments use the 24-hour clock with plain minutes: *vingt heures trente*, written 20 h 30.

  **Watch out:** English puts the minutes first in "ten past three" and can drop "o'clock". French always starts with the hour and keeps *heures*.
tip: Many French restaurants serve lunch only from about noon to two, and do not reopen until seven. For a meal in between, look for the sign *service continu*.
vocabulary:
  - une heure = an hour, one o'clock
  - et quart = quarter past
  - et demie = half past
  - moins le quart = quarter to
  - midi = noon
  - minuit = midnight
  - le matin = the morning
  - l'après-midi = the afternoon
  - le soir = the evening
  - à quelle heure = at what time
examples:
  - <Il|it|subject> <est|is|verb> <sept heures et demie|seven hours and half|complement>. = It is half past seven.
  - <Le train|the train|subject> <part|leaves|verb> <à quinze heures dix|at fifteen hours ten|time>. = The train leaves at 3:10 p.m.
exercises:
  it-is-five:
    choice: ___ cinq heures. = It is five o'clock.
    answer: Il est
    wrong: Ils sont | Il fait
    why: Clock time always starts with the singular *il est*.
  quarter-to-nine:
    choice: Which time is 8:45?
    answer: neuf heures moins le quart
    wrong: huit heures moins le quart | neuf heures et quart
    why: After the half hour, count back from the next hour with *moins*.
  starts-at-eight:
    choice: Le concert commence ___ huit heures. = The concert starts at eight.
    answer: à
    wrong: en | aux
    why: The time of an event follows plain *à*.
  six-in-evening:
    choice: Which time is 6 p.m.?
    answer: dix-huit heures
    wrong: seize heures | six heures du matin
    why: On the 24-hour clock, add twelve to an afternoon or evening hour.
  half-past-two:
    gap: Il est deux heures et ___. = It is half past two.
    answer: demie
    why: After feminine *heure*, the word for "half" ends in *-e*.
  five-to-ten:
    gap: Il est dix heures ___ cinq. = It is five to ten.
    answer: moins
    why: French says "ten hours minus five".
  eat-at-noon:
    gap: Nous mangeons à ___. = We eat at noon.
    answer: midi
    why: Twelve in the daytime has its own word, used without *heures*.
  ten-past-six:
    order: It is ten past six.
    answer: Il est six heures dix.
    wrong: moins
    why: The hour comes first, and the minutes follow *heures* directly.
  shop-opens:
    order: The shop opens at a quarter past nine.
    answer: Le magasin ouvre à neuf heures et quart.
    wrong: demie
    why: A quarter past is *et quart*, placed after the hour.
  one-oclock:
    translate: It is one o'clock.
    answer: Il est (une heure/treize heures).
    why: One hour is singular and feminine, so write *une heure*.
  ask-time:
    translate: What time is it?
    answer: Quelle heure (est-il/il est) ? | Il est quelle heure ? | Quelle heure est-ce qu'il est ?
    why: French asks "which hour", using *heure* for time on the clock.
  leave-at-seven:
    translate: I leave at seven o'clock.
    answer: Je pars à (sept/7/dix-neuf) heures. | À (sept/7/dix-neuf) heures, je pars.
    why: The time follows *à*, and *heures* is plural after *sept*.
