import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { createApp } from '../../../mobile/src/app/createApp';
import { browserDevice } from './browserDevice';
import { cancelClicksAfterDrag } from './cancelClicksAfterDrag';
import { connectEmulators } from './connectEmulators';
import './phone.css';

// bottom-sheet calls this React Native API, which react-native-web has under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

export function mountApp(rootElement: HTMLElement): void {
  const App = createApp({
    connectFirebase: connectEmulators,
    device: browserDevice,
  });
  rootElement.classList.add('phone');
  cancelClicksAfterDrag(rootElement);
  createRoot(rootElement).render(<App />);
}
