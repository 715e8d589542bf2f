title: Two pronouns together
note: |
  When both the thing and its receiver are pronouns, the receiver comes first: *Σου το δίνω*, literally "to you it I give". English prefers the opposite order, "I give it to you".

  | Pattern | Greek | English |
  |---|---|---|
  | past | *Μου το έδωσε.* | He gave it to me. |
  | negative future | *Δεν θα της τα στείλω.* | I won't send them to her. |
  | after *να* | *Θέλω να σας τη δείξω.* | I want to show it to you. |
  | command | *Φέρε μού το.* | Bring it to me. |

  The pair stays next to the verb, so *δεν, θα, να* and *μην* all come before it. After a friendly command, the order can also be reversed: *Φέρε τό μου*. After a two-syllable command like this, the first pronoun takes a stress mark.

  **Watch out:** English says just "I told you", but Greek usually includes the "it": *Σου το είπα*. The second pronoun still takes the gender of its noun.
vocabulary:
  - δείχνω = I show = deíchno
  - δείξω = show (simple form) = deíxo
  - στείλω = send (simple form) = steílo
  - έστειλα = I sent = ésteila
  - εξηγώ = I explain = exigó
  - φωτογραφία = photograph = fotografía
examples:
  - <Θα|will|particle> <σου|to you|recipient> <το|it|object> <στείλω|I send|verb> <αύριο|tomorrow|time>. = I will send it to you tomorrow. = Tha sou to steílo ávrio.
  - <Ποιος|who|question> <σας|to you|recipient> <το|it|object> <είπε|said|verb>; = Who told you? = Poios sas to eípe?
exercises:
  book-anna-gave-it-me:
    choice: Το βιβλίο; ___ έδωσε η Άννα. = The book? Anna gave it to me. = To vivlío? ___ édose i Ánna.
    answer: Μου το
    wrong: Το μου | Μου τον
    why: The receiver *μου* comes before neuter *το*.
  photos-i-will-show-them:
    choice: Οι φωτογραφίες; Θα σου ___ δείξω. = The photos? I will show them to you. = Oi fotografíes? Tha sou ___ deíxo.
    answer: τις
    wrong: τα | τους
    why: The photos are feminine plural, so "them" is *τις*.
  bill-i-bringing-it-you:
    choice: Ο λογαριασμός; Σας ___ φέρνω τώρα. = The bill? I am bringing it to you now. = O logariasmós? Sas ___ férno tóra.
    answer: τον
    wrong: το | του
    why: The bill is masculine, so "it" is *τον*.
  keys-i-gave-them-him:
    choice: Τα κλειδιά; ___ τα έδωσα χτες. = The keys? I gave them to him yesterday. = Ta kleidiá? ___ ta édosa chtes.
    answer: Του
    wrong: Τον | Της
    why: The receiver takes the indirect form *του*.
  message-i-sent-it-her:
    gap: Το μήνυμα; Της ___ έστειλα. = The message? I sent it to her. = To mínyma? Tis ___ ésteila.
    answer: το
    wrong: τον | την
    why: The noun *μήνυμα* is neuter, whoever receives it.
  can-you-explain-it-us:
    gap: Μπορείτε να ___ το εξηγήσετε; = Can you explain it to us? = Boreíte na ___ to exigísete?
    answer: μας
    wrong: εμείς | σας
    why: The receiver *μας* stands between *να* and *το*.
  money-i-will-give-it:
    gap: Τα λεφτά; Θα τους ___ δώσω αύριο. = The money? I will give it to them tomorrow. = Ta leftá? Tha tous ___ dóso ávrio.
    answer: τα
    wrong: το | τις
    why: The noun *λεφτά* is neuter plural, so English "it" is *τα*.
  i-wont-tell-him:
    order: I won't tell him that.
    answer: Δεν θα του το πω.
    wrong: τον
    why: The fixed order is *δεν*, *θα*, receiver, thing, verb.
  i-want-show-it-you:
    order: I want to show it to you.
    answer: Θέλω να σου το δείξω.
    wrong: σε
    why: Both pronouns go between *να* and their verb.
  i-gave-it-her:
    translate: I gave it to her. (about το βιβλίο)
    answer: (/Εγώ) της το έδωσα.
    wrong: την
    why: The receiver *της* comes first, then *το*.
  he-sent-them-me:
    translate: He sent them to me. (about τα εισιτήρια)
    answer: (/Αυτός/Εκείνος) μου τα έστειλε. | (Αυτός/Εκείνος) μού τα έστειλε.
    wrong: με | τους
    why: The tickets are neuter plural, and *τα* follows *μου*.
  i-will-bring-it-you:
    translate: I will bring it to you. (polite, about το νερό)
    answer: (/Εγώ) θα σας το φέρω.
    wrong: σου
    why: The pair *σας το* sits between *θα* and the verb.
