import '@fontsource/roboto/latin-400.css';
import '@fontsource/roboto/latin-500.css';
import '@fontsource/roboto/latin-700.css';
import {createRoot} from 'react-dom/client';
import {App} from '@/app/App';
import {useOptions} from './options';
import {createPreviewServices} from './services/createPreviewServices';
import {emulateFontScale} from './shell/fontScale';
import {PreviewShell} from './shell/PreviewShell';

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root".');
}

emulateFontScale(container, Number(useOptions.getState().fontScale));

const services = await createPreviewServices();

createRoot(container).render(
  <PreviewShell>
    <App services={services} />
  </PreviewShell>,
);
