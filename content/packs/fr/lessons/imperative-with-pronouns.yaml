title: Pronouns in commands
note: |
  A positive command is the one place where French object pronouns follow the verb, as they do in English. Hyphens join them on, and *me* and *te* become *moi* and *toi*.

  In a negative command, everything returns to normal: the pronouns go before the verb, with no hyphens.

  | Positive | Negative |
  |---|---|
  | *Prends-le.* | *Ne le prends pas.* |
  | *Attendez-moi.* | *Ne m'attendez pas.* |
  | *Parle-lui.* | *Ne lui parle pas.* |
  | *Donne-le-moi.* | *Ne me le donne pas.* |

  With two pronouns after the verb, *le*, *la* or *les* comes first. *En* comes last, and *moi* shortens before it: *Donnez-m'en deux*.

  **Watch out:** verbs in *-er* normally lose the *-s* of the *tu* command, but it comes back before *y* and *en* to separate the vowels. It is pronounced "z": *Vas-y !*, *Achètes-en !*
vocabulary:
  - garder = to keep
  - toucher = to touch
  - laisser = to leave, to let
  - goûter = to taste
  - dis, dites = say, tell (commands of dire)
examples:
  - <Appelle|call|verb>-<moi|me|object> <ce soir|this evening|time>. = Call me this evening.
  - <Ne|not|negation> <les|them|object> <touchez|touch|verb> <pas|not|negation>. = Don't touch them.
exercises:
  listen-to-me:
    choice: ___ bien. = Listen to me carefully.
    answer: Écoute-moi
    wrong: Écoute-me | M'écoute
    why: After a positive command, *me* becomes *moi*.
  dont-touch-it:
    choice: Which sentence means "Don't touch it"?
    answer: Ne le touche pas.
    wrong: Ne touche-le pas. | Ne touche pas le.
    why: In a negative command, the pronoun goes back before the verb.
  go-ahead:
    choice: Tu es prêt ? ___ ! = Are you ready? Go ahead!
    answer: Vas-y
    wrong: Va-y | Y va
    why: The command *va* regains its *-s* before *y*.
  give-it-back:
    choice: C'est mon stylo. ___ ! = That's my pen. Give it back to me!
    answer: Rends-le-moi
    wrong: Rends-me-le | Me le rends
    why: After the verb, *le* comes first and *me* becomes *moi*.
  tell-them:
    gap: Dites-___ bonjour. = Say hello to them.
    answer: leur
    why: You say something *à* someone, so the pronoun is indirect *leur*.
  keep-it:
    gap: Cette photo ? Garde-___. = This photo? Keep it.
    answer: la
    why: Feminine *photo* becomes *la*, which keeps its form after the verb.
  take-some:
    gap: Il y a du gâteau. Prenez-___ ! = There is cake. Have some!
    answer: en
    why: The phrase *du gâteau* becomes *en*, joined on with a hyphen.
  dont-tell-him:
    order: Don't talk to him about it.
    answer: Ne lui en parle pas.
    wrong: le
    why: The command is negative, so *lui en* precedes the verb.
  dont-leave-me:
    order: Don't leave me here.
    answer: Ne me laisse pas ici.
    wrong: moi
    why: Before the verb, the pronoun is the ordinary *me*.
  help-me:
    translate: Help me. (polite)
    answer: Aidez-moi. | Aidez-moi, s'il vous (plaît/plait).
    why: The stressed form *moi* follows the verb after a hyphen.
  call-her:
    translate: Call her tomorrow. (to a friend)
    answer: (Appelle-la/Téléphone-lui) demain. | Demain, (appelle-la/téléphone-lui).
    why: The verb *appeler* takes a direct object, so attach *la*.
  dont-wait-for-us:
    translate: Don't wait for us. (polite)
    answer: Ne nous attendez pas.
    why: The negative sends *nous* in front of *attendez*.
