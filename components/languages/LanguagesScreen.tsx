import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { DividedCard, Section } from '@/components/common/Section';
import { COURSE_LOAD_FAILURE_TITLE } from '@/constants/failure-messages';
import { LANGUAGES } from '@/content/languages';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useChooseLanguage } from '@/hooks/use-course';
import { usePreference } from '@/hooks/use-preference';
import { useOwnership } from '@/hooks/use-purchases';
import { isUnlocked } from '@/rules/access';
import type { Language } from '@/types/language';
import { goHome } from '@/utils/navigation';

import { LanguageEmblem, OwnershipBadge } from './LanguageLabels';
import { RestoreRow } from './RestoreRow';

function LanguageRow({ language }: { language: Language }): ReactNode {
  const hasFullAccess = isUnlocked(language, useOwnership());
  const chooseLanguage = useChooseLanguage();
  const [switchLanguage, isSwitching] = useAsyncAction(async () => {
    await chooseLanguage(language.code);
    goHome();
  }, COURSE_LOAD_FAILURE_TITLE);
  return (
    <Row
      leading={<LanguageEmblem language={language} isLoading={isSwitching} />}
      title={language.englishName}
      subtitle={hasFullAccess ? language.nativeName : `${language.nativeName} · Preview`}
      trailing={<OwnershipBadge language={language} />}
      onPress={hasFullAccess ? switchLanguage : () => router.navigate(`/purchase/${language.code}`)}
    />
  );
}

function LanguageGroup({ title, languages }: { title: string; languages: Language[] }): ReactNode {
  if (languages.length === 0) return null;
  return (
    <Section title={title}>
      <DividedCard>
        {languages.map((language) => (
          <LanguageRow key={language.code} language={language} />
        ))}
      </DividedCard>
    </Section>
  );
}

export function LanguagesScreen(): ReactNode {
  const ownership = useOwnership();
  const [activeCode] = usePreference('activeLanguageCode');
  const otherLanguages = LANGUAGES.filter(({ code }) => code !== activeCode);
  return (
    <Screen title="Languages">
      <LanguageGroup
        title="Learning now"
        languages={LANGUAGES.filter(({ code }) => code === activeCode)}
      />
      <LanguageGroup
        title="Yours"
        languages={otherLanguages.filter((language) => isUnlocked(language, ownership))}
      />
      <LanguageGroup
        title="Buy once, keep for good"
        languages={otherLanguages.filter((language) => !isUnlocked(language, ownership))}
      />
      <Card isFlush>
        <RestoreRow />
      </Card>
    </Screen>
  );
}
