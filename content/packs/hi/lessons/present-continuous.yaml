title: What you are doing now
note: |
  For an action in progress, use three words: the verb's **stem**, then *रहा* (rahā), *रहे* (rahe) or *रही* (rahī), then "to be".

  | Subject | Masculine | Feminine |
  |---|---|---|
  | *मैं* (maĩ) | *जा रहा हूँ* (jā rahā hū̃) | *जा रही हूँ* (jā rahī hū̃) |
  | *तुम* (tum) | *जा रहे हो* (jā rahe ho) | *जा रही हो* (jā rahī ho) |
  | *वह* (vah) | *जा रहा है* (jā rahā hai) | *जा रही है* (jā rahī hai) |
  | *हम, आप, वे* (ham, āp, ve) | *जा रहे हैं* (jā rahe haĩ) | *जा रही हैं* (jā rahī haĩ) |

  The middle word does the job of English "-ing", and it shows gender and number. The stem never changes.

  Hindi divides the work between its two present tenses much as English does. *मैं चाय पीता हूँ* (maĩ cāy pītā hū̃) is a habit, while *मैं चाय पी रहा हूँ* (maĩ cāy pī rahā hū̃) is happening now. The continuous also covers fixed plans: *हम कल जा रहे हैं* (ham kal jā rahe haĩ), "We are going tomorrow".

  **Watch out:** use the bare stem. Do not keep the dictionary ending -nā or the habitual -tā before *रहा* (rahā).
tip: Leaving someone's home, many people avoid saying "I am going", which sounds final. They say *अच्छा, चलता हूँ* (acchā, caltā hū̃) or *चलती हूँ* (caltī hū̃), "well, I'll be moving along".
vocabulary:
  - रहा = -ing (masculine) = rahā
  - रही = -ing (feminine) = rahī
  - रहे = -ing (masculine plural) = rahe
  - जा = go (stem) = jā
  - आ = come (stem) = ā
  - खा = eat (stem) = khā
  - पी = drink (stem) = pī
  - कर = do (stem) = kar
  - पढ़ = read, study (stem) = paṛh
  - सो = sleep (stem) = so
  - पीना = to drink = pīnā
  - अभी = right now = abhī
  - आज = today = āj
examples:
  - <मैं|I|subject> <खाना|food|object> <खा रहा हूँ|am eating|verb>। = I am eating. (a man speaking) = maĩ khānā khā rahā hū̃.
  - <हम|we|subject> <कल|tomorrow|time> <दिल्ली|Delhi|place> <जा रहे हैं|are going|verb>। = We are going to Delhi tomorrow. = ham kal dillī jā rahe haĩ.
exercises:
  bus-is-coming:
    choice: बस आ ___ है। = The bus is coming. (bas is feminine) = bas ā ___ hai.
    answer: रही
    wrong: रहा | रहे
    why: Things have gender too, and *बस* (bas) takes *रही* (rahī).
  children-are-sleeping:
    choice: बच्चे सो ___ हैं। = The children are sleeping. = bacce so ___ haĩ.
    answer: रहे
    wrong: रहा | रही
    why: A masculine plural subject takes *रहे* (rahe).
  ram-is-drinking-water:
    choice: राम पानी ___ रहा है। = Ram is drinking water. = rām pānī ___ rahā hai.
    answer: पी
    wrong: पीता | पीना
    why: Only the bare stem stands before *रहा* (rahā).
  she-is-working-right-now:
    choice: वह अभी काम ___ है। = She is working right now. = vah abhī kām ___ hai.
    answer: कर रही
    wrong: करती रही | कर रहा
    why: An action in progress needs the stem plus feminine *रही* (rahī).
  what-are-you-doing:
    gap: तुम क्या कर ___ हो? = What are you doing? (to a male friend) = tum kyā kar ___ ho?
    answer: रहे
    wrong: रहा | रही
    why: The pronoun *तुम* (tum) counts as plural, so a man takes *रहे* (rahe).
  sita-is-reading-book:
    gap: सीता किताब ___ रही है। = Sita is reading a book. = sītā kitāb ___ rahī hai.
    answer: पढ़
    wrong: पी | सो
    why: The stem of *पढ़ना* (paṛhnā) is *पढ़* (paṛh).
  i-am-going-home-today:
    gap: मैं आज घर जा रही ___। = I am going home today. (a woman speaking) = maĩ āj ghar jā rahī ___.
    answer: (हूँ/हूं)
    wrong: है | हैं
    why: The last word agrees with *मैं* (maĩ).
  my-son-is-eating-banana:
    order: My son is eating a banana.
    answer: मेरा बेटा केला खा रहा है।
    wrong: रही
    why: The object comes first, then stem, *रहा* (rahā) and *है* (hai).
  they-are-coming-tomorrow:
    order: They are coming tomorrow.
    answer: वे कल आ रहे हैं। | कल वे आ रहे हैं।
    wrong: रहा
    why: A fixed plan uses the continuous, as in English.
  i-am-drinking-tea:
    translate: I am drinking tea.
    answer: (मैं) चाय पी (रहा/रही) (हूँ/हूं)।
    wrong: पीता | है
    why: Use the stem *पी* (pī) and the form that fits your own gender.
  where-are-you-going:
    translate: Where are you going? (polite)
    answer: (आप) (कहाँ/कहां/किधर) जा (रहे/रही) हैं?
    wrong: रहा | है
    why: The question word comes just before the three-part verb.
  girl-is-sleeping:
    translate: The girl is sleeping.
    answer: लड़की सो रही है।
    wrong: रहा | हैं
    why: One girl takes *रही* (rahī) and *है* (hai).
