title: Unreal conditions with “law”
note: |
  For something that is not so, or did not happen, "if" is *لو* (law). Both verbs are in the past tense, and the result usually begins with *لَـ* (la-), which does the work of "would".

  | Pattern | Example | English |
  |---|---|---|
  | result | *لو درستَ لنجحتَ* | If you had studied, you would have passed. |
  | negative result | *لو عرفتُ لما ذهبتُ* | If I had known, I would not have gone. |
  | negative condition | *لو لم تتأخر لرأيتَه* | If you had not been late, you would have seen him. |
  | with a noun | *لولا المطر لخرجنا* | But for the rain, we would have gone out. |

  **Unlike English**, the same form covers "would" and "would have". Context gives the time: *لو كنتُ غنيًا لاشتريتُ بيتًا*, "If I were rich, I would buy a house."

  For a wish, use *ليت* with a pronoun ending: *ليتني عرفتُ*, "I wish I had known."

  **Watch out:** keep the pairs apart. *إذا* goes with *فـ* and real possibilities, while *لو* goes with *لَـ*.
tip: Not every *لو* is unreal. *لو سمحت* (law samaḥt, or law samaḥti to a woman), "if you would allow", is the everyday way to catch a waiter's attention or to get past someone.
vocabulary:
  - لَوْ = if (unreal) = law
  - لَوْلَا = but for, without = lawlā
  - لَمَا = would not have = la-mā
  - لَيْتَنِي = I wish that I = laytanī
  - غَنِيّ = rich = ghaniyy
  - الْمَطَر = the rain = al-maṭar
  - مَكَانَكَ = in your place = makānaka
  - عَرَفَ = he knew = ʿarafa
examples:
  - <لو|if|connector> <كنتُ|I was|verb> <مكانك|in your place|place> <لقلتُ|I would say|verb> <الحقيقة|the truth|object>. = If I were you, I would tell the truth. = law kuntu makānaka la-qultu l-ḥaqīqa.
  - <لولا|but for|connector> <مساعدتك|your help|subject> <لما|would not|negation> <نجحتُ|I succeeded|verb>. = Without your help, I wouldn't have succeeded. = lawlā musāʿadatuka la-mā najaḥtu.
exercises:
  if-i-were-rich:
    choice: ___ كنتُ غنيًا لسافرتُ كل شهر. = If I were rich, I would travel every month. = ___ kuntu ghaniyyan la-sāfartu kull shahr.
    answer: لو
    wrong: لولا | لأن
    why: The speaker is not rich, and a verb follows, so the word is *لو*.
  would-have-helped:
    choice: لو كان عندي وقت ___. = If I had had time, I would have helped you. = law kāna ʿindī waqt ___.
    answer: لساعدتك
    wrong: فسأساعدك | لأساعدك
    why: The result of *لو* is la- with a past verb.
  but-for-rain:
    choice: ___ المطر للعبنا في الحديقة. = But for the rain, we would have played in the park. = ___ l-maṭar la-laʿibnā fī l-ḥadīqa.
    answer: لولا
    wrong: لو | إذا
    why: Before a noun, "if it were not for" is *لولا*.
  would-not-have-bought:
    choice: لو عرفتُ الحقيقة ___ اشتريتُ السيارة. = If I had known the truth, I would not have bought the car. = law ʿaraftu l-ḥaqīqa ___ shtaraytu s-sayyāra.
    answer: لما
    wrong: فلن | لم
    why: A negative result is la- plus *ما*, before a past verb.
  had-not-been-late:
    gap: لو ___ يتأخر القطار لوصلنا صباحًا. = If the train had not been late, we would have arrived in the morning. = law ___ yataʾakhkhar al-qiṭār la-waṣalnā ṣabāḥan.
    answer: لم
    wrong: لن | لما
    why: A negative condition is *لو لم* with the jussive.
  she-would-have-passed:
    gap: لو درست ليلى ___. = If Layla had studied, she would have passed. = law darasat Laylā ___.
    answer: لنجحت | لكانت نجحت | لكانت قد نجحت | نجحت
    wrong: فستنجح | لنجح
    why: Attach la- to the past "she" form *نجحت*.
  i-wish:
    gap: ___ تعلمتُ العربية في المدرسة. = I wish I had learned Arabic at school. = ___ taʿallamtu l-ʿarabiyya fī l-madrasa.
    answer: ليتني | يا ليتني | أتمنى لو
    wrong: لولا | لأنني
    why: A regret about yourself starts with *ليت* and the ending -nī.
  if-i-were-you:
    order: If I were you, I would sell the house. (start with "if")
    answer: لو كنتُ مكانك لبعتُ البيت.
    wrong: أنتَ
    why: Arabic says "if I were in your place", and the result takes la-.
  but-for-mother:
    order: But for my mother, I would not have studied. (start with "but for")
    answer: لولا أمي لما درستُ.
    wrong: لن
    why: The noun follows *لولا*, and *لما* opens the negative result.
  had-known:
    translate: If I had known, I would have gone.
    answer: لو (عرفتُ/علمتُ/كنت أعرف/كنت أعلم/كنت عرفت/كنت قد عرفت)، (لذهبتُ/ذهبتُ/لكنت ذهبت/لكنت قد ذهبت).
    wrong: إذا | فسأذهبُ
    why: Both verbs are simple pasts. *لو* and la- supply "had" and "would have".
  he-were-here:
    translate: If he were here, he would help us.
    answer: لو كان (/هو) هنا، (لساعدنا/لكان ساعدنا).
    wrong: يكون | فسيساعدنا
    why: An unreal present also uses past verbs, with la- on the result.
  rain-would-have-walked:
    translate: But for the rain, we would have walked. (start with "but for")
    answer: لولا المطر، (لمشينا/لسرنا/لكنا مشينا).
    wrong: لو | لما
    why: The result is positive, so la- attaches directly to *مشينا*.
