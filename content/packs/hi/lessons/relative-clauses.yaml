title: "The one who: “jo” and its partners"
note: |
  Hindi relative clauses come in pairs. A word beginning with j opens one clause, and a matching pointer opens the other: *जो लड़का वहाँ खड़ा है, वह मेरा भाई है*. That is "which boy is standing there, he is my brother".

  | Relative | Partner | Meaning |
  |---|---|---|
  | *जो* | *वह* | the one who, what |
  | *जब* | *तब, तो* | when |
  | *जहाँ* | *वहाँ* | where |
  | *जैसा* | *वैसा* | the way that |
  | *जितना* | *उतना* | as much as |

  Before a postposition, *जो* becomes *जिस* in the singular and *जिन* in the plural. This gives *जिसका*, "whose", *जिसे*, "whom", and *जिसने* for the doer of a past action.

  The relative clause may also follow the main one, as in English: *यह वह किताब है जो मैंने कल ख़रीदी*.

  **Unlike English**, Hindi never drops the relative word, as "the book I bought" does.

  **Watch out:** English uses "who", "when" and "where" both to ask and to link. Hindi *कौन, कब* and *कहाँ* only ask.
tip: Many proverbs are built on these pairs. *जैसा देश, वैसा भेस*, "as the country, so the dress", is the Hindi "when in Rome".
vocabulary:
  - जो = who, which = jo
  - जब = when = jab
  - जहाँ = where = jahā̃
  - जैसा = as, the way that = jaisā
  - वैसा = that way = vaisā
  - जितना = as much as = jitnā
  - उतना = that much = utnā
  - जिस = which (before a postposition) = jis
  - जिसने = who (with a past action) = jisne
  - खड़ा = standing = khaṛā
  - औरत = woman = aurat
  - गाना = to sing = gānā
examples:
  - <जो लड़का|which boy|subject> <वहाँ|there|place> <खड़ा है|is standing|verb>, <वह|he|subject> <मेरा भाई|my brother|complement> <है|is|verb>। = The boy who is standing there is my brother. = jo laṛkā vahā̃ khaṛā hai, vah merā bhāī hai.
  - <जब|when|connector> <मैं|I|subject> <छोटी|small|complement> <थी|was|verb>, <तब|then|connector> <हम|we|subject> <दिल्ली में|in Delhi|place> <रहते थे|used to live|verb>। = When I was little, we lived in Delhi. = jab maĩ choṭī thī, tab ham dillī mẽ rahte the.
