title: Which case does the verb take?
note: |
  Every Turkish verb chooses a case for its object, and English is a poor guide to which. You look "to" someone, help "to" someone and are afraid "from" something.

  | Case | Verbs | Example |
  |---|---|---|
  | dative | *bakmak* (look at), *binmek* (get on), *yardım etmek* (help), *başlamak* (start), *sormak* (ask someone) | *Sana bakıyorum.* |
  | ablative | *korkmak* (fear), *hoşlanmak* (like), *nefret etmek* (hate) | *Köpekten korkuyorum.* |
  | accusative | *beklemek* (wait for), *dinlemek* (listen to), *aramak* (phone), *sevmek* (love) | *Seni bekliyorum.* |

  The accusative appears only on specific objects, but the dative and ablative are always required. It helps to learn each verb with a pronoun attached, such as *sana bakmak* or *senden hoşlanmak*. Like *gitmek*, *etmek* softens before a vowel: *yardım ediyor*.

  **Watch out:** verbs with similar meanings can differ. *Sevmek* and *hoşlanmak* both translate "like", but the first takes the accusative and the second the ablative.
vocabulary:
  - bakmak = to look at
  - binmek = to get on
  - yardım etmek = to help
  - başlamak = to start
  - sormak = to ask
  - korkmak = to be afraid
  - hoşlanmak = to like
  - nefret etmek = to hate
  - ders = lesson
  - deniz = sea
examples:
  - <Otobüse|to the bus|place> <biniyoruz|we are getting on|verb>. = We are getting on the bus.
  - <Kardeşim|my sibling|subject> <köpeklerden|from dogs|object> <korkuyor|is afraid|verb>. = My little brother is afraid of dogs.
exercises:
  i-am-looking-at-you:
    choice: ___ bakıyorum. = I am looking at you.
    answer: Sana
    wrong: Seni | Sende
    why: The verb *bakmak* takes the dative.
  i-am-afraid-of-dogs:
    choice: ___ korkuyorum. = I am afraid of dogs.
    answer: Köpeklerden
    wrong: Köpekleri | Köpeklere
    why: The source of fear takes the ablative.
  ali-helped-me:
    choice: Ali ___ yardım etti. = Ali helped me.
    answer: bana
    wrong: beni | benden
    why: In Turkish you give help "to" someone.
  we-are-listening-to-teacher:
    choice: ___ dinliyoruz. = We are listening to the teacher.
    answer: Öğretmeni
    wrong: Öğretmene | Öğretmenden
    why: Despite English "to", *dinlemek* takes a direct object.
  we-got-on-train:
    gap: ___ bindik. = We got on the train.
    answer: Trene
    why: You get on "to" a vehicle, so *binmek* takes the dative.
  ayse-likes-you:
    gap: Ayşe ___ hoşlanıyor. = Ayşe likes you. (sen)
    answer: senden
    why: The verb *hoşlanmak* takes the ablative.
  we-are-starting-lesson:
    gap: ___ başlıyoruz. = We are starting the lesson.
    answer: Derse
    why: The thing that you start is in the dative.
  my-father-hates-television:
    order: My father hates television.
    answer: Babam televizyondan nefret ediyor.
    wrong: televizyonu
    why: Hatred, like fear, takes the ablative.
  i-asked-doctor-question:
    order: I asked the doctor a question.
    answer: Doktora bir soru sordum. | Bir soru sordum doktora.
    wrong: doktoru
    why: The person asked takes the dative.
  i-am-helping-my-mother:
    translate: I am helping my mother.
    answer: (/Ben/Benim) anneme (yardım ediyorum/yardımcı oluyorum).
    why: The dative follows the possessive on *annem*.
  we-are-looking-at-sea:
    translate: We are looking at the sea.
    answer: (/Biz) denize bakıyoruz.
    why: English "at" is the dative here, because the look travels to the sea.
  i-phoned-ali:
    translate: I phoned Ali. (use aramak)
    answer: (/Ben) Ali'yi (/telefonla) aradım.
    why: The verb *aramak* takes a direct object, and a name is specific.
