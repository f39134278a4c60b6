import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/ui/Screen';

/** @param {import('../../utils/navigation/routes').PageProps<'Passkeys'>} props */
export function Passkeys({ navigation }) {
  return <Screen header={<Header title="Passkeys" onBack={navigation.goBack} />}>{null}</Screen>;
}
