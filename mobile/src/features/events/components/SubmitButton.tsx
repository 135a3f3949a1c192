import { useNavigation } from '@react-navigation/native';

import { Button } from '@shared/kit/Button';
import { usePremiumGate } from '@shared/premium/usePremiumGate';

import { SUBMIT } from '../wording';

export function SubmitButton() {
  const navigation = useNavigation();
  const gate = usePremiumGate();
  return (
    <Button
      kind="plain"
      compact
      icon="add"
      label={SUBMIT.title}
      onPress={() => gate(() => navigation.navigate('SubmitEvent'))}
    />
  );
}
