title: That, because and but
note: |
  A small family of words introduces a whole clause. Each is normally followed by a **noun or a pronoun ending**, never directly by a verb.

  | Word | Meaning | With "he" |
  |---|---|---|
  | *أنّ* (anna) | that | *أنّه* |
  | *إنّ* (inna) | indeed; "that" after *قال* | *إنّه* |
  | *لأنّ* (li-anna) | because | *لأنّه* |
  | *لكنّ* (lākinna) | but | *لكنّه* |

  The subject after them is **accusative**, while the description stays nominative. That is the reverse of *كان*: *أعرف أن المعلمين مشغولون*, "I know that the teachers are busy."

  A pronoun subject becomes an ending: *لأنها*, "because she"; *لأنني* or *لأني*, "because I"; *لكننا*, "but we".

  **Unlike English**, you cannot leave "that" out before a clause. "I think he left" is *أظن أنه خرج*.

  **Watch out:** *أنّ* (anna) reports a fact and is followed by a noun. *أنْ* (an) introduces something wanted or needed and is followed by a verb. Unvowelled, they look the same. So do *لكنّ* and the lighter *لكنْ* (lākin), which can stand before a verb.
vocabulary:
  - أَنَّ = that = anna
  - إِنَّ = indeed, that = inna
  - لِأَنَّ = because = li-anna
  - لَكِنَّ = but = lākinna
  - يَظُنّ = he thinks = yaẓunn
  - قَالَ = he said = qāla
  - مُغْلَق = closed = mughlaq
  - الِامْتِحَان = the exam = al-imtiḥān
examples:
  - <أظن|I think|verb> <أن|that|connector> <المتحف|the museum|subject> <مغلق|closed|complement>. = I think the museum is closed. = aẓunn anna l-matḥaf mughlaq.
  - <الشقة|the flat|subject> <صغيرة|small|complement> <لكنها|but it|connector> <جميلة|beautiful|complement>. = The flat is small, but it's beautiful. = ash-shaqqa ṣaghīra lākinnahā jamīla.
exercises:
  because-she:
    choice: لم تخرج ليلى ___ مريضة. = Layla didn't go out because she is ill. = lam takhruj Laylā ___ marīḍa.
    answer: لأنها
    wrong: لأن هي | لأنه
    why: The pronoun joins *لأن* as the ending -hā.
  said-that:
    choice: قال المعلم ___ الامتحان سهل. = The teacher said that the exam is easy. = qāla l-muʿallim ___ l-imtiḥān sahl.
    answer: إِنَّ
    wrong: أَنْ | لِأَنَّ
    why: After *قال*, "that" is *إنّ*.
  accusative-subject:
    choice: سمعتُ أن ___ في المطار. = I heard that the engineers are at the airport. = samiʿtu anna ___ fī l-maṭār.
    answer: المهندسين
    wrong: المهندسون | مهندسون
    why: The subject after *أنّ* is accusative, so the plural ends in -īn.
  nominative-description:
    choice: أعرف أن الفندق ___. = I know that the hotel is far. = aʿrif anna l-funduq ___.
    answer: بَعِيد
    wrong: بَعِيدًا | بَعِيدَة
    why: The description after *أنّ* stays nominative, so it has no alif.
  but-it:
    gap: الكتاب طويل ___ سهل. = The book is long, but it is easy. = al-kitāb ṭawīl ___ sahl.
    answer: لكنه | ولكنه
    wrong: لكنها | لأنه
    why: The book is masculine, so "but it" is *لكنه*.
  that-they:
    gap: أظن ___ سافروا. = I think that they have travelled. = aẓunn ___ sāfarū.
    answer: أنهم | بأنهم
    wrong: أن | هم
    why: A verb cannot follow *أنّ* directly, so -hum comes between them.
  because-i:
    gap: أدرس العربية ___ أحبها. = I study Arabic because I love it. = adrus al-ʿarabiyya ___ uḥibbuhā.
    answer: لأنني | لأني
    wrong: لأن | لكنني
    why: Even though the verb shows "I", *لأنّ* needs its own ending.
  know-you-busy:
    order: I know that you are busy. (to a man)
    answer: أعرف أنك مشغول.
    wrong: أنتَ
    why: "\"That you\" is the single word *أنك*."
  returned-because:
    order: We came back because the restaurant is closed.
    answer: رجعنا لأن المطعم مغلق. | لأن المطعم مغلق رجعنا.
    wrong: مغلقًا
    why: The noun follows *لأن* directly, and its description takes no -an.
  think-she-doctor:
    translate: I think that she is a doctor.
    answer: (/أنا) (أظن/أعتقد) (أنها/بأنها) (طبيبة/دكتورة). | (/أنا) أظنها (طبيبة/دكتورة).
    wrong: أن | هي
    why: "\"That she\" is *أنها*, with the pronoun attached."
  he-said-ill:
    translate: He said that he is ill.
    answer: (/هو) قال إنه مريض.
    wrong: مريضًا | أن
    why: The verb *قال* takes *إنّ*, here with the ending -hu.
  car-old-but-fast:
    translate: The car is old, but it is fast.
    answer: السيارة قديمة، (لكنها/ولكنها/إلا أنها/غير أنها) سريعة.
    wrong: لكنه | هي
    why: The ending -hā on *لكن* points back to the feminine car.
