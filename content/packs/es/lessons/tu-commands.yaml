title: Telling a friend what to do
note: |
  To tell a friend to do something, use the *él* form of the present: *habla* (speak), *come* (eat), *escribe* (write). Stem changes stay: *cierra*, *vuelve*.

  Eight verbs have a short form of their own.

  | Verbs | Commands |
  |---|---|
  | *decir, hacer* | *di, haz* |
  | *ir, ser* | *ve, sé* |
  | *poner, salir* | *pon, sal* |
  | *tener, venir* | *ten, ven* |

  Pronouns are attached to the end of the command: *dime*, "tell me"; *hazlo*, "do it". The stress does not move, so a longer command needs a written accent: *llama* becomes *llámame*, and *levanta* becomes *levántate*.

  Among friends a plain command is not rude, especially with *por favor* and a warm tone.

  **Watch out:** these forms only tell someone **to** do something. "Don't" uses different endings, which you will learn together with the subjunctive, so do not just add *no*.
tip: If Mexicans do not catch what you said, they often reply *¿Mande?*, literally "command me". Many are taught as children that a bare *¿Qué?* is rude.
vocabulary:
  - por favor = please
  - mirar = to look at
  - sentarse = to sit down (e to ie)
  - tener cuidado = to be careful
  - pasar = to pass
  - el nombre = the name
examples:
  - <Cierra|close|verb> <la puerta|the door|object>, <por favor|please|expression>. = Close the door, please.
  - <Ven|come|verb> <y|and|connector> <siéntate|seat yourself|verb> <conmigo|with me|detail>. = Come and sit with me.
exercises:
  mira:
    choice: ¡___ esta foto! = Look at this photo! (to a friend)
    answer: Mira
    wrong: Miras | Miro
    why: The command is the *él* form, with no *-s*.
  haz:
    choice: ___ la tarea ahora. = Do your homework now.
    answer: Haz
    wrong: Hace | Has
    why: The verb *hacer* has the short command *haz*, with a *z*.
  call-me:
    choice: Call me tomorrow. (a command to a friend)
    answer: Llámame mañana.
    wrong: Me llama mañana. | Llama me mañana.
    why: The pronoun joins the end, and an accent keeps the stress in place.
  ten:
    choice: ___ cuidado con el perro. = Be careful with the dog.
    answer: Ten
    wrong: Tiene | Tienes
    why: The command of *tener* is the short form *ten*.
  pon:
    gap: ___ los vasos en la mesa. = Put the glasses on the table. (poner, to a friend)
    answer: Pon
    why: The verb *poner* drops its ending altogether.
  escribe:
    gap: ___ tu nombre aquí. = Write your name here. (escribir)
    answer: Escribe
    why: A regular *-ir* verb gives a command in *-e*.
  levantate:
    gap: ¡___, ya son las nueve! = Get up, it's already nine! (levantarse, to a friend)
    answer: Levántate
    why: Attach *te* to *levanta* and mark the stressed syllable.
  tell-truth:
    order: Tell me the truth.
    answer: Dime la verdad.
    wrong: Dice
    why: The command *di* and the pronoun *me* form one word.
  go-market:
    order: Go to the market and buy fruit.
    answer: Ve al mercado y compra fruta.
    wrong: Va
    why: The command of *ir* is irregular *ve*, while *compra* is regular.
  come-here:
    translate: Come here. (to a friend)
    answer: Ven (aquí/acá/para acá).
    why: The verb *venir* has the short command *ven*.
  open-window:
    translate: Open the window. (to a friend)
    answer: Abre la ventana.
    why: The command is the same as the *él* form, *abre*.
  help-me:
    translate: Help me. (to a friend)
    answer: Ayúdame.
    why: Adding *me* to *ayuda* puts the stress third from the end, so it needs an accent.
