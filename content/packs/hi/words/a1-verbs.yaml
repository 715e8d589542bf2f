level: A1
words:
  hona:
    verb: होना = to be, to happen = honā
    forms: { habitual: होता, past: हुआ }
    example: <यहाँ|here|place> <क्या|what|question> <हो रहा है|is happening|verb>? = What is happening here? = yahā̃ kyā ho rahā hai?
    lesson: present-continuous
  karna:
    verb: करना = to do = karnā
    forms: { habitual: करता, past: किया, polite request: कीजिए }
    example: <आपके भाई|your brother|subject> <क्या|what|question> <करते हैं|does|verb>? = What does your brother do? = āpke bhāī kyā karte haĩ?
    lesson: habitual-present
  jana:
    verb: जाना = to go = jānā
    forms: { habitual: जाता, past: गया, polite request: जाइए }
    note: The past form *गया* (gayā) is irregular.
    example: <यह बस|this bus|subject> <कहाँ|where|question> <जाती है|goes|verb>? = Where does this bus go? = yah bas kahā̃ jātī hai?
    lesson: habitual-present
  ana:
    verb: आना = to come = ānā
    forms: { habitual: आता, past: आया, polite request: आइए }
    example: <हमारी ट्रेन|our train|subject> <आ रही है|is coming|verb>। = Our train is coming. = hamārī ṭren ā rahī hai.
    lesson: present-continuous
  khana:
    verb: खाना = to eat = khānā
    forms: { habitual: खाता, past: खाया, polite request: खाइए }
    note: It is also a masculine noun meaning "food", so *खाना खाना* (khānā khānā) is "to have a meal".
    example: <मैं|I|subject> <मांस|meat|object> <नहीं|not|negation> <खाता|eat|verb>। = I don't eat meat. = maĩ māṁs nahī̃ khātā.
    lesson: habitual-present
  pina:
    verb: पीना = to drink = pīnā
    forms: { habitual: पीता, past: पिया, polite request: पीजिए }
    example: <यह पानी|this water|object> <मत|don't|negation> <पीजिए|drink|verb>। = Please don't drink this water. = yah pānī mat pījie.
    lesson: requests
  dena:
    verb: देना = to give = denā
    forms: { habitual: देता, past: दिया, polite request: दीजिए }
    example: <मुझे|to me|recipient> <बिल|bill|object> <दीजिए|please give|verb>। = Please give me the bill. = mujhe bil dījie.
    lesson: requests
  lena:
    verb: लेना = to take = lenā
    forms: { habitual: लेता, past: लिया, polite request: लीजिए }
    example: <क्या|question marker|question> <आप|you|subject> <कार्ड|card|object> <लेते हैं|take|verb>? = Do you take cards? = kyā āp kārḍ lete haĩ?
    lesson: habitual-present
  bolna:
    verb: बोलना = to speak = bolnā
    forms: { habitual: बोलता, past: बोला, polite request: बोलिए }
    example: <मैं|I|subject> <थोड़ी हिंदी|a little Hindi|object> <बोलती हूँ|speak|verb>। = I speak a little Hindi. = maĩ thoṛī hindī boltī hū̃.
    lesson: habitual-present
  dekhna:
    verb: देखना = to see, to watch = dekhnā
    forms: { habitual: देखता, past: देखा, polite request: देखिए }
    example: <हम|we|subject> <मैच|match|object> <देख रहे हैं|are watching|verb>। = We are watching the match. = ham maic dekh rahe haĩ.
    lesson: present-continuous
  sunna:
    verb: सुनना = to hear, to listen = sunnā
    forms: { habitual: सुनता, past: सुना, polite request: सुनिए }
    example: <मेरी बात|my words|object> <सुनो|listen to|verb>। = Listen to me. = merī bāt suno.
    lesson: requests
  parhna:
    verb: पढ़ना = to read, to study = paṛhnā
    forms: { habitual: पढ़ता, past: पढ़ा, polite request: पढ़िए }
    note: Without the puff of air it becomes *पड़ना* (paṛnā), "to fall".
    example: <तुम|you|subject> <क्या|what|question> <पढ़ रही हो|are reading|verb>? = What are you reading? = tum kyā paṛh rahī ho?
    lesson: present-continuous
  likhna:
    verb: लिखना = to write = likhnā
    forms: { habitual: लिखता, past: लिखा, polite request: लिखिए }
    example: <पता|address|object> <यहाँ|here|place> <लिखिए|please write|verb>। = Please write the address here. = patā yahā̃ likhie.
    lesson: requests
  rahna:
    verb: रहना = to live, to stay = rahnā
    forms: { habitual: रहता, past: रहा, polite request: रहिए }
    example: <वे|they|subject> <इस गली में|in this lane|place> <रहते हैं|live|verb>। = They live in this lane. = ve is galī mẽ rahte haĩ.
    lesson: habitual-present
  sona:
    verb: सोना = to sleep = sonā
    forms: { habitual: सोता, past: सोया, polite request: सोइए }
    note: As a masculine noun, the same word means "gold".
    example: <दादी|grandmother|subject> <दोपहर में|in the afternoon|time> <सोती हैं|sleeps|verb>। = Grandmother sleeps in the afternoon. = dādī dopahar mẽ sotī haĩ.
    lesson: habitual-present
  uthna:
    verb: उठना = to get up = uṭhnā
    forms: { habitual: उठता, past: उठा, polite request: उठिए }
    example: <उठो|get up|verb>, <चाय|tea|subject> <तैयार|ready|complement> <है|is|verb>! = Get up, the tea is ready! = uṭho, cāy taiyār hai!
    lesson: requests
  baithna:
    verb: बैठना = to sit = baiṭhnā
    forms: { habitual: बैठता, past: बैठा, polite request: बैठिए }
    example: <इस कुर्सी पर|on this chair|place> <बैठिए|please sit|verb>। = Please sit on this chair. = is kursī par baiṭhie.
    lesson: requests
  chalna:
    verb: चलना = to walk, to move, to work = calnā
    forms: { habitual: चलता, past: चला, polite request: चलिए }
    example: <पंखा|fan|subject> <नहीं|not|negation> <चल रहा है|is running|verb>। = The fan is not working. = paṅkhā nahī̃ cal rahā hai.
    lesson: present-continuous
  samajhna:
    verb: समझना = to understand = samajhnā
    forms: { habitual: समझता, past: समझा, polite request: समझिए }
    example: <वह|he|subject> <हिंदी|Hindi|object> <समझता है|understands|verb>। = He understands Hindi. = vah hindī samajhtā hai.
    lesson: habitual-present
  janna:
    verb: जानना = to know = jānnā
    forms: { habitual: जानता, past: जाना }
    note: Hold the n long to keep it apart from *जाना* (jānā), "to go".
    example: <क्या|question marker|question> <आप|you|subject> <रास्ता|the way|object> <जानते हैं|know|verb>? = Do you know the way? = kyā āp rāstā jānte haĩ?
    lesson: habitual-present
  sikhna:
    verb: सीखना = to learn = sīkhnā
    forms: { habitual: सीखता, past: सीखा, polite request: सीखिए }
    example: <मैं|I|subject> <हिंदी|Hindi|object> <सीख रहा हूँ|am learning|verb>। = I am learning Hindi. = maĩ hindī sīkh rahā hū̃.
    lesson: present-continuous
  banana:
    verb: बनाना = to make, to cook = banānā
    forms: { habitual: बनाता, past: बनाया, polite request: बनाइए }
    example: <पिता जी|father|subject> <चाय|tea|object> <बना रहे हैं|is making|verb>। = Father is making tea. = pitā jī cāy banā rahe haĩ.
    lesson: present-continuous
  kharidna:
    verb: ख़रीदना = to buy = k͟harīdnā
    forms: { habitual: ख़रीदता, past: ख़रीदा, polite request: ख़रीदिए }
    example: <हम|we|subject> <इस दुकान से|from this shop|place> <फल|fruit|object> <ख़रीदते हैं|buy|verb>। = We buy fruit from this shop. = ham is dukān se phal k͟harīdte haĩ.
    lesson: habitual-present
  khelna:
    verb: खेलना = to play = khelnā
    forms: { habitual: खेलता, past: खेला, polite request: खेलिए }
    note: It is for games and sports. Playing an instrument is *बजाना* (bajānā).
    example: <मेरी बेटी|my daughter|subject> <क्रिकेट|cricket|object> <खेलती है|plays|verb>। = My daughter plays cricket. = merī beṭī krikeṭ kheltī hai.
    lesson: habitual-present
  kholna:
    verb: खोलना = to open = kholnā
    forms: { habitual: खोलता, past: खोला, polite request: खोलिए }
    example: <दरवाज़ा|door|object> <खोलो|open|verb>। = Open the door. = darvāzā kholo.
    lesson: requests
  rakhna:
    verb: रखना = to put, to keep = rakhnā
    forms: { habitual: रखता, past: रखा, polite request: रखिए }
    example: <दूध|milk|object> <फ़्रिज में|in the fridge|place> <रखो|put|verb>। = Put the milk in the fridge. = dūdh frij mẽ rakho.
    lesson: requests
  batana:
    verb: बताना = to tell = batānā
    forms: { habitual: बताता, past: बताया, polite request: बताइए }
    example: <सही दाम|the right price|object> <बताइए|please tell|verb>। = Tell me the real price. = sahī dām batāie.
    lesson: requests
  lana:
    verb: लाना = to bring = lānā
    forms: { habitual: लाता, past: लाया, polite request: लाइए }
    example: <एक चम्मच|a spoon|object> <लाइए|please bring|verb>। = Please bring a spoon. = ek cammac lāie.
    lesson: requests
