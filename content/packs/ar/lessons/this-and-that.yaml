title: This and that
note: |
  The words for "this" and "that" match the gender of the thing you point at.

  | English | Masculine | Feminine |
  |---|---|---|
  | this | *هذا* (hādhā) | *هذه* (hādhihi) |
  | that | *ذلك* (dhālika) | *تلك* (tilka) |

  In hādhā, hādhihi and dhālika, the first long ā is said but not written.

  The article on the next word decides the meaning. Before a bare noun, you have a full sentence: *هذا كتاب* (hādhā kitāb), "This is a book." Before a noun with *الـ* (al-), you have a phrase: *هذا الكتاب* (hādhā l-kitāb), "this book". Finish it with a description: *هذا الكتاب جديد* (hādhā l-kitāb jadīd), "This book is new."

  **Unlike English**, then, Arabic says "this the book".

  **Watch out:** *هذه* ends in the letter *ه* (h), without dots. It is feminine, but it is not spelt with *ة*.
vocabulary:
  - هَذَا = this (masculine) = hādhā
  - هَذِهِ = this (feminine) = hādhihi
  - ذَلِكَ = that (masculine) = dhālika
  - تِلْكَ = that (feminine) = tilka
  - كِتَاب = book = kitāb
  - الْكِتَاب = the book = al-kitāb
  - غُرْفَة = room = ghurfa
  - الْغُرْفَة = the room = al-ghurfa
  - مَطْعَم = restaurant = maṭʿam
  - الْمَطْعَم = the restaurant = al-maṭʿam
examples:
  - <هذه|this|subject> <غرفة|a room|complement>. = This is a room. = hādhihi ghurfa.
  - <ذلك المطعم|that restaurant|subject> <جديد|new|complement>. = That restaurant is new. = dhālika l-maṭʿam jadīd.
exercises:
  this-car:
    choice: ___ سيارة. = This is a car. = ___ sayyāra.
    answer: هَذِهِ
    wrong: هَذَا | ذَلِكَ
    why: A car is feminine, so "this" is *هذه* (hādhihi).
  that-house:
    choice: ___ بيت قديم. = That is an old house. = ___ bayt qadīm.
    answer: ذَلِكَ
    wrong: تِلْكَ | هَذِهِ
    why: A house is masculine and this one is further away, so use *ذلك* (dhālika).
  this-book-new:
    choice: هذا ___ جديد. = This book is new. = hādhā ___ jadīd.
    answer: الْكِتَاب
    wrong: كِتَاب | الْغُرْفَة
    why: "\"This book\" needs the article. Without it the sentence says \"This is a new book\"."
  this-is-layla:
    choice: ___ ليلى. = This is Layla. = ___ Laylā.
    answer: هَذِهِ
    wrong: هَذَا | ذَلِكَ
    why: You introduce a woman with feminine *هذه* (hādhihi).
  that-city:
    gap: ___ المدينة جميلة. = That city is beautiful. = ___ l-madīna jamīla.
    answer: تِلْكَ
    wrong: ذَلِكَ | هَذَا
    why: The feminine word for "that" is *تلك* (tilka).
  this-pen:
    gap: ___ قلم. = This is a pen. = ___ qalam.
    answer: هَذَا
    wrong: هَذِهِ | تِلْكَ
    why: The noun *قلم* (qalam) is masculine, so it takes *هذا* (hādhā).
  in-this-room:
    gap: المعلم في هذه ___. = The teacher is in this room. = al-muʿallim fī hādhihi ___.
    answer: الْغُرْفَة | الحجرة
    wrong: غُرْفَة | الْمَطْعَم
    why: "\"This room\" is a phrase, so the noun carries *الـ* (al-)."
  this-small-restaurant:
    order: This is a small restaurant.
    answer: هَذَا مَطْعَم صَغِير.
    wrong: الْمَطْعَم
    why: A bare noun after *هذا* (hādhā) gives "this is a", and the adjective follows the noun.
  that-girl:
    order: That girl is from Tunisia.
    answer: تِلْكَ الْبِنْت مِنْ تُونِس.
    wrong: ذَلِكَ
    why: A girl takes feminine *تلك* (tilka), followed by the noun with its article.
  this-is-book:
    translate: This is a book.
    answer: هَذَا كِتَاب.
    wrong: الْكِتَاب | هَذِهِ
    why: Leave the article off, or the words mean only "this book".
  this-room-big:
    translate: This room is big.
    answer: هَذِهِ (الْغُرْفَة/الحجرة) كَبِيرَة.
    wrong: غُرْفَة | هَذَا
    why: All three words are feminine, and only the noun has the article.
  that-bread:
    translate: That bread is delicious.
    answer: (ذَلِكَ/ذاك) الْخُبْز لَذِيذ.
    wrong: تِلْكَ | خُبْز
    why: Bread is masculine, and "that bread" is *ذلك الخبز* (dhālika l-khubz), with the article.
