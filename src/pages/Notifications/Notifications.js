import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/ui/Screen';

/** @param {import('../../utils/navigation/routes').PageProps<'Notifications'>} props */
export function Notifications({ navigation }) {
  return (
    <Screen header={<Header title="Notifications" onBack={navigation.goBack} />}>{null}</Screen>
  );
}
