title: "Am, is, are: the verb comes last"
note: |
  To say who or what someone is, use the verb *होना* (honā), "to be". Its form depends on the subject.

  | Person | Verb | English |
  |---|---|---|
  | *मैं* (maĩ) | *हूँ* (hū̃) | I am |
  | *यह, वह* (yah, vah) | *है* (hai) | he, she or it is |
  | *हम* (ham) | *हैं* (haĩ) | we are |
  | *ये, वे* (ye, ve) | *हैं* (haĩ) | they are |

  Hindi has no separate words for "he", "she" and "it". Use *यह* (yah) for anyone or anything nearby, and *वह* (vah) for one further away or absent. Their plurals are *ये* (ye) and *वे* (ve).

  **Unlike English**, the verb goes at the end. *मैं छात्र हूँ* (maĩ chātra hū̃) is literally "I student am". There is no word for "the", and none is needed for "a" here. A sentence ends with an upright stroke instead of a full stop.

  **Watch out:** *है* (hai) and *हैं* (haĩ) differ by one dot. That dot makes the vowel nasal and the verb plural.
vocabulary:
  - मैं = I = maĩ
  - हूँ = am = hū̃
  - है = is = hai
  - हैं = are = haĩ
  - ये = these, they (near) = ye
  - वे = those, they (far) = ve
  - छात्रा = female student = chātrā
  - डॉक्टर = doctor = ḍôkṭar
  - यहाँ = here = yahā̃
  - वहाँ = there = vahā̃
  - ख़ुश = happy = k͟huś
  - तैयार = ready = taiyār
  - राम = Ram (a man's name) = rām
  - सीता = Sita (a woman's name) = sītā
examples:
  - <मैं|I|subject> <छात्र|student|complement> <हूँ|am|verb>। = I am a student. = maĩ chātra hū̃.
  - <वह|she|subject> <डॉक्टर|doctor|complement> <है|is|verb>। = She is a doctor. = vah ḍôkṭar hai.
  - <हम|we|subject> <यहाँ|here|place> <हैं|are|verb>। = We are here. = ham yahā̃ haĩ.
exercises:
  i-am-fine:
    choice: मैं ठीक ___। = I am fine. = maĩ ṭhīk ___.
    answer: हूँ
    wrong: है | हैं
    why: The subject *मैं* (maĩ) has a verb form of its own, *हूँ* (hū̃).
  we-are-friends:
    choice: हम दोस्त ___। = We are friends. = ham dost ___.
    answer: हैं
    wrong: है | हूँ
    why: A plural subject takes *हैं* (haĩ), with the dot.
  they-are-there:
    choice: ___ वहाँ हैं। = They are there. = ___ vahā̃ haĩ.
    answer: वे
    wrong: मैं | यह
    why: Several people at a distance are *वे* (ve).
  which-neutral-way-say-i:
    choice: Which is the neutral way to say "I am Ram"?
    answer: मैं राम हूँ
    wrong: मैं हूँ राम | हूँ मैं राम
    why: In a plain statement the verb *हूँ* (hū̃) comes last.
  sita-is-happy:
    gap: सीता ख़ुश ___। = Sita is happy. = sītā k͟huś ___.
    answer: है
    wrong: हूँ | हम
    why: One other person takes *है* (hai).
  i-am-ready:
    gap: ___ तैयार हूँ। = I am ready. = ___ taiyār hū̃.
    answer: मैं
    wrong: हम | वह
    why: The verb *हूँ* (hū̃) goes only with *मैं* (maĩ).
  ram-and-sita-are-here:
    gap: राम और सीता यहाँ ___। = Ram and Sita are here. = rām aur sītā yahā̃ ___.
    answer: हैं
    wrong: है | हूँ
    why: Two people make a plural subject, so the verb has the dot.
  this-is-water:
    order: This is water.
    answer: यह पानी है।
    wrong: हैं
    why: The subject comes first, then what it is, then the verb.
  we-are-ready:
    order: We are ready.
    answer: हम तैयार हैं।
    wrong: हूँ
    why: The subject *हम* (ham) takes *हैं* (haĩ), which closes the sentence.
  i-am-doctor:
    translate: I am a doctor.
    answer: (मैं) (/एक) (डॉक्टर/डाक्टर) (हूँ/हूं)।
    wrong: है
    why: Say "I doctor am". No word for "a" is needed.
  tea-is-hot:
    translate: The tea is hot.
    answer: चाय (गरम/गर्म) है।
    wrong: हैं
    why: There is no word for "the", and one thing takes *है* (hai).
  they-are-happy:
    translate: They are happy.
    answer: (वे/वो/ये) (/लोग) (ख़ुश/खुश) हैं।
    wrong: है | हूँ
    why: Both words for "they" take the plural *हैं* (haĩ).
