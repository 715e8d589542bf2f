title: Whose is it? “Kā”, “kī” and “ke”
note: |
  The postposition *का* (kā) works like the English apostrophe-s. The owner comes first and the thing owned comes last: *राम का घर* (rām kā ghar), "Ram's house".

  Unlike the postpositions that you have met so far, it changes its ending to agree with the **thing owned**.

  | Thing owned | Form | Example |
  |---|---|---|
  | Masculine singular | *का* (kā) | *सीता का भाई* (sītā kā bhāī) |
  | Masculine plural, respected or oblique | *के* (ke) | *सीता के पिता* (sītā ke pitā) |
  | Feminine | *की* (kī) | *राम की बहन* (rām kī bahan) |

  Because it is a postposition, the owner goes into the oblique: *लड़के का नाम* (laṛke kā nām), "the boy's name". To ask "whose?", use *किसका* (kiskā), which agrees in the same way.

  If another postposition follows the whole phrase, *का* (kā) turns into *के* (ke), as in *राम के कमरे में* (rām ke kamre mẽ), "in Ram's room".

  **Watch out:** English "of" runs the other way. Turn "the capital of India" into "India's capital" first: *भारत की राजधानी* (bhārat kī rājdhānī).
vocabulary:
  - का = of, 's (masculine) = kā
  - की = of, 's (feminine) = kī
  - के = of, 's (masculine plural or oblique) = ke
  - किसका = whose = kiskā
  - किसकी = whose (feminine noun) = kiskī
  - राजधानी = capital = rājdhānī
  - बच्चा = child = baccā
  - बच्चे = children, child (before a postposition) = bacce
  - बच्चों = children (before a postposition) = baccõ
  - स्कूल = school = skūl
  - रंग = colour (masculine) = raṅg
examples:
  - <यह|this|subject> <राम की गाड़ी|Ram's car|complement> <है|is|verb>। = This is Ram's car. = yah rām kī gāṛī hai.
  - <लड़के का नाम|the boy's name|subject> <क्या|what|question> <है|is|verb>? = What is the boy's name? = laṛke kā nām kyā hai?
exercises:
  this-is-sitas-house:
    choice: यह सीता ___ घर है। = This is Sita's house. = yah sītā ___ ghar hai.
    answer: का
    wrong: की | के
    why: The form matches masculine *घर* (ghar), not Sita.
  that-is-rams-daughter:
    choice: वह राम ___ बेटी है। = That is Ram's daughter. = vah rām ___ beṭī hai.
    answer: की
    wrong: का | के
    why: The noun *बेटी* (beṭī) is feminine, so use *की* (kī).
  sitas-father-is-doctor:
    choice: सीता ___ पिता डॉक्टर हैं। = Sita's father is a doctor. = sītā ___ pitā ḍôkṭar haĩ.
    answer: के
    wrong: का | की
    why: A father is spoken of in the respectful plural.
  what-is-this-childs-name:
    choice: इस ___ का नाम क्या है? = What is this child's name? = is ___ kā nām kyā hai?
    answer: बच्चे
    wrong: बच्चा | बच्चों
    why: The owner is oblique before *का* (kā), and there is only one child.
  colour-of-car-is-red:
    gap: गाड़ी ___ रंग लाल है। = The colour of the car is red. = gāṛī ___ raṅg lāl hai.
    answer: का
    wrong: की | के
    why: What is owned is *रंग* (raṅg), which is masculine.
  we-are-in-rams-room:
    gap: हम राम ___ कमरे में हैं। = We are in Ram's room. = ham rām ___ kamre mẽ haĩ.
    answer: के
    wrong: का | की
    why: The following *में* (mẽ) makes the whole phrase oblique.
  whose-book-is-this:
    gap: यह ___ किताब है? = Whose book is this? = yah ___ kitāb hai?
    answer: (किसकी/किस की/किनकी)
    wrong: किसका | कौन
    why: "\"Whose\" agrees with feminine *किताब* (kitāb)."
  delhi-is-capital-of-india:
    order: Delhi is the capital of India.
    answer: दिल्ली भारत की राजधानी है। | भारत की राजधानी दिल्ली है।
    wrong: का
    why: Think "India's capital". The noun *राजधानी* (rājdhānī) is feminine.
  childrens-school-is-far:
    order: The children's school is far.
    answer: बच्चों का स्कूल दूर है।
    wrong: बच्चे
    why: Plural owners take -õ, while *का* (kā) matches the one school.
  where-is-key-of-room:
    translate: Where is the key of the room?
    answer: कमरे की (चाबी/चाभी) (कहाँ/कहां/किधर) है?
    wrong: कमरा | का
    why: The room comes first, in the oblique, and *की* (kī) matches the key.
  sitas-brother-is-student:
    translate: Sita's brother is a student.
    answer: सीता का भाई (/एक) (छात्र/विद्यार्थी) है। | सीता के भाई (छात्र/विद्यार्थी) हैं।
    wrong: की
    why: The noun *भाई* (bhāī) is masculine, whoever the owner is.
  what-is-name-of-hotel:
    translate: What is the name of the hotel?
    answer: होटल का नाम क्या है? | होटल का क्या नाम है?
    wrong: की | के
    why: Reverse the English order to "hotel's name".
