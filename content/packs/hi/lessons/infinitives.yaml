title: "Wanting to do: the infinitive"
note: |
  The dictionary form in -nā is the infinitive. It covers both "to swim" and "swimming", and it works like a masculine noun.

  To say what you want to do, put it before *चाहना*: *मैं हिंदी सीखना चाहता हूँ*, "I want to learn Hindi". To say what you like doing, use it with *पसंद*: *मुझे तैरना पसंद है*.

  Like other masculine nouns in -ā, it changes to -e before a postposition.

  | Hindi | English |
  |---|---|
  | *सीखने के लिए* | in order to learn |
  | *सोने से पहले* | before sleeping |
  | *खाने के बाद* | after eating |
  | *जाने का समय* | time to go |

  With verbs of coming and going, *के लिए* is usually dropped, but the -e remains: *वह मिलने आया*, "He came to visit".

  **Unlike English**, "want" comes after the other verb.

  **Watch out:** keep *मुझे* and *चाहिए* for wanting **things**. For wanting to **do** something, use *मैं* with *चाहना*.
vocabulary:
  - चाहना = to want = cāhnā
  - तैरना = to swim = tairnā
  - नाचना = to dance = nācnā
  - घूमना = to wander, to tour = ghūmnā
  - आसान = easy = āsān
  - मुश्किल = difficult = muśkil
  - सब्ज़ी = vegetable = sabzī
examples:
  - <मैं|I|subject> <हिंदी|Hindi|object> <सीखना चाहती हूँ|want to learn|verb>। = I want to learn Hindi. (a woman speaking) = maĩ hindī sīkhnā cāhtī hū̃.
  - <वह|he|subject> <दूध ख़रीदने|to buy milk|detail> <गया|went|verb>। = He went to buy milk. = vah dūdh k͟harīdne gayā.
exercises:
  we-want-to-tour-india:
    choice: हम भारत ___ चाहते हैं। = We want to tour India. = ham bhārat ___ cāhte haĩ.
    answer: घूमना
    wrong: घूमने | घूमते
    why: Before *चाहना*, the infinitive keeps its plain form.
  drink-milk-before-sleeping:
    choice: ___ से पहले दूध पियो। = Drink milk before sleeping. = ___ se pahle dūdh piyo.
    answer: सोने
    wrong: सोना | सो
    why: A postposition changes the infinitive to -ne.
  i-want-to-go-home:
    choice: ___ घर जाना चाहता हूँ। = I want to go home. = ___ ghar jānā cāhtā hū̃.
    answer: मैं
    wrong: मुझे | मैंने
    why: The verb *चाहना* has an ordinary subject.
  sita-wants-to-watch-film:
    choice: सीता फ़िल्म देखना ___ है। = Sita wants to watch a film. = sītā film dekhnā ___ hai.
    answer: चाहती
    wrong: चाहिए | चाहता
    why: The verb *चाहना* agrees with Sita.
  she-likes-dancing:
    gap: उसे ___ पसंद है। = She likes dancing. = use ___ pasand hai.
    answer: नाचना
    wrong: नाचने | नाचती
    why: The infinitive is the subject here, so it stays plain.
  i-came-india-learn-hindi:
    gap: मैं हिंदी ___ के लिए भारत आया। = I came to India to learn Hindi. = maĩ hindī ___ ke lie bhārat āyā.
    answer: (सीखने/पढ़ने)
    wrong: सीखना | सीखता
    why: The phrase *के लिए* needs the oblique infinitive.
  mother-gone-buy-vegetables:
    gap: माँ सब्ज़ी ___ गई हैं। = Mother has gone to buy vegetables. = mā̃ sabzī ___ gaī haĩ.
    answer: (ख़रीदने/खरीदने/लेने) (/के लिए/के लिये)
    wrong: ख़रीदना | ख़रीदी
    why: The purpose of going takes -ne, even with no postposition.
  reading-hindi-is-not-difficult:
    order: Reading Hindi is not difficult.
    answer: हिंदी पढ़ना मुश्किल नहीं है।
    wrong: पढ़ने
    why: The infinitive follows its object and acts as the subject.
  what-you-want-eat:
    order: What do you want to eat?
    answer: आप क्या खाना चाहते हैं? | क्या खाना चाहते हैं आप? | क्या खाना चाहते हैं?
    wrong: चाहिए
    why: The infinitive comes first, and "want" closes the sentence.
  i-want-to-sleep:
    translate: I want to sleep. (use cāhnā)
    answer: (मैं) सोना (चाहता/चाहती) (हूँ/हूं)।
    wrong: सोने | चाहिए
    why: Put plain *सोना* before the form of *चाहना*.
  i-like-swimming:
    translate: I like swimming.
    answer: (मुझे/मुझको) तैरना (पसंद/पसन्द/अच्छा लगता) है।
    wrong: मैं | तैरने
    why: The activity is what is pleasing, so it is a plain infinitive.
  she-wants-to-drink-tea:
    translate: She wants to drink tea. (use cāhnā)
    answer: (वह/वो/यह/ये) चाय पीना चाहती है। | (वे/वो/ये) चाय पीना चाहती हैं।
    wrong: उसे | पीने
    why: The order is object, infinitive, then feminine *चाहती है*.
