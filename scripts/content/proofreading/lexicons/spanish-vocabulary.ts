import { splitWords } from '@/scripts/content/proofreading/notation';

/** Lemmas that learners use often, besides the pack's. The dictionary has no frequencies. */
export const FREQUENT_LEMMAS = splitWords(`
  aceptar acompañar actuar admirar adoptar afectar alquilar almorzar amar andar animar aparecer
  apreciar asustar aumentar besar caer cantar casar causar celebrar cenar cerrar charlar chocar
  comenzar competir completar componer comprender comunicar conducir considerar construir contar
  continuar contribuir convertir cortar crear criar cumplir decidir dedicar defender demostrar
  desarrollar describir descubrir desear despertar destruir dibujar dirigir diseñar divertir divorciar
  duchar durar emigrar empacar enamorar enfocar enojar entrenar escalar escapar escoger esquiar existir
  experimentar explorar expresar fallecer fascinar golpear grabar graduar gritar imaginar importar incluir
  influir inspirar interesar lanzar levantar luchar mandar mantener matar mentir mirar montar mostrar
  motivar mover mudar obtener ocurrir odiar ofrecer ordenar organizar parar participar pasear patinar
  pelear pescar pintar planear practicar preocupar preparar presentar producir proteger publicar quedar
  realizar regalar regresar relajar repetir representar respetar responder sacar sacrificar saltar
  salvar sentar sentir significar sobrevivir sonar soñar sorprender sufrir sugerir tratar vestir volar

  accidente actitud actividad actor actriz adolescente adulto aeropuerto álbum alegría ambiente amistad
  animal aniversario ansiedad apariencia apartamento apoyo arquitectura artista atención atleta
  atracción aventura bailarín baloncesto básquetbol béisbol belleza biblioteca bicicleta biología
  cafetería campeón campeonato canción cantante carácter característica carrera castillo catedral
  celebración celebridad ciencia colegio comedia comediante compañero compañía competencia computadora
  comunicación comunidad concierto conclusión conexión confianza consejo conversación cultura desastre
  desierto diferencia dificultad diversión dormitorio economía edificio educación ejemplo ejercicio
  emoción energía enfermedad enfermero entrenador equipo escritor especialidad especialización
  estadística estrés éxito experiencia felicidad filosofía fotografía futbolista futuro generación
  gimnasio gobierno graduación guitarra habilidad hamburguesa héroe historia hospital identidad iglesia
  importancia industria influencia información ingeniería ingeniero inmigrante inspiración instrumento
  inteligencia jugador laboratorio lenguaje literatura maquillaje matemáticas matrimonio mayoría
  medicina memoria miembro millón montaña monumento motivación movimiento naturaleza novela océano
  ocasión opinión oportunidad organización paciencia pasatiempo pasión personaje personalidad población
  preparatoria presentación presidente primaria profesión programa psicología química recuerdo relación
  religión respeto responsabilidad secundaria seguidor sentimiento situación sociedad sociología
  sonrisa sorpresa talento tecnología televisión temperatura tradición trimestre turista universidad
  vacaciones vegetal videojuego violencia voleibol voluntario

  activo agradable agradecido alegre ambicioso americano amigable antiguo apasionado artístico asiático
  atlético atractivo auténtico bello brillante cariñoso castaño clásico cómico completo común creativo
  cultural delicioso egoísta elegante emocionante enorme especial específico estadounidense estresado
  estresante estricto estudioso excelente exitoso exótico extrovertido famoso fantástico favorito
  físico frustrado generoso gracioso hermoso histórico honesto horrible humilde imposible impresionante
  increíble independiente influyente inolvidable inteligente interesante internacional introvertido
  maravilloso mexicano moderno nacional necesario negativo optimista paciente perezoso perfecto
  político popular posible positivo profesional relajante responsable romántico saludable serio
  talentoso terrible típico trabajador tradicional tropical valiente

  absolutamente actualmente afortunadamente completamente constantemente definitivamente
  desafortunadamente especialmente eventualmente exactamente extremadamente fácilmente finalmente
  frecuentemente generalmente inmediatamente normalmente personalmente probablemente rápidamente
  realmente recientemente simplemente solamente típicamente totalmente usualmente
  dieciséis diecisiete dieciocho diecinueve veintiuno veintidós veintitrés veinticuatro veinticinco
`);
