title: Three ways to say you
note: |
  Hindi has three words for "you", and each has its own form of "to be".

  | You are | Use it with |
  |---|---|
  | *आप हैं* (āp haĩ) | strangers, elders, colleagues, staff |
  | *तुम हो* (tum ho) | close friends and children |
  | *तू है* (tū hai) | only the most intimate; otherwise rude |

  When in doubt, choose *आप* (āp). It serves for one person or several.

  "How are you?" changes with the listener. Ask a man *आप कैसे हैं* (āp kaise haĩ) and a woman *आप कैसी हैं* (āp kaisī haĩ). With friends, it is *तुम कैसे हो* (tum kaise ho) or *तुम कैसी हो* (tum kaisī ho).

  **Unlike English**, Hindi also shows respect for people you talk **about**, by making them plural. One teacher or parent is *वे* (ve) and takes *हैं* (haĩ). Adding *जी* (jī) after a name or title is respectful too, and calls for the same plural verb.

  **Watch out:** *आप* (āp) is always grammatically plural. Never pair it with singular *कैसा* (kaisā) or *है* (hai), even for one person.
tip: You can add *जी* (jī) to almost any first name or surname, for a man or a woman. On its own it is a polite "yes", and with a rising tone it means "pardon?".
vocabulary:
  - आप = you (polite) = āp
  - तुम = you (familiar) = tum
  - तू = you (intimate) = tū
  - हो = are (familiar) = ho
  - कैसा = how (masculine singular) = kaisā
  - कैसे = how (masculine plural or polite) = kaise
  - कैसी = how (feminine) = kaisī
  - जी = a word of respect = jī
  - पिता = father = pitā
examples:
  - <आप|you|subject> <कैसे|how|question> <हैं|are|verb>? = How are you? (to a man) = āp kaise haĩ?
  - <तुम|you|subject> <तैयार|ready|complement> <हो|are|verb>। = You are ready. (to a friend) = tum taiyār ho.
  - <पिता जी|father|subject> <यहाँ|here|place> <हैं|are|verb>। = Father is here. = pitā jī yahā̃ haĩ.
exercises:
  you-are-doctor:
    choice: आप डॉक्टर ___। = You are a doctor. = āp ḍôkṭar ___.
    answer: हैं
    wrong: है | हूँ
    why: Even for one person, *आप* (āp) takes the plural verb.
  you-are-student:
    choice: तुम छात्र ___। = You are a student. = tum chātra ___.
    answer: हो
    wrong: है | हैं
    why: Familiar *तुम* (tum) has its own form, *हो* (ho).
  which-you-suits-older-stranger:
    choice: Which "you" suits an older stranger?
    answer: आप
    wrong: तुम | तू
    why: Both age and unfamiliarity call for the respectful *आप* (āp).
  how-are-you-man:
    choice: आप ___ हैं? = How are you? (to a man) = āp ___ haĩ?
    answer: कैसे
    wrong: कैसा | कैसी
    why: Respect makes one man plural, so the word ends in -e.
  how-are-you-female-friend:
    gap: तुम ___ हो? = How are you? (to a female friend) = tum ___ ho?
    answer: कैसी
    wrong: कैसा | कैसे
    why: For a woman, "how" ends in -ī.
  sita-ji-is-there:
    gap: सीता जी वहाँ ___। = Sita ji is there. = sītā jī vahā̃ ___.
    answer: हैं
    wrong: है | हो
    why: A name with *जी* (jī) takes the respectful plural.
  you-are-happy:
    gap: ___ ख़ुश हो। = You are happy. (to a friend) = ___ k͟huś ho.
    answer: तुम
    wrong: तू | हम
    why: The verb *हो* (ho) belongs with *तुम* (tum).
  how-is-father:
    order: How is Father?
    answer: पिता जी कैसे हैं? | कैसे हैं पिता जी?
    wrong: है
    why: A parent is spoken of in the plural, with *जी* (jī) after the title.
  you-are-here:
    order: You are here. (to a friend)
    answer: तुम यहाँ हो।
    wrong: हैं
    why: A friend is *तुम* (tum), and its verb *हो* (ho) comes last.
  how-are-you-woman:
    translate: How are you? (politely, to a woman)
    answer: (आप) कैसी हैं? | कैसी हैं आप?
    wrong: कैसा | है
    why: Use feminine *कैसी* (kaisī) with the plural verb that *आप* (āp) needs.
  how-are-you-male-friend:
    translate: How are you? (to a male friend)
    answer: (तुम) कैसे हो? | कैसे हो तुम? | (तू) कैसा है?
    wrong: कैसी | हैं
    why: Like *आप* (āp), the word *तुम* (tum) counts as plural, so use *कैसे* (kaise).
  you-are-ready:
    translate: You are ready. (polite)
    answer: आप तैयार हैं।
    wrong: है | तू
    why: Polite *आप* (āp) takes *हैं* (haĩ), and *तैयार* (taiyār) never changes.
