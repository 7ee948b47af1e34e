import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Image, StyleSheet, View } from 'react-native';
import { version } from '../../package.json';
import { createApi } from '../../src/api';
import { createFakeDevice } from '../../test/fakes/device';
import { uploadFile } from '../../test/fakes/uploadFile';
import DateInput from './DateInput';
import { encodePicture, SAMPLE_PICTURE_URL } from './pictures';

const ONLINE_URL = `${window.location.origin}/api`;
const OFFLINE_URL = `${window.location.origin}/offline`;

const addSamplePicture = (FakeCameraView) => {
  const CameraView = ({ style, ...props }) => (
    <View style={style}>
      <Image source={{ uri: SAMPLE_PICTURE_URL }} style={StyleSheet.absoluteFill} />
      <FakeCameraView {...props} />
    </View>
  );
  return CameraView;
};

const createNetworkServices = (device) => ({
  createApi: ({ getBaseUrl, ...options }) =>
    createApi({
      ...options,
      getBaseUrl: () => (device.isOnline.get() ? getBaseUrl() : OFFLINE_URL),
      uploadFile,
      clock: device.services.clock,
    }),
  createWebSocket: (url, protocols) => {
    const socket = new WebSocket(url, protocols);
    const closeIfOffline = (isOnline) => isOnline || socket.close();
    socket.addEventListener('close', device.isOnline.subscribe(closeIfOffline));
    closeIfOffline(device.isOnline.get());
    return socket;
  },
});

/**
 * Creates a fake device that keeps its data in the browser and calls the real server.
 * @returns {{ device: object, services: import('../../src/context/services').Services }}
 */
export const createPreviewDevice = () => {
  const device = createFakeDevice({ createStorage: createAsyncStorage, encodePicture });
  device.languageTag = navigator.language;
  device.camera.picture = { width: 2000, height: 1500, codes: [] };

  const services = {
    ...device.services,
    ...createNetworkServices(device),
    buildSettings: { defaultServerUrl: ONLINE_URL, allowsHttp: true },
    deviceInfo: { appVersion: version, deviceName: 'Browser preview' },
    CameraView: addSamplePicture(device.services.CameraView),
    DatePicker: DateInput,
  };
  return { device, services };
};
