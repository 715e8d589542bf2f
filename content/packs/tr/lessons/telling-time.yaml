title: Telling the time
note: |
  Ask the time with *Saat kaç?* and answer with *Saat üç*, "It's three o'clock". Half past is *buçuk*: *üç buçuk*. To say when something happens, ask *Saat kaçta?* and use the locative: *üçte, üç buçukta*.

  With minutes or *çeyrek* (quarter), the hour comes first. It takes the accusative for "past" and the dative for "to".

  | Clock | It is | At |
  |---|---|---|
  | 3:10 | *üçü on geçiyor* | *üçü on geçe* |
  | 3:15 | *üçü çeyrek geçiyor* | *üçü çeyrek geçe* |
  | 2:50 | *üçe on var* | *üçe on kala* |
  | 2:45 | *üçe çeyrek var* | *üçe çeyrek kala* |

  Literally, "ten is passing three" and "there are ten to three". The number *dört* softens before these endings: *dördü, dörde*.

  **Watch out:** the position of *saat* matters. *Saat iki* is "two o'clock", but *iki saat* is "two hours".
vocabulary:
  - saat = hour, clock
  - buçuk = half past
  - çeyrek = quarter
  - altı = six
  - yedi = seven
  - sekiz = eight
  - dokuz = nine
  - kalkmak = to depart, to get up
examples:
  - <Ders|the lesson|subject> <dokuz buçukta|at nine and a half|time> <başlıyor|starts|verb>. = The lesson starts at half past nine.
  - <Beşe çeyrek kala|at a quarter to five|time> <geldim|I came|verb>. = I came at a quarter to five.
exercises:
  it-is-two-oclock:
    choice: Choose "It is two o'clock".
    answer: Saat iki.
    wrong: İki saat. | Saat ikide.
    why: For clock time, *saat* comes before the number.
  it-is-ten-past-five:
    choice: Saat ___ on geçiyor. = It is ten past five.
    answer: beşi
    wrong: beşe | beşte
    why: With *geçiyor*, the hour takes the accusative.
  it-is-quarter-to-six:
    choice: Saat ___ çeyrek var. = It is a quarter to six.
    answer: altıya
    wrong: altıyı | altıda
    why: With *var*, the hour takes the dative.
  train-leaves-at-ten-to-eight:
    choice: Tren sekize on ___ kalkıyor. = The train leaves at ten to eight.
    answer: kala
    wrong: var | geçe
    why: An event before the hour uses *kala*.
  what-time-does-film-start:
    gap: Film saat ___ başlıyor? = What time does the film start?
    answer: kaçta
    why: Asking when something happens needs the locative on *kaç*.
  i-got-up-at-half-past-seven:
    gap: Yedi ___ kalktım. = I got up at half past seven.
    answer: buçukta | otuzda
    why: The locative goes on the last word of the time.
  we-came-at-quarter-past-nine:
    gap: Dokuzu çeyrek ___ geldik. = We came at a quarter past nine.
    answer: geçe
    why: An event after the hour uses *geçe*.
  it-is-quarter-past-four:
    order: It is a quarter past four.
    answer: (Saat) dördü çeyrek geçiyor.
    wrong: dörde
    why: The hour comes first, in the accusative, with its *t* softened.
  bus-will-come-at-half-past-ten:
    order: The bus will come at half past ten.
    answer: Otobüs on buçukta gelecek. | On buçukta otobüs gelecek.
    wrong: buçuk
    why: The time of an event takes the locative.
  what-time-is-it:
    translate: What time is it?
    answer: Saat kaç?
    why: Literally, you ask "the hour is how many?"
  lets-meet-at-three-oclock:
    translate: Let's meet at three o'clock. (number in words)
    answer: (/Hadi) (saat) üçte (buluşalım/görüşelim).
    why: The voiceless *ç* of *üç* gives *-te*.
  i-waited-for-two-hours:
    translate: I waited for two hours. (number in words)
    answer: (/Ben) iki saat (/boyunca) bekledim.
    why: A duration puts the number first and needs no word for "for".
