import { router, useLocalSearchParams } from 'expo-router';

import { SignInFlow } from '../components/signIn/SignInFlow';

export default function SignInScreen() {
  const { code } = useLocalSearchParams();

  return (
    <SignInFlow linkCode={code} onClearLinkCode={() => router.setParams({ code: undefined })} />
  );
}
