import { createPdfResponse } from './base/createPdfResponse';
import { createReplicaPage } from './base/pages';

const FORM = `<form method="post" action="getUploadedRateList">
  <p><select id="districtCode" name="districtCode"><option value="141">गौतम बुद्ध नगर</option></select>
  <select id="sroOfficeCode" name="sroOfficeCode"><option value="1">सदर</option></select></p>
  <p>कैप्चा 4K7P <input name="captcha"></p><button>मूल्यांकन सूची देखें</button></form>`;

export async function handleRequest(request: Request): Promise<Response> {
  if (request.method !== 'POST') return createReplicaPage('मूल्यांकन सूची', FORM);
  const fields = new URLSearchParams(await request.text());
  return fields.get('captcha') === '4K7P'
    ? createPdfResponse('Replica rate list')
    : createReplicaPage('मूल्यांकन सूची', `<p>कैप्चा गलत है</p>${FORM}`);
}
