import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createPreviewServices } from './createPreviewServices';
import { PreviewControls } from './PreviewControls';
import { readPreviewOptions } from './previewOptions';

const services = await createPreviewServices(
  readPreviewOptions(new URLSearchParams(location.search)),
);
createRoot(document.getElementById('root')!).render(<App services={services} />);

// The body is the phone frame, so that modals stay inside it. The controls go beside it.
const controls = document.documentElement.appendChild(document.createElement('aside'));
createRoot(controls).render(<PreviewControls />);
