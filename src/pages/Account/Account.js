import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/ui/Screen';

/** @param {import('../../utils/navigation/routes').PageProps<'Account'>} props */
export function Account({ navigation }) {
  return <Screen header={<Header title="Account" onBack={navigation.goBack} />}>{null}</Screen>;
}
