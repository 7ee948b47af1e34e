import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Factory from 'lucide-react-native/icons/factory';
import Merge from 'lucide-react-native/icons/merge';
import Mountain from 'lucide-react-native/icons/mountain';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Scale from 'lucide-react-native/icons/scale';
import Split from 'lucide-react-native/icons/split';
import Truck from 'lucide-react-native/icons/truck';

export const LOCATION_ICONS = {
  extraction: Pickaxe,
  transfer: ArrowLeftRight,
  treatment: Factory,
  disposal: Mountain,
};

const TRANSACTION_ICONS = {
  dispatch: Truck,
  receive: PackageCheck,
  measure: Scale,
  terminal: Mountain,
  reject: Ban,
  merge: Merge,
  split: Split,
  other: ClipboardList,
};

/**
 * Returns the icon for a transaction type, which is undefined once it has been removed.
 * @param {{ kind: string } | undefined} txType
 */
export const getTransactionIcon = (txType) =>
  TRANSACTION_ICONS[txType?.kind] ?? TRANSACTION_ICONS.other;
