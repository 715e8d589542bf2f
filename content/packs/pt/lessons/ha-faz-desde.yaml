title: How long and how long ago
note: |
  *Há* plus a length of time has two meanings, and the tense of the main verb chooses between them.

  | Tense | Example | English |
  |---|---|---|
  | present | *Moro aqui há dois anos.* | I have lived here for two years. |
  | preterite | *Cheguei há dois anos.* | I arrived two years ago. |

  In speech, *faz* often replaces *há*. Either can open the sentence, followed by *que*: *Faz dois anos que moro aqui*. Both stay singular, whatever the number. For "ago" you can put *atrás* after the time instead: *dois anos atrás*. You will hear *há* and *atrás* together, but standard Portuguese uses only one.

  To name the starting point instead of the length, use *desde*, "since": *Moro aqui desde 2020*. The question is *Há quanto tempo...?*

  **Watch out:** English says "I have lived" or "I have been living", but if it is still true, Portuguese uses the **present**. *Morei aqui por dois anos* tells people that you have since moved away.
vocabulary:
  - há = for, ago
  - faz = for, ago (in speech)
  - desde = since
  - atrás = ago
  - o mês, os meses = the month, the months
  - o minuto = the minute
  - janeiro = January
examples:
  - <Eu|I|subject> <estudo|study|verb> <português|Portuguese|object> <há seis meses|for six months|time>. = I have been studying Portuguese for six months.
  - <Ela|she|subject> <saiu|left|verb> <faz dez minutos|ten minutes ago|time>. = She left ten minutes ago.
exercises:
  still-working:
    choice: Eu ___ aqui há três anos. = I have worked here for three years. (and still do)
    answer: trabalho
    wrong: trabalhei | trabalhava
    why: The job continues, so the verb is in the present.
  desde-janeiro:
    choice: Ela está no Brasil ___ janeiro. = She has been in Brazil since January.
    answer: desde
    wrong: há | faz
    why: January is a starting point, not a length of time.
  faz-singular:
    choice: ___ dois meses que não chove. = It has not rained for two months.
    answer: Faz
    wrong: Fazem | Desde
    why: In time expressions *faz* has no subject and stays singular.
  meaning-ago:
    choice: What does "Ele morou em Natal há dez anos" mean?
    answer: He lived in Natal ten years ago.
    wrong: He has lived in Natal for ten years. | He has lived in Natal since he was ten.
    why: With a verb in the preterite, *há* means "ago".
  five-minutes-ago:
    gap: O filme começou ___ cinco minutos. = The film started five minutes ago.
    answer: há | faz | tem
    why: Unlike "ago", *há* or *faz* comes before the length of time.
  have-been-friends:
    gap: Nós ___ amigos desde 2010. = We have been friends since 2010. (ser)
    answer: somos
    why: You are still friends, so Portuguese uses the present.
  faz-que:
    gap: Faz uma hora ___ estou esperando. = I have been waiting for an hour.
    answer: que
    why: When the time phrase opens the sentence, *que* links it to the verb.
  how-long:
    order: How long have you lived here?
    answer: Há quanto tempo você mora aqui? | Você mora aqui há quanto tempo? | Há quanto tempo mora aqui? | Mora aqui há quanto tempo?
    wrong: morou
    why: The person still lives here, so ask with present-tense *mora*.
  ill-since:
    order: He has been ill since yesterday.
    answer: Ele está doente desde ontem. | Desde ontem ele está doente.
    wrong: há
    why: Yesterday is when it began, so use *desde* with the present.
  arrived-week-ago:
    translate: I arrived a week ago.
    answer: (Eu) cheguei (há/faz/tem) uma semana. | (Eu) cheguei uma semana atrás. | (Faz/Há/Tem) uma semana que (eu) cheguei. | (Há uma semana/Uma semana atrás), (eu) cheguei.
    why: The preterite with *há* or *faz* gives the meaning "ago".
  lived-two-years:
    translate: She has lived here for two years.
    answer: (Ela) (mora/vive/está morando) aqui (há/faz/tem) (dois/2) anos. | (Faz/Há/Tem) (dois/2) anos que ela (mora/vive/está morando) aqui. | Há (dois/2) anos, ela (mora/vive/está morando) aqui.
    why: She is still here, so use the present with *há* or *faz*.
  here-since-saturday:
    translate: I have been here since Saturday.
    answer: (Eu) (estou/tô) aqui desde (/o) sábado. | Desde (/o) sábado(/,) (eu) (estou/tô) aqui.
    why: Saturday is the starting point, and you are still here, so the verb is present.
