title: Masculine and feminine nouns
note: |
  Every Hindi noun is masculine or feminine, and other words change to match it. "My" is *मेरा* (merā) before a masculine noun and *मेरी* (merī) before a feminine one.

  The ending is often a clue.

  | Ending | Usually | Example |
  |---|---|---|
  | -ā | masculine | *कमरा* (kamrā), room |
  | -ī | feminine | *गाड़ी* (gāṛī), car |
  | a consonant | either | *घर* (ghar) is masculine, *किताब* (kitāb) is feminine |

  For people, meaning wins over the ending: *आदमी* (ādmī), "man", and *भाई* (bhāī), "brother", are masculine. A few common things break the pattern too. *पानी* (pānī), "water", is masculine, while *भाषा* (bhāṣā), "language", is feminine.

  **Unlike** French or Spanish, Hindi has no article to remind you of the gender. Learn each noun in a small phrase, such as *मेरी चाय* (merī cāy), "my tea".

  **Watch out:** "my" matches the thing owned, not the speaker. Men and women alike say *मेरी किताब* (merī kitāb) and *मेरा घर* (merā ghar).
vocabulary:
  - मेरी = my (feminine) = merī
  - मेरे = my (masculine plural) = mere
  - कमरा = room = kamrā
  - गाड़ी = car = gāṛī
  - किताब = book = kitāb
  - आदमी = man = ādmī
  - भाई = brother = bhāī
  - बहन = sister = bahan
  - भाषा = language = bhāṣā
  - लड़की = girl = laṛkī
  - चाबी = key = cābī
examples:
  - <यह|this|subject> <मेरा कमरा|my room|complement> <है|is|verb>। = This is my room. = yah merā kamrā hai.
  - <मेरी किताब|my book|subject> <वहाँ|there|place> <है|is|verb>। = My book is there. = merī kitāb vahā̃ hai.
exercises:
  this-is-my-car:
    choice: यह ___ गाड़ी है। = This is my car. = yah ___ gāṛī hai.
    answer: मेरी
    wrong: मेरा | मेरे
    why: Like most nouns in -ī, *गाड़ी* (gāṛī) is feminine.
  that-is-my-brother:
    choice: वह ___ भाई है। = That is my brother. = vah ___ bhāī hai.
    answer: मेरा
    wrong: मेरी | मैं
    why: A brother is male, so *भाई* (bhāī) is masculine despite its ending.
  which-noun-is-feminine:
    choice: Which noun is feminine?
    answer: किताब
    wrong: घर | कमरा
    why: A consonant ending gives no clue, so learn it as *मेरी किताब* (merī kitāb).
  which-noun-is-masculine:
    choice: Which noun is masculine?
    answer: पानी
    wrong: गाड़ी | लड़की
    why: The noun *पानी* (pānī) is a common exception to the -ī pattern.
  my-name-is-sita:
    gap: ___ नाम सीता है। = My name is Sita. = ___ nām sītā hai.
    answer: मेरा
    wrong: मेरी | मैं
    why: The noun *नाम* (nām) is masculine, even when a woman is speaking.
  where-is-my-tea:
    gap: ___ चाय कहाँ है? = Where is my tea? = ___ cāy kahā̃ hai?
    answer: मेरी
    wrong: मेरा | मेरे
    why: The noun *चाय* (cāy) is feminine.
  hindi-is-my-language:
    gap: हिंदी ___ भाषा है। = Hindi is my language. = hindī ___ bhāṣā hai.
    answer: मेरी
    wrong: मेरा | मेरे
    why: The noun *भाषा* (bhāṣā) is feminine although it ends in -ā.
  my-sister-is-doctor:
    order: My sister is a doctor.
    answer: मेरी बहन डॉक्टर है।
    wrong: मेरा
    why: A sister is female, so *बहन* (bahan) takes *मेरी* (merī).
  where-is-my-room:
    order: Where is my room?
    answer: मेरा कमरा कहाँ है? | कहाँ है मेरा कमरा?
    wrong: मेरी
    why: Like most nouns in -ā, *कमरा* (kamrā) is masculine.
  this-is-my-book:
    translate: This is my book.
    answer: (यह/ये) मेरी (किताब/पुस्तक) है। | (यह/ये) (किताब/पुस्तक) मेरी है।
    wrong: मेरा
    why: The noun *किताब* (kitāb) is feminine, whoever owns it.
  that-is-my-house:
    translate: That is my house.
    answer: (वह/वो) मेरा (घर/मकान) है। | (वह/वो) घर मेरा है।
    wrong: मेरी
    why: The noun *घर* (ghar) is masculine, so use *मेरा* (merā).
  my-key-is-not-here:
    translate: My key is not here.
    answer: मेरी (चाबी/चाभी) (यहाँ/यहां) नहीं है। | (यहाँ/यहां) मेरी (चाबी/चाभी) नहीं है।
    wrong: मेरा
    why: The noun *चाबी* (cābī) ends in -ī and is feminine.
