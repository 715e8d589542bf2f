title: Although, even if and despite
note: |
  To say that something is true in spite of an obstacle, French has several patterns. Each demands its own grammar.

  | Pattern | Followed by | Meaning |
  |---|---|---|
  | *bien que, quoique* | subjunctive | although |
  | *même si* | indicative | even if, even though |
  | *malgré* | noun | despite |
  | *avoir beau* | infinitive | however much |
  | *pourtant* | a new statement | and yet |

  *Bien que* takes the subjunctive even though it introduces a fact: *Bien qu'il soit malade, il travaille*. Conversation prefers *même si*, or adds *quand même*, "anyway", after the verb: *Il est malade, mais il travaille quand même*.

  *Avoir beau* has no English twin. It opens the sentence and presents an effort as useless: *J'ai beau chercher, je ne trouve rien*. No *mais* joins the halves.

  **Watch out:** *malgré que* is heard in speech but widely considered incorrect. Before a clause, write *bien que*.
vocabulary:
  - bien que = although
  - même si = even if
  - malgré = despite
  - avoir beau = to do in vain
  - pourtant = and yet
  - mais = but
  - quand même = anyway
  - la fatigue = tiredness
  - insister = to insist
examples:
  - <Bien qu'|although|connector><il|he|subject> <soit|is|verb> <malade|ill|complement>, <il|he|subject> <travaille|works|verb>. = Although he is ill, he is working.
  - <J'|I|subject><ai beau chercher|search in vain|verb>, <je|I|subject> <ne|not|negation> <trouve|find|verb> <rien|nothing|negation>. = However hard I look, I can't find anything.
exercises:
  although-cold:
    choice: Bien qu'il ___ froid, nous sortons. = Although it is cold, we are going out.
    answer: fasse
    wrong: fait | fera
    why: The conjunction *bien que* takes the subjunctive, even for a fact.
  even-if-expensive:
    choice: Je le prends, même si ___ cher. = I'll take it, even if it is expensive.
    answer: c'est
    wrong: ce soit | il soit
    why: Unlike *bien que*, *même si* takes the indicative.
  despite-tiredness:
    choice: Elle continue ___ la fatigue. = She carries on despite her tiredness.
    answer: malgré
    wrong: bien que | malgré de
    why: A noun follows *malgré* directly.
  insist-in-vain:
    choice: Tu as beau ___, je ne viendrai pas. = However much you insist, I won't come.
    answer: insister
    wrong: insisté | insistes
    why: The phrase *avoir beau* is followed by an infinitive.
  although-afraid:
    gap: Bien qu'elle ___ peur, elle prend l'avion. = Although she is afraid, she flies.
    answer: ait
    why: The phrase is *avoir peur*, in the subjunctive after *bien que*.
  came-anyway:
    gap: Il était fatigué, mais il est venu quand ___. = He was tired, but he came anyway.
    answer: même
    why: The fixed phrase *quand même* means "all the same".
  explain-in-vain:
    gap: Nous avons ___ expliquer, il ne comprend pas. = However much we explain, he doesn't understand.
    answer: beau
    why: In this pattern *beau* never agrees, whatever the subject.
  even-if-rains:
    order: We will go out even if it rains.
    answer: Nous sortirons même s'il pleut. | Même s'il pleut, nous sortirons.
    wrong: pleuve
    why: After *même si*, the verb stays in the present indicative.
  yet-true:
    order: It's odd, and yet it's true.
    answer: C'est bizarre, et pourtant c'est vrai. | C'est bizarre, et c'est pourtant vrai. | C'est bizarre, pourtant c'est vrai.
    wrong: malgré
    why: A second full statement is introduced by *pourtant*.
  despite-noise:
    translate: I slept despite the noise.
    answer: J'ai dormi (malgré le/en dépit du) bruit. | (Malgré le/En dépit du) bruit, j'ai dormi.
    why: The obstacle is a noun, so use *malgré*.
  although-ill:
    translate: Although she is ill, she is working. (use bien que)
    answer: Bien qu'elle soit malade, elle travaille. | Elle travaille, bien qu'elle soit malade.
    why: Only the verb after *bien que* goes into the subjunctive.
  even-if-difficult:
    translate: I will continue even if it's difficult.
    answer: Je (continuerai/vais continuer), même si c'est (difficile/dur). | Même si c'est (difficile/dur), je (continuerai/vais continuer).
    why: The conjunction *même si* keeps the ordinary *c'est*.
