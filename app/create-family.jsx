import { router } from 'expo-router';
import { useState } from 'react';

import { createFamily, joinFamily } from '../api/family';
import { FamilyFields } from '../components/family/FamilyFields';
import { JoinFields } from '../components/family/JoinFields';
import { useFamilyEntry } from '../components/family/useFamilyEntry';
import { LostFamilyBanner } from '../components/navigation/LostFamilyBanner';
import { Button, FormError, Header, IconButton, Screen, SegmentedControl } from '../components/ui';
import { useInviteLinkStore } from '../stores/inviteLinkStore';
import { getDeviceTimeZone } from '../utils/dates';

const TABS = [
  { value: 'create', label: 'New family' },
  { value: 'join', label: 'Join with a code' },
];

export default function CreateFamilyScreen() {
  const linkCode = useInviteLinkStore((state) => state.code);
  const [selectedTab, setSelectedTab] = useState(null);
  const joinEntry = useFamilyEntry(joinFamily, { code: linkCode ?? '' });
  const createEntry = useFamilyEntry(createFamily, {
    name: '',
    timeZone: getDeviceTimeZone(),
    morningTime: '07:00',
    eveningTime: '19:00',
  });

  const tab = selectedTab ?? (linkCode ? 'join' : 'create');
  const { control, submitForm, isPending } = tab === 'join' ? joinEntry : createEntry;
  const accountButton = (
    <IconButton icon="account-circle" label="Account" onPress={() => router.push('/account')} />
  );

  return (
    <Screen
      header={
        <Header
          title="Set up your family"
          subtitle="Shared by both parents"
          trailing={accountButton}
        />
      }
      footer={
        <>
          <FormError key={tab} control={control} />
          <Button
            label={tab === 'join' ? 'Join family' : 'Create family'}
            busy={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <LostFamilyBanner />
      <SegmentedControl options={TABS} value={tab} onChange={setSelectedTab} disabled={isPending} />
      {tab === 'join' ? (
        <JoinFields control={control} onSubmit={submitForm} />
      ) : (
        <FamilyFields control={control} />
      )}
    </Screen>
  );
}
