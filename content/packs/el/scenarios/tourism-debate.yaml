level: B2
title: Too much tourism?
setting: A village coffee house on Paros, where a journalist is gathering views on a planned resort.
partner: { name: Petros, role: local journalist }
goals:
  state-opinion: Give your opinion with a reason
  concede-point: Concede a point while keeping your position
  propose-measure: Propose a compromise
phrases:
  - <Κατά τη γνώμη μου|according to the opinion my|expression>, <χρειάζονται|are needed|verb> <όρια|limits|subject>. = In my opinion, there need to be limits. = Katá ti gnómi mou, chreiázontai ória.
  - <Συμφωνώ|I agree|verb> <ως έναν βαθμό|up to a degree|detail>. = I agree up to a point. = Symfonó os énan vathmó.
  - <Αυτό το επιχείρημα|this the argument|topic> <δεν|not|negation> <το|it|object> <δέχομαι|I accept|verb>. = I don't accept that argument. = Aftó to epicheírima den to déchomai.
  - <Από την άλλη πλευρά|from the other side|connector>, <υπάρχουν|there are|verb> <και οφέλη|also benefits|subject>. = On the other hand, there are benefits too. = Apó tin álli plevrá, ypárchoun kai oféli.
dialogue:
  - partner: <Γράφω|I write|verb> <για το νέο ξενοδοχείο|about the new hotel|detail> <που|that|connector> <σχεδιάζεται|is being planned|verb>. <Αντέχει|endures|verb> <το νησί|the island|subject> <κι άλλο τουρισμό|still more tourism|object>; = I'm writing about the new hotel that is being planned. Can the island take any more tourism? = Gráfo gia to néo xenodocheío pou schediázetai. Antéchei to nisí ki állo tourismó?
  - learner: <Κατά τη γνώμη μου|according to the opinion my|expression> <όχι|no|negation>, <αφού|since|connector> <το νερό|the water|subject> <είναι|is|verb> <ήδη|already|time> <περιορισμένο|limited|complement>. = In my opinion, no, since water is already limited. = Katá ti gnómi mou óchi, afoú to neró eínai ídi periorisméno.
    goal: state-opinion
  - partner: <Ωστόσο|however|connector>, <χωρίς τον τουρισμό|without the tourism|detail> <οι νέοι|the young|subject> <θα είχαν φύγει|would have left|verb>. = Yet without tourism the young people would have left. = Ostóso, chorís ton tourismó oi néoi tha eíchan fýgei.
  - learner: <Παρόλο που|although|connector> <φέρνει|it brings|verb> <δουλειές|jobs|object>, <ανεβάζει|it raises|verb> <τα ενοίκια|the rents|object> <τα οποία|the which|connector> <πληρώνουν|pay|verb> <οι ίδιοι|they themselves|subject>. = Although it brings jobs, it drives up the rents that they themselves pay. = Parólo pou férnei douleiés, anevázei ta enoíkia ta opoía plirónoun oi ídioi.
    goal: concede-point
  - partner: <Αυτό το παράπονο|this the complaint|topic> <το|it|object> <ακούω|I hear|verb> <συχνά|often|time>. <Εσείς|you|subject> <τι|what|question> <θα προτείνατε|would propose|verb>; = That's a complaint I often hear. What would you propose? = Aftó to parápono to akoúo sychná. Eseís ti tha proteínate?
  - learner: <Να δοθεί|that be given|verb> <άδεια|permit|subject> <για μικρότερη μονάδα|for smaller unit|detail>, <η οποία|the which|connector> <θα λειτουργεί|will operate|verb> <όλο τον χρόνο|all the year|time>. = Granting a permit for a smaller hotel that would operate all year. = Na dotheí ádeia gia mikróteri monáda, i opoía tha leitourgeí ólo ton chróno.
    goal: propose-measure
  - partner: <Ακόμα κι αν|even if|connector> <οι επενδυτές|the investors|subject> <απειλήσουν|threaten|verb> <να αποσυρθούν|that they withdraw|verb>; = Even if the investors threaten to pull out? = Akóma ki an oi ependytés apeilísoun na aposyrthoún?
  - learner: <Ναι|yes|expression>. <Χτίζοντας παντού|building everywhere|detail>, <καταστρέφουμε|we destroy|verb> <το τοπίο|the landscape|object> <για το οποίο|for the which|connector> <έρχονται|come|verb> <όλοι|all|subject>. = Yes. By building everywhere, we destroy the landscape that everyone comes for. = Nai. Chtízontas pantoú, katastréfoume to topío gia to opoío érchontai óloi.
  - partner: <Πιστεύετε|you believe|verb> <ότι|that|connector> <ο δήμος|the municipality|subject> <έπρεπε|ought|verb> <να είχε αντιδράσει|that it had reacted|verb> <νωρίτερα|earlier|time>; = Do you think the council should have reacted sooner? = Pistévete óti o dímos éprepe na eíche antidrásei norítera?
  - learner: <Ασφαλώς|certainly|expression>. <Τους κατοίκους|the residents|topic> <δεν|not|negation> <τους|them|object> <ρώτησε|asked|verb> <κανείς|nobody|subject>. = Certainly. Nobody asked the residents. = Asfalós. Tous katoíkous den tous rótise kaneís.
  - partner: <Αν και|although|connector> <δεν|not|negation> <συμφωνώ|I agree|verb> <σε όλα|in all|detail>, <θα συμπεριλάβω|I will include|verb> <την άποψή σας|the view your|object> <στο άρθρο|in the article|place>. = Although I don't agree on everything, I'll include your view in the article. = An kai den symfonó se óla, tha symperilávo tin ápopsí sas sto árthro.
