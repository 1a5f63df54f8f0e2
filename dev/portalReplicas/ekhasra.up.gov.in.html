<!doctype html>
<!--
  A single-page app for crop entry. Options:
  dropdown (ng-select, aria, native), dialogs (swal, native, plain), summary (table, grouped, cards),
  transport (fetch, xhr), hasDevanagariDigits, hasUnits, renderDelayMs, hidesRemark.
-->
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<style>
  body {
    margin: 0;
    font: 14px sans-serif;
    color: #212529;
    background: #f4f6f9;
  }
  header {
    display: flex;
    justify-content: space-between;
    padding: 10px 12px;
    background: #1b5e20;
    color: white;
  }
  main {
    margin: 10px;
    padding: 4px 12px 12px;
    background: white;
    border: 1px solid #dee2e6;
  }
  label {
    display: block;
    margin: 10px 0 4px;
  }
  input:not([type='checkbox'], [type='radio']),
  select,
  textarea,
  .picker {
    box-sizing: border-box;
    width: 100%;
    min-height: 36px;
    padding: 6px;
    border: 1px solid #adb5bd;
    background: white;
    font: inherit;
  }
  button {
    margin: 10px 6px 0 0;
    padding: 8px 14px;
    border: 0;
    border-radius: 4px;
    background: #0d6efd;
    color: white;
    font: inherit;
  }
  td button {
    margin: 0;
    padding: 4px 8px;
  }
  table {
    width: 100%;
    margin-top: 10px;
    border-collapse: collapse;
    font-size: 12px;
  }
  td,
  th {
    padding: 5px 3px;
    border: 1px solid #dee2e6;
  }
  dl {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: 4px 12px;
  }
  dt {
    color: #555;
  }
  dd {
    margin: 0;
  }
  ng-select {
    display: block;
  }
  .picker {
    display: flex;
    align-items: center;
  }
  .picker input {
    flex: 1;
    width: 0 !important;
    min-height: 0 !important;
    padding: 0 !important;
    border: 0 !important;
    outline: 0;
  }
  .options {
    border: 1px solid #adb5bd;
    background: white;
  }
  .options > div {
    padding: 8px;
  }
  .tile {
    margin-top: 8px;
    padding: 12px;
    border: 1px solid #1b5e20;
    cursor: pointer;
  }
  .switch input {
    display: none;
  }
  .switch input + span::before {
    content: '☐ ';
  }
  .switch input:checked + span::before {
    content: '☑ ';
  }
  .overlay {
    position: fixed;
    inset: 0;
    display: grid;
    place-items: center;
    background: rgba(0, 0, 0, 0.4);
  }
  .overlay > div {
    width: 260px;
    padding: 16px;
    border-radius: 6px;
    background: white;
    text-align: center;
  }
  .text-danger {
    color: #c62828;
  }
