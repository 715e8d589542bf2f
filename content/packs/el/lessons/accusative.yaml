title: 'Objects: the accusative case'
note: |
  The thing that you want, have or see is the object of the verb. Greek marks it with a form called the accusative.

  | Subject | Object |
  |---|---|
  | *ο φίλος* (o fílos) | *τον φίλο* (ton fílo) |
  | *ένας καφές* (énas kafés) | *έναν καφέ* (énan kafé) |
  | *η τσάντα* (i tsánta) | *την τσάντα* (tin tsánta) |
  | *το κλειδί* (to kleidí) | *το κλειδί* |

  Masculine nouns lose their final *-ς* (-s), and so do their adjectives. Feminine nouns change only the word for "the". Neuter nouns do not change, and neither do *μια* (mia) and *ένα* (éna).

  The feminine *την* (tin) keeps its last letter before a vowel and before *κ, π, τ, ξ, ψ, μπ, ντ, γκ* (k, p, t, x, ps, b, nt, gk). Otherwise it is normally *τη* (ti), as in *τη Μαρία* (ti María).

  English does this only with pronouns, as in "he" and "him".

  **Watch out:** men's names change too. "I know Nikos" is *Ξέρω τον Νίκο* (Xéro ton Níko). But "to be" takes no object, so nothing changes after it.
vocabulary:
  - τον = the (masculine object) = ton
  - την = the (feminine object) = tin
  - τη = the (feminine object, short form) = ti
  - έναν = a (masculine object) = énan
  - καφέ = coffee (object) = kafé
  - φίλο = friend (object) = fílo
  - αδερφό = brother (object) = aderfó
  - Νίκο = Nikos (object) = Níko
  - Κώστα = Kostas (object) = Kósta
  - λογαριασμός = bill = logariasmós
  - λογαριασμό = bill (object) = logariasmó
  - βλέπω = I see = vlépo
  - περιμένω = I wait for = periméno
  - ξέρει = knows = xérei
examples:
  - <Θέλω|I want|verb> <έναν καφέ|a coffee|object>. = I want a coffee. = Thélo énan kafé.
  - <Ο Νίκος|the Nikos|subject> <περιμένει|waits for|verb> <την Άννα|the Anna|object>. = Nikos is waiting for Anna. = O Níkos periménei tin Ánna.
exercises:
  i-drinking-coffee:
    choice: Πίνω ___ καφέ. = I am drinking a coffee. = Píno ___ kafé.
    answer: έναν
    wrong: ένας | μια
    why: The coffee is the object, so *ένας* (énas) becomes *έναν* (énan).
  i-see-eleni:
    choice: Βλέπω ___ Ελένη. = I see Eleni. = Vlépo ___ Eléni.
    answer: την
    wrong: η | τον
    why: Eleni is the object, so *η* (i) becomes *την* (tin).
  i-waiting-for-kostas:
    choice: Περιμένω ___ Κώστα. = I am waiting for Kostas. = Periméno ___ Kósta.
    answer: τον
    wrong: ο | την
    why: The verb *περιμένω* (periméno) takes a direct object, with no word for "for".
  this-my-brother:
    choice: Αυτός είναι ___ αδερφός μου. = This is my brother. = Aftós eínai ___ aderfós mou.
    answer: ο
    wrong: τον | έναν
    why: The verb "to be" has no object, so the subject form *ο* (o) stays.
  i-have-brother:
    gap: Έχω έναν ___. = I have a brother. = Écho énan ___.
    answer: (αδερφό/αδελφό)
    wrong: αδερφός | αδερφή
    why: As an object, *αδερφός* (aderfós) loses its final letter.
  we-want-bill:
    gap: Θέλουμε τον ___. = We want the bill. = Théloume ton ___.
    answer: λογαριασμό
    wrong: λογαριασμός | καφέ
    why: After *τον* (ton), the masculine noun drops its *-ς* (-s).
  you-have-book:
    gap: Έχεις ___ βιβλίο; = Do you have the book? = Écheis ___ vivlío?
    answer: το
    wrong: τον | την
    why: Neuter nouns look the same as subject and as object.
  maria-knows-nikos:
    order: Maria knows Nikos.
    answer: Η Μαρία ξέρει τον Νίκο. | Ξέρει τον Νίκο η Μαρία. | Τον Νίκο ξέρει η Μαρία. | Ξέρει η Μαρία τον Νίκο.
    wrong: Νίκος
    why: Maria is the subject, and the object is *τον Νίκο* (ton Níko).
  i-see-sea:
    order: I see the sea.
    answer: Βλέπω τη θάλασσα. | Τη θάλασσα βλέπω.
    wrong: η
    why: The sea is the object, and before *θ* (th) the article is the short *τη* (ti).
  i-want-coffee:
    translate: I want a coffee.
    answer: (/Εγώ) θέλω (έναν/ένα) καφέ. | (Έναν/Ένα) καφέ θέλω. | (Εγώ) θέλω καφέ.
    wrong: ένας | καφές
    why: Both words of *ένας καφές* (énas kafés) change when it is the object.
  i-waiting-for-my-friend:
    translate: I am waiting for my friend. (a man)
    answer: (/Εγώ) περιμένω (τον/το) φίλο μου. | (Τον/Το) φίλο μου περιμένω.
    wrong: ο | φίλος
    why: The friend is the object, *τον φίλο* (ton fílo), and *μου* (mou) stays the same.
  i-have-bag:
    translate: I have the bag.
    answer: (/Εγώ) έχω την τσάντα. | Την έχω την τσάντα.
    wrong: η | τον
    why: The feminine object takes *την* (tin), which keeps its last letter before *τ* (t).
