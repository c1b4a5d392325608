import { updateBriefSettings } from '../../api/briefSettings';
import { useAccount } from '../../hooks/useAccount';
import { useApiMutation } from '../../hooks/useApiMutation';
import { usePushPermission } from '../../hooks/usePushPermission';
import { showToast } from '../../stores/toastStore';
import { BRIEF_CHANNELS, isPushChannel } from '../../utils/briefs';
import { Icon, SettingsGroup, SettingsRow } from '../ui';

/** @param {{settings: import('../../api/briefSettings').BriefSettings}} props */
export function ChannelSettings({ settings }) {
  const { user } = useAccount();
  const { requestPermission } = usePushPermission();

  async function saveChannel(channel) {
    const isRefused = isPushChannel(channel) && (await requestPermission()) !== 'granted';
    await updateBriefSettings({ channel: isRefused ? 'email' : channel });
    if (isRefused) showToast('Gatepost can’t send notifications to this phone.', 'info');
  }

  const update = useApiMutation(saveChannel);
  const channels = Object.keys(BRIEF_CHANNELS).filter(
    (channel) => settings.isPushAvailable || !isPushChannel(channel),
  );
  const savedChannel = channels.includes(settings.channel) ? settings.channel : 'email';
  const selectedChannel = update.isPending ? update.variables : savedChannel;
  const subtitles = {
    notify: 'By email if it can’t reach you',
    email: user?.email,
    off: 'Read briefs only in the app',
  };

  return (
    <SettingsGroup title="How yours arrive">
      {channels.map((channel) => {
        const isSelected = channel === selectedChannel;
        const { label, icon } = BRIEF_CHANNELS[channel];
        return (
          <SettingsRow
            key={channel}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            accessibilityHint={subtitles[channel]}
            icon={icon}
            tone={isSelected ? 'accent' : 'neutral'}
            title={label}
            subtitle={subtitles[channel]}
            trailing={
              <Icon
                name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
                color={isSelected ? 'accent' : 'hint'}
              />
            }
            disabled={update.isPending}
            onPress={() => update.mutate(channel)}
          />
        );
      })}
    </SettingsGroup>
  );
}
