export * from './bhuNaksha/requestBhuNaksha';
export * from './bhuNaksha/useBhuNaksha';
export * from './browser/PortalBrowser';
export * from './browser/useOpenExternalUrl';
export * from './browser/usePortalBrowser';
export * from './PortalSession';
export * from './villageChoice/CodedVillageField';
export * from './villageChoice/useDescribeVillage';
