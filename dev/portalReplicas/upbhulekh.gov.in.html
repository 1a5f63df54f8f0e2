<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Bhulekh replica</title>
<style>
  button i {
    visibility: hidden;
  }
  body {
    margin: 0;
    font: 14px sans-serif;
  }
  header {
    padding: 8px;
    background: #1d3f72;
    color: white;
  }
  main {
    display: grid;
    grid-template-columns: 100%;
    gap: 8px;
    padding: 8px;
  }
  button,
  input {
    padding: 6px;
    font: inherit;
  }
  ng-select,
  ng-select input,
  .ng-option,
  label {
    display: block;
    box-sizing: border-box;
    width: 100%;
  }
  .ng-option {
    padding: 6px;
    border: 1px solid #ddd;
  }
  table {
    border-collapse: collapse;
  }
  td,
  th {
    padding: 4px 8px;
    border: 1px solid #999;
  }
  #preloader,
  .modal,
  .swal2-popup {
    position: fixed;
    inset: 0;
    padding: 40px 20px;
    background: #eeee;
  }
</style>
<header>भूलेख उत्तर प्रदेश (प्रतिरूप)</header>
<main></main>
<div id="preloader">लोड हो रहा है…</div>
<script>
  // Options: delayMs, hasCaptcha, isChanged, extractRowCount.
  const options = { delayMs: 80, extractRowCount: 4, ...window.replicaOptions };
  const LISTS = {
    district: ['Ghaziabad (गाजियाबाद)', 'Gautam Buddha Nagar (गौतम बुद्ध नगर)'],
    tehsil: ['Dadri (दादरी)', 'Sadar Gramin (सदर ग्रामीण)', 'Sadar (सदर)', `Test (<i>"क"</i>');)`],
    village: [
      'Rampur (रामपुर)-120243',
      'Rampur (रामपुर)-120241',
      'Salempur (सलेमपुर)-120242',
      'Nawada (नवादा)-120244',
      `Naya (<b>"नया"</b> गाँव');)-120245`,
    ],
  };
  const ROWS = {
    gata: ['16', '16/1', '16/2', '158क', '315मि', '315मि'],
    khata: ['00014', '00142'],
    holder: ['नमूना खातेदार एक', 'नमूना खातेदार दो'],
  };
  const main = document.querySelector('main');
  const preloader = document.querySelector('#preloader');
  const selection = {};

  function create(tagName, properties, ...children) {
    const element = Object.assign(document.createElement(tagName), properties);
    element.append(...children);
    return element;
  }

  function createButton(label, onclick) {
    return create('button', { onclick }, create('i', {}, '\uE9A1'), ` ${label} `);
  }

  function createTable(headings, rows) {
    const createRow = (tagName, cells) =>
      create('tr', {}, ...cells.map(text => create(tagName, {}, text)));
    const head = create('thead', {}, createRow('th', headings));
    const body = create('tbody', {}, ...rows.map(cells => createRow('td', cells)));
    return create(
      'div',
      { style: 'overflow:auto;max-height:300px' },
      create('table', {}, head, body),
    );
  }

  function runAfterLoading(action) {
    preloader.hidden = false;
    setTimeout(() => {
      preloader.hidden = true;
      action();
    }, options.delayMs);
  }

  function showDialog(className, content, onClose) {
    const button = createButton('ठीक है', () => {
      dialog.remove();
      onClose?.();
    });
    const dialog = document.body.appendChild(create('div', { className }, ...content, button));
  }

  function createSelect(level, onSelect) {
    const input = create('input', { disabled: true, placeholder: level });
    const panel = create('div', { className: 'ng-dropdown-panel' });
    const createOption = text => {
      const onclick = () => {
        input.value = selection[level] = text;
        panel.replaceChildren();
        runAfterLoading(onSelect);
      };
      return create('div', { className: 'ng-option', onclick }, text);
    };
    // Like a virtual list, the panel holds only the first matches.
    input.onmousedown = input.oninput = () =>
      panel.replaceChildren(
        ...LISTS[level]
          .filter(text => text.includes(input.value))
          .slice(0, 2)
          .map(createOption),
      );
    const id = options.isChanged && level === 'village' ? 'gramSelect' : `${level}Select`;
    return {
      element: create('ng-select', { id }, input, panel),
      enable: () => (input.disabled = false),
    };
  }

  function showRows(container, field, text) {
    const matches = ROWS[field].filter(row =>
      field === 'holder' ? row.startsWith(text) : parseInt(row) === Number(text),
    );
    if (matches.length === 0)
      return showDialog('swal2-popup', [create('p', {}, 'कोई डाटा उपलब्ध नहीं है')]);
    const createChoice = row => {
      const onclick = () => (selection.row = row);
      return create(
        'label',
        {},
        create('input', { type: 'radio', name: 'row', onclick }),
        `${row} : 0.1500 हे.`,
      );
    };
    const [label, route] = selection.isDispute
      ? ['गाटा प्रस्थिति', '#/vaad_grasht']
      : ['उद्धरण देखें', '#/udran_khatauni'];
    container.replaceChildren(
      ...matches.map(createChoice),
      createButton(label, () => (location.hash = route)),
    );
  }

  function showSearch(container, field) {
    const box = create('input', { readOnly: true });
    const keys = [...'1234567890'].map(digit => {
      const key = create('a', { onclick: () => (box.value += digit) }, digit);
      key.dataset.value = digit;
      return create('td', {}, key);
    });
    const rows = create('div');
    const search = () => runAfterLoading(() => showRows(rows, field, box.value));
    const askCaptcha = () =>
      showDialog(
        'modal',
        [create('p', {}, 'कैप्चा: 4K7P'), create('input', { id: 'captchaText' })],
        search,
      );
    const keypad = create('table', { className: 'keyboard1' }, create('tr', {}, ...keys));
    container.replaceChildren(
      box,
      keypad,
      createButton('खोजें', options.hasCaptcha ? askCaptcha : search),
      rows,
    );
  }

  function createSelectionPage() {
    const [tabs, search] = [create('div'), create('div')];
    const createTab = (field, label) => {
      const radio = create('input', {
        type: 'radio',
        name: 'tab',
        onclick: () => showSearch(search, field),
      });
      return create('label', {}, radio, label);
    };
    const village = createSelect('village', () =>
      tabs.replaceChildren(
        createTab('gata', 'खसरा/गाटा संख्या द्वारा खोजें'),
        createTab('khata', 'खाता संख्या द्वारा खोजें'),
        createTab('holder', 'खातेदार के नाम द्वारा खोजें'),
      ),
    );
    const tehsil = createSelect('tehsil', village.enable);
    const district = createSelect('district', tehsil.enable);
    district.enable();
    return [district.element, tehsil.element, village.element, tabs, search];
  }

  function createHomePage() {
    const openSelection = isDispute => () => {
      selection.isDispute = isDispute;
      location.hash = '#/selection';
    };
    return [
      createButton('खतौनी (अधिकार अभिलेख) की  नक़ल देखें', openSelection(false)),
      createButton('भूखण्ड/गाटे के वाद ग्रस्त होने की स्थिति जानें', openSelection(true)),
      createButton(
        'ऑनलाइन पेमेन्ट द्वारा खतौनी की प्रमाणित प्रति प्राप्त करें',
        () => (location.hash = '#/login'),
      ),
      create('a', { href: 'https://upbhulekh.gov.in.example.test/' }, 'बाहरी लिंक'),
    ];
  }

  async function downloadPdf() {
    const href = URL.createObjectURL(await (await fetch('/extract.pdf')).blob());
    create('a', { href, download: 'khatauni.pdf' }).dispatchEvent(new MouseEvent('click'));
    URL.revokeObjectURL(href);
  }

  function createSummary() {
    const { district, tehsil, village, row } = selection;
    return create('p', { id: 'summary' }, [district, tehsil, village, row].join(' | '));
  }

  function createExtractPage() {
    const headings =
      'खाता खातेदार संरक्षक निवास जाति-कोड आधार-वर्ष गाटा यूनीक-कोड क्षेत्रफल अंश अंश-क्षेत्रफल मालगुजारी न्यायालय आदेश बंधक अभ्युक्ति';
    const rows = Array.from({ length: options.extractRowCount }, (_, index) => [
      ...['00142', `नमूना खातेदार ${index + 1}`, 'नमूना संरक्षक', 'निवासी ग्राम', '01', '1428'],
      ...[selection.row, '1202410016000112', '0.1500', '1/4', '0.0375', '12.50', 'तहसीलदार'],
      ...['उत्तराधिकार स्वीकृत', 'नहीं', `END${index + 1}`],
    ]);
    return [
      create('h3', {}, 'उद्धरण खतौनी'),
      createSummary(),
      createTable(headings.split(' '), rows),
      createButton('Download PDF', downloadPdf),
      createButton('Print', () => window.print()),
      createButton('Help', () => window.open('/help')),
    ];
  }

  const PAGES = {
    '#/selection': createSelectionPage,
    '#/udran_khatauni': createExtractPage,
    '#/vaad_grasht': () => [
      create('h3', {}, 'गाटा प्रस्थिति'),
      createSummary(),
      createTable(['वाद संख्या', 'धारा', 'स्थिति'], [['T202611270101234', '34', 'विचाराधीन']]),
    ],
    '#/login': () => [
      create('h3', {}, 'प्रमाणित प्रति: लॉगिन'),
      create('input', { placeholder: 'मोबाइल' }),
      create('input', { type: 'password', placeholder: 'OTP' }),
      create('input', { type: 'file' }),
      create('a', { href: 'https://bank.example.test/pay' }, 'भुगतान करें'),
    ],
  };

  function render() {
    runAfterLoading(() => main.replaceChildren(...(PAGES[location.hash] ?? createHomePage)()));
  }
  addEventListener('hashchange', render);
  render();
</script>
