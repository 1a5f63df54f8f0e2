export * from './codedVillages';
export * from './VillagePicker';
export * from './villageService';
