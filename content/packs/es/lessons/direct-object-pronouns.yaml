title: Him, her, it and them
note: |
  A direct object is the person or thing that the action falls on. Once it is known, replace it with a pronoun.

  | Pronoun | English |
  |---|---|
  | *me* | me |
  | *te* | you (a friend) |
  | *lo, la* | him, her, it, you (polite) |
  | *nos* | us |
  | *los, las* | them, you all |

  "It" and "them" take the gender of the noun they replace: *¿El libro? Lo tengo. ¿Las llaves? Las tengo.* For a whole idea, use *lo*: *No lo sé*.

  **Unlike English**, the pronoun goes **before** the verb, and after any *no*: *No te veo*, "I don't see you".

  With an infinitive or a gerund you have a choice. Put the pronoun before both verbs or attach it to the second: *Lo quiero comprar* or *Quiero comprarlo*.

  **Watch out:** the pronoun never goes between the two verbs, and *lo* is never the subject "it". "It is good" is still *Es bueno*.
tip: "*Te quiero* is the everyday way to tell family, close friends and partners that you love them. *Te amo* is more intense and mostly romantic."
vocabulary:
  - el boleto = the ticket
  - la maleta = the suitcase
  - usar = to use
  - encontrar = to find (o to ue)
  - llevar = to carry, to take
examples:
  - <No|not|negation> <la|her|object> <conozco|I know|verb>. = I don't know her.
  - <Te|you|object> <llamo|I call|verb> <mañana|tomorrow|time>. = I'll call you tomorrow.
exercises:
  la-maleta:
    choice: ¿La maleta? Yo ___ llevo. = The suitcase? I'll carry it.
    answer: la
    wrong: lo | ella
    why: The pronoun stands for feminine *la maleta*.
  los-boletos:
    choice: ¿Los boletos? Ana ___ tiene. = The tickets? Ana has them.
    answer: los
    wrong: las | ellos
    why: The pronoun matches masculine plural *boletos*, not Ana.
  see-him:
    choice: I don't see him.
    answer: No lo veo.
    wrong: No veo lo. | Lo no veo.
    why: The order is *no*, then the pronoun, then the verb.
  visit-us:
    choice: Mis padres ___ visitan los domingos. = My parents visit us on Sundays.
    answer: nos
    wrong: nosotros | los
    why: As an object, "us" is *nos*; *nosotros* is the subject form.
  find-keys:
    gap: Busco mis llaves, pero no ___ encuentro. = I'm looking for my keys, but I can't find them.
    answer: las
    why: The noun *llaves* is feminine plural.
  understand-me:
    gap: ¿___ entiendes? = Do you understand me?
    answer: Me
    why: The object *me* goes before the verb, in questions too.
  use-map:
    gap: Tengo un mapa, pero no ___ uso. = I have a map, but I don't use it.
    answer: lo
    why: The noun *mapa* is masculine, so "it" is *lo*.
  invite-her:
    order: We are going to invite her.
    answer: La vamos a invitar.
    wrong: ella
    why: A separate pronoun stands before the whole group *vamos a invitar*.
  not-help-us:
    order: Luis doesn't help us.
    answer: Luis no nos ayuda. | No nos ayuda Luis.
    wrong: ayudamos
    why: The verb agrees with Luis, and *nos* sits between *no* and the verb.
  know-her:
    translate: I know her.
    answer: (/Yo) la conozco. | (/Yo) la conozco a ella.
    why: The object "her" is *la*, placed before *conozco*.
  want-buy-it:
    translate: I want to buy it. (el libro)
    answer: (/Yo) (quiero comprarlo/lo quiero comprar).
    why: Masculine *lo* joins the infinitive or goes before both verbs.
  need-you:
    translate: We need you. (to a friend)
    answer: (/Nosotros/Nosotras) te necesitamos (/a ti).
    why: The friend is the object, *te*, while the ending shows "we".
