import type { Firestore } from 'firebase-admin/firestore';

import type { CallableName } from '@/types/contract';
import type { Identity } from '@/types/purchase';

import { createBurstLimiter } from './burst-limiter';
import type { Handler } from './callable';
import { createCourseLoader, type ServerCourse } from './course-library';
import { createChatReply } from './partner/chat-reply';
import type { Partner } from './partner/Partner';
import { translateText } from './partner/translate';
import type { Billing } from './purchases/Billing';
import { requireOwnership } from './purchases/installs';
import { getPurchaseStatus, startPurchase } from './purchases/payments';
import { openRecords } from './purchases/records';
import { restorePurchases } from './purchases/restore';

const INSTALL_CALLS_PER_MINUTE = 30;
/** Install IDs can be made up, so the address has a limit of its own. */
const ADDRESS_CALLS_PER_MINUTE = 300;

export interface HandlerDependencies {
  partner: Partner;
  firestore: Firestore;
  contentDirectory: string;
  /** Without it, buying answers "not available". */
  billing?: Billing;
}

export type Handlers = { [Name in CallableName]: Handler<Name> };

export function createHandlers({
  partner,
  firestore,
  contentDirectory,
  billing,
}: HandlerDependencies): Handlers {
  const records = openRecords(firestore);
  const loadCourse = createCourseLoader(contentDirectory);
  const limitInstall = createBurstLimiter(INSTALL_CALLS_PER_MINUTE);
  const limitAddress = createBurstLimiter(ADDRESS_CALLS_PER_MINUTE);

  /** The checks that come before any model call. */
  async function admitPartnerCall(
    request: Identity & { languageCode: string },
    address: string,
  ): Promise<ServerCourse> {
    await limitInstall(request.installId);
    await limitAddress(address);
    const course = await loadCourse(request.languageCode);
    await requireOwnership(records, request, address, course.language);
    return course;
  }

  return {
    async chatReply(request, context) {
      return createChatReply(
        partner,
        await admitPartnerCall(request, context.address),
        request,
        context,
      );
    },
    async translate(request, { address, signal }) {
      return translateText(partner, await admitPartnerCall(request, address), request, signal);
    },
    async startPurchase(request, { address }) {
      await limitAddress(address);
      return startPurchase(records, billing, request, address);
    },
    async purchaseStatus(request, { address }) {
      await limitAddress(address);
      return getPurchaseStatus(records, billing, request, address);
    },
    async restore(request, { address }) {
      await limitAddress(address);
      return restorePurchases(records, billing, request, address);
    },
  };
}
