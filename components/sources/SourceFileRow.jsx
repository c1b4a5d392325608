import { useMutation } from '@tanstack/react-query';

import { getSourceFileRequest } from '../../api/sources';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toastStore';
import { formatFileSize } from '../../utils/fileSize';
import { Icon, SettingsRow, Spinner } from '../ui';

function getFileIcon(contentType) {
  if (contentType === 'application/pdf') return 'picture-as-pdf';
  return contentType.startsWith('image/') ? 'image' : 'description';
}

/**
 * A press downloads `file` and opens the share sheet, from which it can be viewed or saved.
 *
 * @param {{sourceId: string, file: import('../../api/sources').SourceFile,
 *   title?: string}} props
 */
export function SourceFileRow({ sourceId, file, title = file.fileName }) {
  const { shareDownload } = useServices();

  function openFile() {
    const request = getSourceFileRequest(sourceId, file.id);
    return shareDownload({ ...request, name: file.fileName, mimeType: file.contentType });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: openFile,
    onError: () =>
      showToast('Couldn’t open this file. Check your connection and try again.', 'error'),
  });

  return (
    <SettingsRow
      icon={getFileIcon(file.contentType)}
      title={title}
      subtitle={formatFileSize(file.byteCount)}
      aria-label={`Open ${title}`}
      disabled={isPending}
      onPress={mutate}
      trailing={isPending ? <Spinner /> : <Icon name="open-in-new" size={20} color="hint" />}
    />
  );
}
