level: A1
title: Meeting someone new
setting: A friend's name-day party on a balcony in Thessaloniki.
partner: { name: Nikos, role: fellow guest }
goals:
  give-name: Say your name
  say-origin: Say where you are from
  ask-job: Ask what Nikos does for a living
phrases:
  - <Με|me|object> <λένε|they call|verb> <Άννα|Anna|complement>. = My name is Anna. = Me léne Ánna.
  - <Χαίρω πολύ|I rejoice much|expression>. = Pleased to meet you. = Chaíro polý.
  - <Είμαι|I am|verb> <από την Αγγλία|from the England|place>. = I'm from England. = Eímai apó tin Anglía.
  - <Τι δουλειά|what work|question> <κάνεις|you do|verb>; = What do you do for a living? = Ti douleiá káneis?
  - <Μιλάω|I speak|verb> <λίγα ελληνικά|a little Greek|object>. = I speak a little Greek. = Miláo líga elliniká.
dialogue:
  - partner: <Γεια σου|health to you|expression>! <Είμαι|I am|verb> <ο Νίκος|the Nikos|complement>. <Πώς|how|question> <σε|you|object> <λένε|they call|verb>; = Hi! I'm Nikos. What's your name? = Geia sou! Eímai o Níkos. Pós se léne?
  - learner: <Γεια|health|expression>! <Με|me|object> <λένε|they call|verb> <Έμμα|Emma|complement>. = Hi! My name is Emma. = Geia! Me léne Émma.
    goal: give-name
  - partner: <Χαίρω πολύ|I rejoice much|expression>! <Από πού|from where|question> <είσαι|you are|verb>; = Pleased to meet you! Where are you from? = Chaíro polý! Apó poú eísai?
  - learner: <Είμαι|I am|verb> <από τον Καναδά|from the Canada|place>. = I'm from Canada. = Eímai apó ton Kanadá.
    goal: say-origin
  - partner: <Και|and|connector> <πού|where|question> <μένεις|you live|verb> <τώρα|now|time>; = And where do you live now? = Kai poú méneis tóra?
  - learner: <Εδώ|here|place>, <στη Θεσσαλονίκη|in the Thessaloniki|place>. <Εσύ|you|subject> <τι δουλειά|what work|question> <κάνεις|you do|verb>; = Here in Thessaloniki. What do you do for a living? = Edó, sti Thessaloníki. Esý ti douleiá káneis?
    goal: ask-job
  - partner: <Είμαι|I am|verb> <δάσκαλος|teacher|complement>. <Εσύ|you|subject>; = I'm a teacher. And you? = Eímai dáskalos. Esý?
  - learner: <Δουλεύω|I work|verb> <σε ένα ξενοδοχείο|in a hotel|place>. = I work in a hotel. = Doulévo se éna xenodocheío.
  - partner: <Μιλάς|you speak|verb> <καλά|well|detail> <ελληνικά|Greek|object>! = You speak Greek well! = Milás kalá elliniká!
  - learner: <Ευχαριστώ|I thank|expression>! <Διαβάζω|I study|verb> <κάθε μέρα|every day|time>. = Thank you! I study every day. = Efcharistó! Diavázo káthe méra.
  - partner: <Μπράβο|well done|expression>! <Πάμε|we go|verb> <μέσα|inside|place>; <Το φαγητό|the food|subject> <είναι|is|verb> <έτοιμο|ready|complement>. = Well done! Shall we go in? The food is ready. = Brávo! Páme mésa? To fagitó eínai étoimo.
