import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { BYTES_PER_MEGABYTE, formatFileSize } from '../../utils/fileSize';
import { Banner, Button, IconButton, SettingsGroup, SettingsRow } from '../ui';
import { MAX_FILE_MEGABYTES } from './limits';
import { PickerPrompt } from './PickerPrompt';

export function PdfTab({ control, disabled }) {
  const { choosePdf } = useServices();
  const { value: files, onChange } = useController({ control, name: 'pdf' }).field;
  const [errorMessage, setErrorMessage] = useState(null);
  useAnnouncement(errorMessage);
  const [pdf] = files;

  async function selectPdf() {
    setErrorMessage(null);
    try {
      const file = await choosePdf();
      if (file?.size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
        setErrorMessage(
          `${file.name} is ${formatFileSize(file.size)}, and the limit is ` +
            `${MAX_FILE_MEGABYTES} MB. Add screenshots of the pages you need instead.`,
        );
      } else if (file) {
        onChange([file]);
      }
    } catch {
      setErrorMessage('Couldn’t open that file. Save it to your phone and try again.');
    }
  }

  return (
    <>
      <Button
        small
        variant="tonal"
        icon="folder-open"
        label={pdf ? 'Choose a different PDF' : 'Choose a PDF'}
        disabled={disabled}
        onPress={selectPdf}
      />
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {pdf ? (
        <SettingsGroup>
          <SettingsRow
            icon="picture-as-pdf"
            title={pdf.name}
            subtitle={pdf.size ? formatFileSize(pdf.size) : undefined}
            trailing={
              <IconButton
                icon="close"
                label="Remove PDF"
                disabled={disabled}
                onPress={() => onChange([])}
              />
            }
          />
        </SettingsGroup>
      ) : (
        <PickerPrompt
          icon="picture-as-pdf"
          title="A newsletter or term dates"
          message={`One PDF of up to ${MAX_FILE_MEGABYTES} MB. Scanned pages work too.`}
          disabled={disabled}
          onPress={selectPdf}
        />
      )}
    </>
  );
}
