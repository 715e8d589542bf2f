import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Flower } from '@/components/common/Flower';
import { HeroScreen } from '@/components/common/HeroScreen';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { DividedCard, Section } from '@/components/common/Section';
import { HStack, VStack } from '@/components/common/Stack';
import { TileGrid } from '@/components/common/Tile';
import { COURSE_LOAD_FAILURE_TITLE } from '@/constants/failure-messages';
import { SPACING } from '@/constants/theme';
import { LANGUAGES } from '@/content/languages';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useChooseLanguage } from '@/hooks/use-course';
import { useOwnership } from '@/hooks/use-purchases';
import { getOwnershipState } from '@/rules/access';
import type { Language } from '@/types/language';
import { formatPrice } from '@/utils/format';

import { LanguageEmblem, OwnershipBadge } from './LanguageLabels';
import { RestoreRow } from './RestoreRow';

interface LanguageCardProps {
  language: Language;
  isLoading: boolean;
  onPress: () => void;
}

function LanguageCard({ language, isLoading, onPress }: LanguageCardProps): ReactNode {
  const isLocked = getOwnershipState(language, useOwnership()) === 'locked';
  return (
    <Card onPress={onPress} style={styles.card}>
      <HStack gap="sm">
        <LanguageEmblem language={language} size={36} isLoading={isLoading} />
        <VStack fills>
          <Label variant="strong">{language.englishName}</Label>
          <Label variant="small" color="mutedText">
            {language.nativeName}
          </Label>
        </VStack>
      </HStack>
      <HStack gap="sm" wraps>
        {isLocked ? (
          <>
            <Badge label={formatPrice(language.priceCents ?? 0)} hue="slate" />
            <Label variant="caption" color="primary">
              Preview
            </Label>
          </>
        ) : (
          <OwnershipBadge language={language} />
        )}
      </HStack>
    </Card>
  );
}

export function WelcomeScreen(): ReactNode {
  const chooseLanguage = useChooseLanguage();
  const [chosenLanguage, setChosenLanguage] = useState<Language | null>(null);
  const [startCourse, isStarting] = useAsyncAction((language: Language) => {
    setChosenLanguage(language);
    return chooseLanguage(language.code);
  }, COURSE_LOAD_FAILURE_TITLE);
  const hero = (
    <VStack gap="sm" style={styles.hero}>
      <Flower size={64} />
      <Label role="heading" variant="display" color="onHeader">
        Verbena
      </Label>
      <Label variant="title" color="onHeader" isCentered>
        Learn how the sentence is built.
      </Label>
      <Label variant="small" color="onHeader" isCentered>
        Grammar first, then conversation with an AI partner that corrects you. No account, ads or
        subscription.
      </Label>
    </VStack>
  );
  return (
    <HeroScreen hero={hero}>
      <Section title="Choose a language">
        <Label variant="small" color="mutedText" style={styles.explanation}>
          Preview any first lesson for free. A paid course is one payment.
        </Label>
        <TileGrid>
          {LANGUAGES.map((language) => (
            <LanguageCard
              key={language.code}
              language={language}
              isLoading={isStarting && language === chosenLanguage}
              onPress={() => startCourse(language)}
            />
          ))}
        </TileGrid>
      </Section>
      <Section title="Used Verbena before?">
        <DividedCard>
          <Row
            icon="cellphone-arrow-down"
            hue="blue"
            title="Bring your progress"
            subtitle="From your old phone"
            onPress={() => router.navigate('/settings/transfer')}
          />
          <RestoreRow />
        </DividedCard>
      </Section>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', padding: SPACING.md },
  explanation: { marginHorizontal: SPACING.xs },
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.xs },
});
