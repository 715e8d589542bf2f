title: The future with “werden”
note: |
  For fixed plans, German is happy with the present tense: *Morgen fahre ich nach Bonn*. For predictions and promises, or when the future would otherwise be unclear, it often uses *werden* with an infinitive at the end: *Ich werde dich nie vergessen*.

  | Person | Werden |
  |---|---|
  | *ich* | *werde* |
  | *du* | *wirst* |
  | *er, sie, es* | *wird* |
  | *wir, sie, Sie* | *werden* |
  | *ihr* | *werdet* |

  With *wohl*, the same form makes a guess about the present: *Er wird wohl krank sein*, "He is probably ill". In a subordinate clause, *werden* goes behind the infinitive: *Ich glaube, dass es regnen wird*.

  On its own, with a noun or an adjective, *werden* means "become" or "get": *Es wird kalt*, *Sie wird Ärztin*.

  **Watch out:** two false friends lie in wait. *Ich will* means "I want", never "I will". And *bekommen* means "receive", never "become".
vocabulary:
  - wohl = probably
  - bestimmt = certainly
  - bald = soon
  - nie = never
  - gewinnen = to win
  - schaffen = to manage
  - schneien = to snow
  - die Ärztin = doctor (woman)
examples:
  - <Ich|I|subject> <werde|will|verb> <dich|you|object> <nie|never|negation> <vergessen|forget|verb>. = I will never forget you.
  - <Er|he|subject> <wird|will|verb> <wohl|probably|particle> <zu Hause|at home|place> <sein|be|verb>. = He is probably at home.
exercises:
  promise-help:
    choice: Ich ___ dir helfen. = I will help you. (a promise)
    answer: werde
    wrong: will | wird
    why: The future uses *werde*, while *will* would only say that you want to.
  you-will-manage:
    choice: Du ___ das bestimmt schaffen. = You will certainly manage it.
    answer: wirst
    wrong: werdest | wird
    why: The *du* form changes its vowel and loses the *d*.
  become-doctor:
    choice: Meine Tochter möchte Ärztin ___. = My daughter would like to become a doctor.
    answer: werden
    wrong: bekommen | wird
    why: English "become" is *werden*, here an infinitive after *möchte*.
  think-will-win:
    choice: Ich glaube, dass wir ___. = I think that we will win.
    answer: gewinnen werden
    wrong: werden gewinnen | zu gewinnen werden
    why: After *dass*, the conjugated *werden* follows the bare infinitive.
  will-snow:
    gap: Morgen ___ es schneien. = Tomorrow it will snow.
    answer: wird
    why: A forecast uses *werden*, whose *es* form ends in *d*.
  you-all-will-see:
    gap: Ihr ___ es bald sehen. = You will soon see.
    answer: werdet
    why: The *ihr* form keeps the *e* and is regular.
  probably-ill:
    gap: Paul ist nicht hier. Er wird wohl krank ___. = Paul isn't here. He is probably ill.
    answer: sein
    why: A guess with *wird wohl* needs an infinitive at the end, here "to be".
  will-look-for-flat:
    order: We will look for a flat.
    answer: Wir werden eine Wohnung suchen. | Eine Wohnung werden wir suchen.
    wrong: wollen
    why: The verb *werden* is second and the infinitive follows the object.
  what-parents-say:
    order: What will your parents say?
    answer: Was werden deine Eltern sagen?
    wrong: wird
    why: The plural subject takes *werden*, and *sagen* goes last.
  it-will-rain:
    translate: It will rain. (use werden)
    answer: Es wird regnen.
    why: A prediction is *wird* plus the infinitive, with no *zu*.
  will-call-you:
    translate: I will call you. (to one friend, with werden)
    answer: Ich werde dich anrufen.
    why: The separable verb stays in one piece as the final infinitive.
  getting-cold:
    translate: It is getting cold.
    answer: Es wird kalt. | Es wird (langsam/allmählich) kalt.
    why: With an adjective and no infinitive, *werden* means "get".
