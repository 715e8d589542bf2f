title: "The present tense: I, you, he, she"
note: |
  A present-tense verb shows who is acting with a letter **at the front**. Here is "write":

  | Arabic | Reading | English |
  |---|---|---|
  | *أَكْتُب* | aktub | I write |
  | *تَكْتُب* | taktub | you write (a man) |
  | *تَكْتُبِينَ* | taktubīna | you write (a woman) |
  | *يَكْتُب* | yaktub | he writes |
  | *تَكْتُب* | taktub | she writes |

  The same prefixes work for *يسكن* (yaskun), "he lives", *يعمل* (yaʿmal), "he works", and *يدرس* (yadrus), "he studies". Very formal speech adds a final -u (yaktubu), which our readings leave off.

  **Unlike English**, one form covers both "I write" and "I am writing", and the pronoun is usually dropped. For "don't" or "doesn't", put *لا* (lā) before the verb: *لا أعمل* (lā aʿmal), "I don't work."

  **Watch out:** "he" and "she" take different forms. Say *هي تكتب* (hiya taktub), never *هي يكتب*. The "she" form is the same as the one for "you" to a man.
vocabulary:
  - أَكْتُب = I write = aktub
  - يَكْتُب = he writes = yaktub
  - تَكْتُب = she writes, you write = taktub
  - أَسْكُن = I live = askun
  - يَسْكُن = he lives = yaskun
  - تَسْكُن = she lives, you live = taskun
  - تَسْكُنِينَ = you live (a woman) = taskunīna
  - أَعْمَل = I work = aʿmal
  - يَعْمَل = he works = yaʿmal
  - تَعْمَل = she works, you work = taʿmal
  - تَعْمَلِينَ = you work (a woman) = taʿmalīna
  - أَدْرُس = I study = adrus
  - يَدْرُس = he studies = yadrus
  - تَدْرُس = she studies, you study = tadrus
examples:
  - <أسكن|I live|verb> <في بيروت|in Beirut|place>. = I live in Beirut. = askun fī Bayrūt.
  - <أمي|my mother|subject> <لا|not|negation> <تعمل|works|verb> <هنا|here|place>. = My mother doesn't work here. = ummī lā taʿmal hunā.
exercises:
  she-writes:
    choice: هي ___. = She is writing. = hiya ___.
    answer: تَكْتُب
    wrong: يَكْتُب | أَكْتُب
    why: "\"She\" takes the prefix ta-. The prefix ya- is for \"he\"."
  i-work:
    choice: أنا ___ في فندق. = I work in a hotel. = anā ___ fī funduq.
    answer: أَعْمَل
    wrong: يَعْمَل | تَعْمَل
    why: The "I" form begins with *أ* (a-), like *أنا* (anā) itself.
  woman-lives:
    choice: أين ___؟ = Where do you live? (to a woman) = ayna ___?
    answer: تَسْكُنِينَ
    wrong: تَسْكُن | يَسْكُن
    why: Speaking to a woman takes both the prefix ta- and the ending -īna.
  omar-studies:
    choice: عمر ___ في مصر. = Omar studies in Egypt. = ʿUmar ___ fī Miṣr.
    answer: يَدْرُس
    wrong: تَدْرُس | أَدْرُس
    why: Omar is "he", so the verb starts with ya-.
  layla-lives:
    gap: ليلى ___ في لبنان. = Layla lives in Lebanon. = Laylā ___ fī Lubnān.
    answer: تَسْكُن | تعيش | تقيم
    wrong: يَسْكُن | تَسْكُنِينَ
    why: Talking about a woman takes ta- alone. The ending -īna is for talking to her.
  man-works:
    gap: هل ___ هنا؟ = Do you work here? (to a man) = hal ___ hunā?
    answer: تَعْمَل
    wrong: تَعْمَلِينَ | أَعْمَل
    why: "\"You\" to a man is *تعمل* (taʿmal), with no ending."
  i-write-name:
    gap: ___ اسمي. = I am writing my name. = ___ ismī.
    answer: أَكْتُب | أَنَا أَكْتُب
    wrong: يَكْتُب | أَكُون
    why: The single word *أكتب* (aktub) covers all of "I am writing".
  not-live-here:
    order: I don't live here.
    answer: لَا أَسْكُن هُنَا.
    wrong: يَسْكُن
    why: The negative *لا* (lā) stands directly before the verb.
  mother-works:
    order: My mother works in a restaurant.
    answer: أُمِّي تَعْمَل فِي مَطْعَم. | تَعْمَل أُمِّي فِي مَطْعَم.
    wrong: يَعْمَل
    why: A mother is "she", so the verb is *تعمل* (taʿmal).
  i-study-tunis:
    translate: I study in Tunis.
    answer: (/أَنَا) أَدْرُس فِي تُونِس.
    wrong: يَدْرُس | تَدْرُس
    why: The prefix of *أدرس* (adrus) already means "I", so the pronoun is optional.
  he-not-work:
    translate: He doesn't work.
    answer: (هُوَ) لَا يَعْمَل.
    wrong: تَعْمَل | هَلْ
    why: There is no helper like "does". Just put *لا* (lā) before *يعمل* (yaʿmal).
  where-woman-works:
    translate: Where do you work? (to a woman)
    answer: أَيْنَ تَعْمَلِينَ؟ | أَيْنَ تَعْمَلِينَ أنتِ؟
    wrong: تَعْمَل | هَلْ
    why: The question word comes first, and the verb ends in -īna for a woman.
