# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - « ... »
  - (είναι σωστό/τι σημαίνει/πώς γράφεται) ... $

sets:
  noun: { words: '@pack.noun.gender', except: γιατρός συνάδελφος λεφτά διακοπές }
  plural-noun: { valuesOf: pack.noun.plural, except: '@pack.noun' }
  time-noun: μέρα νύχτα ώρα εβδομάδα πρωί βράδυ σάββατο κυριακή δευτέρα καλοκαίρι φορά λεπτό χρόνος μήνας χειμώνας
  # Orders name a dish in the singular; masculine plurals differ by case.
  portion: '@accusative νερό τσάι γάλα κρασί κοτόπουλο ψωμί τυρί ζάχαρη κυρία'
  time-plural: βράδια πρωινά σάββατα καλοκαίρια
  first-person-verb: πάω φάω πιω δω μάθω αγοράσω πληρώσω κάνω μιλήσω έρθω φύγω πάρω μείνω κλείσω παραγγείλω

tables:
  gender: { pairs: '@pack.noun.gender', only: '@noun' }
  gender-name: m>masculine f>feminine n>neuter
  accusative: { words: '@pack.noun.m χυμός', rewrite: ς$> }
  plural: { pairs: '@pack.noun.plural', only: '@noun' }
  name-with-article: >
    μαρία>η_Μαρία ελένη>η_Ελένη άννα>η_Άννα κατερίνα>η_Κατερίνα νίκος>ο_Νίκος γιώργος>ο_Γιώργος
    γιάννης>ο_Γιάννης κώστας>ο_Κώστας δημήτρης>ο_Δημήτρης πέτρος>ο_Πέτρος
  # A word of one syllable has no stress mark.
  stressed: { pairs: '@lexicon.accented', matching: '[αεηιουω][^αεηιουω]+[αεηιουω]' }

paradigms:
  article:
    columns: m f n
    rows: [ο η το, ένας μια ένα, ένας μία ένα]
  adjective:
    columns: m f n
    rows:
      - καλός καλή καλό
      - μεγάλος μεγάλη μεγάλο
      - μικρός μικρή μικρό
      - ωραίος ωραία ωραίο
      - όμορφος όμορφη όμορφο

patterns:
  object-verb: θέλω/θέλουμε/έχω/έχουμε/ήθελα/πίνω/βλέπω/παίρνω/ψάχνω

