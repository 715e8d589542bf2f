title: The preterite of “-er” and “-ir” verbs
note: |
  In the preterite, verbs in *-er* and *-ir* share one set of endings.

  | Person | Comer | Salir |
  |---|---|---|
  | *yo* | *comí* | *salí* |
  | *tú* | *comiste* | *saliste* |
  | *él, ella, usted* | *comió* | *salió* |
  | *nosotros, nosotras* | *comimos* | *salimos* |
  | *ellos, ellas, ustedes* | *comieron* | *salieron* |

  For *-ir* verbs, the "we" form is the same as in the present. For *-er* verbs it differs: *comemos* is "we eat" and *comimos* is "we ate".

  Verbs in *-er* lose their stem change in this tense: *vuelvo*, but *volví*; *pierde*, but *perdió*.

  *Ver* takes these endings without accents, because its forms are so short: *vi, viste, vio, vimos, vieron*. *Dar* copies it, despite being an *-ar* verb: *di, diste, dio, dimos, dieron*.

  **Watch out:** the *tú* form has no final *s* in this tense. Say *comiste*, not *comistes*.
tip: Where British English asks "Have you eaten yet?", Mexicans use the preterite, *¿Ya comiste?* From a host or a grandmother, it is as much a sign of affection as a question.
vocabulary:
  - volver = to return (o to ue)
  - perder = to lose, to miss (e to ie)
  - recibir = to receive
  - nacer = to be born
  - el pasaporte = the passport
  - la ventana = the window
  - ya = already
examples:
  - <Perdí|I lost|verb> <mi pasaporte|my passport|object> <en el tren|on the train|place>. = I lost my passport on the train.
  - <Anoche|last night|time> <vimos|we saw|verb> <una película|a film|object>. = Last night we saw a film.
exercises:
  naci:
    choice: Yo ___ en Chile. = I was born in Chile.
    answer: nací
    wrong: nacé | nació
    why: An *-er* verb takes *-í* for "I"; Spanish needs no word for "was" here.
  volvio:
    choice: Luis ___ a las once. = Luis came back at eleven.
    answer: volvió
    wrong: vuelvió | volvó
    why: The ending is *-ió*, and *volver* has no stem change in this tense.
  comimos:
    choice: Ayer ___ pescado. = Yesterday we ate fish.
    answer: comimos
    wrong: comemos | comieron
    why: The past "we" form has *i*; *comemos* is the present.
  dio:
    choice: Mi abuela me ___ un regalo. = My grandmother gave me a present.
    answer: dio
    wrong: dó | di
    why: The verb *dar* borrows the *-er* endings, so "she gave" is *dio*.
  recibiste:
    gap: ¿Tú ___ mi mensaje? = Did you get my message? (recibir)
    answer: recibiste
    why: The *tú* ending is *-iste*, with no final *s*.
  vendieron:
    gap: Mis vecinos ___ su casa. = My neighbours sold their house. (vender)
    answer: vendieron
    why: An *-er* verb takes *-ieron* for "they".
  vi:
    gap: Ayer ___ a tu hermana. = Yesterday I saw your sister. (ver)
    answer: vi
    why: The form *vi* has one syllable, so it carries no accent.
  who-opened:
    order: Who opened the window?
    answer: ¿Quién abrió la ventana?
    wrong: abrí
    why: The word *quién* takes the "he or she" form, *abrió*.
  missed-bus:
    order: The children missed the bus.
    answer: Los niños perdieron el autobús.
    wrong: pierden
    why: In the preterite, *perder* keeps its plain *e*.
  wrote-letter:
    translate: I wrote a letter.
    answer: (/Yo) escribí una carta.
    why: The stem *escrib-* takes accented *-í*.
  what-eat:
    translate: What did you eat? (to a friend)
    answer: ¿Qué comiste? | ¿Qué comiste tú? | ¿Tú qué comiste?
    why: The ending *-iste* does the work of "did you".
  lived-lima:
    translate: She lived in Lima for two years.
    answer: (Ella) vivió (/por/durante) (dos/2) años en Lima. | (Ella) vivió en Lima (/por/durante) (dos/2) años.
    why: A period with an end is a finished event, so use *vivió*.
