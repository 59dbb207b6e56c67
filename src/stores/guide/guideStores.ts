import type { LibraryContext } from '../library/libraryStores';
import { AnswerPlayerStore } from './audio/AnswerPlayerStore';
import { AudioOutputStore } from './audio/AudioOutputStore';
import { DeviceVoice } from './audio/DeviceVoice';
import { InterruptionStore } from './audio/InterruptionStore';
import { NarrationLoader } from './audio/NarrationLoader';
import { PlayerStore } from './audio/PlayerStore';
import { VoiceSampleStore } from './audio/VoiceSampleStore';
import { DeadlineClock } from './DeadlineClock';
import { HomeStore } from './location/HomeStore';
import { LocationStore } from './location/LocationStore';
import { NearbyStore } from './location/NearbyStore';
import { PermissionsStore } from './PermissionsStore';
import { AreaEpisodeStore } from './walk/AreaEpisodeStore';
import { GuideStore } from './walk/GuideStore';
import { NoticeStore } from './walk/NoticeStore';
import { PocketModeStore } from './walk/PocketModeStore';
import { PrefetchStore } from './walk/PrefetchStore';
import { RouteProgressStore } from './walk/RouteProgressStore';
import { WalkLifecycleStore } from './walk/WalkLifecycleStore';
import { WalkStore } from './walk/WalkStore';

/** Whether the user is on a walk, and where. */
interface PositionStores {
  deadlineClock: DeadlineClock;
  permissions: PermissionsStore;
  walk: WalkStore;
  walkLifecycle: WalkLifecycleStore;
  location: LocationStore;
  routeProgress: RouteProgressStore;
  nearby: NearbyStore;
}

/** What the user hears. */
interface AudioStores {
  deviceVoice: DeviceVoice;
  narrationLoader: NarrationLoader;
  interruptions: InterruptionStore;
  audioOutput: AudioOutputStore;
  player: PlayerStore;
  answerPlayer: AnswerPlayerStore;
  voiceSample: VoiceSampleStore;
}

/** What happens without a tap. */
interface AutomationStores {
  home: HomeStore;
  guide: GuideStore;
  prefetch: PrefetchStore;
  areaEpisodes: AreaEpisodeStore;
  notices: NoticeStore;
  pocketMode: PocketModeStore;
}

export type GuideStores = PositionStores & AudioStores & AutomationStores;

export type GuideContext = LibraryContext & GuideStores;

function createPositionStores(libraryContext: LibraryContext): PositionStores {
  const stores = {
    deadlineClock: new DeadlineClock(libraryContext.services.clock),
    permissions: new PermissionsStore(libraryContext),
    walk: new WalkStore(libraryContext),
  };
  const context = { ...libraryContext, ...stores };
  const location = new LocationStore(context);
  const routeProgress = new RouteProgressStore({ ...context, location });
  return {
    ...stores,
    walkLifecycle: new WalkLifecycleStore(context),
    location,
    routeProgress,
    nearby: new NearbyStore({ ...context, location, routeProgress }),
  };
}

function createAudioStores(
  positionContext: LibraryContext & PositionStores,
): AudioStores {
  const deviceVoice = new DeviceVoice(positionContext);
  const interruptions = new InterruptionStore(positionContext);
  const stores = {
    deviceVoice,
    narrationLoader: new NarrationLoader({ ...positionContext, deviceVoice }),
    interruptions,
    audioOutput: new AudioOutputStore({ ...positionContext, interruptions }),
  };
  const context = { ...positionContext, ...stores };
  return {
    ...stores,
    player: new PlayerStore(context),
    answerPlayer: new AnswerPlayerStore(context),
    voiceSample: new VoiceSampleStore(context),
  };
}

function createAutomationStores(
  audioContext: LibraryContext & PositionStores & AudioStores,
): AutomationStores {
  const guide = new GuideStore(audioContext);
  const context = { ...audioContext, guide };
  return {
    home: new HomeStore(context),
    guide,
    prefetch: new PrefetchStore(context),
    areaEpisodes: new AreaEpisodeStore(context),
    notices: new NoticeStore(context),
    pocketMode: new PocketModeStore(context),
  };
}

export function createGuideStores(context: LibraryContext): GuideStores {
  const position = createPositionStores(context);
  const audio = createAudioStores({ ...context, ...position });
  const automation = createAutomationStores({
    ...context,
    ...position,
    ...audio,
  });
  return { ...position, ...audio, ...automation };
}
