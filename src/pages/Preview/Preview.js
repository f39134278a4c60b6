import { skipToken } from '@reduxjs/toolkit/query';
import { ProfileView } from '../../components/member/ProfileView';
import { Header } from '../../components/navigation/Header';
import { Banner } from '../../components/ui/Banner';
import { Eye } from '../../components/ui/icons';
import { Screen } from '../../components/ui/Screen';
import { Pending } from '../../components/ui/StateView';
import { useProfileQuery } from '../../utils/api/profile';
import { useRecovery } from '../../utils/api/queryHooks';
import { selectUserId } from '../../utils/state/account';
import { useAppSelector } from '../../utils/state/hooks';

/** @param {import('../../utils/navigation/routes').PageProps<'Preview'>} props */
export function Preview({ navigation }) {
  const query = useProfileQuery(useAppSelector(selectUserId) ?? skipToken, {
    refetchOnMountOrArgChange: true,
  });
  const recovery = useRecovery(query);
  return (
    <Screen
      scrolls
      header={
        <>
          <Header title="Preview" onBack={() => navigation.goBack()} />
          <Banner tone="ace" icon={Eye} text="This is what others see, with a rough distance." />
        </>
      }
    >
      {query.data ? <ProfileView profile={query.data} /> : <Pending {...recovery} />}
    </Screen>
  );
}
