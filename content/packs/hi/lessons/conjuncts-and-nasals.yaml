title: Joined letters, nasals and dots
teachesScript: true
note: |
  When two consonants meet with no vowel between them, they join. Usually the first loses its upright stem: *स* (sa) and *त* (ta) make *स्त* (sta), as in *नमस्ते* (namaste).

  | Feature | How it is written | Example |
  |---|---|---|
  | r before a consonant | a hook above | *कुर्सी* (kursī) |
  | r after a consonant | a low slanting stroke | *प्रेम* (prem) |
  | nasal vowel | a moon and dot above | *हाँ* (hā̃) |
  | n or m before a consonant | a dot above | *हिंदी* (hindī) |
  | a changed sound | a dot below | *लड़का* (laṛkā) |

  If a vowel sign rises above the line, the moon is dropped and only its dot remains: *मैं* (maĩ), *नहीं* (nahī̃). Readings show a nasal vowel with a wavy mark.

  A dot below makes the flapped sounds *ड़* (ṛa) and *ढ़* (ṛha), and the borrowed sounds *ज़* (za), *फ़* (fa), *क़* (qa), *ख़* (k͟ha) and *ग़* (ġa). Many writers omit it in borrowed words, but the two flaps always need it.

  Two rarer vowel signs remain. A moon with no dot marks the English o of *डॉक्टर* (ḍôkṭar), and a small hook below, as in *कृ* (kr̥), is said "ri".

  **Watch out:** four joined letters hide their parts: *क्ष* (kṣa), *त्र* (tra), *श्र* (śra) and *ज्ञ* (jña), which is said "gya".
tip: The greeting *नमस्ते* (namaste) works at any hour, for both hello and goodbye. Say it with your palms pressed together in front of your chest.
vocabulary:
  - नमस्ते = hello = namaste
  - हाँ = yes = hā̃
  - नहीं = no, not = nahī̃
  - हिंदी = Hindi = hindī
  - दोस्त = friend = dost
  - लड़का = boy = laṛkā
  - कुर्सी = chair = kursī
  - मेज़ = table = mez
  - अच्छा = good = acchā
  - माँ = mother = mā̃
  - छात्र = student = chātra
  - बड़ा = big = baṛā
examples:
  - <नमस्ते|hello|expression>, <दोस्त|friend|expression>! = Hello, friend! = namaste, dost!
  - <हाँ|yes|expression> <या|or|connector> <नहीं|no|expression>? = Yes or no? = hā̃ yā nahī̃?
exercises:
  which-joined-letter-is-sta:
    choice: Which joined letter is sta?
    answer: स्त
    wrong: स्क | त्स
    why: Half of *स* (sa) comes first, joined to a full *त* (ta).
  which-letter-is-za:
    choice: Which letter is za?
    answer: ज़
    wrong: ज | झ
    why: A dot below turns *ज* (ja) into *ज़* (za).
  which-word-means-yes:
    choice: Which word means yes (hā̃)?
    answer: हाँ
    wrong: हा | हान
    why: The moon and dot send the vowel through the nose without adding an n.
  which-word-means-chair:
    choice: Which word means chair (kursī)?
    answer: कुर्सी
    wrong: क्रुसी | कुसी
    why: The r is said just before s, so it is a hook above that syllable.
  friend:
    gap: दो___ = friend = do___
    answer: स्त
    wrong: सत | स्ट
    why: No vowel separates s and dental t in *दोस्त* (dost), so they join.
  boy:
    gap: ल___का = boy = la___kā
    answer: ड़
    wrong: ड | र
    why: The flap in *लड़का* (laṛkā) always needs its dot.
  student:
    gap: छा___ = student = chā___
    answer: त्र
    wrong: क्ष | श्र
    why: In *छात्र* (chātra), the letters *त* (ta) and *र* (ra) merge into *त्र* (tra).
  good-friend:
    order: a good friend (acchā dost)
    answer: अच्छा दोस्त
    wrong: छात्र
    why: In *अच्छा* (acchā), half of *च* (ca) joins *छ* (cha).
  big-boy:
    order: a big boy (baṛā laṛkā)
    answer: बड़ा लड़का
    wrong: माँ
    why: Both words have the flap *ड़* (ṛa), and the adjective comes first.
  hello:
    translate: hello (namaste)
    answer: नमस्ते
    wrong: नमते | नमस्ता
    why: The e sign sits on the joined letter *स्त* (sta).
  hindi:
    translate: Hindi (hindī)
    answer: (हिंदी/हिन्दी)
    wrong: हिदी | हींदि
    why: The dot supplies the n. The first i is short and the second is long.
  table:
    translate: table (mez)
    answer: (मेज़/मेज)
    wrong: मेस | मोज़
    why: The z sound is written as *ज* (ja) with a dot below.
