title: Counting things and hours
note: |
  Most Greek numbers have one form: *δύο* (dýo) 2, *πέντε* (pénte) 5, *έξι* (éxi) 6, *εφτά* (eftá) 7, *οχτώ* (ochtó) 8, *εννιά* (enniá) 9 and *δέκα* (déka) 10.

  **Unlike English**, the numbers one, three and four change with the gender of what you count.

  | Masculine | Feminine | Neuter |
  |---|---|---|
  | *ένας* (énas) | *μία* (mía) | *ένα* (éna) |
  | *τρεις* (treis) | *τρεις* | *τρία* (tría) |
  | *τέσσερις* (tésseris) | *τέσσερις* | *τέσσερα* (téssera) |

  Use the neuter for plain counting and for prices, because *ευρώ* (evró) is neuter. That word has no separate plural: *τρία ευρώ* (tría evró).

  Clock times use the feminine, because they count *ώρα* (óra), "hour". *Είναι τρεις* (Eínai treis) means "It is three o'clock". For "at", say *στις τρεις* (stis treis), but use the singular in *στη μία* (sti mía), "at one".

  **Watch out:** the noun for "hour" is usually left unsaid, yet the number still agrees with it.
vocabulary:
  - μία = one (feminine) = mía
  - δύο = two = dýo
  - τρεις = three (masculine and feminine) = treis
  - τρία = three (neuter) = tría
  - τέσσερις = four (masculine and feminine) = tésseris
  - τέσσερα = four (neuter) = téssera
  - πέντε = five = pénte
  - έξι = six = éxi
  - εφτά = seven = eftá
  - οχτώ = eight = ochtó
  - εννιά = nine = enniá
  - δέκα = ten = déka
  - ώρα = hour, time = óra
  - στις = at (with hours) = stis
  - μπίρες = beers = bíres
  - φεύγει = leaves = févgei
  - τρένο = train = tréno
examples:
  - <Ο καφές|the coffee|subject> <κάνει|makes|verb> <τρία ευρώ|three euros|object>. = The coffee costs three euros. = O kafés kánei tría evró.
  - <Το τρένο|the train|subject> <φεύγει|leaves|verb> <στις τρεις|at the three|time>. = The train leaves at three. = To tréno févgei stis treis.
exercises:
  we-have-three-children:
    choice: Έχουμε ___ παιδιά. = We have three children. = Échoume ___ paidiá.
    answer: τρία
    wrong: τρεις | τέσσερα
    why: The noun *παιδιά* (paidiá) is neuter, so three is *τρία* (tría).
  we-want-four-beers:
    choice: Θέλουμε ___ μπίρες. = We want four beers. = Théloume ___ bíres.
    answer: τέσσερις
    wrong: τέσσερα | τρεις
    why: Beer is feminine, so four is *τέσσερις* (tésseris).
  it-one-oclock:
    choice: Η ώρα είναι ___. = It is one o'clock. = I óra eínai ___.
    answer: μία
    wrong: ένα | ένας
    why: Clock times agree with the feminine noun *ώρα* (óra).
  nikos-leaves-at-five:
    choice: Ο Νίκος φεύγει ___ πέντε. = Nikos leaves at five. = O Níkos févgei ___ pénte.
    answer: στις
    wrong: στη | στο
    why: Every hour after one is feminine plural and takes *στις* (stis).
  it-costs-four-euros:
    gap: Κάνει ___ ευρώ. = It costs four euros. (in words) = Kánei ___ evró.
    answer: τέσσερα
    wrong: τέσσερις | τρία
    why: The euro is neuter, so use *τέσσερα* (téssera).
  we-three-friends:
    gap: Είμαστε ___ φίλοι. = We are three friends. (in words) = Eímaste ___ fíloi.
    answer: τρεις
    wrong: τρία | δύο
    why: With a masculine noun, three is *τρεις* (treis).
  train-leaves-at-one:
    gap: Το τρένο φεύγει ___ μία. = The train leaves at one. = To tréno févgei ___ mía.
    answer: στη | στην
    wrong: στις | στο
    why: One o'clock is singular, so "at" is *στη* (sti).
  book-costs-ten-euros:
    order: The book costs ten euros.
    answer: Το βιβλίο κάνει δέκα ευρώ. | Κάνει δέκα ευρώ το βιβλίο. | Δέκα ευρώ κάνει το βιβλίο.
    wrong: στις
    why: Neither *δέκα* (déka) nor *ευρώ* (evró) changes its form.
  maria-leaves-at-four:
    order: Maria leaves at four.
    answer: Η Μαρία φεύγει στις τέσσερις. | Φεύγει στις τέσσερις η Μαρία. | Στις τέσσερις φεύγει η Μαρία. | Στις τέσσερις η Μαρία φεύγει.
    wrong: τέσσερα
    why: Hours are feminine, so four is *τέσσερις* (tésseris).
  i-want-three-tomatoes:
    translate: I want three tomatoes.
    answer: (/Εγώ) θέλω τρεις ντομάτες. | Τρεις ντομάτες θέλω. | (Εγώ) θέλω τρεις τομάτες.
    wrong: τρία
    why: Tomatoes are feminine, so use *τρεις* (treis).
  i-have-two-keys:
    translate: I have two keys.
    answer: (/Εγώ) έχω (δύο/δυο) κλειδιά. | (Δύο/Δυο) κλειδιά έχω.
    wrong: κλειδί | δέκα
    why: The number *δύο* (dýo) is the same for every gender, and the noun is plural.
  it-costs-three-euros:
    translate: It costs three euros.
    answer: (Κάνει/Κοστίζει/Έχει) τρία ευρώ. | Τρία ευρώ (κάνει/κοστίζει/έχει). | Αυτό (κάνει/κοστίζει/έχει) τρία ευρώ. | (Αυτό) στοιχίζει τρία ευρώ.
    wrong: τρεις
    why: Prices in euros use the neuter *τρία* (tría).
