title: 'Saying what you like: μου αρέσει'
note: |
  Greek turns "I like the book" around and says "to me is pleasing the book". The thing that you like is the subject, so the verb agrees with it.

  | What is liked | Greek |
  |---|---|
  | one thing | *Μου αρέσει το βιβλίο.* (Mou arései to vivlío.) |
  | several things | *Μου αρέσουν τα βιβλία.* (Mou arésoun ta vivlía.) |

  To change who does the liking, change only the first word. You know these words already from "my" and "your": *μου* (mou) for me, *σου* (sou) for you, *του* (tou) for him, *της* (tis) for her, *μας* (mas) for us, *σας* (sas) for plural or polite you, and *τους* (tous) for them.

  The negative goes in front of both words: *Δεν μου αρέσει* (Den mou arései).

  **Watch out:** the thing liked keeps its article even when you mean it in general, and it stays in the subject form. "I like coffee" is *Μου αρέσει ο καφές* (Mou arései o kafés).
vocabulary:
  - αρέσει = is pleasing = arései
  - αρέσουν = are pleasing = arésoun
  - αρέσω = I am pleasing = aréso
  - ελιές = olives = eliés
  - νησιά = islands = nisiá
  - κρασί = wine = krasí
examples:
  - <Μου|to me|recipient> <αρέσει|is pleasing|verb> <η Ελλάδα|the Greece|subject>. = I like Greece. = Mou arései i Elláda.
  - <Σου|to you|recipient> <αρέσουν|are pleasing|verb> <οι ελιές|the olives|subject>; = Do you like olives? = Sou arésoun oi eliés?
exercises:
  i-like-books:
    choice: Μου ___ τα βιβλία. = I like books. = Mou ___ ta vivlía.
    answer: αρέσουν
    wrong: αρέσει | αρέσω
    why: The books are the subject, so the verb is plural.
  we-like-music:
    choice: Μας ___ η μουσική. = We like music. = Mas ___ i mousikí.
    answer: αρέσει
    wrong: αρέσουν | αρέσω
    why: Music is singular, however many people like it.
  she-likes-wine:
    choice: ___ αρέσει το κρασί. = She likes wine. = ___ arései to krasí.
    answer: Της
    wrong: Αυτή | Του
    why: Greek says "to her", which is *της* (tis).
  you-like-coffee:
    choice: Σου αρέσει ___ καφές; = Do you like coffee? = Sou arései ___ kafés?
    answer: ο
    wrong: τον | έναν
    why: The coffee is the subject, so it takes *ο* (o).
  he-likes-tomatoes:
    gap: Του ___ οι ντομάτες. = He likes tomatoes. = Tou ___ oi ntomátes.
    answer: (αρέσουν/αρέσουνε)
    wrong: αρέσει | αρέσω
    why: The plural subject *οι ντομάτες* (oi ntomátes) needs a plural verb.
  you-like-athens:
    gap: ___ αρέσει η Αθήνα; = Do you like Athens? (polite) = ___ arései i Athína?
    answer: Σας
    wrong: Εσείς | Σου
    why: The polite "to you" is *σας* (sas).
  i-dont-like-milk:
    gap: Δεν ___ αρέσει το γάλα. = I don't like milk. = Den ___ arései to gála.
    answer: μου | μ'
    wrong: εγώ | μας
    why: The word *μου* (mou) sits between *δεν* (den) and the verb.
  we-like-islands:
    order: We like the islands.
    answer: Μας αρέσουν τα νησιά. | Τα νησιά μας αρέσουν.
    wrong: αρέσει
    why: The islands are plural, so the verb is *αρέσουν* (arésoun).
  he-doesnt-like-fish:
    order: He doesn't like fish.
    answer: Δεν του αρέσει το ψάρι. | Το ψάρι δεν του αρέσει.
    wrong: αυτός
    why: The order is *δεν* (den), the person, then the verb.
  i-like-sea:
    translate: I like the sea.
    answer: (/Εμένα) (μου/μ') αρέσει η θάλασσα. | Η θάλασσα (/εμένα) (μου/μ') αρέσει. | Η θάλασσα μού αρέσει.
    wrong: αρέσω | τη
    why: The sea does the pleasing, so it keeps the subject article *η* (i).
  i-like-olives:
    translate: I like olives.
    answer: (/Εμένα) (μου/μ') (αρέσουν/αρέσουνε) οι ελιές. | Οι ελιές (/εμένα) (μου/μ') (αρέσουν/αρέσουνε). | Οι ελιές μού (αρέσουν/αρέσουνε).
    wrong: αρέσει | τις
    why: Olives are plural and need their article, even in a general statement.
  you-like-tea:
    translate: Do you like tea? (to a friend)
    answer: (/Εσένα) (σου/σ') αρέσει το τσάι; | Το τσάι (/εσένα) (σου/σ') αρέσει; | Το τσάι σού αρέσει;
    wrong: εσύ | αρέσουν
    why: A friend is *σου* (sou), and one thing takes *αρέσει* (arései).
