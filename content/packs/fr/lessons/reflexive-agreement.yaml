title: Agreement with reflexive verbs
note: |
  Although reflexive verbs take *être*, most follow the agreement rule of *avoir*: the participle agrees with a direct object placed before it. So ask what job *se* is doing.

  | Example | Job of se | Agreement |
  |---|---|---|
  | *Elle s'est coupée.* | direct | yes |
  | *Elle s'est coupé le doigt.* | indirect, as the object follows | no |
  | *Ils se sont vus.* | direct: *voir quelqu'un* | yes |
  | *Ils se sont parlé.* | indirect: *parler à quelqu'un* | no |

  Other verbs with *à* behave like *se parler*: *se téléphoner*, *s'écrire*, *se sourire*, *se demander*. *Se rendre compte* never agrees, because *compte* is its object.

  If the real object moves in front, the participle agrees with that: *la veste qu'il s'est offerte*.

  Verbs whose *se* has no job of its own, such as *se souvenir*, simply agree with the subject.

  **Watch out:** English "each other" looks the same in "saw each other" and "phoned each other". Test the French verb for *à*.
vocabulary:
  - se couper = to cut oneself
  - se casser la jambe = to break one's leg
  - se rendre compte de = to realise
  - sourire à = to smile at (souri)
  - le doigt = the finger
  - s'offrir = to treat oneself to
  - une montre = a watch
examples:
  - <Elle|she|subject> <s'est cassé|broke to herself|verb> <la jambe|the leg|object>. = She broke her leg.
  - <Ils|they|subject> <se sont vus|saw each other|verb> <et|and|connector> <ils|they|subject> <se sont souri|smiled to each other|verb>. = They saw each other and smiled.
exercises:
  phoned-each-other:
    choice: Elles se sont ___ hier. = They phoned each other yesterday.
    answer: téléphoné
    wrong: téléphonées | téléphonés
    why: The verb is *téléphoner à*, so *se* is indirect.
  met-each-other:
    choice: Ils se sont ___ à Lille. = They met in Lille.
    answer: rencontrés
    wrong: rencontré | rencontrées
    why: You meet someone with no preposition, so *se* is direct and causes agreement.
  washed-hands:
    choice: Léa s'est ___ les mains. = Léa washed her hands.
    answer: lavé
    wrong: lavée | lavées
    why: The direct object is *les mains*, and it comes after the verb.
  realised:
    choice: Elle s'est ___ compte de son erreur. = She realised her mistake.
    answer: rendu
    wrong: rendue | rendus
    why: The noun *compte* is the object and follows, so *rendu* never changes here.
  cut-herself:
    gap: Marie s'est ___ en cuisinant. = Marie cut herself while cooking. (couper)
    answer: coupée
    why: No other object follows, so *se* is direct and stands for Marie.
  remembered:
    gap: Elles se sont ___ de moi. = They remembered me. (se souvenir)
    answer: souvenues
    why: This verb exists only as a reflexive and agrees with its subject.
  watch-treated:
    gap: Voici la montre qu'il s'est ___. = Here is the watch he treated himself to. (offrir)
    answer: offerte
    why: The direct object is *la montre*, placed before the verb.
  wrote-letters:
    order: They wrote each other letters.
    answer: Ils se sont écrit des lettres.
    wrong: écrits
    why: The letters are the direct object and come afterwards.
  wondered-why:
    order: She wondered why.
    answer: Elle s'est demandé pourquoi.
    wrong: demandée
    why: She put the question to herself, so *se* is indirect.
  spoke-to-each-other:
    translate: They spoke to each other. (ils)
    answer: Ils se sont parlé.
    why: The *à* of *parler à* blocks agreement.
  saw-each-other:
    translate: They saw each other yesterday. (elles)
    answer: Elles se sont vues hier. | Hier, elles se sont vues.
    why: The verb *voir* takes a direct object, so the participle is feminine plural.
  brushed-teeth:
    translate: She brushed her teeth.
    answer: Elle s'est (brossé/lavé) les dents.
    why: The body part is the object and follows, so there is no *-e*.
