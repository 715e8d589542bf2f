level: A2
title: At the pharmacy
setting: A neighbourhood pharmacy in Turin on a cold morning.
partner: { name: Chiara, role: pharmacist }
goals:
  describe-symptoms: Describe your symptoms
  say-duration: Say how long you have had them
  ask-dose: Ask how to take the medicine
phrases:
  - <Ho|I have|verb> <mal di gola|ache of throat|object>. = I have a sore throat.
  - <Mi|to me|recipient> <fa male|does harm|verb> <la testa|the head|subject>. = My head hurts.
  - <Sto|I am|verb> <male|badly|detail> <da due giorni|since two days|time>. = I've been ill for two days.
  - <Ha|do you have|verb> <qualcosa per la tosse|something for the cough|object>? = Do you have something for a cough?
  - <Serve|is needed|verb> <la ricetta|the prescription|subject>? = Do I need a prescription?
dialogue:
  - partner: <Buongiorno|good day|expression>, <come|how|question> <posso aiutarLa|can I help you|verb>? = Good morning, how can I help you?
  - learner: <Ho|I have|verb> <mal di gola|ache of throat|object> <e|and|connector> <un po' di tosse|a bit of cough|object>. = I have a sore throat and a bit of a cough.
    goal: describe-symptoms
  - partner: <Da quanto tempo|since how much time|question> <ha|do you have|verb> <questi sintomi|these symptoms|object>? = How long have you had these symptoms?
  - learner: <Da tre giorni|since three days|time>, <ma|but|connector> <non|not|negation> <ho|I have|verb> <la febbre|the fever|object>. = For three days, but I don't have a temperature.
    goal: say-duration
  - partner: <Ha|do you have|verb> <allergie|allergies|object>? <Sta prendendo|are you taking|verb> <altre medicine|other medicines|object>? = Do you have any allergies? Are you taking any other medicine?
  - learner: <Nessuna allergia|no allergy|object>, <e|and|connector> <non|not|negation> <prendo|I take|verb> <niente|nothing|object>. = No allergies, and I'm not taking anything.
  - partner: <Allora|then|connector> <Le|to you|recipient> <do|I give|verb> <queste pastiglie|these lozenges|object>. = Then I'll give you these lozenges.
  - learner: <Quante volte al giorno|how many times a day|question> <le|them|object> <devo prendere|must I take|verb>? = How many times a day should I take them?
    goal: ask-dose
  - partner: <Tre volte|three times|time>. <Se|if|connector> <non|not|negation> <passa|it passes|verb>, <deve andare|you must go|verb> <dal medico|to the doctor|place>. = Three times. If it doesn't go away, you must see a doctor.
  - learner: <Ho capito|I have understood|verb>, <grazie mille|a thousand thanks|expression>. = I see, thank you very much.
  - partner: <Prego|you're welcome|expression>, <buona guarigione|good recovery|expression>! = You're welcome, get well soon!
