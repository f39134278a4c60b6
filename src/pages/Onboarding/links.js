// The pages that onboarding leads out to.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Trash } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';

/** @import { Navigation } from '../../utils/navigation/routes' */

export function useOpenAccount() {
  /** @type {Navigation} */
  const navigation = useNavigation();
  return () => navigation.navigate('Account');
}

/** For someone who may not join, so that they need not leave their address behind. */
export function DeleteLink() {
  return <Button kind="outlined" icon={Trash} title="Delete account" onPress={useOpenAccount()} />;
}

/** What joining means, to read before Finish. */
export function Terms() {
  /** @type {Navigation} */
  const navigation = useNavigation();
  /** @param {'rules' | 'privacy'} topic */
  const read = (topic) => () => navigation.navigate('Reading', { topic });

  return (
    <View>
      <Text variant="caption" color="muted" style={styles.note}>
        By joining, you agree to keep to the rules.
      </Text>
      <View style={styles.links}>
        <Button kind="quiet" title="Community rules" onPress={read('rules')} />
        <Button kind="quiet" title="Privacy notice" onPress={read('privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
