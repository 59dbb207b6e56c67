import {
  createPrefixPattern,
  createWordPattern,
  parseWordList,
} from '../../text/wordPatterns';
import type { Lexicon } from '../lexicon';

export const spanishLexicon: Lexicon = {
  abbreviations: parseWordList(`sr, sra, sto, sta, dr, dra, dña, d, a, ca, h,
    aprox, p, ej, núm, n, av, avda, pág, vol, ee, gral, fr`),
  hasDottedOrdinals: false,
  functionWords: parseWordList(`el, la, los, las, lo, un, una, del, de, al, a,
    él, ella, se, su, sus, este, esta, estos, estas, esto, en, por, para, con,
    sin, sobre, tras, desde, hasta, durante, después, cuando, hoy, y, pero, es,
    son, fue, era, está, que, no, como`),
  finiteVerb: createWordPattern(`es, son, era, eran, fue, fueron, será, sería,
    está, están, estaba, estuvo, ha, han, había, hay, hubo, puede, pueden,
    tiene, tienen, tenía, tuvo, hizo, encuentra, encuentran, halla, sitúa,
    ubica, alza, levanta, alberga, acoge, cuenta, consta, constituye, forma,
    ocupa, conserva, posee, presenta, ofrece, data, debe, trata, lleva, llevan`),
  inflectedVerb: createWordPattern(
    '*ó, *ron, *aba, *ía, *an, *en, se *a, se *e, *a el, *a un*',
  ),
  optionalClausePrefix: createPrefixPattern(`pero, aunque, si bien, donde, que,
    lo que, por lo que, mientras, ya que, cuyo, cuya, siendo, así como, entre
    ellos, entre ellas, incluyendo, además de, junto con, quien, y que, y se, y
    es, y fue`),
  subordinatorPrefix: createPrefixPattern(
    'aunque, cuando, si, mientras, como, ya que, dado que, a pesar, una vez',
  ),

  appendixHeading: createPrefixPattern(`referencias, notas, bibliografía,
    enlaces externos, véase también, galería`),
  offTopicHeading: createWordPattern(`transporte*, acceso*, comunicaciones,
    horario*, información práctica, cultura popular, cine, film*, medios,
    demografía, población, política, gobierno, administración, directores,
    clima, educación, deporte*, hermana*, personalidades, infraestructura*,
    antecedentes, contexto, llegar, desplazarse, circular, comprar, comer,
    beber, dormir, seguridad, siguiente destino`),
  preferredHeading: createWordPattern(`historia, origen, orígenes,
    construcción, nombre, toponimia, etimología, arquitectura, descripción,
    características, exterior, fachada*, leyenda*, curiosidades, cultura,
    patrimonio, monumentos, entender, comprender, ver`),
  offTopicPhrase: createWordPattern(`este artículo, esta página, véase, no debe
    confundirse, puede referirse, en la imagen, horario*, abre todos los días,
    de lunes a, de martes a, los lunes, la entrada cuesta, tarifa*, en el número
    #, código postal, sitio web, página web, línea* de autobús, línea* de
    autobuses, estación de metro, estaciones de metro, coordenadas`),

  connectivePrefix: createPrefixPattern(`pero, y, o, así, luego, finalmente,
    por último, por ejemplo, de hecho, es decir, ambos, ambas, otro*, otra*,
    algun*, cada, él, ella, ellos, ellas, allí, después, el resto`),
  backReference: createWordPattern(`este, esta, estos, estas, esto, éste, ésta,
    ese, esa, esos, esas, eso, aquel*, ello, dicho, dicha, dichos, dichas, tal,
    sin embargo, no obstante, por tanto, por lo tanto, en cambio, por su parte,
    por otra parte, por otro lado, asimismo, igualmente, a su vez, entonces,
    posteriormente, de nuevo, nuevamente, el mismo, la misma, siguiente*,
    anterior, años después, año después, poco después, más tarde, citad*,
    mencionad*, el proyecto, del proyecto, el concurso, la decisión, el
    incendio, el monarca`),
  pronoun: createWordPattern(
    'él, ella, ellos, ellas, le, les, su, sus, también, además',
  ),
  determiners: parseWordList('el, la, los, las, un, una, del, al'),
  placeNouns: parseWordList(`iglesia, catedral, basílica, colegiata, capilla,
    ermita, abadía, convento, monasterio, templo, mezquita, sinagoga, castillo,
    palacio, alcázar, fortaleza, torre, puerta, muralla, arco, puente, museo,
    teatro, biblioteca, casa, estación, mercado, plaza, calle, avenida, parque,
    jardín, cementerio, fuente, estatua, escultura, isla, canal, ciudad, pueblo,
    municipio, barrio, distrito`),
  listDefiniteForms: (noun) =>
    ['el', 'la', 'del', 'al', 'este', 'esta']
      .map((determiner) => `${determiner} ${noun}`)
      .join(', '),
  selfReferences: `el edificio, del edificio, este edificio, el inmueble, el
    monumento, del monumento, este monumento, el recinto, el conjunto, este
    lugar, la fachada, las fachadas, el interior, la portada, la nave, la
    cúpula, la colección, los visitantes`,

  storyPhrase: createWordPattern(`constru*, reconstru*, edificad*, erigi*,
    levantad*, fundad*, fundó, cread*, diseñ*, proyectad*, encarg*, inaugur*,
    consagrad*, destruid*, incendio, bombarde*, original*, guerra, revolución`),
  sightPhrase: createWordPattern(`fachada*, cúpula*, torres, campanario*,
    portada*, ventana*, vidriera*, columna*, arcos, estatua*, escult*,
    *relieve*, mosaico*, fresco*, bóveda*, tejado*, patio*, escalera*, reloj,
    campana*, mármol, bronce, ladrillo*, granito, dorad*, decora*, adorna*,
    visible*, verse, vistas`),
  surprisePhrase: createWordPattern(`más antigu*, más grande*, más alt*, más
    larg*, más pequeñ*, el mayor, la mayor, únic*, el primer, la primera,
    insólit*, curios*, famos*, célebre*, leyenda*, apod*, popularmente, su
    nombre, secret*, del mundo, patrimonio de la humanidad`),
  administrativePhrase: createWordPattern(`administra*, censo, por ciento,
    presupuesto, euros, gestion*, gestión, titularidad, organismo, dependiente,
    adscrit*, contrato, decreto, empleados, dirección general`),
};
