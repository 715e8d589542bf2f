title: Reporting what people say
note: |
  Greek reports speech with three links, depending on what was said.

  | Original words | Report |
  |---|---|
  | statement: *Πεινάω.* | *Είπε ότι πεινάει.* |
  | yes-or-no question: *Πεινάς;* | *Με ρώτησε αν πεινάω.* |
  | command: *Φύγε!* | *Μου είπε να φύγω.* |

  For "that", unstressed *πως* is as good as *ότι*. A question word simply stays: *Με ρώτησε πού μένω*. A negative command becomes *να μην*.

  **Unlike English**, Greek normally keeps the speaker's own tense. "She said she would come" is *Είπε ότι θα έρθει*, because her words were *θα έρθω*. Only the person changes.

  Note the pronouns too. You say something *to* someone, *μου είπε*, but you ask someone directly, *με ρώτησε*.

  **Watch out:** English can drop "that" after "say" and "think". Greek normally keeps *ότι* or *πως*, though speech can drop it after *νομίζω*. Do not replace it with *που*.
tip: Greek print puts speech between angled quotation marks, as in *«Έρχομαι», είπε*. In novels, each line of dialogue often starts with a dash instead.
vocabulary:
  - ότι = that = óti
  - πως = that = pos
  - ρωτάω = I ask = rotáo
  - νομίζω = I think = nomízo
  - άρρωστος = ill = árrostos
examples:
  - <Η Άννα|the Anna|subject> <είπε|said|verb> <ότι|that|connector> <θα αργήσει|she will be late|verb>. = Anna said she would be late. = I Ánna eípe óti tha argísei.
  - <Με|me|object> <ρώτησε|he asked|verb> <αν|if|connector> <μιλάω|I speak|verb> <ελληνικά|Greek|object>. = He asked me if I spoke Greek. = Me rótise an miláo elliniká.
exercises:
  nikos-said-he-was-ill:
    choice: Ο Νίκος είπε ___ είναι άρρωστος. = Nikos said that he was ill. = O Níkos eípe ___ eínai árrostos.
    answer: ότι
    wrong: να | αν
    why: A reported statement begins with *ότι*.
  she-asked-us-whether-we:
    choice: Μας ρώτησε ___ θέλουμε καφέ. = She asked us whether we wanted coffee. = Mas rótise ___ théloume kafé.
    answer: αν
    wrong: ότι | να
    why: A yes-or-no question is reported with *αν*.
  doctor-told-me-rest:
    choice: Ο γιατρός μού είπε ___ ξεκουραστώ. = The doctor told me to rest. = O giatrós moú eípe ___ xekourastó.
    answer: να
    wrong: ότι | αν
    why: An instruction is reported with *να*. The mark on *μού* shows that it means "to me", not "my".
  eleni-said-tha-pliroso-which:
    choice: Eleni said «Θα πληρώσω». Which report is right?
    answer: Είπε ότι θα πληρώσει.
    wrong: Είπε ότι πλήρωσε. | Είπε αν θα πληρώσει.
    why: The future stays a future, and only the person changes.
  he-told-me-not-wait:
    gap: Μου είπε να ___ περιμένω. = He told me not to wait. = Mou eípe na ___ periméno.
    answer: μην
    wrong: δεν | όχι
    why: A reported negative command uses *να μην*.
  they-asked-me-where-i:
    gap: Με ρώτησαν ___ μένω. = They asked me where I lived. = Me rótisan ___ méno.
    answer: πού
    wrong: που | ότι
    why: The question word keeps its stress mark in a report.
  children-said-they-would-come:
    gap: Τα παιδιά είπαν ότι θα ___ αύριο. = The children said they would come tomorrow. = Ta paidiá eípan óti tha ___ ávrio.
    answer: (έρθουν/έρθουνε) | έρχονταν | ερχόντουσαν | έλθουν
    wrong: ήρθαν | έρθουμε
    why: Their words were *θα έρθουμε*, so only the person needs to change.
  she-told-us-leave:
    order: She told us to leave.
    answer: Μας είπε να φύγουμε.
    wrong: ότι
    why: The command becomes *να* with the "we" form.
  i-asked-him-if-he:
    order: I asked him if he had time.
    answer: Τον ρώτησα αν έχει χρόνο.
    wrong: του
    why: The verb *ρωτάω* takes a direct object, and the tense of the question stays.
  i-think-he-here:
    translate: I think he is here.
    answer: (/Εγώ) (νομίζω/πιστεύω) (ότι/πως) (/αυτός/εκείνος) είναι εδώ. | Νομίζω είναι εδώ. | Πιστεύω είναι εδώ.
    wrong: που
    why: After *νομίζω*, the link is *ότι* or *πως*.
  he-told-me-wait:
    translate: He told me to wait.
    answer: (/Αυτός/Εκείνος) μου είπε να περιμένω. | (Αυτός/Εκείνος) μού είπε να περιμένω.
    wrong: ότι | με
    why: I am the one waiting, so *να* takes the "I" form.
  she-said-she-doesnt-know:
    translate: She said that she doesn't know.
    answer: (/Αυτή/Εκείνη) είπε (ότι/πως) δεν (/το) (ξέρει/γνωρίζει).
    wrong: μην | να
    why: A statement after *ότι* keeps the negative *δεν*.
