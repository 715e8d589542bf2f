title: Preterites like “pidió” and “leyó”
note: |
  Some verbs are regular in the preterite except in the two **third-person** forms, the ones for "he, she, usted" and "they, ustedes".

  | Verb | Yo | Third persons |
  |---|---|---|
  | *pedir* | *pedí* | *pidió, pidieron* |
  | *preferir* | *preferí* | *prefirió, prefirieron* |
  | *dormir* | *dormí* | *durmió, durmieron* |
  | *leer* | *leí* | *leyó, leyeron* |

  Every *-ir* verb with a stem change in the present narrows its vowel here: *e* becomes *i*, and *o* becomes *u*. This includes *servir*, *seguir*, *sentirse*, *divertirse* and *morir*. It is the same vowel that you met in the gerunds *pidiendo* and *durmiendo*.

  When the stem ends in a vowel, the *i* of the ending is written *y*. That gives *leyó*, *oyó* from *oír*, and *se cayó* from *caerse*.

  **Watch out:** do not spread the change to the other persons. "I ordered" is *pedí* and "we slept" is *dormimos*.
vocabulary:
  - servir = to serve
  - seguir = to follow
  - sentirse = to feel
  - divertirse = to have fun
  - morir = to die
  - oír = to hear
  - caerse = to fall over
  - el mesero = the waiter
  - el pollo = the chicken
examples:
  - <Yo|I|subject> <pedí|ordered|verb> <pollo|chicken|object> <y|and|connector> <Ana|Ana|subject> <pidió|ordered|verb> <pescado|fish|object>. = I ordered chicken and Ana ordered fish.
  - <Nadie|nobody|subject> <oyó|heard|verb> <el teléfono|the telephone|object>. = Nobody heard the phone.
exercises:
  pidio:
    choice: Luis ___ la cuenta. = Luis asked for the bill.
    answer: pidió
    wrong: pedió | pedí
    why: In the third person, the *e* of *pedir* narrows to *i*.
  dormi:
    choice: Anoche yo ___ ocho horas. = Last night I slept for eight hours.
    answer: dormí
    wrong: durmí | duermí
    why: The *yo* form is regular; only the third persons change.
  leyeron:
    choice: Los estudiantes ___ el cuento. = The students read the story.
    answer: leyeron
    wrong: leieron | leeron
    why: Between vowels, the *i* of *-ieron* is written *y*.
  murio:
    choice: Su perro ___ el año pasado. = Their dog died last year.
    answer: murió
    wrong: morió | muerió
    why: Like *dormir*, *morir* narrows *o* to *u*.
  sirvio:
    gap: El mesero ___ la sopa. = The waiter served the soup. (servir)
    answer: sirvió
    why: The waiter is a third person, so *serv-* becomes *sirv-*.
  cayo:
    gap: Mi abuela se ___ en la calle. = My grandmother fell in the street. (caerse)
    answer: cayó
    why: The stem *ca-* ends in a vowel, so *-ió* is written *-yó*.
  pediste:
    gap: ¿Qué ___ tú? = What did you order? (pedir)
    answer: pediste
    why: The *tú* form keeps the *e* of the infinitive.
  had-fun:
    order: The children had a lot of fun.
    answer: Los niños se divirtieron mucho. | Se divirtieron mucho los niños.
    wrong: divertieron
    why: With "they", the *e* of *divertirse* narrows to *i*.
  preferred-walk:
    order: Ana preferred to walk.
    answer: Ana prefirió caminar.
    wrong: preferió
    why: It is the second *e* of *preferir* that becomes *i*.
  baby-slept:
    translate: The baby slept well.
    answer: (El/La) bebé durmió bien.
    why: The baby is a third person, so *dormir* gives *durmió*.
  ordered-tacos:
    translate: They ordered tacos. (use pedir)
    answer: (Ellos/Ellas/) pidieron tacos.
    why: The "they" form changes *ped-* to *pid-*.
  read-message:
    translate: She read my message.
    answer: (Ella) leyó mi mensaje.
    why: The verb *leer* takes *y* in the third person.
