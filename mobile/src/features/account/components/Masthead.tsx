import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Row, Stack } from '@shared/kit/Layout';
import { Words } from '@shared/kit/Words';
import { COMMON } from '@shared/wording';
import { useLook } from '@theme/look';
import { AVATAR_SIZE } from '@theme/tokens';

import { WORDS } from '../wording';
import { useStyles } from './Masthead.styles';

/** One person above, joining the two below. */
function Emblem() {
  const { action, onAction } = useLook().colours;
  return (
    <Svg width={AVATAR_SIZE.medium} height={AVATAR_SIZE.medium} viewBox="0 0 56 56" aria-hidden>
      <Rect width={56} height={56} rx={16} fill={action} />
      <Path d="M16 38 28 17 40 38" stroke={onAction} strokeWidth={2.5} fill="none" />
      <Path d="M24 38h8" stroke={onAction} strokeWidth={2.5} strokeLinecap="round" />
      <Circle cx={28} cy={17} r={5.5} fill={onAction} />
      <Circle cx={15.5} cy={38} r={5.5} fill={onAction} />
      <Circle cx={40.5} cy={38} r={5.5} fill={onAction} />
    </Svg>
  );
}

/** Says what the product is, to someone who has never seen it. */
export function Masthead() {
  return (
    <Stack style={useStyles().masthead}>
      <Row gap="md">
        <Emblem />
        <Words variant="title">{COMMON.appName}</Words>
      </Row>
      <Words variant="signal" tone="quiet">
        {WORDS.promise}
      </Words>
    </Stack>
  );
}
