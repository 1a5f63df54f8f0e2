import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import {
  Banner,
  Button,
  RowGroup,
  Screen,
  SectionHeader,
  Sheet,
  StateView,
  Text,
} from '@/components/ui';
import type { SurveyMacro } from '@/database/schema/survey';
import type { ScreenProps } from '@/navigation/types';

import { canRunMacro, findMacro, listColumns, listUnboundColumns } from '../../engine';
import { useMacros } from '../../hooks/queries';
import { formatColumn } from '../../services/columns';
import { formatStep } from '../../services/describeStep';
import { MarkFields } from './MarkFields';
import { OpenQuestions } from './OpenQuestions';
import { StepForm } from './StepForm';
import { StepRow } from './StepRow';
import { useMacroReview } from './useMacroReview';

export function SurveyMacroScreen({ navigation, route }: ScreenProps<'SurveyMacro'>): ReactElement {
  const { t } = useTranslation('survey');
  const macrosQuery = useMacros(route.params.passKind);
  const header = { title: t('review.title'), onBack: navigation.goBack };
  return (
    <QueryScreen query={macrosQuery} {...header}>
      {macros => {
        const stored = findMacro(macros, route.params);
        return stored ? (
          <MacroEditor stored={stored} />
        ) : (
          <Screen {...header}>
            <StateView
              icon={ListOrdered}
              title={t('macros.emptyTitle')}
              message={t('macros.emptyMessage')}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function MacroEditor({ stored }: { stored: SurveyMacro }): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const navigation = useNavigation();
  const review = useMacroReview(stored);
  const [openStepId, setOpenStepId] = useState<number | null>(null);
  const { macro, problems } = review;
  const openStep = macro.steps.find(step => step.id === openStepId);
  const unboundColumns = listUnboundColumns(macro, listColumns(macro.recordedGata));
  const closeStep = (): void => setOpenStepId(null);

  return (
    <Screen
      title={t('review.title')}
      subtitle={stored.landKind || t(`kinds.${stored.passKind}.title`)}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('review.accept')}
          isDisabled={!canRunMacro(problems, true)}
          onPress={review.accept}
        />
      }
    >
      <Text variant="detail" color="textSecondary">
        {t('review.introduction', { no: macro.recordedGata.no })}
      </Text>
      <OpenQuestions review={review} unboundColumns={unboundColumns} onOpenStep={setOpenStepId} />
      <SectionHeader title={t('review.marks')} />
      <MarkFields review={review} passKind={stored.passKind} />
      {macro.ignoredColumns.map(column => (
        <Banner
          key={column}
          message={t('review.ignoredColumn', { column: formatColumn(t, column) })}
          action={{
            label: t('common:undo'),
            onPress: () =>
              review.change({
                ignoredColumns: macro.ignoredColumns.filter(other => other !== column),
              }),
          }}
        />
      ))}
      <SectionHeader title={t('review.steps')} />
      <RowGroup>
        {macro.steps.map(step => (
          <StepRow
            key={step.id}
            review={review}
            step={step}
            onPress={() => setOpenStepId(step.id)}
          />
        ))}
      </RowGroup>
      <Button variant="secondary" label={t('review.recordAgain')} onPress={review.recordAgain} />
      <Sheet
        isVisible={Boolean(openStep)}
        title={openStep ? formatStep(t, openStep) : ''}
        onClose={closeStep}
      >
        {openStep && (
          <StepForm review={review} step={openStep} passKind={stored.passKind} onDone={closeStep} />
        )}
      </Sheet>
    </Screen>
  );
}
