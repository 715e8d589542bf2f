title: Saying each other
note: |
  Spanish needs no special phrase for "each other". The plural reflexive pronouns *nos* and *se* do the job with almost any verb that takes an object.

  | One way | Both ways | English |
  |---|---|---|
  | *Te veo.* | *Nos vemos.* | We see each other. |
  | *Ana lo quiere.* | *Se quieren.* | They love each other. |
  | *Le escribo.* | *Nos escribimos.* | We write to each other. |

  English often leaves "each other" unsaid, as in "We met in Lima" or "They hugged". Spanish cannot leave out the pronoun: *Nos conocimos en Lima*, *Se abrazaron*.

  A sentence like *Se miran* could mean "They look at themselves" or "They look at each other". If context does not settle it, add *el uno al otro*. When the verb has its own preposition, that replaces the *a*: *Confían el uno en el otro*.

  **Watch out:** *el uno al otro* only reinforces the pronoun and never replaces it. Say *Se ayudan el uno al otro*.
tip: In Mexico, friends greet with one kiss on the cheek when at least one of them is a woman. Men who know each other well shake hands and hug, with a couple of pats on the back.
vocabulary:
  - abrazar = to hug
  - saludar = to greet
  - pelearse = to quarrel
  - llevarse bien = to get on well
  - despedirse = to say goodbye (e to i)
  - el uno al otro = each other
examples:
  - <Ana y yo|Ana and I|subject> <nos|each other|object> <conocimos|met|verb> <en Lima|in Lima|place>. = Ana and I met in Lima.
  - <Mis abuelos|my grandparents|subject> <se|to each other|recipient> <escribían|used to write|verb> <cartas|letters|object>. = My grandparents used to write each other letters.
exercises:
  we-help:
    choice: Mi hermana y yo ___ ayudamos. = My sister and I help each other.
    answer: nos
    wrong: se | me
    why: The group includes you, so "each other" is *nos*.
  they-hugged:
    choice: Ana y Luis ___ en el aeropuerto. = Ana and Luis hugged at the airport.
    answer: se abrazaron
    wrong: abrazaron | los abrazaron
    why: English can omit "each other", but Spanish needs *se*.
  you-know:
    choice: ¿Ustedes ya ___ conocen? = Do you already know each other?
    answer: se
    wrong: te | les
    why: The pronoun for *ustedes* is *se*.
  trust-each-other:
    choice: Confían el uno ___ otro. = They trust each other.
    answer: en el
    wrong: al | del
    why: The verb *confiar* takes *en*, which goes in the middle of the phrase.
  get-on:
    gap: Mis hijos se ___ muy bien. = My children get on very well. (llevarse)
    answer: llevan
    why: Getting on is mutual, so the verb is plural with *se*.
  used-to-quarrel:
    gap: De niños, mi primo y yo nos ___ mucho. = As children, my cousin and I used to quarrel a lot. (pelearse)
    answer: peleábamos
    why: A mutual habit in the past takes *nos* with the imperfect.
  going-to-see:
    gap: ¿Cuándo vamos a ___? = When are we going to see each other? (ver)
    answer: vernos
    why: The pronoun *nos* joins the end of the infinitive.
  neighbours-greet:
    order: The neighbours never greet each other.
    answer: Los vecinos nunca se saludan. | Nunca se saludan los vecinos.
    wrong: nos
    why: The neighbours are "they", so *se* goes right before the verb.
  said-goodbye:
    order: We said goodbye at the station.
    answer: Nos despedimos en la estación. | En la estación nos despedimos.
    wrong: Se
    why: Each of you took leave of the other, so the verb needs *nos*.
  love-each-other:
    translate: They love each other.
    answer: (Ellos/Ellas/) se (quieren/aman). | (Ellos) se (quieren/aman) (el uno al otro/mutuamente).
    why: The pronoun *se* with a plural verb is enough for "each other".
  met-mexico:
    translate: We met in Mexico. (for the first time)
    answer: (/Nosotros/Nosotras) nos conocimos en México.
    why: You met each other, so add *nos* to the preterite of *conocer*.
  write-every-day:
    translate: We write to each other every day.
    answer: (/Nosotros/Nosotras) nos escribimos (todos los días/cada día/a diario). | Todos los días nos escribimos.
    why: The pronoun *nos* also covers "to each other".
