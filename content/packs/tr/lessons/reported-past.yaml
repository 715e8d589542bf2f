title: The reported past with “-miş”
note: |
  Turkish has two simple past tenses, and the choice shows how you know. Use *-di* for what you witnessed or state as established fact. Use *-miş* (*-mış, -muş, -müş*) for what you were told, worked out from evidence or noticed only afterwards.

  | Turkish | What it conveys |
  |---|---|
  | *Ali geldi.* | Ali came; I saw him. |
  | *Ali gelmiş.* | Ali has come, I hear, or I see his coat. |
  | *Uyumuşum.* | I must have fallen asleep. |
  | *Ali hastaymış.* | Apparently Ali is ill. |

  The personal endings are those of "to be": *gelmişim, gelmişsin, gelmişiz*. The negative is *gelmemiş*. On nouns and adjectives the ending takes *y* after a vowel, and it can refer to the present too.

  **Watch out:** English adds "apparently" only when it matters, but Turkish makes you choose each time. Passing on news with *-di* suggests that you can vouch for it yourself.
tip: Folk tales are told in this tense. They open with *Bir varmış, bir yokmuş*, "Once there was and once there wasn't".
vocabulary:
  - yağmur yağmak = to rain
  - kar yağmak = to snow
  - evlenmek = to get married
  - taşınmak = to move house
  - komşu = neighbour
  - cüzdan = wallet
  - gece = night
  - büyümek = to grow
examples:
  - <Gece|at night|time> <kar|snow|subject> <yağmış|evidently fell|verb>. = It has snowed in the night.
  - <Cüzdanımı|my wallet|object> <evde|at home|place> <unutmuşum|I evidently forgot|verb>. = I must have left my wallet at home.
exercises:
  you-wake-up-and-see-wet-streets:
    choice: You wake up and see wet streets. Choose the sentence that marks the rain as your inference.
    answer: Yağmur yağmış.
    wrong: Yağmur yağdı. | Yağmur yağacak.
    why: You saw the result but not the rain, so the verb takes *-mış*.
  i-hear-ayse-got-married:
    choice: Ayşe ___. = I hear Ayşe got married.
    answer: evlenmiş
    wrong: evlenmış | evlenmişim
    why: Hearsay takes *-miş*, and the subject is Ayşe, not the hearer.
  apparently-teacher-is-ill:
    choice: Öğretmen ___. = Apparently the teacher is ill.
    answer: hastaymış
    wrong: hastamış | hastaydı
    why: An adjective ending in a vowel takes *y* before *-mış*.
  you-watched-ali-leave:
    choice: You watched Ali leave. Choose what you say.
    answer: Ali gitti.
    wrong: Ali gitmiş. | Ali gitmemiş.
    why: An event that you witnessed takes *-di*.
  i-must-have-fallen-asleep-on-bus:
    gap: Otobüste ___. = I must have fallen asleep on the bus. (uyumak)
    answer: uyumuşum | uyuyakalmışım
    why: You noticed only afterwards, so even your own action takes *-muş*.
  apparently-ali-didnt-see-message:
    gap: Ali mesajı ___. = Apparently Ali didn't see the message. (görmek)
    answer: görmemiş
    why: The negative *-me* comes first and sets the vowel of *-miş*.
  how-you-have-grown:
    gap: Sen çok ___! = How you have grown! (büyümek)
    answer: büyümüşsün
    why: Surprise at a result takes *-müş*, followed by *-sün*.
  i-hear-our-neighbour-has-moved-to-izmir:
    order: I hear our neighbour has moved to Izmir.
    answer: Komşumuz İzmir'e taşınmış.
    wrong: taşındı
    why: The ending *-mış* does the work of "I hear".
  it-turns-out-i-left-key-at-home:
    order: It turns out I left the key at home.
    answer: Anahtarı evde unutmuşum. | Evde unutmuşum anahtarı. | Evde anahtarı unutmuşum.
    wrong: unutmuşsun
    why: Forgetting is discovered later, so it naturally takes *-muş*.
  apparently-ali-has-come:
    translate: Apparently Ali has come. (two words)
    answer: Ali gelmiş.
    why: The ending alone says "apparently".
  i-hear-museum-is-closed:
    translate: I hear the museum is closed. (two words)
    answer: Müze (kapalıymış/kapanmış).
    why: On an adjective, *-ymış* reports a present state.
  it-turns-out-milk-has-run-out:
    translate: It turns out the milk has run out. (two words, use bitmek)
    answer: Süt bitmiş.
    why: You found the empty bottle, so the verb takes *-miş*.
