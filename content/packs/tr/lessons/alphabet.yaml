title: The Turkish letters
note: |
  Turkish has 29 letters, and words are read almost exactly as they are spelled. There is no q, w or x. These letters need attention:

  | Letter | Sound | Example |
  |---|---|---|
  | *c* | j in "jam" | *gece*, night |
  | *j* | s in "measure" | *plaj*, beach |
  | *ç* | ch in "chair" | *çay*, tea |
  | *ş* | sh in "ship" | *şeker*, sugar |
  | *ğ* | usually lengthens the vowel before it | *dağ*, mountain |
  | *ı* | like e in "open" | *kız*, girl |
  | *i* | i in "bit" | *iyi*, good |
  | *ö* | like ur in "fur", lips rounded | *göz*, eye |
  | *ü* | ee with rounded lips | *süt*, milk |

  Try them in your first phrases: *merhaba* (hello), *günaydın* (good morning), *iyi geceler* (good night) and *teşekkürler* (thanks). To order, say *Bir çay lütfen*, "One tea, please". "Water" is *su*, and "and" is *ve*.

  **Watch out:** dotted *i* and dotless *ı* are different letters, and they stay different as capitals: *İ* and *I*. That is why Turks write *İstanbul*.
tip: Turkish was written in Arabic script until 1928, when the present alphabet was introduced. Most Turks today cannot read the inscriptions on Ottoman fountains.
vocabulary:
  - merhaba = hello
  - günaydın = good morning
  - iyi geceler = good night
  - teşekkürler = thanks
  - lütfen = please
  - bir = one, a
  - ve = and
  - çay = tea
  - süt = milk
  - şeker = sugar
  - su = water
examples:
  - <Merhaba|hello|expression>, <günaydın|good morning|expression>! = Hello, good morning!
  - <Bir çay|one tea|object> <lütfen|please|expression>. = One tea, please.
exercises:
  which-letter-sounds-like-j-in-jam:
    choice: Which letter sounds like j in "jam"?
    answer: c
    wrong: ç | j | g
    why: Plain *c* is the English j sound, as in *gece*. Turkish *j* is the s in "measure".
  which-letter-sounds-like-sh-in-ship:
    choice: Which letter sounds like sh in "ship"?
    answer: ş
    wrong: s | ç
    why: The tail under *ş* turns s into sh, as in *şeker*.
  which-letter-lengthens-vowel-before-it:
    choice: Which letter lengthens the vowel before it?
    answer: ğ
    wrong: g | c
    why: Soft *ğ* has no hard sound, so *dağ* sounds like "daa".
  turkish-spelling-of-istanbul:
    choice: Choose the Turkish spelling of Istanbul.
    answer: İstanbul
    wrong: Istanbul | İştanbul
    why: The name begins with dotted *i*, which keeps its dot as a capital.
  one-tea-please:
    gap: Bir ___ lütfen. = One tea, please.
    answer: çay
    why: The word starts with the ch sound, written *ç*.
  good-night:
    gap: İyi ___! = Good night!
    answer: geceler
    why: The j sound in the middle is written *c*.
  milk-and-sugar:
    gap: ___ ve şeker = milk and sugar
    answer: süt
    why: The vowel is ee with rounded lips, so it is written *ü*.
  one-water-please:
    order: One water, please.
    answer: Bir su lütfen. | Lütfen bir su.
    wrong: süt
    why: The number *bir* stands before the thing that you order.
  tea-and-sugar-please:
    order: Tea and sugar, please.
    answer: Çay ve şeker lütfen. | Lütfen çay ve şeker.
    wrong: su
    why: The word *ve* stands between the two things, like "and".
  good-morning:
    translate: Good morning!
    answer: Günaydın! | İyi sabahlar!
    why: The greeting *günaydın* has a rounded *ü* first and a dotless *ı* last.
  thanks:
    translate: Thanks!
    answer: Teşekkürler! | Teşekkür ederim! | Sağ (ol/olun)! | Mersi!
    why: In *teşekkürler*, sh is written *ş*, and the double *k* is held longer.
  hello:
    translate: Hello!
    answer: (Merhaba/Selam/Merhabalar)!
    why: The word *merhaba* is spelled with an *h*, though it is faint in fast speech.
