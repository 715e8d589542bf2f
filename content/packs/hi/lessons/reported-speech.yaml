title: Reporting what people say
note: |
  To report words or thoughts, use *कि*, "that", after verbs such as *कहना, बताना, पूछना* and *सोचना*. The reported clause comes **after** the verb, unlike other objects.

  **Unlike English**, Hindi does not normally shift the tense back. Keep the tense that the speaker used.

  | English | Hindi |
  |---|---|
  | He said he **was** ill | *उसने कहा कि वह बीमार है* |
  | She said she **would** come | *उसने कहा कि वह आएगी* |
  | I asked **whether** the shop was open | *मैंने पूछा कि क्या दुकान खुली है* |

  Speakers often keep the original pronoun too, so *उसने कहा कि मैं आऊँगा* usually means that he himself would come.

  The listener takes *से* with *कहना* and *पूछना*, but *को* with *बताना*. To report a request, use the oblique infinitive with *को* or *के लिए*: *उसने मुझसे बैठने को कहा*, "He told me to sit". For "I think", say *मुझे लगता है कि*.

  **Watch out:** "if" in a reported question is *क्या*, never *अगर*.
vocabulary:
  - बीमार = ill = bīmār
  - खुला = open = khulā
  - व्यस्त = busy = vyast
  - सच = true, truth = sac
  - इंतज़ार = wait = intazār
  - सही = correct = sahī
  - वादा = promise = vādā
examples:
  - <सीता ने|Sita|subject> <कहा|said|verb> <कि|that|connector> <वह|she|subject> <कल|tomorrow|time> <आएगी|will come|verb>। = Sita said that she would come tomorrow. = sītā ne kahā ki vah kal āegī.
  - <डॉक्टर ने|the doctor|subject> <मुझसे|to me|recipient> <आराम करने को|to rest|object> <कहा|said|verb>। = The doctor told me to rest. = ḍôkṭar ne mujhse ārām karne ko kahā.
exercises:
  ram-said-he-busy:
    choice: राम ने कहा ___ वह व्यस्त है। = Ram said that he was busy. = rām ne kahā ___ vah vyast hai.
    answer: कि
    wrong: की | जो
    why: "\"That\" is *कि*, with a short vowel. The long *की* means \"of\"."
  she-asked-if-i-ready:
    choice: उसने पूछा कि ___ मैं तैयार हूँ। = She asked if I was ready. = usne pūchā ki ___ maĩ taiyār hū̃.
    answer: क्या
    wrong: अगर | तो
    why: A reported yes-or-no question keeps its *क्या*.
  he-told-me-shop-closed:
    choice: उसने ___ बताया कि दुकान बंद है। = He told me that the shop was closed. = usne ___ batāyā ki dukān band hai.
    answer: मुझे
    wrong: मैंने | मेरा
    why: The listener of *बताना* takes the *को* form.
  ram-said-i-phone-which:
    choice: Ram said, "I will phone." Which sentence reports this?
    answer: राम ने कहा कि वह फ़ोन करेगा
    wrong: राम ने कहा कि वह फ़ोन करता था | राम कहा कि वह फ़ोन करेगा
    why: The original future is kept, and *कहना* needs *ने*.
  mother-told-me-bring-milk:
    gap: माँ ने मुझसे दूध ___ को कहा। = Mother told me to bring milk. = mā̃ ne mujhse dūdh ___ ko kahā.
    answer: (लाने/ले आने)
    wrong: लाना | लाओ
    why: A reported request uses the oblique infinitive before *को*.
  i-asked-ram-where-station:
    gap: मैंने राम ___ पूछा कि स्टेशन कहाँ है। = I asked Ram where the station was. = maĩne rām ___ pūchā ki sṭeśan kahā̃ hai.
    answer: से
    wrong: ने | का
    why: The person asked takes *से*.
  i-think-this-correct:
    gap: मुझे ___ है कि यह सही है। = I think that this is correct. = mujhe ___ hai ki yah sahī hai.
    answer: (लगता/लग रहा)
    wrong: सोचता | लगती
    why: An opinion "seems" to you, *मुझे लगता है*.
  he-told-us-to-wait:
    order: He told us to wait.
    answer: उसने हमसे इंतज़ार करने को कहा। | हमसे उसने इंतज़ार करने को कहा।
    wrong: कि
    why: A request is reported with an infinitive, so no *कि* is needed.
  i-heard-you-ill:
    order: I have heard that you are ill.
    answer: (मैंने) सुना है (कि) आप बीमार हैं।
    wrong: की
    why: The reporting verb comes first, and the *कि* clause follows.
  she-said-she-happy:
    translate: She said that she was happy. (happy at the time of speaking)
    answer: (उसने/इसने) (कहा/बताया) (कि) (वह ख़ुश है/वह खुश है/वो ख़ुश है/वो खुश है/मैं ख़ुश हूँ/मैं ख़ुश हूं/मैं खुश हूँ/मैं खुश हूं)। | उन्होंने (कहा/बताया) (कि) (वे/वो) (ख़ुश/खुश) हैं। | उन्होंने (कहा/बताया) (कि) मैं (ख़ुश/खुश) (हूँ/हूं)।
    wrong: की
    why: She said "I am happy", so the report stays in the present.
  i-think-he-come:
    translate: I think that he will come.
    answer: (मुझे लगता है/मेरा ख़याल है/मेरा खयाल है/मैं सोचता हूँ/मैं सोचता हूं/मैं सोचती हूँ/मैं सोचती हूं) (कि) (वह/वो) (आएगा/आयेगा)। | मुझे लगता है (कि) (वे/वो) (आएँगे/आएंगे/आयेंगे)। | मेरे (ख़याल/खयाल/ख़्याल/ख्याल) (से/में) (वह/वो) (आएगा/आयेगा)।
    wrong: अगर
    why: Open with *मुझे लगता है* and add the thought after *कि*.
  i-know-this-true:
    translate: I know that this is true.
    answer: (मुझे पता है/मुझे मालूम है/मैं जानता हूँ/मैं जानता हूं/मैं जानती हूँ/मैं जानती हूं) (कि) (यह/ये) (सच/सही) है।
    wrong: जो
    why: A fact that you know is introduced by *कि*, not *जो*.
