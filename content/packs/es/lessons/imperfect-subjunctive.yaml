title: The imperfect subjunctive
note: |
  The subjunctive has a past tense. Whatever calls for the present subjunctive now calls for the imperfect subjunctive when you talk about the past: *Quiero que vengas* becomes *Quería que vinieras*.

  To form it, take the *ellos* form of the preterite, drop *-ron* and add the endings below. There are no exceptions.

  | Person | Hablar (hablaron) | Tener (tuvieron) |
  |---|---|---|
  | *yo* | *hablara* | *tuviera* |
  | *tú* | *hablaras* | *tuvieras* |
  | *él, ella, usted* | *hablara* | *tuviera* |
  | *nosotros, nosotras* | *habláramos* | *tuviéramos* |
  | *ellos, ellas, ustedes* | *hablaran* | *tuvieran* |

  Every irregularity of the preterite comes along: *fuera*, *hiciera*, *dijera*, *pudiera*, *durmiera*, *leyera*. *Hay* becomes *hubiera*.

  In books, and more often in Spain, you will meet a second set of endings with the same meaning: *hablase*, *tuviese*.

  **Watch out:** only the stress separates *hablara* from the future *hablará*. The one form with a written accent here is *nosotros*.
tip: The imperfect subjunctive of *querer* makes a very courteous request. *Quisiera hacer una reservación* is the natural way to open a call to a hotel or restaurant.
vocabulary:
  - el piano = the piano
  - la medicina = the medicine
  - el secreto = the secret
  - quisiera = I would like
  - el gerente = the manager
  - juntos = together
examples:
  - <Mi madre|my mother|subject> <quería|wanted|verb> <que|that|connector> <yo|I|subject> <estudiara|studied|verb> <medicina|medicine|object>. = My mother wanted me to study medicine.
  - <Me|me|recipient> <sorprendió|it surprised|verb> <que hubiera tanta gente|that there were so many people|subject>. = I was surprised that there were so many people.
exercises:
  play-piano:
    choice: Mi padre quería que yo ___ el piano. = My father wanted me to play the piano.
    answer: tocara
    wrong: tocaba | tocará
    why: A past wish takes the imperfect subjunctive, with no accent on the ending.
  had-time:
    choice: No creía que ellos ___ tiempo. = I didn't think they had time.
    answer: tuvieran
    wrong: tenieran | tuvieron
    why: The form is built on the preterite *tuvieron*, with *-ran* in place of *-ron*.
  told-secret:
    choice: Me molestó que Luis ___ el secreto. = It bothered me that Luis told the secret.
    answer: dijera
    wrong: dijiera | deciera
    why: The preterite is *dijeron*, so there is no *i* after the *j*.
  were-together:
    choice: Era importante que ___ juntos. = It was important for us to be together.
    answer: estuviéramos
    wrong: estábamos | estaríamos
    why: A past judgement takes the imperfect subjunctive, from *estuvieron*.
  went-with:
    gap: Ana esperaba que tú ___ con ella. = Ana was hoping you would go with her. (ir, subjunctive)
    answer: fueras | fueses
    why: The preterite *fueron* gives *fueras*.
  baby-slept:
    gap: Apagué la luz para que el bebé ___. = I turned off the light so that the baby would sleep. (dormir)
    answer: durmiera | durmiese | se durmiera | se durmiese | pudiera dormir | pudiese dormir
    why: The *u* of *durmieron* carries over.
  there-were:
    gap: Dudaba que ___ boletos. = I doubted that there were any tickets. (haber)
    answer: hubiera | hubiese
    why: After a past doubt, *hay* becomes *hubiera*.
  before-rained:
    order: We arrived before it rained.
    answer: Llegamos antes de que lloviera. | Antes de que lloviera llegamos. | Llegamos antes que lloviera.
    wrong: llovió
    why: The phrase *antes de que* takes the subjunctive in the past too.
  like-speak-manager:
    order: I would like to speak with the manager.
    answer: Quisiera hablar con el gerente.
    wrong: que
    why: Polite *quisiera* takes an infinitive when the subject stays the same.
  wanted-come:
    translate: I wanted you to come. (to a friend)
    answer: (/Yo) (quería/quise) que (/tú) (vinieras/vinieses).
    why: The preterite *vinieron* gives *vinieras*.
  didnt-think-easy:
    translate: I didn't think it was easy. (use the subjunctive)
    answer: (/Yo) no (creía/creí/pensaba/pensé) que (fuera/fuese/estuviera/estuviese) fácil.
    why: Present *no creo que sea* moves back to *no creía que fuera*.
  necessary-wait:
    translate: It was necessary for us to wait. (use que)
    answer: (Era/Fue) necesario que (/nosotros/nosotras) (esperáramos/esperásemos).
    why: The "we" form has an accent on the vowel before *-ramos*.
