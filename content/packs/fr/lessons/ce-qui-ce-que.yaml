title: "What in mid-sentence: “ce qui”, “ce que”"
note: |
  When "what" means "the thing that", French spells it out as *ce* plus a linking word. Choose the link exactly as you would after a noun.

  | Form | Job | Example |
  |---|---|---|
  | *ce qui* | subject | *Je sais ce qui se passe.* |
  | *ce que* | object | *Je sais ce que tu veux.* |
  | *ce dont* | replaces *de* | *J'ai ce dont tu as besoin.* |

  *Ce que* shortens before a vowel, as in *ce qu'il dit*, while *ce qui* never does.

  The same forms mean "which" when you comment on a whole statement: *Il est en retard, ce qui m'énerve*. It is his lateness that annoys you, not any one noun.

  "Everything that" and "all that" are *tout ce qui* and *tout ce que*. The *ce* cannot be dropped.

  **Watch out:** *qu'est-ce que* and *quoi* ask questions. "I know what you want" uses neither.
vocabulary:
  - ce qui = what (subject)
  - ce que = what (object)
  - se passer = to happen
  - énerver = to annoy
  - intéresser = to interest
  - il dit, vous dites = he says, you say
  - important = important
  - je lis = I read
examples:
  - <Je|I|subject> <comprends|understand|verb> <ce que|that which|object> <vous|you|subject> <dites|say|verb>. = I understand what you are saying.
  - <Dis|tell|verb>-<moi|me|recipient> <ce qui|that which|subject> <se passe|happens|verb>. = Tell me what is happening.
exercises:
  what-you-want:
    choice: Prends ___ tu veux. = Take what you want.
    answer: ce que
    wrong: ce qui | quoi
    why: The subject is *tu*, so "what" is the object.
  what-happened:
    choice: Je ne sais pas ___ s'est passé. = I don't know what happened.
    answer: ce qui
    wrong: ce que | quoi
    why: The verb *s'est passé* needs a subject.
  what-i-need:
    choice: C'est ___ j'ai besoin. = That's what I need.
    answer: ce dont
    wrong: ce que | ce qui
    why: The phrase *avoir besoin de* calls for *dont*.
  which-annoys:
    choice: Il ne répond jamais, ___ m'énerve. = He never answers, which annoys me.
    answer: ce qui
    wrong: qui | ce que
    why: The whole fact is the subject of *énerve*, so *qui* needs *ce* before it.
  what-interests:
    gap: Dis-moi ___ t'intéresse. = Tell me what interests you.
    answer: ce qui
    why: The *t'* is an object, so "what" is the subject.
  all-i-have:
    gap: C'est tout ___ j'ai. = That's all I have.
    answer: ce que
    why: After *tout*, French needs *ce* and the object link *que*.
  what-she-thinks:
    gap: Je sais ce ___ pense. = I know what she thinks.
    answer: qu'elle
    why: The object form *ce que* shortens before *elle*.
  everything-important:
    order: I read everything that is important.
    answer: Je lis tout ce qui est important.
    wrong: que
    why: The verb *est* follows directly, so the phrase is *tout ce qui*.
  show-what-bought:
    order: Show me what you bought.
    answer: Montre-moi ce que tu as acheté.
    wrong: quoi
    why: The thing bought is the object of *as acheté*.
  not-know-what-wants:
    translate: I don't know what he wants.
    answer: Je ne sais pas ce qu'il veut.
    why: The subject is *il*, so use *ce que*, shortened.
  like-what-you-do:
    translate: I like what you do. (to a friend)
    answer: (J'aime/J'aime bien) ce que tu fais. | Ce que tu fais me plaît.
    why: This "what" means "the thing that" and is the object of *fais*.
  whats-difficult:
    translate: That's what is difficult.
    answer: (C'est/Voilà) ce qui est (difficile/dur). | C'est ça qui est (difficile/dur). | C'est cela qui est (difficile/dur).
    why: Here "what" is the subject of *est*, so it is *ce qui*.
