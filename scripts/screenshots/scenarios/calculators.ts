import type { Scenario, ScenarioSession } from '../scenario';

async function chooseOption(
  { press }: ScenarioSession,
  fieldLabel: string,
  option: string,
): Promise<void> {
  await press(fieldLabel);
  await press(option);
}

async function typeSides(
  { t, typeInto }: ScenarioSession,
  lengths: Record<string, number>,
): Promise<void> {
  for (const [name, length] of Object.entries(lengths)) {
    await typeInto(t('calculators:plotArea.segments.side', { name }), String(length));
  }
}

async function captureLandUnits(session: ScenarioSession): Promise<void> {
  const { t, navigate, press, typeInto, capture } = session;
  await navigate('LandUnits');
  await capture('landUnits.hectare');
  await chooseOption(session, t('calculators:unit'), t('units:names.bigha'));
  await typeInto(t('calculators:landUnits.area'), '2-13-10');
  await capture('landUnits.bigha');
  await typeInto(t('calculators:landUnits.area'), '2-25');
  await capture('landUnits.invalid');
  await press(t('calculators:landUnits.length'));
  await capture('landUnits.length');
  await navigate('BighaSettings');
  await capture('bighaSettings.default');
}

async function capturePlotArea(session: ScenarioSession): Promise<void> {
  const { t, navigate, press, typeInto, capture } = session;
  const shapeLabel = t('calculators:plotArea.shape');
  const diagonalLabel = t('calculators:plotArea.segments.diagonal', { name: 'AC' });
  await navigate('PlotArea');
  await capture('plotArea.empty');
  await chooseOption(session, shapeLabel, t('calculators:plotArea.shapes.average'));
  await typeSides(session, { AB: 82, BC: 46.5, CD: 70, AD: 52 });
  await capture('plotArea.average');
  await press(t('calculators:plotArea.addDiagonal'));
  await typeInto(diagonalLabel, '140');
  await capture('plotArea.impossible');
  await typeInto(diagonalLabel, '88');
  await capture('plotArea.quadrilateral');
  await chooseOption(session, shapeLabel, t('calculators:plotArea.shapes.triangleChain'));
  await press(t('calculators:plotArea.addTriangle'));
  await typeSides(session, { DE: 38, AE: 41 });
  await capture('plotArea.chain');
  await press(t('calculators:plotArea.save'));
  await capture('plotArea.save');
}

async function captureAnsh({
  t,
  navigate,
  press,
  typeInto,
  capture,
}: ScenarioSession): Promise<void> {
  const addMember = async (buttonLabel: string, name: string, relation?: string): Promise<void> => {
    await press(buttonLabel);
    await typeInto(t('calculators:name'), name);
    if (relation) await press(relation);
    await press(t('add'));
  };
  const getHeirLabel = (name: string): string => t('calculators:familyTree.addHeirOf', { name });

  await navigate('Ansh');
  await typeInto(t('calculators:ansh.totalArea'), '1.2');
  await typeInto(t('calculators:ansh.share'), '1/6');
  await capture('ansh.share');
  await press(t('calculators:ansh.modes.familyTree'));
  await capture('ansh.emptyTree');
  await typeInto(t('calculators:ansh.totalArea'), '1.2');
  await addMember(t('calculators:familyTree.addHolder'), 'रामसेवक');
  await addMember(getHeirLabel('रामसेवक'), 'कमला देवी', t('calculators:familyTree.relations.widow'));
  await addMember(getHeirLabel('रामसेवक'), 'सुरेश');
  await addMember(getHeirLabel('रामसेवक'), 'महेश');
  await addMember(getHeirLabel('महेश'), 'सुनीता देवी', t('calculators:familyTree.relations.widow'));
  await addMember(getHeirLabel('महेश'), 'अंकित');
  await capture('ansh.familyTree');
  await press(getHeirLabel('सुरेश'));
  await capture('ansh.heir');
}

async function captureInterestAndDates({
  t,
  navigate,
  press,
  typeInto,
  capture,
}: ScenarioSession): Promise<void> {
  await navigate('Interest');
  await capture('interest.empty');
  await press(t('calculators:interest.kinds.compound'));
  await typeInto(t('calculators:interest.principal'), '1,50,000');
  await typeInto(t('calculators:interest.rate'), '9.5');
  await press(t('calculators:interest.timeModes.dates'));
  await typeInto(t('calculators:dates.start'), '15/06/2023');
  await typeInto(t('calculators:dates.end'), '10/01/2027');
  await capture('interest.compound');
  await navigate('Dates');
  await typeInto(t('calculators:dates.start'), '15/06/2023');
  await capture('dates.difference');
  await press(t('calculators:dates.modes.offset'));
  await typeInto(t('calculators:dates.dayCount'), '45');
  await capture('dates.offset');
  await navigate('FasliYear');
  await capture('fasliYear.fromDate');
  await press(t('calculators:fasli.modes.fromYear'));
  await capture('fasliYear.fromYear');
}

export const scenarios: Scenario[] = [
  { name: 'landUnits', run: captureLandUnits },
  { name: 'plotArea', run: capturePlotArea },
  { name: 'ansh', run: captureAnsh },
  { name: 'interestAndDates', run: captureInterestAndDates },
];
