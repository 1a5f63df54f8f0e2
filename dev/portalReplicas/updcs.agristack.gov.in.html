<!doctype html>
<!-- A review list whose records open in a new tab. Options: list (cards, table), opensByScript. -->
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<style>
  body {
    margin: 0;
    font: 14px sans-serif;
    color: #263238;
    background: #eceff1;
  }
  header {
    padding: 12px;
    background: #00695c;
    color: white;
    font-weight: bold;
  }
  main {
    padding: 12px;
  }
  input:not([type='radio']),
  select {
    box-sizing: border-box;
    width: 100%;
    margin: 4px 0 10px;
    padding: 8px;
    font: inherit;
  }
  button {
    padding: 8px 14px;
    border: 0;
    border-radius: 16px;
    background: #00695c;
    color: white;
    font: inherit;
  }
  button:disabled {
    background: #90a4ae;
  }
  article,
  fieldset {
    margin: 10px 0;
    padding: 10px;
    border: 0;
    border-radius: 6px;
    background: white;
  }
  article p {
    margin: 0 0 4px;
  }
  legend {
    float: left;
    width: 100%;
    margin-bottom: 6px;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    background: white;
  }
  td,
  th {
    padding: 6px;
    border-bottom: 1px solid #cfd8dc;
    text-align: left;
  }
  .photos {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 10px;
    margin-top: 10px;
  }
  .photo {
    height: 96px;
    margin-bottom: 6px;
    border-radius: 4px;
    background:
      linear-gradient(#b3e5fc 35%, transparent 35%),
      repeating-linear-gradient(80deg, #558b2f 0 5px, #8bc34a 5px 11px);
  }
  .scrim {
    position: fixed;
    inset: 0;
    background: rgba(0, 0, 0, 0.5);
  }
  .panel {
    position: fixed;
    top: 35%;
    left: 10%;
    right: 10%;
    padding: 16px;
    background: white;
  }
  .snackbar {
    position: fixed;
    left: 12px;
    right: 12px;
    bottom: 12px;
    padding: 12px;
    background: #323232;
    color: white;
  }
</style>
<header>Crop survey review (replica)</header>
<main></main>
<script>
  const main = document.querySelector('main');
  const find = selector => document.querySelector(selector);
  const SNACKBAR_DURATION_MS = 2500;
  const BASE_PATH = '/crop-survey-up/';
  let gata;

  function showSnackbar(text) {
    const snackbar = Object.assign(document.createElement('div'), {
      className: 'snackbar',
      textContent: text,
    });
    document.body.append(snackbar);
    setTimeout(() => snackbar.remove(), SNACKBAR_DURATION_MS);
  }

  /** Resolves to null if the portal refuses, after showing why. */
  async function callApi(operation, body = {}) {
    const response = await fetch(`/api/${operation}`, {
      method: 'POST',
      body: JSON.stringify(body),
    });
    const data = await response.json();
    if (response.ok) return data;
    if (response.status === 401) showLogin();
    else showSnackbar(data.message);
    return null;
  }

  function showLogin() {
    main.innerHTML = `<form onsubmit="logIn(); return false"><label>User ID<input name="user"></label>
      <label>Password<input type="password"></label><button>Sign in</button></form>`;
  }

  async function logIn() {
    await callApi('login', { userName: find('[name=user]').value });
    showList();
  }

  function showList() {
    main.innerHTML = `<form onsubmit="findRecords(); return false">
      <label>Season<select><option value="">Select</option><option>Kharif</option><option>Rabi</option></select></label>
      <label>Survey number<input name="search"></label><button>Search</button></form><div id="results"></div>`;
  }

  function renderLink({ code }) {
    const url = `${BASE_PATH}record?id=${code}`;
    return replicaOptions.opensByScript
      ? `<span title="View" style="cursor: pointer" onclick="window.open('${url}')">▸</span>`
      : `<a href="${url}" target="_blank">View</a>`;
  }

  async function findRecords() {
    const gatas = await callApi('gatas', { search: find('[name=search]').value });
    if (!gatas) return;
    const renderRow = item =>
      `<tr><td>${item.no}</td><td>${item.code}</td><td>${renderLink(item)}</td></tr>`;
    const renderCard =
      item => `<article><p>Survey number: <b>${item.no}</b></p><p>Plot ID: ${item.code}</p>
      <p>Status: ${item.isLocked ? 'Reviewed' : 'Pending'}</p>${renderLink(item)}</article>`;
    find('#results').innerHTML =
      replicaOptions.list === 'table'
        ? `<table><tr><th>Survey number</th><th>Plot ID</th><th>Action</th></tr>${gatas.map(renderRow).join('')}</table>`
        : gatas.map(renderCard).join('');
  }

  async function showRecord(code) {
    ({ gata } = (await callApi('open', { code })) ?? {});
    if (!gata) return;
    const photo =
      '<div><div class="photo"></div><button onclick="approvePhoto(this)">Approve</button></div>';
    const renderDecision = name =>
      `<label><input type="radio" name="decision" value="${name}"> ${name}</label> `;
    main.innerHTML = `<table><tr><th>Survey number</th><td>${gata.no}</td></tr><tr><th>Plot ID</th><td>${gata.code}</td></tr></table>
      <div class="photos">${photo.repeat(gata.photoCount)}</div>
      <fieldset><legend>Decision</legend>${['Approve survey', 'Reassign'].map(renderDecision).join('')}</fieldset>
      <button onclick="askToSave()">Save</button>`;
  }

  function approvePhoto(button) {
    Object.assign(button, { disabled: true, textContent: 'Photo OK' });
  }

  function askToSave() {
    if (!find('[name=decision]:checked')) return showSnackbar('A decision is required.');
    document.body.insertAdjacentHTML(
      'beforeend',
      `<div class="scrim"></div><div class="panel"><p>Submit this decision?</p>
        <button onclick="closePanel(); save()">Confirm</button> <button onclick="closePanel()">Cancel</button></div>`,
    );
  }

  function closePanel() {
    document.querySelectorAll('.scrim, .panel').forEach(element => element.remove());
  }

  async function save() {
    const fields = {
      decision: find('[name=decision]:checked').value,
      approvedPhotoCount: String(document.querySelectorAll('.photos :disabled').length),
    };
    if (!(await callApi('lock', { code: gata.code, fields }))) return;
    main.innerHTML = '<button onclick="window.close()">Close tab</button>';
    showSnackbar('Review submitted successfully.');
  }

  // The preview shows this page under a blob address, with the portal's address as its base.
  const recordCode = new URL(document.baseURI).searchParams.get('id');
  if (recordCode) showRecord(recordCode);
  else callApi('session').then(session => session && showList());
</script>
