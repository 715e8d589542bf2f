title: Clock times and days
note: |
  Hindi tells the time with *बजना*, "to chime". Ask *कितने बजे हैं*. The answer is *एक बजा है* for one o'clock, and *दो बजे हैं* and so on for the rest. To say **at** a time, use *बजे* with no postposition: *पाँच बजे आइए*.

  | Time | Hindi | Literally |
  |---|---|---|
  | 4:15 | *सवा चार* | a quarter more than four |
  | 4:30 | *साढ़े चार* | a half more than four |
  | 4:45 | *पौने पाँच* | a quarter less than five |
  | 1:30 | *डेढ़* | one and a half |
  | 2:30 | *ढाई* | two and a half |

  Days of the week and most parts of the day take *को*: *सोमवार को*, "on Monday", and *शाम को*, "in the evening". The word *सुबह*, "in the morning", usually stands alone.

  **Unlike English**, Hindi goes from the larger unit to the smaller: *कल सुबह सात बजे*, "at seven tomorrow morning".

  **Watch out:** *साढ़े* starts at three. Half past one and half past two have only their own words.
tip: The same fractions are used for money and weight. In a market, *डेढ़ सौ* is 150 rupees and *ढाई सौ* is 250.
vocabulary:
  - बजे = o'clock = baje
  - सवा = a quarter past = savā
  - साढ़े = half past = sāṛhe
  - पौने = a quarter to = paune
  - डेढ़ = one and a half = ḍeṛh
  - ढाई = two and a half = ḍhāī
  - सुबह = morning = subah
  - शाम = evening = śām
  - रात = night = rāt
  - सोमवार = Monday = somvār
  - रविवार = Sunday = ravivār
  - ग्यारह = eleven = gyārah
  - बारह = twelve = bārah
  - खुलना = to open = khulnā
examples:
  - <दुकान|shop|subject> <साढ़े दस बजे|at half past ten|time> <खुलती है|opens|verb>। = The shop opens at half past ten. = dukān sāṛhe das baje khultī hai.
  - <सोमवार को|on Monday|time> <ग्यारह बजे|at eleven|time> <आइए|please come|verb>। = Please come at eleven on Monday. = somvār ko gyārah baje āie.
exercises:
  which-time-is-2-30:
    choice: Which time is 2:30?
    answer: ढाई बजे
    wrong: साढ़े दो बजे | डेढ़ बजे
    why: Two and a half has its own word, *ढाई*.
  which-time-is-5-45:
    choice: Which time is 5:45?
    answer: पौने छह बजे
    wrong: पौने पाँच बजे | सवा छह बजे
    why: The word *पौने* takes a quarter off the next hour, six.
  it-is-one-oclock:
    choice: एक ___ है। = It is one o'clock. = ek ___ hai.
    answer: बजा
    wrong: बजी | बजना
    why: One chime is singular, so use *बजा*.
  bank-is-closed-on-sunday:
    choice: बैंक रविवार ___ बंद है। = The bank is closed on Sunday. = baiṅk ravivār ___ band hai.
    answer: को
    wrong: पर | में
    why: Days of the week take *को*.
  train-comes-quarter-past-eight:
    gap: ट्रेन ___ आठ बजे आती है। = The train comes at a quarter past eight. = ṭren ___ āṭh baje ātī hai.
    answer: सवा
    wrong: साढ़े | पौने
    why: The word *सवा* adds a quarter to the hour after it.
  what-time-you-get-up:
    gap: आप ___ बजे उठते हैं? = At what time do you get up? = āp ___ baje uṭhte haĩ?
    answer: कितने
    wrong: कब | क्या
    why: Hindi asks "at how many chimes", *कितने बजे*.
  we-eat-half-past-one:
    gap: हम ___ बजे खाना खाते हैं। = We eat at half past one. = ham ___ baje khānā khāte haĩ.
    answer: डेढ़
    wrong: ढाई | साढ़े
    why: One and a half is the single word *डेढ़*.
  come-at-nine-tomorrow-morning:
    order: Please come at nine tomorrow morning.
    answer: कल सुबह नौ बजे आइए।
    wrong: पर
    why: Go from the day to the part of the day to the hour.
  children-play-in-evening:
    order: The children play in the evening.
    answer: बच्चे शाम को खेलते हैं। | शाम को बच्चे खेलते हैं।
    wrong: पर
    why: The evening takes *को*, like the days of the week.
  it-is-twelve-oclock:
    translate: It is twelve o'clock.
    answer: (/अभी) बारह (बजे/बज गए/बज गये/बज रहे) हैं।
    wrong: बजा | है
    why: Twelve chimes are plural, so both words are plural.
  i-get-up-six-oclock:
    translate: I get up at six o'clock.
    answer: (मैं) (छह/छः) बजे (उठता/उठती/उठ जाता/उठ जाती) (हूँ/हूं)।
    wrong: पर
    why: The word *बजे* already means "at".
  she-came-half-past-three:
    translate: She came at half past three.
    answer: (वह/वो/यह/ये) साढ़े तीन बजे (आई/आयी)(/ थी)। | (वे/वो/ये) साढ़े तीन बजे (आईं/आयीं/आई थीं/आयी थीं)। | साढ़े तीन बजे (वह/वो) (आई/आयी)(/ थी)।
    wrong: ढाई | सवा
    why: From three upwards, "half past" is *साढ़े* before the hour.
