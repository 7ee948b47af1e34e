import { getTransactionIcon } from '../../../constants/icons';
import { getAllowedTxTypes, switchTxType } from '../../../domain';
import Chip from '../../buttons/chip';
import ChipRow from '../../buttons/chipRow';

/**
 * The transaction types of the form's location, for the header.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor }} props
 */
const TxTypeChips = ({ editor: { form, configuration, submission, edit } }) => (
  <ChipRow role="radiogroup">
    {getAllowedTxTypes(configuration, form.locationId).map((txType) => (
      <Chip
        key={txType.id}
        role="radio"
        label={txType.name}
        icon={getTransactionIcon(txType)}
        isSelected={txType.id === form.txTypeId}
        disabled={submission.isBusy}
        onPress={() => edit((current) => switchTxType(current, configuration, txType.id))}
      />
    ))}
  </ChipRow>
);

export default TxTypeChips;