rules:
  missing-stress-mark:
    pattern: '[{stressed}]'
    unless:
      # The stressed first vowel is elided.
      - (μου/σου/του/το/τα/θα/να/που/πού) ' {stressed}
    skipsUpperCase: true
    replacement: '{stressed(old)}'
    reason: 'A word of two or more syllables needs its stress mark: *{new}*.'
    lesson: stress-marks
    wrong: Θελω νερο. → Θέλω νερό.
    right: ΘΕΛΩ ΝΕΡΟ. | Πότε; Ποτέ. | Μου 'δωσε το βιβλίο.

  indefinite-object:
    pattern: '{verb = @object-verb} [(ένας/έναν/ένα) {noun: accusative}]'
    unless:
      - '{accusative} ... να'
      - (ό,τι/όπως) βλέπω
    replacement: έναν {accusative(noun)}
    reason: 'The object of *{verb}* is in the accusative: *{new}*.'
    lesson: accusative
    wrong: Θέλω ένας καφές. → Θέλω έναν καφέ.
    right: Θέλω ένας φίλος να έρθει. | Θέλω ένα καφέ. | Από ό,τι βλέπω ένας δρόμος είναι κλειστός.

  definite-object:
    pattern: '^ (εγώ/θα/) {verb = @object-verb} [(ο/τον) {noun: accusative}] ($/, παρακαλώ)'
    replacement: τον {accusative(noun)}
    reason: 'The object of *{verb}* is in the accusative: *{new}*.'
    lesson: accusative
    wrong: Θέλω ο λογαριασμός. → Θέλω τον λογαριασμό.
    right: Θέλω ο καφές να είναι ζεστός.

  article-and-noun:
    pattern:
      - '(^/είναι) [{article}] {noun: gender !time-noun}'
      - '@object-verb [ένα/ένας/μια/μία] {noun: gender !time-noun !accusative}'
    unless:
      # A mentioned word is neuter.
      - το {gender} (γράφεται/σημαίνει/προφέρεται/είναι (αρσενικό/θηλυκό/ουσιαστικό))
      # An order leaves out μερίδα.
      - (μια/μία) (κοτόπουλο/ψωμί/τυρί/ρύζι/ψάρι) ($/,)
    replacement: '{article(old, gender(noun))}'
    reason: '*{noun}* is {gender-name(gender(noun))}, so it takes *{new}*, not *{old}*.'
    lesson: noun-gender
    wrong: Η σπίτι είναι εδώ. → Το σπίτι είναι εδώ. | Θέλω ένα μπίρα. → Θέλω μια μπίρα.
    right: >
      Η γιατρός είναι εδώ. |
      Η οδός είναι μικρή. |
      Το θάλασσα είναι θηλυκό. |
      Μία κοτόπουλο, παρακαλώ.

  adjective-and-noun:
    pattern: '(^/είναι) [{adjective}] {noun: gender} $'
    unless: [ωραία, είναι καλό]
    replacement: '{adjective(old, gender(noun))}'
    reason: '*{noun}* is {gender-name(gender(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Καλός μέρα! → Καλή μέρα!
    right: Καλό βράδυ!

  adjective-after-verb:
    pattern: '^ (ο/η/το) {noun: gender !time-noun} (μου/σου/) είναι (πολύ) [{adjective}] $'
    unless: ωραία
    replacement: '{adjective(old, gender(noun))}'
    reason: '*{noun}* is {gender-name(gender(noun))}, so its adjective is *{new}*, not *{old}*.'
    lesson: adjective-agreement
    wrong: Η πόλη είναι μεγάλο. → Η πόλη είναι μεγάλη.
    right: Το βράδυ είναι όμορφη.

  article-with-name:
    pattern: '^ [{name-with-article}] (μένει/δουλεύει/μιλάει/είναι από)'
    unless:
      - '{word} ... (;/?)'
      - (δουλεύει/μιλάει/μένει) (ο/η)
    replacement: '{name-with-article(old)}'
    reason: 'A name takes the article when you talk about the person: *{new}*.'
    lesson: article-with-names
    wrong: Μαρία μένει εδώ. → Η Μαρία μένει εδώ.
    right: Μαρία, έλα εδώ. | Άννα μιλάει ο Νίκος.

  na-between-verbs:
    pattern: '(^/εγώ/δεν/θα) [θέλω/μπορώ/πρέπει/ήθελα] {verb: first-person-verb}'
    unless: (αν/όταν/ό,τι/όπου/όσο/τι) ... (θέλω/μπορώ/πρέπει)
    replacement: '{old} να'
    reason: 'Two verbs are linked with *να*: *{new} {verb}*.'
    lesson: na-after-verbs
    wrong: Θέλω πάω. → Θέλω να πάω.
    right: Όπου θέλω πάω.

  liking-several-things:
    pattern: '(μου/σου/του/της/μας/σας/τους) [αρέσει] (πολύ) (τα/οι) {noun: plural-noun !time-plural}'
    unless:
      - αρέσει ... να
      - αν {word} αρέσει ... είναι
    replacement: αρέσουν
    reason: 'The verb agrees with *{noun}*, which is plural: *αρέσουν*.'
    lesson: liking
    wrong: Μου αρέσει τα βιβλία. → Μου αρέσουν τα βιβλία.
    right: Μου αρέσει τα παιδιά να παίζουν. | Αν σου αρέσει τα βιβλία είναι εδώ.

  min-after-na:
    pattern: '{particle = να/ας} [δεν] {word}'
    unless: ^ να δεν ... (;/?)
    replacement: μην
    reason: After *{particle}* the negative is *μην*, not *δεν*.
    lesson: negation-with-min
    wrong: Να δεν πας. → Να μην πας.
    right: Δεν θέλω να πας. | Να δεν σου το είπα;

  den-before-tha:
    pattern: '[θα δεν]'
    replacement: δεν θα
    reason: '*Δεν* goes before *θα*.'
    lesson: simple-future
    wrong: Θα δεν πάω. → Δεν θα πάω.
    right: Δεν θα πάω.

  se-with-article:
    pattern: '[σε {article = το/τον/την/τη/τα/τις/τους}] {word}'
    replacement: σ{article}
    reason: '*Σε* and *{article}* join into *{new}*.'
    lesson: se-and-apo
    wrong: Πάω σε το σχολείο. → Πάω στο σχολείο.
    right: Πάω σε ένα σχολείο. | Είναι σωστό το σε το σχολείο;

  number-and-noun:
    pattern: '(^/@object-verb) {number = δύο/δυο/πέντε/έξι/εφτά/επτά/οχτώ/οκτώ/δέκα} [{noun: plural !time-noun !portion}] ($/,/και)'
    replacement: '{plural(noun)}'
    reason: 'After *{number}* the noun is plural: *{new}*.'
    lesson: plurals
    wrong: Έχω δύο παιδί. → Έχω δύο παιδιά.
    right: Έχω δύο ραντεβού.
