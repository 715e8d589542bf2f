title: Was and were
note: |
  To put a noun, adjective or place in the past, attach the past ending *-di* directly to it, with the short personal endings that you know from verbs. After a vowel, add *y* first.

  | Present | Past | English |
  |---|---|---|
  | *yorgunum* | *yorgundum* | I was tired |
  | *hastasın* | *hastaydın* | you were ill |
  | *soğuk* | *soğuktu* | it was cold |
  | *evdeyiz* | *evdeydik* | we were at home |
  | *hazır değilim* | *hazır değildim* | I was not ready |
  | *var, yok* | *vardı, yoktu* | there was, there wasn't |

  *Vardı* and *yoktu* also give you the past of "have": *Bir köpeğim vardı*, "I had a dog".

  In a question, the past ending moves onto the particle: *Evde miydin?*, "Were you at home?"

  **Watch out:** verbs take no *y* before *-di*, but other words do. Compare the verb *okudum*, "I read", with the adjective *mutluydum*, "I was happy".
vocabulary:
  - geçen hafta = last week
  - tatil = holiday
  - kalabalık = crowded
  - kapalı = closed
  - yemek = food, meal
examples:
  - <Dün|yesterday|time> <evdeydim|at home-I was|place>. = I was at home yesterday.
  - <Otelde|at the hotel|place> <sıcak su|hot water|subject> <yoktu|there was not|verb>. = There was no hot water at the hotel.
exercises:
  i-was-ill-yesterday:
    choice: Dün ___. = I was ill yesterday.
    answer: hastaydım
    wrong: hastadım | hastayım
    why: An adjective ending in a vowel needs *y* before the past.
  weather-was-cold:
    choice: Hava ___. = The weather was cold.
    answer: soğuktu
    wrong: soğukdu | soğuktı
    why: Voiceless *k* gives *t*, and the vowel copies *u*.
  were-you-at-home:
    choice: Choose "Were you at home?"
    answer: Evde miydin?
    wrong: Evdeydin mi? | Evde misin?
    why: The past and the person both move onto the particle.
  i-had-no-money:
    choice: Param ___. = I had no money.
    answer: yoktu
    wrong: yokdu | değildi
    why: The past of *yok* is *yoktu*.
  we-were-on-holiday-last-week:
    gap: Geçen hafta biz ___. = We were on holiday last week. (tatil)
    answer: tatildeydik
    why: The locative comes first, then *-ydi* and *-k* for "we".
  i-was-not-ready:
    gap: Ben hazır ___. = I was not ready.
    answer: değildim
    why: In the negative, *değil* takes the past ending.
  museum-was-closed:
    gap: Müze ___. = The museum was closed.
    answer: kapalıydı | kapalı idi
    why: The final vowel of *kapalı* calls for *y*.
  bus-was-very-crowded:
    order: The bus was very crowded.
    answer: Otobüs çok kalabalıktı. | Çok kalabalıktı otobüs.
    wrong: kalabalık
    why: The adjective itself carries the past.
  we-had-small-cat:
    order: We had a small cat.
    answer: Küçük bir kedimiz vardı. | Bir küçük kedimiz vardı.
    wrong: var
    why: The past of having is a possessive followed by *vardı*.
  i-was-very-tired:
    translate: I was very tired.
    answer: (/Ben) çok yorgundum.
    why: The adjective takes *-du* and then *-m*.
  where-were-you:
    translate: Where were you? (to a friend)
    answer: (/Sen) neredeydin? | Neredeydin sen?
    why: The question word ends in a vowel, so it takes *-ydin*.
  film-was-very-good:
    translate: The film was very good.
    answer: Film çok (iyiydi/güzeldi).
    why: The past ending attaches to the adjective, with no separate verb.
