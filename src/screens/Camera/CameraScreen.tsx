import { observer } from 'mobx-react-lite';
import { StackScreen } from '../../components/layout/StackScreen';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useStores } from '../../hooks/useStores';
import { CameraStore } from '../../stores/camera/CameraStore';
import { CameraUnavailable } from './components/CameraUnavailable';
import { PhotoResult } from './components/PhotoResult';
import { Viewfinder } from './components/Viewfinder';

export const CameraScreen = observer(function CameraScreen() {
  const stores = useStores();
  const camera = useLocalStore(() => new CameraStore(stores));

  if (camera.photoUri) {
    return <PhotoResult camera={camera} photoUri={camera.photoUri} />;
  }
  if (camera.problem) {
    return (
      <StackScreen backLink="close">
        <CameraUnavailable
          problem={camera.problem}
          onRetry={() => camera.resetCamera()}
        />
      </StackScreen>
    );
  }
  return <Viewfinder camera={camera} />;
});
