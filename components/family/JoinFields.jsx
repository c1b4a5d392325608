import fieldLimits from '../../api/fieldLimits.json';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { createLengthRules } from '../../utils/fieldRules';
import { CodeField } from '../account/AccountFields';

export function JoinFields({ control, onSubmit }) {
  const { CodeAccessory } = useServices();
  const { user } = useAccount();

  return (
    <>
      <CodeField
        control={control}
        label="Invite code"
        hint="Someone in the family can make one in Settings, under Family members."
        rules={createLengthRules(fieldLimits.Join.code, 'Enter the invite code.')}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      {CodeAccessory && user && <CodeAccessory email={user.email} purpose="join" />}
    </>
  );
}
