title: What had already happened
note: |
  When a story steps back to an earlier event, use the pluperfect, the Spanish "had done". It is the imperfect of *haber* plus the past participle.

  | Person | Haber | Example |
  |---|---|---|
  | *yo* | *había* | *había llegado* |
  | *tú* | *habías* | *habías comido* |
  | *él, ella, usted* | *había* | *había salido* |
  | *nosotros, nosotras* | *habíamos* | *habíamos visto* |
  | *ellos, ellas, ustedes* | *habían* | *habían hecho* |

  Compare *Cuando llegué, Ana salió*, where she left after you arrived, with *Cuando llegué, Ana ya había salido*, where she was already gone.

  It is also the natural way to say that you are doing something for the first time. With the fork still in your hand, you can say *Nunca había probado esto*, "I had never tried this before".

  **Watch out:** English puts "already" and "never" between the two verbs. In Spanish, put *ya*, *nunca* and any pronouns before *había*, and keep the participle ending in *-o*.
vocabulary:
  - la estación = the station
  - darse cuenta = to realise
  - dejar = to leave (something)
  - la cartera = the wallet
  - el volcán = the volcano
  - desayunar = to have breakfast
examples:
  - <Cuando llegamos|when we arrived|time>, <la película|the film|subject> <ya|already|time> <había empezado|had begun|verb>. = When we arrived, the film had already started.
  - <Nunca|never|negation> <había visto|I had seen|verb> <un volcán|a volcano|object>. = I had never seen a volcano.
exercises:
  train-left:
    choice: Cuando llegué a la estación, el tren ya ___. = When I got to the station, the train had already left.
    answer: había salido
    wrong: ha salido | tenía salido
    why: The train left before another past event, so use *había* with the participle.
  we-had-booked:
    choice: Nosotros ___ reservado una mesa. = We had booked a table.
    answer: habíamos
    wrong: hemos | habríamos
    why: The helping verb "had" is the imperfect of *haber*.
  sisters-returned:
    choice: Mis hermanas todavía no habían ___. = My sisters had not come back yet.
    answer: vuelto
    wrong: vueltas | volvido
    why: The irregular participle *vuelto* does not agree after *haber*.
  which-first:
    choice: In which sentence did Luis finish eating before you arrived?
    answer: Cuando llegué, Luis había comido.
    wrong: Cuando llegué, Luis comió. | Cuando llegué, Luis comía.
    why: Only the pluperfect places the meal earlier than your arrival.
  left-wallet:
    gap: Me di cuenta de que ___ dejado la cartera en casa. = I realised that I had left my wallet at home.
    answer: había
    why: Leaving the wallet came before realising it.
  told-me:
    gap: Tú no me habías ___ nada. = You hadn't told me anything. (decir)
    answer: dicho
    why: The pluperfect uses the same irregular participles as the present perfect.
  no-breakfast:
    gap: Tenían hambre porque no ___ desayunado. = They were hungry because they hadn't had breakfast.
    answer: habían
    why: The missed breakfast came before the hunger, and "they" takes *habían*.
  shop-closed:
    order: The shop had already closed.
    answer: La tienda ya había cerrado. | Ya había cerrado la tienda. | La tienda había cerrado ya.
    wrong: cerrada
    why: The word *ya* stays outside *había cerrado*, and the participle ends in *-o*.
  someone-opened:
    order: Someone had opened my suitcase.
    answer: Alguien había abierto mi maleta.
    wrong: abrió
    why: After *había* comes the participle, not a preterite.
  never-seen-sea:
    translate: I had never seen the sea.
    answer: (/Yo) (nunca/jamás/nunca antes) había visto el mar. | (/Yo) no había visto (nunca el mar/el mar nunca).
    why: Put *nunca* before *había visto*.
  already-eaten:
    translate: We had already eaten.
    answer: (/Nosotros/Nosotras) ya habíamos comido. | (/Nosotros/Nosotras) habíamos comido ya.
    why: Use *habíamos* with *comido*, keeping the two together.
  lost-keys:
    translate: She had lost the keys.
    answer: (Ella) había perdido las llaves.
    why: The participle *perdido* agrees with neither the woman nor the keys.
