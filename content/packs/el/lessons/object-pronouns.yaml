title: 'Me, him, them: object pronouns'
note: |
  Once it is clear who or what you mean, replace the object with a short pronoun. **Unlike English**, it goes before the verb: *Σε βλέπω*, "I see you".

  | Singular | Plural |
  |---|---|
  | *με*, me | *μας*, us |
  | *σε*, you | *σας*, you |
  | *τον*, him | *τους*, them (masculine) |
  | *την*, her | *τις*, them (feminine) |
  | *το*, it | *τα*, them (neuter) |

  The third-person forms look just like the accusative articles, so you can often simply drop the noun and move the article: *Ξέρω τον Νίκο* becomes *Τον ξέρω*.

  The pronoun clings to the verb, so *δεν* and *να* go in front of it: *Δεν τον ξέρω*.

  **Watch out:** "it" is not always *το*. The pronoun takes the gender of the noun that it replaces. A coffee is *τον* and a bag is *την*.
vocabulary:
  - με = me = me
  - σε = you (object) = se
  - χάρτης = map = chártis
  - ψάχνω = I look for = psáchno
  - βρίσκω = I find = vrísko
  - χωρίς = without = chorís
examples:
  - <Σε|you|object> <περιμένω|I wait for|verb> <στον σταθμό|at the station|place>. = I am waiting for you at the station. = Se periméno ston stathmó.
  - <Δεν|not|negation> <την|her|object> <ξέρω|I know|verb>. = I don't know her. = Den tin xéro.
exercises:
  where-map-i-cant-find:
    choice: Πού είναι ο χάρτης; Δεν ___ βρίσκω. = Where is the map? I can't find it. = Poú eínai o chártis? Den ___ vrísko.
    answer: τον
    wrong: το | την
    why: The noun *χάρτης* is masculine, so "it" is *τον*.
  this-anna-you-know-her:
    choice: Αυτή είναι η Άννα. ___ ξέρεις; = This is Anna. Do you know her? = Aftí eínai i Ánna. ___ xéreis?
    answer: Την
    wrong: Της | Τον
    why: The direct object "her" is *την*.
  where-keys-you-have-them:
    choice: Πού είναι τα κλειδιά; ___ έχεις; = Where are the keys? Do you have them? = Poú eínai ta kleidiá? ___ écheis?
    answer: Τα
    wrong: Τους | Τις
    why: The keys are neuter plural, so "them" is *τα*.
  can-you-hear-me:
    choice: ___ ακούτε; = Can you hear me? = ___ akoúte?
    answer: Με
    wrong: Μου | Εγώ
    why: As a direct object, "me" is *με*.
  my-sisters-there-you-see:
    gap: Οι αδερφές μου είναι εκεί. ___ βλέπεις; = My sisters are there. Do you see them? = Oi aderfés mou eínai ekeí. ___ vlépeis?
    answer: Τις
    wrong: Τους | Τα
    why: A group of women is *τις*.
  kostas-waiting-for-us:
    gap: Ο Κώστας ___ περιμένει. = Kostas is waiting for us. = O Kóstas ___ periménei.
    answer: μας | μάς
    wrong: εμείς | σας
    why: The object form of *εμείς* is *μας*.
  here-salad-you-want-it:
    gap: Εδώ είναι η σαλάτα. ___ θέλεις; = Here is the salad. Do you want it? = Edó eínai i saláta. ___ théleis?
    answer: Τη | Την
    wrong: Το | Τον
    why: Salad is feminine, and *την* may shorten to *τη* before *θ*.
  i-dont-understand-you:
    order: I don't understand you. (polite)
    answer: Δεν σας καταλαβαίνω.
    wrong: εσείς
    why: The pronoun *σας* stands between *δεν* and the verb.
  maria-looking-for-him:
    order: Maria is looking for him.
    answer: Η Μαρία τον ψάχνει. | Τον ψάχνει η Μαρία.
    wrong: του
    why: The verb *ψάχνω* takes a direct object, here *τον*, placed before it.
  i-love-you:
    translate: I love you. (to one person, informal)
    answer: (/Εγώ) (σε/σ') (αγαπάω/αγαπώ). | (Εγώ) (σ'αγαπάω/σ'αγαπώ).
    wrong: εσύ | σου
    why: The object *σε* goes before the verb.
  i-dont-know-him:
    translate: I don't know him.
    answer: (/Εγώ) δεν τον (ξέρω/γνωρίζω) (/αυτόν).
    wrong: αυτός
    why: The order is *δεν*, pronoun, verb.
  we-waiting-for-them:
    translate: We are waiting for them. (men)
    answer: (/Εμείς) τους περιμένουμε. | Αυτούς περιμένουμε.
    wrong: τις | αυτοί
    why: A male or mixed group is *τους*.
