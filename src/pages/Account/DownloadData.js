import { Button } from '../../components/ui/Button';
import { useOnline } from '../../components/ui/contexts';
import { FieldGroup } from '../../components/ui/FieldGroup';
import { Download } from '../../components/ui/icons';
import { downloadMyData } from '../../utils/api/account';
import { useAction } from '../../utils/forms/useAction';
import { useAppDispatch } from '../../utils/state/hooks';

export function DownloadData() {
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  const { run, isBusy, failure } = useAction(() => dispatch(downloadMyData()));

  return (
    <FieldGroup
      title="Your data"
      hint="A ZIP file of your profile, photos, likes and chats. Anyone who finds it can read it."
      error={failure?.message}
    >
      <Button
        kind="outlined"
        icon={Download}
        title="Download my data"
        isBusy={isBusy}
        disabled={!isOnline}
        onPress={run}
      />
    </FieldGroup>
  );
}
