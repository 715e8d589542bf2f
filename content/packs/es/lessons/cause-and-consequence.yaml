title: Giving causes and consequences
note: |
  Beyond *porque* and *por eso*, Spanish has a range of links for reasons and results. Since these are facts, most take the **indicative**.

  | Link | Use | Example |
  |---|---|---|
  | *como* | a cause, placed first | *Como llovía, no salí.* |
  | *ya que, puesto que* | a known cause | *Ya que estás aquí, ayúdame.* |
  | *debido a* | a cause that is a noun | *Cerró debido a la lluvia.* |
  | *así que* | a result, in speech | *Llovía, así que no salí.* |
  | *por lo tanto* | a formal conclusion | *Es tarde; por lo tanto, cerramos.* |
  | *tan, tanto ... que* | a result of degree | *Llovió tanto que no salí.* |

  Two patterns take the **subjunctive**. One is a reason that you reject: *No lo hago porque sea fácil, sino porque me gusta*. The other is formal *de ahí que*, "hence".

  **Watch out:** *como* means "since" only at the start of the sentence and with the indicative. With the subjunctive it becomes a warning: *Como llegues tarde, me voy*, "If you're late, I'm leaving".
vocabulary:
  - ya que = since, as
  - debido a = due to
  - así que = so
  - por lo tanto = therefore
  - de ahí que = hence
  - la tormenta = the storm
  - la huelga = the strike
  - la demanda = the demand
  - subir = to go up
examples:
  - <Como|since|connector> <no|not|negation> <había|there were|verb> <taxis|taxis|object>, <volvimos|we returned|verb> <a pie|on foot|detail>. = Since there were no taxis, we walked back.
  - <Estaba|I was|verb> <tan cansado|so tired|complement> <que|that|connector> <no|not|negation> <cené|I had dinner|verb>. = I was so tired that I didn't have dinner.
exercises:
  since-late:
    choice: ___ era tarde, tomamos un taxi. = Since it was late, we took a taxi.
    answer: Como
    wrong: Desde | Así que
    why: A cause that opens the sentence takes *como*; *desde* is only for time and place.
  due-storm:
    choice: Cancelaron el vuelo ___ la tormenta. = They cancelled the flight due to the storm.
    answer: debido a
    wrong: ya que | porque
    why: The cause is a noun, and the other links need a verb.
  so-stayed:
    choice: Había huelga, así que me ___ en casa. = There was a strike, so I stayed at home.
    answer: quedé
    wrong: quedara | quede
    why: The result really happened, so *así que* takes the indicative.
  rejected-reason:
    choice: Voy no porque ___, sino porque es necesario. = I'm going not because I want to, but because it is necessary.
    answer: quiera
    wrong: querer | querré
    why: A reason that you mention only to reject takes the subjunctive.
  so-many-people:
    gap: Había ___ gente que no pudimos entrar. = There were so many people that we couldn't get in.
    answer: tanta
    why: Before a noun use *tanto*, matching feminine singular *gente*.
  hence:
    gap: Hay mucha demanda; de ahí que los precios ___. = There is a lot of demand; hence prices go up. (subir)
    answer: suban
    why: The link *de ahí que* takes the subjunctive even for a fact.
  therefore:
    gap: Nadie firmó; por lo ___, no hay contrato. = Nobody signed; therefore, there is no contract.
    answer: tanto
    why: A formal conclusion is introduced by *por lo tanto*.
  so-fast:
    order: He speaks so fast that I understand nothing.
    answer: Habla tan rápido que no entiendo nada.
    wrong: tanto
    why: Before an adverb, "so" is *tan*, and *que* brings in the result.
  since-here:
    order: Since you are here, help me.
    answer: Ya que estás aquí ayúdame. | Ayúdame ya que estás aquí.
    wrong: estés
    why: The cause is plain to both of you, so *ya que* takes the indicative.
  hungry-so-ate:
    translate: I was hungry, so I ate.
    answer: (/Yo) tenía hambre, (así que/por eso/y por eso/entonces/de modo que/por lo que/por lo tanto/así es que) comí.
    why: The link *así que* introduces the result, an event in the preterite.
  since-raining:
    translate: Since it was raining, we didn't go out.
    answer: (Como/Ya que/Puesto que/Dado que) (llovía/estaba lloviendo), no salimos. | No salimos (porque/ya que/puesto que) (llovía/estaba lloviendo).
    why: Open with *como* and keep the indicative, since the rain was real.
  so-expensive:
    translate: It is so expensive that nobody buys it. (el reloj)
    answer: (Es/Está) tan (caro/costoso) que (nadie lo compra/no lo compra nadie).
    why: An adjective takes *tan*, and the real result is indicative.
