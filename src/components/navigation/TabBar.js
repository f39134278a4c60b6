import { View } from 'react-native';
import { TOUCH_TARGET, radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Mark } from '../ui/Mark';
import { Line } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/**
 * A bar along the bottom, or a rail down the side of a wide window.
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps & {tabs: Record<string, {icon: import('../ui/icons').Glyph, count?: number, note?: string}>, isRail: boolean}} props
 *   A tab's `note` is added to its accessible name.
 */
export function TabBar({ state, navigation, insets, tabs, isRail }) {
  const styles = useStyles();
  const clearance = isRail
    ? { paddingTop: insets.top + space.md, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom };

  return (
    <View role="navigation" style={[isRail ? styles.rail : styles.bar, clearance]}>
      {isRail && <Mark size={40} />}
      <View role="tablist" style={isRail ? styles.column : styles.row}>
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
              style={[styles.tab, !isRail && styles.even]}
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
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  rail: {
    alignItems: 'center',
    gap: space.xl,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  column: { width: 2 * TOUCH_TARGET, gap: space.md },
  // The name is read before the count, and drawn below it.
  tab: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs + 2,
  },
  even: { flex: 1 },
  pill: { width: 60, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.pill },
  current: { backgroundColor: colors.aceFill },
  currentLabel: { fontWeight: '600' },
}));
