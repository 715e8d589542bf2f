title: “Por” or “para”?
note: |
  Both words can translate "for". *Para* points ahead to a goal. *Por* looks at the cause, the route or what is given in exchange.

  | Word | Use | Example |
  |---|---|---|
  | *para* | destination | *o ônibus para Santos* |
  | *para* | recipient | *um presente para você* |
  | *para* | purpose | *Estudo para aprender.* |
  | *para* | deadline | *É para amanhã.* |
  | *por* | cause, thanks | *Obrigado por tudo.* |
  | *por* | route | *Passei por Santos.* |
  | *por* | price | *Comprei por dez reais.* |
  | *por* | rate, duration | *duas vezes por dia* |

  *Por* merges with the words for "the", and the result looks quite different: *pelo, pela, pelos, pelas*. So "through the park" is *pelo parque*.

  **Watch out:** when English "to" means "in order to", Portuguese needs *para* before the infinitive. And thanks are always given with *por*, because they look back at a cause.
vocabulary:
  - por = for, through, per
  - pelo, pela = for the, through the
  - passar = to pass
  - o parque = the park
  - a vez = the time, the occasion
  - a semana = the week
  - o real, os reais = the real (Brazil's currency)
  - tudo = everything
  - obrigado, obrigada = thank you
examples:
  - <O ônibus para Santos|the bus to Santos|subject> <passa|passes|verb> <pelo centro|through the centre|place>. = The bus to Santos goes through the centre.
  - <Obrigada|thank you|expression> <pelas flores|for the flowers|detail>. = Thank you for the flowers.
exercises:
  recipient:
    choice: Esse livro é ___ você. = This book is for you.
    answer: para
    wrong: por | pelo
    why: The person who receives something is introduced by *para*.
  thanks-help:
    choice: Obrigado ___ ajuda. = Thank you for the help.
    answer: pela
    wrong: para a | por a
    why: Thanks take *por*, which must merge with *a*.
  price:
    choice: Comprei a camisa ___ trinta reais. = I bought the shirt for thirty reais.
    answer: por
    wrong: para | pela
    why: A price is an exchange, so it takes *por*.
  purpose:
    choice: Acordei cedo ___ estudar. = I woke up early to study.
    answer: para
    wrong: por | de
    why: Here "to" means "in order to", which is *para*.
  per-week:
    gap: Eu nado duas vezes ___ semana. = I swim twice a week.
    answer: por | na
    why: A rate takes *por*, like English "per".
  through-park:
    gap: Nós passamos ___ parque. = We went through the park.
    answer: pelo
    why: A route takes *por*, which merges with *o* into *pelo*.
  deadline:
    gap: O bolo é ___ sábado. = The cake is for Saturday.
    answer: para | pra | para o | pro
    why: The day when something is due is a goal, so use *para*.
  table-for-two:
    order: She wants a table for two.
    answer: Ela quer uma mesa para dois.
    wrong: por
    why: The table is intended for two people, so the word is *para*.
  bus-along-beach:
    order: This bus goes past the beach.
    answer: Esse ônibus passa pela praia.
    wrong: para
    why: The beach is on the route and is not the destination.
  thanks-present:
    translate: Thank you for the present.
    answer: (Obrigado/Obrigada) pelo presente. | (Muito obrigado/Muito obrigada/Valeu) pelo presente.
    why: The present is the cause of your thanks, and *por* plus *o* gives *pelo*.
  work-to-travel:
    translate: I work in order to travel.
    answer: (Eu) trabalho (para/pra) (/poder) viajar.
    why: A purpose is *para* plus the infinitive.
  flowers-for-mother:
    translate: The flowers are for my mother.
    answer: As flores são (para a/para/pra) minha mãe.
    why: Your mother receives the flowers, so use *para*.
