title: If I had known
note: |
  To imagine a different past, use *si* with the **pluperfect subjunctive**. It is made of *hubiera, hubieras, hubiera, hubiéramos* or *hubieran* and a past participle. The form of the result depends on when that result would be felt.

  | Condition | Result | When |
  |---|---|---|
  | *Si hubiera estudiado,* | *habría aprobado.* | then |
  | *Si hubiera estudiado,* | *ahora sería médico.* | now |

  A result in the past takes the conditional perfect. In speech, *hubiera* often appears in both halves, and that is correct too: *Si lo hubiera sabido, hubiera venido*. A result in the present takes the simple conditional, often with *ahora* or *hoy*.

  There is also a compact alternative to the *si* clause, *de haber* with a participle: *De haberlo sabido*, "Had I known".

  **Watch out:** the swap works in one direction only. *Hubiera* can replace *habría* in the result, but *habría* can never stand in the condition.
tip: When someone dwells on what might have been, Mexicans answer with the saying *El hubiera no existe*, "There is no such thing as 'would have'".
vocabulary:
  - aprobar = to pass (an exam)
  - la alarma = the alarm
  - el consejo = the piece of advice
  - perdido = lost
  - frenar = to brake
  - chocar = to crash
examples:
  - <Si|if|connector> <me|me|object> <hubieras llamado|you had called|verb>, <te|you|object> <habría ayudado|I would have helped|verb>. = If you had called me, I would have helped you.
  - <Si|if|connector> <hubiera desayunado|I had had breakfast|verb>, <ahora|now|time> <no|not|negation> <tendría|I would have|verb> <hambre|hunger|object>. = If I had had breakfast, I wouldn't be hungry now.
exercises:
  heard-alarm:
    choice: Si ___ oído la alarma, habría llegado a tiempo. = If I had heard the alarm, I would have arrived on time.
    answer: hubiera
    wrong: habría | haya
    why: An unreal past condition takes *hubiera*; *habría* cannot follow this *si*.
  would-have-passed:
    choice: Si hubieras estudiado, ___ el examen de ayer. = If you had studied, you would have passed yesterday's exam.
    answer: habrías aprobado
    wrong: habrás aprobado | has aprobado
    why: The imagined result is in the past, so it takes the conditional perfect.
  lost-now:
    choice: Si hubiéramos traído el mapa, ahora no ___ perdidos. = If we had brought the map, we wouldn't be lost now.
    answer: estaríamos
    wrong: estaremos | estemos
    why: The word *ahora* puts the result in the present, so use the simple conditional.
  had-i-known:
    choice: De ___ sabido, no habría venido. = Had I known, I wouldn't have come.
    answer: haberlo
    wrong: hubiera | habría
    why: After the preposition *de*, *haber* must be an infinitive.
  they-braked:
    gap: Si ellos no ___ frenado, habrían chocado. = If they hadn't braked, they would have crashed.
    answer: hubieran | hubiesen
    why: They did brake, so the opposite is imagined with the pluperfect subjunctive.
  seen-you:
    gap: Si te hubiera ___, te habría saludado. = If I had seen you, I would have said hello. (ver)
    answer: visto
    why: The form *hubiera* is followed by the participle, here irregular *visto*.
  would-have-won:
    gap: Si Luis hubiera jugado, nosotros ___ ganado. = If Luis had played, we would have won.
    answer: habríamos | hubiéramos | hubiésemos
    why: A past result takes *habríamos*, or in speech *hubiéramos*.
  what-happened:
    order: What would have happened if we had waited?
    answer: ¿Qué habría pasado si hubiéramos esperado? | Si hubiéramos esperado, ¿qué habría pasado?
    wrong: habríamos
    why: The waiting is the condition, so it takes *hubiéramos*.
  followed-advice:
    order: I would be rich if I had followed your advice.
    answer: Sería rico si hubiera seguido tu consejo. | Si hubiera seguido tu consejo sería rico.
    wrong: habría
    why: A past condition has a present result here, so *sería* is a simple conditional.
  known-come:
    translate: If I had known, I would have come.
    answer: Si (/yo) (lo/) (hubiera/hubiese) sabido, (/yo) (habría/hubiera/hubiese) venido. | (Habría/Hubiera) venido si (lo/) (hubiera/hubiese) sabido. | De (haberlo/haber) sabido, (/yo) (habría/hubiera/hubiese) venido.
    why: Use *hubiera sabido* for the condition and *habría venido* for the result.
  rained-not-gone:
    translate: If it had rained, we wouldn't have gone.
    answer: Si (hubiera/hubiese) llovido, (/nosotros/nosotras) no (habríamos/hubiéramos/hubiésemos) ido. | No (habríamos/hubiéramos/hubiésemos) ido si (hubiera/hubiese) llovido. | De haber llovido, (/nosotros/nosotras) no (habríamos/hubiéramos/hubiésemos) ido.
    why: It did not rain, so the condition is *hubiera llovido*.
  slept-not-tired:
    translate: If I had slept, I wouldn't be tired.
    answer: Si (/yo) (hubiera/hubiese) dormido, no estaría (cansado/cansada). | No estaría (cansado/cansada) si (hubiera/hubiese) dormido.
    why: The missed sleep is past, but the tiredness is now, so use *estaría*.
