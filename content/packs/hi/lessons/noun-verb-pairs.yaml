title: Verbs made with “karnā” and “honā”
note: |
  Hindi makes hundreds of verbs from a noun or an adjective plus *करना*. Swap in *होना* and the thing simply happens, with no doer.

  | Someone does it | It happens | Meaning |
  |---|---|---|
  | *शुरू करना* | *शुरू होना* | start |
  | *ख़त्म करना* | *ख़त्म होना* | finish |
  | *बंद करना* | *बंद होना* | close |

  **Unlike English**, where "start" does both jobs, you must choose: *मैंने काम शुरू किया*, but *काम शुरू हुआ*.

  In many pairs the first word is still a real noun, so the English object is linked to it with *का* or *की*. You do "someone's help" and "someone's wait". Feminine *मदद, कोशिश* and *तारीफ़* take *की*. Masculine *इंतज़ार* and *फ़ैसला* take *का*.

  In the past, the verb agrees with that noun: *उसने मेरी मदद की*, "He helped me", and *मैंने बस का इंतज़ार किया*, "I waited for the bus".

  **Watch out:** "help me" is *मेरी मदद कीजिए*, with a possessive, whoever is speaking.
tip: This pattern is how Hindi borrows English verbs. In any city you will hear *बुक करना*, "to book", and *कैंसल होना*, "to get cancelled".
vocabulary:
  - शुरू = start = śurū
  - ख़त्म = finished = k͟hatm
  - कोशिश = attempt (feminine) = kośiś
  - तारीफ़ = praise (feminine) = tārīf
  - फ़ैसला = decision (masculine) = faislā
  - ठीक करना = to fix = ṭhīk karnā
examples:
  - <फ़िल्म|film|subject> <सात बजे|at seven|time> <शुरू होगी|will start|verb>। = The film will start at seven. = film sāt baje śurū hogī.
  - <हम|we|subject> <आपका|your|object> <इंतज़ार कर रहे हैं|are doing the wait|verb>। = We are waiting for you. = ham āpkā intazār kar rahe haĩ.
exercises:
  shop-closes-at-nine:
    choice: दुकान नौ बजे बंद ___ है। = The shop closes at nine. = dukān nau baje band ___ hai.
    answer: होती
    wrong: करती | होता
    why: No doer is named, so use *होना*, matching *दुकान*.
  i-am-waiting-for-bus:
    choice: मैं बस ___ इंतज़ार कर रही हूँ। = I am waiting for the bus. = maĩ bas ___ intazār kar rahī hū̃.
    answer: का
    wrong: की | को
    why: The link agrees with masculine *इंतज़ार*, not with the bus.
  ram-helped-me:
    choice: राम ने ___ मदद की। = Ram helped me. = rām ne ___ madad kī.
    answer: मेरी
    wrong: मेरा | मुझसे
    why: You do "someone's help", and *मदद* is feminine.
  sita-finished-work:
    choice: सीता ने काम ख़त्म ___। = Sita finished the work. = sītā ne kām k͟hatm ___.
    answer: किया
    wrong: हुआ | की
    why: Sita is the doer, so use *करना*, agreeing with *काम*.
  i-am-trying-to-understand:
    gap: मैं समझने ___ कोशिश कर रहा हूँ। = I am trying to understand. = maĩ samajhne ___ kośiś kar rahā hū̃.
    answer: की
    wrong: का | को
    why: The infinitive is linked to feminine *कोशिश* with *की*.
  everyone-praised-food:
    gap: सबने खाने की तारीफ़ ___। = Everyone praised the food. = sabne khāne kī tārīf ___.
    answer: की
    wrong: किया | हुई
    why: The past verb agrees with feminine *तारीफ़*.
  milk-has-run-out:
    gap: दूध ख़त्म ___ गया। = The milk has run out. = dūdh k͟hatm ___ gayā.
    answer: हो
    wrong: कर | हुआ
    why: It happened by itself, so the stem before *गया* is *हो*.
  we-decided-go-india:
    order: We decided to go to India.
    answer: हमने भारत जाने का फ़ैसला किया। | भारत जाने का फ़ैसला हमने किया।
    wrong: की
    why: Masculine *फ़ैसला* controls both the link and the verb.
  when-my-phone-be-fixed:
    order: When will my phone be fixed?
    answer: मेरा फ़ोन कब ठीक होगा? | मेरा फ़ोन ठीक कब होगा?
    wrong: करेगा
    why: The phone does not do the fixing, so use *होना*.
  help-me:
    translate: Please help me. (polite)
    answer: (/कृपया/आप/ज़रा/जरा) मेरी (मदद/सहायता) (कीजिए/कीजिये/करें/करिए/करिये/कर दीजिए/कर दीजिये)।
    wrong: मेरा
    why: The person helped appears as a feminine possessive.
  film-started:
    translate: The film started.
    answer: (फ़िल्म/फिल्म) शुरू (हुई/हो गई/हो गयी)।
    wrong: किया | हुआ
    why: A film starts without a doer, and *फ़िल्म* is feminine.
  i-will-wait-for-you:
    translate: I will wait for you. (polite)
    answer: (मैं) (आपका इंतज़ार/आपका इंतजार/आपकी प्रतीक्षा) (करूँगा/करूंगा/करूँगी/करूंगी)।
    wrong: आपको | लिए
    why: Hindi says "I will do your wait".
