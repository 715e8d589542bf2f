title: Your first consonants
teachesScript: true
note: |
  Hindi is written in Devanagari, from left to right. The letters hang from a top line that joins them into words, and there are no capitals.

  Every consonant comes with a built-in short **a**, like the first sound of "about".

  | Letter | Sound |
  |---|---|
  | *क* | ka |
  | *ग* | ga |
  | *न* | na |
  | *म* | ma |
  | *प* | pa |
  | *ब* | ba |
  | *र* | ra (tapped) |
  | *ल* | la |
  | *य* | ya |
  | *व* | va |
  | *स* | sa |
  | *ह* | ha |

  **Unlike English**, you do not write that vowel. Put *क* (ka) and *म* (ma) together and you have *कम* (kam), "less".

  **Watch out:** the built-in a is nearly always silent at the end of a word, so *बस* (bas) is never "basa". Our readings leave out every silent a.

  Two very common words are said more loosely than they are spelt. *यह* (yah), "this", usually sounds like "ye", and *वह* (vah), "that", like "vo". Both go before their noun, as in English.
vocabulary:
  - कम = less = kam
  - बस = bus = bas
  - कल = tomorrow, yesterday = kal
  - हम = we = ham
  - सब = all = sab
  - नमक = salt = namak
  - कलम = pen = kalam
  - गरम = hot = garam
  - महल = palace = mahal
  - नल = tap = nal
  - यह = this = yah
  - वह = that = vah
examples:
  - <यह|this|detail> <बस|bus|subject> = this bus = yah bas
  - <वह|that|detail> <महल|palace|subject> = that palace = vah mahal
exercises:
  which-letter-is-ka:
    choice: Which letter is ka?
    answer: क
    wrong: ब | व
    why: The letter *क* (ka) has a loop on the left of its stem and a hook on the right.
  which-letter-is-ma:
    choice: Which letter is ma?
    answer: म
    wrong: न | स
    why: The left side of *म* (ma) reaches up to the top line, while that of *न* (na) does not.
  which-letter-is-ba:
    choice: Which letter is ba?
    answer: ब
    wrong: व | प
    why: A slanting stroke through the loop separates *ब* (ba) from *व* (va).
  which-word-reads-ham:
    choice: Which word reads ham (we)?
    answer: हम
    wrong: कम | सब
    why: It begins with *ह* (ha), and the last letter loses its a.
  salt:
    gap: न___क = salt = na___ak
    answer: म
    wrong: ग | स
    why: The middle syllable of *नमक* (namak) is *म* (ma).
  hot:
    gap: ग___म = hot = ga___am
    answer: र
    wrong: ल | स
    why: The word *गरम* (garam) has the tapped *र* (ra) in the middle.
  palace:
    gap: मह___ = palace = maha___
    answer: ल
    wrong: न | र
    why: The word *महल* (mahal) ends in *ल* (la), whose a is silent there.
  this-pen:
    order: this pen (yah kalam)
    answer: यह कलम
    wrong: वह
    why: The word for "this" starts with *य* (ya) and stands before its noun.
  that-tap:
    order: that tap (vah nal)
    answer: वह नल
    wrong: कल
    why: First comes *वह* (vah), then *नल* (nal), which starts with *न* (na).
  bus:
    translate: bus (bas)
    answer: बस
    wrong: सब | कम
    why: Write *ब* (ba) and then *स* (sa). The other way round gives *सब* (sab), "all".
  tomorrow:
    translate: tomorrow (kal)
    answer: कल
    wrong: नल | कम
    why: The vowel is built into *क* (ka), so two letters are enough.
  less:
    translate: less (kam)
    answer: कम
    wrong: हम | कलम
    why: Join *क* (ka) and *म* (ma). The final a is silent.
