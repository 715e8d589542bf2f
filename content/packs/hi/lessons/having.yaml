title: Saying what you have
note: |
  Hindi has no verb "to have". It says that something **is** near you, or **is** yours, depending on what it is.

  | What you have | Pattern | Example |
  |---|---|---|
  | Things, money, time | owner + *के पास* (ke pās) | *राम के पास गाड़ी है* (rām ke pās gāṛī hai) |
  | Relatives, parts of the body | a possessive | *मेरी एक बहन है* (merī ek bahan hai) |
  | Parts of a place | place + *में* (mẽ) | *घर में दो कमरे हैं* (ghar mẽ do kamre haĩ) |

  With a pronoun, drop *के* (ke) and use the possessive in -e: *मेरे पास* (mere pās), *हमारे पास* (hamāre pās), *तुम्हारे पास* (tumhāre pās), *आपके पास* (āpke pās), *उसके पास* (uske pās), *उनके पास* (unke pās). This form is the same whatever you own.

  **Unlike English**, the thing owned is the subject, so the verb agrees with it: *मेरे पास दो टिकट हैं* (mere pās do ṭikaṭ haĩ), "I have two tickets".

  **Watch out:** do not use *मैं* (maĩ) or *मुझे* (mujhe), "to me", for owning things. "I have a car" is *मेरे पास कार है* (mere pās kār hai).
vocabulary:
  - पास = near = pās
  - कार = car = kār
  - टिकट = ticket = ṭikaṭ
  - समय = time = samay
  - पैसे = money (masculine plural) = paise
  - मुझे = to me = mujhe
  - तुम्हारे = your (familiar, oblique) = tumhāre
  - उनके = their (oblique) = unke
examples:
  - <मेरे पास|near me|place> <कार|car|subject> <है|is|verb>। = I have a car. = mere pās kār hai.
  - <उसके दो भाई|her two brothers|subject> <हैं|are|verb>। = She has two brothers. = uske do bhāī haĩ.
exercises:
  i-have-phone:
    choice: ___ फ़ोन है। = I have a phone. = ___ fon hai.
    answer: मेरे पास
    wrong: मुझे | मैं
    why: A thing that you own is "near" you, *मेरे पास* (mere pās).
  i-have-three-books:
    choice: मेरे पास तीन किताबें ___। = I have three books. = mere pās tīn kitābẽ ___.
    answer: हैं
    wrong: हूँ | है
    why: The books are the subject, so the verb is plural.
  i-have-daughter:
    choice: ___ एक बेटी है। = I have a daughter. = ___ ek beṭī hai.
    answer: मेरी
    wrong: मैं | मेरा
    why: Relatives take a plain possessive, which agrees with *बेटी* (beṭī).
  sita-has-key:
    choice: सीता ___ पास चाबी है। = Sita has the key. = sītā ___ pās cābī hai.
    answer: के
    wrong: की | का
    why: The phrase *के पास* (ke pās) is fixed, whatever the genders.
  do-you-have-pen:
    gap: क्या ___ पास कलम है? = Do you have a pen? (polite) = kyā ___ pās kalam hai?
    answer: आपके
    wrong: आप | आपकी
    why: Before *पास* (pās), use the possessive in -e.
  they-have-big-car:
    gap: उनके ___ बड़ी गाड़ी है। = They have a big car. = unke ___ baṛī gāṛī hai.
    answer: पास
    wrong: में | पर
    why: A car is a possession, so the pattern is *उनके पास* (unke pās).
  ram-has-two-children:
    gap: राम ___ दो बच्चे हैं। = Ram has two children. = rām ___ do bacce haĩ.
    answer: के
    wrong: का | की
    why: Children are relatives, and masculine plural *बच्चे* (bacce) takes *के* (ke).
  we-do-not-have-time:
    order: We do not have time.
    answer: हमारे पास समय नहीं है। | समय हमारे पास नहीं है। | हमारे पास समय नहीं।
    wrong: हम
    why: Time is treated like a possession, with *हमारे पास* (hamāre pās).
  do-you-have-ticket:
    order: Do you have a ticket? (to a friend)
    answer: (क्या) तुम्हारे पास टिकट है? | तुम्हारे पास टिकट है क्या? | (क्या) टिकट है तुम्हारे पास?
    wrong: हो
    why: The verb agrees with the ticket, not with "you".
  i-do-not-have-money:
    translate: I do not have money.
    answer: मेरे पास पैसे नहीं (हैं)। | मेरे पास पैसा नहीं (है)।
    wrong: मुझे | हूँ
    why: Money is "near" you, and *पैसे* (paise) is plural.
  i-have-two-sisters:
    translate: I have two sisters.
    answer: (मेरी/मेरे) दो बहनें हैं।
    wrong: पास | हूँ
    why: Family members take a possessive with no *पास* (pās).
  he-has-car:
    translate: He has a car.
    answer: (उसके/इसके/उनके/इनके) पास (/एक) (कार/गाड़ी) है।
    wrong: उसकी | वह
    why: The form before *पास* (pās) ends in -e, even with a feminine thing.
