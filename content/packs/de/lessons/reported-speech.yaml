title: Reported speech with “Konjunktiv I”
note: |
  News reports mark other people's claims with a special form, *Konjunktiv I*. It means "so they say" without taking sides. You mostly need the *er* form, which is the infinitive minus its *-n*.

  | Direct | Reported |
  |---|---|
  | *er ist, sie sind* | *er sei, sie seien* |
  | *er hat* | *er habe* |
  | *er kann* | *er könne* |
  | *er wird* | *er werde* |
  | *es gibt* | *es gebe* |

  Only *sein* is irregular. Where the form would look like the ordinary present, as in *sie haben*, use *Konjunktiv II* instead: *sie hätten*.

  Any past tense is reported with *habe* or *sei* and a participle: *Er sagte, er habe nichts gesehen*. Without *dass*, the verb stays second. Yes-or-no questions are reported with *ob*. In conversation, people generally use the ordinary forms instead.

  **Watch out:** English shifts the tense back, turning "I am ill" into "he said he was ill". German keeps the original tense: *Er sagte, er sei krank*.
tip: To hear this form in action, watch the *Tagesschau*. Its main edition runs for fifteen minutes from eight in the evening, which is why German prime time starts at a quarter past.
vocabulary:
  - die Ministerin = minister (woman)
  - der Sprecher = spokesman
  - der Zeuge = witness
  - die Firma = company
  - die Polizei = police
  - die Lage = situation
  - die Gefahr = danger
  - behaupten = to claim
  - erklären = to state, to explain
  - ernst = serious
  - zu teuer = too expensive
examples:
  - <Die Ministerin|the minister|subject> <sagte|said|verb>, <die Lage|the situation|subject> <sei|is reportedly|verb> <ernst|serious|complement>. = The minister said the situation was serious.
  - <Der Zeuge|the witness|subject> <behauptet|claims|verb>, <er|he|subject> <habe|has reportedly|verb> <nichts|nothing|object> <gesehen|seen|verb>. = The witness claims he saw nothing.
exercises:
  plan-expensive:
    choice: Die Ministerin sagte, der Plan ___ zu teuer. = The minister said the plan was too expensive.
    answer: sei
    wrong: seien | seid
    why: One plan takes the singular *sei*, which has no ending.
  no-danger:
    choice: Die Polizei erklärte, es ___ keine Gefahr. = The police stated there was no danger. (Konjunktiv I)
    answer: gebe
    wrong: gibe | gab
    why: The form comes straight from the infinitive *geben*, with no vowel change.
  had-gone-home:
    choice: Der Zeuge sagte, er ___ nach Hause gegangen. = The witness said he had gone home.
    answer: sei
    wrong: habe | werde
    why: He said *ich bin gegangen*, so the report uses the matching form of *sein*.
  plural-substitute:
    choice: Die Leute sagten, sie ___ Angst. = The people said they were afraid. (clearly marked as a report)
    answer: hätten
    wrong: habe | seien
    why: Plural *haben* would look like the ordinary present, so *hätten* stands in.
  could-not-pay:
    gap: Die Firma erklärte, sie ___ nicht bezahlen. = The company stated it could not pay. (können, Konjunktiv I)
    answer: könne
    why: Take the *-n* off *können*. The umlaut of the infinitive stays.
  trains-punctual:
    gap: Der Sprecher behauptet, die Züge ___ pünktlich. = The spokesman claims the trains are on time. (Konjunktiv I)
    answer: seien
    why: The verb *sein* has a distinct plural form, so no substitute is needed.
  would-come:
    gap: Sie sagte, sie ___ bald kommen. = She said she would come soon. (werden, Konjunktiv I)
    answer: werde
    why: Her words were in the future, so English "would" corresponds to *werde*.
  knew-nothing:
    order: Paul claims he knew nothing.
    answer: Paul behauptet, er habe nichts gewusst. | Er habe nichts gewusst, behauptet Paul.
    wrong: sei
    why: The past is reported with *habe* in second position and the participle last.
  asked-whether:
    order: She asked whether that was possible.
    answer: Sie fragte, ob das möglich sei. | Ob das möglich sei, fragte sie.
    wrong: wenn
    why: A reported yes-or-no question takes *ob*, which sends *sei* to the end.
  said-ill:
    translate: He said he was ill. (his words were "I am ill"; use Konjunktiv I)
    answer: Er (sagte/hat gesagt), er sei krank. | Er (sagte/hat gesagt), dass er krank sei.
    why: His own words were in the present, so English "was" becomes *sei*.
  says-no-time:
    translate: She says she has no time. (use Konjunktiv I)
    answer: Sie sagt, sie habe keine Zeit. | Sie sagt, dass sie keine Zeit habe.
    why: The reported form of *hat* is *habe*, built from the infinitive.
  says-must-work:
    translate: He says he has to work. (use Konjunktiv I)
    answer: Er sagt, er müsse arbeiten. | Er sagt, dass er arbeiten müsse.
    why: The infinitive *müssen* without its *-n* gives *müsse*.
