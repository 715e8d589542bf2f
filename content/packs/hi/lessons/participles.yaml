title: "Participles: doing and done"
note: |
  The -tā form and the past form of a verb can both describe a noun, often followed by *हुआ*. The first shows an action in progress, as in *चलती हुई ट्रेन*, "a moving train". The second shows a resulting state, as in *टूटा हुआ गिलास*, "a broken glass". Both words agree with the noun.

  With the fixed ending -e, participles describe the main action instead.

  | Pattern | Meaning | Example |
  |---|---|---|
  | -te *हुए* | while doing | *खाते हुए* |
  | -te *ही* | as soon as | *पहुँचते ही* |
  | -te *समय* | at the time of | *जाते समय* |
  | doubled -te | by doing on and on | *चलते-चलते* |
  | *बिना* + past in -e | without doing | *बिना पूछे* |

  If such a phrase has a subject of its own, a person appears as a possessive: *मेरे आते ही*, "as soon as I came".

  **Watch out:** English "is sitting" and "is lying" describe states, so Hindi uses the past participle: *वह बैठा है*. The continuous *वह बैठ रहा है* catches him halfway down to the chair.
vocabulary:
  - बिना = without = binā
  - ही = just, only = hī
  - उबलना = to boil = ubalnā
  - लेटना = to lie down = leṭnā
  - उतरना = to get off = utarnā
  - दीवार = wall = dīvār
  - पहनना = to put on, to wear = pahannā
  - घंटा = hour = ghaṇṭā
  - सिर्फ़ = only = sirf
examples:
  - <चलती हुई ट्रेन से|from a moving train|place> <मत|don't|negation> <उतरिए|get off|verb>। = Do not get off a moving train. = caltī huī ṭren se mat utrie.
  - <घर पहुँचते ही|as soon as reaching home|time> <मुझे|me|recipient> <फ़ोन करना|phone|verb>। = Phone me as soon as you get home. = ghar pahũcte hī mujhe fon karnā.
exercises:
  not-sit-on-broken-chair:
    choice: ___ हुई कुर्सी पर मत बैठो। = Do not sit on the broken chair. = ___ huī kursī par mat baiṭho.
    answer: टूटी
    wrong: टूटती | टूटा
    why: The chair is already broken, so use the past participle, in the feminine.
  she-spoke-while-laughing:
    choice: वह ___ हुए बोली। = She spoke while laughing. = vah ___ hue bolī.
    answer: हँसते
    wrong: हँसने | हँसकर
    why: An accompanying action takes the fixed form -te before *हुए*.
  father-been-sitting-on-chair:
    choice: पिता जी एक घंटे से कुर्सी पर ___ हैं। = Father has been sitting on the chair for an hour. = pitā jī ek ghaṇṭe se kursī par ___ haĩ.
    answer: बैठे
    wrong: बैठ रहे | बैठते
    why: Being seated is a state, which takes the past participle.
  as-soon-as-i-came:
    choice: ___ आते ही बारिश शुरू हो गई। = As soon as I came, it started raining. = ___ āte hī bāriś śurū ho gaī.
    answer: मेरे
    wrong: मैं | मैंने
    why: The participle's own subject appears as a possessive in -e.
  he-left-without-saying-anything:
    gap: वह बिना कुछ ___ चला गया। = He left without saying anything. = vah binā kuch ___ calā gayā.
    answer: (कहे/बोले/बताए/बताये)
    wrong: कहा | कहते
    why: After *बिना*, the past participle ends in -e.
  child-fell-asleep-as-soon:
    gap: बच्चा लेटते ___ सो गया। = The child fell asleep as soon as he lay down. = baccā leṭte ___ so gayā.
    answer: ही
    wrong: हुआ | बिना
    why: The -te form plus *ही* means "the moment that".
  drink-only-boiled-water:
    gap: सिर्फ़ ___ हुआ पानी पीजिए। = Drink only boiled water. = sirf ___ huā pānī pījie.
    answer: (उबला/उबाला)
    wrong: उबलता | उबली
    why: The boiling is finished. The form *उबलता* would mean that it is still bubbling.
  do-not-talk-while-driving:
    order: Do not talk while driving.
    answer: गाड़ी चलाते समय बात मत कीजिए।
    wrong: चलाता
    why: Before *समय*, the participle has the fixed ending -te.
  we-got-tired-from-walking:
    order: We got tired from walking on and on.
    answer: हम चलते-चलते थक गए। | चलते-चलते हम थक गए।
    wrong: हमने
    why: Doubling the participle shows a long action leading to a result.
  what-is-written-on-wall:
    translate: What is written on the wall?
    answer: दीवार (पर/पे) क्या लिखा (हुआ/गया/) है?
    wrong: लिखता
    why: The writing is a resulting state, so use *लिखा हुआ*.
  dont-go-without-asking:
    translate: Don't go without asking. (to a friend)
    answer: (/तुम) (बिना/बग़ैर/बगैर) पूछे (मत/न) (जाओ/जाना)। | (/तुम) पूछे (बिना/बग़ैर/बगैर) (मत/न) (जाओ/जाना)। | (/तू) (बिना/बग़ैर/बगैर) पूछे मत जा। | (/तू) पूछे (बिना/बग़ैर/बगैर) मत जा।
    wrong: पूछना
    why: The word *बिना* pairs with the past participle *पूछे*.
  she-is-sitting-outside:
    translate: She is sitting outside.
    answer: (वह/वो/यह/ये) बाहर बैठी (हुई) है। | (वे/वो/ये) बाहर बैठी (हुई) हैं।
    wrong: रही | बैठ
    why: She is already seated, so Hindi uses *बैठी*.
