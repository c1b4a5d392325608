import { router, useLocalSearchParams } from 'expo-router';

import { PasteTab } from '../../components/add/PasteTab';
import { PdfTab } from '../../components/add/PdfTab';
import { PhotoTab } from '../../components/add/PhotoTab';
import { SubmitControls } from '../../components/add/SubmitControls';
import { useAddForm } from '../../components/add/useAddForm';
import { ForwardingHelpButton } from '../../components/forwarding/ForwardingHelpButton';
import { SOURCE_KINDS } from '../../components/sources/sourceLabels';
import { Header, Screen, SegmentedControl } from '../../components/ui';

const TABS = [
  { value: 'paste', label: 'Paste', icon: SOURCE_KINDS.paste.icon, Content: PasteTab },
  { value: 'photo', label: 'Photo', icon: SOURCE_KINDS.photo.icon, Content: PhotoTab },
  { value: 'pdf', label: 'PDF', icon: SOURCE_KINDS.pdf.icon, Content: PdfTab },
];

export default function AddScreen() {
  const params = useLocalSearchParams();
  const tab = TABS.find(({ value }) => value === params.tab) ?? TABS[0];
  const { control, photoSelection, error, clearError, isComplete, isSubmitting, submitForm } =
    useAddForm(tab.value);

  function selectTab(value) {
    clearError();
    router.setParams({ tab: value });
  }

  return (
    <Screen
      header={<Header title="Add" trailing={<ForwardingHelpButton />} />}
      footer={
        <SubmitControls
          error={error}
          isComplete={isComplete}
          isSubmitting={isSubmitting}
          onSubmit={submitForm}
        />
      }
    >
      <SegmentedControl
        options={TABS}
        value={tab.value}
        disabled={isSubmitting}
        onChange={selectTab}
      />
      <tab.Content control={control} photoSelection={photoSelection} disabled={isSubmitting} />
    </Screen>
  );
}
