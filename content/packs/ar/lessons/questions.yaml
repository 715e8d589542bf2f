title: Asking questions
note: |
  To ask a yes-or-no question, put *هل* (hal) in front of a statement. **Unlike English**, nothing else moves: *هل أنتَ طالب؟* (hal anta ṭālib?), "Are you a student?" The question mark faces the other way.

  Other question words also come first:

  | Word | Reading | English |
  |---|---|---|
  | *مَا* | mā | what (is) |
  | *مَنْ* | man | who |
  | *أَيْنَ* | ayna | where |
  | *مَتَى* | matā | when |
  | *كَيْفَ* | kayfa | how |

  There is still no "is": *أين الفندق؟* (ayna l-funduq?) is "Where is the hotel?" Never add *هل* to another question word.

  A preposition cannot be left at the end. "Where are you from?" is "From where you?": *مِن أين أنتَ؟* (min ayna anta?).

  **Watch out:** without vowel marks, *مَنْ* (man), "who", and *مِنْ* (min), "from", look the same. The rest of the sentence tells you which is meant.
tip: The usual answer to *كيف الحال؟* (kayfa l-ḥāl?), "How are you?", is *الحمد لله* (al-ḥamdu li-llāh), "praise be to God". Muslims and Christians both say it, even on a bad day.
vocabulary:
  - هَلْ = opens a yes-or-no question = hal
  - مَا = what = mā
  - أَيْنَ = where = ayna
  - مَتَى = when = matā
  - كَيْفَ = how = kayfa
  - الدَّرْس = the lesson = ad-dars
  - الطَّقْس = the weather = aṭ-ṭaqs
examples:
  - <هل|yes or no|question> <الفندق|the hotel|subject> <جديد|new|complement>؟ = Is the hotel new? = hal al-funduq jadīd?
  - <من أين|from where|question> <أنتِ|you (a woman)|subject>؟ = Where are you from? = min ayna anti?
exercises:
  are-you-doctor:
    choice: ___ أنتَ طبيب؟ = Are you a doctor? = ___ anta ṭabīb?
    answer: هَلْ
    wrong: مَا | أَيْنَ
    why: The answer is yes or no, so the question opens with *هل* (hal).
  who-girl:
    choice: ___ هذه البنت؟ = Who is this girl? = ___ hādhihi l-bint?
    answer: مَنْ
    wrong: مِنْ | مَا
    why: "\"Who\" is *مَنْ* (man), with a. With i, the word means \"from\"."
  when-lesson:
    choice: ___ الدرس؟ = When is the lesson? = ___ d-dars?
    answer: مَتَى
    wrong: أَيْنَ | كَيْفَ
    why: A question about time starts with *متى* (matā).
  where-from-he:
    choice: ___ أين هو؟ = Where is he from? = ___ ayna huwa?
    answer: مِنْ
    wrong: مَنْ | هَلْ
    why: The preposition *مِنْ* (min) goes before "where", never at the end.
  what-this:
    gap: ___ هذا؟ = What is this? = ___ hādhā?
    answer: مَا
    wrong: هَلْ | مَتَى
    why: To ask what a thing is, use *ما* (mā).
  how-weather:
    gap: ___ الطقس في لبنان؟ = How is the weather in Lebanon? = ___ ṭ-ṭaqs fī Lubnān?
    answer: كَيْفَ
    wrong: أَيْنَ | هَلْ
    why: The word *كيف* (kayfa) asks what state something is in.
  where-car:
    gap: ___ السيارة؟ = Where is the car? = ___ s-sayyāra?
    answer: أَيْنَ
    wrong: مَتَى | مَا
    why: The word *أين* (ayna) asks for a place, and the noun follows at once.
  is-she-from-egypt:
    order: Is she from Egypt?
    answer: هَلْ هِيَ مِنْ مِصْر؟
    wrong: أَيْنَ
    why: The statement *هي من مصر* (hiya min Miṣr) keeps its order after *هل* (hal).
  teacher-where-from:
    order: Where is the teacher from?
    answer: مِنْ أَيْنَ الْمُعَلِّم؟ | الْمُعَلِّم مِنْ أَيْنَ؟
    wrong: هَلْ
    why: The pair *من أين* (min ayna) stays together, and a question word needs no *هل* (hal).
  where-restaurant:
    translate: Where is the restaurant?
    answer: أَيْنَ (/هُوَ) الْمَطْعَم؟
    wrong: هَلْ | مَتَى
    why: Two words are enough, since there is no "is".
  is-room-big:
    translate: Is the room big?
    answer: (هَلْ/هَلِ/) الْغُرْفَة كَبِيرَة؟
    wrong: الْكَبِيرَة | مَا
    why: Put *هل* (hal) before the statement, whose adjective has no article.
  who-he:
    translate: Who is he?
    answer: مَنْ هُوَ؟
    wrong: مَا | هَلْ
    why: People are asked about with *مَنْ* (man), and things with *ما* (mā).
