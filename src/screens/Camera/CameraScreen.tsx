import { observer } from 'mobx-react-lite';
import { canSkipSystemPrompt } from '../../components/canSkipSystemPrompt';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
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
    const content = (
      <CameraUnavailable
        problem={camera.problem}
        onRetry={() => camera.resetCamera()}
      />
    );
    const canClose =
      camera.problem !== 'permissionRequestable' || canSkipSystemPrompt();
    return canClose ? (
      <StackScreen backLink="close">{content}</StackScreen>
    ) : (
      <ScreenFrame>
        <ScreenBody>{content}</ScreenBody>
      </ScreenFrame>
    );
  }
  return <Viewfinder camera={camera} />;
});
