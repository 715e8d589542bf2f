title: Have to, must and should
note: |
  Three patterns express duty. In all of them the person takes *को* and the action is an infinitive.

  | Pattern | Sense | Example |
  |---|---|---|
  | infinitive + *है* | a plan or a task | *मुझे जाना है* |
  | infinitive + *चाहिए* | advice, "should" | *मुझे जाना चाहिए* |
  | infinitive + *पड़ना* | no choice | *मुझे जाना पड़ेगा* |

  Change the last word to change the time: *जाना था*, "was meant to go", and *जाना पड़ा*, "had to go". For a regular chore, use *जाना पड़ता है*. "Should have gone" is *जाना चाहिए था*.

  If the action has an object without *को*, the infinitive and the last verb normally agree with it: *मुझे दवा लेनी है*, "I have to take medicine", and *मुझे कपड़े धोने हैं*, "I have to wash clothes".

  **Unlike English**, the person is not the grammatical subject, so never begin with *मैं*.

  **Watch out:** after a noun, *चाहिए* means "want". After an infinitive, it always means "should".
tip: You have to take off your shoes before entering a temple, mosque or gurdwara. In a gurdwara everyone also covers their head, and scarves are usually lent at the door.
vocabulary:
  - पड़ना = to fall, to have to = paṛnā
  - दवा = medicine (feminine) = davā
  - कपड़े = clothes = kapṛe
  - आराम करना = to rest = ārām karnā
  - जूते = shoes = jūte
  - उतारना = to take off = utārnā
  - पैदल = on foot = paidal
  - दफ़्तर = office = daftar
examples:
  - <आपको|to you|recipient> <आराम|rest|object> <करना चाहिए|should do|verb>। = You should rest. = āpko ārām karnā cāhie.
  - <हमें|to us|recipient> <पैदल|on foot|detail> <जाना पड़ा|had to go|verb>। = We had to walk. = hamẽ paidal jānā paṛā.
exercises:
  i-go-office-today:
    choice: ___ आज दफ़्तर जाना है। = I have to go to the office today. = ___ āj daftar jānā hai.
    answer: मुझे
    wrong: मैं | मेरा
    why: The person with a duty takes the *को* form.
  you-should-take-this-medicine:
    choice: आपको यह दवा ___ चाहिए। = You should take this medicine. = āpko yah davā ___ cāhie.
    answer: लेनी
    wrong: लेने | लेती
    why: The infinitive agrees with feminine *दवा*.
  bus-did-not-come-so:
    choice: बस नहीं आई, हमें पैदल जाना ___। = The bus did not come, so we had to walk. = bas nahī̃ āī, hamẽ paidal jānā ___.
    answer: पड़ा
    wrong: चाहिए | पड़े
    why: There was no choice, and with no object *पड़ना* stays masculine singular.
  which-means-i-should-sleep:
    choice: Which means "I should sleep"?
    answer: मुझे सोना चाहिए
    wrong: मैं सोना चाहता हूँ | मुझे सोना पड़ा
    why: Advice is an infinitive followed by *चाहिए*.
  i-have-to-wash-clothes:
    gap: मुझे कपड़े ___ हैं। = I have to wash clothes. = mujhe kapṛe ___ haĩ.
    answer: धोने
    wrong: धोनी | धोते
    why: Masculine plural *कपड़े* makes the infinitive end in -ne.
  you-should-get-up-early:
    gap: तुम्हें जल्दी उठना ___। = You should get up early. = tumhẽ jaldī uṭhnā ___.
    answer: (चाहिए/चाहिये)
    wrong: चाहते | पड़ा
    why: "\"Should\" is *चाहिए*, whoever is being advised."
  she-work-every-day:
    gap: उसे रोज़ काम करना ___ है। = She has to work every day. (no choice) = use roz kām karnā ___ hai.
    answer: (पड़ता/होता)
    wrong: पड़ती | पड़ा
    why: A regular duty is habitual, and it agrees with masculine *काम*.
  you-take-off-your-shoes:
    order: You will have to take off your shoes.
    answer: आपको जूते उतारने पड़ेंगे। | जूते आपको उतारने पड़ेंगे।
    wrong: आप
    why: Both verbs agree with plural *जूते*.
  you-should-have-phoned:
    order: You should have phoned.
    answer: तुम्हें फ़ोन करना चाहिए था।
    wrong: है
    why: Adding *था* turns "should" into "should have".
  i-have-to-go-home:
    translate: I have to go home.
    answer: (मुझे/मुझको) घर जाना (है/होगा/पड़ेगा)।
    wrong: मैं | हूँ
    why: Start with *मुझे* and end with the infinitive and *है*.
  we-should-learn-hindi:
    translate: We should learn Hindi.
    answer: (हमें/हमको) (हिंदी/हिन्दी) (सीखनी/सीखना) (चाहिए/चाहिये)।
    wrong: हम | सीखने
    why: The infinitive normally agrees with feminine *हिंदी*.
  he-had-to-stop:
    translate: He had to stop. (he had no choice)
    answer: (उसे/उसको/इसे/उन्हें) (रुकना/ठहरना) (/ही) पड़ा।
    wrong: उसने | चाहिए
    why: Being forced on one occasion is the simple past *पड़ा*.
