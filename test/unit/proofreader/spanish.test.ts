import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createProofreader } from '@/rules/proofreader';
import { GENERATED_DIRECTORY } from '@/scripts/paths';
import type { ProofreadingData } from '@/types/proofreading';

/** Model-written correct sentences that resemble errors, separated by `|` or a line break. */
const CORRECT_SENTENCES = `
  La casa de mis padres es muy bonita. | El precio de las casas es muy alto.
  La mayoría de los niños son muy simpáticos. | Un grupo de chicas estaban cansadas.
  El hermano de Ana y su novia son simpáticos. | Mi padre y mi madre están contentos.
  Los niños y las niñas están cansados. | La diferencia entre el té y el café es pequeña.
  Mi hermana es buena persona. | Mi padre es buena gente. | Ella es alta, pero bueno, no importa.
  La sopa está rica, guapo. | La tienda está justo en la esquina. | La llave está bajo la mesa.
  Ella fue rápido a casa. | Ella es médico en Lima. | Ella es un genio.
  Él es una persona amable y generoso con todos. | Él es una estrella.
  La película es de terror y muy larga. | Salió de la peluquería guapísimo.
  Volvió de las vacaciones moreno. | Llegó a la fiesta muy guapo. | Ella miró el cuadro pensativa.
  Juan abrió la puerta nervioso. | Ana leyó el mensaje curiosa.
  Los niños esperaban la cena ansiosos. | Entró en la sala silencioso. | Volvió de la guerra rico.
  Salió de la prueba victorioso. | Pinté las paredes de blanco. | Compré camisas azul marino.
  Tiene los ojos verde claro. | Pasamos las vacaciones genial. | Hace a las personas felices.
  Hablan con sus padres chino. | Aprendo en la escuela italiano. | Enseña a los niños coreano.
  Dio en la prueba positivo. | Considero a mi hermana necesaria.
  Tengo una casa grande y él un piso. | Vi una película larga y aburrida.
  Tiene el pelo largo y bonita sonrisa. | Yo que tú iba. | Yo la verdad no sé.
  Tú come tranquilo. | Tú dime qué hago. | Tú solo escucha. | Tú siempre di la verdad.
  Ella y yo fuimos al cine. | Si yo fuera rico, viajaría. | Cuando yo llegue, te llamo.
  Cuando llegue a casa, dile que fui al banco. | Quizás yo llegue tarde.
  Tal vez me quede en casa. | Me guste o no, voy. | Espero que vengas y me ayudes.
  Quiere que cocine y limpie. | Le pedí que venga y me ayude. | Compré pan y tomate.
  Fui al cine y al baile. | Comí carne y filete. | Tuve clase de canto y baile.
  Mi hermano pidió té y mi hermana jugo de naranja. | Con mi madre paso los domingos.
  A mi hermano le compro un libro. | Mi madre, creo, está en casa. | Mi madre creo que viene.
  El libro lo dejo en la mesa. | Antes no me quería, pero ahora me gusto.
  Mi amigo, tienes razón. | Mis amigos, vamos a comer. | Mi familia somos cuatro.
  Mi familia son cinco personas. | La gente que conozco es amable.
  Los niños hace tiempo que no vienen. | Mis padres, mi hermano y mi tía viven aquí.
  Mi padre, mi madre, mi hermana viven allí. | Los estudiantes los conoce bien.
  A mis padres les gusta bailar. | A él se le olvidó. | Ella se gusta mucho.
  A ella y a él les gusta. | Me gustan el cine y la música.
  Me gustan mucho la playa, el sol y el mar. | Lo que más me gusta de viajar es comer.
  ¿Qué te gusta de vivir aquí? | Debe de ser tarde. | Espero a tener dinero.
  Necesito a mi madre. | Te quiero a pesar de todo. | Puedo a partir de mañana.
  No puedo de tanto reír. | Necesito que estudiar sea divertido. | Es fácil de entender.
  Es difícil a veces. | Está decidida a viajar. | Fue un intento de ayudar.
  Tengo el deseo de viajar. | Tengo el gusto de presentar a Ana. | Encantado de conocerte.
  Después, comer fue imposible. | Antes viajar era caro, ahora es barato.
  Antes comer fuera, decía mi abuela, era un lujo. | Después la cena, luego el baile.
  Hay miles aquí. | El autobús para cerca. | El tren para llegando a Lima.
  Es una foto de Fernando. | Es para mañana. | Café sin leche. | Voy a casa.
  Vamos a cenas elegantes. | Va a pie. | Es ropa para baile. | Sin falta voy.
  Es un libro para consulta. | Vine sin aviso. | Es una zona sin cobro. | Tengo que ir.
  Lo único que tengo que funciona es esto. | Busco por internet. | Lo busqué por el hotel.
  Llegó en un taxi. | Llegamos en el tren de las dos. | No hay más que dos días.
  Un día aquí vale más que diez años allí. | Trabajo más que dos años atrás.
  Es tan alto que ella no lo alcanza. | Durante día y noche llovió. | Fue de escuela en escuela.
  Todos, estudiantes y profesores, vinieron. | Son todas personas amables.
  Abrimos de 9 a 5 de la tarde. | En domingo no trabajo. | En sábado era imposible.
  Confío en el lunes. | Asistió la clase entera. | Asistió mi hermano.
  Va a ir España a la final. | ¡Vamos México! | ¡Vamos España, tú puedes!
  Me va a ayudar mi hermano. | Nos viene a visitar mi abuela mañana.
  Mañana va a llamar mi madre. | Al llamar mi madre, salí. | Te quiere conocer mi padre hoy.
  Quiero conocer gente nueva. | Quiero visitar los museos. | Ella ama la música.
  Sin ayudar los padres, es difícil. | Ahí está un amigo. | Mi madre está un poco cansada.
  Ella está de vacaciones. | Mi padre es enfermo del corazón. | La mejor forma es practicando.
  El viaje es cansado. | La fiesta es cerca de mi casa. | La clase es en Madrid.
  La casa es ocupada por turistas. | Habían muchas veces intentado salir. | Ha de ser tarde.
  He aquí la respuesta. | No creo que sea verdad. | No sé para qué sirve.
  Creo que es posible que llueva. | Lo que es importante es que vienes.
  Espero que te sientas bien. | Quiero que creas en mí. | Quiero que se siente aquí.
  Ojalá que nada cambie. | Espero que entre pronto. | Quiero que mañana vengas.
  Espero que sobre comida. | Para que conste, vine. | Esta en cambio es barata.
  Me gusta más esa que esta en realidad. | Compré esa camisa y esta en Lima.
  La chica esta en realidad no sabe. | Para mí casa y familia son lo mismo.
  Para mí mañana es mejor. | ¿Está mañana en casa? | ¿Está Ana? | Él médico y ella abogada.
  Eso cuesta mucho. | Con esto termino. | De eso hablo. | Esto papá no lo sabe.
  Por esto motivo a mis alumnos. | A eso vengo. | Tanto niños como adultos vienen.
  Por tanto problemas no hay. | Los dos días llovió. | A las dos clases no hay.
  Dame las dos, amigos. | Uno bebe vino y otro cerveza. | Le di a otro comida.
  Es uno de mis colegas. | Es uno de las afueras. | Tengo mal las piernas.
  Tiene mejor las manos. | Su mal genio es famoso. | El mal tiempo llegó. | La mejor es Ana.
  El segundo plato llegó. | La segunda cuesta más. | El famoso cantante llegó.
  El propio Juan vino. | La gran mayoría vino. | Ella es el cantante de la obra. | El cura llegó.
  La radio suena. | El guía habla. | La modelo posa. | El capital crece. | El Real Madrid ganó.
  Si quieres la compro. | Cuando puedo la visito. | Si tienes los vendo. | Cuando llega la abrazo.
  Siempre que viene la beso. | Si necesita la apoyo. | Cuando quiere las cambio.
  Como sabes la respeto. | La estudio de noche. | La recuerdo de niña.
  Los ayuda de vez en cuando. | La cambio de sitio. | Los cocina de otra forma.
  La peso de nuevo. | Este ayuda de verdad. | Este cocina de maravilla. | El de la esquina es mío.
  Voy con el de Ana. | Hablé con el entonces presidente.
  Con el mucho trabajo que tengo no puedo. | Con el siempre amable Juan.
  La sonata está en mi menor. | Quiero mi papa con queso. | Camina hacia el sol.
  Él se rio mucho. | La universidad publica libros. | Una universidad publica en inglés.
  Es una mejora lenta y continua pensando en todos. | Yo no sueno bien.
  Me encanta el reguetón y la bachata. | Comimos chilaquiles, pozole y tlayudas.
  Ahorita voy, mijo. | Está padrísimo tu cuartito. | Mándamelo por whatsapp.
  Vos sabés que podés venir. | Vení y sentate. | Hacé la tarea y decime.
  Estoy chateando y tuiteando. | Juego al pickleball y al lacrosse.
  Me gusta el ramen, el sushi y el boba. | Compré unos jeans y una laptop.
  Es una influencer muy conocida. | Vi un reality y un thriller.
  Pedí un cappuccino y un croissant. | Mi amiga melissa vive aquí. | Isabella y Gianna cantan.
  Comí tagliatelle al pesto. | Vosotros tenéis razón. | Sentaos y comed. | Ella es mayor que yo.
  Son mayor problema que antes. | Somos gran parte del equipo. | Están cerca de aquí.
  Ellos están igual de cansados. | Las flores son rojo intenso.
  Mis colores favoritos son azul y verde. | La bandera es roja y blanca.
  Las banderas son rojo, blanco y azul. | La foto es blanco y negro. | Mi meta es ser rico.
  La verdad es bueno saberlo. | Esta vez es necesario para todos.
  La primera vez fue raro para mí. | El lunes está cerrada por obras.
  Toda la semana está ocupado con eso. | La entrada es gratis. | Su alteza está cansado.
  Mi amor está cansada hoy. | Mi vida, estás loco. | Mi bebé está enferma. | Mi jefe está enojada.
  Mi personaje favorito es alta y rubia. | El agua del lago está fría. | El área es pequeña.
  El arte moderno es raro. | Las artes son bellas. | El examen de la profesora fue difícil.
  Todo el viaje estaba cansada. | El primer trimestre estaba nerviosa.
  El semestre pasado estaba muy ocupada. | Este curso está muy contenta.
  Las vacaciones pasadas estaba enferma. | Si la cocina está sucia, limpio.
  Cuando la veo está cansada. | Cuando la llamo está ocupada. | Si lo compro es barato.
  Cuando la visito está contenta. | Cuando la abrazo está tranquila.
  Hoy me levanté temprano y desayuné con mi familia.
  Mi mejor amiga, que vive en Chile, es muy generosa.
  Las personas que conocí en el viaje eran muy amables.
  La vida de los famosos es muy complicada. | El novio de mi hermana es muy alto.
  La madre de mis amigos está enferma. | Una de las chicas está cansada.
  Ninguno de los dos es rico. | Cuando era niño, mi abuela me cuidaba.
  Si mi hermano quiere, vamos todos. | Dice que yo llegue temprano.
  Prefiero que tú cocines, yo limpie y él compre. | Aunque yo gane, no iré.
  Mientras yo trabaje aquí, todo irá bien. | Pase lo que pase, yo estaré.
  Llegue temprano y firme aquí. | Compre pan y leche, por favor.
  Cuando termine, mi madre dijo que iríamos. | Cuando llegue el tren que perdí, subo.
  Cuando me gradúe, quiero viajar. | Es una ciudad muy cerca del mar.
  Hay una tienda muy cerca de aquí. | Tengo una reunión muy temprano en la mañana.
  Tengo clases muy seguido. | Hay un gato bajo la cama. | Es una casa muy estilo colonial.
  Tiene la cabeza muy en las nubes. | Tengo los pies fríos. | Es la hora, listo.
  Hay comida preparada para todos. | Son las fiestas más importantes del año.
  Eran mayor y menor respectivamente. | Mis padres son realmente amables.
  Los que están aquí son amables. | Lo que son es increíble. | Donde están, normal que llueva.
  Tengo amigos en Ciudad Real. | Tengo dos camisas talla grande.
  Compré dos pizzas tamaño familiar. | Quiero dos cafés, grande y pequeño.
  Hablo con mis amigos normal. | Hago las cosas normal. | Tengo clases de historia mundial.
  Estudio relaciones internacionales. | Hay centros de salud mental.
  Voy a clases de música clásica. | Es un libro de cocina mexicano.
  Compré una mesa de madera antigua. | Voy en coche nuevo. | Es profesor de literatura muy famoso.
  Trabaja de guía turístico. | Tengo un amigo y una amiga mexicanos.
  Vendo ropa y zapatos nuevos. | Es un plato de arroz y carne delicioso.
  Es una tienda de libros y discos muy famosa. | Es un día de sol y playa perfecto.
  Tengo una clase de lengua y cultura interesante. | Es de noche oscuro. | Es a veces divertido.
  Es sin duda hermoso. | Es por naturaleza tímido. | Es de verdad bonito.
  Es en realidad pequeño. | Fue en parte bueno. | Es con frecuencia ruidoso.
  Es para los niños muy importante. | Resulta a la vez divertido y útil.
  Parece a primera vista sencillo. | Es para mi madre necesario. | Era por suerte nuevo.
  Me parece la idea buena. | ¿Es la casa nueva? | ¿Es para tu hermana difícil?
  Hace la vida más fácil. | Hace a los niños más fácil aprender. | Tiene a veces buena suerte.
  Tengo en casa poco espacio. | Hay en la ciudad buenos hoteles.
  Tiene en la cara pequeños lunares. | Dio a su hijo nuevas ideas.
  Compré a mi madre hermosos regalos. | Ofrece a los turistas excelente comida.
  Mi hermana no se llama Ana. | Mi hermano se fue y yo me quedé.
  Mi padre trabaja y mi madre estudia. | La chica que vi era alta.
  El profesor nos dijeron que no viene. | Mis padres me parece que vienen.
  Los niños no hay que dejarlos solos. | Ellos se ve que no quieren. | Nosotros nos vamos.
  Ustedes se quedan. | Usted no se preocupe. | Ella siempre me pregunto si vendrá.
  Yo también, dijo ella. | Yo no, ¿vienes? | Ella no sé. | Él no recuerdo dónde vive.
  Quiero ayudar. | Pueden ayudar los vecinos si quieren. | Tiene que ayudar la gente.
  Voy a ver mi casa. | Mi madre enseña español. | Ella ayuda mucho. | Voy la semana que viene.
  Fui el lunes. | Fuimos el centro de atención. | Se fue la luz. | Me dieron la oportunidad ayer.
  Si tengo la oportunidad viajar será fácil. | Espero que viajar no cueste mucho.
  Estoy muy emocionada para dormir. | Estoy demasiado cansado para salir.
  Flores tienen en el mercado. | Tacos pueden ser. | Vacaciones son vacaciones.
  Es lugar común decirlo. | Se lo dije todo que conste. | La gerenta y la clienta hablan.
  Compré una cubeta, un sartén y una charola. | Mi tía es lideresa.
  Qué chido, qué bacán, qué chévere. | Tengo chamba en la alberca. | Voy en guagua a la bodega.
  El profe y la seño llegaron. | La peli estuvo buenaza. | Mi compa tiene una troca.
  Hicimos una pijamada. | Me encantan las pupusas, baleadas y arepas. | Soy mesera y bartender.
  La clase es larga pero bueno. | Mi clase de la tarde es chino.
  La tienda es cerca de cien años más vieja. | Mayoría de edad a los 18.
`;

