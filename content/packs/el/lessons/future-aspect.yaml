title: 'Once or often: the two futures'
note: |
  Greek has two futures, and you must choose between them every time. The difference is **aspect**: whether you see the action as one complete event or as something repeated or in progress.

  | Once, complete | Repeated or ongoing |
  |---|---|
  | *θα γράψω* | *θα γράφω* |
  | *θα διαβάσω* | *θα διαβάζω* |
  | *θα φάω* | *θα τρώω* |
  | *θα πάω* | *θα πηγαίνω* |
  | *θα έρθω* | *θα έρχομαι* |

  The continuous future is simply *θα* plus the present tense. It goes with phrases such as *κάθε μέρα*, "every day", *πάντα*, "always", *συχνά*, "often", and *όλη μέρα*, "all day".

  **Watch out:** English "I will write" covers both. Compare *Θα σου γράψω αύριο*, one message, with *Θα σου γράφω κάθε μέρα*, a habit. Ask yourself "once, or again and again?" and ignore whether the English has "-ing".
vocabulary:
  - κάθε = every = káthe
  - πάντα = always = pánta
  - όλη μέρα = all day = óli méra
  - πρωί = morning = proí
  - βράδυ = evening = vrády
  - εβδομάδα = week = evdomáda
  - πηγαίνω = I go = pigaíno
  - καλοκαίρι = summer = kalokaíri
examples:
  - <Θα γράψω|I will write (once)|verb> <στη Μαρία|to the Maria|recipient> <απόψε|tonight|time>. = I will write to Maria tonight. = Tha grápso sti María apópse.
  - <Θα γράφω|I will write (repeatedly)|verb> <στη Μαρία|to the Maria|recipient> <κάθε εβδομάδα|every week|time>. = I will write to Maria every week. = Tha gráfo sti María káthe evdomáda.
exercises:
  i-will-write-you-every:
    choice: Θα σου ___ κάθε μέρα. = I will write to you every day. = Tha sou ___ káthe méra.
    answer: γράφω
    wrong: γράψω | γράψεις
    why: The phrase *κάθε μέρα* makes it a habit, so use the present stem.
  i-will-buy-ticket-tomorrow:
    choice: Θα ___ το εισιτήριο αύριο. = I will buy the ticket tomorrow. = Tha ___ to eisitírio ávrio.
    answer: αγοράσω
    wrong: αγοράζω | αγοράζει
    why: Buying one ticket is a single, complete event.
  we-will-come-crete-every:
    choice: Θα ___ στην Κρήτη κάθε καλοκαίρι. = We will come to Crete every summer. = Tha ___ stin Kríti káthe kalokaíri.
    answer: ερχόμαστε
    wrong: έρθουμε | έρθουν
    why: The visit repeats, so *θα* takes the present form.
  which-one-promises-regular-calls:
    choice: Which one promises regular calls?
    answer: Θα σου τηλεφωνώ.
    wrong: Θα σου τηλεφωνήσω. | Θα μου τηλεφωνήσεις.
    why: The present stem in *θα τηλεφωνώ* shows repetition even without a time phrase.
  i-will-always-love-you:
    gap: Θα σε ___ πάντα. = I will always love you. = Tha se ___ pánta.
    answer: (αγαπάω/αγαπώ)
    wrong: αγαπήσω | αγαπάει
    why: A feeling that goes on and on needs the continuous future.
  i-will-drink-coffee-and:
    gap: Θα ___ έναν καφέ και θα φύγω. = I will drink a coffee and leave. = Tha ___ énan kafé kai tha fýgo.
    answer: πιω
    wrong: πίνω | πίνει
    why: You finish the coffee before leaving, so it is a complete event.
  from-tomorrow-i-will-read:
    gap: Από αύριο θα ___ κάθε βράδυ. = From tomorrow I will read every evening. = Apó ávrio tha ___ káthe vrády.
    answer: διαβάζω
    wrong: διαβάσω | διαβάσει
    why: A new routine uses the present stem.
  i-will-be-working-all:
    order: I will be working all day.
    answer: Θα δουλεύω όλη μέρα. | Όλη μέρα θα δουλεύω.
    wrong: είμαι
    why: The work is in progress all day, so it is *θα δουλεύω*.
  anna-will-come-tonight:
    order: Anna will come tonight. (use θα)
    answer: Η Άννα θα έρθει απόψε. | Θα έρθει απόψε η Άννα. | Απόψε θα έρθει η Άννα. | Θα έρθει η Άννα απόψε. | Απόψε η Άννα θα έρθει.
    wrong: έρχεται
    why: One arrival takes the simple form *έρθει*.
  i-will-eat-fish-every:
    translate: I will eat fish every week.
    answer: (/Εγώ) θα τρώω (ψάρι/ψάρια) κάθε (εβδομάδα/βδομάδα). | Κάθε (εβδομάδα/βδομάδα) (/εγώ) θα τρώω (ψάρι/ψάρια). | Θα τρώω κάθε εβδομάδα ψάρι.
    wrong: φάω
    why: A weekly habit needs *θα τρώω*.
  i-will-pay-tomorrow:
    translate: I will pay tomorrow.
    answer: (/Εγώ) θα πληρώσω αύριο. | Αύριο (/εγώ) θα πληρώσω.
    wrong: πληρώνω
    why: A single payment takes the simple stem.
  we-will-speak-every-day:
    translate: We will speak every day.
    answer: (/Εμείς) θα (μιλάμε/μιλούμε) κάθε (μέρα/ημέρα). | Κάθε (μέρα/ημέρα) (/εμείς) θα (μιλάμε/μιλούμε).
    wrong: μιλήσουμε
    why: Daily conversations are repeated, so keep the present form.
