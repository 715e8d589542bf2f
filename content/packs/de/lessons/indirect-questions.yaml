title: Indirect questions and “ob”
note: |
  A question sounds softer inside another sentence, such as "Do you know ...?" It then becomes a subordinate clause, with a comma before it and its verb at the end.

  | Direct | Indirect |
  |---|---|
  | *Wo ist der Bahnhof?* | *Wissen Sie, wo der Bahnhof ist?* |
  | *Wann fängt es an?* | *Sag mir, wann es anfängt.* |
  | *Kommt Anna?* | *Ich weiß nicht, ob Anna kommt.* |

  A question word stays and introduces the clause. A yes-or-no question has none, so it gets *ob*, "whether".

  The usual opening verb is *wissen*, to know a fact. Its singular is irregular: *ich weiß, du weißt, er weiß*, but *wir wissen, ihr wisst, sie wissen*. Keep *kennen* for people, places and things that you are familiar with. It cannot introduce a clause.

  **Watch out:** English "if" can be a condition or a question. Whenever you could replace it with "whether", German needs *ob* rather than *wenn*.
vocabulary:
  - ob = whether, if
  - wissen = to know (a fact)
  - kosten = to cost
  - wie viel = how much
  - abfahren = to depart
  - frei = free, vacant
examples:
  - <Wissen|know|verb> <Sie|you|subject>, <wo|where|question> <der Bahnhof|the station|subject> <ist|is|verb>? = Do you know where the station is?
  - <Ich|I|subject> <weiß|know|verb> <nicht|not|negation>, <ob|whether|connector> <Anna|Anna|subject> <Zeit|time|object> <hat|has|verb>. = I don't know if Anna has time.
exercises:
  if-he-comes:
    choice: Ich weiß nicht, ___ er kommt. = I don't know if he is coming.
    answer: ob
    wrong: wenn | als
    why: This "if" means "whether", so it is *ob*.
  where-anna-lives:
    choice: Weißt du, wo ___? = Do you know where Anna lives now?
    answer: Anna jetzt wohnt
    wrong: wohnt Anna jetzt | Anna wohnt jetzt
    why: In an indirect question the verb goes after everything else.
  know-a-fact:
    choice: ___ Sie, wie viel das kostet? = Do you know how much that costs?
    answer: Wissen
    wrong: Kennen | Weißen
    why: A fact in a clause needs *wissen*, which is regular with *Sie*.
  train-departs:
    choice: Können Sie mir sagen, wann der Zug ___? = Can you tell me when the train leaves?
    answer: abfährt
    wrong: fährt ab | abfahren
    why: At the end of the clause the separable verb is one word, and still conjugated.
  paul-knows:
    gap: Paul ___, wo der Schlüssel liegt. = Paul knows where the key is.
    answer: weiß | weiss
    why: Like a modal, *wissen* has no ending in the *er* form.
  room-free:
    gap: Sie fragt, ___ das Zimmer frei ist. = She asks if the room is free.
    answer: ob
    why: Her direct question could be answered with yes or no, so it takes *ob*.
  why-not-called:
    gap: Ich verstehe nicht, ___ er nicht angerufen hat. = I don't understand why he hasn't called.
    answer: warum | wieso | weshalb
    why: The question word itself introduces the clause, so no *ob* is needed.
  when-film-begins:
    order: Do you know when the film begins?
    answer: Weißt du, wann der Film beginnt?
    wrong: wenn
    why: A question about time keeps *wann*, and its verb moves to the end.
  asks-can-help:
    order: He asks whether we can help.
    answer: Er fragt, ob wir helfen können. | Ob wir helfen können, fragt er.
    wrong: wenn
    why: After *ob*, the conjugated modal follows the infinitive.
  not-know-where:
    translate: I don't know where he is.
    answer: Ich weiß nicht, wo er ist. | Wo er ist, weiß ich nicht. | Ich weiss nicht, wo er ist. | Wo er ist, weiss ich nicht.
    why: The direct *Wo ist er?* swaps its verb and subject.
  know-if-time:
    translate: Do you know if she has time? (to one friend)
    answer: Weißt du, ob sie Zeit hat? | Weisst du, ob sie Zeit hat?
    why: The "if" is a question, so use *ob* and put *hat* last.
  tell-me-what:
    translate: Tell me what you need. (to one friend)
    answer: (Sag/Sage) mir, was du (brauchst/benötigst). | (Erzähl/Erzähle) mir, was du (brauchst/benötigst).
    why: The question word *was* opens the clause and *brauchst* closes it.
