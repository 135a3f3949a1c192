import type { MemberFace } from '@intro-network/contracts/members';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SERVER_ORIGIN } from '@config/server';
import { useSession } from '@core/session/session';
import { useLook } from '@theme/look';
import { AVATAR_SIZE } from '@theme/tokens';

import { Initials } from '../kit/Initials';

/** A member's photo, or their initials. It is decoration: the name always stands beside it. */
export function Face({
  member,
  size = 'small',
}: {
  member: Pick<MemberFace, 'name' | 'photoUrl'>;
  size?: keyof typeof AVATAR_SIZE;
}) {
  const { colours, scale } = useLook();
  const token = useSession(session => session.token);
  const width = AVATAR_SIZE[size] * (size === 'large' ? 1 : Math.min(scale, 1.5));
  const { photoUrl } = member;
  const source = useMemo(
    () =>
      photoUrl?.startsWith('/')
        ? { uri: SERVER_ORIGIN + photoUrl, headers: { Authorization: `Bearer ${token}` } }
        : photoUrl,
    [photoUrl, token],
  );

  return (
    <View
      aria-hidden
      style={[styles.disc, { width, backgroundColor: colours.tint, borderColor: colours.divider }]}>
      <Initials name={member.name} width={width} />
      {source && (
        <Image
          source={source}
          recyclingKey={photoUrl}
          alt=""
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    aspectRatio: 1,
    borderRadius: '50%',
    borderWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
