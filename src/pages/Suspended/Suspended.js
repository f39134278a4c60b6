import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/ui/Screen';

/** @param {import('../../utils/navigation/routes').PageProps<'Suspended'>} props */
export function Suspended({ navigation }) {
  return <Screen header={<Header title="Suspended" onBack={navigation.goBack} />}>{null}</Screen>;
}
