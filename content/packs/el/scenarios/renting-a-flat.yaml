level: B1
title: Viewing a flat
setting: A one-bedroom flat on the third floor of an apartment block in Patras.
partner: { name: Vasiliki, role: landlady }
goals:
  describe-needs: Describe what you are looking for
  ask-costs: Ask about the rent and other costs
  negotiate: Try to agree on a lower rent
phrases:
  - <Ψάχνω|I look for|verb> <κάτι|something|object> <κοντά στο κέντρο|near to the centre|place>. = I'm looking for something near the centre. = Psáchno káti kontá sto kéntro.
  - <Πόσα|how many|question> <είναι|are|verb> <τα κοινόχρηστα|the shared charges|subject>; = How much are the building charges? = Pósa eínai ta koinóchrista?
  - <Τι θέρμανση|what heating|question> <έχει|it has|verb>; = What kind of heating does it have? = Ti thérmansi échei?
  - <Θα μπορούσατε|could you|verb> <να κάνετε|that you make|verb> <μια καλύτερη τιμή|a better price|object>; = Could you offer a better price? = Tha boroúsate na kánete mia kalýteri timí?
dialogue:
  - partner: <Περάστε|pass|expression>! <Αυτό|this|subject> <είναι|is|verb> <το διαμέρισμα|the flat|complement>. <Τι ακριβώς|what exactly|question> <ψάχνετε|you look for|verb>; = Come in! This is the flat. What exactly are you looking for? = Peráste! Aftó eínai to diamérisma. Ti akrivós psáchnete?
  - learner: <Κάτι ήσυχο και φωτεινό|something quiet and bright|object>, <γιατί|because|connector> <δουλεύω|I work|verb> <από το σπίτι|from the home|place>. = Somewhere quiet and bright, because I work from home. = Káti ísycho kai foteinó, giatí doulévo apó to spíti.
    goal: describe-needs
  - partner: <Τότε|then|connector> <θα|will|particle> <σας|to you|recipient> <αρέσει|it pleases|verb>. <Ο δρόμος|the street|subject> <δεν|not|negation> <ακούγεται|is heard|verb> <καθόλου|at all|detail>. = Then you'll like it. You can't hear the street at all. = Tóte tha sas arései. O drómos den akoúgetai kathólou.
  - learner: <Πόσο|how much|question> <είναι|is|verb> <το ενοίκιο|the rent|subject> <μαζί με τα κοινόχρηστα|together with the shared charges|detail>; = How much is the rent including the building charges? = Póso eínai to enoíkio mazí me ta koinóchrista?
    goal: ask-costs
  - partner: <Πεντακόσια ευρώ|five hundred euros|complement>. <Το ρεύμα|the electricity|subject> <πληρώνεται|is paid|verb> <χωριστά|separately|detail>. = Five hundred euros. Electricity is paid separately. = Pentakósia evró. To révma plirónetai choristá.
  - learner: <Αν|if|connector> <έμενα|I stayed|verb> <τρία χρόνια|three years|time>, <θα κατεβάζατε|would you lower|verb> <την τιμή|the price|object>; = If I stayed for three years, would you lower the price? = An émena tría chrónia, tha katevázate tin timí?
    goal: negotiate
  - partner: <Θα μπορούσα|I could|verb> <να|that|particle> <σας|to you|recipient> <το|it|object> <αφήσω|I leave|verb> <τετρακόσια εβδομήντα|four hundred seventy|detail>. = I could let you have it for four hundred and seventy. = Tha boroúsa na sas to afíso tetrakósia evdomínta.
  - learner: <Σύμφωνοι|agreed|expression>. <Πότε|when|question> <μπορώ|I can|verb> <να μετακομίσω|that I move|verb>; = Agreed. When can I move in? = Sýmfonoi. Póte boró na metakomíso?
  - partner: <Μόλις|as soon as|connector> <βαφτεί|is painted|verb> <η κουζίνα|the kitchen|subject>, <σε δέκα μέρες|in ten days|time>. = As soon as the kitchen is painted, in ten days. = Mólis vafteí i kouzína, se déka méres.
  - learner: <Θα ήθελα|I would like|verb> <να διαβάσω|that I read|verb> <το συμβόλαιο|the contract|object> <πριν|before|connector> <υπογράψω|I sign|verb>. = I'd like to read the contract before I sign. = Tha íthela na diaváso to symvólaio prin ypográpso.
  - partner: <Φυσικά|naturally|expression>. <Θα|will|particle> <σας|to you|recipient> <το|it|object> <στείλω|I send|verb> <απόψε|tonight|time>. = Of course. I'll send it to you tonight. = Fysiká. Tha sas to steílo apópse.
