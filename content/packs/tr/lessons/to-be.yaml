title: 'I am, you are: personal endings'
note: |
  Turkish says "am" and "are" with an ending. It follows **four-way harmony**: after *e* or *i* its vowel is *i*; after *a* or *ı* it is *ı*; after *o* or *u* it is *u*; after *ö* or *ü* it is *ü*.

  | Person | Ending | Example |
  |---|---|---|
  | *ben*, I | *-im* | *doktorum* |
  | *sen*, you (a friend) | *-sin* | *doktorsun* |
  | *o*, he, she, it | none | *doktor* |
  | *biz*, we | *-iz* | *doktoruz* |
  | *siz*, you (polite or plural) | *-siniz* | *doktorsunuz* |
  | *onlar*, they | none, or *-ler* | *onlar doktor* |

  After a vowel, put *y* before *-im* and *-iz*: *iyiyim*, "I am well".

  **Unlike English**, Turkish usually drops the pronoun, since the ending shows the person. There is no gender, and a job needs no word for "a".

  **Watch out:** you can drop the pronoun but not the ending. "I am a doctor" is *Doktorum* or *Ben doktorum*.
tip: Use *siz* with strangers and older people. The polite titles follow the first name, so Ayşe Demir is *Ayşe Hanım* and Ali Kaya is *Ali Bey*.
vocabulary:
  - doktor = doctor
  - öğretmen = teacher
  - öğrenci = student
  - Türk = Turkish (person)
  - hazır = ready
  - yorgun = tired
  - iyi = good, well
  - hasta = ill
  - mutlu = happy
examples:
  - <Ben|I|subject> <öğretmenim|teacher-I am|complement>. = I am a teacher.
  - <Biz|we|subject> <hazırız|ready-we are|complement>. = We are ready.
exercises:
  i-am-doctor:
    choice: Ben ___. = I am a doctor.
    answer: doktorum
    wrong: doktorim | doktorsun
    why: After *o*, the vowel of the "I" ending is *u*.
  you-are-ready:
    choice: Sen ___. = You are ready.
    answer: hazırsın
    wrong: hazırsin | hazırım
    why: The ending for *sen* copies the dotless *ı* of *hazır*.
  i-am-student:
    choice: Ben ___. = I am a student.
    answer: öğrenciyim
    wrong: öğrencim | öğrenciyum
    why: The word ends in a vowel, so *y* comes before *-im*.
  she-is-teacher:
    choice: O ___. = She is a teacher.
    answer: öğretmen
    wrong: öğretmenim | öğretmensin
    why: With *o*, no personal ending is needed.
  we-are-tired:
    gap: Biz ___. = We are tired. (yorgun)
    answer: yorgunuz
    why: The "we" ending is *-uz* after *u*.
  i-am-turkish:
    gap: Ben ___. = I am Turkish. (Türk)
    answer: Türk'üm | Türküm
    why: After *ü* the ending is *-üm*. An apostrophe separates it from a proper noun.
  you-are-ill:
    gap: Siz ___. = You are ill. (hasta)
    answer: hastasınız
    why: After *a*, both vowels of the *siz* ending become *ı*.
  we-are-very-happy:
    order: We are very happy.
    answer: (Biz) çok mutluyuz. | Çok mutluyuz biz.
    wrong: mutluyum
    why: The pronoun *biz* goes with *-uz*, joined to *mutlu* by *y*.
  you-are-very-tired:
    order: You are very tired. (to a friend)
    answer: (Sen) çok yorgunsun. | Çok yorgunsun sen.
    wrong: yorgunum
    why: A friend is *sen*, whose ending is *-sun* after *u*.
  i-am-well:
    translate: I am well.
    answer: (Ben) iyiyim.
    why: A *y* separates the last vowel of *iyi* from *-im*.
  we-are-ready:
    translate: We are ready.
    answer: (Biz) hazırız.
    why: The ending *-ız* already means "we are", so *biz* is optional.
  you-are-teacher:
    translate: You are a teacher. (polite)
    answer: (Siz) (/bir) öğretmensiniz.
    why: Polite "you" takes *-siniz*, with *i* after *e*.
