title: For, since and ago
note: |
  English "for" has more than one French translation. Ask whether the situation is still going on.

  | Word | Use | Example |
  |---|---|---|
  | *depuis* | for or since, still going on | *J'habite ici depuis deux ans.* |
  | *pendant* | for, a complete period | *J'ai dormi pendant dix heures.* |
  | *il y a* | ago | *Il est parti il y a une heure.* |
  | *dans* | in, counting from now | *Je pars dans cinq minutes.* |
  | *en* | in, the time it takes | *J'ai lu ce livre en deux jours.* |

  **Unlike English** "ago", *il y a* comes before the length of time.

  To ask how long something has been going on, say *Depuis quand ?* or *Depuis combien de temps ?*

  **Watch out:** English says "I have lived" or "I have been waiting", but if you still are, French uses the present with *depuis*: *J'attends depuis midi*.
vocabulary:
  - depuis = since, for
  - pendant = for, during
  - il y a = ago
  - une minute = a minute
  - un mois = a month
  - longtemps = a long time
examples:
  - <J'|I|subject><apprends|learn|verb> <le français|the French|object> <depuis six mois|since six months|time>. = I have been learning French for six months.
  - <Elle|she|subject> <est partie|left|verb> <il y a une heure|there is one hour|time>. = She left an hour ago.
exercises:
  still-working:
    choice: Il travaille ici ___ trois ans. = He has been working here for three years.
    answer: depuis
    wrong: pendant | il y a
    why: He still works here, so "for" is *depuis*.
  have-been-waiting:
    choice: Nous ___ depuis midi. = We have been waiting since noon.
    answer: attendons
    wrong: sommes attendus | allons attendre
    why: The wait is not over, so French uses the present.
  finished-period:
    choice: J'ai habité à Lille ___ deux ans. = I lived in Lille for two years.
    answer: pendant
    wrong: depuis | dans
    why: The two years are a complete period in the past.
  in-ten-minutes:
    choice: Le train part ___ dix minutes. = The train leaves in ten minutes.
    answer: dans
    wrong: en | pendant
    why: You are counting forward from now, which takes *dans*.
  week-ago:
    gap: J'ai vu Marie ___ une semaine. = I saw Marie a week ago.
    answer: il y a
    why: A point in the past is *il y a* plus the time gone by.
  since-monday:
    gap: Elle est malade ___ lundi. = She has been ill since Monday.
    answer: depuis
    why: The word *depuis* takes a starting point as well as a length of time.
  in-an-hour:
    gap: Il a fait le gâteau ___ une heure. = He made the cake in an hour.
    answer: en
    why: The hour is the time that the job took, so use *en*.
  known-long-time:
    order: I have known Paul for a long time.
    answer: Je connais Paul depuis longtemps.
    wrong: pendant
    why: You still know him, so the verb is present and "for" is *depuis*.
  arrived-two-days-ago:
    order: They arrived two days ago.
    answer: Ils sont arrivés il y a deux jours. | Il y a deux jours, ils sont arrivés.
    wrong: dans
    why: The phrase *il y a* stands before *deux jours*.
  lived-here:
    translate: I have been living here for two years.
    answer: (J'habite/Je vis) ici depuis (deux/2) ans. | (Ça fait/Cela fait/Il y a) deux ans que (j'habite/je vis) ici. | Depuis deux ans, (j'habite/je vis) ici.
    why: You still live here, so use the present and *depuis*.
  left-hour-ago:
    translate: He left an hour ago.
    answer: Il est parti il y a une heure.
    why: A finished event takes the passé composé, with *il y a* for "ago".
  leaving-in-month:
    translate: I am leaving in a month.
    answer: Je (pars/vais partir/partirai/m'en vais) dans un mois. | Dans un mois, je (pars/vais partir/partirai/m'en vais).
    why: The departure is a month from now, so "in" is *dans*.
