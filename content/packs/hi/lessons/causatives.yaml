title: "Having things done: causatives"
note: |
  Many Hindi verbs come in families of three. The basic verb says what happens. Adding -ā to the stem means that you make it happen. Adding -vā means that you have **someone else** do it.

  | Basic | Make it happen | Have it done |
  |---|---|---|
  | *बनना*, be made | *बनाना* | *बनवाना* |
  | *सीखना*, learn | *सिखाना*, teach | *सिखवाना* |
  | *खाना*, eat | *खिलाना*, feed | *खिलवाना* |
  | *कटना*, be cut | *काटना* | *कटवाना* |
  | *धुलना*, be washed | *धोना* | *धुलवाना* |

  As the last two rows show, some verbs change the vowel inside the stem instead of adding -ā. Before either ending, a long stem vowel usually becomes short, and a stem that ends in a vowel usually gains *ल* (la): *पीना* gives *पिलाना*. For *करना*, both *कराना* and *करवाना* mean "have done".

  The person who does the job for you takes *से*: *मैंने दर्ज़ी से कुर्ता सिलवाया*, "I had a kurta made by the tailor". Someone who is fed, taught or shown takes *को*. Causatives all take *ने* in the past.

  **Watch out:** *मैंने बाल काटे* says that you held the scissors. After the barber's, say *मैंने बाल कटवाए*.
tip: Having clothes made is ordinary in India, not a luxury. People buy cloth by the metre and take it to a neighbourhood tailor, often with a well-fitting garment to copy.
vocabulary:
  - बनना = to be made = bannā
  - बनवाना = to have made = banvānā
  - सिखाना = to teach = sikhānā
  - खिलाना = to feed = khilānā
  - पिलाना = to give a drink = pilānā
  - सुलाना = to put to sleep = sulānā
  - कटवाना = to have cut = kaṭvānā
  - धुलवाना = to have washed = dhulvānā
  - करवाना = to have done = karvānā
  - सिलवाना = to have sewn = silvānā
  - दर्ज़ी = tailor = darzī
  - बाल = hair (masculine plural) = bāl
  - कुर्ता = kurta = kurtā
examples:
  - <मैंने|I|subject> <दर्ज़ी से|by the tailor|detail> <कुर्ता|kurta|object> <सिलवाया|had sewn|verb>। = I had a kurta made by the tailor. = maĩne darzī se kurtā silvāyā.
  - <माँ|mother|subject> <बच्चे को|to the child|recipient> <खाना|food|object> <खिला रही हैं|is feeding|verb>। = The mother is feeding the child. = mā̃ bacce ko khānā khilā rahī haĩ.
exercises:
  shah-jahan-taj-mahal-built:
    choice: शाहजहाँ ने ताज महल ___। = Shah Jahan had the Taj Mahal built. = śāhjahā̃ ne tāj mahal ___.
    answer: बनवाया
    wrong: बना | बन गया
    why: He ordered the work, so the verb takes -vā.
  sita-teaches-me-hindi:
    choice: सीता मुझे हिंदी ___ है। = Sita teaches me Hindi. = sītā mujhe hindī ___ hai.
    answer: सिखाती
    wrong: सीखती | सीखी
    why: Teaching is making someone learn, with a short vowel and -ā.
  i-ram-this-job:
    choice: मैंने राम ___ यह काम करवाया। = I had Ram do this job. = maĩne rām ___ yah kām karvāyā.
    answer: से
    wrong: ने | पर
    why: The person who carries out the job takes *से*.
  new-bridge-going-up-here:
    choice: यहाँ नया पुल ___ रहा है। = A new bridge is going up here. = yahā̃ nayā pul ___ rahā hai.
    answer: बन
    wrong: बनवा | बनने
    why: The bridge is the subject and nobody is named, so use basic *बनना*.
  give-child-milk-to-drink:
    gap: बच्चे को दूध ___। = Please give the child milk to drink. (polite, a causative) = bacce ko dūdh ___.
    answer: (पिलाइए/पिलाइये/पिला दीजिए/पिला दीजिये/पिलाएँ/पिलाएं)
    wrong: पीजिए | खिलाइए
    why: The stem of *पीना* shortens its vowel and adds -lā, giving *पिलाना*.
  i-get-these-clothes-washed:
    gap: मुझे ये कपड़े ___ हैं। = I have to get these clothes washed. = mujhe ye kapṛe ___ haĩ.
    answer: (धुलवाने/धुलाने)
    wrong: धोने | धुलने
    why: Someone else will wash them, and the infinitive agrees with *कपड़े*.
  father-put-his-daughter-sleep:
    gap: पिता जी ने बेटी को ___। = Father put his daughter to bed. = pitā jī ne beṭī ko ___.
    answer: (सुलाया/सुला दिया)
    wrong: सोया | सुलाई
    why: The causative is *सुलाना*, masculine because *को* blocks agreement.
  we-had-room-cleaned:
    order: We had the room cleaned.
    answer: हमने कमरा साफ़ करवाया। | कमरा हमने साफ़ करवाया।
    wrong: हुआ
    why: Replacing *करना* with *करवाना* hands the job to someone else.
  she-fed-guests-mangoes:
    order: She fed the guests mangoes.
    answer: उसने मेहमानों को आम खिलाए। | उसने आम मेहमानों को खिलाए।
    wrong: खाए
    why: Those who are fed take *को*, and the verb matches the mangoes.
  i-had-my-hair-cut:
    translate: I had my hair cut.
    answer: मैंने (/अपने) बाल (कटवाए/कटवाये/कटाए/कटाये/कटवा लिए/कटवा लिये)(/ थे)।
    wrong: काटे | मैं
    why: The barber did the cutting, and *बाल* is plural.
  teach-me-hindi:
    translate: Please teach me Hindi. (polite)
    answer: (/कृपया/ज़रा/जरा/आप/कृपया आप) (मुझे/मुझको) (हिंदी/हिन्दी) (सिखाइए/सिखाइये/सिखाएँ/सिखाएं/पढ़ाइए/पढ़ाइये/सिखा दीजिए/सिखा दीजिये)।
    wrong: सीखिए
    why: The learner takes the *को* form, and the verb is *सिखाना*.
  i-will-get-car-fixed:
    translate: I will get the car fixed.
    answer: (मैं) (/अपनी) (गाड़ी/कार) (ठीक/की मरम्मत) (करवाऊँगा/करवाऊंगा/करवाऊँगी/करवाऊंगी/कराऊँगा/कराऊंगा/कराऊँगी/कराऊंगी/करवा लूँगा/करवा लूंगा/करवा लूँगी/करवा लूंगी)।
    wrong: करूँगा
    why: With *करूँगा* you would be repairing it yourself.
