import { Banner } from '@/components/banner';
import { useRules } from '@/features/zones/api/use-rules';

import { findPermitArea } from '../lib/permit-form';

/** Says whether a street permit for `zoneCode` changes any parking deadline. */
export function PermitAreaNotice({ zoneCode }: { zoneCode: string }) {
  const { data: ruleSet } = useRules();
  if (!ruleSet || !zoneCode.trim()) return null;

  const area = findPermitArea(zoneCode, ruleSet.rulesById.values());
  return area ? (
    <Banner
      tone="success"
      message={`Lifts residential time limits in Area ${area}. Meters, sweeping and other rules still apply.`}
    />
  ) : (
    <Banner
      tone="warning"
      message="That area isn’t on our map, so it won’t change any time limit. You can still save it for the reminder."
    />
  );
}
