import { useNavigation } from '@react-navigation/native';

import { useMe } from '@core/session/me';
import { restorePurchases } from '@features/premium/services/purchases';
import { RowGroup } from '@shared/kit/Layout';
import { LinkRow } from '@shared/kit/Rows';
import { showFailure } from '@shared/kit/toasts';

import { WORDS } from '../wording';

export function MembershipRows() {
  const navigation = useNavigation();
  const { isPremium, premiumExpiresAt } = useMe();
  return (
    <RowGroup>
      <LinkRow
        icon="sparkles-outline"
        label={WORDS.premium}
        detail={
          isPremium && premiumExpiresAt ? WORDS.premiumUntil(premiumExpiresAt) : WORDS.premiumOffer
        }
        onPress={() => navigation.navigate('Paywall')}
      />
      <LinkRow
        icon="eye-outline"
        label={WORDS.viewers}
        onPress={() => navigation.navigate('Viewers')}
      />
      <LinkRow
        inPlace
        icon="refresh-outline"
        label={WORDS.restore}
        onPress={() => void restorePurchases().catch(showFailure)}
      />
    </RowGroup>
  );
}
