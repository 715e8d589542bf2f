title: Asking permission and forbidding
note: |
  The te-form is the base for saying what is allowed. Add *もいいです* to give permission. Literally it means "even if you do it, it is fine". Add *はいけません* to forbid something.

  | Form | Meaning |
  |---|---|
  | *入ってもいいですか* (はいってもいいですか) | May I come in? |
  | *入ってもいいです* (はいってもいいです) | You may come in. |
  | *入ってはいけません* (はいってはいけません) | You must not come in. |

  **Unlike English**, Japanese has no helper verbs like "may" and "must" at the front, so you have to listen to the very end. To grant a request, say *はい、どうぞ*. To refuse one, *すみません、ちょっと* is enough.

  **Watch out:** do not swap the particles. Permission has *も*, while prohibition has *は*, pronounced "wa". The prohibition sounds like a rule from a teacher or an official, so avoid aiming it at someone senior.
tip: On Japanese trains, passengers are asked to set phones to silent, known as *マナーモード*, and not to make calls. Texting is fine.
vocabulary:
  - いけません = it won't do = いけません
  - ペン = pen = ペン
  - 使って = use (te-form) = つかって
  - 窓 = window = まど
  - 開けて = open (te-form) = あけて
  - 開けます = open = あけます
  - 開けたい = want to open = あけたい
  - 帰って = go home (te-form) = かえって
  - よ = you know (at the end of a sentence) = よ
  - 写真 = photograph = しゃしん
  - 撮って = take a photo (te-form) = とって
  - たばこ = cigarette = たばこ
  - 吸って = smoke (te-form) = すって
  - お酒 = alcohol, sake = おさけ
examples:
  - <写真を|photos|object><撮っても|even if I take|verb><いい|fine|complement><ですか|is it?|verb>。 = May I take a photo? = しゃしん を とって も いい です か。
  - <ここで|here|place><泳いでは|as for swimming|verb><いけません|it won't do|negation>。 = You must not swim here. = ここ で およいで は いけません。
exercises:
  may-sit:
    choice: ここに座って___いいですか。 = May I sit here? = ここ に すわって ___ いい です か。
    answer: も
    wrong: は | を
    why: Permission is literally "even if I sit", with *も*.
  no-swimming:
    choice: ここで泳いでは___。 = You must not swim here. = ここ で およいで は ___。
    answer: いけません
    wrong: いいです | いきません
    why: A prohibition ends in *いけません*, which is one sound away from "don't go".
  may-use:
    choice: このペンを___もいいですか。 = May I use this pen? = この ペン を ___ も いい です か。
    answer: つかって
    wrong: つかい | つかいます
    why: The pattern is built on the te-form, *使って*.
  grant:
    choice: Someone asks whether they may come in. Which reply says yes?
    answer: はい、どうぞ。
    wrong: すみません、ちょっと。 | はい、いけません。
    why: The word *どうぞ* means "go ahead".
  open-window:
    gap: 窓を___もいいですか。 = May I open the window? (akemasu) = まど を ___ も いい です か。
    answer: 開けて | あけて
    wrong: 開けます | 開けたい
    why: This is a ru-verb, so its te-form is *開けて*.
  no-entry:
    gap: この部屋に入って___いけません。 = You must not enter this room. = この へや に はいって ___ いけません。
    answer: は
    wrong: も | が
    why: A prohibition links the te-form with *は*. The particle *も* belongs to permission.
  may-go-home:
    gap: もう帰っても___ですよ。 = You may go home now. = もう かえって も ___ です よ。
    answer: いい | 大丈夫 | だいじょうぶ | よい | 結構 | けっこう | 良い
    wrong: いけません | ほしい
    why: Permission says that going home is "fine", *いい*.
  take-photo:
    order: May I take a photo?
    answer: 写真 を 撮って も いい です か。 | 写真 を 撮って いい です か。
    wrong: いけません
    why: The te-form *撮って* is followed by *もいいですか*.
  no-smoking:
    order: You must not smoke here.
    answer: ここ で たばこ を 吸って は いけません。 | たばこ を ここ で 吸って は いけません。 | ここ で は たばこ を 吸って は いけません。
    wrong: いい
    why: The forbidden action is in the te-form, before *はいけません*.
  may-eat:
    translate: May I eat this? (polite)
    answer: これ (を/は/) (食べて/たべて) (も/) (いい/良い/よろしい/大丈夫/だいじょうぶ) (です/でしょう) か。
    wrong: いけません
    why: Ask whether it is fine even if you eat, *食べてもいい*.
  no-alcohol:
    translate: You must not drink alcohol. (polite)
    answer: (/あなた は) (お酒/おさけ/酒/さけ/アルコール) (を/は) (飲んで/のんで) は (いけません/だめ です/ダメ です/駄目 です/なりません/いけない です)。
    wrong: も | いい
    why: The te-form *飲んで* takes *はいけません* to state a rule.
  may-wait:
    translate: May I wait here? (polite)
    answer: ここ で (待って/まって/待って いて/まって いて) (も/) (いい/良い/よろしい/大丈夫/だいじょうぶ) (です/でしょう) か。
    wrong: は | に
    why: Waiting takes place here, with *で*, and *もいいですか* asks permission.
