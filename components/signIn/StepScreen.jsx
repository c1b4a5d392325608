import { useAndroidBack } from '../../hooks/useAndroidBack';
import { Header, Screen, Text } from '../ui';

/** A step after Welcome. The arrow and Android's back button both call `onBack`. */
export function StepScreen({ title, introduction, onBack, children }) {
  useAndroidBack(onBack);

  return (
    <Screen header={<Header title={title} onBack={onBack} />}>
      <Text variant="bodyLarge" color="textSecondary">
        {introduction}
      </Text>
      {children}
    </Screen>
  );
}
