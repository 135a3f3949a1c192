import { SIGNAL_KINDS } from '@intro-network/contracts/signals';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@core/routes';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { useLook } from '@theme/look';

import { ProfilePreview } from '../components/ProfilePreview';
import { SignalField } from '../components/SignalField';
import { useSignalEditor } from '../hooks/useSignalEditor';
import { WORDS } from '../wording';

export function SignalEditorScreen({ route }: ScreenProps<'SignalEditor'>) {
  const { form, save, discard, edited } = useSignalEditor();
  const { stacked } = useLook();
  const quickSave = (
    <Stack grow style={styles.atEnd}>
      <Button kind="plain" compact icon="checkmark" label={WORDS.save} onPress={save} />
    </Stack>
  );

  return (
    <FormProvider {...form}>
      <Screen title={WORDS.title} beside={edited && !stacked && quickSave}>
        <Stack>
          {SIGNAL_KINDS.map(kind => (
            <SignalField key={kind} kind={kind} autoFocus={kind === route.params?.kind} fixable />
          ))}
        </Stack>
        <Stack>
          <Button label={WORDS.saveAll} onPress={save} />
          <ProfilePreview />
          {edited && <Button kind="plain" label={WORDS.discard} onPress={discard} />}
        </Stack>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ atEnd: { alignItems: 'flex-end' } });
