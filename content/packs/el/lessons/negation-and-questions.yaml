title: Saying no and asking yes or no
note: |
  To make a sentence negative, put *δεν* (den) directly before the verb. To ask a yes-or-no question, keep the words as they are and change only your tone of voice.

  | Greek | English |
  |---|---|
  | *Μένεις εδώ.* (Méneis edó.) | You live here. |
  | *Δεν μένεις εδώ.* (Den méneis edó.) | You do not live here. |
  | *Μένεις εδώ;* (Méneis edó?) | Do you live here? |
  | *Δεν μένεις εδώ;* (Den méneis edó?) | Don't you live here? |

  **Unlike English**, there is no helper verb like "do", and "to be" follows the same rule as every other verb: *Δεν είμαι γιατρός* (Den eímai giatrós), "I am not a doctor". In a question, a named subject often moves to the end.

  Before consonants such as *θ* (th), *μ* (m) and *δ* (d), you will also see and hear the shorter *δε* (de).

  **Watch out:** *όχι* (óchi) is the answer "no", and also "not" in phrases without a verb, such as *όχι τώρα* (óchi tóra), "not now". To negate a verb, use *δεν*.
tip: Greeks often say no without a word, by raising the eyebrows and tilting the head back, sometimes with a click of the tongue. It is easy to mistake for a nod.
vocabulary:
  - δεν = not (before a verb) = den
  - τώρα = now = tóra
  - ξέρω = I know = xéro
  - καταλαβαίνω = I understand = katalavaíno
  - θέλεις = you want = théleis
  - θέλετε = you want (plural or polite) = thélete
examples:
  - <Όχι|no|expression>, <δεν|not|negation> <μένω|I live|verb> <εδώ|here|place>. = No, I don't live here. = Óchi, den méno edó.
  - <Έχετε|you have|verb> <τσάι|tea|object>; = Do you have tea? = Échete tsái?
exercises:
  i-dont-understand:
    choice: ___ καταλαβαίνω. = I don't understand. = ___ katalavaíno.
    answer: Δεν
    wrong: Όχι | Ναι
    why: A verb is negated with *δεν* (den), never with *όχι* (óchi).
  not-now-thank-you:
    choice: ___ τώρα, ευχαριστώ. = Not now, thank you. = ___ tóra, efcharistó.
    answer: Όχι
    wrong: Δεν | Ναι
    why: There is no verb to negate, so "not" is *όχι* (óchi).
  you-want-water:
    choice: ___ νερό; = Do you want water? (to a friend) = ___ neró?
    answer: Θέλεις
    wrong: Είσαι | Θέλω
    why: The plain verb *θέλεις* (théleis) makes the question, with no word for "do".
  which-sentence-means-he-not:
    choice: Which sentence means "He is not here"?
    answer: Δεν είναι εδώ.
    wrong: Είναι δεν εδώ. | Όχι είναι εδώ.
    why: The word *δεν* (den) comes before the verb, even with "to be".
  anna-not-working-today:
    gap: Η Άννα ___ δουλεύει σήμερα. = Anna is not working today. = I Ánna ___ doulévei símera.
    answer: δεν | δε
    wrong: όχι | είναι
    why: Put *δεν* (den) between the subject and the verb.
  no-i-not-doctor:
    gap: ___, δεν είμαι γιατρός. = No, I am not a doctor. = ___, den eímai giatrós.
    answer: Όχι
    wrong: Δεν | Ναι
    why: The answer "no" is *όχι* (óchi). The verb then has its own *δεν* (den).
  you-have-bread:
    gap: ___ ψωμί; = Do you have bread? (polite) = ___ psomí?
    answer: Έχετε
    wrong: Είστε | Έχεις
    why: The polite form *έχετε* (échete) is the same in a question as in a statement.
  coffee-not-cold:
    order: The coffee is not cold.
    answer: Ο καφές δεν είναι κρύος. | Δεν είναι κρύος ο καφές.
    wrong: όχι
    why: Greek says "not is", *δεν είναι* (den eínai).
  we-dont-want-sugar:
    order: We don't want sugar.
    answer: Δεν θέλουμε ζάχαρη. | Ζάχαρη δεν θέλουμε.
    wrong: όχι
    why: The word *δεν* (den) stands directly before *θέλουμε* (théloume).
  i-dont-know:
    translate: I don't know.
    answer: (/Εγώ) δεν (/το) (ξέρω/γνωρίζω).
    wrong: όχι | είμαι
    why: Two words are enough, *δεν* (den) and the verb.
  is-nikos-here:
    translate: Is Nikos here?
    answer: Είναι εδώ ο Νίκος; | Ο Νίκος είναι εδώ; | Είναι ο Νίκος εδώ; | Εδώ είναι ο Νίκος;
    wrong: δεν
    why: The question uses the same words as the statement, and Nikos keeps his article.
  i-dont-drink-milk:
    translate: I don't drink milk.
    answer: (/Εγώ) δεν πίνω γάλα. | Γάλα (/εγώ) δεν πίνω.
    wrong: όχι | πίνει
    why: There is no word for "do". Just put *δεν* (den) before *πίνω* (píno).
