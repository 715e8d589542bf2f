title: The passive with “ser”
note: |
  The passive puts the spotlight on what was affected by an action. Form it with *ser*, in any tense, and a past participle that **agrees** with the subject. The doer, if named, follows *por*.

  | Kind | Example | English |
  |---|---|---|
  | an action | *La puerta fue abierta por el guardia.* | The door was opened by the guard. |
  | a state | *La puerta estaba abierta.* | The door was open. |
  | no doer in mind | *Se abrió la puerta.* | The door was opened. |

  In perfect tenses, *sido* stays as it is and only the last participle agrees: *Las obras han sido vendidas*.

  The passive with *ser* belongs to news, history and reports. In conversation, people prefer *se* or a vague "they": *Me robaron el celular*, "My phone was stolen".

  **Watch out:** in English the receiver can become the subject, as in "I was given a prize" or "I was told". Spanish does not allow that. Say *Me dieron un premio* and *Me dijeron*.
tip: The murals on the main staircase of Mexico City's National Palace *fueron pintados por Diego Rivera*. After the Revolution, the government paid artists to tell the country's history on public walls.
vocabulary:
  - pintar = to paint
  - fundar = to found
  - descubrir = to discover
  - traducir = to translate
  - detener = to arrest
  - publicar = to publish
  - el cuadro = the painting
  - el ladrón = the thief
  - las ruinas = the ruins
  - el puente = the bridge
examples:
  - <Este cuadro|this painting|subject> <fue pintado|was painted|verb> <por Frida Kahlo|by Frida Kahlo|detail>. = This picture was painted by Frida Kahlo.
  - <Sus novelas|her novels|subject> <han sido traducidas|have been translated|verb> <a veinte idiomas|to twenty languages|detail>. = Her novels have been translated into twenty languages.
exercises:
  city-founded:
    choice: La ciudad fue ___ en 1531. = The city was founded in 1531.
    answer: fundada
    wrong: fundado | fundando
    why: In the passive, the participle agrees with feminine *ciudad*.
  by-police:
    choice: El ladrón fue detenido ___ la policía. = The thief was arrested by the police.
    answer: por
    wrong: para | de
    why: The doer of a passive action follows *por*.
  ruins-discovered:
    choice: Las ruinas ___ descubiertas por unos niños. = The ruins were discovered by some children.
    answer: fueron
    wrong: estuvieron | habían
    why: The discovery is an action with a doer, so it takes *ser*.
  i-was-given:
    choice: I was given a prize.
    answer: Me dieron un premio.
    wrong: Fui dado un premio. | Estuve dado un premio.
    why: A receiver cannot be the subject of a Spanish passive, so use a vague "they".
  have-been-cancelled:
    gap: Todos los vuelos han ___ cancelados. = All flights have been cancelled.
    answer: sido
    why: The participle of *ser* follows *haber* and does not agree.
  will-be-published:
    gap: Los resultados ___ publicados mañana. = The results will be published tomorrow. (ser)
    answer: serán | van a ser
    why: The verb *ser* carries the tense, here the future plural.
  already-closed:
    gap: Cuando llegamos, el museo ya ___ cerrado. = When we arrived, the museum was already closed. (ser or estar)
    answer: estaba
    why: This is the state that you found it in, not the act of closing.
  letters-written:
    order: The letters were written by my grandmother.
    answer: Las cartas fueron escritas por mi abuela.
    wrong: escrita
    why: The participle agrees with the letters, not with the writer.
  wallet-stolen:
    order: My wallet was stolen on the metro.
    answer: Me robaron la cartera en el metro. | En el metro me robaron la cartera.
    wrong: fui
    why: In conversation, an unnamed "they" replaces the passive.
  bridge-built:
    translate: The bridge was built in 1900. (use ser)
    answer: El puente fue construido en (1900/mil novecientos).
    why: A completed action takes *fue*, with a masculine participle.
  novel-written:
    translate: The novel was written by a woman.
    answer: La novela fue escrita por una mujer. | La novela la escribió una mujer.
    why: The participle *escrita* matches *novela*, and *por* names the doer.
  was-told-truth:
    translate: I was told the truth.
    answer: (/A mí) me (dijeron/contaron) la verdad. | Se me dijo la verdad.
    why: You received the information, so Spanish says "they told me".
