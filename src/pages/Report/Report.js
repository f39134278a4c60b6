import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/ui/Screen';

/** @param {import('../../utils/navigation/routes').PageProps<'Report'>} props */
export function Report({ navigation }) {
  return <Screen header={<Header title="Report" onBack={navigation.goBack} />}>{null}</Screen>;
}
