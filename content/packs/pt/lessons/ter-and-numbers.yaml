title: Having and counting with “ter”
note: |
  *Ter* means "to have".

  | Person | Ter |
  |---|---|
  | *eu* | *tenho* |
  | *você, ele, ela* | *tem* |
  | *nós* | *temos* |
  | *vocês, eles, elas* | *têm* |

  *Tem* and *têm* sound the same; the accent marks the plural in writing.

  **Unlike English**, you "have" your age: *Tenho vinte anos*, "I have twenty years". With no subject, *tem* is also the everyday Brazilian "there is" or "there are": *Tem um banco aqui*. Formal writing uses *há* for this.

  To count what you have: *um, dois, três, quatro, cinco, seis, sete, oito, nove, dez*. From eleven: *onze, doze, treze, catorze, quinze, dezesseis, dezessete, dezoito, dezenove*. Then come *vinte* (20), *trinta* (30), *quarenta* (40) and *cinquenta* (50), joined to units with *e*: *trinta e cinco*.

  **Watch out:** "two" has a gender, just like "one". Say *dois carros* but *duas casas*.
tip: When Brazilians read out a phone number, they usually say *meia* for six. It is short for *meia dúzia*, half a dozen, and keeps *seis* from being misheard as *três*.
vocabulary:
  - o ano = the year
  - o filho = the son
  - a filha = the daughter
  - a irmã = the sister
  - o gato = the cat
  - o banco = the bank
  - a farmácia = the pharmacy
  - dois, duas = two
  - vinte = twenty
  - trinta = thirty
examples:
  - <Eu|I|subject> <tenho|have|verb> <vinte anos|twenty years|object>. = I am twenty years old.
  - <Eles|they|subject> <têm|have|verb> <duas filhas|two daughters|object>. = They have two daughters.
  - <Tem|there is|verb> <um banco|a bank|object> <aqui|here|place>. = There is a bank here.
exercises:
  my-age:
    choice: Eu ___ trinta anos. = I am thirty years old.
    answer: tenho
    wrong: sou | estou
    why: Age is something you have, so neither verb for "to be" fits.
  duas-irmas:
    choice: Pedro tem ___ irmãs. = Pedro has two sisters.
    answer: duas
    wrong: dois | doze
    why: Before the feminine noun *irmãs*, "two" is *duas*.
  eles-tem:
    choice: Elas ___ um gato. = They have a cat.
    answer: têm
    wrong: tem | temos
    why: A plural subject takes *têm*, written with an accent.
  there-is:
    choice: ___ uma farmácia na estação. = There is a pharmacy at the station.
    answer: Tem
    wrong: Têm | Tenho
    why: For "there is", use singular *tem* with no subject.
  temos:
    gap: Nós ___ três filhos. = We have three children.
    answer: temos
    why: With *nós*, the verb *ter* takes the ending *-mos*.
  dois-problemas:
    gap: Tenho ___ problemas. = I have two problems. (in words)
    answer: dois
    why: The noun *problema* is masculine, so "two" is *dois*.
  her-age:
    gap: Ana ___ quinze anos. = Ana is fifteen.
    answer: tem
    why: Ana "has" fifteen years, and one other person takes *tem*.
  house-rooms:
    order: The house has four bedrooms.
    answer: A casa tem quatro quartos.
    wrong: têm
    why: The subject is one house, so the verb is *tem*. The number *quatro* comes before the noun *quartos*.
  no-key:
    order: I do not have the key.
    answer: Eu não tenho a chave. | Não tenho a chave.
    wrong: tem
    why: There is no word for "do", so *não* goes straight before *tenho*.
  he-twenty:
    translate: He is twenty years old.
    answer: (Ele) tem (vinte/20) anos (/de idade).
    why: Give an age with *ter*, the number and *anos*.
  two-houses:
    translate: I have two houses. (in words)
    answer: (Eu) tenho duas casas.
    why: The noun *casa* is feminine, so the number is *duas*.
  hotel-here:
    translate: Is there a hotel here?
    answer: (Tem/Há/Existe) (um/algum/) hotel (aqui/por aqui)? | Aqui (tem/há) (um/algum/) hotel?
    why: The same *tem* means both "there is" and "is there".
