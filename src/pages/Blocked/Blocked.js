import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/ui/Screen';

/** @param {import('../../utils/navigation/routes').PageProps<'Blocked'>} props */
export function Blocked({ navigation }) {
  return <Screen header={<Header title="Blocked" onBack={navigation.goBack} />}>{null}</Screen>;
}
