title: The little words “ci” and “ne”
note: |
  Two short words save you from repeating a whole phrase. Like object pronouns, they go before the verb or join an infinitive.

  | Word | Replaces | Example |
  |---|---|---|
  | *ci* | a place | *Vai a Roma? Sì, ci vado.* |
  | *ci* | *a* and a thing | *Pensi al lavoro? Ci penso.* |
  | *ne* | a noun with a quantity | *Hai figli? Ne ho due.* |
  | *ne* | *di* and a thing | *Parli del film? Ne parlo.* |

  So *ci* usually means "there", and *ne* means "of it" or "of them". For "about it", check which preposition the verb takes: *pensare a* gives *ci*, and *parlare di* gives *ne*. The phrase *avere bisogno di*, "to need", also gives *ne*.

  **Watch out:** English can end on a bare number, as in "I have two". Italian cannot. When you leave out the noun and keep the quantity, *ne* is required: *Ne ho due*.
vocabulary:
  - ci = there, about it
  - ne = of it, of them
  - pensare = to think
  - lavoro = work, job
  - avere bisogno di = to need
  - palestra = gym
  - torta = cake
  - fetta = slice
examples:
  - <Ci|there|place> <vado|I go|verb> <ogni giorno|every day|time>. = I go there every day.
  - <Ne|of it|particle> <prendo|I take|verb> <una fetta|a slice|object>. = I'll have a slice.
exercises:
  gym-there:
    choice: In palestra? ___ vado il lunedì. = The gym? I go there on Mondays.
    answer: Ci
    wrong: Ne | La
    why: The place *in palestra* is replaced by *ci*.
  have-two:
    choice: Fratelli? ___ ho due. = Brothers? I have two.
    answer: Ne
    wrong: Li | Gli
    why: A number without its noun needs *ne*.
  talk-about-it:
    choice: Del problema? ___ parliamo domani. = The problem? We'll talk about it tomorrow.
    answer: Ne
    wrong: Lo | La
    why: It is *parlare di*, and *ne* replaces a phrase with *di*.
  whole-cake:
    choice: La torta? ___ porto io. = The cake? I'll bring it.
    answer: La
    wrong: Ne | Ci
    why: You bring the whole cake rather than a quantity of it, so use the direct pronoun.
  think-about-it:
    gap: Pensi al lavoro? Sì, ___ penso spesso. = Do you think about work? Yes, I often think about it.
    answer: ci
    why: It is *pensare a*, and *ci* replaces *a* with a thing.
  how-many-want:
    gap: Quanti ___ vuole? = How many of them would you like?
    answer: ne
    why: The word *quanti* is a quantity with its noun left out.
  been-there:
    gap: A Napoli? ___ siamo stati l'anno scorso. = Naples? We were there last year.
    answer: Ci
    why: The place word *ci* goes before the helping verb.
  want-kilo:
    order: I would like a kilo of them.
    answer: Ne vorrei un chilo.
    wrong: li
    why: The word *ne* precedes the verb, and the quantity follows it.
  dont-need-it:
    order: I don't need it.
    answer: Non ne ho bisogno.
    wrong: lo
    why: The phrase is *avere bisogno di*, so "it" becomes *ne*.
  have-three:
    translate: I have three of them.
    answer: (/Io) ne ho (tre/3). | (/Io) ce ne ho tre.
    why: The words "of them" become *ne*, before *ho*.
  go-there-tomorrow:
    translate: We are going there tomorrow. (use ci)
    answer: (/Noi) ci (andiamo/andremo) domani. | Domani (noi) ci (andiamo/andremo).
    why: A place already mentioned becomes *ci*, before the verb.
  want-go-there:
    translate: I want to go there. (use ci)
    answer: (/Io) (voglio andarci/ci voglio andare).
    why: The word *ci* joins the infinitive or goes before *voglio*.
