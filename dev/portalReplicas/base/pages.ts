import { escapeXml } from '@/domain/escapeXml';

import { createHtmlResponse } from './replica';

export function createReplicaPage(title: string, body: string): Response {
  return createHtmlResponse(`<!doctype html><meta name="viewport" content="width=device-width">
    <style>body{font:14px sans-serif}table{border-collapse:collapse}td{padding:6px;border:1px solid #999}</style>
    <h3>${title} (replica)</h3>${body}`);
}

export function createFieldTable(fields: Record<string, string>): string {
  const rows = Object.entries(fields).map(
    ([label, value]) => `<tr><td>${label}</td><td>${escapeXml(value)}</td></tr>`,
  );
  return `<table>${rows.join('')}</table>`;
}

const HIGH_COURT_FORM = `<form method="post" action="case-number">
  <p><select name="case_type"><option value="">Case type</option>
    <option value="92">WRIB - Writ B</option><option value="93">WRIC - Writ C</option></select></p>
  <p><input name="case_no"> <input name="case_year"></p>
  <p>Captcha 4K7P <input name="captchacode"></p><button>Go</button></form>`;

/** Both benches have the same page. */
export async function handleHighCourtRequest(request: Request): Promise<Response> {
  if (request.method !== 'POST') return createReplicaPage('High Court', HIGH_COURT_FORM);
  const fields = new URLSearchParams(await request.text());
  const caseNumber = ['case_type', 'case_no', 'case_year'].map(name => fields.get(name)).join('/');
  const table = createFieldTable({ Case: caseNumber, 'Next Hearing Date': '15th March 2027' });
  return createReplicaPage('High Court', table);
}
