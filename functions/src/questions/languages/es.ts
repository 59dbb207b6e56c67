import { stemmer } from '@orama/stemmers/spanish';
import { parseWordList } from '../../narration/text/wordPatterns';
import type { Vocabulary } from './vocabulary';

const BUILD = `constru*, edificó, edificad*, edificaron, levant*, erigi*, hizo,
  hicieron, hecho, hecha, hechos, hechas, hacer*, creó, cread*, crearon, fundó,
  fundad*, fundaron, fundación, realiz*, pusieron`;
const STYLES = `*gótic*, *barroc*, *románic*, *renacentista*, renacimiento, neo*,
  clásic*, rococó, modernis*, art déco, mudéjar, plateresc*, herrerian*, bizantin*`;
const MATERIALS = `piedra*, arenisca, caliza, mármol, granito, ladrillo*, madera,
  hormigón, bronce, cobre, hierro, acero, metal, pizarra`;
const DAYS = `hoy, mañana*, ahora, momento, día, días, diario, lunes, martes,
  miércoles, jueves, viernes, sábado*, domingo*, fin de semana, fines de semana,
  finde, festivo*, tarde*, noche, mediodía, invierno, verano`;
const ENTER =
  'entrar, visitar*, visita, visitas, pasar, acceder, acceso, ingresar';
const THESE_DAYS = `hoy en día, hoy día, a día de hoy, hoy por hoy, actualmente,
  en la actualidad, estos días, en nuestros días, en estos tiempos`;
const RIGHT_NOW = 'ahora mismo, ahorita, en este momento, en estos momentos';
const WORLD_HERITAGE = 'unesco, patrimonio mundial, patrimonio de la humanidad';
const STATUES = 'estatua, monumento, memorial, escultura, obra';

