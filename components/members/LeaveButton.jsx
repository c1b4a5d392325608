import { leaveFamily } from '../../api/members';
import { clearFamily } from '../../api/session';
import { useApiMutation } from '../../hooks/useApiMutation';
import { confirmAction } from '../../stores/confirmationStore';
import { Button } from '../ui';

export function LeaveButton() {
  const leave = useApiMutation(leaveFamily, {
    successMessage: 'You’ve left the family',
    onSuccess: clearFamily,
  });

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      icon: 'exit-to-app',
      title: 'Leave this family?',
      message: 'You’ll lose its messages, tasks and briefs, and need a new invite to come back.',
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (isConfirmed) leave.mutate();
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
