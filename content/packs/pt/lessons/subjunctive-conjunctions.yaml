title: Although, unless and so that
note: |
  Some conjunctions always take the subjunctive. Use the present subjunctive in a present or future context, and the *-sse* form in a past one.

  | Conjunction | Meaning |
  |---|---|
  | *embora* | although |
  | *mesmo que* | even if |
  | *para que* | so that |
  | *antes que* | before |
  | *sem que* | without |
  | *a não ser que*, *a menos que* | unless |
  | *contanto que*, *desde que* | provided that |
  | *caso* | if, in the event that |

  *Embora* takes the subjunctive even though it introduces a fact: *Embora seja caro, vale a pena*. For an action already completed, use *tenha* plus the participle: *embora tenha chovido*.

  Conjunctions that give a reason, such as *porque* and *já que*, keep the indicative. So does *desde que* when it means "ever since".

  **Watch out:** *caso* and *se* mean the same but take different tenses. Say *caso você precise* with the present subjunctive, and *se você precisar* with the future subjunctive.
tip: For a party at someone's home, Brazilians commonly arrive half an hour or more after the stated time. That freedom does not extend to job interviews or long-distance buses.
vocabulary:
  - embora = although
  - mesmo que = even if
  - para que = so that
  - a não ser que = unless
  - contanto que = provided that
  - caso = if, in the event that
  - já que = since, given that
  - valer a pena = to be worth it
  - explicar = to explain
  - perceber = to notice
examples:
  - <Embora|although|connector> <seja|it is|verb> <caro|expensive|complement>, <o hotel|the hotel|subject> <vale a pena|is worth it|verb>. = Although it is expensive, the hotel is worth it.
  - <Falei|I spoke|verb> <devagar|slowly|detail> <para que|so that|connector> <todos|all|subject> <entendessem|understood|verb>. = I spoke slowly so that everyone would understand.
exercises:
  embora-more:
    choice: Embora ela ___ perto, sempre vem de carro. = Although she lives nearby, she always comes by car.
    answer: more
    wrong: mora | morar
    why: The conjunction *embora* takes the subjunctive even for a known fact.
  caso-tenha:
    choice: Caso você ___ algum problema, ligue para mim. = If you have any problem, call me.
    answer: tenha
    wrong: tiver | tem
    why: Unlike *se*, *caso* takes the present subjunctive.
  ja-que:
    choice: Já que você ___ aqui, pode me ajudar? = Since you are here, can you help me?
    answer: está
    wrong: esteja | estivesse
    why: The conjunction *já que* gives a reason and keeps the indicative.
  sem-que:
    choice: Ele saiu sem que ninguém ___. = He left without anyone noticing.
    answer: percebesse
    wrong: perceba | percebeu
    why: After *sem que* comes the subjunctive, in the past to match *saiu*.
  unless-rains:
    gap: Vamos a pé, a não ser que ___. = We will walk, unless it rains. (chover)
    answer: chova
    why: The phrase *a não ser que* takes the present subjunctive for a future exception.
  provided-return:
    gap: Vocês podem sair, contanto que ___ cedo. = You can go out, provided you come back early. (voltar)
    answer: voltem
    why: A condition with *contanto que* takes the subjunctive, plural for *vocês*.
  so-that-could:
    gap: Ela trabalhou muito para que os filhos ___ estudar. = She worked hard so that her children could study. (poder)
    answer: pudessem
    why: The purpose of a past action takes the form in *-sse*.
  before-closes:
    order: Let's go in before the shop closes.
    answer: Vamos entrar antes que a loja feche. | Antes que a loja feche, vamos entrar. | Vamos entrar antes que feche a loja.
    wrong: fecha
    why: What follows *antes que* has not happened yet and is always subjunctive.
  even-if-explain:
    order: He will not understand even if you explain.
    answer: Ele não vai entender mesmo que você explique. | Mesmo que você explique, ele não vai entender.
    wrong: explica
    why: The conjunction *mesmo que* needs the subjunctive, spelled with *qu*.
  although-tired:
    translate: Although he is tired, he is going to work. (start with embora)
    answer: Embora (/ele) esteja cansado, (ele) (vai/irá) trabalhar. | Embora cansado, ele vai trabalhar. | Embora (/ele) esteja cansado, (ele) está indo trabalhar. | Embora (/ele) esteja cansado, (ele) (vai/está indo) (para o/ao/pro) trabalho.
    why: Tiredness takes *estar*, which becomes *esteja* after *embora*.
  unless-she-goes:
    translate: I will not go unless she goes.
    answer: (Eu) não (vou/irei), (a não ser que/a menos que) ela vá. | (A não ser que/A menos que) ela vá, (eu) não (vou/irei). | (Eu) só (vou/irei) se ela for. | (Eu) não (vou/irei) se ela não for.
    why: Both phrases for "unless" take the subjunctive, and *ir* gives *vá*.
  even-if-expensive:
    translate: I want to go, even if it is expensive. (use mesmo que)
    answer: (Eu) quero ir, mesmo que (seja/esteja) caro. | Mesmo que (seja/esteja) caro, (eu) quero ir.
    why: After *mesmo que*, the verb *ser* becomes *seja*.
