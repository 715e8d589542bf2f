title: Before and after
note: |
  *Önce* means "before" and *sonra* means "after". They follow the word that they belong to, which takes the ablative. With verbs, each has a fixed ending of its own.

  | With | Before | After |
  |---|---|---|
  | a noun | *dersten önce* | *dersten sonra* |
  | a verb | *gelmeden önce* | *geldikten sonra* |
  | a length of time | *iki gün önce*, two days ago | *iki gün sonra*, in two days |

  The verb forms are *-meden önce* and *-dikten sonra*, adjusted for harmony: *yatmadan önce, okuduktan sonra, içtikten sonra*.

  **Unlike English**, these verbs show neither tense nor person. The main verb supplies both. If the subjects differ, name the first one: *Sen gittikten sonra uyudum*, "I slept after you left".

  **Watch out:** a length of time takes no ablative. "An hour ago" is simply *bir saat önce*.
vocabulary:
  - önce = before, ago
  - sonra = after, later
  - kahvaltı = breakfast
  - yatmak = to go to bed
  - yıl = year
  - dakika = minute
  - bitmek = to end
  - el = hand
  - yıkamak = to wash
examples:
  - <Yatmadan önce|before going to bed|time> <kitap|book|object> <okurum|I read|verb>. = I read before going to bed.
  - <Ders bittikten sonra|after the lesson ended|time> <eve|home|place> <gittik|we went|verb>. = We went home after the lesson ended.
exercises:
  lets-meet-after-lesson:
    choice: ___ sonra buluşalım. = Let's meet after the lesson.
    answer: Dersten
    wrong: Derste | Derse
    why: A noun before *sonra* takes the ablative.
  call-me-before-you-come:
    choice: ___ önce beni ara. = Call me before you come.
    answer: Gelmeden
    wrong: Geldikten | Geliyorsun
    why: The verb form that goes with *önce* is *-meden*.
  we-went-out-after-drinking-tea:
    choice: Çay ___ sonra çıktık. = We went out after drinking tea.
    answer: içtikten
    wrong: içmeden | içdikten
    why: The form *-dikten* hardens to *-tikten* after *ç*.
  i-came-two-years-ago:
    choice: İki ___ önce geldim. = I came two years ago.
    answer: yıl
    wrong: yıldan | yıllar
    why: A length of time takes no ending before *önce*.
  i-walk-before-breakfast:
    gap: ___ önce yürüyorum. = I walk before breakfast.
    answer: Kahvaltıdan | Kahvaltı (yapmadan/etmeden)
    why: The noun takes *-dan* before *önce*.
  close-window-before-leaving-house:
    gap: Evden ___ önce pencereyi kapat. = Close the window before leaving the house. (çıkmak)
    answer: çıkmadan
    why: A back-vowel stem takes *-madan*.
  i-watched-film-after-reading-book:
    gap: Kitabı ___ sonra filmi izledim. = I watched the film after reading the book. (okumak)
    answer: okuduktan
    why: After *u*, the ending is *-duktan*.
  wash-your-hands-before-meal:
    order: Wash your hands before the meal.
    answer: Yemekten önce ellerini yıka. | Ellerini yemekten önce yıka.
    wrong: sonra
    why: The word *önce* follows the ablative noun.
  i-slept-after-you-left:
    order: I slept after you left.
    answer: Sen gittikten sonra uyudum.
    wrong: gittin
    why: The pronoun *sen* shows who left, since the verb form cannot.
  i-will-come-after-work:
    translate: I will come after work.
    answer: (/Ben) işten sonra (geleceğim/gelirim).
    why: The noun *iş* takes *-ten* before *sonra*.
  ali-came-ten-minutes-ago:
    translate: Ali came ten minutes ago.
    answer: Ali (on/10) dakika (önce/evvel) geldi. | On dakika önce Ali geldi.
    why: After a length of time, *önce* means "ago".
  before-going-to-bed:
    translate: before going to bed
    answer: (yatmadan/yatağa gitmeden/yatağa girmeden/uyumadan) (önce/evvel)
    why: The stem *yat-* takes *-madan*, with no tense or person.
