/** Bhulekh's labels and selectors. */
export const BHULEKH_PAGE = {
  homeRoute: '#/home',
  preloader: '#preloader',
  control: 'a, button, input[type=button], input[type=submit], [role=button], label, div, span, p',
  services: {
    khatauni: 'खतौनी (अधिकार अभिलेख) की नक़ल देखें',
    dispute: 'भूखण्ड/गाटे के वाद ग्रस्त होने की स्थिति जानें',
    certified: 'ऑनलाइन पेमेन्ट द्वारा खतौनी की प्रमाणित प्रति प्राप्त करें',
  },
  selects: { district: '#districtSelect', tehsil: '#tehsilSelect', village: '#villageSelect' },
  option: '.ng-dropdown-panel .ng-option',
  searchTabs: {
    gata: 'खसरा/गाटा संख्या द्वारा खोजें',
    khata: 'खाता संख्या द्वारा खोजें',
    holder: 'खातेदार के नाम द्वारा खोजें',
  },
  searchBox: 'input[readonly]:not(ng-select *)',
  keypad: 'table.keyboard1',
  searchButton: 'खोजें',
  rowChoice: 'input[type=radio]',
  results: {
    khatauni: { button: 'उद्धरण देखें', route: '#/udran_khatauni' },
    dispute: { button: 'गाटा प्रस्थिति', route: '#/vaad_grasht' },
  },
} as const;
