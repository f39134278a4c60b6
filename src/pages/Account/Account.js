import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/ui/Screen';
import { DeleteAccount } from './DeleteAccount';
import { DownloadData } from './DownloadData';
import { OtherDevices } from './OtherDevices';

/** @param {import('../../utils/navigation/routes').PageProps<'Account'>} props */
export function Account({ navigation }) {
  return (
    <Screen scrolls header={<Header title="Account" onBack={() => navigation.goBack()} />}>
      <DownloadData />
      <OtherDevices />
      <DeleteAccount />
    </Screen>
  );
}
