import { View } from 'react-native';
import { radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';
import { Line } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Photo, thumbOf } from './Photo';

/**
 * A member in a list.
 * @param {object} props
 * @param {import('../../utils/rules/schemas/replies').PublicProfile} props.profile
 * @param {string} props.title
 * @param {string} props.detail
 * @param {string} [props.label]
 * @param {string} [props.tag] A word or two beside the title.
 * @param {'muted' | 'text' | 'danger'} [props.tone] Of the detail.
 * @param {boolean} [props.isCurrent] It is the one shown beside the list.
 * @param {unknown} [props.place] As for Touchable.
 * @param {() => void} props.onPress
 * @param {import('react').ReactNode} [props.children] They go at the row's end.
 */
export function PersonRow({
  profile,
  title,
  detail,
  label = `${title}. ${detail}`,
  tag,
  tone = 'muted',
  isCurrent,
  children,
  ...control
}) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.row, isCurrent && styles.current]} {...control}>
      <Photo {...thumbOf(profile)} style={styles.photo} />
      <View style={styles.words}>
        <View style={styles.titleRow}>
          <Line numberOfLines={1} style={styles.title}>
            {title}
          </Line>
          {tag && (
            <View style={styles.tag}>
              <Line variant="caption" color="warm" maxScale={1.3} style={styles.title}>
                {tag}
              </Line>
            </View>
          )}
        </View>
        <Line
          variant="label"
          color={tone}
          numberOfLines={2}
          style={tone === 'muted' && styles.quiet}
        >
          {detail}
        </Line>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm + 2,
    borderRadius: radius.card,
  },
  current: { backgroundColor: colors.aceFill },
  photo: { width: 60, borderRadius: radius.pill },
  words: { flex: 1, gap: 2, overflow: 'hidden' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flexShrink: 1, fontWeight: '600' },
  tag: {
    paddingLeft: space.sm,
    paddingRight: space.xs + 1,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.warmFill,
  },
  quiet: { fontWeight: '400' },
}));
