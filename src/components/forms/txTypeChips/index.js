import { useRef } from 'react';
import { getTransactionIcon } from '../../../constants/icons';
import { getAllowedTxTypes, switchTxType } from '../../../domain';
import { useIsViewportShort } from '../../../hooks/useIsViewportShort';
import { useTheme } from '../../../themes';
import Chip from '../../buttons/chip';
import ChipRow from '../../buttons/chipRow';

/**
 * The transaction types of the form's location, for the header.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor }} props
 */
const TxTypeChips = ({ editor: { form, configuration, submission, editForm } }) => {
  const { spacing } = useTheme();
  const rowRef = useRef(null);
  if (useIsViewportShort()) return null;

  // A restored form's type may be far along the row.
  const revealChip = ({ nativeEvent }) =>
    rowRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - spacing(16)),
      animated: false,
    });

  return (
    <ChipRow ref={rowRef} role="radiogroup">
      {getAllowedTxTypes(configuration, form.locationId).map((txType) => (
        <Chip
          key={txType.id}
          role="radio"
          label={txType.name}
          icon={getTransactionIcon(txType)}
          isSelected={txType.id === form.txTypeId}
          disabled={submission.isBusy}
          onLayout={txType.id === form.txTypeId ? revealChip : undefined}
          onPress={() => editForm((current) => switchTxType(current, configuration, txType.id))}
        />
      ))}
    </ChipRow>
  );
};

export default TxTypeChips;
