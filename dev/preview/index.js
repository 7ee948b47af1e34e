import { createRoot } from 'react-dom/client';
import App from '../../App';
import { connectControls } from './deviceControls';
import { createPreviewDevice } from './services';

const { device, services } = createPreviewDevice();

// The control panel and the end-to-end tests drive the device through these.
window.device = device;
window.setDeviceControls = connectControls(device);

createRoot(document.getElementById('root')).render(<App services={services} />);
