import { View } from 'react-native';
import { radius } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';
import { EyeOff } from '../ui/icons';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

export const INCOGNITO_WARNING =
  'Only people you like will see your profile, so you will get far fewer likes.';

/** @param {{isOn: boolean, onChange: (isOn: boolean) => void, disabled?: boolean}} props */
export function IncognitoSwitch({ isOn, onChange, disabled }) {
  const styles = useStyles();
  return (
    <RowGroup>
      <Row
        role="switch"
        icon={EyeOff}
        title="Incognito"
        detail={isOn ? INCOGNITO_WARNING : 'Hide from everyone except people you like first.'}
        isOn={isOn}
        disabled={disabled}
        onPress={() => onChange(!isOn)}
      >
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      </Row>
    </RowGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
