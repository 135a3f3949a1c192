import { Icon } from '@shared/kit/Icon';
import { Card, Row } from '@shared/kit/Layout';
import { Words } from '@shared/kit/Words';

import { WORDS } from '../wording';

const STEPS = [
  { icon: 'construct-outline', tone: 'workingOn', words: WORDS.steps.signal },
  { icon: 'git-merge-outline', tone: 'needNow', words: WORDS.steps.intro },
  { icon: 'chatbubbles-outline', tone: 'openTo', words: WORDS.steps.consent },
] as const;

export function HowItWorks() {
  return (
    <Card gap="sm">
      {STEPS.map(({ icon, tone, words }) => (
        <Row key={icon} gap="md" overflow="stack">
          <Icon name={icon} tone={tone} size={24} />
          <Words variant="label">{words}</Words>
        </Row>
      ))}
    </Card>
  );
}
