title: Numbers, quantities and prices
note: |
  Numbers stand before the noun and do not change for gender.

  | Numbers | Hindi |
  |---|---|
  | 1, 2, 3 | *एक, दो, तीन* (ek, do, tīn) |
  | 4, 5, 6 | *चार, पाँच, छह* (cār, pā̃c, chah) |
  | 7, 8, 9 | *सात, आठ, नौ* (sāt, āṭh, nau) |
  | 10, 20, 50 | *दस, बीस, पचास* (das, bīs, pacās) |
  | 100, 1,000 | *सौ, हज़ार* (sau, hazār) |

  Build larger round numbers as in English: *दो सौ* (do sau) is 200. The numbers in between, up to 99, each have their own word, so pick them up gradually.

  "How much" and "how many" are one word that agrees like an adjective: *कितना दूध* (kitnā dūdh), *कितने लोग* (kitne log), *कितनी किताबें* (kitnī kitābẽ).

  To ask a price, say *इसका दाम क्या है* (iskā dām kyā hai), "What is its price?", or use the market phrase *यह कितने का है* (yah kitne kā hai).

  **Watch out:** *रुपया* (rupayā) is a masculine noun in -ā. From two rupees upwards, use the plural *रुपये* (rupaye).
tip: India counts large sums in units of *लाख* (lākh), a hundred thousand, and *करोड़* (karoṛ), ten million. The commas follow suit, so one lakh is written 1,00,000.
vocabulary:
  - चार = four = cār
  - पाँच = five = pā̃c
  - छह = six = chah
  - आठ = eight = āṭh
  - नौ = nine = nau
  - दस = ten = das
  - बीस = twenty = bīs
  - पचास = fifty = pacās
  - सौ = hundred = sau
  - हज़ार = thousand = hazār
  - रुपया = rupee = rupayā
  - रुपये = rupees = rupaye
  - कितना = how much = kitnā
  - कितने = how many (masculine) = kitne
  - कितनी = how much, how many (feminine) = kitnī
  - दाम = price = dām
  - इसका = its, his, her (near) = iskā
examples:
  - <इसका दाम|its price|subject> <दस रुपये|ten rupees|complement> <है|is|verb>। = Its price is ten rupees. = iskā dām das rupaye hai.
  - <यहाँ|here|place> <कितने कमरे|how many rooms|question> <हैं|are|verb>? = How many rooms are there here? = yahā̃ kitne kamre haĩ?
exercises:
  which-number-is-eight:
    choice: Which number is eight?
    answer: आठ
    wrong: सात | नौ
    why: The number *आठ* (āṭh) comes between *सात* (sāt) and *नौ* (nau).
  how-many-people-are-there:
    choice: वहाँ ___ लोग हैं? = How many people are there? = vahā̃ ___ log haĩ?
    answer: कितने
    wrong: कितना | कितनी
    why: The noun *लोग* (log) is masculine plural.
  how-many-rotis-are-there:
    choice: ___ रोटियाँ हैं? = How many rotis are there? = ___ roṭiyā̃ haĩ?
    answer: कितनी
    wrong: कितने | कितना
    why: A feminine noun takes *कितनी* (kitnī), singular or plural.
  which-amount-is-500:
    choice: Which amount is 500?
    answer: पाँच सौ
    wrong: पचास | पाँच हज़ार
    why: Say "five" and then *सौ* (sau), just as in English.
  these-are-twenty-rupees:
    gap: ये बीस ___ हैं। = These are twenty rupees. = ye bīs ___ haĩ.
    answer: (रुपये/रुपए)
    wrong: रुपया | दाम
    why: Two or more rupees take the plural in -e.
  there-are-four-of-us:
    gap: हम ___ लोग हैं। = There are four of us. = ham ___ log haĩ.
    answer: चार
    wrong: छह | पाँच
    why: Hindi says "we are four people", with *चार* (cār) before the noun.
  how-much-milk-is-there:
    gap: ___ दूध है? = How much milk is there? (dūdh is masculine) = ___ dūdh hai?
    answer: कितना
    wrong: कितनी | कितने
    why: The noun *दूध* (dūdh) is masculine singular.
  its-price-two-hundred-rupees:
    order: Its price is two hundred rupees.
    answer: इसका दाम दो सौ रुपये है।
    wrong: हज़ार
    why: The verb agrees with singular *दाम* (dām), and the number comes before the currency.
  there-are-six-chairs-here:
    order: There are six chairs here.
    answer: यहाँ छह कुर्सियाँ हैं। | छह कुर्सियाँ यहाँ हैं।
    wrong: नौ
    why: The number *छह* (chah) stands directly before the plural noun.
  fifty-rupees:
    translate: fifty rupees
    answer: पचास (रुपये/रुपए)
    wrong: पाँच | रुपया
    why: Fifty is *पचास* (pacās), and the noun is plural.
  what-is-its-price:
    translate: What is its price?
    answer: (इसका/उसका) दाम (क्या/कितना) है? | (इसका/उसका) (क्या/कितना) दाम है? | (इसकी/उसकी) (क़ीमत/कीमत) (क्या/कितनी) है? | (इसकी/उसकी) (क्या/कितनी) (क़ीमत/कीमत) है? | (यह/ये) कितने (का/की) है?
    wrong: कौन
    why: The noun *दाम* (dām) is masculine, so "its" is *इसका* (iskā).
  ten-bananas:
    translate: ten bananas
    answer: दस केले
    wrong: बीस | केला
    why: After *दस* (das), the noun takes its plural form.
