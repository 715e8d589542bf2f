title: Question words
note: |
  A question word comes first, and the verb follows it directly. If the subject is named, it normally goes after the verb: *Πού μένει η Άννα;* (Poú ménei i Ánna?) means "Where does Anna live?".

  | Greek | English |
  |---|---|
  | *τι* (ti) | what |
  | *πού* (poú) | where |
  | *πότε* (póte) | when |
  | *πώς* (pós) | how |
  | *γιατί* (giatí) | why, and also because |
  | *πόσο* (póso) | how much |
  | *ποιος, ποια, ποιο* (poios, poia, poio) | who, which |

  The word for "who" or "which" has masculine, feminine and neuter forms, like an adjective. Use the masculine when you do not know who it is.

  Two everyday questions use *κάνω* (káno), "do" or "make". *Τι κάνεις;* (Ti káneis?) is "How are you?", and *Πόσο κάνει;* (Póso kánei?) is "How much is it?".

  **Watch out:** a preposition cannot be left at the end as in English. "Where are you from?" is *Από πού είσαι;* (Apó poú eísai?) with "from" first.
tip: Ask Athenians where they are from and many will name a village or an island, even if they were born in the city. They mean the family's place of origin, where they often return at Easter and in August.
vocabulary:
  - τι = what = ti
  - γιατί = why, because = giatí
  - πόσο = how much = póso
  - ποιος = who, which (masculine) = poios
  - ποια = who, which (feminine) = poia
  - ποιο = which (neuter) = poio
  - κάνει = does, costs = kánei
  - κάνεις = you do = káneis
examples:
  - <Πού|where|question> <είναι|is|verb> <το μετρό|the metro|subject>; = Where is the metro? = Poú eínai to metró?
  - <Τι|what|question> <πίνει|drinks|verb> <ο Νίκος|the Nikos|subject>; = What is Nikos drinking? = Ti pínei o Níkos?
exercises:
  where-you-live:
    choice: ___ μένεις; = Where do you live? = ___ méneis?
    answer: Πού
    wrong: Πώς | Πότε
    why: A question about place begins with *πού* (poú).
  when-you-work:
    choice: ___ δουλεύεις; = When do you work? = ___ douléveis?
    answer: Πότε
    wrong: Ποτέ | Πόσο
    why: The question word is stressed on its first syllable. *Ποτέ* (Poté) means "never".
  who-is-she:
    choice: ___ είναι αυτή; = Who is she? = ___ eínai aftí?
    answer: Ποια
    wrong: Ποιος | Ποιο
    why: You are asking about a woman, so use feminine *ποια* (poia).
  how-much-bread:
    choice: ___ κάνει το ψωμί; = How much is the bread? = ___ kánei to psomí?
    answer: Πόσο
    wrong: Πώς | Πού
    why: Prices are asked with *πόσο κάνει* (póso kánei).
  what-you-want:
    gap: ___ θέλετε; = What do you want? = ___ thélete?
    answer: Τι
    wrong: Πού | Ποιος
    why: The word for "what" is *τι* (ti), and it never changes.
  why-isnt-he-drinking-his:
    gap: ___ δεν πίνει το γάλα του; = Why isn't he drinking his milk? = ___ den pínei to gála tou?
    answer: Γιατί
    wrong: Πότε | Πόσο
    why: Ask for a reason with *γιατί* (giatí). The word *δεν* (den) stays next to the verb.
  which-book-you-want:
    gap: ___ βιβλίο θέλεις; = Which book do you want? = ___ vivlío théleis?
    answer: Ποιο
    wrong: Ποια | Ποιος
    why: The word for "which" agrees with neuter *βιβλίο* (vivlío).
  where-kostas-work:
    order: Where does Kostas work?
    answer: Πού δουλεύει ο Κώστας; | Ο Κώστας πού δουλεύει;
    wrong: πότε
    why: The verb comes directly after *πού* (poú).
  who-has-key:
    order: Who has the key?
    answer: Ποιος έχει το κλειδί;
    wrong: τι
    why: For an unknown person, use the masculine *ποιος* (poios).
  where-you-from:
    translate: Where are you from? (polite)
    answer: Από πού (είστε/είσαστε) (/εσείς); | Εσείς από πού (είστε/είσαστε);
    wrong: πώς | είσαι
    why: The preposition *από* (apó) goes before *πού* (poú).
  where-hotel:
    translate: Where is the hotel?
    answer: Πού (είναι/βρίσκεται) το ξενοδοχείο; | Το ξενοδοχείο πού (είναι/βρίσκεται);
    wrong: πότε
    why: Start with *πού* (poú), then the verb, then the subject.
  how-much-coffee:
    translate: How much is the coffee?
    answer: Πόσο (κάνει/κοστίζει/έχει/είναι) ο καφές; | Ο καφές πόσο (κάνει/κοστίζει/έχει/είναι);
    wrong: πώς | καφέ
    why: The coffee is the subject of *κάνει* (kánei), so it keeps the form *ο καφές* (o kafés).
