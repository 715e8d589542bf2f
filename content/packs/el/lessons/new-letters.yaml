title: 'The alphabet: new shapes'
teachesScript: true
note: |
  The other ten letters have shapes that English does not use.

  | Letter | Sound | Our reading |
  |---|---|---|
  | *Γ γ* | a soft, throaty g, or y in "yes" before e and i sounds | g |
  | *Δ δ* | th in "this" | d |
  | *Θ θ* | th in "think" | th |
  | *Λ λ* | l in "lamp" | l |
  | *Ξ ξ* | x in "taxi" | x |
  | *Π π* | p | p |
  | *Σ σ ς* | s | s |
  | *Φ φ* | f | f |
  | *Ψ ψ* | ps in "lips" | ps |
  | *Ω ω* | o, exactly like *ο* | o |

  The letter s has two small forms. Write *ς* at the end of a word and *σ* everywhere else: *σωστός* (sostós), "correct".

  The readings in this course follow the official system used on Greek road signs and passports. They mirror the spelling, so listen to the audio as well.

  **Watch out:** a d in a reading stands for *δ* and always sounds like the th in "this". *Εδώ* (edó), "here", is said "ethó".
tip: Main road signs in Greece give each place name twice, in Greek and then in Latin letters. Try the Greek line first and check yourself against the other.
vocabulary:
  - ψωμί = bread = psomí
  - γάλα = milk = gála
  - θάλασσα = sea = thálassa
  - ταξί = taxi = taxí
  - φίλος = friend (male) = fílos
  - εδώ = here = edó
  - σαλάτα = salad = saláta
  - παρακαλώ = please = parakaló
  - καλημέρα = good morning = kaliméra
  - φέτα = feta = féta
  - σπίτι = house, home = spíti
examples:
  - <Καλημέρα|good day|expression>, <Σοφία|Sofia|expression>! = Good morning, Sofia! = Kaliméra, Sofía!
  - <Ψωμί|bread|object>, <παρακαλώ|please|expression>. = Bread, please. = Psomí, parakaló.
exercises:
  which-letter-sounds-like-th:
    choice: Which letter sounds like the th in "think"?
    answer: θ
    wrong: δ | φ
    why: The th of "think" is *θ*, as in *θάλασσα* (thálassa). The th of "this" is *δ*.
  how-d-sound:
    choice: How does δ sound?
    answer: like th in "this"
    wrong: like d in "dog" | like s in "sun"
    why: Although readings show it as d, *δ* is the soft th of "this".
  which-word-reads-gala-and:
    choice: Which word reads "gála" and means "milk"?
    answer: γάλα
    wrong: φέτα | σαλάτα
    why: The word starts with the throaty *γ* and has *λ*, the l of "lamp", in the middle.
  which-spelling-filos-right:
    choice: Which spelling of "fílos" (friend) is right?
    answer: φίλος
    wrong: φίλοσ | ψίλος
    why: The f is *φ*, and an s at the end of a word takes the form *ς*.
  taxi:
    gap: τα___ί = taxi (say "taksí") = ta___í
    answer: ξ
    wrong: χ | ζ
    why: The ks sound is the single letter *ξ*. The x-shaped *χ* is a different sound.
  bread:
    gap: ___ωμί = bread (say "psomí") = ___omí
    answer: ψ
    wrong: φ | π
    why: One letter, *ψ*, spells ps, and both sounds are pronounced.
  house:
    gap: σ___ίτι = house (say "spíti") = s___íti
    answer: π
    wrong: ρ | φ
    why: The p sound is *π*. The p-shaped *ρ* is r.
  salad-with-feta:
    order: salad with feta
    answer: σαλάτα με φέτα
    wrong: γάλα
    why: Start with *σαλάτα* (saláta), then *με* (me) and *φέτα* (féta).
  the-house:
    order: the house
    answer: το σπίτι
    wrong: ψωμί
    why: The article *το* (to) comes before *σπίτι* (spíti).
  good-morning:
    translate: Good morning!
    answer: Καλημέρα!
    wrong: παρακαλώ | θάλασσα
    why: The greeting *καλημέρα* (kaliméra) ends in *μέρα* (méra), "day".
  water-please:
    translate: Water, please.
    answer: Νερό, παρακαλώ. | Παρακαλώ, νερό.
    wrong: γάλα
    why: The o of *νερό* (neró) is *ο*, while *παρακαλώ* (parakaló) ends in *ω*. They sound the same.
  the-bread:
    translate: the bread
    answer: το ψωμί
    wrong: ταξί
    why: After *το* (to) comes *ψωμί* (psomí), spelt with *ψ* and *ω*.
