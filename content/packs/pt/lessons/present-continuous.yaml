title: What is happening now
note: |
  For an action in progress, use *estar* plus the gerund, the Portuguese "-ing" form. To make the gerund, replace the final *-r* of the infinitive with *-ndo*.

  | Infinitive | Gerund | Example |
  |---|---|---|
  | *falar* | *falando* | *estou falando* |
  | *comer* | *comendo* | *ela está comendo* |
  | *dormir* | *dormindo* | *eles estão dormindo* |

  Even irregular verbs follow this rule: *fazendo*, *tendo*, *indo*. Only *estar* changes for the person. The gerund has no feminine and no plural, and *não* goes before *estar*.

  Brazilians divide the work between the two present tenses much as English does. *Eu trabalho* is a habit; *estou trabalhando* is what I am doing now or these days. Weather verbs have no subject: *Está chovendo*.

  **Watch out:** English also uses "-ing" for plans, as in "I am working tomorrow". For those, Portuguese normally uses *ir* plus the infinitive: *Vou trabalhar amanhã*.
vocabulary:
  - dormir = to sleep
  - chover = to rain
  - esperar = to wait for
  - chegar = to arrive
  - aprender = to learn
  - a criança = the child
examples:
  - <Eu|I|subject> <estou esperando|am waiting for|verb> <o ônibus|the bus|object>. = I am waiting for the bus.
  - <As crianças|the children|subject> <estão dormindo|are sleeping|verb>. = The children are sleeping.
exercises:
  ela-trabalhando:
    choice: Ela está ___ agora. = She is working now.
    answer: trabalhando
    wrong: trabalhanda | trabalha
    why: The gerund always ends in *-ndo*, even with a feminine subject.
  estamos-almocando:
    choice: Nós ___ almoçando. = We are having lunch.
    answer: estamos
    wrong: somos | temos
    why: An action in progress is built with *estar*, never with *ser*.
  abrindo:
    choice: As lojas estão ___. = The shops are opening.
    answer: abrindo
    wrong: abrendo | abrindos
    why: The verb *abrir* keeps its *i*, and a gerund has no plural.
  right-now:
    choice: Which sentence says that you are in the middle of cooking?
    answer: Estou cozinhando.
    wrong: Vou cozinhar. | Sou cozinhando.
    why: Only *estar* plus the gerund shows an action under way; *vou cozinhar* is a plan.
  chegando:
    gap: O ônibus está ___. = The bus is arriving. (chegar)
    answer: chegando
    why: Replace the *-r* of *chegar* with *-ndo*.
  fazendo:
    gap: O que você está ___? = What are you doing? (fazer)
    answer: fazendo
    why: Although *fazer* is irregular in the present, its gerund is regular.
  estao-esperando:
    gap: Seus amigos ___ esperando. = Your friends are waiting.
    answer: estão
    why: The plural shows on *estar*, not on the gerund.
  not-sleeping:
    order: My son is not sleeping.
    answer: Meu filho não está dormindo.
    wrong: é
    why: The *não* comes before both parts of the verb.
  they-drinking:
    order: They are drinking juice.
    answer: Eles estão bebendo suco. | Estão bebendo suco.
    wrong: bebem
    why: After *estão*, the verb *beber* takes its gerund form.
  learning:
    translate: I am learning Portuguese.
    answer: (Eu) (estou/tô) aprendendo português. | (Eu) estou a aprender português.
    why: Something under way these days takes *estou* plus the gerund.
  raining:
    translate: It is raining.
    answer: (Está/Tá) chovendo. | Está a chover.
    why: Weather has no subject, so the sentence starts with *está*.
  she-eating:
    translate: She is eating.
    answer: (Ela) (está/tá) comendo. | (Ela) está a comer.
    why: An *-er* verb has its gerund in *-endo*.
