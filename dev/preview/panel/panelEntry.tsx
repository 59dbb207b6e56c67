import { useEffect, useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { fetchTour } from '../../controlClient';
import type { PreviewPhone } from '../createPreviewPhone';
import { loadFonts } from '../loadFonts';
import { CameraSection } from './CameraSection';
import {
  applyDeviceSettings,
  DeviceSection,
  INITIAL_DEVICE_SETTINGS,
} from './DeviceSection';
import { FaultSection } from './FaultSection';
import { InboxSection } from './InboxSection';
import { InteractionSection } from './InteractionSection';
import { PositionSection } from './PositionSection';

const [tour] = await Promise.all([fetchTour(), loadFonts()]);

function PreviewPage(): ReactNode {
  const [phone, setPhone] = useState<PreviewPhone>();
  const [settings, setSettings] = useState(INITIAL_DEVICE_SETTINGS);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    window.onPhoneCreated = (createdPhone) => {
      applyDeviceSettings(createdPhone, settings);
      setPhone(createdPhone);
    };
  }, [settings]);

  return (
    <main>
      <iframe
        key={launchCount}
        title="Phone"
        src="./phone.html"
        allow="autoplay"
      />
      {phone && (
        <aside>
          <InboxSection />
          <PositionSection tour={tour} walker={phone.walker} />
          <DeviceSection
            settings={settings}
            onChange={(newSettings) => {
              setSettings(newSettings);
              applyDeviceSettings(phone, newSettings);
            }}
          />
          <FaultSection />
          <CameraSection camera={phone.camera} />
          <InteractionSection device={phone.device} />
          <button onClick={() => setLaunchCount(launchCount + 1)}>
            Kill and reopen the app
          </button>
        </aside>
      )}
    </main>
  );
}

createRoot(document.getElementById('root')!).render(<PreviewPage />);
