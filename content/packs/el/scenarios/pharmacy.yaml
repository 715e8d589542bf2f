level: A2
title: At the pharmacy
setting: A neighbourhood pharmacy in Nafplio. You woke up feeling unwell.
partner: { name: Sofia, role: pharmacist }
goals:
  describe-symptom: Say what is wrong
  say-onset: Say when it started
  ask-dosage: Ask how often to take the medicine
phrases:
  - <Πονάει|hurts|verb> <το κεφάλι μου|the head my|subject>. = My head hurts. = Ponáei to kefáli mou.
  - <Έχετε|you have|verb> <κάτι|something|object> <για τον βήχα|for the cough|detail>; = Do you have something for a cough? = Échete káti gia ton vícha?
  - <Άρχισε|it began|verb> <σήμερα το πρωί|today the morning|time>. = It started this morning. = Árchise símera to proí.
  - <Έχω|I have|verb> <αλλεργία|allergy|object> <στην ασπιρίνη|to the aspirin|detail>. = I'm allergic to aspirin. = Écho allergía stin aspiríni.
  - <Πόσες φορές|how many times|question> <την ημέρα|the day|time>; = How many times a day? = Póses forés tin iméra?
dialogue:
  - partner: <Γεια σας|health to you|expression>. <Πώς|how|question> <μπορώ|I can|verb> <να βοηθήσω|that I help|verb>; = Hello. How can I help? = Geia sas. Pós boró na voithíso?
  - learner: <Πονάει|hurts|verb> <ο λαιμός μου|the throat my|subject> <και|and|connector> <έχω|I have|verb> <βήχα|cough|object>. = My throat hurts and I have a cough. = Ponáei o laimós mou kai écho vícha.
    goal: describe-symptom
  - partner: <Πότε|when|question> <άρχισε|it began|verb>; <Έχετε|you have|verb> <πυρετό|fever|object>; = When did it start? Do you have a fever? = Póte árchise? Échete pyretó?
  - learner: <Άρχισε|it began|verb> <χτες το βράδυ|yesterday the evening|time>. <Δεν|not|negation> <έχω|I have|verb> <πυρετό|fever|object>. = It started last night. I don't have a fever. = Árchise chtes to vrády. Den écho pyretó.
    goal: say-onset
  - partner: <Παίρνετε|you take|verb> <άλλα φάρμακα|other medicines|object>; = Are you taking any other medicines? = Paírnete álla fármaka?
  - learner: <Όχι|no|expression>, <δεν|not|negation> <παίρνω|I take|verb> <τίποτα|nothing|object>. = No, I'm not taking anything. = Óchi, den paírno típota.
  - partner: <Τότε|then|connector> <πάρτε|take|verb> <αυτό το σιρόπι|this the syrup|object>. = Then take this syrup. = Tóte párte aftó to sirópi.
  - learner: <Πόσο συχνά|how often|question> <πρέπει|it is necessary|verb> <να|that|particle> <το|it|object> <παίρνω|I take|verb>; = How often should I take it? = Póso sychná prépei na to paírno?
    goal: ask-dosage
  - partner: <Πρωί και βράδυ|morning and evening|time>. <Αν|if|connector> <δεν|not|negation> <περάσει|it passes|verb> <σε τρεις μέρες|in three days|time>, <δείτε|see|verb> <γιατρό|doctor|object>. = Morning and evening. If it hasn't cleared up in three days, see a doctor. = Proí kai vrády. An den perásei se treis méres, deíte giatró.
  - learner: <Εντάξει|all right|expression>, <σας|you|object> <ευχαριστώ|I thank|verb>. = All right, thank you. = Entáxei, sas efcharistó.
  - partner: <Περαστικά σας|may it pass for you|expression>! = Get well soon! = Perastiká sas!
