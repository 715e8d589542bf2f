title: Particles that add emphasis
note: |
  English stresses a word with the voice. Hindi puts a small particle directly **after** it.

  | Particle | Sense | Example |
  |---|---|---|
  | *ही* | only, exactly | *राम ही आया*, only Ram came |
  | *भी* | also, even | *राम भी आया*, Ram came too |
  | *तो* | as for, at least | *राम तो आया*, Ram did come, whatever the others did |
  | *तक* | even, at the extreme | *राम तक आया*, even Ram came |

  Move the particle and the meaning moves with it. *मैं भी चाय लूँगा* means that I want tea like the others. *मैं चाय भी लूँगा* means that I want tea as well as something else.

  The particle *ही* fuses with some words: *यही*, "this very one", *वही*, "the same one", *यहीं*, "right here", and oblique *इसी* and *उसी*.

  With *भी* you also get *कोई भी*, "anyone at all", *कुछ भी*, "anything", and *फिर भी*, "even so".

  **Watch out:** *भी* follows a postposition rather than splitting it from its noun: *दिल्ली में भी*. It can never open a sentence like English "also".
tip: A final *न* or *ना* softens a request into friendly coaxing. A host who says *बैठिए ना* means "oh, do sit down", not "don't sit".
vocabulary:
  - भी = also, even = bhī
  - यही = this very one = yahī
  - वही = the same one = vahī
  - यहीं = right here = yahī̃
  - उसी = that very (before a postposition) = usī
  - कुछ भी = anything = kuch bhī
  - कोई भी = anyone = koī bhī
  - फिर भी = even so = phir bhī
  - लेकिन = but = lekin
examples:
  - <कमरा|room|subject> <अच्छा|good|complement> <तो|admittedly|particle> <है|is|verb>, <लेकिन|but|connector> <महँगा|expensive|complement> <है|is|verb>। = The room is nice all right, but it is expensive. = kamrā acchā to hai, lekin mahãgā hai.
  - <उसने|he|subject> <मेरा नाम|my name|object> <तक|even|particle> <नहीं|not|negation> <पूछा|asked|verb>। = He did not even ask my name. = usne merā nām tak nahī̃ pūchā.
exercises:
  i-have-only-one-ticket:
    choice: मेरे पास एक ___ टिकट है। = I have only one ticket. = mere pās ek ___ ṭikaṭ hai.
    answer: ही
    wrong: भी | तक
    why: The particle *ही* limits the word before it.
  your-friends-having-tea-which:
    choice: Your friends are having tea. Which means "I too will have tea"?
    answer: मैं भी चाय लूँगा
    wrong: मैं चाय भी लूँगा | भी मैं चाय लूँगा
    why: You are the one being added, so *भी* follows *मैं*.
  food-good-admittedly-but-it:
    choice: खाना अच्छा ___ था, लेकिन ठंडा था। = The food was good, admittedly, but it was cold. = khānā acchā ___ thā, lekin ṭhaṇḍā thā.
    answer: तो
    wrong: तक | यही
    why: The particle *तो* concedes a point before a "but".
  we-stayed-very-hotel:
    choice: हम ___ होटल में रुके। = We stayed in that very hotel. = ham ___ hoṭal mẽ ruke.
    answer: उसी
    wrong: वही | यहीं
    why: Before *में*, the oblique *उस* fuses with *ही*.
  she-ill-even-so-she:
    gap: वह बीमार थी, फिर ___ दफ़्तर गई। = She was ill, and even so she went to the office. = vah bīmār thī, phir ___ daftar gaī.
    answer: भी
    wrong: ही | तो
    why: "\"Even so\" is the set phrase *फिर भी*."
  wait-right-here:
    gap: आप ___ रुकिए। = Please wait right here. = āp ___ rukie.
    answer: (यहीं/यहीं पर/यहाँ ही/यहां ही/इधर ही)
    wrong: यही | वही
    why: The place word *यहाँ* plus *ही* gives nasal *यहीं*.
  this-same-man-who-came:
    gap: यह ___ आदमी है जो कल आया था। = This is the same man who came yesterday. = yah ___ ādmī hai jo kal āyā thā.
    answer: (वही/वह ही/वो ही)
    wrong: उसी | यहीं
    why: With no postposition, "the same" is *वही*.
  he-did-not-even-drink:
    order: He did not even drink water.
    answer: उसने पानी तक नहीं पिया।
    wrong: वह
    why: The particle *तक* follows the least that you would expect.
  it-cold-delhi-too:
    order: It is cold in Delhi too.
    answer: दिल्ली में भी ठंड है। | ठंड दिल्ली में भी है।
    wrong: ही
    why: The particle comes after the whole phrase *दिल्ली में*.
  i-speak-hindi-too:
    translate: I speak Hindi too. (as well as English)
    answer: (मैं) (हिंदी/हिन्दी) भी (बोलता/बोलती) (हूँ/हूं)। | (मुझे/मुझको) (हिंदी/हिन्दी) भी आती है। | (मैं) (हिंदी/हिन्दी) भी बोल (सकता/सकती/लेता/लेती) (हूँ/हूं)।
    wrong: ही
    why: Hindi is what is being added, so *भी* follows it.
  i-want-this-very-one:
    translate: I want this very one.
    answer: (मुझे/मुझको) (यही/यह ही) (/वाला/वाली) (चाहिए/चाहिये)। | मैं यही (/वाला/वाली) (चाहता/चाहती) (हूँ/हूं)। | यही (/वाला/वाली) (चाहिए/चाहिये)।
    wrong: यहीं | भी
    why: The pronoun *यह* fuses with *ही*, with no nasal.
  anyone-can-come:
    translate: Anyone can come.
    answer: कोई भी आ सकता है।
    wrong: ही | कुछ
    why: Adding *भी* turns "someone" into "anyone at all".
