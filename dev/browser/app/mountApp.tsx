import { createRoot } from 'react-dom/client';
import { createApp } from '../../../mobile/src/app/createApp';
import { browserDevice } from './browserDevice';
import { cancelClicksAfterDrag } from './cancelClicksAfterDrag';
import { connectEmulators } from './connectEmulators';
import './phone.css';

export function mountApp(rootElement: HTMLElement): void {
  const App = createApp({
    connectFirebase: connectEmulators,
    device: browserDevice,
  });
  rootElement.classList.add('phone');
  cancelClicksAfterDrag(rootElement);
  createRoot(rootElement).render(<App />);
}
