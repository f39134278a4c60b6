import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../utils/rules/limits';
import { space } from '../../utils/theme/tokens';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { useOnline } from '../ui/contexts';
import { FieldGroup } from '../ui/FieldGroup';
import { Camera, Picture } from '../ui/icons';
import { PhotoTile } from './PhotoTile';

/**
 * @param {{form: import('../../utils/forms/useProfileForm').ProfileForm, keepsOne?: boolean}} props
 *   With `keepsOne`, the only photo cannot be removed.
 */
export function PhotosField({ form, keepsOne }) {
  const { uploads, draft } = form;
  const photos = draft.photoIds;
  const canAdd = useOnline() && photos.length < LIMITS.photos.max;
  const isLast = keepsOne && photos.filter(({ uploaded }) => uploaded).length === 1;

  return (
    <FieldGroup
      title="Photos"
      hint={`Add 1 to ${LIMITS.photos.max}. The first is on your card. Location tags are removed.`}
      error={form.errorOf('photoIds')}
    >
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.key} style={styles.cell}>
              <PhotoTile
                photo={photo}
                number={index + 1}
                onRetry={() => uploads.retry(photo)}
                onRemove={isLast && photo.uploaded ? undefined : () => uploads.remove(photo)}
              />
            </View>
          ))}
        </View>
      )}
      <ButtonRow>
        <Button
          kind="outlined"
          icon={Picture}
          title="Library"
          label="Add photo from library"
          disabled={!canAdd}
          onPress={() => uploads.add('library')}
        />
        <Button
          kind="outlined"
          icon={Camera}
          title="Camera"
          label="Add photo from camera"
          disabled={!canAdd}
          onPress={() => uploads.add('camera')}
        />
      </ButtonRow>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
});
