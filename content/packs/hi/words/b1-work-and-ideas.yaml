level: B1
words:
  naukri:
    noun: नौकरी = job = naukrī
    gender: f
    forms: { plural: नौकरियाँ }
    example: <उसे|to her|recipient> <बैंक में|in a bank|place> <नौकरी|job|subject> <मिल गई|was obtained|verb>। = She got a job in a bank. = use baiṅk mẽ naukrī mil gaī.
    lesson: compound-verbs
  tanakhvah:
    noun: तनख़्वाह = salary = tanak͟hvāh
    gender: f
    example: <अगर|if|connector> <तनख़्वाह|salary|subject> <बढ़ी|rose|verb>, <तो|then|connector> <मैं|I|subject> <स्कूटर|scooter|object> <लूँगा|will get|verb>। = If my salary goes up, I will get a scooter. = agar tanak͟hvāh baṛhī, to maĩ skūṭar lū̃gā.
    lesson: real-conditions
  koshish:
    noun: कोशिश = attempt = kośiś
    gender: f
    forms: { plural: कोशिशें }
    note: What you try to do is linked with *की*.
    example: <मैं|I|subject> <समय पर आने की|of coming on time|detail> <कोशिश करूँगा|will try|verb>। = I will try to come on time. = maĩ samay par āne kī kośiś karū̃gā.
    lesson: noun-verb-pairs
  intazar:
    noun: इंतज़ार = wait = intazār
    gender: m
    note: English "for" is *का* here.
    example: <हमने|we|subject> <एक घंटे|for an hour|time> <आपका|your|object> <इंतज़ार किया|did the wait|verb>। = We waited an hour for you. = hamne ek ghaṇṭe āpkā intazār kiyā.
    lesson: noun-verb-pairs
  faisla:
    noun: फ़ैसला = decision = faislā
    gender: m
    forms: { plural: फ़ैसले }
    example: <सोचकर|having thought|detail> <फ़ैसला|decision|object> <कीजिए|please make|verb>। = Think before you decide. = sockar faislā kījie.
    lesson: sequence-with-kar
  vada:
    noun: वादा = promise = vādā
    gender: m
    forms: { plural: वादे }
    example: <उसने|he|subject> <वादा किया|promised|verb> <कि|that|connector> <वह|he|subject> <फ़ोन करेगा|will phone|verb>। = He promised that he would phone. = usne vādā kiyā ki vah fon karegā.
    lesson: reported-speech
  ummid:
    noun: उम्मीद = hope = ummīd
    gender: f
    forms: { plural: उम्मीदें }
    example: <मुझे|to me|recipient> <उम्मीद|hope|subject> <है|is|verb> <कि|that|connector> <सब|all|subject> <ठीक|fine|complement> <होगा|will be|verb>। = I hope that everything will be fine. = mujhe ummīd hai ki sab ṭhīk hogā.
    lesson: reported-speech
  galti:
    noun: ग़लती = mistake = ġaltī
    gender: f
    forms: { plural: ग़लतियाँ }
    note: An accidental mistake "happens by" you, with *से* and *होना*.
    example: <मुझसे|by me|detail> <ग़लती|mistake|subject> <हो गई|happened|verb>। = I made a mistake. = mujhse ġaltī ho gaī.
    lesson: compound-verbs
  adat:
    noun: आदत = habit = ādat
    gender: f
    forms: { plural: आदतें }
    example: <मुझे|to me|recipient> <तीखा खाने की आदत|the habit of eating spicy food|subject> <हो गई है|has formed|verb>। = I have got used to spicy food. = mujhe tīkhā khāne kī ādat ho gaī hai.
    lesson: compound-verbs
  salah:
    noun: सलाह = advice = salāh
    gender: f
    example: <डॉक्टर ने|the doctor|subject> <सलाह दी|advised|verb> <कि|that|connector> <मैं|I|subject> <रोज़|daily|time> <टहलूँ|should walk|verb>। = The doctor advised me to take a walk every day. = ḍôkṭar ne salāh dī ki maĩ roz ṭahlū̃.
    lesson: subjunctive
  vajah:
    noun: वजह = reason = vajah
    gender: f
    forms: { plural: वजहें }
    example: <बारिश की वजह से|because of the rain|detail> <हम|we|subject> <नहीं|not|negation> <जा पाए|managed to go|verb>। = We could not go because of the rain. = bāriś kī vajah se ham nahī̃ jā pāe.
    lesson: chukna-and-pana
  zarurat:
    noun: ज़रूरत = need = zarūrat
    gender: f
    forms: { plural: ज़रूरतें }
    example: <ज़रूरत|need|subject> <हो|be|verb> <तो|then|connector> <मुझे|me|object> <बुला लेना|call|verb>। = Call me if you need to. = zarūrat ho to mujhe bulā lenā.
    lesson: real-conditions
  anubhav:
    noun: अनुभव = experience = anubhav
    gender: m
    forms: { plural: अनुभव }
    example: <जिनके पास|with whom|place> <अनुभव|experience|subject> <है|is|verb>, <उन्हें|to them|recipient> <काम|work|subject> <जल्दी|quickly|detail> <मिलता है|is available|verb>। = Those who have experience find work quickly. = jinke pās anubhav hai, unhẽ kām jaldī miltā hai.
    lesson: relative-clauses
  mauqa:
    noun: मौक़ा = opportunity = mauqā
    gender: m
    forms: { plural: मौक़े }
    example: <मौक़ा|chance|subject> <मिला|was obtained|verb> <तो|then|connector> <मैं|I|subject> <केरल|Kerala|place> <जाऊँगी|will go|verb>। = If I get the chance, I will go to Kerala. = mauqā milā to maĩ keral jāū̃gī.
    lesson: real-conditions
  khabar:
    noun: ख़बर = news = k͟habar
    gender: f
    forms: { plural: ख़बरें }
    example: <यह ख़बर सुनकर|having heard this news|detail> <सब|everyone|subject> <ख़ुश|happy|complement> <हो गए|became|verb>। = Everyone was delighted to hear the news. = yah k͟habar sunkar sab k͟huś ho gae.
    lesson: sequence-with-kar
  yad:
    noun: याद = memory = yād
    gender: f
    forms: { plural: यादें }
    note: To miss someone is to have their memory come to you.
    example: <मुझे|to me|recipient> <घर की याद|the memory of home|subject> <आने लगी|began to come|verb>। = I began to miss home. = mujhe ghar kī yād āne lagī.
    lesson: beginning-and-letting
  bharosa:
    noun: भरोसा = trust = bharosā
    gender: m
    note: The person trusted takes *पर*.
    example: <मुझ पर|on me|detail> <भरोसा|trust|object> <कीजिए|please do|verb>। = Please trust me. = mujh par bharosā kījie.
    lesson: noun-verb-pairs
  bijli:
    noun: बिजली = electricity, lightning = bijlī
    gender: f
    example: <बिजली|electricity|subject> <फिर|again|time> <चली गई|went away|verb>। = The power has gone off again. = bijlī phir calī gaī.
    lesson: compound-verbs
  pariksha:
    noun: परीक्षा = examination = parīkṣā
    gender: f
    forms: { plural: परीक्षाएँ }
    example: <परीक्षा|exam|subject> <शुरू होने वाली|about to start|complement> <है|is|verb>। = The exam is about to start. = parīkṣā śurū hone vālī hai.
    lesson: vala
  rishtedar:
    noun: रिश्तेदार = relative = riśtedār
    gender: m
    forms: { plural: रिश्तेदार }
    example: <सारे रिश्तेदार|all the relatives|subject> <आ चुके हैं|have already come|verb>। = All the relatives have already arrived. = sāre riśtedār ā cuke haĩ.
    lesson: chukna-and-pana
  zindagi:
    noun: ज़िंदगी = life = zindagī
    gender: f
    forms: { plural: ज़िंदगियाँ }
    example: <यहाँ आकर|having come here|detail> <मेरी ज़िंदगी|my life|subject> <बदल गई|changed|verb>। = Coming here changed my life. = yahā̃ ākar merī zindagī badal gaī.
    lesson: sequence-with-kar
  mehnat:
    noun: मेहनत = hard work = mehnat
    gender: f
    example: <मेहनत|hard work|object> <करते रहो|keep doing|verb>। = Keep working hard. = mehnat karte raho.
    lesson: beginning-and-letting
  shikayat:
    noun: शिकायत = complaint = śikāyat
    gender: f
    forms: { plural: शिकायतें }
    example: <पड़ोसियों ने|the neighbours|subject> <शोर की|of the noise|object> <शिकायत की|complained|verb>। = The neighbours complained about the noise. = paṛosiyõ ne śor kī śikāyat kī.
    lesson: noun-verb-pairs
  intazam:
    noun: इंतज़ाम = arrangement = intazām
    gender: m
    forms: { plural: इंतज़ाम }
    example: <गाड़ी का इंतज़ाम|the arrangement of a car|subject> <हो गया है|has been made|verb>। = A car has been arranged. = gāṛī kā intazām ho gayā hai.
    lesson: noun-verb-pairs
  matlab:
    noun: मतलब = meaning = matlab
    gender: m
    forms: { plural: मतलब }
    example: <मैंने|I|subject> <पूछा|asked|verb> <कि|that|connector> <इस शब्द का मतलब|this word's meaning|subject> <क्या|what|question> <है|is|verb>। = I asked what this word meant. = maĩne pūchā ki is śabd kā matlab kyā hai.
    lesson: reported-speech
  chinta:
    noun: चिंता = worry = cintā
    gender: f
    forms: { plural: चिंताएँ }
    example: <आप|you|subject> <पैसों की चिंता|worry about money|object> <न|not|negation> <करें|should do|verb>। = Please don't worry about the money. = āp paisõ kī cintā na karẽ.
    lesson: subjunctive
