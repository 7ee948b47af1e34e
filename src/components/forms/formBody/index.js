import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { usesStockpile } from '../../../domain';
import { removePhoto } from '../../../redux';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import PermissionBanner from '../../feedback/permissionBanner';
import FieldsForm from '../../inputs/fieldsForm';
import { useErrorText } from '../../inputs/fieldsForm/errorText';
import PhotosField from '../../photos/photosField';
import DestinationField from '../destinationField';
import SameAsLast from '../sameAsLast';
import StockpileField from '../stockpileField';
import createStyles from './styles';

/**
 * The scrolling content of a single or batch form: permission banners, `children`, every input but
 * the unit ID, then `actions`. It ignores touches during a submission, which would lose them.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor,
 *   errors: Record<string, { code: string }>, quantityUnit?: string,
 *   actions?: import('react').ReactNode, children?: import('react').ReactNode }} props `errors` is
 *   the result of `editor.getVisibleErrors`.
 */
const FormBody = ({ editor, errors, quantityUnit, actions, children }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const dispatch = useDispatch();
  const { form, txType, submission, cameraPermission, isLocationBlocking, focus, editForm } =
    editor;
  const { contentRef, getAnchorRef } = focus;
  const isCameraBlocking = form.photos.length < txType.photoMin;
  const typeName = { type: txType.name };

  const handleRemovePhoto = (photoId) => {
    editForm(({ photos }) => ({ photos: photos.filter(({ id }) => id !== photoId) }));
    // A file that stays behind is deleted at the next launch.
    dispatch(removePhoto(photoId)).catch(() => {});
  };

  return (
    <View ref={contentRef} style={[styles.body, submission.isBusy && styles.locked]}>
      <PermissionBanner
        name="camera"
        permission={cameraPermission}
        isBlocking={isCameraBlocking}
        message={
          isCameraBlocking
            ? t('capture.permissions.cameraRequired', typeName)
            : t('capture.permissions.camera')
        }
      />
      <PermissionBanner
        name="location"
        permission={submission.gpsWatch.permission}
        isBlocking={isLocationBlocking}
        message={
          isLocationBlocking
            ? t('capture.permissions.locationRequired', typeName)
            : t('capture.permissions.location')
        }
      />
      {children}
      {!form.replacesId && <SameAsLast editor={editor} />}
      {usesStockpile(txType) && (
        <StockpileField editor={editor} error={getErrorText(errors.stockpileUnitId)} />
      )}
      {txType.fields.length > 0 && (
        <FieldsForm
          txType={txType}
          quantityUnit={quantityUnit}
          inputs={form.inputs}
          errors={Object.fromEntries(
            txType.fields.map(({ key }) => [key, errors[`fields.${key}`]]),
          )}
          isQuantityPerUnit={form.mode === 'batch'}
          focus={focus}
          onChange={(key, input) =>
            editForm(({ inputs }) => ({ inputs: { ...inputs, [key]: input } }), `fields.${key}`)
          }
        />
      )}
      {Boolean(txType.destinationMode) && (
        <DestinationField editor={editor} error={getErrorText(errors.destinationLocationId)} />
      )}
      <View ref={getAnchorRef('photos')} style={styles.photos}>
        <PhotosField
          photoIds={form.photos.map(({ id }) => id)}
          minCount={txType.photoMin}
          error={getErrorText(errors.photos)}
          isDisabled={cameraPermission.isRefused}
          onAdd={(photo) => editForm(({ photos }) => ({ photos: [...photos, photo] }))}
          onRemove={handleRemovePhoto}
        />
      </View>
      {actions}
    </View>
  );
};

export default FormBody;