</style>
<header><b>ई-खसरा (replica)</b><span id="user"></span></header>
<main></main>
<script>
  const options = { dropdown: 'ng-select', dialogs: 'swal', summary: 'table', ...replicaOptions };
  const CHOICES = {
    village: ['Khiriya (खिरिया)-120241', 'Rampur (रामपुर)-120242'],
    crop: ['गेहूँ', 'सरसों', 'चना', 'चना (काबुली)', 'आलू', 'मटर', 'गन्ना', 'जौ', 'मसूर'],
  };
  const VISIBLE_OPTION_COUNT = 4;
  const main = document.querySelector('main');
  const find = selector => document.querySelector(selector);
  const escapeHtml = text => String(text).replace(/[&<>"]/g, mark => `&#${mark.charCodeAt(0)};`);
  const state = { employeeCode: null, context: null, gatas: [], gata: null, hasCaptcha: false };

  function formatDigits(text) {
    const html = escapeHtml(text);
    return options.hasDevanagariDigits ? html.replace(/\d/g, digit => '०१२३४५६७८९'[digit]) : html;
  }
  const formatArea = area =>
    formatDigits(Number(area).toFixed(4)) + (options.hasUnits ? ' हे.' : '');

  async function send(operation, body) {
    if (options.transport !== 'xhr') {
      const response = await fetch(`/api/${operation}`, { method: 'POST', body });
      return { status: response.status, data: await response.json() };
    }
    const request = new XMLHttpRequest();
    request.open('POST', `/api/${operation}`);
    request.send(body);
    await new Promise(resolve => (request.onload = resolve));
    return { status: request.status, data: JSON.parse(request.response) };
  }

  /** Resolves to null if the portal refuses, after showing why. */
  async function callApi(operation, body = {}) {
    const { status, data } = await send(operation, JSON.stringify(body));
    if (options.renderDelayMs)
      await new Promise(resolve => setTimeout(resolve, options.renderDelayMs));
    if (status === 200) return data;
    if (status === 401) {
      state.employeeCode = null;
      navigate('SelectLogin');
    } else await showDialog(data.message, { icon: 'error' });
    return null;
  }

  function showDialog(text, { icon, isQuestion }) {
    if (options.dialogs === 'native') return isQuestion ? confirm(text) : alert(text);
    const overlay = Object.assign(document.createElement('div'), { className: 'overlay' });
    const buttons = isQuestion ? '<button>हाँ</button><button>नहीं</button>' : '<button>OK</button>';
    overlay.innerHTML =
      options.dialogs === 'swal'
        ? `<div class="swal2-popup"><div class="swal2-icon swal2-${icon}">!</div><p>${text}</p>${buttons}</div>`
        : `<div><p>${text}</p>${buttons}</div>`;
    document.body.append(overlay);
    return new Promise(resolve =>
      overlay.querySelectorAll('button').forEach((button, index) => {
        button.onclick = () => {
          overlay.remove();
          resolve(index === 0);
        };
      }),
    );
  }

  function renderSelect(id, label, names) {
    const items = names.map(name => `<option>${name}</option>`).join('');
    return `<label for="${id}">${label}</label><select id="${id}"><option value="">चुनें</option>${items}</select>`;
  }

  function renderDropdown(id, label) {
    if (options.dropdown === 'native') return renderSelect(id, label, CHOICES[id]);
    if (options.dropdown === 'aria') {
      return `<div><label id="${id}-label">${label}</label>
        <div id="${id}" class="picker" role="combobox" aria-labelledby="${id}-label" onclick="openOptions(this, '')"><span class="placeholder">चुनें</span></div></div>`;
    }
    return `<div><label>${label} <span class="text-danger">*</span></label><ng-select id="${id}">
      <div class="ng-select-container picker" onmousedown="openOptions(this.parentElement, '')">
        <span class="ng-placeholder">चुनें</span><input role="combobox" oninput="openOptions(this.closest('ng-select'), this.value)">
      </div></ng-select></div>`;
  }

  /** Like a virtual list, ng-select draws only its first few matches. */
  function openOptions(dropdown, filter) {
    find('.options')?.remove();
    const isAria = options.dropdown === 'aria';
    const names = CHOICES[dropdown.id].filter(name => name.includes(filter));
    const panel = document.createElement('div');
    panel.className = isAria ? 'options' : 'options ng-dropdown-panel';
    if (isAria) panel.role = 'listbox';
    for (const name of names.slice(0, isAria ? undefined : VISIBLE_OPTION_COUNT)) {
      const option = panel.appendChild(document.createElement('div'));
      Object.assign(option, isAria ? { role: 'option' } : { className: 'ng-option' }, {
        textContent: name,
      });
      option.onclick = () => {
        dropdown.value = name;
        Object.assign(dropdown.querySelector('span'), { className: 'value', textContent: name });
        if (!isAria) dropdown.querySelector('input').value = '';
        panel.remove();
      };
    }
    (isAria ? document.body : dropdown).append(panel);
  }

  function renderTable(head, rows, foot = '') {
    const body = rows.map(cells => `<tr>${cells.map(cell => `<td>${cell}</td>`).join('')}</tr>`);
    return `<table><thead>${head}</thead><tbody>${body.join('')}</tbody>${foot}</table>`;
  }
  const renderHead = names => `<tr>${names.map(name => `<th>${name}</th>`).join('')}</tr>`;

  function renderCrops() {
    const rows = state.gata.rows.map((row, index) => [
      index + 1,
      row.crop,
      formatArea(row.area),
      row.irrigated,
      row.source || '-',
    ]);
    const names = ['क्रम', 'फसल का नाम', 'क्षेत्रफल', 'सिंचित', 'सिंचाई का साधन'];
    if (options.summary === 'table' || location.hash !== '#/summary')
      return renderTable(renderHead(names), rows);
    if (options.summary === 'cards') {
      const renderLines = cells =>
        cells.slice(1).map((cell, index) => `<div>${names[index + 1]}: <b>${cell}</b></div>`);
      return rows.map(cells => `<fieldset>${renderLines(cells).join('')}</fieldset>`).join('');
    }
    const head = `<tr><th rowspan="2">क्रम</th><th colspan="2">फसल</th><th colspan="2">सिंचाई</th></tr>${renderHead(['नाम', 'रकबा', 'स्थिति', 'साधन'])}`;
    const total = state.gata.rows.reduce((sum, row) => sum + Number(row.area), 0);
    const words = rows
      .map(cells => cells.with(3, cells[3] === 'हाँ' ? 'सिंचित' : 'असिंचित'))
      .reverse();
    return renderTable(head, [...words, ['', 'योग', formatArea(total), '', '']]);
  }

  function renderGataHeading() {
    const { no, code, area } = state.gata;
    return `<h4>गाटा संख्या ${formatDigits(no)} का विवरण</h4>
      <p>ग्राम: ${state.context.village} | यूनीक कोड: ${formatDigits(code)} | कुल क्षेत्रफल: ${formatArea(area)}</p>`;
  }

  function renderGataTable() {
    const rows = state.gatas.map(({ no, code, area, isLocked }, index) => [
      index + 1,
      formatDigits(no),
      formatDigits(code),
      formatArea(area),
      isLocked ? 'लॉक' : '<span class="text-danger">लंबित</span>',
      `<button onclick="openGata(${index})">खोलें</button>`,
    ]);
    return renderTable(renderHead(['क्रम', 'गाटा संख्या', 'यूनीक कोड', 'क्षेत्रफल', 'स्थिति', '']), rows);
  }

  const PAGES = {
    khasrareport: () => '<h4>खसरा रिपोर्ट</h4><p>The public report is not part of this replica.</p>',
    SelectLogin:
      () => `<h4>लेखपाल लॉगिन</h4><label for="userName">कर्मचारी कोड</label><input id="userName">
      <label for="secret">पासवर्ड</label><input id="secret" type="password">
      <label><input type="checkbox" onchange="find('#secret').type = this.checked ? 'text' : 'password'"> दिखाएँ</label>
      <label for="captcha">कैप्चा 7H2K</label><input id="captcha"><button onclick="logIn()">लॉगिन</button>`,
    home: () => `<h4>खसरा प्रविष्टि</h4>${renderSelect('fasalYear', 'फसली वर्ष', ['1433', '1434'])}
      ${renderSelect('myFasal', 'फसल सत्र', ['खरीफ', 'रबी', 'जायद'])}${renderDropdown('village', 'ग्राम')}
      <button onclick="chooseContext()">गाटा सूची देखें</button>`,
    gatas: () =>
      `<h4>गाटा सूची</h4><input placeholder="गाटा खोजें" oninput="searchGatas(this.value)"><div id="list">${renderGataTable()}</div>`,
    owners: () => `${renderGataHeading()}${renderTable(
      renderHead(['क्रम', 'खातेदार']),
      state.gata.holders.map((name, index) => [index + 1, name]),
    )}
      ${state.hasCaptcha ? '<label for="captcha">कैप्चा 4K7P</label><input id="captcha">' : ''}<button onclick="navigate('land')">आगे</button>`,
    land: () =>
      `${renderGataHeading()}<div class="tile" onclick="navigate('crops')">कृषित</div><div class="tile" onclick="navigate('fallow')">परती</div>`,
    crops:
      () => `${renderGataHeading()}${renderDropdown('crop', 'फसल')}<label for="area">क्षेत्रफल (हे.)</label><input id="area" inputmode="decimal">
      <label class="switch"><input id="irrigated" type="checkbox" onchange="find('#sourceField').hidden = !this.checked"><span>सिंचित</span></label>
      <div id="sourceField" hidden>${renderSelect('source', 'सिंचाई का साधन', ['नहर', 'नलकूप', 'तालाब'])}</div>
      <p id="problem" class="text-danger"></p><button onclick="addCrop()">फसल जोड़ें</button>${renderCrops()}<button onclick="navigate('remark')">आगे</button>`,
    fallow: () => `${renderGataHeading()}<div>परती का प्रकार</div>
      ${['नई परती', 'पुरानी परती'].map(name => `<label><input type="radio" name="fallow" value="${name}"> ${name}</label>`).join('')}
      <button onclick="save({ fallow: find('[name=fallow]:checked')?.value })">सुरक्षित करें</button>`,
    remark:
      () => `${renderGataHeading()}<label for="remark">टिप्पणी</label><textarea id="remark"></textarea>
      <button onclick="save({ remark: find('#remark').value })">सुरक्षित करें</button>`,
    summary: () => {
      const { fallow, remark = '' } = state.gata.fields;
      const remarkItem = options.hidesRemark ? '' : `<dt>टिप्पणी</dt><dd>${escapeHtml(remark)}</dd>`;
      return `${renderGataHeading()}<dl><dt>फसल सत्र</dt><dd>${state.context.season}</dd>${fallow ? `<dt>परती का प्रकार</dt><dd>${fallow}</dd>` : remarkItem}</dl>
        ${fallow ? '' : renderCrops()}<button onclick="lock()">लॉक करें</button>`;
    },
  };

  function render() {
    const route = location.hash.slice(2);
    const isPublic = route === 'khasrareport' || (route === 'SelectLogin' && !state.employeeCode);
    const hasState = route === 'home' || (route === 'gatas' ? state.context : state.gata);
    if (!isPublic && !state.employeeCode) return navigate('SelectLogin');
    if (!isPublic && !(hasState && route in PAGES && route !== 'SelectLogin'))
      return navigate('home');
    find('#user').textContent = state.employeeCode ? `कर्मचारी कोड: ${state.employeeCode}` : '';
    main.innerHTML = PAGES[route]();
    main.dataset.route = route;
  }

  function navigate(route) {
    location.hash = `#/${route}`;
    render();
  }

  async function logIn() {
    state.employeeCode = (
      await callApi('login', { userName: find('#userName').value })
    ).employeeCode;
    navigate('home');
  }

  function chooseContext() {
    state.context = { season: find('#myFasal').value, village: find('#village').value };
    if (find('#fasalYear').value && state.context.season && state.context.village) showGatas();
    else showDialog('वर्ष, सत्र और ग्राम चुनना अनिवार्य है।', { icon: 'error' });
  }

  async function showGatas() {
    state.gatas = await callApi('gatas', { search: '' });
    if (state.gatas) navigate('gatas');
  }

  async function searchGatas(search) {
    const gatas = await callApi('gatas', { search });
    if (!gatas || find('main input')?.value !== search) return;
    state.gatas = gatas;
    find('#list').innerHTML = renderGataTable();
  }

  async function openGata(index) {
    const { no, code } = state.gatas[index];
    if (!(await showDialog(`गाटा ${no} की प्रविष्टि खोलें?`, { icon: 'question', isQuestion: true })))
      return;
    const opened = await callApi('open', { code });
    if (!opened) return;
    Object.assign(state, { gata: opened.gata, hasCaptcha: opened.hasCaptcha });
    navigate('owners');
    if (opened.hasNotice)
      showDialog('इस गाटे पर आपत्ति दर्ज है। क्या आगे बढ़ें?', { icon: 'warning', isQuestion: true });
  }

  async function addCrop() {
    const isIrrigated = find('#irrigated').checked;
    const row = {
      crop: find('#crop').value,
      area: find('#area').value,
      irrigated: isIrrigated ? 'हाँ' : 'नहीं',
      source: isIrrigated ? find('#source').value : '',
    };
    if (!row.crop || !(row.area > 0 && row.area <= state.gata.area)) {
      find('#problem').textContent = 'फसल चुनें, और गाटे के भीतर का क्षेत्रफल भरें।';
      return;
    }
    showSaved(await callApi('addRow', { code: state.gata.code, row }), 'crops');
  }

  async function save(fields) {
    showSaved(await callApi('save', { code: state.gata.code, fields }), 'summary');
  }

  function showSaved(gata, route) {
    if (!gata) return;
    state.gata = gata;
    navigate(route);
  }

  async function lock() {
    if (
      !(await showDialog('लॉक के बाद बदलाव नहीं होगा। लॉक करें?', {
        icon: 'warning',
        isQuestion: true,
      }))
    )
      return;
    if (!(await callApi('lock', { code: state.gata.code }))) return;
    await showDialog(`गाटा ${state.gata.no} सफलतापूर्वक लॉक हो गया।`, { icon: 'success' });
    showGatas();
  }

  addEventListener('hashchange', () => location.hash.slice(2) !== main.dataset.route && render());
  send('session', '{}').then(({ data }) => {
    state.employeeCode = data.employeeCode;
    render();
  });
</script>
