import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';

import { AppError } from '@/domain/AppError';
import { decodeBase64Url, encodeBase64Url } from '@/domain/base64Url';
import { escapeXml } from '@/domain/escapeXml';
import { createFileName, getExtension } from '@/domain/fileNames';
import { decideNavigation } from '@/domain/portals/navigationPolicy';
import { PORTAL_URLS } from '@/domain/portals/portalList';
import { isSameIdentifier, isSameValue } from '@/domain/portals/shownValues';
import { parseWebLink } from '@/features/camera/services/webLink';
import { PEOPLE_SECTION } from '@/modules/forms/commonFields';
import { parsePastedRows } from '@/modules/forms/tableCsv';
import { findShareLink, formatAppLink, formatWebLink } from '@contracts/shareAccess';

import { hostileText, typingStyle } from './arbitraries';

describe('a file name made from any title', () => {
  const title = fc.oneof(
    hostileText,
    fc.string({ unit: fc.constantFrom('😀', 'क'), size: 'large' }),
  );

  it('fits in 255 bytes', () => {
    fc.assert(
      fc.property(title, text => {
        expect(Buffer.byteLength(createFileName(text.repeat(3), 'geojson'))).toBeLessThan(256);
      }),
    );
  });

  it('has no separator, control character or change of direction', () => {
    fc.assert(
      fc.property(title, text => {
        expect(createFileName(text, 'pdf')).not.toMatch(/^\.|[\\/:*?"<>|\p{Cc}\u202A-\u202E]/u);
      }),
    );
  });

  it('keeps its extension', () => {
    fc.assert(
      fc.property(
        title,
        text => void expect(getExtension(createFileName(text, 'pdf'))).toBe('pdf'),
      ),
    );
  });
});

test('escaped text is read back from XML unchanged', () => {
  const text = fc.string({ unit: fc.constantFrom(...'राम <>&;"\']]!-😀', '&amp;', '<![CDATA[') });
  fc.assert(
    fc.property(text, expected => {
      const xml = new DOMParser().parseFromString(`<a>${escapeXml(expected)}</a>`, 'text/xml');
      expect(xml.documentElement!.textContent).toBe(expected);
    }),
  );
});

describe('base64url', () => {
  it('encodes as Node does', () => {
    fc.assert(
      fc.property(fc.uint8Array(), bytes => {
        expect(encodeBase64Url(bytes)).toBe(Buffer.from(bytes).toString('base64url'));
      }),
    );
  });

  it('decodes what Node encodes', () => {
    fc.assert(
      fc.property(fc.uint8Array(), bytes => {
        expect([...decodeBase64Url(Buffer.from(bytes).toString('base64url'))]).toEqual([...bytes]);
      }),
    );
  });
});

describe('a share’s link', () => {
  const link = fc.record({
    shareId: fc.uuid(),
    key: fc.uint8Array({ minLength: 32, maxLength: 32 }).map(encodeBase64Url),
  });
  const format = fc.constantFrom(formatAppLink, value =>
    formatWebLink('https://a.test/api', value),
  );

  it('is found inside any message', () => {
    fc.assert(
      fc.property(link, format, hostileText, hostileText, (expected, formatLink, before, after) => {
        expect(findShareLink(`${before} ${formatLink(expected)}।${after}`)).toEqual(expected);
      }),
    );
  });

  it('is not found once it is cut short', () => {
    fc.assert(
      fc.property(link, format, fc.integer({ min: 1, max: 90 }), (value, formatLink, cutLength) => {
        expect(findShareLink(formatLink(value).slice(0, -cutLength))).toBeNull();
      }),
    );
  });
});

describe('an address that imitates a portal', () => {
  const portalHost = new URL(PORTAL_URLS.bhulekh).host;
  const part = fc.constantFrom(
    portalHost,
    'other.test',
    ...'@:/\\#?.',
    '443',
    '%2e',
    'ü',
    '[',
    '\t',
  );
  const address = fc
    .tuple(
      fc.constantFrom('https://', 'HTTPS://', 'http://', 'javascript://'),
      fc.array(part, { maxLength: 5 }),
    )
    .map(([scheme, parts]) => scheme + parts.join(''));
  const parseWithNode = (text: string) => (URL.canParse(text) ? new URL(text) : null);

  it('opens in the portal view only on the portal’s origin, as Node reads it', () => {
    fc.assert(
      fc.property(address, text => {
        const isPortal = parseWithNode(text)?.origin === `https://${portalHost}`;
        expect(decideNavigation(text, false) === 'allow').toBe(isPortal);
      }),
    );
  });

  it('shows, from a QR code, the host that Node reads', () => {
    fc.assert(
      fc.property(address, text => {
        expect([undefined, parseWithNode(text.trim())?.host]).toContain(parseWebLink(text)?.host);
      }),
    );
  });
});

describe('a value that a portal shows', () => {
  const area = fc.integer({ min: 0, max: 200 }).map(value => value / 100);

  it('matches an area only if the numbers are equal', () => {
    fc.assert(
      fc.property(area, area, fc.boolean(), typingStyle, (shown, other, isSame, { rewrite }) => {
        const expected = isSame ? shown : other;
        const shownText = rewrite(`${shown.toFixed(4)} हे.`);
        expect(isSameValue(shownText, String(expected))).toBe(shown === expected);
      }),
    );
  });

  it('never matches a gata with its subdivision', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom('/1', 'क', '0', '.0', 'मि'), (gata, suffix) => {
        expect(isSameIdentifier(`${gata}${suffix}`, `${gata}`)).toBe(false);
      }),
    );
  });
});

describe('rows pasted into a form', () => {
  it('keep the names in their first column', () => {
    const name = fc.stringMatching(/^[क-ह]{2,5}(, [क-ह]{2,5})?$/);
    fc.assert(
      fc.property(
        fc.array(name, { minLength: 1 }),
        fc.constantFrom('\n', '\r\n'),
        (names, newline) => {
          const rows = parsePastedRows(
            names.map(text => `${text}\tशिव`).join(newline),
            PEOPLE_SECTION,
          );
          expect(rows.map(row => row.cells[PEOPLE_SECTION.columns[0].id])).toEqual(names);
        },
      ),
    );
  });

  it('from any text are read, or refused with a reason', async () => {
    await fc.assert(
      fc.asyncProperty(hostileText, async text => {
        const result = await Promise.resolve()
          .then(() => parsePastedRows(text, PEOPLE_SECTION))
          .catch(error => error);
        expect([Array, AppError]).toContain(result.constructor);
      }),
    );
  });
});
