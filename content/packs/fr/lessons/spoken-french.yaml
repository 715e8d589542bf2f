title: Understanding everyday spoken French
note: |
  Relaxed speech follows rules of its own, used by speakers of every background. You need to recognise them, and to know the standard form for writing.

  | Spoken | Standard | What changes |
  |---|---|---|
  | *Je sais pas.* | *Je ne sais pas.* | *ne* disappears |
  | *T'as faim ?* | *As-tu faim ?* | *tu* shortens |
  | *Y a personne.* | *Il n'y a personne.* | *il* disappears |
  | *Faut partir.* | *Il faut partir.* | *il* disappears |
  | *C'est quoi ?* | *Qu'est-ce que c'est ?* | the question word goes last |

  Speakers also name a topic and then repeat it with a pronoun: *Mon frère, il habite à Lille*. *On* nearly always replaces *nous* as the subject.

  Everyday words have informal twins, such as *le boulot* for *le travail* and *un truc* for *une chose*.

  **Watch out:** without *ne*, *plus* can mean "no more" or "more". Listen to the end: in *J'en veux plus*, a silent *s* means "no more", and a sounded one means "more".
tip: The slang called *verlan* swaps the sounds of a word around, as its own name does with *l'envers*. Some results are now everyday speech, such as *ouf* for *fou*, crazy.
vocabulary:
  - le boulot = work (informal)
  - un truc = a thing (informal)
  - un bouquin = a book (informal)
  - un pote = a mate (informal)
  - du coup = so (informal)
  - crevé = exhausted (informal)
  - grave = serious
examples:
  - <T'|you|subject><as|have|verb> <pas|not|negation> <vu|seen|verb> <mon bouquin|my book|object> ? = You haven't seen my book, have you?
  - <Mon frère|my brother|topic>, <il|he|subject> <adore|loves|verb> <son boulot|his job|object>. = My brother loves his job.
exercises:
  no-more-bread:
    choice: What does "Y a plus de pain" mean when the s of "plus" is silent?
    answer: There is no bread left.
    wrong: There is more bread. | There is too much bread.
    why: A silent *s* marks the negative *plus*, even with *il* and *ne* dropped.
  short-tu:
    choice: ___ où ? = Where are you? (casual speech)
    answer: T'es
    wrong: T'as | Te es
    why: In speech *tu es* shrinks to *t'es*, while *t'as* is *tu as*.
  formal-email:
    choice: Which sentence belongs in a formal email?
    answer: Nous ne pouvons pas venir.
    wrong: On peut pas venir. | Nous, on peut pas venir.
    why: Formal writing keeps *ne* and uses *nous* as the subject.
  topic-pronoun:
    choice: Ta sœur, ___ fait quoi ? = What does your sister do?
    answer: elle
    wrong: la | lui
    why: The topic *ta sœur* is picked up by a subject pronoun.
  whats-this-thing:
    gap: C'est ___, ce truc ? = What's this thing?
    answer: quoi
    why: In a casual question, "what" follows the verb as *quoi*.
  so-staying:
    gap: Je suis crevé, du ___ je reste chez moi. = I'm exhausted, so I'm staying at home.
    answer: coup
    why: In conversation, *du coup* often replaces *donc*.
  book-read-it:
    gap: Ce bouquin, je ___ connais. = I know this book.
    answer: le
    why: An object named first as the topic must be repeated by a pronoun.
  no-problem:
    order: There's no problem. (casual speech)
    answer: Y a pas de problème.
    wrong: est
    why: Both *il* and *ne* drop out, but *pas de* stays.
  we-not-coming:
    order: As for us, we're not coming. (casual speech)
    answer: Nous, on vient pas. | On vient pas, nous.
    wrong: viennent
    why: The word *nous* gives the emphasis, and the verb agrees with *on*.
  standard-not-serious:
    translate: Write "C'est pas grave" (it doesn't matter) in standard French.
    answer: (Ce/Cela) n'est pas grave.
    why: Restoring *ne* also brings back the full form *ce*.
  standard-must-not-stay:
    translate: Write "Faut pas rester ici" (we mustn't stay here) in standard French.
    answer: Il ne faut pas rester ici. | Nous ne devons pas rester ici.
    why: Writing needs both the subject *il* and the *ne*.
  standard-understood-nothing:
    translate: Write "T'as rien compris" (you haven't understood anything) in standard French.
    answer: Tu n'as rien compris.
    why: The *t'* is a shortened *tu*, and *rien* needs its *ne*.
