title: Inviting with ませんか and ましょう
note: |
  Three endings let you make plans with someone. Each replaces the *ます* (masu) of a polite verb.

  | Form | Meaning |
  |---|---|
  | *行きませんか* (ikimasen ka) | Would you like to go? |
  | *行きましょう* (ikimashō) | Let's go. |
  | *行きましょうか* (ikimashō ka) | Shall we go? |

  Begin with *ませんか* (masen ka). Like the English "Won't you come?", it looks negative but is an invitation, and it leaves the other person free to refuse. Add *一緒に* (issho ni), "together", to make that clear. Use *ましょう* (mashō) to accept, or to settle details once you both agree. The ending *ましょうか* (mashō ka) also offers help: *手伝いましょうか* (tetsudaimashō ka), "Shall I help?"

  **Unlike English** speakers, people rarely refuse with a direct no. They name the problem and trail off: *明日はちょっと* (ashita wa chotto), "Tomorrow is a little...".

  **Watch out:** *行きますか* (ikimasu ka) only asks whether someone is going. It does not invite them along.
vocabulary:
  - 一緒に = together = いっしょ に
  - 帰りましょう = let's go home = かえりましょう
  - 手伝いましょう = let me help = てつだいましょう
  - ちょっと = a little = ちょっと
  - 会いましょう = let's meet = あいましょう
  - 会いました = met = あいました
  - 会いません = don't meet = あいません
  - 帰りません = don't go home = かえりません
  - 昼ご飯 = lunch = ひるごはん
  - 行きましょう = let's go = いきましょう
  - 買いましょう = let's buy = かいましょう
  - 買いません = don't buy = かいません
examples:
  - <一緒に|together|detail><映画を|a film|object><見ませんか|won't you watch?|verb>。 = Would you like to see a film together? = いっしょ に えいが を みません か。
  - <三時に|at three|time><駅で|at the station|place><会いましょう|let's meet|verb>。 = Let's meet at the station at three. = さんじ に えき で あいましょう。
exercises:
  invite-tea:
    choice: 一緒にお茶を___。 = Would you like to have tea together? = いっしょ に おちゃ を ___。
    answer: のみませんか
    wrong: のみません | のみましたか
    why: The negative becomes an invitation only when *か* (ka) follows it.
  lets-go-home:
    choice: ___。 = Let's go home. = ___。
    answer: かえりましょう
    wrong: かえりました | かえりません
    why: The ending *ましょう* (mashō) means "let's".
  offer-help:
    choice: ___か。 = Shall I help? = ___ か。
    answer: てつだいましょう
    wrong: てつだいません | てつだいました
    why: An offer of your own uses *ましょうか* (mashō ka). With *ませんか* (masen ka) you would be asking them to help.
  soft-refusal:
    choice: You are invited out tomorrow. Which reply declines gently?
    answer: あした は ちょっと。
    wrong: いいえ、 いきません。 | はい、 いきましょう。
    why: Trailing off after *ちょっと* (chotto) says no without being blunt.
  lets-meet:
    gap: 駅で___。 = Let's meet at the station. (polite) = えき で ___。
    answer: 会いましょう | あいましょう
    wrong: 会いました | 会いません
    why: You are settling a detail of an agreed plan, so use *ましょう* (mashō).
  invite-park:
    gap: 公園に行きません___。 = Would you like to go to the park? = こうえん に いきません ___。
    answer: か
    wrong: でした | を
    why: Without *か* (ka), this would only say that you are not going.
  together:
    gap: ___帰りませんか。 = Would you like to go home together? = ___ かえりません か。
    answer: 一緒に | いっしょに
    wrong: ちょっと | とても
    why: The word *一緒に* (issho ni) shows that you will do it as a pair.
  invite-lunch:
    order: Would you like to eat lunch together?
    answer: 一緒に 昼ご飯 を 食べません か。 | 昼ご飯 を 一緒に 食べません か。
    wrong: でした
    why: The invitation *食べませんか* (tabemasen ka) closes the sentence.
  by-taxi:
    order: Let's go by taxi.
    answer: タクシー で 行きましょう。
    wrong: に
    why: The vehicle keeps its particle *で* (de) before *行きましょう* (ikimashō).
  meet-at-six:
    translate: Let's meet at six.
    answer: (六時/ろくじ/6時) に (会いましょう/あいましょう)。
    wrong: で | 会いました
    why: The time takes *に* (ni), and "let's" is the ending *ましょう* (mashō).
  invite-film:
    translate: Would you like to see a film? (an invitation)
    answer: (/一緒に/いっしょに) (映画/えいが) を (見ません/みません/見 に 行きません/見 に いきません/み に いきません/観ません/観 に 行きません) か。
    wrong: 見ました
    why: An invitation is a negative question, *見ませんか* (mimasen ka).
  buy-cake:
    translate: Let's buy a cake.
    answer: ケーキ を (買いましょう/かいましょう)。
    wrong: 買いません | が
    why: Replace the *ます* (masu) of *買います* (kaimasu) with *ましょう* (mashō).
