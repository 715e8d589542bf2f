title: 'Want to, can and must: να'
note: |
  English joins two verbs with an infinitive, as in "I want to go". Greek has no infinitive. It links the verbs with *να* (na) and gives each one a personal ending, as if saying "I want that I go".

  | Greek | English |
  |---|---|
  | *θέλω να πάω* (thélo na páo) | I want to go |
  | *θέλεις να πας* (théleis na pas) | you want to go |
  | *μπορούμε να πάμε* (boroúme na páme) | we can go |
  | *πρέπει να πάω* (prépei na páo) | I must go |
  | *μου αρέσει να διαβάζω* (mou arései na diavázo) | I like reading |

  The verb *πρέπει* (prépei), "must", is the same for everyone, so only the second verb shows who is meant. For "don't want" or "can't", put *δεν* (den) before the first verb.

  Many verbs have a special form after *να* for a single action. You will meet it at A2; the sentences here need only forms you know.

  **Watch out:** English has no "to" after "can" and "must", but Greek always needs *να*.
vocabulary:
  - να = to, that (links two verbs) = na
  - πρέπει = must = prépei
  - διαβάζω = I read = diavázo
  - διαβάζει = reads = diavázei
  - περιμένετε = you wait (plural or polite) = periménete
  - περιμένουμε = we wait = periménoume
examples:
  - <Θέλω|I want|verb> <να|that|particle> <πάω|I go|verb> <στην Κρήτη|to the Crete|place>. = I want to go to Crete. = Thélo na páo stin Kríti.
  - <Πρέπει|it is necessary|verb> <να|that|particle> <περιμένουμε|we wait|verb>. = We must wait. = Prépei na periménoume.
exercises:
  i-want-go-sea:
    choice: Θέλω ___ πάω στη θάλασσα. = I want to go to the sea. = Thélo ___ páo sti thálassa.
    answer: να
    wrong: σε | στο
    why: Two verbs are linked by *να* (na). The word *σε* (se) is "to" only before nouns.
  anna-wants-go-athens:
    choice: Η Άννα θέλει να ___ στην Αθήνα. = Anna wants to go to Athens. = I Ánna thélei na ___ stin Athína.
    answer: πάει
    wrong: πάω | πας
    why: Anna is the one going, so the second verb is also in the "she" form.
  you-can-wait-here:
    choice: Μπορείτε να ___ εδώ. = You can wait here. (polite) = Boreíte na ___ edó.
    answer: περιμένετε
    wrong: περιμένω | περιμένουμε
    why: Both verbs take the polite "you" ending.
  i-must-go-school:
    choice: Πρέπει να ___ στο σχολείο. = I must go to school. = Prépei na ___ sto scholeío.
    answer: πάω
    wrong: πάει | πάμε
    why: Since *πρέπει* (prépei) never shows the person, *πάω* (páo) has to.
  you-want-go-taverna:
    gap: Θέλεις να ___ στην ταβέρνα; = Do you want to go to the taverna? (you alone) = Théleis na ___ stin tavérna?
    answer: πας
    wrong: πάω | πάει
    why: The second verb matches *θέλεις* (théleis), so it is *πας* (pas).
  she-likes-reading:
    gap: Της αρέσει να ___. = She likes reading. = Tis arései na ___.
    answer: διαβάζει
    wrong: διαβάζω | αρέσει
    why: She does the reading, so the verb ends in *-ει* (-ei).
  i-cant-wait:
    gap: Δεν μπορώ ___ περιμένω. = I can't wait. = Den boró ___ periméno.
    answer: να
    wrong: σε | από
    why: Unlike English "can", *μπορώ* (boró) needs *να* (na) before the next verb.
  we-want-go-greece:
    order: We want to go to Greece.
    answer: Θέλουμε να πάμε στην Ελλάδα. | Στην Ελλάδα θέλουμε να πάμε.
    wrong: πάω
    why: Both *θέλουμε* (théloume) and *πάμε* (páme) are "we" forms.
  i-like-speaking-greek:
    order: I like speaking Greek.
    answer: Μου αρέσει να μιλάω ελληνικά.
    wrong: μιλάει
    why: An activity that you like is *να* (na) plus a verb in your own person.
  i-want-go-hotel:
    translate: I want to go to the hotel.
    answer: (/Εγώ) θέλω να πάω στο ξενοδοχείο. | Στο ξενοδοχείο θέλω να πάω.
    wrong: σε | πάει
    why: Link the two "I" forms with *να* (na).
  we-can-wait:
    translate: We can wait.
    answer: (/Εμείς) μπορούμε να περιμένουμε.
    wrong: περιμένω
    why: Both verbs take the "we" ending, with *να* (na) between them.
  i-must-be-there:
    translate: I must be there.
    answer: (/Εγώ) πρέπει να (είμαι/βρίσκομαι) εκεί. | Εκεί πρέπει να (είμαι/βρίσκομαι).
    wrong: είναι
    why: The word *πρέπει* (prépei) stays the same, and *είμαι* (eímai) shows the person.
