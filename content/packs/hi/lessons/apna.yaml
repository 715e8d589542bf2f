title: "One's own: “apnā”"
note: |
  When the owner is also the **subject** of the sentence, Hindi replaces "my", "your", "his" and the rest with one word, *अपना*. It agrees with the thing owned, like any adjective in -ā.

  | Hindi | English |
  |---|---|
  | *मैं अपना काम करता हूँ* | I do my work |
  | *वह अपनी किताब पढ़ रहा है* | He is reading his own book |
  | *वह उसकी किताब पढ़ रहा है* | He is reading someone else's book |
  | *हम अपने घर में हैं* | We are in our house |

  In a request, the unspoken subject is "you", so "your" is *अपना* as well: *अपना नाम लिखिए*, "Write your name".

  **Unlike English** "own", this word is not for emphasis. It is required, and *मैं मेरा काम करता हूँ* is a mistake in standard Hindi.

  **Watch out:** a possessive that is part of the subject has nothing to point back to. "My brother lives here" keeps the ordinary form: *मेरा भाई यहाँ रहता है*.
vocabulary:
  - अपना = one's own = apnā
  - अपनी = one's own (feminine noun) = apnī
  - अपने = one's own (masculine plural or oblique) = apne
  - लिखना = to write = likhnā
  - बेचना = to sell = becnā
  - धोना = to wash = dhonā
  - हाथ = hand (masculine) = hāth
  - सामान = luggage, things = sāmān
  - ढूँढना = to look for = ḍhū̃ḍhnā
examples:
  - <मैं|I|subject> <अपना काम|own work|object> <करता हूँ|do|verb>। = I do my work. = maĩ apnā kām kartā hū̃.
  - <यहाँ|here|place> <अपना नाम|own name|object> <लिखिए|please write|verb>। = Please write your name here. = yahā̃ apnā nām likhie.
exercises:
  i-am-cleaning-my-room:
    choice: मैं ___ कमरा साफ़ कर रहा हूँ। = I am cleaning my room. = maĩ ___ kamrā sāf kar rahā hū̃.
    answer: अपना
    wrong: मेरा | अपनी
    why: The subject owns the room, and *कमरा* is masculine.
  my-sister-lives-in-delhi:
    choice: ___ बहन दिल्ली में रहती है। = My sister lives in Delhi. = ___ bahan dillī mẽ rahtī hai.
    answer: मेरी
    wrong: अपना | अपने
    why: Here "my" is part of the subject, so it stays *मेरी*.
  ram-selling-his-own-car:
    choice: राम ___ गाड़ी बेच रहा है। = Ram is selling his own car. = rām ___ gāṛī bec rahā hai.
    answer: अपनी
    wrong: उसकी | अपना
    why: With *उसकी*, he would be selling someone else's car.
  i-know-your-brother:
    choice: मैं ___ भाई को जानती हूँ। = I know your brother. = maĩ ___ bhāī ko jāntī hū̃.
    answer: आपके
    wrong: अपने | आपका
    why: The subject is not the owner, so use the ordinary possessive, oblique before *को*.
  wash-your-hands:
    gap: ___ हाथ धोओ। = Wash your hands. = ___ hāth dhoo.
    answer: अपने
    wrong: तुम्हारे | अपनी
    why: The unspoken subject owns the hands, which are masculine plural.
  sita-her-own-room:
    gap: सीता ___ कमरे में है। = Sita is in her own room. = sītā ___ kamre mẽ hai.
    answer: अपने
    wrong: अपनी | उसके
    why: Masculine *कमरा* before *में* calls for oblique *अपने*.
  we-are-drinking-our-tea:
    gap: हम ___ चाय पी रहे हैं। = We are drinking our tea. = ham ___ cāy pī rahe haĩ.
    answer: (अपनी/अपनी-अपनी)
    wrong: हमारी | अपना
    why: The drinkers own the tea, and *चाय* is feminine.
  bring-your-luggage-inside:
    order: Please bring your luggage inside.
    answer: अपना सामान अंदर लाइए। | अंदर लाइए अपना सामान। | अंदर अपना सामान लाइए।
    wrong: आपका
    why: In a request, "your" points back to the listener.
  she-talks-to-her-mother:
    order: She talks to her mother.
    answer: वह अपनी माँ से बात करती है।
    wrong: अपने
    why: It is her own mother, and the feminine form does not change before *से*.
  i-looking-my-key:
    translate: I am looking for my key.
    answer: (मैं) अपनी (चाबी/चाभी) (ढूँढ/ढूंढ/ढूँढ़/ढूंढ़/खोज) (रहा/रही) (हूँ/हूं)।
    wrong: मेरी
    why: The subject and the owner are the same, so "my" is *अपनी*.
  write-your-name:
    translate: Please write your name. (polite)
    answer: (/कृपया/ज़रा/जरा/आप/कृपया आप) अपना नाम (लिखिए/लिखिये/लिखें/लिख दीजिए/लिख दीजिये)।
    wrong: आपका
    why: The person writing owns the name.
  he-selling-his-own-house:
    translate: He is selling his own house.
    answer: (वह/वो/यह/ये) अपना (/ही/ख़ुद का/खुद का) (घर/मकान) बेच रहा है। | (वे/वो/ये) अपना (/ही/ख़ुद का/खुद का) (घर/मकान) बेच रहे हैं।
    wrong: उसका
    why: Only *अपना* shows that the house is the seller's.
