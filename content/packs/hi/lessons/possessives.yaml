title: My, your, his, her, our, their
note: |
  Possessives behave like adjectives in -ā. They end in -ā before a masculine singular noun, in -e before a masculine plural, and in -ī before any feminine noun.

  | Owner | Possessive | English |
  |---|---|---|
  | *मैं* (maĩ) | *मेरा* (merā) | my |
  | *हम* (ham) | *हमारा* (hamārā) | our |
  | *तुम* (tum) | *तुम्हारा* (tumhārā) | your (familiar) |
  | *आप* (āp) | *आपका* (āpkā) | your (polite) |
  | *यह, वह* (yah, vah) | *इसका, उसका* (iskā, uskā) | his, her, its |
  | *ये, वे* (ye, ve) | *इनका, उनका* (inkā, unkā) | their |

  The same words mean "mine", "yours" and so on: *यह किताब आपकी है* (yah kitāb āpkī hai), "This book is yours". A respected man takes the plural form, so "my father" is *मेरे पिता जी* (mere pitā jī).

  **Unlike English**, Hindi does not separate "his" from "her". *उसका भाई* (uskā bhāī) can be his brother or her brother.

  **Watch out:** it is tempting to use *उसकी* (uskī) for "her" every time. The ending tells you only about the thing owned, never about the owner.
vocabulary:
  - आपका = your (polite) = āpkā
  - आपकी = your (polite, feminine noun) = āpkī
  - आपके = your (polite, masculine plural noun) = āpke
  - उसका = his, her = uskā
  - उसकी = his, her (feminine noun) = uskī
  - उसके = his, her (masculine plural noun) = uske
  - हमारा = our = hamārā
  - हमारी = our (feminine noun) = hamārī
  - हमारे = our (masculine plural noun) = hamāre
  - तुम्हारा = your (familiar) = tumhārā
  - तुम्हारी = your (familiar, feminine noun) = tumhārī
  - उनका = their = unkā
  - उनकी = their (feminine noun) = unkī
  - परिवार = family = parivār
  - बेटा = son = beṭā
  - बेटी = daughter = beṭī
examples:
  - <आपका नाम|your name|subject> <क्या|what|question> <है|is|verb>? = What is your name? = āpkā nām kyā hai?
  - <उसकी बेटी|his daughter|subject> <डॉक्टर|doctor|complement> <है|is|verb>। = His daughter is a doctor. = uskī beṭī ḍôkṭar hai.
exercises:
  this-is-your-tea:
    choice: यह ___ चाय है। = This is your tea. (to a man) = yah ___ cāy hai.
    answer: आपकी
    wrong: आपका | आपके
    why: The ending matches feminine *चाय* (cāy), not the listener.
  her-son-is-small:
    choice: ___ बेटा छोटा है। = Her son is small. = ___ beṭā choṭā hai.
    answer: उसका
    wrong: उसकी | उसके
    why: The noun *बेटा* (beṭā) is masculine, so "her" ends in -ā.
  my-father-is-here:
    choice: ___ पिता जी यहाँ हैं। = My father is here. = ___ pitā jī yahā̃ haĩ.
    answer: मेरे
    wrong: मेरा | मेरी
    why: A respected man takes the masculine plural form.
  their-house-is-big:
    choice: ___ घर बड़ा है। = Their house is big. = ___ ghar baṛā hai.
    answer: उनका
    wrong: उसका | उनकी
    why: Several owners need un-, and masculine *घर* (ghar) needs -ā.
  our-rooms-are-clean:
    gap: ___ कमरे साफ़ हैं। = Our rooms are clean. = ___ kamre sāf haĩ.
    answer: हमारे
    wrong: हमारा | हमारी
    why: The noun *कमरे* (kamre) is masculine plural.
  your-book-is-here:
    gap: ___ किताब यहाँ है। = Your book is here. (to a friend, with tum) = ___ kitāb yahā̃ hai.
    answer: तुम्हारी
    wrong: तुम्हारा | तुम
    why: The possessive of *तुम* (tum) takes -ī before feminine *किताब* (kitāb).
  is-this-room-yours:
    gap: क्या यह कमरा ___ है? = Is this room yours? (polite) = kyā yah kamrā ___ hai?
    answer: (आपका/आप का)
    wrong: आपकी | आप
    why: "\"Yours\" is the same word as \"your\" and still agrees with *कमरा* (kamrā)."
  our-family-is-big:
    order: Our family is big.
    answer: हमारा परिवार बड़ा है। | हमारा बड़ा परिवार है।
    wrong: हमारी
    why: The noun *परिवार* (parivār) is masculine singular.
  their-car-is-red:
    order: Their car is red.
    answer: उनकी गाड़ी लाल है।
    wrong: उनका
    why: Feminine *गाड़ी* (gāṛī) decides the ending of "their".
  what-is-her-name:
    translate: What is her name?
    answer: (उसका/इसका/उनका/इनका) नाम क्या है? | (उसका/इसका/उनका/इनका) क्या नाम है?
    wrong: उसकी
    why: The noun *नाम* (nām) is masculine, whoever it belongs to.
  his-sister-is-doctor:
    translate: His sister is a doctor.
    answer: (उसकी/इसकी/उनकी/इनकी) बहन (/एक) डॉक्टर (है/हैं)।
    wrong: उसका
    why: The noun *बहन* (bahan) is feminine, so "his" ends in -ī.
  where-is-your-house:
    translate: Where is your house? (polite)
    answer: (आपका/आप का) (घर/मकान) (कहाँ/कहां/किधर) है? | (कहाँ/कहां/किधर) है आपका (घर/मकान)?
    wrong: आपकी | आप
    why: Masculine singular *घर* (ghar) takes *आपका* (āpkā).
