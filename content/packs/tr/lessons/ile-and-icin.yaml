title: "With and for: “ile” and “için”"
note: |
  English prepositions come before a noun. Their Turkish equivalents come after it. *İle* means "with" or "by" and usually shrinks to an ending: *-le* or *-la*, with *y* after a vowel. So *trenle* is "by train" and *arabayla* is "by car".

  *İçin* means "for" and stays a separate word: *annem için*. After a dictionary form it means "in order to": *öğrenmek için*.

  Nouns need no case before these two words, but most pronouns take the genitive.

  | Pronoun | With | For |
  |---|---|---|
  | *ben* | *benimle* | *benim için* |
  | *sen* | *seninle* | *senin için* |
  | *o* | *onunla* | *onun için* |
  | *biz* | *bizimle* | *bizim için* |
  | *siz* | *sizinle* | *sizin için* |
  | *onlar* | *onlarla* | *onlar için* |

  **Watch out:** for an ingredient, "with" is a different ending, *-li*, and "without" is *-siz*. Coffee with milk is *sütlü kahve*, and tea without sugar is *şekersiz çay*.
vocabulary:
  - tren = train
  - taksi = taxi
  - vapur = ferry
  - hediye = present
  - ödemek = to pay
  - sütlü = with milk
  - şekersiz = without sugar
examples:
  - <İşe|to work|place> <vapurla|by ferry|detail> <gidiyorum|I go|verb>. = I go to work by ferry.
  - <Bu hediye|this present|subject> <senin için|for you|complement>. = This present is for you.
exercises:
  we-went-to-ankara-by-train:
    choice: Ankara'ya ___ gittik. = We went to Ankara by train.
    answer: trenle
    wrong: trenla | trenli
    why: Transport takes *ile*, shortened to *-le* after a front vowel.
  i-came-by-car:
    choice: ___ geldim. = I came by car.
    answer: Arabayla
    wrong: Arabala | Arabayle
    why: After a vowel, the ending starts with *y*.
  this-tea-is-for-you:
    choice: Bu çay ___ için. = This tea is for you.
    answer: senin
    wrong: sen | sana
    why: The pronoun *sen* takes the genitive before *için*.
  i-want-coffee-without-sugar:
    choice: ___ kahve istiyorum. = I want coffee without sugar.
    answer: Şekersiz
    wrong: Şekerli | Şekerle
    why: The ending *-siz* means "without".
  i-am-paying-by-card:
    gap: ___ ödüyorum. = I am paying by card.
    answer: Kartla | Kart ile
    why: The means of payment takes *-la* after a back vowel.
  are-you-coming-with-us:
    gap: ___ geliyor musun? = Are you coming with us?
    answer: (Bizimle/Bizim ile/Bizle) (/birlikte/beraber)
    why: The ending attaches to the genitive form *bizim*.
  i-came-in-order-to-work:
    gap: Çalışmak ___ geldim. = I came in order to work.
    answer: için | üzere
    why: A dictionary form followed by *için* gives the purpose.
  i-bought-present-for-my-mother:
    order: I bought a present for my mother.
    answer: Annem için hediye aldım. | Hediye aldım annem için.
    wrong: ile
    why: The word *için* follows the person who benefits.
  i-came-in-order-to-learn-turkish:
    order: I came in order to learn Turkish.
    answer: Türkçe öğrenmek için geldim.
    wrong: öğrendim
    why: The whole purpose phrase comes before the main verb.
  we-went-by-taxi:
    translate: We went by taxi.
    answer: (/Biz) (taksiyle/taksi ile) gittik.
    why: The word *taksi* ends in a vowel, so it takes *-yle*.
  is-this-for-me:
    translate: Is this for me?
    answer: (Bu) benim için mi? | Benim için mi bu? | Bu bana mı?
    why: The pronoun becomes *benim*, and the question particle follows *için*.
  i-spoke-with-ali:
    translate: I spoke with Ali.
    answer: (/Ben) (Ali'yle/Ali ile) (konuştum/görüştüm).
    why: A name takes an apostrophe before *-yle*.
