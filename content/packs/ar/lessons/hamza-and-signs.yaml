title: “Hamza”, doubling and special endings
teachesScript: true
note: |
  You now know all 28 letters. A few extra signs complete the script.

  | Sign | Job | Example |
  |---|---|---|
  | *ء* hamza | the catch in "uh-oh", shown as ʾ | *مَاء* (māʾ), water |
  | *بّ* shadda | doubles the consonant | *سُكَّر* (sukkar), sugar |
  | *ة* tāʾ marbūṭa | final -a, usually feminine | *قَهْوَة* (qahwa), coffee |
  | *ى* | final ā, with no dots | *عَلَى* (ʿalā), on |
  | *بًا* tanwīn | a doubled vowel mark adds n | *شُكْرًا* (shukran), thanks |

  Hamza often sits on another letter: *أ إ ؤ ئ*. At the start of a word it goes above alif (*ا*) for a or u, and below it for i. Readings leave out that first ʾ. Hamza plus long ā is *آ*, and l plus ā merge into *لا* (lā).

  **Unlike English**, a doubled consonant is really held longer.

  **Watch out:** from the next lesson, most sentences appear without vowel marks, as in everyday print. You may leave those marks out when you type, but hamza and the dots of *ة* are part of the spelling.
vocabulary:
  - مَاء = water = māʾ
  - سُكَّر = sugar = sukkar
  - قَهْوَة = coffee = qahwa
  - عَلَى = on = ʿalā
  - إِلَى = to = ilā
  - شُكْرًا = thanks = shukran
  - أَنَا = I = anā
  - أُمّ = mother = umm
  - لَا = no = lā
  - لَيْلَى = Layla (a woman's name) = Laylā
examples:
  - <أَنَا|I|subject> <لَيْلَى|Layla|complement>. = I am Layla. = anā Laylā.
  - <لَا|no|expression>، <شُكْرًا|thanks|expression>. = No, thanks. = lā, shukran.
exercises:
  doubled-letter:
    choice: Which word has a doubled consonant?
    answer: سُكَّر
    wrong: شُكْرًا | قَهْوَة
    why: The shadda, shaped like a small w, doubles the k of *سُكَّر* (sukkar).
  word-la:
    choice: Which word reads lā, "no"?
    answer: لَا
    wrong: إِلَى | أَنَا
    why: When *ل* (l) is followed by *ا* (ā), the two merge into one shape.
  initial-i:
    choice: Which letter begins ilā, "to"?
    answer: إ
    wrong: أ | آ
    why: Before the vowel i, the hamza goes below the alif.
  word-ala:
    choice: Which word reads ʿalā, "on"?
    answer: عَلَى
    wrong: إِلَى | لَيْلَى
    why: It starts with *ع* (ʿ) and ends in dotless *ى*, which sounds like long ā.
  qahwa-ending:
    gap: قَهْوَ___ = coffee (add the feminine ending) = qahw___
    answer: ة
    wrong: ه | ت
    why: The feminine -a is *ة*, shaped like h but with two dots above.
  maa-hamza:
    gap: مَا___ = water (add the catch ʾ) = mā___
    answer: ء
    wrong: ع | ة
    why: After a long ā at the end of a word, hamza sits alone on the line.
  layla-ending:
    gap: لَيْلَ___ = Layla (add the dotless final ā) = Layl___
    answer: ى
    wrong: ي | ة
    why: Without dots, *ى* is ā. With two dots below it would be ī.
  letters-of-maa:
    order: Spell “māʾ” (m, ā, ʾ). The first letter goes on the right.
    answer: م ا ء
    wrong: ع
    why: They spell *مَاء* (māʾ). Hamza is smaller than *ع* (ʿ) and has no tail.
  i-from-egypt:
    order: I am from Egypt. (anā min Miṣr)
    answer: أَنَا مِنْ مِصْر.
    wrong: أُمّ
    why: The word *أَنَا* (anā) opens with hamza on an alif and ends with a plain alif for long ā.
  write-shukran:
    translate: thanks (shukran)
    answer: شُكْرًا
    wrong: سُكَّر | شَمْس
    why: The final -an is a doubled stroke with a silent alif. No letter n is written.
  write-umm:
    translate: mother (umm)
    answer: أُمّ
    wrong: مَاء | أَنَا
    why: The m is written once. The shadda above it does the doubling.
  write-sukkar:
    translate: sugar (sukkar)
    answer: سُكَّر
    wrong: شُكْرًا | قَهْوَة
    why: There are just three letters, s, k and r, with a shadda on the k.
