title: Was, had and used to with “kāna”
note: |
  The present needs no "is", but the past does need "was": *كان* (kāna). Its long ā shortens to u before an ending that starts with a consonant.

  | Arabic | Reading | English |
  |---|---|---|
  | *كُنْتُ* | kuntu | I was |
  | *كُنْتَ*, *كُنْتِ* | kunta, kunti | you were |
  | *كَانَ* | kāna | he was |
  | *كَانَتْ* | kānat | she was |
  | *كُنَّا* | kunnā | we were |
  | *كُنْتُمْ* | kuntum | you all were |
  | *كَانُوا* | kānū | they were |

  As with *ليس*, the description takes -an: *كان الطقس جميلًا*, "The weather was beautiful."

  Put *كان* before a present-tense verb for "used to" or "was doing". Both verbs show the person: *كنتُ أسكن هنا*, "I used to live here."

  **Watch out:** "I had" is *كان عندي*, "there was at me". The subject is the thing you had, so *كنتُ عندي* is wrong.
tip: Folk tales open with *كان يا ما كان* (kān yā mā kān), the Arabic "once upon a time". It is often followed by the rhyme *في قديم الزمان* (fī qadīm az-zamān), "in days of old".
vocabulary:
  - كَانَ = he was = kāna
  - كَانَتْ = she was = kānat
  - كُنْتُ = I was = kuntu
  - كُنَّا = we were = kunnā
  - كَانُوا = they were = kānū
  - الرِّحْلَة = the trip = ar-riḥla
  - طَوِيل = long = ṭawīl
  - الطَّعَام = the food = aṭ-ṭaʿām
  - سَهْل = easy = sahl
examples:
  - <كان|was|verb> <الطعام|the food|subject> <لذيذًا|delicious|complement>. = The food was delicious. = kāna ṭ-ṭaʿām ladhīdhan.
  - <كنا نسكن|we used to live|verb> <في المغرب|in Morocco|place>. = We used to live in Morocco. = kunnā naskun fī l-Maghrib.
exercises:
  trip-long:
    choice: الرحلة ___ طويلة. = The trip was long. = ar-riḥla ___ ṭawīla.
    answer: كانت
    wrong: كان | كنت
    why: The trip is feminine, and the "she" form keeps the long ā.
  weather-cold:
    choice: كان الطقس ___. = The weather was cold. = kāna ṭ-ṭaqs ___.
    answer: بَارِدًا
    wrong: بَارِد | بَارِدَة
    why: The description after *كان* takes -an.
  i-had-dog:
    choice: ___ عندي كلب. = I had a dog. = ___ ʿindī kalb.
    answer: كان
    wrong: كنت | كانوا
    why: The dog is the subject, so the verb is "he was".
  used-to-work:
    choice: كنتُ ___ في مطعم. = I used to work in a restaurant. = kuntu ___ fī maṭʿam.
    answer: أعمل
    wrong: يعمل | نعمل
    why: The second verb is in the present and must also be in the "I" form.
  we-were-market:
    gap: ___ في السوق أمس. = We were at the market yesterday. = ___ fī s-sūq ams.
    answer: كنا | نحن كنا
    wrong: كانوا | كنتم
    why: The stem kun- plus -nā gives *كنّا*, with the n written once.
  children-were-playing:
    gap: الأطفال ___ يلعبون. = The children were playing. = al-aṭfāl ___ yalʿabūna.
    answer: كانوا
    wrong: كان | كنا
    why: The children are named first, so both verbs are plural.
  where-were-you:
    gap: أين ___ أمس؟ = Where were you yesterday? (to a woman) = ayna ___ ams?
    answer: كُنْتِ
    wrong: كَانَتْ | كُنْتُ
    why: The ending -ti starts with a consonant, so the stem shortens to kun-.
  lesson-easy:
    order: The lesson was easy.
    answer: كان الدرس سهلًا. | الدرس كان سهلًا.
    wrong: سهل
    why: The subject stays as it is, and the description becomes *سهلًا*.
  mother-used-to-work:
    order: My mother used to work here.
    answer: كانت أمي تعمل هنا. | أمي كانت تعمل هنا.
    wrong: كان
    why: Feminine *كانت* plus the present *تعمل* describes a past habit.
  i-was-ill:
    translate: I was ill.
    answer: (/أنا) كُنْتُ (مريضًا/مريضة).
    wrong: مريض | كَانَ
    why: "\"I was\" is *كنتُ*, and a man's description ends in -an."
  we-had-house:
    translate: We had a big house.
    answer: (/نحن) كان (عندنا/لدينا/لنا) (بيت/منزل) كبير. | (/نحن) كنا نملك (بيتًا/منزلًا) كبيرًا.
    wrong: كنا | كبيرًا
    why: The house is the subject of *كان*, so it takes no -an.
  he-used-to-live:
    translate: He used to live in Lebanon.
    answer: (/هو) كان (يسكن/يعيش/يقيم) في لبنان.
    wrong: كانت | أسكن
    why: "\"Used to\" is *كان* followed by a present-tense verb."
