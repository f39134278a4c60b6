import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { Trash } from '../../components/ui/icons';

/** For someone who may not join, so that they need not leave their address behind. */
export function DeleteLink() {
  /** @type {import('../../utils/navigation/routes').Navigation} */
  const navigation = useNavigation();
  const open = () => navigation.navigate('Account');
  return <Button kind="outlined" icon={Trash} title="Delete account" onPress={open} />;
}
