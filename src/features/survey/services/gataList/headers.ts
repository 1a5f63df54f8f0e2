import { foldSearchText } from '@/domain/searchText';

const HEADER_NAMES = {
  // A serial number is not a value.
  ignored: /^(?:क्र|क्रम|क्रमांक|क्रसं|s|sn|sl|sr|serial|sno|slno|srno|#)$/,
  no: /^(?:गाटा|गाटे|खसरा|भूखंड|भूखण्ड|प्लाट|प्लॉट|ga+ta+s?|khasra|plots?|survey){1,2}$/,
  code: /^(?:गाटा|गाटेका|gata)?(?:यूनी?ि?क|युनी?ि?क|विशिष्ट|unique|uid)(?:गाटा|gata)?(?:कोड|आईडी|code|id)?$|^(?:कोड|code)$/,
  khata: /^(?:खाता|khata|account)$/,
  crop: /^(?:फसल(?:कानाम)?|जिंस|जिन्स|crop(?:name)?|fasal)$/,
  area: /^(?:बोयागया|फसलका|sown|crop)?(?:रकबा|रकवा|क्षेत्रफल|क्षेत्र|area|rakba)(?:हे|हेक्टेयर|ha|hectares?)?$/,
  landKind:
    /^(?:(?:भूमि|जमीन)(?:का|की)?(?:प्रकार|किस्म)|kindofland|typeofland|land(?:kind|type)|kind)$/,
  holder: /^(?:(?:सह)?खातेदार(?:कानाम)?|holder(?:name)?|owner(?:name)?|khatedar)$/,
  share: /^(?:अंश|हिस्सा|share|ansh)$/,
  decision: /^(?:निर्णय|decision)$/,
};

export type HeaderRole = keyof typeof HEADER_NAMES;

const HEADER_ROLES = Object.keys(HEADER_NAMES) as HeaderRole[];
const MAX_HEADER_LENGTH = 60;
const NUMBER_WORD = /(?:संख्या|नंबर|नम्बर|सं|नं|number|num|no)$/;
const HECTARE_NOTE = /\( ?(?:in )?(?:हे|ha|hect)/i;
const TOTAL_LABEL = /^(?:कुल|योग|कुलयोग|महायोग|(?:grand|sub)?total|sum)$/;

/** Drops case, a bracketed unit, punctuation and the abbreviation mark `0`. */
function foldLabel(cell: string): string {
  return foldSearchText(cell.slice(0, MAX_HEADER_LENGTH)).replace(/\(.*\)|[\s._:/*॰0-]/g, '');
}

/** What a Hindi or English column heading means, if it is a known one. */
export function findHeaderRole(cell: string): HeaderRole | undefined {
  const name = foldLabel(cell).replace(NUMBER_WORD, '');
  const role = HEADER_ROLES.find(candidate => HEADER_NAMES[candidate].test(name));
  // The area column is in hectares, so one in bigha or acres keeps its own name.
  return role === 'area' && cell.includes('(') && !HECTARE_NOTE.test(cell) ? undefined : role;
}

export function isTotalLabel(cell: string): boolean {
  return TOTAL_LABEL.test(foldLabel(cell));
}
