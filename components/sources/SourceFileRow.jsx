import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { ApiError } from '../../api/errors';
import { downloadSourceFile } from '../../api/sources';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { showToast } from '../../stores/toastStore';
import { formatFileSize } from '../../utils/fileSize';
import { Icon, SettingsRow } from '../ui';

function getFileIcon(contentType) {
  if (contentType === 'application/pdf') return 'picture-as-pdf';
  return contentType.startsWith('image/') ? 'image' : 'description';
}

/**
 * A press downloads `file` and opens the share sheet, from which it can be viewed or saved.
 *
 * @param {{sourceId: string, file: import('../../api/sources').SourceFile}} props
 */
export function SourceFileRow({ sourceId, file }) {
  const { colors } = useTheme();
  const { shareFile } = useServices();

  async function openFile() {
    const content = await downloadSourceFile(sourceId, file.id);
    await shareFile({ name: file.fileName, content, mimeType: file.contentType });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: openFile,
    onError: (error) =>
      showToast(error instanceof ApiError ? error.message : 'Couldn’t open this file.', 'error'),
  });

  return (
    <SettingsRow
      icon={getFileIcon(file.contentType)}
      title={file.fileName}
      subtitle={formatFileSize(file.byteCount)}
      aria-label={`Open ${file.fileName}`}
      disabled={isPending}
      onPress={() => mutate()}
      trailing={
        isPending ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon name="open-in-new" size={20} color="hint" />
        )
      }
    />
  );
}
