title: Letters that share a shape
teachesScript: true
note: |
  Many letters come in families that share one shape and differ only in their dots. Learn the shape once, then count the dots.

  | Letter | Sound | Start | Middle | End |
  |---|---|---|---|---|
  | *ث* | th, as in "thin" | *ثـ* | *ـثـ* | *ـث* |
  | *ج* | j | *جـ* | *ـجـ* | *ـج* |
  | *ح* | ḥ, a strong, breathy h | *حـ* | *ـحـ* | *ـح* |
  | *خ* | kh, as in Scottish "loch" | *خـ* | *ـخـ* | *ـخ* |
  | *س* | s | *سـ* | *ـسـ* | *ـس* |
  | *ش* | sh | *شـ* | *ـشـ* | *ـش* |
  | *ف* | f | *فـ* | *ـفـ* | *ـف* |
  | *ه* | h, as in "hat" | *هـ* | *ـهـ* | *ـه* |

  **Unlike English**, th and sh are single letters, so *شَمْس* (shams), "sun", has only three.

  **Watch out:** *ح* (ḥ) and *ه* (h) are different sounds. For ḥ, tighten your throat and breathe out as if misting a mirror. And *ه* changes shape more than any other letter.
tip: In Cairo, *ج* is said as a hard g. That is why the name *جَمَال* is Jamal in Damascus and Gamal in Egypt.
vocabulary:
  - شَمْس = sun = shams
  - خُبْز = bread = khubz
  - حَلِيب = milk = ḥalīb
  - جَمِيل = beautiful = jamīl
  - شَاي = tea = shāy
  - ثَلْج = snow = thalj
  - بَحْر = sea = baḥr
  - نَهْر = river = nahr
  - هُنَا = here = hunā
  - فِي = in = fī
  - سَامِي = Sami (a man's name) = Sāmī
  - تُونِس = Tunis, Tunisia = Tūnis
examples:
  - <سَامِي|Sami|subject> <هُنَا|here|place>. = Sami is here. = Sāmī hunā.
  - <فِي لُبْنَان|in Lebanon|place> <ثَلْج|snow|subject>. = There is snow in Lebanon. = fī Lubnān thalj.
exercises:
  letter-j:
    choice: Which letter is j, as in “jam”?
    answer: ج
    wrong: ح | خ
    why: In this family, the dot inside or below the curve marks j.
  letter-th:
    choice: Which letter is th, as in “thin”?
    answer: ث
    wrong: ت | ش
    why: The letter *ث* (th) has the dish shape of b and t, with three dots above.
  word-nahr:
    choice: Which word reads nahr, "river"?
    answer: نَهْر
    wrong: بَحْر | نَار
    why: In the middle of a word, the light h is the knot *ـهـ*.
  word-fi:
    choice: Which word reads fī, "in"?
    answer: فِي
    wrong: شَاي | هُنَا
    why: A small loop with one dot above is f, and *ي* adds long ī.
  khubz-first-letter:
    gap: ___بْز = bread (add khu) = ___bz
    answer: خُ
    wrong: حُ | جُ
    why: The dot above makes the rasping kh.
  shams-last-letter:
    gap: شَمْ___ = sun (add s) = sham___
    answer: س
    wrong: ش | ث
    why: Three teeth with no dots are s. The first letter has three dots, so it is sh.
  bahr-middle-letter:
    gap: بَ___ر = sea (add ḥ) = ba___r
    answer: حْ
    wrong: هْ | خْ
    why: The strong, breathy ḥ is *ح*, the member of its family with no dot.
  letters-of-thalj:
    order: Spell “thalj” (th, l, j). The first letter goes on the right.
    answer: ث ل ج
    wrong: خ
    why: Joined up, they spell *ثَلْج* (thalj), "snow". The final j keeps its full curve.
  sami-in-tunis:
    order: Sami is in Tunis. (Sāmī fī Tūnis)
    answer: سَامِي فِي تُونِس.
    wrong: شَاي
    why: The s loses its bowl at the start of *سَامِي* (Sāmī) and keeps it at the end of *تُونِس* (Tūnis).
  write-shay:
    translate: tea (shāy)
    answer: شَاي
    wrong: سَامِي | شَمْس
    why: The single letter *ش* is sh. It is followed by long ā and y.
  write-halib:
    translate: milk (ḥalīb)
    answer: حَلِيب
    wrong: جَمِيل | خُبْز
    why: The word starts with undotted *ح* (ḥ), and its long ī is written with *ي*.
  write-huna:
    translate: here (hunā)
    answer: هُنَا
    wrong: نَهْر | فِي
    why: At the start of a word, h is the double loop *هـ*.
