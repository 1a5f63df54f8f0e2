import { createFieldTable, createReplicaPage } from './base/pages';

const FIELD_NAME = 'ctl00$ContentPlaceHolder_revcourt$txt_autono';
const FORM = `<form method="post" action="Search_CaseAutoNo.aspx"><input type="hidden" name="__VIEWSTATE" value="state">
  <p>कंप्यूटरीकृत वाद संख्या <input name="${FIELD_NAME}"></p>
  <input type="submit" name="search" value="प्रदर्शित करें"></form>`;

export async function handleRequest(request: Request): Promise<Response> {
  if (request.method !== 'POST') return createReplicaPage('राजस्व न्यायालय', FORM);
  const table = createFieldTable({
    'वाद संख्या': new URLSearchParams(await request.text()).get(FIELD_NAME) ?? '',
    न्यायालय: 'तहसीलदार, सदर',
    स्थिति: 'विचाराधीन',
    'अगली सुनवाई की तिथि': '05/02/2027',
  });
  return createReplicaPage('राजस्व न्यायालय', table);
}
