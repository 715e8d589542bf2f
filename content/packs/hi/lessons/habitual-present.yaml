title: "What you do: the habitual present"
note: |
  Dictionary verbs end in -nā. Take that off to find the **stem**: *बोलना* (bolnā), "to speak", has the stem *बोल* (bol).

  For habits and general facts, add -tā, -te or -tī to the stem, then the right form of "to be".

  | Subject | Masculine | Feminine |
  |---|---|---|
  | *मैं* (maĩ) | *बोलता हूँ* (boltā hū̃) | *बोलती हूँ* (boltī hū̃) |
  | *तुम* (tum) | *बोलते हो* (bolte ho) | *बोलती हो* (boltī ho) |
  | *वह* (vah) | *बोलता है* (boltā hai) | *बोलती है* (boltī hai) |
  | *हम, आप, वे* (ham, āp, ve) | *बोलते हैं* (bolte haĩ) | *बोलती हैं* (boltī haĩ) |

  The object goes between the subject and the verb: *मैं हिंदी बोलता हूँ* (maĩ hindī boltā hū̃), "I speak Hindi".

  For the negative, put *नहीं* (nahī̃) before the verb. The form of "to be" is then usually dropped: *मैं चाय नहीं पीता* (maĩ cāy nahī̃ pītā), "I don't drink tea".

  **Unlike English**, the verb shows the subject's gender, so a man and a woman say "I speak" differently.

  **Watch out:** the ending matches the subject here, never the object.
vocabulary:
  - बोलता = speak (masculine) = boltā
  - बोलती = speak (feminine) = boltī
  - बोलते = speak (masculine plural) = bolte
  - रहता = live (masculine) = rahtā
  - रहती = live (feminine) = rahtī
  - रहते = live (masculine plural) = rahte
  - पीता = drink (masculine) = pītā
  - पीती = drink (feminine) = pītī
  - पीते = drink (masculine plural) = pīte
  - करता = do (masculine) = kartā
  - करती = do (feminine) = kartī
  - करते = do (masculine plural) = karte
  - जाता = go (masculine) = jātā
  - जाती = go (feminine) = jātī
  - जाते = go (masculine plural) = jāte
  - रोज़ = every day = roz
examples:
  - <मैं|I|subject> <दिल्ली में|in Delhi|place> <रहती हूँ|live|verb>। = I live in Delhi. (a woman speaking) = maĩ dillī mẽ rahtī hū̃.
  - <वह|he|subject> <चाय|tea|object> <नहीं|not|negation> <पीता|drinks|verb>। = He does not drink tea. = vah cāy nahī̃ pītā.
exercises:
  sita-speaks-hindi:
    choice: सीता हिंदी ___ है। = Sita speaks Hindi. = sītā hindī ___ hai.
    answer: बोलती
    wrong: बोलता | बोलते
    why: The subject is a woman, so the ending is -tī.
  ram-drinks-tea:
    choice: राम चाय ___ है। = Ram drinks tea. = rām cāy ___ hai.
    answer: पीता
    wrong: पीती | पीते
    why: The verb agrees with Ram, not with feminine *चाय* (cāy).
  where-do-you-live:
    choice: आप कहाँ ___ हैं? = Where do you live? (to a man) = āp kahā̃ ___ haĩ?
    answer: रहते
    wrong: रहता | रहती
    why: A man addressed as *आप* (āp) takes the plural -te.
  what-do-you-do:
    choice: तुम क्या करती ___? = What do you do? (to a female friend) = tum kyā kartī ___?
    answer: हो
    wrong: है | हूँ
    why: The last word still follows the pronoun, and *तुम* (tum) takes *हो* (ho).
  children-go-school-every-day:
    gap: बच्चे रोज़ स्कूल ___ हैं। = The children go to school every day. = bacce roz skūl ___ haĩ.
    answer: जाते
    wrong: जाता | जाती
    why: The subject *बच्चे* (bacce) is masculine plural.
  my-sister-works-here:
    gap: मेरी बहन यहाँ काम ___ है। = My sister works here. = merī bahan yahā̃ kām ___ hai.
    answer: करती
    wrong: करता | करते
    why: "\"To work\" is \"to do work\", and the verb matches the sister."
  i-drink-milk:
    gap: मैं दूध पीती ___। = I drink milk. (a woman speaking) = maĩ dūdh pītī ___.
    answer: (हूँ/हूं)
    wrong: है | हो
    why: A positive sentence needs "to be", and *मैं* (maĩ) takes *हूँ* (hū̃).
  my-brother-not-speak-hindi:
    order: My brother does not speak Hindi.
    answer: मेरा भाई हिंदी नहीं बोलता।
    wrong: बोलती
    why: After *नहीं* (nahī̃) and the verb, "is" can be left out.
  she-goes-market-every-day:
    order: She goes to the market every day.
    answer: वह रोज़ बाज़ार जाती है। | रोज़ वह बाज़ार जाती है। | वह बाज़ार रोज़ जाती है।
    wrong: जाता
    why: Time comes before place, and a destination needs no word for "to".
  i-speak-hindi:
    translate: I speak Hindi.
    answer: (मैं) (हिंदी/हिन्दी) (बोलता/बोलती) (हूँ/हूं)।
    wrong: है | बोलते
    why: A man says *बोलता* (boltā) and a woman *बोलती* (boltī), both with *हूँ* (hū̃).
  we-live-in-india:
    translate: We live in India.
    answer: (हम/हम लोग/) (भारत/इंडिया/हिंदुस्तान/हिन्दुस्तान) में (रहते/रहती) हैं।
    wrong: रहता | है
    why: The subject *हम* (ham) takes a plural ending and *हैं* (haĩ).
  she-does-not-drink-milk:
    translate: She does not drink milk.
    answer: (वह/वो/यह/ये) दूध नहीं पीती(/ है)। | (वे/वो/ये) दूध नहीं (पीतीं/पीती हैं)।
    wrong: पीता
    why: The verb is feminine, with *नहीं* (nahī̃) right before it.
