import { oreConfiguration } from '../demo/oreProject.mjs';
import { locations, soilConfiguration } from '../demo/soilProject.mjs';
import { readControls } from './deviceControls';

const { lat, lng } = locations.northPit;
const positions = [
  ...[...soilConfiguration.locations, ...oreConfiguration.locations].map((location) => [
    location.name,
    { lat: location.lat, lng: location.lng },
  ]),
  ['2 km from North pit', { lat: lat + 0.018, lng }],
  ['North pit, weak signal', { lat, lng, accuracyM: 180 }],
  ['No fix', null],
];

const panel = document.getElementById('panel');
const phone = document.getElementById('phone').contentWindow;
const inputs = panel.elements;

const controls = readControls();
inputs.position.append(
  ...positions.map(([name, position]) => new Option(name, JSON.stringify(position))),
);
inputs.isOnline.checked = controls.isOnline;
inputs.position.value = JSON.stringify(controls.position);
inputs.cameraPermission.value = controls.cameraPermission;
inputs.locationPermission.value = controls.locationPermission;
inputs.labelInPhotos.value = controls.labelInPhotos;

panel.addEventListener('input', () =>
  phone.setDeviceControls({
    ...Object.fromEntries(new FormData(panel)),
    isOnline: inputs.isOnline.checked,
    position: JSON.parse(inputs.position.value),
  }),
);

panel.addEventListener('submit', (event) => {
  event.preventDefault();
  phone.device.camera.scanCodes(inputs.labelInPhotos.value);
});
