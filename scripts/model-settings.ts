import type { ModelSettings } from '@/functions/partner/ModelPartner';

/** The model of local runs. Deployed functions read Firebase parameters instead. */
export function readModelSettings(): ModelSettings {
  return {
    baseUrl: process.env.TUTOR_BASE_URL?.trim(),
    model: process.env.TUTOR_MODEL?.trim(),
    apiKey: process.env.TUTOR_API_KEY?.trim(),
  };
}
