import { View } from 'react-native';
import { radius, space } from '../../../utils/theme/tokens';
import { themedStyles } from '../../../utils/theme/useTheme';
import { Heading } from '../../ui/Heading';
import { Text } from '../../ui/Text';
import { TypedText } from '../../ui/TypedText';

/**
 * Tells a member that a moderator removed a photo of theirs, and why. Draws nothing otherwise.
 * @param {{profile: import('../../../utils/rules/schemas/replies').OwnProfile, children?: import('react').ReactNode}} props
 */
export function PhotoRemoval({ profile: { photos, photoRemovedFor }, children }) {
  const styles = useStyles();
  if (!photoRemovedFor && photos.length > 0) return null;
  return (
    <View role="status" style={styles.panel}>
      <Heading color="notice">
        {photoRemovedFor ? 'A moderator removed a photo' : 'You have no photo'}
      </Heading>
      {photoRemovedFor ? <TypedText>{photoRemovedFor}</TypedText> : null}
      {photos.length === 0 && (
        <Text color="notice">You will not appear in Discover until you add another.</Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.noticeFill,
  },
}));
