title: Stress and written accents
note: |
  Spanish spelling tells you which syllable to stress. There are two rules, and an accent marks any word that breaks them.

  | Word | Stress | Example |
  |---|---|---|
  | Ends in a vowel, *n* or *s* | next-to-last syllable | *casa, hablan* |
  | Ends in another consonant | last syllable | *hotel, hablar* |
  | Breaks those rules | the accented vowel | *café, lápiz* |

  Adding a syllable can make an accent appear or vanish: *canción, canciones*; *joven, jóvenes*.

  An accent also separates words that would look alike: *tú* (you) and *tu* (your), *él* (he) and *el* (the), *sí* (yes) and *si* (if), *té* (tea) and *te* (you). Question words such as *qué* and *dónde* always carry one.

  **Unlike English**, these marks are not optional. *Papá* is "dad", but *papa* is "potato".

  **Watch out:** *ñ* is a letter of its own, pronounced like the "ny" in "canyon". Writing *año*, "year", with a plain *n* gives the word for "anus".
tip: On a phone keyboard, hold down a vowel to get its accented form, and hold *n* for *ñ*. In Mexico the mark is usually called *el acento*; elsewhere you will also hear *la tilde*.
vocabulary:
  - el papá = the dad
  - la mamá = the mum
  - el té = the tea
  - el teléfono = the telephone
  - la lección = the lesson
  - joven = young
  - la música = the music
examples:
  - <Tú|you|subject> <tienes|have|verb> <tu té|your tea|object>. = You have your tea.
  - <Él|he|subject> <está|is|verb> <en el café|in the café|place>. = He is in the café.
exercises:
  el-pronoun:
    choice: ___ es mi hermano. = He is my brother.
    answer: Él
    wrong: El | Èl
    why: The pronoun "he" is *él*. Spanish accents always rise to the right.
  telefono:
    choice: Which spelling shows the stress te-LE-fo-no?
    answer: teléfono
    wrong: telefono | telefóno
    why: Without an accent the stress would fall on *fo*, the next-to-last syllable.
  hotel:
    choice: Which spelling is right for the word stressed ho-TEL?
    answer: hotel
    wrong: hotél | hótel
    why: A word ending in *l* is already stressed on the last syllable, so it needs no mark.
  anos:
    choice: Tengo treinta ___. = I am thirty years old.
    answer: años
    wrong: anos | ános
    why: The word for "years" needs the letter *ñ*, which is different from *n*.
  lecciones:
    gap: Hay veinte ___. = There are twenty lessons. (lección)
    answer: lecciones
    why: With *-es* added, the stressed syllable is next to last, so the accent goes.
  jovenes:
    gap: Mis padres son ___. = My parents are young. (joven)
    answer: jóvenes
    why: The stress stays on *jo*, now third from the end, so it must be marked.
  tu-subject:
    gap: ___ hablas muy bien. = You speak very well. (to a friend)
    answer: Tú
    why: The subject "you" has an accent; *tu* without one means "your".
  dad-here:
    order: Your dad is here.
    answer: Tu papá está aquí. | Aquí está tu papá.
    wrong: papa | esta
    why: The words *papá*, *está* and *aquí* end in a stressed vowel, so each has an accent.
  where-tea:
    order: Where is the tea?
    answer: ¿Dónde está el té?
    wrong: él | te
    why: The drink *té* has an accent, but the article *el* does not.
  coffee-cold:
    translate: The coffee is cold.
    answer: El café está frío.
    why: Both *café* and *está* stress a final vowel, and the accent in *frío* makes *í* its own syllable.
  yes-easy:
    translate: Yes, it is easy.
    answer: Sí, (es/está) fácil.
    why: The accent separates *sí* from "if", and *fácil* ends in *l* but is stressed on *fá*.
  mum-english:
    translate: My mum speaks English.
    answer: Mi (mamá/madre) habla inglés.
    why: Both *mamá* and *inglés* stress the last syllable, against the rule for vowels and *s*.
