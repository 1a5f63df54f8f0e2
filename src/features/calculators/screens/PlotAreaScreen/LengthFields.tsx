import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, SectionHeader, SegmentedControl } from '@/components/ui';
import { parsePositiveNumber } from '@/domain/numbers';
import {
  type BaseChoice,
  getTriangleName,
  getTriangleSegments,
  HEIGHT_SEGMENT,
  listSegments,
  listTriangles,
  MAX_TRIANGLE_COUNT,
  type PlotShape,
} from '@/domain/plotArea';

import type { CalculatorTranslator } from '../../calculatorResult';
import { FieldRow } from '../../components/FieldRow';
import { NumberField } from '../../components/NumberField';
import type { PlotInputs } from './usePlotArea';

interface LengthFieldsProps {
  inputs: PlotInputs;
  onChange: (changes: Partial<PlotInputs>) => void;
}

function getSegmentLabel(t: CalculatorTranslator, shape: PlotShape, name: string): string {
  if (name === HEIGHT_SEGMENT) return t('plotArea.segments.height');
  if (shape === 'trapezium') return t('plotArea.segments.parallel', { name });
  if (shape === 'rectangle')
    return t(name === 'AB' ? 'plotArea.segments.length' : 'plotArea.segments.width', { name });
  const isDiagonal = shape === 'quadrilateral' && name === 'AC';
  return t(isDiagonal ? 'plotArea.segments.diagonal' : 'plotArea.segments.side', { name });
}

/** One field per segment, two to a row. */
function SegmentFields({
  segments,
  inputs,
  onChange,
}: LengthFieldsProps & { segments: string[] }): ReactElement {
  const { t } = useTranslation('calculators');
  const fields = segments.map(segment => {
    const text = inputs.lengthTexts[segment] ?? '';
    return (
      <NumberField
        key={segment}
        label={getSegmentLabel(t, inputs.shape, segment)}
        value={text}
        onChangeText={newText =>
          onChange({ lengthTexts: { ...inputs.lengthTexts, [segment]: newText } })
        }
        error={parsePositiveNumber(text) === null ? t('invalid.positiveNumber') : undefined}
      />
    );
  });
  return (
    <>
      {fields.map(
        (field, index) =>
          index % 2 === 0 && <FieldRow key={field.key} first={field} second={fields[index + 1]} />,
      )}
    </>
  );
}

function ChainFields(props: LengthFieldsProps): ReactElement {
  const { t } = useTranslation('calculators');
  const { baseChoices } = props.inputs;
  const triangles = listTriangles(props.inputs);
  const setBaseChoices = (choices: BaseChoice[]): void => props.onChange({ baseChoices: choices });

  return (
    <>
      {triangles.map((triangle, index) => {
        const previous = triangles[index - 1];
        const previousSegments = previous && getTriangleSegments(previous);
        return (
          <Fragment key={triangle.apex}>
            <SectionHeader title={t('plotArea.triangle', { name: getTriangleName(triangle) })} />
            {previousSegments && (
              <SegmentedControl<BaseChoice>
                options={[
                  { value: 'start', label: t('plotArea.base', { name: previousSegments[2] }) },
                  { value: 'end', label: t('plotArea.base', { name: previousSegments[1] }) },
                ]}
                value={baseChoices[index - 1] ?? null}
                onChange={choice =>
                  setBaseChoices(
                    baseChoices.map((existing, choiceIndex) =>
                      choiceIndex === index - 1 ? choice : existing,
                    ),
                  )
                }
              />
            )}
            <SegmentFields
              {...props}
              segments={getTriangleSegments(triangle).slice(previous ? 1 : 0)}
            />
          </Fragment>
        );
      })}
      <Row>
        <Button
          variant="secondary"
          isFlexible
          icon={Minus}
          label={t('plotArea.removeTriangle')}
          isDisabled={baseChoices.length === 0}
          onPress={() => setBaseChoices(baseChoices.slice(0, -1))}
        />
        <Button
          variant="secondary"
          isFlexible
          icon={Plus}
          label={t('plotArea.addTriangle')}
          isDisabled={triangles.length >= MAX_TRIANGLE_COUNT}
          onPress={() => setBaseChoices([...baseChoices, 'start'])}
        />
      </Row>
    </>
  );
}

export function LengthFields(props: LengthFieldsProps): ReactElement {
  return props.inputs.shape === 'triangleChain' ? (
    <ChainFields {...props} />
  ) : (
    <SegmentFields {...props} segments={listSegments(props.inputs)} />
  );
}
