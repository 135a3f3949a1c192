import { billing } from '@core/billing';
import { WORDS as PREMIUM } from '@features/premium/wording';
import { showDone, showRefusal } from '@shared/kit/toasts';
import { rememberEntitlement } from '@shared/premium/standing';

export async function restorePurchases() {
  const entitlement = await billing.restore();
  rememberEntitlement(entitlement);
  if (entitlement.active) showDone(PREMIUM.bought);
  else showRefusal(PREMIUM.nothingToRestore);
}
