title: Describing results with “estar”
note: |
  A past participle can work as an adjective. With *estar*, it describes the **state** that an action has left behind: someone closed the shop, so now *la tienda está cerrada*.

  | Action | Result |
  |---|---|
  | *Abrí las ventanas.* | *Las ventanas están abiertas.* |
  | *Hice la cena.* | *La cena está hecha.* |
  | *Se rompió el reloj.* | *El reloj está roto.* |
  | *Ana se sentó.* | *Ana está sentada.* |

  Used this way, the participle **agrees** in gender and number like any adjective. It can also follow a noun directly: *una carta escrita a mano*. After *haber*, by contrast, it never changes: *He abierto las ventanas*.

  For a state in the past, you will usually want the imperfect: *La puerta estaba cerrada*.

  **Watch out:** English describes posture with "-ing", but Spanish sees it as a result. "She is sitting" is *Está sentada*, and "He is lying down" is *Está acostado*. *Se está sentando* means that she is halfway into the chair.
tip: Most public museums in Mexico are *cerrados los lunes*, closed on Mondays. On Sundays many are free for people who live in the country, and so they are at their busiest.
vocabulary:
  - cerrado = closed
  - roto = broken
  - sentado = sitting, seated
  - acostado = lying down
  - dormido = asleep
  - incluir = to include
  - el desayuno = the breakfast
  - a mano = by hand
  - la madera = the wood
examples:
  - <Las tiendas|the shops|subject> <ya|already|time> <están|are|verb> <cerradas|closed|complement>. = The shops are already closed.
  - <Mi abuela|my grandmother|subject> <estaba|was|verb> <sentada|seated|complement> <en el jardín|in the garden|place>. = My grandmother was sitting in the garden.
exercises:
  windows-open:
    choice: Las ventanas están ___. = The windows are open.
    answer: abiertas
    wrong: abierto | abridas
    why: After *estar*, the irregular participle agrees with *ventanas*.
  has-closed:
    choice: Ana ha ___ la puerta. = Ana has closed the door.
    answer: cerrado
    wrong: cerrada | cerrando
    why: After *haber* the participle is part of the verb and does not agree.
  sitting:
    choice: Los invitados ya están ___. = The guests are already sitting down, each in a chair.
    answer: sentados
    wrong: sentando | sentado
    why: A posture is a result, so use the participle, matching *invitados*.
  table-reserved:
    choice: Esta mesa ___ reservada. = This table is reserved.
    answer: está
    wrong: ha | hay
    why: Being reserved is the state that the table is in.
  breakfast-included:
    gap: El desayuno está ___. = Breakfast is included. (incluir)
    answer: incluido
    why: The participle matches masculine *desayuno*, and *ui* takes no accent.
  made-wood:
    gap: Estas sillas están ___ de madera. = These chairs are made of wood. (hacer)
    answer: hechas
    why: Irregular *hecho* becomes feminine plural for *sillas*.
  lights-off:
    gap: Cuando llegué, las luces estaban ___. = When I arrived, the lights were off. (apagar)
    answer: apagadas
    why: Someone had turned them off, and the resulting state agrees with *luces*.
  letter-handwritten:
    order: The letter is written by hand.
    answer: La carta está escrita a mano.
    wrong: escrito
    why: The participle describes feminine *carta*.
  children-asleep:
    order: The children were asleep.
    answer: Los niños estaban dormidos. | Estaban dormidos los niños.
    wrong: eran
    why: Being asleep is a state, so it takes *estar*, here in the imperfect.
  shop-closed:
    translate: The shop is closed.
    answer: La tienda está cerrada. | Está cerrada la tienda.
    why: Use *estar* for the result, and make the participle feminine.
  glasses-broken:
    translate: The plates are broken.
    answer: Los platos están (rotos/quebrados). | Están rotos los platos.
    why: The participle of *romper* is *roto*, here masculine plural.
  she-sitting:
    translate: She is sitting here.
    answer: (Ella) está sentada (aquí/acá). | (Ella) está aquí sentada.
    why: Spanish says "she is seated", with a participle.
