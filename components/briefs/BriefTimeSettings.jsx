import { useState } from 'react';

import { updateBriefSettings } from '../../api/briefSettings';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServices } from '../../hooks/useServices';
import { BRIEF_SLOTS } from '../../utils/briefs';
import { SettingsGroup, SettingsRow, Text } from '../ui';

function BriefTimeRow({ slot, subtitle, time, onChange }) {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, icon, tone } = BRIEF_SLOTS[slot];

  function confirmTime(newTime) {
    setIsPickerOpen(false);
    if (newTime !== time) onChange(newTime);
  }

  return (
    <>
      <SettingsRow
        aria-label={label}
        aria-valuetext={time}
        icon={icon}
        tone={tone}
        title={label}
        subtitle={subtitle}
        trailing={
          <Text variant="subheading" color="accent">
            {time}
          </Text>
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          initialValue={time}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** @param {{settings: import('../../api/briefSettings').BriefSettings}} props */
export function BriefTimeSettings({ settings }) {
  const { morningTime, eveningTime, familyMorningTime, familyEveningTime } = settings;
  const { mutate } = useApiMutation(updateBriefSettings, { successMessage: 'Brief times saved' });
  const hasOwnTimes = morningTime !== familyMorningTime || eveningTime !== familyEveningTime;

  return (
    <SettingsGroup title="When yours arrive">
      <BriefTimeRow
        slot="morning"
        subtitle="The day, and what’s due soon"
        time={morningTime}
        onChange={(time) => mutate({ morningTime: time })}
      />
      <BriefTimeRow
        slot="evening"
        subtitle="Tomorrow, and what to get ready"
        time={eveningTime}
        onChange={(time) => mutate({ eveningTime: time })}
      />
      {hasOwnTimes && (
        <SettingsRow
          icon="restore"
          tone="neutral"
          title="Use the family’s times"
          subtitle={`${familyMorningTime} and ${familyEveningTime}`}
          onPress={() => mutate({ morningTime: null, eveningTime: null })}
        />
      )}
    </SettingsGroup>
  );
}
