level: A2
title: At the pharmacy
setting: A neighbourhood pharmacy in Morelia. You woke up with a cold.
partner: { name: Patricia, role: pharmacist }
goals:
  describe-symptom: Say what hurts
  say-duration: Say how long you have felt ill
  ask-dose: Ask how to take the medicine
phrases:
  - <Me|to me|recipient> <duele|hurts|verb> <la garganta|the throat|subject>. = My throat hurts.
  - ¿<Tiene|do you have|verb> <algo para la tos|something for the cough|object>? = Do you have anything for a cough?
  - <Empezó|it began|verb> <hace dos días|two days ago|time>. = It started two days ago.
  - ¿<Cada cuánto|every how much|question> <las|them|object> <tomo|do I take|verb>? = How often do I take them?
  - ¿<Necesito|do I need|verb> <receta|prescription|object>? = Do I need a prescription?
dialogue:
  - partner: <Buenos días|good days|expression>. ¿<Qué|what|question> <necesita|do you need|verb>? = Good morning. What do you need?
  - learner: <Me|to me|recipient> <duele|hurts|verb> <la garganta|the throat|subject> <y|and|connector> <tengo|I have|verb> <tos|cough|object>. = My throat hurts and I have a cough.
    goal: describe-symptom
  - partner: ¿<Desde cuándo|since when|question> <se siente|do you feel|verb> <así|like this|complement>? = How long have you felt like this?
  - learner: <Desde hace dos días|since two days ago|time>. = For two days.
    goal: say-duration
  - partner: ¿<Ha tenido|have you had|verb> <fiebre|fever|object>? ¿<Tiene|do you have|verb> <alguna alergia|any allergy|object>? = Have you had a fever? Do you have any allergies?
  - learner: <No|no|expression>, <ni fiebre ni alergias|neither fever nor allergies|object>. = No, no fever and no allergies.
  - partner: <Entonces|then|connector> <pruebe|try|verb> <estas pastillas de miel|these lozenges of honey|object>. = Then try these honey lozenges.
  - learner: ¿<Cada cuánto|every how much|question> <las|them|object> <tengo que tomar|do I have to take|verb>? = How often do I have to take them?
    goal: ask-dose
  - partner: <Tome|take|verb> <una|one|object> <cada cuatro horas|every four hours|time> <y|and|connector> <descanse|rest|verb>. = Take one every four hours and rest.
  - learner: <Gracias|thanks|expression> <por su ayuda|for your help|detail>. = Thank you for your help.
  - partner: <De nada|of nothing|expression>. <Si|if|connector> <no|not|negation> <mejora|you improve|verb>, <vaya|go|verb> <al médico|to the doctor|place>. = You're welcome. If you don't get better, see a doctor.
