import { View } from 'react-native';
import { radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Line } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/**
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps & {tabs: Record<string, {icon: import('../ui/icons').Glyph, count?: number, note?: string}>, isRail: boolean}} props
 *   A tab's `note` is added to its accessible name.
 */
export function TabBar({ state, navigation, insets, tabs, isRail }) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, isRail && styles.rail, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { icon, count = 0, note } = tabs[name];
        const isOn = index === state.index;
        const select = () => {
          // Pressing the current tab again scrolls its list to the top.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            label={note ? `${name}, ${note}` : name}
            isOn={isOn}
            onPress={select}
            style={[styles.tab, !isRail && { flex: 1 }]}
          >
            <Line
              variant="caption"
              color={isOn ? 'text' : 'muted'}
              maxScale={1.4}
              style={isOn && styles.currentLabel}
            >
              {name}
            </Line>
            <View style={[styles.pill, isOn && styles.current]}>
              <Icon glyph={icon} color={isOn ? 'ace' : 'muted'} />
              <Badge count={count} isOnCorner />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  rail: { width: 96, flexDirection: 'column', borderTopWidth: 0, borderRightWidth: 1 },
  // The name is read before the count, and drawn below it.
  tab: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs + 2,
  },
  pill: { width: 60, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.pill },
  current: { backgroundColor: colors.aceFill },
  currentLabel: { fontWeight: '600' },
}));
