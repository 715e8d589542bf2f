title: Heavy letters and throat sounds
teachesScript: true
note: |
  The last seven letters are sounds that English lacks. Four are **heavy** partners of s, d, t and dh. Say the plain sound with your tongue pulled back, and the vowel beside it turns darker. Readings mark them with a dot below.

  | Letter | Sound | Start | Middle | End |
  |---|---|---|---|---|
  | *ص* | ṣ, heavy s | *صـ* | *ـصـ* | *ـص* |
  | *ض* | ḍ, heavy d | *ضـ* | *ـضـ* | *ـض* |
  | *ط* | ṭ, heavy t | *طـ* | *ـطـ* | *ـط* |
  | *ظ* | ẓ, heavy dh | *ظـ* | *ـظـ* | *ـظ* |
  | *ع* | ʿ, a voiced squeeze of the throat | *عـ* | *ـعـ* | *ـع* |
  | *غ* | gh, like a French r | *غـ* | *ـغـ* | *ـغ* |
  | *ق* | q, a k made far back | *قـ* | *ـقـ* | *ـق* |

  **Watch out:** these sounds change the meaning. *قَلْب* (qalb) is "heart", but *كَلْب* (kalb) is "dog". And the small sign ʿ in a reading is a full consonant, so do not skip it.
tip: Arabic is nicknamed "the language of ḍād", after the letter *ض*, whose sound the early grammarians believed no other language had.
vocabulary:
  - قَلْب = heart = qalb
  - كَلْب = dog = kalb
  - قَلَم = pen = qalam
  - صَغِير = small = ṣaghīr
  - طَالِب = student = ṭālib
  - نَعَمْ = yes = naʿam
  - مِصْر = Egypt = Miṣr
  - ظُهْر = noon = ẓuhr
  - مَرِيض = ill = marīḍ
  - عُمَر = Omar (a man's name) = ʿUmar
examples:
  - <عُمَر|Omar|subject> <طَالِب|a student|complement>. = Omar is a student. = ʿUmar ṭālib.
  - <نَعَمْ|yes|expression>، <سَامِي|Sami|subject> <مَرِيض|ill|complement>. = Yes, Sami is ill. = naʿam, Sāmī marīḍ.
exercises:
  heavy-s:
    choice: Which letter is the heavy ṣ?
    answer: ص
    wrong: س | ض
    why: The wide loop with no dot is ṣ. A dot above turns it into ḍ.
  letter-q:
    choice: Which letter is q, as in “Qatar”?
    answer: ق
    wrong: ف | ك
    why: The letter *ق* (q) has two dots, while *ف* (f) has one.
  word-qalb:
    choice: Which word reads qalb, "heart"?
    answer: قَلْب
    wrong: كَلْب | قَلَم
    why: It starts with the deep *ق* (q). With plain *ك* (k) it means "dog".
  heavy-dh:
    choice: Which letter begins ẓuhr, "noon"?
    answer: ظ
    wrong: ط | ز
    why: The heavy ẓ is a loop with an upright stroke and one dot.
  naam-middle-letter:
    gap: نَ___مْ = yes (add ʿa) = na___m
    answer: عَ
    wrong: غَ | حَ
    why: The throat sound ʿ is *ع*, with no dot. Inside a word it closes into a small triangle.
  saghir-middle-letter:
    gap: صَ___ير = small (add gh) = ṣa___īr
    answer: غِ
    wrong: عِ | خِ
    why: A dot above *ع* (ʿ) makes *غ*, the gargled gh.
  marid-last-letter:
    gap: مَرِي___ = ill (add ḍ) = marī___
    answer: ض
    wrong: د | ص
    why: The dot under ḍ in the reading calls for the heavy letter *ض*, not plain *د* (d).
  letters-of-qalam:
    order: Spell “qalam” (q, l, m). The first letter goes on the right.
    answer: ق ل م
    wrong: ف
    why: Joined up, they spell *قَلَم* (qalam), "pen". Count two dots for q.
  omar-from-egypt:
    order: Omar is from Egypt. (ʿUmar min Miṣr)
    answer: عُمَر مِنْ مِصْر.
    wrong: مَرِيض
    why: The name *عُمَر* (ʿUmar) begins with a consonant that the English spelling leaves out.
  write-talib:
    translate: student (ṭālib)
    answer: طَالِب
    wrong: قَلْب | ظُهْر
    why: The heavy ṭ is *ط*, a loop with an upright stroke and no dot.
  write-misr:
    translate: Egypt (Miṣr)
    answer: مِصْر
    wrong: عُمَر | صَغِير
    why: The middle letter is the heavy *ص* (ṣ), joined on both sides.
  write-kalb:
    translate: dog (kalb)
    answer: كَلْب
    wrong: قَلْب | قَلَم
    why: This word has the ordinary English k, so it starts with *ك*.
