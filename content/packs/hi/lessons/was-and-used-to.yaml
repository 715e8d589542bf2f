title: Was, was doing and used to do
note: |
  The past of "to be" ignores person. It shows only gender and number.

  | Subject | Singular | Plural or respected |
  |---|---|---|
  | Masculine | *था* | *थे* |
  | Feminine | *थी* | *थीं* |

  So a man says *मैं घर पर था*, "I was at home", and a woman says *मैं घर पर थी*.

  Put this word in place of the present of "to be", and the patterns you know move into the past.

  | Present | Past | Meaning |
  |---|---|---|
  | *वह जा रहा है* | *वह जा रहा था* | he was going |
  | *वह जाता है* | *वह जाता था* | he used to go |
  | *मेरे पास कार है* | *मेरे पास कार थी* | I had a car |

  In the feminine plural, only the last word takes the nasal dot: *वे जाती थीं*.

  **Watch out:** English often uses its simple past for old habits, as in "I walked to school as a child". Hindi needs the habitual with *था* for anything that you did regularly.
tip: The word *कल* means both "yesterday" and "tomorrow", and *परसों* is two days away in either direction. Only the tense of the verb tells you which is meant.
vocabulary:
  - था = was (masculine) = thā
  - थी = was (feminine) = thī
  - थे = were (masculine) = the
  - थीं = were (feminine) = thī̃
  - बचपन = childhood = bacpan
  - खेलना = to play = khelnā
  - क्रिकेट = cricket = krikeṭ
  - मौसम = weather = mausam
  - साइकिल = bicycle = sāikil
  - तब = then = tab
examples:
  - <कल|yesterday|time> <मौसम|weather|subject> <अच्छा|good|complement> <था|was|verb>। = The weather was good yesterday. = kal mausam acchā thā.
  - <बचपन में|in childhood|time> <हम|we|subject> <क्रिकेट|cricket|object> <खेलते थे|used to play|verb>। = As children we used to play cricket. = bacpan mẽ ham krikeṭ khelte the.
exercises:
  sita-was-at-home-yesterday:
    choice: सीता कल घर पर ___। = Sita was at home yesterday. = sītā kal ghar par ___.
    answer: थी
    wrong: था | थे
    why: One woman takes *थी*.
  where-were-you:
    choice: आप कहाँ ___? = Where were you? (to a man) = āp kahā̃ ___?
    answer: थे
    wrong: था | थी
    why: Polite *आप* is plural in the past too.
  as-child-ram-drank-milk:
    choice: बचपन में राम रोज़ दूध ___ था। = As a child Ram drank milk every day. = bacpan mẽ rām roz dūdh ___ thā.
    answer: पीता
    wrong: पी | पीती
    why: A daily habit in the past needs the habitual form, matching Ram.
  ram-had-bicycle:
    choice: राम के पास एक साइकिल ___। = Ram had a bicycle. (sāikil is feminine) = rām ke pās ek sāikil ___.
    answer: थी
    wrong: था | थीं
    why: The verb agrees with the one bicycle, not with its owner.
  girls-were-playing:
    gap: लड़कियाँ खेल रही ___। = The girls were playing. = laṛkiyā̃ khel rahī ___.
    answer: थीं
    wrong: थी | थे
    why: In the feminine plural, the dot goes on the last word.
  i-was-sleeping-then:
    gap: तब मैं सो ___ था। = I was sleeping then. = tab maĩ so ___ thā.
    answer: रहा
    wrong: रही | रहे
    why: An action in progress uses *रहा*, masculine to match *था*.
  i-had-fever:
    gap: मुझे बुख़ार ___। = I had a fever. = mujhe buk͟hār ___.
    answer: था
    wrong: थी | थे
    why: The subject is masculine *बुख़ार*, whoever is speaking.
  my-father-used-work-bank:
    order: My father used to work in a bank.
    answer: मेरे पिता बैंक में काम करते थे।
    wrong: था
    why: A past habit of a respected man takes *करते थे*.
  there-was-shop-here:
    order: There was a shop here.
    answer: यहाँ एक दुकान थी। | एक दुकान यहाँ थी। | यहाँ दुकान थी।
    wrong: था
    why: The noun *दुकान* is feminine, so "was" is *थी*.
  we-used-live-delhi:
    translate: We used to live in Delhi.
    answer: (हम/हम लोग/) (/पहले) दिल्ली में (रहते थे/रहती थीं/रहा करते थे/रहा करती थीं)। | पहले हम (/लोग) दिल्ली में (रहते थे/रहती थीं/रहा करते थे/रहा करती थीं)।
    wrong: हैं | था
    why: "\"Used to\" is the habitual form plus the past of \"to be\"."
  tea-was-cold:
    translate: The tea was cold.
    answer: चाय (ठंडी/ठण्डी) थी।
    wrong: था | ठंडा
    why: Both the adjective and the verb match feminine *चाय*.
  he-was-reading-book:
    translate: He was reading a book.
    answer: (वह/वो/यह/ये) (/एक) (किताब/पुस्तक) पढ़ रहा था। | (वे/वो/ये) (/एक) (किताब/पुस्तक) पढ़ रहे थे।
    wrong: थी | पढ़ता
    why: The reading was in progress, so use the stem with *रहा था*.
