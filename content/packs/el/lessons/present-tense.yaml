title: 'The present tense: verbs in -ω'
note: |
  Most Greek verbs end in an unstressed *-ω* (-o). Take it off and add the ending for the person. Here is the verb for "live" or "stay".

  | Person | Form |
  |---|---|
  | I | *μένω* (méno) |
  | you, a friend | *μένεις* (méneis) |
  | he, she, it | *μένει* (ménei) |
  | we | *μένουμε* (ménoume) |
  | you, plural or polite | *μένετε* (ménete) |
  | they | *μένουν* (ménoun) |

  The stress stays on the same syllable throughout. The same endings work for *έχω* (écho), "have", *θέλω* (thélo), "want", *πίνω* (píno), "drink", and *δουλεύω* (doulévo), "work". In speech, the "they" form often gains a vowel: *μένουνε* (ménoune).

  **Unlike English**, Greek has only one present tense. *Δουλεύω* means both "I work" and "I am working".

  **Watch out:** never add *είμαι* (eímai) to translate "am working". The one verb already says it all, and it needs no pronoun either.
vocabulary:
  - μένω = I live, I stay = méno
  - μένεις = you live = méneis
  - μένει = lives = ménei
  - μένουμε = we live = ménoume
  - μένετε = you live (plural or polite) = ménete
  - μένουν = they live = ménoun
  - έχω = I have = écho
  - έχεις = you have = écheis
  - έχει = has = échei
  - έχουμε = we have = échoume
  - έχετε = you have (plural or polite) = échete
  - θέλω = I want = thélo
  - θέλει = wants = thélei
  - θέλουμε = we want = théloume
  - πίνω = I drink = píno
  - πίνει = drinks = pínei
  - πίνουν = they drink = pínoun
  - δουλεύω = I work = doulévo
  - δουλεύει = works = doulévei
  - δουλεύεις = you work = douléveis
examples:
  - <Η Μαρία|the Maria|subject> <μένει|lives|verb> <εδώ|here|place>. = Maria lives here. = I María ménei edó.
  - <Πίνουμε|we drink|verb> <τσάι|tea|object>. = We are drinking tea. = Pínoume tsái.
exercises:
  i-live-here:
    choice: Εγώ ___ εδώ. = I live here. = Egó ___ edó.
    answer: μένω
    wrong: μένει | μένεις
    why: The ending for "I" is *-ω* (-o).
  nikos-working-today:
    choice: Ο Νίκος ___ σήμερα. = Nikos is working today. = O Níkos ___ símera.
    answer: δουλεύει
    wrong: δουλεύω | δουλεύεις
    why: One other person takes the ending *-ει* (-ei).
  we-have-child:
    choice: Εμείς ___ ένα παιδί. = We have a child. = Emeís ___ éna paidí.
    answer: έχουμε
    wrong: έχετε | έχω
    why: The ending *-ουμε* (-oume) goes with "we".
  you-live-nearby:
    choice: Εσείς ___ κοντά. = You live nearby. (polite) = Eseís ___ kontá.
    answer: μένετε
    wrong: μένεις | μένουν
    why: Polite *εσείς* (eseís) takes the plural ending *-ετε* (-ete).
  you-have-key:
    gap: Εσύ ___ το κλειδί. = You have the key. = Esý ___ to kleidí.
    answer: έχεις
    wrong: έχει | έχετε
    why: With *εσύ* (esý), the verb ends in *-εις* (-eis).
  they-drinking-water:
    gap: Αυτοί ___ νερό. = They are drinking water. = Aftoí ___ neró.
    answer: (πίνουν/πίνουνε)
    wrong: πίνει | πίνω
    why: The ending for "they" is *-ουν* (-oun), and no word for "are" is needed.
  child-wants-milk:
    gap: Το παιδί ___ γάλα. = The child wants milk. = To paidí ___ gála.
    answer: θέλει
    wrong: θέλω | θέλουμε
    why: The child is one other person, so the ending is *-ει* (-ei).
  my-sister-lives-far-away:
    order: My sister lives far away.
    answer: Η αδερφή μου μένει μακριά. | Μένει μακριά η αδερφή μου.
    wrong: μένω
    why: The subject is the sister, not "I", so the verb is *μένει* (ménei).
  we-want-bread-and-cheese:
    order: We want bread and cheese.
    answer: Θέλουμε ψωμί και τυρί. | Θέλουμε τυρί και ψωμί. | Ψωμί και τυρί θέλουμε.
    wrong: είμαστε
    why: The ending of *θέλουμε* (théloume) already says "we".
  i-working-today:
    translate: I am working today.
    answer: (/Εγώ) (δουλεύω/εργάζομαι) σήμερα. | Σήμερα (/εγώ) (δουλεύω/εργάζομαι). | Εγώ σήμερα (δουλεύω/εργάζομαι).
    wrong: είμαι
    why: The single word *δουλεύω* (doulévo) covers "I am working".
  we-live-here:
    translate: We live here.
    answer: (/Εμείς) (μένουμε/ζούμε) εδώ. | Εδώ (/εμείς) (μένουμε/ζούμε).
    wrong: μένουν
    why: Add *-ουμε* (-oume) to the stem for "we".
  anna-drinking-tea:
    translate: Anna is drinking tea.
    answer: Η Άννα πίνει τσάι. | Πίνει τσάι η Άννα.
    wrong: είναι | πίνω
    why: Anna takes her article, and the verb ends in *-ει* (-ei).
