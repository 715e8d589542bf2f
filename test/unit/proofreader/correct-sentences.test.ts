import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/content/languages';
import { createProofreader } from '@/rules/proofreader';
import { listCorrectSentences } from '@/scripts/content/proofreading/pack-lexicon';
import { GENERATED_DIRECTORY } from '@/scripts/paths';
import type { Pack } from '@/types/pack';
import type { ProofreadingData } from '@/types/proofreading';

/** Model-written correct sentences that resemble errors, separated by `|` or a line break. */
const TRICKY_SENTENCES: Record<string, string> = {
  es: `
    La ayudo con la tarea. | Los cuenta dos veces. | Ella los cocina con ajo. | La dejo en casa.
    Las compro mañana. | Yo la regalo. | Él las firma hoy. | La visitas poco. | Los pinta de azul.
    ¿La cuentas tú? | La extraño mucho. | La baño cada noche. | Se los presta. | No la toco.
    El agua fría es buena. | Un águila blanca vuela. | Tengo mucha hambre. | Esta aula es grande.
    La misma agua de siempre. | Toda el agua está sucia. | El alma es eterna. | Una buena arma.
    Nací en 1998. | En 2020 trabajo no había. | Vivo en Juárez 25 colonia Centro.
    Es el número 5 planta baja. | La habitación 12 cuesta más. | A las dos como. | A las ocho ceno.
    Son las tres y cuarto. | Los dos trabajan. | El 5 de mayo es fiesta. | Talla 38 color negro.
    Compro dos mañana. | Tengo veintiún años. | Cuesta 1 peso. | Tengo treinta y un años.
    Las mil y una noches. | Dos por ciento. | De 9 a 5 trabajo. | Mi tío tiene dos mil pesos.
    La estudiante es alta. | La cliente paga. | El artista pinta. | La testigo habló. | Es un pirata.
    La piloto y la modelo. | El policía llamó a la policía. | El cura no tiene cura. | La juez llegó.
    El guía lee la guía. | La capital y el capital. | El mar y la mar. | La radio y el radio.
    Me gusta el rosa. | Es una médico excelente. | El pijama es nuevo. | Quiero un tequila.
    La mano derecha. | La foto es bonita. | El día está bonito. | El idioma es difícil. | El sofá es cómodo.
    Este cuesta más. | Esta trabaja bien. | Ese canta mal. | Este vino ayer. | Esa vino sola.
    Uno compra pan y otra leche. | Unos beben vino y otros cerveza. | Cada una trabaja.
    Trabajo mucho los lunes. | Como poco pan. | Te quiero mucho mamá. | Para muchos trabajo es vida.
    El paraguas y los paraguas. | La crisis y las crisis. | Mi cumpleaños es hoy. | El microondas sirve.
    Tiene ojos azul claro. | Compré camisas verde oscuro. | Una casa de campo bonita.
    Un perro y una gata blancos. | Las lenguas china y japonesa. | Salió de una fiesta furioso.
    Llegó a su casa cansado. | Hago la tarea rápido. | Esta semana es bueno descansar.
    Es un vestido de una pieza precioso. | Tengo un poco de agua fría. | La sopa está un poco fría.
    La gente es amable. | Mi familia son mis amigos. | La mayoría son buenos. | Mi pasión es música.
    Ella y yo somos altos. | Tú y él son amigos. | Yo era alto. | Yo como pan. | Ella como siempre.
    Yo creo que sí. | Él nada bien. | Yo nada sé. | ¿Yo ir allí? | Ella creo que no viene.
    Me gusta leer y escribir. | Me gustan el cine y la música. | Me gusta los sábados dormir.
    Le gusto a Ana. | Me gusta cómo cantas. | Lo que quiero es dormir. | Si quiero voy.
    Voy a El Paso. | Es de El Salvador. | Hablo de él. | Leí El País. | Vivo en Los Angeles.
    Sólo quiero éste. | El video es corto. | ¿Vos sabés? | Mirá esto. | Contame algo. | Sentate aquí.
    Vosotros habláis bien. | Hacia el norte. | Practico y publico. | Es una persona seria.
    Esta es mi casa. | Me llevo esta. | Quiero esta en rojo. | Esta bien hecha tarta es tuya.
    ¿Que si quiero? | ¿Como tú? | Donde vivo llueve. | Cuando puedas, ven. | El que es bueno gana.
    Me llamo Maria Garcia. | Sofia es mi amiga. | Angel y Jose vienen. | Andres canta. | Raul y Ramon.
    Me gusta el heavy metal. | Uso un router wifi. | Veo Breaking Bad. | Mi correo es maria.dias@tambien.com
    Soy de Lima. | Es cansado viajar. | La boda es en Lima. | ¿Dónde es la fiesta? | Son dos años.
    Busco a mi madre. | Veo Toy Story. | Conozco México. | Gracias, para mí nada. | Ya no quiero más.
    Te espero que hace frío. | Voy a la una. | El poder y el deber. | Al llegar, llamé. | Es lo mismo.
    Lo primero es comer. | Quiero uno grande. | Es mucho más caro. | Todos la quieren. | Está mejor hoy.
    Hola, Sr. Rios. | Rocio es mi amiga. | No puedo tengo clase. | Yo puede que vaya. | ¿Se la peso?
    Gracias por todo mi amiga. | Tengo 30 trabajo en un banco. | Tienes razón guapo. | ¿Cuánto ganas?`,
  fr: `
    Je la porte. | Il le montre. | Elle les garde. | Tu la livres demain. | On le place ici.
    Je le cuisine bien. | Il la conseille. | Je les aime. | Il la ferme. | Nous le devons.
    Mon amie est là. | Son école est grande. | Ton idée est bonne. | Mon ancienne voiture.
    Le haricot et la hauteur. | Le huit mai. | Le onzième jour. | Le yaourt est bon. | La honte.
    Le oui gagne. | Je hais ça. | De un à dix. | Fais-le encore. | Puis-je entrer ? | Est-ce ici ?
    Est-ce à toi ? | Ce à quoi je pense. | Si on veut. | Si elle aime. | Mets-la ici. | Ai-je assez ?
    Né en 1998. | J'habite 5 place Monge. | Au 10 avenue Foch. | Le 3 mai. | Chambre 12 porte gauche.
    Il est deux heures. | Ligne 4 direction nord. | Vingt et un ans. | Deux pour cent. | Les deux marchent.
    J'en veux deux taille M. | Taille 38 couleur noire. | Il coûte 1 euro. | 1,5 kilo de pommes.
    Une élève et un élève. | Une enfant sage. | La professeur parle. | Ma collègue arrive. | La ministre.
    Le tour et la tour. | Le poste et la poste. | Un livre et une livre. | Le mode et la mode.
    Un après-midi et une après-midi. | Le voile et la voile. | Le critique écrit. | Un guide.
    Quelque chose de bon. | Personne n'est content. | Des yeux marron. | Des robes orange.
    Une jupe vert foncé. | Les drapeaux français et anglais. | Elle a l'air content. | Elle parle fort.
    Ces fleurs sentent bon. | La robe coûte cher. | Un sac à main noir. | Une salle de bains grande.
    On est contents. | Vous êtes prête ? | Nous sommes prêtes. | Je suis allée. | Tu es venue.
    Il nous regarde. | Elle vous attend. | Toi et moi sommes amis. | Paul et elle sont là.
    Je suis un cours. | Je peux et je puis. | Il paye et il paie. | J'essaye. | Je m'assois.
    Je vis ici. | Il vit la mer. | Que je sois là. | Il s'est tu. | Vous voir me plaît. | Nous deux.
    J'ai monté la valise. | J'ai été malade. | Il a descendu l'escalier. | J'ai à faire.
    Je viens de le voir. | Il pense à les inviter. | J'ai oublié de le dire. | Afin de le pouvoir.
    Ce n'est pas de la soupe. | Je ne parle pas du film. | Je n'ai pas de la chance mais du talent.
    Il a la clé. | Paul a Marie au téléphone. | Thé ou café ? | Sur la table. | Du pain. | Il la voit.
    Le maitre et la boite. | Ça coute cher en aout. | Un oeuf et ma soeur. | Une cuiller et une clef.
    Écoutez Marie Dupre. | Eric et Chloe arrivent. | Je m'appelle Zoe. | Leo chante. | Amelie danse.
    J'aime le heavy metal. | Un week-end cool. | J'écoute Massive Attack. | Septante euros.
    Je vais au Havre. | Je vais en Avignon. | Je suis à Paris. | Je travaille à France Télévisions.
    Il faut que nous allions. | Il ne veut que toi. | Le son est bon. | Le ton monte. | L'un parle.
    Tout le monde dort. | Ils ont tous la clé. | Elle est tout heureuse. | Mes père et mère.
    Les lundi et mardi. | Le bus et le prix. | Un grand-père. | La grand-mère. | C'est plus que bon.`,
  de: `
    Ist das Milch? | Das macht Spaß. | Der Frau geht es gut. | Der Katze ist kalt. | Das sind die Lehrer.
    Ich helfe der Frau. | Ein Kind, das Milch trinkt. | Was für ein Mann! | Was ist das für ein Hund?
    Ich fahre mit dem Bus. | Ich komme mit der Bahn. | Meiner Meinung nach ein Fehler.
    Ist von hier aus der Weg kurz? | Das ist mit das Beste. | Nach und nach die Arbeit machen.
    Ich habe ein paar Fragen. | Ich habe ein bisschen Zeit. | Ich habe keine Kuchen. | Der See und die See.
    Zwei Kaffee, bitte. | Drei Glas Wein. | Es kostet 5 Euro. | Um 8 Uhr. | Viele Grüße. | Am 3. Tag.
    Ein schön gedeckter Tisch. | Sie kommt. | Sie kommen. | Er komme morgen. | Ich glaub das. | Ich hab Zeit.
    Ich habe es gewusst. | Wir haben Besuch bekommen. | Ich habe das Auto gefahren. | Du meine Güte!
    Heute ihr Geburtstag! | Die Zimmer sind frei. | Das Essen ist gut. | Ich bin Anna Koch.
    Das ist die Frau, für die Geld wichtig ist. | Ein Land, in dem Milch teuer ist. | Mein Gott!`,
  it: `
    La porto io. | Lo compra lei. | La lavoro a mano. | Le regalo un libro. | Gli telefono domani.
    La mano è piccola. | Il problema è serio. | Le uova sono buone. | Le braccia sono lunghe. | La foto è bella.
    Il cinema è nuovo. | I cinema sono chiusi. | Le città sono belle. | La cliente paga. | La collega parla.
    Il fine e la fine. | Due caffè. | Tre euro. | Sei medico? | Alle due pranzo. | Nel 1998. | Ho ventun anni.
    Sono due anni che studio. | Mia madre canta. | Mio caro amico! | Casa mia è qui. | Colpa mia.
    Un'amica e un amico. | Lo iodio. | Il sole e lo zio. | Ne ho uno nuovo. | Uno lavora e una studia.
    Mi piace la sera leggere. | Ha passato un anno qui. | Lei è stanco, signore? | Il papa parla. | La meta è vicina.
    E' vero. | Perche' piu' tardi? | Una storia infinita. | Abito in Via Roma. | Lui e lei sono qui. | Tu parla!
    Le signore arrivano. | La signora è qui. | Vado a La Spezia. | Io sono e loro sono.`,
  pt: `
    Eu a ajudo. | Ele o conta. | Vou a pé. | Andei a cavalo. | Daqui a dias. | A caminho de casa.
    O problema é sério. | A mão é pequena. | O dia está lindo. | A foto é bonita. | Os avós chegam.
    O ônibus e os ônibus. | Às duas almoço. | Em 1998. | Tenho vinte e um anos. | Duas horas. | Dois mil reais.
    A gente vai. | Ele nos ajuda. | Nossa, que lindo! | Cada um conta uma história. | A estudante chegou.
    Apesar de o carro ser velho, anda. | Gosto de a ver. | O gosto é bom. | Eu gosto, mãe. | Gosto sim.
    Se eu puder, vou. | Para eu ter tempo. | Sei o nome. | Tu falas bem. | Estou a falar. | Eu é que pago.
    Ela tem 20 anos. | São vinte anos. | Maria e Antonio chegam. | Esta é minha. | Os pais dela. | Ele pode e ela pôde.
    A secretaria abre. | Ele duvida. | Eu pratico. | Um milhão de pessoas. | O meu é novo.`,
  el: `
    Η οδός είναι μεγάλη. | Η γιατρός ήρθε. | Το κρέας είναι καλό. | Το λάθος είναι μικρό. | Το γάλα είναι εδώ.
    Θέλω ένα καφέ. | Θέλω έναν καφέ. | Θέλω μία μπίρα. | Θέλει ο φίλος μου. | Βλέπω ο καιρός χάλασε.
    Θέλω ο γιος μου να διαβάζει. | Είναι ένας φίλος. | Μαρία, πού είσαι; | Η Μαρία μένει εδώ. | Αν μπορώ πάω.
    Ό,τι θέλω κάνω. | Μου αρέσει τα βράδια να διαβάζω. | Μου αρέσει το βιβλίο. | Να, δεν ξέρω. | Σου το λέω.
    Πότε θα έρθεις; | Ποτέ δεν πάω. | Μια φορά. | Δυο παιδιά. | Για σένα. | Ποιος είναι; | Γεια σου. | Πιο καλά.
    ΚΑΛΗΜΕΡΑ ΣΑΣ. | Το αυτοκίνητό μου. | Ωραία, νερό! | Δύο ευρώ. | Θα πιω νερό. | Σ' αγαπώ. | Ο γιος μου.`,
  tr: `
    Saatler geçti. | Saatte bir gelir. | Harfler zor. | Roller değişti. | Kitap da güzel. | Ev de büyük.
    Onlar iki kardeşler. | Kırk haramiler. | Yemeği yedi çocuklar. | Saat beş arkadaşlar. | Masanın altı kitaplar dolu.
    İki kitap aldım. | Benim için su var. | Benim arabam var. | Bu benim. | Benim de param yok. | Bu kitap güzel.
    Bu akşam okudum. | O kitap okuyor. | Geliyor mu? | Geliyorlar mı? | Geldin mi? | Geliyor muydun?
    Seni bekliyorum. | Onu seviyorum. | Sana bakıyorum. | Sütü iç. | Saati sordum. | Ankara'da yaşıyorum.
    Mehmet'te kaldım. | Geliyormuş. | Eve gider. | Su içer. | Yorumu okudum. | Adada yaşıyor. | Sütten yapılır.`,
  ja: `
    きれいでした。 | 嫌いでした。 | 有名でした。 | 高かったです。 | 高いです。 | 高いでしょう。 | 高いだけです。
    いいじゃないですか。 | いいじゃありませんか。 | 幸いでした。 | お互いでした。 | 高いのが好きです。 | 安いのは本です。
    だれが来ますか。 | 誰はばかることなく話す。 | これはどれですか。 | 店に行きます。 | 家に飲みに来ます。
    公園に遊びに行きます。 | 若いうちに勉強します。 | 猫がいます。 | 犬の絵があります。 | 先生に質問があります。
    彼を好きになった。 | 日本語を上手に話します。 | 見てください。 | 借りています。 | 飲んでください。
    りんごが二つあります。 | 学生が二つ食べました。 | 静かに話します。 | 猫好き人口が多い。 | 見るとますます好きになる。`,
  zh: `
    我是学生。 | 我是很忙。 | 他是高兴的。 | 我是累了。 | 天是冷，但是很好。 | 我有三本书。 | 他看了四书。
    十二个人。 | 第二天。 | 二月二号。 | 二十个。 | 二位请坐。 | 星期二个人有事。 | 这是二本大学。 | 零点二个。
    这不有趣。 | 他不有名。 | 这不有人吗？ | 我没有钱。 | 我明天去。 | 我去今天的晚会。 | 我住在上海。
    钱没了。 | 他三天没来了。 | 你知道他是谁吗？ | 你要什么吗？ | 有谁在吗？ | 他比我更高。 | 比赛很好。
    对比很大。 | 也许他是对的。 | 我有一朋友在北京。`,
  ko: `
    책을 읽어요. | 마을에 살아요. | 가을을 좋아해요. | 사과를 먹어요. | 먹는 사람이에요. | 아이가 와요. | 나이가 많아요.
    고양이가 있어요. | 음악가 친구가 있어요. | 작가가 됐어요. | 물가가 비싸요. | 국가가 커요. | 사진가 한 명.
    누구는 좋고 누구는 싫어요. | 누가 왔어요? | 누구를 만나요? | 집에 가요. | 집에 와서 먹어요. | 아침에 공부해요.
    커피가 좋아요. | 커피를 좋아해요. | 이 시는 좋아요. | 세 시예요. | 십삼 시. | 하나 주세요. | 둘 다 좋아요.
    하나 살게요. | 좁아요. | 잡아요. | 안 좋아해요. | 안 피곤해요. | 집 안 청소해요. | 민준이예요. | 지은이 와요.`,
  hi: `
    मेरी किताब यहाँ है। | मेरा किताब पढ़ना ज़रूरी है। | मेरा चाय का कप। | मेरी दोस्त आई। | मेरी डॉक्टर अच्छी है।
    मेरी पानी की बोतल। | मेरा दुकान में काम है। | उसका शादी में जाना ठीक है। | मैं चाय पीता हूँ। | मैं चाय पी चुका।
    मैं किताब लाया। | मैंने चाय पी। | राजा ने कहा। | पिता से पूछो। | भाषा में। | बच्चा का बच्चा। | मुझे चाय पसंद है।
    मैं उसे पसंद हूँ। | आप कैसे हैं? | आप कैसी हो? | आपका घर कैसा है? | आप कैसा खाना चाहते हैं? | मैं हूँ ना।
    मुझे काम है। | मुझे कार चाहिए। | मैं और मेरा भाई। | वह मेरा काम करता है। | मैं अपना काम करता हूँ।
    यह पर वह नहीं। | वह कमरे में है। | मेरा नाम राम है।`,
  ar: `
    البيت كبير. | البيت الكبير جميل. | السيارة كبيرة. | باب السيارة كبير. | هذا باب غرفة صغير. | مدير المدرسة جديد.
    غرفة الفندق كبيرة. | هذه غرفة فندق صغيرة. | هذه كتب. | هذه بيوت كبيرة. | هذا خليفة. | هذه شمس. | الباب الكبير.
    فتح المفتاح الباب. | طلاب كثيرون. | كتب كثيرون رسائل. | قرأت كتب كثيرين. | أريد أن أكون طبيبا. | أنا طالب.
    أنا أكون سعيدا هنا. | هي تكتب. | هو يكتب. | هي يحبها الجميع. | أنا يعجبني هذا. | ثلاثة كتب. | مئة كتاب.
    ثلاثة عشر كتابا. | لم أذهب. | لِمَ ذهبت؟ | ما ذهبت. | الساعة ثلاثة يوم الجمعة. | اَلْبَيْتُ كَبِيرٌ.`,
};

