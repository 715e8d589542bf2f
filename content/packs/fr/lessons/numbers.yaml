title: Numbers to 100 and prices
note: |
  Learn the first sixteen numbers and the tens, and you can build the rest.

  | Numbers | French |
  |---|---|
  | 1 to 5 | *un, deux, trois, quatre, cinq* |
  | 6 to 10 | *six, sept, huit, neuf, dix* |
  | 11 to 16 | *onze, douze, treize, quatorze, quinze, seize* |
  | 17 to 19 | *dix-sept, dix-huit, dix-neuf* |
  | 20, 30, 40 | *vingt, trente, quarante* |
  | 50, 60, 100 | *cinquante, soixante, cent* |

  Join tens and units with a hyphen, as in *vingt-deux*. From 21 to 61, "one" is joined with *et*: *trente et un*. Before a feminine noun, *un* becomes *une*.

  **Unlike English**, French does sums after 69. Seventy is *soixante-dix*, "sixty-ten", 71 is *soixante et onze* and 72 is *soixante-douze*. Eighty is *quatre-vingts*, "four twenties". It loses its *-s* before another number: 81 is *quatre-vingt-un*, 90 is *quatre-vingt-dix* and 91 is *quatre-vingt-onze*.

  In a price, the cents follow the word *euros*: *deux euros cinquante*.

  **Watch out:** when you hear *soixante* or *quatre-vingt*, wait for the end before you write the first digit.
tip: French price tags put a comma before the cents and the euro sign last, as in 2,50 €. In Belgium and Switzerland you will hear *septante* for 70 and *nonante* for 90.
vocabulary:
  - coûter = to cost
  - un euro = a euro
  - un billet = a ticket
  - un croissant = a croissant
  - une personne = a person
  - ça = that, it
  - s'il vous plaît = please
examples:
  - <Le livre|the book|subject> <coûte|costs|verb> <douze euros|twelve euros|object>. = The book costs twelve euros.
  - <Il y a|there are|verb> <soixante-quinze personnes|sixty-fifteen people|object>. = There are seventy-five people.
exercises:
  fifteen:
    choice: Ça coûte ___ euros. = It costs fifteen euros.
    answer: quinze
    wrong: cinquante | cinq
    why: The numbers from 11 to 16 end in *-ze*, while *cinquante* is fifty.
  seventy:
    choice: Le billet coûte ___ euros. = The ticket costs seventy euros.
    answer: soixante-dix
    wrong: dix-sept | soixante-sept
    why: In France, seventy is counted as sixty plus ten.
  ninety-two:
    choice: Which number is 92?
    answer: quatre-vingt-douze
    wrong: quatre-vingt-deux | soixante-douze
    why: Four twenties make eighty, and *douze* adds the remaining twelve.
  twenty-one:
    choice: Il y a ___ personnes. = There are twenty-one people.
    answer: vingt et une
    wrong: vingt et un | vingt-une
    why: Twenty-one is joined with *et*, and *personne* is feminine, so it ends in *une*.
  three-croissants:
    gap: ___ croissants, s'il vous plaît. = Three croissants, please.
    answer: Trois
    why: The number takes the place of the article, so no *des* is needed.
  eighteen:
    gap: Il y a ___ enfants. = There are eighteen children.
    answer: dix-huit
    why: Eighteen is built as "ten-eight", with a hyphen.
  forty-five:
    gap: Ça coûte ___ euros. = It costs forty-five euros.
    answer: quarante-cinq
    why: The ten *quarante* and the unit *cinq* are joined by a hyphen, without *et*.
  coffee-price:
    order: The coffee costs two euros fifty.
    answer: Le café coûte deux euros cinquante.
    wrong: quinze
    why: The word *euros* stands between the euros and the cents.
  eighty-houses:
    order: There are eighty houses.
    answer: Il y a quatre-vingts maisons.
    wrong: vingt-quatre
    why: Four before twenty multiplies it. The other way round, it makes 24.
  two-tickets:
    translate: Two tickets, please. (polite)
    answer: Deux (billets/tickets/places), s'il vous (plaît/plait).
    why: After *deux*, the noun takes its plural *-s*.
  ten-euros:
    translate: The book costs ten euros.
    answer: Le livre (coûte/coute) dix euros.
    why: One book takes *coûte*. The *x* of *dix* links to *euros* as a "z".
  thirty-cars:
    translate: There are thirty cars.
    answer: Il y a trente voitures.
    why: The number *trente* does not change, but the noun is plural.
