title: Pronouns and sentences with no “be”
note: |
  **Unlike English**, Arabic needs no word for "am", "is" or "are". Put the person first and the description second: *أنا طالب* (anā ṭālib), literally "I student", is a full sentence. There is no word for "a" either.

  | Pronoun | Reading | English |
  |---|---|---|
  | *أَنَا* | anā | I |
  | *أَنْتَ* | anta | you (a man) |
  | *أَنْتِ* | anti | you (a woman) |
  | *هُوَ* | huwa | he |
  | *هِيَ* | hiya | she |
  | *نَحْنُ* | naḥnu | we |
  | *أَنْتُمْ* | antum | you (a group) |
  | *هُمْ* | hum | they |

  The last two are for men or mixed groups. The two words for one "you" have the same letters, and only the final vowel differs.

  To say where someone is from, add *مِنْ* (min): *هي من مصر* (hiya min Miṣr).

  **Watch out:** a dictionary may give *أكون* (akūn) for "I am". It does not belong in a plain statement about the present, so *أنا أكون طالب* is wrong.
tip: This course teaches Modern Standard Arabic, the language of books, news and signs from Morocco to Oman. At home and in the street people speak a local dialect, but they learn the standard at school and will generally understand you.
vocabulary:
  - أَنْتَ = you (a man) = anta
  - أَنْتِ = you (a woman) = anti
  - هُوَ = he = huwa
  - هِيَ = she = hiya
  - نَحْنُ = we = naḥnu
  - أَنْتُمْ = you (a group) = antum
  - هُمْ = they = hum
  - مُعَلِّم = teacher = muʿallim
  - طَبِيب = doctor = ṭabīb
  - لُبْنَان = Lebanon = Lubnān
  - أَكُون = I be (not used for plain "I am") = akūn
examples:
  - <أنا|I|subject> <معلم|a teacher|complement>. = I am a teacher. = anā muʿallim.
  - <أنتِ|you (a woman)|subject> <من لبنان|from Lebanon|place>. = You are from Lebanon. = anti min Lubnān.
exercises:
  he-teacher:
    choice: ___ معلم. = He is a teacher. = ___ muʿallim.
    answer: هُوَ
    wrong: هِيَ | هُمْ
    why: One man is *هو* (huwa), and nothing is needed for "is".
  you-woman:
    choice: ___ من تونس. = You are from Tunisia. (to a woman) = ___ min Tūnis.
    answer: أَنْتِ
    wrong: أَنْتَ | أَنْتُمْ
    why: A woman is addressed as *أنتِ* (anti), with a final i.
  we-here:
    choice: ___ هنا. = We are here. = ___ hunā.
    answer: نَحْنُ
    wrong: أَنَا | أَنْتُمْ
    why: A group that includes the speaker is *نحن* (naḥnu).
  no-verb:
    choice: How does a man say "I am a student"?
    answer: أَنَا طَالِب
    wrong: أَنَا أَكُون طَالِب | هُوَ طَالِب
    why: The two words *أنا طالب* (anā ṭālib) are enough. The present has no "am".
  she-from-egypt:
    gap: ___ من مصر. = She is from Egypt. = ___ min Miṣr.
    answer: هِيَ
    wrong: هُوَ | نَحْنُ
    why: A woman you are talking about is *هي* (hiya).
  they-in-lebanon:
    gap: ___ في لبنان. = They are in Lebanon. (a group of men) = ___ fī Lubnān.
    answer: هُمْ
    wrong: هُوَ | أَنْتُمْ
    why: A group you are talking about is *هم* (hum).
  you-all-from-egypt:
    gap: ___ من مصر. = You are from Egypt. (to a mixed group) = ___ min Miṣr.
    answer: أَنْتُمْ
    wrong: هُمْ | أَنْتَ
    why: English has one "you", but a group in Arabic is *أنتم* (antum).
  we-from-lebanon:
    order: We are from Lebanon.
    answer: نَحْنُ مِنْ لُبْنَان.
    wrong: فِي
    why: The pronoun is followed directly by *من* (min), "from", and the country.
  i-in-tunis:
    order: I am in Tunis.
    answer: أَنَا فِي تُونِس.
    wrong: أَكُون
    why: Saying where you are needs no verb either, so *أكون* (akūn) is left over.
  he-doctor:
    translate: He is a doctor.
    answer: هُوَ (طَبِيب/دكتور). | إنه (طَبِيب/دكتور).
    wrong: هِيَ | أَكُون
    why: Both "is" and "a" disappear, leaving *هو طبيب* (huwa ṭabīb).
  you-teacher:
    translate: You are a teacher. (to a man)
    answer: أَنْتَ (مُعَلِّم/مدرس/أستاذ).
    wrong: أَنْتِ | أَنَا
    why: A man is addressed as *أنتَ* (anta), with a final a.
  i-layla:
    translate: I am Layla.
    answer: أَنَا لَيْلَى.
    wrong: أَكُون | هِيَ
    why: To introduce yourself, say *أنا* (anā) and then your name.
