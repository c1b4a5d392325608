import { LostFamilyBanner } from '../components/navigation/LostFamilyBanner';
import { Header, Screen } from '../components/ui';

export default function CreateFamilyScreen() {
  return (
    <Screen header={<Header title="Create family" />}>
      <LostFamilyBanner />
    </Screen>
  );
}
