level: A1
words:
  kalos:
    adjective: καλός = good = kalós
    forms: { feminine: καλή, neuter: καλό }
    example: <Είναι|it is|verb> <καλή ιδέα|good idea|complement>. = It's a good idea. = Eínai kalí idéa.
    lesson: adjective-agreement
  kakos:
    adjective: κακός = bad = kakós
    forms: { feminine: κακή, neuter: κακό }
    example: <Το κρασί|the wine|subject> <δεν|not|negation> <είναι|is|verb> <κακό|bad|complement>. = The wine isn't bad. = To krasí den eínai kakó.
    lesson: negation-and-questions
  megalos:
    adjective: μεγάλος = big = megálos
    forms: { feminine: μεγάλη, neuter: μεγάλο }
    note: Said of people, it usually refers to age.
    example: <Θέλω|I want|verb> <έναν μεγάλο καφέ|a big coffee|object>. = I'd like a large coffee. = Thélo énan megálo kafé.
    lesson: accusative
  mikros:
    adjective: μικρός = small, young = mikrós
    forms: { feminine: μικρή, neuter: μικρό }
    example: <Τα παιδιά μας|the children our|subject> <είναι|are|verb> <μικρά|small|complement>. = Our children are young. = Ta paidiá mas eínai mikrá.
    lesson: plurals
  oraios:
    adjective: ωραίος = lovely, nice = oraíos
    forms: { feminine: ωραία, neuter: ωραίο }
    example: <Έχετε|you have|verb> <ωραία θέα|lovely view|object>. = You have a lovely view. = Échete oraía théa.
    lesson: adjective-agreement
  kainourios:
    adjective: καινούριος = new = kainoúrios
    forms: { feminine: καινούρια, neuter: καινούριο }
    example: <Το τηλέφωνό σου|the telephone your|subject> <είναι|is|verb> <καινούριο|new|complement>; = Is your phone new? = To tiléfonó sou eínai kainoúrio?
    lesson: possessives
  palios:
    adjective: παλιός = old = paliós
    forms: { feminine: παλιά, neuter: παλιό }
    note: Not used for a person's age. A *παλιός φίλος* (paliós fílos) is a friend of long standing.
    example: <Μένουμε|we stay|verb> <στην παλιά πόλη|in the old town|place>. = We're staying in the old town. = Ménoume stin paliá póli.
    lesson: se-and-apo
  zestos:
    adjective: ζεστός = hot, warm = zestós
    forms: { feminine: ζεστή, neuter: ζεστό }
    example: <Δεν|not|negation> <έχουμε|we have|verb> <ζεστό νερό|hot water|object>. = We have no hot water. = Den échoume zestó neró.
    lesson: negation-and-questions
  kryos:
    adjective: κρύος = cold = krýos
    forms: { feminine: κρύα, neuter: κρύο }
    note: For "I am cold", use the verb *κρυώνω* (kryóno).
    example: <Μια κρύα μπίρα|a cold beer|object>, <παρακαλώ|please|expression>. = A cold beer, please. = Mia krýa bíra, parakaló.
    lesson: adjective-agreement
  akrivos:
    adjective: ακριβός = expensive = akrivós
    forms: { feminine: ακριβή, neuter: ακριβό }
    example: <Τα εισιτήρια|the tickets|subject> <είναι|are|verb> <ακριβά|expensive|complement>. = The tickets are expensive. = Ta eisitíria eínai akrivá.
    lesson: plurals
  ftinos:
    adjective: φτηνός = cheap = ftinós
    forms: { feminine: φτηνή, neuter: φτηνό }
    example: <Ξέρω|I know|verb> <μια φτηνή ταβέρνα|a cheap taverna|object>. = I know a cheap taverna. = Xéro mia ftiní tavérna.
    lesson: accusative
  efkolos:
    adjective: εύκολος = easy = éfkolos
    forms: { feminine: εύκολη, neuter: εύκολο }
    example: <Η άσκηση|the exercise|subject> <είναι|is|verb> <εύκολη|easy|complement>. = The exercise is easy. = I áskisi eínai éfkoli.
    lesson: adjective-agreement
  dyskolos:
    adjective: δύσκολος = difficult = dýskolos
    forms: { feminine: δύσκολη, neuter: δύσκολο }
    example: <Είναι|are|verb> <δύσκολα|difficult|complement> <τα ελληνικά|the Greek|subject>; = Is Greek difficult? = Eínai dýskola ta elliniká?
    lesson: plurals
  anoichtos:
    adjective: ανοιχτός = open = anoichtós
    forms: { feminine: ανοιχτή, neuter: ανοιχτό }
    example: <Είναι|is|verb> <ανοιχτό|open|complement> <το μουσείο|the museum|subject>; = Is the museum open? = Eínai anoichtó to mouseío?
    lesson: negation-and-questions
  kleistos:
    adjective: κλειστός = closed = kleistós
    forms: { feminine: κλειστή, neuter: κλειστό }
    example: <Ο δρόμος|the road|subject> <είναι|is|verb> <κλειστός|closed|complement>. = The road is closed. = O drómos eínai kleistós.
    lesson: adjective-agreement
  etoimos:
    adjective: έτοιμος = ready = étoimos
    forms: { feminine: έτοιμη, neuter: έτοιμο }
    example: <Η Μαρία|the Maria|subject> <είναι|is|verb> <έτοιμη|ready|complement>. = Maria is ready. = I María eínai étoimi.
    lesson: article-with-names
  aspros:
    adjective: άσπρος = white = áspros
    forms: { feminine: άσπρη, neuter: άσπρο }
    example: <Μου|to me|recipient> <αρέσουν|are pleasing|verb> <τα άσπρα σπίτια|the white houses|subject>. = I like the white houses. = Mou arésoun ta áspra spítia.
    lesson: liking
  mavros:
    adjective: μαύρος = black = mávros
    forms: { feminine: μαύρη, neuter: μαύρο }
    example: <Ο σκύλος τους|the dog their|subject> <είναι|is|verb> <μαύρος|black|complement>. = Their dog is black. = O skýlos tous eínai mávros.
    lesson: possessives
  kokkinos:
    adjective: κόκκινος = red = kókkinos
    forms: { feminine: κόκκινη, neuter: κόκκινο }
    example: <Πίνουμε|we drink|verb> <κόκκινο κρασί|red wine|object>. = We're drinking red wine. = Pínoume kókkino krasí.
    lesson: present-tense
  ble:
    adjective: μπλε = blue = ble
    note: A loan from French that never changes its form.
    example: <Οι πόρτες|the doors|subject> <είναι|are|verb> <μπλε|blue|complement>. = The doors are blue. = Oi pórtes eínai ble.
    lesson: plurals
  nostimos:
    adjective: νόστιμος = tasty = nóstimos
    forms: { feminine: νόστιμη, neuter: νόστιμο }
    example: <Η πίτα|the pie|subject> <είναι|is|verb> <πολύ νόστιμη|very tasty|complement>. = The pie is delicious. = I píta eínai polý nóstimi.
    lesson: adjective-agreement
  ellinikos:
    adjective: ελληνικός = Greek = ellinikós
    forms: { feminine: ελληνική, neuter: ελληνικό }
    note: For things only. A Greek person is *Έλληνας* (Éllinas) or *Ελληνίδα* (Ellinída).
    example: <Της|to her|recipient> <αρέσει|is pleasing|verb> <η ελληνική μουσική|the Greek music|subject>. = She likes Greek music. = Tis arései i ellinikí mousikí.
    lesson: liking
