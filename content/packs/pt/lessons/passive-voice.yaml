title: The passive
note: |
  The passive puts the thing affected first. As in English, it is "to be" plus a participle: *ser* in any tense, with *por* for "by". *A casa foi construída pelo meu pai*.

  **Unlike** the participle after *ter*, this one behaves like an adjective and **agrees with the subject**: *o carro foi vendido*, *as casas foram vendidas*.

  *Ser* reports the action, while *estar* describes the result. *A porta foi fechada* says that someone closed it; *a porta está fechada* says only that it is shut.

  Some verbs use a short participle in the passive.

  | Verb | Participle |
  |---|---|
  | *pagar* | *pago, paga* |
  | *aceitar* | *aceito, aceita* |
  | *entregar* | *entregue* |
  | *prender* | *preso, presa* |

  Conversation often prefers a "they" verb with no subject: *Roubaram meu celular*. Signs use *se*: *Vende-se*, "for sale".

  **Watch out:** remember that *por* merges with an article into *pelo* or *pela*.
tip: Brasília was built in under four years and became the capital in 1960. Its plan, often compared to an aeroplane, was drawn by Lúcio Costa, and its main buildings were designed by Oscar Niemeyer.
vocabulary:
  - construir = to build
  - cancelar = to cancel
  - roubar = to steal
  - entregar = to deliver
  - aceitar = to accept
  - prender = to arrest
  - o voo = the flight
  - a ponte = the bridge
  - a polícia = the police
examples:
  - <A casa|the house|subject> <foi construída|was built|verb> <pelo meu pai|by my father|detail>. = The house was built by my father.
  - <As flores|the flowers|subject> <vão ser entregues|are going to be delivered|verb> <amanhã|tomorrow|time>. = The flowers will be delivered tomorrow.
exercises:
  houses-sold:
    choice: As casas foram ___. = The houses were sold.
    answer: vendidas
    wrong: vendido | vendidos
    why: In the passive, the participle agrees with feminine plural *casas*.
  bridge-built:
    choice: A ponte ___ construída em 1974. = The bridge was built in 1974.
    answer: foi
    wrong: esteve | tinha
    why: The sentence reports the act of building, so the helper is *ser*.
  by-police:
    choice: Ele foi preso ___ polícia. = He was arrested by the police.
    answer: pela
    wrong: para a | por a
    why: The doer is introduced by *por*, merged with the article.
  result-state:
    choice: Não podemos entrar porque o museu ___ fechado agora. = We cannot go in because the museum is closed now.
    answer: está
    wrong: é | tem
    why: This is the state that the museum is in, not an action, so use *estar*.
  bill-paid:
    gap: A conta já foi ___. = The bill has already been paid. (pagar)
    answer: paga
    why: The verb *pagar* uses its short participle, feminine to match *conta*.
  books-written:
    gap: Esses livros foram ___ por Jorge Amado. = These books were written by Jorge Amado. (escrever)
    answer: escritos
    why: The irregular participle *escrito* takes *-s* to agree with *livros*.
  will-be:
    gap: A mesa vai ___ entregue hoje. = The table is going to be delivered today.
    answer: ser
    why: A future passive is *vai* plus the infinitive *ser* and the participle.
  cake-made:
    order: The cake was made by my grandmother.
    answer: O bolo foi feito pela minha avó.
    wrong: feita
    why: The participle agrees with the cake, not with the person who made it.
  idea-not-accepted:
    order: Our idea was not accepted.
    answer: Nossa ideia não foi aceita.
    wrong: aceito
    why: The short participle of *aceitar* is feminine here because of *ideia*.
  flight-cancelled:
    translate: The flight was cancelled.
    answer: O voo foi cancelado. | Cancelaram o voo.
    why: A single past action takes *foi* plus the participle.
  wallet-stolen:
    translate: My wallet was stolen.
    answer: (Minha/A minha) carteira foi (roubada/furtada). | Roubaram (a) minha carteira.
    why: The participle ends in *-a* to agree with *carteira*.
  we-invited:
    translate: We were invited. (use nós)
    answer: (Nós) fomos (convidados/convidadas).
    why: Both *ser* and the participle are plural to match *nós*.
