level: B2
title: A job interview
setting: The offices of a travel company in Marousi, Athens, which is hiring a customer service manager.
partner: { name: Alexandra, role: head of recruitment }
goals:
  present-experience: Present your experience
  reflect-on-mistake: Say what you would have done differently in a past job
  ask-terms: Ask about the working conditions
phrases:
  - <Έχω|I have|verb> <πενταετή εμπειρία|five-year experience|object> <στον τουρισμό|in the tourism|detail>. = I have five years' experience in tourism. = Écho pentaetí empeiría ston tourismó.
  - <Έμαθα|I learned|verb> <πολλά|many things|object> <δουλεύοντας με πελάτες|working with customers|detail>. = I learned a lot by working with customers. = Ématha pollá doulévontas me pelátes.
  - <Εκ των υστέρων|in hindsight|time>, <θα είχα ζητήσει|I would have asked for|verb> <βοήθεια|help|object>. = In hindsight, I would have asked for help. = Ek ton ystéron, tha eícha zitísei voítheia.
  - <Ποιες|which|question> <είναι|are|verb> <οι προοπτικές εξέλιξης|the prospects of development|subject>; = What are the prospects for promotion? = Poies eínai oi prooptikés exélixis?
dialogue:
  - partner: <Καλώς ήρθατε|well you came|expression>. <Θα θέλατε|would you like|verb> <να|that|particle> <μου|to me|recipient> <μιλήσετε|you speak|verb> <για την προϋπηρεσία σας|about the previous service your|detail>; = Welcome. Would you tell me about your work experience? = Kalós írthate. Tha thélate na mou milísete gia tin proÿpiresía sas?
  - learner: <Εργάστηκα|I worked|verb> <σε ένα ξενοδοχείο|in a hotel|place>, <στο οποίο|in the which|connector> <συντόνιζα|I coordinated|verb> <μια ομάδα δέκα ατόμων|a team of ten persons|object>. = I worked at a hotel, where I coordinated a team of ten. = Ergástika se éna xenodocheío, sto opoío syntóniza mia omáda déka atómon.
    goal: present-experience
  - partner: <Κοιτάζοντας πίσω|looking back|detail>, <τι|what|question> <θα είχατε κάνει|would you have done|verb> <διαφορετικά|differently|detail>; = Looking back, what would you have done differently? = Koitázontas píso, ti tha eíchate kánei diaforetiká?
  - learner: <Αν|if|connector> <είχα μοιράσει|I had shared out|verb> <καλύτερα|better|detail> <τις ευθύνες|the responsibilities|object>, <θα είχαμε αποφύγει|we would have avoided|verb> <αρκετά λάθη|several mistakes|object>. = If I had delegated better, we would have avoided quite a few mistakes. = An eícha moirásei kalýtera tis efthýnes, tha eíchame apofýgei arketá láthi.
    goal: reflect-on-mistake
  - partner: <Και|and|connector> <τους δυσαρεστημένους πελάτες|the dissatisfied customers|topic> <πώς|how|question> <τους|them|object> <χειρίζεστε|you handle|verb>; = And how do you handle dissatisfied customers? = Kai tous dysarestiménous pelátes pós tous cheirízeste?
  - learner: <Όσο θυμωμένοι κι αν είναι|however angry they are|detail>, <τους|them|object> <ακούω|I listen to|verb> <πριν|before|connector> <προτείνω|I propose|verb> <λύση|solution|object>. = However angry they are, I listen to them before proposing a solution. = Óso thymoménoi ki an eínai, tous akoúo prin proteíno lýsi.
  - partner: <Πολύ σωστά|very rightly|expression>. <Υπάρχει|is there|verb> <κάτι|something|subject> <που|that|connector> <θα θέλατε|you would like|verb> <να ρωτήσετε|that you ask|verb>; = Quite right. Is there anything you would like to ask? = Polý sostá. Ypárchei káti pou tha thélate na rotísete?
  - learner: <Ποιο|which|question> <είναι|is|verb> <το ωράριο|the working hours|subject>; <Προβλέπεται|is provided for|verb> <τηλεργασία|remote work|subject>; = What are the hours? Is there provision for remote work? = Poio eínai to orário? Provlépetai tilergasía?
    goal: ask-terms
  - partner: <Εννιά με πέντε|nine to five|time>, <με δύο μέρες τηλεργασίας|with two days of remote work|detail>, <αν και|although|connector> <το καλοκαίρι|the summer|time> <οι ανάγκες|the needs|subject> <αυξάνονται|increase|verb>. = Nine to five, with two days of remote work, although demands increase in summer. = Enniá me pénte, me dýo méres tilergasías, an kai to kalokaíri oi anágkes afxánontai.
  - learner: <Έχοντας δουλέψει σε νησί|having worked on island|detail>, <το|it|object> <γνωρίζω|I know|verb> <καλά|well|detail>. = Having worked on an island, I know that well. = Échontas doulépsei se nisí, to gnorízo kalá.
  - partner: <Σας|you|object> <ευχαριστώ|I thank|verb>. <Θα ενημερωθείτε|you will be informed|verb> <μέχρι την Παρασκευή|until the Friday|time>. = Thank you. You will hear from us by Friday. = Sas efcharistó. Tha enimerotheíte méchri tin Paraskeví.
