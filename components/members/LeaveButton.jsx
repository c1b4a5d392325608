import { leaveFamily } from '../../api/members';
import { clearFamily } from '../../api/membership';
import { useApiMutation } from '../../hooks/useApiMutation';
import { Button } from '../ui';

export function LeaveButton() {
  const leave = useApiMutation(leaveFamily, {
    successMessage: 'You’ve left the family',
    onSuccess: clearFamily,
  });

  function confirmLeaving() {
    leave.mutateAfterConfirmation({
      icon: 'exit-to-app',
      title: 'Leave this family?',
      message: 'You’ll lose its messages, tasks and briefs, and need a new invite to come back.',
      confirmLabel: 'Leave',
    });
  }

  return (
    <Button
      variant="text"
      destructive
      label="Leave family"
      busy={leave.isPending}
      onPress={confirmLeaving}
    />
  );
}
