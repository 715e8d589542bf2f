import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { DividedCard, Section } from '@/components/common/Section';
import { HStack, VStack } from '@/components/common/Stack';
import { FAILURE_MESSAGES } from '@/constants/failure-messages';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useChooseLanguage, useLanguage, usePack } from '@/hooks/use-course';
import { usePurchasePolling, usePurchases } from '@/hooks/use-purchases';
import { getOwnershipState, isUnlocked } from '@/rules/access';
import type { OwnershipState } from '@/types/purchase';
import { formatPrice } from '@/utils/format';
import { goHome } from '@/utils/navigation';

import { CourseContents } from './CourseContents';
import { LanguageEmblem, OwnershipBadge } from './LanguageLabels';
import { RestoreCodeRow } from './RestoreCodeRow';
import { RestoreRow } from './RestoreRow';

const PROBLEM_MESSAGES = {
  ...FAILURE_MESSAGES,
  failed: 'The payment didn’t go through. You can try again.',
  cancelled: 'The checkout was cancelled.',
};
// "Try again" would read as "pay again" while a payment is pending.
const PENDING_PROBLEM_MESSAGES = {
  ...PROBLEM_MESSAGES,
  offline: 'You’re offline. Your payment will be checked when you have a connection.',
};

function MainAction({ state }: { state: OwnershipState }): ReactNode {
  const { code, englishName, priceCents } = useLanguage();
  const { buyLanguage, openCheckout } = usePurchases();
  const chooseLanguage = useChooseLanguage();
  const [buy, isBuying] = useAsyncAction(() => buyLanguage(code));
  const [startLearning] = useAsyncAction(() => chooseLanguage(code).then(goHome));
  if (state === 'locked')
    return (
      <PillButton
        label={`Buy for ${formatPrice(priceCents ?? 0)}`}
        isBusy={isBuying}
        onPress={buy}
      />
    );
  if (state === 'pending')
    return <PillButton label="Open checkout" onPress={() => openCheckout(code)} />;
  return <PillButton label={`Learn ${englishName}`} onPress={startLearning} />;
}

export function PurchaseScreen(): ReactNode {
  const language = useLanguage();
  const [firstLesson] = usePack().lessons;
  const { ownership, problems } = usePurchases();
  const state = getOwnershipState(language, ownership);
  const isForSale = !isUnlocked(language, ownership);
  const problem = problems[language.code];
  const messages = state === 'pending' ? PENDING_PROBLEM_MESSAGES : PROBLEM_MESSAGES;
  usePurchasePolling();

  const footer = (
    <>
      {isForSale && problem && <Notice tone="warning" message={messages[problem]} />}
      <MainAction state={state} />
    </>
  );
  return (
    <Screen title={language.englishName} footer={footer}>
      <HStack gap="lg">
        <LanguageEmblem language={language} size={72} />
        <VStack fills gap="xs">
          <Label variant="heading">{language.nativeName}</Label>
          <Label variant="small">{language.variety}</Label>
          <HStack>
            <OwnershipBadge language={language} />
          </HStack>
          {isForSale && (
            <Label variant="small" color="mutedText">
              One payment. No subscription.
            </Label>
          )}
        </VStack>
      </HStack>
      {state === 'pending' && (
        <Notice
          tone="info"
          icon="clock-outline"
          title="Waiting for your payment"
          message="The language unlocks as soon as the store confirms it."
        />
      )}
      {state === 'owned' && (
        <>
          <Notice
            tone="success"
            title={`${language.englishName} is yours`}
            message="The whole course is unlocked, for good."
          />
          <Section title="Keep your restore code">
            <Card isFlush>
              <RestoreCodeRow />
            </Card>
            <Label variant="small" color="mutedText">
              There is no account, so this code is the only way to get your languages back on
              another phone. It is also in Settings.
            </Label>
          </Section>
        </>
      )}
      <CourseContents />
      {isForSale && firstLesson && (
        <DividedCard>
          <Row
            icon="play-outline"
            hue="green"
            title="Preview"
            subtitle="Try the first lesson for free"
            onPress={() => router.navigate(`/lesson/${firstLesson.id}`)}
          />
          <RestoreRow />
        </DividedCard>
      )}
    </Screen>
  );
}
