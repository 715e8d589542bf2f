title: Verbs with a stressed ending
note: |
  A second family of verbs is stressed on the ending. Most of them end in *-άω* (-áo), like the verb for "speak". A smaller group ends only in *-ώ* (-ó), like the verb for "drive".

  | Person | Speak | Drive |
  |---|---|---|
  | I | *μιλάω* (miláo) | *οδηγώ* (odigó) |
  | you, a friend | *μιλάς* (milás) | *οδηγείς* (odigeís) |
  | he, she, it | *μιλάει* (miláei) | *οδηγεί* (odigeí) |
  | we | *μιλάμε* (miláme) | *οδηγούμε* (odigoúme) |
  | you, plural or polite | *μιλάτε* (miláte) | *οδηγείτε* (odigeíte) |
  | they | *μιλάνε* (miláne) | *οδηγούν* (odigoún) |

  The first pattern also serves *αγαπάω* (agapáo), "love", *πεινάω* (peináo), "be hungry", and *διψάω* (dipsáo), "be thirsty". It has slightly more formal variants, such as *μιλώ* (miló), *μιλά* (milá) and *μιλούν* (miloún). The second pattern serves *μπορώ* (boró), "can".

  **Watch out:** English says "I am hungry" with an adjective. Greek uses a single verb, so leave out "am".
vocabulary:
  - μιλάω = I speak = miláo
  - μιλάς = you speak = milás
  - μιλάει = speaks = miláei
  - μιλάμε = we speak = miláme
  - μιλάτε = you speak (plural or polite) = miláte
  - μιλάνε = they speak = miláne
  - πεινάω = I am hungry = peináo
  - πεινάς = you are hungry = peinás
  - πεινάμε = we are hungry = peináme
  - διψάω = I am thirsty = dipsáo
  - διψάει = is thirsty = dipsáei
  - αγαπάω = I love = agapáo
  - αγαπάει = loves = agapáei
  - οδηγώ = I drive = odigó
  - οδηγεί = drives = odigeí
  - οδηγείς = you drive = odigeís
  - μπορώ = I can = boró
  - μπορούμε = we can = boroúme
  - μπορείτε = you can (plural or polite) = boreíte
  - ελληνικά = Greek = elliniká
  - αγγλικά = English = angliká
examples:
  - <Μιλάω|I speak|verb> <ελληνικά|Greek|object>. = I speak Greek. = Miláo elliniká.
  - <Τα παιδιά|the children|subject> <πεινάνε|are hungry|verb>. = The children are hungry. = Ta paidiá peináne.
exercises:
  you-speak-english:
    choice: ___ αγγλικά; = Do you speak English? (polite) = ___ angliká?
    answer: Μιλάτε
    wrong: Μιλάς | Μιλάμε
    why: The polite ending in this family is *-άτε* (-áte).
  eleni-speaks-greek:
    choice: Η Ελένη ___ ελληνικά. = Eleni speaks Greek. = I Eléni ___ elliniká.
    answer: μιλάει
    wrong: μιλάω | μιλάς
    why: One other person takes *-άει* (-áei).
  kostas-drives-taxi:
    choice: Ο Κώστας ___ ταξί. = Kostas drives a taxi. = O Kóstas ___ taxí.
    answer: οδηγεί
    wrong: οδηγώ | οδηγείς
    why: The verb *οδηγώ* (odigó) follows the second pattern, with *-εί* (-eí) for "he".
  we-very-hungry:
    choice: Εμείς ___ πολύ. = We are very hungry. = Emeís ___ polý.
    answer: πεινάμε
    wrong: πεινάω | πεινάς
    why: The ending for "we" is *-άμε* (-áme).
  are-you-hungry:
    gap: Εσύ ___; = Are you hungry? = Esý ___?
    answer: πεινάς
    wrong: πεινάω | είσαι
    why: With *εσύ* (esý), the verb *πεινάω* (peináo) ends in *-άς* (-ás).
  my-friends-speak-english:
    gap: Οι φίλοι μου ___ αγγλικά. = My friends speak English. = Oi fíloi mou ___ angliká.
    answer: μιλάνε | (μιλούν/μιλούνε) | μιλάν
    wrong: μιλάμε | μιλάει
    why: A plural subject takes *μιλάνε* (miláne), or the more formal *μιλούν* (miloún).
  we-cant-today:
    gap: Σήμερα δεν ___. = We can't today. = Símera den ___.
    answer: μπορούμε
    wrong: μπορώ | μπορείτε
    why: The verb *μπορώ* (boró) follows the second pattern, with *-ούμε* (-oúme) for "we".
  nikos-loves-maria:
    order: Nikos loves Maria.
    answer: Ο Νίκος αγαπάει τη Μαρία. | Αγαπάει τη Μαρία ο Νίκος.
    wrong: αγαπάω
    why: Nikos is the subject, so the verb ends in *-άει* (-áei).
  my-sister-not-drive:
    order: My sister does not drive.
    answer: Η αδερφή μου δεν οδηγεί. | Δεν οδηγεί η αδερφή μου.
    wrong: οδηγώ
    why: The form for "she" is *οδηγεί* (odigeí), stressed on the ending.
  i-am-thirsty:
    translate: I am thirsty.
    answer: (/Εγώ) (διψάω/διψώ). | (Εγώ) είμαι (διψασμένος/διψασμένη).
    wrong: είμαι | διψάει
    why: The single verb *διψάω* (dipsáo) says it all.
  we-speak-greek:
    translate: We speak Greek.
    answer: (/Εμείς) (μιλάμε/μιλούμε) ελληνικά. | Ελληνικά (μιλάμε/μιλούμε).
    wrong: μιλάνε
    why: The "we" form is *μιλάμε* (miláme), and the language needs no article here.
  i-dont-drive:
    translate: I don't drive.
    answer: (/Εγώ) δεν (οδηγώ/οδηγάω).
    wrong: οδηγεί | όχι
    why: The "I" form *οδηγώ* (odigó) is stressed on its last letter.
