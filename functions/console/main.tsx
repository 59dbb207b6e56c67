import './configureZod';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { BackendContext, connectBackend } from './backend';

const rootElement = document.getElementById('root');
if (!rootElement?.dataset.settings) {
  throw new Error('the page must contain #root with a data-settings attribute');
}

createRoot(rootElement).render(
  <BackendContext
    value={connectBackend(JSON.parse(rootElement.dataset.settings))}
  >
    <App />
  </BackendContext>,
);
