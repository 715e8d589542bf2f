title: When and if with “wenn” and “als”
note: |
  English "when" has three German translations.

  | Word | Use | Example |
  |---|---|---|
  | *wann* | asking at what time | *Wann kommst du?* |
  | *als* | one event or period in the past | *als ich klein war* |
  | *wenn* | present, future or repeated events | *wenn ich Zeit habe* |

  *Wenn* also means "if". Both *wenn* and *als* send the verb to the end, as *weil* does.

  These clauses often come first. The whole clause then counts as the first element of the sentence, so the main verb follows the comma at once: *Wenn es regnet, bleibe ich zu Hause*. Remember the pattern as "verb, comma, verb". English keeps "I stay" in its usual order, but German turns it round.

  **Watch out:** a long stretch of the past, such as your childhood, still happened only once, so it takes *als*. Use *wenn* for the past only when you mean "whenever": *Immer wenn ich krank war, habe ich Tee getrunken*.
vocabulary:
  - wenn = if, when, whenever
  - als = when (once in the past)
  - immer = always
  - jung = young
  - die Sonne = sun
  - scheinen = to shine
examples:
  - <Wenn|if|connector> <es|it|subject> <regnet|rains|verb>, <nehme|take|verb> <ich|I|subject> <den Bus|the bus|object>. = If it rains, I take the bus.
  - <Als|when|connector> <ich|I|subject> <klein|small|complement> <war|was|verb>, <hatten|had|verb> <wir|we|subject> <einen Hund|a dog|object>. = When I was little, we had a dog.
exercises:
  when-young:
    choice: ___ mein Vater jung war, hat er in Bonn gewohnt. = When my father was young, he lived in Bonn.
    answer: Als
    wrong: Wenn | Wann
    why: His youth is a single period in the past, so it takes *als*.
  call-when-arrive:
    choice: Ruf mich an, ___ du ankommst! = Call me when you arrive!
    answer: wenn
    wrong: als | wann
    why: The arrival lies in the future and nothing is being asked, so use *wenn*.
  when-question:
    choice: ___ bist du nach Hause gekommen? = When did you come home?
    answer: Wann
    wrong: Als | Wenn
    why: A question about time uses *wann*, even in the past.
  verb-comma-verb:
    choice: Wenn die Sonne scheint, ___ in den Park. = If the sun shines, we'll go to the park.
    answer: gehen wir
    wrong: wir gehen | wir geht
    why: The *wenn* clause is the first element, so the main verb comes next.
  whenever-hamburg:
    gap: Immer ___ wir in Hamburg waren, hat es geregnet. = Whenever we were in Hamburg, it rained.
    answer: wenn
    why: A repeated event takes *wenn*, even in the past.
  when-you-called:
    gap: Ich war im Kino, ___ du gestern angerufen hast. = I was at the cinema when you called yesterday.
    answer: als
    why: The call was one event in the past.
  if-tired:
    gap: Wenn ich müde bin, ___ Kaffee. = When I am tired, I drink coffee. (two words)
    answer: trinke ich | trink ich
    why: After the opening clause, the verb comes before its subject.
  if-time-cook:
    order: If he has time, we will cook. (begin with "if")
    answer: Wenn er Zeit hat, kochen wir.
    why: The two verbs meet at the comma, *hat* ending one clause and *kochen* starting the next.
  when-arrived:
    order: When we arrived, it was cold. (begin with "when")
    answer: Als wir angekommen sind, war es kalt.
    wrong: Wenn
    why: One past arrival takes *als*, and *war* follows the comma directly.
  if-you-want:
    translate: I'll come if you want. (to one friend)
    answer: Ich (komme/werde kommen), (wenn/falls) du (willst/möchtest/magst/es willst/es möchtest). | (Wenn/Falls) du (willst/möchtest/magst), (komme ich/dann komme ich/werde ich kommen).
    why: A condition uses *wenn*, and the present tense covers "I'll come".
  when-ill:
    translate: When I was ill, I was at home.
    answer: Als ich krank war, war ich (zu Hause/zuhause/daheim). | Ich war (zu Hause/zuhause/daheim), (als/wenn) ich krank war. | Wenn ich krank war, war ich (zu Hause/zuhause).
    why: One past illness takes *als*, and "verb, comma, verb" puts *war* twice in a row.
  if-rains:
    translate: If it rains, we'll stay here.
    answer: (Wenn/Falls) es regnet, bleiben wir hier. | (Wenn/Falls) es regnet, dann bleiben wir hier. | Wir bleiben hier, (wenn/falls) es regnet. | (Wenn/Falls) es regnet, werden wir (hierbleiben/hier bleiben). | Wir werden (hierbleiben/hier bleiben), (wenn/falls) es regnet.
    why: After the opening condition, *wir bleiben* turns into *bleiben wir*.
