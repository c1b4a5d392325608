import { useMutation } from '@tanstack/react-query';

import { refreshAccount } from '../../api/account';
import { getExportDownload } from '../../api/family';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toastStore';
import { SettingsRow, Spinner } from '../ui';

function handleExportError() {
  showToast('Couldn’t download your data. Check your connection and try again.', 'error');
  // The download bypasses the API client, which is what handles a 401 or a lost membership.
  refreshAccount();
}

export function ExportRow() {
  const { shareDownload } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => shareDownload(getExportDownload()),
    onError: handleExportError,
  });

  return (
    <SettingsRow
      icon="download"
      tone="info"
      title="Export data"
      subtitle={isPending ? 'Preparing…' : 'All the family’s records and files, as a ZIP'}
      trailing={isPending ? <Spinner /> : undefined}
      aria-busy={isPending}
      disabled={isPending}
      onPress={mutate}
    />
  );
}
