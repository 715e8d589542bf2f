title: 'To me, to her: indirect objects'
note: |
  With verbs of giving, sending and telling, the person who receives something is the indirect object. With a noun, use *σε*: *Δίνω το βιβλίο στη Μαρία*. With a pronoun, use the forms that you know from *μου αρέσει*.

  | Singular | Plural |
  |---|---|
  | *μου*, to me | *μας*, to us |
  | *σου*, to you | *σας*, to you |
  | *του*, to him | *τους*, to them |
  | *της*, to her | *τους*, to them |

  They stand directly before the verb: *Της δίνω το βιβλίο*, "I give her the book". After a noun, the same words mean "my", "your" and so on.

  **Watch out:** English uses "him" in both "I see him" and "I give him the key". Greek separates *τον βλέπω* from *του δίνω*. The verbs *τηλεφωνώ*, "phone", and *μιλάω*, "speak to", take the indirect form.
vocabulary:
  - δίνω = I give = díno
  - στέλνω = I send = stélno
  - φέρνω = I bring = férno
  - γράφω = I write = gráfo
  - τηλεφωνώ = I phone = tilefonó
  - μήνυμα = message = mínyma
  - δώρο = gift = dóro
  - αλήθεια = truth = alítheia
  - συχνά = often = sychná
examples:
  - <Σου|to you|recipient> <στέλνω|I send|verb> <ένα μήνυμα|a message|object>. = I am sending you a message. = Sou stélno éna mínyma.
  - <Ο Νίκος|the Nikos|subject> <της|to her|recipient> <τηλεφωνεί|phones|verb> <συχνά|often|time>. = Nikos often phones her. = O Níkos tis tilefoneí sychná.
exercises:
  i-giving-him-key:
    choice: ___ δίνω το κλειδί. = I am giving him the key. = ___ díno to kleidí.
    answer: Του
    wrong: Τον | Αυτός
    why: He receives the key, so use the indirect form *του*.
  i-often-phone-her:
    choice: ___ τηλεφωνώ συχνά. = I often phone her. = ___ tilefonó sychná.
    answer: Της
    wrong: Την | Αυτή
    why: In Greek you phone "to" someone, so "her" is *της*.
  why-arent-you-speaking-me:
    choice: Γιατί δεν ___ μιλάς; = Why aren't you speaking to me? = Giatí den ___ milás?
    answer: μου
    wrong: εγώ | σου
    why: The person spoken to is an indirect object, here *μου*.
  i-writing-eleni:
    choice: Γράφω ___ Ελένη. = I am writing to Eleni. = Gráfo ___ Eléni.
    answer: στην
    wrong: την | η
    why: Before a noun, the receiver is marked by *σε* joined to the article.
  anna-bringing-us-gift:
    gap: Η Άννα ___ φέρνει ένα δώρο. = Anna is bringing us a gift. = I Ánna ___ férnei éna dóro.
    answer: μας | μάς
    wrong: εμείς | σας
    why: We receive the gift, and "to us" is *μας*.
  i-telling-you-truth:
    gap: ___ λέω την αλήθεια. = I am telling you the truth. (to a friend) = ___ léo tin alítheia.
    answer: Σου
    wrong: Εσύ | Σας
    why: The truth is the direct object, and the friend who hears it is *σου*.
  my-sisters-far-away-but:
    gap: Οι αδερφές μου είναι μακριά, αλλά ___ γράφω συχνά. = My sisters are far away, but I often write to them. = Oi aderfés mou eínai makriá, allá ___ gráfo sychná.
    answer: τους
    wrong: τις | της
    why: For "to them", *τους* serves all genders.
  kostas-doesnt-write-me:
    order: Kostas doesn't write to me.
    answer: Ο Κώστας δεν μου γράφει. | Δεν μου γράφει ο Κώστας.
    wrong: εγώ
    why: The pronoun *μου* goes between *δεν* and the verb.
  we-sending-her-book:
    order: We are sending her a book.
    answer: Της στέλνουμε ένα βιβλίο. | Ένα βιβλίο της στέλνουμε.
    wrong: την
    why: She receives the book, so *της* precedes the verb.
  i-bringing-him-water:
    translate: I am bringing him water.
    answer: (/Εγώ) του (φέρνω/πάω/πηγαίνω) νερό. | Νερό του (φέρνω/πάω/πηγαίνω).
    wrong: τον
    why: The water is what is brought, and the receiver is *του*.
  why-you-phoning-her:
    translate: Why are you phoning her? (to a friend)
    answer: Γιατί της (τηλεφωνείς/τηλεφωνάς); | Γιατί την παίρνεις (τηλέφωνο); | Εσύ γιατί της (τηλεφωνείς/τηλεφωνάς); | Γιατί της (τηλεφωνείς/τηλεφωνάς) εσύ;
    wrong: αυτή
    why: The verb *τηλεφωνώ* takes the indirect pronoun *της*.
  he-giving-me-keys:
    translate: He is giving me the keys.
    answer: (/Αυτός/Εκείνος) μου δίνει τα κλειδιά. | (Αυτός/Εκείνος) μού δίνει τα κλειδιά.
    wrong: με
    why: Before the verb, *μου* means "to me". After the noun it would mean "my".
