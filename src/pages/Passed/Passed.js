import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/ui/Screen';

/** @param {import('../../utils/navigation/routes').PageProps<'Passed'>} props */
export function Passed({ navigation }) {
  return <Screen header={<Header title="Not for me" onBack={navigation.goBack} />}>{null}</Screen>;
}
