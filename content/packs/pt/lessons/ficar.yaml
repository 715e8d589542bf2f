title: "“Ficar”: to stay, to be and to become"
note: |
  Alongside *ser* and *estar*, Brazilians lean on a third verb, *ficar*. It is a regular *-ar* verb, apart from the spelling of *fiquei*, and has three main jobs.

  | Meaning | Example | English |
  |---|---|---|
  | to stay | *Fiquei em casa.* | I stayed at home. |
  | to be located | *O museu fica no centro.* | The museum is in the centre. |
  | to become | *Ela ficou triste.* | She became sad. |

  The location meaning is for things that do not move, such as buildings and towns. Ask *Onde fica o banheiro?*, but *Onde está o meu celular?*

  Before an adjective, *ficar* marks a change or a reaction, like English "get". Compare *ele estava doente*, "he was ill", with *ele ficou doente*, "he got ill". It works with *com* too: *fiquei com fome*.

  **Watch out:** English often hides a reaction behind "was". "I was happy with the news" is *Fiquei feliz com a notícia*.
tip: Take care with *ficar com* and a person. It can mean staying with them, but among young Brazilians it also means kissing or casually dating them.
vocabulary:
  - ficar = to stay, to be located, to become
  - o museu = the museum
  - o centro = the centre
  - o banheiro = the bathroom, the toilet
  - a notícia = the piece of news
  - feliz = happy
  - triste = sad
  - nervoso = nervous
  - perto de = near
examples:
  - <O museu|the museum|subject> <fica|is located|verb> <no centro|in the centre|place>. = The museum is in the centre.
  - <Fiquei|I became|verb> <feliz|happy|complement> <com a notícia|with the news|detail>. = I was happy to hear the news.
exercises:
  where-bathroom:
    choice: Onde ___ o banheiro? = Where is the toilet?
    answer: fica
    wrong: ficam | faz
    why: A room has a fixed location, and one room takes singular *fica*.
  got-ill:
    choice: Ele ___ doente na viagem. = He got ill on the trip.
    answer: ficou
    wrong: era | teve
    why: A change of state is *ficar* plus the adjective.
  fiquei:
    choice: Ontem eu ___ no hotel. = Yesterday I stayed at the hotel.
    answer: fiquei
    wrong: ficei | ficou
    why: Before *-ei*, the *c* is written *qu* to keep its hard sound.
  where-now:
    choice: You phone a friend who is late. How do you ask where she is right now?
    answer: Onde você está?
    wrong: Onde você fica? | Onde você é?
    why: A person's position at this moment takes *estar*; *ficar* locates fixed things.
  get-nervous:
    gap: Eu sempre ___ nervoso no trânsito. = I always get nervous in traffic.
    answer: fico
    why: English "get" before an adjective is *ficar*, in the present for a habit.
  going-to-stay:
    gap: Vamos ___ três dias em Natal. = We are going to stay in Natal for three days.
    answer: ficar | passar
    why: Staying somewhere is *ficar*, in the infinitive after *vamos*.
  got-sleepy:
    gap: As crianças ___ com sono. = The children got sleepy.
    answer: ficaram
    why: Swapping *estar com* for *ficar com* marks the moment the feeling began.
  hotel-near:
    order: The hotel is near the beach.
    answer: O hotel fica perto da praia.
    wrong: ficou
    why: A building's location is present-tense *fica*.
  mother-sad:
    order: My mother was sad to hear the news.
    answer: Minha mãe ficou triste com a notícia. | Com a notícia, minha mãe ficou triste.
    wrong: foi
    why: Her sadness was a reaction, so English "was" becomes *ficou*.
  where-museum:
    translate: Where is the museum? (use ficar)
    answer: Onde (/é que) fica o museu? | Onde o museu fica? | O museu fica onde?
    why: A museum does not move, so you ask with *onde fica*.
  want-stay-home:
    translate: I want to stay at home.
    answer: (Eu) quero ficar em casa.
    why: Staying is *ficar*, and *em casa* has no article.
  she-got-tired:
    translate: She got tired.
    answer: (Ela) ficou cansada. | Ela (se) cansou.
    why: The change takes *ficou*, and the adjective agrees with *ela*.
