title: Two letters, one sound
teachesScript: true
note: |
  Some Greek sounds are written with a pair of letters. The readings copy the spelling, so learn what each pair really sounds like.

  | Pair | Sound | Example |
  |---|---|---|
  | *αι* | e in "pet" | *ναι* (nai), yes |
  | *ει, οι* | i in "ski" | *εκεί* (ekeí), there |
  | *ου* | oo in "moon" | *σούπα* (soúpa), soup |
  | *αυ* | av or af | *αύριο* (ávrio), tomorrow |
  | *ευ* | ev or ef | *ευρώ* (evró), euro |
  | *μπ* | b | *μπίρα* (bíra), beer |
  | *ντ* | d | *ντομάτα* (ntomáta), tomato |
  | *γκ, γγ* | g in "go" | *γκολ* (gkol), goal |

  The pairs *αυ* and *ευ* end in f before a voiceless sound such as *κ, π, τ, χ, θ* or *σ*: *ευχαριστώ* (efcharistó), "thank you". Inside a word, *μπ, ντ, γκ* and *γγ* may sound like mb, nd and ng. The pairs *τσ* and *τζ* are simply ts and dz.

  **Watch out:** *ναι* sounds like "neh", but it means yes.
vocabulary:
  - ναι = yes = nai
  - και = and, also = kai
  - εκεί = there = ekeí
  - σούπα = soup = soúpa
  - αύριο = tomorrow = ávrio
  - ευρώ = euro = evró
  - μπίρα = beer = bíra
  - ντομάτα = tomato = ntomáta
  - ευχαριστώ = thank you = efcharistó
  - τσάι = tea = tsái
examples:
  - <Ναι|yes|expression>, <ευχαριστώ|I thank|expression>. = Yes, thank you. = Nai, efcharistó.
  - <Σούπα|soup|object> <και|and|connector> <ψωμί|bread|object>, <παρακαλώ|please|expression>. = Soup and bread, please. = Soúpa kai psomí, parakaló.
exercises:
  how-ai-sound:
    choice: How does αι sound?
    answer: like e in "pet"
    wrong: like i in "time" | like a in "father"
    why: The pair *αι* sounds exactly like *ε*, so *και* (kai) is said "keh".
  which-spelling-gives-b-sound:
    choice: Which spelling gives the b sound?
    answer: μπ
    wrong: β | ντ
    why: Since *β* is v, Greek writes b with the pair *μπ*.
  how-ef-sound-in-efcharisto:
    choice: How does ευ sound in ευχαριστώ?
    answer: ef
    wrong: ev | you
    why: The next letter, *χ*, is voiceless, so *ευ* is ef.
  which-word-means-yes:
    choice: Which word means "yes"?
    answer: ναι
    wrong: όχι | και
    why: Although it starts like English "no", *ναι* (nai) is yes.
  tomato:
    gap: ___ομάτα = tomato (say "domáta", with d as in "dog") = ___omáta
    answer: ντ
    wrong: δ | μπ
    why: A hard d is written *ντ*. The letter *δ* would be the th of "this".
  soup:
    gap: σ___πα = soup (say "SOO-pa", and include the stress mark) = s___pa
    answer: ού
    wrong: ύ | ό
    why: The oo sound needs the pair *ου*. The stress mark goes on its second letter.
  euro:
    gap: ___ρώ = euro (say "evró") = ___ró
    answer: ευ
    wrong: αυ | ου
    why: Before the voiced *ρ*, the pair *ευ* sounds like ev.
  tea-with-milk:
    order: tea with milk
    answer: τσάι με γάλα
    wrong: μπίρα
    why: The word *τσάι* (tsái) starts with ts. The mark on *ά* splits the vowels, so say "tsá-i".
  no-thank-you:
    order: No, thank you.
    answer: Όχι, ευχαριστώ. | Ευχαριστώ, όχι.
    wrong: ναι
    why: Refuse with *όχι* (óchi), then add *ευχαριστώ* (efcharistó).
  thank-you:
    translate: Thank you!
    answer: (/Σας/Σε/Σ') ευχαριστώ!
    wrong: ευρώ | αύριο
    why: In *ευχαριστώ* (efcharistó), the opening ef is spelt *ευ*.
  bread-and-cheese:
    translate: bread and cheese
    answer: ψωμί και τυρί
    wrong: ναι
    why: The word for "and" sounds like "keh" but is spelt *και* (kai).
  beer-please:
    translate: Beer, please.
    answer: (Μπίρα/Μπύρα), παρακαλώ. | Παρακαλώ, (μπίρα/μπύρα). | (Μια/Μία) (μπίρα/μπύρα), παρακαλώ.
    wrong: σούπα
    why: The b of *μπίρα* (bíra) takes two letters, *μπ*.
