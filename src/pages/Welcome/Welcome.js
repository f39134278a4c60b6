import { useState } from 'react';
import { View } from 'react-native';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { EyeOff, MapPin, UsersRound } from '../../components/ui/icons';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { ACE_FLAG, radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';
import { CodeStep } from './CodeStep';
import { EmailForm } from './EmailForm';

const PROMISES = [
  { icon: UsersRound, text: 'Find people by identity, and by what they want' },
  { icon: EyeOff, text: 'Go incognito, and be seen only by those you like' },
  { icon: MapPin, text: 'Your exact location is never stored' },
];

export function Welcome() {
  const styles = useStyles();
  const [email, setEmail] = useState('');
  const [isSent, setIsSent] = useState(false);

  if (isSent) return <CodeStep email={email.trim()} onBack={() => setIsSent(false)} />;
  return (
    <Screen scrolls>
      <View style={styles.intro}>
        <View aria-hidden style={styles.flag}>
          {ACE_FLAG.map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.stripe, { backgroundColor }]} />
          ))}
        </View>
        <View style={styles.words}>
          <Heading level={1} variant="display">
            Asexual Dating
          </Heading>
          <Text variant="heading" color="muted" style={styles.tagline}>
            Romance, friendship or both, with people who already understand.
          </Text>
        </View>
        <View style={styles.promises}>
          {PROMISES.map(({ icon, text }) => (
            <View key={text} style={styles.promise}>
              <View style={styles.emblem}>
                <Icon glyph={icon} color="ace" size={18} />
              </View>
              <Text style={styles.promiseText}>{text}</Text>
            </View>
          ))}
        </View>
      </View>
      <EmailForm email={email} onChange={setEmail} onSent={() => setIsSent(true)} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  intro: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.sm,
    paddingTop: space.xl,
  },
  flag: {
    width: 160,
    height: 14,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  stripe: { flex: 1 },
  words: { gap: space.sm },
  tagline: { fontWeight: '400' },
  promises: { gap: space.md, marginTop: space.sm },
  promise: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  emblem: { padding: space.sm + 1, borderRadius: radius.pill, backgroundColor: colors.aceFill },
  promiseText: { flex: 1 },
}));
