import { describeOfficial } from '@/modules/forms/officialDetails';
import { createSectionText } from '@/modules/forms/printedSections';

import type { ReportContent } from '../reportContent';
import { TEMPLATES } from '../templates';
import { createEnclosureLabel, createLetter, WORDING } from './letter';
import type { ReportResources } from './reportDocument';

/** The report as plain text, for a portal's remarks box or a message. */
export function createReportText(
  content: ReportContent,
  { profile, enclosures }: Pick<ReportResources, 'profile' | 'enclosures'>,
): string {
  const { templateId, language, values } = content;
  const template = TEMPLATES[templateId];
  const letter = createLetter(content);
  const paragraphs = [
    [template.title[language], template.provision?.[language], letter.dateLine],
    letter.addressLines.length > 0 ? [WORDING.to[language], ...letter.addressLines] : [],
    [letter.subjectLine, letter.referenceLine],
    letter.opening ? [WORDING.salutation[language], letter.opening] : [],
    letter.location.map(({ label, value }) => `${label}: ${value}`),
    ...template.sections.map(section => [createSectionText(section, values, language)]),
    enclosures.map(({ title }, index) => `${createEnclosureLabel(index, language)}: ${title}`),
    [template.closing[language]],
    [profile.name, describeOfficial(profile, language)],
  ];
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
