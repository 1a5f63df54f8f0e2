import { escapeXml } from '@/domain/escapeXml';

import { createHtmlResponse } from '../base/replica';
import { type PortalGata, PortalRefusal, type StaffPortal } from './StaffPortal';

const STYLE = `<style>
  body { margin: 0; font: 14px sans-serif; background: #fffdf5 }
  h3 { margin: 0; padding: 10px; background: #7b341e; color: white }
  form { padding: 10px } p { margin: 10px 0 } input, select { padding: 6px; font: inherit }
  .grid { width: 100%; border-collapse: collapse } .grid td, .grid th { padding: 6px; border: 1px solid #b7a99a }
  .keyboard1 a { display: block; padding: 6px 9px; border: 1px solid #999; background: #eee; color: black; text-decoration: none }
</style>`;

const SCRIPT = `<script>
  function __doPostBack(target) { document.forms[0].__EVENTTARGET.value = target; document.forms[0].submit(); }
  function addKey(key) { var box = document.forms[0].txtGata; box.value = key === 'Back' ? box.value.slice(0, -1) : box.value + key; return false; }
</script>`;

const LOGIN_FORM = `<table>
  <tr><td>यूजर आईडी</td><td><input name="txtUser"></td></tr>
  <tr><td>पासवर्ड</td><td><input name="txtPwd" type="password"></td></tr>
  <tr><td>कोड 7H2K</td><td><input name="txtCaptcha"></td></tr></table>
  <p><input type="submit" name="btnLogin" value="लॉगिन"></p>`;

const KEY_ROWS = [[...'12345678'], ['9', '0', '/', 'क', 'म', 'ि', 'Back']];

function renderSearch(form: URLSearchParams): string {
  const village = form.get('ddlVillage') ?? '';
  const options = ['', 'खिरिया', 'रामपुर'].map(
    name =>
      `<option value="${name}" ${name === village ? 'selected' : ''}>${name || '--चुनें--'}</option>`,
  );
  const keyRows = KEY_ROWS.map(
    keys =>
      `<tr>${keys.map(key => `<td><a href="#" onclick="return addKey('${key}')">${key}</a></td>`).join('')}</tr>`,
  );
  const villageField = `<p>ग्राम <select name="ddlVillage" onchange="setTimeout('__doPostBack(\\'ddlVillage\\')', 0)">${options.join('')}</select></p>`;
  if (!village) return villageField;
  return `${villageField}<p>गाटा संख्या <input name="txtGata" size="10" readonly></p>
    <table class="keyboard1">${keyRows.join('')}</table>
    <p><input type="submit" name="btnSearch" value="खोजें"></p>`;
}

function renderGata(
  gata: PortalGata,
  form: URLSearchParams,
  rows: string[],
  button: string,
): string {
  const village = escapeXml(form.get('ddlVillage') ?? '');
  return `<input type="hidden" name="hdnCode" value="${gata.code}"><input type="hidden" name="ddlVillage" value="${village}">
    <table><tr><td>ग्राम</td><td>${village}</td></tr><tr><td>गाटा संख्या</td><td>${gata.no}</td></tr>
      <tr><td>क्षेत्रफल (हे.)</td><td>${gata.area.toFixed(4)}</td></tr></table>
    <table class="grid"><tr><td><b>क्र.</b></td><td><b>खातेदार का नाम</b></td><td><b>अंश</b></td></tr>
      ${rows.map((cells, index) => `<tr><td>${index + 1}</td>${cells}</tr>`).join('')}</table><p>${button}</p>`;
}

function renderEntry(gata: PortalGata, form: URLSearchParams): string {
  const rows = gata.holders.map(
    (holder, index) =>
      `<td>${holder}</td><td><input name="gvHolders$ctl0${index}$txtAnsh" size="6"></td>`,
  );
  return renderGata(gata, form, rows, '<input type="submit" name="btnSave" value="सुरक्षित करें">');
}

/** With `hasFieldSummary`, the saved shares come back in their fields and not as text. */
function renderSummary(gata: PortalGata, form: URLSearchParams, hasFieldSummary: boolean): string {
  const rows = [...gata.rows].reverse().map(({ holder, share = '' }) => {
    const shown = hasFieldSummary
      ? `<input size="6" value="${escapeXml(share)}" readonly>`
      : escapeXml(share);
    return `<td>${holder}</td><td>${shown}</td>`;
  });
  const question = `गाटा ${gata.no} के अंश लॉक करने हैं? बाद में बदलाव नहीं होगा।`;
  const button = `<input type="submit" name="btnLock" value="अंतिम रूप से लॉक करें" onclick="return confirm('${question}')">`;
  return `<p><span id="lblMsg" style="color:Green">अंश सुरक्षित किए गए।</span></p>${renderGata(gata, form, rows, button)}`;
}

function renderSearchResult(form: URLSearchParams, portal: StaffPortal): string {
  const code = portal.gatas.find(({ no }) => no === form.get('txtGata'))?.code ?? '';
  const { gata, hasNotice, hasCaptcha } = portal.openGata(code);
  const notice = hasNotice ? "<script>alert('आज रात दस बजे से पोर्टल बंद रहेगा।')</script>" : '';
  const captcha = hasCaptcha ? '<p>कोड 4K7P <input name="txtCaptcha"></p>' : '';
  return captcha + renderEntry(gata, form) + notice;
}

function renderContent(form: URLSearchParams, portal: StaffPortal): string {
  if (form.has('btnLogin')) portal.logIn(form.get('txtUser') ?? '');
  portal.requireSession();
  const code = form.get('hdnCode') ?? '';
  if (form.has('btnSearch')) return renderSearchResult(form, portal);
  if (form.has('btnSave')) {
    const rows = portal.getGata(code).holders.map((holder, index) => ({
      holder,
      share: form.get(`gvHolders$ctl0${index}$txtAnsh`) ?? '',
    }));
    return renderSummary(
      portal.save(code, { rows }, true),
      form,
      Boolean(portal.options.hasFieldSummary),
    );
  }
  if (!form.has('btnLock')) return renderSearch(form);
  const { no } = portal.lock(code);
  return `${renderSearch(form)}<script>alert('गाटा ${no} सफलतापूर्वक लॉक किया गया।')</script>`;
}

function renderBody(form: URLSearchParams, portal: StaffPortal): string {
  try {
    return renderContent(form, portal);
  } catch (error) {
    if (!(error instanceof PortalRefusal)) throw error;
    if (error.status === 401) return LOGIN_FORM;
    return `<p><span id="lblMsg" style="color:Red">${error.message}</span></p>${renderSearch(form)}`;
  }
}

/** A form in the manner of ASP.NET Web Forms: every action posts back and loads a whole page. */
export async function handleAnshRequest(request: Request, portal: StaffPortal): Promise<Response> {
  const form = new URLSearchParams(await request.text());
  await portal.receiveRequest(form.has('btnLock') ? 'lock' : 'page');
  const body = renderBody(form, portal);
  return createHtmlResponse(`<!doctype html><meta name="viewport" content="width=device-width">${STYLE}${SCRIPT}
    <h3>अंश निर्धारण (replica)</h3><form method="post" action="/ansh/"><input type="hidden" name="__EVENTTARGET">${body}</form>`);
}
