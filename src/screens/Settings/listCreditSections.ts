import { LICENSE_URLS } from '@hereabouts/contracts';
import type { TFunction } from 'i18next';

const COMMONS_URL = 'https://commons.wikimedia.org/wiki';
const FONT_LICENSE = {
  license: 'SIL OFL 1.1',
  url: 'https://openfontlicense.org/',
};

interface Credit {
  name: string;
  /** What the app uses the work for, or its author. */
  description: string;
  license?: string;
  url: string;
}

function listStoryCredits(t: TFunction): Credit[] {
  return [
    {
      name: 'Wikipedia',
      description: t('settings.about.roles.articles'),
      license: 'CC BY-SA 4.0',
      url: LICENSE_URLS['CC BY-SA 4.0'],
    },
    {
      name: 'Wikivoyage',
      description: t('settings.about.roles.travelGuides'),
      license: 'CC BY-SA 4.0',
      url: LICENSE_URLS['CC BY-SA 4.0'],
    },
    {
      name: 'Wikidata',
      description: t('settings.about.roles.facts'),
      license: 'CC0 1.0',
      url: LICENSE_URLS['CC0 1.0'],
    },
    {
      name: 'Wikimedia Commons',
      description: t('settings.about.roles.photos'),
      url: `${COMMONS_URL}/Commons:Licensing`,
    },
  ];
}

function listMapCredits(t: TFunction): Credit[] {
  return [
    {
      name: t('settings.about.mapContributors'),
      description: t('settings.about.roles.mapData'),
      license: 'ODbL 1.0',
      url: LICENSE_URLS['ODbL 1.0'],
    },
    // The terms of the FOSSGIS servers require this link.
    {
      name: t('settings.about.fixMap'),
      description: t('settings.about.fixMapHint'),
      url: 'https://www.openstreetmap.org/fixthemap',
    },
    {
      name: '© OpenMapTiles',
      description: t('settings.about.roles.mapSchema'),
      license: 'CC BY 4.0',
      url: 'https://www.openmaptiles.org/',
    },
    {
      name: 'OpenFreeMap',
      description: t('settings.about.roles.mapTiles'),
      url: 'https://openfreemap.org/',
    },
    {
      name: 'OSRM',
      description: t('settings.about.roles.routing'),
      license: 'BSD-2-Clause',
      url: 'https://project-osrm.org/',
    },
    {
      name: 'FOSSGIS',
      description: t('settings.about.roles.routingServer'),
      url: 'https://routing.openstreetmap.de/about.html',
    },
  ];
}

function listDesignCredits(t: TFunction): Credit[] {
  return [
    {
      name: 'eSpeak NG',
      description: t('settings.voices.server.name'),
      license: 'GPL 3.0',
      url: 'https://github.com/espeak-ng/espeak-ng',
    },
    {
      name: 'Bitter',
      description: '© 2011 The Bitter Project Authors',
      ...FONT_LICENSE,
    },
    {
      name: 'Source Sans 3',
      description: '© 2010–2020 Adobe',
      ...FONT_LICENSE,
    },
    {
      name: 'Material Design Icons',
      description: 'Pictogrammers',
      license: 'Apache 2.0',
      url: 'https://www.apache.org/licenses/LICENSE-2.0',
    },
  ];
}

/** Mirrors assets/images/CREDITS.md. */
function listPhotoCredits(t: TFunction): Credit[] {
  const publicDomain = t('common.publicDomain');
  return [
    {
      name: 'Pont du Gard',
      description: 'Mimova',
      license: publicDomain,
      url: `${COMMONS_URL}/File:Pontdugard.jpg`,
    },
    {
      name: 'Aula Palatina',
      description: 'Berthold Werner',
      license: publicDomain,
      url: `${COMMONS_URL}/File:Trier_Konstantinbasilika_BW_1.JPG`,
    },
    {
      name: 'Berliner Dom',
      description: 'Gary Todd',
      license: 'CC0 1.0',
      url: `${COMMONS_URL}/File:Berlin_Cathedral_(28668994926).jpg`,
    },
    {
      name: 'Château de Chenonceau',
      description: 'Alf van Beem',
      license: publicDomain,
      url: `${COMMONS_URL}/File:Ch%C3%A2teau_de_Chenonceau_photo_1.JPG`,
    },
  ];
}

export function listCreditSections(
  t: TFunction,
): { title: string; credits: Credit[] }[] {
  return [
    {
      title: t('settings.about.sections.stories'),
      credits: listStoryCredits(t),
    },
    { title: t('settings.about.sections.maps'), credits: listMapCredits(t) },
    {
      title: t('settings.about.sections.design'),
      credits: listDesignCredits(t),
    },
    {
      title: t('settings.about.sections.signInPhotos'),
      credits: listPhotoCredits(t),
    },
  ];
}
