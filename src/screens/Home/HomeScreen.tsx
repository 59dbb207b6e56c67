import { observer } from 'mobx-react-lite';
import { useStores } from '../../hooks/useStores';
import { ActiveWalk } from './components/ActiveWalk';
import { CurrentPlace } from './components/CurrentPlace';
import { InterruptedWalk } from './components/InterruptedWalk';
import { Locating } from './components/Locating';
import { LocationNeeded } from './components/LocationNeeded';
import { NothingNearby } from './components/NothingNearby';
import { PlacesUnavailable } from './components/PlacesUnavailable';
import { WalkSummary } from './components/WalkSummary';

export const HomeScreen = observer(function HomeScreen() {
  const { home, walk, walkLifecycle } = useStores();
  if (walk.isActive) {
    return <ActiveWalk />;
  }
  if (walkLifecycle.summary) {
    return <WalkSummary walk={walkLifecycle.summary} />;
  }
  if (walkLifecycle.interruptedWalk) {
    return <InterruptedWalk walk={walkLifecycle.interruptedWalk} />;
  }
  const { state } = home;
  switch (state.kind) {
    case 'locationNeeded':
      return <LocationNeeded reason={state.problem} />;
    case 'noSignal':
      return <LocationNeeded reason="noSignal" />;
    case 'locating':
      return <Locating />;
    case 'place':
      return <CurrentPlace {...state} />;
    case 'nothingNearby':
      return <NothingNearby {...state} />;
    case 'offline':
    case 'error':
      return <PlacesUnavailable {...state} />;
  }
});
