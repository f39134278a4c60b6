import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/ui/Screen';

/** @param {import('../../utils/navigation/routes').PageProps<'EndedChats'>} props */
export function EndedChats({ navigation }) {
  return <Screen header={<Header title="Ended chats" onBack={navigation.goBack} />}>{null}</Screen>;
}
