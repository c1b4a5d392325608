import { updateBriefSettings } from '../../api/briefSettings';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { BRIEF_SLOTS } from '../../utils/briefs';
import { SettingsGroup, SettingsRow, Text } from '../ui';

function BriefTimeRow({ slot, subtitle, time, onChange }) {
  const { label, icon, tone } = BRIEF_SLOTS[slot];
  const { openPicker, picker } = useDateTimePicker({
    mode: 'time',
    title: label,
    initialValue: time,
    onConfirm: (newTime) => {
      if (newTime !== time) onChange(newTime);
    },
  });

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
        onPress={openPicker}
      />
      {picker}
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
