title: Places with “a”, “in” and “da”
note: |
  English chooses between "to" and "in" by whether you are moving. Italian chooses by the kind of place, and uses the same word for going there and being there: *vado a Roma, sono a Roma*.

  | Preposition | Used with | Example |
  |---|---|---|
  | *a* | towns and cities | *a Milano* |
  | *in* | countries and regions | *in Italia, in Toscana* |
  | *da* | a person's home or workplace | *da Marco* |
  | *in* | vehicles | *in treno, in macchina* |

  Some everyday places have a fixed preposition and no article. Learn them as phrases: *a casa, a scuola, a letto*, but *in centro, in ufficio, in banca*. "On foot" is *a piedi*.

  With a place, *da* means "from": *Il treno parte da Napoli*.

  **Watch out:** "to Italy" is *in Italia*. Using *a* with a country is one of the commonest learner mistakes.
vocabulary:
  - Italia = Italy
  - Francia = France
  - Toscana = Tuscany
  - Firenze = Florence
  - scuola = school
  - centro = town centre
  - ufficio = office
  - banca = bank
  - a piedi = on foot
examples:
  - <Abito|I live|verb> <a Firenze|at Florence|place>, <in Toscana|in Tuscany|place>. = I live in Florence, in Tuscany.
  - <Andiamo|we go|verb> <da Marco|to Marco's|place> <in macchina|in car|detail>. = We're going to Marco's by car.
exercises:
  to-italy:
    choice: Vado ___ Italia. = I'm going to Italy.
    answer: in
    wrong: a | da
    why: A country takes *in*, even when you are travelling to it.
  in-milan:
    choice: Anna abita ___ Milano. = Anna lives in Milan.
    answer: a
    wrong: in | di
    why: A city takes *a*, even when English says "in".
  at-lucas:
    choice: Oggi mangiamo ___ Luca. = Today we're eating at Luca's.
    answer: da
    wrong: a | in
    why: Someone's home is *da* plus the person.
  by-train:
    choice: Partono ___ treno. = They are leaving by train.
    answer: in
    wrong: a | da
    why: A means of transport takes *in*.
  to-school:
    gap: I ragazzi vanno ___ scuola. = The boys go to school.
    answer: a
    why: The fixed phrase is *a scuola*, with no article.
  in-tuscany:
    gap: Firenze è ___ Toscana. = Florence is in Tuscany.
    answer: in
    why: A region behaves like a country.
  from-naples:
    gap: Il treno arriva ___ Napoli. = The train is arriving from Naples.
    answer: da
    why: Before a place, *da* marks where a journey starts.
  walk-to-centre:
    order: We go to the centre on foot.
    answer: Andiamo in centro a piedi. | Andiamo a piedi in centro. | In centro andiamo a piedi.
    wrong: da
    why: Both *in centro* and *a piedi* are fixed phrases.
  father-bank:
    order: My father works in a bank.
    answer: Mio padre lavora in banca.
    wrong: a
    why: The phrase *in banca* needs no article.
  go-to-rome:
    translate: I am going to Rome.
    answer: (/Io) (vado/sto andando) a Roma.
    why: Rome is a city, so it takes *a*.
  live-in-france:
    translate: They live in France.
    answer: (/Loro) (abitano/vivono) in Francia.
    why: France is a country, so it takes *in*.
  we-in-florence:
    translate: We are in Florence.
    answer: (/Noi) siamo a Firenze.
    why: A city keeps *a* when you are already there.
