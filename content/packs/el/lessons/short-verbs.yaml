title: 'Short verbs: go, eat, say, hear'
note: |
  A few very common verbs have a stem that ends in a vowel, and they take shortened endings.

  | Person | Go | Eat |
  |---|---|---|
  | I | *πάω* (páo) | *τρώω* (tróo) |
  | you, a friend | *πας* (pas) | *τρως* (tros) |
  | he, she, it | *πάει* (páei) | *τρώει* (tróei) |
  | we | *πάμε* (páme) | *τρώμε* (tróme) |
  | you, plural or polite | *πάτε* (páte) | *τρώτε* (tróte) |
  | they | *πάνε* (páne) | *τρώνε* (tróne) |

  The verbs *λέω* (léo), "say", and *ακούω* (akoúo), "hear" or "listen to", work the same way. You need the first for names: *Με λένε Άννα* (Me léne Ánna) is literally "They call me Anna", with no article before the name.

  "Go" also has a longer, regular form, *πηγαίνω* (pigaíno). On its own, *Πάμε!* (Páme!) means "Let's go!".

  **Watch out:** the "you" form adds only *-ς* (-s), not the usual *-εις* (-eis). Where that leaves one syllable, the stress mark disappears.
tip: Greeks eat late. Lunch is often after two, and tavernas fill up from nine in the evening. Dishes usually go in the middle of the table for everyone to share.
vocabulary:
  - πάω = I go = páo
  - πας = you go = pas
  - πάει = goes = páei
  - πάμε = we go = páme
  - πάτε = you go (plural or polite) = páte
  - πάνε = they go = páne
  - τρώω = I eat = tróo
  - τρως = you eat = tros
  - τρώει = eats = tróei
  - τρώμε = we eat = tróme
  - τρώνε = they eat = tróne
  - λέω = I say = léo
  - λέει = says = léei
  - λένε = they say, they call = léne
  - ακούω = I listen to = akoúo
  - ακούει = listens to = akoúei
  - ακούμε = we listen to = akoúme
  - μουσική = music = mousikí
  - κρέας = meat = kréas
  - ψάρι = fish = psári
  - σχολείο = school = scholeío
examples:
  - <Πάμε|we go|verb> <στη θάλασσα|to the sea|place>. = We are going to the sea. = Páme sti thálassa.
  - <Με|me|object> <λένε|they call|verb> <Άννα|Anna|complement>. = My name is Anna. = Me léne Ánna.
exercises:
  where-you-going:
    choice: Πού ___; = Where are you going? (to a friend) = Poú ___?
    answer: πας
    wrong: πάει | πάτε
    why: The friendly form is the one-syllable *πας* (pas).
  nikos-eating-fish:
    choice: Ο Νίκος ___ ψάρι. = Nikos is eating fish. = O Níkos ___ psári.
    answer: τρώει
    wrong: τρως | τρώω
    why: One other person takes *τρώει* (tróei).
  my-name-eleni:
    choice: Με ___ Ελένη. = My name is Eleni. = Me ___ Eléni.
    answer: λένε
    wrong: λέω | λέει
    why: Greek says "they call me", so the verb is *λένε* (léne).
  children-go-school:
    choice: Τα παιδιά ___ στο σχολείο. = The children go to school. = Ta paidiá ___ sto scholeío.
    answer: πάνε
    wrong: πάμε | πάει
    why: The short ending for "they" is *-νε* (-ne).
  you-eat-meat:
    gap: Εσύ ___ κρέας; = Do you eat meat? = Esý ___ kréas?
    answer: τρως
    wrong: τρώει | τρώμε
    why: With *εσύ* (esý), add only *-ς* (-s). The result has one syllable and no mark.
  we-listening-music:
    gap: Εμείς ___ μουσική. = We are listening to music. = Emeís ___ mousikí.
    answer: ακούμε
    wrong: ακούω | ακούει
    why: The "we" form adds *-με* (-me) to the stem, and no word for "to" is needed.
  what-maria-saying:
    gap: Τι ___ η Μαρία; = What is Maria saying? = Ti ___ i María?
    answer: λέει
    wrong: λέω | λένε
    why: Maria is the subject, so *λέω* (léo) becomes *λέει* (léei).
  we-eat-at-nine:
    order: We eat at nine.
    answer: Τρώμε στις εννιά. | Στις εννιά τρώμε.
    wrong: τρώνε
    why: The form for "we" is *τρώμε* (tróme).
  anna-going-station:
    order: Anna is going to the station.
    answer: Η Άννα πάει στον σταθμό. | Πάει στον σταθμό η Άννα. | Στον σταθμό πάει η Άννα.
    wrong: πας
    why: With a verb of movement such as *πάει* (páei), *στον* (ston) means "to the".
  i-dont-eat-meat:
    translate: I don't eat meat.
    answer: (/Εγώ) δεν τρώω κρέας. | Κρέας (/εγώ) δεν τρώω.
    wrong: τρώει
    why: The "I" form *τρώω* (tróo) has the same vowel twice, once in the stem and once as the ending.
  we-going-hotel:
    translate: We are going to the hotel.
    answer: (/Εμείς) (πάμε/πηγαίνουμε) στο ξενοδοχείο. | Στο ξενοδοχείο (πάμε/πηγαίνουμε).
    wrong: πάνε | είμαστε
    why: The one word *πάμε* (páme) covers "we are going".
  i-listen-music:
    translate: I listen to music.
    answer: (/Εγώ) ακούω μουσική. | Μουσική ακούω.
    wrong: σε | ακούει
    why: The verb *ακούω* (akoúo) takes a direct object, with no preposition.
