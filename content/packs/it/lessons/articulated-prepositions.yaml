title: Prepositions joined to the article
note: |
  When *a*, *di*, *da*, *in* or *su* (on) comes before a definite article, the two merge into one word. You cannot keep them apart: *a* plus *il* is always *al*.

  | Article | With a | With in |
  |---|---|---|
  | *il* | *al* | *nel* |
  | *lo* | *allo* | *nello* |
  | *la* | *alla* | *nella* |
  | *l'* | *all'* | *nell'* |
  | *i* | *ai* | *nei* |
  | *gli* | *agli* | *negli* |
  | *le* | *alle* | *nelle* |

  The endings are the ones you know from *quello*. *Da* and *su* work just like *a*: *dal, dalla, sul, sulla*. *Di* changes its vowel: *del, dello, della, dei*. The prepositions *con* and *per* (for) normally stay separate.

  First work out which article the noun takes, and then attach the preposition to it.

  **Watch out:** the article of a possessive merges too. "In my bag" is *nella mia borsa*.
tip: In many Italian bars, a coffee costs less *al banco*, standing at the counter, than *al tavolo*, where you pay for table service.
vocabulary:
  - su = on
  - per = for
  - cinema = cinema (masculine)
  - mare = sea (masculine)
  - stadio = stadium
  - aeroporto = airport
  - medico = doctor
  - porta = door
examples:
  - <Le chiavi|the keys|subject> <sono|are|verb> <sul tavolo|on the table|place>. = The keys are on the table.
  - <Andiamo|we go|verb> <al mare|to the sea|place>. = We're going to the seaside.
exercises:
  to-cinema:
    choice: Vado ___ cinema. = I'm going to the cinema.
    answer: al
    wrong: a il | alla
    why: It is *il cinema*, and *a* plus *il* gives *al*.
  in-bag:
    choice: Il telefono è ___ borsa. = The phone is in the bag.
    answer: nella
    wrong: in la | nel
    why: The preposition *in* plus *la* gives *nella*.
  to-stadium:
    choice: Andiamo ___ stadio. = We're going to the stadium.
    answer: allo
    wrong: al | alla
    why: It is *lo stadio*, so the merged form is *allo*.
  students-books:
    choice: Sono i libri ___ studenti. = They are the students' books.
    answer: degli
    wrong: dei | di gli
    why: The owners are *gli studenti*, and *di* plus *gli* gives *degli*.
  on-bed:
    gap: Il gatto dorme ___ letto. = The cat sleeps on the bed. (su)
    answer: sul
    why: The preposition *su* merges with the *il* of *il letto*.
  to-doctor:
    gap: Domani vado ___ medico. = Tomorrow I'm going to the doctor's.
    answer: dal
    why: Going to a person takes *da*, which merges with *il*.
  room-key:
    gap: Dov'è la chiave ___ camera? = Where is the key of the room?
    answer: della
    why: The preposition *di* plus *la* gives *della*.
  in-my-backpack:
    order: The passport is in my backpack.
    answer: Il passaporto è nel mio zaino.
    wrong: nello
    why: The next word is *mio*, which takes *il*, so the form is *nel*.
  bathroom-door:
    order: The bathroom door is open.
    answer: La porta del bagno è aperta. | È aperta la porta del bagno.
    wrong: della
    why: Italian says "the door of the bathroom", and *di* plus *il* gives *del*.
  on-chair:
    translate: The jacket is on the chair.
    answer: La giacca è (sulla/sopra la) sedia.
    why: The preposition *su* plus *la* gives *sulla*, spelt with *ll*.
  at-airport:
    translate: We are at the airport.
    answer: (/Noi) siamo (all'aeroporto/in aeroporto).
    why: It is *l'aeroporto*, so *a* becomes *all'*.
  to-museum:
    translate: Anna goes to the museum.
    answer: Anna va al museo.
    why: It is *il museo*, so "to the" is *al*.