const ENGLISH_SENTENCES = [
  'How do you say "tres gato" in this language?',
  "I don't understand, can you repeat that please?",
  'A table for two, please.',
  'I went to a cafe near the cinema in my region.',
  'Sorry, what does je ai mean?',
  'Television, religion, opinion',
  'No idea',
];

function readGeneratedFile<T>(name: string): T {
  return JSON.parse(readFileSync(path.join(GENERATED_DIRECTORY, name), 'utf8')) as T;
}

describe.each(LANGUAGES.map(({ code }) => code))('the %s proofreader', (code) => {
  const proofread = createProofreader(
    readGeneratedFile<ProofreadingData>(`proofreading/${code}.json`),
  );
  const listChanges = (sentences: string[]): string[] =>
    sentences.flatMap((text) => {
      const { corrected } = proofread(text);
      return corrected === text ? [] : `${text} → ${corrected}`;
    });

  test('changes no correct sentence of its pack', () => {
    expect(listChanges(listCorrectSentences(readGeneratedFile<Pack>(`${code}.json`)))).toEqual([]);
  });

  test('changes no correct sentence that resembles an error', () => {
    const sentences = (TRICKY_SENTENCES[code] ?? '').trim().split(/\s*[|\n]\s*/);
    expect(listChanges(sentences)).toEqual([]);
  });

  test('changes no English sentence', () => {
    expect(listChanges(ENGLISH_SENTENCES)).toEqual([]);
  });
});
