title: Saying how with adverbs
note: |
  English adds "-ly" to an adjective; Spanish adds *-mente* to its **feminine** form. If the adjective has no separate feminine, add *-mente* directly. A written accent stays where it was.

  | Adjective | Adverb | English |
  |---|---|---|
  | *lento* | *lentamente* | slowly |
  | *amable* | *amablemente* | kindly |
  | *fácil* | *fácilmente* | easily |

  Adverbs never agree with anything. An adverb that says how usually comes right after the verb, even before the object: *Hablas perfectamente el español*. One that comments on the whole sentence often comes first: *Normalmente como en casa*.

  The most common adverbs have no *-mente*: *bien* (well), *mal* (badly), *despacio* (slowly) and *rápido* (fast). Keep *bien* and *mal* for actions, and *bueno* and *malo* for nouns.

  When two adverbs in *-mente* are joined by *y*, normally only the last one keeps the ending: *Habla lenta y claramente*, "She speaks slowly and clearly".

  **Watch out:** *actualmente* means "currently". For "actually", say *en realidad*.
vocabulary:
  - lento = slow
  - despacio = slowly
  - claro = clear
  - perfecto = perfect
  - tranquilo = calm
  - normal = normal
  - actualmente = currently
  - mal = badly
  - cantar = to sing
  - caminar = to walk
examples:
  - <Normalmente|normally|time> <camino|I walk|verb> <al trabajo|to the work|place>. = I normally walk to work.
  - <La maestra|the teacher|subject> <habla|speaks|verb> <claramente|clearly|detail>. = The teacher speaks clearly.
exercises:
  lentamente:
    choice: El tren sale ___. = The train pulls out slowly.
    answer: lentamente
    wrong: lentomente | lentmente
    why: The ending is added to the feminine form *lenta*, whatever the subject.
  canta-bien:
    choice: Ana canta muy ___. = Ana sings very well.
    answer: bien
    wrong: buena | buen
    why: The word describes how she sings, so it is the adverb *bien*.
  currently:
    choice: ___ vivo en Quito. = I currently live in Quito.
    answer: Actualmente
    wrong: En realidad | Normalmente
    why: Despite its look, *actualmente* means "at present".
  duermen-mal:
    choice: Mis hijas duermen ___. = My daughters sleep badly.
    answer: mal
    wrong: malas | malo
    why: The adverb *mal* describes the sleeping and does not agree.
  tranquilamente:
    gap: El bebé duerme ___. = The baby sleeps calmly. (tranquilo, with -mente)
    answer: tranquilamente
    why: Change *tranquilo* to *tranquila* before adding *-mente*.
  facilmente:
    gap: Los niños aprenden ___. = Children learn easily. (fácil, with -mente)
    answer: fácilmente
    why: The adjective *fácil* has no feminine form and keeps its accent.
  amablemente:
    gap: Luis siempre habla ___. = Luis always speaks kindly. (amable, with -mente)
    answer: amablemente
    why: An adjective in *-e* takes *-mente* with no other change.
  speak-slower:
    order: Can you speak more slowly? (polite)
    answer: ¿Puede hablar más despacio?
    wrong: despacia
    why: An adverb is compared with *más* and follows the verb it describes.
  drives-badly:
    order: My brother drives very badly.
    answer: Mi hermano maneja muy mal.
    wrong: malo
    why: Driving is an action, so it takes the adverb *mal*.
  understand-perfectly:
    translate: I understand perfectly.
    answer: (/Yo) (/lo) (entiendo/comprendo) perfectamente.
    why: Feminine *perfecta* plus *-mente* follows the verb.
  cook-well:
    translate: They cook well.
    answer: (Ellos/Ellas/) cocinan bien.
    why: The adverb *bien* stays the same with a plural subject.
  normally-eat:
    translate: Normally we eat at home.
    answer: Normalmente (/nosotros/nosotras) comemos en (casa/la casa). | (Nosotros/Nosotras) normalmente comemos en casa. | Comemos (normalmente en casa/en casa normalmente). | Normalmente, (/nosotros/nosotras) comemos en (casa/la casa).
    why: The adjective *normal* adds *-mente* directly, and the adverb usually opens the sentence.
