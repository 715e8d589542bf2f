title: "The past tense: I, you, he, she"
note: |
  The present tense uses prefixes. The past uses **endings only**. Its "he" form is the simplest form of the verb, and is the one that dictionaries list.

  | Arabic | Reading | English |
  |---|---|---|
  | *كَتَبْتُ* | katabtu | I wrote |
  | *كَتَبْتَ* | katabta | you wrote (a man) |
  | *كَتَبْتِ* | katabti | you wrote (a woman) |
  | *كَتَبَ* | kataba | he wrote |
  | *كَتَبَتْ* | katabat | she wrote |

  The "you" endings echo *أنتَ* and *أنتِ*. Some verbs have i as their second vowel, like *شَرِبَ* (shariba), "he drank", but the endings are the same.

  **Unlike English**, one tense covers both "I wrote" and "I have written", and questions need no "did": *هل كتبتَ؟*

  **Watch out:** without vowel marks, four of these forms are spelt *كتبت*. Readers rely on context, and writers add the last vowel when it matters.
vocabulary:
  - ذَهَبَ = he went = dhahaba
  - شَرِبَ = he drank = shariba
  - أَكَلَ = he ate = akala
  - وَصَلَ = he arrived = waṣala
  - فَهِمَ = he understood = fahima
  - دَرَسَ = he studied = darasa
  - فَتَحَ = he opened = fataḥa
  - رِسَالَة = letter, message = risāla
  - أَمْس = yesterday = ams
examples:
  - <ذَهَبْتُ|I went|verb> <إلى السوق|to the market|place> <أمس|yesterday|time>. = I went to the market yesterday. = dhahabtu ilā s-sūq ams.
  - <ليلى|Layla|subject> <كَتَبَتْ|wrote|verb> <رسالة|a letter|object>. = Layla wrote a letter. = Laylā katabat risāla.
exercises:
  i-drank:
    choice: أنا ___ الشاي. = I drank the tea. = anā ___ sh-shāy.
    answer: شَرِبْتُ
    wrong: شَرِبَتْ | شَرِبْتَ
    why: "\"I\" in the past is the ending -tu."
  mother-arrived:
    choice: أمي ___ أمس. = My mother arrived yesterday. = ummī ___ ams.
    answer: وَصَلَتْ
    wrong: وَصَلْتُ | وَصَلَ
    why: "\"She\" ends in -at, with no vowel after the t."
  woman-understood:
    choice: هل ___ الدرس؟ = Did you understand the lesson? (to a woman) = hal ___ d-dars?
    answer: فَهِمْتِ
    wrong: فَهِمْتَ | فَهِمَتْ
    why: The ending -ti matches *أنتِ*.
  omar-went:
    choice: عمر ___ إلى الجامعة أمس. = Omar went to the university yesterday. = ʿUmar ___ ilā l-jāmiʿa ams.
    answer: ذَهَبَ
    wrong: يَذْهَب | ذَهَبَتْ
    why: The past "he" form has no prefix and ends in a short a.
  i-studied:
    gap: ___ العربية في تونس. = I studied Arabic in Tunis. = ___ l-ʿarabiyya fī Tūnis.
    answer: دَرَسْتُ | تَعَلَّمْتُ | أنا (دَرَسْتُ/تَعَلَّمْتُ)
    wrong: دَرَسَ | أَدْرُس
    why: Replace the final a of *دَرَسَ* with -tu.
  man-ate:
    gap: ماذا ___ اليوم؟ = What did you eat today? (to a man) = mādhā ___ l-yawm?
    answer: أَكَلْتَ
    wrong: أَكَلْتِ | أَكَلَ
    why: "\"You\" to a man is -ta, as in *أنتَ*."
  boy-opened:
    gap: الولد ___ الباب. = The boy opened the door. = al-walad ___ l-bāb.
    answer: فَتَحَ
    wrong: فَتَحَتْ | يَفْتَح
    why: The boy is "he", so the verb is the bare dictionary form.
  wrote-letter:
    order: I wrote a letter to my friend.
    answer: كَتَبْتُ رسالة إلى صديقي. | كَتَبْتُ إلى صديقي رسالة.
    wrong: كَتَبَتْ
    why: The form *كَتَبْتُ* ends in -tu, "I". The other tile means "she wrote".
  sister-studied:
    order: My sister studied in Lebanon.
    answer: أختي دَرَسَتْ في لبنان. | دَرَسَتْ أختي في لبنان.
    wrong: دَرَسَ
    why: A sister is "she", so the verb ends in -at.
  went-to-restaurant:
    translate: I went to the restaurant.
    answer: (/أنا/لقد) ذَهَبْتُ (إلى المطعم/للمطعم).
    wrong: أَذْهَب | في
    why: The ending -tu gives both "I" and the past, and movement takes *إلى*.
  when-arrive:
    translate: When did you arrive? (to a man)
    answer: متى وَصَلْتَ؟ | متى وَصَلْتَ أنتَ؟
    wrong: وَصَلَتْ | هل
    why: There is no word for "did". The question word is followed by *وَصَلْتَ*.
  she-drank:
    translate: She drank the coffee.
    answer: (/هي) شَرِبَت القهوة.
    wrong: شَرِبْتُ | تَشْرَبُ
    why: Adding t to *شَرِبَ* turns "he drank" into "she drank".
