level: A1
words:
  man:
    noun: माँ = mother = mā̃
    gender: f
    forms: { plural: माँएँ }
    note: Speak of a parent with a plural verb, out of respect.
    example: <मेरी माँ|my mother|subject> <घर पर|at home|place> <हैं|are|verb>। = My mother is at home. = merī mā̃ ghar par haĩ.
    lesson: levels-of-you
  pita:
    noun: पिता = father = pitā
    gender: m
    forms: { plural: पिता }
    note: It keeps its final -ā in the plural and before a postposition.
    example: <आपके पिता जी|your father|subject> <कैसे|how|question> <हैं|are|verb>? = How is your father? = āpke pitā jī kaise haĩ?
    lesson: levels-of-you
  bhai:
    noun: भाई = brother = bhāī
    gender: m
    forms: { plural: भाई }
    example: <मेरे दो भाई|my two brothers|subject> <हैं|are|verb>। = I have two brothers. = mere do bhāī haĩ.
    lesson: having
  bahan:
    noun: बहन = sister = bahan
    gender: f
    forms: { plural: बहनें }
    example: <उसकी बहन|his sister|subject> <मुंबई में|in Mumbai|place> <पढ़ती है|studies|verb>। = His sister studies in Mumbai. = uskī bahan mumbaī mẽ paṛhtī hai.
    lesson: possessives
  beta:
    noun: बेटा = son = beṭā
    gender: m
    forms: { plural: बेटे }
    note: Older people use it affectionately for any young person, girls included.
    example: <हमारा बेटा|our son|subject> <पाँच साल का|of five years|complement> <है|is|verb>। = Our son is five years old. = hamārā beṭā pā̃c sāl kā hai.
    lesson: possessives
  beti:
    noun: बेटी = daughter = beṭī
    gender: f
    forms: { plural: बेटियाँ }
    example: <आपकी बेटी का नाम|your daughter's name|subject> <क्या|what|question> <है|is|verb>? = What is your daughter's name? = āpkī beṭī kā nām kyā hai?
    lesson: ka-ki-ke
  pati:
    noun: पति = husband = pati
    gender: m
    forms: { plural: पति }
    example: <मेरे पति|my husband|subject> <अच्छा खाना|good food|object> <बनाते हैं|makes|verb>। = My husband cooks well. = mere pati acchā khānā banāte haĩ.
    lesson: habitual-present
  patni:
    noun: पत्नी = wife = patnī
    gender: f
    forms: { plural: पत्नियाँ }
    example: <ये|this|subject> <मेरी पत्नी|my wife|complement> <हैं|are|verb>। = This is my wife. = ye merī patnī haĩ.
    lesson: levels-of-you
  bachcha:
    noun: बच्चा = child = baccā
    gender: m
    forms: { plural: बच्चे }
    example: <बच्चे|children|subject> <बाहर|outside|place> <खेल रहे हैं|are playing|verb>। = The children are playing outside. = bacce bāhar khel rahe haĩ.
    lesson: present-continuous
  parivar:
    noun: परिवार = family = parivār
    gender: m
    forms: { plural: परिवार }
    example: <मेरा परिवार|my family|subject> <लंदन में|in London|place> <रहता है|lives|verb>। = My family lives in London. = merā parivār landan mẽ rahtā hai.
    lesson: habitual-present
  dost:
    noun: दोस्त = friend = dost
    gender: m
    forms: { plural: दोस्त }
    note: For a female friend, keep the word and make the rest feminine, as in *मेरी दोस्त* (merī dost).
    example: <तुम|you|subject> <मेरे अच्छे दोस्त|my good friend|complement> <हो|are|verb>। = You are a good friend of mine. = tum mere acche dost ho.
    lesson: levels-of-you
  admi:
    noun: आदमी = man = ādmī
    gender: m
    forms: { plural: आदमी }
    example: <वह आदमी|that man|subject> <कौन|who|question> <है|is|verb>? = Who is that man? = vah ādmī kaun hai?
    lesson: questions-and-negation
  aurat:
    noun: औरत = woman = aurat
    gender: f
    forms: { plural: औरतें }
    note: On signs and in polite speech, the usual word is *महिला* (mahilā).
    example: <दो औरतें|two women|subject> <फूल|flowers|object> <बेच रही हैं|are selling|verb>। = Two women are selling flowers. = do aurtẽ phūl bec rahī haĩ.
    lesson: plurals
  larka:
    noun: लड़का = boy = laṛkā
    gender: m
    forms: { plural: लड़के }
    example: <उस लड़के के पास|near that boy|place> <गेंद|ball|subject> <है|is|verb>। = That boy has the ball. = us laṛke ke pās gẽd hai.
    lesson: having
  larki:
    noun: लड़की = girl = laṛkī
    gender: f
    forms: { plural: लड़कियाँ }
    example: <ये लड़कियाँ|these girls|subject> <बहनें|sisters|complement> <हैं|are|verb>। = These girls are sisters. = ye laṛkiyā̃ bahnẽ haĩ.
    lesson: plurals
  nam:
    noun: नाम = name = nām
    gender: m
    forms: { plural: नाम }
    example: <तुम्हारा नाम|your name|subject> <बहुत सुंदर|very beautiful|complement> <है|is|verb>। = You have a lovely name. = tumhārā nām bahut sundar hai.
    lesson: possessives
  log:
    noun: लोग = people = log
    gender: m
    note: It is always plural, and it can follow a pronoun, as in *हम लोग* (ham log), "we".
    example: <यहाँ के लोग|the people of here|subject> <बहुत अच्छे|very good|complement> <हैं|are|verb>। = The people here are very nice. = yahā̃ ke log bahut acche haĩ.
    lesson: ka-ki-ke
  chhatra:
    noun: छात्र = student = chātra
    gender: m
    forms: { plural: छात्र }
    example: <इस स्कूल में|in this school|place> <सौ छात्र|a hundred students|subject> <हैं|are|verb>। = There are a hundred students in this school. = is skūl mẽ sau chātra haĩ.
    lesson: oblique-case
  doktar:
    noun: डॉक्टर = doctor = ḍôkṭar
    gender: m
    forms: { plural: डॉक्टर }
    example: <हमें|to us|recipient> <डॉक्टर|doctor|subject> <चाहिए|is needed|verb>। = We need a doctor. = hamẽ ḍôkṭar cāhie.
    lesson: likes-and-needs
  dadi:
    noun: दादी = grandmother (father's mother) = dādī
    gender: f
    forms: { plural: दादियाँ }
    note: Your mother's mother has a different title, *नानी* (nānī).
    example: <दादी|grandmother|subject> <रोज़|daily|time> <मंदिर|temple|place> <जाती हैं|goes|verb>। = Grandmother goes to the temple every day. = dādī roz mandir jātī haĩ.
    lesson: habitual-present
  hath:
    noun: हाथ = hand = hāth
    gender: m
    forms: { plural: हाथ }
    example: <आपके हाथ में|in your hand|place> <क्या|what|question> <है|is|verb>? = What is in your hand? = āpke hāth mẽ kyā hai?
    lesson: oblique-case
  ankh:
    noun: आँख = eye = ā̃kh
    gender: f
    forms: { plural: आँखें }
    example: <उसकी आँखें|her eyes|subject> <भूरी|brown|complement> <हैं|are|verb>। = Her eyes are brown. = uskī ā̃khẽ bhūrī haĩ.
    lesson: plurals
  sir:
    noun: सिर = head = sir
    gender: m
    forms: { plural: सिर }
    example: <मेरे सिर में|in my head|place> <दर्द|pain|subject> <है|is|verb>। = I have a headache. = mere sir mẽ dard hai.
    lesson: oblique-case
  pair:
    noun: पैर = foot, leg = pair
    gender: m
    forms: { plural: पैर }
    example: <सीट पर|on the seat|place> <पैर|feet|object> <मत|don't|negation> <रखो|put|verb>। = Don't put your feet on the seat. = sīṭ par pair mat rakho.
    lesson: requests
