title: Two pronouns together
note: |
  A verb can take two pronouns at once, one for the receiver and one for the thing. The **person always comes first**, the reverse of English "give it to me".

  | Full sentence | With both pronouns |
  |---|---|
  | *Me da el libro.* | *Me lo da.* |
  | *Te mando las fotos.* | *Te las mando.* |
  | *Le doy la llave.* | *Se la doy.* |
  | *Les compro los boletos.* | *Se los compro.* |

  The pair is never split. It goes before the verb, or joins the end of an infinitive: *Te lo voy a decir* or *Voy a decírtelo*. With a positive command it must join the end: *Dámelo*. Attaching two pronouns always calls for a written accent.

  **Watch out:** *le* and *les* turn into *se* before *lo, la, los* or *las*. Spanish never says *le lo*. If it is unclear who *se* is, add a phrase such as *a ella* or *a ustedes*.
vocabulary:
  - mostrar = to show (o to ue)
  - regalar = to give as a present
  - prometer = to promise
  - recomendar = to recommend (e to ie)
  - la bicicleta = the bicycle
examples:
  - <Mi abuela|my grandmother|subject> <me|to me|recipient> <lo|it|object> <regaló|gave|verb>. = My grandmother gave it to me.
  - <Se|to her|recipient> <las|them|object> <mandé|I sent|verb> <ayer|yesterday|time>. = I sent them to her yesterday.
exercises:
  lend-bike:
    choice: ¿La bicicleta? ___ presto. = The bicycle? I'll lend it to you.
    answer: Te la
    wrong: La te | Te lo
    why: The person comes first, and *la* stands for *la bicicleta*.
  gave-him:
    choice: ¿El dinero? Ya ___ di a Luis. = The money? I already gave it to Luis.
    answer: se lo
    wrong: le lo | lo se
    why: Before *lo*, the pronoun *le* becomes *se*.
  showed-us:
    choice: ¿Las fotos? Ana ___ mostró. = The photos? Ana showed them to us.
    answer: nos las
    wrong: las nos | nos los
    why: The receiver *nos* is first, and *fotos* is feminine plural.
  give-it-me:
    choice: Give it to me. (a command to a friend)
    answer: Dámelo.
    wrong: Dálome. | Lo dame.
    why: Both pronouns join the command, with the person first.
  sent-parents:
    gap: ¿La carta? ___ la mandé a mis padres. = The letter? I sent it to my parents.
    answer: Se
    why: Plural *les* also becomes *se* before *la*.
  bring-tickets:
    gap: ¿Los boletos? Te ___ traigo mañana. = The tickets? I'll bring them to you tomorrow.
    answer: los
    why: The second pronoun matches masculine plural *boletos*.
  explain-it:
    gap: No entiendo el problema. ¿Puedes ___? = I don't understand the problem. Can you explain it to me? (explicar)
    answer: explicármelo
    why: Attach *me* and then *lo*, with an accent on the infinitive's ending.
  not-give-back:
    order: Luis didn't give it back to me.
    answer: Luis no me lo devolvió. | No me lo devolvió Luis.
    why: The order is *no*, person, thing, verb.
  going-tell-her:
    order: I am going to tell it to her.
    answer: Se lo voy a decir.
    wrong: Le
    why: The pair *se lo* stands before both verbs.
  promise:
    translate: I promise it to you. (to a friend)
    answer: (/Yo) te lo prometo.
    why: The friend is *te*, and *lo* stands for the thing promised.
  sold-it-me:
    translate: She sold it to me. (el carro)
    answer: (Ella) me lo vendió (/a mí). | Me lo vendió ella.
    why: The receiver *me* comes before masculine *lo*.
  gave-it-her:
    translate: I gave it to her. (la llave)
    answer: (/Yo) se la di (/a ella).
    why: Here *se* means "to her", and *la* is the key.
