import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../utils/theme/tokens';
import { Line } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Photo } from './Photo';

/**
 * A member in a list. `children` go at the row's end.
 * @param {{profile: import('../../utils/rules/schemas/replies').PublicProfile, title: string, detail: string, label?: string, isStrong?: boolean, onPress: () => void, children?: import('react').ReactNode}} props
 */
export function PersonRow({
  profile,
  title,
  detail,
  label = `${title}. ${detail}`,
  isStrong,
  onPress,
  children,
}) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <Photo path={profile.photos[0].thumbUrl} style={styles.photo} />
      <View style={styles.words}>
        <Line numberOfLines={1} style={styles.title}>
          {title}
        </Line>
        <Line
          variant="label"
          color={isStrong ? 'text' : 'muted'}
          numberOfLines={2}
          style={!isStrong && styles.quiet}
        >
          {detail}
        </Line>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  photo: { width: 60, borderRadius: radius.pill },
  words: { flex: 1, gap: 2 },
  title: { fontWeight: '600' },
  quiet: { fontWeight: '400' },
});
