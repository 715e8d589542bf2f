title: How things used to be
note: |
  The imperfect, or *pretérito imperfeito*, describes past habits and how things were, with no interest in when they began or ended. English often says "used to".

  | Person | Morar | Comer, abrir |
  |---|---|---|
  | *eu, você, ele, ela* | *morava* | *comia, abria* |
  | *nós* | *morávamos* | *comíamos, abríamos* |
  | *vocês, eles, elas* | *moravam* | *comiam, abriam* |

  Almost every verb is regular, including *estava*, *fazia*, *queria* and *ia* (from *ir*). The main exceptions are:

  - *ser*: *era, éramos, eram*
  - *ter*: *tinha, tínhamos, tinham*
  - *vir*: *vinha, vínhamos, vinham*

  *Tinha* also means "there was". Since "I" and "he" share a form, keep the pronoun unless the subject is obvious.

  **Watch out:** "used to" and the "would" of memories are not separate words. "We would play in the street" is simply *A gente brincava na rua*. The *nós* form always has a written accent.
tip: The imperfect also softens a request. At a counter, *eu queria um café*, literally "I wanted a coffee", sounds gentler than *eu quero*.
vocabulary:
  - antes = before, formerly
  - naquela época = at that time
  - brincar = to play (as children do)
  - a avó = the grandmother
  - os avós = the grandparents
  - o cachorro = the dog
  - tranquilo = quiet, peaceful
examples:
  - <Quando|when|connector> <eu|I|subject> <era|was|verb> <criança|child|complement>, <morava|I lived|verb> <em Belém|in Belém|place>. = When I was a child, I lived in Belém.
  - <A gente|we|subject> <brincava|used to play|verb> <na rua|in the street|place>. = We used to play in the street.
exercises:
  trabalhava:
    choice: Antes eu ___ no banco. = I used to work at the bank.
    answer: trabalhava
    wrong: trabalhia | trabalho
    why: An *-ar* verb forms its imperfect with *-ava*.
  fazia:
    choice: Minha avó ___ pão todo dia. = My grandmother used to make bread every day.
    answer: fazia
    wrong: fazava | fizia
    why: In the imperfect, *fazer* is a regular *-er* verb.
  era:
    choice: A cidade ___ mais tranquila. = The city used to be quieter.
    answer: era
    wrong: eram | ia
    why: The imperfect of *ser* is irregular, and one city takes *era*.
  iamos:
    choice: Nós ___ à praia todo domingo. = We would go to the beach every Sunday.
    answer: íamos
    wrong: iam | éramos
    why: This "would" is a past habit, so *ir* goes into the imperfect.
  tinham:
    gap: Naquela época eles não ___ carro. = At that time they did not have a car. (ter)
    answer: tinham
    why: An ongoing past situation takes the imperfect, and *ter* has the stem *tinh-*.
  estudavamos:
    gap: Nós ___ nessa escola. = We used to study at this school. (estudar)
    answer: estudávamos
    why: The *nós* ending is *-ávamos*, with an accent on the stressed vowel.
  vinha:
    gap: Ele sempre ___ aqui. = He always used to come here. (vir)
    answer: vinha
    why: Like *ter*, the verb *vir* has *nh* in the imperfect.
  grandparents-lived:
    order: My grandparents used to live in Rio.
    answer: Meus avós moravam no Rio.
    wrong: moram
    why: The ending *-avam* carries the meaning "used to".
  there-was-cinema:
    order: There used to be a cinema in this street.
    answer: Tinha um cinema nessa rua. | Nessa rua tinha um cinema.
    wrong: estava
    why: The "there is" word *tem* becomes *tinha* for how things used to be.
  had-dog:
    translate: I used to have a dog.
    answer: (Eu) (tinha/costumava ter) um (cachorro/cão). | Antes(/,) (eu) tinha um (cachorro/cão). | (Eu) (tinha/costumava ter) uma cachorra. | (Eu) tinha um (cachorro/cão) antes.
    why: One word, *tinha*, covers "used to have".
  she-ate-meat:
    translate: She used to eat meat.
    answer: (Ela) (comia/costumava comer) carne. | Antes(/,) ela comia carne. | Ela comia carne antes. | Ela antes comia carne.
    why: A past habit with an *-er* verb takes *-ia*.
  were-friends:
    translate: We used to be friends.
    answer: (Nós) éramos (amigos/amigas). | A gente era (amigo/amiga/amigos/amigas). | Antes(/,) (nós) éramos (amigos/amigas). | (Nós) costumávamos ser (amigos/amigas). | (Nós) éramos (amigos/amigas) antes.
    why: The imperfect of *ser* for *nós* is *éramos*.
