title: Saying what you would do
note: |
  English "would" is an ending in Portuguese. Add it to the **whole infinitive**, in all three verb families.

  | Person | Ending | Gostar |
  |---|---|---|
  | *eu, você, ele, ela* | *-ia* | *gostaria* |
  | *nós* | *-íamos* | *gostaríamos* |
  | *vocês, eles, elas* | *-iam* | *gostariam* |

  Just three verbs shorten their stem: *fazer* gives *faria*, *dizer* gives *diria* and *trazer* gives *traria*.

  Use the conditional to imagine (*Eu moraria aqui*), to ask politely (*Você poderia repetir?*) and to advise (*Você deveria descansar*, "you should rest").

  The same stems make the formal future, which you will read in the news: *falarei, falará, falaremos, falarão*. In conversation, *vou falar* takes its place.

  **Watch out:** keep the *r* of the infinitive. *Comeria* is "would eat", while *comia* is "used to eat". When English "would" recalls a past habit, you need the imperfect.
tip: A warm *passa lá em casa!* (drop by some time) is often just friendliness. Treat it as an invitation once a day and a time have been named.
vocabulary:
  - dever = must, should
  - trazer = to bring
  - descansar = to rest
  - repetir = to repeat
  - no seu lugar = in your place
  - sem = without
examples:
  - <Eu|I|subject> <gostaria|would like|verb> <de reservar uma mesa|of booking a table|object>. = I would like to book a table.
  - <No seu lugar|in your place|detail>, <eu|I|subject> <não|not|negation> <diria|would say|verb> <nada|nothing|object>. = In your place, I would not say anything.
exercises:
  would-sell:
    choice: No seu lugar, eu ___ o carro. = In your place, I would sell the car.
    answer: venderia
    wrong: venderei | vendi
    why: Imagined advice adds *-ia* to the infinitive; *venderei* is "I will sell".
  would-do:
    choice: O que você ___? = What would you do?
    answer: faria
    wrong: fazeria | fará
    why: The verb *fazer* shortens to *far-* before the ending *-ia*.
  could-you:
    choice: Vocês ___ repetir? = Could you repeat that?
    answer: poderiam
    wrong: puderam | poderíamos
    why: A polite "could" is the conditional; *puderam* is about the past.
  past-habit:
    choice: Quando era criança, eu ___ todo dia. = When I was a child, I would swim every day.
    answer: nadava
    wrong: nadaria | nadarei
    why: This "would" means "used to", so it is the imperfect.
  would-be:
    gap: Sem você, a festa não ___ tão boa. = Without you, the party would not be as good. (ser)
    answer: seria | ia ser | iria ser
    why: Even *ser* is regular here and adds *-ia* to its infinitive.
  we-would-like:
    gap: Nós ___ de ver o quarto. = We would like to see the room. (gostar)
    answer: gostaríamos
    why: The *nós* ending is *-íamos*, with an accent.
  would-bring:
    gap: Isso ___ muitos problemas. = That would bring a lot of problems. (trazer, one word)
    answer: traria
    why: Like *fazer* and *dizer*, *trazer* loses its *ze*.
  should-rest:
    order: You should rest more.
    answer: Você deveria descansar mais. | Deveria descansar mais.
    wrong: descansaria
    why: Gentle advice is *deveria* followed by an infinitive.
  never-say:
    order: My parents would never say that.
    answer: Meus pais nunca diriam isso.
    wrong: disseram
    why: The short stem *dir-* takes *-iam* for a plural subject.
  like-to-travel:
    translate: I would like to travel.
    answer: (Eu) (gostaria de/queria) viajar.
    why: The verb *gostar* keeps its *de* in the conditional.
  would-live:
    translate: I would live in Brazil.
    answer: (Eu) (moraria/viveria/ia morar/iria morar) no Brasil.
    why: There is no separate word for "would"; add *-ia* to *morar*.
  would-not-do:
    translate: She would not do that. (it is not like her)
    answer: (Ela) não (faria/ia fazer/iria fazer) (isso/aquilo).
    why: An imagined action takes the conditional, and *fazer* becomes *faria*.
