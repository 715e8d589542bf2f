title: Two-part connectors
note: |
  Paired connectors tell the listener early on how two ideas will relate. The partners are fixed, so learn them together.

  | Pair | Meaning |
  |---|---|
  | *sowohl ... als auch* | both ... and |
  | *nicht nur ... sondern auch* | not only ... but also |
  | *entweder ... oder* | either ... or |
  | *weder ... noch* | neither ... nor |
  | *zwar ... aber* | admittedly ... but |
  | *einerseits ... andererseits* | on the one hand ... on the other |
  | *je ... desto* | the more ... the more |

  Most simply stand before the two things that they link: *Sie spricht sowohl Deutsch als auch Englisch*. *Weder ... noch* is already negative, so it needs no *nicht* or *kein*. *Einerseits* and *andererseits* are adverbs, so the verb follows when they open a clause.

  **Watch out:** the halves of *je ... desto* look alike in English but differ in German. Each word is followed by a comparative. The *je* clause then has its verb last, while the *desto* clause has its verb next: *Je mehr ich übe, desto besser spreche ich*.
vocabulary:
  - sowohl ... als auch = both ... and
  - entweder ... oder = either ... or
  - weder ... noch = neither ... nor
  - zwar = admittedly
  - einerseits ... andererseits = on the one hand ... on the other
  - je ... desto = the more ... the more
  - üben = to practise
  - das Fleisch = meat
  - der Fisch = fish
  - anstrengend = tiring
examples:
  - <Ich|I|subject> <esse|eat|verb> <weder|neither|connector> <Fleisch|meat|object> <noch|nor|connector> <Fisch|fish|object>. = I eat neither meat nor fish.
  - <Je mehr|the more|connector> <ich|I|subject> <übe|practise|verb>, <desto besser|the better|connector> <spreche|speak|verb> <ich|I|subject>. = The more I practise, the better I speak.
exercises:
  neither-called:
    choice: Er hat weder angerufen ___ geschrieben. = He has neither called nor written.
    answer: noch
    wrong: oder | nicht
    why: The fixed partner of *weder* is *noch*.
  both-languages:
    choice: Sie spricht ___ Deutsch als auch Englisch. = She speaks both German and English.
    answer: sowohl
    wrong: beide | entweder
    why: The word *beide* counts two things but cannot link them. The partner of *als auch* is *sowohl*.
  not-only:
    choice: Das Hotel ist nicht nur schön, ___ auch billig. = The hotel is not only lovely but also cheap.
    answer: sondern
    wrong: aber | als
    why: After the negative *nicht nur*, "but" is *sondern*.
  desto-order:
    choice: Je früher wir anfangen, desto ___. = The earlier we start, the more we get done.
    answer: mehr schaffen wir
    wrong: mehr wir schaffen | wir schaffen mehr
    why: After *desto* come the comparative, the verb and then the subject.
  admittedly:
    gap: Die Arbeit ist ___ anstrengend, aber interessant. = The work is admittedly tiring, but interesting.
    answer: zwar | zugegebenermaßen | zugegebenermassen
    why: The word *zwar* concedes a point and announces the coming *aber*.
  either-or:
    gap: Wir fahren ___ ans Meer oder nach Berlin. = We are going either to the seaside or to Berlin.
    answer: entweder
    why: The first of two alternatives joined by *oder* is marked by *entweder*.
  other-hand:
    gap: Einerseits möchte ich reisen, ___ muss ich sparen. = On the one hand I'd like to travel, on the other I have to save.
    answer: andererseits | anderseits | andrerseits
    why: The partner of *einerseits* fills first position, so *muss* follows it.
  longer-wait:
    order: The longer we wait, the more expensive it gets.
    answer: Je länger wir warten, desto teurer wird es.
    why: The verb is last in the *je* clause but directly after the comparative in the other.
  not-only-money:
    order: He needs not only money but also time.
    answer: Er braucht nicht nur Geld, sondern auch Zeit. | Nicht nur Geld braucht er, sondern auch Zeit.
    wrong: aber
    why: Each half of the connector stands directly before its noun.
  neither-time-money:
    translate: I have neither time nor money.
    answer: Ich habe weder Zeit noch Geld. | Ich habe weder Geld noch Zeit.
    why: The pair is negative by itself, so no *kein* is added.
  either-today:
    translate: She is coming either today or tomorrow.
    answer: Sie kommt entweder heute oder morgen. | Entweder (kommt sie/sie kommt) heute oder morgen.
    why: Put *entweder* before the first option and *oder* before the second.
  more-read-learn:
    translate: The more I read, the more I learn.
    answer: Je mehr ich lese, (desto/umso) mehr lerne ich.
    why: The order is *ich lese* after *je mehr*, but *lerne ich* after *desto mehr*.
