import { join } from 'node:path';
import type { ImageFile } from '../providers/dataset';

function createPhoto(
  fileName: string,
  commonsName: string,
  author: string,
  license = 'Public domain',
): ImageFile {
  return {
    name: commonsName.replaceAll('_', ' '),
    filePath: join(__dirname, 'photos', fileName),
    author,
    license,
    descriptionUrl: `https://commons.wikimedia.org/wiki/File:${encodeURIComponent(commonsName)}`,
  };
}

/** The credits are those of `photos/CREDITS.md`. */
export const PHOTOS = {
  abbeyChurch: createPhoto(
    'abbey-church.jpg',
    'Reims_Cathedrale_Notre_Dame_002_chevet.JPG',
    'Mattana',
  ),
  amphitheatre: createPhoto(
    'amphitheatre.jpg',
    'Arenes_arles.JPG',
    '(WT-fr) OT Arles',
  ),
  aqueduct: createPhoto('aqueduct.jpg', 'Pontdugard.jpg', 'Mimova'),
  basilica: createPhoto(
    'basilica.jpg',
    'Trier_Konstantinbasilika_BW_1.JPG',
    'Berthold Werner',
  ),
  baths: createPhoto(
    'roman-baths.jpg',
    'Trier_Kaiserthermen_BW_1.JPG',
    'Berthold Werner',
  ),
  bishopsPalace: createPhoto(
    'bishops-palace.jpg',
    'Main_entrance_of_the_Palais_des_Papes_-_20050823.jpg',
    'Tognopop',
    'CC0',
  ),
  cathedral: createPhoto(
    'cathedral.jpg',
    'Berlin_Cathedral_(28668994926).jpg',
    'Gary Todd',
    'CC0',
  ),
  riverPalace: createPhoto(
    'river-palace.jpg',
    'Château_de_Chenonceau_photo_1.JPG',
    'Alf van Beem',
  ),
  townWalls: createPhoto(
    'town-walls.jpg',
    'Carcassonne_-_la_Cité.jpg',
    'Petitemontagnedujura',
  ),
};
