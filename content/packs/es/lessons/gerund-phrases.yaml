title: Still doing and how long with gerunds
note: |
  *Estar* is not the only verb that combines with a gerund. Others add their own shade of meaning.

  | Phrase | Meaning | Example |
  |---|---|---|
  | *seguir* and gerund | still doing, keep doing | *Sigo viviendo aquí.* |
  | *llevar*, a time and gerund | have been doing for | *Llevo un año estudiando.* |
  | *ir* and gerund | doing little by little | *Voy mejorando.* |
  | *pasar*, a time and gerund | spend time doing | *Pasé el día leyendo.* |

  *Llevar* is the most conversational way to say how long something has been going on. It is in the **present** while the activity continues, and needs no word for "for". For "had been doing", use the imperfect: *Llevaba una hora esperando*.

  For something that is **not** happening, replace the gerund with *sin* and an infinitive: *Sigo sin entender*, "I still don't understand"; *Llevo dos días sin dormir*.

  **Watch out:** English can say "continue to work", but *seguir* never takes a bare infinitive. Say *sigo trabajando*.
tip: When a meal is over, people in Mexico often stay at the table and keep talking, sometimes for hours. It is called *la sobremesa*, and a waiter will not bring the bill until you ask.
vocabulary:
  - seguir = to go on, to keep (e to i)
  - llevar = to have spent (time)
  - pasar = to spend (time)
  - poco a poco = little by little
  - la tarde = the afternoon
  - funcionar = to work, to function
  - el departamento = the apartment
examples:
  - <Llevo|I carry|verb> <dos años|two years|time> <aprendiendo|learning|verb> <español|Spanish|object>. = I have been learning Spanish for two years.
  - ¿<Sigues trabajando|do you continue working|verb> <en el banco|in the bank|place>? = Are you still working at the bank?
exercises:
  still-raining:
    choice: Sigue ___. = It is still raining.
    answer: lloviendo
    wrong: llover | a llover
    why: The verb *seguir* is followed by a gerund.
  waiting-hour:
    choice: ___ una hora esperando. = We have been waiting for an hour.
    answer: Llevamos
    wrong: Somos | Hacemos
    why: Time spent on something that is still going on takes the present of *llevar*.
  still-not-working:
    choice: El teléfono sigue sin ___. = The phone still isn't working.
    answer: funcionar
    wrong: funcionando | funciona
    why: The preposition *sin* takes an infinitive.
  gradually:
    choice: Poco a poco ___ entendiendo más. = Little by little I am understanding more.
    answer: voy
    wrong: voy a | soy
    why: Gradual progress is *ir* with a gerund, and no *a*.
  still-looking:
    gap: Yo ___ buscando departamento. = I am still looking for an apartment. (seguir)
    answer: sigo
    why: The *yo* form of *seguir* changes *e* to *i* and drops the silent *u*.
  spent-cooking:
    gap: Pasamos la tarde ___. = We spent the afternoon cooking. (cocinar)
    answer: cocinando
    why: The gerund says how the time was spent.
  had-been-living:
    gap: Ana ___ tres años viviendo allí cuando la conocí. = Ana had been living there for three years when I met her. (llevar)
    answer: llevaba
    why: For "had been doing", *llevar* goes into the imperfect.
  how-long:
    order: How long have you been living here?
    answer: ¿Cuánto tiempo llevas viviendo aquí? | ¿Cuánto tiempo llevas aquí viviendo? | ¿Cuánto llevas viviendo aquí?
    wrong: vivido
    why: Ask "how much time do you carry" and add the gerund.
  two-days-no-sleep:
    order: I haven't slept for two days.
    answer: Llevo dos días sin dormir. | Llevo sin dormir dos días.
    wrong: durmiendo
    why: Time spent not doing something takes *sin* and the infinitive.
  keep-practising:
    translate: Keep practising. (to a friend)
    answer: (Sigue/Continúa) practicando.
    why: The command *sigue* takes a gerund, just like English "keep".
  studying-year:
    translate: I have been studying for a year. (use llevar)
    answer: (/Yo) llevo (un año estudiando/estudiando un año).
    why: Use present *llevo*, with no word for "for".
  still-live:
    translate: They still live in Lima. (use seguir)
    answer: (Ellos/Ellas/) (/todavía/aún) siguen viviendo en Lima.
    why: The verb *siguen* supplies "still", and *vivir* becomes a gerund.
