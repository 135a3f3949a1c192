import type { MemberFace } from '@intro-network/contracts/members';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@shared/kit/Button';
import { FieldFrame } from '@shared/kit/Field';
import { Icon } from '@shared/kit/Icon';
import { Row, RowGroup, Stack } from '@shared/kit/Layout';
import { useStyles } from '@shared/kit/Rows.styles';
import { Tappable } from '@shared/kit/Tappable';
import { Words } from '@shared/kit/Words';
import { Face } from '@shared/members/Face';

import { ASK } from '../wording';

const FIRST_SHOWN = 4;

interface Props {
  mutuals: MemberFace[];
  chosenId: string;
  onChoose: (id: string) => void;
}

export function MutualChoice({ mutuals, chosenId, onChoose }: Props) {
  const styles = useStyles();
  const [all, setAll] = useState(false);
  const shown = mutuals.filter(({ id }, at) => all || at < FIRST_SHOWN || id === chosenId);

  return (
    <FieldFrame label={ASK.whom}>
      <View role="radiogroup" aria-label={ASK.whom}>
        <RowGroup>
          {shown.map(mutual => {
            const chosen = mutual.id === chosenId;
            return (
              <Tappable
                key={mutual.id}
                role="radio"
                aria-checked={chosen}
                onPress={() => onChoose(mutual.id)}
                style={styles.row}>
                <Row overflow="stack" gap="md">
                  <Icon
                    name={chosen ? 'radio-button-on' : 'radio-button-off'}
                    tone={chosen ? 'action' : 'quiet'}
                    size={24}
                  />
                  <Face member={mutual} />
                  <Stack grow>
                    <Words strong={chosen}>{mutual.name}</Words>
                  </Stack>
                </Row>
              </Tappable>
            );
          })}
        </RowGroup>
      </View>
      {shown.length < mutuals.length && (
        <Button kind="plain" compact label={ASK.allMutuals} onPress={() => setAll(true)} />
      )}
    </FieldFrame>
  );
}
