title: Reporting what someone says or asks
note: |
  To pass on someone's words, use a verb such as *dire* or *demander*. The link depends on the kind of sentence.

  | Original | Reported |
  |---|---|
  | *Je suis prêt.* | *Il dit qu'il est prêt.* |
  | *Est-ce que tu viens ?* | *Il demande si tu viens.* |
  | *Où vas-tu ?* | *Il demande où tu vas.* |
  | *Qu'est-ce que tu fais ?* | *Il demande ce que tu fais.* |
  | *Attends !* | *Il te dit d'attendre.* |

  A reported question has the word order of a statement, with no *est-ce que*. This *si* means "whether", so it can be followed by the future: *Je me demande s'il viendra*.

  *Dire* is irregular: *je dis, il dit, nous disons, vous dites, ils disent*.

  **Watch out:** English can drop "that", but *que* is compulsory and is repeated before each clause: *Elle dit qu'elle est malade et qu'elle reste chez elle*.
tip: Written French quotes speech between angled marks called *guillemets*, with a space inside each, as in « Bonjour ». In novels, a dash marks each change of speaker.
vocabulary:
  - se demander = to wonder
  - si = whether
  - d'accord = in agreement
  - ils disent = they say
examples:
  - <Elle|she|subject> <dit|says|verb> <qu'|that|connector><elle|she|subject> <est|is|verb> <d'accord|in agreement|complement>. = She says she agrees.
  - <Il|he|subject> <demande|asks|verb> <si|whether|connector> <tu|you|subject> <viens|come|verb>. = He is asking whether you are coming.
exercises:
  asks-whether:
    choice: Elle demande ___ vous êtes prêts. = She is asking whether you are ready.
    answer: si
    wrong: que | est-ce que
    why: A yes or no question is reported with *si*.
  asks-what:
    choice: Il demande ___ tu veux. = He is asking what you want.
    answer: ce que
    wrong: quoi | que
    why: In a reported question, *qu'est-ce que* becomes *ce que*.
  tells-us-to-leave:
    choice: Elle nous dit ___ partir. = She is telling us to leave.
    answer: de
    wrong: à | que
    why: A command is reported with *de* and the infinitive.
  asks-where:
    choice: Il veut savoir où ___. = He wants to know where you live.
    answer: vous habitez
    wrong: habitez-vous | habitez
    why: A reported question goes back to subject, then verb.
  they-say:
    gap: Ils disent ___ le musée est fermé. = They say the museum is closed.
    answer: que
    why: English omits "that", but French must have *que*.
  wonder-whether:
    gap: Je me demande ___ viendra. = I wonder whether he will come.
    answer: s'il
    why: The word *si* means "whether" here and shortens before *il*.
  asks-what-happening:
    gap: Elle demande ___ se passe. = She is asking what is happening.
    answer: ce qui | ce qu'il
    why: When "what" is the subject, it is reported as *ce qui*.
  not-to-wait:
    order: He tells me not to wait.
    answer: Il me dit de ne pas attendre.
    wrong: que
    why: A negative command becomes *de ne pas* and the infinitive.
  asks-why:
    order: She is asking why you are leaving.
    answer: Elle demande pourquoi tu pars.
    wrong: si
    why: The question word stays, followed by ordinary word order.
  says-hungry:
    translate: He says he is hungry.
    answer: Il dit (qu'il a/avoir) faim.
    why: The statement is attached with *que*, shortened before *il*.
  asks-if-possible:
    translate: She is asking if it's possible.
    answer: Elle demande si (c'est/cela est) possible.
    why: The original question expects yes or no, so use *si*.
  tell-him-to-come:
    translate: Tell him to come. (to a friend)
    answer: Dis-lui de venir.
    why: The person told is *lui*, and the instruction follows *de*.
