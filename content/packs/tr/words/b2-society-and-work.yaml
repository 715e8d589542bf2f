level: B2
words:
  deneyim:
    noun: deneyim = experience
    forms: { accusative: deneyimi, plural: deneyimler }
    example: <Deneyimi olmadığı halde|although she had no experience|detail> <işe alındı|she was hired|verb>. = She was hired although she had no experience.
    lesson: reason-and-contrast
  sorumluluk:
    noun: sorumluluk = responsibility
    forms: { accusative: sorumluluğu, plural: sorumluluklar }
    example: <Bunun büyük bir sorumluluk olduğunu|that this is a big responsibility|object> <biliyorum|I know|verb>. = I know that this is a big responsibility.
    lesson: reported-speech
  firsat:
    noun: fırsat = opportunity
    forms: { accusative: fırsatı, plural: fırsatlar }
    example: <Keşke|if only|particle> <o fırsatı|that opportunity|object> <kaçırmasaydım|I had not missed|verb>. = I wish I hadn't missed that opportunity.
    lesson: unreal-conditionals
  sonuc:
    noun: sonuç = result
    forms: { accusative: sonucu, plural: sonuçlar }
    example: <Sonuçların açıklanıp açıklanmadığını|whether the results were announced|object> <sordum|I asked|verb>. = I asked whether the results had been announced.
    lesson: indirect-questions
  amac:
    noun: amaç = aim, purpose
    forms: { accusative: amacı, plural: amaçlar }
    example: <Amacının ne olduğunu|what his aim was|object> <anlamadım|I did not understand|verb>. = I didn't understand what his aim was.
    lesson: indirect-questions
  etki:
    noun: etki = effect
    forms: { accusative: etkiyi, plural: etkiler }
    example: <Doktor|the doctor|subject> <ilacın yan etkisi olmadığını|that the medicine has no side effect|object> <söyledi|said|verb>. = The doctor said that the medicine had no side effects.
    lesson: reported-speech
  cozum:
    noun: çözüm = solution
    forms: { accusative: çözümü, plural: çözümler }
    example: <Şikâyet etmek yerine|instead of complaining|detail> <çözüm|solution|object> <arayalım|let's look for|verb>. = Let's look for a solution instead of complaining.
    lesson: reason-and-contrast
  toplum:
    noun: toplum = society
    forms: { accusative: toplumu, plural: toplumlar }
    example: <Toplum değiştikçe|as society changes|detail> <dil de|language too|subject> <değişir|changes|verb>. = As society changes, so does language.
    lesson: reason-and-contrast
  cevre:
    noun: çevre = environment, social circle
    forms: { accusative: çevreyi, plural: çevreler }
    example: <Çevre kirlenmesin diye|so that the environment is not polluted|detail> <poşet|plastic bag|object> <kullanmıyorum|I do not use|verb>. = I don't use plastic bags, so as not to pollute the environment.
    lesson: diye
  hak:
    noun: hak = right, entitlement
    forms: { accusative: hakkı, plural: haklar }
    note: The *k* doubles before a vowel ending.
    example: <Böyle bir hakkım olduğunu|that I have such a right|object> <bilmiyordum|I did not know|verb>. = I didn't know that I had such a right.
    lesson: reported-speech
  yasa:
    noun: yasa = law
    forms: { accusative: yasayı, plural: yasalar }
    example: <Yasanın ne zaman değişeceğini|when the law will change|object> <kimse|anybody|subject> <bilmiyor|does not know|verb>. = Nobody knows when the law will change.
    lesson: indirect-questions
  secim:
    noun: seçim = election, choice
    forms: { accusative: seçimi, plural: seçimler }
    example: <Yarın seçim olsa|if there were an election tomorrow|detail> <kime|to whom|question> <oy verirdin|would you vote|verb>? = If there were an election tomorrow, who would you vote for?
    lesson: unreal-conditionals
  sozlesme:
    noun: sözleşme = contract
    forms: { accusative: sözleşmeyi, plural: sözleşmeler }
    example: <Sözleşmeyi|the contract|object> <dün|yesterday|time> <imzalayacaktık|we were going to sign|verb>. = We were going to sign the contract yesterday.
    lesson: past-perfect
  kosul:
    noun: koşul = condition
    forms: { accusative: koşulu, plural: koşullar }
    example: <Zor koşullara rağmen|despite the hard conditions|detail> <işi|the job|object> <bitirdiler|they finished|verb>. = They finished the job despite the hard conditions.
    lesson: reason-and-contrast
  surec:
    noun: süreç = process
    forms: { accusative: süreci, plural: süreçler }
    note: Do not confuse it with *süre*, a length of time.
    example: <Sürecin nasıl işlediğini|how the process works|object> <anlatır|explain|verb> <mısınız|would you|question>? = Would you explain how the process works?
    lesson: indirect-questions
  iliski:
    noun: ilişki = relationship
    forms: { accusative: ilişkiyi, plural: ilişkiler }
    example: <İlişkimiz bozulmasın diye|so that our relationship would not be spoiled|detail> <sustum|I kept quiet|verb>. = I kept quiet so as not to spoil our relationship.
    lesson: diye
  arastirma:
    noun: araştırma = research, study
    forms: { accusative: araştırmayı, plural: araştırmalar }
    example: <Araştırmalar|studies|subject> <uykunun önemli olduğunu|that sleep is important|object> <gösteriyor|show|verb>. = Studies show that sleep is important.
    lesson: reported-speech
  elestiri:
    noun: eleştiri = criticism
    forms: { accusative: eleştiriyi, plural: eleştiriler }
    example: <Bu kadar eleştiri|this much criticism|object> <beklememiştim|I had not expected|verb>. = I hadn't expected so much criticism.
    lesson: past-perfect