export const spanishVocabulary: Vocabulary = {
  stemWord: stemmer,
  hasGenderedPossessives: false,
  hasInversion: false,
  hasCompounds: false,
  // The list of @orama/stopwords has content words such as `trabajo` and `largo`.
  stopWords:
    parseWordList(`el, la, lo, los, las, un, una, uno, unos, unas, a, al,
    de, del, en, con, sin, por, para, sobre, entre, desde, hasta, hacia, durante,
    y, e, o, u, ni, pero, si, no, que, qué, quién, quiénes, cuál, cuáles, cuándo,
    cuánto, cuánta, cuántos, cuántas, cómo, dónde, adónde, porque, yo, me, mi, tú,
    te, usted, nos, se, le, les, su, sus, él, ella, ello, ellos, este, esta, esto,
    estos, estas, ese, esa, eso, esos, esas, aquel, aquella, aquí, acá, ahí, allí,
    es, son, era, eran, fue, fueron, ser, sido, sea, están, estoy, estaba, estar,
    hay, ha, han, he, había, hubo, habido, tiene, tienen, tengo, tenía, tuvo, más,
    muy, tan, ya, también, otro, otra, otros, otras, todo, toda, todos, todas,
    algo, algún, alguna, alguno, algunos, algunas`),
  fillerWords: `favor, porfa, gracias, hola, oye, oiga, vale, eh, pues, bueno, mira,
    perdon*, disculp*, dime, diga*, decir*, cuéntame, cuénteme, cuenta, cuentas,
    contar*, sabe*, sabría*, conoce*, pregunt*, idea, explica*, puede*, puedo,
    podemos, podría*, quiero, quisiera, gustaría, dame, dar*, tienes, exact*,
    aproximad*, menos, realmente, verdad, realidad, entonces, bastante, mucho,
    poco, poquito, todavía, aún, vez, tipo, clase, cosa*, alguien, bonit*, enorme,
    precioso, preciosa, delante, enfrente, dentro, mismo, acerca, supone, acaso, existe,
    pasa, pasan, viene, vienen, encuentra*, casi, alrededor`,
  questionTags: 'no$, o no$, o qué$, cierto$, no es cierto$, no es así$',
  idioms: {
    ahora: THESE_DAYS,
    hoy: RIGHT_NOW,
    aquí: 'es donde, fue donde, es aquí donde, fue aquí donde',
  },
  yesNoOpenings: 'es, era, fue, fueron, estaba, había, hubo',
  subclauseOpenings: 'quien la, quien lo, quien *ó, quienes',
  synonyms: [
    'construir, construyó, construido, construida, construcción, edificado, erigido, levantado',
    'terminó, terminado, acabado, finalizado, completado',
    'abrió, inaugurado',
    'empezó, comenzó, inició',
    'destruido, destruyó, destruyera, dañado, bombardeado, bomba',

    'incendio, fuego, quemó',
    'restaurado, renovado, reparado, reparaciones, reconstruido',
    'murió, muerte, falleció',
    'enterrado, sepultado, tumba',
    'pagó, financió, costeó',
    'escalones, peldaños, escalera, subir',
    'caben, capacidad, aforo',
    'personas, gente, habitantes',
    'apodo, llaman',
    'largo, longitud',
    'tamaño, superficie',
    'cuadros, pinturas',
    'vive, habita, reside',
    'ancho, anchura',
  ],
  narrowerWords: { guerra: 'bomba' },
  practicalWords: `tiempo hace, tiempo hará, llover, baño, aseo*, wifi, aparcar,
    aparcamiento, taxi, cajero, más cercan*, mañana, esta noche, qué hora, comer,
    café, cenar, mi, mis, eres, próximo, cómo llego, cómo se llega, cómo voy,
    cola, es seguro, la pena, dónde está la entrada, la salida, hay … hoy`,
  smallTalkPhrases: `años tienes, edad tienes, eres$, te llamas, tu nombre, de ti, te hizo, te creó,
    ^basta$, ^pausa$, ^repite$, ^ayuda$, ^cancelar$, ^prueba$, ^bien$, ^genial$`,
  overviewPhrases: `qué es esto, qué es eso, qué es este, qué es esta,
    qué estoy viendo, dónde estoy, dónde estamos, háblame de,
    cómo se llama`,
  presentVerbs: `es, son, está, están, hay, tiene, tienen, cuenta, consta, posee,
    alberga, comprende, se encuentra*, mide, pesa`,
  pastVerbs:
    'era, eran, fue, fueron, había, hubo, tenía, tuvo, estaba, enterrad*',
  presentAdverbs: `ahora, hoy, ${THESE_DAYS}, ${RIGHT_NOW}`,
  existencePhrases: 'hay',
  noMoreSentences: [
    'Ya has escuchado todo lo que puedo contarte sobre este lugar.',
    'Si quieres, todavía puedes preguntarme por algún detalle concreto, o abrir las fuentes y leerlas con calma por tu cuenta.',
  ],

  placeNouns: 'lugar, sitio',
  structureNouns:
    'edificio, monumento, estructura, edificación, conjunto, inmueble',
  categoryNouns: {
    worship: 'iglesia, templo',
    castle: 'castillo, palacio, fortaleza',
    ruins: 'ruina, ruinas, restos',
    memorial: STATUES,
    artwork: STATUES,
    building: 'casa',
    park: 'parque, jardín, jardines',
    street: 'calle, plaza',
    area: 'zona, ciudad, pueblo, barrio, distrito',
  },
  questionSubjects: 'lo$, esto$, esto fue$, esto se$',
  definitionPhrases: 'es un, es una, fue un, fue una',
  aspectNouns: 'nombre, construcción, obras',
  subjectModifiers: 'el, la, los, las, este, esta, actual',
  complementWords: 'de, del',
  foreignClause:
    /\b(?:que|quien|cuy[oa]s?|a partir de un|sobre (?:el solar|los restos|los cimientos|las ruinas))\b|(?<= (?:alberga|contiene|conserva) \S+) /g,
  foreignHeadings: 'réplica*, copia*, cultura popular, alrededores',
  subjectPronouns: `fue, es, está, era, tiene, mide, alberga, acoge, debe, recibe,
    se construyó, se encuentra, se trata, se inauguró, se levantó,
    se sitúa, posee, cuenta con, consta, su construcción`,
  possessivePronouns: 'su, sus',
  anaphors: `ella, ellos, ellas, su, sus, este, esta, esto, estos, estas, ese, esa,
    eso, ambos, ambas, dicho, dicha, allí, pero, y`,

  answerTypes: {
    time: {
      question:
        'cuándo, qué año, qué siglo, qué fecha, qué época, qué década, qué hora, qué día',
      evidence: 'siglo*, año #, # a c, # d c, edad media',
    },
    person: {
      question: 'quién, quiénes',
      evidence: 'por, arquitecto, escultor, ingeniero, rey',
    },
    quantity: {
      question:
        'cuánto, cuánta, cuántos, cuántas, qué porcentaje, qué edad, qué distancia',
      evidence: `dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once,
        doce, quince, dieci*, veint*, treinta, cien, *cientos, mil, miles,
        millón, millones, mitad`,
    },
    location: {
      question: 'dónde, adónde',
      evidence: 'en, bajo, junto, cerca, detrás, dentro, desde, alrededor',
    },
    origin: {
      question: 'de dónde',
      evidence: 'proced*, provien*, originari*, traíd*, regal*, donad*',
    },
    reason: {
      question: 'por qué, ^porque, qué motivo, qué razón',
      evidence:
        'porque, debido, a causa, ya que, para, gracias, por, tras, después de',
    },
    permission: {
      question:
        'puedo, podemos, se puede*, permit*, dejan, admiten, tengo que, hay que',
      evidence: 'permit*, prohib*, visitantes, accesible*, abiert* al, conduce',
    },
    any: { question: 'qué, cuál, cuáles, cómo' },
  },

  intents: {
    date: {
      suggestion: '¿Cuándo se construyó?',
      cues: [
        `cuándo, año, siglo, época, fecha, hace cuánto, cuánto tiempo, hace mucho
          & ${BUILD}, termin*, acab*, inaugur*, obras`,
        `data, datan, antigüedad, edad, remonta, de cuándo, qué año, qué siglo,
          de qué época, cuántos años, cuántos siglos`,
        'desde cuándo, cuánto tiempo, cuánto lleva & existe, aquí, en pie, lleva',
        'es & antiguo, antigua, viejo, vieja, nuevo, nueva, reciente, medieval, moderno, moderna',
      ],
      neutralWords: 'original*, empez*, comenz*, media, tard*, público, #',
      evidence: `construid*, construyó, edificad*, erigid*, levantad*, levantó,
        fundad*, cread*, terminad*, data, remonta, inaugurad*, inauguró,
        fue realizad*, realizad* en*, comenzó, comenzaron, trazad*, erigió, antigüedad de`,
      refinements: [
        {
          cue: `cuánto, cuántos años & tard*, duró, duraron & ${BUILD}, obras`,
          evidence: `constru*, edificad*, erigid*, levantad*, obras
            & entre # y #, de # a #, duró, duraron`,
        },
        {
          cue: 'cuándo, año & inaugur*, abrió, abrieron',
          evidence: 'inaugur*, abrió, abiert*, fundad*',
        },
      ],
    },
    creator: {
      suggestion: '¿Quién lo hizo?',
      cues: [
        `quién, quiénes & ${BUILD}, diseñ*, esculpi*, pint*, proyect*, ideó, plan*,
          detrás, responsable, obra, encarg*, pagó, financi*, debemos, talló`,
        `arquitecto*, arquitecta, constructor*, escultor*, artista*, autor*,
          creador*, fundador*, diseñador*, artífice`,
      ],
      neutralWords:
        'nombre, llama*, famos*, conocid*, mandó, ordenó, original*',
      specificWords: 'pagó, financi*, pint*',
      evidence: `diseñ*, proyect*, construid*, realizad*, fundad*, esculpid*,
        cread*, erigid*, levant*, obra de, obra del & por, arquitecto*, escultor*,
        ingeniero, obra`,
      refinements: [
        {
          cue: 'quién, qué rey & mandó, ordenó, encargó',
          evidence: `por orden, por mandato, por encargo, por iniciativa,
            ordenad* por, encargad* por, mandad*, mandó`,
        },
        {
          cue: 'quién, qué & arquitecto*, diseñ*, proyect*',
          evidence: `arquitecto*, diseñad* por, diseño de*, proyectad* por,
            trazas, obra de, obra del`,
        },
        {
          cue: 'quién & fundó, fundador*',
          evidence: 'fundad*, fundó, cread* por',
        },
      ],
    },
    subject: {
      suggestion: '¿A quién o a qué está dedicado?',
      cues: [
        'represent*, conmemor*, homenaje*, honor, honra, dedicad*, simboliz*, memoria, recuerda, retrat*, patrón',
        `quién, quiénes & hombre, mujer, señor*, tío, tipo, personaje*, persona*,
          figura*, jinete, caballo, pedestal, estatua, busto, arriba, aparece, sale`,
        'quién es & ese$, este$, esa$, esta$, él$, ella$, es$, ahí$',
        'qué & muestra',
      ],
      neutralWords:
        'rinde, santo, escena, acontecimiento, hecho, escultura, levant*, erigi*',
      evidence:
        'representa, conmemora*, homenaje, en honor, dedicad* a, dedicad* al, en memoria, recuerda',
    },
    nameOrigin: {
      suggestion: '¿De dónde viene su nombre?',
      cues: [
        'etimolog*, topónimo, se llama así',
        'por qué, porque, por quién & llama*, dicen, conoce como, nombr*, bautiz*',
        `nombre, denominación & por qué, dónde, origen, signific*, quiere decir,
          debe, historia, quién, viene, recib*, obtuvo, explica*, surgió`,
      ],
      neutralWords:
        'así, proviene, procede, sale, lleva, puso, pusieron, dio, detrás, honor, raro, sacó, toma',
      evidence: `su nombre, el nombre de, nombre proviene, nombre procede,
        nombre viene, nombre significa, deriva* de,
        llamad* así, la llaman, lo llaman,
        llamaban, bautizad*`,
      headings: 'nombre, etimología, toponimia, denominación',
      refinements: [
        {
          cue: 'llamaba, nombre & antes, antiguamente, anterior',
          evidence: `llamaba, se llamó, antes llamad*, antiguo nombre,
            rebautizad*`,
        },
      ],
    },
    history: {
      suggestion: '¿Qué pasó aquí?',
      cues: [
        `histori*, pasó, pasado, pasaron, ocurri*, sucedi*, acontec*, suceso*,
          tuvo lugar, tuvieron lugar, a lo largo, qué hechos, orígenes`,
        `fue, hubo, sufrió, ha, se, sobrevivió & guerra*, bombarde*, destru*, dañ*,
          incendi*, quemó, reconstru*, batalla*, restaur*`,
      ],
      neutralWords: `importan*, famos*, interesante*, especial, relevante*,
        destaca*, breve*, resum*, detrás, tiempo, siglos, años, antes, evento*,
        antiguamente, hecho, contexto, vivido`,
      specificWords:
        'guerra*, bombarde*, destru*, dañ*, incendi*, quemó, reconstru*, batalla*, restaur*',
      evidence: 'fue, fueron, era, hubo, se, *ó, *ron',
      headings: 'historia, orígenes, antecedentes',
      refinements: [
        {
          cue: 'pasó con, le pasó a, le pasó al, ocurrió con',
          evidence: `destru*, derrib*, demol*, derrumb*, incendi*, dañad*,
            desmont*, sustitu*, traslad*, fundid*, robad*, vendid*`,
        },
      ],
    },
    height: {
      suggestion: '¿Qué altura tiene?',
      cues: ['altura, alto, alta, cuánto mide, cuántos metros'],
      neutralWords:
        'llega, alcanza, eleva, total, punta, punto, cima, arriba, suelo, máxima, cien, #',
      evidence: 'metros, m & altura, alto, alta, eleva, alza',
      refinements: [
        {
          cue: 'de largo, de larga, longitud',
          evidence: '# metros, # m, # km, # kilómetros & largo, longitud',
        },
        {
          cue: 'de ancho, de ancha, anchura',
          evidence: '# metros, # m & ancho, anchura',
        },
        {
          cue: 'tamaño, superficie, de grande, tan grande',
          evidence: `# hectáreas, # m2, # km2, metros cuadrados,
            metros de largo, metros de longitud, metros de alt*`,
        },
      ],
    },
    hours: {
      suggestion: '¿Cuál es el horario?',
      cues: [
        'horario*, abiert*, abre, abren, abrir*, apertura, cierra*, cierre, cerrad*, cerrar*, última entrada',
        `cuándo, hora*, ${DAYS} & ${ENTER}`,
      ],
      neutralWords:
        'público, sigue, pronto, temprano, puertas, año, #, estará, partir, suele*, permanece',
      evidence: 'horario*',
    },
    fee: {
      suggestion: '¿Cuánto cuesta la entrada?',
      cues: [
        `precio, precios, tarifa*, gratis, gratuit*, pagar, paga, de pago, cobra*,
          cuesta, cuestan, coste, el costo, tiene costo, algún costo, sin costo, boleto*, billete*, ticket*, caro, cara,
          descuento*, cuánto vale*, cuánto sale`,
        `cuánto, libre, necesit*, comprar, sacar, falta & entrada*, ${ENTER}`,
      ],
      neutralWords:
        'dinero, adulto*, niño*, estudiante*, familia*, persona, euros, hace, subir, ver*, dentro, general',
      specificWords: 'descuento*',
      evidence: 'precio*',
    },
    style: {
      suggestion: '¿De qué estilo es?',
      cues: [
        `estilo*, arquitectura, arquitectónic*, corriente, movimiento, ${STYLES}`,
      ],
      neutralWords: `${BUILD}, diseñ*, pertenece, llama, arte, artístic*, sigue, corresponde, considera, época, trata`,
      evidence: `estilo, estilos arquitectónicos, ${STYLES}`,
    },
    material: {
      suggestion: '¿De qué está hecho?',
      cues: [
        `material*, roca, oro, cristal, cemento, ${MATERIALS}`,
        `de qué está*, con qué, de qué lo, de qué la, de qué se & ${BUILD}`,
        'de qué es',
      ],
      neutralWords:
        'usó, usaron, usad*, utiliz*, emple*, maciz*, muros, paredes, fachada, auténtic*, fabricad*',
      evidence: MATERIALS,
    },
    purpose: {
      suggestion: '¿Para qué sirve?',
      cues: [
        'para qué, sirve, servía, sirvió, función, uso, usa, usaba*, usan, usando, utiliza*, propósito, finalidad, objetivo, qué fin, funciona*',
        `por qué, porque, motivo, razón, para quién & ${BUILD}`,
        'qué era, qué había, qué se hace, qué se hacía, qué hacen, qué hay dentro, alberga',
        'qué pasa, qué ocurre, qué sucede, qué hay, qué es & dentro, ahora, ahí hoy, aquí hoy',
      ],
      neutralWords:
        'original*, antes, antiguamente, sigue, principio, dentro, cumpl*, origen',
      evidence:
        'sirve, servía, sirvió, alberga*, albergó, la sede, sede de, sede del, utiliza*, destinad*, residencia, acoge, llevaba',
      refinements: [
        {
          cue: `por qué, porque, para qué, para quién, motivo, razón & ${BUILD}`,
          evidence: `construid*, construyó, erigid*, levantad*, cread*,
            fundad*, concebid*
            & para, con motivo, con el fin, en honor, en memoria,
            en sustitución, destinad*`,
        },
        {
          cue: 'ahora, hoy, actual, todavía, aún, sigue, qué hay, qué pasa, qué hacen',
          requiresIntentCue: true,
          evidence: `sirve, alberga, acoge, es sede, es la sede, se utiliza,
            es utilizad*, es la residencia`,
        },
        {
          cue: 'servía, sirvió, usaba*, qué era, qué había, qué se hacía',
          evidence: `servía, sirvió, albergó, albergaba, fue sede,
            fue utilizad*, antiguamente, originalmente, llevaba`,
        },
      ],
    },
    visitors: {
      suggestion: '¿Cuánta gente lo visita?',
      cues: [
        'cuánt*, número & visitantes, turistas, visitan, lo visita, la visita',
      ],
      neutralWords: 'año, anual*, cada, recibe, vienen, gente, personas',
      evidence: '# visitantes, mill* de visitantes, mill* de turistas',
    },
    nearby: {
      suggestion: '¿Qué hay cerca?',
      cues: [
        `cerca, cercan*, a la vuelta, entorno, cerquita, alrededor*, por aquí, por acá, la zona,
          esta zona, al lado, inmediaciones, a pie, andando, el barrio, próximos`,
        'dónde, adónde, qué & ir, voy, vamos, ver, visitar, visito, veo & después, luego, ahora, continuación',
        'qué más, algo más, otros, otras, otro & ver, visitar, sitios, lugares, monumentos',
      ],
      neutralWords: `interes*, hacer, merezca, merece*, valga, pena, recomiend*,
        queda*, encuentra*, turístic*, atracci*, puntos, debería, chulo`,
    },
    heritage: {
      suggestion: '¿Es un monumento protegido?',
      cues: [
        `protegid*, catalogad*, patrimonio, monumento histórico,
          monumento nacional, bien de interés cultural, ${WORLD_HERITAGE}`,
      ],
      neutralWords: 'declarad*, oficial*, lista, forma, parte, artístico',
      evidence: `bien de interés cultural, monumento histórico, monumento nacional,
        declarad* patrimonio, patrimonio mundial, patrimonio de la humanidad`,
      refinements: [
        {
          cue: WORLD_HERITAGE,
          evidence: 'patrimonio mundial, patrimonio de la humanidad',
        },
      ],
    },
    more: {
      suggestion: 'Cuéntame más',
      specificWords: 'llama',
      cues: [
        `más, sigue, prosigue, eso es todo, siga, continúa*, detall*, dato*, curios*, anécdota*, info*,
          interesante*, especial, amplía*, profundiza*, otra cosa`,
        `qué es esto, qué es eso, qué es este, qué es esta, qué estoy viendo,
          dónde estoy, dónde estamos, háblame, cómo se llama`,
        'por qué & famos*, conocid*, importante',
      ],
      neutralWords:
        'oír, escuchar, aprender, contando*, hablando, adicional*, añadir, debería, seguir, hace',
      refinements: [
        {
          cue: 'por qué & famos*, conocid*, importante',
          evidence: `famos* por, conocid* por, célebre, símbolo, emblem*,
            más importante*, más conocid*, más visitad*`,
        },
        {
          cue: 'dónde está$',
          evidence: 'situad*, ubicad*, se encuentra, se sitúa',
        },
      ],
    },
  },

  visit: {
    weekdayAbbreviations: [
      '[Ll]un?',
      '[Mm]ar?',
      '[Mm]i[eé]?',
      '[Jj]ue?',
      '[Vv]ie?',
      '[Ss][aá]b?',
      '[Dd]om?',
    ],
    everyDay: 'todos los días',
    publicHolidays: 'festivos',
    allDay: 'las 24 horas',
    closed: 'cerrado',
    formatDayRange: (first, last) => `${first} a ${last}`,
    formatTimeRange: (start, end) => `de ${start} a ${end}`,
    formatGuideHours: (hours) =>
      `La guía de viajes indica este horario: ${hours}.`,
    formatMapHours: (hours) => `El mapa indica este horario: ${hours}.`,
    formatGuidePrice: (price) =>
      `La guía de viajes indica este precio: ${price}.`,
    formatMapPrice: (price) =>
      `Según el mapa, el precio de la entrada es de ${price}.`,
  },
};
