title: Verbs with a weak ending
note: |
  A **defective verb** has *و* or *ي* as its last root letter, so it usually ends in a long vowel: *مشى* (mashā), *يمشي* (yamshī), "walk".

  In the past, that vowel turns into ay (or aw, if it is written *ا*) before a consonant. It drops out before -at and the plural ending.

  | Person | Walked | Invited |
  |---|---|---|
  | he | *مشى* (mashā) | *دعا* (daʿā) |
  | I | *مشيتُ* (mashaytu) | *دعوتُ* (daʿawtu) |
  | she | *مشت* (mashat) | *دعت* (daʿat) |
  | they | *مشوا* (mashaw) | *دعوا* (daʿaw) |

  *اشترى*, "buy", and *رأى*, "see", follow *مشى* in the past. A smaller group goes like *نَسِيَ* (nasiya), *ينسى* (yansā), "forget": *نسيتُ* (nasītu), *نَسِيَتْ* (nasiyat), *نسوا* (nasū).

  In the present, the weak letter drops before -ūna: *يمشون*.

  **Watch out:** in the jussive, the final long vowel becomes short, so its letter disappears from the spelling: *لم يمشِ* (lam yamshi), "he didn't walk"; *لا تنسَ* (lā tansa), "don't forget".
vocabulary:
  - مَشَى = he walked = mashā
  - يَمْشِي = he walks = yamshī
  - اِشْتَرَى = he bought = ishtarā
  - يَشْتَرِي = he buys = yashtarī
  - نَسِيَ = he forgot = nasiya
  - يَنْسَى = he forgets = yansā
  - دَعَا = he invited = daʿā
  - رَأَى = he saw = raʾā
  - هَدِيَّة = gift = hadiyya
examples:
  - <اشتريتُ|I bought|verb> <هدية|a gift|object> <لأمي|for my mother|recipient>. = I bought a gift for my mother. = ishtaraytu hadiyya li-ummī.
  - <لا|do not|negation> <تنسَ|you forget|verb> <التذكرة|the ticket|object>! = Don't forget the ticket! = lā tansa t-tadhkira!
exercises:
  we-walked:
    choice: ___ إلى السوق. = We walked to the market. = ___ ilā s-sūq.
    answer: مشينا
    wrong: مشانا | مشوا
    why: Before -nā, the final ā of *مشى* becomes ay.
  she-bought:
    choice: أختي ___ سيارة. = My sister bought a car. = ukhtī ___ sayyāra.
    answer: اشترت
    wrong: اشتريت | اشترى
    why: The weak letter drops out before the "she" ending -at.
  did-not-buy:
    choice: لم ___ شيئًا. = I didn't buy anything. = lam ___ shayʾan.
    answer: أَشْتَرِ
    wrong: أَشْتَرِي | اِشْتَرَيْتُ
    why: After *لم*, the final ī shortens and the *ي* is not written.
  i-invited:
    choice: ___ أصدقائي إلى البيت. = I invited my friends to the house. = ___ aṣdiqāʾī ilā l-bayt.
    answer: دعوت
    wrong: دعات | دعت
    why: The alif of *دعا* hides a *و*, which returns before -tu.
  i-forgot:
    gap: ___ اسمه. = I forgot his name. = ___ smahu.
    answer: نَسِيتُ | (أنا/لقد) نَسِيتُ
    wrong: نَسِيَ | نَسُوا
    why: Verbs like *نَسِيَ* have a long ī before -tu.
  children-walk:
    gap: الأطفال ___ إلى المدرسة كل يوم. = The children walk to school every day. = al-aṭfāl ___ ilā l-madrasa kull yawm.
    answer: يمشون | يسيرون
    wrong: يمشيون | يمشي
    why: The *ي* of *يمشي* drops before -ūna.
  did-you-see:
    gap: هل ___ المدير اليوم؟ = Did you see the manager today? (to a man; use raʾā) = hal ___ l-mudīr al-yawm?
    answer: رَأَيْتَ
    wrong: رَأَتْ | رَأَى
    why: Like *مشى*, the verb *رأى* has ay before -ta.
  guests-forgot:
    order: The guests forgot the gift.
    answer: الضيوف نسوا الهدية.
    wrong: نسيوا
    why: The weak letter disappears before the plural -ū.
  did-not-forget:
    order: I did not forget your question. (to a man)
    answer: لم أنسَ سؤالك.
    wrong: أنسَى
    why: The jussive shortens the final ā, leaving *أنسَ*.
  we-bought-house:
    translate: We bought a house.
    answer: (/نحن) اشترينا (بيتًا/منزلًا).
    wrong: اشتروا | بيت
    why: The ending -nā starts with a consonant, so the stem ends in ay.
  she-walked:
    translate: She walked to the university.
    answer: (/هي) (مشت/سارت) إلى الجامعة.
    wrong: مشيت | مشى
    why: The "she" form loses the weak letter altogether.
  dont-forget-key:
    translate: Don't forget the key. (to a man)
    answer: لا تنسَ المفتاح.
    wrong: تنسَى | لم
    why: A negative command uses the jussive, so the *ى* is dropped.