const dataPath = path.join(GENERATED_DIRECTORY, 'proofreading/es.json');
const proofread = createProofreader(JSON.parse(readFileSync(dataPath, 'utf8')) as ProofreadingData);

test('changes no correct sentence that resembles an error', () => {
  const sentences = CORRECT_SENTENCES.trim().split(/\s*[|\n]\s*/);
  expect(sentences.map((text) => proofread(text).corrected)).toEqual(sentences);
});

test.each([
  ['Es un ciudad muy antiguo con mucha historia.', 'Es una ciudad muy antigua con mucha historia.'],
  ['Los clases son largo y aburrido.', 'Las clases son largas y aburridas.'],
  ['La comida en México es muy delicioso.', 'La comida en México es muy deliciosa.'],
  ['Mi familia son muy grande.', 'Mi familia es muy grande.'],
])('makes every word of "%s" agree with the noun', (text, expected) => {
  expect(proofread(text).corrected).toBe(expected);
});

test.each([
  ['ellos pensan', 'ellos piensan'],
  ['nosotros quieremos', 'nosotros queremos'],
  ['él dormió', 'él durmió'],
  ['ellos tenieron', 'ellos tuvieron'],
  ['yo saliría', 'yo saldría'],
])('restores the irregular form in "%s"', (text, expected) => {
  expect(proofread(text).corrected).toBe(expected);
});
