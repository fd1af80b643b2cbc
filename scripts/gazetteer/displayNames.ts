/** Countries whose GeoNames names are transliterations, with marks that English text omits. */
const TRANSLITERATED_COUNTRIES = new Set(
  'AE AF BD BH BY CY EG ER ET GE GR IL IN IQ IR JO JP KH KP KR KW LB LY NP OM PK PS QA RU SA SD SY UA YE'.split(
    ' ',
  ),
);

const DIVISION_PREFIX =
  /^(?:(?:State|County|Province|Region|Department|Canton|Municipality|Emirate|(?:Royal |City and )?Borough|City(?: and County)?) of (?:the )?|Prov[ií]ncia (?:autonoma )?d[aei] |Città metropolitana di |Département d(?:e la |es |e l'|[eu] |'))/;
const DIVISION_SUFFIX =
  / (?:province|department|governorate|municipality|prefecture|region|district|county|state|parish|division)$/i;

/** Names that identify no place without their suffix: "Central Region", "Free State". */
const GENERIC_DIVISION_NAME =
  /^(?:(?:north|south|east|west)(?:ern)?|central|centre|capital|national|federal|free|upper|lower|far|coast|[ -])+$/i;

export function formatTownName(name: string, countryCode: string): string {
  return TRANSLITERATED_COUNTRIES.has(countryCode)
    ? name.normalize('NFD').replace(/\p{M}|[‘’ʻʼ]/gu, '')
    : name;
}

/** Returns the name of an administrative division without its type: "Guanacaste Province". */
export function formatDivisionName(name: string, countryCode: string): string {
  const fullName = formatTownName(name, countryCode)
    .replace(/ \(.*\)$/, '')
    .trim();
  const shortName = fullName.replace(DIVISION_PREFIX, '').replace(DIVISION_SUFFIX, '');
  return GENERIC_DIVISION_NAME.test(shortName) ? fullName : shortName;
}
