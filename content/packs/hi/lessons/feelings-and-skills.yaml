title: Feelings and skills come to you
note: |
  Hindi treats much of what you feel, know or get as something that happens **to** you. As with *पसंद*, the person takes *को* and the verb agrees with the other noun.

  | Hindi | Literally | Meaning |
  |---|---|---|
  | *मुझे भूख लग रही है* | to me hunger is striking | I am hungry |
  | *उसे बुख़ार है* | to her is fever | She has a fever |
  | *मुझे नींद आ रही है* | to me sleep is coming | I am sleepy |
  | *मुझे हिंदी आती है* | to me Hindi comes | I know Hindi |
  | *हमें छुट्टी मिलती है* | to us a holiday is available | We get a day off |

  You need the gender of each feeling. *भूख, प्यास, ठंड* and *नींद* are feminine, while *डर*, "fear", and *बुख़ार* are masculine. Languages are feminine.

  With an adjective, *लगना* means "to seem", which gives another way to say "like": *मुझे यह शहर अच्छा लगता है*.

  **Watch out:** your own gender plays no part. A man also says *मुझे भूख लग रही है*.
vocabulary:
  - भूख = hunger = bhūkh
  - प्यास = thirst = pyās
  - ठंड = cold = ṭhaṇḍ
  - नींद = sleep = nī̃d
  - डर = fear = ḍar
  - बुख़ार = fever = buk͟hār
  - ज़ुकाम = a cold = zukām
  - लगना = to strike, to seem = lagnā
  - अंग्रेज़ी = English = aṅgrezī
examples:
  - <मुझे|to me|recipient> <प्यास|thirst|subject> <लग रही है|is striking|verb>। = I am thirsty. = mujhe pyās lag rahī hai.
  - <क्या|question marker|question> <आपको|to you|recipient> <अंग्रेज़ी|English|subject> <आती है|comes|verb>? = Do you know English? = kyā āpko aṅgrezī ātī hai?
exercises:
  i-have-fever:
    choice: ___ बुख़ार है। = I have a fever. = ___ buk͟hār hai.
    answer: मुझे
    wrong: मेरे पास | मैं
    why: An illness happens to you, so it takes *मुझे*.
  ram-is-hungry:
    choice: राम को भूख लग ___ है। = Ram is hungry. = rām ko bhūkh lag ___ hai.
    answer: रही
    wrong: रहा | रहे
    why: The verb agrees with feminine *भूख*, not with Ram.
  he-knows-hindi:
    choice: उसे हिंदी ___ है। = He knows Hindi. = use hindī ___ hai.
    answer: आती
    wrong: आता | जानता
    why: A language "comes" to you, and *हिंदी* is feminine.
  sita-is-scared:
    choice: सीता को डर लग ___ है। = Sita is scared. = sītā ko ḍar lag ___ hai.
    answer: रहा
    wrong: रही | रहे
    why: The subject is masculine *डर*.
  children-are-sleepy:
    gap: बच्चों ___ नींद आ रही है। = The children are sleepy. = baccõ ___ nī̃d ā rahī hai.
    answer: को
    wrong: से | के
    why: Sleep comes "to" the children.
  i-like-these-mangoes:
    gap: मुझे ये आम अच्छे ___ हैं। = I like these mangoes. (they seem good, as a rule) = mujhe ye ām acche ___ haĩ.
    answer: लगते
    wrong: लगता | लगती
    why: The mangoes are the subject, so *लगना* is masculine plural.
  we-are-feeling-cold:
    gap: हमें ___ लग रही है। = We are feeling cold. = hamẽ ___ lag rahī hai.
    answer: (ठंड/ठण्ड/सर्दी/सरदी)
    wrong: ठंडा | डर
    why: Use the noun *ठंड*, since it is the cold that strikes you.
  my-son-has-cold:
    order: My son has a cold.
    answer: मेरे बेटे को ज़ुकाम है।
    wrong: पास
    why: The patient takes *को*. An illness is not a possession.
  i-like-this-city:
    order: I like this city.
    answer: मुझे यह शहर अच्छा लगता है। | यह शहर मुझे अच्छा लगता है।
    wrong: हूँ
    why: The city "seems good" to you, so the verb matches *शहर*.
  i-am-hungry:
    translate: I am hungry. (use mujhe)
    answer: मुझे भूख (लग रही/लगी) है।
    wrong: रहा | हूँ
    why: Hunger is the subject, and *भूख* is feminine.
  i-know-english:
    translate: I know English. (it comes to me)
    answer: (मुझे/मुझको) (अंग्रेज़ी/अँग्रेज़ी/अंग्रेजी/अँग्रेजी/इंग्लिश) आती है।
    wrong: मैं | आता
    why: The language is the subject and makes the verb feminine.
  she-is-sleepy:
    translate: She is sleepy.
    answer: (उसे/उसको/इसे/उन्हें) नींद (आ रही/आई/आयी) है।
    wrong: वह
    why: Sleep is coming "to her", *उसे*.
