import { searchField } from '@intro-network/contracts/search';
import { type StoreApi, useStore } from 'zustand';

import { useLook } from '@theme/look';

import { COMMON } from '../wording';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';

interface Props extends Pick<FieldProps, 'label' | 'hint'> {
  /** From `useSearch`. */
  typed: StoreApi<string>;
}

export function SearchField({ typed, ...props }: Props) {
  const value = useStore(typed);
  const { stacked } = useLook();
  const clear = (
    <Tappable aria-label={COMMON.clearSearch} onPress={() => typed.setState('')}>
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
      trailing={value !== '' && clear}
      value={value}
      onChangeText={text => typed.setState(text)}
      error={searchField.safeParse(value).error?.issues[0]?.message}
      {...props}
    />
  );
}
