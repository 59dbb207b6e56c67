import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { fetchTour } from '../controlClient';
import { createPreviewPhone } from './createPreviewPhone';
import { loadFonts } from './loadFonts';

const NOTCHED_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };
const COMPACT_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

const [phone, tour] = await Promise.all([
  createPreviewPhone(),
  fetchTour(),
  loadFonts(),
]);
window.phone = phone;
phone.walker.jumpToPosition(tour.path[0]);
window.top?.onPhoneCreated?.(phone);
phone.rootStore.start();

createRoot(document.getElementById('root')!).render(
  <SafeAreaInsetsContext
    value={window.innerHeight > 700 ? NOTCHED_INSETS : COMPACT_INSETS}
  >
    <App rootStore={phone.rootStore} />
  </SafeAreaInsetsContext>,
);
