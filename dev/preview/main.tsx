import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { App } from '../../App';
import { connectToFakeApi, connectToLocalServer } from './backend';
import { DevPanel } from './DevPanel';
import { createPreviewServices } from './previewServices';

import './preview.css';

const backend = import.meta.env.MODE === 'fake-api' ? connectToFakeApi() : connectToLocalServer();
const [services, controls] = createPreviewServices(backend);
const appElement = document.getElementById('app') as HTMLElement;

// Detaches inactive screens, which is the default on a phone.
enableScreens();

window.devControls = controls;
controls.keyboard.subscribe(() => appElement.classList.toggle('has-keyboard', controls.keyboard.isVisible()));

createRoot(appElement).render(<App services={services} />);
createRoot(document.getElementById('dev-panel') as HTMLElement).render(<DevPanel controls={controls} />);
