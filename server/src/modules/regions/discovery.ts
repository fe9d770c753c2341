const DISCOVERY_COUNTRY_CODES = ['KR', 'JP', 'TH', 'VN', 'SG', 'MY', 'ID', 'PH'];

export function isDiscoveryCountry(countryCode: string): boolean {
  return DISCOVERY_COUNTRY_CODES.includes(countryCode);
}
