title: "Compound verbs: “jānā”, “lenā”, “denā”"
note: |
  Hindi often follows a verb stem with a second verb that loses its own meaning. The pair presents the action as complete, rather like "up" in "eat up".

  | Second verb | Adds | Example |
  |---|---|---|
  | *जाना* | a change of state | *सो जाना*, fall asleep |
  | *लेना* | for oneself | *खा लेना*, eat up |
  | *देना* | for someone else, or away | *भेज देना*, send off |
  | *पड़ना* | suddenness | *हँस पड़ना*, burst out laughing |

  Only the second verb takes endings. In the past, the subject takes *ने* only if **both** verbs would take it alone. So it is *उसने खा लिया*, but *वह समझ गया*.

  Compounds are the natural choice for finished events and for many requests. *बैठ जाइए* sounds like "do sit down".

  **Watch out:** an action that did not happen cannot be complete, so plain negatives go back to the simple verb. The opposite of *वह आ गया* is *वह नहीं आया*. Compounds are not used with *सकना* either.
vocabulary:
  - भूलना = to forget = bhūlnā
  - हँसना = to laugh = hãsnā
  - रखना = to put, to keep = rakhnā
  - टूटना = to break = ṭūṭnā
  - थकना = to get tired = thaknā
  - संदेश = message = sandeś
  - गिलास = glass = gilās
  - खोना = to be lost, to lose = khonā
examples:
  - <बच्चा|child|subject> <सो गया|fell asleep|verb>। = The child fell asleep. = baccā so gayā.
  - <मैंने|I|subject> <पैसे|money|object> <भेज दिए|sent off|verb>। = I sent off the money. = maĩne paise bhej die.
exercises:
  glass-broke:
    choice: गिलास टूट ___। = The glass broke. = gilās ṭūṭ ___.
    answer: गया
    wrong: दिया | लिया
    why: Breaking is a change of state, which takes *जाना*.
  read-this-letter-out-me:
    choice: यह चिट्ठी मेरे लिए पढ़ ___। = Please read this letter out for me. = yah ciṭṭhī mere lie paṛh ___.
    answer: दीजिए
    wrong: जाइए | पड़िए
    why: The reading benefits someone else, so use *देना*.
  i-have-forgotten-your-name:
    choice: ___ आपका नाम भूल गया। = I have forgotten your name. = ___ āpkā nām bhūl gayā.
    answer: मैं
    wrong: मैंने | मेरा
    why: A compound with *जाना* never takes *ने*.
  which-normal-way-say-train:
    choice: Which is the normal way to say "The train did not come"?
    answer: ट्रेन नहीं आई
    wrong: ट्रेन नहीं आ गई | ट्रेन नहीं आ दी
    why: A plain negative drops the second verb.
  i-have-taken-my-medicine:
    gap: मैंने दवा खा ___ है। = I have taken my medicine. = maĩne davā khā ___ hai.
    answer: ली
    wrong: दी | लिया
    why: You eat for yourself, so use *लेना*, agreeing with *दवा*.
  we-have-got-very-tired:
    gap: हम बहुत थक ___ हैं। = We have got very tired. (a mixed group) = ham bahut thak ___ haĩ.
    answer: (गए/गये/चुके)
    wrong: लिए | दिए
    why: Getting tired is a change of state, and the verb matches *हम*.
  he-sold-off-his-car:
    gap: उसने अपनी गाड़ी बेच ___। = He sold off his car. = usne apnī gāṛī bec ___.
    answer: (दी/डाली)
    wrong: गई | दिया
    why: Selling sends the car away, so use *देना*, feminine for *गाड़ी*.
  put-luggage-down-here:
    order: Please put the luggage down here.
    answer: सामान यहाँ रख दीजिए। | यहाँ सामान रख दीजिए।
    wrong: रखना
    why: The stem *रख* stays bare, and *देना* takes the polite ending.
  hearing-this-she-burst-out:
    order: Hearing this, she burst out laughing.
    answer: यह सुनकर वह हँस पड़ी। | वह यह सुनकर हँस पड़ी।
    wrong: उसने
    why: A sudden reaction uses *पड़ना*, with no *ने*.
  i-have-understood:
    translate: I have understood. (use a compound verb)
    answer: (मैं) समझ (गया/गई/गयी)(/ हूँ/ हूं)। | मैंने समझ लिया(/ है)।
    wrong: दिया
    why: Understanding is a change of state, so the usual partner is *जाना*.
  she-drank-up-milk:
    translate: She drank up the milk. (use a compound verb)
    answer: (उसने/इसने/उन्होंने) (/सारा) दूध पी लिया। | (वह/वो) (/सारा) दूध पी (गई/गयी)।
    wrong: दिया | ली
    why: Drinking is for oneself, and *लिया* agrees with *दूध*.
  guests-have-arrived:
    translate: The guests have arrived. (use a compound verb)
    answer: मेहमान (आ/पहुँच/पहुंच) (गए/गये/चुके) (हैं)। | मेहमान आ (पहुँचे/पहुंचे) (हैं)।
    wrong: ने | दिए
    why: Arrival is completed with *जाना*, in the plural.
