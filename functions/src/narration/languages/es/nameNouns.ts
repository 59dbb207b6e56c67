import type { Gender } from '../../../places/placeTypes';
import { createPrefixPattern } from '../../text/wordPatterns';

/** Includes adjectives that precede the noun and show its gender. */
export const spanishNameNouns: [Gender, RegExp][] = [
  [
    'feminine',
    createPrefixPattern(`iglesia, parroquia, capilla, ermita, catedral,
    basílica, colegiata, abadía, sinagoga, mezquita, torre,
    puerta, muralla, fuente, estatua, escultura, placa, casa, galería,
    fundación, biblioteca, escuela, academia, estación, calle, avenida,
    plaza, glorieta, ronda, carrera, cuesta, escalinata, gran vía, guerra,
    batalla, revolución, inundación, riada, antigua, nueva, vieja, primera, segunda, embajada,
    fábrica, colección, universidad, cripta, lonja, alcazaba, travesía,
    vía, rambla, carretera, plazuela`),
  ],
  [
    'masculine',
    createPrefixPattern(`museo, palacio, castillo, alcázar, templo, convento,
    monasterio, teatro, anfiteatro, colegio, instituto,
    edificio, puente, acueducto, arco, obelisco, monumento, busto, molino,
    jardín, parque, cementerio, mercado, centro, mirador, puerto,
    viaducto, palacete, espacio, paseo, camino, callejón, pasaje, barrio, casco,
    distrito, tratado, antiguo, nuevo, viejo, faro, planetario, ministerio, panteón,
    ayuntamiento, mausoleo, santuario, observatorio`),
  ],
];
