title: Beside, after, with, for
note: |
  Most relations of place and time are expressed by two words, the first of which is usually *के*. You already know *के पास*, which also means "near".

  | Postposition | Meaning |
  |---|---|
  | *के लिए* | for |
  | *के साथ* | together with |
  | *के बाद* | after |
  | *से पहले* | before |
  | *के सामने, के पीछे* | in front of, behind |
  | *के ऊपर, के नीचे* | above, under |
  | *के बारे में* | about |
  | *की तरफ़* | towards |

  The noun comes first, in the oblique: *कमरे के सामने*, "in front of the room". This is the mirror image of the English order.

  With a pronoun, the possessive takes the place of *के*: *मेरे लिए*, "for me", and *हमारे साथ*, "with us". In the same way, "towards me" is *मेरी तरफ़*.

  **Watch out:** the first word is fixed. It does not follow anyone's gender, so "for Sita" is *सीता के लिए*. Never add *के* after a possessive.
vocabulary:
  - लिए = for = lie
  - बाद = after = bād
  - पहले = before = pahle
  - सामने = in front = sāmne
  - पीछे = behind = pīche
  - ऊपर = above = ūpar
  - नीचे = below = nīce
  - बारे में = about = bāre mẽ
  - तरफ़ = direction = taraf
  - मंदिर = temple = mandir
  - बिल्ली = cat = billī
  - बैंक = bank = baiṅk
examples:
  - <यह चाय|this tea|subject> <आपके लिए|for you|recipient> <है|is|verb>। = This tea is for you. = yah cāy āpke lie hai.
  - <बैंक|bank|subject> <मंदिर के पीछे|behind the temple|place> <है|is|verb>। = The bank is behind the temple. = baiṅk mandir ke pīche hai.
exercises:
  cat-is-under-table:
    choice: बिल्ली मेज़ के ___ है। = The cat is under the table. = billī mez ke ___ hai.
    answer: नीचे
    wrong: ऊपर | पीछे
    why: The phrase *के नीचे* places something below the noun before it.
  this-book-is-for-sita:
    choice: यह किताब सीता ___ लिए है। = This book is for Sita. = yah kitāb sītā ___ lie hai.
    answer: के
    wrong: की | का
    why: The first word of *के लिए* never changes for gender.
  come-with-me:
    choice: ___ साथ आइए। = Please come with me. = ___ sāth āie.
    answer: मेरे
    wrong: मुझे | मैं के
    why: With a pronoun, the possessive in -e replaces *के*.
  wash-your-hands-before-meal:
    choice: खाने ___ पहले हाथ धोओ। = Wash your hands before the meal. = khāne ___ pahle hāth dhoo.
    answer: से
    wrong: को | की
    why: "\"Before\" is usually *से पहले*, though *के पहले* is correct too."
  he-is-going-towards-station:
    gap: वह स्टेशन ___ तरफ़ जा रहा है। = He is going towards the station. = vah sṭeśan ___ taraf jā rahā hai.
    answer: की
    wrong: के | का
    why: The noun *तरफ़* is feminine, so this phrase has *की*.
  after-work-i-go-home:
    gap: काम के ___ मैं घर जाती हूँ। = After work I go home. = kām ke ___ maĩ ghar jātī hū̃.
    answer: बाद
    wrong: पहले | साथ
    why: The earlier event stands before *के बाद*.
  they-are-talking-about-india:
    gap: वे भारत के ___ में बात कर रहे हैं। = They are talking about India. = ve bhārat ke ___ mẽ bāt kar rahe haĩ.
    answer: (बारे/विषय)
    wrong: लिए | सामने
    why: "\"About\" takes three words, *के बारे में*."
  hotel-front-station:
    order: The hotel is in front of the station.
    answer: होटल स्टेशन के सामने है। | स्टेशन के सामने होटल है।
    wrong: पीछे
    why: The landmark comes first, followed by *के सामने*.
  she-lives-with-her-family:
    order: She lives with her family.
    answer: वह अपने परिवार के साथ रहती है।
    wrong: अपना
    why: The postposition makes the whole phrase oblique, so use *अपने*.
  this-is-for-me:
    translate: This is for me.
    answer: (यह/ये) मेरे (लिए/लिये) है।
    wrong: के | मुझे
    why: The possessive *मेरे* already does the work of *के*.
  shop-is-behind-temple:
    translate: The shop is behind the temple.
    answer: (दुकान/दूकान) (मंदिर/मन्दिर) के पीछे है।
    wrong: सामने
    why: Say "temple's behind", with the landmark first.
  come-with-us:
    translate: Please come with us. (polite)
    answer: (/कृपया/ज़रा/जरा/आप/कृपया आप) हमारे साथ (आइए/आइये/चलिए/चलिये/आएँ/आएं/चलें)।
    wrong: हम | के
    why: Before *साथ*, the pronoun *हम* becomes *हमारे*.
