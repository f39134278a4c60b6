import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/ui/Screen';

/** @param {import('../../utils/navigation/routes').PageProps<'Reading'>} props */
export function Reading({ navigation }) {
  return <Screen header={<Header title="About" onBack={navigation.goBack} />}>{null}</Screen>;
}