exercises:
  woman-who-singing-my-sister:
    choice: ___ औरत गा रही है, वह मेरी बहन है। = The woman who is singing is my sister. = ___ aurat gā rahī hai, vah merī bahan hai.
    answer: जो
    wrong: कौन | जिस
    why: Linking "who" is *जो*, plain because no postposition follows.
  when-it-rains-children-play:
    choice: ___ बारिश होती है, तब बच्चे अंदर खेलते हैं। = When it rains, the children play inside. = ___ bāriś hotī hai, tab bacce andar khelte haĩ.
    answer: जब
    wrong: कब | जहाँ
    why: The partner of *तब* is *जब*. The word *कब* only asks.
  hotel-which-we-stayed-cheap:
    choice: ___ होटल में हम रुके, वह सस्ता था। = The hotel in which we stayed was cheap. = ___ hoṭal mẽ ham ruke, vah sastā thā.
    answer: जिस
    wrong: जो | जिन
    why: The postposition *में* turns singular *जो* into *जिस*.
  take-as-much-as-you:
    choice: जितना चाहिए, ___ लीजिए। = Take as much as you need. = jitnā cāhie, ___ lījie.
    answer: उतना
    wrong: वैसा | कितना
    why: An amount opened by *जितना* is picked up by *उतना*.
  there-temple-where-i-live:
    gap: ___ मैं रहता हूँ, वहाँ एक मंदिर है। = There is a temple where I live. = ___ maĩ rahtā hū̃, vahā̃ ek mandir hai.
    answer: (जहाँ/जहां)
    wrong: कहाँ | जब
    why: The pointer *वहाँ* pairs with *जहाँ*.
  this-girl-who-helped-me:
    gap: यह वह लड़की है ___ मेरी मदद की। = This is the girl who helped me. = yah vah laṛkī hai ___ merī madad kī.
    answer: (जिसने/जिस ने)
    wrong: जो | किसने
    why: She is the doer of a past action with an object, so *जो* takes *ने*.
  where-man-whose-car-parked:
    gap: वह आदमी कहाँ है ___ गाड़ी बाहर खड़ी है? = Where is the man whose car is parked outside? = vah ādmī kahā̃ hai ___ gāṛī bāhar khaṛī hai?
    answer: (जिसकी/जिस की)
    wrong: जिसका | किसकी
    why: Linking "whose" agrees with feminine *गाड़ी*.
  do-as-i-say:
    order: Do as I say.
    answer: जैसा मैं कहता हूँ वैसा करो। | मैं जैसा कहता हूँ वैसा करो। | वैसा करो जैसा मैं कहता हूँ। | जैसा कहता हूँ वैसा करो।
    wrong: कैसा
    why: The manner is set by *जैसा* and picked up by *वैसा*.
  what-you-said-is-right:
    order: What you said is right.
    answer: जो आपने कहा (वह) ठीक है। | आपने जो कहा (वह) ठीक है। | वह ठीक है जो आपने कहा।
    wrong: क्या
    why: "\"What\" meaning \"that which\" is *जो*."
  this-book-i-want:
    translate: This is the book that I want.
    answer: (यह/ये) (वह/वो/वही) किताब है जो (मुझे चाहिए/मुझे चाहिये/मैं चाहता हूँ/मैं चाहता हूं/मैं चाहती हूँ/मैं चाहती हूं)। | यही (/वह/वो) किताब है जो मुझे (चाहिए/चाहिये)। | यही (/वह/वो) किताब है जो मैं (चाहता/चाहती) (हूँ/हूं)। | (यह/ये) (वह/वो/वही) किताब है जिसे मैं (चाहता/चाहती) (हूँ/हूं)। | (जो किताब मुझे/मुझे जो किताब) (चाहिए/चाहिये), (वह/वो) (यह/ये/यही) है।
    wrong: कौन | जिस
    why: The clause after the noun opens with *जो*, which cannot be dropped.
  when-he-came-i-sleeping:
    translate: When he came, I was sleeping.
    answer: जब (वह/वो) आया, (तब/तो/) मैं सो (रहा था/रही थी)। | (वह/वो) जब आया, (तब/तो/) मैं सो (रहा था/रही थी)। | जब (वे/वो) (आए/आये), (तब/तो/) मैं सो (रहा था/रही थी)। | मैं सो (रहा था/रही थी), जब (वह/वो) आया।
    wrong: कब
    why: Linking "when" is *जब*, answered by *तब* or *तो*.
  boy-who-lives-here-my:
    translate: The boy who lives here is my friend.
    answer: जो लड़का (यहाँ/यहां) रहता है, (वह/वो/) मेरा (दोस्त/मित्र) है। | लड़का जो (यहाँ/यहां) रहता है, (वह/वो/) मेरा (दोस्त/मित्र) है। | (वह/वो) लड़का जो (यहाँ/यहां) रहता है, मेरा दोस्त है। | (वह/वो) लड़का मेरा दोस्त है जो (यहाँ/यहां) रहता है। | (यहाँ/यहां) रहने वाला लड़का मेरा दोस्त है। | (यहाँ/यहां) जो लड़का रहता है, (वह/वो/) मेरा (दोस्त/मित्र) है।
    wrong: कौन
    why: Open with *जो लड़का*, then point back to him with *वह*.
