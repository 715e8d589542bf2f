level: B1
words:
  simantikos:
    adjective: σημαντικός = important = simantikós
    forms: { feminine: σημαντική, neuter: σημαντικό }
    example: <Είχα ξεχάσει|I had forgotten|verb> <κάτι σημαντικό|something important|object>. = I had forgotten something important. = Eícha xechásei káti simantikó.
    lesson: past-perfect
  sigouros:
    adjective: σίγουρος = sure = sígouros
    forms: { feminine: σίγουρη, neuter: σίγουρο }
    example: <Είπε|she said|verb> <ότι|that|connector> <δεν|not|negation> <είναι|she is|verb> <σίγουρη|sure|complement>. = She said she wasn't sure. = Eípe óti den eínai sígouri.
    lesson: reported-speech
  aparaititos:
    adjective: απαραίτητος = necessary = aparaítitos
    forms: { feminine: απαραίτητη, neuter: απαραίτητο }
    example: <Θα μείνω|I will stay|verb> <αν|if|connector> <είναι|it is|verb> <απαραίτητο|necessary|complement>. = I'll stay if it's necessary. = Tha meíno an eínai aparaítito.
    lesson: real-conditions
  epikindynos:
    adjective: επικίνδυνος = dangerous = epikíndynos
    forms: { feminine: επικίνδυνη, neuter: επικίνδυνο }
    example: <Ο δρόμος|the road|subject> <είναι|is|verb> <επικίνδυνος|dangerous|complement> <όταν|when|connector> <βρέχει|it rains|verb>. = The road is dangerous when it rains. = O drómos eínai epikíndynos ótan vréchei.
    lesson: time-clauses
  evgenikos:
    adjective: ευγενικός = polite, kind = evgenikós
    forms: { feminine: ευγενική, neuter: ευγενικό }
    example: <Η κυρία|the lady|subject> <που|who|connector> <απάντησε|answered|verb> <ήταν|was|verb> <ευγενική|polite|complement>. = The lady who answered was polite. = I kyría pou apántise ítan evgenikí.
    lesson: relative-clauses
  periergos:
    adjective: περίεργος = strange, curious = períergos
    forms: { feminine: περίεργη, neuter: περίεργο }
    example: <Ακούστηκε|was heard|verb> <ένας περίεργος ήχος|a strange sound|subject>. = There was a strange sound. = Akoústike énas períergos íchos.
    lesson: passive-past
  chrisimos:
    adjective: χρήσιμος = useful = chrísimos
    forms: { feminine: χρήσιμη, neuter: χρήσιμο }
    example: <Ένας χάρτης|a map|subject> <θα ήταν|would be|verb> <χρήσιμος|useful|complement>. = A map would be useful. = Énas chártis tha ítan chrísimos.
    lesson: unreal-conditions
  idi:
    adverb: ήδη = already = ídi
    example: <Σας|to you|recipient> <το|it|object> <έχω στείλει|I have sent|verb> <ήδη|already|time>. = I've already sent it to you. = Sas to écho steílei ídi.
    lesson: double-pronouns
  schedon:
    adverb: σχεδόν = almost = schedón
    example: <Είχαμε|we had|verb> <σχεδόν|almost|detail> <φτάσει|arrived|verb>. = We had almost arrived. = Eíchame schedón ftásei.
    lesson: past-perfect
  mallon:
    adverb: μάλλον = probably = mállon
    example: <Η πτήση|the flight|subject> <μάλλον|probably|detail> <θα ακυρωθεί|will be cancelled|verb>. = The flight will probably be cancelled. = I ptísi mállon tha akyrotheí.
    lesson: passive-future
  dystychos:
    adverb: δυστυχώς = unfortunately = dystychós
    example: <Δυστυχώς|unfortunately|detail> <τα εισιτήρια|the tickets|subject> <είχαν τελειώσει|had finished|verb>. = Unfortunately the tickets had sold out. = Dystychós ta eisitíria eíchan teleiósei.
    lesson: past-perfect
  eftychos:
    adverb: ευτυχώς = fortunately = eftychós
    example: <Ευτυχώς|fortunately|detail> <βρέθηκε|was found|verb> <η βαλίτσα|the suitcase|subject>. = Fortunately the suitcase was found. = Eftychós vréthike i valítsa.
    lesson: passive-past
  telika:
    adverb: τελικά = in the end = teliká
    note: For a relieved "at last!", say *επιτέλους*.
    example: <Τελικά|in the end|time> <πήρα|I took|verb> <αυτό που|that which|connector> <ήθελα|I wanted|verb>. = In the end I got what I wanted. = Teliká píra aftó pou íthela.
    lesson: relative-clauses
  molis:
    conjunction: μόλις = as soon as, just = mólis
    example: <Γράψε|write|verb> <μου|to me|recipient> <μόλις|as soon as|connector> <φτάσεις|you arrive|verb>. = Write to me as soon as you arrive. = Grápse mou mólis ftáseis.
    lesson: time-clauses
  afou:
    conjunction: αφού = after, since = afoú
    example: <Θα μιλήσουμε|we will talk|verb> <αφού|after|connector> <φάμε|we eat|verb>. = We'll talk after we eat. = Tha milísoume afoú fáme.
    lesson: time-clauses
  epeidi:
    conjunction: επειδή = because = epeidí
    example: <Άργησα|I was late|verb> <επειδή|because|connector> <χάθηκα|I got lost|verb>. = I was late because I got lost. = Árgisa epeidí cháthika.
    lesson: passive-past
