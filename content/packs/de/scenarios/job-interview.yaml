level: B2
title: A job interview
setting: A meeting room at a wind energy company in Bremen, where you have applied for a project management post.
partner: { name: Frau Hartmann, role: head of personnel }
goals:
  present-experience: Present your experience and your reason for applying
  reflect-on-setback: Describe a setback and what you would have done differently
  ask-conditions: Ask about the working conditions
phrases:
  - <Zuletzt|most recently|time> <war|was|verb> <ich|I|subject> <für die Planung|for the planning|detail> <zuständig|responsible|complement>. = Most recently I was in charge of planning.
  - <An der Stelle|about the post|detail> <reizt|attracts|verb> <mich|me|object> <vor allem|above all|detail> <die Verantwortung|the responsibility|subject>. = What attracts me most about the post is the responsibility.
  - <Im Nachhinein|in hindsight|time> <hätte|would have|verb> <ich|I|subject> <anders|differently|detail> <entschieden|decided|verb>. = With hindsight I would have decided differently.
  - <Lässt|lets|verb> <sich|itself|object> <die Arbeitszeit|the working time|subject> <flexibel|flexibly|detail> <gestalten|arrange|verb>? = Can the working hours be arranged flexibly?
  - <Wann|when|question> <kann|can|verb> <ich|I|subject> <mit einer Rückmeldung|with a response|object> <rechnen|reckon|verb>? = When can I expect to hear from you?
dialogue:
  - partner: <Schön|nice|expression>, <dass|that|connector> <Sie|you|subject> <da|here|place> <sind|are|verb>. <Warum|why|question> <haben|have|verb> <Sie|you|subject> <sich|yourself|object> <gerade bei uns|with us in particular|place> <beworben|applied|verb>? = It's good to have you here. Why did you apply to us in particular?
  - learner: <Ich|I|subject> <leite|lead|verb> <seit fünf Jahren|since five years|time> <Bauprojekte|construction projects|object> <und|and|connector> <möchte|would like|verb> <nun|now|time> <zur Energiewende|to the energy transition|object> <beitragen|to contribute|verb>. = I've been managing construction projects for five years and would now like to contribute to the energy transition.
    goal: present-experience
  - partner: <Nicht jedes Projekt|not every project|subject> <läuft|runs|verb> <nach Plan|to plan|detail>. <Was|what|question> <hätten|would have|verb> <Sie|you|subject> <rückblickend|looking back|detail> <anders|differently|detail> <gemacht|done|verb>? = Not every project goes to plan. Looking back, what would you have done differently?
  - learner: <Einmal|once|time> <haben|have|verb> <wir|we|subject> <eine Frist|a deadline|object> <verpasst|missed|verb>. <Ich|I|subject> <hätte|would have|verb> <den Kunden|the client|object> <früher|earlier|time> <informieren sollen|been supposed to inform|verb>. = We once missed a deadline. I should have informed the client earlier.
    goal: reflect-on-setback
  - partner: <Und|and|connector> <welche Schlüsse|which conclusions|question> <haben|have|verb> <Sie|you|subject> <daraus|from it|detail> <gezogen|drawn|verb>? = And what conclusions did you draw from that?
  - learner: <Je offener|the more openly|connector> <man|one|subject> <Probleme|problems|object> <anspricht|addresses|verb>, <desto leichter|the more easily|connector> <lassen|let|verb> <sie|they|subject> <sich|themselves|object> <lösen|solve|verb>. = The more openly you raise problems, the more easily they can be solved.
  - partner: <Darauf|on that|object> <legen|lay|verb> <auch wir|we too|subject> <großen Wert|great value|object>. <Was|what|question> <möchten|would like|verb> <Sie|you|subject> <denn|then|particle> <von uns|from us|detail> <wissen|to know|verb>? = That matters a great deal to us too. And what would you like to know from us?
  - learner: <Mich|me|object> <würde interessieren|would interest|verb>, <ob|whether|connector> <man|one|subject> <teilweise|partly|detail> <von zu Hause aus|from home|place> <arbeiten kann|can work|verb>. = I'd be interested to know whether it's possible to work partly from home.
    goal: ask-conditions
  - partner: <Wir|we|subject> <bieten|offer|verb> <sowohl|both|connector> <Gleitzeit|flexitime|object> <als auch|and|connector> <zwei Tage Homeoffice|two days of home working|object> <pro Woche|per week|time>. = We offer both flexitime and two days a week working from home.
  - learner: <Das|that|subject> <klingt|sounds|verb> <gut|good|complement>. <Wann|when|question> <ist|is|verb> <mit einer Entscheidung|with a decision|object> <zu rechnen|to be reckoned|verb>? = That sounds good. When can a decision be expected?
  - partner: <Sie|you|subject> <hören|hear|verb> <spätestens nächsten Freitag|next Friday at the latest|time> <von uns|from us|detail>. <Vielen Dank|many thanks|expression> <für das Gespräch|for the conversation|detail>. = You'll hear from us by next Friday at the latest. Thank you for talking to us.
