title: Plural things count as “she”
note: |
  Arabic keeps plural agreement for people. A plural of **things or animals** is treated as **feminine singular**, whatever the gender of one of them. "The books are new" is *الكتب جديدة* (al-kutub jadīda), with the same adjective you would use for one car.

  | English | People | Things |
  |---|---|---|
  | they | *هم* (hum) | *هي* (hiya) |
  | these | *هؤلاء* (hāʾulāʾi) | *هذه* (hādhihi) |
  | many | *كثيرون* (kathīrūn) | *كثيرة* (kathīra) |

  The rule reaches everything that agrees with the noun, including verbs: *الهواتف لا تعمل* (al-hawātif lā taʿmal), "The phones don't work", uses the "she" form.

  "Many" is an ordinary adjective, so it follows its noun: *طلاب كثيرون* (ṭullāb kathīrūn), "many students".

  **Watch out:** English uses "they" and "these" for people and things alike. In Arabic, first ask whether the noun is human. "Many books" is *كتب كثيرة* (kutub kathīra), never *كتب كثيرون*.
vocabulary:
  - كَثِيرَة = many (things) = kathīra
  - كَثِيرُون = many (people) = kathīrūn
  - كَثِير = much = kathīr
  - هَؤُلَاءِ = these (people) = hāʾulāʾi
  - الْبُيُوت = the houses = al-buyūt
  - الْغُرَف = the rooms = al-ghuraf
  - مَطَاعِم = restaurants = maṭāʿim
  - الْمَفَاتِيح = the keys = al-mafātīḥ
  - الْهَوَاتِف = the phones = al-hawātif
  - السَّيَّارَات = the cars = as-sayyārāt
examples:
  - <هذه البيوت|these houses|subject> <قديمة|old|complement>. = These houses are old. = hādhihi l-buyūt qadīma.
  - <في المدينة|in the city|place> <سيارات كثيرة|many cars|subject>. = There are many cars in the city. = fī l-madīna sayyārāt kathīra.
exercises:
  many-books:
    choice: عندي كتب ___. = I have many books. = ʿindī kutub ___.
    answer: كَثِيرَة
    wrong: كَثِيرُون | كَثِير
    why: Books are things, so "many" is feminine singular, *كثيرة* (kathīra).
  many-teachers:
    choice: في المدرسة معلمون ___. = There are many teachers in the school. = fī l-madrasa muʿallimūn ___.
    answer: كَثِيرُون
    wrong: كَثِيرَة | كَثِير
    why: Teachers are people, so they take a true plural adjective.
  keys-they:
    choice: المفاتيح؟ ___ على المكتب. = The keys? They are on the desk. = al-mafātīḥ? ___ ʿalā l-maktab.
    answer: هِيَ
    wrong: هُمْ | هُوَ
    why: "\"They\" for things is *هي* (hiya). Keep *هم* (hum) for people."
  these-students:
    choice: ___ الطلاب من مصر. = These students are from Egypt. = ___ ṭ-ṭullāb min Miṣr.
    answer: هَؤُلَاءِ
    wrong: هَذَا | ذَلِكَ
    why: People are pointed out with the plural *هؤلاء* (hāʾulāʾi).
  houses-small:
    gap: البيوت ___. = The houses are small. = al-buyūt ___.
    answer: صَغِيرَة
    wrong: صَغِير | الصَّغِير
    why: One house is masculine, but several count as feminine singular.
  these-cars:
    gap: ___ السيارات جديدة. = These cars are new. = ___ s-sayyārāt jadīda.
    answer: هَذِهِ
    wrong: هَؤُلَاءِ | هَذَا
    why: "\"These\" for things is the feminine singular *هذه* (hādhihi)."
  phones-not-work:
    gap: الهواتف لا ___ هنا. = The phones don't work here. = al-hawātif lā ___ hunā.
    answer: تَعْمَل
    wrong: يَعْمَل | أَعْمَل
    why: Phones are things, so the verb takes its "she" form.
  many-restaurants:
    order: There are many restaurants in the city.
    answer: فِي الْمَدِينَة مَطَاعِم كَثِيرَة. | مَطَاعِم كَثِيرَة فِي الْمَدِينَة.
    wrong: كَثِيرُون
    why: Restaurants are not people, so *كثيرة* (kathīra) follows the noun.
  these-books-old:
    order: These books are old.
    answer: هَذِهِ الْكُتُب قَدِيمَة.
    wrong: هَؤُلَاءِ
    why: Both "these" and "old" are feminine singular around *الكتب* (al-kutub).
  rooms-big:
    translate: The rooms are big.
    answer: الْغُرَف (كَبِيرَة/واسعة).
    wrong: كَبِير | الْغُرْفَة
    why: The plural *الغرف* (al-ghuraf) takes the same adjective as one room would.
  beautiful-houses:
    translate: beautiful houses
    answer: (بُيُوت/منازل) جَمِيلَة
    wrong: جَمِيل | الْبُيُوت
    why: The noun is plural, but its adjective is feminine singular, *جميلة* (jamīla).
  we-have-new-books:
    translate: We have new books.
    answer: (/نَحْنُ) (عِنْدَنَا/لدينا/معنا/لنا) كُتُب جَدِيدَة.
    wrong: جَدِيد | كِتَاب
    why: A plural of things takes *ة* on its adjective, even though one book is masculine.
