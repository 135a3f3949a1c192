import { useLook } from '@theme/look';

import { COMMON } from '../wording';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';

export function SearchField(props: FieldProps & { onChangeText: (text: string) => void }) {
  const { stacked } = useLook();
  const clear = (
    <Tappable aria-label={COMMON.clearSearch} onPress={() => props.onChangeText('')}>
      <Stack centred>
        <Icon name="close-circle" size={22} maxScale={2} />
      </Stack>
    </Tappable>
  );
  return (
    <Field
      shape="line"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={!stacked && <Icon name="search" />}
      trailing={props.value !== '' && clear}
      {...props}
    />
  );
}
