title: Bigger and biggest
note: |
  Everyday Hindi adjectives have no special forms like "bigger" and "biggest". To compare, put *से* after the thing you are comparing against, and use the ordinary adjective.

  | Hindi | English |
  |---|---|
  | *दिल्ली जयपुर से बड़ी है* | Delhi is bigger than Jaipur |
  | *यह ज़्यादा सस्ता है* | This one is cheaper |
  | *यह सबसे सस्ता है* | This one is the cheapest |

  When there is no "than" phrase, add *ज़्यादा*, "more", or *कम*, "less". For the superlative use *सबसे*, literally "than all". One common borrowed word has the comparison built in: *बेहतर*, "better".

  With people, *बड़ा* and *छोटा* mean "older" and "younger": *वह मुझसे छोटी है*, "She is younger than me".

  **Unlike English**, the "than" phrase comes before the adjective.

  **Watch out:** the adjective agrees with the thing being described, not with the noun next to it. In *मेरा भाई सीता से लंबा है*, it is the brother who is tall.
tip: Age order matters in families. Younger children rarely use an older sibling's bare name, and say *भैया* to a brother or *दीदी* to a sister.
vocabulary:
  - ज़्यादा = more = zyādā
  - सबसे = most, of all = sabse
  - सस्ता = cheap = sastā
  - महँगा = expensive = mahãgā
  - लंबा = tall, long = lambā
  - तेज़ = fast = tez
  - मीठा = sweet = mīṭhā
  - ट्रेन = train = ṭren
  - बेहतर = better = behtar
  - सेब = apple = seb
examples:
  - <ट्रेन|train|subject> <बस से|than the bus|detail> <तेज़|fast|complement> <है|is|verb>। = The train is faster than the bus. = ṭren bas se tez hai.
  - <यह|this|subject> <सबसे अच्छा होटल|the best hotel|complement> <है|is|verb>। = This is the best hotel. = yah sabse acchā hoṭal hai.
exercises:
  mango-is-sweeter-than-apple:
    choice: आम सेब ___ मीठा है। = The mango is sweeter than the apple. = ām seb ___ mīṭhā hai.
    answer: से
    wrong: को | का
    why: "\"Than\" is *से*, placed after the thing compared against."
  sita-is-taller-than-ram:
    choice: सीता राम से ___ है। = Sita is taller than Ram. = sītā rām se ___ hai.
    answer: लंबी
    wrong: लंबा | लंबे
    why: The adjective describes Sita, so it is feminine.
  this-room-is-biggest:
    choice: यह कमरा ___ बड़ा है। = This room is the biggest. = yah kamrā ___ baṛā hai.
    answer: सबसे
    wrong: बहुत | कम
    why: The superlative is "bigger than all", *सबसे*.
  which-says-tea-cheaper-than:
    choice: Which says that tea is cheaper than coffee?
    answer: चाय कॉफ़ी से सस्ती है
    wrong: कॉफ़ी चाय से सस्ती है | चाय से कॉफ़ी सस्ती है
    why: The noun directly before *से* is the one that follows "than" in English.
  my-brother-older-than-me:
    gap: मेरा भाई ___ बड़ा है। = My brother is older than me. = merā bhāī ___ baṛā hai.
    answer: (मुझसे/मुझ से)
    wrong: मुझे | मैं
    why: Before *से*, the pronoun *मैं* becomes *मुझ*.
  this-hotel-is-more-expensive:
    gap: यह होटल ___ महँगा है। = This hotel is more expensive. = yah hoṭal ___ mahãgā hai.
    answer: (ज़्यादा/ज्यादा/अधिक/और)
    wrong: कम | सबसे
    why: With no "than" phrase, *ज़्यादा* shows the comparison.
  my-room-smaller-than-this:
    gap: मेरा कमरा इस ___ से छोटा है। = My room is smaller than this room. = merā kamrā is ___ se choṭā hai.
    answer: कमरे
    wrong: कमरा | कमरों
    why: Meaning "than", *से* is still a postposition and needs the oblique.
  this-is-cheapest-ticket:
    order: This is the cheapest ticket.
    answer: यह सबसे सस्ता टिकट है। | यह टिकट सबसे सस्ता है। | सबसे सस्ता टिकट यह है।
    wrong: से
    why: The word *सबसे* stands directly before the adjective.
  your-hindi-better-than-mine:
    order: Your Hindi is better than mine.
    answer: आपकी हिंदी मुझसे बेहतर है।
    wrong: मुझे
    why: Everyday Hindi says "better than me", with *मुझसे* before the adjective.
  she-is-younger-than-me:
    translate: She is younger than me.
    answer: (वह/वो/यह/ये) (/उम्र में) (मुझसे/मुझ से) छोटी है। | (वह/वो/यह/ये) (मुझसे/मुझ से) उम्र में छोटी है। | (वे/वो/ये) (/उम्र में) (मुझसे/मुझ से) छोटी हैं।
    wrong: छोटा | मुझे
    why: "\"Younger\" is \"smaller\", in the feminine to match \"she\"."
  this-book-is-best:
    translate: This book is the best.
    answer: (यह/ये) (किताब/पुस्तक) (सबसे/सब से) (अच्छी/बढ़िया/बेहतर) है। | (यह/ये) (सबसे/सब से) (अच्छी/बढ़िया/बेहतर) (किताब/पुस्तक) है।
    wrong: अच्छा
    why: Put *सबसे* before the adjective, which agrees with *किताब*.
  bus-is-cheaper-than-train:
    translate: The bus is cheaper than the train.
    answer: बस (ट्रेन/रेलगाड़ी/रेल) से (/ज़्यादा/ज्यादा/अधिक) सस्ती है। | (ट्रेन/रेलगाड़ी/रेल) से बस (/ज़्यादा/ज्यादा/अधिक) सस्ती है।
    wrong: सस्ता | सबसे
    why: The train takes *से*, and the adjective matches feminine *बस*.
