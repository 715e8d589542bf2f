level: A2
title: At the pharmacy
setting: A neighbourhood pharmacy in Alsancak, Izmir. You have caught a cold.
partner: { name: Zeynep, role: pharmacist }
goals:
  describe-symptoms: Describe your symptoms
  say-onset: Say when they started
  ask-dose: Ask how often to take the medicine
phrases:
  - <Ağrı kesici|painkiller|object> <alabilir|can get|verb> <miyim|I, yes or no|question>? = Can I have a painkiller?
  - <Boğazım|my throat|subject> <ağrıyor|aches|verb> <ve|and|connector> <öksürüyorum|I am coughing|verb>. = I have a sore throat and a cough.
  - <İki gün önce|two days ago|time> <başladı|it started|verb>. <Ateşim|my fever|subject> <yok|does not exist|verb>. = It started two days ago. I have no fever.
  - <Penisiline|to penicillin|detail> <alerjim|my allergy|subject> <var|exists|verb>. = I'm allergic to penicillin.
  - <Günde|in a day|time> <kaç kere|how many times|question> <içmeliyim|should I drink|verb>? = How many times a day should I take it?
dialogue:
  - partner: <Geçmiş olsun|may it be past|expression>. <Neyiniz|what of yours|question> <var|exists|verb>? = Sorry you're unwell. What's the matter?
  - learner: <Boğazım|my throat|subject> <ağrıyor|aches|verb> <ve|and|connector> <öksürüyorum|I am coughing|verb>. = I have a sore throat and a cough.
    goal: describe-symptoms
  - partner: <Ne zaman|when|question> <başladı|did it start|verb>? <Ateşiniz|your fever|subject> <var|exists|verb> <mı|yes or no|question>? = When did it start? Do you have a fever?
  - learner: <İki gün önce|two days ago|time> <başladı|it started|verb>. <Ateşim|my fever|subject> <yok|does not exist|verb>. = It started two days ago. I have no fever.
    goal: say-onset
  - partner: <Herhangi bir ilaca|to any medicine|detail> <alerjiniz|your allergy|subject> <var|exists|verb> <mı|yes or no|question>? = Are you allergic to any medicine?
  - learner: <Penisiline|to penicillin|detail> <alerjim|my allergy|subject> <var|exists|verb>. = I'm allergic to penicillin.
  - partner: <Anladım|I understood|verb>. <Size|to you|recipient> <bu şurubu|this syrup|object> <vereyim|let me give|verb>. = I see. Let me give you this syrup.
  - learner: <Günde|in a day|time> <kaç kere|how many times|question> <içmeliyim|should I drink|verb>? = How many times a day should I take it?
    goal: ask-dose
  - partner: <Günde üç kere|three times a day|time>, <yemekten sonra|after the meal|time> <bir ölçek|one measure|object> <için|drink|verb>. = Take one measure three times a day, after meals.
  - learner: <Doktora gitmem|my going to the doctor|subject> <lazım|necessary|complement> <mı|yes or no|question>? = Do I need to see a doctor?
  - partner: <Üç günde geçmezse|if it does not pass in three days|detail> <gidin|go|verb>. <Bol su|plenty of water|object> <için|drink|verb>. = Go if it doesn't clear up in three days. Drink plenty of water.
