import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/ui/Screen';
import { DeleteAccount } from './DeleteAccount';

/** @param {import('../../utils/navigation/routes').PageProps<'Account'>} props */
export function Account({ navigation }) {
  return (
    <Screen scrolls header={<Header title="Account" onBack={() => navigation.goBack()} />}>
      <DeleteAccount />
    </Screen>
  );
}
