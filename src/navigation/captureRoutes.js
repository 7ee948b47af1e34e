import ScanLine from 'lucide-react-native/icons/scan-line';
import { ROUTES } from '../constants/routes';
import BatchCaptureScreen from '../screens/capture/batchCapture';
import CaptureScreen from '../screens/capture/capture';
import EditTransactionScreen from '../screens/capture/editTransaction';
import TicketScreen from '../screens/capture/ticket';

export const captureTabs = [{ name: ROUTES.CAPTURE, component: CaptureScreen, icon: ScanLine }];

export const captureScreens = [
  { name: ROUTES.BATCH_CAPTURE, component: BatchCaptureScreen },
  { name: ROUTES.EDIT_TRANSACTION, component: EditTransactionScreen },
  { name: ROUTES.TICKET, component: TicketScreen },
];
