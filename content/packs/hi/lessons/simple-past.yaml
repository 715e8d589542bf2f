title: "What happened: the simple past"
note: |
  For a single finished event, add -ā, -e, -ī or -ī̃ straight to the stem. No form of "to be" follows. This lesson covers verbs that take no object, such as coming, going and arriving. They agree with their subject.

  | Subject | *पहुँचना*, arrive | *जाना*, go |
  |---|---|---|
  | Masculine singular | *पहुँचा* | *गया* |
  | Masculine plural | *पहुँचे* | *गए* |
  | Feminine singular | *पहुँची* | *गई* |
  | Feminine plural | *पहुँचीं* | *गईं* |

  A stem that ends in a vowel adds y before -ā: *आया*, "came", and *सोया*, "slept". In the other forms that y is optional, so *गए* and *गये* are both correct, as are *गई* and *गयी*.

  Two verbs here are irregular. *जाना* becomes *गया*, and *होना* becomes *हुआ, हुए, हुई*, meaning "happened". For the negative, simply add *नहीं*.

  **Watch out:** *था* describes a state, while *हुआ* reports an event. *क्या था* means "What was it?", but *क्या हुआ* means "What happened?"
vocabulary:
  - पहुँचना = to arrive = pahũcnā
  - गया = went (masculine) = gayā
  - गए = went (masculine plural) = gae
  - गई = went (feminine) = gaī
  - आया = came (masculine) = āyā
  - हुआ = happened = huā
  - उठना = to get up = uṭhnā
  - गिरना = to fall = girnā
  - रुकना = to stop, to stay = ruknā
  - देर से = late = der se
  - जल्दी = early, quickly = jaldī
  - बारिश = rain (feminine) = bāriś
examples:
  - <हम|we|subject> <कल|yesterday|time> <बाज़ार|market|place> <गए|went|verb>। = We went to the market yesterday. = ham kal bāzār gae.
  - <ट्रेन|train|subject> <देर से|late|time> <पहुँची|arrived|verb>। = The train arrived late. = ṭren der se pahũcī.
exercises:
  ram-went-to-school:
    choice: राम स्कूल ___। = Ram went to school. = rām skūl ___.
    answer: गया
    wrong: जाया | गई
    why: The past of *जाना* is irregular, *गया* for one male.
  bus-did-not-stop-here:
    choice: बस यहाँ नहीं ___। = The bus did not stop here. = bas yahā̃ nahī̃ ___.
    answer: रुकी
    wrong: रुका | रुकती
    why: One event with a feminine subject takes the stem plus -ī.
  when-did-you-come:
    choice: आप कब ___? = When did you come? (to a man) = āp kab ___?
    answer: आए
    wrong: आया | आते
    why: Polite *आप* takes the plural ending.
  girls-arrived-home:
    choice: लड़कियाँ घर ___। = The girls arrived home. = laṛkiyā̃ ghar ___.
    answer: पहुँचीं
    wrong: पहुँची | पहुँचे
    why: The feminine plural ends in a nasal vowel.
  it-rained-yesterday:
    gap: कल बारिश ___। = It rained yesterday. (rain happened) = kal bāriś ___.
    answer: (हुई/हुई थी)
    wrong: हुआ | हुए
    why: Rain is an event, and *बारिश* is feminine.
  my-phone-fell-in-water:
    gap: मेरा फ़ोन पानी में ___। = My phone fell in the water. = merā fon pānī mẽ ___.
    answer: (गिरा/गिर गया/गिर पड़ा) (/था)
    wrong: गिरी | गिरता
    why: Masculine *फ़ोन* puts -ā on the stem of *गिरना*.
  boy-slept-early:
    gap: बच्चा जल्दी ___। = The child went to sleep early. = baccā jaldī ___.
    answer: (सोया/सो गया) (/था)
    wrong: सोई | सोता
    why: The stem *सो* ends in a vowel, so y comes before -ā.
  we-stayed-in-hotel:
    order: We stayed in a hotel.
    answer: हम (एक) होटल में रुके। | एक होटल में हम रुके।
    wrong: रुका
    why: The subject *हम* takes the plural -e.
  my-sister-got-up-early:
    order: My sister got up early today.
    answer: मेरी बहन आज जल्दी उठी। | आज मेरी बहन जल्दी उठी।
    wrong: उठा
    why: The verb agrees with the sister and needs no "to be".
  what-happened:
    translate: What happened?
    answer: क्या (हुआ/हो गया) (/था)?
    wrong: था
    why: An event takes the irregular past of *होना*.
  she-went-to-delhi:
    translate: She went to Delhi.
    answer: (वह/वो/यह/ये) दिल्ली (गई/गयी/चली गई/चली गयी)(/ थी)। | (वे/वो/ये) दिल्ली (/चली) (गईं/गयीं/गई थीं/गयी थीं)।
    wrong: गया | जाती
    why: The feminine past of *जाना* is *गई*.
  they-did-not-come:
    translate: They did not come.
    answer: (वे/वो/ये) (/लोग) नहीं (आए/आये/आईं/आयीं/आए थे/आये थे/आई थीं/आयी थीं)।
    wrong: आया | मत
    why: Put *नहीं* before the plural past form.
