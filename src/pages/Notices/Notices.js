import { NoticeStack } from '../../components/ui/NoticeStack';
import { undoPass } from '../../utils/api/likes';
import { useAppDispatch, useAppSelector } from '../../utils/state/hooks';
import { noticeDismissed, selectNotices } from '../../utils/state/notices';

export function Notices() {
  const dispatch = useAppDispatch();

  /** @param {import('../../utils/state/notices').Notice} notice */
  const actionFor = (notice) =>
    notice.kind === 'passed'
      ? { title: 'Undo', onPress: () => dispatch(undoPass(notice.userId)) }
      : undefined;

  return (
    <NoticeStack
      notices={useAppSelector(selectNotices)}
      actionFor={actionFor}
      onDismiss={(id) => dispatch(noticeDismissed(id))}
    />
  );
}
