title: Requests and commands
note: |
  A request has a different ending for each kind of "you". Add -o to the stem for *तुम* (tum), and -ie for *आप* (āp).

  | Verb | Familiar | Polite |
  |---|---|---|
  | *बैठना* (baiṭhnā), sit | *बैठो* (baiṭho) | *बैठिए* (baiṭhie) |
  | *आना* (ānā), come | *आओ* (āo) | *आइए* (āie) |
  | *करना* (karnā), do | *करो* (karo) | *कीजिए* (kījie) |
  | *देना* (denā), give | *दो* (do) | *दीजिए* (dījie) |
  | *लेना* (lenā), take | *लो* (lo) | *लीजिए* (lījie) |
  | *पीना* (pīnā), drink | *पियो* (piyo) | *पीजिए* (pījie) |

  The last four have irregular polite forms, and you will hear them constantly. The pronoun is usually left out, and the verb comes last: *पानी दीजिए* (pānī dījie), "Please give me some water".

  For "don't", put *मत* (mat) before the verb: *वहाँ मत जाइए* (vahā̃ mat jāie), "Please don't go there".

  **Unlike English**, Hindi needs no separate "please", because the polite ending contains it. The word *कृपया* (kr̥payā) belongs mostly to signs and announcements.

  **Watch out:** the -o form sounds abrupt to a stranger or an elder. Keep it for friends and children.
tip: To catch a stranger's attention, say *सुनिए* (sunie), "please listen". When you hand something over, say *लीजिए* (lījie) and use your right hand.
vocabulary:
  - बैठ = sit (stem) = baiṭh
  - बैठो = sit (familiar) = baiṭho
  - बैठिए = please sit = baiṭhie
  - बैठना = to sit = baiṭhnā
  - आओ = come (familiar) = āo
  - आइए = please come = āie
  - जाओ = go (familiar) = jāo
  - जाइए = please go = jāie
  - करो = do (familiar) = karo
  - कीजिए = please do = kījie
  - दीजिए = please give = dījie
  - लो = take (familiar) = lo
  - लीजिए = please take = lījie
  - पियो = drink (familiar) = piyo
  - पीजिए = please drink = pījie
  - बोलो = speak (familiar) = bolo
  - बोलिए = please speak = bolie
  - मत = don't = mat
  - धीरे = slowly = dhīre
  - अंदर = inside = andar
  - दरवाज़ा = door = darvāzā
examples:
  - <एक चाय|one tea|object> <दीजिए|please give|verb>। = One tea, please. = ek cāy dījie.
  - <वहाँ|there|place> <मत|don't|negation> <बैठो|sit|verb>। = Don't sit there. (to a child) = vahā̃ mat baiṭho.
exercises:
  sit-here:
    choice: यहाँ ___। = Please sit here. (to an elder) = yahā̃ ___.
    answer: बैठिए
    wrong: बैठो | बैठ
    why: An elder is *आप* (āp), which takes the -ie ending.
  give-me-water:
    choice: मुझे पानी ___। = Please give me water. = mujhe pānī ___.
    answer: दीजिए
    wrong: पीजिए | लीजिए
    why: The verb *देना* (denā) has the irregular polite form *दीजिए* (dījie).
  dont-go-right-now:
    choice: अभी ___ जाओ। = Don't go right now. = abhī ___ jāo.
    answer: मत
    wrong: में | क्या
    why: A negative command uses *मत* (mat).
  drink-your-milk:
    choice: तुम दूध ___। = Drink your milk. (to a child) = tum dūdh ___.
    answer: पियो
    wrong: पीजिए | पीता
    why: The pronoun *तुम* (tum) takes the -o form, *पियो* (piyo).
  come-in:
    gap: अंदर ___। = Please come in. (polite) = andar ___.
    answer: (आइए/आइये/आ जाइए/आ जाइये/आएँ/आएं/आयें)
    wrong: आओ | जाइए
    why: After a vowel, the polite ending is written with full letters.
  take-one-more-roti:
    gap: एक रोटी और ___। = Please take one more roti. (polite) = ek roṭī aur ___.
    answer: (लीजिए/लीजिये/ले लीजिए/ले लीजिये/लें/ले लें)
    wrong: लो | दीजिए
    why: The verb *लेना* (lenā) has the irregular polite form *लीजिए* (lījie).
  do-this-job:
    gap: तुम यह काम ___। = Do this job. (to a friend) = tum yah kām ___.
    answer: (करो/कर दो/कर लो)
    wrong: कीजिए | करता
    why: For *तुम* (tum), add -o to the stem *कर* (kar).
  close-door:
    order: Please close the door.
    answer: दरवाज़ा बंद कीजिए।
    wrong: मत
    why: "\"To close\" is *बंद करना* (band karnā), and the verb comes last."
  give-me-two-tickets:
    order: Please give me two tickets.
    answer: मुझे दो टिकट दीजिए। | दो टिकट मुझे दीजिए। | दो टिकट दीजिए(/ मुझे)।
    wrong: लीजिए
    why: The receiver comes first, then the thing, then the verb.
  speak-slowly:
    translate: Please speak slowly. (polite)
    answer: (/कृपया/ज़रा/जरा/आप/कृपया आप) (/थोड़ा) (धीरे/धीरे-धीरे/धीरे धीरे/आहिस्ता) (बोलिए/बोलिये/बोलें)।
    wrong: बोलो
    why: The ending of *बोलिए* (bolie) already means "please".
  dont-go-there:
    translate: Please don't go there. (polite)
    answer: (/कृपया/आप/कृपया आप) (वहाँ/वहां/उधर) (मत/न) (जाइए/जाइये/जाएँ/जाएं/जायें)।
    wrong: जाओ | आइए
    why: Put *मत* (mat) directly before the polite verb.
  come-here:
    translate: Come here. (to a friend, with tum)
    answer: (/तुम) (यहाँ/यहां/इधर) (आओ/आ जाओ)।
    wrong: आइए | जाओ
    why: A friend gets the stem *आ* (ā) plus -o.
