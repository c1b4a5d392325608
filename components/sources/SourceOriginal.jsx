import { Column, SectionHeading, SettingsGroup } from '../ui';
import { OriginalText } from './OriginalText';
import { PageGallery } from './PageGallery';
import { SourceFileRow } from './SourceFileRow';
import { SOURCE_KINDS } from './sourceLabels';
import { listPages } from './sourcePages';

const ORIGINAL_TITLES = { email: 'Original email', pdf: 'Original PDF' };

/** @param {{source: import('../../api/sources').Source}} props */
export function SourceOriginal({ source }) {
  const pages = listPages(source);
  const originals = source.kind === 'photo' ? [] : source.originals;

  return (
    <Column>
      <SectionHeading icon={SOURCE_KINDS[source.kind].icon} title="Original" />
      {pages.length > 0 && <PageGallery sourceId={source.id} pages={pages} />}
      {Boolean(source.rawText) && (
        <OriginalText
          text={source.rawText}
          caption={source.kind === 'paste' ? undefined : 'What Gatepost read'}
        />
      )}
      {source.attachments.length + originals.length > 0 && (
        <SettingsGroup>
          {source.attachments.map((file) => (
            <SourceFileRow key={file.id} sourceId={source.id} file={file} />
          ))}
          {originals.map((file) => (
            <SourceFileRow
              key={file.id}
              sourceId={source.id}
              file={file}
              title={ORIGINAL_TITLES[source.kind]}
            />
          ))}
        </SettingsGroup>
      )}
    </Column>
  );
}
