title: Went and was with “fui”
note: |
  *Ir*, "to go", and *ser*, "to be", have exactly the same forms in the preterite. None of them has a written accent.

  | Person | Form | English |
  |---|---|---|
  | *yo* | *fui* | I went, I was |
  | *tú* | *fuiste* | you went, you were |
  | *él, ella, usted* | *fue* | she went, she was |
  | *nosotros, nosotras* | *fuimos* | we went, we were |
  | *ellos, ellas, ustedes* | *fueron* | they went, they were |

  What follows tells you which verb it is. With *a* and a place or an activity, it is *ir*: *Fui al cine*, *Fuimos a nadar*. With a noun or an adjective, it is *ser*, summing up something that is over: *Fue un buen viaje*.

  Add a reflexive pronoun and *ir* means "to leave": *Ana ya se fue*.

  **Watch out:** regular verbs make *-é* feel like "I", but *fue* is "he", "she" or "it". "I went" is *fui*.
vocabulary:
  - el viaje = the trip
  - el concierto = the concert
  - la boda = the wedding
  - el examen = the exam
  - el accidente = the accident
  - irse = to leave
examples:
  - <El sábado|the Saturday|time> <fuimos|we went|verb> <a una boda|to a wedding|place>. = On Saturday we went to a wedding.
  - <Fue|it was|verb> <un día perfecto|a day perfect|complement>. = It was a perfect day.
exercises:
  fui-mercado:
    choice: Ayer yo ___ al mercado. = Yesterday I went to the market.
    answer: fui
    wrong: fue | voy
    why: The "I" form ends in *i*; *fue* is for someone else.
  examen-fue:
    choice: El examen ___ difícil. = The exam was difficult.
    answer: fue
    wrong: fui | fueron
    why: One finished exam is summed up with *fue*, from *ser*.
  which-ser:
    choice: In which sentence does the verb mean "was"?
    answer: Luis fue mi maestro.
    wrong: Luis fue al banco. | Luis fue a comer.
    why: A noun directly after *fue* points to *ser*; *a* points to *ir*.
  fueron-concierto:
    choice: ¿Ustedes ___ al concierto? = Did you all go to the concert?
    answer: fueron
    wrong: fuieron | fuiste
    why: The plural form is *fueron*, with no *i*.
  fuiste-amable:
    gap: Gracias, tú ___ muy amable ayer. = Thank you, you were very kind yesterday. (ser)
    answer: fuiste
    why: The *tú* form of *ser* sums up how the friend behaved on that occasion.
  fuimos-nadar:
    gap: Ana y yo ___ a nadar. = Ana and I went swimming.
    answer: fuimos | nos fuimos
    why: Ana and *yo* make "we", and *a* introduces the activity.
  se-fue:
    gap: Mi hermano ya se ___. = My brother already left.
    answer: fue
    why: With *se*, the verb *ir* means "to leave".
  parents-cuba:
    order: My parents went to Cuba.
    answer: Mis padres fueron a Cuba.
    wrong: en
    why: A destination takes *a*, which also shows that *fueron* means "went".
  long-trip:
    order: It was a very long trip.
    answer: Fue un viaje muy largo. | Fue un muy largo viaje.
    wrong: Fui
    why: The trip is over and judged as a whole, so use *fue*.
  went-beach:
    translate: I went to the beach.
    answer: (/Yo) (fui/me fui) a la playa.
    why: The past of *voy* is *fui*, with no accent.
  where-go:
    translate: Where did you go? (to a friend)
    answer: ¿(Adónde/A dónde/Dónde) (/te) fuiste? | ¿(Adónde/A dónde/Dónde) (/te) fuiste tú?
    why: Ask "to where" with *adónde*, followed by *fuiste*.
  accident:
    translate: It was an accident.
    answer: Fue un accidente.
    why: A single finished event takes *fue*.
